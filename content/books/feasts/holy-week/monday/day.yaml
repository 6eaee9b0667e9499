# Monday: the hours by day.
feasts/holy-week/monday/day-1:
  title: { de: "Montag: Erste Stunde", ar: "باكر يوم الاثنين", en: "Monday: first hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/day-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الاثنين" } } }
    - { slot: prophecy, office: day-1 }
    - { include: feasts/holy-week/monday/day-1/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Montag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " باكر يوم الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الاثنين" } } }
    - { include: feasts/holy-week/monday/day-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/monday/day-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/First/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/monday/day-1/homily:
  title: { de: "Predigt des heiligen Schenuda (arabisch)", ar: "عظة للقديس الأنبا شنودة رئيس المتوحدين", en: "Homily of St Shenouda (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/First/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-shenouda/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-2 }
    - include: feasts/holy-week/prayers/homily-of-shenouda/conclusion

feasts/holy-week/monday/day-3:
  title: { de: "Montag: Dritte Stunde", ar: "الساعة الثالثة من يوم الاثنين", en: "Monday: third hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/day-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الاثنين" } } }
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Montag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من يوم الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الاثنين" } } }
    - { include: feasts/holy-week/monday/day-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/monday/day-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/Third/Exposition
  rows:
    - { speaker: priest, each: 1-7 }

feasts/holy-week/monday/day-6:
  title: { de: "Montag: Sechste Stunde", ar: "الساعة السادسة من يوم الاثنين", en: "Monday: sixth hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/day-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الاثنين" } } }
    - { slot: prophecy, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Montag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من يوم الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الاثنين" } } }
    - { include: feasts/holy-week/monday/day-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/monday/day-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-7 }

feasts/holy-week/monday/day-9:
  title: { de: "Montag: Neunte Stunde", ar: "الساعة التاسعة من يوم الاثنين", en: "Monday: ninth hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/day-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الاثنين" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Montag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الاثنين" } } }
    - { include: feasts/holy-week/monday/day-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/monday/day-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-19 }

feasts/holy-week/monday/day-11:
  title: { de: "Montag: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم الاثنين", en: "Monday: eleventh hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/tuesday/eve-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الاثنين" } } }
    - { slot: prophecy, office: day-11 }
    - { include: feasts/holy-week/monday/day-11/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Montag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Montag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الاثنين" } } }
    - { include: feasts/holy-week/monday/day-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/monday/day-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/monday/day-11/homily:
  title: { de: "Predigt des heiligen Schenuda (arabisch)", ar: "عظة للقديس الأنبا شنودة رئيس المتوحدين", en: "Homily of St Shenouda (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayDay/Eleventh/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-shenouda/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-10 }
    - include: feasts/holy-week/prayers/homily-of-shenouda/conclusion
