common/psalm-150:
  title: { de: "Psalm 150", ar: "المزمور ١٥٠ (سبحوا الله)", en: "Psalm 150", cop: "Ⲥ̀ⲙⲟⲩ ⲉ̀Ⲫ̀ⲛⲟⲩϯ" }
  hymn: true
  source: "coptish:liturgy-st-basil/04-the-distribution-of-the-holy-mysteries/02-psalm-150"
  rows:
    - { rubric: { de: "Heute treten zur Kommunion eigene Lesungen an die Stelle dieses Psalms. Sie stehen bei der Karwoche.", en: "Today readings of their own replace this psalm at communion. They are with Holy Week.", ar: "تُقرأ اليوم أثناء التوزيع قراءات خاصة بدلًا من هذا المزمور، وهي في أسبوع الآلام." }, when: holy-week-liturgy and in:liturgy }
    - { link: feasts/holy-week/thursday/day-11, key: covenant-thursday, when: covenant-thursday and in:liturgy }
    - { link: feasts/holy-week/saturday/day-11, key: bright-saturday, when: bright-saturday and in:liturgy }
    - { speaker: people, from: "2,2,2", de: "Halleluja, Halleluja, Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-1 }
    - { include: feasts/annunciation/liturgy/refrain, key: 29th-1, inline: true, when: verses-of-the-29th }
    - { from: "3,2", de: "Lobt Gott in all seinen Heiligen. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-2 }
    - { include: feasts/nativity/liturgy/refrain, key: 29th-2, inline: true, when: verses-of-the-29th }
    - { from: "4,2", de: "Lobt ihn in der Feste seiner Macht. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-3 }
    - { include: feasts/resurrection/liturgy/refrain, key: 29th-3, inline: true, when: verses-of-the-29th }
    - { from: "5,2", de: "Lobt ihn für seine Stärke. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-4 }
    - { include: feasts/annunciation/liturgy/refrain, key: 29th-4, inline: true, when: verses-of-the-29th }
    - { from: "6,2", de: "Lobt ihn nach der Fülle seiner Größe. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-5 }
    - { include: feasts/nativity/liturgy/refrain, key: 29th-5, inline: true, when: verses-of-the-29th }
    - { from: "7,2", de: "Lobt ihn mit dem Schall der Posaune. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-6 }
    - { include: feasts/resurrection/liturgy/refrain, key: 29th-6, inline: true, when: verses-of-the-29th }
    - { from: "8,2", de: "Lobt ihn mit Psalter und Harfe. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-7 }
    - { include: feasts/annunciation/liturgy/refrain, key: 29th-7, inline: true, when: verses-of-the-29th }
    - { from: "9,2", de: "Lobt ihn mit Pauken und Reigen. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-8 }
    - { include: feasts/nativity/liturgy/refrain, key: 29th-8, inline: true, when: verses-of-the-29th }
    - { from: "10,2", de: "Lobt ihn mit Saiten und Flöte. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-9 }
    - { include: feasts/resurrection/liturgy/refrain, key: 29th-9, inline: true, when: verses-of-the-29th }
    - { from: "11,2", de: "Lobt ihn mit wohlklingenden Zimbeln. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-10 }
    - { include: feasts/annunciation/liturgy/refrain, key: 29th-10, inline: true, when: verses-of-the-29th }
    - { from: "12,2", de: "Lobt ihn mit Zimbeln des Jubels. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-11 }
    - { include: feasts/nativity/liturgy/refrain, key: 29th-11, inline: true, when: verses-of-the-29th }
    - { from: "13,2", de: "Alles, was atmet, lobe den Namen des Herrn, unseres Gottes. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-12 }
    - { include: feasts/resurrection/liturgy/refrain, key: 29th-12, inline: true, when: verses-of-the-29th }
    - { from: "14,2", de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-13 }
    - { include: feasts/annunciation/liturgy/refrain, key: 29th-13, inline: true, when: verses-of-the-29th }
    - { from: "15,2", de: "Jetzt und allezeit und in alle Ewigkeit. Amen. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-14 }
    - { include: feasts/nativity/liturgy/refrain, key: 29th-14, inline: true, when: verses-of-the-29th }
    - { copFrom: "16,2", arFrom: "2,2,16", de: "Halleluja, Halleluja. Ehre sei dir, unser Gott. Halleluja." }
    - { include: common/psalm-150/refrain, key: refrain-15 }
    - { include: feasts/resurrection/liturgy/refrain, key: 29th-15, inline: true, when: verses-of-the-29th }
    - { copFrom: "17,2", arFrom: "2,2,17", de: "Halleluja, Halleluja. Die Ehre gehört unserem Gott. Halleluja." }
    - { from: 18, de: "Jesus Christus, Sohn Gottes, erhöre uns und erbarme dich unser." }
    - { include: common/psalm-150/refrains, open: never }

common/psalm-150/refrain:
  rows:
    - { include: feasts/nayrouz/liturgy/refrain, key: nayrouz, inline: true, when: nayrouz-season }
    - { include: feasts/cross/liturgy/refrain, key: cross, inline: true, when: cross }
    - { include: feasts/kiahk/liturgy/refrain, key: kiahk, inline: true, when: tune:kiahk or nativity-paramoun }
    - { include: feasts/nativity/liturgy/refrain, key: nativity, inline: true, when: verses-of-nativity }
    - { include: feasts/circumcision/liturgy/refrain, key: circumcision, inline: true, when: circumcision }
    - { include: feasts/theophany/liturgy/refrain, key: theophany, inline: true, when: verses-of-theophany or theophany-paramoun }
    - { include: feasts/cana/liturgy/refrain, key: cana, inline: true, when: cana }
    - { include: feasts/presentation/liturgy/refrain, key: presentation, inline: true, when: presentation }
    - { include: feasts/jonah/liturgy/refrain, key: jonah, inline: true, when: jonah-fast and tune:lenten }
    - { include: feasts/lent/liturgy/refrain, key: lent, inline: true, when: great-lent and tune:lenten }
    - { include: feasts/annunciation/liturgy/refrain, key: annunciation, inline: true, when: annunciation }
    - { include: feasts/palm-sunday/liturgy/refrain, key: palm-sunday, inline: true, when: palm-sunday }
    - { include: feasts/resurrection/liturgy/refrain, key: resurrection, inline: true, when: verses-of-resurrection and not annunciation }
    - { include: feasts/ascension/liturgy/refrain, key: ascension, inline: true, when: verses-of-ascension }
    - { include: feasts/pentecost/liturgy/refrain, key: pentecost, inline: true, when: pentecost }
    - { include: feasts/entry-egypt/liturgy/refrain, key: entry-egypt, inline: true, when: verses-of-entry-egypt }
    - { include: feasts/transfiguration/liturgy/refrain, key: transfiguration, inline: true, when: transfiguration }

common/psalm-150/refrains:
  title: { de: "Kehrverse der Feste und Fastenzeiten", ar: "مردات التوزيع في الأعياد والأصوام", en: "Refrains of the feasts and fasts" }
  rows:
    - { include: feasts/nayrouz/liturgy/refrain, key: nayrouz, open: never }
    - { include: feasts/cross/liturgy/refrain, key: cross, open: never }
    - { include: feasts/kiahk/liturgy/refrain, key: kiahk, open: never }
    - { include: feasts/nativity/liturgy/refrain, key: nativity, open: never }
    - { include: feasts/circumcision/liturgy/refrain, key: circumcision, open: never }
    - { include: feasts/theophany/liturgy/refrain, key: theophany, open: never }
    - { include: feasts/cana/liturgy/refrain, key: cana, open: never }
    - { include: feasts/presentation/liturgy/refrain, key: presentation, open: never }
    - { include: feasts/jonah/liturgy/refrain, key: jonah, open: never }
    - { include: feasts/lent/liturgy/refrain, key: lent, open: never }
    - { include: feasts/annunciation/liturgy/refrain, key: annunciation, open: never }
    - { include: feasts/palm-sunday/liturgy/refrain, key: palm-sunday, open: never }
    - { include: feasts/resurrection/liturgy/refrain, key: resurrection, open: never }
    - { include: feasts/ascension/liturgy/refrain, key: ascension, open: never }
    - { include: feasts/pentecost/liturgy/refrain, key: pentecost, open: never }
    - { include: feasts/entry-egypt/liturgy/refrain, key: entry-egypt, open: never }
    - { include: feasts/transfiguration/liturgy/refrain, key: transfiguration, open: never }

common/communion-hymns:
  source: "7tunes:Liturgy/Distribution/JeEfesmarot"
  rows:
    - { include: feasts/holy-week/thursday/mystical-supper, when: covenant-thursday }
    - { include: hymns/veneration/ek-esmaroout, when: not seasonal-communion-hymn }
    - { include: feasts/cross/liturgy/etaven-ni-eskhai, when: cross }
    - { include: feasts/kiahk/liturgy/efempsha-ghar, when: tune:kiahk }
    - { include: feasts/nativity/liturgy/genethlion, when: verses-of-nativity }
    - { include: feasts/lent/liturgy/pi-mairomi, when: lenten-weekday-hymns }
    - { include: feasts/lent/liturgy/ounishti, when: lenten-weekend-hymns }
    - { include: feasts/palm-sunday/liturgy/evlogimenos, when: palm-sunday }
    - { include: feasts/resurrection/liturgy/kata-ni-khoros, when: easter:0..38 }
    - { include: feasts/ascension/liturgy/afrek-etfe, when: easter:39..48 }
    - { include: feasts/apostles/liturgy/asomen, when: pentecost or apostles-fast or apostles }
    - { include: feasts/apostles/liturgy/enthoten-de, when: apostles-fast or apostles, open: never }
    - { include: feasts/apostles/liturgy/ni-romi, when: apostles-fast or apostles, open: never }
    - { include: common/communion-hymns/pi-oik, when: not holy-week, open: not seasonal-communion-hymn }
    - { include: hymns/veneration/atai-parthenos, when: verses-of-st-mary }
    - { speaker: people, from: 1, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie.", when: not holy-week }
    - { link: hymns/madayeh/communion, key: communion, when: not holy-week }
    - { include: feasts/lent/liturgy/somatos, when: lenten-weekday-hymns }

common/communion-hymns/pi-oik:
  title: { de: "Das Brot des Lebens", ar: "بي أويك (خبز الحياة)", en: "The Bread of life", cop: "Ⲡⲓⲱⲓⲕ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/PiOik"
  rows:
    - { speaker: people, from: 1, de: "Das Brot des Lebens, das für uns vom Himmel herabkam, hat der Welt das Leben gegeben." }
    - { from: 2, de: "Auch du, Maria, hast in deinem Schoß das geistige Manna getragen, das aus dem Vater gekommen ist.", fix: { cop: { "ⲛ̀ⲛⲟ ⲏ̀ⲧⲟⲛ": "ⲛ̀ⲛⲟⲏ̀ⲧⲟⲛ" } } }
    - { from: 3, de: "Du hast ihn ohne Befleckung geboren. Er gab uns seinen Leib und sein kostbares Blut, und wir leben in Ewigkeit." }
    - { from: 4, de: "Um dich stehen die Cherubim und die Seraphim und vermögen dich nicht anzuschauen." }
    - { from: 5, de: "Wir schauen dich täglich auf dem Altar und empfangen deinen Leib und dein kostbares Blut." }
    - { from: 6, de: "Darum erheben wir dich, wie es dir gebührt, mit prophetischen Lobgesängen." }
    - { from: 7, de: "Denn Ehrenvolles hat man von dir gesagt, du heilige Stadt des großen Königs." }
    - { from: 8, de: "Wir bitten und flehen, dass wir auf deine Fürsprache Erbarmen erlangen bei dem Menschenliebenden.", fix: { cop: { "ⲡ̀ⲣⲉⲥⲩⲓⲁ̀": "ⲡ̀ⲣⲉⲥⲃⲓⲁ̀" } } }
    - { from: 9, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲡ̀ⲣⲉⲥⲩⲓⲁ̀": "ⲡ̀ⲣⲉⲥⲃⲓⲁ̀" } } }
    - { from: 10, de: "Auf die Fürsprache der heiligen Erzengel Michael und Gabriel, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲡ̀ⲣⲉⲥⲩⲓⲁ̀": "ⲡ̀ⲣⲉⲥⲃⲓⲁ̀", " ⲛⲉⲛ Ⲅ": " ⲛⲉⲙ Ⲅ" } } }
