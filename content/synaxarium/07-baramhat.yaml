# The Synaxarium's titles for Baramhat: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
07-01-1: { de: "Martyrium der heiligen Makronius und Thekla", en: "Martyrdom of Sts Macronius and Thecla" }
07-01-2: { de: "Entschlafen des heiligen Narzissus", en: "Departure of St Narcissus" }
07-01-3: { de: "Martyrium des heiligen Alexander, des Soldaten", en: "Martyrdom of St Alexander the Soldier" }
07-02-1: { de: "Martyrium des Bischofs Anba Makrobius aus Aschmun", en: "Martyrdom of Abba Macrobius the Bishop, of Ashmun" }
07-03-1: { de: "Entschlafen des Papstes Kosmas, des 58. Patriarchen von Alexandria", en: "Departure of Pope Cosmas, the 58th Patriarch of Alexandria" }
07-03-2: { de: "Entschlafen des Priesters Anba Hadid", en: "Departure of Abba Hadid the Priest" }
07-03-3: { de: "Martyrium des heiligen Porphyrius", en: "Martyrdom of St Porphyrius" }
07-04-1: { de: "Konzil gegen die Quartodezimaner auf der Insel der Bani Omar", en: "Council against the Quartodecimans on the Island of Bani Omar" }
07-04-2: { de: "Martyrium des heiligen Fürsten Hanulius", en: "Martyrdom of St Hanulius the Prince" }
07-05-1: { de: "Entschlafen des Anba Sarapamon, des Hegumen des Klosters des Anba Johannes", en: "Departure of Abba Sarapamon, Hegumen of the Monastery of Abba John" }
07-05-2: { de: "Martyrium der heiligen Eudokia", en: "Martyrdom of St Eudocia" }
07-05-3: { de: "Entschlafen des heiligen Priesters Petrus", en: "Departure of St Peter the Priest" }
07-06-1: { de: "Martyrium des Dioskorus zur Zeit der Araber", en: "Martyrdom of Dioscorus in the Time of the Arabs" }
07-07-1: { de: "Martyrium des Sängers Anba Philemon und des Anba Apollonius", en: "Martyrdom of Abba Philemon the Singer and Abba Apollonius" }
07-07-2: { de: "Martyrium der Maria, der Israelitin", en: "Martyrdom of Mary the Israelite" }
07-07-3: { de: "Gedenken des Martyriums des Mina zur Zeit der Araber", en: "Commemoration of the Martyrdom of Mina in the Time of the Arabs" }
07-08-1: { de: "Entschlafen des Papstes Julian von Alexandria", en: "Departure of Pope Julian of Alexandria" }
07-08-2: { de: "Entschlafen des Apostels Matthias", en: "Departure of Matthias the Apostle" }
07-08-3: { de: "Martyrium des Arianus, des Statthalters von Ansena", en: "Martyrdom of Arianus, Governor of Ansena" }
07-09-1: { de: "Entschlafen des heiligen Konon, des großen Kämpfers", en: "Departure of St Conon, the Great Struggle-Bearer" }
07-09-2: { de: "Martyrium der heiligen Adrian und Marta, seiner Frau, des Eusebius und der vierzig Märtyrer", en: "Martyrdom of Sts Adrian, His Wife Martha, Eusebius and the Forty Martyrs" }
07-10-1: { de: "Auffindung des Kreuzes durch die heilige Kaiserin Helena (326 n. Chr.)", en: "Finding of the Cross by St Helena the Empress (AD 326)" }
07-11-1: { de: "Martyrium des Bischofs Basileus", en: "Martyrdom of Basileus the Bishop" }
07-12-1: { de: "Offenbarung der Jungfräulichkeit des Papstes Demetrius, des 12. Patriarchen von Alexandria", en: "Revealing of the Virginity of Pope Demetrius, the 12th Patriarch of Alexandria" }
07-12-2: { de: "Martyrium des heiligen Malachias in Palästina", en: "Martyrdom of St Malachi in Palestine" }
07-12-3: { de: "Martyrium des heiligen Gelasinus in Damaskus", en: "Martyrdom of St Gelasinus in Damascus" }
07-12-4: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
07-13-1: { de: "Martyrium der vierzig Märtyrer von Sebaste", en: "Martyrdom of the Forty Martyrs of Sebaste" }
07-13-2: { de: "Entschlafen des Papstes Dionysius, des 14. Patriarchen von Alexandria", en: "Departure of Pope Dionysius, the 14th Patriarch of Alexandria" }
07-13-3: { de: "Rückkehr der beiden großen Heiligen Anba Makarius des Großen und Anba Makarius von Alexandria aus der Verbannung", en: "Return from Exile of the Two Great Saints, Abba Macarius the Great and Abba Macarius of Alexandria" }
07-14-1: { de: "Martyrium des heiligen Schenuda von Bahnasa", en: "Martyrdom of St Shenouda of Bahnasa" }
07-14-2: { de: "Martyrium der Väter und Bischöfe Eugenius, Agathodorus und Elpidius", en: "Martyrdom of the Fathers and Bishops Eugenius, Agathodorus and Elpidius" }
07-14-3: { de: "Entschlafen des Papstes Kyrillus ibn Laqlaq", en: "Departure of Pope Cyril ibn Laqlaq" }
07-15-1: { de: "Entschlafen der heiligen Nonne Sara", en: "Departure of St Sarah the Nun" }
07-15-2: { de: "Martyrium des heiligen Elias von Ahnas", en: "Martyrdom of St Elias of Ahnas" }
07-16-1: { de: "Entschlafen des Papstes Michael (Chail), des 46. Patriarchen von Alexandria", en: "Departure of Pope Michael (Khail), the 46th Patriarch of Alexandria" }
07-17-1: { de: "Entschlafen des Lazarus, des Freundes des Herrn und Bischofs von Zypern", en: "Departure of Lazarus, the Beloved of the Lord and Bishop of Cyprus" }
07-17-2: { de: "Martyrium des Sidhom Bischai in Damiette", en: "Martyrdom of Sidhom Bishay at Damietta" }
07-17-3: { de: "Entschlafen des Anba Basilius, des Metropoliten von Jerusalem", en: "Departure of Abba Basil, Metropolitan of Jerusalem" }
07-17-4: { de: "Gedenken des heiligen Beters Georg, des heiligen Märtyrers Blasius und des heiligen Bischofs Anba Josef", en: "Commemoration of St George the Worshipper, St Blaise the Martyr and Abba Joseph the Bishop" }
07-18-1: { de: "Martyrium des Isidor, des Gefährten des Soldaten Sina", en: "Martyrdom of Isidore, the Companion of Sina the Soldier" }
07-19-1: { de: "Entschlafen des Aristobulus, eines der siebzig Apostel", en: "Departure of Aristobulus, One of the Seventy Apostles" }
07-20-1: { de: "Entschlafen des Papstes Chail, des 56. Patriarchen von Alexandria", en: "Departure of Pope Khail, the 56th Patriarch of Alexandria" }
07-20-2: { de: "Gedenken der Auferweckung des Lazarus von den Toten", en: "Commemoration of the Raising of Lazarus from the Dead" }
07-21-1: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
07-21-2: { de: "Ankunft des Erlösers in Betanien", en: "Entry of the Saviour into Bethany" }
07-21-3: { de: "Beratung der Hohenpriester über die Tötung des gerechten Lazarus, den der Herr auferweckt hatte", en: "Plot of the Chief Priests to Kill the Righteous Lazarus, Whom the Lord Had Raised" }
07-21-4: { de: "Entschlafen des Anba Freig (Anba Reweis)", en: "Departure of Abba Freig (Abba Reweis)" }
07-22-1: { de: "Entschlafen des Anba Kyrillus, des Bischofs von Jerusalem", en: "Departure of Abba Cyril, Bishop of Jerusalem" }
07-22-2: { de: "Entschlafen des heiligen Michael, des Bischofs von Naqada", en: "Departure of St Michael, Bishop of Naqada" }
07-23-1: { de: "Entschlafen des Propheten Daniel", en: "Departure of Daniel the Prophet" }
07-24-1: { de: "Entschlafen des Papstes Makarius, des 59. Patriarchen von Alexandria", en: "Departure of Pope Macarius, the 59th Patriarch of Alexandria" }
07-24-2: { de: "Erscheinung der Jungfrau in Zeitoun", en: "Apparition of the Virgin at Zeitoun" }
07-24-3: { de: "Entschlafen des Propheten Micha", en: "Departure of Micah the Prophet" }
07-25-1: { de: "Entschlafen des heiligen Onesiphorus, eines der siebzig Apostel", en: "Departure of St Onesiphorus, One of the Seventy Apostles" }
07-25-2: { de: "Entschlafen des heiligen Friska, eines der siebzig Apostel", en: "Departure of St Friska, One of the Seventy Apostles" }
07-25-3: { de: "Entschlafen des Papstes Matthäus III.", en: "Departure of Pope Matthew III" }
07-26-1: { de: "Entschlafen der heiligen Jungfrau Eupraxia", en: "Departure of St Eupraxia the Virgin" }
07-26-2: { de: "Entschlafen des Papstes Petrus VI., des 104. Patriarchen von Alexandria", en: "Departure of Pope Peter VI, the 104th Patriarch of Alexandria" }
07-27-1: { de: "Gedenken der Kreuzigung unseres guten Erlösers", en: "Commemoration of the Crucifixion of Our Good Saviour" }
07-27-2: { de: "Entschlafen des heiligen Makarius des Großen, des Vaters der Mönche", en: "Departure of St Macarius the Great, Father of the Monks" }
07-27-3: { de: "Martyrium des heiligen Domicius", en: "Martyrdom of St Domicius" }
07-28-1: { de: "Entschlafen des gerechten Kaisers Konstantin des Großen", en: "Departure of the Righteous Emperor Constantine the Great" }
07-28-2: { de: "Entschlafen des heiligen Sarapamon Abu Tarha, des Verschleierten", en: "Departure of St Sarapamon Abu Tarha, the Veiled" }
07-28-3: { de: "Entschlafen des Papstes Petrus VII., des 109. Patriarchen von Alexandria", en: "Departure of Pope Peter VII, the 109th Patriarch of Alexandria" }
07-29-1: { de: "Das glorreiche Fest der Verkündigung", en: "The Glorious Feast of the Annunciation" }
07-29-2: { de: "Gedenken der Auferstehung unseres guten Erlösers von den Toten", en: "Commemoration of the Resurrection of Our Good Saviour from the Dead" }
07-30-1: { de: "Gedenken des heiligen Jakobus des Zerschnittenen", en: "Commemoration of St James the Mangled" }
07-30-2: { de: "Gedenken des Engels Gabriel", en: "Commemoration of the Angel Gabriel" }
07-30-3: { de: "Entschlafen Simsons, eines der Richter Israels", en: "Departure of Samson, One of the Judges of Israel" }
