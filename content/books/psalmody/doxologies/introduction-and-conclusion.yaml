unused:
  "7tunes:Doxologies/Intro": duplicate
  "7tunes:Doxologies/Conclusion": duplicate
  "coptish:psalmody/13-conclusion-of-doxologies": duplicate

psalmody/doxologies/introduction:
  title: { de: "Einleitung der Doxologien", ar: "مقدمة الذكصولوجيات", en: "Introduction to the doxologies" }
  hymn: true
  source: "coptish:doxologies/01-intro"
  rows:
    - { speaker: people, from: 1, de: "In Christus Jesus, unserem Herrn. Amen. Halleluja.", fix: { ar: { "يسوع المسيح": "يسوع ربنا" } } }
    - { from: 2, de: "Sei gegrüßt! Wir bitten dich, o Heilige, voll der Herrlichkeit, allezeit Jungfrau, Gottesgebärerin, Mutter Christi:" }
    - { from: 3, de: "Trage unser Gebet empor zu deinem geliebten Sohn, dass er uns unsere Sünden vergebe." }
    - { from: 4, de: "Gegrüßt sei, die uns das wahre Licht geboren hat, Christus, unseren Gott, die heilige Jungfrau." }
    - { from: 5, de: "Bitte den Herrn für uns, dass er sich unserer Seelen erbarme und uns unsere Sünden vergebe." }
    - { from: 6, de: "Jungfrau Maria, heilige Gottesgebärerin, treue Fürsprecherin des Menschengeschlechts," }
    - { from: 7, de: "tritt für uns ein bei Christus, den du geboren hast, dass er uns die Vergebung unserer Sünden schenke." }
    - { from: 8, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: 9, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/conclusion:
  title: { de: "Schluss der Doxologien", ar: "ختام الذكصولوجيات", en: "Conclusion of the doxologies", cop: "Ϣⲱⲡⲓ ⲛ̀ⲑⲟ" }
  hymn: true
  source: "coptish:doxologies/06-conclusion"
  rows:
    - { speaker: people, from: 1, de: "Schau du auf uns herab von den Höhen, in denen du wohnst, du unser aller Herrin und Gebieterin, Gottesgebärerin, allezeit Jungfrau." }
    - { from: 2, de: "Bitte den, den du geboren hast, unseren guten Erlöser, dass er diese Mühen von uns nehme und uns seinen Frieden festige." }
    - { from: 3, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren.", fix: { cop: { "ⲙ̀ⲙⲏⲓ: ⲛ̀ⲁ̀ⲗⲏⲑⲓⲛⲏ": "ⲙ̀ⲙⲏⲓ ⲛ̀ⲁ̀ⲗⲏⲑⲓⲛⲏ:" } } }
    - { from: 4, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/adam-conclusion:
  title: { de: "Schlussverse an Adam-Tagen", ar: "أرباع الختام في الأيام الآدام", en: "Closing verses on Adam days" }
  source: "7tunes:Doxologies/ConclusionPartOnAdamDays"
  rows:
    - { speaker: people, from: 1, de: "Die Kranken heile, o Herr; den Entschlafenen schenke Ruhe, o Herr; unseren Brüdern in jeder Bedrängnis hilf, mein Herr, ihnen und uns.", fix: { cop: { "ⲙⲁⲧⲁⲗ ϭⲱⲟⲩ": "ⲙⲁⲧⲁⲗϭⲱⲟⲩ" }, ar: { " .يارب": ". يا رب" } } }
    - { from: 2, de: "Gott segne uns, und wir wollen seinen heiligen Namen preisen. Allezeit bleibe sein Lob in unserem Mund." }
    - { from: 3, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie.", fix: { cop: { "ⲧⲉⲛϯ ⲱ̀ⲟⲩⲛⲁⲥ": "ⲧⲉⲛϯⲱ̀ⲟⲩ ⲛⲁⲥ" } } }
