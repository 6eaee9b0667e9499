# The `cop` and `ar` here are model-written from memory, and shown only where no source has the row.
common/three-short-litanies:
  title: { de: "Die drei kleinen Fürbitten", ar: "الثلاث أواشي الصغار", en: "The three short litanies" }
  rows:
    - { include: common/greeting-of-peace }
    - { include: common/litany-of-peace }
    - { include: common/litany-of-the-fathers }
    - { include: common/litany-of-the-assemblies }

common/again-let-us-ask:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/20-litany-of-peace
  rows:
    - { speaker: priest, from: 1, de: "Lasst uns wiederum Gott bitten, den Allherrscher, den Vater unseres Herrn, Gottes und Erlösers Jesus Christus.", cop: "Ⲡⲁⲗⲓⲛ ⲟⲛ ⲙⲁⲣⲉⲛϯϩⲟ ⲉ̀Ⲫ̀ⲛⲟⲩϯ ⲡⲓⲡⲁⲛⲧⲟⲕⲣⲁⲧⲱⲣ: Ⲫ̀ⲓⲱⲧ ⲙ̀ⲡⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ.", ar: "وأيضًا فلنسأل الله ضابط الكل، أبا ربنا وإلهنا ومخلصنا يسوع المسيح." }

common/litany-of-peace:
  title: { de: "Fürbitte für den Frieden", ar: "أوشية السلام", en: "Litany of peace" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/20-litany-of-peace
  rows:
    - { include: common/again-let-us-ask }
    - { speaker: priest, from: 2, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, des Friedens deiner einen, einzigen, heiligen, katholischen und apostolischen Kirche.", cop: "Ⲧⲉⲛϯϩⲟ ⲟⲩⲟϩ ⲧⲉⲛⲧⲱⲃϩ ⲛ̀ⲧⲉⲕⲙⲉⲧⲁ̀ⲅⲁⲑⲟⲥ ⲡⲓⲙⲁⲓⲣⲱⲙⲓ: ⲁ̀ⲣⲓⲫ̀ⲙⲉⲩⲓ̀ Ⲡ̀ϭⲟⲓⲥ ⲛ̀ϯϩⲓⲣⲏⲛⲏ ⲛ̀ⲧⲉ ⲧⲉⲕⲟⲩⲓ̀ ⲙ̀ⲙⲁⲩⲁⲧⲥ ⲉⲑⲟⲩⲁⲃ ⲛ̀ⲕⲁⲑⲟⲗⲓⲕⲏ ⲛ̀ⲁ̀ⲡⲟⲥⲧⲟⲗⲓⲕⲏ ⲛ̀ⲉⲕⲕ̀ⲗⲏⲥⲓⲁ̀.", ar: "نسأل ونطلب من صلاحك يا محب البشر، اذكر يا رب سلام كنيستك الواحدة الوحيدة المقدسة الجامعة الرسولية." }
    - { speaker: deacon, from: 3, de: "Betet für den Frieden der einen, heiligen, katholischen und apostolischen orthodoxen Kirche Gottes.", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ ⲩ̀ⲡⲉⲣ ⲧⲏⲥ ⲓⲣⲏⲛⲏⲥ ⲧⲏⲥ ⲁ̀ⲅⲓⲁⲥ ⲙⲟⲛⲏⲥ ⲕⲁⲑⲟⲗⲓⲕⲏⲥ ⲕⲉ ⲁ̀ⲡⲟⲥⲧⲟⲗⲓⲕⲏⲥ ⲟⲣⲑⲟⲇⲟⲝⲟⲩ ⲧⲟⲩ Ⲑⲉⲟⲩ ⲉⲕⲕ̀ⲗⲏⲥⲓⲁⲥ.", ar: "صلوا من أجل سلام الواحدة المقدسة الجامعة الرسولية، كنيسة الله الأرثوذكسية." }
    - { speaker: people, from: 4, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 5, de: "Ihrer, die von einem Ende des Erdkreises bis zum anderen besteht.", cop: "Ⲑⲁⲓ ⲉⲧϣⲟⲡ ⲓⲥϫⲉⲛ ⲁⲩⲣⲏϫⲥ ⲛ̀ϯⲟⲓⲕⲟⲩⲙⲉⲛⲏ ϣⲁ ⲁⲩⲣⲏϫⲥ.", ar: "هذه الكائنة من أقاصي المسكونة إلى أقاصيها." }

common/litany-of-the-fathers:
  title: { de: "Fürbitte für die Väter", ar: "أوشية الآباء", en: "Litany of the fathers" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/21-litany-of-the-fathers
  skip: { bishops: "2-3" }
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, unseres Patriarchen, des geehrten Vaters und Hohenpriesters Papst Anba {pope},", cop: "Ⲁ̀ⲣⲓⲫ̀ⲙⲉⲩⲓ̀ Ⲡ̀ϭⲟⲓⲥ ⲙ̀ⲡⲉⲛⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ ⲛ̀ⲓⲱⲧ ⲉⲧⲧⲁⲓⲏⲟⲩⲧ ⲛ̀ⲁⲣⲭⲏⲉ̀ⲣⲉⲩⲥ Ⲡⲁⲡⲁ ⲁⲃⲃⲁ {pope}:", ar: "اذكر يا رب بطريركنا الأب المكرم رئيس الكهنة البابا الأنبا {pope}،", fix: { cop: { "(Ⲑⲉⲟ̀ⲇⲟⲣⲟⲥ ⲃ̅)": "{pope}", "ⲡⲁⲧⲣⲓⲁⲭ": "ⲡⲁⲧⲣⲓⲁⲣⲭ" }, ar: { "(تواضروس الثاني)": "{pope}" } } }
    - { de: "und seiner geistlichen Brüder, des Patriarchen von Antiochien Mar Ignatius {antioch} und des Patriarchen von Eritrea Abuna {eritrea},", cop: "ⲛⲉⲙ ⲛⲉϥⲥ̀ⲛⲏⲟⲩ ⲙ̀ⲡ̀ⲛⲉⲩⲙⲁⲧⲓⲕⲟⲛ: ⲡⲓⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ ⲛ̀Ⲧ̀ⲁⲛⲧⲓⲟⲭⲓⲁ̀ Ⲙⲁⲣ Ⲓⲅⲛⲁⲧⲓⲟⲥ {antioch}: ⲛⲉⲙ ⲡⲓⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ ⲛ̀Ⲉⲣⲓⲧⲣⲉⲁ̀ Ⲁⲃⲟⲩⲛⲁ {eritrea}:", ar: "وأخويه الروحيين، بطريرك أنطاكية مار إغناطيوس {antioch}، وبطريرك إريتريا أبونا {eritrea}،", when: patriarchs }
    - { de: "und {partners:gen}.", cop: "ⲛⲉⲙ {partners}.", ar: "و{partners:acc}." }
    - { speaker: deacon, from: 4, de: "Betet für unseren Hohenpriester Papst Anba {pope}, den Papst, Patriarchen und Erzbischof der großen Stadt Alexandrien,", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ ⲩ̀ⲡⲉⲣ ⲧⲟⲩ ⲁⲣⲭⲓⲉ̀ⲣⲉⲱⲥ ⲏ̀ⲙⲱⲛ Ⲡⲁⲡⲁ ⲁⲃⲃⲁ {pope}: ⲡⲁⲡⲁ ⲕⲉ ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ ⲕⲉ ⲁⲣⲭⲓⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲩ ⲧⲏⲥ ⲙⲉⲅⲁⲗⲟⲡⲟⲗⲉⲱⲥ Ⲁ̀ⲗⲉⲝⲁⲛⲇⲣⲓⲁⲥ:", ar: "صلوا من أجل رئيس كهنتنا البابا الأنبا {pope}، بابا وبطريرك ورئيس أساقفة المدينة العظمى الإسكندرية،", fix: { cop: { "(Ⲑⲉⲟ̀ⲇⲟⲣⲟⲥ ⲃ̅)": "{pope}", "ⲧⲟⲩⲁⲣⲭ": "ⲧⲟⲩ ⲁⲣⲭ" }, ar: { "(تواضروس الثاني)": "{pope}" } } }
    - { de: "und für seine Brüder im apostolischen Dienst, Mar Ignatius {antioch}, den Patriarchen von Antiochien, und Abuna {eritrea}, den Patriarchen von Eritrea,", cop: "ⲕⲉ ⲧⲱⲛ ⲁ̀ⲇⲉⲗⲫⲱⲛ ⲁⲩⲧⲟⲩ ⲉⲛ ⲧⲏ ⲁ̀ⲡⲟⲥⲧⲟⲗⲓⲕⲏ ⲗⲓⲧⲟⲩⲣⲅⲓⲁ̀: Ⲙⲁⲣ Ⲓⲅⲛⲁⲧⲓⲟⲩ {antioch} ⲧⲟⲩ ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ ⲧⲏⲥ Ⲁⲛⲧⲓⲟⲭⲓⲁⲥ: ⲕⲉ Ⲁⲃⲟⲩⲛⲁ {eritrea} ⲧⲟⲩ ⲡⲁⲧⲣⲓⲁⲣⲭⲟⲩ ⲧⲏⲥ Ⲉⲣⲓⲧⲣⲉⲁⲥ:", ar: "وأخويه في الخدمة الرسولية، مار إغناطيوس {antioch} بطريرك أنطاكية، وأبينا {eritrea} بطريرك إريتريا،", when: patriarchs }
    - { de: "und für {partners:acc},", cop: "ⲕⲉ {partners:greek}:", ar: "و{partners:gen}،" }
    - { from: 5, de: "und für unsere orthodoxen Bischöfe.", cop: "ⲕⲉ ⲧⲱⲛ ⲟⲣⲑⲟⲇⲟⲝⲱⲛ ⲏ̀ⲙⲱⲛ ⲉ̀ⲡⲓⲥⲕⲟⲡⲱⲛ.", ar: "وسائر أساقفتنا الأرثوذكسيين." }
    - { speaker: people, from: 6, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 7, de: "Behüte und bewahre ihn uns viele Jahre und friedvolle Zeiten.", cop: "Ϧⲉⲛ ⲟⲩⲁ̀ⲣⲉϩ ⲁ̀ⲣⲉϩ ⲉ̀ⲣⲟϥ ⲛⲁⲛ ⲛ̀ϩⲁⲛⲙⲏϣ ⲛ̀ⲣⲟⲙⲡⲓ ⲛⲉⲙ ϩⲁⲛⲥⲏⲟⲩ ⲛ̀ϩⲓⲣⲏⲛⲓⲕⲟⲛ.", ar: "حفظًا احفظه لنا سنين كثيرة وأزمنة سلامية.", fix: { cop: { "ⲉ̀ⲣⲱⲟⲩ": "ⲉ̀ⲣⲟϥ", "ⲙ̀ϩⲁⲛⲙ": "ⲛ̀ϩⲁⲛⲙ" }, ar: { "إحفظهم": "احفظه" } }, when: not bishop and not patriarchs }
    - { from: 7, de: "Behüte und bewahre sie uns viele Jahre und friedvolle Zeiten.", cop: "Ϧⲉⲛ ⲟⲩⲁ̀ⲣⲉϩ ⲁ̀ⲣⲉϩ ⲉ̀ⲣⲱⲟⲩ ⲛⲁⲛ ⲛ̀ϩⲁⲛⲙⲏϣ ⲛ̀ⲣⲟⲙⲡⲓ ⲛⲉⲙ ϩⲁⲛⲥⲏⲟⲩ ⲛ̀ϩⲓⲣⲏⲛⲓⲕⲟⲛ.", ar: "حفظًا احفظهم لنا سنين كثيرة وأزمنة سلامية.", fix: { cop: { "ⲙ̀ϩⲁⲛⲙ": "ⲛ̀ϩⲁⲛⲙ" } }, when: bishop or patriarchs }

common/litany-of-the-assemblies:
  title: { de: "Fürbitte für die Versammlungen", ar: "أوشية الاجتماعات", en: "Litany of the assemblies" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/24-litany-of-assemblies
  skip: { duplicate: "1" }
  rows:
    - { include: common/again-let-us-ask }
    - { speaker: priest, from: 2-3, de: "Wir bitten und flehen deine Güte an, o Menschenliebender. Gedenke, o Herr, unserer Versammlungen. Segne sie.", cop: "Ⲧⲉⲛϯϩⲟ ⲟⲩⲟϩ ⲧⲉⲛⲧⲱⲃϩ ⲛ̀ⲧⲉⲕⲙⲉⲧⲁ̀ⲅⲁⲑⲟⲥ ⲡⲓⲙⲁⲓⲣⲱⲙⲓ: ⲁ̀ⲣⲓⲫ̀ⲙⲉⲩⲓ̀ Ⲡ̀ϭⲟⲓⲥ ⲛ̀ⲛⲉⲛϫⲓⲛⲑⲱⲟⲩϯ: ⲥ̀ⲙⲟⲩ ⲉ̀ⲣⲱⲟⲩ.", ar: "نسأل ونطلب من صلاحك يا محب البشر، اذكر يا رب اجتماعاتنا، باركها." }
    - { speaker: deacon, from: 4, de: "Betet für diese heilige Kirche und für unsere Versammlungen.", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ ⲩ̀ⲡⲉⲣ ⲧⲏⲥ ⲁ̀ⲅⲓⲁⲥ ⲉⲕⲕ̀ⲗⲏⲥⲓⲁⲥ ⲧⲁⲩⲧⲏⲥ ⲕⲉ ⲧⲱⲛ ⲥⲩⲛⲉⲗⲉⲩⲥⲉⲱⲛ ⲏ̀ⲙⲱⲛ.", ar: "صلوا من أجل هذه الكنيسة المقدسة واجتماعاتنا.", fix: { cop: { "ⲥⲉⲩⲉⲝⲁⲥ": "ⲥⲉⲩⲝⲁⲥ" } } }
    - { speaker: people, from: 5, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 6, de: "Gib, dass sie uns ohne Hindernis und ohne Störung zuteilwerden, damit wir sie nach deinem heiligen und seligen Willen halten:", cop: "Ⲙⲏⲓⲥ ⲉⲑⲣⲟⲩϣⲱⲡⲓ ⲛⲁⲛ ⲛ̀ⲁⲧⲉⲣⲕⲱⲗⲓⲛ ⲛ̀ⲁⲧⲧⲁϩⲛⲟ: ⲉⲑⲣⲉⲛⲁⲓⲧⲟⲩ ⲕⲁⲧⲁ ⲡⲉⲕⲟⲩⲱϣ ⲉⲑⲟⲩⲁⲃ ⲟⲩⲟϩ ⲙ̀ⲙⲁⲕⲁⲣⲓⲟⲛ.", ar: "أعط أن تكون لنا بغير مانع ولا عائق، لنصنعها كمشيئتك المقدسة الطوباوية." }
    - { from: 7, de: "Häuser des Gebetes, Häuser der Reinheit, Häuser des Segens. Schenke sie uns, o Herr, und deinen Dienern, die nach uns kommen, in Ewigkeit.", cop: "Ϩⲁⲛⲏⲓ ⲛ̀ⲉⲩⲭⲏ: ϩⲁⲛⲏⲓ ⲛ̀ⲧⲟⲩⲃⲟ: ϩⲁⲛⲏⲓ ⲛ̀ⲥ̀ⲙⲟⲩ: ⲁ̀ⲣⲓⲭⲁⲣⲓⲍⲉⲥⲑⲉ ⲙ̀ⲙⲱⲟⲩ ⲛⲁⲛ Ⲡ̀ϭⲟⲓⲥ: ⲛⲉⲙ ⲛⲉⲕⲉ̀ⲃⲓⲁⲓⲕ ⲉⲑⲛⲏⲟⲩ ⲙⲉⲛⲉⲛⲥⲱⲛ ϣⲁ ⲉ̀ⲛⲉϩ.", ar: "بيوت صلاة، بيوت طهارة، بيوت بركة، أنعم بها علينا يا رب وعلى عبيدك الآتين بعدنا إلى الأبد." }
    - { rubric: { de: "Das Folgende kann bis zum „Herr, erbarme dich“ ausgelassen werden.", en: "What follows may be left out, as far as “Lord, have mercy”.", ar: "يجوز ترك ما يلي حتى «يا رب ارحم»." } }
    - { from: 9, de: "Rotte den Götzendienst ganz aus der Welt aus.", cop: "Ϯⲙⲉⲧϣⲁⲙϣⲉ ⲓ̀ⲇⲱⲗⲟⲛ ϧⲉⲛ ⲟⲩϫⲱⲕ ϥⲟϫⲥ ⲉ̀ⲃⲟⲗ ϧⲉⲛ ⲡⲓⲕⲟⲥⲙⲟⲥ.", ar: "عبادة الأوثان بالكمال اقلعها من العالم." }
    - { from: 10, de: "Den Satan und all seine bösen Mächte zermalme und erniedrige bald unter unsere Füße.", cop: "Ⲡ̀ⲥⲁⲧⲁⲛⲁⲥ ⲛⲉⲙ ϫⲟⲙ ⲛⲓⲃⲉⲛ ⲉⲧϩⲱⲟⲩ ⲛ̀ⲧⲁϥ: ϧⲉⲙϧⲱⲙⲟⲩ ⲟⲩⲟϩ ⲙⲁⲑⲉⲃⲓⲱⲟⲩ ⲥⲁⲡⲉⲥⲏⲧ ⲛ̀ⲛⲉⲛϭⲁⲗⲁⲩϫ ⲛ̀ⲭⲱⲗⲉⲙ.", ar: "الشيطان وكل قواته الشريرة، اسحقهم وأذلهم تحت أقدامنا سريعًا." }
    - { from: 11, de: "Setze den Ärgernissen und denen, die sie stiften, ein Ende. Die verderblichen Spaltungen der Irrlehren sollen aufhören.", cop: "Ⲛⲓⲥ̀ⲕⲁⲛⲇⲁⲗⲟⲛ ⲛⲉⲙ ⲛⲏⲉⲧⲓ̀ⲣⲓ ⲙ̀ⲙⲱⲟⲩ ⲕⲟⲣϥⲟⲩ: ⲙⲁⲣⲟⲩⲕⲏⲛ ⲛ̀ϫⲉ ⲛⲓⲫⲱⲣϫ ⲙ̀ⲡ̀ⲧⲁⲕⲟ ⲛ̀ⲧⲉ ⲛⲓϩⲉⲣⲉⲥⲓⲥ.", ar: "الشكوك وفاعليها أبطلهم، ولينقضِ افتراق فساد البدع." }
    - { from: 12, de: "Die Feinde deiner heiligen Kirche, o Herr, demütige wie zu aller Zeit so auch jetzt.", cop: "Ⲛⲓϫⲁϫⲓ ⲛ̀ⲧⲉ ⲧⲉⲕⲉⲕⲕ̀ⲗⲏⲥⲓⲁ̀ ⲉⲑⲟⲩⲁⲃ Ⲡ̀ϭⲟⲓⲥ: ⲙ̀ⲫ̀ⲣⲏϯ ⲛ̀ⲥⲏⲟⲩ ⲛⲓⲃⲉⲛ ⲛⲉⲙ ϯⲛⲟⲩ ⲙⲁⲑⲉⲃⲓⲱⲟⲩ.", ar: "أعداء كنيستك المقدسة يا رب، مثل كل زمان، الآن أيضًا أذلهم." }
    - { from: 13, de: "Brich ihren Hochmut und zeige ihnen bald ihre Schwäche.", cop: "Ⲃⲱⲗ ⲛ̀ⲧⲟⲩⲙⲉⲧϭⲁⲥⲓϩⲏⲧ ⲉ̀ⲃⲟⲗ: ⲙⲁⲧⲁⲙⲱⲟⲩ ⲉ̀ⲧⲟⲩⲙⲉⲧϫⲱⲃ ⲛ̀ⲭⲱⲗⲉⲙ.", ar: "حل تعاظمهم، عرفهم ضعفهم سريعًا." }
    - { from: 14, de: "Vereitle ihren Neid, ihre Ränke, ihren Wahn, ihre Bosheit und ihre Verleumdung, die sie gegen uns richten.", cop: "Ⲕⲱⲣϥ ⲛ̀ⲛⲟⲩⲫ̀ⲑⲟⲛⲟⲥ ⲛⲟⲩⲉ̀ⲡⲓⲃⲟⲩⲗⲏ ⲛⲟⲩⲙⲁⲛⲕⲁⲛⲓⲁ̀ ⲛⲟⲩⲕⲁⲕⲟⲩⲣⲅⲓⲁ̀ ⲛⲟⲩⲕⲁⲧⲁⲗⲁⲗⲓⲁ̀ ⲉ̀ⲧⲟⲩⲓ̀ⲣⲓ ⲙ̀ⲙⲱⲟⲩ ϧⲁⲣⲟⲛ.", ar: "أبطل حسدهم وسعايتهم وجنونهم وشرهم ونميمتهم التي يصنعونها فينا." }
    - { from: 15, de: "O Herr, mach sie alle wirkungslos und zerschlage ihren Rat, o Gott, der du den Rat Ahitofels zerschlagen hast.", cop: "Ⲡ̀ϭⲟⲓⲥ ⲁ̀ⲣⲓⲧⲟⲩ ⲧⲏⲣⲟⲩ ⲛ̀ⲁ̀ⲡⲣⲁⲕⲧⲟⲛ: ⲟⲩⲟϩ ϫⲱⲣ ⲉ̀ⲃⲟⲗ ⲙ̀ⲡⲟⲩⲥⲟϭⲛⲓ: Ⲫ̀ⲛⲟⲩϯ ⲫⲏⲉ̀ⲧⲁϥϫⲱⲣ ⲉ̀ⲃⲟⲗ ⲙ̀ⲡ̀ⲥⲟϭⲛⲓ ⲛ̀Ⲁ̀ⲭⲓⲧⲟⲫⲉⲗ.", ar: "يا رب اجعلهم كلهم كلا شيء، وبدد مشورتهم يا الله الذي بدد مشورة أخيتوفل." }
    - { speaker: people, from: 16-17, de: "Amen. Herr, erbarme dich.", cop: "Ⲁ̀ⲙⲏⲛ. Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "آمين. يا رب ارحم." }
    - { speaker: priest, from: 18, de: "Steh auf, Herr und Gott! All deine Feinde sollen sich zerstreuen, und alle, die deinen heiligen Namen hassen, sollen vor deinem Angesicht fliehen.", cop: "Ⲧⲱⲛⲕ Ⲡ̀ϭⲟⲓⲥ Ⲫ̀ⲛⲟⲩϯ: ⲙⲁⲣⲟⲩϫⲱⲣ ⲉ̀ⲃⲟⲗ ⲛ̀ϫⲉ ⲛⲉⲕϫⲁϫⲓ ⲧⲏⲣⲟⲩ: ⲙⲁⲣⲟⲩⲫⲱⲧ ⲉ̀ⲃⲟⲗ ϧⲁⲧ̀ϩⲏ ⲙ̀ⲡⲉⲕϩⲟ ⲛ̀ϫⲉ ⲟⲩⲟⲛ ⲛⲓⲃⲉⲛ ⲉⲑⲙⲟⲥϯ ⲙ̀ⲡⲉⲕⲣⲁⲛ ⲉⲑⲟⲩⲁⲃ.", ar: "قم أيها الرب الإله، وليتفرق جميع أعدائك، وليهرب من قدام وجهك كل مبغضي اسمك القدوس." }
    - { from: 19, de: "Dein Volk aber werde durch den Segen zu tausendmal Tausenden und zehntausendmal Zehntausenden, die deinen Willen tun.", cop: "Ⲡⲉⲕⲗⲁⲟⲥ ⲇⲉ ⲙⲁⲣⲉϥϣⲱⲡⲓ ϧⲉⲛ ⲡⲓⲥ̀ⲙⲟⲩ: ⲉ̀ϩⲁⲛⲁⲛϣⲟ ⲛ̀ϣⲟ ⲛⲉⲙ ϩⲁⲛⲑ̀ⲃⲁ ⲛ̀ⲑ̀ⲃⲁ: ⲉⲩⲓ̀ⲣⲓ ⲙ̀ⲡⲉⲕⲟⲩⲱϣ.", ar: "وأما شعبك فليكن بالبركة ألوف ألوف وربوات ربوات يصنعون إرادتك." }
    - { from: 20, de: "Durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus.", cop: "Ϧⲉⲛ ⲡⲓϩ̀ⲙⲟⲧ ⲛⲉⲙ ⲛⲓⲙⲉⲧϣⲉⲛϩⲏⲧ ⲛⲉⲙ ϯⲙⲉⲧⲙⲁⲓⲣⲱⲙⲓ ⲛ̀ⲧⲉ ⲡⲉⲕⲙⲟⲛⲟⲅⲉⲛⲏⲥ ⲛ̀Ϣⲏⲣⲓ: ⲡⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ.", ar: "بالنعمة والرأفات ومحبة البشر اللواتي لابنك الوحيد، ربنا وإلهنا ومخلصنا يسوع المسيح." }
    - { include: common/through-whom }
