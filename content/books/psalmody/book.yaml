conditions:
  # From Easter to the end of Hatur. Every Sunday from 1 Bashans on is in the Holy Fifty or after it.
  tennav-day: holy-fifty or sunday and date:09-01..13-06 or sunday and date:01-01..03-30

psalmody:
  title: { de: "Psalmodie", ar: "الإبصلمودية", en: "Psalmody", cop: "Ϯⲯⲁⲗⲙⲱⲇⲓⲁ" }
  folder:
    - psalmody/vespers
    - psalmody/midnight
    - psalmody/morning
    - psalmody/hoos
    - psalmody/psalies
    - psalmody/theotokia
    - psalmody/doxologies
    - psalmody/kiahk
    - psalmody/lent

psalmody/vespers:
  title: { de: "Abendlobpreis", ar: "تسبحة عشية", en: "Vespers Praise" }
  sets: vespers-praise
  next: euchologion/vespers
  rows:
    - { link: psalmody/kiahk, when: "kiahk-season or tune:kiahk" }
    - { link: psalmody/lent, when: great-lent }
    - { rubric: { de: "Zuvor betet man aus der Agpeya die Neunte Stunde, das Abendgebet und das Nachtgebet, in den Klöstern auch das Vorhanggebet.", en: "None, Vespers and Compline are first prayed from the Agpeya, and in monasteries the Veil as well.", ar: "تُصلّى أولًا من الأجبية الساعة التاسعة والغروب والنوم، وفي الأديرة صلاة الستار أيضًا." } }
    - link: agpeya/none
    - link: agpeya/vespers
    - link: agpeya/compline
    - link: agpeya/veil
    - include: psalmody/ni-ethnos
    - include: psalmody/hoos/fourth
    - include: psalmody/psali-of-the-eve
    - include: psalmody/theotokia-of-the-eve

psalmody/midnight:
  title: { de: "Mitternachtslobpreis", ar: "تسبحة نصف الليل", en: "Midnight Praise" }
  sets: midnight
  next: psalmody/morning
  rows:
    - { link: psalmody/kiahk, when: "kiahk-season or tune:kiahk" }
    - { link: psalmody/lent, when: great-lent }
    - { rubric: { de: "Zuvor betet man die drei Nachtwachen des Mitternachtsgebets.", en: "The three watches of the Midnight Prayer are prayed first.", ar: "تُصلّى أولًا الخدمات الثلاث من صلاة نصف الليل." } }
    - link: agpeya/midnight
    - include: psalmody/ten-theno
    - { include: psalmody/tennav, when: tennav-day }
    - include: psalmody/hoos/first
    - include: psalmody/hoos/first-lobsh
    - { rubric: { de: "Außer am Sonntag folgen hier das Evangelium und die Teile 7 bis 9 der Sonntagstheotokie.", en: "Except on Sunday, the Gospel and parts 7 to 9 of the Sunday Theotokia follow here.", ar: "في غير يوم الأحد يقال هنا إنجيل ثيؤطوكية الأحد وقطعها من السابعة إلى التاسعة." }, when: not sunday }
    - { include: psalmody/theotokia/sunday/gospel, when: not sunday }
    - { include: psalmody/theotokia/sunday/part-7, when: not sunday }
    - { include: psalmody/theotokia/sunday/part-8, when: not sunday }
    - { include: psalmody/theotokia/sunday/part-9, when: not sunday }
    - include: psalmody/hoos/second
    - include: psalmody/hoos/second-lobsh
    - include: psalmody/hoos/third
    - include: psalmody/hoos/aripsalin
    - { include: psalmody/hoos/tenen, open: "tune:kiahk" }
    - include: psalmody/hoos/tenoueh
    - include: psalmody/commemoration
    - include: psalmody/doxologies-of-the-day
    - include: psalmody/hoos/fourth
    - include: psalmody/psali-of-the-day
    - include: psalmody/theotokia-of-the-day
    - include: common/creed-introduction
    - include: common/creed
    - include: psalmody/conclusion
    - include: common/holy-holy-holy
    - include: common/lords-prayer
    - { rubric: { de: "Endet die Feier hier, entlässt der Priester das Volk mit dem Segen.", en: "If the service ends here, the priest dismisses the people with the blessing.", ar: "إذا انتهت الصلاة هنا يصرف الكاهن الشعب بالبركة." } }
    - { include: common/concluding-hymn, open: never }
    - { include: common/short-blessing, open: never }

psalmody/morning:
  title: { de: "Morgenlobpreis", ar: "تسبحة باكر", en: "Morning Praise" }
  next: euchologion/matins
  rows:
    - { rubric: { de: "Zuvor betet man das Morgengebet aus der Agpeya.", en: "Prime is first prayed from the Agpeya.", ar: "تُصلّى أولًا صلاة باكر من الأجبية." } }
    - link: agpeya/prime
    - include: psalmody/morning/greetings
    - include: psalmody/morning/true-light
    - include: psalmody/morning/virgin
    - include: psalmody/morning/angels
    - include: psalmody/morning/apostles
    - include: psalmody/morning/martyrs
    - include: psalmody/morning/saints
    - include: psalmody/morning/fathers
    - include: psalmody/theotokia/adam-conclusion

psalmody/hoos:
  title: { de: "Die vier Hos", ar: "الهوسات الأربعة", en: "The four Hoos" }
  hymn: true
  folder:
    - psalmody/hoos/first
    - psalmody/hoos/first-lobsh
    - psalmody/hoos/second
    - psalmody/hoos/second-lobsh
    - psalmody/hoos/third
    - psalmody/hoos/aripsalin
    - psalmody/hoos/tenen
    - psalmody/hoos/tenoueh
    - psalmody/hoos/fourth
