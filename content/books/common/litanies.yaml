common/litany-of-the-departed:
  title: { de: "Fürbitte für die Entschlafenen", ar: "أوشية الراقدين", en: "Litany of the departed" }
  source: copticio:incense/litany-departed
  skip: { duplicate: "1-5" }
  rows:
    - { include: common/greeting-of-peace }
    - { include: common/again-let-us-ask }
    - { speaker: priest, from: 6, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, der Seelen deiner Diener, die entschlafen sind, unserer Väter und unserer Brüder." }
    - { speaker: deacon, from: 7, de: "Bittet für unsere Väter und Brüder, die von Anbeginn im Glauben an Christus entschlafen und zur Ruhe gegangen sind: unsere heiligen Väter, die Erzbischöfe, unsere Väter, die Bischöfe, unsere Väter, die Hegumenen, unsere Väter, die Priester, unsere Brüder, die Diakone, unsere Väter, die Mönche, und unsere Väter, die Laien, und um die vollkommene Ruhe der Christen," }
    - { from: 8, de: "dass Christus, unser Gott, all ihren Seelen Ruhe schenke im Paradies der Wonne, auch uns Erbarmen erweise und uns unsere Sünden vergebe." }
    - { speaker: people, from: 9, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 10, de: "Schenke gnädig, o Herr, all ihren Seelen Ruhe im Schoß unserer heiligen Väter Abraham, Isaak und Jakob." }
    - { from: 11, de: "Nähre sie an einem grünen Ort, am Wasser der Ruhe, im Paradies der Wonne," }
    - { from: 12, de: "an dem Ort, von dem Herzeleid, Trauer und Seufzen geflohen sind, im Licht deiner Heiligen." }
    - { from: 13, de: "Erwecke auch ihren Leib an dem Tag, den du bestimmt hast, nach deinen wahren und untrüglichen Verheißungen." }
    - { from: 14, de: "Schenke ihnen die Güter deiner Verheißungen: was kein Auge gesehen und kein Ohr gehört hat und was in keines Menschen Herz aufgestiegen ist, was du, o Gott, denen bereitet hast, die deinen heiligen Namen lieben." }
    - { from: 15, de: "Denn für deine Diener gibt es keinen Tod, sondern einen Hinübergang." }
    - { from: 16, de: "Und wenn Nachlässigkeit oder Unachtsamkeit sie befallen hat, da sie als Menschen Fleisch trugen und in dieser Welt wohnten," }
    - { from: 17, de: "so sei du, o Gott, als Guter und Menschenliebender gnädig: Deinen Dienern, den orthodoxen Christen auf dem ganzen Erdkreis, vom Aufgang der Sonne bis zu ihrem Untergang und vom Norden bis zum Süden, einem jeden nach seinem Namen und einer jeden nach ihrem Namen, schenke Ruhe, o Herr, und vergib ihnen.", fix: { cop: { "ⲟⲓⲕⲟⲙⲉⲛⲏ": "ⲟⲓⲕⲟⲩⲙⲉⲛⲏ" } } }
    - { from: 18, de: "Denn niemand ist rein von Makel, und währte sein Leben auf Erden auch nur einen einzigen Tag." }
    - { from: 19, de: "Ihnen also, o Herr, deren Seelen du zu dir genommen hast, schenke Ruhe, und lass sie des Himmelreiches würdig werden." }
    - { from: 20, de: "Uns allen aber schenke eine christliche Vollendung, die dir wohlgefällt vor deinem Angesicht," }
    - { from: 21, de: "und gib ihnen und uns Anteil und Erbe mit all deinen Heiligen." }
    - { speaker: people, from: 22, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/litany-of-the-sick:
  title: { de: "Fürbitte für die Kranken", ar: "أوشية المرضى", en: "Litany of the sick" }
  source: copticio:incense/litany-sick
  skip: { duplicate: "1-5" }
  rows:
    - { include: common/greeting-of-peace }
    - { include: common/again-let-us-ask }
    - { speaker: priest, from: 6, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, der Kranken deines Volkes." }
    - { speaker: deacon, from: 7, de: "Bittet für unsere Väter und Brüder, die an irgendeiner Krankheit leiden, sei es an diesem oder an jedem anderen Ort, dass Christus, unser Gott, uns und ihnen Gesundheit und Heilung schenke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 9, de: "Suche sie heim mit Erbarmen und Barmherzigkeit und heile sie." }
    - { from: 10, de: "Nimm von ihnen und von uns jede Krankheit und jedes Gebrechen, und vertreibe den Geist der Krankheiten." }
    - { from: 11, de: "Die schon lange im Siechtum daniederliegen, richte auf und tröste sie." }
    - { from: 12, de: "Die von unreinen Geistern gequält werden, befreie sie alle." }
    - { from: 13, de: "Die in Gefängnissen oder Kerkern sind, in Verbannung oder Gefangenschaft, oder die in bitterer Knechtschaft gehalten werden: O Herr, befreie sie alle und erbarme dich ihrer." }
    - { from: 14, de: "Denn du bist es, der die Gebundenen löst und die Gestürzten aufrichtet, die Hoffnung derer, die keine Hoffnung haben, die Hilfe derer, die keinen Helfer haben, der Trost der Kleinmütigen, der Hafen derer, die im Sturm sind." }
    - { from: 15, de: "Allen Seelen, die bedrängt und gefangen sind, gib Erbarmen, o Herr, gib ihnen Ruhe, gib ihnen Erquickung, gib ihnen Gnade, gib ihnen Hilfe, gib ihnen Heil, gib ihnen die Vergebung ihrer Sünden und ihrer Missetaten." }
    - { from: 16, de: "Auch bei uns, o Herr, heile die Krankheiten unserer Seelen, und die unserer Leiber lass genesen." }
    - { from: 17, de: "Du wahrer Arzt unserer Seelen und Leiber, du Hüter allen Fleisches, suche uns heim mit deinem Heil." }
    - { speaker: people, from: 18, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/litany-of-the-travellers:
  title: { de: "Fürbitte für die Reisenden", ar: "أوشية المسافرين", en: "Litany of the travellers" }
  source: copticio:incense/litany-travelers
  skip: { duplicate: "1-4" }
  rows:
    - { speaker: priest, from: 5, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, unserer Väter und Brüder, die auf Reisen sind." }
    - { speaker: deacon, from: 6, de: "Bittet für unsere Väter und Brüder, die auf Reisen sind oder an irgendeinem Ort eine Reise vorhaben, dass all ihre Wege geebnet werden, ob auf dem Meer, auf Flüssen, auf Seen, auf Straßen, in der Luft oder wie immer sie reisen, dass Christus, unser Gott, sie in Frieden in ihre Wohnungen zurückführe und uns unsere Sünden vergebe.", fix: { cop: { "ⲛ̀ϣⲱⲛⲓ": "ⲛ̀ϣⲱⲡⲓ" } } }
    - { speaker: people, from: 7, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 8, de: "Auch denen, die an irgendeinem Ort eine Reise vorhaben, ebne all ihre Wege, ob auf dem Meer, auf Flüssen, auf Seen, auf Straßen, in der Luft oder wie immer sie reisen. Führe einen jeden an jedem Ort in einen ruhigen Hafen, den Hafen des Heils.", fix: { cop: { "ⲓⲉ ⲛⲓⲙⲱⲓⲧ ⲓⲉ": "ⲓⲉ ⲡⲓⲁ̀ⲏⲣ ⲓⲉ" } } }
    - { from: 9, de: "Sei gnädig ihr Gefährte auf der Fahrt und ihr Gefährte auf dem Weg." }
    - { from: 10, de: "Gib sie den Ihren zurück, in Freude fröhlich und in Gesundheit wohlbehalten." }
    - { from: 11, de: "Wirke mit deinen Dienern mit in jedem guten Werk." }
    - { from: 12, de: "Auch unsere Pilgerschaft in diesem Leben, o Herr, bewahre ohne Schaden, ohne Sturm und ohne Unruhe bis ans Ende." }
    - { speaker: people, from: 13, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/litany-of-the-oblations:
  title: { de: "Fürbitte für die Opfergaben", ar: "أوشية القرابين", en: "Litany of the oblations" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/08-litany-of-the-obilations
  rows:
    - { speaker: priest, from: 1, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, der Opfer, der Opfergaben und der Dankgaben derer, die sie zur Ehre und Verherrlichung deines heiligen Namens dargebracht haben." }
    - { speaker: deacon, from: 2, de: "Bittet für alle, die für die Opfer, die Opfergaben, die Erstlinge, das Öl, den Weihrauch, die Tücher, die Lesebücher und die Gefäße des Altars sorgen, dass Christus, unser Gott, es ihnen im himmlischen Jerusalem vergelte und uns unsere Sünden vergebe." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 4, de: "Nimm sie an auf deinem heiligen, geistigen Altar im Himmel als Duft von Weihrauch, der zu deiner Größe in den Himmeln eingeht, durch den Dienst deiner heiligen Engel und Erzengel.", fix: { cop: { "ⲑⲩⲥⲓⲁⲧⲏⲣ": "ⲑⲩⲥⲓⲁⲥⲧⲏⲣ" } } }
    - { from: 5, de: "Wie du die Gaben des gerechten Abel angenommen hast, das Opfer unseres Vaters Abraham und die zwei Scherflein der Witwe," }
    - { from: 6, de: "so nimm auch die Dankopfer deiner Diener an, die großen und die kleinen, die verborgenen und die offenbaren." }
    - { from: 7, de: "Denen, die dir etwas darbringen wollen und nichts haben, und denen, die dir am heutigen Tag diese Gaben dargebracht haben," }
    - { from: 8, de: "gib das Unvergängliche für das Vergängliche, das Himmlische für das Irdische, das Ewige für das Zeitliche." }
    - { from: 9, de: "Fülle ihre Häuser und ihre Speicher mit allem Guten." }
    - { from: 10, de: "Umgib sie, o Herr, mit der Macht deiner heiligen Engel und Erzengel." }
    - { from: 11, de: "Wie sie auf Erden deines heiligen Namens gedacht haben, so gedenke auch ihrer, o Herr, in deinem Reich, und verlass sie auch in dieser Welt nicht." }
    - { speaker: people, from: 12, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/litany-of-the-place:
  title: { de: "Fürbitte für den Ort", ar: "أوشية الموضع", en: "Litany of the place" }
  source: copticio:incense/litany-place
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, des Heils dieses deines heiligen Ortes, aller Orte und aller Klöster unserer orthodoxen Väter." }
    - { speaker: deacon, from: 2, de: "Betet für das Heil der Welt und dieser unserer Stadt und aller Städte, Länder, Inseln und Klöster.", fix: { cop: { "ⲥⲱⲧⲏⲣⲓⲁⲛ": "ⲥⲱⲧⲏⲣⲓⲁⲥ" }, ar: { "هذة": "هذه" } } }
    - { speaker: people, from: 3, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 4, de: "Auch jeder Stadt und jedes Landes, der Dörfer und all ihrer Zierde." }
    - { from: 5, de: "Und errette uns alle vor Teuerung, Seuche, Erdbeben, Überflutung und Feuer, vor der Verschleppung durch Barbaren, vor dem Schwert des Fremden und vor dem Aufstand der Irrlehrer.", fix: { cop: { "ⲕⲁⲧⲁⲛⲟⲛⲧ": "ⲕⲁⲧⲁⲡⲟⲛⲧ" } } }
    - { speaker: people, from: 6, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/litany-of-nature:
  rows:
    - choose:
        - { include: common/litany-of-the-waters, when: nature:waters }
        - { include: common/litany-of-the-plants, when: nature:plants }
        - { include: common/litany-of-the-air, when: nature:air }
        - { include: common/litany-of-all-nature }
    - { include: common/raise-them-to-their-measure }

common/litany-of-the-waters:
  title: { de: "Fürbitte für die Wasser", ar: "أوشية المياه", en: "Litany of the waters" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/23-litany-of-the-seeds-and-herbs
  skip: { rubric: "1,5,9,13,17" }
  rows:
    - { speaker: priest, from: 2, de: "Sei gnädig, o Herr, und segne in diesem Jahr die Wasser des Flusses.", fix: { cop: { "ⲣⲱⲙⲡⲓ": "ⲣⲟⲙⲡⲓ" } } }
    - { speaker: deacon, from: 3, de: "Bittet um das Steigen der Wasser der Flüsse in diesem Jahr, dass Christus, unser Gott, sie segne, sie auf ihr Maß steigen lasse, das Antlitz der Erde erfreue, uns Menschenkinder ernähre, das Vieh bewahre und uns unsere Sünden vergebe.", fix: { ar: { "هذا السنة": "هذه السنة" } } }
    - { speaker: people, from: 4, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }

common/litany-of-the-plants:
  title: { de: "Fürbitte für die Pflanzen", ar: "أوشية الزروع", en: "Litany of the plants" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/23-litany-of-the-seeds-and-herbs
  rows:
    - { speaker: priest, from: 6, de: "Sei gnädig, o Herr, und segne in diesem Jahr die Saaten, die Kräuter und die Gewächse des Feldes." }
    - { speaker: deacon, from: 7, de: "Bittet für die Saaten, die Kräuter und die Gewächse des Feldes in diesem Jahr, dass Christus, unser Gott, sie segne, damit sie wachsen und sich mehren, bis sie zu reicher Frucht reifen, dass er sich seines Geschöpfes erbarme, das seine Hände gebildet haben, und uns unsere Sünden vergebe." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }

common/litany-of-the-air:
  title: { de: "Fürbitte für die Luft und die Früchte", ar: "أوشية الأهوية والثمار", en: "Litany of the air and the fruits" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/23-litany-of-the-seeds-and-herbs
  rows:
    - { speaker: priest, from: 10, de: "Sei gnädig, o Herr, und segne in diesem Jahr die Lüfte des Himmels und die Früchte der Erde." }
    - { speaker: deacon, from: 11, de: "Bittet für die Lüfte des Himmels, die Früchte der Erde, der Bäume und der Weinberge und für jeden Fruchtbaum auf dem ganzen Erdkreis, dass Christus, unser Gott, sie segne, sie in Frieden und ohne Schaden reifen lasse und uns unsere Sünden vergebe." }
    - { speaker: people, from: 12, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }

common/litany-of-all-nature:
  title: { de: "Fürbitte für Luft, Wasser und Pflanzen zugleich", ar: "أوشية الأهوية والمياه والزروع معًا", en: "Litany of the air, waters and plants together" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/23-litany-of-the-seeds-and-herbs
  rows:
    - { speaker: priest, from: 14, de: "Sei gnädig, o Herr, und segne in diesem Jahr die Lüfte des Himmels, die Früchte der Erde, die Wasser des Flusses, die Saaten, die Kräuter und die Gewächse des Feldes." }
    - { speaker: deacon, from: 15, de: "Bittet für die Lüfte des Himmels, die Früchte der Erde, das Steigen der Wasser der Flüsse, die Saaten, die Kräuter und die Gewächse des Feldes, dass Christus, unser Gott, sie segne, sich seines Geschöpfes erbarme, das seine Hände gebildet haben, und uns unsere Sünden vergebe." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }

common/raise-them-to-their-measure:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/23-litany-of-the-seeds-and-herbs
  rows:
    - { speaker: priest, from: 18, de: "Lass sie nach deiner Gnade ihr Maß erreichen. Erfreue das Antlitz der Erde. Ihre Furchen mögen getränkt werden und ihre Früchte sich mehren." }
    - { from: 19, de: "Bereite sie für Saat und Ernte, und lenke unser Leben, wie es uns zum Guten dient." }
    - { from: 20, de: "Segne den Kranz des Jahres mit deiner Güte, um der Armen deines Volkes willen, um der Witwe, der Waise, des Fremden und des Gastes willen und um unser aller willen, die wir auf dich hoffen und deinen heiligen Namen anrufen." }
    - { from: 21, de: "Denn aller Augen hoffen auf dich, denn du gibst ihnen ihre Speise zur rechten Zeit." }
    - { from: 22, de: "Handle an uns nach deiner Güte, der du allem Fleisch Nahrung gibst. Erfülle unsere Herzen mit Freude und Wonne, damit auch wir in allem allezeit genug haben und reich werden an jedem guten Werk." }
    - { speaker: people, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }

common/o-god-have-mercy:
  title: { de: "O Gott, erbarme dich unser", ar: "اللهم ارحمنا", en: "O God, have mercy on us", cop: "Ⲫ̀ⲛⲟⲩϯ ⲛⲁⲓ ⲛⲁⲛ" }
  source: copticio:incense/o-god-have-mercy
  sources: { c: "coptish:liturgy-st-basil/00-matins-raising-of-incense/15-o-god-have-mercy-upon-us" }
  skip: { duplicate: ["9", "c:1-8,10-13"] }
  rows:
    - { rubric: { de: "Der Priester erhebt das Kreuz mit drei brennenden Kerzen.", en: "The priest raises the cross with three lighted candles.", ar: "يرفع الكاهن الصليب وعليه ثلاث شمعات موقدة." } }
    - { speaker: priest, from: 1, de: "O Gott, erbarme dich unser, bestimme uns Erbarmen, sei uns barmherzig." }
    - { speaker: people, from: 2, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 3, de: "Erhöre uns." }
    - { speaker: people, from: 4, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 5, de: "Segne uns, behüte uns und hilf uns." }
    - { speaker: people, from: 6, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 7, de: "Nimm deinen Zorn von uns, suche uns heim mit deinem Heil und vergib uns unsere Sünden." }
    - { speaker: people, from: 8, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: people, from: "c:9", de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
