psalmody/doxologies/nativity-madih:
  title: { de: "Madih zur Geburt Christi", ar: "مديح عيد الميلاد", en: "Madih for the Nativity" }
  source: "7tunes:Doxologies/MajorFeasts/NativityMelody"
  rows:
    - each: 1-7

psalmody/doxologies/theophany-madih:
  title: { de: "Madih zur Theophanie", ar: "مديح عيد الغطاس", en: "Madih for Theophany" }
  source: "7tunes:Doxologies/MajorFeasts/TheophanyMelody"
  rows:
    - each: 1-7

psalmody/doxologies/lent-madih:
  title: { de: "Madih am Abend in der Großen Fastenzeit", ar: "مديح عشية الصوم الكبير", en: "Madih for the evenings of Great Lent" }
  source: "7tunes:Doxologies/Lent/LentVespersMelody"
  rows:
    - each: 1-39

psalmody/doxologies/palm-sunday-madih:
  title: { de: "Madih zum Palmsonntag", ar: "مديح أحد الشعانين", en: "Madih for Palm Sunday" }
  source: "7tunes:Doxologies/MajorFeasts/PalmSundayMelody"
  rows:
    - each: 1-16

psalmody/doxologies/resurrection-madih:
  title: { de: "Madih zur Auferstehung", ar: "مديح عيد القيامة", en: "Madih for the Resurrection" }
  source: "7tunes:Doxologies/MajorFeasts/ResurrectionMelody"
  rows:
    - each: 1-9
