# The Vespers Praise takes the weekday before its own day: on Saturday evening, Saturday's.
psalmody/kiahk/vespers:
  title: { de: "Abendlobpreis im Kiahk", ar: "تسبحة عشية في كيهك", en: "Kiahk Vespers Praise" }
  sets: vespers-praise
  next: euchologion/vespers
  rows:
    - { rubric: { de: "Zuvor betet man aus der Agpeya die Neunte Stunde, das Abendgebet und das Nachtgebet, in den Klöstern auch das Vorhanggebet.", en: "None, Vespers and Compline are first prayed from the Agpeya, and in monasteries the Veil as well.", ar: "تُصلّى أولًا من الأجبية الساعة التاسعة والغروب والنوم، وفي الأديرة صلاة الستار أيضًا." } }
    - link: agpeya/none
    - link: agpeya/vespers
    - link: agpeya/compline
    - link: agpeya/veil
    - include: psalmody/ni-ethnos
    - include: psalmody/hoos/fourth
    - choose:
        - { include: psalmody/kiahk/sunday-evening, when: monday }
        - { include: psalmody/kiahk/monday, when: tuesday }
        - { include: psalmody/kiahk/tuesday, when: wednesday }
        - { include: psalmody/kiahk/wednesday, when: thursday }
        - { include: psalmody/kiahk/thursday, when: friday }
        - { include: psalmody/kiahk/friday, when: saturday }
        - { include: psalmody/kiahk/saturday-evening }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam-eve }
        - { include: psalmody/theotokia/watos-conclusion }

psalmody/kiahk/saturday-evening:
  title: { de: "Samstagabend: Psalien und Theotokie", ar: "مساء السبت: الإبصاليات والثيؤطوكية", en: "Saturday evening: psalies and Theotokia" }
  rows:
    - include: psalmody/kiahk/psalies/saturday
    - include: psalmody/psalies/saturday
    - include: psalmody/kiahk/madayeh/saturday-psali
    - { include: psalmody/kiahk/madayeh/saturday, open: never }
    - include: psalmody/theotokia/watos-introduction
    - include: psalmody/theotokia/saturday/part-1
    - include: psalmody/kiahk/greek/part-1
    - { include: psalmody/kiahk/linked/part-1, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-1, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-1, open: never }
    - { lacking: { de: "Die Erklärung des Papstes Markus zum 1. Teil", en: "Pope Mark's explanation of part 1", ar: "التفسير الأول للبابا مرقس" } }
    - include: psalmody/theotokia/saturday/part-2
    - include: psalmody/kiahk/greek/part-2
    - { include: psalmody/kiahk/linked/part-2, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-2, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-2, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-2, open: never }
    - include: psalmody/theotokia/saturday/part-3
    - include: psalmody/kiahk/greek/part-3
    - { include: psalmody/kiahk/linked/part-3, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-3, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-3, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-3, open: never }
    - include: psalmody/theotokia/saturday/part-4
    - include: psalmody/kiahk/greek/part-4
    - { include: psalmody/kiahk/linked/part-4, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-4, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-4, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-4, open: never }
    - include: psalmody/theotokia/saturday/part-5
    - include: psalmody/kiahk/greek/part-5
    - { include: psalmody/kiahk/linked/part-5, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-5, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-5, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-5, open: never }
    - include: psalmody/theotokia/saturday/part-6
    - include: psalmody/kiahk/greek/part-6
    - { include: psalmody/kiahk/linked/part-6, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-6, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-6, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-6, open: never }
    - include: psalmody/theotokia/saturday/part-7
    - include: psalmody/kiahk/greek/part-7
    - { include: psalmody/kiahk/linked/part-7, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-7, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-7, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-7, open: never }
    - include: psalmody/theotokia/saturday/part-8
    - include: psalmody/kiahk/greek/part-8
    - { include: psalmody/kiahk/linked/part-8, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-8, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-8, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-8, open: never }
    - include: psalmody/theotokia/saturday/part-9
    - include: psalmody/kiahk/greek/part-9
    - { include: psalmody/kiahk/linked/part-9, open: never }
    - { include: psalmody/kiahk/madayeh/abu-saad/part-9, open: never }
    - { include: psalmody/kiahk/madayeh/ghobrial/part-9, open: never }
    - { include: psalmody/kiahk/madayeh/pope-mark/part-9, open: never }
    - include: psalmody/theotokia/saturday/lobsh
    - include: psalmody/kiahk/expositions/introduction
    - choose:
        - { include: psalmody/kiahk/expositions/sunday-2, when: kiahk-week-2 }
        - { include: psalmody/kiahk/expositions/sunday-3, when: kiahk-week-3 }
        - { include: psalmody/kiahk/expositions/sunday-4, when: kiahk-week-4 }
        - { include: psalmody/kiahk/expositions/sunday-1 }

psalmody/kiahk/sunday-evening:
  title: { de: "Sonntagabend: Psali und Theotokie", ar: "مساء الأحد: الإبصالية والثيؤطوكية", en: "Sunday evening: psali and Theotokia" }
  rows:
    - include: psalmody/psalies/sunday-second
    - include: psalmody/theotokia/adam-introduction
    - include: psalmody/theotokia/sunday
