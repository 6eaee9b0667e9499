euchologion/basil/litanies:
  title: { de: "Die sieben kleinen Fürbitten", ar: "الأواشي السبع الصغار", en: "The seven short litanies" }
  source: "copticio:liturgy/seven-litanies"
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/gregory/litanies
    - link: euchologion/cyril/litanies
    - { speaker: priest, from: 1, de: "Mache uns alle würdig, o unser Gebieter, deine heiligen Gaben zu empfangen, zur Heiligung unserer Seelen, unserer Leiber und unseres Geistes," }
    - { from: 2, de: "damit wir ein Leib und ein Geist werden und Anteil und Erbe finden mit allen Heiligen, die dir von Anbeginn gefallen haben." }
    - include: euchologion/basil/litany-of-peace
    - include: euchologion/basil/litany-of-the-fathers
    - include: euchologion/basil/litany-of-the-clergy
    - include: euchologion/basil/litany-of-mercy
    - include: euchologion/basil/litany-of-the-place
    - include: common/litany-of-nature
    - include: euchologion/basil/litany-of-the-oblations

euchologion/basil/litany-of-peace:
  title: { de: "Fürbitte für den Frieden", ar: "أوشية السلام", en: "Litany of peace" }
  source: "copticio:liturgy/seven-litanies"
  rows:
    - { speaker: priest, from: 3, de: "Gedenke, o Herr, des Friedens deiner einen, einzigen, heiligen, katholischen und apostolischen Kirche," }
    - { speaker: deacon, from: 4, de: "Betet für den Frieden der einen, heiligen, katholischen und apostolischen, orthodoxen Kirche Gottes." }
    - { speaker: people, from: 5, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 6, de: "die du dir erworben hast durch das kostbare Blut deines Christus." }
    - { from: 7, de: "Bewahre sie in Frieden, und alle orthodoxen Bischöfe, die in ihr sind." }

euchologion/basil/litany-of-the-fathers:
  title: { de: "Fürbitte für die Väter", ar: "أوشية الآباء", en: "Litany of the fathers" }
  source: "copticio:liturgy/seven-litanies"
  sources:
    b: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/LitanyOfPope"
    c: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/14-litany-of-the-clergy"
    d: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/13-litany-of-the-fathers"
  skip: { bishops: "b:2-3,b:14-15,d:2,d:4", duplicate: "b:1,b:13,b:25-26,d:1,d:3,d:6" }
  rows:
    - { speaker: priest, from: 8, de: "Vor allem gedenke, o Herr, unseres seligen, geehrten Vaters, des Erzbischofs Anba {pope}.", cop: "Ⲛ̀ϣⲟⲣⲡ ⲙⲉⲛ ⲁⲣⲓⲫ̀ⲙⲉⲩⲓ̀ Ⲡ̀ϭⲟⲓⲥ ⲙ̀ⲡⲉⲛⲙⲁⲕⲁⲣⲓⲟⲥ ⲛ̀ⲓⲱⲧ ⲉⲧⲧⲁⲓⲏⲟⲩⲧ ⲛ̀ⲁⲣⲭⲏⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲥ ⲁⲃⲃⲁ {pope}.", ar: "وَأَوَّلًا اذْكُرْ يَا رَبُّ أَبَانَا الطُّوبَاوِيَّ المُكَرَّمَ رَئِيسَ الأَسَاقِفَةِ البَابَا الأَنْبَا {pope}.", fix: { cop: { "N.": "{pope}." }, ar: { "N.": "{pope}" } } }
    - include: euchologion/shared/naming-the-fathers
    - include: euchologion/shared/bidding-for-the-fathers
    - { speaker: priest, copFrom: "b:27", arFrom: "c:1", de: "Und derer, die mit ihm das Wort der Wahrheit recht austeilen.", fix: { cop: { "ⲙ̀ⲡ̀ⲥⲁⲅⲓ": "ⲙ̀ⲡ̀ⲥⲁϫⲓ" } } }
    - { copFrom: "b:28", arFrom: "c:2", de: "Schenke sie deiner heiligen Kirche, dass sie deine Herde in Frieden weiden." }

