# The general funeral, which follows the Liturgy of Palm Sunday.
feasts/holy-week/sunday/funeral:
  title: { de: "Das allgemeine Totengebet", ar: "التجنيز العام", en: "The general funeral" }
  day: -7
  sets: pascha
  next: feasts/holy-week/sunday/day-9
  rows:
    - { rubric: { de: "Nach der Liturgie des Palmsonntags, für alle, die in dieser Woche entschlafen; denn in der Karwoche wird kein Totengebet gehalten.", en: "After the Liturgy of Palm Sunday, for all who will depart this week, since no funeral is held in Holy Week.", ar: "يُصلّى بعد قداس أحد الشعانين لأجل من يرقدون في هذا الأسبوع، إذ لا تُقام جنازات في أسبوع الآلام." } }
    - include: common/have-mercy
    - include: common/lords-prayer
    - include: common/thanksgiving
    - include: feasts/holy-week/sunday/funeral/verses-of-the-cymbals
    - include: common/psalm-51
    - { reading: Ezek.37.1-Ezek.37.14, as: prophecy }
    - include: feasts/holy-week/sunday/funeral/every-day-and-night
    - include: feasts/holy-week/prayers/for-the-resurrection
    - { reading: 1Cor.15.1-1Cor.15.23, as: pauline }
    - include: feasts/holy-week/prayers/trisagion
    - include: common/litany-of-the-gospel
    - { reading: Ps.65.4, as: psalm }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { reading: John.5.19-John.5.29, as: gospel }
    - include: feasts/holy-week/prayers/gospel-response
    - include: common/three-great-litanies
    - include: common/creed
    - include: common/litany-of-the-departed
    - include: common/lords-prayer
    - include: common/absolutions
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/sunday/funeral/verses-of-the-cymbals:
  title: { de: "Zimbelverse", ar: "أرباع الناقوس", en: "Verses of the cymbals" }
  source: 7tunes:Pascha/Sunday/GeneralFuneral/VersesOfCymbals
  rows:
    - { speaker: people, from: 1, de: "Herr, erbarme dich." }
    - { from: 2, de: "Deine Erbarmungen, o mein Gott, sind ohne Zahl, und überaus reich ist deine Barmherzigkeit." }
    - { from: 3, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 4, de: "Damit wir dich loben mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst. Erbarme dich unser.", fix: { cop: { "ⲁϥⲁϣⲕ": "ⲁⲩⲁϣⲕ" } } }

feasts/holy-week/sunday/funeral/every-day-and-night:
  source: 7tunes:Pascha/Sunday/GeneralFuneral/PrePauline
  rows:
    - { speaker: people, from: 1, de: "Tag für Tag und Nacht für Nacht. Halleluja." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Halleluja.", fix: { cop: { "ⲉ̀ ⲱ̀ⲛⲁⲥ ⲧⲱⲛ ⲉ ": "ⲉ̀ⲱ̀ⲛⲁⲥ ⲧⲱⲛ " } } }
    - { from: 3, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst.", fix: { cop: { "ⲛ̀ ⲁ̀ⲅⲁⲑⲟⲥ": "ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ" } } }

feasts/holy-week/prayers/gospel-response:
  title: { de: "Antwortgesang zum Evangelium", ar: "مرد الإنجيل", en: "Gospel response" }
  source: 7tunes:Pascha/Sunday/GeneralFuneral/GospelResponse
  rows:
    - { speaker: people, from: 1, de: "Darum verherrlichen wir ihn, rufen und sprechen: Gepriesen bist du, o mein Herr Jesus, denn du wurdest gekreuzigt und hast uns erlöst." }
