# What the Liturgy of the Word takes on a given day. The forms themselves stand with their seasons.

conditions:
  kiahk-week-2: key:sunday:04-2 or date:04-08..04-14 and not sunday
  kiahk-week-3: key:sunday:04-3 or date:04-15..04-21 and not sunday
  kiahk-week-4: key:sunday:04-4 or date:04-22..04-28 and not sunday
  # A feast that falls in the fast keeps its own hymns.
  lenten-weekday-hymns: lent-weekday and tune:lenten
  lenten-weekend-hymns: lent-weekend and tune:lenten
  resurrection-hymns: verses-of-resurrection and not annunciation
  nativity-hitens: verses-of-nativity or nativity-paramoun
  saints-in-acts-response: not feast-of-the-lord and not lenten-weekday-hymns and not holy-week
  seasonal-communion-hymn: cross or tune:kiahk or verses-of-nativity or tune:lenten or palm-sunday or holy-fifty or apostles-fast or apostles or holy-week

common/hitens:
  title: { de: "Hiten: Auf die Fürsprache", ar: "الهيتنيات", en: "The hitens", cop: "Ϩⲓⲧⲉⲛ ⲛⲓⲡ̀ⲣⲉⲥⲃⲓⲁ" }
  hymn: true
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/02-hiten-ne-epresvia"
  sources: { pope: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/Patriarch" }
  skip: { duplicate: "2,6,8,10", bishops: "9" }
  rows:
    - { include: feasts/holy-week/prayers/he-who-offered-himself, when: cross }
    - { include: feasts/saints/st-mary/hiten, key: st-mary, inline: true }
    - { include: feasts/saints/st-michael/hiten, key: st-michael, inline: true, when: not holy-fifty }
    - { include: feasts/resurrection/liturgy/hiten-st-michael, inline: true, when: holy-fifty }
    - { include: feasts/saints/st-gabriel/hiten, key: st-gabriel, open: st-gabriel or tune:kiahk or annunciation or nativity-hitens }
    - { include: feasts/saints/st-raphael/hiten, key: st-raphael, open: st-raphael }
    - { include: feasts/saints/four-creatures/hiten, key: four-creatures, open: four-creatures }
    - { include: feasts/saints/twenty-four-priests/hiten, key: twenty-four-priests, open: twenty-four-priests }
    - { speaker: people, from: 3, de: "Auf die Fürsprache der sieben Erzengel und der himmlischen Ordnungen, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { include: feasts/kiahk/liturgy/hiten-st-john, inline: true, when: tune:kiahk }
    - { include: feasts/saints/st-john-the-baptist/hiten, key: st-john-the-baptist, open: st-john-the-baptist or theophany-paramoun or verses-of-theophany }
    - { include: feasts/kiahk/liturgy/hiten-zacharias-and-elizabeth, inline: true, when: tune:kiahk }
    - { include: feasts/kiahk/liturgy/hiten-joachim-and-anna, inline: true, when: tune:kiahk }
    - { include: feasts/nativity/liturgy/hiten-joseph-and-salome, inline: true, when: nativity-hitens }
    - { include: feasts/saints/apostles/hiten, key: apostles, inline: true }
    - { include: feasts/apostles/liturgy/hiten-peter-and-paul, inline: true, when: apostles-fast or apostles }
    - { include: feasts/saints/st-john-the-beloved/hiten, key: st-john-the-beloved, open: st-john-the-beloved }
    - { include: feasts/saints/st-mark/hiten, key: st-mark, inline: true }
    - { include: feasts/resurrection/liturgy/hiten-joseph-and-nicodemus, inline: true, when: holy-fifty }
    - { include: feasts/lazarus-saturday/liturgy/hiten-lazarus, inline: true, when: lazarus-saturday }
    - { include: feasts/saints/st-stephen/hiten, key: st-stephen, open: st-stephen }
    - { include: feasts/saints/st-george/hiten, key: st-george, open: st-george }
    - { include: feasts/saints/st-theodore/hiten, key: st-theodore, open: st-theodore }
    - { include: feasts/saints/st-philopater/hiten, key: st-philopater, open: st-philopater }
    - { include: feasts/saints/st-mina/hiten, key: st-mina, open: st-mina }
    - { include: feasts/saints/st-abanoub/hiten, key: st-abanoub, open: st-abanoub }
    - { include: feasts/saints/sts-cosmas-and-damian/hiten, key: sts-cosmas-and-damian, open: sts-cosmas-and-damian }
    - { include: feasts/saints/sts-apakir-and-john/hiten, key: sts-apakir-and-john, open: sts-apakir-and-john }
    - { include: feasts/cross/liturgy/hiten-constantine-and-helena, inline: true, when: cross }
    - { include: feasts/saints/st-demiana/hiten, key: st-demiana, open: st-demiana }
    - { include: feasts/saints/st-marina/hiten, key: st-marina, open: st-marina }
    - { include: feasts/saints/st-barbara/hiten, key: st-barbara, open: sts-barbara-and-juliana }
    - { include: feasts/saints/st-juliana/hiten, key: st-juliana, open: sts-barbara-and-juliana }
    - { include: feasts/saints/sts-anthony-and-paul/hiten, key: sts-anthony-and-paul, open: st-anthony or st-paul-the-hermit }
    - { include: feasts/saints/st-macarius/hiten, key: st-macarius, open: st-macarius }
    - { include: feasts/saints/sts-maximus-and-dometius/hiten, key: sts-maximus-and-dometius, open: sts-maximus-and-dometius }
    - { include: feasts/saints/st-athanasius/hiten, key: st-athanasius, open: st-athanasius }
    - { include: feasts/saints/st-moses/hiten, key: st-moses, open: st-moses }
    - { include: feasts/saints/st-bishoy/hiten, key: st-bishoy, open: st-bishoy }
    - { include: feasts/saints/st-shenouda/hiten, key: st-shenouda, open: st-shenouda }
    - { include: feasts/saints/st-pachomius/hiten, key: st-pachomius, open: st-pachomius }
    - { include: feasts/saints/st-samuel/hiten, key: st-samuel, open: st-samuel }
    - { include: feasts/saints/st-reweis/hiten, key: st-reweis, open: st-reweis }
    - { include: feasts/saints/st-john-the-short/hiten, key: st-john-the-short, open: st-john-the-short }
    - { include: feasts/saints/st-karas/hiten, key: st-karas, open: st-karas }
    - { include: feasts/saints/st-kyrillos-the-sixth/hiten, key: st-kyrillos-the-sixth, open: st-kyrillos-the-sixth }
    - { speaker: people, from: 7, de: "Durch die Gebete der Heiligen dieses Tages, eines jeden bei seinem Namen, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: "pope:1", de: "Durch ihre Gebete bewahre das Leben unseres geehrten Vaters, des Hohenpriesters Papst Anba {pope}; o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
    - { de: "Durch ihre Gebete bewahre auch das Leben {fathers:gen}; o Herr, schenke uns die Vergebung unserer Sünden.", cop: "Ϩⲓⲧⲉⲛ ⲛⲟⲩⲉⲩⲭⲏ ⲁ̀ⲣⲉϩ ⲉ̀ⲡ̀ⲱⲛϧ ⲛ̀ⲧⲉ {fathers}: Ⲡ̀ϭⲟⲓⲥ ⲁ̀ⲣⲓϩ̀ⲙⲟⲧ ⲛⲁⲛ ⲙ̀ⲡⲓⲭⲱ ⲉ̀ⲃⲟⲗ ⲛ̀ⲧⲉ ⲛⲉⲛⲛⲟⲃⲓ.", ar: "بصلواتهم احفظ حياة {fathers:gen}، يا رب أنعم لنا بمغفرة خطايانا." }

common/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte", ar: "مرد الإبركسيس", en: "Acts response" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/05-praxis-response"
  sources: { pope: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponsePope" }
  skip: { duplicate: "3" }
  rows:
    - choose:
        - { include: feasts/nayrouz/liturgy/acts-response, key: nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/cross/liturgy/acts-response, key: cross, inline: true, when: cross }
        - { include: feasts/kiahk/liturgy/acts-response-2, key: kiahk-2, inline: true, when: tune:kiahk and kiahk-week-2 }
        - { include: feasts/kiahk/liturgy/acts-response-4, key: kiahk-4, inline: true, when: tune:kiahk and kiahk-week-4 }
        - { include: feasts/kiahk/liturgy/acts-response-1, key: kiahk-1, inline: true, when: tune:kiahk }
        - { include: feasts/nativity-paramoun/liturgy/acts-response, key: nativity-paramoun, inline: true, when: nativity-paramoun }
        - { include: feasts/nativity/liturgy/acts-response, key: nativity, inline: true, when: verses-of-nativity }
        - { include: feasts/circumcision/liturgy/acts-response, key: circumcision, inline: true, when: circumcision }
        - { include: feasts/theophany-paramoun/liturgy/acts-response, key: theophany-paramoun, inline: true, when: theophany-paramoun }
        - { include: feasts/theophany/liturgy/acts-response, key: theophany, inline: true, when: verses-of-theophany }
        - { include: feasts/cana/liturgy/acts-response, key: cana, inline: true, when: cana }
        - { include: feasts/annunciation/liturgy/acts-response, key: annunciation, inline: true, when: annunciation }
        - { include: feasts/lent/liturgy/acts-response-weekdays, key: lent-weekdays, inline: true, when: lenten-weekday-hymns }
        - { include: feasts/lent/liturgy/acts-response-weekends, key: lent-weekends, inline: true, when: lenten-weekend-hymns }
        - { include: feasts/lazarus-saturday/liturgy/acts-response, key: lazarus-saturday, inline: true, when: lazarus-saturday }
        - { include: feasts/palm-sunday/liturgy/acts-response, key: palm-sunday, inline: true, when: palm-sunday }
        - { include: feasts/holy-week/saturday/acts-response, key: bright-saturday, inline: true, when: bright-saturday }
        - { include: feasts/resurrection/liturgy/acts-response, key: resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/ascension/liturgy/acts-response, key: ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/pentecost/liturgy/acts-response, key: pentecost, inline: true, when: pentecost }
        - { include: feasts/entry-egypt/liturgy/acts-response, key: entry-egypt, inline: true, when: verses-of-entry-egypt }
        - { include: feasts/transfiguration/liturgy/acts-response, key: transfiguration, inline: true, when: transfiguration }
    - { include: feasts/annunciation/liturgy/acts-response, key: 29th-annunciation, inline: true, when: verses-of-the-29th }
    - { include: feasts/nativity/liturgy/acts-response, key: 29th-nativity, inline: true, when: verses-of-the-29th }
    - { include: feasts/resurrection/liturgy/acts-response, key: 29th-resurrection, inline: true, when: verses-of-the-29th }
    - { include: feasts/saints/st-mary/acts-response, key: st-mary, inline: true, when: not tune:kiahk and not bright-saturday }
    - { include: common/acts-response/saints, inline: true, when: saints-in-acts-response }
    - { include: common/acts-response/saints, key: saints-on-request, when: not saints-in-acts-response and not bright-saturday, open: never }
    - { speaker: people, from: "pope:1", de: "Sei gegrüßt, du Großer unter den Patriarchen, unser heiliger Vater Papst Anba {pope}, dessen heilige Lehren unseren Geist erleuchtet haben.", fix: { cop: { "ⲡⲓⲛⲓϣ ": "ⲡⲓⲛⲓϣϯ " } }, when: bishop }
    - { speaker: people, from: 4, de: "Gepriesen bist du in Wahrheit mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst. Erbarme dich unser.", fix: { cop: { "ⲁ̀ⲕⲓ̀": "{come}" }, ar: { "(قمت)": "{come}", "انت مع": "أنت بالحقيقة مع" } }, when: not bright-saturday }

common/acts-response/saints:
  title: { de: "Verse für die Heiligen", ar: "أرباع القديسين", en: "Verses for the saints" }
  rows:
    - { include: feasts/saints/st-michael/acts-response, key: st-michael, inline: true }
    - { include: feasts/saints/st-gabriel/acts-response, key: st-gabriel, open: st-gabriel }
    - { include: feasts/saints/st-raphael/acts-response, key: st-raphael, open: st-raphael }
    - { include: feasts/saints/four-creatures/acts-response, key: four-creatures, open: four-creatures }
    - { include: feasts/saints/twenty-four-priests/acts-response, key: twenty-four-priests, open: twenty-four-priests }
    - { include: feasts/saints/heavenly-orders/acts-response, key: heavenly-orders, open: never }
    - { include: feasts/saints/st-john-the-baptist/acts-response, key: st-john-the-baptist, open: st-john-the-baptist }
    - { include: feasts/saints/apostles/acts-response, key: apostles, open: apostles-fast or apostles }
    - { include: feasts/saints/st-john-the-beloved/acts-response, key: st-john-the-beloved, open: st-john-the-beloved }
    - { include: feasts/saints/st-mark/acts-response, key: st-mark, inline: true }
    - { include: feasts/saints/st-stephen/acts-response, key: st-stephen, open: st-stephen }
    - { include: feasts/saints/st-george/acts-response, key: st-george, open: st-george }
    - { include: feasts/saints/st-theodore/acts-response, key: st-theodore, open: st-theodore }
    - { include: feasts/saints/st-philopater/acts-response, key: st-philopater, open: st-philopater }
    - { include: feasts/saints/st-mina/acts-response, key: st-mina, open: st-mina }
    - { include: feasts/saints/st-abanoub/acts-response, key: st-abanoub, open: st-abanoub }
    - { include: feasts/saints/sts-cosmas-and-damian/acts-response, key: sts-cosmas-and-damian, open: sts-cosmas-and-damian }
    - { include: feasts/saints/sts-apakir-and-john/acts-response, key: sts-apakir-and-john, open: sts-apakir-and-john }
    - { include: feasts/saints/st-demiana/acts-response, key: st-demiana, open: st-demiana }
    - { include: feasts/saints/st-marina/acts-response, key: st-marina, open: st-marina }
    - { include: feasts/saints/st-barbara/acts-response, key: st-barbara, open: sts-barbara-and-juliana }
    - { include: feasts/saints/st-juliana/acts-response, key: st-juliana, open: sts-barbara-and-juliana }
    - { include: feasts/saints/sts-anthony-and-paul/acts-response, key: sts-anthony-and-paul, open: st-anthony or st-paul-the-hermit }
    - { include: feasts/saints/st-macarius/acts-response, key: st-macarius, open: st-macarius }
    - { include: feasts/saints/sts-maximus-and-dometius/acts-response, key: sts-maximus-and-dometius, open: sts-maximus-and-dometius }
    - { include: feasts/saints/st-athanasius/acts-response, key: st-athanasius, open: st-athanasius }
    - { include: feasts/saints/st-moses/acts-response, key: st-moses, open: st-moses }
    - { include: feasts/saints/st-bishoy/acts-response, key: st-bishoy, open: st-bishoy }
    - { include: feasts/saints/st-shenouda/acts-response, key: st-shenouda, open: st-shenouda }
    - { include: feasts/saints/st-pachomius/acts-response, key: st-pachomius, open: st-pachomius }
    - { include: feasts/saints/st-samuel/acts-response, key: st-samuel, open: st-samuel }
    - { include: feasts/saints/st-reweis/acts-response, key: st-reweis, open: st-reweis }
    - { include: feasts/saints/st-john-the-short/acts-response, key: st-john-the-short, open: st-john-the-short }
    - { include: feasts/saints/st-karas/acts-response, key: st-karas, open: st-karas }
    - { include: feasts/saints/st-kyrillos-the-sixth/acts-response, key: st-kyrillos-the-sixth, open: st-kyrillos-the-sixth }

common/hymns-of-the-day:
  rows:
    - { include: feasts/cross/liturgy/etaven-ni-eskhai, when: cross }
    - { include: feasts/cross/liturgy/paralex, key: cross-paralex, when: cross }
    - { include: feasts/nativity/liturgy/i-parthenos, when: verses-of-nativity }
    - { include: feasts/nativity/liturgy/pi-jinmisi, when: verses-of-nativity }
    - { include: feasts/nativity/liturgy/genethlion, when: verses-of-nativity }
    - { include: feasts/nativity/liturgy/paralex, key: nativity-paralex, when: verses-of-nativity }
    - { include: feasts/theophany/liturgy/ouran-enshoushou, when: verses-of-theophany or theophany-paramoun or st-john-the-baptist }
    - { include: feasts/theophany/liturgy/paralex, key: theophany-paralex, when: verses-of-theophany }
    - { include: feasts/cana/liturgy/ni-khora, when: cana }
    - { include: feasts/presentation/liturgy/ti-galilea, when: presentation }
    - { include: feasts/lent/liturgy/meghalou, when: lenten-weekend-hymns }
    - { include: feasts/lent/liturgy/paralex, key: lent-paralex, when: lenten-weekend-hymns }
    - { include: feasts/palm-sunday/liturgy/evlogimenos, when: palm-sunday }
    - { include: feasts/palm-sunday/liturgy/paralex, key: palm-sunday-paralex, when: palm-sunday }
    - { include: feasts/resurrection/liturgy/kata-ni-khoros-el-hegab, when: easter:0..38, open: resurrection }
    - { include: feasts/ascension/liturgy/afrek-etfe, when: easter:39..48 }
    - { include: feasts/resurrection/liturgy/heavenly-orders, when: easter:0..48, open: easter:0..39 or sunday }
    - { include: feasts/resurrection/liturgy/enactment, when: resurrection }
    - { rubric: { de: "Zu den folgenden Gesängen wird die Ikone der Auferstehung durch die Kirche getragen.", en: "The icon of the Resurrection is carried round the church during the following hymns.", ar: "تُزف أيقونة القيامة في الكنيسة بالألحان التالية." }, when: easter:0..38 }
    - { include: feasts/resurrection/liturgy/khristos-anesti, when: easter:0..48, open: easter:0..39 or sunday }
    - { include: feasts/resurrection/liturgy/ton-sinanarkhon, when: easter:0..38, open: resurrection }
    - { include: feasts/resurrection/liturgy/tou-lithou, when: easter:0..38, open: resurrection }
    - { include: feasts/resurrection/liturgy/tin-anastasin, when: easter:0..38, open: resurrection }
    - { include: feasts/resurrection/liturgy/pikhristos-aftonf, key: resurrection-pikhristos-aftonf, when: easter:0..38 }
    - { include: feasts/resurrection/liturgy/paralex, key: resurrection-paralex, when: easter:0..38, open: sunday }
    - { include: feasts/ascension/liturgy/khristos-analimpsis, when: easter:39..48 }
    - { include: feasts/ascension/liturgy/pikhristos-aftonf, key: ascension-pikhristos-aftonf, when: easter:39..48 }
    - { include: feasts/ascension/liturgy/paralex, key: ascension-paralex, when: easter:39..48, open: ascension or sunday }
    - { include: feasts/pentecost/liturgy/third-hour, when: pentecost }
    - { include: feasts/pentecost/liturgy/pi-epnevma, when: pentecost }
    - { include: common/papal-hymns/sha-ni-rompi, when: pentecost, open: bishop }
    - { include: feasts/apostles/liturgy/ontos, when: apostles-fast or apostles, open: apostles }
    - { include: feasts/apostles/liturgy/enthoten-de, when: apostles-fast or apostles }
    - { include: feasts/apostles/liturgy/ni-romi, when: apostles-fast or apostles }

common/agios:
  title: { de: "Agios: Heiliger Gott", ar: "آجيوس (الثلاثة تقديسات)", en: "Agios: Holy God", cop: "Ⲁ̀ⲅⲓⲟⲥ" }
  rows:
    - { include: feasts/holy-week/saturday/trisagion, when: bright-saturday }
    - choose:
        - { include: feasts/cross/liturgy/agios, key: cross, inline: true, when: cross }
        - { include: feasts/nativity/liturgy/agios, key: nativity, inline: true, when: nativity-season }
        - { include: feasts/theophany/liturgy/agios, key: theophany, inline: true, when: verses-of-theophany }
        - { include: feasts/holy-week/thursday/trisagion, key: covenant-thursday, inline: true, when: covenant-thursday }
        - { include: feasts/resurrection/liturgy/agios, key: resurrection, inline: true, when: easter:0..38 }
        - { include: feasts/ascension/liturgy/agios, key: ascension, inline: true, when: easter:39..49 }
        - { include: common/agios/annual, inline: true }
      when: not bright-saturday

common/agios/annual:
  title: { de: "Agios: Jahreskreis", ar: "آجيوس: الأيام السنوية", en: "Agios: Annual days" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/Agios"
  skip: { duplicate: "1-3" }
  rows:
    - { include: common/holy-god, inline: true }
    - { speaker: people, copFrom: "4@19-", arFrom: "4@13-", de: "Heilige Dreifaltigkeit, erbarme dich unser.", cop: "Ⲁ̀ⲅⲓⲁ Ⲧ̀ⲣⲓⲁⲥ: ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ ⲏ̀ⲙⲁⲥ.", ar: "أيها الثالوث القدوس، ارحمنا." }

common/liturgy-gospel-response:
  title: { de: "Antwortgesang zum Evangelium", ar: "مرد الإنجيل", en: "Gospel response" }
  source: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/01-gospel-response"
  skip: { duplicate: "4" }
  rows:
    - choose:
        - { include: feasts/responses/gospel/nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/responses/gospel/cross, inline: true, when: cross }
        - { include: feasts/responses/gospel/kiahk-first, inline: true, when: tune:kiahk and not second-half-of-kiahk }
        - { include: feasts/responses/gospel/kiahk-second, inline: true, when: tune:kiahk }
        - { include: feasts/responses/gospel/nativity-paramoun, inline: true, when: nativity-paramoun }
        - { include: feasts/nativity/liturgy/gospel-response, key: nativity, inline: true, when: verses-of-nativity }
        - { include: feasts/responses/gospel/circumcision, inline: true, when: circumcision }
        - { include: feasts/responses/gospel/theophany-paramoun, inline: true, when: theophany-paramoun }
        - { include: feasts/theophany/liturgy/gospel-response, key: theophany, inline: true, when: verses-of-theophany }
        - { include: feasts/responses/gospel/cana, inline: true, when: cana }
        - { include: feasts/responses/gospel/presentation, inline: true, when: presentation }
        - { include: feasts/jonah/liturgy/gospel-response-monday, key: jonah-monday, inline: true, when: easter:-69 }
        - { include: feasts/jonah/liturgy/gospel-response-tuesday, key: jonah-tuesday, inline: true, when: easter:-68 }
        - { include: feasts/jonah/liturgy/gospel-response-wednesday, key: jonah-wednesday, inline: true, when: easter:-67 }
        - { include: feasts/jonah/liturgy/gospel-response-feast, key: jonah-feast, inline: true, when: jonah-feast }
        - { include: feasts/responses/gospel/annunciation, inline: true, when: annunciation }
        - { include: feasts/lent/liturgy/gospel-response, key: lent-weekdays, inline: true, when: lenten-weekday-hymns }
        - { include: feasts/responses/gospel/lent, inline: true, when: great-lent or easter:-57..-56 }
        - { include: feasts/lazarus-saturday/liturgy/gospel-response, key: lazarus-saturday, inline: true, when: lazarus-saturday }
        - { include: feasts/palm-sunday/liturgy/gospel-response, key: palm-sunday, inline: true, when: palm-sunday }
        - { include: common/liturgy-gospel-response/covenant-thursday, inline: true, when: covenant-thursday }
        - { include: feasts/holy-week/saturday/gospel-response, key: bright-saturday, inline: true, when: bright-saturday }
        - { include: feasts/resurrection/liturgy/gospel-response, key: resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/responses/gospel/entry-egypt, inline: true, when: verses-of-entry-egypt }
        - { include: feasts/responses/gospel/ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/responses/gospel/pentecost, inline: true, when: pentecost }
        - { include: feasts/responses/gospel/transfiguration, inline: true, when: transfiguration }
        - { include: feasts/responses/gospel/monthly-29th, inline: true, when: verses-of-the-29th }
        - { include: feasts/st-mary/liturgy/gospel-response, key: st-mary, inline: true, when: verses-of-st-mary }
        - { include: common/liturgy-gospel-response/annual, inline: true }
    - { include: common/liturgy-gospel-response/saints, inline: true, when: saints-in-gospel-response }
    - { include: common/liturgy-gospel-response/saints, key: saints-on-request, when: not saints-in-gospel-response and not holy-week, open: never }
    - { speaker: people, from: 5, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie.", when: not bright-saturday }

common/liturgy-gospel-response/annual:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Jahreskreis", ar: "مرد إنجيل القداس: الأيام السنوية", en: "Gospel response of the Liturgy: Annual days" }
  source: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/01-gospel-response"
  rows:
    - { speaker: people, from: 1, de: "Selig sind in Wahrheit die Heiligen dieses Tages, ein jeder bei seinem Namen, die Geliebten Christi.", fix: { cop: { "ⲟⲩⲙⲉⲑⲏⲓ": "ⲟⲩⲙⲉⲑⲙⲏⲓ" } } }

common/liturgy-gospel-response/covenant-thursday:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Gründonnerstag", ar: "مرد إنجيل القداس: خميس العهد", en: "Gospel response of the Liturgy: Covenant Thursday" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/CovenantThursdayGospelResponse"
  skip: { duplicate: "3" }
  rows:
    - { speaker: people, from: 1, de: "Dein Leib und dein Blut sind die Vergebung unserer Sünden und der neue Bund, den du deinen Jüngern gegeben hast." }
    - { from: 2, de: "Wir wurden gewürdigt, vom Baum des Lebens zu essen: Das ist der Leib Gottes und sein wahres Blut." }

common/liturgy-gospel-response/saints:
  title: { de: "Verse für die Heiligen", ar: "أرباع القديسين", en: "Verses for the saints" }
  rows:
    - { include: feasts/saints/st-mary/gospel-response, key: st-mary, inline: true }
    - { include: feasts/saints/st-michael/gospel-response, key: st-michael, inline: true }
    - { include: feasts/saints/st-gabriel/gospel-response, key: st-gabriel, open: st-gabriel }
    - { include: feasts/saints/st-raphael/gospel-response, key: st-raphael, open: st-raphael }
    - { include: feasts/saints/four-creatures/gospel-response, key: four-creatures, open: four-creatures }
    - { include: feasts/saints/twenty-four-priests/gospel-response, key: twenty-four-priests, open: twenty-four-priests }
    - { include: feasts/saints/st-john-the-baptist/gospel-response, key: st-john-the-baptist, open: st-john-the-baptist }
    - { include: feasts/apostles/liturgy/gospel-response, key: peter-and-paul, open: apostles-fast or apostles }
    - { include: feasts/saints/apostles/gospel-response, key: apostles, open: apostles-fast or apostles }
    - { include: feasts/saints/st-john-the-beloved/gospel-response, key: st-john-the-beloved, open: st-john-the-beloved }
    - { include: feasts/saints/st-mark/gospel-response, key: st-mark, inline: true }
    - { include: feasts/saints/st-stephen/gospel-response, key: st-stephen, open: st-stephen }
    - { include: feasts/saints/st-george/gospel-response, key: st-george, open: st-george }
    - { include: feasts/saints/st-theodore/gospel-response, key: st-theodore, open: st-theodore }
    - { include: feasts/saints/st-philopater/gospel-response, key: st-philopater, open: st-philopater }
    - { include: feasts/saints/st-mina/gospel-response, key: st-mina, open: st-mina }
    - { include: feasts/saints/st-abanoub/gospel-response, key: st-abanoub, open: st-abanoub }
    - { include: feasts/saints/sts-cosmas-and-damian/gospel-response, key: sts-cosmas-and-damian, open: sts-cosmas-and-damian }
    - { include: feasts/saints/sts-apakir-and-john/gospel-response, key: sts-apakir-and-john, open: sts-apakir-and-john }
    - { include: feasts/saints/st-demiana/gospel-response, key: st-demiana, open: st-demiana }
    - { include: feasts/saints/st-marina/gospel-response, key: st-marina, open: st-marina }
    - { include: feasts/saints/st-barbara/gospel-response, key: st-barbara, open: sts-barbara-and-juliana }
    - { include: feasts/saints/st-juliana/gospel-response, key: st-juliana, open: sts-barbara-and-juliana }
    - { include: feasts/saints/sts-anthony-and-paul/gospel-response, key: sts-anthony-and-paul, open: st-anthony or st-paul-the-hermit }
    - { include: feasts/saints/st-macarius/gospel-response, key: st-macarius, open: st-macarius }
    - { include: feasts/saints/sts-maximus-and-dometius/gospel-response, key: sts-maximus-and-dometius, open: sts-maximus-and-dometius }
    - { include: feasts/saints/st-athanasius/gospel-response, key: st-athanasius, open: st-athanasius }
    - { include: feasts/saints/st-moses/gospel-response, key: st-moses, open: st-moses }
    - { include: feasts/saints/st-bishoy/gospel-response, key: st-bishoy, open: st-bishoy }
    - { include: feasts/saints/st-shenouda/gospel-response, key: st-shenouda, open: st-shenouda }
    - { include: feasts/saints/st-pachomius/gospel-response, key: st-pachomius, open: st-pachomius }
    - { include: feasts/saints/st-samuel/gospel-response, key: st-samuel, open: st-samuel }
    - { include: feasts/saints/st-reweis/gospel-response, key: st-reweis, open: st-reweis }
    - { include: feasts/saints/st-john-the-short/gospel-response, key: st-john-the-short, open: st-john-the-short }
    - { include: feasts/saints/st-karas/gospel-response, key: st-karas, open: st-karas }
    - { include: feasts/saints/st-kyrillos-the-sixth/gospel-response, key: st-kyrillos-the-sixth, open: st-kyrillos-the-sixth }
