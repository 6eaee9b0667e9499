feasts/ascension:
  title: { de: "Himmelfahrt", ar: "عيد الصعود", en: "Ascension" }
  folder:
    - feasts/ascension/readings
    - feasts/ascension/praises
    - feasts/ascension/incense
    - feasts/ascension/liturgy

feasts/ascension/readings:
  title: { de: "Himmelfahrt: Lesungen", ar: "عيد الصعود: القراءات", en: "Ascension: Readings" }
  rows:
    - { link: katameros/holy-fifty/after-easter-39, key: after-easter-39 }
    - { link: katameros/holy-fifty/after-easter-42, key: after-easter-42 }

feasts/ascension/praises:
  title: { de: "Himmelfahrt: Psali und Doxologien", ar: "عيد الصعود: الإبصاليات والذكصولوجيات", en: "Ascension: Psalies and doxologies" }
  day: 39
  rows:
    - include: psalmody/psalies/ascension-feast-watos
    - include: psalmody/psalies/ascension-watos
    - include: psalmody/psalies/ascension-adam
    - include: psalmody/doxologies/ascension

feasts/ascension/incense:
  title: { de: "Himmelfahrt: Weihrauchgebet", ar: "عيد الصعود: رفع البخور", en: "Ascension: Incense" }
  day: 39
  rows:
    - { include: feasts/responses/cymbals/ascension, key: cymbals-ascension }
    - { include: feasts/responses/psalm/ascension, key: psalm-ascension }
    - { include: feasts/responses/gospel/ascension, key: gospel-ascension }

feasts/ascension/liturgy:
  title: { de: "Himmelfahrt: Liturgie", ar: "عيد الصعود: القداس", en: "Ascension: Liturgy" }
  day: 39
  rows:
    - include: feasts/ascension/liturgy/acts-response
    - include: feasts/ascension/liturgy/afrek-etfe
    - include: feasts/ascension/liturgy/khristos-analimpsis
    - include: feasts/ascension/liturgy/pikhristos-aftonf
    - include: feasts/ascension/liturgy/paralex
    - include: feasts/ascension/liturgy/agios
    - { include: feasts/responses/psalm/ascension, key: psalm-ascension }
    - { include: feasts/responses/gospel/ascension, key: gospel-ascension }
    - include: feasts/ascension/liturgy/aspasmos-adam
    - include: feasts/ascension/liturgy/aspasmos-watos
    - include: euchologion/fractions/resurrection
    - include: feasts/ascension/liturgy/refrain

feasts/ascension/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Himmelfahrt", ar: "مرد الإبركسيس: عيد الصعود", en: "Acts response: Ascension" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseAscension"
  rows:
    - { speaker: people, from: 1, de: "Gegrüßt sei seine Himmelfahrt: Er ist in die Himmel aufgefahren, in Herrlichkeit und Ehre, und hat sich zur Rechten seines Vaters gesetzt." }

