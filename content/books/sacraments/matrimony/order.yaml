# The wedding takes nothing from the day's fast or readings. Only the Holy Fifty changes its hymns.
unused:
  "7tunes:Matrimony/Pauline": scripture
  "7tunes:Matrimony/Psalm": scripture
  "7tunes:Matrimony/Gospel": scripture
  "7tunes:Matrimony/PsalmAndGospel": duplicate

sacraments/matrimony:
  title: { de: "Trauung und Krönung", ar: "صلاة الإكليل", en: "Matrimony and the crowning" }
  sets: wedding
  rows:
    - { include: sacraments/matrimony/entrance }
    - { include: sacraments/matrimony/declaration }
    - { include: common/in-christ-jesus }
    - { include: common/greeting-of-peace }
    - { include: common/thanksgiving }
    - { include: sacraments/matrimony/cymbals }
    - { include: sacraments/matrimony/pledge }
    - { include: sacraments/matrimony/vestments }
    - { include: sacraments/matrimony/ti-stoli }
    - choose:
        - { include: common/ti-shori }
        - { include: common/tai-shori }
    - { include: common/ten-ou-osht }
    - { reading: Eph.5.22-Eph.6.3, as: pauline }
    - { include: sacraments/matrimony/holy-fifty-hymns, when: holy-fifty, open: never }
    - { include: feasts/pentecost/liturgy/pi-epnevma }
    - { include: sacraments/matrimony/agios }
    - { include: common/litany-of-the-gospel }
    - { reading: "Ps.19.5,Ps.128.3", as: psalm }
    - { include: euchologion/incense/trailers/bishops, when: bishop }
    - { include: feasts/responses/psalm/annual, inline: true }
    - { include: common/before-the-gospel }
    - { reading: Matt.19.1-Matt.19.6, as: gospel }
    - { include: sacraments/matrimony/gospel-response }
    - { include: sacraments/matrimony/supplications }
    - { include: common/three-great-litanies }
    - { include: sacraments/matrimony/in-the-wisdom }
    - { include: common/creed }
    - { include: sacraments/matrimony/first-prayer }
    - { include: sacraments/matrimony/second-prayer }
    - { include: sacraments/matrimony/third-prayer }
    - { include: sacraments/matrimony/submission }
    - { include: sacraments/matrimony/oil }
    - { include: sacraments/matrimony/after-the-anointing }
    - { include: sacraments/matrimony/crowns }
    - { include: sacraments/matrimony/crowning }
    - { include: sacraments/matrimony/blessing-of-the-groom }
    - { include: sacraments/matrimony/blessing-of-the-bride }
    - { include: sacraments/matrimony/handing-over }
    - { include: sacraments/matrimony/charge-to-the-groom }
    - { include: sacraments/matrimony/charge-to-the-bride }
    - { include: sacraments/matrimony/benediction }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/absolutions }
    - { include: sacraments/matrimony/concluding-hymn }
    - { include: common/short-blessing }

sacraments/matrimony/entrance:
  title: { de: "Einzug der Brautleute", ar: "دخول العروسين", en: "Entrance of the bride and groom" }
  rows:
    - { rubric: { de: "Die Diakone geleiten die Brautleute mit Gesang in die Kirche. Die ganze Feier wird in der festlichen Melodie gesungen.", en: "The deacons lead the bride and groom into the church with hymns. The whole service is sung in the festal tune.", ar: "يزف الشمامسة العروسين إلى الكنيسة بالألحان. وتُصلّى الخدمة كلها باللحن الفرايحي." } }
    - { include: psalmody/theotokia/sunday/part-7, when: not holy-fifty, open: never }
    - { include: psalmody/theotokia/sunday/part-10, when: not holy-fifty, open: never }
    - { include: psalmody/theotokia/saturday/first-sherat, when: not holy-fifty, open: never }
    - { include: feasts/nativity/liturgy/i-parthenos, when: not holy-fifty, open: never }
    - { include: feasts/cana/liturgy/ni-khora, when: not holy-fifty, open: never }
    - choose:
        - { include: feasts/resurrection/liturgy/khristos-anesti, when: easter:0..38 }
        - { include: feasts/ascension/liturgy/khristos-analimpsis, when: easter:39..49 }
        - { include: hymns/veneration/epouro }

