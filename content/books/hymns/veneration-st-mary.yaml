hymns/veneration/shere-maria:
  title: { de: "Sei gegrüßt, Maria, du Königin", ar: "شيري ماريا (السلام لمريم الملكة)", en: "Hail to Mary the queen", cop: "Ⲭⲉⲣⲉ Ⲙⲁⲣⲓⲁ ϯⲟⲩⲣⲱ" }
  hymn: true
  source: "7tunes:Veneration/ShereMaria"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Maria, du Königin, du Weinstock, der nicht altert, den kein Winzer bebaut hat und an dem man die Traube des Lebens fand.", fix: { cop: { "ϯⲟⲩⲣⲱ ϯⲃⲱ: ⲛ̀ⲁ̀ⲗⲟⲗⲓ": "ϯⲟⲩⲣⲱ: ϯⲃⲱ ⲛ̀ⲁ̀ⲗⲟⲗⲓ" } } }
    - { from: 2, de: "Der Sohn Gottes hat in Wahrheit aus der Jungfrau Fleisch angenommen; sie hat ihn geboren, er hat uns erlöst und uns unsere Sünden vergeben." }
    - { from: 3, de: "Du hast Gnade gefunden, o Braut; viele haben deine Ehre verkündet, denn das Wort des Vaters kam und nahm aus dir Fleisch an." }
    - { from: 4, de: "Welche Frau auf Erden ist Mutter Gottes geworden außer dir? Denn du, eine irdische Frau, wurdest die Mutter des Schöpfers." }
    - { from: 5, de: "Viele Frauen haben Ehre empfangen und das Reich erlangt, doch deine Ehre haben sie nicht erreicht, du Schöne unter den Frauen." }
    - { from: 6, de: "Denn du bist der hohe Turm, in dem man den Edelstein fand: Immanuel, der kam und in deinem Schoß wohnte." }
    - { from: 7, de: "Lasst uns die Jungfräulichkeit der Braut ohne Falsch ehren, der reinen, allheiligen Gottesgebärerin Maria." }
    - { from: 8, de: "Du bist höher als der Himmel und ehrwürdiger als die Erde und jedes Geschöpf auf ihr, denn du wurdest die Mutter des Schöpfers." }
    - { from: 9, de: "Denn du bist wahrhaft das reine Brautgemach Christi, des Bräutigams, nach den Stimmen der Propheten." }
    - { from: 10, de: "Tritt für uns ein, du unser aller Herrin und Gebieterin, Gottesgebärerin Maria, Mutter Jesu Christi, dass er uns unsere Sünden vergebe." }

hymns/veneration/aripresvevin:
  title: { de: "Tritt für uns ein", ar: "أري إبريسفيفين (اشفعي فينا)", en: "Intercede for us", cop: "Ⲁⲣⲓⲡ̀ⲣⲉⲥⲃⲉⲩⲓⲛ" }
  source: "7tunes:Veneration/Aripresvevin"
  rows:
    - { speaker: people, from: 2, de: "Tritt für uns ein, du unser aller Herrin und Gebieterin, Gottesgebärerin Maria, Mutter Jesu Christi, dass er uns unsere Sünden vergebe.", fix: { ar: { " .مريم": "، مريم" } } }

