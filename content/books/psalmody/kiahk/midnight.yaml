psalmody/kiahk/midnight:
  title: { de: "Mitternachtslobpreis im Kiahk (Sieben und Vier)", ar: "تسبحة نصف الليل في كيهك (سبعة وأربعة)", en: "Kiahk Midnight Praise (seven and four)" }
  sets: midnight
  next: psalmody/morning
  rows:
    - { rubric: { de: "Zuvor betet man die drei Nachtwachen des Mitternachtsgebets.", en: "The three watches of the Midnight Prayer are prayed first.", ar: "تُصلّى أولًا الخدمات الثلاث من صلاة نصف الليل." } }
    - link: agpeya/midnight
    - include: psalmody/ten-theno
    - include: psalmody/kiahk/ode
    - include: psalmody/kiahk/madayeh/holy-god
    - include: psalmody/kiahk/psalies/first-hoos
    - include: psalmody/hoos/first
    - include: psalmody/hoos/first-lobsh
    - include: psalmody/kiahk/madayeh/first-hoos
    - include: psalmody/kiahk/expositions/first-hoos
    - { rubric: { de: "In der Nachtwache „Sieben und Vier“ singt man hier die Theotokien von Montag und Dienstag.", en: "In the vigil of “seven and four”, the Theotokias of Monday and Tuesday are sung here.", ar: "في سهرة «سبعة وأربعة» تقال هنا ثيؤطوكيتا الاثنين والثلاثاء." }, when: sunday }
    - { include: psalmody/kiahk/monday, when: sunday, open: never }
    - { include: psalmody/kiahk/tuesday, when: sunday, open: never }
    - { rubric: { de: "Außer am Sonntag folgen hier das Evangelium und die Teile 7 bis 9 der Sonntagstheotokie.", en: "Except on Sunday, the Gospel and parts 7 to 9 of the Sunday Theotokia follow here.", ar: "في غير يوم الأحد يقال هنا إنجيل ثيؤطوكية الأحد وقطعها من السابعة إلى التاسعة." }, when: not sunday }
    - { include: psalmody/kiahk/sunday/parts-7-to-9, when: not sunday }
    - include: psalmody/kiahk/psalies/second-hoos
    - include: psalmody/hoos/second
    - include: psalmody/hoos/second-lobsh
    - include: psalmody/kiahk/madayeh/second-hoos
    - include: psalmody/kiahk/expositions/second-hoos
    - { rubric: { de: "In der Nachtwache „Sieben und Vier“ singt man hier die Theotokien von Mittwoch und Donnerstag.", en: "In the vigil of “seven and four”, the Theotokias of Wednesday and Thursday are sung here.", ar: "في سهرة «سبعة وأربعة» تقال هنا ثيؤطوكيتا الأربعاء والخميس." }, when: sunday }
    - { include: psalmody/kiahk/wednesday, when: sunday, open: never }
    - { include: psalmody/kiahk/thursday, when: sunday, open: never }
    - include: psalmody/kiahk/psalies/third-hoos
    - include: psalmody/kiahk/madayeh/third-hoos
    - { include: psalmody/kiahk/madayeh/wednesday, open: never }
    - { include: psalmody/kiahk/madayeh/thursday, open: never }
    - { include: psalmody/kiahk/madayeh/trinity, open: never }
    - include: psalmody/hoos/third
    - include: psalmody/hoos/aripsalin
    - include: psalmody/kiahk/madayeh/three-youths
    - include: psalmody/hoos/tenen
    - include: psalmody/hoos/tenoueh
    - include: psalmody/kiahk/expositions/third-hoos
    - include: psalmody/commemoration
    - include: hymns/madayeh/saints/anthony
    - { include: hymns/madayeh/saints/maximus-and-dometius, open: never }
    - { include: hymns/madayeh/saints/moses, open: never }
    - { include: hymns/madayeh/saints/samuel, open: st-samuel }
    - include: psalmody/doxologies-of-the-day
    - include: psalmody/kiahk/expositions/commemoration
    - { rubric: { de: "In der Nachtwache „Sieben und Vier“ singt man hier die Theotokien von Freitag und Samstag.", en: "In the vigil of “seven and four”, the Theotokias of Friday and Saturday are sung here.", ar: "في سهرة «سبعة وأربعة» تقال هنا ثيؤطوكيتا الجمعة والسبت." }, when: sunday }
    - { include: psalmody/kiahk/friday, when: sunday, open: never }
    - { include: psalmody/kiahk/saturday, when: sunday, open: never }
    - include: psalmody/hoos/fourth
    - include: psalmody/kiahk/expositions/fourth-hoos
    - choose:
        - { include: psalmody/kiahk/monday, when: monday }
        - { include: psalmody/kiahk/tuesday, when: tuesday }
        - { include: psalmody/kiahk/wednesday, when: wednesday }
        - { include: psalmody/kiahk/thursday, when: thursday }
        - { include: psalmody/kiahk/friday, when: friday }
        - { include: psalmody/kiahk/saturday, when: saturday }
        - { include: psalmody/kiahk/sunday }
    - choose:
        - { include: psalmody/theotokia/difnar-adam, when: adam }
        - { include: psalmody/theotokia/difnar-watos }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam }
        - { include: psalmody/theotokia/watos-conclusion }
    - { include: psalmody/kiahk/madayeh/your-mercies, when: sunday }
    - { include: psalmody/kiahk/expositions/nek-nai, when: sunday, open: never }
    - include: psalmody/kiahk/conclusion
    - include: common/creed-introduction
    - include: common/creed
    - include: psalmody/conclusion
    - include: common/holy-holy-holy
    - include: common/lords-prayer
    - { rubric: { de: "Endet die Feier hier, entlässt der Priester das Volk mit dem Segen.", en: "If the service ends here, the priest dismisses the people with the blessing.", ar: "إذا انتهت الصلاة هنا يصرف الكاهن الشعب بالبركة." } }
    - { include: common/concluding-hymn, open: never }
    - { include: common/short-blessing, open: never }

