# Bright Saturday: the third, sixth and ninth hours.
feasts/holy-week/saturday/day-3:
  title: { de: "Karsamstag: Dritte Stunde", ar: "الساعة الثالثة من يوم سبت الفرح", en: "Bright Saturday: third hour" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/day-6
  rows:
    - include: feasts/holy-week/prayers/before-the-praise
    - include: agpeya/terce/beginning
    - include: agpeya/psalms/19
    - include: agpeya/psalms/22
    - include: agpeya/psalms/23
    - include: agpeya/psalms/25
    - include: agpeya/psalms/28
    - include: agpeya/psalms/29
    - include: agpeya/psalms/33
    - include: agpeya/psalms/40
    - include: agpeya/psalms/42
    - include: agpeya/psalms/44
    - include: agpeya/psalms/45
    - include: agpeya/psalms/46
    - { slot: prophecy, office: day-3 }
    - include: feasts/holy-week/saturday/half-and-half
    - { slot: psalm, office: day-3 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-3 }
    - include: common/kyrie-41
    - include: common/holy-holy-holy
    - include: common/lords-prayer

feasts/holy-week/saturday/day-6:
  title: { de: "Karsamstag: Sechste Stunde", ar: "الساعة السادسة من يوم سبت الفرح", en: "Bright Saturday: sixth hour" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/apocalypse
  rows:
    - include: feasts/holy-week/prayers/before-the-praise
    - include: agpeya/sext/beginning
    - include: agpeya/psalms/53
    - include: agpeya/psalms/56
    - include: agpeya/psalms/60
    - include: agpeya/psalms/62
    - include: agpeya/psalms/66
    - include: agpeya/psalms/69
    - include: agpeya/psalms/83
    - include: agpeya/psalms/84
    - include: agpeya/psalms/85
    - include: agpeya/psalms/86
    - include: agpeya/psalms/90
    - include: agpeya/psalms/92
    - { slot: prophecy, office: day-6 }
    - include: feasts/holy-week/saturday/half-and-half
    - { slot: psalm, office: day-6 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-6 }
    - include: common/kyrie-41
    - include: common/holy-holy-holy
    - include: common/lords-prayer

feasts/holy-week/saturday/day-9:
  title: { de: "Karsamstag: Neunte Stunde", ar: "الساعة التاسعة من يوم سبت الفرح", en: "Bright Saturday: ninth hour" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/liturgy
  rows:
    - include: feasts/holy-week/prayers/before-the-praise
    - include: agpeya/none/beginning
    - include: agpeya/psalms/95
    - include: agpeya/psalms/96
    - include: agpeya/psalms/97
    - include: agpeya/psalms/98
    - include: agpeya/psalms/99
    - include: agpeya/psalms/100
    - include: agpeya/psalms/109
    - include: agpeya/psalms/110
    - include: agpeya/psalms/111
    - include: agpeya/psalms/112
    - include: agpeya/psalms/114
    - include: agpeya/psalms/115
    - { slot: prophecy, office: day-9 }
    - include: feasts/holy-week/saturday/half-and-half
    - { slot: psalm, office: day-9 }
    - include: feasts/holy-week/prayers/before-the-gospel
    - { slot: gospel, office: day-9 }
    - include: common/kyrie-41
    - include: common/holy-holy-holy
    - include: common/lords-prayer