hymns/veneration/atai-parthenos:
  title: { de: "Diese Jungfrau: die zehn Saiten Davids", ar: "أطاي بارثينوس (الأوتار العشرة)", en: "This Virgin: David's ten strings", cop: "Ⲁ ⲧⲁⲓⲡⲁⲣⲑⲉⲛⲟⲥ" }
  hymn: true
  source: "7tunes:Veneration/AtaiParthenos"
  rows:
    - { speaker: people, from: 1, de: "Diese Jungfrau hat heute Ehre empfangen, diese Braut hat heute Herrlichkeit empfangen; sie ist in golddurchwirkte Säume gekleidet und auf vielerlei Weise geschmückt." }
    - { from: 2, de: "David schlug die erste Saite seiner Harfe, rief und sprach: „Die Königin steht zu deiner Rechten, o König.“" }
    - { from: 3, de: "Er schlug die zweite Saite seiner Harfe, rief und sprach: „Höre, meine Tochter, sieh und neige dein Ohr; vergiss dein Volk und das ganze Haus deines Vaters.“" }
    - { from: 4, de: "Er schlug die dritte Saite seiner Harfe, rief und sprach: „Alle Herrlichkeit der Königstochter ist im Innern; sie ist in golddurchwirkte Säume gekleidet.“" }
    - { from: 5, de: "Er schlug die vierte Saite seiner Harfe, rief und sprach: „Jungfrauen werden hinter ihr her zum König hineingeführt.“", fix: { ar: { "47": "45" } } }
    - { from: 6, de: "Er schlug die fünfte Saite seiner Harfe, rief und sprach: „Groß ist der Herr und hoch gepriesen in der Stadt unseres Gottes, auf seinem heiligen Berg.“" }
    - { from: 7, de: "Er schlug die sechste Saite seiner Harfe, rief und sprach: „Flügel einer Taube, mit Silber überzogen, und ihre Schultern im Schimmer des Goldes.“", fix: { cop: { "(,)": "(ⲋ̅)" } } }
    - { from: 8, de: "Er schlug die siebte Saite seiner Harfe, rief und sprach: „Der Berg Gottes ist ein fruchtbarer Berg, ein fest gefügter Berg, ein fruchtbarer Berg.“" }
    - { from: 9, de: "Er schlug die achte Saite seiner Harfe, rief und sprach: „Seine Fundamente sind auf den heiligen Bergen; der Herr liebt die Tore Zions.“" }
    - { from: 10, de: "Er schlug die neunte Saite seiner Harfe, rief und sprach: „Ehrenvolles hat man von dir gesagt, du Stadt Gottes.“" }
    - { from: 11, de: "Er schlug die zehnte Saite seiner Harfe, rief und sprach: „Der Herr hat Zion erwählt, er hat es zu seiner Wohnung erkoren.“" }

hymns/veneration/anok-nim:
  title: { de: "Wer bin ich Elender", ar: "أنوك نيم (من أنا الضعيف)", en: "Who am I, the weak one", cop: "Ⲁⲛⲟⲕ ⲛⲓⲙ" }
  hymn: true
  source: "7tunes:Veneration/AnokNim"
  rows:
    - { speaker: people, from: 1, de: "Wer bin ich, elender als alle auf Erden, dass ich deine Ehre verkünde, o Maria, Tochter Joachims?", fix: { cop: { "ⲙ̀ⲡⲉϥⲧⲁⲓⲟ": "ⲙ̀ⲡⲉⲧⲁⲓⲟ" } } }
    - { from: 2, de: "Das Wort, der Schöpfer, kam und nahm aus dir Fleisch an; du hast ihn geboren und bist Jungfrau geblieben, o Maria, Tochter Joachims.", fix: { cop: { "Ⲁⲡⲓⲗⲟϫⲟⲥ": "Ⲁ̀ ⲡⲓⲖⲟⲅⲟⲥ", "ⲡⲓⲗⲏⲙⲓⲟⲩⲣϫⲟⲥ": "ⲡⲓⲇⲏⲙⲓⲟⲩⲣⲅⲟⲥ" } } }
    - { from: 3, de: "Barachias nannte dich den wahren Osten, aus dem Christus uns aufgestrahlt ist, o Maria, Tochter Joachims." }
    - { from: 4, de: "Ein Stab erblühte, ohne gepflanzt und getränkt zu sein, und wurde zum Vorbild der Jungfrau, o Maria, Tochter Joachims.", fix: { cop: { "ⲁⲥϥⲓⲣⲓ": "ⲁⲥⲫⲓⲣⲓ" } } }
    - { from: 5, de: "Das ganze Menschengeschlecht und die Ordnungen der Höhe: Über sie alle bist du erhoben, o Maria, Tochter Joachims.", fix: { cop: { "ⲛⲓⲧⲁϫⲙⲁ": "ⲛⲓⲧⲁⲅⲙⲁ", "ⲁⲣϭⲓⲥⲓ": "ⲁ̀ⲣⲉϭⲓⲥⲓ" } } }
    - { from: 6, de: "Denn der Herr, der ohne Anfang ist, hat dich zu seinem Thron erwählt, du wunderbare Braut, o Maria, Tochter Joachims.", fix: { cop: { " ϫⲁⲣ": " ⲅⲁⲣ" } } }
    - { from: 7, de: "David sprach: „Gott, der Herr, hat Zion zu seiner Wohnung erwählt“; denn Zion ist die Jungfrau, o Maria, Tochter Joachims.", fix: { cop: { " ϫⲁⲣ": " ⲅⲁⲣ" } } }
    - { from: 8, de: "Daniel nannte dich den geistigen Berg; du bist der fest gegründete Berg, o Maria, Tochter Joachims." }
    - { from: 9, de: "Die Würde Adams und seine ursprüngliche Wohnung hat Christus ihm um deinetwillen zurückgegeben, o Maria, Tochter Joachims.", fix: { cop: { "ⲡⲉⲣⲙⲁⲛϣⲱⲡⲓ": "ⲡⲉϥⲙⲁⲛ̀ϣⲱⲡⲓ" } } }
    - { from: 10, de: "Wer unter den Weisen, den Verständigen und den Gläubigen hat dich nicht seliggepriesen, o Maria, Tochter Joachims?", fix: { cop: { "Ⲉⲣⲉ ⲛⲉⲙ": "Ⲉ̀ⲣⲉ ⲛⲓⲙ", "ⲛⲓⲥⲟⲃⲟⲥ": "ⲛⲓⲥⲟⲫⲟⲥ" } } }

