unused:
  "7tunes:Kiahk/MidnightPraises/Hymns/FourthHoosKiahk": duplicate
  # Its Arabic is that of the second part.
  "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos1": defect

psalmody/kiahk:
  title: { de: "Psalmodie des Kiahk", ar: "الإبصلمودية الكيهكية", en: "Kiahk Psalmody" }
  folder:
    - psalmody/kiahk/vespers
    - psalmody/kiahk/midnight
    - psalmody/kiahk/psalies
    - psalmody/kiahk/explanations
    - psalmody/kiahk/madayeh
    - psalmody/kiahk/expositions

psalmody/kiahk/psalies:
  title: { de: "Psalien des Kiahk", ar: "إبصاليات كيهك", en: "Kiahk psalies" }
  hymn: true
  folder:
    - psalmody/kiahk/psalies/saturday
    - psalmody/kiahk/psalies/first-hoos
    - psalmody/kiahk/psalies/second-hoos
    - psalmody/kiahk/psalies/third-hoos
    - psalmody/kiahk/psalies/sunday-part-10

psalmody/kiahk/explanations:
  title: { de: "Koptische Erklärungen der Samstagstheotokie", ar: "التفاسير القبطية لثيؤطوكية السبت", en: "Coptic explanations of the Saturday Theotokia" }
  hymn: true
  folder:
    - psalmody/kiahk/greek
    - psalmody/kiahk/linked

psalmody/kiahk/greek:
  title: { de: "Griechische Erklärungen (Rumi)", ar: "التفاسير الرومي", en: "Greek explanations (Rumi)" }
  folder:
    - psalmody/kiahk/greek/part-1
    - psalmody/kiahk/greek/part-2
    - psalmody/kiahk/greek/part-3
    - psalmody/kiahk/greek/part-4
    - psalmody/kiahk/greek/part-5
    - psalmody/kiahk/greek/part-6
    - psalmody/kiahk/greek/part-7
    - psalmody/kiahk/greek/part-8
    - psalmody/kiahk/greek/part-9

psalmody/kiahk/linked:
  title: { de: "Erklärungen in Kettenversen (Muaqqab)", ar: "التفاسير المعقب", en: "Explanations in linked verses (Muaqqab)" }
  folder:
    - psalmody/kiahk/linked/part-1
    - psalmody/kiahk/linked/part-2
    - psalmody/kiahk/linked/part-3
    - psalmody/kiahk/linked/part-4
    - psalmody/kiahk/linked/part-5
    - psalmody/kiahk/linked/part-6
    - psalmody/kiahk/linked/part-7
    - psalmody/kiahk/linked/part-8
    - psalmody/kiahk/linked/part-9

psalmody/kiahk/expositions:
  title: { de: "Auslegungen des Kiahk", ar: "طروحات كيهك", en: "Kiahk expositions" }
  folder:
    - psalmody/kiahk/expositions/introduction
    - psalmody/kiahk/expositions/sunday-1
    - psalmody/kiahk/expositions/sunday-2
    - psalmody/kiahk/expositions/sunday-3
    - psalmody/kiahk/expositions/sunday-4
    - psalmody/kiahk/expositions/first-hoos
    - psalmody/kiahk/expositions/second-hoos
    - psalmody/kiahk/expositions/third-hoos
    - psalmody/kiahk/expositions/commemoration
    - psalmody/kiahk/expositions/fourth-hoos
    - psalmody/kiahk/expositions/first-semouti
    - psalmody/kiahk/expositions/second-semouti
    - psalmody/kiahk/expositions/sunday-part-8
    - psalmody/kiahk/expositions/sunday-part-9
    - psalmody/kiahk/expositions/labourers
    - psalmody/kiahk/expositions/nek-nai

psalmody/kiahk/madayeh:
  title: { de: "Madayeh des Kiahk-Lobpreises", ar: "مدائح التسبحة الكيهكية", en: "Madayeh of the Kiahk Praise" }
  hymn: first-line
  folder:
    - psalmody/kiahk/madayeh/hoos
    - psalmody/kiahk/madayeh/weekdays
    - psalmody/kiahk/madayeh/sunday
    - psalmody/kiahk/madayeh/abu-saad
    - psalmody/kiahk/madayeh/ghobrial
    - psalmody/kiahk/madayeh/pope-mark

psalmody/kiahk/madayeh/hoos:
  title: { de: "Zu den Hos und zum Schluss", ar: "على الهوسات والختام", en: "On the hoos and the conclusion" }
  folder:
    - psalmody/kiahk/madayeh/holy-god
    - psalmody/kiahk/madayeh/first-hoos
    - psalmody/kiahk/madayeh/second-hoos
    - psalmody/kiahk/madayeh/third-hoos
    - psalmody/kiahk/madayeh/trinity
    - psalmody/kiahk/madayeh/three-youths
    - psalmody/kiahk/madayeh/your-mercies

