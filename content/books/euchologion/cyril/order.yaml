# No source has St Cyril's anaphora in Coptic or Arabic. The rows with German alone are our
# translation of the Greek Liturgy of St Mark, from the English of the Ante-Nicene Fathers,
# volume 7 (1886). What the Greek rite has besides the Coptic order starts collapsed.

euchologion/cyril:
  title: { de: "Kyrillusliturgie", ar: "القداس الكيرلسي", en: "The Liturgy of St Cyril" }
  sets: liturgy
  rows:
    - include: euchologion/offertory
    - include: euchologion/word
    - { rubric: { de: "Versöhnungsgebet und Friedenskuss entfallen heute.", en: "The prayer of reconciliation and the kiss of peace are left out today.", ar: "تُترك اليوم صلاة الصلح والقبلة." }, when: holy-week-liturgy }
    - { include: euchologion/cyril/reconciliation, open: not holy-week-liturgy }
    - include: common/aspasmos-adam
    - { include: euchologion/shared/great-greeting, open: never, when: not holy-week-liturgy }
    - { include: euchologion/shared/kiss-of-peace, when: not holy-week-liturgy }
    - { include: euchologion/cyril/oblation, open: never }
    - include: euchologion/shared/through-the-intercessions
    - include: euchologion/cyril/anaphora
    - include: euchologion/cyril/fraction
    - include: common/lords-prayer
    - include: euchologion/cyril/after-the-lords-prayer
    - { include: euchologion/cyril/communion, open: never }
    - include: euchologion/shared/saved-indeed
    - include: euchologion/shared/holies-for-the-holy
    - include: euchologion/basil/confession
    - { include: euchologion/cyril/thanksgiving, open: never }
    - include: euchologion/distribution

euchologion/cyril/from-st-mark:
  rows:
    - { rubric: { de: "Die Gebete, die hier nur auf Deutsch stehen, sind aus der griechischen Markusliturgie übersetzt (nach einer englischen Ausgabe von 1886), auf der die Kyrillusliturgie beruht. Wortlaut und Reihenfolge weichen von ihr ab. Der koptische und der arabische Text fehlen in dieser Ausgabe.", en: "The prayers given here in German alone are translated from the Greek Liturgy of St Mark (by way of an English edition of 1886), on which St Cyril's rests. Their wording and order differ from his. The Coptic and the Arabic are missing from this edition.", ar: "الصلوات الواردة هنا بالألمانية وحدها مترجمة من قداس القديس مرقس اليوناني (عن طبعة إنجليزية سنة ١٨٨٦)، وهو أصل القداس الكيرلسي، وتختلف عنه في اللفظ والترتيب. أما النصان القبطي والعربي فغير موجودين في هذه الطبعة." } }

euchologion/cyril/through-whom:
  rows:
    - { speaker: priest, de: "Durch ihn und mit ihm sei dir die Herrlichkeit und die Macht, mit deinem allheiligen, guten und lebenspendenden Geist." }
