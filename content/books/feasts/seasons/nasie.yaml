feasts/nasie:
  title: { de: "Nasie", ar: "أيام النسيء", en: "Nasie" }
  folder:
    - feasts/nasie/readings

feasts/nasie/readings:
  title: { de: "Nasie: Lesungen", ar: "أيام النسيء: القراءات", en: "Nasie: Readings" }
  rows:
    - { rubric: { de: "Die fünf oder sechs letzten Tage des Jahres haben eigene Lesungen. Gesungen wird wie im Jahreskreis; der dritte Tag ist das Fest des Erzengels Raphael.", en: "The last five or six days of the year have their own readings. The hymns are the annual ones; the third day is the feast of Archangel Raphael.", ar: "للأيام الخمسة أو الستة الأخيرة من السنة قراءاتها الخاصة، وألحانها سنوية، وثالثها عيد رئيس الملائكة رافائيل." } }
    - { link: katameros/days/13/01, key: day-13-01 }
    - { link: katameros/days/13/02, key: day-13-02 }
    - { link: katameros/days/13/03, key: day-13-03 }
    - { link: katameros/days/13/04, key: day-13-04 }
    - { link: katameros/days/13/05, key: day-13-05 }
    - { link: katameros/days/13/06, key: day-13-06 }
    - { link: katameros/sundays/13-1, key: sunday-13-1 }
    - { link: feasts/saints/st-raphael, key: st-raphael }
