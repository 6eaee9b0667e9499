# The Synaxarium's titles for Paone: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
10-01-1: { de: "Martyrium des heiligen Abu Fam, des Soldaten", en: "Martyrdom of St Abu Fam the Soldier" }
10-01-2: { de: "Martyrium des heiligen Kosmas von Taha und seiner Gefährten", en: "Martyrdom of St Cosmas of Taha and His Companions" }
10-01-3: { de: "Weihe der Kirche des heiligen Leontius des Syrers", en: "Consecration of the Church of St Leontius the Syrian" }
10-01-4: { de: "Entschlafen des heiligen Karpus, eines der siebzig Apostel", en: "Departure of St Carpus, One of the Seventy Apostles" }
10-02-1: { de: "Auffindung der Leiber Johannes des Täufers und des Propheten Elischa", en: "Appearance of the Bodies of John the Baptist and Elisha the Prophet" }
10-02-2: { de: "Entschlafen des Papstes und Patriarchen Johannes XVIII.", en: "Departure of Pope John XVIII, the Patriarch" }
10-03-1: { de: "Entschlafen des Anba Abraam, des Bischofs von Fayum", en: "Departure of Abba Abraam, Bishop of Fayoum" }
10-03-2: { de: "Martyrium des heiligen Bischofs Alladius", en: "Martyrdom of St Alladius the Bishop" }
10-03-3: { de: "Bau der ersten Kirche des heiligen Georg in den Orten Birma und Bir Ma in den Oasen", en: "Building of the First Church of St George in the Towns of Birma and Bir Ma in the Oases" }
10-03-4: { de: "Entschlafen der heiligen Marta von Ägypten", en: "Departure of St Martha of Egypt" }
10-03-5: { de: "Entschlafen des Papstes und Patriarchen Kosmas I.", en: "Departure of Pope Cosmas I, the Patriarch" }
10-04-1: { de: "Martyrium des heiligen Senusius", en: "Martyrdom of St Senusius" }
10-05-1: { de: "Entschlafen des heiligen Jakobus des Orientalen", en: "Departure of St James the Oriental" }
10-05-2: { de: "Martyrium des heiligen Anba Bischai und des heiligen Anba Petrus", en: "Martyrdom of Abba Bishay and Abba Peter" }
10-05-3: { de: "Gedenken der Weihe der Kirche des heiligen Viktor in Schu", en: "Commemoration of the Consecration of the Church of St Victor at Shu" }
10-06-1: { de: "Martyrium des Mönches Theodor", en: "Martyrdom of Theodore the Monk" }
10-06-2: { de: "Martyrium der vier Archonten von Esna", en: "Martyrdom of the Four Archons of Esna" }
10-07-1: { de: "Martyrium des heiligen Abaschiron, des Soldaten aus Qallin", en: "Martyrdom of St Abaskhiron, the Soldier of Qallin" }
10-08-1: { de: "Gedenken der Weihe der Kirche unserer Herrin, der Jungfrau, in el-Mahamma", en: "Commemoration of the Consecration of the Church of Our Lady the Virgin at el-Mahamma" }
10-08-2: { de: "Martyrium des heiligen Georg, des Neumärtyrers", en: "Martyrdom of St George the New Martyr" }
10-08-3: { de: "Gedenken der heiligen Tamada und ihrer Kinder sowie des Armanus und seiner Mutter", en: "Commemoration of St Tamada and Her Children, and Armanus and His Mother" }
10-09-1: { de: "Überführung der Reliquien des Merkurius mit den zwei Schwertern", en: "Translation of the Relics of Mercurius of the Two Swords" }
10-09-2: { de: "Entschlafen des Propheten Samuel", en: "Departure of Samuel the Prophet" }
10-09-3: { de: "Martyrium des heiligen Lukillian und seiner vier Gefährten", en: "Martyrdom of St Lucillian and Four Others with Him" }
10-10-1: { de: "Martyrium der heiligen Dabamon und des Scharfrichters", en: "Martyrdom of St Dabamon and the Executioner" }
10-10-2: { de: "Martyrium der heiligen Mutter Dolagi und ihrer Gefährten", en: "Martyrdom of St Dolagi the Mother and Her Companions" }
10-10-3: { de: "Gedenken der Schließung der Götzentempel und der Öffnung der Kirchen", en: "Commemoration of the Closing of the Temples of the Idols and the Opening of the Churches" }
10-10-4: { de: "Entschlafen des heiligen Papstes Johannes XVI., des 103. Patriarchen von Alexandria", en: "Departure of the Holy Pope John XVI, the 103rd Patriarch of Alexandria" }
10-10-5: { de: "Inthronisation des Papstes Demetrius II., des 111. Patriarchen von Alexandria", en: "Enthronement of Pope Demetrius II, the 111th Patriarch of Alexandria" }
10-11-1: { de: "Martyrium des heiligen Klaudius", en: "Martyrdom of St Claudius" }
10-11-3: { de: "Gedenken der Weihe des Altars der vierzig Märtyrer in der Erlöserkirche", en: "Commemoration of the Consecration of the Sanctuary of the Forty Martyrs in the Church of the Saviour" }
10-12-1: { de: "Fest des ehrwürdigen Erzengels Michael", en: "Feast of the Honoured Archangel Michael" }
10-12-2: { de: "Entschlafen der heiligen Euphemia", en: "Departure of St Euphemia" }
10-13-1: { de: "Gedenken des ehrwürdigen Erzengels Gabriel", en: "Commemoration of the Honoured Archangel Gabriel" }
10-13-2: { de: "Entschlafen des heiligen Johannes, des Bischofs von Jerusalem", en: "Departure of St John, Bishop of Jerusalem" }
10-14-1: { de: "Martyrium des heiligen Abakir und seiner Gefährten Johannes und Ptolemäus", en: "Martyrdom of St Abakir and His Companions John and Ptolemy" }
10-14-2: { de: "Entschlafen des Papstes und Patriarchen Johannes XIX.", en: "Departure of Pope John XIX, the Patriarch" }
10-15-1: { de: "Gedenken der Weihe der Kirche des heiligen Mina in Mariut", en: "Commemoration of the Consecration of the Church of St Mina at Mariout" }
10-15-2: { de: "Empfang der Reliquien des heiligen Markus in Rom", en: "Receiving of the Relics of St Mark in Rome" }
10-16-1: { de: "Entschlafen des heiligen Anachoreten Abu Nofer (Onuphrius)", en: "Departure of St Abu Nofer (Onuphrius) the Anchorite" }
10-17-1: { de: "Entschlafen des heiligen Latson von Bahnasa", en: "Departure of St Latson of Bahnasa" }
10-17-2: { de: "Rückkehr der Reliquien des heiligen Markus", en: "Return of the Relics of St Mark" }
10-18-1: { de: "Entschlafen des Papstes Damian, des 35. Patriarchen von Alexandria", en: "Departure of Pope Damian, the 35th Patriarch of Alexandria" }
10-18-2: { de: "Eröffnung der neuen Markuskathedrale im Kloster des Anba Reweis", en: "Opening of the New Cathedral of St Mark at the Monastery of Abba Reweis" }
10-19-1: { de: "Martyrium des heiligen Georg el-Muzahim", en: "Martyrdom of St George el-Muzahim" }
10-19-2: { de: "Martyrium des heiligen Bischai Anub von Damiette in Ansena", en: "Martyrdom of St Bishay Anoub of Damietta at Ansena" }
10-19-3: { de: "Erste Pontifikalliturgie in der neuen Markuskathedrale im Kloster des Anba Reweis", en: "First Pontifical Liturgy in the New Cathedral of St Mark at the Monastery of Abba Reweis" }
10-19-4: { de: "Entschlafen des Papstes Achillas, des 18. Patriarchen von Alexandria", en: "Departure of Pope Achillas, the 18th Patriarch of Alexandria" }
10-20-1: { de: "Entschlafen des heiligen Propheten Elischa", en: "Departure of St Elisha the Prophet" }
10-21-1: { de: "Gedenken der ersten Kirche der Gottesgebärerin, der heiligen Jungfrau Maria, in Philippi", en: "Commemoration of the First Church of the Theotokos, the Holy Virgin Mary, at Philippi" }
10-21-2: { de: "Martyrium des heiligen Timotheus des Ägypters", en: "Martyrdom of St Timothy the Egyptian" }
10-21-3: { de: "Entschlafen des heiligen Papstes Kerdon, des 4. Patriarchen auf dem Stuhl des heiligen Markus", en: "Departure of the Holy Pope Cerdon, the 4th Patriarch of the See of St Mark" }
10-22-1: { de: "Weihe der Kirche des Kosmas, des Damian und ihrer Brüder", en: "Consecration of the Church of Cosmas, Damian and Their Brothers" }
10-23-1: { de: "Entschlafen des heiligen Abanub, des Bekenners", en: "Departure of St Abanoub the Confessor" }
10-24-1: { de: "Martyrium des heiligen Anba Moses des Schwarzen", en: "Martyrdom of Abba Moses the Black" }
10-25-1: { de: "Martyrium des heiligen Judas, eines der siebzig Apostel", en: "Martyrdom of St Jude, One of the Seventy Apostles" }
10-25-2: { de: "Entschlafen des heiligen Papstes Petrus IV., des 34. Patriarchen von Alexandria", en: "Departure of the Holy Pope Peter IV, the 34th Patriarch of Alexandria" }
10-26-1: { de: "Gedenken der Weihe der Kirche des Erzengels Gabriel", en: "Commemoration of the Consecration of the Church of Archangel Gabriel" }
10-26-2: { de: "Entschlafen des Propheten Josua, des Sohnes Nuns", en: "Departure of Joshua the Prophet, the Son of Nun" }
10-26-3: { de: "Martyrium des heiligen Hyazinth, des Kämmerers Trajans", en: "Martyrdom of St Hyacinth, the Chamberlain of Trajan" }
10-27-1: { de: "Martyrium des heiligen Thomas von Schandalat", en: "Martyrdom of St Thomas of Shandalat" }
10-27-2: { de: "Martyrium des heiligen Viktor, des Sohnes des Romanus", en: "Martyrdom of St Victor, the Son of Romanus" }
10-27-3: { de: "Martyrium des heiligen Apostels Hananias, eines der Siebzig", en: "Martyrdom of St Ananias the Apostle, One of the Seventy" }
10-28-1: { de: "Entschlafen des Papstes Theodosius, des 33. Patriarchen von Alexandria", en: "Departure of Pope Theodosius, the 33rd Patriarch of Alexandria" }
10-28-2: { de: "Gedenken der Weihe der Kirche des Anba Sarapamon, des Bischofs von Nikiu", en: "Commemoration of the Consecration of the Church of Abba Sarapamon, Bishop of Nikiu" }
10-29-1: { de: "Martyrium der heiligen Abahor und Aba Bischai", en: "Martyrdom of Sts Abahor and Aba Bishay" }
10-29-2: { de: "Martyrium der sieben Asketen vom Berg Tuna", en: "Martyrdom of the Seven Ascetics of Mount Tuna" }
10-30-1: { de: "Geburt des heiligen Johannes des Täufers", en: "Birth of St John the Baptist" }
