# The Synaxarium's titles for Tobe: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
05-01-1: { de: "Martyrium des heiligen Erzdiakons Stephanus", en: "Martyrdom of St Stephen the Archdeacon" }
05-01-2: { de: "Martyrium des heiligen Leontianus", en: "Martyrdom of St Leontianus" }
05-01-3: { de: "Martyrium des heiligen Dioskorus und seines Bruders, des heiligen Asklepius, in Achmim", en: "Martyrdom of St Dioscorus and His Brother St Asclepius at Akhmim" }
05-02-1: { de: "Entschlafen des Papstes Theonas, des 16. Patriarchen von Alexandria", en: "Departure of Pope Theonas, the 16th Patriarch of Alexandria" }
05-02-2: { de: "Martyrium des heiligen Kallinikus, des Bischofs von Ausim", en: "Martyrdom of St Callinicus, Bishop of Ausim" }
05-02-3: { de: "Entschlafen des heiligen Anba Theonas", en: "Departure of Abba Theonas" }
05-03-1: { de: "Martyrium der Kinder von Bethlehem", en: "Martyrdom of the Children of Bethlehem" }
05-04-1: { de: "Entschlafen des heiligen Evangelisten Johannes (100 n. Chr.)", en: "Departure of St John the Evangelist (AD 100)" }
05-05-1: { de: "Martyrium des heiligen Eusignius, des Soldaten, zur Zeit des Kaisers Julian", en: "Martyrdom of St Eusignius the Soldier in the Days of Emperor Julian" }
05-05-2: { de: "Martyrium des heiligen Banikarus des Persers", en: "Martyrdom of St Banicarus the Persian" }
05-05-3: { de: "Entschlafen des Papstes Theodosius, des 79. Patriarchen von Alexandria", en: "Departure of Pope Theodosius, the 79th Patriarch of Alexandria" }
05-05-4: { de: "Entschlafen des Papstes Matthäus I., des 87. Patriarchen von Alexandria", en: "Departure of Pope Matthew I, the 87th Patriarch of Alexandria" }
05-06-1: { de: "Das glorreiche Fest der Beschneidung", en: "The Glorious Feast of the Circumcision" }
05-06-2: { de: "Gedenken der Auffahrt des Propheten Elija, der lebend in den Himmel aufgenommen wurde", en: "Commemoration of the Ascension of Elijah the Prophet Alive into Heaven" }
05-06-3: { de: "Entschlafen des Papstes Markianus, des 8. Patriarchen von Alexandria", en: "Departure of Pope Marcianus, the 8th Patriarch of Alexandria" }
05-06-4: { de: "Entschlafen des Papstes Markus III., des 73. Patriarchen von Alexandria", en: "Departure of Pope Mark III, the 73rd Patriarch of Alexandria" }
05-06-5: { de: "Entschlafen des Papstes Gabriel III., des 77. Patriarchen von Alexandria", en: "Departure of Pope Gabriel III, the 77th Patriarch of Alexandria" }
05-06-6: { de: "Entschlafen des heiligen Basilius des Großen, des Erzbischofs von Cäsarea in Kappadokien", en: "Departure of St Basil the Great, Archbishop of Caesarea in Cappadocia" }
05-06-7: { de: "Weihe der Kirche des Märtyrers Isaak von Difra", en: "Consecration of the Church of the Martyr Isaac of Difra" }
05-07-1: { de: "Entschlafen des heiligen Silvester, des Papstes von Rom", en: "Departure of St Sylvester, Pope of Rome" }
05-08-1: { de: "Rückkehr des Hauptes des heiligen Apostels Markus", en: "Return of the Head of St Mark the Apostle" }
05-08-2: { de: "Entschlafen des Papstes Andronikus, des 37. Patriarchen von Alexandria", en: "Departure of Pope Andronicus, the 37th Patriarch of Alexandria" }
05-08-3: { de: "Entschlafen des Papstes Benjamin I., des 38. Patriarchen von Alexandria", en: "Departure of Pope Benjamin I, the 38th Patriarch of Alexandria" }
05-08-4: { de: "Entschlafen des Papstes Zacharias, des 64. Patriarchen von Alexandria", en: "Departure of Pope Zacharias, the 64th Patriarch of Alexandria" }
05-08-5: { de: "Entschlafen des Papstes Gabriel V., des 88. Patriarchen von Alexandria", en: "Departure of Pope Gabriel V, the 88th Patriarch of Alexandria" }
05-08-6: { de: "Gedenken der Weihe der Kirche des heiligen Makarius des Großen", en: "Commemoration of the Consecration of the Church of St Macarius the Great" }
05-09-1: { de: "Entschlafen des heiligen Anba Abraam, des Gefährten des Anba Georg", en: "Departure of Abba Abraam, the Companion of Abba George" }
05-09-2: { de: "Entschlafen des heiligen Aba Fis", en: "Departure of St Aba Fis" }
05-10-1: { de: "Paramun des glorreichen Festes der Theophanie", en: "Paramoun of the Glorious Feast of the Theophany" }
05-10-2: { de: "Entschlafen des heiligen Justus, des Schülers von Anba Samuel dem Bekenner", en: "Departure of St Justus, the Disciple of Abba Samuel the Confessor" }
05-10-3: { de: "„Denn du wurdest getauft und hast uns erlöst“", en: "“For You Were Baptised and Saved Us”" }
05-11-1: { de: "Fest der Theophanie", en: "Feast of the Theophany" }
05-11-2: { de: "Der Laqqan (die Wasserweihe)", en: "The Laqqan (Blessing of the Waters)" }
05-11-3: { de: "Entschlafen des Papstes Johannes VI., des 74. Patriarchen von Alexandria", en: "Departure of Pope John VI, the 74th Patriarch of Alexandria" }
05-11-4: { de: "Entschlafen des Papstes Benjamin II., des 82. Patriarchen von Alexandria", en: "Departure of Pope Benjamin II, the 82nd Patriarch of Alexandria" }
05-11-5: { de: "Die Fürbitte für die Früchte", en: "The Litany of the Fruits" }
05-12-1: { de: "Zweiter Tag des glorreichen Festes der Theophanie", en: "Second Day of the Glorious Feast of the Theophany" }
05-12-2: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
05-12-3: { de: "Martyrium des heiligen Theodor des Orientalen", en: "Martyrdom of St Theodore the Oriental" }
05-12-4: { de: "Martyrium des heiligen Anatolius", en: "Martyrdom of St Anatolius" }
05-13-1: { de: "Fest der Hochzeit zu Kana in Galiläa", en: "Feast of the Wedding at Cana of Galilee" }
05-13-2: { de: "Martyrium der heiligen Demiana", en: "Martyrdom of St Demiana" }
05-13-3: { de: "Entschlafen des heiligen Mönches Theophilus", en: "Departure of St Theophilus the Monk" }
05-14-1: { de: "Entschlafen des heiligen Mönches Archelides, des Kämpfers", en: "Departure of St Archelides the Monk, the Struggle-Bearer" }
05-14-2: { de: "Martyrium der heiligen Mohrati", en: "Martyrdom of St Mohrati" }
05-14-3: { de: "Entschlafen des heiligen Maximus, des Bruders des Dometius", en: "Departure of St Maximus, the Brother of Dometius" }
05-15-1: { de: "Entschlafen des Propheten Obadja", en: "Departure of Obadiah the Prophet" }
05-15-2: { de: "Entschlafen des heiligen Gregorius, des Bruders des Dometius", en: "Departure of St Gregory, the Brother of Dometius" }
05-16-1: { de: "Martyrium des heiligen Philotheus von Antiochien", en: "Martyrdom of St Philotheus of Antioch" }
05-16-2: { de: "Entschlafen des Papstes Johannes IV., des 48. Patriarchen von Alexandria", en: "Departure of Pope John IV, the 48th Patriarch of Alexandria" }
05-17-1: { de: "Entschlafen des heiligen Dometius, des Bruders des Maximus", en: "Departure of St Dometius, the Brother of Maximus" }
05-17-2: { de: "Entschlafen des heiligen Anba Josef el-Abah, des Bischofs von Girga", en: "Departure of Abba Joseph el-Abah, Bishop of Girga" }
05-18-1: { de: "Entschlafen des heiligen Jakobus, des Bischofs von Nisibis", en: "Departure of St James, Bishop of Nisibis" }
05-18-2: { de: "Gedenken der Maria und der Marta, der Schwestern des Lazarus, des Freundes Jesu", en: "Commemoration of Mary and Martha, the Sisters of Lazarus, the Beloved of Jesus" }
05-18-3: { de: "Entschlafen des heiligen Anba Andreas Abu el-Lif in Naqada", en: "Departure of Abba Andrew Abu el-Lif at Naqada" }
05-19-1: { de: "Auffindung der Reliquien der heiligen Abahor und Pisura und ihrer Mutter Ampira (3. Jahrhundert)", en: "Finding of the Relics of Sts Abahor and Pisura and Their Mother Ampira (3rd Century)" }
05-20-1: { de: "Entschlafen des heiligen Prochorus, eines der siebzig Apostel", en: "Departure of St Prochorus, One of the Seventy Apostles" }
05-20-2: { de: "Weihe der Kirche des heiligen Priesters Abaklog", en: "Consecration of the Church of St Abaklog the Priest" }
05-20-3: { de: "Martyrium des heiligen Behna und des Priesters Anba Klog", en: "Martyrdom of St Behna and Abba Klog the Priest" }
05-20-4: { de: "Gedenken der Weihe der Kirche des heiligen Johannes mit dem goldenen Evangelium", en: "Commemoration of the Consecration of the Church of St John of the Golden Gospel" }
05-21-1: { de: "Entschlafen der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Departure of the Theotokos, the Holy Virgin Mary" }
05-21-2: { de: "Entschlafen des heiligen Gregorius, des Bruders des heiligen Basilius des Großen", en: "Departure of St Gregory, the Brother of St Basil the Great" }
05-21-3: { de: "Entschlafen der heiligen Hilaria, der Tochter des Kaisers Zenon", en: "Departure of St Hilaria, the Daughter of Emperor Zeno" }
05-22-1: { de: "Entschlafen des großen heiligen Anba Antonius, des Vaters aller Mönche", en: "Departure of the Great Abba Anthony, Father of All Monks" }
05-23-1: { de: "Martyrium des heiligen Timotheus, des Bischofs von Ephesus und Schülers des heiligen Apostels Paulus", en: "Martyrdom of St Timothy, Bishop of Ephesus and Disciple of St Paul the Apostle" }
05-23-2: { de: "Entschlafen des Papstes Kyrillus IV., des Vaters der Reform und 110. Patriarchen von Alexandria", en: "Departure of Pope Cyril IV, the Father of Reform and 110th Patriarch of Alexandria" }
05-24-1: { de: "Entschlafen der heiligen Maria, der Klausnerin und Asketin", en: "Departure of St Mary the Recluse and Ascetic" }
05-24-2: { de: "Martyrium des heiligen Priesters Psote", en: "Martyrdom of St Psote the Priest" }
05-25-1: { de: "Entschlafen des heiligen Petrus, des Beters", en: "Departure of St Peter the Worshipper" }
05-25-2: { de: "Martyrium des heiligen Asklas, des Kämpfers", en: "Martyrdom of St Asclas the Struggle-Bearer" }
05-26-1: { de: "Martyrium der neunundvierzig Altväter der Sketis", en: "Martyrdom of the Forty-Nine Elders of Scetis" }
05-26-2: { de: "Martyrium des heiligen Bagusch", en: "Martyrdom of St Bagoush" }
05-26-3: { de: "Entschlafen der heiligen Anastasia", en: "Departure of St Anastasia" }
05-27-1: { de: "Martyrium des heiligen Abu Fam, des Soldaten aus Ausim", en: "Martyrdom of St Abu Fam, the Soldier of Ausim" }
05-27-2: { de: "Martyrium des heiligen Serapion", en: "Martyrdom of St Serapion" }
05-27-3: { de: "Überführung des Leibes des heiligen Timotheus, des Schülers unseres Lehrers, des heiligen Apostels Paulus", en: "Translation of the Body of St Timothy, the Disciple of Our Teacher St Paul the Apostle" }
05-27-4: { de: "Gedenken des Erzengels Suriel", en: "Commemoration of Archangel Suriel" }
05-28-1: { de: "Martyrium des heiligen Kau", en: "Martyrdom of St Kaou" }
05-28-2: { de: "Martyrium des heiligen Klemens, des Bischofs von Ankyra", en: "Martyrdom of St Clement, Bishop of Ancyra" }
05-28-3: { de: "Martyrium des heiligen Phileas, des Bischofs von Thmuis", en: "Martyrdom of St Phileas, Bishop of Thmuis" }
05-29-1: { de: "Entschlafen der heiligen Xenia von Rom", en: "Departure of St Xenia of Rome" }
05-29-2: { de: "Entschlafen des heiligen Cyriakus, des Kämpfers", en: "Departure of St Cyriacus the Struggle-Bearer" }
05-29-3: { de: "Entschlafen des heiligen Asketen Anba Mina", en: "Departure of Abba Mina the Ascetic" }
05-29-4: { de: "Zum Gedenken der drei Herrenfeste Verkündigung, Geburt und Auferstehung", en: "On the Commemoration of the Three Feasts of the Lord: Annunciation, Nativity and Resurrection" }
05-30-1: { de: "Martyrium der Jungfrauen Pistis, Elpis und Agape und ihrer Mutter Sophia", en: "Martyrdom of the Virgins Pistis, Elpis and Agape and Their Mother Sophia" }
05-30-2: { de: "Entschlafen des Papstes Mina I., des 47. Patriarchen von Alexandria", en: "Departure of Pope Mina I, the 47th Patriarch of Alexandria" }
05-30-3: { de: "Entschlafen des heiligen Einsiedlers Abraham", en: "Departure of St Abraham the Hermit" }
