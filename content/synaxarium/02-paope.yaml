# The Synaxarium's titles for Paope: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
02-01-1: { de: "Martyrium der heiligen Anastasia von Rom (250 n. Chr.)", en: "Martyrdom of St Anastasia of Rome (AD 250)" }
02-02-1: { de: "Gedenken der Ankunft des Patriarchen Severus von Antiochien in Ägypten", en: "Commemoration of the Coming of Severus, Patriarch of Antioch, to Egypt" }
02-03-1: { de: "Entschlafen des Papstes Simon II., des 51. Patriarchen von Alexandria (im Jahr 546 der Märtyrer)", en: "Departure of Pope Simon II, the 51st Patriarch of Alexandria (546 AM)" }
02-03-2: { de: "Martyrium des heiligen Johannes, des Soldaten", en: "Martyrdom of St John the Soldier" }
02-03-3: { de: "Entschlafen der heiligen Kaiserin Theodora", en: "Departure of St Theodora the Empress" }
02-03-4: { de: "Martyrium der heiligen Ursus und Viktor von der Thebäischen Legion", en: "Martyrdom of Sts Ursus and Victor of the Theban Legion" }
02-04-1: { de: "Martyrium des heiligen Bacchus, des Gefährten des heiligen Sergius", en: "Martyrdom of St Bacchus, the Companion of St Sergius" }
02-05-1: { de: "Martyrium des heiligen Paulus, des Patriarchen von Konstantinopel", en: "Martyrdom of St Paul, Patriarch of Constantinople" }
02-06-1: { de: "Entschlafen der gerechten Hanna, der Mutter des Propheten Samuel", en: "Departure of the Righteous Hannah, Mother of Samuel the Prophet" }
02-07-1: { de: "Entschlafen des heiligen Anba Paul von Tammoh", en: "Departure of Abba Paul of Tammoh" }
02-08-1: { de: "Martyrium des heiligen Metras, des Greises aus Alexandria", en: "Martyrdom of St Metras, the Elder of Alexandria" }
02-08-2: { de: "Martyrium des heiligen Abahor, der Tusia und ihrer Kinder sowie des Einsiedlers Anba Agathon", en: "Martyrdom of St Abahor, Tusia and Their Children, and Abba Agathon the Hermit" }
02-09-1: { de: "Entschlafen des Papstes Eumenius, des 7. Patriarchen von Alexandria", en: "Departure of Pope Eumenius, the 7th Patriarch of Alexandria" }
02-09-2: { de: "Gedenken des heiligen Bischofs Simeon", en: "Commemoration of St Simeon the Bishop" }
02-09-3: { de: "Sonnenfinsternis im Jahr 958 der Märtyrer", en: "Eclipse of the Sun in the Year 958 of the Martyrs" }
02-10-1: { de: "Martyrium des heiligen Sergius, des Gefährten des Bacchus", en: "Martyrdom of St Sergius, the Companion of Bacchus" }
02-11-1: { de: "Entschlafen des Anba Jakobus, des Patriarchen von Antiochien", en: "Departure of Abba James, Patriarch of Antioch" }
02-11-2: { de: "Entschlafen der heiligen Pelagia, der Büßerin", en: "Departure of St Pelagia the Penitent" }
02-12-1: { de: "Martyrium des heiligen Evangelisten Matthäus", en: "Martyrdom of St Matthew the Evangelist" }
02-12-2: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
02-12-3: { de: "Entschlafen des Papstes Demetrius des Winzers, des 12. Patriarchen von Alexandria und Urhebers der Epaktenrechnung", en: "Departure of Pope Demetrius the Vinedresser, the 12th Patriarch of Alexandria and Author of the Epact Reckoning" }
02-13-1: { de: "Entschlafen des heiligen Mönches Zacharias, des Sohnes des Karion", en: "Departure of St Zacharias the Monk, the Son of Carion" }
02-14-1: { de: "Entschlafen des heiligen Philippus, eines der sieben Diakone (nicht des Jüngers aus den Zwölf)", en: "Departure of St Philip, One of the Seven Deacons (Not the Disciple of the Twelve)" }
02-15-1: { de: "Martyrium des heiligen Panteleimon, des Arztes aus Nikomedia (405 n. Chr.)", en: "Martyrdom of St Panteleimon, the Physician of Nicomedia (AD 405)" }
02-16-1: { de: "Entschlafen des Papstes Agathon, des 39. Patriarchen von Alexandria", en: "Departure of Pope Agathon, the 39th Patriarch of Alexandria" }
02-16-2: { de: "Gedenken der heiligen Karpus, Apollos und Petrus", en: "Commemoration of Sts Carpus, Apollos and Peter" }
02-17-1: { de: "Entschlafen des Papstes Dioskorus II., des 31. Patriarchen von Alexandria", en: "Departure of Pope Dioscorus II, the 31st Patriarch of Alexandria" }
02-18-1: { de: "Entschlafen des Papstes Theophilus, des 23. Patriarchen von Alexandria", en: "Departure of Pope Theophilus, the 23rd Patriarch of Alexandria" }
02-19-1: { de: "Martyrium des heiligen Theophilus und seiner Frau im Fayum", en: "Martyrdom of St Theophilus and His Wife in Fayoum" }
02-19-2: { de: "Konzil von Antiochien zum Gericht über Paul von Samosata", en: "Council of Antioch for the Trial of Paul of Samosata" }
02-20-1: { de: "Entschlafen des heiligen Johannes des Kleinen, genannt Abu Yehnes", en: "Departure of St John the Short, Known as Abu Yehnes" }
02-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
02-21-2: { de: "Entschlafen des Propheten Joel", en: "Departure of Joel the Prophet" }
02-21-3: { de: "Überführung des Leibes des Lazarus, des Freundes Christi", en: "Translation of the Body of Lazarus, the Beloved of Christ" }
02-21-4: { de: "Entschlafen des heiligen Anba Reweis", en: "Departure of Abba Reweis" }
02-22-1: { de: "Martyrium des heiligen Evangelisten Lukas", en: "Martyrdom of St Luke the Evangelist" }
02-23-1: { de: "Entschlafen des Papstes Josef I., des 52. Patriarchen von Alexandria", en: "Departure of Pope Joseph I, the 52nd Patriarch of Alexandria" }
02-23-2: { de: "Martyrium des heiligen Dionysius, des Bischofs von Korinth", en: "Martyrdom of St Dionysius, Bishop of Corinth" }
02-24-1: { de: "Entschlafen des Mönches Anba Hilarion des Großen (im Jahr 188 der Märtyrer)", en: "Departure of Abba Hilarion the Great, the Monk (188 AM)" }
02-24-2: { de: "Martyrium der heiligen Paulus, Longinus und Dina", en: "Martyrdom of Sts Paul, Longinus and Dina" }
02-25-1: { de: "Entschlafen des heiligen Apip, des Freundes des heiligen Apollo", en: "Departure of St Apip, the Friend of St Apollo" }
02-25-2: { de: "Weihe der Kirche des Märtyrers Julius von Akfahs, des Verfassers der Märtyrerviten", en: "Consecration of the Church of the Martyr Julius of Aqfahs, Biographer of the Martyrs" }
02-26-1: { de: "Martyrium des heiligen Apostels Timon, eines der Siebzig und der sieben Diakone", en: "Martyrdom of St Timon the Apostle, One of the Seventy and of the Seven Deacons" }
02-26-2: { de: "Gedenken der sieben Märtyrer vom Berg des Antonius", en: "Commemoration of the Seven Martyrs on the Mountain of Anthony" }
02-27-1: { de: "Martyrium des heiligen Makarius, des Bischofs von Tkou (Edku)", en: "Martyrdom of St Macarius, Bishop of Tkow (Edku)" }
02-28-1: { de: "Martyrium der heiligen Marcian und Merkurius", en: "Martyrdom of Sts Marcian and Mercurius" }
02-29-1: { de: "Martyrium des heiligen Demetrius von Thessalonich", en: "Martyrdom of St Demetrius of Thessalonica" }
02-29-2: { de: "Entschlafen des Papstes Gabriel VII., des 95. Patriarchen von Alexandria", en: "Departure of Pope Gabriel VII, the 95th Patriarch of Alexandria" }
02-30-1: { de: "Auffindung des Hauptes des heiligen Evangelisten und Apostels Markus und Weihe seiner Kirche (im Jahr 360 der Märtyrer)", en: "Appearance of the Head of St Mark the Evangelist and Apostle, and Consecration of His Church (360 AM)" }
02-30-2: { de: "Entschlafen des heiligen Einsiedlers Abraham", en: "Departure of St Abraham the Hermit" }
