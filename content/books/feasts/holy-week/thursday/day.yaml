# Covenant Thursday: the hours by day.
feasts/holy-week/thursday/day-1:
  title: { de: "Gründonnerstag: Erste Stunde", ar: "باكر يوم خميس العهد", en: "Covenant Thursday: first hour" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/day-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم خميس العهد" } } }
    - { slot: prophecy, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Gründonnerstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " باكر يوم خميس العهد", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - include: feasts/holy-week/thursday/day-1/incense
    - { slot: psalm, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم خميس العهد" } } }
    - { include: feasts/holy-week/thursday/day-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/thursday/day-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/First/Exposition
  rows:
    - { speaker: priest, each: 1-7 }

feasts/holy-week/thursday/day-3:
  title: { de: "Gründonnerstag: Dritte Stunde", ar: "الساعة الثالثة من يوم خميس العهد", en: "Covenant Thursday: third hour" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/day-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم خميس العهد" } } }
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Gründonnerstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من يوم خميس العهد", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم خميس العهد" } } }
    - { include: feasts/holy-week/thursday/day-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/thursday/day-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Third/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/thursday/day-6:
  title: { de: "Gründonnerstag: Sechste Stunde", ar: "الساعة السادسة من يوم خميس العهد", en: "Covenant Thursday: sixth hour" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/day-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم خميس العهد" } } }
    - { slot: prophecy, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Gründonnerstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من يوم خميس العهد", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم خميس العهد" } } }
    - { include: feasts/holy-week/thursday/day-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/thursday/day-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/thursday/day-9:
  title: { de: "Gründonnerstag: Neunte Stunde", ar: "الساعة التاسعة من يوم خميس العهد", en: "Covenant Thursday: ninth hour" }
  day: -3
  sets: pascha
  next: feasts/holy-week/thursday/laqqan
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم خميس العهد" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Gründonnerstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم خميس العهد", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم خميس العهد" } } }
    - { include: feasts/holy-week/thursday/day-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/thursday/day-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-13 }

feasts/holy-week/thursday/day-11:
  title: { de: "Gründonnerstag: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم خميس العهد", en: "Covenant Thursday: eleventh hour" }
  day: -3
  sets: pascha
  next: feasts/holy-week/friday/eve-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - { rubric: { de: "Diese Stunde wird während der Kommunion gelesen, anstelle von Psalm 150.", en: "This hour is read during communion, in place of Psalm 150.", ar: "تُقرأ هذه الساعة أثناء التوزيع عوضاً عن المزمور المائة والخمسين." } }
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم خميس العهد" } } }
    - { slot: prophecy, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Gründonnerstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم خميس العهد", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Gründonnerstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم خميس العهد" } } }
    - { include: feasts/holy-week/thursday/day-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/thursday/day-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-8 }
