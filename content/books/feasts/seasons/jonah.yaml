feasts/jonah:
  title: { de: "Jonafasten", ar: "صوم يونان", en: "Fast of Jonah" }
  folder:
    - feasts/jonah/readings
    - feasts/jonah/praises
    - feasts/jonah/incense
    - feasts/jonah/liturgy

feasts/jonah/readings:
  title: { de: "Jonafasten: Lesungen", ar: "صوم يونان: القراءات", en: "Fast of Jonah: Readings" }
  rows:
    - { link: katameros/jonah/before-easter-69, key: before-easter-69 }
    - { link: katameros/jonah/before-easter-68, key: before-easter-68 }
    - { link: katameros/jonah/before-easter-67, key: before-easter-67 }
    - { link: katameros/jonah/before-easter-66, key: before-easter-66 }

feasts/jonah/praises:
  title: { de: "Jonafasten: Doxologien", ar: "صوم يونان: الذكصولوجيات", en: "Fast of Jonah: Doxologies" }
  rows:
    - include: psalmody/doxologies/jonah

feasts/jonah/incense:
  title: { de: "Jonafasten: Weihrauchgebet", ar: "صوم يونان: رفع البخور", en: "Fast of Jonah: Incense" }
  rows:
    - include: euchologion/incense/lent-litanies
    - include: feasts/responses/gospel/jonah-monday
    - include: feasts/responses/gospel/jonah-tuesday
    - include: feasts/responses/gospel/jonah-wednesday
    - include: feasts/responses/gospel/jonah-feast

feasts/jonah/liturgy:
  title: { de: "Jonafasten: Liturgie", ar: "صوم يونان: القداس", en: "Fast of Jonah: Liturgy" }
  rows:
    - include: euchologion/offertory/ei-e-i-ekhoun
    - include: euchologion/offertory/nefsenti
    - include: common/entho-te-ti-shori
    - include: feasts/lent/liturgy/acts-response-weekdays
    - include: feasts/jonah/liturgy/gospel-response-monday
    - include: feasts/jonah/liturgy/gospel-response-tuesday
    - include: feasts/jonah/liturgy/gospel-response-wednesday
    - include: feasts/jonah/liturgy/gospel-response-feast
    - include: feasts/lent/liturgy/aspasmos-adam
    - include: euchologion/fractions/lent
    - include: feasts/jonah/liturgy/refrain
    - include: feasts/lent/liturgy/pi-mairomi
    - include: feasts/lent/liturgy/somatos

feasts/jonah/liturgy/gospel-response-monday:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Jonafasten, Montag", ar: "مرد إنجيل القداس: اثنين صوم يونان", en: "Gospel response of the Liturgy: Monday of Jonah’s fast" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/FirstJonahLiturgy"
  rows:
    - { speaker: people, from: 1, de: "Du hast Jona im Bauch des Wals bewahrt, als er in die Tiefe des Meeres geworfen war. Bewahre auch uns nach deiner Macht." }

feasts/jonah/liturgy/gospel-response-tuesday:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Jonafasten, Dienstag", ar: "مرد إنجيل القداس: ثلاثاء صوم يونان", en: "Gospel response of the Liturgy: Tuesday of Jonah’s fast" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SecondJonahLiturgy"
  rows:
    - { speaker: people, from: 1, de: "Sondern löse und vergib mir meine vielen Verfehlungen. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

feasts/jonah/liturgy/gospel-response-wednesday:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Jonafasten, Mittwoch", ar: "مرد إنجيل القداس: أربعاء صوم يونان", en: "Gospel response of the Liturgy: Wednesday of Jonah’s fast" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/ThirdJonahLiturgy"
  rows:
    - { speaker: people, from: 1, de: "Er segnete die sieben Brote und sättigte viertausend Mann. Sieben Körbe füllte man mit den Brocken, die ihnen übrig blieben." }

feasts/jonah/liturgy/gospel-response-feast:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Jonafest", ar: "مرد إنجيل القداس: فصح يونان", en: "Gospel response of the Liturgy: Jonah’s feast" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/FeastJonahLiturgy"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, schaffe dir in uns einen Tempel deines Heiligen Geistes, in dem man dich verherrlicht." }

feasts/jonah/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Jonafasten", ar: "مرد التوزيع: صوم يونان", en: "Refrain of Psalm 150: Fast of Jonah" }
  source: "7tunes:Liturgy/Distribution/Responses/JonahsFast"
  rows:
    - { speaker: people, from: 1, de: "Jona im Bauch des Wals ist das Vorbild Christi, der drei Tage im Grab lag." }
