# The Revelation is read by chapter, so that the people's responses stand in their places.
feasts/holy-week/saturday/apocalypse:
  title: { de: "Karsamstag: Die Offenbarung des Johannes", ar: "سفر الرؤيا (أبوغالمسيس)", en: "Bright Saturday: the Apocalypse" }
  day: -1
  sets: pascha
  next: feasts/holy-week/saturday/day-9
  sources:
    blessing: 7tunes:Pascha/Saturday/Revelations/HymnBlessing
    john: 7tunes:Pascha/Saturday/Revelations/ErePefesmo
  rows:
    - { rubric: { de: "Sieben Leuchter brennen, in ihrer Mitte steht das Kreuz. Die Priester räuchern.", en: "Seven lamps are lit, with the cross in their midst. The priests offer incense.", ar: "توقد سبعة قناديل وفي وسطها الصليب، ويرفع الكهنة البخور." } }
    - { speaker: people, from: "blessing:1", de: "Wir beten an den Vater des Lichtes und seinen einziggeborenen Sohn und den Geist, den Tröster, die wesensgleiche Dreifaltigkeit." }
    - { from: "john:1", de: "Der Segen des Theologen und Evangelisten, des jungfräulichen Johannes, komme über dieses Volk. Sprecht alle: Amen, so sei es." }
    - { rubric: { de: "Sooft in der Lesung der Weihrauch genannt wird, räuchert der Priester.", en: "Whenever the reading speaks of incense, the priest offers it.", ar: "كلما ذُكر البخور في القراءة يرفع الكاهن البخور." } }
    - include: feasts/holy-week/saturday/apocalypse/chapter-1
    - include: feasts/holy-week/saturday/apocalypse/chapter-2
    - include: feasts/holy-week/saturday/apocalypse/chapter-3
    - include: feasts/holy-week/saturday/apocalypse/chapter-4
    - include: feasts/holy-week/saturday/apocalypse/chapter-5
    - include: feasts/holy-week/saturday/apocalypse/chapter-6
    - include: feasts/holy-week/saturday/apocalypse/chapter-7
    - include: feasts/holy-week/saturday/apocalypse/chapter-8
    - include: feasts/holy-week/saturday/apocalypse/chapter-9
    - include: feasts/holy-week/saturday/apocalypse/chapter-10
    - include: feasts/holy-week/saturday/apocalypse/chapter-11
    - include: feasts/holy-week/saturday/apocalypse/chapter-12
    - include: feasts/holy-week/saturday/apocalypse/chapter-13
    - include: feasts/holy-week/saturday/apocalypse/chapter-14
    - include: feasts/holy-week/saturday/apocalypse/chapter-15
    - include: feasts/holy-week/saturday/apocalypse/chapter-16
    - include: feasts/holy-week/saturday/apocalypse/chapter-17
    - include: feasts/holy-week/saturday/apocalypse/chapter-18
    - include: feasts/holy-week/saturday/apocalypse/chapter-19
    - include: feasts/holy-week/saturday/apocalypse/chapter-20
    - include: feasts/holy-week/saturday/apocalypse/chapter-21
    - include: feasts/holy-week/saturday/apocalypse/chapter-22

feasts/holy-week/saturday/apocalypse/chapter-1:
  title: { de: "Offenbarung 1", ar: "الرؤيا: الأصحاح ١", en: "Revelation 1" }
  rows:
    - { speaker: reader, reading: Rev.1.1-Rev.1.20 }

