feasts/transfiguration:
  title: { de: "Verklärung", ar: "عيد التجلي", en: "Transfiguration" }
  folder:
    - feasts/transfiguration/readings
    - feasts/transfiguration/praises
    - feasts/transfiguration/incense
    - feasts/transfiguration/liturgy

feasts/transfiguration/readings:
  title: { de: "Verklärung: Lesungen", ar: "عيد التجلي: القراءات", en: "Transfiguration: Readings" }
  rows:
    - { link: katameros/feasts/transfiguration, key: transfiguration }

feasts/transfiguration/praises:
  title: { de: "Verklärung: Psali und Doxologien", ar: "عيد التجلي: الإبصاليات والذكصولوجيات", en: "Transfiguration: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/transfiguration

feasts/transfiguration/incense:
  title: { de: "Verklärung: Weihrauchgebet", ar: "عيد التجلي: رفع البخور", en: "Transfiguration: Incense" }
  rows:
    - { include: feasts/responses/cymbals/transfiguration, key: cymbals-transfiguration }
    - { include: feasts/responses/psalm/transfiguration, key: psalm-transfiguration }
    - { include: feasts/responses/gospel/transfiguration, key: gospel-transfiguration }

feasts/transfiguration/liturgy:
  title: { de: "Verklärung: Liturgie", ar: "عيد التجلي: القداس", en: "Transfiguration: Liturgy" }
  rows:
    - include: feasts/transfiguration/liturgy/acts-response
    - { include: feasts/responses/psalm/transfiguration, key: psalm-transfiguration }
    - { include: feasts/responses/gospel/transfiguration, key: gospel-transfiguration }
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/transfiguration/liturgy/refrain

feasts/transfiguration/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Verklärung", ar: "مرد الإبركسيس: عيد التجلي", en: "Acts response: Transfiguration" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseTransfiguration"
  rows:
    - { speaker: people, from: 1, de: "Elija und Mose, der Starke, sahen seine Gewänder auf dem Tabor, während die Jünger in eine leuchtende Wolke eintraten." }

feasts/transfiguration/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Verklärung", ar: "مرد التوزيع: عيد التجلي", en: "Refrain of Psalm 150: Transfiguration" }
  source: "7tunes:Liturgy/Distribution/Responses/Transfiguration"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, wurde auf dem Berg Tabor verklärt." }
