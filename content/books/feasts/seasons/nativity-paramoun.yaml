feasts/nativity-paramoun:
  title: { de: "Paramun der Geburt Christi", ar: "برامون الميلاد", en: "Paramoun of the Nativity" }
  folder:
    - feasts/nativity-paramoun/readings
    - feasts/nativity-paramoun/praises
    - feasts/nativity-paramoun/incense
    - feasts/nativity-paramoun/liturgy

feasts/nativity-paramoun/readings:
  title: { de: "Paramun der Geburt Christi: Lesungen", ar: "برامون الميلاد: القراءات", en: "Paramoun of the Nativity: Readings" }
  rows:
    - { link: katameros/feasts/nativity-paramoun, key: nativity-paramoun }

feasts/nativity-paramoun/praises:
  title: { de: "Paramun der Geburt Christi: Psali und Doxologien", ar: "برامون الميلاد: الإبصاليات والذكصولوجيات", en: "Paramoun of the Nativity: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/nativity-paramoun

feasts/nativity-paramoun/incense:
  title: { de: "Paramun der Geburt Christi: Weihrauchgebet", ar: "برامون الميلاد: رفع البخور", en: "Paramoun of the Nativity: Incense" }
  rows:
    - { include: feasts/responses/cymbals/nativity-paramoun, key: cymbals-nativity-paramoun }
    - { include: feasts/responses/gospel/nativity-paramoun, key: gospel-nativity-paramoun }

feasts/nativity-paramoun/liturgy:
  title: { de: "Paramun der Geburt Christi: Liturgie", ar: "برامون الميلاد: القداس", en: "Paramoun of the Nativity: Liturgy" }
  rows:
    - include: feasts/nativity/liturgy/hiten-joseph-and-salome
    - include: feasts/nativity-paramoun/liturgy/acts-response
    - include: feasts/responses/gospel/nativity-paramoun
    - include: feasts/nativity-paramoun/liturgy/aspasmos-adam
    - include: feasts/nativity-paramoun/liturgy/aspasmos-watos
    - include: euchologion/fractions/nativity
    - include: feasts/kiahk/liturgy/refrain

feasts/nativity-paramoun/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Paramun der Geburt Christi", ar: "مرد الإبركسيس: برامون الميلاد", en: "Acts response: Paramoun of the Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseNativityParamoun"
  rows:
    - { speaker: people, from: 1, de: "O göttliche und wunderbare Wehen der Gottesgebärerin Maria, die allezeit Jungfrau ist!" }

feasts/nativity-paramoun/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Paramun der Geburt Christi", ar: "الأسبسمس الآدام: برامون الميلاد", en: "Aspasmos Adam: Paramoun of the Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/NativityParamoun"
  rows:
    - { speaker: people, from: 1, de: "Alle Seelen freuen sich und singen im Chor mit den Engeln; sie loben Christus, den König," }
    - { from: 2, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen." }
    - include: common/aspasmos-adam/ending

feasts/nativity-paramoun/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Paramun der Geburt Christi", ar: "الأسبسمس الواطس: برامون الميلاد", en: "Aspasmos Watos: Paramoun of the Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/NativityParamoun"
  rows:
    - { speaker: people, from: 1, de: "Als er in Betlehem geboren wurde, nach den Stimmen der Propheten, hat er uns gerettet und erlöst, denn wir sind sein Volk." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, den Sohn Gottes, hat die Jungfrau in Betlehem in Judäa geboren, nach den Worten der Propheten.", fix: { cop: { "ⲏⲧⲕⲟⲛ": "ⲏⲧⲓⲕⲟⲛ" } } }
