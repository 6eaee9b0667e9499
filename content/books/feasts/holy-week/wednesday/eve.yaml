# Wednesday: the hours of the eve.
feasts/holy-week/wednesday/eve-1:
  title: { de: "Vorabend des Mittwochs: Erste Stunde", ar: "الساعة الأولى من ليلة الأربعاء", en: "Eve of Wednesday: first hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/eve-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الأربعاء" } } }
    - { slot: prophecy, office: eve-1 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الأولى من ليلة الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: eve-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الأولى من ليلة الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/eve-1/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/wednesday/eve-1/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayEve/First/Exposition
  rows:
    - { speaker: priest, each: 1-9 }

feasts/holy-week/wednesday/eve-3:
  title: { de: "Vorabend des Mittwochs: Dritte Stunde", ar: "الساعة الثالثة من ليلة الأربعاء", en: "Eve of Wednesday: third hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/eve-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الأربعاء" } } }
    - { slot: prophecy, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من ليلة الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: eve-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من ليلة الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/eve-3/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/wednesday/eve-3/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayEve/Third/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/wednesday/eve-6:
  title: { de: "Vorabend des Mittwochs: Sechste Stunde", ar: "الساعة السادسة من ليلة الأربعاء", en: "Eve of Wednesday: sixth hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/eve-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الأربعاء" } } }
    - { slot: prophecy, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من ليلة الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: eve-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من ليلة الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/eve-6/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/wednesday/eve-6/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayEve/Sixth/Exposition
  rows:
    - { speaker: priest, each: 1-5 }

feasts/holy-week/wednesday/eve-9:
  title: { de: "Vorabend des Mittwochs: Neunte Stunde", ar: "الساعة التاسعة من ليلة الأربعاء", en: "Eve of Wednesday: ninth hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/eve-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الأربعاء" } } }
    - { slot: prophecy, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من ليلة الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: eve-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من ليلة الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/eve-9/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/optional-ending-by-night

feasts/holy-week/wednesday/eve-9/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayEve/Ninth/Exposition
  rows:
    - { speaker: priest, each: 1-2 }

feasts/holy-week/wednesday/eve-11:
  title: { de: "Vorabend des Mittwochs: Elfte Stunde", ar: "الساعة الحادية عشرة من ليلة الأربعاء", en: "Eve of Wednesday: eleventh hour" }
  day: -4
  sets: pascha
  next: feasts/holy-week/wednesday/day-1
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الأربعاء" } } }
    - { slot: prophecy, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Vorabend des Mittwochs der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من ليلة الأربعاء", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-good-saviour
    - { slot: psalm, office: eve-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: eve-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Vorabend des Mittwochs der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من ليلة الأربعاء" } } }
    - { include: feasts/holy-week/wednesday/eve-11/exposition, open: never }
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-night
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/wednesday/eve-11/exposition:
  title: { de: "Auslegung (arabisch)", ar: "الطرح", en: "Exposition (Arabic)" }
  source: 7tunes:Pascha/Wednesday/WednesdayEve/Eleventh/Exposition
  rows:
    - { speaker: priest, each: 1-4 }
