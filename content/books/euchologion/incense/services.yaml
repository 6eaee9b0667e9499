euchologion/vespers:
  title: { de: "Abendweihrauch", ar: "رفع بخور عشية", en: "Vespers incense" }
  sets: vespers
  next: psalmody/midnight
  rows:
    - { rubric: { de: "Dieser Tag hat keinen Abendweihrauch und keine Lesungen dafür. Es folgt nur die gewöhnliche Ordnung.", en: "This day has no Vespers, and no readings for it. Only the usual order follows.", ar: "ليس لهذا اليوم رفع بخور عشية ولا قراءات لها، وما يلي هو الترتيب المعتاد فقط." }, when: no-vespers }
    - { rubric: { de: "In der Karwoche werden stattdessen die Stunden des Pascha gebetet.", en: "In Holy Week the hours of Pascha are prayed instead.", ar: "في أسبوع الآلام تُصلى سواعي البصخة بدلًا منه." }, when: pascha-replaces-incense }
    - { link: feasts/holy-week, when: pascha-replaces-incense }
    - { include: euchologion/incense/evening-order }
    - { include: feasts/palm-sunday/liturgy/evlogimenos, when: palm-sunday }
    - { include: feasts/palm-sunday/procession/exposition, when: palm-sunday }
    - { include: feasts/cross/liturgy/etaven-ni-eskhai, when: cross }
    - { include: feasts/cross/procession/first-exposition, when: cross }
    - { include: feasts/cross/procession/second-exposition, when: cross }
    - { rubric: { de: "Am Fest eines Heiligen kann hier sein Lobpreis gesungen werden.", en: "On a saint's feast, the veneration may be sung here.", ar: "في أعياد القديسين يمكن أن يقال التمجيد هنا." } }
    - { link: hymns/veneration }
    - { include: euchologion/incense/gospel-litany }
    - { slot: psalm, office: vespers }
    - { include: euchologion/incense/after-the-psalm }
    - { slot: gospel, office: vespers }
    - { include: euchologion/incense/after-the-gospel }

euchologion/evening:
  title: { de: "Abendgebet an den Sonntagen der Fastenzeit", ar: "صلاة مساء آحاد الصوم الكبير", en: "Sunday evening prayer of Lent" }
  sets: evening
  next: psalmody/midnight
  rows:
    - { rubric: { de: "Dieses Gebet wird nur an den Sonntagabenden vor und in der Großen Fastenzeit gehalten. Für diesen Tag hat es keine Lesungen.", en: "This prayer is held only on the Sunday evenings before and during Great Lent. It has no readings for this day.", ar: "تُقام هذه الصلاة مساء أحد الرفاع وآحاد الصوم الكبير فقط، وليس لها قراءات في هذا اليوم." }, when: not lent-evening-prayer }
    - { include: euchologion/incense/evening-order }
    - { include: euchologion/incense/gospel-litany }
    - { slot: psalm, office: evening }
    - { include: euchologion/incense/after-the-psalm }
    - { slot: gospel, office: evening }
    - { include: euchologion/incense/after-the-gospel }

euchologion/matins:
  title: { de: "Morgenweihrauch", ar: "رفع بخور باكر", en: "Matins incense" }
  sets: matins
  next: euchologion/basil
  rows:
    - { rubric: { de: "In der Karwoche gilt die Ordnung des Pascha. Auch der Morgenweihrauch am Gründonnerstag und am Karsamstag steht dort.", en: "Holy Week follows the order of Pascha. The Matins of Covenant Thursday and Bright Saturday are there too.", ar: "في أسبوع الآلام يُتبع ترتيب البصخة، وفيه أيضًا باكر خميس العهد وسبت النور." }, when: pascha-replaces-incense }
    - { link: feasts/holy-week, when: pascha-replaces-incense }
    - { include: euchologion/incense/opening }
    - { lacking: { de: "die stillen Gebete des Priesters zum Morgenweihrauch.", en: "the priest's silent prayers of the morning incense.", ar: "صلوات الكاهن السرية لبخور باكر." } }
    - { include: common/verses-of-the-cymbals }
    - choose:
        - { include: common/litany-of-the-departed, when: departed-at-matins }
        - { include: common/litany-of-the-sick }
    - { rubric: { de: "An den großen Festen wird hier der Morgenlobpreis gesungen.", en: "On the great feasts the Morning Praise is sung here.", ar: "في الأعياد الكبرى تقال هنا ذكصولوجية باكر." }, when: night-feast }
    - { link: psalmody/morning, when: night-feast }
    - choose:
        - { include: common/litany-of-the-oblations, when: sunday or feast-of-the-lord }
        - { include: common/litany-of-the-travellers }
      when: not departed-at-matins
    - { include: common/praise-of-the-angels }
    - { include: euchologion/incense/trisagion-to-creed }
    - { slot: prophecy, office: matins, when: lenten-weekday-rite or lazarus-saturday }
    - { include: euchologion/incense/lent-litanies, when: lenten-weekday-rite }
    - { include: feasts/palm-sunday/procession, when: palm-sunday }
    - { include: feasts/cross/procession, when: cross, open: date:01-17 or date:07-10 }
    - { include: feasts/pentecost/procession, when: pentecost }
    - { include: euchologion/incense/gospel-litany }
    - { slot: psalm, office: matins }
    - { include: euchologion/incense/after-the-psalm }
    - { slot: gospel, office: matins }
    - { include: euchologion/incense/after-the-gospel }

