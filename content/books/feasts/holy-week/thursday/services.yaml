# Covenant Thursday: the morning incense, the washing of the feet and the Liturgy.
feasts/holy-week/thursday/day-1/incense:
  title: { de: "Morgenweihrauch des Gründonnerstags", ar: "رفع بخور باكر خميس العهد", en: "Morning incense of Covenant Thursday" }
  sets: matins
  rows:
    - include: feasts/holy-week/prayers/blessed-are-you
    - include: common/have-mercy
    - include: common/lords-prayer
    - include: common/thanksgiving
    - include: common/verses-of-the-cymbals
    - include: common/psalm-51
    - include: common/litany-of-the-sick
    - include: common/litany-of-the-oblations
    - { rubric: { de: "Der Priester geht räuchernd durch die Kirche, ohne die Ikonen zu küssen.", en: "The priest censes the church without kissing the icons.", ar: "يطوف الكاهن الكنيسة بالبخور دون تقبيل الأيقونات." } }
    - include: common/praise-of-the-angels
    - include: common/trisagion
    - include: common/lords-prayer
    - include: psalmody/doxologies-of-the-day
    - include: common/creed-introduction
    - include: feasts/holy-week/thursday/creed
    - include: common/o-god-have-mercy
    - include: feasts/holy-week/prayers/he-who-offered-himself
    - include: feasts/holy-week/prayers/blessed-are-you
    - { slot: acts, office: day-1 }
    - include: feasts/holy-week/thursday/judas
    - include: feasts/holy-week/thursday/trisagion
    - include: common/litany-of-the-gospel

feasts/holy-week/thursday/laqqan:
  title: { de: "Gründonnerstag: Fußwaschung (Laqqan)", ar: "لقان خميس العهد", en: "Covenant Thursday: washing of the feet (laqqan)" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/liturgy
  rows:
    - { rubric: { de: "Priester und Diakone ziehen zum Wasserbecken.", en: "The priests and deacons go in procession to the basin.", ar: "يتوجه الكهنة والشمامسة إلى اللقان." } }
    - include: feasts/holy-week/prayers/blessed-are-you
    - include: common/have-mercy
    - include: common/lords-prayer
    - include: common/thanksgiving
    - include: common/verses-of-the-cymbals
    - include: common/psalm-51
    - { slot: prophecy, office: laqqan }
    - { include: feasts/holy-week/thursday/laqqan/homily, open: never }
    - include: feasts/holy-week/prayers/we-worship-you
    - { slot: pauline, office: laqqan }
    - include: feasts/holy-week/thursday/trisagion
    - include: common/litany-of-the-gospel
    - { slot: psalm, office: laqqan }
    - include: common/before-the-gospel
    - { slot: gospel, office: laqqan }
    - include: common/o-god-have-mercy
    - { rubric: { de: "„Herr, erbarme dich“ wird hier zwölfmal gesungen.", en: "“Lord, have mercy” is sung twelve times here.", ar: "يُرتَّل «كيرياليسون» هنا اثنتي عشرة مرة." } }
    - include: feasts/holy-week/thursday/laqqan/gospel-response
    - include: common/litany-of-the-sick
    - include: common/litany-of-the-travellers
    - include: common/litany-of-nature
    - include: euchologion/gregory/litany-of-the-rulers
    - include: common/litany-of-the-departed
    - include: common/litany-of-the-oblations
    - include: feasts/holy-week/thursday/laqqan/litany-of-the-catechumens
    - include: feasts/holy-week/thursday/laqqan/litanies
    - include: common/three-great-litanies
    - { choose: [{ include: feasts/holy-week/thursday/creed }, { include: common/creed }] }
    - include: euchologion/shared/through-the-intercessions
    - include: feasts/holy-week/thursday/laqqan/anaphora
    - include: feasts/holy-week/thursday/laqqan/sanctification
    - include: common/lords-prayer
    - include: feasts/holy-week/thursday/laqqan/inclination
    - { rubric: { de: "Der Priester umgürtet sich mit einem Tuch und wäscht dem Volk die Füße. Währenddessen wird Psalm 150 gesungen.", en: "The priest girds himself with a towel and washes the people's feet, while Psalm 150 is sung.", ar: "يتّزر الكاهن بمنشفة ويغسل أرجل الشعب، ويُرتَّل أثناء ذلك المزمور المائة والخمسون." } }
    - include: common/psalm-150
    - { lacking: { de: "das Dankgebet nach der Fußwaschung", en: "the thanksgiving after the washing of the feet", ar: "صلاة الشكر بعد اللقان" } }

feasts/holy-week/thursday/laqqan/homily:
  title: { de: "Predigt des heiligen Schenuda (arabisch)", ar: "عظة للقديس الأنبا شنودة رئيس المتوحدين", en: "Homily of St Shenouda (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-shenouda/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-4 }
    - include: feasts/holy-week/prayers/homily-of-shenouda/conclusion

feasts/holy-week/thursday/liturgy:
  title: { de: "Gründonnerstag: Liturgie", ar: "قداس خميس العهد", en: "Covenant Thursday: Liturgy" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/day-11
  rows:
    - include: feasts/holy-week/thursday/liturgy/order

feasts/holy-week/thursday/liturgy/order:
  sets: liturgy
  rows:
    - include: euchologion/offertory
    - include: feasts/holy-week/thursday/liturgy/word
    - { rubric: { de: "Versöhnungsgebet und Friedenskuss entfallen.", en: "There is no prayer of reconciliation and no kiss of peace.", ar: "لا تُقال صلاة الصلح ولا تكون قبلة." } }
    - include: common/aspasmos-adam/covenant-thursday
    - include: euchologion/shared/through-the-intercessions
    - { rubric: { de: "Der Priester kann auch die Gregoriusliturgie beten:", en: "The priest may pray the Liturgy of St Gregory instead:", ar: "للكاهن أن يصلي القداس الغريغوري:" } }
    - link: euchologion/gregory/anaphora
    - include: euchologion/basil/anaphora
    - include: euchologion/basil/litanies
    - { rubric: { de: "Das Gedenken der Heiligen und der Entschlafenen entfällt.", en: "The saints and the departed are not commemorated.", ar: "لا يُقال المجمع ولا الترحيم." } }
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
    - link: feasts/holy-week/thursday/day-11
    - include: euchologion/distribution/thanksgiving
    - include: euchologion/distribution/laying-on-of-hands

feasts/holy-week/thursday/liturgy/word:
  title: { de: "Liturgie des Wortes", ar: "قداس الكلمة", en: "The Liturgy of the Word" }
  rows:
    - include: feasts/holy-week/prayers/we-worship-you
    - { include: common/papal-hymns, open: never, when: bishop }
    - { slot: pauline, office: liturgy }
    - { rubric: { de: "Die Lesungen aus den katholischen Briefen, der Apostelgeschichte und dem Synaxarium entfallen.", en: "The Catholic epistle, the Acts and the Synaxarium are not read.", ar: "لا يُقرأ الكاثوليكون ولا الإبركسيس ولا السنكسار." } }
    - include: feasts/holy-week/thursday/mystical-supper
    - include: feasts/holy-week/thursday/trisagion
    - include: common/litany-of-the-gospel
    - { slot: psalm, office: liturgy }
    - { include: common/psalm-trailer, when: bishop }
    - include: common/before-the-gospel
    - { slot: gospel, office: liturgy }
    - include: common/liturgy-gospel-response
    - include: common/three-great-litanies
    - include: euchologion/word/in-the-wisdom
    - { choose: [{ include: feasts/holy-week/thursday/creed }, { include: common/creed }] }