feasts/holy-week/saturday/apocalypse/chapter-2:
  title: { de: "Offenbarung 2", ar: "الرؤيا: الأصحاح ٢", en: "Revelation 2" }
  rows:
    - { speaker: reader, reading: Rev.2.1-Rev.2.7 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear
    - { speaker: reader, reading: Rev.2.8-Rev.2.11 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear
    - { speaker: reader, reading: Rev.2.12-Rev.2.17 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear
    - { speaker: reader, reading: Rev.2.18-Rev.2.29 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear

feasts/holy-week/saturday/apocalypse/chapter-3:
  title: { de: "Offenbarung 3", ar: "الرؤيا: الأصحاح ٣", en: "Revelation 3" }
  rows:
    - { speaker: reader, reading: Rev.3.1-Rev.3.6 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear
    - { speaker: reader, reading: Rev.3.7-Rev.3.13 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear
    - { speaker: reader, reading: Rev.3.14-Rev.3.22 }
    - include: feasts/holy-week/saturday/apocalypse/he-who-has-an-ear

feasts/holy-week/saturday/apocalypse/chapter-4:
  title: { de: "Offenbarung 4", ar: "الرؤيا: الأصحاح ٤", en: "Revelation 4" }
  rows:
    - { speaker: reader, reading: Rev.4.1-Rev.4.11 }

feasts/holy-week/saturday/apocalypse/chapter-5:
  title: { de: "Offenbarung 5", ar: "الرؤيا: الأصحاح ٥", en: "Revelation 5" }
  rows:
    - { speaker: reader, reading: Rev.5.1-Rev.5.14 }

feasts/holy-week/saturday/apocalypse/chapter-6:
  title: { de: "Offenbarung 6", ar: "الرؤيا: الأصحاح ٦", en: "Revelation 6" }
  rows:
    - { speaker: reader, reading: Rev.6.1-Rev.6.17 }

feasts/holy-week/saturday/apocalypse/chapter-7:
  title: { de: "Offenbarung 7", ar: "الرؤيا: الأصحاح ٧", en: "Revelation 7" }
  source: 7tunes:Pascha/Saturday/Revelations/Chapter7
  skip: { scripture: "1-5,9,13,17,21-29" }
  rows:
    - { speaker: reader, reading: Rev.7.1-Rev.7.5 }
    - { speaker: people, from: 6, de: "Aus dem Stamm Juda zwölftausend." }
    - { from: 7, de: "Aus dem Stamm Ruben zwölftausend.", fix: { ar: { ".مِ": "م" } } }
    - { from: 8, de: "Aus dem Stamm Gad zwölftausend.", fix: { ar: { ".مِ": "م" } } }
    - { speaker: reader, reading: Rev.7.6 }
    - { from: 10, de: "Aus dem Stamm Ascher zwölftausend." }
    - { from: 11, de: "Aus dem Stamm Naftali zwölftausend." }
    - { from: 12, de: "Aus dem Stamm Manasse zwölftausend." }
    - { speaker: reader, reading: Rev.7.7 }
    - { from: 14, de: "Aus dem Stamm Simeon zwölftausend." }
    - { from: 15, de: "Aus dem Stamm Levi zwölftausend.", fix: { ar: { ".مِ": "م" } } }
    - { from: 16, de: "Aus dem Stamm Issachar zwölftausend.", fix: { ar: { ".مِ": "م" } } }
    - { speaker: reader, reading: Rev.7.8 }
    - { from: 18, de: "Aus dem Stamm Sebulon zwölftausend." }
    - { from: 19, de: "Aus dem Stamm Josef zwölftausend." }
    - { from: 20, de: "Aus dem Stamm Benjamin zwölftausend." }
    - { speaker: reader, reading: Rev.7.9-Rev.7.17 }

feasts/holy-week/saturday/apocalypse/chapter-8:
  title: { de: "Offenbarung 8", ar: "الرؤيا: الأصحاح ٨", en: "Revelation 8" }
  rows:
    - { speaker: reader, reading: Rev.8.1-Rev.8.13 }

feasts/holy-week/saturday/apocalypse/chapter-9:
  title: { de: "Offenbarung 9", ar: "الرؤيا: الأصحاح ٩", en: "Revelation 9" }
  rows:
    - { speaker: reader, reading: Rev.9.1-Rev.9.21 }

feasts/holy-week/saturday/apocalypse/chapter-10:
  title: { de: "Offenbarung 10", ar: "الرؤيا: الأصحاح ١٠", en: "Revelation 10" }
  rows:
    - { speaker: reader, reading: Rev.10.1-Rev.10.11 }

feasts/holy-week/saturday/apocalypse/chapter-11:
  title: { de: "Offenbarung 11", ar: "الرؤيا: الأصحاح ١١", en: "Revelation 11" }
  rows:
    - { speaker: reader, reading: Rev.11.1-Rev.11.19 }

feasts/holy-week/saturday/apocalypse/chapter-12:
  title: { de: "Offenbarung 12", ar: "الرؤيا: الأصحاح ١٢", en: "Revelation 12" }
  rows:
    - { speaker: reader, reading: Rev.12.1-Rev.12.17 }

feasts/holy-week/saturday/apocalypse/chapter-13:
  title: { de: "Offenbarung 13", ar: "الرؤيا: الأصحاح ١٣", en: "Revelation 13" }
  rows:
    - { speaker: reader, reading: Rev.13.1-Rev.13.18 }

feasts/holy-week/saturday/apocalypse/chapter-14:
  title: { de: "Offenbarung 14", ar: "الرؤيا: الأصحاح ١٤", en: "Revelation 14" }
  rows:
    - { speaker: reader, reading: Rev.14.1-Rev.14.20 }

feasts/holy-week/saturday/apocalypse/chapter-15:
  title: { de: "Offenbarung 15", ar: "الرؤيا: الأصحاح ١٥", en: "Revelation 15" }
  rows:
    - { speaker: reader, reading: Rev.15.1-Rev.15.8 }

feasts/holy-week/saturday/apocalypse/chapter-16:
  title: { de: "Offenbarung 16", ar: "الرؤيا: الأصحاح ١٦", en: "Revelation 16" }
  rows:
    - { speaker: reader, reading: Rev.16.1-Rev.16.21 }

feasts/holy-week/saturday/apocalypse/chapter-17:
  title: { de: "Offenbarung 17", ar: "الرؤيا: الأصحاح ١٧", en: "Revelation 17" }
  rows:
    - { speaker: reader, reading: Rev.17.1-Rev.17.18 }

feasts/holy-week/saturday/apocalypse/chapter-18:
  title: { de: "Offenbarung 18", ar: "الرؤيا: الأصحاح ١٨", en: "Revelation 18" }
  rows:
    - { speaker: reader, reading: Rev.18.1-Rev.18.24 }

feasts/holy-week/saturday/apocalypse/chapter-19:
  title: { de: "Offenbarung 19", ar: "الرؤيا: الأصحاح ١٩", en: "Revelation 19" }
  rows:
    - { speaker: reader, reading: Rev.19.1 }
    - include: feasts/holy-week/saturday/apocalypse/alleluia
    - { speaker: reader, reading: Rev.19.2-Rev.19.3 }
    - include: feasts/holy-week/saturday/apocalypse/alleluia
    - { speaker: reader, reading: Rev.19.4 }
    - include: feasts/holy-week/saturday/apocalypse/alleluia
    - { speaker: reader, reading: Rev.19.5-Rev.19.6 }
    - include: feasts/holy-week/saturday/apocalypse/alleluia
    - { speaker: reader, reading: Rev.19.7-Rev.19.21 }

feasts/holy-week/saturday/apocalypse/chapter-20:
  title: { de: "Offenbarung 20", ar: "الرؤيا: الأصحاح ٢٠", en: "Revelation 20" }
  rows:
    - { speaker: reader, reading: Rev.20.1-Rev.20.15 }

feasts/holy-week/saturday/apocalypse/chapter-21:
  title: { de: "Offenbarung 21", ar: "الرؤيا: الأصحاح ٢١", en: "Revelation 21" }
  source: 7tunes:Pascha/Saturday/Revelations/Chapter21
  skip: { scripture: "1-19,22,27,32,37,42-48" }
  rows:
    - { speaker: reader, reading: Rev.21.1-Rev.21.18 }
    - { speaker: priest, from: 20, de: "Ich sah den Bau einer Stadt, überzogen mit Gold, mit Edelsteinen und mit schönen Perlen." }
    - { speaker: people, from: 21, de: "Unser Erlöser ist in ihrer Mitte und verleiht Krone und Ehre denen, die ihn lieben." }
    - { speaker: reader, reading: Rev.21.19 }
    - { from: 23, de: "Der erste Grundstein war ein Jaspis," }
    - { from: 24, de: "der zweite ein Saphir," }
    - { from: 25, de: "der dritte ein Chalzedon." }
    - { from: 26, de: "Unser Erlöser ist in ihrer Mitte und verleiht Krone und Ehre denen, die ihn lieben." }
    - { speaker: reader, reading: Rev.21.20 }
    - { from: 28, de: "Der vierte war ein Smaragd," }
    - { from: 29, de: "der fünfte ein Sardonyx," }
    - { from: 30, de: "der sechste ein Sarder." }
    - { from: 31, de: "Unser Erlöser ist in ihrer Mitte und verleiht Krone und Ehre denen, die ihn lieben." }
    - { from: 33, de: "Der siebte war ein Chrysolith," }
    - { from: 34, de: "der achte ein Beryll," }
    - { from: 35, de: "der neunte ein Topas." }
    - { from: 36, de: "Unser Erlöser ist in ihrer Mitte und verleiht Krone und Ehre denen, die ihn lieben." }
    - { from: 38, de: "Der zehnte war ein Hyazinth,", fix: { ar: { "عَقِيقٌ أَخْضَرُ": "أسمانجوني" } } }
    - { from: 39, de: "der elfte ein Chrysopras,", fix: { ar: { "أَسْمَانْجُونِيٌّ": "عقيق أخضر" } } }
    - { from: 40, de: "der zwölfte ein Amethyst." }
    - { from: 41, de: "Unser Erlöser ist in ihrer Mitte und verleiht Krone und Ehre denen, die ihn lieben." }
    - { speaker: reader, reading: Rev.21.21-Rev.21.27 }

feasts/holy-week/saturday/apocalypse/chapter-22:
  title: { de: "Offenbarung 22", ar: "الرؤيا: الأصحاح ٢٢", en: "Revelation 22" }
  rows:
    - { speaker: reader, reading: Rev.22.1-Rev.22.21 }

feasts/holy-week/saturday/apocalypse/he-who-has-an-ear:
  source: 7tunes:Pascha/Saturday/Revelations/Chapter2
  skip: { scripture: "1-7,9-36" }
  rows:
    - { speaker: people, from: 8, de: "Wer ein Ohr hat zu hören, der höre, was der Geist den Kirchen sagt." }

feasts/holy-week/saturday/apocalypse/alleluia:
  source: 7tunes:Pascha/Saturday/Revelations/Chapter19
  skip: { scripture: "1,3-28" }
  rows:
    - { speaker: people, from: 2, de: "Halleluja, Halleluja, Halleluja.", cop: "Ⲁⲗⲗⲏⲗⲟⲩⲓⲁ: ⲁⲗⲗⲏⲗⲟⲩⲓⲁ: ⲁⲗⲗⲏⲗⲟⲩⲓⲁ." }
