psalmody/theotokia/adam-introduction:
  title: { de: "Einleitung der Adam-Theotokien", ar: "مقدمة الثيؤطوكيات الآدام", en: "Introduction to the Adam Theotokias" }
  source: copticio:tasbeha/theotokia-introduction-leebon
  rows:
    - { speaker: people, from: 1, de: "Und nun, wenn wir uns zum Gebet versammeln, lasst uns den Namen meines Herrn Jesus preisen." }
    - { from: 2, de: "Denn wir wollen dich preisen, o mein Herr Jesus. Rette uns durch deinen Namen, denn auf dich haben wir gehofft," }
    - { from: 3, de: "damit wir dich loben mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲧⲱⲛⲕ/ⲁⲕⲓ̀)": "{come}" }, ar: { "(قُمت/أتيت)": "{come}" } } }
    - include: psalmody/theotokia/glory-be

psalmody/theotokia/watos-introduction:
  title: { de: "Einleitung der Watos-Theotokien", ar: "مقدمة الثيؤطوكيات الواطس", en: "Introduction to the Watos Theotokias" }
  source: copticio:tasbeha/watos-theotokias-introduction
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Wenn wir singen, lasst uns mit lieblicher Stimme sprechen: „Unser Herr Jesus Christus, erweise unseren Seelen Erbarmen.“" }
    - include: psalmody/theotokia/glory-be

psalmody/theotokia/glory-be:
  source: copticio:tasbeha/theotokia-introduction-leebon
  rows:
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen." }

psalmody/theotokia/difnar-adam:
  title: { de: "Einleitung des Difnar (Adam)", ar: "مقدمة الدفنار الآدام", en: "Introduction to the Difnar (Adam)" }
  source: copticio:tasbeha/difnar-introduction-adam
  rows:
    - { speaker: people, from: 1, de: "Kommt, lasst uns die Heilige Dreifaltigkeit anbeten: den Vater und den Sohn und den Heiligen Geist." }
    - { from: 2, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }
    - include: psalmody/theotokia/difnar-of-the-day

psalmody/theotokia/difnar-watos:
  title: { de: "Einleitung des Difnar (Watos)", ar: "مقدمة الدفنار الواطس", en: "Introduction to the Difnar (Watos)" }
  source: copticio:tasbeha/difnar-introduction-watos
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Wir beten den guten Vater an und seinen Sohn Jesus Christus und den Geist, den Tröster: die heilige, wesensgleiche Dreifaltigkeit." }
    - include: psalmody/theotokia/hail-true-queen
    - { from: 3, de: "Wir haben eine Hoffnung in der heiligen Maria: Auf ihre Fürsprache wird Gott sich unser erbarmen." }
    - { from: 4, de: "Ruhe herrscht in der Welt durch das Gebet der reinen Gottesgebärerin, der heiligen Jungfrau Maria." }
    - include: psalmody/theotokia/difnar-of-the-day

psalmody/theotokia/difnar-of-the-day:
  rows:
    - { lacking: { de: "Das Difnar des Tages", en: "The Difnar of the day", ar: "دفنار اليوم" } }

