# The Synaxarium's titles for Mesra: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
12-01-1: { de: "Martyrium des heiligen Apoli, des Sohnes des Justus", en: "Martyrdom of St Apoli, the Son of Justus" }
12-01-2: { de: "Entschlafen des heiligen Papstes Kyrillus V., des 112. Patriarchen von Alexandria", en: "Departure of the Holy Pope Cyril V, the 112th Patriarch of Alexandria" }
12-02-1: { de: "Entschlafen der heiligen Paisia", en: "Departure of St Paesia" }
12-03-1: { de: "Überführung des Leibes des heiligen Simeon, des Säulenstehers", en: "Translation of the Body of St Simeon the Stylite" }
12-03-2: { de: "Entschlafen des heiligen Papstes Primus, des 5. Patriarchen von Alexandria", en: "Departure of the Holy Pope Primus, the 5th Patriarch of Alexandria" }
12-04-1: { de: "Entschlafen des Königs Hiskija", en: "Departure of King Hezekiah" }
12-04-2: { de: "Weihe der Kirche des heiligen Antonius des Großen", en: "Consecration of the Church of St Anthony the Great" }
12-05-1: { de: "Entschlafen des heiligen Johannes, des Soldaten", en: "Departure of St John the Soldier" }
12-06-1: { de: "Martyrium der heiligen Julitta", en: "Martyrdom of St Julitta" }
12-07-1: { de: "Verkündigung der Geburt der Jungfrau an Joachim", en: "Annunciation of the Birth of the Virgin to Joachim" }
12-07-2: { de: "Entschlafen des heiligen Timotheus II., des 26. Papstes von Alexandria", en: "Departure of St Timothy II, the 26th Pope of Alexandria" }
12-08-1: { de: "Martyrium des heiligen Eleasar, seiner Frau Salome und ihrer Söhne", en: "Martyrdom of St Eleazar, His Wife Salome and Their Sons" }
12-08-2: { de: "Bekenntnis des Apostels Petrus, dass Christus der Sohn des lebendigen Gottes ist", en: "Confession of Peter the Apostle That Christ Is the Son of the Living God" }
12-09-1: { de: "Martyrium des Ari von Schatanuf", en: "Martyrdom of Ari of Shatanouf" }
12-10-1: { de: "Martyrium des heiligen Bichebis", en: "Martyrdom of St Bikhebis" }
12-10-2: { de: "Martyrium des heiligen Metras und des Bichebis", en: "Martyrdom of St Metras and Bikhebis" }
12-11-1: { de: "Entschlafen des heiligen Moses, des Bischofs von Ausim", en: "Departure of St Moses, Bishop of Ausim" }
12-12-1: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
12-12-2: { de: "Thronbesteigung des gerechten Kaisers Konstantin des Großen", en: "Accession of the Righteous Emperor Constantine the Great" }
12-13-1: { de: "Das glorreiche Fest der Verklärung", en: "The Glorious Feast of the Transfiguration" }
12-14-1: { de: "Gedenken des Wunders zur Zeit des heiligen Theophilus, des 23. Patriarchen von Alexandria", en: "Commemoration of the Miracle in the Days of St Theophilus, the 23rd Patriarch of Alexandria" }
12-15-1: { de: "Entschlafen der heiligen Asketin Marina", en: "Departure of St Marina the Ascetic" }
12-16-1: { de: "Aufnahme des Leibes der heiligen Jungfrau Maria", en: "Assumption of the Body of the Holy Virgin Mary" }
12-16-2: { de: "Entschlafen des heiligen Papstes Matthäus IV., des 102. Patriarchen von Alexandria", en: "Departure of the Holy Pope Matthew IV, the 102nd Patriarch of Alexandria" }
12-17-1: { de: "Martyrium des heiligen Jakobus, des Soldaten", en: "Martyrdom of St James the Soldier" }
12-18-1: { de: "Entschlafen des Patriarchen Alexander von Konstantinopel", en: "Departure of Alexander, Patriarch of Constantinople" }
12-18-2: { de: "Martyrium des heiligen Wadamon von Armant", en: "Martyrdom of St Wadamon of Armant" }
12-19-1: { de: "Rückführung des Leibes des Anba Makarius in die Wüste Sketis", en: "Return of the Body of Abba Macarius to the Wilderness of Scetis" }
12-20-1: { de: "Martyrium der sieben Jünglinge von Ephesus, der Soldaten des Kaisers Decius (3. Jahrhundert)", en: "Martyrdom of the Seven Youths of Ephesus, Soldiers of Emperor Decius (3rd Century)" }
12-21-1: { de: "Entschlafen der heiligen Irene", en: "Departure of St Irene" }
12-21-2: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
12-22-1: { de: "Entschlafen des Propheten Micha", en: "Departure of Micah the Prophet" }
12-22-2: { de: "Entschlafen des heiligen Augustinus, des Fürsprechers der Büßer und Sohnes der Tränen", en: "Departure of St Augustine, Patron of Penitents and Son of Tears" }
12-22-3: { de: "Martyrium des heiligen Hadid", en: "Martyrdom of St Hadid" }
12-23-1: { de: "Martyrium der Dreißigtausend in Alexandria", en: "Martyrdom of the Thirty Thousand in Alexandria" }
12-23-2: { de: "Martyrium des heiligen Damian in Antiochien", en: "Martyrdom of St Damian at Antioch" }
12-24-1: { de: "Entschlafen des heiligen Takla Haymanot, des Äthiopiers", en: "Departure of St Takla Haymanot the Ethiopian" }
12-24-2: { de: "Entschlafen des heiligen Thomas, des Bischofs von Marasch", en: "Departure of St Thomas, Bishop of Marash" }
12-25-1: { de: "Entschlafen des heiligen Bessarion des Großen", en: "Departure of St Bessarion the Great" }
12-25-2: { de: "Entschlafen des heiligen Papstes Makarius III., des 114. Patriarchen von Alexandria", en: "Departure of the Holy Pope Macarius III, the 114th Patriarch of Alexandria" }
12-26-1: { de: "Martyrium des heiligen Moses und seiner Schwester Sara", en: "Martyrdom of St Moses and His Sister Sarah" }
12-26-2: { de: "Martyrium des heiligen Agapius, des Soldaten, und seiner Schwester, der gerechten Thekla", en: "Martyrdom of St Agapius the Soldier and His Sister, the Righteous Thecla" }
12-27-1: { de: "Martyrium des heiligen Benjamin und seiner Schwester, der heiligen Eudoxia", en: "Martyrdom of St Benjamin and His Sister St Eudoxia" }
12-27-2: { de: "Martyrium der heiligen Maria, der Armenierin", en: "Martyrdom of St Mary the Armenian" }
12-28-1: { de: "Gedenken der Väter Abraham, Isaak und Jakob", en: "Commemoration of the Fathers Abraham, Isaac and Jacob" }
12-29-1: { de: "Überführung des Leibes des Anba Johannes des Kleinen in die Sketis", en: "Translation of the Body of Abba John the Short to Scetis" }
12-29-2: { de: "Martyrium des heiligen Bischofs Athanasius und seiner beiden Diener", en: "Martyrdom of St Athanasius the Bishop and His Two Servants" }
12-30-1: { de: "Entschlafen des Propheten Maleachi, des letzten Propheten des Alten Testaments", en: "Departure of Malachi the Prophet, the Last of the Old Testament Prophets" }
