# The Synaxarium's titles for Thout: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
01-01-1: { de: "Nairuz, das koptische Neujahrsfest", en: "Nayrouz, the Coptic New Year" }
01-01-2: { de: "Martyrium des heiligen Apostels Bartholomäus", en: "Martyrdom of St Bartholomew the Apostle" }
01-01-3: { de: "Gedenken des Martyriums des heiligen Hiob, des Gerechten", en: "Commemoration of the Martyrdom of St Job the Righteous" }
01-01-4: { de: "Entschlafen des Papstes Milius, des 3. Patriarchen von Alexandria", en: "Departure of Pope Milius, the 3rd Patriarch of Alexandria" }
01-01-5: { de: "Entschlafen des Papstes Markus V., des 98. Patriarchen von Alexandria", en: "Departure of Pope Mark V, the 98th Patriarch of Alexandria" }
01-02-1: { de: "Martyrium des heiligen Johannes des Täufers", en: "Martyrdom of St John the Baptist" }
01-02-2: { de: "Martyrium des heiligen Dasius, des Soldaten", en: "Martyrdom of St Dasius the Soldier" }
01-03-1: { de: "Konzil unter Papst Dionysius, dem 14. Patriarchen, gegen die Irrlehre vom Tod der Seele", en: "Council of Pope Dionysius, the 14th Patriarch, against the Heresy of the Death of the Soul" }
01-03-2: { de: "Entschlafen der heiligen Theodora, der Büßerin", en: "Departure of St Theodora the Penitent" }
01-03-3: { de: "Großes Erdbeben in Kairo und dem größten Teil Ägyptens", en: "Great Earthquake in Cairo and Most of Egypt" }
01-04-1: { de: "Gedenken des Entschlafens Josuas, des Sohnes Nuns", en: "Commemoration of the Departure of Joshua the Son of Nun" }
01-04-2: { de: "Entschlafen des Papstes Makarius II., des 69. Patriarchen von Alexandria", en: "Departure of Pope Macarius II, the 69th Patriarch of Alexandria" }
01-04-3: { de: "Entschlafen der heiligen Verena", en: "Departure of St Verena" }
01-05-1: { de: "Martyrium der heiligen Sophia", en: "Martyrdom of St Sophia" }
01-05-2: { de: "Entschlafen des heiligen Mamas", en: "Departure of St Mamas" }
01-06-1: { de: "Martyrium des heiligen Propheten Jesaja, des Sohnes des Amoz (913 v. Chr.)", en: "Martyrdom of St Isaiah the Prophet, the Son of Amoz (913 BC)" }
01-06-2: { de: "Martyrium der heiligen Basilissa", en: "Martyrdom of St Basilissa" }
01-07-1: { de: "Entschlafen des Papstes Dioskorus, des 25. Patriarchen von Alexandria", en: "Departure of Pope Dioscorus, the 25th Patriarch of Alexandria" }
01-07-2: { de: "Entschlafen des heiligen Severian, des Bischofs von Gabala", en: "Departure of St Severian, Bishop of Gabala" }
01-07-3: { de: "Entschlafen des Papstes Johannes XII., des 93. Patriarchen von Alexandria", en: "Departure of Pope John XII, the 93rd Patriarch of Alexandria" }
01-07-4: { de: "Martyrium der heiligen Rebekka und ihrer fünf Kinder", en: "Martyrdom of St Rebecca and Her Five Children" }
01-08-1: { de: "Entschlafen des Propheten Mose (1485 v. Chr.)", en: "Departure of Moses the Prophet (1485 BC)" }
01-08-2: { de: "Martyrium des Priesters Zacharias", en: "Martyrdom of Zechariah the Priest" }
01-08-3: { de: "Martyrium des heiligen Priesters Diomedes", en: "Martyrdom of St Diomedes the Priest" }
01-09-1: { de: "Martyrium des heiligen Bischofs Pisura", en: "Martyrdom of St Pisura the Bishop" }
01-09-2: { de: "Martyrium der Bischöfe Peleus und Nilus", en: "Martyrdom of the Bishops Peleus and Nilus" }
01-10-1: { de: "Martyrium der heiligen Matrona", en: "Martyrdom of St Matrona" }
01-10-2: { de: "Martyrium des heiligen Johannes des Ägypters und seiner Gefährten", en: "Martyrdom of St John the Egyptian and His Companions" }
01-10-3: { de: "Martyrium der heiligen Bassa und ihrer drei Kinder", en: "Martyrdom of St Bassa and Her Three Children" }
01-11-1: { de: "Martyrium des heiligen Basilides, des Ministers zur Zeit des Kaisers Numerian", en: "Martyrdom of St Basilides, Minister in the Reign of Emperor Numerian" }
01-11-2: { de: "Martyrium der drei Bauern in Esna", en: "Martyrdom of the Three Farmers at Esna" }
01-12-1: { de: "Zusammenkunft des Dritten Ökumenischen Konzils in Ephesus", en: "Assembly of the Third Ecumenical Council at Ephesus" }
01-12-2: { de: "Überführung der Reliquien des heiligen Märtyrers Klemens und seiner Gefährten", en: "Translation of the Relics of St Clement the Martyr and His Companions" }
01-12-3: { de: "Martyrium des heiligen Paphnutius, des Einsiedlers in Oberägypten", en: "Martyrdom of St Paphnutius the Hermit in Upper Egypt" }
01-12-4: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
01-13-1: { de: "Gedenken des Wunders, das der heilige Basilius der Große, Bischof von Cäsarea, wirkte", en: "Commemoration of the Miracle Worked by St Basil the Great, Bishop of Caesarea" }
01-13-2: { de: "Entschlafen des Papstes Matthäus II., des 90. Patriarchen von Alexandria", en: "Departure of Pope Matthew II, the 90th Patriarch of Alexandria" }
01-14-1: { de: "Entschlafen des heiligen Agathon, des Säulenstehers, in Sacha", en: "Departure of St Agathon the Stylite at Sakha" }
01-14-2: { de: "Martyrium des heiligen Felix und seiner Schwester Regula", en: "Martyrdom of St Felix and His Sister Regula" }
01-14-3: { de: "Martyrium des heiligen Exuperantius", en: "Martyrdom of St Exuperantius" }
01-15-1: { de: "Überführung des Leibes des heiligen Stephanus", en: "Translation of the Body of St Stephen" }
01-15-2: { de: "Martyrium des heiligen Leontianus", en: "Martyrdom of St Leontianus" }
01-16-1: { de: "Weihe der Auferstehungskirche in Jerusalem durch den heiligen Athanasius den Apostolischen (im Jahr 42 der Märtyrer)", en: "Consecration of the Church of the Resurrection in Jerusalem by St Athanasius the Apostolic (42 AM)" }
01-16-2: { de: "Überführung des Leibes des heiligen Johannes Chrysostomus", en: "Translation of the Body of St John Chrysostom" }
01-17-1: { de: "Gedenken der Feier des glorreichen Kreuzes in der Auferstehungskirche unter dem gerechten Kaiser Konstantin (im Jahr 43 der Märtyrer)", en: "Commemoration of the Celebration of the Glorious Cross in the Church of the Resurrection under the Righteous Emperor Constantine (43 AM)" }
01-17-2: { de: "Martyrium des heiligen Priesters Kastor", en: "Martyrdom of St Castor the Priest" }
01-17-3: { de: "Entschlafen der heiligen Theognosta", en: "Departure of St Theognosta" }
01-17-4: { de: "Entschlafen des heiligen Muallim Girgis el-Gohari", en: "Departure of St Muallim Girgis el-Gohary" }
01-18-1: { de: "Zweiter Tag des Festes des glorreichen Kreuzes", en: "Second Day of the Feast of the Glorious Cross" }
01-18-2: { de: "Martyrium des heiligen Porphyrius, des Schauspielers (1. Jahrhundert der Märtyrer)", en: "Martyrdom of St Porphyrius the Actor (1st Century AM)" }
01-18-3: { de: "Martyrium des heiligen Priesters Stephanus und der heiligen Niketa", en: "Martyrdom of St Stephen the Priest and St Niceta" }
01-19-1: { de: "Dritter Tag des Festes des glorreichen Kreuzes", en: "Third Day of the Feast of the Glorious Cross" }
01-19-2: { de: "Gedenken der Befreiung des heiligen Gregorius, des Patriarchen der Armenier, aus der Grube", en: "Commemoration of the Raising of St Gregory, Patriarch of the Armenians, from the Pit" }
01-20-1: { de: "Entschlafen der heiligen Theopiste", en: "Departure of St Theopiste" }
01-20-2: { de: "Entschlafen des Papstes Athanasius II., des 28. Patriarchen von Alexandria", en: "Departure of Pope Athanasius II, the 28th Patriarch of Alexandria" }
01-20-3: { de: "Martyrium der heiligen Jungfrau Melitina", en: "Martyrdom of St Melitina the Virgin" }
01-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
01-21-2: { de: "Martyrium des heiligen Bischofs Cyprian und der heiligen Justina", en: "Martyrdom of St Cyprian the Bishop and St Justina" }
01-22-1: { de: "Martyrium des heiligen Kobtlas, seiner Schwester Aksu und seines Freundes Tatas", en: "Martyrdom of St Cobtlas, His Sister Axu and His Friend Tatas" }
01-22-2: { de: "Martyrium des heiligen Julius von Akfahs, des Verfassers der Märtyrerviten, und seiner Gefährten", en: "Martyrdom of St Julius of Aqfahs, Biographer of the Martyrs, and His Companions" }
01-23-1: { de: "Martyrium des heiligen Bischofs Eunapius und seines Bruders, des Priesters Andreas", en: "Martyrdom of St Eunapius the Bishop and His Brother Andrew the Priest" }
01-23-2: { de: "Gedenken der heiligen Thekla", en: "Commemoration of St Thecla" }
01-23-3: { de: "Wiederöffnung der Kirche der Jungfrau in Haret el-Rum", en: "Reopening of the Church of the Virgin in Haret el-Roum" }
01-24-1: { de: "Martyrium des heiligen Quadratus, eines der siebzig Apostel und Jünger", en: "Martyrdom of St Quadratus, One of the Seventy Apostles and Disciples" }
01-24-2: { de: "Entschlafen des heiligen Gregorius des Theologen", en: "Departure of St Gregory the Theologian" }
01-24-3: { de: "Entschlafen des heiligen Mönches Gregorius", en: "Departure of St Gregory the Monk" }
01-25-1: { de: "Gedenken des Entschlafens des Propheten Jona (900 v. Chr.)", en: "Commemoration of the Departure of Jonah the Prophet (900 BC)" }
01-25-2: { de: "Martyrium des heiligen Moritz, des Anführers der Thebäischen Legion", en: "Martyrdom of St Maurice, Commander of the Theban Legion" }
01-26-1: { de: "Verkündigung der Geburt Johannes des Täufers an den Priester Zacharias durch Gabriel, den Verkünder", en: "Annunciation of the Birth of John the Baptist to Zechariah the Priest by Gabriel the Herald" }
01-27-1: { de: "Martyrium des heiligen Eustathius, seiner beiden Söhne und seiner Frau", en: "Martyrdom of St Eustathius, His Two Sons and His Wife" }
01-28-1: { de: "Martyrium des heiligen Apater und seiner Schwester, der heiligen Irai", en: "Martyrdom of St Apater and His Sister St Irai" }
01-28-2: { de: "Entschlafen der heiligen Euphrosyne", en: "Departure of St Euphrosyne" }
01-29-1: { de: "Gedenken der großen Herrenfeste", en: "Commemoration of the Major Feasts of the Lord" }
01-29-2: { de: "Martyrium der heiligen Jungfrau Hripsime und ihrer Gefährtinnen", en: "Martyrdom of St Hripsime the Virgin and Her Companions" }
01-29-3: { de: "Entschlafen der heiligen Febronia", en: "Departure of St Febronia" }
01-30-1: { de: "Gedenken des Wunders, das der Herr am heiligen Athanasius dem Apostolischen wirkte", en: "Commemoration of the Miracle That the Lord Worked for St Athanasius the Apostolic" }
