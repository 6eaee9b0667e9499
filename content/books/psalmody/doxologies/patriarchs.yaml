psalmody/doxologies/st-athanasius:
  title: { de: "Athanasius der Apostolische", ar: "ذكصولوجية القديس أثناسيوس الرسولي", en: "St Athanasius the Apostolic" }
  source: "7tunes:Doxologies/StAthanasius"
  rows:
    - { speaker: people, from: 1, de: "Die Leuchte, die die Stadt Alexandria erhellt, wurde um ihrer Wunder und Zeichen willen auf den Leuchter gestellt." }
    - { from: 2, de: "Denn das ist in Wahrheit unser Vater Anba Athanasius, der wahre Hirte, der Apostolische,", fix: { cop: { "Ⲛ̀9ⲑⲟϥ": "Ⲛ̀ⲑⲟϥ" } } }
    - { from: 3, de: "der gute Lehrer und der Bekenner, gleich den Aposteln und den übrigen Jüngern." }
    - { from: 4, de: "Deine heiligen Lehren schenken unseren Seelen Freude; deine Gebote und deine Urteile retten uns aus den ausgelegten Schlingen." }
    - { from: 5, de: "Wir ehren dich in Wahrheit mit dem Sänger David, denn du bist der Hohepriester unseres Herrn Jesus Christus." }
    - { from: 6, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Anba Athanasius, du Apostolischer, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-kyrillos-the-sixth:
  title: { de: "Papst Kyrillus VI.", ar: "ذكصولوجية البابا كيرلس السادس", en: "St Kyrillos VI" }
  source: "7tunes:Doxologies/PopeKirollos"
  rows:
    - { speaker: people, from: 1, de: "Papst Anba Kyrillus der Sechste, der in Wahrheit Selige, hat uns im wahren orthodoxen Glauben gefestigt.", fix: { cop: { "ⲟⲩⲙⲉⲑⲙⲓ": "ⲟⲩⲙⲉⲑⲙⲏⲓ" }, ar: { "االيمان": "الإيمان", "االرثوذوكسى": "الأرثوذكسي" } } }
    - { from: 2, de: "Ein Name des Ruhmes ist dein Name, du reiner Mönch, du standhafter Einsiedler, du Freund der Anachoreten." }
    - { from: 3, de: "Darum bist du uns ein Vorbild geworden im Wort, in der Liebe, im Wandel, in der Reinheit und im Glauben.", fix: { ar: { "الكالم": "الكلام", "االيمان": "الإيمان" } } }
    - { from: 4, de: "Sei gegrüßt, der seine Kinder liebt, der die Kranken heilte, Wunderbares weissagte und die Dämonen austrieb.", fix: { cop: { "Ⲁϥⲉⲣⲡ̀ⲣⲫⲏⲧⲉⲩⲓⲛ": "Ⲁϥⲉⲣⲡ̀ⲣⲟⲫⲏⲧⲉⲩⲓⲛ" }, ar: { "السالم": "السلام", "أوالده": "أولاده" } } }
    - { from: 5, de: "Gesegnet ist dein Leben, unser seliger Vater: Du hast uns den Leib des Anba Markus zurückgebracht und das heilige Myron bereitet." }
    - { from: 6, de: "Maria, die Gottesgebärerin, erschien in einem großen Wunder, mit Tauben und Weihrauch, in ihrer Kirche in Zeitun.", fix: { cop: { "Ⲁⲥⲱⲟⲩⲛϩ": "Ⲁⲥⲟⲩⲱⲛϩ" }, ar: { "اإلله": "الإله" } } }
    - { from: 7, de: "Du hast eine neue Kathedrale gebaut, das große Kloster des Anba Mina und viele Kirchen; doch dein Herz hat sich niemals überhoben." }
    - { from: 8, de: "Du standest früh am Morgen auf, in deiner Kraft und in deinen Krankheiten, um mit den Engeln zu lobsingen und mit den Heiligen, die du liebtest.", fix: { ar: { "المالئكة": "الملائكة", "القديسن": "القديسين" } } }
    - { from: 9, de: "Gedenke nun unser vor unserem Gott, dass er uns vollende wie dich, in der Liebe und im Glauben.", fix: { ar: { "اإليمان": "الإيمان" } } }
    - { from: 10, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Papst Anba Kyrillus der Sechste, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲡⲓⲙⲁϩ Ⲭ": "Ⲡⲓⲙⲁϩⲥⲟⲟⲩ" } } }

psalmody/doxologies/patriarch:
  title: { de: "Für den Papst und die Bischöfe", ar: "ذكصولوجية البابا والأساقفة", en: "For the Pope and the bishops" }
  source: "7tunes:Doxologies/Patriarch"
  skip: { bishops: 15 }
  rows:
    - { speaker: people, from: 1, de: "Du hast die Gnade des Mose empfangen und das Priestertum Melchisedeks; du hast die Ehre unseres Vaters Petrus empfangen, des Ersten der Apostel.", fix: { cop: { "ⲙ̀Ⲙⲱⲩⲏⲥ": "ⲙ̀Ⲙⲱⲩ̀ⲥⲏⲥ" } } }
    - { from: 2, de: "Christus legte seine rechte Hand auf dein Haupt und vertraute dir die Schlüssel des Himmelreichs an," }
    - { from: 3, de: "damit du ein Lenker über die Kirche seist und dein Volk in Reinheit und Gerechtigkeit weidest," }
    - { from: 4, de: "wie der Apostel Paulus gesagt hat: „Wie Melchisedek, so auch Christus.“" }
    - { from: 5, de: "Ebenso erheben wir dich mit dem Sänger David: „Du bist Priester in Ewigkeit nach der Ordnung Melchisedeks.“" }
    - { from: 6, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Papst Anba {pope}, du Hohepriester, dass er uns unsere Sünden vergebe." }
    - { include: psalmody/verse-for-the-bishops, when: bishop }
