feasts/presentation:
  title: { de: "Darstellung im Tempel", ar: "دخول السيد المسيح الهيكل", en: "Presentation in the Temple" }
  folder:
    - feasts/presentation/readings
    - feasts/presentation/praises
    - feasts/presentation/incense
    - feasts/presentation/liturgy

feasts/presentation/readings:
  title: { de: "Darstellung im Tempel: Lesungen", ar: "دخول السيد المسيح الهيكل: القراءات", en: "Presentation in the Temple: Readings" }
  rows:
    - { link: katameros/feasts/presentation, key: presentation }

feasts/presentation/praises:
  title: { de: "Darstellung im Tempel: Psali und Doxologien", ar: "دخول السيد المسيح الهيكل: الإبصاليات والذكصولوجيات", en: "Presentation in the Temple: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/presentation

feasts/presentation/incense:
  title: { de: "Darstellung im Tempel: Weihrauchgebet", ar: "دخول السيد المسيح الهيكل: رفع البخور", en: "Presentation in the Temple: Incense" }
  rows:
    - { include: feasts/responses/cymbals/presentation, key: cymbals-presentation }
    - { include: feasts/responses/psalm/presentation, key: psalm-presentation }
    - { include: feasts/responses/gospel/presentation, key: gospel-presentation }

feasts/presentation/liturgy:
  title: { de: "Darstellung im Tempel: Liturgie", ar: "دخول السيد المسيح الهيكل: القداس", en: "Presentation in the Temple: Liturgy" }
  rows:
    - include: feasts/presentation/liturgy/ti-galilea
    - { include: feasts/responses/psalm/presentation, key: psalm-presentation }
    - { include: feasts/responses/gospel/presentation, key: gospel-presentation }
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/presentation/liturgy/refrain

feasts/presentation/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Darstellung im Tempel", ar: "مرد التوزيع: دخول السيد المسيح الهيكل", en: "Refrain of Psalm 150: Presentation in the Temple" }
  source: "7tunes:Liturgy/Distribution/Responses/PresentationTemple"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, zog in den Tempel ein." }

feasts/presentation/liturgy/ti-galilea:
  title: { de: "Galiläa der Völker", ar: "جليل الأمم", en: "Galilee of the nations", cop: "Ϯⲅⲁⲗⲓⲗⲉⲁ̀" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/PresentationTemple/TiGaleelia"
  rows:
    - { speaker: people, from: 1, de: "Galiläa der Völker: Denen, die in Finsternis und im Schatten des Todes saßen, ist ein großes Licht aufgestrahlt." }
    - { from: 2, de: "Gott, der in seinen Heiligen ruht, hat aus der Jungfrau Fleisch angenommen um unseres Heiles willen." }
    - { from: 3, de: "Kommt, seht und staunt, lobt und jubelt mit Frohlocken über dieses Geheimnis, das uns offenbar geworden ist." }
    - { from: 4, de: "Denn der Fleischlose hat Fleisch angenommen, und das Wort ist greifbar geworden. Der ohne Anfang ist, nahm einen Anfang, und der Zeitlose trat unter die Zeit." }
    - { from: 5, de: "Der Unfassbare wurde berührt, der Unsichtbare wird gesehen; der Sohn des lebendigen Gottes wurde in Wahrheit Menschensohn." }
    - { from: 6, de: "Jesus Christus ist derselbe gestern, heute und in Ewigkeit, in einer einzigen Hypostase. Wir beten ihn an und verherrlichen ihn." }
    - { from: 7, de: "Der Vater blickte vom Himmel herab und fand keine, die dir gleicht. Er sandte seinen Einziggeborenen; der kam und nahm Fleisch an aus dir." }
