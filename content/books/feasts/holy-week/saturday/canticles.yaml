# The canticles of Bright Saturday. The Arabic Bible lacks the deuterocanon, so those point at the service book.
feasts/holy-week/saturday/canticles/moses:
  title: { de: "Das zweite Lied des Mose", ar: "تسبحة موسى النبي الثانية", en: "The second song of Moses" }
  rows:
    - { speaker: reader, reading: Deut.32.1-Deut.32.43 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/hannah:
  title: { de: "Das Gebet der Hanna", ar: "صلاة حنة أم صموئيل", en: "The prayer of Hannah" }
  rows:
    - { speaker: reader, reading: 1Sam.2.1-1Sam.2.10 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/habakkuk:
  title: { de: "Das Gebet des Habakuk", ar: "صلاة حبقوق النبي", en: "The prayer of Habakkuk" }
  rows:
    - { speaker: reader, reading: Hab.3.2-Hab.3.19 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/jonah:
  title: { de: "Das Gebet des Jona", ar: "صلاة يونان النبي", en: "The prayer of Jonah" }
  rows:
    - { speaker: reader, reading: Jonah.2.1-Jonah.2.10 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/hezekiah:
  title: { de: "Das Gebet des Hiskija", ar: "صلاة حزقيا الملك", en: "The prayer of Hezekiah" }
  rows:
    - { speaker: reader, reading: Isa.38.10-Isa.38.20 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/manasseh:
  title: { de: "Das Gebet des Manasse", ar: "صلاة منسى الملك", en: "The prayer of Manasseh" }
  source: 7tunes:Pascha/Saturday/Praises/Manasseh
  skip: { duplicate: "16" }
  rows:
    - { verse: PrMan.1.1, arFrom: 1 }
    - { verse: PrMan.1.2, arFrom: 2 }
    - { verse: PrMan.1.3, arFrom: 3 }
    - { verse: PrMan.1.4, arFrom: 4 }
    - { verse: PrMan.1.5, arFrom: 5 }
    - { verse: PrMan.1.6, arFrom: 6 }
    - { verse: PrMan.1.7, arFrom: 7 }
    - { verse: PrMan.1.8, arFrom: 8 }
    - { verse: PrMan.1.9, arFrom: 9 }
    - { verse: PrMan.1.10, arFrom: 10 }
    - { verse: PrMan.1.11, arFrom: 11 }
    - { verse: PrMan.1.12, arFrom: 12 }
    - { verse: PrMan.1.13, arFrom: 13 }
    - { verse: PrMan.1.14, arFrom: 14, fix: { ar: { "لني": "لأني" } } }
    - { verse: PrMan.1.15, arFrom: 15, fix: { ar: { "البد": "الأبد" } } }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/isaiah-1:
  title: { de: "Das erste Gebet des Jesaja", ar: "صلاة إشعياء النبي الأولى", en: "The first prayer of Isaiah" }
  rows:
    - { speaker: reader, reading: Isa.26.9-Isa.26.20 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/isaiah-2:
  title: { de: "Das zweite Gebet des Jesaja", ar: "تسبحة إشعياء النبي الثانية", en: "The second prayer of Isaiah" }
  rows:
    - { speaker: reader, reading: Isa.25.1-Isa.25.12 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/isaiah-3:
  title: { de: "Das dritte Gebet des Jesaja", ar: "تسبحة إشعياء النبي الثالثة", en: "The third prayer of Isaiah" }
  rows:
    - { speaker: reader, reading: Isa.26.1-Isa.26.9 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/jeremiah:
  title: { de: "Das Gebet des Jeremia", ar: "تسبحة إرميا النبي", en: "The prayer of Jeremiah" }
  rows:
    - { speaker: reader, reading: Lam.5.16-Lam.5.22 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/baruch:
  title: { de: "Das Gebet des Baruch", ar: "تسبحة باروخ النبي", en: "The prayer of Baruch" }
  source: 7tunes:Pascha/Saturday/Praises/Baruch
  skip: { duplicate: "5" }
  rows:
    - { verse: Bar.2.11, arFrom: 1 }
    - { verse: Bar.2.12, arFrom: 2 }
    - { verse: Bar.2.13, arFrom: 3 }
    - { verse: Bar.2.14-Bar.2.15, arFrom: 4 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/elijah:
  title: { de: "Das Gebet des Elija", ar: "تسبحة إيليا النبي", en: "The prayer of Elijah" }
  rows:
    - { speaker: reader, reading: 1Kgs.18.36-1Kgs.18.39 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/david:
  title: { de: "Das Gebet des David", ar: "صلاة داود النبي", en: "The prayer of David" }
  rows:
    - { speaker: reader, reading: 1Chr.29.10-1Chr.29.13 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/solomon:
  title: { de: "Das Gebet des Salomo", ar: "صلاة سليمان الملك", en: "The prayer of Solomon" }
  rows:
    - { speaker: reader, reading: 1Kgs.8.22-1Kgs.8.30 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/daniel:
  title: { de: "Das Gebet des Daniel", ar: "صلاة دانيال النبي", en: "The prayer of Daniel" }
  rows:
    - { speaker: reader, reading: Dan.9.4-Dan.9.19 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/furnace:
  title: { de: "Die drei Jünglinge im Feuerofen", ar: "رؤيا دانيال: الفتية الثلاثة", en: "The three young men in the furnace" }
  rows:
    - { speaker: reader, reading: Dan.3.1-Dan.3.23 }

feasts/holy-week/saturday/canticles/azariah:
  title: { de: "Das Gebet des Asarja", ar: "صلاة عزريا", en: "The prayer of Azariah" }
  source: 7tunes:Pascha/Saturday/Praises/Azarias
  rows:
    - { verse: PrAzar.1.2, arFrom: 1 }
    - { verse: PrAzar.1.3, arFrom: 2 }
    - { verse: PrAzar.1.4-PrAzar.1.5, arFrom: 3-4 }
    - { verse: PrAzar.1.6, arFrom: 5 }
    - { verse: PrAzar.1.7, arFrom: 6 }
    - { verse: PrAzar.1.8, arFrom: 7 }
    - { verse: PrAzar.1.9, arFrom: 8, fix: { ar: { "أئمة": "أثمة" } } }
    - { verse: PrAzar.1.10, arFrom: 9, fix: { ar: { "يعبودنك": "يعبدونك" } } }
    - { verse: PrAzar.1.11-PrAzar.1.12, arFrom: 10, fix: { ar: { "لجل": "لأجل" } } }
    - { verse: PrAzar.1.13, arFrom: 11 }
    - { verse: PrAzar.1.14, arFrom: 12 }
    - { verse: PrAzar.1.15, arFrom: 13 }
    - { verse: PrAzar.1.16-PrAzar.1.17, arFrom: 14-15 }
    - { verse: PrAzar.1.18-PrAzar.1.19, arFrom: 16 }
    - { verse: PrAzar.1.20-PrAzar.1.21, arFrom: 17 }
    - { verse: PrAzar.1.22-PrAzar.1.23, arFrom: 18 }
    - { verse: PrAzar.1.24-PrAzar.1.25, arFrom: 19 }
    - { verse: PrAzar.1.26-PrAzar.1.28, arFrom: 20 }

feasts/holy-week/saturday/canticles/deliverance:
  title: { de: "Die Rettung der drei Jünglinge", ar: "نجاة الفتية الثلاثة", en: "The deliverance of the three young men" }
  rows:
    - { speaker: reader, reading: Dan.3.24-Dan.3.30 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/mary:
  title: { de: "Der Lobgesang der Jungfrau Maria", ar: "تسبحة مريم العذراء", en: "The song of the Virgin Mary" }
  rows:
    - { speaker: reader, reading: Luke.1.46-Luke.1.55 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/zechariah:
  title: { de: "Der Lobgesang des Zacharias", ar: "صلاة زكريا الكاهن", en: "The song of Zechariah" }
  rows:
    - { speaker: reader, reading: Luke.1.68-Luke.1.80 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/simeon:
  title: { de: "Der Lobgesang des Simeon", ar: "صلاة سمعان الشيخ", en: "The song of Simeon" }
  rows:
    - { speaker: reader, reading: Luke.2.29-Luke.2.32 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/susanna:
  title: { de: "Die Geschichte der Susanna", ar: "قصة سوسنة", en: "The story of Susanna" }
  source: 7tunes:Pascha/Saturday/Praises/Susanna
  skip: { duplicate: "28" }
  rows:
    - { verse: Sus.1.1-Sus.1.4, arFrom: 1 }
    - { verse: Sus.1.5-Sus.1.6, arFrom: 2 }
    - { verse: Sus.1.7-Sus.1.12, arFrom: 3, fix: { ar: { "ينطراها": "ينظراها" } } }
    - { verse: Sus.1.13-Sus.1.14, arFrom: 4 }
    - { verse: Sus.1.15-Sus.1.17, arFrom: 5 }
    - { verse: Sus.1.18, arFrom: 6, fix: { ar: { "أبوب": "أبواب" } } }
    - { verse: Sus.1.19-Sus.1.21, arFrom: 7 }
    - { verse: Sus.1.22-Sus.1.23, arFrom: 8 }
    - { verse: Sus.1.24, arFrom: 9 }
    - { verse: Sus.1.25-Sus.1.27, arFrom: 10, fix: { ar: { "سونسة": "سوسنة" } } }
    - { verse: Sus.1.28-Sus.1.30, arFrom: 11, fix: { ar: { "أمما": "أمام" } } }
    - { verse: Sus.1.31-Sus.1.33, arFrom: 12, fix: { ar: { "وكن ": "وكان " } } }
    - { verse: Sus.1.34-Sus.1.35, arFrom: 13 }
    - { verse: Sus.1.36-Sus.1.38, arFrom: 14 }
    - { verse: Sus.1.39-Sus.1.40, arFrom: 15 }
    - { verse: Sus.1.41, arFrom: 16 }
    - { verse: Sus.1.42-Sus.1.44, arFrom: 17 }
    - { verse: Sus.1.45-Sus.1.46, arFrom: 18 }
    - { verse: Sus.1.47-Sus.1.49, arFrom: 19, fix: { ar: { "يا بين": "يا بني" } } }
    - { verse: Sus.1.50, arFrom: 20 }
    - { verse: Sus.1.51, arFrom: 21 }
    - { verse: Sus.1.52-Sus.1.54, arFrom: 22 }
    - { verse: Sus.1.55, arFrom: 23 }
    - { verse: Sus.1.56-Sus.1.58, arFrom: 24 }
    - { verse: Sus.1.59, arFrom: 25 }
    - { verse: Sus.1.60-Sus.1.62, arFrom: 26, fix: { ar: { "واركوا": "وباركوا" } } }
    - { verse: Sus.1.63-Sus.1.64, arFrom: 27 }
    - include: feasts/holy-week/saturday/canticles/ending

feasts/holy-week/saturday/canticles/ending:
  source: 7tunes:Pascha/Saturday/Praises/Azariah
  skip: { scripture: "1-8" }
  rows:
    - { speaker: reader, from: 9, de: "Lob sei Gott allezeit. Amen." }
