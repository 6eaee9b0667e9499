hymns/madayeh/communion/nayrouz/feast:
  title: { de: "Madih zum Nairuz", ar: "مديح عيد النيروز", en: "Madih for Nayrouz" }
  source: "7tunes:Liturgy/Distribution/Melodies/Nayrooz"
  rows:
    - { speaker: people, each: 1-26 }

hymns/madayeh/communion/cross/feast:
  title: { de: "Madih zum Kreuzfest", ar: "مديح عيد الصليب", en: "Madih for the feast of the Cross" }
  source: "7tunes:Liturgy/Distribution/Melodies/Cross"
  rows:
    - { speaker: people, each: 1-41 }

hymns/madayeh/communion/nativity/paramoun:
  title: { de: "Madih zum Paramun der Geburt Christi", ar: "مديح برامون الميلاد", en: "Madih for the Paramoun of the Nativity" }
  source: "7tunes:Liturgy/Distribution/Melodies/NativityParamoun"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/nativity/feast:
  title: { de: "Madih zum Fest der Geburt Christi", ar: "مديح توزيع عيد الميلاد", en: "Madih for the feast of the Nativity" }
  source: "7tunes:Liturgy/Distribution/Melodies/Nativity"
  rows:
    - { speaker: people, each: 1-31 }

hymns/madayeh/communion/nativity/circumcision:
  title: { de: "Madih zum Fest der Beschneidung", ar: "مديح عيد الختان", en: "Madih for the feast of the Circumcision" }
  source: "7tunes:Liturgy/Distribution/Melodies/Circumcision"
  rows:
    - { speaker: people, each: 1-28 }
    - { from: 29, when: not bishop, fix: { ar: { " وأنبا ... أسقفنا": "", "وبصلواتهم": "وبصلواته" } } }
    - { from: 29, when: bishop, fix: { ar: { "وأنبا ... أسقفنا": "و{fathers:acc}" } } }
    - each: 30

hymns/madayeh/communion/theophany/feast:
  title: { de: "Madih zum Fest der Theophanie", ar: "مديح توزيع عيد الغطاس", en: "Madih for the feast of Theophany" }
  source: "7tunes:Liturgy/Distribution/Melodies/Theophany"
  rows:
    - { speaker: people, each: 1-29, fix: { ar: { "بوردانيس": "يوردانيس" } } }

hymns/madayeh/communion/theophany/cana:
  title: { de: "Madih zur Hochzeit in Kana", ar: "مديح عرس قانا الجليل", en: "Madih for the wedding at Cana" }
  source: "7tunes:Liturgy/Distribution/Melodies/WeddingCana"
  rows:
    - { speaker: people, each: 1-16 }

hymns/madayeh/communion/palm-sunday/feast:
  title: { de: "Madih: Heute sind die Worte erfüllt", ar: "مديح اليوم قد تمت الأقوال", en: "Madih: Today the words are fulfilled" }
  source: "7tunes:Liturgy/Distribution/Melodies/PalmSunday"
  rows:
    - { speaker: people, each: 1-14 }

hymns/madayeh/communion/palm-sunday/hosanna:
  title: { de: "Madih: Hosanna, Sohn Davids", ar: "مديح أوصنا يا ابن داود", en: "Madih: Hosanna, Son of David" }
  source: "7tunes:Liturgy/Distribution/Melodies/HosannaOSonOfDavid"
  rows:
    - { speaker: people, each: 1-9 }

hymns/madayeh/communion/holy-fifty/resurrection:
  title: { de: "Madih zum Fest der Auferstehung", ar: "مديح توزيع عيد القيامة", en: "Madih for the feast of the Resurrection" }
  source: "7tunes:Liturgy/Distribution/Melodies/Ressurection"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/holy-fifty/thomas-sunday:
  title: { de: "Madih zum Thomassonntag", ar: "مديح أحد توما", en: "Madih for Thomas Sunday" }
  source: "7tunes:Liturgy/Distribution/Melodies/ThomasSunday"
  rows:
    - { speaker: people, each: 1-30, fix: { ar: { "طوبي ": "طوبى ", "اله القدوس": "الله القدوس", "أيسو بي": "إيسوس بي" } } }

