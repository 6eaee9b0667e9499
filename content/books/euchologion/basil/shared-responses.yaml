# The parts of the deacons and the people that every anaphora shares, in the order of worship.

euchologion/shared/great-greeting:
  title: { de: "Der große Ruf zum Friedenskuss", ar: "قبّلوا الكبيرة", en: "The great call to the kiss of peace", cop: "Ⲁⲥⲡⲁⲍⲉⲥⲑⲉ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/GreatAsapzeste"
  rows:
    - { speaker: deacon, from: 1, de: "Grüßt einander mit heiligem Kuss." }
    - { from: 2, de: "Amen. Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich. Du, Jesus Christus, Sohn Gottes, erhöre uns und erbarme dich unser." }
    - { from: 3, de: "Lasst uns würdig stehen, lasst uns in Ehrfurcht stehen, lasst uns beharrlich stehen, lasst uns in Frieden stehen, lasst uns stehen in Gottesfurcht, mit Zittern und Zerknirschung." }
    - { from: 4, de: "Ihr Kleriker und alles Volk, mit Flehen und Danksagung, in Ruhe und Schweigen," }
    - { from: 5, de: "erhebt eure Augen nach Osten, dass ihr den Altar seht, auf dem der Leib und das Blut Immanuels, unseres Gottes, liegen." }
    - { from: 6, de: "Die Engel und die Erzengel stehen da. Die Seraphim mit den sechs Flügeln und die Cherubim voller Augen verhüllen ihr Angesicht vor der Schönheit seiner großen Herrlichkeit, die niemand schauen und niemand aussprechen kann.", fix: { ar: { "ينطق بة": "يُنطق به" } } }
    - { from: 7, de: "Sie lobsingen mit einer Stimme, rufen und sprechen: „Heilig, heilig, heilig ist der Herr Zebaot. Erfüllt sind Himmel und Erde von deiner heiligen Herrlichkeit.“" }

euchologion/shared/kiss-of-peace:
  title: { de: "Der Friedenskuss", ar: "قبّلوا بعضكم بعضًا", en: "The kiss of peace" }
  source: "copticio:liturgy/reconciliation"
  rows:
    - { speaker: deacon, copFrom: 18, arFrom: 19, de: "Grüßt einander mit heiligem Kuss." }
    - { copFrom: 19, arFrom: 20, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich.", note: "Here the Arabic translates all three; in the 41 it keeps two in Greek." }
    - { copFrom: 20, arFrom: 21, de: "Ja, Herr, du, Jesus Christus, Sohn Gottes, erhöre uns und erbarme dich unser." }
    - { copFrom: 21, arFrom: 22, de: "Bringt dar nach der Ordnung. Steht mit Zittern. Schaut nach Osten. Lasst uns aufmerken." }

euchologion/shared/through-the-intercessions:
  title: { de: "Auf die Fürsprache", ar: "بشفاعات والدة الإله", en: "Through the intercessions", cop: "Ϩⲓⲧⲉⲛ ⲛⲓⲡ̀ⲣⲉⲥⲃⲓⲁ" }
  source: "copticio:liturgy/reconciliation"
  rows:
    - { rubric: { de: "Priester und Diakon heben die große Decke, das Prospharin, von den Gaben.", en: "Priest and deacon lift the great veil, the prospherin, from the gifts.", ar: "يرفع الكاهن والشماس الإبروسفارين عن القرابين." } }
    - { speaker: people, copFrom: 22, arFrom: 23, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { copFrom: 23, arFrom: 24, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲓ̀)": "{come}" }, ar: { "(أتيتَ)": "{come}" } } }
    - { copFrom: 24, arFrom: 25, de: "Erbarmen des Friedens, Opfer des Lobes." }

common/anaphora-dialogue:
  title: { de: "Der Herr sei mit euch allen", ar: "الرب مع جميعكم", en: "The Lord be with you all" }
  source: "copticio:liturgy/anaphora"
  rows:
    - { rubric: { de: "Der Priester bekreuzt bei den drei Rufen das Volk, dann die Altardiener, zuletzt sich selbst.", en: "At the three calls the priest signs the people, then the servers, and last himself.", ar: "مع النداءات الثلاثة يرشم الكاهن الشعب، ثم الخدام، ثم نفسه." } }
    - { speaker: priest, from: 1, de: "Der Herr sei mit euch allen.", cop: "Ⲟ Ⲕⲩⲣⲓⲟⲥ ⲙⲉⲧⲁ ⲡⲁⲛⲧⲱⲛ ⲩⲙⲱⲛ.", ar: "الرَّبُّ مَعَ جَمِيعِكُمْ." }
    - { speaker: people, from: 2, de: "Und mit deinem Geist.", cop: "Ⲕⲉ ⲙⲉⲧⲁ ⲧⲟⲩ ⲡ̀ⲛⲉⲩⲙⲁⲧⲟⲥ ⲥⲟⲩ.", ar: "وَمَعَ رُوحِكَ." }
    - { speaker: priest, from: 3, de: "Erhebt eure Herzen.", cop: "Ⲁⲛⲱ ⲩⲙⲱⲛ ⲧⲁⲥ ⲕⲁⲣⲇⲓⲁⲥ.", ar: "اِرْفَعُوا قُلُوبَكُمْ." }
    - { speaker: people, from: 4, de: "Wir haben sie beim Herrn.", cop: "Ⲉⲭⲟⲙⲉⲛ ⲡ̀ⲣⲟⲥ ⲧⲟⲛ Ⲕⲩⲣⲓⲟⲛ.", ar: "هِيَ عِنْدَ الرَّبِّ." }
    - { speaker: priest, from: 5, de: "Lasst uns dem Herrn danken.", cop: "Ⲉⲩⲭⲁⲣⲓⲥⲧⲏⲥⲱⲙⲉⲛ ⲧⲱ Ⲕⲩⲣⲓⲱ.", ar: "فَلْنَشْكُرِ الرَّبَّ." }
    - { speaker: people, from: 6, de: "Würdig und recht.", cop: "Ⲁⲝⲓⲟⲛ ⲕⲉ ⲇⲓⲕⲉⲟⲛ.", ar: "مُسْتَحِقٌّ وَعَادِلٌ." }

common/sanctus:
  title: { de: "Die Cherubim beten dich an", ar: "الشاروبيم يسجدون لك", en: "The Cherubim worship You", cop: "Ⲛⲓⲭⲉⲣⲟⲩⲃⲓⲙ" }
  source: "copticio:liturgy/anaphora"
  rows:
    - { speaker: people, copFrom: 20, arFrom: 21, de: "Die Cherubim beten dich an, und die Seraphim verherrlichen dich. Sie rufen und sprechen:", cop: "Ⲛⲓⲭⲉⲣⲟⲩⲃⲓⲙ ⲥⲉⲟⲩⲱϣⲧ ⲙ̀ⲙⲟⲕ ⲛⲉⲙ ⲛⲓⲥⲉⲣⲁⲫⲓⲙ ⲥⲉϯⲱ̀ⲟⲩ ⲛⲁⲕ ⲉⲩⲱϣ ⲉ̀ⲃⲟⲗ ⲉⲩϫⲱ ⲙ̀ⲙⲟⲥ:", ar: "الشَّارُوبِيمُ يَسْجُدُونَ لَكَ، وَالسَّارَافِيمُ يُمَجِّدُونَكَ، صَارِخِينَ قَائِلِينَ:" }
    - { copFrom: 21, arFrom: 22, de: "„Heilig, heilig, heilig ist der Herr Zebaot. Erfüllt sind Himmel und Erde von deiner heiligen Herrlichkeit.“", cop: "Ϫⲉ ⲁ̀ⲅⲓⲟⲥ ⲁ̀ⲅⲓⲟⲥ ⲁ̀ⲅⲓⲟⲥ Ⲕⲩⲣⲓⲟⲥ ⲥⲁⲃⲁⲱⲑ: ⲡ̀ⲗⲏⲣⲏⲥ ⲟ ⲟⲩⲣⲁⲛⲟⲥ ⲕⲉ ⲏ ⲅⲏ ⲧⲏⲥ ⲁ̀ⲅⲓⲁⲥ ⲥⲟⲩ ⲇⲟⲝⲏⲥ.", ar: "قُدُّوسٌ، قُدُّوسٌ، قُدُّوسٌ، رَبُّ الصَّبَاؤُوتِ، السَّمَاءُ وَالأَرْضُ مَمْلُوءَتَانِ مِنْ مَجْدِكَ الأَقْدَسِ." }

euchologion/shared/amen-amen-amen:
  source: "copticio:liturgy/institution"
  rows:
    - { speaker: people, from: 31, de: "Amen, amen, amen. Deinen Tod, o Herr, verkünden wir, und deine heilige Auferstehung und deine Auffahrt in die Himmel bekennen wir.", fix: { cop: { "ⲛ̀ⲧⲏⲥ ⲟⲩⲣⲁⲛⲓⲥ": "ⲉⲛ ⲧⲓⲥ ⲟⲩⲣⲁⲛⲓⲥ" } } }
    - { from: 32, de: "Dich loben wir, dich preisen wir, dir danken wir, o Herr, und zu dir flehen wir, o unser Gott." }

euchologion/shared/bidding-for-the-fathers:
  source: "copticio:liturgy/seven-litanies"
  sources:
    b: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/04-litany-of-the-fathers"
    c: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/13-litany-of-the-fathers"
  skip: { bishops: "9,13,15" }
  rows:
    - { speaker: deacon, copFrom: 11, arFrom: 12, de: "Betet für unseren Hohenpriester Papst Anba {pope}, den Papst, Patriarchen und Erzbischof der großen Stadt Alexandrien,", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ ⲩ̀ⲡⲉⲣ ⲧⲟⲩ ⲁⲣⲭⲏⲉⲣⲉⲱⲥ ⲏ̀ⲙⲱⲛ ⲡⲁⲡⲁ ⲁⲃⲃⲁ {pope}: ⲡⲁⲡⲁ ⲕⲉ ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ ⲕⲉ ⲁⲣⲭⲏⲉⲡⲓⲥⲕⲟⲡⲟⲩ ⲧⲏⲥ ⲙⲉⲅⲁⲗⲟⲡⲟⲗⲉⲱⲥ Ⲁⲗⲉⲝⲁⲛⲇⲣⲓⲁⲥ:", ar: "صَلُّوا مِنْ أَجْلِ رَئِيسِ كَهَنَتِنَا البَابَا الأَنْبَا {pope}، بَابَا وَبَطْرِيَرْكِ وَرَئِيسِ أَسَاقِفَةِ المَدِينَةِ العُظْمَى الإِسْكَنْدَرِيَّةِ،", fix: { cop: { "N.:": "{pope}:", "ⲧⲟⲩⲁⲣⲭⲏⲉ̀ⲣⲉⲱⲥ": "ⲧⲟⲩ ⲁⲣⲭⲏⲉ̀ⲣⲉⲱⲥ" }, ar: { "N.": "{pope}" } } }
    - { speaker: deacon, when: patriarchs, de: "und für seine Brüder im apostolischen Dienst, Mar Ignatius {antioch}, den Patriarchen von Antiochien, und Abuna {eritrea}, den Patriarchen von Eritrea,", cop: "ⲕⲉ ⲧⲱⲛ ⲁⲇⲉⲗⲫⲱⲛ ⲁⲩⲧⲟⲩ ⲉⲛ ⲧⲏ ⲁⲡⲟⲥⲧⲟⲗⲓⲕⲏ ⲗⲓⲧⲟⲩⲣⲅⲓⲁ: Ⲙⲁⲣ Ⲓⲅⲛⲁⲧⲓⲟⲩ {antioch} ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ Ⲁⲛⲧⲓⲟⲭⲓⲁⲥ: ⲕⲉ ⲁⲃⲟⲩⲛⲁ {eritrea} ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ Ⲉⲣⲓⲧⲣⲉⲁⲥ:", ar: "وأخويه في الخدمة الرسولية، بطريرك أنطاكية مار إغناطيوس {antioch}، وبطريرك إريتريا أبونا {eritrea}،" }
    - { speaker: deacon, de: "und für {partners:acc},", cop: "ⲕⲉ {partners:greek}:", ar: "و{partners:gen}،" }
    - { copFrom: "b:5", arFrom: "c:5", de: "und für unsere orthodoxen Bischöfe.", cop: "ⲕⲉ ⲧⲱⲛ ⲟⲣⲑⲟⲇⲟⲝⲱⲛ ⲏ̀ⲙⲱⲛ ⲉ̀ⲡⲓⲥⲕⲟⲡⲱⲛ.", ar: "وَسَائِرِ أَسَاقِفَتِنَا الأُرْثُوذُكْسِيِّينَ." }
    - { speaker: people, from: 5, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", ar: "يَا رَبُّ ارْحَمْ." }

euchologion/shared/let-those-who-read:
  source: "copticio:liturgy/commemoration-saints"
  rows:
    - { speaker: deacon, copFrom: 12, arFrom: 13, de: "Die Leser sollen die Namen unserer heiligen Väter nennen, der Patriarchen, die entschlafen sind. Der Herr schenke ihrer aller Seelen Ruhe und vergebe uns unsere Sünden." }

euchologion/shared/diptych:
  title: { de: "Gedenken der Entschlafenen", ar: "الترحيم", en: "The diptych" }
  source: "copticio:liturgy/diptych"
  rows:
    - { rubric: { de: "Das Gedenken aus der Kyrillusliturgie, wenn Entschlafene mit Namen genannt werden.", en: "The commemoration from the Liturgy of St Cyril, when the departed are named.", ar: "ترحيم القداس الكيرلسي، حين تُذكر أسماء الراقدين." } }
    - { speaker: priest, copFrom: 5-6, arFrom: 6-7, de: "Und diese und alle, o Herr, deren Namen wir genannt und die wir nicht genannt haben, an die ein jeder von uns denkt und an die wir nicht denken," }
    - { copFrom: 7, arFrom: 8, de: "die entschlafen sind und Ruhe gefunden haben im Glauben an Christus:" }
    - { rubric: { de: "Der Priester nennt die Namen und legt Weihrauch ein.", en: "The priest says the names and puts incense in the censer.", ar: "يذكر الكاهن الأسماء ويضع بخورًا في المجمرة." } }
    - { copFrom: 8, arFrom: 10, de: "Schenke gnädig, o Herr, all ihren Seelen Ruhe im Schoß unserer heiligen Väter Abraham, Isaak und Jakob." }
    - { copFrom: 9, arFrom: 11, de: "Nähre sie an einem grünen Ort, am Wasser der Ruhe, im Paradies der Wonne," }
    - { copFrom: 10, arFrom: 12, de: "an dem Ort, von dem Herzeleid, Trauer und Seufzen geflohen sind, im Licht deiner Heiligen." }
    - { speaker: deacon, copFrom: 11, arFrom: 13, de: "Bittet für unsere Väter und Brüder, die von Anbeginn im Glauben an Christus entschlafen und zur Ruhe gegangen sind: unsere heiligen Väter, die Erzbischöfe, unsere Väter, die Bischöfe, unsere Väter, die Hegumenen, unsere Väter, die Priester, unsere Brüder, die Diakone, unsere Väter, die Mönche, und unsere Väter, die Laien, und um die vollkommene Ruhe der Christen," }
    - { copFrom: 12, arFrom: 14, de: "dass Christus, unser Gott, all ihren Seelen Ruhe schenke im Paradies der Wonne, auch uns Erbarmen erweise und uns unsere Sünden vergebe." }
    - { speaker: people, copFrom: 13, arFrom: 15, de: "Herr, erbarme dich." }

euchologion/shared/evshes:
  title: { de: "Durch die Gebete und die Fürsprache", ar: "إفشيس", en: "By the prayers and intercessions", cop: "Ⲉⲩⲭⲉⲥ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/Evshees"
  hymn: true
  rows:
    - { speaker: deacon, from: 1, de: "Durch die Gebete und die Fürsprache unserer allheiligen, hochherrlichen, makellosen und hochgepriesenen Herrin, der Gottesgebärerin und immerwährenden Jungfrau Maria," }
    - { from: 2, de: "und des heiligen Propheten, Vorläufers, Täufers und Märtyrers Johannes," }
    - { from: 3, de: "und des heiligen Stephanus, des Erzdiakons und ersten Märtyrers," }
    - { from: 4, de: "und der heiligen, ruhmreichen Apostel, der Propheten und der siegreichen Märtyrer und aller Chöre deiner Heiligen." }
    - { from: 5, de: "Für Anba {pope}, den Herrn Erzbischof der großen Stadt Alexandrien, und für unsere orthodoxen Bischöfe, denen Dank gebührt, und für das Entschlafen und die Ruhe unserer heiligen Väter:", fix: { cop: { "ⲩ̀ⲡⲡⲉⲣ": "ⲩ̀ⲡⲉⲣ" } } }
    - { from: 6, de: "des ersten, Markus, des heiligen Apostels, Evangelisten, Erzbischofs und Märtyrers," }
    - { from: 7, de: "des hundertsechzehnten, Anba Kyrillus des Sechsten, des Hohenpriesters," }
    - { from: 8, de: "des hundertsiebzehnten, Anba Schenuda des Dritten, des Hohenpriesters," }
    - { from: 9, de: "und aller, die das Wort der Wahrheit recht gelehrt haben: der orthodoxen Bischöfe, Priester, Diakone, Kleriker und Laien, dieser und aller Orthodoxen. Amen." }

euchologion/shared/pinishti:
  title: { de: "Der große Anba Antonius", ar: "بي نيشتي", en: "The great Abba Antony", cop: "Ⲡⲓⲛⲓϣϯ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/Pinishti"
  hymn: true
  rows:
    - { speaker: deacon, from: 1, de: "Der große Anba Antonius und der gerechte Anba Paul, die drei heiligen Makarius, Anba Johannes der Kleine, Anba Bischoi, Anba Paul, unsere heiligen römischen Väter Maximus und Dometius, Anba Moses, Anba Johannes Kame, Anba Daniel, Anba Isidor, Anba Pachomius, Anba Schenuda und Anba Paphnutius, Anba Barsum, Anba Ruweis," }
    - { from: 2, de: "und alle, die das Wort der Wahrheit recht gelehrt haben: die orthodoxen Bischöfe, Priester, Diakone, Kleriker und Laien, diese und alle Orthodoxen. Amen.", note: "Here the sentence stands in the nominative." }

euchologion/shared/great-pinishti:
  title: { de: "Der große Anba Antonius, lange Form", ar: "بي نيشتي الكبيرة", en: "The great Abba Antony, long form" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/GreatPinishti"
  hymn: true
  rows:
    - { speaker: deacon, from: 1, de: "Der große Anba Antonius, vollkommen im Guten, und der gerechte Anba Paul, der erste Einsiedler, Anba Makarius, der Geistträger, Anba Makarius, der Bischof, der Geliebte Christi, Anba Makarius, der Priester, Anba Johannes, der Hegumen, Anba Bischoi, der vollkommene Mann, Anba Isidor, der Priester, unsere heiligen römischen Väter Maximus und Dometius, Anba Moses, der starke Streiter, Anba Daniel, der Hegumen, Anba Schenuda, der Archimandrit, und Anba Samuel, der Bekenner, und der ganze Chor der Heiligen:" }
    - { from: 2, de: "Ihr heiliger Segen sei mit uns. Amen." }

euchologion/shared/may-their-blessing:
  source: "copticio:liturgy/commemoration-saints"
  rows:
    - { speaker: people, copFrom: 13, arFrom: 14, de: "Ihr heiliger Segen sei mit uns. Amen." }
    - { copFrom: 14, arFrom: 15, de: "Ehre sei dir, o Herr. Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Herr, schenke Ruhe. Amen." }

euchologion/shared/as-it-was:
  title: { de: "Wie es war", ar: "كما كان", en: "As it was", cop: "Ⲱⲥⲡⲉⲣ ⲏⲛ" }
  source: "copticio:liturgy/those-o-lord"
  rows:
    - { speaker: people, from: 3, de: "Wie es war und ist, so wird es sein, von Geschlecht zu Geschlecht und in alle Ewigkeit. Amen." }

euchologion/shared/holy-body:
  source: "copticio:liturgy/intro-fraction"
  rows:
    - { rubric: { de: "Der Priester nimmt den Leib in die linke Hand und bezeichnet ihn mit dem Blut.", en: "The priest takes the Body in his left hand and signs it with the Blood.", ar: "يأخذ الكاهن الجسد على يده اليسرى ويرشمه بالدم." } }
    - { speaker: priest, from: 5, de: "Der heilige Leib" }
    - { speaker: people, from: 6, de: "Wir beten deinen heiligen Leib an" }
    - { speaker: priest, from: 7, de: "und das kostbare Blut" }
    - { speaker: people, from: 8, de: "und dein kostbares Blut." }
    - { speaker: priest, from: 9, de: "seines Christus, des Allherrschers, des Herrn, unseres Gottes." }
    - { speaker: deacon, from: 10, de: "Amen, amen. Betet." }
    - { speaker: people, from: 11, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 12, de: "Friede sei mit allen." }
    - { speaker: people, from: 13, de: "Und mit deinem Geist." }

euchologion/shared/bow-your-heads:
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { speaker: deacon, copFrom: 6, arFrom: 7, de: "Neigt eure Häupter vor dem Herrn." }
    - { speaker: people, copFrom: 7, arFrom: 8, de: "Vor dir, o Herr." }

euchologion/shared/let-us-attend:
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { speaker: deacon, copFrom: 14, arFrom: 16, de: "Lasst uns in Gottesfurcht aufmerken. Amen." }
    - { speaker: priest, copFrom: 15, arFrom: 17, de: "Friede sei mit allen." }
    - { speaker: people, copFrom: 16, arFrom: 18, de: "Und mit deinem Geist." }

euchologion/shared/saved-indeed:
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { rubric: { de: "Der Priester betet still die kurzen Fürbitten für den Frieden und für die Väter und spricht dann laut:", en: "The priest prays the short litanies of peace and of the fathers silently, then says aloud:", ar: "يصلي الكاهن أوشيتي السلام والآباء الصغيرتين في سرّه، ثم يرفع صوته:" } }
    - { speaker: priest, copFrom: 31, arFrom: 35, de: "Gedenke, o Herr, unserer Versammlungen. Segne sie." }
    - { speaker: deacon, copFrom: 32, arFrom: 36, de: "Du bist erlöst. Amen. Und mit deinem Geist. Lasst uns in Gottesfurcht aufmerken." }
    - { speaker: people, copFrom: 33-34, arFrom: 37-38, de: "Amen. Herr, erbarme dich. (dreimal)" }

euchologion/shared/holies-for-the-holy:
  title: { de: "Das Heilige den Heiligen", ar: "القدسات للقديسين", en: "The holies for the holy", cop: "Ⲧⲁ ⲁ̀ⲅⲓⲁ" }
  source: "copticio:liturgy/confession"
  rows:
    - { rubric: { de: "Der Priester erhebt das Mittelstück des Leibes, das Spadikon.", en: "The priest raises the centre of the Body, the spadikon.", ar: "يرفع الكاهن الإسباديقون، وهو وسط الجسد." } }
    - { speaker: priest, from: 1, de: "Das Heilige den Heiligen." }
    - { from: 2, de: "Gepriesen sei der Herr Jesus Christus, der Sohn Gottes. Die Heiligung ist der Heilige Geist. Amen." }
    - { speaker: people, from: 3, de: "Einer ist der heilige Vater, einer der heilige Sohn, einer der Heilige Geist. Amen." }
    - { rubric: { de: "Oder:", en: "Or:", ar: "أو:" } }
    - { copFrom: 4, arFrom: 5, de: "Einer ist der allheilige Vater, einer der allheilige Sohn, einer der allheilige Geist. Amen." }
    - { speaker: priest, copFrom: 5, arFrom: 6, de: "Friede sei mit allen." }
    - { speaker: people, copFrom: 6, arFrom: 7, de: "Und mit deinem Geist." }
    - { speaker: priest, copFrom: 7, arFrom: 8, de: "Heiliger Leib und kostbares, wahres Blut Jesu Christi, des Sohnes unseres Gottes. Amen." }
    - { speaker: people, copFrom: 8, arFrom: 9, de: "Amen." }
    - { speaker: priest, copFrom: 9, arFrom: 10, de: "Heilig und kostbar sind der Leib und das wahre Blut Jesu Christi, des Sohnes unseres Gottes. Amen." }
    - { speaker: people, copFrom: 10, arFrom: 11, de: "Amen." }
    - { speaker: priest, copFrom: 11, arFrom: 12, de: "Der Leib und das Blut Immanuels, unseres Gottes: Das ist es in Wahrheit. Amen." }
    - { speaker: people, copFrom: 12, arFrom: 13, de: "Amen. Ich glaube." }

euchologion/shared/deacons-confession:
  source: "copticio:liturgy/confession"
  rows:
    - { speaker: deacon, copFrom: 21, arFrom: 22, de: "Amen, amen, amen. Ich glaube, ich glaube, ich glaube, dass es in Wahrheit so ist. Amen.", fix: { ar: { "آؤمن": "أؤمن" } } }
    - { copFrom: 22, arFrom: 23, de: "Bittet für uns und für alle Christen, die uns gesagt haben: „Gedenkt unser im Hause des Herrn.“" }
    - { copFrom: 23, arFrom: 24, de: "Der Friede und die Liebe Jesu Christi seien mit euch. Singt und sprecht: „Halleluja.“" }
    - { copFrom: 24, arFrom: 25, de: "Betet um den würdigen Empfang der makellosen und himmlischen heiligen Geheimnisse." }
    - { copFrom: 25, arFrom: 26, de: "Herr, erbarme dich." }