# The parts that the three services share.
euchologion/incense/opening:
  rows:
    - { include: euchologion/incense/bishops-entrance, when: bishop }
    - { rubric: { de: "Der Priester öffnet den Vorhang des Heiligtums.", en: "The priest opens the curtain of the sanctuary.", ar: "يفتح الكاهن ستر الهيكل." } }
    - { include: common/have-mercy }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/in-christ-jesus }
    - { include: common/greeting-of-peace }
    - { include: common/thanksgiving }
    - { rubric: { de: "Der Priester bringt am Altar den Weihrauch dar, während das Volk singt.", en: "The priest offers incense at the altar while the people sing.", ar: "يرفع الكاهن البخور على المذبح بينما يرتل الشعب." } }

euchologion/incense/bishops-entrance:
  title: { de: "Einzug des Papstes oder Bischofs", ar: "استقبال البابا أو الأسقف", en: "Entrance of the Pope or a bishop" }
  source: 7tunes:RaisingOfIncense/HitenForBishopEntrance
  rows:
    - { rubric: { de: "Die Diakone geleiten ihn mit Gesang in die Kirche. Vor dem Heiligtum singen sie:", en: "The deacons lead him into the church with hymns. Before the sanctuary they sing:", ar: "يزفه الشمامسة إلى الكنيسة بالألحان، ثم يرتلون أمام الهيكل:" } }
    - { speaker: people, from: 1, de: "Durch die Gebete unseres geehrten Vaters, des Hohenpriesters Papst Anba {pope}," }
    - { de: "und {fathers:gen},", cop: "ⲛⲉⲙ {fathers}:", ar: "و{fathers:gen}،" }
    - { from: 11, de: "o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲟⲩⲃⲓ": "ⲛⲟⲃⲓ" } } }
    - { link: common/papal-hymns }

euchologion/incense/evening-order:
  rows:
    - { include: euchologion/incense/opening }
    - { lacking: { de: "die stillen Gebete des Priesters zum Abendweihrauch.", en: "the priest's silent prayers of the evening incense.", ar: "صلوات الكاهن السرية لبخور عشية." } }
    - { include: common/verses-of-the-cymbals }
    - { include: common/litany-of-the-departed }
    - { include: common/graciously-o-lord }
    - { include: euchologion/incense/trisagion-to-creed }

euchologion/incense/trisagion-to-creed:
  rows:
    - { include: common/trisagion }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { rubric: { de: "Während der Doxologien geht der Priester mit dem Weihrauch durch die Kirche.", en: "During the doxologies the priest goes around the church with incense.", ar: "أثناء الذكصولوجيات يطوف الكاهن الكنيسة بالبخور." } }
    - { include: psalmody/doxologies-of-the-day }
    - { include: common/creed-introduction }
    - { include: common/creed }
    - { include: common/o-god-have-mercy }

euchologion/incense/gospel-litany:
  rows:
    - choose:
        - { include: common/litany-of-the-gospel }
        - { include: common/other-litany-of-the-gospel }

euchologion/incense/after-the-psalm:
  rows:
    - { include: common/psalm-trailer }
    - { include: common/psalm-response }
    - { include: common/before-the-gospel }

euchologion/incense/after-the-gospel:
  rows:
    - { include: euchologion/incense/gospel-response }
    - { include: euchologion/incense/five-short-litanies }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/absolutions }
    - { rubric: { de: "Das Volk verehrt das Kreuz und das Evangelium.", en: "The people venerate the cross and the Gospel.", ar: "يقبّل الشعب الصليب والإنجيل." } }
    - { include: common/concluding-hymn }
    - { include: common/short-blessing }

euchologion/incense/five-short-litanies:
  title: { de: "Die fünf kleinen Fürbitten", ar: "الخمس أواشي الصغار", en: "The five short litanies" }
  rows:
    - { include: common/greeting-of-peace }
    - { include: common/litany-of-peace }
    - { include: common/litany-of-the-fathers }
    - { include: common/litany-of-the-place }
    - { include: common/litany-of-nature }
    - { include: common/litany-of-the-assemblies }

feasts/responses:
  title: { de: "Zimbelverse und Antwortgesänge", ar: "أرباع الناقوس والمردات", en: "Verses of the cymbals and responses" }
  hymn: true
  folder:
    - feasts/responses/cymbals
    - feasts/responses/psalm
    - feasts/responses/gospel
    - feasts/responses/conclusion/nativity
    - feasts/responses/conclusion/palm-sunday
