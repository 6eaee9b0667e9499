# The responses that St Gregory shares with St Basil are taken from there.
unused:
  "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfOblations": duplicate
  "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/OneIsTheHolyFather": duplicate
  "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/PrayersAferFraction": duplicate

euchologion/gregory:
  title: { de: "Gregoriusliturgie", ar: "القداس الغريغوري", en: "The Liturgy of St Gregory" }
  sets: liturgy
  rows:
    - include: euchologion/offertory
    - include: euchologion/word
    - { rubric: { de: "Versöhnungsgebet und Friedenskuss entfallen heute.", en: "The prayer of reconciliation and the kiss of peace are left out today.", ar: "تُترك اليوم صلاة الصلح والقبلة." }, when: holy-week-liturgy }
    - { include: euchologion/gregory/reconciliation, open: not holy-week-liturgy }
    - include: common/aspasmos-adam
    - { include: euchologion/shared/great-greeting, open: never, when: not holy-week-liturgy }
    - { include: euchologion/gregory/kiss-of-peace, when: not holy-week-liturgy }
    - include: euchologion/shared/through-the-intercessions
    - include: euchologion/gregory/anaphora
    - include: euchologion/gregory/litanies
    - { rubric: { de: "Das Gedenken der Heiligen und der Entschlafenen entfällt am Gründonnerstag.", en: "The saints and the departed are not commemorated on Covenant Thursday.", ar: "يُترك المجمع والترحيم في خميس العهد." }, when: easter:-3 }
    - { include: euchologion/gregory/commemoration, open: not easter:-3 }
    - include: euchologion/gregory/for-you-are-god
    - include: euchologion/gregory/fraction
    - include: common/lords-prayer
    - { lacking: { de: "Die eigenen stillen Gebete der Gregoriusliturgie nach dem Vaterunser", en: "St Gregory's own silent prayers after the Lord's Prayer", ar: "الصلوات السرية الخاصة بالقداس الغريغوري بعد أبانا الذي" } }
    - { rubric: { de: "An ihrer Stelle stehen hier die Gebete der Basiliusliturgie.", en: "Those of St Basil stand here in their place.", ar: "ترد هنا مكانها صلوات القداس الباسيلي." } }
    - include: euchologion/basil/after-the-fraction
    - include: euchologion/shared/holies-for-the-holy
    - include: euchologion/gregory/confession
    - include: euchologion/distribution
