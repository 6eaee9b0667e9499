unused:
  "7tunes:Praises/praisesconclusion": duplicate
  "coptish:psalmody/39-creed-intro": duplicate
  "coptish:psalmody/40-creed": duplicate
  "coptish:psalmody/41-amen-keryalison": duplicate

psalmody/conclusion:
  title: { de: "Schlussbitten des Lobpreises", ar: "طلبة ختام التسبحة", en: "Concluding petitions of the Praise" }
  hymn: true
  source: "copticio:tasbeha/concluding-litany"
  skip: { rubric: 1 }
  rows:
    - { rubric: { de: "Vor jeder Bitte wird dreimal „Herr, erbarme dich“ gesungen.", en: "“Lord, have mercy” is sung three times before each petition.", ar: "تُرتَّل «كيرياليسون» ثلاثًا قبل كل طلبة." } }
    - { speaker: people, from: 2-3, de: "Amen. Herr, erbarme dich (dreimal)." }
    - { from: 4, de: "O Gott, erbarme dich unser." }
    - { from: 5, de: "O Gott, erhöre uns." }
    - { from: 6, de: "O Gott, schau auf uns." }
    - { from: 7, de: "O Gott, blicke auf uns herab." }
    - { from: 8, de: "O Gott, sei uns barmherzig.", fix: { cop: { "ϧⲁⲣⲟⲩⲛ": "ϧⲁⲣⲟⲛ" } } }
    - { from: 9, de: "Wir sind dein Volk." }
    - { from: 10, de: "Wir sind dein Gebilde." }
    - { from: 11, de: "Rette uns vor unseren Feinden." }
    - { from: 12, de: "Rette uns vor Teuerung." }
    - { from: 13, de: "Wir sind deine Knechte." }
    - { from: 14, de: "Du bist der Sohn Gottes." }
    - { from: 15, de: "Wir glauben an dich," }
    - { from: 16, de: "denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲧⲱⲛⲕ/ⲁⲕⲓ̀)": "{come}" }, ar: { "(قُمت/أتيت)": "{come}" } } }
    - { from: 17, de: "Suche uns heim mit deinem Heil" }
    - { from: 18, de: "und vergib uns unsere Sünden." }
    - { from: 19, de: "Herr, erbarme dich." }
