psalmody/doxologies/st-stephen:
  title: { de: "Stephanus, der erste Märtyrer", ar: "ذكصولوجية القديس إستفانوس", en: "St Stephen the first martyr" }
  source: "7tunes:Doxologies/StStephen"
  rows:
    - { speaker: people, from: 1, de: "Der ehrwürdige Märtyrer unseres Herrn Jesus Christus ist der heilige Stephanus, dessen Name „die Krone“ bedeutet." }
    - { from: 2, de: "Ihm hat Gott große Geheimnisse enthüllt, und sein Angesicht leuchtete wie das Angesicht eines Engels." }
    - { from: 3, de: "Er sah die Himmel offen und meinen Herrn Jesus zur Rechten seines Vaters; er betete um das Heil derer, die ihn steinigten," }
    - { from: 4, de: "und rief und sprach: „Mein Herr Jesus Christus, nimm meinen Geist zu dir; rechne diesen Menschen diese Sünde nicht an." }
    - { from: 5, de: "Denn sie wissen nicht, was sie tun, weil ihr Herz blind ist. Herr, strafe sie nicht.“" }
    - { from: 6, de: "Er vollendete seinen Lauf, starb für die Wahrheit und trug die unverwelkliche Krone des Martyriums." }
    - { from: 7, de: "Sei gegrüßt, du Kämpfer unseres Herrn Jesus Christus, heiliger Stephanus, dessen Name „die Krone“ bedeutet." }
    - { from: 8, de: "Bitte den Herrn für uns, gesegneter Erzdiakon Stephanus, du erster Märtyrer, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ" } } }

