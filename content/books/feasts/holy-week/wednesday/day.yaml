# Wednesday: the hours by day.
feasts/holy-week/wednesday/day-1:
  title: { de: "Mittwoch: Erste Stunde", ar: "باكر يوم الأربعاء", en: "Wednesday: first hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/day-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الأربعاء" } } }
    - { slot: prophecy, office: day-1 }
    - { include: feasts/holy-week/wednesday/day-1/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Mittwoch der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " باكر يوم الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/day-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/wednesday/day-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/First/Exposition
  rows:
    - { speaker: priest, each: 1-7 }

feasts/holy-week/wednesday/day-1/homily:
  title: { de: "Predigt des heiligen Schenuda (arabisch)", ar: "عظة للقديس الأنبا شنودة رئيس المتوحدين", en: "Homily of St Shenouda (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/First/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-shenouda/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-6 }
    - include: feasts/holy-week/prayers/homily-of-shenouda/conclusion

feasts/holy-week/wednesday/day-3:
  title: { de: "Mittwoch: Dritte Stunde", ar: "الساعة الثالثة من يوم الأربعاء", en: "Wednesday: third hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/day-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الأربعاء" } } }
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Mittwoch der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من يوم الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/day-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/wednesday/day-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Third/Exposition
  rows:
    - { speaker: priest, each: 1-3 }

feasts/holy-week/wednesday/day-6:
  title: { de: "Mittwoch: Sechste Stunde", ar: "الساعة السادسة من يوم الأربعاء", en: "Wednesday: sixth hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/day-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الأربعاء" } } }
    - { slot: prophecy, office: day-6 }
    - { include: feasts/holy-week/wednesday/day-6/job, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Mittwoch der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من يوم الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/day-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/wednesday/day-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-8 }

feasts/holy-week/wednesday/day-6/job:
  title: { de: "Die Erzählung von Hiob (arabisch)", ar: "ميمر أيوب البار", en: "The story of Job (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Sixth/JobMemoir
  rows:
    - { speaker: reader, each: 1-81 }

feasts/holy-week/wednesday/day-9:
  title: { de: "Mittwoch: Neunte Stunde", ar: "الساعة التاسعة من يوم الأربعاء", en: "Wednesday: ninth hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/day-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الأربعاء" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Mittwoch der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/day-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-day

feasts/holy-week/wednesday/day-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-6 }

feasts/holy-week/wednesday/day-11:
  title: { de: "Mittwoch: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم الأربعاء", en: "Wednesday: eleventh hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/thursday/eve-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الأربعاء" } } }
    - { slot: prophecy, office: day-11 }
    - { include: feasts/holy-week/wednesday/day-11/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Mittwoch der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Mittwoch der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/day-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/wednesday/day-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/wednesday/day-11/homily:
  title: { de: "Predigt des heiligen Severus (arabisch)", ar: "عظة للقديس الأنبا ساويرس", en: "Homily of St Severus (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayDay/Eleventh/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-severus/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-6 }
    - include: feasts/holy-week/prayers/homily-of-severus/conclusion
