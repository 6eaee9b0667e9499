# The Vespers Praise takes the weekday before its own day: on Saturday evening, Saturday's.
psalmody/lent/vespers:
  title: { de: "Abendlobpreis in der Großen Fastenzeit", ar: "تسبحة عشية في الصوم الكبير", en: "Lenten Vespers Praise" }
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
        - { include: psalmody/lent/psalies/adam, when: adam-eve }
        - { include: psalmody/lent/psalies/watos }
    - include: psalmody/psali-of-the-eve
    - choose:
        - { include: psalmody/theotokia/adam-introduction, when: adam-eve }
        - { include: psalmody/theotokia/watos-introduction }
    - choose:
        - { include: psalmody/theotokia/sunday, when: monday }
        - { include: psalmody/theotokia/monday, when: tuesday }
        - { include: psalmody/theotokia/tuesday, when: wednesday }
        - { include: psalmody/theotokia/wednesday, when: thursday }
        - { include: psalmody/theotokia/thursday, when: friday }
        - { include: psalmody/theotokia/friday, when: saturday }
        - { include: psalmody/lent/saturday-theotokia }
    - { include: psalmody/lent/exposition-of-the-week, when: "easter:-49..-13 and sunday or easter:-49..-13 and monday" }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam-eve }
        - { include: psalmody/theotokia/watos-conclusion }

psalmody/lent/saturday-theotokia:
  title: { de: "Samstagstheotokie mit den Fastenmadayeh", ar: "ثيؤطوكية السبت مع مدائح الصوم", en: "Saturday Theotokia with the Lenten madayeh" }
  rows:
    - include: psalmody/theotokia/saturday/part-1
    - include: psalmody/lent/madayeh/part-1
    - include: psalmody/theotokia/saturday/part-2
    - include: psalmody/lent/madayeh/part-2
    - include: psalmody/theotokia/saturday/part-3
    - include: psalmody/lent/madayeh/part-3
    - include: psalmody/theotokia/saturday/part-4
    - include: psalmody/lent/madayeh/part-4
    - include: psalmody/theotokia/saturday/part-5
    - include: psalmody/lent/madayeh/part-5
    - include: psalmody/theotokia/saturday/part-6
    - include: psalmody/lent/madayeh/part-6
    - include: psalmody/theotokia/saturday/part-7
    - include: psalmody/lent/madayeh/part-7
    - include: psalmody/theotokia/saturday/part-8
    - include: psalmody/lent/madayeh/part-8
    - include: psalmody/theotokia/saturday/part-9
    - include: psalmody/lent/madayeh/part-9
    - include: psalmody/theotokia/saturday/lobsh

# A Sunday's exposition is read in Watos on its eve, and in Adam on its own evening.
psalmody/lent/exposition-of-the-week:
  rows:
    - choose:
        - { include: psalmody/lent/expositions/introduction, when: adam-eve }
        - { include: psalmody/kiahk/expositions/introduction }
    - choose:
        - { include: psalmody/lent/expositions/sunday-1, when: "easter:-49..-48" }
        - { include: psalmody/lent/expositions/sunday-2, when: "easter:-42..-41" }
        - { include: psalmody/lent/expositions/sunday-3, when: "easter:-35..-34" }
        - { include: psalmody/lent/expositions/sunday-4, when: "easter:-28..-27" }
        - { include: psalmody/lent/expositions/sunday-5, when: "easter:-21..-20" }
        - { include: psalmody/lent/expositions/sunday-6 }