psalmody/doxologies/st-george:
  title: { de: "Der heilige Georg", ar: "ذكصولوجية مار جرجس", en: "St George" }
  source: "7tunes:Doxologies/StGeorge"
  rows:
    - { speaker: people, from: 1, de: "Sieben Jahre vollendete der heilige Georg, während die siebzig gesetzlosen Könige Tag für Tag über ihn zu Gericht saßen." }
    - { from: 2, de: "Sie konnten seinen Sinn nicht wenden, auch nicht seinen rechten Glauben noch seine große Liebe zu Christus, dem König." }
    - { from: 3, de: "Er sang mit David: „Alle Völker haben mich umringt, doch im Namen Jesu, meines Gottes, habe ich ihnen vergolten.“" }
    - { from: 4, de: "Groß ist deine Ehre, mein Herr, König Georg; Christus freut sich mit dir im himmlischen Jerusalem." }
    - { from: 5, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, mein Herr, König Georg." }
    - { from: 6, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, mein Herr, König Georg, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ" } } }

psalmody/doxologies/st-george-2:
  title: { de: "Der heilige Georg, zweite Doxologie", ar: "ذكصولوجية مار جرجس الثانية", en: "St George, second doxology" }
  source: "7tunes:Doxologies/StGeorge2"
  sources: { b: "copticio:tasbeha/saints-commemoration" }
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Die Chöre der Märtyrer, die Frommen und die Gerechten preisen dich selig, o König Georg.", fix: { cop: { " ,.": "." } } }
    - { from: 2, de: "Denn du bist groß unter ihnen wegen deines Bekenntnisses: Auch nach sieben Jahren wurde der Name Christi nicht verleugnet.", fix: { cop: { "ⲧⲉⲕⲟ ⲙⲟⲗⲟⲅⲓⲁ": "ⲧⲉⲕⲟ̀ⲙⲟⲗⲟⲅⲓⲁ", "ϧⲍ ⲛ̀ⲣⲟⲙⲡⲓ": "ⲍ̅ ⲛ̀ⲣⲟⲙⲡⲓ" } } }
    - { from: 3, de: "Du hast Christus freimütig und ohne Furcht bekannt; da waren siebzig Könige mit ihren unreinen Götzen.", fix: { cop: { "ⲛ̀ⲁ ⲧⲉⲣϩⲟϯ": "ⲛ̀ⲁⲧⲉⲣϩⲟϯ", "ϧⲟ ⲛ̀ⲟⲩⲣⲟ": "ⲟ̅ ⲛ̀ⲟⲩⲣⲟ" } } }
    - { from: 4, de: "Sieben volle Jahre hast du von ihnen Leiden ertragen; sie folterten dich mit großer Qual.", fix: { cop: { "ⲛ̀ϧⲍ": "ⲛ̀ⲍ̅" }, ar: { "فبات الامات": "قبلت آلامًا" } } }
    - { from: 5, de: "Dafür hat Christus, der König, dich hoch geehrt, mehr als die Märtyrer, und dich den Großen unter ihnen genannt.", fix: { cop: { "Ⲡⲓⲟⲩ ⲣⲟ": "Ⲡⲓⲟⲩⲣⲟ", "ⲡⲓ Ⲩ": "ⲛⲓⲙⲁⲣⲧⲩⲣⲟⲥ", "ϫⲉⲟ ⲩⲛⲓϣϯ": "ϫⲉ ⲟⲩⲛⲓϣϯ" } } }
    - { from: 6, de: "Mit seiner rechten Hand setzte er dir sieben Kronen auf und nahm dich mit sich in sein Reich, in Herrlichkeit und Ehre.", fix: { cop: { "ⲛ̀ⲟⲩⲓ ⲛⲁⲙ ⲛ̀ϧⲍ": "ⲛ̀ⲟⲩⲓ̀ⲛⲁⲙ ⲛ̀ⲍ̅" } } }
    - { from: 7, de: "Sei gegrüßt, du Märtyrer unseres Herrn Jesus Christus, sei gegrüßt, du tapferer Held, mein Herr, König Georg.", fix: { cop: { "ⲡⲓⲨ:": "ⲡⲓⲙⲁⲣⲧⲩⲣⲟⲥ:", "ⲡⲉⲛ ⲩ": "Ⲡⲉⲛϭⲟⲓⲥ", "ⲡⲓϭⲱⲓϫ": "ⲡⲓϣⲱⲓϫ" } } }
    - { from: "b:22", de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, mein Herr, König Georg, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-theodore:
  title: { de: "Theodor der Heerführer", ar: "ذكصولوجية الأمير تادرس الشطبي", en: "St Theodore the General" }
  source: "7tunes:Doxologies/StTheodoreShatpi"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus hatte Mitleid mit den Tränen der Witwe in Nain und erweckte ihr ihren Sohn." }
    - { from: 2, de: "Theodor, der Heerführer, hatte Mitleid mit den Tränen der Witwe in Euchaita und rettete ihr ihre Kinder." }
    - { from: 3, de: "Darum singen wir im Chor mit dem Sänger David: „Du wirst auf Schlange und Basilisk treten.“" }
    - { from: 4, de: "Groß ist deine Ehre, Theodor, du Heerführer; Christus freut sich mit dir im himmlischen Jerusalem." }
    - { from: 5, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, Theodor der Heerführer." }
    - { from: 6, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Theodor, du Heerführer, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

psalmody/doxologies/st-philopater:
  title: { de: "Philopater Merkurius", ar: "ذكصولوجية أبي سيفين", en: "St Philopater Mercurius" }
  source: "7tunes:Doxologies/StPhilopater"
  rows:
    - { speaker: people, from: 1, de: "Philopater Merkurius, der Starke Christi, legte die Waffenrüstung an und die ganze Wehr des Glaubens." }
    - { from: 2, de: "Er nahm das zweischneidige Schwert in seine Hand, das der Engel des Herrn ihm fest in die Rechte gab." }
    - { from: 3, de: "Er zog in der Kraft Christi in den Krieg und schlug die Barbaren mit einem gewaltigen Schlag." }
    - { from: 4, de: "Er wandte sich nüchtern vom Irdischen ab, suchte das Himmlische und lief auf der Kampfbahn des Martyriums." }
    - { from: 5, de: "Er beschämte Decius, den gottlosen Kaiser, durch seine große Geduld und das Erleiden der Qualen." }
    - { from: 6, de: "Dadurch trug er die unverwelkliche Krone des Martyriums und feierte mit allen Heiligen im Land der Lebenden." }
    - { from: 7, de: "Sei gegrüßt, o Märtyrer, sei gegrüßt, du tapferer Held, sei gegrüßt, du Kämpfer, Philopater Merkurius." }
    - { from: 8, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Philopater Merkurius, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ" } } }

psalmody/doxologies/st-mina:
  title: { de: "Der heilige Mina", ar: "ذكصولوجية مار مينا", en: "St Mina" }
  source: "7tunes:Doxologies/StMina"
  rows:
    - { speaker: people, from: 1, de: "Wenn der Mensch die ganze Welt gewinnt und seine Seele verliert, was ist dann dieses nichtige Leben?" }
    - { from: 2, de: "Der heilige Apa Mina hörte auf die göttliche Stimme und ließ die ganze Welt hinter sich mit ihrer vergänglichen Herrlichkeit.", fix: { cop: { "ⲁⲩⲥⲱⲧⲉⲙ": "ⲁϥⲥⲱⲧⲉⲙ" } } }
    - { from: 3, de: "Er gab seine Seele dem Tod und seinen Leib dem Feuer hin und ertrug große Qualen für den Sohn des lebendigen Gottes." }
    - { from: 4, de: "Darum nahm unser Erlöser ihn in sein Reich auf und gab ihm die Güter, die kein Auge gesehen hat." }
    - { from: 5, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, heiliger Abba Mina." }
    - { from: 6, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, heiliger Apa Mina, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ" } } }

psalmody/doxologies/st-abanoub:
  title: { de: "Abanub von Nehisa", ar: "ذكصولوجية أبانوب النهيسي", en: "St Abanoub of Nehisa" }
  source: "7tunes:Doxologies/StAbanoub"
  rows:
    - { speaker: people, from: 1, de: "Du bist ein weiser Knabe, o Abanub von Nehisa; wegen deiner Reinheit und deiner Zucht wurdest du ein Geliebter des Gebieters." }
    - { from: 2, de: "Er verließ die ganze Welt und suchte das Himmlische; er nahm sein Kreuz auf sich und gewann seine Seele." }
    - { from: 3, de: "Als er an seinen Füßen mit dem Kopf nach unten am Mast des Schiffes hing, wankte er nicht und blieb festen Herzens.", fix: { ar: { "قدمية": "قدميه" } } }
    - { from: 4, de: "Er wurde ein goldener Leuchter an den Stätten der Gläubigen, der starke, heilige Abanub, der die Qualen ertrug.", fix: { ar: { "للذي": "الذي" } } }
    - { from: 5, de: "Viele, die seinen Kampf und seinen festen Glauben sahen, bekannten mit lauter Stimme: „Unser Gott ist Jesus, der Gepriesene.“" }
    - { from: 6, de: "Sie empfingen mit ihm die unverwelkliche Krone des Martyriums durch ihren rechten Glauben an unseren Herrn Jesus Christus.", fix: { ar: { "الشهدة": "الشهادة" } } }
    - { from: 7, de: "Sei gegrüßt, du Märtyrer unseres Herrn Jesus Christus, sei gegrüßt, du tapferer Held, Abanub von Nehisa." }
    - { from: 8, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Abanub von Nehisa, dass er uns unsere Sünden vergebe.", fix: { ar: { "خطيانا": "خطايانا" } } }

psalmody/doxologies/sts-cosmas-and-damian:
  title: { de: "Kosmas und Damian", ar: "ذكصولوجية قزمان ودميان", en: "Sts Cosmas and Damian" }
  source: "7tunes:Doxologies/CosmanAndDemian"
  sources: { b: "copticio:tasbeha/saints-commemoration" }
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Fünf Brüder, Kämpfer und Diener Christi, rein in ihrer Jungfräulichkeit, stammten von einer Mutter:", fix: { cop: { "ⲛ̀ⲁ̀ⲑⲗⲟⲩⲟⲣⲟⲥ": "ⲛ̀ⲁⲑⲗⲟⲫⲟⲣⲟⲥ", "Ⲡϧ,ϧⲭⲥ": "Ⲡⲭ̅ⲥ̅" } } }
    - { from: 2, de: "Kosmas und Damian, Anthimus, Leontius und Euprepius. Sie waren Ärzte und weise in ihrer Kunst." }
    - { from: 3, de: "Sie heilten jede Krankheit der Seele und des Leibes; die Liebe war in ihrer Mitte, und ihr Haus gehörte allen.", fix: { cop: { "ⲛⲓ,ⲯⲩⲭⲏ": "ⲛⲓⲯⲩⲭⲏ" } } }
    - { from: 4, de: "Die fünf Brüder machten sich auf und gingen zum Statthalter; unterwegs taten sie große Wunder und Zeichen.", fix: { cop: { "Ⲁⲩⲧⲱⲟⲛⲟⲩ": "Ⲁⲩⲧⲱⲟⲩⲛⲟⲩ", "ⲛ̀ϣ̀ⲩⲫⲏⲣⲓ": "ⲛ̀ϣ̀ⲫⲏⲣⲓ" }, ar: { "الاخوةالخمسة": "الإخوة الخمسة", "عظيمة فى الطريق": "عظيمة" } } }
    - { from: 5, de: "Die heilige Theodota, ihre gesegnete und heilige Mutter, stärkte sie im Glauben an den Namen Jesu Christi.", fix: { cop: { "Ⲧⲁ̀ϫⲓⲁ̀": "Ϯⲁ̀ⲅⲓⲁ" } } }
    - { from: 6, de: "Als sie vor dem Statthalter standen, legten sie ihr Bekenntnis mit großem Freimut ab." }
    - { from: 7, de: "Dadurch trugen sie die unverwelklichen Kronen des Martyriums und feierten mit Christus im Land der Lebenden.", fix: { cop: { "ⲛ̀ϩⲁⲛ,ⲭⲗⲟⲙ": "ⲛ̀ϩⲁⲛⲭ̀ⲗⲟⲙ", "Ⲡϧ,ϧⲭⲥ": "Ⲡⲭ̅ⲥ̅", "ⲧ̀ⲭ,ⲱⲣⲁ": "ⲧ̀ⲭⲱⲣⲁ" } } }
    - { from: "b:30", de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Kosmas, seine Brüder und ihre Mutter, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/sts-apakir-and-john:
  title: { de: "Apa Kir und Johannes", ar: "ذكصولوجية أباكير ويوحنا", en: "Sts Apakir and John" }
  source: "7tunes:Doxologies/ApakirAndJohn"
  rows:
    - { speaker: people, from: 1, de: "Apa Kir und Johannes, sein Bruder, mit zwei gesegneten Schwestern, die Streiter Christi, liebten ihn sehr." }
    - { from: 2, de: "Sie hassten die ganze Welt, ihren Besitz und alles in ihr, um ihrer treuen Liebe und ihres Glaubens an Christus willen." }
    - { from: 3, de: "Sie litten an ihren Leibern große Qualen um des Glaubens an Christus willen und ließen nicht von ihm ab." }
    - { from: 4, de: "Sie empfingen die unverwelklichen Kronen des Martyriums und feierten mit allen Heiligen im Land der Lebenden.", fix: { ar: { "غنالوا": "نالوا" } } }
    - { from: 5, de: "Seid gegrüßt, ihr beiden heiligen Brüder, Apa Kir und Johannes, sein Bruder; seid gegrüßt, ihr beiden Märtyrer, ihr geistlichen Ärzte." }
    - { from: 6, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Apa Kir und Johannes, sein Bruder, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

psalmody/doxologies/st-demiana:
  title: { de: "Die heilige Demiana", ar: "ذكصولوجية القديسة دميانة", en: "St Demiana" }
  source: "7tunes:Doxologies/StDemiana"
  rows:
    - { speaker: people, from: 1, de: "Das kluge, jungfräuliche Mädchen, die Erwählte, die wahre Herrin, die Braut Christi: die heilige Demiana." }
    - { from: 2, de: "Von ihrer Kindheit an war sie erfüllt von Weisheit; sie hasste das Weltliche und liebte die Jungfräulichkeit." }
    - { from: 3, de: "Sie wurde Vorsteherin, ein Hafen des Heils und Mutter von vierzig Jungfrauen in dem Turm, den ihr Vater gebaut hatte." }
    - { from: 4, de: "Als er Christus verleugnete, führte seine Tochter Demiana, die ihn liebte, ihn zurück, und er empfing das Martyrium." }
    - { from: 5, de: "Darum sandte der König hin und befahl, sie zu quälen; sie litt viele Male und empfing das Martyrium." }
    - { from: 6, de: "Die vierzig heiligen Jungfrauen, die mit ihr im Turm wohnten, empfingen am selben Tag mit ihr das Martyrium." }
    - { from: 7, de: "Selig bist du, Demiana, du Braut des Bräutigams, du jungfräuliche Nonne, du wahre, erwählte Märtyrerin.", fix: { cop: { "Ⲱⲟⲛⲛⲓⲁϯ": "Ⲱ̀ⲟⲩⲛⲓⲁϯ", "ⲙ̀ⲡⲁⲣⲧⲏⲉⲛⲟⲥ": "ⲙ̀ⲡⲁⲣⲑⲉⲛⲟⲥ" } } }
    - { from: 8, de: "Bitte den Herrn für uns, du Braut Christi, heilige Demiana, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-marina:
  title: { de: "Die heilige Marina", ar: "ذكصولوجية القديسة مارينا", en: "St Marina" }
  source: "7tunes:Doxologies/StMarina"
  rows:
    - { speaker: people, from: 1, de: "Eine jungfräuliche Tochter ist größer an Kraft als die starken Jünglinge und vollbringt große Machttaten:" }
    - { from: 2, de: "die erwählte Heilige, die Jungfrau Marina, die den Satan besiegt und die Könige beschämt." }
    - { from: 3, de: "Sie liebte Christus von ihrer frühen Kindheit an, und Christus gab ihr seine Gnade und seine erhabene Kraft," }
    - { from: 4, de: "sodass sie die vielen Qualen erduldete und die unverwelkliche Krone des Martyriums empfing.", fix: { ar: { "تصير": "تصبر" } } }
    - { from: 5, de: "Schmückt euch, ihr Jungfrauen, die ihr das Martyrium empfangen habt, mit der heiligen Marina, der Braut Christi." }
    - { from: 6, de: "Bitte den Herrn für uns, du Braut Christi, heilige Marina, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/sts-barbara-and-juliana:
  title: { de: "Barbara und Juliana", ar: "ذكصولوجية بربارة ويوليانة", en: "Sts Barbara and Juliana" }
  source: "7tunes:Doxologies/BarbaraAndJuliana"
  rows:
    - { speaker: people, from: 1, de: "Das Licht der Heiligen Dreifaltigkeit strahlte auf über dieser Jungfrau, der heiligen Barbara, der Braut Christi.", fix: { ar: { "القديس": "القديسة" } } }
    - { from: 2, de: "Sie liebte die Heilige Dreifaltigkeit und hasste ihren Vater, den gesetzlosen Mann, der ihr mit eigener Hand das Haupt abschlug.", fix: { cop: { "ⲁⲥⲙⲟⲩϯ": "ⲁⲥⲙⲟⲥϯ" }, ar: { "وأبعضت": "وأبغضت" } } }
    - { from: 3, de: "Freue dich, du wahre Braut, die von ihrer frühen Kindheit an ein Tempel des Heiligen Geistes war." }
    - { from: 4, de: "Denn du bist eine Tochter des Vaters im Himmel geworden, und du bist auch eine Tochter der Jungfrau Maria geworden." }
    - { from: 5, de: "Wir ehren euch voll Freude, ihr Bräute Christi, dich, wahrhaft heilige Barbara, und dich, heilige Juliana.", fix: { ar: { "باعروستا": "يا عروستا" } } }
    - { from: 6, de: "Bittet den Herrn für uns, ihr Bräute Christi, Barbara und Juliana, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }
