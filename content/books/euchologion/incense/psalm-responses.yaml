feasts/responses/psalm/nayrouz:
  title: { de: "Antwortgesang zum Psalm: Nairuz", ar: "مرد المزمور: النيروز", en: "Psalm response: Nayrouz" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Nayrooz
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Segne den Kranz des Jahres mit deiner Güte, o Herr, die Flüsse und die Quellen, die Saaten und die Früchte. Halleluja, Halleluja." }

feasts/responses/psalm/cross:
  title: { de: "Antwortgesang zum Psalm: Kreuzfest", ar: "مرد المزمور: عيد الصليب", en: "Psalm response: Feast of the Cross" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Cross
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, Sohn Gottes, der ans Kreuz geschlagen wurde, zermalme den Satan unter unseren Füßen. Halleluja, Halleluja." }

feasts/responses/psalm/nativity:
  title: { de: "Antwortgesang zum Psalm: Geburt Christi", ar: "مرد المزمور: عيد الميلاد", en: "Psalm response: Nativity" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Nativity
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, den Sohn Gottes, hat die Jungfrau in Betlehem in Judäa geboren, nach den Worten der Propheten. Halleluja, Halleluja.", fix: { ar: { "النبوي": "النبوية" } } }

feasts/responses/psalm/circumcision:
  title: { de: "Antwortgesang zum Psalm: Beschneidung", ar: "مرد المزمور: عيد الختان", en: "Psalm response: Circumcision" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Circumcision
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, nahm die Beschneidung auf sich, wie es im Gesetz geboten ist. Halleluja, Halleluja.", fix: { ar: { "يسو ع": "يسوع" } } }

feasts/responses/psalm/theophany:
  title: { de: "Antwortgesang zum Psalm: Theophanie", ar: "مرد المزمور: عيد الغطاس", en: "Psalm response: Theophany" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Theophany
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft. Halleluja, Halleluja.", fix: { cop: { ".::": ":" } } }

feasts/responses/psalm/cana:
  title: { de: "Antwortgesang zum Psalm: Hochzeit zu Kana", ar: "مرد المزمور: عرس قانا الجليل", en: "Psalm response: Wedding at Cana" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/WeddingCana
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, segnete das Wasser und machte es zu Wein. Halleluja, Halleluja.", fix: { ar: { "ارك": "بارك", "،.": "." } } }

feasts/responses/psalm/presentation:
  title: { de: "Antwortgesang zum Psalm: Darstellung im Tempel", ar: "مرد المزمور: دخول السيد المسيح الهيكل", en: "Psalm response: Presentation in the Temple" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/PresentationTemple
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, zog in den Tempel ein. Halleluja, Halleluja.", fix: { ar: { "،.": "." } } }

feasts/responses/psalm/annunciation:
  title: { de: "Antwortgesang zum Psalm: Verkündigung", ar: "مرد المزمور: عيد البشارة", en: "Psalm response: Annunciation" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Annunciation
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen. Halleluja, Halleluja." }

feasts/responses/psalm/palm-sunday:
  title: { de: "Antwortgesang zum Psalm: Palmsonntag", ar: "مرد المزمور: أحد الشعانين", en: "Psalm response: Palm Sunday" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/PalmSunday
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, zog in Jerusalem ein. Halleluja, Halleluja." }

feasts/responses/psalm/resurrection:
  title: { de: "Antwortgesang zum Psalm: Auferstehung", ar: "مرد المزمور: عيد القيامة", en: "Psalm response: Resurrection" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Resurrection
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist am dritten Tag von den Toten auferstanden. Halleluja, Halleluja." }

feasts/responses/psalm/entry-egypt:
  title: { de: "Antwortgesang zum Psalm: Einzug in Ägypten", ar: "مرد المزمور: دخول السيد المسيح أرض مصر", en: "Psalm response: Entry into Egypt" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/EntryEgypt
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, kam in das Land Ägypten. Halleluja, Halleluja.", fix: { ar: { "يسو ع": "يسوع" } } }

feasts/responses/psalm/ascension:
  title: { de: "Antwortgesang zum Psalm: Himmelfahrt", ar: "مرد المزمور: عيد الصعود", en: "Psalm response: Ascension" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Ascension
  rows:
    - { speaker: people, copFrom: 1, de: "Halleluja, Halleluja. Christus ist von den Toten auferstanden, in die Himmel aufgefahren und hat sich zur Rechten seines Vaters gesetzt. Halleluja, Halleluja.", ar: "هلليلويا هلليلويا. المسيح قام من بين الأموات، وصعد إلى السموات، وجلس عن يمين أبيه. هلليلويا هلليلويا.", note: "The source spells out the Coptic in Arabic letters, so this is our translation of the Coptic." }

feasts/responses/psalm/pentecost:
  title: { de: "Antwortgesang zum Psalm: Pfingsten", ar: "مرد المزمور: عيد العنصرة", en: "Psalm response: Pentecost" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Pentecost
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Christus ist auferstanden und aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Halleluja, Halleluja." }

feasts/responses/psalm/transfiguration:
  title: { de: "Antwortgesang zum Psalm: Verklärung", ar: "مرد المزمور: عيد التجلي", en: "Psalm response: Transfiguration" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/Transfiguration
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde auf dem Berg Tabor verklärt. Halleluja, Halleluja.", fix: { ar: { "،،": "،" } } }

feasts/responses/psalm/monthly-29th:
  title: { de: "Antwortgesang zum Psalm: 29. des Monats", ar: "مرد المزمور: التاسع والعشرون من الشهر", en: "Psalm response: 29th of the month" }
  source: 7tunes:RaisingOfIncense/PsalmResponses/29thCopticMonth
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen. Die Jungfrau hat ihn in Betlehem in Judäa geboren. Am dritten Tag ist er von den Toten auferstanden. Halleluja, Halleluja.", fix: { ar: { ",": "، " } } }

feasts/responses/psalm/annual:
  title: { de: "Antwortgesang zum Psalm: Jahreskreis", ar: "مرد المزمور: الأيام السنوية", en: "Psalm response: Annual days" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/17-the-psalm-and-gospel
  rows:
    - { speaker: people, from: 4, de: "Halleluja.", cop: "Ⲁ̀ⲗⲗⲏⲗⲟⲩⲓⲁ.", ar: "هلليلويا." }

feasts/responses/psalm:
  title: { de: "Antwortgesänge zum Psalm", ar: "مردات المزمور", en: "Psalm responses" }
  folder:
    - feasts/responses/psalm/nayrouz
    - feasts/responses/psalm/cross
    - feasts/responses/psalm/nativity
    - feasts/responses/psalm/circumcision
    - feasts/responses/psalm/theophany
    - feasts/responses/psalm/cana
    - feasts/responses/psalm/presentation
    - feasts/responses/psalm/annunciation
    - feasts/responses/psalm/palm-sunday
    - feasts/responses/psalm/resurrection
    - feasts/responses/psalm/entry-egypt
    - feasts/responses/psalm/ascension
    - feasts/responses/psalm/pentecost
    - feasts/responses/psalm/transfiguration
    - feasts/responses/psalm/monthly-29th
    - feasts/responses/psalm/annual
