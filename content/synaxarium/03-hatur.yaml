# The Synaxarium's titles for Hatur: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
03-01-1: { de: "Entschlafen des Cyriakus, des Bischofs von Jerusalem", en: "Departure of Cyriacus, Bishop of Jerusalem" }
03-01-2: { de: "Martyrium der heiligen Maximus, Numitius, Viktor und Philippus", en: "Martyrdom of Sts Maximus, Numitius, Victor and Philip" }
03-01-3: { de: "Martyrium des heiligen Apostels Kleopas, eines der beiden Emmausjünger", en: "Martyrdom of St Cleopas the Apostle, One of the Two Disciples of Emmaus" }
03-01-4: { de: "Martyrium der heiligen Anastasia der Älteren", en: "Martyrdom of St Anastasia the Elder" }
03-02-1: { de: "Entschlafen des Papstes Petrus III., des 27. Patriarchen von Alexandria (481 n. Chr.)", en: "Departure of Pope Peter III, the 27th Patriarch of Alexandria (AD 481)" }
03-02-2: { de: "Martyrium des heiligen Makar des Libyers", en: "Martyrdom of St Macar the Libyan" }
03-02-3: { de: "Martyrium des heiligen Aphramius von Edessa", en: "Martyrdom of St Aphramius of Edessa" }
03-03-1: { de: "Entschlafen des heiligen Cyriakus des Großen aus Korinth, eines Teilnehmers am Konzil von Konstantinopel", en: "Departure of St Cyriacus the Great of Corinth, a Member of the Council of Constantinople" }
03-03-2: { de: "Martyrium des heiligen Athanasius und seiner Schwester Irene (2. Jahrhundert)", en: "Martyrdom of St Athanasius and His Sister Irene (2nd Century)" }
03-03-3: { de: "Martyrium des heiligen Agathon", en: "Martyrdom of St Agathon" }
03-04-1: { de: "Martyrium der heiligen Johannes und Jakobus, der Bischöfe von Persien", en: "Martyrdom of Sts John and James, Bishops of Persia" }
03-04-2: { de: "Martyrium des heiligen Bischofs Anba Thomas", en: "Martyrdom of Abba Thomas the Bishop" }
03-04-3: { de: "Martyrium der heiligen Epimachus und Azarianus", en: "Martyrdom of Sts Epimachus and Azarianus" }
03-05-1: { de: "Auffindung des Hauptes des Soldaten Longinus, der die Seite unseres guten Erlösers durchbohrte", en: "Appearance of the Head of Longinus, the Soldier Who Pierced the Side of Our Good Saviour" }
03-05-2: { de: "Überführung des Leibes des heiligen Fürsten Theodor nach Schotb", en: "Translation of the Body of St Theodore the Prince to Shotb" }
03-05-3: { de: "Fest der Inthronisation Seiner Heiligkeit Papst Schenuda III.", en: "Feast of the Enthronement of His Holiness Pope Shenouda III" }
03-06-1: { de: "Entschlafen des heiligen Felix, des Papstes von Rom", en: "Departure of St Felix, Pope of Rome" }
03-06-2: { de: "Gedenken der Weihe der alten Kirche der Jungfrau im Kloster el-Muharraq am Berg Koskam", en: "Commemoration of the Consecration of the Ancient Church of the Virgin at the Monastery of el-Muharraq on Mount Qosqam" }
03-07-1: { de: "Gedenken der Weihe der Kirche des Großmärtyrers Georg in Lydda", en: "Commemoration of the Consecration of the Church of the Great Martyr St George at Lydda" }
03-07-2: { de: "Gedenken des heiligen Georg von Alexandria", en: "Commemoration of St George of Alexandria" }
03-07-3: { de: "Martyrium des heiligen Anba Nahrua", en: "Martyrdom of Abba Nahrua" }
03-07-4: { de: "Martyrium der heiligen Akepsimas und Aithalas", en: "Martyrdom of Sts Acepsimas and Aithalas" }
03-07-5: { de: "Entschlafen des heiligen Anba Mina, des Bischofs von Thmuis", en: "Departure of Abba Mina, Bishop of Thmuis" }
03-08-1: { de: "Gedenken der vier körperlosen Wesen", en: "Commemoration of the Four Incorporeal Creatures" }
03-08-2: { de: "Martyrium des heiligen Nikander, des Priesters von Myra", en: "Martyrdom of St Nicander, Priest of Myra" }
03-08-3: { de: "Entschlafen des Vaters Pierius, des Leiters der Theologischen Schule von Alexandria", en: "Departure of Father Pierius, Head of the Theological School of Alexandria" }
03-09-1: { de: "Zusammenkunft des Ersten Ökumenischen Konzils in Nizäa (325 n. Chr.)", en: "Assembly of the First Ecumenical Council at Nicaea (AD 325)" }
03-09-2: { de: "Entschlafen des Papstes Isaak, des 41. Patriarchen von Alexandria", en: "Departure of Pope Isaac, the 41st Patriarch of Alexandria" }
03-10-1: { de: "Martyrium der fünfzig Jungfrauen und ihrer Mutter Sophia", en: "Martyrdom of the Fifty Virgins and Their Mother Sophia" }
03-10-2: { de: "Konzil in Rom über das Fest der Theophanie und die Große Fastenzeit", en: "Council at Rome concerning the Feast of the Theophany and Great Lent" }
03-11-1: { de: "Entschlafen der heiligen Anna, der Mutter der heiligen Jungfrau Maria", en: "Departure of St Anna, Mother of the Holy Virgin Mary" }
03-11-2: { de: "Martyrium des heiligen Mönches Michael", en: "Martyrdom of St Michael the Monk" }
03-11-3: { de: "Martyrium des heiligen Archelaus und des Priesters Elischa", en: "Martyrdom of St Archelaus and Elisha the Priest" }
03-12-1: { de: "Gedenken des ehrwürdigen Erzengels Michael", en: "Commemoration of the Honoured Archangel Michael" }
03-12-2: { de: "Entschlafen des heiligen Johannes des Syrers", en: "Departure of St John the Syrian" }
03-13-1: { de: "Entschlafen des Papstes Zacharias, des 64. Patriarchen von Alexandria", en: "Departure of Pope Zacharias, the 64th Patriarch of Alexandria" }
03-13-2: { de: "Martyrium des heiligen Theodor Tiro", en: "Martyrdom of St Theodore Tiro" }
03-13-3: { de: "Entschlafen des Anba Josef vom Berg el-Asas", en: "Departure of Abba Joseph of Mount el-Asas" }
03-13-4: { de: "Entschlafen des Anba Timotheus, des Bischofs von Ansena", en: "Departure of Abba Timothy, Bishop of Ansena" }
03-13-5: { de: "Gedenken des ehrwürdigen Erzengels Gabriel", en: "Commemoration of the Honoured Archangel Gabriel" }
03-14-1: { de: "Entschlafen des heiligen Martin, des Bischofs von Tours", en: "Departure of St Martin, Bishop of Tours" }
03-14-2: { de: "Martyrium des Offiziers Varus und seiner Lehrer", en: "Martyrdom of Varus the Officer and His Teachers" }
03-15-1: { de: "Martyrium des heiligen Mina, des Wundertäters", en: "Martyrdom of St Mina the Wonderworker" }
03-15-2: { de: "Entschlafen des heiligen Johannes, des Rabban", en: "Departure of St John the Rabban" }
03-16-1: { de: "Beginn des Weihnachtsfastens", en: "Beginning of the Nativity Fast" }
03-16-2: { de: "Weihe der Kirche des heiligen Anachoreten Abu Nofer (Onuphrius)", en: "Consecration of the Church of St Abu Nofer (Onuphrius) the Anchorite" }
03-16-3: { de: "Entschlafen des Papstes Mina II., des 61. Patriarchen von Alexandria", en: "Departure of Pope Mina II, the 61st Patriarch of Alexandria" }
03-16-4: { de: "Martyrium des heiligen Bischofs Justus", en: "Martyrdom of St Justus the Bishop" }
03-16-5: { de: "Entschlafen des heiligen Nilus vom Sinai", en: "Departure of St Nilus of Sinai" }
03-17-1: { de: "Entschlafen des heiligen Johannes Chrysostomus, des Patriarchen von Konstantinopel (407 n. Chr.)", en: "Departure of St John Chrysostom, Patriarch of Constantinople (AD 407)" }
03-17-2: { de: "Entschlafen des heiligen Paul vom Berg Difiqin", en: "Departure of St Paul of Mount Difiqin" }
03-18-1: { de: "Martyrium des heiligen Apostels Philippus", en: "Martyrdom of St Philip the Apostle" }
03-18-2: { de: "Martyrium der heiligen Drosis und Johanna", en: "Martyrdom of Sts Drosis and Joanna" }
03-19-1: { de: "Gedenken der Weihe der Kirche der heiligen Sergius und Bacchus in Resafa", en: "Commemoration of the Consecration of the Church of Sts Sergius and Bacchus at Resafa" }
03-19-2: { de: "Martyrium des heiligen Abibus", en: "Martyrdom of St Abibus" }
03-20-1: { de: "Entschlafen des Papstes Anianus, des 2. Patriarchen von Alexandria", en: "Departure of Pope Anianus, the 2nd Patriarch of Alexandria" }
03-20-2: { de: "Gedenken der Weihe der Kirchen des Fürsten Theodor von Schotb und des Fürsten Theodor des Orientalen", en: "Commemoration of the Consecration of the Churches of Prince Theodore of Shotb and Prince Theodore the Oriental" }
03-21-1: { de: "Entschlafen des heiligen Gregorius des Wundertäters", en: "Departure of St Gregory the Wonderworker" }
03-21-2: { de: "Entschlafen des Papstes Kosmas II., des 54. Patriarchen von Alexandria", en: "Departure of Pope Cosmas II, the 54th Patriarch of Alexandria" }
03-21-3: { de: "Entschlafen des heiligen Johannes aus der Thebais am Berg von Assiut", en: "Departure of St John of the Thebaid on the Mountain of Assiut" }
03-21-4: { de: "Gedenken der heiligen Alphäus, Zachäus, Romanus, Johannes, Thomas, Viktor und Isaak", en: "Commemoration of Sts Alphaeus, Zacchaeus, Romanus, John, Thomas, Victor and Isaac" }
03-21-5: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
03-22-1: { de: "Martyrium der heiligen Kosmas und Damian, ihrer Brüder und ihrer Mutter", en: "Martyrdom of Sts Cosmas and Damian, Their Brothers and Their Mother" }
03-23-1: { de: "Gedenken des heiligen Hauptmanns Kornelius", en: "Commemoration of St Cornelius the Centurion" }
03-23-2: { de: "Gedenken der Weihe der Kirche der heiligen Märtyrerin Marina", en: "Commemoration of the Consecration of the Church of St Marina the Martyr" }
03-24-1: { de: "Gedenken der vierundzwanzig himmlischen Priester", en: "Commemoration of the Twenty-Four Heavenly Priests" }
03-24-2: { de: "Martyrium des Bischofs Narses", en: "Martyrdom of Bishop Narses" }
03-24-3: { de: "Martyrium des heiligen Takla", en: "Martyrdom of St Takla" }
03-24-4: { de: "Entschlafen des Patriarchen Proklus von Konstantinopel", en: "Departure of Proclus, Patriarch of Constantinople" }
03-25-1: { de: "Martyrium des heiligen Merkurius mit den zwei Schwertern (3. Jahrhundert)", en: "Martyrdom of St Mercurius of the Two Swords (3rd Century)" }
03-26-1: { de: "Martyrium des heiligen Valerian und seines Bruders Tiburtius (3. Jahrhundert)", en: "Martyrdom of St Valerian and His Brother Tiburtius (3rd Century)" }
03-26-2: { de: "Entschlafen des heiligen Gregorius, des Bischofs von Nyssa", en: "Departure of St Gregory, Bishop of Nyssa" }
03-27-1: { de: "Martyrium des heiligen Jakobus des Persers, des Zerschnittenen", en: "Martyrdom of St James the Persian, the Mangled" }
03-28-1: { de: "Martyrium des heiligen Sarapamon, des Bischofs von Nikiu", en: "Martyrdom of St Sarapamon, Bishop of Nikiu" }
03-29-1: { de: "Martyrium des Papstes Petrus, des Siegels der Märtyrer und 17. Patriarchen von Alexandria", en: "Martyrdom of Pope Peter, the Seal of the Martyrs and 17th Patriarch of Alexandria" }
03-29-2: { de: "Martyrium des Papstes Klemens von Rom", en: "Martyrdom of Pope Clement of Rome" }
03-29-3: { de: "Martyrium der heiligen Katharina von Alexandria (307 n. Chr.)", en: "Martyrdom of St Catherine of Alexandria (AD 307)" }
03-30-1: { de: "Entschlafen des heiligen Akakius, des Patriarchen von Konstantinopel", en: "Departure of St Acacius, Patriarch of Constantinople" }
03-30-2: { de: "Martyrium des heiligen Makarius", en: "Martyrdom of St Macarius" }
03-30-3: { de: "Weihe der Kirche der heiligen Kosmas und Damian, ihrer Brüder und ihrer Mutter", en: "Consecration of the Church of Sts Cosmas and Damian, Their Brothers and Their Mother" }
03-30-4: { de: "Martyrium des heiligen Mönches Johannes von Qalyub", en: "Martyrdom of St John of Qalyub, the Monk" }
