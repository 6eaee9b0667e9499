# Tuesday: the hours by day.
feasts/holy-week/tuesday/day-1:
  title: { de: "Dienstag: Erste Stunde", ar: "باكر يوم الثلاثاء", en: "Tuesday: first hour" }
  day: -5
  sets: pascha
  next: feasts/holy-week/tuesday/day-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الثلاثاء" } } }
    - { slot: prophecy, office: day-1 }
    - { include: feasts/holy-week/tuesday/day-1/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Dienstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " باكر يوم الثلاثاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الثلاثاء" } } }
    - { include: feasts/holy-week/tuesday/day-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/tuesday/day-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/First/Exposition
  rows:
    - { speaker: priest, each: 1-9 }

feasts/holy-week/tuesday/day-1/homily:
  title: { de: "Predigt des heiligen Schenuda (arabisch)", ar: "عظة للقديس الأنبا شنودة رئيس المتوحدين", en: "Homily of St Shenouda (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/First/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-shenouda/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-9 }
    - include: feasts/holy-week/prayers/homily-of-shenouda/conclusion

feasts/holy-week/tuesday/day-3:
  title: { de: "Dienstag: Dritte Stunde", ar: "الساعة الثالثة من يوم الثلاثاء", en: "Tuesday: third hour" }
  day: -5
  sets: pascha
  next: feasts/holy-week/tuesday/day-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الثلاثاء" } } }
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Dienstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من يوم الثلاثاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الثلاثاء" } } }
    - { include: feasts/holy-week/tuesday/day-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/tuesday/day-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/Third/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/tuesday/day-6:
  title: { de: "Dienstag: Sechste Stunde", ar: "الساعة السادسة من يوم الثلاثاء", en: "Tuesday: sixth hour" }
  day: -5
  sets: pascha
  next: feasts/holy-week/tuesday/day-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الثلاثاء" } } }
    - { slot: prophecy, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Dienstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من يوم الثلاثاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الثلاثاء" } } }
    - { include: feasts/holy-week/tuesday/day-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/tuesday/day-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/tuesday/day-9:
  title: { de: "Dienstag: Neunte Stunde", ar: "الساعة التاسعة من يوم الثلاثاء", en: "Tuesday: ninth hour" }
  day: -5
  sets: pascha
  next: feasts/holy-week/tuesday/day-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الثلاثاء" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Dienstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم الثلاثاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الثلاثاء" } } }
    - { include: feasts/holy-week/tuesday/day-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/tuesday/day-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/tuesday/day-11:
  title: { de: "Dienstag: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم الثلاثاء", en: "Tuesday: eleventh hour" }
  day: -5
  sets: pascha
  next: feasts/holy-week/wednesday/eve-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الثلاثاء" } } }
    - { slot: prophecy, office: day-11 }
    - { include: feasts/holy-week/tuesday/day-11/homily, open: never }
    - { rubric: { de: "Von dieser Stunde an wird „mein guter Erlöser“ hinzugefügt.", en: "From this hour on, “my good Saviour” is added.", ar: "من هذه الساعة يُضاف «مخلصي الصالح»." } }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Dienstag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم الثلاثاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { rubric: { de: "Der Psalm wird im Schami-Ton gesungen.", en: "The psalm is sung in the Shami tune.", ar: "يُرتَّل المزمور باللحن الشامي." } }
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Dienstag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الثلاثاء" } } }
    - { include: feasts/holy-week/tuesday/day-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/tuesday/day-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-9 }

feasts/holy-week/tuesday/day-11/homily:
  title: { de: "Predigt des heiligen Johannes Chrysostomus (arabisch)", ar: "عظة للقديس يوحنا ذهبي الفم", en: "Homily of St John Chrysostom (Arabic)" }
  source: 7tunes:Pascha/Tuesday/TuesdayDay/Eleventh/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-john/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-10 }
    - include: feasts/holy-week/prayers/homily-of-john/conclusion