hymns/madayeh/communion/holy-fifty/sunday-2:
  title: { de: "Madih zum 2. Sonntag der Heiligen Fünfzig Tage", ar: "مديح الأحد الثاني من الخماسين", en: "Madih for the second Sunday of the Holy Fifty" }
  source: "7tunes:Liturgy/Distribution/Melodies/PentecostalWeek2"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/holy-fifty/sunday-3:
  title: { de: "Madih zum 3. Sonntag der Heiligen Fünfzig Tage", ar: "مديح الأحد الثالث من الخماسين", en: "Madih for the third Sunday of the Holy Fifty" }
  source: "7tunes:Liturgy/Distribution/Melodies/PentecostalWeek3"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/holy-fifty/sunday-4:
  title: { de: "Madih zum 4. Sonntag der Heiligen Fünfzig Tage", ar: "مديح الأحد الرابع من الخماسين", en: "Madih for the fourth Sunday of the Holy Fifty" }
  source: "7tunes:Liturgy/Distribution/Melodies/PentecostalWeek4"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/holy-fifty/sunday-5:
  title: { de: "Madih zum 5. Sonntag der Heiligen Fünfzig Tage", ar: "مديح الأحد الخامس من الخماسين", en: "Madih for the fifth Sunday of the Holy Fifty" }
  source: "7tunes:Liturgy/Distribution/Melodies/PentecostalWeek5"
  rows:
    - { speaker: people, each: 1-29 }

hymns/madayeh/communion/holy-fifty/ascension:
  title: { de: "Madih zur Himmelfahrt", ar: "مديح عيد الصعود", en: "Madih for the Ascension" }
  source: "7tunes:Liturgy/Distribution/Melodies/Ascension"
  rows:
    - { speaker: people, each: 1-16 }

hymns/madayeh/communion/holy-fifty/sunday-6:
  title: { de: "Madih zum 6. Sonntag der Heiligen Fünfzig Tage", ar: "مديح الأحد السادس من الخماسين", en: "Madih for the sixth Sunday of the Holy Fifty" }
  source: "7tunes:Liturgy/Distribution/Melodies/PentecostalWeek6"
  rows:
    - { speaker: people, each: 1-27 }
    - { from: 28, fix: { ar: { "N.": "{pope}" } } }
    - each: 29

hymns/madayeh/communion/holy-fifty/pentecost:
  title: { de: "Madih zu Pfingsten", ar: "مديح عيد العنصرة", en: "Madih for Pentecost" }
  source: "7tunes:Liturgy/Distribution/Melodies/Pentecost"
  rows:
    - { speaker: people, each: 1-17 }

hymns/madayeh/communion/other-feasts/presentation:
  title: { de: "Madih zur Darstellung im Tempel", ar: "مديح دخول المسيح الهيكل", en: "Madih for the Presentation in the Temple" }
  source: "7tunes:Liturgy/Distribution/Melodies/EntryTemple"
  rows:
    - { speaker: people, each: 1-17 }

hymns/madayeh/communion/other-feasts/annunciation:
  title: { de: "Madih zur Verkündigung", ar: "مديح عيد البشارة", en: "Madih for the Annunciation" }
  source: "7tunes:Liturgy/Distribution/Melodies/Annunciation"
  rows:
    - { speaker: people, each: 1-26 }
    - { from: 27, when: not bishop, fix: { ar: { " وشريكه (…….) مطراننا": "" } } }
    - { from: 27, when: bishop, fix: { ar: { "وشريكه (…….) مطراننا": "و{partners:acc}" } } }

hymns/madayeh/communion/other-feasts/entry-egypt:
  title: { de: "Madih zum Einzug in Ägypten", ar: "مديح دخول المسيح أرض مصر", en: "Madih for the Entry into Egypt" }
  source: "7tunes:Liturgy/Distribution/Melodies/EntryEgypt"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/other-feasts/transfiguration:
  title: { de: "Madih zur Verklärung", ar: "مديح عيد التجلي", en: "Madih for the Transfiguration" }
  source: "7tunes:Liturgy/Distribution/Melodies/Transfiguration"
  rows:
    - { speaker: people, each: 1-16 }
