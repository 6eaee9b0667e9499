# The Synaxarium's titles for Baramouda: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
08-01-1: { de: "Entschlafen des heiligen Mönches Silvanus", en: "Departure of St Silvanus the Monk" }
08-01-2: { de: "Entschlafen des Priesters Aaron", en: "Departure of Aaron the Priest" }
08-01-3: { de: "Überfall der Beduinen Oberägyptens auf die Wüste Sketis", en: "Raid of the Bedouins of Upper Egypt on the Wilderness of Scetis" }
08-02-1: { de: "Martyrium des heiligen Christophorus", en: "Martyrdom of St Christopher" }
08-02-2: { de: "Entschlafen des Papstes Johannes IX., des 81. Patriarchen von Alexandria", en: "Departure of Pope John IX, the 81st Patriarch of Alexandria" }
08-03-1: { de: "Entschlafen des Papstes Michael, des 71. Patriarchen von Alexandria", en: "Departure of Pope Michael, the 71st Patriarch of Alexandria" }
08-03-2: { de: "Entschlafen des Johannes, des Bischofs von Jerusalem", en: "Departure of John, Bishop of Jerusalem" }
08-04-1: { de: "Martyrium des Viktor, des Decius, des Akakius, der Jungfrau Irene und ihrer Gefährten (4. Jahrhundert)", en: "Martyrdom of Victor, Decius, Acacius, Irene the Virgin and Their Companions (4th Century)" }
08-05-1: { de: "Entschlafen des Propheten Ezechiel, des Sohnes Busis", en: "Departure of Ezekiel the Prophet, the Son of Buzi" }
08-05-2: { de: "Entschlafen des Jakobus, des Sohnes des Zebedäus", en: "Departure of James the Son of Zebedee" }
08-05-3: { de: "Martyrium des heiligen Hypatius, des Bischofs von Gangra", en: "Martyrdom of St Hypatius, Bishop of Gangra" }
08-06-1: { de: "Erscheinung des Herrn vor Thomas", en: "Appearance of the Lord to Thomas" }
08-06-2: { de: "Entschlafen der Anachoretin Maria von Ägypten", en: "Departure of Mary of Egypt, the Anchoress" }
08-07-1: { de: "Entschlafen des gerechten Joachim, des Vaters der Jungfrau und Mutter Gottes", en: "Departure of the Righteous Joachim, Father of the Virgin, the Mother of God" }
08-07-2: { de: "Entschlafen des heiligen Makrobius", en: "Departure of St Macrobius" }
08-07-3: { de: "Entschlafen der Agapis, der Theodora und des heiligen Abu Makrufa", en: "Departure of Agapis, Theodora and St Abu Makrufa" }
08-08-1: { de: "Martyrium der Agape, der Irene und der Sophia", en: "Martyrdom of Agape, Irene and Sophia" }
08-08-2: { de: "Martyrium von 150 Gläubigen durch den König der Perser", en: "Martyrdom of 150 Believers at the Hand of the King of Persia" }
08-09-1: { de: "Wunderzeichen durch Papst Schenuda, den 55. Patriarchen von Alexandria", en: "Sign Worked through Pope Shenouda, the 55th Patriarch of Alexandria" }
08-09-2: { de: "Entschlafen des Priesters und Mönches Zosimas", en: "Departure of Zosimas the Priest and Monk" }
08-10-1: { de: "Entschlafen des Anba Isaak, des Schülers des Apollo", en: "Departure of Abba Isaac, the Disciple of Apollo" }
08-10-2: { de: "Entschlafen des Papstes Gabriel II. ibn Turaik", en: "Departure of Pope Gabriel II ibn Turaik" }
08-11-1: { de: "Entschlafen der heiligen Theodora", en: "Departure of St Theodora" }
08-11-2: { de: "Gedenken des Anba Johannes, des Bischofs von Gaza", en: "Commemoration of Abba John, Bishop of Gaza" }
08-12-1: { de: "Entschlafen des Alexander, des Bischofs von Jerusalem", en: "Departure of Alexander, Bishop of Jerusalem" }
08-12-2: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
08-12-3: { de: "Gedenken des Anba Antonius, des Bischofs von Tammoh", en: "Commemoration of Abba Anthony, Bishop of Tammoh" }
08-13-1: { de: "Martyrium des Anba Josua und des Anba Josef, der Schüler des heiligen Milius, am Berg Chorasan", en: "Martyrdom of Abba Joshua and Abba Joseph, the Disciples of St Milius, on Mount Khorasan" }
08-13-2: { de: "Entschlafen des Papstes Johannes XVII., des 105. Patriarchen von Alexandria", en: "Departure of Pope John XVII, the 105th Patriarch of Alexandria" }
08-13-3: { de: "Gedenken der Diakonin Dionysia und des Märtyrers Medius", en: "Commemoration of Dionysia the Deaconess and Medius the Martyr" }
08-14-1: { de: "Entschlafen des Papstes Maximus, des 15. Patriarchen von Alexandria", en: "Departure of Pope Maximus, the 15th Patriarch of Alexandria" }
08-14-2: { de: "Entschlafen des Anba Pachomius des Großen", en: "Departure of Abba Pachomius the Great" }
08-15-1: { de: "Weihe der Kirche des heiligen Apostels Agabus", en: "Consecration of the Church of St Agabus the Apostle" }
08-15-2: { de: "Gedenken der Weihe des ersten Altars für den heiligen Nikolaus", en: "Commemoration of the Consecration of the First Sanctuary of St Nicholas" }
08-15-3: { de: "Entschlafen der heiligen Kaiserin Alexandra", en: "Departure of St Alexandra the Empress" }
08-15-4: { de: "Gedenken des Entschlafens des Papstes und Patriarchen Markus VI.", en: "Commemoration of the Departure of Pope Mark VI, the Patriarch" }
08-16-1: { de: "Martyrium des Antipas, des Schülers des Apostels Johannes und Bischofs von Pergamon", en: "Martyrdom of Antipas, Disciple of John the Apostle and Bishop of Pergamum" }
08-17-1: { de: "Martyrium des heiligen Apostels Jakobus, des Sohnes des Zebedäus", en: "Martyrdom of St James the Apostle, the Son of Zebedee" }
08-18-1: { de: "Martyrium des Arsenius, des Sklaven des Susinius", en: "Martyrdom of Arsenius, the Slave of Susinius" }
08-18-2: { de: "Martyrium des Eusebius und des Diakons Abamon", en: "Martyrdom of Eusebius and Abamon the Deacon" }
08-19-1: { de: "Martyrium Simeons des Armeniers, des Bischofs von Persien, und von 150 Gefährten", en: "Martyrdom of Simeon the Armenian, Bishop of Persia, and 150 Martyrs with Him" }
08-20-1: { de: "Martyrium des heiligen Paphnutius von Dendera", en: "Martyrdom of St Paphnutius of Dendera" }
08-20-2: { de: "Martyrium des seligen Johannes Abu Nagah des Großen", en: "Martyrdom of the Blessed John Abu Nagah the Great" }
08-20-3: { de: "Martyrium des Vorstehers Abu el-Ala Fahd ibn Ibrahim und seiner Gefährten", en: "Martyrdom of the Chief Abu el-Ala Fahd ibn Ibrahim and His Companions" }
08-20-4: { de: "Martyrium des Mönches David", en: "Martyrdom of David the Monk" }
08-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
08-21-2: { de: "Entschlafen des heiligen Hierotheus, des Priesters von Athen", en: "Departure of St Hierotheus, Priest of Athens" }
08-22-1: { de: "Entschlafen des Papstes Alexander, des 19. Patriarchen von Alexandria", en: "Departure of Pope Alexander, the 19th Patriarch of Alexandria" }
08-22-2: { de: "Entschlafen des Papstes Markus II.", en: "Departure of Pope Mark II" }
08-22-3: { de: "Entschlafen des Papstes Chail von Alexandria", en: "Departure of Pope Khail of Alexandria" }
08-22-4: { de: "Entschlafen des heiligen Isaak von Hurin", en: "Departure of St Isaac of Hurin" }
08-23-1: { de: "Martyrium des heiligen Georg des Römers", en: "Martyrdom of St George the Roman" }
08-24-1: { de: "Martyrium des Soldaten Sina, des Gefährten des Isidor", en: "Martyrdom of Sina the Soldier, the Companion of Isidore" }
08-24-2: { de: "Entschlafen des heiligen Papstes Schenuda I., des 55. Patriarchen von Alexandria", en: "Departure of the Holy Pope Shenouda I, the 55th Patriarch of Alexandria" }
08-25-1: { de: "Martyrium der heiligen Sara und ihrer beiden Söhne", en: "Martyrdom of St Sarah and Her Two Sons" }
08-25-2: { de: "Gedenken des heiligen Einsiedlers Paphnutius", en: "Commemoration of St Paphnutius the Hermit" }
08-26-1: { de: "Martyrium des Susinius, des Sohnes des Sosipater", en: "Martyrdom of Susinius, the Son of Sosipater" }
08-26-2: { de: "Entschlafen des Papstes Johannes VII., des 78. Patriarchen von Alexandria", en: "Departure of Pope John VII, the 78th Patriarch of Alexandria" }
08-27-1: { de: "Martyrium des Viktor, des Sohnes des Romanus", en: "Martyrdom of Victor, the Son of Romanus" }
08-28-1: { de: "Martyrium des Asketen Milius", en: "Martyrdom of Milius the Ascetic" }
08-28-2: { de: "Martyrium der heiligen Basalsifus und ihrer Gefährten am Berg Chorasan", en: "Martyrdom of St Basalsifus and Her Companions on Mount Khorasan" }
08-29-1: { de: "Entschlafen des Apostels Erastus", en: "Departure of Erastus the Apostle" }
08-29-2: { de: "Entschlafen des heiligen Akakius, des Bischofs von Jerusalem, und seiner Gefährten", en: "Departure of St Acacius, Bishop of Jerusalem, and His Companions" }
08-30-1: { de: "Martyrium des heiligen Apostels Markus, des ersten Papstes von Alexandria", en: "Martyrdom of St Mark the Apostle, the First Pope of Alexandria" }
