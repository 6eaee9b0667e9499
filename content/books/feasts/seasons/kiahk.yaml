feasts/kiahk:
  title: { de: "Weihnachtsfasten und Kiahk", ar: "صوم الميلاد وكيهك", en: "Nativity fast and Kiahk" }
  folder:
    - feasts/kiahk/readings
    - feasts/kiahk/praises
    - feasts/kiahk/incense
    - feasts/kiahk/liturgy

feasts/kiahk/readings:
  title: { de: "Weihnachtsfasten und Kiahk: Lesungen", ar: "صوم الميلاد وكيهك: القراءات", en: "Nativity fast and Kiahk: Readings" }
  rows:
    - { link: katameros/sundays/04-1, key: sunday-04-1 }
    - { link: katameros/sundays/04-2, key: sunday-04-2 }
    - { link: katameros/sundays/04-3, key: sunday-04-3 }
    - { link: katameros/sundays/04-4, key: sunday-04-4 }
    - { link: katameros/days/03, key: day-03 }
    - { link: katameros/days/04, key: day-04 }

feasts/kiahk/praises:
  title: { de: "Weihnachtsfasten und Kiahk: Psali und Doxologien", ar: "صوم الميلاد وكيهك: الإبصاليات والذكصولوجيات", en: "Nativity fast and Kiahk: Psalies and doxologies" }
  rows:
    - { link: psalmody/kiahk, key: kiahk }
    - include: psalmody/doxologies/kiahk-1
    - include: psalmody/doxologies/kiahk-2
    - include: psalmody/doxologies/kiahk-3
    - include: psalmody/doxologies/kiahk-4
    - include: psalmody/doxologies/kiahk-5
    - include: psalmody/doxologies/kiahk-6

feasts/kiahk/incense:
  title: { de: "Weihnachtsfasten und Kiahk: Weihrauchgebet", ar: "صوم الميلاد وكيهك: رفع البخور", en: "Nativity fast and Kiahk: Incense" }
  rows:
    - include: feasts/responses/gospel/kiahk-first
    - include: feasts/responses/gospel/kiahk-second

feasts/kiahk/liturgy:
  title: { de: "Weihnachtsfasten und Kiahk: Liturgie", ar: "صوم الميلاد وكيهك: القداس", en: "Nativity fast and Kiahk: Liturgy" }
  rows:
    - include: feasts/saints/st-gabriel/hiten
    - include: feasts/kiahk/liturgy/hiten-st-john
    - include: feasts/kiahk/liturgy/hiten-zacharias-and-elizabeth
    - include: feasts/kiahk/liturgy/hiten-joachim-and-anna
    - include: feasts/kiahk/liturgy/acts-response-1
    - include: feasts/kiahk/liturgy/acts-response-2
    - include: feasts/kiahk/liturgy/acts-response-4
    - include: feasts/responses/gospel/kiahk-first
    - include: feasts/responses/gospel/kiahk-second
    - include: feasts/kiahk/liturgy/aspasmos-adam-1
    - include: feasts/kiahk/liturgy/aspasmos-adam-2
    - include: feasts/kiahk/liturgy/aspasmos-adam-4
    - include: feasts/kiahk/liturgy/aspasmos-watos-1
    - include: feasts/kiahk/liturgy/aspasmos-watos-2
    - include: feasts/kiahk/liturgy/aspasmos-watos-3
    - include: euchologion/fractions/nativity
    - include: feasts/kiahk/liturgy/refrain
    - include: feasts/kiahk/liturgy/efempsha-ghar

