# The prayers around the Gospel. The `cop` and `ar` here are model-written from memory, and shown
# only in a build without the source.
common/litany-of-the-gospel:
  title: { de: "Fürbitte zum Evangelium", ar: "أوشية الإنجيل", en: "Litany of the Gospel" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/16-litany-of-the-gospel
  rows:
    - { include: common/greeting-of-peace }
    - { speaker: priest, from: 1, de: "Gebieter, Herr Jesus Christus, unser Gott, der zu seinen heiligen, geehrten Jüngern und heiligen Aposteln gesagt hat:", cop: "Ⲫ̀ⲛⲏⲃ Ⲡ̀ϭⲟⲓⲥ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ ⲡⲉⲛⲛⲟⲩϯ: ⲫⲏⲉ̀ⲧⲁϥϫⲟⲥ ⲛ̀ⲛⲉϥⲁ̀ⲅⲓⲟⲥ ⲉⲧⲧⲁⲓⲏⲟⲩⲧ ⲙ̀ⲙⲁⲑⲏⲧⲏⲥ ⲟⲩⲟϩ ⲛ̀ⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ ⲉⲑⲟⲩⲁⲃ:", ar: "أيها السيد الرب يسوع المسيح إلهنا، الذي قال لتلاميذه القديسين المكرمين ورسله الأطهار:" }
    - { from: 2, de: "„Viele Propheten und Gerechte haben sich gesehnt zu sehen, was ihr seht, und haben es nicht gesehen, und zu hören, was ihr hört, und haben es nicht gehört.", cop: "ϫⲉ ϩⲁⲛⲙⲏϣ ⲙ̀ⲡ̀ⲣⲟⲫⲏⲧⲏⲥ ⲛⲉⲙ ϩⲁⲛⲑ̀ⲙⲏⲓ ⲁⲩⲉⲣⲉ̀ⲡⲓⲑⲩⲙⲓⲛ ⲉ̀ⲛⲁⲩ ⲉ̀ⲛⲏⲉ̀ⲧⲉⲧⲉⲛⲛⲁⲩ ⲉ̀ⲣⲱⲟⲩ ⲟⲩⲟϩ ⲙ̀ⲡⲟⲩⲛⲁⲩ: ⲟⲩⲟϩ ⲉ̀ⲥⲱⲧⲉⲙ ⲉ̀ⲛⲏⲉ̀ⲧⲉⲧⲉⲛⲥⲱⲧⲉⲙ ⲉ̀ⲣⲱⲟⲩ ⲟⲩⲟϩ ⲙ̀ⲡⲟⲩⲥⲱⲧⲉⲙ.", ar: "إن أنبياء وأبرارًا كثيرين اشتهوا أن يروا ما أنتم ترون ولم يروا، وأن يسمعوا ما أنتم تسمعون ولم يسمعوا." }
    - { from: 3, de: "Ihr aber: Selig sind eure Augen, denn sie sehen, und eure Ohren, denn sie hören.“", cop: "Ⲛ̀ⲑⲱⲧⲉⲛ ⲇⲉ ⲱ̀ⲟⲩⲛⲓⲁⲧⲟⲩ ⲛ̀ⲛⲉⲧⲉⲛⲃⲁⲗ ϫⲉ ⲥⲉⲛⲁⲩ: ⲛⲉⲙ ⲛⲉⲧⲉⲛⲙⲁϣϫ ϫⲉ ⲥⲉⲥⲱⲧⲉⲙ.", ar: "أما أنتم فطوبى لأعينكم لأنها تبصر، ولآذانكم لأنها تسمع." }
    - { from: 4, de: "Lass uns würdig werden, deine heiligen Evangelien zu hören und danach zu handeln, durch die Bitten deiner Heiligen.", cop: "Ⲙⲁⲣⲉⲛⲉⲣⲡ̀ⲉⲙⲡ̀ϣⲁ ⲛ̀ⲥⲱⲧⲉⲙ ⲟⲩⲟϩ ⲉ̀ⲓ̀ⲣⲓ ⲛ̀ⲛⲉⲕⲉⲩⲁⲅⲅⲉⲗⲓⲟⲛ ⲉⲑⲟⲩⲁⲃ: ϧⲉⲛ ⲛⲓⲧⲱⲃϩ ⲛ̀ⲧⲉ ⲛⲏⲉⲑⲟⲩⲁⲃ ⲛ̀ⲧⲁⲕ.", ar: "فلنستحق أن نسمع ونعمل بأناجيلك المقدسة، بطلبات قديسيك." }
    - { speaker: deacon, from: 5, de: "Betet um des heiligen Evangeliums willen.", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ ⲩ̀ⲡⲉⲣ ⲧⲟⲩ ⲁ̀ⲅⲓⲟⲩ ⲉⲩⲁⲅⲅⲉⲗⲓⲟⲩ.", ar: "صلوا من أجل الإنجيل المقدس." }
    - { speaker: people, from: 6, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 7, de: "Gedenke auch, unser Gebieter, aller, die uns aufgetragen haben, ihrer zu gedenken in unseren Bitten und Gebeten, die wir zu dir emporsenden, o Herr, unser Gott.", cop: "Ⲁ̀ⲣⲓⲫ̀ⲙⲉⲩⲓ̀ ⲇⲉ ⲟⲛ ⲡⲉⲛⲛⲏⲃ ⲛ̀ⲟⲩⲟⲛ ⲛⲓⲃⲉⲛ ⲉ̀ⲧⲁⲩϩⲟⲛϩⲉⲛ ⲛⲁⲛ ⲉ̀ⲉⲣⲡⲟⲩⲙⲉⲩⲓ̀: ϧⲉⲛ ⲛⲉⲛϯϩⲟ ⲛⲉⲙ ⲛⲉⲛⲧⲱⲃϩ ⲉ̀ⲧⲉⲛⲓ̀ⲣⲓ ⲙ̀ⲙⲱⲟⲩ ⲉ̀ⲡ̀ϣⲱⲓ ϩⲁⲣⲟⲕ Ⲡ̀ϭⲟⲓⲥ ⲡⲉⲛⲛⲟⲩϯ.", ar: "اذكر أيضًا يا سيدنا كل الذين أوصونا أن نذكرهم في تضرعاتنا وطلباتنا التي نرفعها إليك أيها الرب إلهنا." }
    - { from: 8, de: "Schenke denen Ruhe, die vor uns entschlafen sind. Heile die Kranken.", cop: "Ⲛⲏⲉ̀ⲧⲁⲩⲉⲣϣⲟⲣⲡ ⲛ̀ⲉⲛⲕⲟⲧ ⲙⲁⲙ̀ⲧⲟⲛ ⲛⲱⲟⲩ: ⲛⲏⲉⲧϣⲱⲛⲓ ⲙⲁⲧⲁⲗϭⲱⲟⲩ.", ar: "الذين سبقوا فرقدوا نيحهم، والمرضى اشفهم." }
    - { from: 9, de: "Denn du bist unser aller Leben, unser aller Heil, unser aller Hoffnung, unser aller Heilung und unser aller Auferstehung.", cop: "Ϫⲉ ⲛ̀ⲑⲟⲕ ⲅⲁⲣ ⲡⲉ ⲡⲉⲛⲱⲛϧ ⲧⲏⲣⲟⲩ: ⲛⲉⲙ ⲡⲉⲛⲟⲩϫⲁⲓ ⲧⲏⲣⲟⲩ: ⲛⲉⲙ ⲧⲉⲛϩⲉⲗⲡⲓⲥ ⲧⲏⲣⲟⲩ: ⲛⲉⲙ ⲡⲉⲛⲧⲁⲗϭⲟ ⲧⲏⲣⲟⲩ: ⲛⲉⲙ ⲧⲉⲛⲁ̀ⲛⲁⲥⲧⲁⲥⲓⲥ ⲧⲏⲣⲉⲛ.", ar: "لأنك أنت هو حياتنا كلنا، وخلاصنا كلنا، ورجاؤنا كلنا، وشفاؤنا كلنا، وقيامتنا كلنا." }

common/other-litany-of-the-gospel:
  title: { de: "Andere Fürbitte zum Evangelium", ar: "أوشية أخرى للإنجيل", en: "Another litany of the Gospel" }
  source: copticio:incense/another-litany-gospel
  rows:
    - { include: common/greeting-of-peace }
    - { speaker: priest, from: 1, de: "Gebieter, Herr Jesus Christus, unser Gott, der seine heiligen, geehrten Jünger und heiligen Apostel in die ganze Welt gesandt hat," }
    - { from: 2, de: "damit sie das Evangelium deines Reiches verkünden und alle Völker deine wahre Erkenntnis lehren:" }
    - { from: 3, de: "Wir bitten dich, unser Gebieter, öffne die Ohren unserer Herzen, damit wir deine Evangelien hören." }
    - { speaker: deacon, from: 4, de: "Betet um des heiligen Evangeliums willen." }
    - { speaker: people, from: 5, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 6, de: "Und öffne die Sinne unserer Seelen. Lass uns würdig werden, nicht nur Hörer, sondern auch Täter deiner heiligen Gebote zu sein, nach dem Wohlgefallen Gottes, deines guten Vaters.", fix: { cop: { "ⲙⲁⲣⲓⲛⲉⲣⲡ̀": "ⲙⲁⲣⲉⲛⲉⲣⲡ", "ⲯⲏⲭⲏ": "ⲯⲩⲭⲏ" } } }

common/before-the-gospel:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/17-the-psalm-and-gospel
  sources: { t: "7tunes:RaisingOfIncense/PsalmAndGospel" }
  skip: { duplicate: ["5-6", "t:1-4,7-11"] }
  rows:
    - { speaker: deacon, from: 1, de: "Steht in Gottesfurcht! Lasst uns das heilige Evangelium hören.", cop: "Ⲥ̀ⲧⲁⲑⲏⲧⲉ ⲙⲉⲧⲁ ⲫⲟⲃⲟⲩ Ⲑⲉⲟⲩ: ⲁ̀ⲕⲟⲩⲥⲱⲙⲉⲛ ⲧⲟⲩ ⲁ̀ⲅⲓⲟⲩ ⲉⲩⲁⲅⲅⲉⲗⲓⲟⲩ.", ar: "قفوا بخوف الله لسماع الإنجيل المقدس." }
    - { speaker: priest, from: 2, de: "Gepriesen sei, der da kommt im Namen des Herrn der Mächte. Herr, segne. Lesung aus dem heiligen Evangelium nach N.", cop: "Ϥ̀ⲥ̀ⲙⲁⲣⲱⲟⲩⲧ ⲛ̀ϫⲉ ⲫⲏⲉⲑⲛⲏⲟⲩ ϧⲉⲛ ⲫ̀ⲣⲁⲛ ⲙ̀Ⲡ̀ϭⲟⲓⲥ ⲛ̀ⲧⲉ ⲛⲓϫⲟⲙ. Ⲕⲩⲣⲓⲉ ⲉⲩⲗⲟⲅⲏⲥⲟⲛ: ⲉⲕ ⲧⲟⲩ ⲕⲁⲧⲁ N. ⲁ̀ⲅⲓⲟⲩ ⲉⲩⲁⲅⲅⲉⲗⲓⲟⲩ ⲧⲟ ⲁ̀ⲛⲁⲅⲛⲱⲥⲙⲁ.", ar: "مبارك الآتي باسم رب القوات. يا رب بارك. الفصل من الإنجيل المقدس من N." }
    - { speaker: people, from: 3, de: "Ehre sei dir, o Herr.", cop: "Ⲇⲟⲝⲁ ⲥⲓ Ⲕⲩⲣⲓⲉ.", ar: "المجد لك يا رب." }
    - { speaker: reader, from: "t:5", de: "Unser Herr, Gott und Erlöser und unser aller König, Jesus Christus, der Sohn des lebendigen Gottes: Ihm sei die Ehre in Ewigkeit.", cop: "ⲠⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ ⲟⲩⲟϩ ⲡⲉⲛⲟⲩⲣⲟ ⲧⲏⲣⲉⲛ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ: Ⲡ̀ϣⲏⲣⲓ ⲙ̀Ⲫ̀ⲛⲟⲩϯ ⲉⲧⲟⲛϧ: ⲡⲓⲱ̀ⲟⲩ ⲛⲁϥ ϣⲁ ⲉ̀ⲛⲉϩ.", ar: "ربنا وإلهنا ومخلصنا وملكنا كلنا يسوع المسيح، ابن الله الحي، له المجد إلى الأبد." }
