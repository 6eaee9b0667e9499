feasts/st-mary:
  title: { de: "Marienfasten und Marienfeste", ar: "صوم العذراء وأعيادها", en: "Fast and feasts of St Mary" }
  folder:
    - feasts/st-mary/readings
    - feasts/st-mary/praises
    - feasts/st-mary/incense
    - feasts/st-mary/liturgy

feasts/st-mary/readings:
  title: { de: "Marienfasten und Marienfeste: Lesungen", ar: "صوم العذراء وأعيادها: القراءات", en: "Fast and feasts of St Mary: Readings" }
  rows:
    - { link: katameros/days/04/03, key: day-04-03 }
    - { link: katameros/days/05/21, key: day-05-21 }
    - { link: katameros/days/07/24, key: day-07-24 }
    - { link: katameros/days/09/01, key: day-09-01 }
    - { link: katameros/days/10/21, key: day-10-21 }
    - { link: katameros/days/12/07, key: day-12-07 }
    - { link: katameros/days/12/16, key: day-12-16 }

feasts/st-mary/praises:
  title: { de: "Marienfasten und Marienfeste: Doxologien", ar: "صوم العذراء وأعيادها: الذكصولوجيات", en: "Fast and feasts of St Mary: Doxologies" }
  rows:
    - include: psalmody/doxologies/st-mary-vespers
    - include: psalmody/doxologies/st-mary-midnight
    - include: psalmody/doxologies/st-mary-matins

feasts/st-mary/incense:
  title: { de: "Marienfasten und Marienfeste: Weihrauchgebet", ar: "صوم العذراء وأعيادها: رفع البخور", en: "Fast and feasts of St Mary: Incense" }
  rows:
    - { include: euchologion/incense/cymbals/st-mary, key: cymbals-st-mary }
    - { link: hymns/veneration, key: veneration }
    - { include: euchologion/incense/trailers/st-mary, key: trailers-st-mary }
    - include: feasts/responses/gospel/st-mary-vespers
    - include: feasts/responses/gospel/st-mary-matins

feasts/st-mary/liturgy:
  title: { de: "Marienfasten und Marienfeste: Liturgie", ar: "صوم العذراء وأعيادها: القداس", en: "Fast and feasts of St Mary: Liturgy" }
  rows:
    - include: feasts/saints/st-mary/hiten
    - include: feasts/saints/st-mary/acts-response
    - { include: feasts/st-mary/liturgy/gospel-response, key: st-mary-gospel-response }
    - { include: feasts/saints/st-mary/gospel-response, key: st-mary-gospel-response }
    - include: common/aspasmos-adam/rejoice-mary
    - include: common/aspasmos-watos/beautiful-dove
    - include: euchologion/fractions/st-mary-and-the-angels
    - include: common/communion-hymns/pi-oik
    - include: hymns/veneration/atai-parthenos

feasts/st-mary/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Marienfasten und Marienfeste", ar: "مرد إنجيل القداس: صوم العذراء وأعيادها", en: "Gospel response of the Liturgy: Fast and feasts of St Mary" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/MaryFastLiturgy"
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Wir erheben dich, wie es dir gebührt, mit Elisabeth, deiner Verwandten: „Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Leibes.“", fix: { cop: { "ⲉⲙⲡ̀ϭⲁ": "ⲉⲙⲡ̀ϣⲁ" } } }
