# Good Friday: the hours of the eve.
feasts/holy-week/friday/eve-1:
  title: { de: "Vorabend des Karfreitags: Erste Stunde", ar: "الساعة الأولى من ليلة الجمعة العظيمة", en: "Eve of Good Friday: first hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/eve-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الجمعة العظيمة" } } }
    - { slot: prophecy, office: eve-1 }
    - { rubric: { de: "Von dieser Stunde an wird „Meine Stärke und mein Lobgesang“ hinzugefügt.", en: "From this hour on, “My strength and my song” is added.", ar: "من هذه الساعة يُضاف «قوتي وتسبحتي»." } }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الأولى من ليلة الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: psalm, office: eve-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الجمعة العظيمة" } } }
    - { include: feasts/holy-week/friday/eve-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/friday/eve-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayEve/First/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/friday/eve-3:
  title: { de: "Vorabend des Karfreitags: Dritte Stunde", ar: "الساعة الثالثة من ليلة الجمعة العظيمة", en: "Eve of Good Friday: third hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/eve-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الجمعة العظيمة" } } }
    - { slot: prophecy, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من ليلة الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: psalm, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الجمعة العظيمة" } } }
    - { include: feasts/holy-week/friday/eve-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/friday/eve-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayEve/Third/Exposition
  rows:
    - { speaker: priest, each: 1-3 }

feasts/holy-week/friday/eve-6:
  title: { de: "Vorabend des Karfreitags: Sechste Stunde", ar: "الساعة السادسة من ليلة الجمعة العظيمة", en: "Eve of Good Friday: sixth hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/eve-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الجمعة العظيمة" } } }
    - { slot: prophecy, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من ليلة الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: psalm, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الجمعة العظيمة" } } }
    - { include: feasts/holy-week/friday/eve-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/friday/eve-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayEve/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/friday/eve-9:
  title: { de: "Vorabend des Karfreitags: Neunte Stunde", ar: "الساعة التاسعة من ليلة الجمعة العظيمة", en: "Eve of Good Friday: ninth hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/eve-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الجمعة العظيمة" } } }
    - { slot: prophecy, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من ليلة الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: psalm, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الجمعة العظيمة" } } }
    - { include: feasts/holy-week/friday/eve-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/friday/eve-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayEve/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/friday/eve-11:
  title: { de: "Vorabend des Karfreitags: Elfte Stunde", ar: "الساعة الحادية عشرة من ليلة الجمعة العظيمة", en: "Eve of Good Friday: eleventh hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الجمعة العظيمة" } } }
    - { slot: prophecy, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Vorabend des Karfreitags der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من ليلة الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: psalm, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Vorabend des Karfreitags der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الجمعة العظيمة" } } }
    - { include: feasts/holy-week/friday/eve-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-night
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/friday/eve-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayEve/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-7 }