feasts/kiahk/liturgy/acts-response-1:
  title: { de: "Antwortgesang zur Apostelgeschichte: Kiahk, 1. und 3. Woche", ar: "مرد الإبركسيس: الأسبوعان الأول والثالث من كيهك", en: "Acts response: Kiahk, weeks 1 and 3" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseArchangelGabrielKiahk1"
  rows:
    - { include: feasts/saints/st-mary/acts-response, key: st-mary, inline: true }
    - { speaker: people, from: 1, de: "Sei gegrüßt, Gabriel, du großer Erzengel. Sei gegrüßt, der du Maria, der Jungfrau, die frohe Botschaft gebracht hast." }

feasts/kiahk/liturgy/acts-response-2:
  title: { de: "Antwortgesang zur Apostelgeschichte: Kiahk, 2. Woche", ar: "مرد الإبركسيس: الأسبوع الثاني من كيهك", en: "Acts response: Kiahk, week 2" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseArchangelGabrielKiahk2"
  rows:
    - { include: feasts/saints/st-mary/acts-response, key: st-mary, inline: true }
    - { speaker: people, from: 1, de: "Sei gegrüßt, Gabriel, du Freudenbote, du Großer unter den Engeln und den heiligen, hohen Ordnungen, die das feuerflammende Schwert tragen." }

feasts/kiahk/liturgy/acts-response-4:
  title: { de: "Antwortgesang zur Apostelgeschichte: Kiahk, 4. Woche", ar: "مرد الإبركسيس: الأسبوع الرابع من كيهك", en: "Acts response: Kiahk, week 4" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseArchangelGabrielKiahk2"
  sources: { m: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseStMaryKiahk2" }
  rows:
    - { speaker: people, from: "m:1", de: "Sei gegrüßt, Maria, mit heiligem Gruß. Sei gegrüßt, Maria, du Mutter des Heiligen." }
    - { from: 1, de: "Sei gegrüßt, Gabriel, du Freudenbote, du Großer unter den Engeln und den heiligen, hohen Ordnungen, die das feuerflammende Schwert tragen." }

feasts/kiahk/liturgy/aspasmos-adam-1:
  title: { de: "Aspasmos Adam: Kiahk, 1. Woche", ar: "الأسبسمس الآدام: الأسبوع الأول من كيهك", en: "Aspasmos Adam: Kiahk, week 1" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Kiahk1"
  rows:
    - { speaker: people, from: 1, de: "Zacharias, der Priester, der Sohn des Barachias, war im Tempel und brachte Weihrauch dar." }
    - { from: 2, de: "Als er das Licht auf dem Angesicht des Engels sah, fürchtete er sich und fiel ihm zu Füßen." }
    - include: common/aspasmos-adam/ending

feasts/kiahk/liturgy/aspasmos-adam-2:
  title: { de: "Aspasmos Adam: Kiahk, 2. Woche", ar: "الأسبسمس الآدام: الأسبوع الثاني من كيهك", en: "Aspasmos Adam: Kiahk, week 2" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Kiahk2"
  rows:
    - { speaker: people, from: 1, de: "Du bist auch zur heiligen Maria geflogen und hast ihr die Freude der Welt verkündet.", fix: { cop: { "ϣⲁⲑⲏ": "ϣⲁ ⲑⲏ" } } }
    - { from: 2, de: "Mit jubelnder Stimme hast du ihr zugerufen: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“", fix: { cop: { "ⲭⲉ ⲭⲉⲣⲉ": "ϫⲉ ⲭⲉⲣⲉ" } } }
    - include: common/aspasmos-adam/ending

feasts/kiahk/liturgy/aspasmos-adam-4:
  title: { de: "Aspasmos Adam: Kiahk, 4. Woche", ar: "الأسبسمس الآدام: الأسبوع الرابع من كيهك", en: "Aspasmos Adam: Kiahk, week 4" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Kiahk4"
  rows:
    - { speaker: people, from: 1, de: "Gott ist Licht und wohnt im Licht; Engel des Lichts singen ihm Lob." }
    - { from: 2, de: "Das Licht ist aus Maria aufgestrahlt, und Elisabeth hat den Vorläufer geboren." }
    - include: common/aspasmos-adam/ending

feasts/kiahk/liturgy/aspasmos-watos-1:
  title: { de: "Aspasmos Watos: Kiahk, 1. und 4. Woche", ar: "الأسبسمس الواطس: الأسبوعان الأول والرابع من كيهك", en: "Aspasmos Watos: Kiahk, weeks 1 and 4" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Kiahk1"
  rows:
    - { speaker: people, from: 1, de: "Der Engel Gabriel brachte der Jungfrau die frohe Botschaft: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.", fix: { ar: { "يا ممتلة": "يا ممتلئة" } } }
    - { from: 2, de: "Du wirst empfangen und einen Sohn gebären, und man wird ihn Jesus nennen.“ Die Weise antwortete: „Was dir gefällt, o Herr, das geschehe.“" }
    - { from: 3, de: "Halleluja, Halleluja, Halleluja. Du aus dem Vater Geborener vor allen Zeiten, erlöse uns und erbarme dich unser." }

feasts/kiahk/liturgy/aspasmos-watos-2:
  title: { de: "Aspasmos Watos: Kiahk, 2. Woche", ar: "الأسبسمس الواطس: الأسبوع الثاني من كيهك", en: "Aspasmos Watos: Kiahk, week 2" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Kiahk2"
  rows:
    - { speaker: people, from: 1, de: "Der heilige Engel Gabriel brachte der Jungfrau die frohe Botschaft; nach dem Gruß stärkte er sie mit seinem Wort:" }
    - { from: 2, de: "„Fürchte dich nicht, Maria, denn du hast Gnade gefunden bei Gott. Siehe, du wirst empfangen und einen Sohn gebären.“" }
    - { from: 3, de: "Halleluja, Halleluja, Halleluja. Du aus dem Vater Geborener vor allen Zeiten, erlöse uns und erbarme dich unser." }

feasts/kiahk/liturgy/aspasmos-watos-3:
  title: { de: "Aspasmos Watos: Kiahk, 3. Woche", ar: "الأسبسمس الواطس: الأسبوع الثالث من كيهك", en: "Aspasmos Watos: Kiahk, week 3" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Kiahk3"
  rows:
    - { speaker: people, from: 1, de: "Und dem Priester Zacharias hast du die Geburt des Vorläufers verkündet, Johannes des Täufers." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Du aus dem Vater Geborener vor allen Zeiten, erlöse uns und erbarme dich unser." }

feasts/kiahk/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Kiahk", ar: "مرد التوزيع: كيهك", en: "Refrain of Psalm 150: Kiahk" }
  source: "7tunes:Liturgy/Distribution/Responses/Kiahk"
  rows:
    - { speaker: people, from: 1, de: "Aus dem Vater geboren vor allen Zeiten." }

feasts/kiahk/liturgy/efempsha-ghar:
  title: { de: "Wahrhaft würdig und recht ist es", ar: "إنه مستحق بالحقيقة وعادل", en: "Truly it is meet and right" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/EfempeshaGhar"
  rows:
    - { speaker: people, from: 1, de: "Denn es ist wahrhaft würdig und recht, dass wir den wahren Gott loben, den Herrn, der im Himmel wohnt.", fix: { cop: { "ⲉⲑⲣⲉⲛϩⲟⲥ": "ⲉⲑⲣⲉⲛϩⲱⲥ" } } }
    - { from: 2, de: "Sein Name ist süß und gepriesen im Mund der Heiligen: Gott der Vater und der Sohn und der Heilige Geist." }
    - { from: 3, de: "Und wir verherrlichen die Keusche, Maria, die Gottesgebärerin, das zweite Zelt, den wahren Schatz." }
    - { from: 4, de: "Und wir rufen laut und in großer Pracht: „Sei gegrüßt, o Jungfrau, der Herr ist mit dir.“", fix: { cop: { "ⲩⲟⲛⲓϣϯ": "ⲟⲩⲛⲓϣϯ" } } }
    - { from: 5, de: "Sei gegrüßt, o Jungfrau, du Heil Adams und Evas. Sei gegrüßt, o Jungfrau, du Freude der Geschlechter.", fix: { cop: { "ⲡ̀ⲥⲱⲧ ": "ⲡ̀ⲥⲱϯ " } } }
    - { from: 6, de: "Sei gegrüßt, o Jungfrau, du Freude Abels, des Gerechten. Sei gegrüßt, o Jungfrau, erhaben über den Tempel.", fix: { cop: { "ⲉ̀ⲡⲓⲣⲫⲉⲓ": "ⲉ̀ⲡⲓⲉⲣⲫⲉⲓ" } } }
    - { from: 7, de: "Sei gegrüßt, o Jungfrau, du Arche Noachs. Sei gegrüßt, o Jungfrau, bis zum letzten Atemzug." }
    - { from: 8, de: "Sei gegrüßt, o Jungfrau, du Gnade unseres Vaters Abraham. Sei gegrüßt, o Jungfrau, du treue Fürsprecherin." }
    - { from: 9, de: "Sei gegrüßt, o Jungfrau, du Rettung des heiligen Isaak. Sei gegrüßt, o Jungfrau, du Mutter des Heiligen.", fix: { cop: { "ⲙ̀ⲫⲉ̀ⲑⲟⲩⲁⲃ": "ⲙ̀ⲫⲏⲉ̀ⲑⲟⲩⲁⲃ" } } }
    - { from: 10, de: "Sei gegrüßt, o Jungfrau, du Jubel unseres Vaters Jakob. Sei gegrüßt, o Jungfrau, tausendfach und zehntausendfach." }
    - { from: 11, de: "Sei gegrüßt, o Jungfrau, du Ruhm des Juda und seiner Brüder. Sei gegrüßt, o Jungfrau, bis zur Vollendung der Zeiten." }
    - { from: 12, de: "Sei gegrüßt, o Jungfrau, du Schau des Mose. Sei gegrüßt, o Jungfrau, du Mutter des Gebieters." }
    - { from: 13, de: "Sei gegrüßt, o Jungfrau, du Kraft Josuas und Gideons. Sei gegrüßt, o Jungfrau, du Sieg Baraks und Simsons." }
    - { from: 14, de: "Sei gegrüßt, o Jungfrau, du Stärke Samuels. Sei gegrüßt, o Jungfrau, du Königin Israels." }
    - { from: 15, de: "Sei gegrüßt, o Jungfrau, du Geduld Hiobs. Sei gegrüßt, o Jungfrau, auf vielerlei Weise und viele Male.", fix: { ar: { "مراراشتي": "مرارًا شتى" } } }
    - { from: 16, de: "Sei gegrüßt, o Jungfrau, du Tochter des Königs David. Sei gegrüßt, o Jungfrau, die in Reinheit gekleidet ist." }
    - { from: 17, de: "Sei gegrüßt, o Jungfrau, du Freundin Salomos. Sei gegrüßt, o Jungfrau, du Stab aus Mandelholz.", fix: { ar: { "خليل سليمان": "خليلة سليمان" } } }
    - { from: 18, de: "Sei gegrüßt, o Jungfrau, du Weissagung Jesajas. Sei gegrüßt, o Jungfrau, du Heimkehr Jeremias." }
    - { from: 19, de: "Sei gegrüßt, o Jungfrau, du Wagen Ezechiels. Sei gegrüßt, o Jungfrau, du Vision Daniels." }
    - { from: 20, de: "Sei gegrüßt, o Jungfrau, du Erhöhung Elijas. Sei gegrüßt, o Jungfrau, die den Messias geboren hat." }
    - { from: 21, de: "Sei gegrüßt, o Jungfrau, du Gnade Elischas. Sei gegrüßt, o Jungfrau, du reine Braut." }
    - { from: 22, de: "Sei gegrüßt, o Jungfrau, du Freude der Engel. Sei gegrüßt, o Jungfrau, du Wonne der Erzengel." }
    - { from: 23, de: "Sei gegrüßt, o Jungfrau, du Ehre der Patriarchen. Sei gegrüßt, o Jungfrau, du Verkündigung der Propheten.", fix: { cop: { " Ⲯ ": " " }, ar: { "السشلام": "السلام لك أيتها العذراء" } } }
    - { from: 24, de: "Sei gegrüßt, o Jungfrau, du Zunge der Apostel. Sei gegrüßt, o Jungfrau, du Reinheit der Jungfrauen." }
    - { from: 25, de: "Sei gegrüßt, o Jungfrau, du Krone der Märtyrer. Sei gegrüßt, o Jungfrau, du Jubel der Gerechten." }
    - { from: 26, de: "Sei gegrüßt, o Jungfrau, du Festigkeit der Kirchen. Sei gegrüßt, o Jungfrau, du wahrhaft heilige Maria." }
    - { from: 27, de: "Sei gegrüßt, o Jungfrau, du sprudelnde Quelle des Lebens. Sei gegrüßt, o Jungfrau, du Vergebung der Sünden." }
    - { from: 28, de: "Sei gegrüßt, o Jungfrau, du Spross Israels. Sei gegrüßt, o Jungfrau, du hast uns Immanuel geboren.", fix: { cop: { "ⲛⲟⲩ-ⲏⲗ": "ⲛⲟⲩⲏⲗ" } } }
    - { from: 29, de: "Sei gegrüßt, o Jungfrau, du Gewand der Kreuzträger. Sei gegrüßt, o Jungfrau, du Hoffnung der Christen." }
    - { from: 30, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor dem Herrn, der Mensch geworden ist und uns seine Gnade geschenkt hat," }
    - { from: 31, de: "dass er uns alle, seine Schafe, im Glauben festige und uns nach seinem Wohlgefallen leite bis zur Vollendung der Tage;" }
    - { from: 32, de: "dass er unseren Hirten Anba {pope} bewahre und seine Ehre erhöhe, damit er sein Volk weide mit unseren Vätern, den Bischöfen;", fix: { ar: { "مجدة": "مجده" } } }
    - { from: 33, de: "dass er unsere Gebete annehme, uns eine Zuflucht sei und den Seelen der entschlafenen Christen Ruhe schenke;", fix: { ar: { "وينبح": "وينيح" } } }
    - { from: 34, de: "dass er uns Zuversicht gebe durch die Bitten und die Fürsprache unserer Herrin und Gebieterin Maria bis zum Ende der Zeiten." }
    - { from: 35, de: "Wir verherrlichen dich, du Treue, mit dem Engel des Segens: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“", fix: { ar: { "الملاك البركة": "ملاك البركة" } } }
    - { from: 36, de: "Tritt für uns ein, du unser aller Herrin, Gottesgebärerin Maria, Mutter unseres Erlösers, dass er uns unsere Sünden vergebe." }

feasts/kiahk/liturgy/hiten-st-john:
  title: { de: "Hiten: Johannes, der Sohn des Zacharias", ar: "الهيتنية: يوحنا بن زكريا", en: "Hiten: John, the son of Zacharias" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/KiahkJohnTheBaptist"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des Verwandten Immanuels, Johannes, des Sohnes des Zacharias, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲥⲩⲛⲅⲅ": "ⲥⲩⲅⲅ" } } }

feasts/kiahk/liturgy/hiten-zacharias-and-elizabeth:
  title: { de: "Hiten: Zacharias und Elisabeth", ar: "الهيتنية: زكريا وأليصابات", en: "Hiten: Zacharias and Elizabeth" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/KiahkZachariahElizabeth"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Priesters Zacharias und seiner Frau Elisabeth, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/kiahk/liturgy/hiten-joachim-and-anna:
  title: { de: "Hiten: Joachim und Anna", ar: "الهيتنية: يواقيم وحنة", en: "Hiten: Joachim and Anna" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/KiahkJoakimAnna"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der gesegneten Greise Joachim und Anna, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