feasts/ascension/liturgy/agios:
  title: { de: "Agios: Himmelfahrt bis Pfingsten", ar: "آجيوس: من الصعود إلى العنصرة", en: "Agios: Ascension to Pentecost" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/AgiosAscension"
  rows:
    - { speaker: people, from: 1, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden und in die Himmel aufgefahren ist, erbarme dich unser." }
    - { from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden und in die Himmel aufgefahren ist, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden und in die Himmel aufgefahren ist, erbarme dich unser." }
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/ascension/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Himmelfahrt", ar: "الأسبسمس الآدام: عيد الصعود", en: "Aspasmos Adam: Ascension" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Ascension"
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden, in die Himmel aufgefahren und hat sich zur Rechten seines Vaters gesetzt." }
    - include: common/aspasmos-adam/ending

feasts/ascension/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Himmelfahrt", ar: "الأسبسمس الواطس: عيد الصعود", en: "Aspasmos Watos: Ascension" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Ascension"
  rows:
    - { speaker: people, from: 1, de: "Er ist in die Himmel aufgefahren, und Engel, Mächte und Gewalten haben sich ihm unterworfen, nach dem Wort des Apostels." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Christus ist von den Toten auferstanden und in die Himmel aufgefahren. Erlöse uns und erbarme dich unser.", fix: { ar: { " , ": "، " } } }

feasts/ascension/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Himmelfahrt", ar: "مرد التوزيع: عيد الصعود", en: "Refrain of Psalm 150: Ascension" }
  source: "7tunes:Liturgy/Distribution/Responses/Ascension"
  rows:
    - { speaker: people, from: 1, de: "Christus ist von den Toten auferstanden und in die Himmel aufgefahren." }

feasts/ascension/liturgy/paralex:
  title: { de: "Paralex: Himmelfahrt", ar: "البرلكس: عيد الصعود", en: "Paralex: Ascension" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Ascension/Parlex"
  rows:
    - { speaker: people, copFrom: 1, de: "Mein Herr Jesus Christus, der von den Toten auferstanden ist, fuhr in die Himmel auf und setzte sich zur Rechten seines Vaters.", ar: "ربي يسوع المسيح، الذي قام من بين الأموات، صعد إلى السموات، وجلس عن يمين أبيه.", fix: { cop: { "Ⲓⲏⲥⲟⲥ": "Ⲓⲏⲥⲟⲩⲥ", "ⲩⲏⲉⲧⲁϥⲧⲱⲛϥ": "ⲫⲏⲉⲧⲁϥⲧⲱⲛϥ" } } }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: „Heilig und heilig, heilig bist du, mein Herr der Zeiten. Christus ist von den Toten auferstanden.“" }

feasts/ascension/liturgy/afrek-etfe:
  title: { de: "Er neigte den Himmel", ar: "أفريك إتفي (طأطأ السماء)", en: "He bowed the heaven", cop: "Ⲁϥⲣⲉⲕ ⲧ̀ⲫⲉ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Ascension/AfrekEtve"
  rows:
    - { speaker: people, from: 1, de: "Er neigte den Himmel und stieg herab, und Dunkel war unter seinen Füßen. Er bestieg die Cherubim und flog; er flog auf den Flügeln der Winde.", fix: { cop: { "ⲧ̀ϥⲉ": "ⲧ̀ⲫⲉ", "ⲟⲩϫ̀ⲛⲟϥⲟⲥ": "ⲟⲩⲅ̀ⲛⲟⲫⲟⲥ", "ⲛⲉϥϣⲁⲗⲁⲩϫ": "ⲛⲉϥϭⲁⲗⲁⲩϫ", "ⲛⲓϢⲉⲣⲟⲩⲃⲓⲙ": "ⲛⲓⲬⲉⲣⲟⲩⲃⲓⲙ" } } }
    - { from: 2, de: "Die Himmel sollen frohlocken und die Erde soll jubeln. Freuen sollen sich alle Stämme der orthodoxen Gläubigen.", fix: { cop: { "ⲛⲓϥⲩⲗⲏ": "ⲛⲓⲫⲩⲗⲏ", "ⲛⲏⲫⲏⲟⲩⲓ̀": "ⲛⲓⲫⲏⲟⲩⲓ̀" } } }
    - { from: 3, de: "Denn Christus, der einziggeborene Gott (zweimal), ist aufgefahren (dreimal) in die Himmel." }

feasts/ascension/liturgy/khristos-analimpsis:
  title: { de: "Christus ist aufgefahren", ar: "خريستوس آناليمبسيس", en: "Christ has ascended", cop: "Ⲭⲣⲓⲥⲧⲟⲥ ⲁ̀ⲛⲁⲗⲩⲙⲯⲓⲥ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Ascension/KhristosAnalepsis"
  rows:
    - { speaker: people, from: 1, de: "Christus ist in den Himmel aufgefahren. Er hat den Tröster gesandt, den Heiligen Geist, und unseren Seelen das Leben geschenkt." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen." }

feasts/ascension/liturgy/pikhristos-aftonf:
  title: { de: "Christus ist auferstanden und aufgefahren", ar: "بخرستوس أفطونف للصعود", en: "Christ has risen and ascended" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Ascension/PikhristosAftonf"
  rows:
    - { speaker: people, from: 1, de: "Christus ist von den Toten auferstanden, in die Himmel aufgefahren und hat sich zur Rechten seines Vaters in den Höhen gesetzt. Er hat unseren Seelen das ewige Leben geschenkt.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ" } } }
