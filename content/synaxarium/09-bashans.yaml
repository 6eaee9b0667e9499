# The Synaxarium's titles for Bashans: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
09-01-1: { de: "Geburt der heiligen Jungfrau und Gottesgebärerin", en: "Birth of the Holy Virgin, the Theotokos" }
09-02-1: { de: "Entschlafen des gerechten Hiob", en: "Departure of the Righteous Job" }
09-02-2: { de: "Entschlafen des heiligen Theodor, des Schülers des Pachomius, des Vaters des gemeinsamen Lebens", en: "Departure of St Theodore, the Disciple of Pachomius, Father of the Koinonia" }
09-02-3: { de: "Martyrium des heiligen Philotheus", en: "Martyrdom of St Philotheus" }
09-03-1: { de: "Entschlafen des Jason, eines der siebzig Apostel", en: "Departure of Jason, One of the Seventy Apostles" }
09-03-2: { de: "Martyrium des heiligen Priesters Eutimus von Fuwa", en: "Martyrdom of St Eutimus the Priest, of Fuwa" }
09-03-3: { de: "Entschlafen des Papstes und Patriarchen Gabriel IV.", en: "Departure of Pope Gabriel IV, the Patriarch" }
09-04-1: { de: "Entschlafen des Papstes Johannes I., des 29. Patriarchen von Alexandria", en: "Departure of Pope John I, the 29th Patriarch of Alexandria" }
09-04-2: { de: "Entschlafen des Papstes Johannes V., des 72. Patriarchen von Alexandria", en: "Departure of Pope John V, the 72nd Patriarch of Alexandria" }
09-05-1: { de: "Martyrium des Propheten Jeremia", en: "Martyrdom of Jeremiah the Prophet" }
09-05-2: { de: "Entschlafen des Priesters Abu Makar von Alexandria", en: "Departure of Abu Makar, the Priest of Alexandria" }
09-06-1: { de: "Martyrium des heiligen Isaak von Difra", en: "Martyrdom of St Isaac of Difra" }
09-06-2: { de: "Entschlafen des heiligen Makarius von Alexandria", en: "Departure of St Macarius of Alexandria" }
09-06-3: { de: "Martyrium der Mutter Dolagi und ihrer Söhne Soras, Herman, Schentas und Abanufa", en: "Martyrdom of Mother Dolagi and Her Sons Soras, Herman, Shentas and Abanufa" }
09-06-4: { de: "Entschlafen des Vaters Paphnutius von el-Bandara", en: "Departure of Father Paphnutius of el-Bandara" }
09-07-1: { de: "Entschlafen des Papstes Athanasius des Apostolischen, des 20. Patriarchen von Alexandria", en: "Departure of Pope Athanasius the Apostolic, the 20th Patriarch of Alexandria" }
09-07-2: { de: "Geburt des Anba Schenuda, des Archimandriten", en: "Birth of Abba Shenouda the Archimandrite" }
09-08-1: { de: "Martyrium des Anba Johannes von Senhut", en: "Martyrdom of Abba John of Senhout" }
09-08-2: { de: "Entschlafen des Daniel, des Hegumen der Sketis", en: "Departure of Daniel, Hegumen of Scetis" }
09-08-3: { de: "Gedenken der Himmelfahrt unseres Herrn, gerechnet nach seiner Kreuzigung am 27. und seiner Auferstehung am 29. Baramhat", en: "Commemoration of the Ascension of Our Lord, Reckoned from His Crucifixion on 27 Baramhat and His Resurrection on 29 Baramhat" }
09-09-1: { de: "Entschlafen der heiligen Kaiserin Helena", en: "Departure of St Helena the Empress" }
09-09-2: { de: "Entschlafen des Papstes und Patriarchen Johannes XI.", en: "Departure of Pope John XI, the Patriarch" }
09-09-3: { de: "Entschlafen des Papstes und Patriarchen Gabriel VIII.", en: "Departure of Pope Gabriel VIII, the Patriarch" }
09-10-1: { de: "Entschlafen der drei heiligen Jünglinge Hananja, Asarja und Mischael", en: "Departure of the Three Holy Youths Hananiah, Azariah and Mishael" }
09-11-1: { de: "Entschlafen des heiligen Bischofs Anba Paphnutius", en: "Departure of Abba Paphnutius the Bishop" }
09-11-2: { de: "Martyrium der Theoklia, der Frau des Justus", en: "Martyrdom of Theoclia, the Wife of Justus" }
09-12-1: { de: "Überführung der Reliquien des heiligen Johannes Chrysostomus", en: "Translation of the Relics of St John Chrysostom" }
09-12-2: { de: "Monatsgedenken des ehrwürdigen Erzengels Michael", en: "Monthly Commemoration of the Honoured Archangel Michael" }
09-12-3: { de: "Gedenken der Weihe der Kirche der heiligen Demiana in el-Barari und der Erscheinung eines Lichtkreuzes", en: "Commemoration of the Consecration of the Church of St Demiana at el-Barari and the Appearance of a Cross of Light" }
09-12-4: { de: "Gedenken der Erscheinung eines Lichtkreuzes über Golgota", en: "Commemoration of the Appearance of a Cross of Light over Golgotha" }
09-12-5: { de: "Gedenken des Entschlafens des Papstes und Patriarchen Markus VII.", en: "Commemoration of the Departure of Pope Mark VII, the Patriarch" }
09-12-6: { de: "Gedenken des Martyriums des Muallim Malati", en: "Commemoration of the Martyrdom of Muallim Malati" }
09-13-1: { de: "Entschlafen des Anba Arsenius, des Lehrers der Kaisersöhne", en: "Departure of Abba Arsenius, Tutor of the Emperor’s Sons" }
09-14-1: { de: "Entschlafen des Anba Pachomius, des Vaters des gemeinsamen Lebens", en: "Departure of Abba Pachomius, Father of the Koinonia" }
09-14-2: { de: "Martyrium des heiligen Epimachus von Pelusium", en: "Martyrdom of St Epimachus of Pelusium" }
09-15-1: { de: "Martyrium des heiligen Simon Kananäus, des Zeloten", en: "Martyrdom of St Simon the Cananaean, the Zealot" }
09-15-2: { de: "Martyrium der 400 Märtyrer in Dendera", en: "Martyrdom of the 400 Martyrs at Dendera" }
09-15-3: { de: "Gedenken des heiligen Diakons Mina", en: "Commemoration of St Mina the Deacon" }
09-16-1: { de: "Predigt des heiligen Evangelisten Johannes und Weihe einer Kirche auf seinen Namen in Alexandria", en: "Preaching of St John the Evangelist and Consecration of a Church in His Name in Alexandria" }
09-17-1: { de: "Entschlafen des Epiphanius, des Bischofs von Zypern", en: "Departure of Epiphanius, Bishop of Cyprus" }
09-18-1: { de: "Entschlafen des Anba Georg, des Gefährten des Abraam", en: "Departure of Abba George, the Companion of Abraam" }
09-18-2: { de: "Gedenken des Pfingstfestes", en: "Commemoration of the Feast of Pentecost" }
09-19-1: { de: "Entschlafen des Anba Isaak, des Priesters der Kellia", en: "Departure of Abba Isaac, Priest of the Cells" }
09-19-2: { de: "Gedenken des Martyriums des heiligen Isidor von Antiochien", en: "Commemoration of the Martyrdom of St Isidore of Antioch" }
09-20-1: { de: "Entschlafen des Einsiedlers Anba Ammonius", en: "Departure of Abba Ammonius the Hermit" }
09-21-1: { de: "Entschlafen des heiligen Martinian", en: "Departure of St Martinian" }
09-21-2: { de: "Monatsgedenken der Gottesgebärerin, der heiligen Jungfrau Maria", en: "Monthly Commemoration of the Theotokos, the Holy Virgin Mary" }
09-22-1: { de: "Entschlafen des Andronikus, eines der Siebzig", en: "Departure of Andronicus, One of the Seventy" }
09-23-1: { de: "Entschlafen des heiligen Apostels Junias", en: "Departure of St Junias the Apostle" }
09-23-2: { de: "Martyrium des heiligen Julian und seiner Mutter in Alexandria", en: "Martyrdom of St Julian and His Mother in Alexandria" }
09-24-1: { de: "Ankunft der Heiligen Familie in Ägypten", en: "Coming of the Holy Family to Egypt" }
09-24-2: { de: "Entschlafen des Propheten Habakuk", en: "Departure of Habakkuk the Prophet" }
09-24-3: { de: "Martyrium des heiligen Mönches Baschnuna vom Makariuskloster", en: "Martyrdom of St Bashnouna, Monk of the Monastery of St Macarius" }
09-25-1: { de: "Martyrium des heiligen Kolluthus von Ansena", en: "Martyrdom of St Colluthus of Ansena" }
09-25-2: { de: "Entschlafen des Muallim Ibrahim el-Gohari", en: "Departure of Muallim Ibrahim el-Gohary" }
09-26-1: { de: "Martyrium des Apostels Thomas", en: "Martyrdom of Thomas the Apostle" }
09-27-1: { de: "Entschlafen des Lazarus, des Freundes des Herrn", en: "Departure of Lazarus, the Beloved of the Lord" }
09-27-2: { de: "Entschlafen des heiligen Papstes Johannes II., des 30. Patriarchen auf dem Stuhl des heiligen Markus", en: "Departure of the Holy Pope John II, the 30th Patriarch of the See of St Mark" }
09-28-1: { de: "Gedenken der Überführung des Leibes des heiligen Epiphanius", en: "Commemoration of the Translation of the Body of St Epiphanius" }
09-29-1: { de: "Entschlafen des heiligen Simeon, des Säulenstehers", en: "Departure of St Simeon the Stylite" }
09-30-1: { de: "Entschlafen des Papstes Michael, des 68. Patriarchen von Alexandria", en: "Departure of Pope Michael, the 68th Patriarch of Alexandria" }
09-30-2: { de: "Entschlafen des heiligen Apostels Phorus, eines der Siebzig", en: "Departure of St Phorus the Apostle, One of the Seventy" }
