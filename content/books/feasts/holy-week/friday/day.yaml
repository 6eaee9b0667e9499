# Good Friday: the hours by day.
feasts/holy-week/friday/day-1:
  title: { de: "Karfreitag: Erste Stunde", ar: "باكر يوم الجمعة العظيمة", en: "Good Friday: first hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-3
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Ersten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-1 }
    - { include: feasts/holy-week/friday/day-1/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Ersten Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " باكر يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: pauline, office: day-1 }
    - { slot: psalm, office: day-1 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-1 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Ersten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "باكر يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-1/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/friday/day-1/homily:
  title: { de: "Predigt des heiligen Johannes Chrysostomus (arabisch)", ar: "عظة للقديس يوحنا ذهبي الفم", en: "Homily of St John Chrysostom (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayDay/First/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-john/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-8 }
    - include: feasts/holy-week/prayers/homily-of-john/conclusion

feasts/holy-week/friday/day-3:
  title: { de: "Karfreitag: Dritte Stunde", ar: "الساعة الثالثة من يوم الجمعة العظيمة", en: "Good Friday: third hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-6
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Dritten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Dritten Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثالثة من يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: pauline, office: day-3 }
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Dritten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثالثة من يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-3/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/prayers/conclusion

feasts/holy-week/friday/day-6:
  title: { de: "Karfreitag: Sechste Stunde", ar: "الساعة السادسة من يوم الجمعة العظيمة", en: "Good Friday: sixth hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-9
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Sechsten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Sechsten Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة السادسة من يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { rubric: { de: "Vor der Ikone der Kreuzigung werden die Kerzen entzündet. Die Priester legen ihre Gewänder an und räuchern vor ihr.", en: "Candles are lit before the icon of the Crucifixion. The priests vest and offer incense before it.", ar: "توقد الشموع أمام أيقونة الصلبوت، ويلبس الكهنة ثيابهم ويرفعون البخور أمامها." } }
    - include: common/tai-shori
    - include: feasts/holy-week/prayers/he-who-offered-himself
    - include: feasts/holy-week/prayers/we-worship-you
    - include: feasts/holy-week/friday/ti-epistoli
    - { slot: pauline, office: day-6 }
    - include: feasts/holy-week/friday/troparia-of-the-sixth-hour
    - include: feasts/holy-week/friday/omonogenis
    - include: feasts/holy-week/prayers/trisagion
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { rubric: { de: "Bei den Worten von der Finsternis über dem ganzen Land werden Lichter und Kerzen gelöscht.", en: "At the words about darkness over all the land, the lights and candles are put out.", ar: "عند ذكر الظلمة على الأرض كلها تُطفأ الأنوار والشموع." } }
    - { slot: gospel, office: day-6 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Sechsten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة السادسة من يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-6/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/friday/conclusion
    - include: feasts/holy-week/friday/confession-of-the-thief

feasts/holy-week/friday/day-9:
  title: { de: "Karfreitag: Neunte Stunde", ar: "الساعة التاسعة من يوم الجمعة العظيمة", en: "Good Friday: ninth hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-11
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Neunten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Neunten Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة التاسعة من يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { rubric: { de: "Die Priester räuchern vor der Ikone der Kreuzigung.", en: "The priests offer incense before the icon of the Crucifixion.", ar: "يرفع الكهنة البخور أمام أيقونة الصلبوت." } }
    - include: common/ti-shori
    - include: feasts/holy-week/prayers/he-who-offered-himself
    - include: feasts/holy-week/prayers/we-worship-you
    - include: feasts/holy-week/prayers/for-the-resurrection
    - { slot: pauline, office: day-9 }
    - include: feasts/holy-week/friday/troparia-of-the-ninth-hour
    - include: feasts/holy-week/prayers/trisagion
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Neunten Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة التاسعة من يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-9/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/friday/conclusion

feasts/holy-week/friday/day-11:
  title: { de: "Karfreitag: Elfte Stunde", ar: "الساعة الحادية عشرة من يوم الجمعة العظيمة", en: "Good Friday: eleventh hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/friday/day-12
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Elften Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-11 }
    - { include: feasts/holy-week/friday/day-11/homily, open: never }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Elften Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الحادية عشرة من يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { slot: pauline, office: day-11 }
    - { slot: psalm, office: day-11 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-11 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-day
    - { from: "exposition:1", de: "Die Auslegung der Elften Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الحادية عشرة من يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-11/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/prayers/litanies-by-day
    - include: feasts/holy-week/friday/conclusion

feasts/holy-week/friday/day-11/homily:
  title: { de: "Predigt des heiligen Athanasius (arabisch)", ar: "عظة للقديس أثناسيوس الرسولي", en: "Homily of St Athanasius (Arabic)" }
  source: 7tunes:Pascha/Friday/FridayDay/Eleventh/Homily
  rows:
    - include: feasts/holy-week/prayers/homily-of-athanasius/introduction
    - include: feasts/holy-week/prayers/arabic-only
    - { speaker: reader, each: 1-12 }
    - include: feasts/holy-week/prayers/homily-of-athanasius/conclusion

feasts/holy-week/friday/day-12:
  title: { de: "Karfreitag: Zwölfte Stunde", ar: "الساعة الثانية عشرة من يوم الجمعة العظيمة", en: "Good Friday: twelfth hour" }
  day: -2
  sets: pascha
  next: feasts/holy-week/saturday/praises
  sources:
    hour: 7tunes:Pascha/PaschaHourIntro
    praise: 7tunes:Pascha/PaschaPraiseIntro
    exposition: 7tunes:Pascha/PaschaExpositionIntro
  rows:
    - { rubric: { de: "Der Vorhang wird geöffnet und der Altar für den Karsamstag bekleidet. Die Kerzen brennen, und die Priester tragen ihre Gewänder.", en: "The curtain is opened and the altar is dressed for Bright Saturday. The candles are lit and the priests are vested.", ar: "يُفتح الستر ويُكسى المذبح بما يليق بسبت الفرح، وتوقد الشموع ويلبس الكهنة ثياب الخدمة." } }
    - include: feasts/holy-week/prayers/in-the-name
    - { speaker: priest, from: "hour:2", de: "Die Prophezeiungen der Zwölften Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثانية عشرة من يوم الجمعة العظيمة" } } }
    - { slot: prophecy, office: day-12 }
    - include: feasts/holy-week/prayers/before-the-praise
    - { from: "praise:4", de: "Der Lobpreis der Zwölften Stunde am Karfreitag der heiligen Karwoche. Sein Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": " الساعة الثانية عشرة من يوم الجمعة العظيمة", "المقديسة": "المقدسة" } } }
    - include: feasts/holy-week/prayers/praise-my-strength
    - { rubric: { de: "Der Psalm wird im Schami-Ton gesungen.", en: "The psalm is sung in the Shami tune.", ar: "يُرتَّل المزمور باللحن الشامي." } }
    - { slot: psalm, office: day-12 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-12 }
    - include: feasts/holy-week/prayers/exposition-introduction-by-night
    - { from: "exposition:1", de: "Die Auslegung der Zwölften Stunde am Karfreitag der heiligen Karwoche. Ihr Segen sei mit uns. Amen.", fix: { ar: { "[*PASCHA_HOUR_DAY*]": "الساعة الثانية عشرة من يوم الجمعة العظيمة" } } }
    - include: feasts/holy-week/friday/day-12/exposition
    - include: feasts/holy-week/prayers/exposition-conclusion
    - include: feasts/holy-week/friday/day-12/litanies
    - include: feasts/holy-week/friday/prostrations
    - include: feasts/holy-week/friday/golgotha
    - include: feasts/holy-week/friday/psalms-at-the-tomb
    - include: feasts/holy-week/prayers/blessing

feasts/holy-week/friday/day-12/litanies:
  sets: burial
  rows:
    - { rubric: { de: "Die Fürbitten des Abends, mit Niederwerfungen, da das Volk noch fastet.", en: "The evening litanies, with prostrations, since the people are still fasting.", ar: "تُصلَّى طلبة المساء بالمطانيات، لأن الشعب ما زال صائماً." } }
    - include: feasts/holy-week/prayers/litanies-by-night
