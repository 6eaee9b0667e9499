feasts/cana:
  title: { de: "Hochzeit zu Kana", ar: "عرس قانا الجليل", en: "Wedding at Cana" }
  folder:
    - feasts/cana/readings
    - feasts/cana/praises
    - feasts/cana/incense
    - feasts/cana/liturgy

feasts/cana/readings:
  title: { de: "Hochzeit zu Kana: Lesungen", ar: "عرس قانا الجليل: القراءات", en: "Wedding at Cana: Readings" }
  rows:
    - { link: katameros/feasts/cana, key: cana }

feasts/cana/praises:
  title: { de: "Hochzeit zu Kana: Psali und Doxologien", ar: "عرس قانا الجليل: الإبصاليات والذكصولوجيات", en: "Wedding at Cana: Psalies and doxologies" }
  rows:
    - include: psalmody/psalies/cana-watos
    - include: psalmody/psalies/cana-adam
    - include: psalmody/doxologies/cana

feasts/cana/incense:
  title: { de: "Hochzeit zu Kana: Weihrauchgebet", ar: "عرس قانا الجليل: رفع البخور", en: "Wedding at Cana: Incense" }
  rows:
    - { include: feasts/responses/cymbals/cana, key: cymbals-cana }
    - { include: feasts/responses/psalm/cana, key: psalm-cana }
    - { include: feasts/responses/gospel/cana, key: gospel-cana }

feasts/cana/liturgy:
  title: { de: "Hochzeit zu Kana: Liturgie", ar: "عرس قانا الجليل: القداس", en: "Wedding at Cana: Liturgy" }
  rows:
    - include: feasts/cana/liturgy/acts-response
    - include: feasts/cana/liturgy/ni-khora
    - { include: feasts/responses/psalm/cana, key: psalm-cana }
    - { include: feasts/responses/gospel/cana, key: gospel-cana }
    - include: feasts/cana/liturgy/aspasmos-adam
    - include: feasts/cana/liturgy/aspasmos-watos
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/cana/liturgy/refrain

feasts/cana/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Hochzeit zu Kana", ar: "مرد الإبركسيس: عرس قانا الجليل", en: "Acts response: Wedding at Cana" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseWeddingCana"
  rows:
    - { speaker: people, from: 1, de: "Sechs Krüge Wasser verwandelte er durch seine große Herrlichkeit in erlesenen Wein bei der Hochzeit zu Kana in Galiläa." }

feasts/cana/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Hochzeit zu Kana", ar: "الأسبسمس الآدام: عرس قانا الجليل", en: "Aspasmos Adam: Wedding at Cana" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/WeddingCana"
  rows:
    - { speaker: people, from: 1, de: "Sechs Krüge Wasser hast du durch deine große Herrlichkeit zu erlesenem Wein gemacht. Wir loben dich dreimal.", fix: { cop: { "ⲁⲕⲁⲓⲧⲟ ": "ⲁⲕⲁⲓⲧⲟⲩ " } } }
    - include: common/aspasmos-adam/ending

feasts/cana/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Hochzeit zu Kana", ar: "الأسبسمس الواطس: عرس قانا الجليل", en: "Aspasmos Watos: Wedding at Cana" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/WeddingCana"
  rows:
    - { speaker: people, from: 1, de: "Jesus von Nazaret segnete das Wasser und machte es zu Wein. Niemand hat ein Wunder wie dieses gesehen, von Adam an bis heute.", fix: { ar: { "أدام": "آدم" } } }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, segnete das Wasser und machte es zu Wein. Erlöse uns und erbarme dich unser." }

feasts/cana/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Hochzeit zu Kana", ar: "مرد التوزيع: عرس قانا الجليل", en: "Refrain of Psalm 150: Wedding at Cana" }
  source: "7tunes:Liturgy/Distribution/Responses/WeddingCana"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, segnete das Wasser und machte es zu Wein." }

feasts/cana/liturgy/ni-khora:
  title: { de: "Ihr Gegenden Jerichos", ar: "يا كل كور أريحا", en: "All you regions of Jericho", cop: "Ⲛⲓⲭⲱⲣⲁ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/WeddingCana/Nikhora"
  rows:
    - { speaker: people, from: 1, de: "All ihr Gegenden Jerichos, du Ölberg und Jerusalem, kommt und seht dieses große Wunder, das bei der Hochzeit zu Kana in Galiläa geschah." }
    - { from: 2, de: "Dies ist das erste Zeichen, das unser guter Erlöser vor seinen Jüngern tat, und sie glaubten an ihn, dass er der Christus ist." }
    - { from: 3, de: "Jesus von Nazaret segnete das Wasser und machte es zu Wein. Niemand hat ein Wunder wie dieses gesehen, von Adam an bis heute.", fix: { ar: { "أدام": "آدم" } } }
    - { from: 4, de: "Sechs Krüge Wasser hast du durch deine große Herrlichkeit in erlesenen Wein verwandelt bei der Hochzeit zu Kana in Galiläa." }
    - { from: 5, de: "Jesus Christus ist derselbe gestern, heute und in Ewigkeit, in einer einzigen Hypostase. Wir beten ihn an und verherrlichen ihn." }
    - { from: 6, de: "Tritt für uns ein, du unser aller Herrin, Gottesgebärerin Maria, Mutter unseres Erlösers, dass er uns unsere Sünden vergebe." }
