feasts/nativity:
  title: { de: "Geburt Christi", ar: "عيد الميلاد", en: "Nativity" }
  folder:
    - feasts/nativity/readings
    - feasts/nativity/praises
    - feasts/nativity/incense
    - feasts/nativity/liturgy

feasts/nativity/readings:
  title: { de: "Geburt Christi: Lesungen", ar: "عيد الميلاد: القراءات", en: "Nativity: Readings" }
  rows:
    - { link: katameros/feasts/nativity, key: nativity }
    - { link: katameros/feasts/nativity-second-day, key: nativity-second-day }

feasts/nativity/praises:
  title: { de: "Geburt Christi: Psali und Doxologien", ar: "عيد الميلاد: الإبصاليات والذكصولوجيات", en: "Nativity: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/nativity
    - include: psalmody/doxologies/nativity-2
    - include: psalmody/doxologies/nativity-madih

feasts/nativity/incense:
  title: { de: "Geburt Christi: Weihrauchgebet", ar: "عيد الميلاد: رفع البخور", en: "Nativity: Incense" }
  rows:
    - { include: feasts/responses/cymbals/nativity, key: cymbals-nativity }
    - { include: feasts/responses/psalm/nativity, key: psalm-nativity }
    - { include: feasts/responses/gospel/nativity, key: gospel-nativity }
    - { include: feasts/responses/conclusion/nativity, key: conclusion-nativity }

feasts/nativity/liturgy:
  title: { de: "Geburt Christi: Liturgie", ar: "عيد الميلاد: القداس", en: "Nativity: Liturgy" }
  rows:
    - include: feasts/nativity/liturgy/hiten-joseph-and-salome
    - include: feasts/nativity/liturgy/acts-response
    - include: feasts/nativity/liturgy/i-parthenos
    - include: feasts/nativity/liturgy/pi-jinmisi
    - include: feasts/nativity/liturgy/genethlion
    - include: feasts/nativity/liturgy/paralex
    - include: feasts/nativity/liturgy/agios
    - { include: feasts/responses/psalm/nativity, key: psalm-nativity }
    - include: feasts/nativity/liturgy/gospel-response
    - include: feasts/nativity/liturgy/aspasmos-adam
    - include: feasts/nativity/liturgy/aspasmos-adam-2
    - include: feasts/nativity/liturgy/aspasmos-adam-3
    - include: feasts/nativity/liturgy/aspasmos-adam-4
    - include: feasts/nativity/liturgy/aspasmos-watos
    - include: feasts/nativity/liturgy/aspasmos-watos-2
    - { include: euchologion/fractions/nativity, key: fractions-nativity }
    - include: feasts/nativity/liturgy/refrain

feasts/nativity/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Geburt Christi", ar: "مرد الإبركسيس: عيد الميلاد", en: "Acts response: Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseNativity"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Betlehem, du Stadt der Propheten, in der Christus geboren wurde, der zweite Adam." }

