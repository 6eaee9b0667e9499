# Conditions that several books share. The terms are listed in docs/correcting-texts.md.
conditions:
  weekend: saturday or sunday
  adam: sunday or monday or tuesday
  watos: not adam
  lent-weekday: great-lent and not weekend or jonah-fast
  lent-weekend: great-lent and weekend
  paramoun: nativity-paramoun or theophany-paramoun
  long-fast: nativity-fast or paramoun or jonah-fast or great-lent or holy-week or apostles-fast or mary-fast
  fasting-day: long-fast and not weekend or wednesday-friday-fast
  night-feast: nativity or theophany or resurrection
  major-feast: night-feast or annunciation or palm-sunday or ascension or pentecost
  minor-feast: circumcision or cana or presentation or covenant-thursday or thomas-sunday or entry-egypt or transfiguration
  feast-of-the-lord: major-feast or minor-feast or nayrouz or cross

  # The saints' days, as Coptic month and day.
  st-mary: day:21 or date:12-07 or date:12-16 or date:09-01 or date:04-03 or date:07-24
  st-michael: day:12
  st-gabriel: date:10-13 or date:04-22 or date:07-30
  st-raphael: date:04-13 or date:13-03
  four-creatures: date:03-08
  twenty-four-priests: date:03-24
  st-john-the-baptist: date:01-02 or date:01-26 or date:10-02 or date:10-30 or date:06-30
  st-mark-days: date:10-17 or date:02-30 or date:08-30
  st-john-the-beloved: date:05-04
  st-stephen: date:05-01
  st-george: date:11-16 or date:03-07 or date:08-23
  st-philopater: date:11-25 or date:03-25 or date:10-09
  st-mina: date:03-15 or date:10-15
  st-theodore: date:03-05 or date:03-20 or date:11-20
  st-abanoub: date:11-24
  sts-apakir-and-john: date:06-06
  sts-cosmas-and-damian: date:03-22
  st-demiana: date:05-13 or date:09-12
  st-marina: date:11-23
  sts-barbara-and-juliana: date:04-08
  st-anthony: date:05-22
  st-paul-the-hermit: date:06-02
  st-macarius: date:07-27 or date:12-19
  st-athanasius: date:01-30 or date:09-07
  st-moses: date:10-24
  st-bishoy: date:11-08
  st-shenouda: date:11-07 or date:04-01
  st-pachomius: date:09-14
  sts-maximus-and-dometius: date:05-14 or date:05-17
  st-reweis: date:02-21
  st-samuel: date:04-08
  st-john-the-short: date:02-20 or date:12-29
  st-karas: date:11-08
  st-kyrillos-the-sixth: date:06-30
