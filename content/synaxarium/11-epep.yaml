# The Synaxarium's titles for Epep: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
11-01-1: { de: "Martyrium der heiligen Asketin Febronia", en: "Martyrdom of St Febronia the Ascetic" }
11-01-2: { de: "Entschlafen der heiligen Priester Biucha und Banain", en: "Departure of Sts Bioukha and Banayen the Priests" }
11-01-3: { de: "Weihe der ersten Kirche auf den Namen des heiligen Märtyrers Mina", en: "Consecration of the First Church in the Name of St Mina the Martyr" }
11-02-1: { de: "Entschlafen des heiligen Apostels Thaddäus", en: "Departure of St Thaddaeus the Apostle" }
11-03-1: { de: "Entschlafen des heiligen Kyrillus, der Säule des Glaubens, des 24. Papstes von Alexandria", en: "Departure of St Cyril, the Pillar of Faith, the 24th Pope of Alexandria" }
11-03-2: { de: "Entschlafen des Papstes Cölestin von Rom", en: "Departure of Pope Celestine of Rome" }
11-04-1: { de: "Überführung der Leiber des Abakir und des Johannes", en: "Translation of the Bodies of Abakir and John" }
11-05-1: { de: "Martyrium der heiligen Apostel Petrus und Paulus und Ende des Apostelfastens", en: "Martyrdom of Sts Peter and Paul the Apostles, and the End of the Apostles’ Fast" }
11-06-1: { de: "Martyrium des heiligen Olympas, eines der siebzig Apostel", en: "Martyrdom of St Olympas, One of the Seventy Apostles" }
11-06-2: { de: "Martyrium der heiligen Theodosia und ihrer Gefährten", en: "Martyrdom of St Theodosia and Her Companions" }
11-07-1: { de: "Entschlafen des heiligen Schenuda, des Archimandriten", en: "Departure of St Shenouda the Archimandrite" }
11-07-2: { de: "Martyrium des heiligen Ignatius, des Bischofs von Antiochien", en: "Martyrdom of St Ignatius, Bishop of Antioch" }
11-08-1: { de: "Entschlafen des großen heiligen Anba Bischoi, des Sterns der Wüste", en: "Departure of the Great Abba Bishoy, the Star of the Wilderness" }
11-08-2: { de: "Martyrium der heiligen Piroou, Atom und Balana", en: "Martyrdom of Sts Piroou, Athom and Balana" }
11-08-3: { de: "Entschlafen des heiligen Karas, des Bruders des Kaisers Theodosius", en: "Departure of St Karas, the Brother of Emperor Theodosius" }
11-09-1: { de: "Martyrium des heiligen Simeon, des Sohnes des Klopas, eines der siebzig Apostel", en: "Martyrdom of St Simeon the Son of Clopas, One of the Seventy Apostles" }
11-09-2: { de: "Entschlafen des heiligen Papstes Keladion, des 9. Patriarchen auf dem Stuhl des heiligen Markus", en: "Departure of the Holy Pope Celadion, the 9th Patriarch of the See of St Mark" }
11-10-1: { de: "Martyrium des heiligen Bischofs Theodor", en: "Martyrdom of St Theodore the Bishop" }
11-10-2: { de: "Entschlafen des Papstes Gabriel VII., des 95. Patriarchen von Alexandria", en: "Departure of Pope Gabriel VII, the 95th Patriarch of Alexandria" }
11-10-3: { de: "Martyrium des heiligen Theodor, des Bischofs von Korinth, und seiner Gefährten", en: "Martyrdom of St Theodore, Bishop of Corinth, and His Companions" }
11-10-4: { de: "Gedenken der Weihe der Kirche der Märtyrer Sergius und Bacchus", en: "Commemoration of the Consecration of the Church of the Martyrs Sergius and Bacchus" }
11-11-1: { de: "Martyrium des heiligen Johannes und seines Vetters Simeon", en: "Martyrdom of St John and His Cousin Simeon" }
11-11-2: { de: "Entschlafen des heiligen Einsiedlers Jesaja", en: "Departure of St Isaiah the Hermit" }
11-12-1: { de: "Martyrium des heiligen Abahor von Siryaqus", en: "Martyrdom of St Abahor of Siryaqus" }
11-12-2: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
11-13-1: { de: "Entschlafen des heiligen Pisentius, des Bischofs von Qift", en: "Departure of St Pisentius, Bishop of Qift" }
11-13-2: { de: "Martyrium des heiligen Abamon von Tuch", en: "Martyrdom of St Abamon of Toukh" }
11-13-3: { de: "Martyrium des Anba Schenuda zu Beginn der arabischen Herrschaft", en: "Martyrdom of Abba Shenouda in the Early Days of Arab Rule" }
11-14-1: { de: "Martyrium des heiligen Prokopius", en: "Martyrdom of St Procopius" }
11-14-2: { de: "Entschlafen des heiligen Makarius von Alexandria, des Vaters der Kellia", en: "Departure of St Macarius of Alexandria, Father of the Cells" }
11-14-3: { de: "Entschlafen des Papstes Petrus V., des 83. Patriarchen von Alexandria", en: "Departure of Pope Peter V, the 83rd Patriarch of Alexandria" }
11-15-1: { de: "Entschlafen des heiligen Anba Ephräm des Syrers", en: "Departure of Abba Ephrem the Syrian" }
11-15-2: { de: "Martyrium des heiligen Cyriakus und seiner Mutter Julitta", en: "Martyrdom of St Cyriacus and His Mother Julitta" }
11-15-3: { de: "Martyrium des ehrwürdigen heiligen Anba Harsius in Sol", en: "Martyrdom of the Honoured Abba Harsius at Sol" }
11-16-1: { de: "Entschlafen des heiligen Johannes mit dem goldenen Evangelium", en: "Departure of St John of the Golden Gospel" }
11-16-2: { de: "Überführung des Leibes des Großmärtyrers Georg", en: "Translation of the Body of the Great Martyr George" }
11-17-1: { de: "Martyrium der heiligen Euphemia", en: "Martyrdom of St Euphemia" }
11-17-2: { de: "Martyrium der heiligen Thekla und Marta von Esna", en: "Martyrdom of Sts Thecla and Martha of Esna" }
11-18-1: { de: "Martyrium des heiligen Apostels Jakobus", en: "Martyrdom of St James the Apostle" }
11-19-1: { de: "Martyrium des heiligen Arztes Pantaleon und seiner Gefährten", en: "Martyrdom of St Pantaleon the Physician and His Companions" }
11-19-2: { de: "Martyrium des heiligen Anba Bidaba und seiner beiden Gefährten", en: "Martyrdom of Abba Bidaba and His Two Companions" }
11-19-3: { de: "Entschlafen des Papstes Johannes X., des 85. Patriarchen von Alexandria", en: "Departure of Pope John X, the 85th Patriarch of Alexandria" }
11-20-1: { de: "Martyrium des heiligen Theodor von Schotb", en: "Martyrdom of St Theodore of Shotb" }
11-21-1: { de: "Entschlafen des Eunuchen Susinius", en: "Departure of Susinius the Eunuch" }
11-21-2: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
11-22-1: { de: "Martyrium des Makarius, des Sohnes des Ministers Basilides", en: "Martyrdom of Macarius, the Son of Basilides the Minister" }
11-22-2: { de: "Gedenken des Martyriums des heiligen Leontius", en: "Commemoration of the Martyrdom of St Leontius" }
11-23-1: { de: "Martyrium des heiligen Longinus", en: "Martyrdom of St Longinus" }
11-23-2: { de: "Martyrium der heiligen Marina", en: "Martyrdom of St Marina" }
11-24-1: { de: "Martyrium des Abanub von Nehisa", en: "Martyrdom of Abanoub of Nehisa" }
11-24-2: { de: "Entschlafen des heiligen Simon I., des 42. Papstes von Alexandria", en: "Departure of St Simon I, the 42nd Pope of Alexandria" }
11-25-1: { de: "Gedenken der Weihe der Kirche des Merkurius mit den zwei Schwertern", en: "Commemoration of the Consecration of the Church of Mercurius of the Two Swords" }
11-25-2: { de: "Entschlafen der heiligen Thekla", en: "Departure of St Thecla" }
11-25-3: { de: "Martyrium der heiligen Thekla und Mugi", en: "Martyrdom of Sts Thecla and Mugi" }
11-25-4: { de: "Martyrium der heiligen Liaria", en: "Martyrdom of St Liaria" }
11-25-5: { de: "Martyrium des heiligen Aba Isaak", en: "Martyrdom of St Aba Isaac" }
11-25-6: { de: "Martyrium des heiligen Antonius", en: "Martyrdom of St Anthony" }
11-25-7: { de: "Martyrium des heiligen Dometius des Syrers", en: "Martyrdom of St Dometius the Syrian" }
11-25-8: { de: "Entschlafen des heiligen Palamon, des Vaters der Mönche", en: "Departure of St Palamon, Father of the Monks" }
11-25-9: { de: "Martyrium des heiligen Abakragun", en: "Martyrdom of St Abakragoun" }
11-26-1: { de: "Entschlafen des heiligen Josef, des Gerechten", en: "Departure of St Joseph the Righteous" }
11-26-2: { de: "Entschlafen des heiligen Timotheus, des 22. Papstes von Alexandria", en: "Departure of St Timothy, the 22nd Pope of Alexandria" }
11-27-1: { de: "Martyrium des heiligen Abamon", en: "Martyrdom of St Abamon" }
11-27-2: { de: "Weihe der Kirche des heiligen Abu Fam", en: "Consecration of the Church of St Abu Fam" }
11-28-1: { de: "Entschlafen der heiligen Maria Magdalena", en: "Departure of St Mary Magdalene" }
11-29-1: { de: "Martyrium des heiligen Warschenufius", en: "Martyrdom of St Warshenufius" }
11-29-2: { de: "Gedenken der Überführung der Reliquien des heiligen Apostels Andreas", en: "Commemoration of the Translation of the Relics of St Andrew the Apostle" }
11-30-1: { de: "Martyrium der heiligen Merkurius und Ephräm in Achmim", en: "Martyrdom of Sts Mercurius and Ephrem at Akhmim" }
