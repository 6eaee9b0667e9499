# What the hours of Holy Week share, apart from their litanies.
feasts/holy-week/prayers/in-the-name:
  source: 7tunes:Pascha/PaschaHourIntro
  rows:
    - { speaker: priest, from: 1, de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { ar: { "الآب الإبن": "الآب والإبن" } } }

feasts/holy-week/prayers/before-the-praise:
  source: 7tunes:Pascha/PaschaPraiseIntro
  rows:
    - { speaker: priest, from: 1, de: "Herr, erbarme dich unser. Amen. Halleluja." }
    - { from: 2, de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { ar: { "الآب الإبن": "الآب والإبن" } } }
    - { from: 3, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Halleluja." }

feasts/holy-week/prayers/twelve-times:
  rows:
    - { rubric: { de: "Der Lobpreis wird zwölfmal gesungen, anstelle der zwölf Psalmen der Agpeya, jedes Mal mit dem Vaterunser.", en: "The praise is sung twelve times in place of the Agpeya's twelve psalms, each time with the Lord's Prayer.", ar: "تُرتَّل التسبحة اثنتي عشرة مرة عوضاً عن مزامير الأجبية، وبعد كل مرة الصلاة الربانية." } }

feasts/holy-week/prayers/praise:
  title: { de: "Lobpreis der Karwoche: Dein ist die Macht", ar: "تسبحة البصخة: لك القوة والمجد", en: "Pascha praise: Thine is the power", cop: "Ⲑⲱⲕ ⲧⲉ ϯϫⲟⲙ" }
  source: 7tunes:Pascha/PaschaPraise1
  rows:
    - include: feasts/holy-week/prayers/twelve-times
    - { speaker: people, from: 3, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Immanuel, unser Gott und unser König." }
    - { from: 4, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Mein Herr Jesus Christus." }
    - { from: 5, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen." }
    - include: common/lords-prayer

feasts/holy-week/prayers/praise-good-saviour:
  title: { de: "Lobpreis der Karwoche: Mein guter Erlöser", ar: "تسبحة البصخة: مخلصي الصالح", en: "Pascha praise: My good Saviour", cop: "Ⲑⲱⲕ ⲧⲉ ϯϫⲟⲙ" }
  source: 7tunes:Pascha/PaschaPraise2
  rows:
    - include: feasts/holy-week/prayers/twelve-times
    - { speaker: people, from: 3, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Immanuel, unser Gott und unser König." }
    - { from: 4, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Mein Herr Jesus Christus, mein guter Erlöser.", fix: { ar: { "الصالح..": "الصالح." } } }
    - { from: 5, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen." }
    - include: common/lords-prayer

feasts/holy-week/prayers/praise-my-strength:
  title: { de: "Lobpreis der Karwoche: Meine Stärke und mein Lobgesang", ar: "لك القوة والمجد: قوتي وتسبحتي", en: "Pascha praise: My strength and my song", cop: "Ⲑⲱⲕ ⲧⲉ ϯϫⲟⲙ" }
  hymn: true
  source: 7tunes:Pascha/PaschaPraise3
  rows:
    - include: feasts/holy-week/prayers/twelve-times
    - { speaker: people, from: 3, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Immanuel, unser Gott und unser König." }
    - { from: 4, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen. Mein Herr Jesus Christus, mein guter Erlöser." }
    - { from: 5, de: "Meine Stärke und mein Lobgesang ist der Herr; er ist mir zur heiligen Erlösung geworden." }
    - { from: 6, de: "Dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen." }
    - include: common/lords-prayer

feasts/holy-week/prayers/before-the-gospel:
  source: 7tunes:Pascha/KeEperto
  rows:
    - { speaker: people, from: 1, de: "Und dass wir gewürdigt werden, das heilige Evangelium zu hören, lasst uns den Herrn, unseren Gott, anflehen. Weisheit! Steht aufrecht! Lasst uns das heilige Evangelium hören.", fix: { cop: { "ⲁⲕⲣⲟ ⲁ̀ⲥⲉⲱⲥ": "ⲁⲕⲣⲟⲁⲥⲉⲱⲥ", "ⲁ̀ⲕⲟⲩⲥⲱⲙⲉⲛⲧⲟⲩ": "ⲁ̀ⲕⲟⲩⲥⲱⲙⲉⲛ ⲧⲟⲩ" } } }

feasts/holy-week/prayers/exposition-introduction-by-day:
  title: { de: "Einleitung der Auslegung am Tag", ar: "مقدمة طرح النهار", en: "Introduction to the exposition by day" }
  source: 7tunes:Pascha/ExpositionIntroMorning
  rows:
    - { speaker: priest, from: 1, de: "Im Namen der Dreifaltigkeit," }
    - { speaker: people, from: 2, de: "der wesensgleichen," }
    - { speaker: priest, from: 3, de: "des Vaters und des Sohnes" }
    - { speaker: people, from: 4, de: "und des Heiligen Geistes." }
    - { speaker: priest, from: 5, de: "O wahres Licht," }
    - { speaker: people, from: 6, de: "das da leuchtet" }
    - { speaker: priest, from: 7, de: "jedem Menschen," }
    - { speaker: people, from: 8, de: "der in die Welt kommt." }

feasts/holy-week/prayers/exposition-introduction-by-night:
  title: { de: "Einleitung der Auslegung am Abend", ar: "مقدمة طرح المساء", en: "Introduction to the exposition by night" }
  source: 7tunes:Pascha/ExpositionIntroNight
  rows:
    - { speaker: priest, from: 1, de: "Im Namen der Dreifaltigkeit," }
    - { speaker: people, from: 2, de: "der wesensgleichen," }
    - { speaker: priest, from: 3, de: "des Vaters und des Sohnes" }
    - { speaker: people, from: 4, de: "und des Heiligen Geistes." }
    - { speaker: priest, from: 5, de: "Sei gegrüßt, Maria,", fix: { ar: { "مريم:.": "مريم:" } } }
    - { speaker: people, from: 6, de: "du schöne Taube," }
    - { speaker: priest, from: 7, de: "die uns geboren hat" }
    - { speaker: people, from: 8, de: "Gott, das Wort." }

feasts/holy-week/prayers/exposition-conclusion:
  title: { de: "Schluss der Auslegung", ar: "ختام الطرح", en: "Conclusion of the exposition" }
  source: 7tunes:Pascha/ExpositionConclusion
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Erlöser, ist gekommen und hat für uns gelitten, um uns durch seine Leiden zu erlösen." }
    - { from: 2, de: "Wir bitten dich, o Guter: Erweise uns Erbarmen nach deinem großen Erbarmen." }
    - { speaker: priest, from: 3, de: "Christus, unser Erlöser," }
    - { speaker: people, from: 4, de: "ist gekommen und hat gelitten," }
    - { speaker: priest, from: 5, de: "damit er durch seine Leiden" }
    - { speaker: people, from: 6, de: "uns erlöse." }
    - { speaker: priest, from: 7, de: "Lasst uns ihn verherrlichen" }
    - { speaker: people, from: 8, de: "und seinen Namen erheben," }
    - { speaker: priest, from: 9, de: "denn er hat uns Erbarmen erwiesen" }
    - { speaker: people, from: 10, de: "nach seinem großen Erbarmen." }

feasts/holy-week/prayers/arabic-only:
  rows:
    - { rubric: { de: "Der Wortlaut der Predigt liegt nur auf Arabisch vor.", en: "The words of the homily are available in Arabic only.", ar: "نص العظة متاح بالعربية فقط." } }

feasts/holy-week/prayers/blessed-are-you:
  source: 7tunes:Pascha/Ekesmarot
  rows:
    - { speaker: people, from: 1, de: "Gepriesen bist du in Wahrheit, mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst. Erbarme dich unser." }

feasts/holy-week/prayers/we-worship-you:
  source: 7tunes:Pascha/Tenosht
  rows:
    - { speaker: people, from: 1, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst. Erbarme dich unser.", fix: { cop: { "ⲛ̀ ⲁ̀ⲅⲁⲑⲟⲥ": "ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ" } } }

feasts/holy-week/prayers/king-of-peace:
  title: { de: "O König des Friedens", ar: "يا ملك السلام (ختام البصخة)", en: "O King of peace", cop: "Ⲡ̀ⲟⲩⲣⲟ ⲛ̀ⲧⲉ ϯϩⲓⲣⲏⲛⲏ" }
  hymn: true
  source: 7tunes:Pascha/Conclusion
  rows:
    - { rubric: { de: "Der Priester erhebt das Kreuz. Die beiden Chöre singen im Wechsel.", en: "The priest lifts the cross. The two choirs sing in turn.", ar: "يرفع الكاهن الصليب، ويرتّل الخورسان بالتبادل." } }
    - { speaker: priest, from: 1, de: "O Gott, erbarme dich unser, bestimme uns Erbarmen, erweise uns Erbarmen in deinem Reich." }
    - { speaker: people, from: 2, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 3, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 4, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 5, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 6, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden.", fix: { ar: { "إياملك": "يا ملك" } } }
    - { from: 7, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 8, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 9, de: "Zerstreue die Feinde der Kirche und umgib sie mit einer Mauer, dass sie in Ewigkeit nicht wanke." }
    - { from: 10, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 11, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 12, de: "Immanuel, unser Gott, ist jetzt in unserer Mitte, in der Herrlichkeit seines Vaters und mit dem Heiligen Geist.", fix: { cop: { "Ⲡⲉⲛⲛ ⲟⲩϯ": "Ⲡⲉⲛⲛⲟⲩϯ" } } }
    - { from: 13, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 14, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 15, de: "Er segne uns alle, reinige unsere Herzen und heile die Krankheiten unserer Seelen und unserer Leiber." }
    - { from: 16, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 17, de: "Herr, erbarme dich. (3×)", fix: { ar: { "(x3)": "(3)" } } }
    - { from: 18, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst.", fix: { cop: { "ⲛ̀ ⲁ̀ⲅⲁⲑⲟⲥ": "ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ" } } }

feasts/holy-week/prayers/concluding-hymn:
  title: { de: "Schlussgesang", ar: "قانون الختام", en: "Concluding hymn" }
  source: 7tunes:Pascha/ServiceConclusion
  rows:
    - { speaker: people, from: 1, de: "Amen. Halleluja. Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 2, de: "Wir rufen und sprechen: O unser Herr Jesus Christus, der du ans Kreuz geschlagen wurdest, zermalme den Satan unter unseren Füßen." }
    - { from: 3, de: "Erlöse uns und erbarme dich unser. Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen.", fix: { ar: { "*": "" } } }
    - { from: 4, de: "Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen.", fix: { ar: { "[": "", "]": "" } } }

feasts/holy-week/prayers/blessing:
  title: { de: "Segen der Karwoche", ar: "بركة البصخة", en: "Blessing of Holy Week" }
  source: 7tunes:Pascha/PaschaShortBlessing
  rows:
    - { speaker: priest, from: 1, de: "Jesus Christus, unser wahrer Gott, der die Leiden aus freiem Willen auf sich nahm und für uns ans Kreuz geschlagen wurde, segne uns mit allem geistlichen Segen. Er helfe uns, vollende für uns die heilige Karwoche und lasse uns die Freude seiner heiligen Auferstehung schauen, viele Jahre und friedvolle Zeiten lang,", fix: { ar: { "قيمته": "قيامته" } } }
    - { from: 2, de: "durch die Bitten und das Flehen, die unsere Herrin und unser aller Königin, die heilige und reine Gottesgebärerin Maria, allezeit für uns darbringt, mit allen Chören der Engel und allen himmlischen Ordnungen,", fix: { ar: { "مليكتنا": "ملكتنا" } } }
    - { from: 3, de: "und durch die Gebete der Patriarchen, der Propheten, der Apostel, der Märtyrer, der Frommen und der Gerechten, des Chores der Kreuzträger, der Asketen, der Bekenner und der Einsiedler, und durch den Segen der heiligen Karwoche unseres guten Erlösers.", fix: { ar: { "لبس": "لباس" } } }
    - { from: 4, de: "Ihr heiliger Segen, ihre Gnade, ihre Kraft, ihre Gabe, ihre Liebe und ihre Hilfe seien mit uns allen in Ewigkeit. Amen." }
    - include: feasts/holy-week/prayers/christ-our-god
    - include: common/make-us-worthy
    - include: common/lords-prayer
    - include: common/dismissal

feasts/holy-week/prayers/christ-our-god:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/28-the-short-blessing
  rows:
    - { speaker: priest, from: 16, de: "Christus, unser Gott." }
    - { speaker: people, from: 17, de: "Amen. So sei es.", cop: "Ⲁ̀ⲙⲏⲛ: ⲉⲥⲉ̀ϣⲱⲡⲓ.", ar: "آمين، يكون." }
    - { speaker: priest, from: 18, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden. Denn dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen.", fix: { ar: { "أعطينا": "أعطنا" } } }

feasts/holy-week/prayers/conclusion:
  title: { de: "Abschluss und Segen", ar: "الختام والبركة", en: "Conclusion and blessing" }
  rows:
    - include: feasts/holy-week/prayers/king-of-peace
    - include: feasts/holy-week/prayers/concluding-hymn
    - include: feasts/holy-week/prayers/blessing

feasts/holy-week/prayers/only-after-the-last-hour:
  rows:
    - { rubric: { de: "Folgt gleich die nächste Stunde, so werden Fürbitten und Abschluss erst nach der letzten Stunde gebetet.", en: "When the next hour follows at once, the litanies and the conclusion wait until the last hour.", ar: "إن تلت الساعةَ ساعةٌ أخرى مباشرةً تؤجَّل الطلبة والختام إلى آخر ساعة." } }

feasts/holy-week/prayers/optional-ending-by-day:
  rows:
    - include: feasts/holy-week/prayers/only-after-the-last-hour
    - { include: feasts/holy-week/prayers/litanies-by-day, open: never }
    - { include: feasts/holy-week/prayers/conclusion, open: never }

feasts/holy-week/prayers/optional-ending-by-night:
  rows:
    - include: feasts/holy-week/prayers/only-after-the-last-hour
    - { include: feasts/holy-week/prayers/litanies-by-night, open: never }
    - { include: feasts/holy-week/prayers/conclusion, open: never }
