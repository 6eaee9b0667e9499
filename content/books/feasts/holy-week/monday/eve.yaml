# Monday: the hours of the eve.
feasts/holy-week/monday/eve-1:
  title: { de: "Vorabend des Montags: Erste Stunde", ar: "الساعة الأولى من ليلة الاثنين", en: "Eve of Monday: first hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/eve-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الاثنين" } } }
    - { slot: prophecy, office: eve-1 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Vorabend des Montags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الأولى من ليلة الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: eve-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الاثنين" } } }
    - { include: feasts/holy-week/monday/eve-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/monday/eve-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayEve/First/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/monday/eve-3:
  title: { de: "Vorabend des Montags: Dritte Stunde", ar: "الساعة الثالثة من ليلة الاثنين", en: "Eve of Monday: third hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/eve-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الاثنين" } } }
    - { slot: prophecy, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Vorabend des Montags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من ليلة الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الاثنين" } } }
    - { include: feasts/holy-week/monday/eve-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/monday/eve-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayEve/Third/Exposition
  rows:
    - { speaker: priest, each: 1-2 }

feasts/holy-week/monday/eve-6:
  title: { de: "Vorabend des Montags: Sechste Stunde", ar: "الساعة السادسة من ليلة الاثنين", en: "Eve of Monday: sixth hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/eve-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الاثنين" } } }
    - { slot: prophecy, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Vorabend des Montags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من ليلة الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الاثنين" } } }
    - { include: feasts/holy-week/monday/eve-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/monday/eve-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayEve/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-1 }

feasts/holy-week/monday/eve-9:
  title: { de: "Vorabend des Montags: Neunte Stunde", ar: "الساعة التاسعة من ليلة الاثنين", en: "Eve of Monday: ninth hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/eve-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الاثنين" } } }
    - { slot: prophecy, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Vorabend des Montags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من ليلة الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الاثنين" } } }
    - { include: feasts/holy-week/monday/eve-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/monday/eve-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayEve/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-4 }

feasts/holy-week/monday/eve-11:
  title: { de: "Vorabend des Montags: Elfte Stunde", ar: "الساعة الحادية عشرة من ليلة الاثنين", en: "Eve of Monday: eleventh hour" }
  day: -6
  sets: pascha
  next: feasts/holy-week/monday/day-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الاثنين" } } }
    - { slot: prophecy, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Vorabend des Montags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من ليلة الاثنين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Vorabend des Montags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الاثنين" } } }
    - { include: feasts/holy-week/monday/eve-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-night
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/monday/eve-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Monday/MondayEve/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-3 }
