feasts/lazarus-saturday:
  title: { de: "Lazarussamstag", ar: "سبت لعازر", en: "Lazarus Saturday" }
  folder:
    - feasts/lazarus-saturday/readings
    - feasts/lazarus-saturday/praises
    - feasts/lazarus-saturday/incense
    - feasts/lazarus-saturday/liturgy

feasts/lazarus-saturday/readings:
  title: { de: "Lazarussamstag: Lesungen", ar: "سبت لعازر: القراءات", en: "Lazarus Saturday: Readings" }
  rows:
    - { link: katameros/lent/before-easter-8, key: before-easter-8 }

feasts/lazarus-saturday/praises:
  title: { de: "Lazarussamstag: Doxologien", ar: "سبت لعازر: الذكصولوجيات", en: "Lazarus Saturday: Doxologies" }
  day: -8
  rows:
    - include: psalmody/doxologies/lazarus-saturday

feasts/lazarus-saturday/incense:
  title: { de: "Lazarussamstag: Weihrauchgebet", ar: "سبت لعازر: رفع البخور", en: "Lazarus Saturday: Incense" }
  day: -8
  rows:
    - { include: feasts/responses/cymbals/lazarus-saturday, key: cymbals-lazarus-saturday }
    - { include: feasts/responses/gospel/lazarus-saturday, key: gospel-lazarus-saturday }

feasts/lazarus-saturday/liturgy:
  title: { de: "Lazarussamstag: Liturgie", ar: "سبت لعازر: القداس", en: "Lazarus Saturday: Liturgy" }
  day: -8
  rows:
    - include: feasts/lazarus-saturday/liturgy/hiten-lazarus
    - include: feasts/lazarus-saturday/liturgy/acts-response
    - include: feasts/lazarus-saturday/liturgy/gospel-response
    - include: feasts/lazarus-saturday/liturgy/aspasmos-adam

feasts/lazarus-saturday/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Lazarussamstag", ar: "مرد الإبركسيس: سبت لعازر", en: "Acts response: Lazarus Saturday" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseLazarusSaturday"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Lazarus, den er nach vier Tagen auferweckt hat. Erwecke, mein Herr Jesus, mein Herz, das der Böse getötet hat." }

feasts/lazarus-saturday/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Lazarussamstag", ar: "مرد إنجيل القداس: سبت لعازر", en: "Gospel response of the Liturgy: Lazarus Saturday" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/LazarusSaturday"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Lazarus, den er nach vier Tagen auferweckt hat. Erwecke, mein Herr Jesus, mein Herz, das der Böse getötet hat.", fix: { ar: { " , ": "، " } } }
    - { from: 2, de: "Bitte den Herrn für uns, o Hirte Christi, Bischof Lazarus, dass er uns unsere Sünden vergebe." }

feasts/lazarus-saturday/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Lazarussamstag", ar: "الأسبسمس الآدام: سبت لعازر", en: "Aspasmos Adam: Lazarus Saturday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/LazarusSaturday"
  rows:
    - { speaker: people, from: 1, de: "Wer unter den Göttern ist dir gleich, o Herr? Du bist der wahre Gott, der Wunder tut." }
    - { from: 2, de: "Gepriesen bist du in Wahrheit, o mein Herr Jesus, mit deinem guten Vater und dem Heiligen Geist." }
    - include: common/aspasmos-adam/ending

feasts/lazarus-saturday/liturgy/hiten-lazarus:
  title: { de: "Hiten: Lazarus", ar: "الهيتنية: لعازر", en: "Hiten: Lazarus" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/Lazarus"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Lazarus, des Bischofs, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
