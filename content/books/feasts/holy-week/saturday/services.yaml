# Bright Saturday: the praises, Matins, the Liturgy and the readings at communion.
feasts/holy-week/saturday/praises:
  title: { de: "Karsamstag: Die Lobgesänge", ar: "تسابيح ليلة سبت الفرح", en: "Bright Saturday: the praises" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/matins
  rows:
    - { rubric: { de: "Nach der Lesung der 150 Psalmen werden die Kerzen entzündet und der Vorhang geöffnet. Der Priester hüllt den Psalter in weißes Leinen und singt nach Osten gewandt:", en: "After the 150 psalms have been read, the candles are lit and the curtain is opened. The priest wraps the Psalter in white linen and sings, facing east:", ar: "بعد قراءة المزامير المائة والخمسين توقد الشموع ويُفتح الستر، ويلف الكاهن سفر المزامير بكتان أبيض ويرتّل متجهاً إلى الشرق:" } }
    - include: feasts/holy-week/saturday/psalm-151
    - { rubric: { de: "Mit den Zimbeln, in dreimaliger Prozession durch die Kirche.", en: "With the cymbals, in procession three times round the church.", ar: "بالدفوف، وهم يطوفون الكنيسة ثلاث مرات." } }
    - include: psalmody/hoos/second-lobsh
    - include: psalmody/hoos/first
    - include: psalmody/hoos/first-lobsh
    - include: feasts/holy-week/saturday/canticles/moses
    - include: feasts/holy-week/saturday/canticles/hannah
    - include: feasts/holy-week/saturday/canticles/habakkuk
    - include: feasts/holy-week/saturday/canticles/jonah
    - include: feasts/holy-week/saturday/canticles/hezekiah
    - include: feasts/holy-week/saturday/canticles/manasseh
    - include: feasts/holy-week/saturday/canticles/isaiah-1
    - include: feasts/holy-week/saturday/canticles/isaiah-2
    - include: feasts/holy-week/saturday/canticles/isaiah-3
    - include: feasts/holy-week/saturday/canticles/jeremiah
    - include: feasts/holy-week/saturday/canticles/baruch
    - include: feasts/holy-week/saturday/canticles/elijah
    - include: feasts/holy-week/saturday/canticles/david
    - include: feasts/holy-week/saturday/canticles/solomon
    - include: feasts/holy-week/saturday/canticles/daniel
    - include: feasts/holy-week/saturday/canticles/furnace
    - include: feasts/holy-week/saturday/canticles/azariah
    - include: psalmody/hoos/third
    - include: psalmody/hoos/aripsalin
    - include: psalmody/hoos/tenen
    - include: feasts/holy-week/saturday/canticles/deliverance
    - include: feasts/holy-week/saturday/canticles/mary
    - include: feasts/holy-week/saturday/canticles/zechariah
    - include: feasts/holy-week/saturday/canticles/simeon
    - include: feasts/holy-week/saturday/canticles/susanna
    - { rubric: { de: "Mit Kerzen und Zimbeln, in dreimaliger Prozession durch die Kirche zum Chor.", en: "With candles and cymbals, in procession three times round the church to the choir.", ar: "بالشموع والدفوف، وهم يطوفون الكنيسة ثلاث مرات ثم يدخلون الخورس." } }
    - include: psalmody/hoos/tenoueh

feasts/holy-week/saturday/matins:
  title: { de: "Karsamstag: Morgenweihrauch", ar: "رفع بخور باكر سبت الفرح", en: "Bright Saturday: Matins" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/day-3
  rows:
    - include: feasts/holy-week/saturday/matins/order

feasts/holy-week/saturday/matins/order:
  sets: matins
  rows:
    - include: common/have-mercy
    - include: common/lords-prayer
    - include: common/thanksgiving
    - include: psalmody/morning/greetings
    - include: common/psalm-51
    - include: common/litany-of-the-sick
    - include: psalmody/morning/true-light
    - include: psalmody/morning/virgin
    - include: psalmody/morning/angels
    - include: psalmody/morning/apostles
    - include: psalmody/morning/martyrs
    - include: psalmody/morning/saints
    - include: psalmody/morning/fathers
    - include: psalmody/theotokia/adam-conclusion
    - include: common/litany-of-the-departed
    - include: common/graciously-o-lord
    - include: feasts/holy-week/saturday/psali
    - { include: feasts/holy-week/saturday/madih, open: never }
    - include: psalmody/theotokia/saturday
    - include: common/litany-of-the-oblations
    - include: common/praise-of-the-angels
    - include: common/trisagion
    - include: common/lords-prayer
    - include: psalmody/doxologies-of-the-day
    - include: common/creed-introduction
    - include: feasts/holy-week/saturday/creed
    - include: common/o-god-have-mercy
    - { rubric: { de: "Die Diakone ziehen mit Kerzen und Kreuzen in Prozession und singen „Herr, erbarme dich“ im großen Ton.", en: "The deacons go in procession with candles and crosses, singing “Lord, have mercy” in the great tune.", ar: "يطوف الشمامسة بالشموع والصلبان وهم يرتلون «كيرياليسون» باللحن الكبير." } }
    - { slot: prophecy, office: matins }
    - { include: feasts/holy-week/saturday/matins/homily, open: never }
    - include: feasts/holy-week/saturday/half-and-half
    - include: feasts/holy-week/prayers/for-the-resurrection
    - { slot: pauline, office: matins }
    - include: feasts/holy-week/saturday/paralex
    - include: feasts/holy-week/saturday/trisagion
    - include: common/litany-of-the-gospel
    - include: feasts/holy-week/saturday/half-and-half
    - { slot: psalm, office: matins }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: matins }
    - { include: feasts/holy-week/saturday/matins/exposition, open: never }
    - include: feasts/holy-week/prayers/gospel-response
    - include: common/litany-of-peace
    - include: common/litany-of-the-fathers
    - include: common/litany-of-the-place
    - include: common/litany-of-nature
    - include: common/litany-of-the-assemblies
    - include: common/lords-prayer
    - include: common/absolutions
    - include: feasts/holy-week/saturday/concluding-hymn
    - include: feasts/holy-week/prayers/blessing

feasts/holy-week/saturday/matins/homily:
  title: { de: "Predigt des heiligen Athanasius (arabisch)", ar: "عظة للقديس أثناسيوس الرسولي", en: "Homily of St Athanasius (Arabic)" }
  source: 7tunes:Pascha/Saturday/First/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-athanasius/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-10 }
    - include: feasts/holy-week/prayers/homily-of-athanasius/conclusion