psalmody/theotokia/adam-conclusion:
  title: { de: "Schluss der Adam-Theotokien (Nek nai)", ar: "ختام الثيؤطوكيات الآدام (مراحمك يا إلهي)", en: "Conclusion of the Adam Theotokias (Nek nai)" }
  source: copticio:tasbeha/adam-theotokias-conclusion
  rows:
    - { speaker: people, from: 1, de: "Deine Erbarmungen, o mein Gott, sind ohne Zahl, und überaus reich ist deine Barmherzigkeit." }
    - { from: 2, de: "Die Tropfen des Regens sind alle bei dir gezählt, und auch der Sand des Meeres liegt vor deinen Augen." }
    - { from: 3, de: "Wie viel mehr die Sünden meiner Seele, die offen vor dir liegen, mein Herr!" }
    - { from: 4, de: "Der Sünden, die ich begangen habe, mein Herr, gedenke nicht, und achte nicht auf meine Missetaten." }
    - { from: 5, de: "Denn den Zöllner hast du erwählt, die Dirne hast du erlöst, und des Räubers zur Rechten, mein Herr, hast du gedacht." }
    - { from: 6, de: "Auch mich, den Sünder, mein Herr, lehre Buße zu tun." }
    - { from: 7, de: "Denn du willst nicht den Tod des Sünders, sondern dass er umkehre und seine Seele lebe." }
    - { from: 8, de: "Führe uns zurück, o Gott, zu deinem Heil, und handle an uns nach deiner Güte." }
    - { from: 9, de: "Denn du bist gut und voll Erbarmen. Deine Barmherzigkeit komme uns eilends entgegen." }
    - { from: 10, de: "Sei uns allen barmherzig, Herr, Gott, unser Erlöser, und erbarme dich unser nach deinem großen Erbarmen." }
    - { from: 11, de: "Dieser gedenkst du, o unser Gebieter Christus. Sei in unserer Mitte, rufe und sprich:" }
    - { from: 12, de: "„Meinen Frieden gebe ich euch, den Frieden meines Vaters lasse ich bei euch.“" }
    - { from: 13, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden." }
    - { from: 14, de: "Zerstreue die Feinde der Kirche und umgib sie mit einer Mauer, dass sie in Ewigkeit nicht wanke." }
    - { from: 15, de: "Immanuel, unser Gott, ist jetzt in unserer Mitte, in der Herrlichkeit seines Vaters und mit dem Heiligen Geist." }
    - { from: 16, de: "Er segne uns alle, reinige unsere Herzen und heile die Krankheiten unserer Seelen und unserer Leiber." }
    - { from: 17, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲧⲱⲛⲕ/ ⲁⲕⲓ̀)": "{come}" }, ar: { "(قمت/أتيت)": "{come}", "إبيك": "أبيك" } } }

psalmody/theotokia/watos-conclusion:
  title: { de: "Schluss der Watos-Theotokien (O Penschois)", ar: "ختام الثيؤطوكيات الواطس (يا ربنا يسوع المسيح)", en: "Conclusion of the Watos Theotokias (O Penchois)" }
  source: copticio:tasbeha/watos-theotokias-conclusion
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, der du die Sünde der Welt trägst, zähle auch uns zu deinen Schafen, die zu deiner Rechten sind." }
    - { from: 2, de: "Wenn du kommst bei deiner furchtbaren Wiederkunft, lass uns nicht mit Zittern hören: Ich kenne euch nicht." }
    - { from: 3, de: "Lass uns vielmehr würdig sein, die freudenvolle Stimme deiner Barmherzigkeit zu hören, die ruft:" }
    - { from: 4, de: "„Kommt zu mir, ihr Gesegneten meines Vaters, und erbt das Leben, das in Ewigkeit bleibt.“" }
    - { from: 5, de: "Die Märtyrer werden kommen und ihre Qualen tragen; die Gerechten werden kommen und ihre Tugenden tragen." }
    - { from: 6, de: "Der Sohn Gottes wird kommen in seiner und seines Vaters Herrlichkeit und jedem nach seinen Werken vergelten." }
    - { from: 7, de: "Christus, Wort des Vaters, einziggeborener Gott, gib uns deinen Frieden, der voll aller Freude ist." }
    - { from: 8, de: "Wie du ihn deinen heiligen Aposteln gegeben hast, so sprich auch zu uns wie zu ihnen: „Meinen Frieden gebe ich euch." }
    - { from: 9, de: "Meinen Frieden, den ich von meinem Vater empfangen habe, lasse ich bei euch, von nun an und in Ewigkeit.“" }
    - { from: 10, de: "Engel dieses Tages, der du mit diesem Lobgesang zur Höhe fliegst, gedenke unser vor dem Herrn, dass er uns unsere Sünden vergebe." }
    - { from: 11, de: "Heile die Kranken; den Entschlafenen, o Herr, gib Ruhe; unseren Brüdern in jeder Bedrängnis, mein Herr, hilf, und uns mit ihnen.", fix: { ar: { "وأخواتنا": "وإخوتنا" } }, note: "The occasional prayer has another Arabic wording." }
    - { from: 12, de: "Gott segne uns, und wir wollen seinen heiligen Namen preisen. Allezeit bleibe sein Lob in unserem Mund." }
    - { from: 13, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie.", note: "Elsewhere the stanza continues a sentence." }