psalmody/lent/midnight:
  title: { de: "Mitternachtslobpreis in der Großen Fastenzeit", ar: "تسبحة نصف الليل في الصوم الكبير", en: "Lenten Midnight Praise" }
  sets: midnight
  next: psalmody/morning
  rows:
    - { rubric: { de: "Zuvor betet man die drei Nachtwachen des Mitternachtsgebets.", en: "The three watches of the Midnight Prayer are prayed first.", ar: "تُصلّى أولًا الخدمات الثلاث من صلاة نصف الليل." } }
    - link: agpeya/midnight
    - include: psalmody/ten-theno
    - include: psalmody/lent/ode
    - include: psalmody/lent/psalies/first-hoos
    - include: psalmody/hoos/first
    - include: psalmody/hoos/first-lobsh
    - { rubric: { de: "Außer am Sonntag folgen hier das Evangelium und die Teile 7 bis 9 der Sonntagstheotokie.", en: "Except on Sunday, the Gospel and parts 7 to 9 of the Sunday Theotokia follow here.", ar: "في غير يوم الأحد يقال هنا إنجيل ثيؤطوكية الأحد وقطعها من السابعة إلى التاسعة." }, when: not sunday }
    - { include: psalmody/lent/sunday-parts-7-to-9, when: not sunday }
    - include: psalmody/lent/psalies/second-hoos
    - include: psalmody/hoos/second
    - include: psalmody/hoos/second-lobsh
    - include: psalmody/lent/psalies/third-hoos
    - include: psalmody/hoos/third
    - include: psalmody/hoos/aripsalin
    - include: psalmody/hoos/tenoueh
    - include: psalmody/lent/psalies/commemoration
    - include: psalmody/commemoration
    - include: psalmody/lent/psalies/doxologies
    - include: psalmody/doxologies-of-the-day
    - include: psalmody/lent/psalies/fourth-hoos
    - include: psalmody/hoos/fourth
    - { include: psalmody/lent/psalies/sunday, when: sunday, open: never }
    - choose:
        - { include: psalmody/lent/psalies/adam, when: adam }
        - { include: psalmody/lent/psalies/watos }
    - include: psalmody/psali-of-the-day
    - choose:
        - { include: psalmody/theotokia/adam-introduction, when: adam }
        - { include: psalmody/theotokia/watos-introduction }
    - choose:
        - { include: psalmody/theotokia/monday, when: monday }
        - { include: psalmody/theotokia/tuesday, when: tuesday }
        - { include: psalmody/theotokia/wednesday, when: wednesday }
        - { include: psalmody/theotokia/thursday, when: thursday }
        - { include: psalmody/theotokia/friday, when: friday }
        - { include: psalmody/theotokia/saturday, when: saturday }
        - { include: psalmody/lent/sunday-theotokia }
    - choose:
        - { include: psalmody/theotokia/difnar-adam, when: adam }
        - { include: psalmody/theotokia/difnar-watos }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam }
        - { include: psalmody/theotokia/watos-conclusion }
    - include: common/creed-introduction
    - include: common/creed
    - include: psalmody/conclusion
    - include: common/holy-holy-holy
    - include: common/lords-prayer
    - { rubric: { de: "Endet die Feier hier, entlässt der Priester das Volk mit dem Segen.", en: "If the service ends here, the priest dismisses the people with the blessing.", ar: "إذا انتهت الصلاة هنا يصرف الكاهن الشعب بالبركة." } }
    - { include: common/concluding-hymn, open: never }
    - { include: common/short-blessing, open: never }

psalmody/lent/sunday-theotokia:
  title: { de: "Sonntagstheotokie mit der Fastenpsali", ar: "ثيؤطوكية الأحد مع إبصالية الصوم", en: "Sunday Theotokia with the Lenten psali" }
  rows:
    - include: psalmody/theotokia/sunday/part-1
    - include: psalmody/theotokia/sunday/part-2
    - include: psalmody/theotokia/sunday/part-3
    - include: psalmody/theotokia/sunday/part-4
    - include: psalmody/theotokia/sunday/part-5
    - include: psalmody/theotokia/sunday/part-6
    - include: psalmody/lent/sunday-parts-7-to-9
    - include: psalmody/theotokia/sunday/part-10
    - include: psalmody/theotokia/sunday/part-11
    - include: psalmody/theotokia/sunday/part-12
    - include: psalmody/theotokia/sunday/part-13
    - include: psalmody/theotokia/sunday/part-14
    - include: psalmody/theotokia/sunday/part-15

psalmody/lent/sunday-parts-7-to-9:
  rows:
    - include: psalmody/theotokia/sunday/gospel
    - include: psalmody/theotokia/sunday/part-7
    - include: psalmody/lent/psalies/sunday-part-8
    - include: psalmody/theotokia/sunday/part-8
    - include: psalmody/theotokia/sunday/part-9