sacraments/matrimony/cymbals:
  title: { de: "Zimbelverse der Trauung", ar: "أرباع الناقوس للإكليل", en: "Verses of the cymbals for the wedding" }
  hymn: true
  source: 7tunes:Matrimony/MatrimonyVersesOfCymbals
  sources: { k: "7tunes:Matrimony/VersesOfCymbals" }
  rows:
    - { speaker: people, from: "k:1", de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: feasts/responses/cymbals/resurrection, inline: true, when: easter:0..38 }
    - { include: feasts/responses/cymbals/ascension, inline: true, when: easter:39..48 }
    - { include: feasts/responses/cymbals/pentecost, inline: true, when: pentecost }
    - { from: 1, de: "Sei gegrüßt, du vielfältig geschmücktes Brautgemach des wahren Bräutigams, der sich mit der Menschheit vereint hat." }
    - { include: euchologion/incense/cymbals/bishops, when: bishop }
    - { include: euchologion/incense/cymbals/festal-conclusion, inline: true }

sacraments/matrimony/holy-fifty-hymns:
  title: { de: "Gesänge der Heiligen Fünfzig Tage", ar: "ألحان الخمسين المقدسة", en: "Hymns of the Holy Fifty" }
  rows:
    - { include: feasts/resurrection/liturgy/khristos-anesti, open: never }
    - { include: feasts/resurrection/liturgy/ton-sinanarkhon, open: never }
    - { include: feasts/resurrection/liturgy/tou-lithou, open: never }
    - { include: feasts/resurrection/liturgy/tin-anastasin, open: never }
    - { include: feasts/resurrection/liturgy/pikhristos-aftonf, open: never }
    - { include: feasts/resurrection/liturgy/paralex, open: never }
    - { include: feasts/ascension/liturgy/khristos-analimpsis, when: easter:39..49, open: never }

sacraments/matrimony/agios:
  title: { de: "Agios: Heiliger Gott", ar: "آجيوس", en: "Agios: Holy God", cop: "Ⲁ̀ⲅⲓⲟⲥ" }
  rows:
    - choose:
        - { include: feasts/resurrection/liturgy/agios, key: resurrection, inline: true, when: easter:0..38 }
        - { include: feasts/ascension/liturgy/agios, key: ascension, inline: true, when: easter:39..49 }
        - { include: common/agios/annual, inline: true }

sacraments/matrimony/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Trauung", ar: "مرد إنجيل الإكليل", en: "Gospel response of the wedding" }
  hymn: true
  source: 7tunes:Matrimony/GospelResponse
  skip: { duplicate: "3" }
  rows:
    - { speaker: people, from: 1, de: "Sie hat der Heilige Geist zusammengestimmt wie eine Harfe, und sie preisen Gott allezeit" }
    - { from: 2, de: "mit Psalmen, Lobgesängen und geistlichen Liedern, bei Tag und bei Nacht, mit einem Herzen, das nicht verstummt.", fix: { cop: { "ⲛⲉⲙ ⲡⲓ ": "ⲛⲉⲙ ⲡⲓ" }, ar: { "لايفتر": "لا يفتر" } } }
    - { include: sacraments/matrimony/kyrie }

# The Liturgy's own section adds the washing of the priest's hands.
sacraments/matrimony/in-the-wisdom:
  source: coptish:liturgy-st-basil/03-liturgy-of-the-believers/05-litany-fo-the-assemblies
  rows:
    - { speaker: deacon, from: 21, de: "Lasst uns aufmerken in der Weisheit Gottes. Herr, erbarme dich. Herr, erbarme dich. In Wahrheit:", fix: { cop: { "—": ":" }, ar: { " —": ":" } } }

sacraments/matrimony/kyrie:
  source: 7tunes:Matrimony/PrayerOfWeddingCommitment
  rows:
    - { speaker: people, from: 3, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich.", fix: { ar: { " , ": "، ", "ارحمنا": "ارحمنا،", "باركنا": "باركنا." } }, note: "The German follows the Coptic; in Arabic the three calls are hear us, have mercy on us, bless us." }

# The common concluding hymn follows the day, and so would name the fast.
sacraments/matrimony/concluding-hymn:
  title: { de: "Schlussgesang", ar: "قانون الختام", en: "Concluding hymn" }
  source: copticio:incense/conclusion
  rows:
    - { include: euchologion/incense/conclusion, inline: true, when: holy-fifty }
    - { speaker: people, from: 3, de: "Amen. Halleluja. Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen.", when: not holy-fifty }
    - { from: 4, de: "Wir rufen und sprechen: O unser Herr Jesus Christus,", fix: { ar: { "\"": "" } }, when: not holy-fifty }
    - { from: 5, de: "segne die Lüfte des Himmels, die Wasser des Flusses, die Saaten und die Kräuter.", when: not holy-fifty }
    - { from: 6, de: "Dein Erbarmen und dein Friede seien eine Mauer für dein Volk.", when: not holy-fifty }
    - { from: 7, de: "Erlöse uns und erbarme dich unser.", fix: { ar: { "\"": "" } } }
    - { include: euchologion/incense/conclusion/bishops, when: bishop }
    - { from: 8, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen. Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen." }
