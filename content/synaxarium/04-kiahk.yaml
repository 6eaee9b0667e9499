# The Synaxarium's titles for Kiahk: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
04-01-1: { de: "Der Monat Kiahk", en: "The Month of Kiahk" }
04-01-2: { de: "Entschlafen des heiligen Petrus von Edessa, des Bischofs von Gaza", en: "Departure of St Peter of Edessa, Bishop of Gaza" }
04-01-3: { de: "Entschlafen des Papstes Athanasius III., des 76. Patriarchen von Alexandria", en: "Departure of Pope Athanasius III, the 76th Patriarch of Alexandria" }
04-01-4: { de: "Entschlafen des Papstes Johannes III., des 40. Patriarchen von Alexandria", en: "Departure of Pope John III, the 40th Patriarch of Alexandria" }
04-01-5: { de: "Weihe der Kirche des Märtyrers Abu Fam, des Soldaten, in Abnub", en: "Consecration of the Church of the Martyr Abu Fam the Soldier at Abnub" }
04-01-6: { de: "Gedenken der Weihe der Kirche des Anba Schenuda, des Archimandriten", en: "Commemoration of the Consecration of the Church of Abba Shenouda the Archimandrite" }
04-02-1: { de: "Entschlafen des heiligen Mönches Abahor", en: "Departure of St Abahor the Monk" }
04-02-2: { de: "Entschlafen des heiligen Anachoreten Hermina", en: "Departure of St Hermina the Anchorite" }
04-03-1: { de: "Gedenken der Darstellung der heiligen Jungfrau Maria im Tempel zu Jerusalem im Alter von drei Jahren", en: "Commemoration of the Presentation of the Holy Virgin Mary in the Temple at Jerusalem at the Age of Three" }
04-03-2: { de: "Martyrium des heiligen Salib, des Neumärtyrers", en: "Martyrdom of St Salib the New Martyr" }
04-04-1: { de: "Martyrium des heiligen Andreas, eines der zwölf Apostel", en: "Martyrdom of St Andrew, One of the Twelve Apostles" }
04-04-2: { de: "Gedenken der Weihe der Kirche des heiligen Johannes von Heraklea in Umm el-Qusur bei Dairut", en: "Commemoration of the Consecration of the Church of St John of Heraclea at Umm el-Qusur near Dairut" }
04-04-3: { de: "Gedenken der Überführung der Leiber des heiligen Anba Bischoi und des heiligen Anba Paul von Tammoh in das Kloster des Anba Bischoi im Wadi Natrun", en: "Commemoration of the Translation of the Bodies of Abba Bishoy and Abba Paul of Tammoh to the Monastery of Abba Bishoy in Wadi Natrun" }
04-05-1: { de: "Entschlafen des Propheten Nahum", en: "Departure of Nahum the Prophet" }
04-05-2: { de: "Martyrium des heiligen Viktor in Assiut", en: "Martyrdom of St Victor at Assiut" }
04-05-3: { de: "Martyrium des heiligen Isidor", en: "Martyrdom of St Isidore" }
04-06-1: { de: "Entschlafen des Papstes Abraam ibn Zaraa, des 62. Patriarchen von Alexandria", en: "Departure of Pope Abraam ibn Zaraa, the 62nd Patriarch of Alexandria" }
04-06-2: { de: "Martyrium des heiligen Priesters Batalus", en: "Martyrdom of St Batalus the Priest" }
04-07-1: { de: "Entschlafen des heiligen Matthäus des Armen (el-Fachuri) in Esna", en: "Departure of St Matthew the Poor (el-Fakhouri) at Esna" }
04-07-2: { de: "Martyrium der heiligen Panine und Paneu", en: "Martyrdom of Sts Panine and Paneu" }
04-07-3: { de: "Gedenken der Weihe der Kirche des heiligen Abaschiron von Qallin", en: "Commemoration of the Consecration of the Church of St Abaskhiron of Qallin" }
04-07-4: { de: "Entschlafen des heiligen Johannes, des Bischofs von Armant", en: "Departure of St John, Bishop of Armant" }
04-08-1: { de: "Martyrium des heiligen Paese und seiner Schwester Thekla", en: "Martyrdom of St Paese and His Sister Thecla" }
04-08-2: { de: "Martyrium der heiligen Barbara und Juliana", en: "Martyrdom of Sts Barbara and Juliana" }
04-08-3: { de: "Entschlafen des heiligen Anba Samuel, des Bekenners", en: "Departure of Abba Samuel the Confessor" }
04-08-4: { de: "Entschlafen des Papstes Heraklas, des 13. Patriarchen von Alexandria", en: "Departure of Pope Heraclas, the 13th Patriarch of Alexandria" }
04-09-1: { de: "Entschlafen des heiligen Poimen, des Bekenners", en: "Departure of St Poemen the Confessor" }
04-10-1: { de: "Entschlafen des heiligen Nikolaus, des Bischofs von Myra", en: "Departure of St Nicholas, Bishop of Myra" }
04-10-2: { de: "Entschlafen des heiligen Schura von Achmim", en: "Departure of St Shura of Akhmim" }
04-10-3: { de: "Gedenken der Überführung des Leibes des Patriarchen Severus von Antiochien", en: "Commemoration of the Translation of the Body of Severus, Patriarch of Antioch" }
04-11-1: { de: "Entschlafen des heiligen Anachoreten Anba Pigimi", en: "Departure of Abba Pijimi the Anchorite" }
04-11-2: { de: "Martyrium des heiligen Ptolemäus von Dendera", en: "Martyrdom of St Ptolemy of Dendera" }
04-11-3: { de: "Entschlafen des heiligen Klaudius in Abu Tig", en: "Departure of St Claudius at Abu Tig" }
04-12-1: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
04-12-2: { de: "Entschlafen des heiligen Hedra von Assuan", en: "Departure of St Hedra of Aswan" }
04-12-3: { de: "Entschlafen des heiligen Johannes, des Bekenners", en: "Departure of St John the Confessor" }
04-12-4: { de: "Konzil in Rom gegen den Priester Novatus", en: "Council at Rome against Novatus the Priest" }
04-13-1: { de: "Martyrium des heiligen Mönches Barsanuphius", en: "Martyrdom of St Barsanuphius the Monk" }
04-13-2: { de: "Entschlafen des Papstes Markus VIII.", en: "Departure of Pope Mark VIII" }
04-13-3: { de: "Entschlafen des heiligen Vaters Abrakius, des Anachoreten", en: "Departure of St Abracius the Anchorite" }
04-13-4: { de: "Gedenken der Weihe der Kirche des Anachoreten Anba Misael", en: "Commemoration of the Consecration of the Church of Abba Misael the Anchorite" }
04-13-5: { de: "Empfängnis der Jungfrau durch Anna, die Mutter der Gottesgebärerin", en: "Conception of the Virgin by Anna, Mother of the Theotokos" }
04-14-1: { de: "Martyrium des heiligen Behnam und seiner Schwester Sara", en: "Martyrdom of St Behnam and His Sister Sarah" }
04-14-2: { de: "Martyrium des heiligen Ammonius, des Bischofs von Esna", en: "Martyrdom of St Ammonius, Bishop of Esna" }
04-14-3: { de: "Martyrium der heiligen Simeon, Abahor und Abamina", en: "Martyrdom of Sts Simeon, Abahor and Abamina" }
04-14-4: { de: "Entschlafen des Papstes Christodulus, des 66. Patriarchen von Alexandria", en: "Departure of Pope Christodoulos, the 66th Patriarch of Alexandria" }
04-14-5: { de: "Entschlafen des heiligen Anachoreten Christodulus", en: "Departure of St Christodoulos the Anchorite" }
04-15-1: { de: "Entschlafen des heiligen Gregorius des Armeniers", en: "Departure of St Gregory the Armenian" }
04-15-2: { de: "Entschlafen des heiligen Lukas, des Säulenstehers", en: "Departure of St Luke the Stylite" }
04-15-3: { de: "Entschlafen des heiligen Ezechiel von Armant", en: "Departure of St Ezekiel of Armant" }
04-16-1: { de: "Gedenken der Weihe der Kirche des heiligen Jakobus des Zerschnittenen", en: "Commemoration of the Consecration of the Church of St James the Mangled" }
04-16-2: { de: "Entschlafen des gerechten Gideon", en: "Departure of the Righteous Gideon" }
04-16-3: { de: "Martyrium der heiligen Harwag, Hananja und Chusi in Achmim", en: "Martyrdom of Sts Harwag, Ananias and Khouzi at Akhmim" }
04-16-4: { de: "Martyrium des heiligen Amsah von Qift", en: "Martyrdom of St Amsah of Qift" }
04-16-5: { de: "Martyrium der heiligen Eulogius und Arsenius im Kloster el-Hadid bei Achmim", en: "Martyrdom of Sts Eulogius and Arsenius at the Monastery of el-Hadid in Akhmim" }
04-17-1: { de: "Überführung des Leibes des heiligen Lukas, des Säulenstehers", en: "Translation of the Body of St Luke the Stylite" }
04-17-2: { de: "Entschlafen des heiligen Elija vom Berg Bischwau", en: "Departure of St Elijah of Mount Bishwaw" }
04-18-1: { de: "Überführung des Leibes des heiligen Titus, des Bischofs von Kreta, nach Konstantinopel", en: "Translation of the Body of St Titus, Bishop of Crete, to Constantinople" }
04-18-2: { de: "Gedenken des heiligen Märtyrers Heraklas und des heiligen Priesters Philemon", en: "Commemoration of St Heraclas the Martyr and St Philemon the Priest" }
04-19-1: { de: "Entschlafen des Papstes Gabriel VI., des 91. Patriarchen von Alexandria", en: "Departure of Pope Gabriel VI, the 91st Patriarch of Alexandria" }
04-19-2: { de: "Entschlafen des heiligen Johannes, des Bischofs von Burullus, der das Synaxarium zusammenstellte", en: "Departure of St John, Bishop of Burullus and Compiler of the Synaxarium" }
04-20-1: { de: "Entschlafen des Propheten Haggai, eines der zwölf kleinen Propheten", en: "Departure of Haggai the Prophet, One of the Twelve Minor Prophets" }
04-20-2: { de: "Martyrium des heiligen Elija, des Bischofs des Klosters el-Muharraq in el-Qusiya", en: "Martyrdom of St Elijah, Bishop of the Monastery of el-Muharraq at el-Qusiya" }
04-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
04-21-2: { de: "Martyrium des heiligen Barnabas, eines der siebzig Apostel", en: "Martyrdom of St Barnabas, One of the Seventy Apostles" }
04-21-3: { de: "Entschlafen des heiligen Sabas", en: "Departure of St Sabas" }
04-22-1: { de: "Gedenken des ehrwürdigen Engels Gabriel, des Verkünders", en: "Commemoration of the Honoured Angel Gabriel the Herald" }
04-22-2: { de: "Martyrium des heiligen Pachom und seiner Schwester Daluscham", en: "Martyrdom of St Pachom and His Sister Dalusham" }
04-22-3: { de: "Entschlafen des Papstes Anastasius, des 36. Patriarchen von Alexandria", en: "Departure of Pope Anastasius, the 36th Patriarch of Alexandria" }
04-23-1: { de: "Entschlafen des Propheten und Königs David", en: "Departure of David the Prophet and King" }
04-23-2: { de: "Entschlafen des heiligen Anachoreten Timotheus", en: "Departure of St Timothy the Anchorite" }
04-24-1: { de: "Martyrium des heiligen Ignatius des Gottesträgers, des Patriarchen von Antiochien", en: "Martyrdom of St Ignatius Theophorus, Patriarch of Antioch" }
04-24-2: { de: "Geburt des heiligen Takla Haymanot, des Äthiopiers", en: "Birth of St Takla Haymanot the Ethiopian" }
04-24-3: { de: "Entschlafen des heiligen Philogonius, des Patriarchen von Antiochien", en: "Departure of St Philogonius, Patriarch of Antioch" }
04-25-1: { de: "Entschlafen des heiligen Priesters Anba Johannes Kame", en: "Departure of Abba John Kame the Priest" }
04-25-2: { de: "Entschlafen des heiligen Anba Pisentius und des heiligen Anba Bischai am Berg el-Tod östlich von Armant", en: "Departure of Abba Pisentius and Abba Bishay on Mount el-Tod, East of Armant" }
04-26-1: { de: "Martyrium der heiligen Anastasia", en: "Martyrdom of St Anastasia" }
04-26-2: { de: "Weihe der Kirche der Märtyrer Anba Bischai und Anba Petrus", en: "Consecration of the Church of the Martyrs Abba Bishay and Abba Peter" }
04-26-3: { de: "Gedenken der heiligen Märtyrerin Juliana", en: "Commemoration of St Juliana the Martyr" }
04-27-1: { de: "Martyrium des heiligen Anba Psote, des Bischofs von Psoi", en: "Martyrdom of Abba Psote, Bishop of Psoi" }
04-28-1: { de: "Paramun des glorreichen Festes der Geburt Christi", en: "Paramoun of the Glorious Feast of the Nativity" }
04-28-2: { de: "Martyrium von 150 Männern und 24 Frauen aus Ansena", en: "Martyrdom of 150 Men and 24 Women of Ansena" }
04-29-1: { de: "Das glorreiche Fest der Geburt Christi", en: "The Glorious Feast of the Nativity" }
04-29-2: { de: "Das Fest der Geburt Christi: am 7. Januar oder am 25. Dezember?", en: "The Feast of the Nativity: 7 January or 25 December?" }
04-29-3: { de: "Das Datum der Geburt Christi, des Herrn", en: "The Date of the Birth of Christ the Lord" }
04-29-4: { de: "Gedenken der Märtyrer von Achmim", en: "Commemoration of the Martyrs of Akhmim" }
04-30-1: { de: "Anbetung des Jesuskindes, des Königs, durch die Weisen", en: "Adoration of the Child Jesus, the King, by the Magi" }
04-30-2: { de: "Martyrium des Hegumen Michael von Tuch", en: "Martyrdom of Hegumen Michael of Toukh" }
04-30-3: { de: "Martyrium des Kindes Zacharias und seiner Gefährten in Achmim", en: "Martyrdom of the Child Zacharias and His Companions at Akhmim" }
04-30-4: { de: "Entschlafen des heiligen Johannes, des Hegumen der Sketis", en: "Departure of St John, Hegumen of Scetis" }
