# The Synaxarium's titles for Amshir: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
06-01-1: { de: "Zusammenkunft des Zweiten Ökumenischen Konzils in Konstantinopel (381 n. Chr.)", en: "Assembly of the Second Ecumenical Council at Constantinople (AD 381)" }
06-01-2: { de: "Martyrium des heiligen Abadion, des Bischofs von Ansena", en: "Martyrdom of St Abadion, Bishop of Ansena" }
06-01-3: { de: "Weihe der Kirche des heiligen Petrus, des Siegels der Märtyrer, in Alexandria", en: "Consecration of the Church of St Peter, the Seal of the Martyrs, in Alexandria" }
06-02-1: { de: "Entschlafen des heiligen Anba Paul, des ersten Anachoreten", en: "Departure of Abba Paul, the First Anchorite" }
06-02-2: { de: "Entschlafen des heiligen Longinus, des Abtes des Klosters el-Zugag", en: "Departure of St Longinus, Abbot of the Monastery of el-Zugag" }
06-03-1: { de: "Entschlafen des heiligen Mönches Jakobus", en: "Departure of St James the Monk" }
06-03-2: { de: "Entschlafen des heiligen Hedra in Hagir Benhadab", en: "Departure of St Hedra at Hagir Benhadab" }
06-04-1: { de: "Martyrium des heiligen Agabus, eines der siebzig Apostel", en: "Martyrdom of St Agabus, One of the Seventy Apostles" }
06-05-1: { de: "Überführung der Reliquien der neunundvierzig Altväter der Sketis", en: "Translation of the Relics of the Forty-Nine Elders of Scetis" }
06-05-2: { de: "Entschlafen des Papstes Agrippinus", en: "Departure of Pope Agrippinus" }
06-05-3: { de: "Entschlafen des heiligen Bischai vom Roten Kloster", en: "Departure of St Bishay of the Red Monastery" }
06-05-4: { de: "Entschlafen des heiligen Apollo, des Gefährten des heiligen Apip", en: "Departure of St Apollo, the Companion of St Apip" }
06-05-5: { de: "Auffindung des Leibes des heiligen Hippolyt, des Papstes von Rom", en: "Appearance of the Body of St Hippolytus, Pope of Rome" }
06-06-1: { de: "Martyrium der heiligen Abakir und Johannes, der drei Jungfrauen und ihrer Mutter", en: "Martyrdom of Sts Abakir and John, the Three Virgins and Their Mother" }
06-06-2: { de: "Entschlafen des Papstes Markus IV.", en: "Departure of Pope Mark IV" }
06-06-3: { de: "Entschlafen des heiligen Zenobius", en: "Departure of St Zenobius" }
06-07-1: { de: "Entschlafen des Papstes Alexander, des 43. Patriarchen von Alexandria", en: "Departure of Pope Alexander, the 43rd Patriarch of Alexandria" }
06-07-2: { de: "Entschlafen des Papstes Theodor, des 45. Patriarchen von Alexandria", en: "Departure of Pope Theodore, the 45th Patriarch of Alexandria" }
06-08-1: { de: "Darstellung Christi, des Herrn, im Tempel im Alter von vierzig Tagen", en: "Presentation of Christ the Lord in the Temple at Forty Days Old" }
06-08-2: { de: "Entschlafen des heiligen Simeon, des Greises", en: "Departure of St Simeon the Elder" }
06-09-1: { de: "Entschlafen des heiligen Barsoma, des Vaters der syrischen Mönche", en: "Departure of St Barsoma, Father of the Syrian Monks" }
06-09-2: { de: "Martyrium des heiligen Paulus des Syrers", en: "Martyrdom of St Paul the Syrian" }
06-09-3: { de: "Martyrium des heiligen Simeon", en: "Martyrdom of St Simeon" }
06-10-1: { de: "Martyrium des heiligen Apostels Jakobus", en: "Martyrdom of St James the Apostle" }
06-10-2: { de: "Martyrium des heiligen Philo, des Bischofs von Persien", en: "Martyrdom of St Philo, Bishop of Persia" }
06-10-3: { de: "Martyrium des heiligen Justus, des Sohnes des Numerian", en: "Martyrdom of St Justus, the Son of Numerian" }
06-10-4: { de: "Entschlafen des heiligen Isidor von Pelusium", en: "Departure of St Isidore of Pelusium" }
06-11-1: { de: "Entschlafen des Papstes Johannes XIII., des 94. Patriarchen von Alexandria", en: "Departure of Pope John XIII, the 94th Patriarch of Alexandria" }
06-11-2: { de: "Martyrium des heiligen Fabian, des Papstes von Rom", en: "Martyrdom of St Fabian, Pope of Rome" }
06-12-1: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
06-12-2: { de: "Entschlafen des heiligen Asketen Gelasius", en: "Departure of St Gelasius the Ascetic" }
06-13-1: { de: "Martyrium des heiligen Sergius von Athribis, seines Vaters, seiner Mutter und vieler Gefährten", en: "Martyrdom of St Sergius of Athribis, His Father, His Mother and Many with Him" }
06-13-2: { de: "Entschlafen des Papstes Timotheus III., des 32. Patriarchen von Alexandria", en: "Departure of Pope Timothy III, the 32nd Patriarch of Alexandria" }
06-14-1: { de: "Entschlafen des heiligen Severus, des Patriarchen von Antiochien", en: "Departure of St Severus, Patriarch of Antioch" }
06-14-2: { de: "Entschlafen des heiligen Anba Jakobus, des 50. Papstes von Alexandria", en: "Departure of Abba James, the 50th Pope of Alexandria" }
06-15-1: { de: "Entschlafen des heiligen Mönches Paphnutius", en: "Departure of St Paphnutius the Monk" }
06-15-2: { de: "Gedenken der Weihe der Kirche der vierzig Märtyrer von Sebaste", en: "Commemoration of the Consecration of the Church of the Forty Martyrs of Sebaste" }
06-15-3: { de: "Entschlafen des heiligen Propheten Sacharja, des Sohnes Berechjas, eines der zwölf Propheten", en: "Departure of St Zechariah the Prophet, the Son of Berechiah, One of the Twelve Prophets" }
06-16-1: { de: "Entschlafen der heiligen Elisabeth, der Mutter Johannes des Täufers", en: "Departure of St Elizabeth, Mother of John the Baptist" }
06-17-1: { de: "Martyrium des heiligen Mönches Anba Mina", en: "Martyrdom of Abba Mina the Monk" }
06-18-1: { de: "Entschlafen des heiligen Meletius des Bekenners, des Patriarchen von Antiochien", en: "Departure of St Meletius the Confessor, Patriarch of Antioch" }
06-19-1: { de: "Überführung der Reliquien des heiligen Mönches Martinian", en: "Translation of the Relics of St Martinian the Monk" }
06-20-1: { de: "Entschlafen des Papstes Petrus II. von Alexandria", en: "Departure of Pope Peter II of Alexandria" }
06-20-2: { de: "Gedenken der heiligen Basilius, Theodor und Timotheus", en: "Commemoration of Sts Basil, Theodore and Timothy" }
06-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
06-21-2: { de: "Entschlafen des Anba Zacharias, des Bischofs von Sacha", en: "Departure of Abba Zacharias, Bishop of Sakha" }
06-21-3: { de: "Martyrium des heiligen Onesimus, des Schülers des heiligen Apostels Paulus", en: "Martyrdom of St Onesimus, the Disciple of St Paul the Apostle" }
06-21-4: { de: "Entschlafen des Papstes Gabriel, des 57. Patriarchen von Alexandria", en: "Departure of Pope Gabriel, the 57th Patriarch of Alexandria" }
06-22-1: { de: "Entschlafen des heiligen Maruta, des Bischofs von Mayyafariqin", en: "Departure of St Maruthas, Bishop of Mayyafariqin" }
06-23-1: { de: "Martyrium des heiligen Eusebius, des Sohnes des Ministers Basilides", en: "Martyrdom of St Eusebius, the Son of Basilides the Minister" }
06-24-1: { de: "Entschlafen des heiligen Bischofs Agapitus", en: "Departure of St Agapitus the Bishop" }
06-24-2: { de: "Martyrium des heiligen Timotheus in Gaza und des heiligen Matthias in Qus", en: "Martyrdom of St Timothy at Gaza and St Matthias at Qus" }
06-25-1: { de: "Martyrium des Archippus, seines Bruders Philemon und der Jungfrau Apphia", en: "Martyrdom of Archippus, His Brother Philemon and Apphia the Virgin" }
06-25-2: { de: "Martyrium des Diakons Kona in Rom und des heiligen Mina auf Zypern", en: "Martyrdom of Kona the Deacon in Rome and St Mina in Cyprus" }
06-26-1: { de: "Entschlafen des Propheten Hosea", en: "Departure of Hosea the Prophet" }
06-26-2: { de: "Martyrium des heiligen Sadok und der 128 Männer in Persien", en: "Martyrdom of St Sadoth and the 128 Men in Persia" }
06-27-1: { de: "Entschlafen des heiligen Eustathius, des Patriarchen von Antiochien", en: "Departure of St Eustathius, Patriarch of Antioch" }
06-28-1: { de: "Martyrium des heiligen Theodor des Römers aus Astir", en: "Martyrdom of St Theodore the Roman of Astir" }
06-28-2: { de: "Gedenken des Apater und der Irene", en: "Commemoration of Apater and Irene" }
06-29-1: { de: "Martyrium des heiligen Polykarp, des Bischofs von Smyrna und Schülers des Evangelisten Johannes", en: "Martyrdom of St Polycarp, Bishop of Smyrna and Disciple of John the Evangelist" }
06-30-1: { de: "Entschlafen des Papstes Anba Kyrillus VI.", en: "Departure of Pope Abba Cyril VI" }
06-30-2: { de: "Auffindung des Hauptes des heiligen Johannes des Täufers", en: "Finding of the Head of St John the Baptist" }
