feasts/theophany:
  title: { de: "Theophanie", ar: "عيد الغطاس", en: "Theophany" }
  folder:
    - feasts/theophany/readings
    - feasts/theophany/praises
    - feasts/theophany/incense
    - feasts/theophany/liturgy

feasts/theophany/readings:
  title: { de: "Theophanie: Lesungen", ar: "عيد الغطاس: القراءات", en: "Theophany: Readings" }
  rows:
    - { link: katameros/feasts/theophany, key: theophany }
    - { link: katameros/feasts/theophany-second-day, key: theophany-second-day }

feasts/theophany/praises:
  title: { de: "Theophanie: Psali und Doxologien", ar: "عيد الغطاس: الإبصاليات والذكصولوجيات", en: "Theophany: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/theophany
    - include: psalmody/doxologies/theophany-madih

feasts/theophany/incense:
  title: { de: "Theophanie: Weihrauchgebet", ar: "عيد الغطاس: رفع البخور", en: "Theophany: Incense" }
  rows:
    - { lacking: { de: "Die Wasserweihe (Laqqan) vor dem Morgenweihrauch", en: "The blessing of the water (laqqan) before Matins", ar: "صلاة اللقان قبل رفع بخور باكر" } }
    - { include: feasts/responses/cymbals/theophany, key: cymbals-theophany }
    - { include: feasts/responses/psalm/theophany, key: psalm-theophany }
    - { include: feasts/responses/gospel/theophany, key: gospel-theophany }

feasts/theophany/liturgy:
  title: { de: "Theophanie: Liturgie", ar: "عيد الغطاس: القداس", en: "Theophany: Liturgy" }
  rows:
    - include: feasts/saints/st-john-the-baptist/hiten
    - include: feasts/theophany/liturgy/acts-response
    - include: feasts/theophany/liturgy/ouran-enshoushou
    - include: feasts/theophany/liturgy/paralex
    - include: feasts/theophany/liturgy/agios
    - { include: feasts/responses/psalm/theophany, key: psalm-theophany }
    - include: feasts/theophany/liturgy/gospel-response
    - include: feasts/theophany/liturgy/aspasmos-adam
    - include: feasts/theophany/liturgy/aspasmos-watos
    - { include: euchologion/fractions/theophany, key: fractions-theophany }
    - include: euchologion/fractions/st-john-the-baptist
    - include: feasts/theophany/liturgy/refrain

feasts/theophany/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Theophanie", ar: "مرد الإبركسيس: عيد الغطاس", en: "Acts response: Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseTheophany"
  rows:
    - { speaker: people, from: 1, de: "„Dieser ist mein Sohn, mein Geliebter, an dem meine Seele Wohlgefallen hat, denn er hat meinen Willen getan. Hört auf ihn, denn er ist der Lebenspender.“" }

feasts/theophany/liturgy/agios:
  title: { de: "Agios: Theophanie", ar: "آجيوس: عيد الغطاس", en: "Agios: Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/AgiosTheophany"
  rows:
    - { speaker: people, from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von der Jungfrau geboren wurde, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der im Jordan getauft wurde, erbarme dich unser." }
    - { from: 4, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der im Jordan getauft wurde, erbarme dich unser." }
    - { from: 5, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/theophany/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Theophanie", ar: "مرد إنجيل القداس: عيد الغطاس", en: "Gospel response of the Liturgy: Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/TheophanyGospelResponse"
  rows:
    - { speaker: people, from: 1, de: "Dies ist das Lamm Gottes, das die Sünde der Welt hinwegnimmt. Es hat ein Horn des Heils gebracht, um sein Volk zu retten." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft." }
    - include: euchologion/incense/to-him-is-due

feasts/theophany/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Theophanie", ar: "الأسبسمس الآدام: عيد الغطاس", en: "Aspasmos Adam: Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Theophany"
  rows:
    - { speaker: people, from: 1, de: "Siehe, Johannes der Täufer hat bezeugt: „Ich habe den Herrn in den Wassern des Jordan getauft,", fix: { ar: { "\"": "" } } }
    - { from: 2, de: "und ich hörte die Stimme des Vaters rufen: Dieser ist mein geliebter Sohn, an dem ich Wohlgefallen habe.“", fix: { ar: { "\"": "" } } }
    - include: common/aspasmos-adam/ending

feasts/theophany/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Theophanie", ar: "الأسبسمس الواطس: عيد الغطاس", en: "Aspasmos Watos: Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Theophany"
  rows:
    - { speaker: people, from: 1, de: "Hüpfe vor Freude wie die Lämmer, o Jordan, mit deinem Uferland, denn zu dir ist das Lamm gekommen, das die Sünde der Welt hinwegnimmt." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft. Erbarme dich unser nach deinem großen Erbarmen." }

feasts/theophany/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Theophanie", ar: "مرد التوزيع: عيد الغطاس", en: "Refrain of Psalm 150: Theophany" }
  source: "7tunes:Liturgy/Distribution/Responses/Theophany"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, wurde im Jordan getauft." }

feasts/theophany/liturgy/paralex:
  title: { de: "Paralex: Theophanie", ar: "البرلكس: عيد الغطاس", en: "Paralex: Theophany" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Theophany/Parlex"
  rows:
    - { speaker: people, from: 1, de: "Mein Herr Jesus Christus, der du im Jordan getauft wurdest, reinige unsere Seelen von der Befleckung der Sünde." }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.", fix: { ar: { "الإرض": "الأرض" } } }

feasts/theophany/liturgy/ouran-enshoushou:
  title: { de: "Ein ruhmvoller Name", ar: "اسم فخر هو اسمك", en: "A name of pride", cop: "Ⲟⲩⲣⲁⲛ ⲛ̀ϣⲟⲩϣⲟⲩ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Theophany/OranEnShosho"
  rows:
    - { speaker: people, from: 1, de: "Ein ruhmvoller Name ist dein Name, o Verwandter des Immanuel. Du bist groß unter allen Heiligen, Johannes der Täufer." }
    - { from: 2, de: "Du bist erhabener als die Patriarchen und geehrter als die Propheten, denn unter den von Frauen Geborenen ist keiner erstanden, der dir gleicht.", fix: { cop: { "ⲡⲁⲧⲣⲓⲁⲭⲏⲥ": "ⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ" } } }
    - { from: 3, de: "Kommt, hört den Weisen, Theodosius mit der goldenen Zunge, wie er die Ehre des Taufenden verkündet, Johannes des Täufers:" }
    - { from: 4, de: "„Wie soll ich dich nennen? Auf welche Weise soll ich dich ehren? Womit soll ich dich vergleichen, der du aller Ehre würdig bist?", fix: { cop: { "ⲩϥⲉ̀ⲧⲉⲙ̀ⲡ̀ϣⲁ": "ⲫⲏⲉ̀ⲧⲉⲙ̀ⲡ̀ϣⲁ" }, ar: { "\"": "" } } }
    - { from: 5, de: "Du bist die Süße der Früchte, du bist das Wehen in den Zweigen, du bist die Blüte der Bäume, die im Land der Lilie wachsen.“", fix: { cop: { "ⲡⲓϥⲓⲣⲓ": "ⲡⲓⲫⲓⲣⲓ" }, ar: { "\"": "" } } }
    - { from: 6, de: "Tritt für uns ein, du Vorläufer und Täufer, Johannes der Täufer, dass er uns unsere Sünden vergebe." }
