# Palm Sunday: the hours by day.
feasts/holy-week/sunday/day-9:
  title: { de: "Palmsonntag: Neunte Stunde", ar: "الساعة التاسعة من يوم أحد الشعانين", en: "Palm Sunday: ninth hour" }
  day: -7
  sets: pascha
  next: feasts/holy-week/sunday/day-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Palmsonntag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم أحد الشعانين" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Palmsonntag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم أحد الشعانين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Palmsonntag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم أحد الشعانين" } } }
    - { include: feasts/holy-week/sunday/day-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - { include: feasts/holy-week/prayers/conclusion, open: never }

feasts/holy-week/sunday/day-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Sunday/SundayDay/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-3 }

feasts/holy-week/sunday/day-11:
  title: { de: "Palmsonntag: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم أحد الشعانين", en: "Palm Sunday: eleventh hour" }
  day: -7
  sets: pascha
  next: feasts/holy-week/monday/eve-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Palmsonntag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم أحد الشعانين" } } }
    - { slot: prophecy, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Palmsonntag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم أحد الشعانين", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Palmsonntag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم أحد الشعانين" } } }
    - { include: feasts/holy-week/sunday/day-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/sunday/day-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Sunday/SundayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-5 }
