# Holy Week by day. An eve belongs to the day that follows it.
feasts/holy-week:
  title: { de: "Karwoche", ar: "أسبوع الآلام (البصخة المقدسة)", en: "Holy Week", cop: "Ⲡⲓⲡⲁⲥⲭⲁ ⲉⲑⲟⲩⲁⲃ" }
  folder:
    - feasts/holy-week/sunday
    - feasts/holy-week/monday
    - feasts/holy-week/tuesday
    - feasts/holy-week/wednesday
    - feasts/holy-week/thursday
    - feasts/holy-week/friday
    - feasts/holy-week/saturday
    - feasts/holy-week/readings

feasts/holy-week/sunday:
  title: { de: "Palmsonntag", ar: "أحد الشعانين", en: "Palm Sunday" }
  folder:
    - feasts/holy-week/sunday/funeral
    - feasts/holy-week/sunday/day-9
    - feasts/holy-week/sunday/day-11

feasts/holy-week/monday:
  title: { de: "Karmontag", ar: "اثنين البصخة", en: "Holy Monday" }
  folder:
    - feasts/holy-week/monday/eve-1
    - feasts/holy-week/monday/eve-3
    - feasts/holy-week/monday/eve-6
    - feasts/holy-week/monday/eve-9
    - feasts/holy-week/monday/eve-11
    - feasts/holy-week/monday/day-1
    - feasts/holy-week/monday/day-3
    - feasts/holy-week/monday/day-6
    - feasts/holy-week/monday/day-9
    - feasts/holy-week/monday/day-11

feasts/holy-week/tuesday:
  title: { de: "Kardienstag", ar: "ثلاثاء البصخة", en: "Holy Tuesday" }
  folder:
    - feasts/holy-week/tuesday/eve-1
    - feasts/holy-week/tuesday/eve-3
    - feasts/holy-week/tuesday/eve-6
    - feasts/holy-week/tuesday/eve-9
    - feasts/holy-week/tuesday/eve-11
    - feasts/holy-week/tuesday/day-1
    - feasts/holy-week/tuesday/day-3
    - feasts/holy-week/tuesday/day-6
    - feasts/holy-week/tuesday/day-9
    - feasts/holy-week/tuesday/day-11

feasts/holy-week/wednesday:
  title: { de: "Karmittwoch", ar: "أربعاء البصخة", en: "Holy Wednesday" }
  folder:
    - feasts/holy-week/wednesday/eve-1
    - feasts/holy-week/wednesday/eve-3
    - feasts/holy-week/wednesday/eve-6
    - feasts/holy-week/wednesday/eve-9
    - feasts/holy-week/wednesday/eve-11
    - feasts/holy-week/wednesday/day-1
    - feasts/holy-week/wednesday/day-3
    - feasts/holy-week/wednesday/day-6
    - feasts/holy-week/wednesday/day-9
    - feasts/holy-week/wednesday/day-11

feasts/holy-week/thursday:
  title: { de: "Gründonnerstag", ar: "خميس العهد", en: "Covenant Thursday" }
  folder:
    - feasts/holy-week/thursday/eve-1
    - feasts/holy-week/thursday/eve-3
    - feasts/holy-week/thursday/eve-6
    - feasts/holy-week/thursday/eve-9
    - feasts/holy-week/thursday/eve-11
    - feasts/holy-week/thursday/day-1
    - feasts/holy-week/thursday/day-3
    - feasts/holy-week/thursday/day-6
    - feasts/holy-week/thursday/day-9
    - feasts/holy-week/thursday/laqqan
    - feasts/holy-week/thursday/liturgy
    - feasts/holy-week/thursday/day-11

feasts/holy-week/friday:
  title: { de: "Karfreitag", ar: "الجمعة العظيمة", en: "Good Friday" }
  folder:
    - feasts/holy-week/friday/eve-1
    - feasts/holy-week/friday/eve-3
    - feasts/holy-week/friday/eve-6
    - feasts/holy-week/friday/eve-9
    - feasts/holy-week/friday/eve-11
    - feasts/holy-week/friday/day-1
    - feasts/holy-week/friday/day-3
    - feasts/holy-week/friday/day-6
    - feasts/holy-week/friday/day-9
    - feasts/holy-week/friday/day-11
    - feasts/holy-week/friday/day-12

feasts/holy-week/saturday:
  title: { de: "Karsamstag", ar: "سبت الفرح", en: "Bright Saturday" }
  folder:
    - feasts/holy-week/saturday/praises
    - feasts/holy-week/saturday/matins
    - feasts/holy-week/saturday/day-3
    - feasts/holy-week/saturday/day-6
    - feasts/holy-week/saturday/apocalypse
    - feasts/holy-week/saturday/day-9
    - feasts/holy-week/saturday/liturgy
    - feasts/holy-week/saturday/day-11

feasts/holy-week/readings:
  title: { de: "Lesungen der Karwoche", ar: "قراءات أسبوع الآلام", en: "Readings of Holy Week" }
  rows:
    - { rubric: { de: "Jede Stunde enthält ihre Lesungen. Für sich allein stehen sie im Katameros.", en: "Every hour holds its readings. The Katameros has them on their own.", ar: "كل ساعة تتضمن قراءاتها، وتجدها وحدها في القطمارس." } }
    - link: katameros/holy-week
