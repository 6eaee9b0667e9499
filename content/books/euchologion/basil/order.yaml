euchologion/basil:
  title: { de: "Basiliusliturgie", ar: "القداس الباسيلي", en: "The Liturgy of St Basil" }
  sets: liturgy
  rows:
    - include: euchologion/offertory
    - include: euchologion/word
    - { rubric: { de: "Versöhnungsgebet und Friedenskuss entfallen heute.", en: "The prayer of reconciliation and the kiss of peace are left out today.", ar: "تُترك اليوم صلاة الصلح والقبلة." }, when: holy-week-liturgy }
    - { include: euchologion/basil/reconciliation, open: not holy-week-liturgy }
    - include: common/aspasmos-adam
    - { include: euchologion/shared/great-greeting, open: never, when: not holy-week-liturgy }
    - { include: euchologion/shared/kiss-of-peace, when: not holy-week-liturgy }
    - include: euchologion/shared/through-the-intercessions
    - include: euchologion/basil/anaphora
    - include: euchologion/basil/litanies
    - { rubric: { de: "Das Gedenken der Heiligen und der Entschlafenen entfällt am Gründonnerstag.", en: "The saints and the departed are not commemorated on Covenant Thursday.", ar: "يُترك المجمع والترحيم في خميس العهد." }, when: easter:-3 }
    - { include: euchologion/basil/commemoration, open: not easter:-3 }
    - include: euchologion/shared/as-it-was
    - include: euchologion/basil/lead-us
    - include: euchologion/basil/fraction
    - include: common/lords-prayer
    - include: euchologion/basil/after-the-fraction
    - include: euchologion/shared/holies-for-the-holy
    - include: euchologion/basil/confession
    - include: euchologion/distribution