hymns/veneration/st-mary-exposition:
  title: { de: "Auslegung für die heilige Jungfrau", ar: "طرح السيدة العذراء", en: "Exposition for St Mary" }
  source: "7tunes:Veneration/StMaryExposition"
  rows:
    - include: hymns/veneration/exposition-introduction
    - { speaker: reader, from: 1, de: "Sei gegrüßt, Maria, du heilige Jungfrau. Sei gegrüßt, du Mutter Gottes, des wahren Lichts. Sei gegrüßt, du zweites Zelt des Sohnes. Sei gegrüßt, du Wohnung Gottes, des Wortes." }
    - { from: 2, de: "Sei gegrüßt, du Tempel des Heiligen Geistes. Sei gegrüßt, du Ruhmeskrone unserer Gemeinde. Sei gegrüßt, du reines, geistiges Paradies. Sei gegrüßt, du Baum des Lebens, der Unsterblichkeit trägt. Sei gegrüßt, du heiliger Acker, den Gott gesegnet hat." }
    - { from: 3, de: "Sei gegrüßt, du Weinberg des Herrn Zebaoth. Sei gegrüßt, du heiliger Stab des Zeugnisses. Sei gegrüßt, du Stamm des köstlichen Ölbaums, gepflanzt im Haus des Herrn. Sei gegrüßt, du prophetische Wurzel. Sei gegrüßt, du unverwelkliche Krone der Apostel. Sei gegrüßt, du hohe Freudenbotschaft." }
    - { from: 4, de: "Sei gegrüßt, du erlesener Weihrauch, der Himmel und Erde erfüllt hat. Sei gegrüßt, die du uns Gott, das Wort, geboren hast: Jesus, unser Erlöser, ist gekommen und hat uns erlöst. Sei gegrüßt, du Heilige, Mutter aller Lebenden. Bitte den Herrn für uns, dass er uns die Vergebung unserer Sünden schenke." }

hymns/veneration/exposition-introduction:
  source: "copticio:tasbeha/difnar-introduction-adam"
  rows:
    - { speaker: people, from: 1, de: "Kommt, lasst uns die Heilige Dreifaltigkeit anbeten: den Vater und den Sohn und den Heiligen Geist." }
    - { from: 2, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }

hymns/veneration/ouon-ouhelpis:
  title: { de: "Wir haben Hoffnung in der heiligen Maria", ar: "أوؤن أوهلبيس (يوجد لنا رجاء)", en: "We have hope in St Mary", cop: "Ⲟⲩⲟⲛ ⲟⲩϩⲉⲗⲡⲓⲥ" }
  hymn: true
  source: "7tunes:Veneration/OonOHelpis"
  rows:
    - { rubric: { de: "An den Festen der heiligen Jungfrau.", en: "On the feasts of St Mary.", ar: "لأعياد العذراء." } }
    - { speaker: people, from: 2, de: "Wir haben eine Hoffnung in der heiligen Maria: Auf ihre Fürsprache wird Gott sich unser erbarmen." }
    - { from: 3, de: "Ruhe herrscht in der Welt durch das Gebet der reinen Gottesgebärerin, der heiligen Jungfrau Maria.", fix: { cop: { "ⲟⲩⲙⲉⲧⲥⲉⲙ ⲛⲟⲥ": "ⲟⲩⲙⲉⲧⲥⲉⲙⲛⲟⲥ", "ϯⲑⲉⲟ̀ⲧⲟ ⲕⲟⲥ": "ϯⲑⲉⲟ̀ⲧⲟⲕⲟⲥ" } } }