feasts/holy-week/saturday/matins/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Saturday/First/Exposition
  rows:
    - { speaker: priest, each: 1-7 }

feasts/holy-week/saturday/liturgy:
  title: { de: "Karsamstag: Liturgie", ar: "قداس سبت الفرح", en: "Bright Saturday: Liturgy" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/day-11
  rows:
    - include: feasts/holy-week/saturday/liturgy/order

feasts/holy-week/saturday/liturgy/order:
  sets: liturgy
  rows:
    - include: euchologion/offertory
    - include: feasts/holy-week/saturday/liturgy/word
    - { rubric: { de: "Versöhnungsgebet und Friedenskuss entfallen.", en: "There is no prayer of reconciliation and no kiss of peace.", ar: "لا تُقال صلاة الصلح ولا تكون قبلة." } }
    - include: feasts/holy-week/saturday/aspasmos
    - include: euchologion/shared/through-the-intercessions
    - { rubric: { de: "Der Priester kann auch die Gregoriusliturgie beten:", en: "The priest may pray the Liturgy of St Gregory instead:", ar: "للكاهن أن يصلي القداس الغريغوري:" } }
    - link: euchologion/gregory/anaphora
    - include: euchologion/basil/anaphora
    - include: euchologion/basil/litanies
    - include: euchologion/basil/commemoration
    - include: euchologion/shared/as-it-was
    - include: euchologion/basil/lead-us
    - include: euchologion/basil/fraction
    - include: common/lords-prayer
    - include: euchologion/basil/after-the-fraction
    - include: euchologion/shared/holies-for-the-holy
    - include: euchologion/basil/confession
    - include: euchologion/distribution/before-communion
    - include: euchologion/distribution/giving
    - { rubric: { de: "Während der Kommunion hört das Volk diese Lesungen, mit denen der Gottesdienst schließt:", en: "During communion the people hear these readings, which close the service:", ar: "أثناء التوزيع يسمع الشعب هذه القراءات، وبها تُختم الصلاة:" } }
    - link: feasts/holy-week/saturday/day-11
    - include: euchologion/distribution/thanksgiving
    - include: euchologion/distribution/laying-on-of-hands

feasts/holy-week/saturday/liturgy/word:
  title: { de: "Liturgie des Wortes", ar: "قداس الكلمة", en: "The Liturgy of the Word" }
  rows:
    - include: feasts/holy-week/prayers/we-worship-you
    - { include: common/papal-hymns, open: never, when: bishop }
    - include: feasts/holy-week/saturday/half-and-half
    - include: feasts/holy-week/prayers/for-the-resurrection
    - { slot: pauline, office: liturgy }
    - { slot: catholic, office: liturgy }
    - include: feasts/holy-week/saturday/acts-response
    - { slot: acts, office: liturgy }
    - include: feasts/holy-week/saturday/paralex
    - include: feasts/holy-week/saturday/trisagion
    - include: common/litany-of-the-gospel
    - include: feasts/holy-week/saturday/half-and-half
    - { slot: psalm, office: liturgy }
    - { include: common/psalm-trailer, when: bishop }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: liturgy }
    - include: feasts/holy-week/saturday/gospel-response
    - include: common/three-great-litanies
    - include: euchologion/word/in-the-wisdom
    - include: feasts/holy-week/saturday/creed

feasts/holy-week/saturday/day-11:
  title: { de: "Karsamstag: Lesungen zur Kommunion", ar: "قراءات توزيع سبت الفرح", en: "Bright Saturday: readings at communion" }
  day: -1
  sets: pascha
  rows:
    - { rubric: { de: "Während der Kommunion, anstelle von Psalm 150.", en: "During communion, in place of Psalm 150.", ar: "تُقرأ أثناء التوزيع عوضاً عن المزمور المائة والخمسين." } }
    - include: feasts/holy-week/saturday/my-god-my-god
    - { include: feasts/holy-week/saturday/my-god-my-god-longer, open: never }
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/saturday/concluding-hymn
    - include: feasts/holy-week/prayers/blessing
