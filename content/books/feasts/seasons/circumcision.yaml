feasts/circumcision:
  title: { de: "Beschneidung", ar: "عيد الختان", en: "Circumcision" }
  folder:
    - feasts/circumcision/readings
    - feasts/circumcision/praises
    - feasts/circumcision/incense
    - feasts/circumcision/liturgy

feasts/circumcision/readings:
  title: { de: "Beschneidung: Lesungen", ar: "عيد الختان: القراءات", en: "Circumcision: Readings" }
  rows:
    - { link: katameros/feasts/circumcision, key: circumcision }

feasts/circumcision/praises:
  title: { de: "Beschneidung: Psali und Doxologien", ar: "عيد الختان: الإبصاليات والذكصولوجيات", en: "Circumcision: Psalies and doxologies" }
  rows:
    - include: psalmody/psalies/circumcision-watos
    - include: psalmody/psalies/circumcision-adam
    - include: psalmody/doxologies/circumcision

feasts/circumcision/incense:
  title: { de: "Beschneidung: Weihrauchgebet", ar: "عيد الختان: رفع البخور", en: "Circumcision: Incense" }
  rows:
    - { include: feasts/responses/cymbals/circumcision, key: cymbals-circumcision }
    - { include: feasts/responses/psalm/circumcision, key: psalm-circumcision }
    - { include: feasts/responses/gospel/circumcision, key: gospel-circumcision }

feasts/circumcision/liturgy:
  title: { de: "Beschneidung: Liturgie", ar: "عيد الختان: القداس", en: "Circumcision: Liturgy" }
  rows:
    - include: feasts/circumcision/liturgy/acts-response
    - include: feasts/nativity/liturgy/agios
    - { include: feasts/responses/psalm/circumcision, key: psalm-circumcision }
    - { include: feasts/responses/gospel/circumcision, key: gospel-circumcision }
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/circumcision/liturgy/refrain

feasts/circumcision/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Beschneidung", ar: "مرد الإبركسيس: عيد الختان", en: "Acts response: Circumcision" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseCircumcision"
  rows:
    - { speaker: people, from: 1, de: "Jubelt heute voll Freude, all ihr Völker, denn Christus hat für uns die Beschneidung auf sich genommen." }

feasts/circumcision/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Beschneidung", ar: "مرد التوزيع: عيد الختان", en: "Refrain of Psalm 150: Circumcision" }
  source: "7tunes:Liturgy/Distribution/Responses/Circumcision"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, nahm die Beschneidung auf sich." }