psalmody/kiahk/monday:
  title: { de: "Montag: Psali, Madih und Theotokie", ar: "الاثنين: الإبصالية والمديح والثيؤطوكية", en: "Monday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/monday
    - include: psalmody/kiahk/madayeh/monday
    - include: psalmody/theotokia/adam-introduction
    - include: psalmody/theotokia/monday

psalmody/kiahk/tuesday:
  title: { de: "Dienstag: Psali, Madih und Theotokie", ar: "الثلاثاء: الإبصالية والمديح والثيؤطوكية", en: "Tuesday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/tuesday
    - include: psalmody/kiahk/madayeh/tuesday
    - include: psalmody/theotokia/adam-introduction
    - include: psalmody/theotokia/tuesday

psalmody/kiahk/wednesday:
  title: { de: "Mittwoch: Psali, Madih und Theotokie", ar: "الأربعاء: الإبصالية والمديح والثيؤطوكية", en: "Wednesday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/wednesday
    - include: psalmody/kiahk/madayeh/wednesday
    - include: psalmody/theotokia/watos-introduction
    - include: psalmody/theotokia/wednesday

psalmody/kiahk/thursday:
  title: { de: "Donnerstag: Psali, Madih und Theotokie", ar: "الخميس: الإبصالية والمديح والثيؤطوكية", en: "Thursday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/thursday
    - include: psalmody/kiahk/madayeh/thursday
    - include: psalmody/theotokia/watos-introduction
    - include: psalmody/theotokia/thursday

psalmody/kiahk/friday:
  title: { de: "Freitag: Psali, Madih und Theotokie", ar: "الجمعة: الإبصالية والمديح والثيؤطوكية", en: "Friday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/friday
    - include: psalmody/kiahk/madayeh/friday
    - include: psalmody/theotokia/watos-introduction
    - include: psalmody/theotokia/friday

psalmody/kiahk/saturday:
  title: { de: "Samstag: Psali, Madih und Theotokie", ar: "السبت: الإبصالية والمديح والثيؤطوكية", en: "Saturday: psali, madih and Theotokia" }
  rows:
    - include: psalmody/psalies/saturday
    - include: psalmody/kiahk/madayeh/saturday
    - include: psalmody/theotokia/watos-introduction
    - include: psalmody/theotokia/saturday

psalmody/kiahk/sunday:
  title: { de: "Sonntag: Psali, Madayeh und Theotokie", ar: "الأحد: الإبصالية والمدائح والثيؤطوكية", en: "Sunday: psali, madayeh and Theotokia" }
  rows:
    - include: psalmody/kiahk/madayeh/sunday-psali
    - include: psalmody/psalies/sunday-second
    - include: psalmody/kiahk/madayeh/sunday-theotokia
    - include: psalmody/theotokia/adam-introduction
    - include: psalmody/theotokia/sunday/part-1
    - include: psalmody/kiahk/madayeh/sunday-part-1
    - include: psalmody/kiahk/sunday/gospel-1
    - include: psalmody/theotokia/sunday/part-2
    - include: psalmody/kiahk/madayeh/sunday-part-2
    - include: psalmody/kiahk/sunday/gospel-2
    - include: psalmody/theotokia/sunday/part-3
    - include: psalmody/kiahk/madayeh/sunday-part-3
    - include: psalmody/kiahk/sunday/gospel-3
    - include: psalmody/theotokia/sunday/part-4
    - include: psalmody/kiahk/madayeh/sunday-part-4
    - include: psalmody/kiahk/sunday/gospel-4
    - include: psalmody/theotokia/sunday/part-5
    - include: psalmody/kiahk/madayeh/sunday-part-5
    - include: psalmody/kiahk/sunday/gospel-5
    - include: psalmody/theotokia/sunday/part-6
    - include: psalmody/kiahk/madayeh/sunday-part-6
    - { include: psalmody/kiahk/expositions/first-semouti, open: never }
    - include: psalmody/kiahk/sunday/parts-7-to-9
    - { include: psalmody/kiahk/psalies/sunday-part-10, open: never }
    - include: psalmody/kiahk/madayeh/i-praise-the-virgin
    - include: psalmody/theotokia/sunday/part-10
    - include: psalmody/theotokia/sunday/part-11
    - include: psalmody/theotokia/sunday/part-12
    - include: psalmody/theotokia/sunday/part-13
    - include: psalmody/theotokia/sunday/part-14
    - include: psalmody/theotokia/sunday/part-15
    - { include: psalmody/theotokia/resurrection-parts, when: resurrection-theotokia }
    - include: psalmody/kiahk/expositions/labourers

psalmody/kiahk/sunday/parts-7-to-9:
  rows:
    - include: psalmody/theotokia/sunday/gospel
    - include: psalmody/theotokia/sunday/part-7
    - include: psalmody/kiahk/madayeh/sunday-part-7
    - { include: psalmody/kiahk/expositions/second-semouti, open: never }
    - include: psalmody/theotokia/sunday/part-8
    - include: psalmody/kiahk/expositions/sunday-part-8
    - include: psalmody/kiahk/madayeh/shere-ne-maria
    - { include: psalmody/kiahk/madayeh/rashi-o-maria, open: never }
    - { include: psalmody/kiahk/madayeh/o-mary, open: never }
    - { include: psalmody/kiahk/madayeh/daughter-of-david, open: never }
    - include: psalmody/theotokia/sunday/part-9
    - include: psalmody/kiahk/expositions/sunday-part-9

psalmody/kiahk/sunday/gospel-1:
  title: { de: "Evangelium zum 1. Teil: Lukas 1,46–50", ar: "إنجيل القطعة الأولى: لوقا 1: 46-50", en: "Gospel after part 1: Luke 1:46–50" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFirstGospel"
  rows:
    - { speaker: reader, reading: Luke.1.46-Luke.1.50 }
    - { speaker: people, arFrom: "1@32-34", de: "Ehre sei Gott allezeit." }

psalmody/kiahk/sunday/gospel-2:
  title: { de: "Evangelium zum 2. Teil: Lukas 1,51–55", ar: "إنجيل القطعة الثانية: لوقا 1: 51-55", en: "Gospel after part 2: Luke 1:51–55" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundaySecondGospel"
  rows:
    - { speaker: reader, reading: Luke.1.51-Luke.1.55 }
    - { speaker: people, arFrom: "1@34-36", de: "Ehre sei Gott allezeit." }

psalmody/kiahk/sunday/gospel-3:
  title: { de: "Evangelium zum 3. Teil: Lukas 1,68–72", ar: "إنجيل القطعة الثالثة: لوقا 1: 68-72", en: "Gospel after part 3: Luke 1:68–72" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayThirdGospel"
  rows:
    - { speaker: reader, reading: Luke.1.68-Luke.1.72 }
    - { speaker: people, arFrom: "1@42-44", de: "Ehre sei Gott allezeit." }

psalmody/kiahk/sunday/gospel-4:
  title: { de: "Evangelium zum 4. Teil: Lukas 1,73–77", ar: "إنجيل القطعة الرابعة: لوقا 1: 73-77", en: "Gospel after part 4: Luke 1:73–77" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFourthGospel"
  rows:
    - { speaker: reader, reading: Luke.1.73-Luke.1.77 }
    - { speaker: people, arFrom: "1@40-42", de: "Ehre sei Gott allezeit." }

psalmody/kiahk/sunday/gospel-5:
  title: { de: "Evangelium zum 5. Teil: Lukas 1,78–79", ar: "إنجيل القطعة الخامسة: لوقا 1: 78-79", en: "Gospel after part 5: Luke 1:78–79" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFifthGospel"
  rows:
    - { speaker: reader, reading: Luke.1.78-Luke.1.79 }
    - { speaker: people, arFrom: "1@23-25", de: "Ehre sei Gott allezeit." }
