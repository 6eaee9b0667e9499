feasts/theophany-paramoun:
  title: { de: "Paramun der Theophanie", ar: "برامون الغطاس", en: "Paramoun of Theophany" }
  folder:
    - feasts/theophany-paramoun/readings
    - feasts/theophany-paramoun/praises
    - feasts/theophany-paramoun/incense
    - feasts/theophany-paramoun/liturgy

feasts/theophany-paramoun/readings:
  title: { de: "Paramun der Theophanie: Lesungen", ar: "برامون الغطاس: القراءات", en: "Paramoun of Theophany: Readings" }
  rows:
    - { link: katameros/feasts/theophany-paramoun, key: theophany-paramoun }

feasts/theophany-paramoun/praises:
  title: { de: "Paramun der Theophanie: Psali und Doxologien", ar: "برامون الغطاس: الإبصاليات والذكصولوجيات", en: "Paramoun of Theophany: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/theophany-paramoun

feasts/theophany-paramoun/incense:
  title: { de: "Paramun der Theophanie: Weihrauchgebet", ar: "برامون الغطاس: رفع البخور", en: "Paramoun of Theophany: Incense" }
  rows:
    - { include: feasts/responses/cymbals/theophany-paramoun, key: cymbals-theophany-paramoun }
    - { include: feasts/responses/gospel/theophany-paramoun, key: gospel-theophany-paramoun }

feasts/theophany-paramoun/liturgy:
  title: { de: "Paramun der Theophanie: Liturgie", ar: "برامون الغطاس: القداس", en: "Paramoun of Theophany: Liturgy" }
  rows:
    - include: feasts/saints/st-john-the-baptist/hiten
    - include: feasts/theophany-paramoun/liturgy/acts-response
    - include: feasts/theophany/liturgy/ouran-enshoushou
    - include: feasts/responses/gospel/theophany-paramoun
    - include: feasts/theophany/liturgy/aspasmos-adam
    - include: feasts/theophany/liturgy/aspasmos-watos
    - include: euchologion/fractions/theophany
    - include: feasts/theophany/liturgy/refrain

feasts/theophany-paramoun/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Paramun der Theophanie", ar: "مرد الإبركسيس: برامون الغطاس", en: "Acts response: Paramoun of Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseTheophanyParamoun"
  rows:
    - { speaker: people, from: 1, de: "Johannes hat in den vier Evangelien bezeugt: „Ich habe meinen Erlöser in den Wassern des Jordan getauft.“", fix: { ar: { "مياة": "مياه" } } }