feasts/nativity/liturgy/agios:
  title: { de: "Agios: Geburt Christi", ar: "آجيوس: عيد الميلاد", en: "Agios: Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/AgiosNativity"
  rows:
    - { speaker: people, from: 1, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von der Jungfrau geboren wurde, erbarme dich unser." }
    - { from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von der Jungfrau geboren wurde, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von der Jungfrau geboren wurde, erbarme dich unser." }
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/nativity/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Geburt Christi", ar: "مرد إنجيل القداس: عيد الميلاد", en: "Gospel response of the Liturgy: Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/NativityGospelResponse"
  rows:
    - { speaker: people, from: 1, de: "Der Herr der Herrlichkeit wurde Sohn genannt, nach dem Wort des Johannes, ehe er ihn sah: Das ewige Wort hat Fleisch angenommen und unter uns gewohnt, und wir haben es gesehen." }
    - { from: 2, de: "Ein Stern ging auf im Osten, und die Magier folgten ihm, bis er sie nach Betlehem brachte. Sie beteten den König der Zeiten an.", fix: { cop: { "ⲉ̀ Ⲃ̅ⲑⲗⲉⲉⲙ": "ⲉ̀Ⲃⲏⲑⲗⲉⲉⲙ" } } }
    - { from: 3, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, der in Betlehem geboren wurde." }
    - include: euchologion/incense/to-him-is-due

feasts/nativity/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Geburt Christi", ar: "الأسبسمس الآدام: عيد الميلاد", en: "Aspasmos Adam: Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Nativity"
  rows:
    - { speaker: people, from: 1, de: "Du wahres Lamm Gottes, des Vaters, erweise uns Erbarmen in deinem Reich." }
    - { from: 2, de: "Denn der Mund deines Vaters gibt Zeugnis für dich: „Du bist mein Sohn, heute habe ich dich gezeugt.“", fix: { cop: { "Ⲡⲉⲕⲓⲱ: ⲧ ": "Ⲡⲉⲕⲓⲱⲧ: " } } }
    - include: common/aspasmos-adam/ending

feasts/nativity/liturgy/aspasmos-adam-2:
  title: { de: "Aspasmos Adam: Ein Kind ist uns geboren", ar: "الأسبسمس الآدام: وُلد لنا ولد", en: "Aspasmos Adam: A child is born to us" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Nativity2"
  rows:
    - { speaker: people, from: 1, de: "„Ein Kind ist uns geboren, ein Sohn ist uns gegeben, dessen Herrschaft auf seiner Schulter ruht:" }
    - { from: 2, de: "Gott, der Starke, der Machthaber, und der Engel des großen Ratschlusses.“" }
    - include: common/aspasmos-adam/ending

feasts/nativity/liturgy/aspasmos-adam-3:
  title: { de: "Aspasmos Adam: Sei gegrüßt, du neuer Himmel", ar: "الأسبسمس الآدام: السلام للسماء الجديدة", en: "Aspasmos Adam: Hail to the new heaven" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Nativity3"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, du neuer Himmel, aus dem uns die Sonne der Gerechtigkeit aufgestrahlt ist, der Herr der ganzen Schöpfung." }
    - include: common/aspasmos-adam/ending

feasts/nativity/liturgy/aspasmos-adam-4:
  title: { de: "Aspasmos Adam: Sei gegrüßt, Betlehem", ar: "الأسبسمس الآدام: السلام لبيت لحم", en: "Aspasmos Adam: Hail to Bethlehem" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Nativity4"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Betlehem, du Stadt der Propheten, in der Christus geboren wurde, der zweite Adam." }
    - include: common/aspasmos-adam/ending

feasts/nativity/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Geburt Christi", ar: "الأسبسمس الواطس: عيد الميلاد", en: "Aspasmos Watos: Nativity" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Nativity"
  rows:
    - { speaker: people, from: 1, de: "Den aus dem Vater Geborenen vor allen Zeiten hat die Königin geboren, und ihre Jungfräulichkeit blieb versiegelt." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, den Sohn Gottes, hat die Jungfrau in Betlehem in Judäa geboren, nach den Worten der Propheten.", fix: { cop: { "ⲏⲧⲕⲟⲛ": "ⲏⲧⲓⲕⲟⲛ" } } }

feasts/nativity/liturgy/aspasmos-watos-2:
  title: { de: "Aspasmos Watos: Sie brachten ihm Gaben", ar: "الأسبسمس الواطس: قدموا له هدايا", en: "Aspasmos Watos: They brought Him gifts" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Nativity2"
  rows:
    - { speaker: people, from: 1, de: "Sie brachten ihm Gaben: Gold, Weihrauch und Myrrhe. Mit den Übrigen sangen sie Lob und beteten ihn an." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, den Sohn Gottes, hat die Jungfrau in Betlehem in Judäa geboren, nach den Worten der Propheten.", fix: { cop: { "ⲏⲧⲕⲟⲛ": "ⲏⲧⲓⲕⲟⲛ" } } }

feasts/nativity/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Geburt Christi", ar: "مرد التوزيع: عيد الميلاد", en: "Refrain of Psalm 150: Nativity" }
  source: "7tunes:Liturgy/Distribution/Responses/Nativity"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, der in Betlehem geboren wurde." }

feasts/nativity/liturgy/paralex:
  title: { de: "Paralex: Geburt Christi", ar: "البرلكس: عيد الميلاد", en: "Paralex: Nativity" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Nativity/Parlex"
  rows:
    - { speaker: people, from: 1, de: "O unser Herr Jesus Christus, den die Jungfrau in Betlehem in Judäa geboren hat, nach den Worten der Propheten!" }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.", fix: { ar: { "الإرض": "الأرض" } } }

feasts/nativity/liturgy/i-parthenos:
  title: { de: "Die Jungfrau gebiert heute", ar: "اليوم البتول تلد", en: "Today the Virgin gives birth", cop: "Ⲏ ⲡⲁⲣⲑⲉⲛⲟⲥ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Nativity/Eparthenos"
  rows:
    - { speaker: people, from: 1, de: "Heute bringt die Jungfrau den zur Welt, der über allem Sein ist, und die Erde bietet dem Unnahbaren die Höhle dar." }
    - { from: 2, de: "Engel verherrlichen ihn mit den Hirten, Magier ziehen mit dem Stern ihres Weges. Denn für uns wurde als kleines Kind geboren, der Gott ist vor allen Zeiten.", fix: { ar: { " عم الكوكب": " مع الكوكب" } } }

feasts/nativity/liturgy/pi-jinmisi:
  title: { de: "Eine jungfräuliche Geburt", ar: "ميلاد بتولي", en: "A virginal birth", cop: "Ⲡⲓϫⲓⲛⲙⲓⲥⲓ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Nativity/Pijinmisi"
  rows:
    - { speaker: people, from: 1, de: "Eine jungfräuliche Geburt und geistliche Wehen: ein unerhörtes Wunder, nach den Worten der Propheten." }

feasts/nativity/liturgy/genethlion:
  title: { de: "Eine wunderbare Geburt", ar: "ميلادًا عجيبًا", en: "A wondrous birth", cop: "Ⲅⲉⲛⲉⲑⲗⲓⲟⲛ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Nativity/Genethleyon"
  rows:
    - { speaker: people, from: 1, de: "Eine wunderbare Geburt und ein überaus großes Kind hat der Zimmermeister gesehen: den Herrn, der Mensch geworden ist.", fix: { cop: { "Ⲕⲉⲣⲓⲟⲛ": "Ⲕⲩⲣⲓⲟⲛ" } } }

feasts/nativity/liturgy/hiten-joseph-and-salome:
  title: { de: "Hiten: Josef und Salome", ar: "الهيتنية: يوسف وسالومي", en: "Hiten: Joseph and Salome" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/NativityJosephSalome"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der gesegneten Greise, Josefs des Zimmermanns und der heiligen Salome, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