euchologion/basil/litany-of-the-clergy:
  title: { de: "Fürbitte für den Klerus", ar: "أوشية القسوس", en: "Litany of the clergy" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/LitanyOfClergy"
  sources:
    b: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/14-litany-of-the-clergy"
    c: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/15-litany-of-mercy"
  rows:
    - { speaker: priest, copFrom: 1, arFrom: "b:3", de: "Gedenke, o Herr, der orthodoxen Hegumenen und Priester und der Diakone," }
    - { speaker: deacon, copFrom: 2, arFrom: "b:4", de: "Betet für die Hegumenen, die Priester, die Diakone und die Subdiakone, für die sieben Ränge der Kirche Gottes.", fix: { cop: { "ⲩ̀ⲡⲉⲣⲧⲱⲛ": "ⲩ̀ⲡⲉⲣ ⲧⲱⲛ" }, ar: { "القمامصة القسوس": "القمامصة والقسوس" } } }
    - { speaker: people, copFrom: 3, arFrom: "b:5", de: "Herr, erbarme dich." }
    - { speaker: priest, copFrom: 4, arFrom: "c:1", de: "und aller Diener, aller, die in Jungfräulichkeit leben, und der Reinheit deines ganzen gläubigen Volkes." }

euchologion/basil/litany-of-mercy:
  title: { de: "Fürbitte um Erbarmen", ar: "أوشية الرحمة", en: "Litany of mercy" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/LitanyOfMercy"
  sources:
    b: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/15-litany-of-mercy"
  rows:
    - { speaker: priest, copFrom: 1, arFrom: "b:2", de: "Gedenke, o Herr, dich unser aller zu erbarmen.", fix: { ar: { "(": "", ")": "" } } }
    - { speaker: people, copFrom: 2, arFrom: "b:3", de: "Erbarme dich unser, o Gott, Vater, Allherrscher." }

euchologion/basil/litany-of-the-place:
  title: { de: "Fürbitte für den Ort", ar: "أوشية الموضع", en: "Litany of the place" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StBasil/LitanyOfPlace"
  sources:
    b: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/16-litany-of-the-place"
  rows:
    - { speaker: priest, copFrom: 1, arFrom: "b:1", de: "Gedenke, o Herr, des Heils dieses deines heiligen Ortes, aller Orte und aller Klöster unserer orthodoxen Väter," }
    - { speaker: deacon, copFrom: 2, arFrom: "b:2", de: "Betet für das Heil der Welt und dieser unserer Stadt und aller Städte, Länder, Inseln und Klöster.", fix: { cop: { "ⲩ̀ⲡⲡⲉⲣ": "ⲩ̀ⲡⲉⲣ" } } }
    - { speaker: people, copFrom: 3, arFrom: "b:3", de: "Herr, erbarme dich." }
    - { speaker: priest, copFrom: 4, arFrom: "b:4", de: "und derer, die darin im Glauben an Gott wohnen." }

euchologion/basil/litany-of-the-oblations:
  title: { de: "Fürbitte für die Opfergaben", ar: "أوشية القرابين", en: "Litany of the oblations" }
  source: "copticio:liturgy/offertory-glory-and-honour"
  sources:
    b: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/18-litany-of-the-oblations"
  rows:
    - { rubric: { de: "Der Priester weist auf die Gaben.", en: "The priest points to the gifts.", ar: "يشير الكاهن إلى القرابين." } }
    - { speaker: priest, copFrom: 3, arFrom: "b:1", de: "Gedenke, o Herr, derer, die dir diese Gaben dargebracht haben, derer, für die sie dargebracht wurden, und derer, durch die sie dargebracht wurden. Gib ihnen allen den himmlischen Lohn." }
    - { speaker: deacon, copFrom: "4@1-12", arFrom: "b:2", de: "Betet für diese heiligen, kostbaren Gaben, für unsere Opfer und für die, die sie darbringen." }
    - { speaker: people, copFrom: "4@13-", arFrom: "b:3", de: "Herr, erbarme dich." }

euchologion/basil/commemoration:
  title: { de: "Gedenken der Heiligen", ar: "مجمع القديسين", en: "The commemoration of the saints" }
  source: "copticio:liturgy/commemoration-saints"
  sources:
    b: "copticio:liturgy/diptych"
    c: "copticio:liturgy/those-o-lord"
  rows:
    - { speaker: priest, from: 1, de: "Da es, o Herr, das Gebot deines einziggeborenen Sohnes ist, dass wir am Gedenken deiner Heiligen teilhaben, so gedenke gnädig, o Herr, aller Heiligen, die dir von Anbeginn gefallen haben:" }
    - { from: 2, de: "unserer heiligen Väter, der Patriarchen, der Propheten, der Apostel, der Verkündiger, der Evangelisten, der Märtyrer, der Bekenner und aller Geister der Gerechten, die im Glauben vollendet sind;" }
    - { from: 3, de: "vor allem aber der Heiligen voller Herrlichkeit, der immerwährenden Jungfrau, der heiligen Gottesgebärerin, der heiligen Maria, die in Wahrheit Gott, das Wort, geboren hat;" }
    - { from: 4, de: "und des heiligen Johannes, des Vorläufers, Täufers und Märtyrers, des heiligen Stephanus, des Erzdiakons und ersten Märtyrers, und des Gottesschauers und Evangelisten Markus, des heiligen Apostels und Märtyrers;" }
    - { from: 5, de: "des heiligen Patriarchen Severus, unseres Lehrers Dioskorus, des heiligen Athanasius des Apostolischen und des heiligen Petrus, des Priestermärtyrers und Hohenpriesters;", fix: { ar: { "الكهنه": "الكهنة" } } }
    - { from: 6, de: "des heiligen Johannes Chrysostomus, des heiligen Theodosius, des heiligen Theophilus, des heiligen Demetrius, des heiligen Kyrillus, des heiligen Basilius, des heiligen Gregorius des Theologen, des heiligen Gregorius des Wundertäters und des heiligen Gregorius des Armeniers;" }
    - { from: 7, de: "der Dreihundertachtzehn, die sich in Nizäa versammelt haben, der Hundertfünfzig von Konstantinopel und der Zweihundert von Ephesus;" }
    - { from: 8, de: "unseres gerechten Vaters, des großen Anba Antonius, des gerechten Anba Paul, der drei heiligen Anba Makarius und aller ihrer Söhne, der Kreuzträger;" }
    - { from: 9, de: "unseres Vaters Anba Johannes, des Hegumens, und unseres Vaters Anba Bischoi, des Gerechten, des vollkommenen Mannes, des Geliebten unseres guten Erlösers;" }
    - { rubric: { de: "Den nächsten Absatz kann der Priester auslassen.", en: "The priest may leave out the next paragraph.", ar: "للكاهن أن يترك الفقرة التالية." } }
    - { copFrom: 10, arFrom: 11, de: "unseres Vaters Anba Paul von Tammoh und seines Jüngers Ezechiel, meiner Herren, der heiligen römischen Väter Maximus und Dometius, der neunundvierzig Märtyrer, der Altväter von Schihet, des starken heiligen Anba Moses, des Priesters Johannes Kame, unseres Vaters Anba Daniel, des Hegumens, unseres Vaters Anba Isidor, des Priesters, unseres Vaters Anba Pachomius, des Vaters der Gemeinschaft, und seines Jüngers Theodor, unseres Vaters Anba Schenuda, des Archimandriten, und seines Jüngers Anba Wisa;" }
    - { copFrom: 11, arFrom: 12, de: "und des ganzen Chores deiner Heiligen. Durch ihre Bitten und ihr Flehen erbarme dich unser aller und rette uns um deines heiligen Namens willen, der über uns ausgerufen ist." }
    - include: euchologion/shared/let-those-who-read
    - { include: euchologion/shared/diptych, open: never }
    - { include: euchologion/shared/evshes, open: never }
    - { include: euchologion/shared/pinishti, open: never }
    - { include: euchologion/shared/great-pinishti, open: never }
    - include: euchologion/shared/may-their-blessing
    - { speaker: priest, silent: true, from: "b:1", de: "Gedenke auch, o Herr, aller, die entschlafen sind und Ruhe gefunden haben, im Priestertum und in jedem Stand der Laien." }
    - { silent: true, from: "b:2", de: "Schenke gnädig, o Herr, all ihren Seelen Ruhe im Schoß unserer heiligen Väter Abraham, Isaak und Jakob." }
    - { silent: true, from: "b:3", de: "Nähre sie an einem grünen Ort, am Wasser der Ruhe, im Paradies der Wonne," }
    - { silent: true, from: "b:4", de: "an dem Ort, von dem Herzeleid, Trauer und Seufzen geflohen sind, im Licht deiner Heiligen." }
    - { from: "c:1", de: "Jenen, o Herr, deren Seelen du zu dir genommen hast, schenke Ruhe im Paradies der Wonne, im Land derer, die in Ewigkeit leben, im himmlischen Jerusalem, an jenem Ort." }
    - { from: "c:2", de: "Uns aber, die wir hier Fremdlinge sind, bewahre in deinem Glauben, und schenke uns deinen Frieden bis ans Ende." }

euchologion/basil/lead-us:
  title: { de: "Führe uns in dein Reich", ar: "واهدنا إلى ملكوتك", en: "Lead us into Your kingdom" }
  source: "copticio:liturgy/lead-us"
  rows:
    - { speaker: priest, from: 1, de: "Führe uns in dein Reich," }
    - { from: 2, de: "damit hierin wie in allem dein großer und heiliger Name verherrlicht, gepriesen und erhoben werde, der in allem geehrt und gepriesen ist, mit Jesus Christus, deinem geliebten Sohn, und dem Heiligen Geist." }
    - { from: 3, de: "Friede sei mit allen." }
    - { speaker: people, from: 4, de: "Und mit deinem Geist." }
