feasts/nayrouz:
  title: { de: "Nairuz", ar: "النيروز", en: "Nayrouz" }
  folder:
    - feasts/nayrouz/readings
    - feasts/nayrouz/praises
    - feasts/nayrouz/incense
    - feasts/nayrouz/liturgy

feasts/nayrouz/readings:
  title: { de: "Nairuz: Lesungen", ar: "النيروز: القراءات", en: "Nayrouz: Readings" }
  rows:
    - { link: katameros/feasts/nayrouz, key: nayrouz }

feasts/nayrouz/praises:
  title: { de: "Nairuz: Psali und Doxologien", ar: "النيروز: الإبصاليات والذكصولوجيات", en: "Nayrouz: Psalies and doxologies" }
  rows:
    - include: psalmody/psalies/nayrouz-watos
    - include: psalmody/psalies/nayrouz-adam
    - include: psalmody/doxologies/nayrouz

feasts/nayrouz/incense:
  title: { de: "Nairuz: Weihrauchgebet", ar: "النيروز: رفع البخور", en: "Nayrouz: Incense" }
  rows:
    - { include: feasts/responses/cymbals/nayrouz, key: cymbals-nayrouz }
    - { include: feasts/responses/psalm/nayrouz, key: psalm-nayrouz }
    - { include: feasts/responses/gospel/nayrouz, key: gospel-nayrouz }

feasts/nayrouz/liturgy:
  title: { de: "Nairuz: Liturgie", ar: "النيروز: القداس", en: "Nayrouz: Liturgy" }
  rows:
    - include: feasts/nayrouz/liturgy/acts-response
    - { include: feasts/responses/psalm/nayrouz, key: psalm-nayrouz }
    - { include: feasts/responses/gospel/nayrouz, key: gospel-nayrouz }
    - include: feasts/nayrouz/liturgy/aspasmos-adam
    - include: feasts/nayrouz/liturgy/aspasmos-watos
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/nayrouz/liturgy/refrain

feasts/nayrouz/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Nairuz", ar: "مرد الإبركسيس: النيروز", en: "Acts response: Nayrouz" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseNayrooz"
  rows:
    - { speaker: people, from: 1, de: "Segne den Kranz des Jahres mit deiner Güte, o Herr, die Flüsse und die Quellen, die Saaten und die Früchte.", fix: { ar: { "[": "", "]": "" } } }

feasts/nayrouz/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Nairuz", ar: "الأسبسمس الآدام: النيروز", en: "Aspasmos Adam: Nayrouz" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Nayrooz"
  rows:
    - { speaker: people, from: 1, de: "Jeden bösen Vorwand lasst uns hinter uns lassen und unsere Herzen reinigen für den Namen des Herrn." }
    - { from: 2, de: "Der Name des Herrn wohne in uns und erleuchte uns in unserem inneren Menschen." }
    - include: common/aspasmos-adam/ending

feasts/nayrouz/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Nairuz", ar: "الأسبسمس الواطس: النيروز", en: "Aspasmos Watos: Nayrouz" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Nayrooz"
  rows:
    - { speaker: people, from: 1, de: "Der Geist des Herrn ruht auf mir. Darum hat er mich gesalbt und gesandt, den Armen die frohe Botschaft zu bringen und ein Gnadenjahr des Herrn auszurufen." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Segne den Kranz des Jahres mit deiner Güte, o Herr. Erlöse uns und erbarme dich unser." }

feasts/nayrouz/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Nairuz", ar: "مرد التوزيع: النيروز", en: "Refrain of Psalm 150: Nayrouz" }
  source: "7tunes:Liturgy/Distribution/Responses/Nayrooz"
  rows:
    - { speaker: people, from: 1, de: "Segne den Kranz des Jahres mit deiner Güte, o Herr.", fix: { ar: { "[": "", "]": "" } } }