psalmody/kiahk/madayeh/weekdays:
  title: { de: "Zu den Theotokien der Wochentage", ar: "على ثيؤطوكيات أيام الأسبوع", en: "On the weekday Theotokias" }
  folder:
    - psalmody/kiahk/madayeh/monday
    - psalmody/kiahk/madayeh/tuesday
    - psalmody/kiahk/madayeh/wednesday
    - psalmody/kiahk/madayeh/thursday
    - psalmody/kiahk/madayeh/friday
    - psalmody/kiahk/madayeh/saturday
    - psalmody/kiahk/madayeh/saturday-psali

psalmody/kiahk/madayeh/sunday:
  title: { de: "Zur Sonntagstheotokie", ar: "على ثيؤطوكية الأحد", en: "On the Sunday Theotokia" }
  folder:
    - psalmody/kiahk/madayeh/sunday-psali
    - psalmody/kiahk/madayeh/sunday-theotokia
    - psalmody/kiahk/madayeh/sunday-part-1
    - psalmody/kiahk/madayeh/sunday-part-2
    - psalmody/kiahk/madayeh/sunday-part-3
    - psalmody/kiahk/madayeh/sunday-part-4
    - psalmody/kiahk/madayeh/sunday-part-5
    - psalmody/kiahk/madayeh/sunday-part-6
    - psalmody/kiahk/madayeh/sunday-part-7
    - psalmody/kiahk/madayeh/shere-ne-maria
    - psalmody/kiahk/madayeh/rashi-o-maria
    - psalmody/kiahk/madayeh/o-mary
    - psalmody/kiahk/madayeh/daughter-of-david
    - psalmody/kiahk/madayeh/i-praise-the-virgin

psalmody/kiahk/madayeh/abu-saad:
  title: { de: "Erklärungen des Abu as-Saad zur Samstagstheotokie", ar: "تفاسير ثيؤطوكية السبت لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanations of the Saturday Theotokia" }
  folder:
    - psalmody/kiahk/madayeh/abu-saad/part-1
    - psalmody/kiahk/madayeh/abu-saad/part-2
    - psalmody/kiahk/madayeh/abu-saad/part-3
    - psalmody/kiahk/madayeh/abu-saad/part-4
    - psalmody/kiahk/madayeh/abu-saad/part-5
    - psalmody/kiahk/madayeh/abu-saad/part-6
    - psalmody/kiahk/madayeh/abu-saad/part-7
    - psalmody/kiahk/madayeh/abu-saad/part-8
    - psalmody/kiahk/madayeh/abu-saad/part-9

psalmody/kiahk/madayeh/ghobrial:
  title: { de: "Erklärungen des Kantors Gabriel zur Samstagstheotokie", ar: "تفاسير ثيؤطوكية السبت للمعلم غبريال القاي", en: "Cantor Gabriel's explanations of the Saturday Theotokia" }
  folder:
    - psalmody/kiahk/madayeh/ghobrial/part-1
    - psalmody/kiahk/madayeh/ghobrial/part-2
    - psalmody/kiahk/madayeh/ghobrial/part-3
    - psalmody/kiahk/madayeh/ghobrial/part-4
    - psalmody/kiahk/madayeh/ghobrial/part-5
    - psalmody/kiahk/madayeh/ghobrial/part-6
    - psalmody/kiahk/madayeh/ghobrial/part-7
    - psalmody/kiahk/madayeh/ghobrial/part-8
    - psalmody/kiahk/madayeh/ghobrial/part-9

psalmody/kiahk/madayeh/pope-mark:
  title: { de: "Erklärungen des Papstes Markus zur Samstagstheotokie", ar: "تفاسير ثيؤطوكية السبت للبابا مرقس", en: "Pope Mark's explanations of the Saturday Theotokia" }
  folder:
    - psalmody/kiahk/madayeh/pope-mark/part-2
    - psalmody/kiahk/madayeh/pope-mark/part-3
    - psalmody/kiahk/madayeh/pope-mark/part-4
    - psalmody/kiahk/madayeh/pope-mark/part-5
    - psalmody/kiahk/madayeh/pope-mark/part-6
    - psalmody/kiahk/madayeh/pope-mark/part-7
    - psalmody/kiahk/madayeh/pope-mark/part-8
    - psalmody/kiahk/madayeh/pope-mark/part-9
