feasts/pentecost:
  title: { de: "Pfingsten", ar: "عيد العنصرة", en: "Pentecost" }
  folder:
    - feasts/pentecost/readings
    - feasts/pentecost/praises
    - feasts/pentecost/incense
    - feasts/pentecost/procession
    - feasts/pentecost/liturgy

feasts/pentecost/readings:
  title: { de: "Pfingsten: Lesungen", ar: "عيد العنصرة: القراءات", en: "Pentecost: Readings" }
  rows:
    - { link: katameros/holy-fifty/after-easter-49, key: after-easter-49 }

feasts/pentecost/praises:
  title: { de: "Pfingsten: Psali und Doxologien", ar: "عيد العنصرة: الإبصاليات والذكصولوجيات", en: "Pentecost: Psalies and doxologies" }
  day: 49
  rows:
    - include: psalmody/psalies/pentecost-watos
    - include: psalmody/psalies/pentecost-adam
    - include: psalmody/doxologies/pentecost

feasts/pentecost/incense:
  title: { de: "Pfingsten: Weihrauchgebet", ar: "عيد العنصرة: رفع البخور", en: "Pentecost: Incense" }
  day: 49
  rows:
    - { include: feasts/responses/cymbals/pentecost, key: cymbals-pentecost }
    - { link: feasts/pentecost/procession, key: procession }
    - { include: feasts/responses/psalm/pentecost, key: psalm-pentecost }
    - { include: feasts/responses/gospel/pentecost, key: gospel-pentecost }

feasts/pentecost/liturgy:
  title: { de: "Pfingsten: Liturgie", ar: "عيد العنصرة: القداس", en: "Pentecost: Liturgy" }
  day: 49
  rows:
    - include: feasts/pentecost/liturgy/acts-response
    - include: feasts/pentecost/liturgy/third-hour
    - include: feasts/pentecost/liturgy/pi-epnevma
    - include: feasts/ascension/liturgy/agios
    - { include: feasts/responses/psalm/pentecost, key: psalm-pentecost }
    - { include: feasts/responses/gospel/pentecost, key: gospel-pentecost }
    - include: feasts/pentecost/liturgy/aspasmos-adam
    - include: feasts/pentecost/liturgy/aspasmos-watos
    - include: euchologion/fractions/resurrection
    - include: feasts/pentecost/liturgy/refrain
    - include: feasts/apostles/liturgy/asomen
    - { lacking: { de: "Die Kniebeugungsgebete am Nachmittag", en: "The kneeling prayers of the afternoon", ar: "صلوات السجدة" } }

feasts/pentecost/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Pfingsten", ar: "مرد الإبركسيس: عيد العنصرة", en: "Acts response: Pentecost" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponsePentecost"
  rows:
    - { speaker: people, from: 1, de: "Gegrüßt sei seine Himmelfahrt: Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit." }

feasts/pentecost/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Pfingsten", ar: "الأسبسمس الآدام: عيد العنصرة", en: "Aspasmos Adam: Pentecost" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Pentecost"
  rows:
    - { speaker: people, from: 1, de: "Komm heute zu uns, o unser Gebieter Christus, erleuchte uns mit deiner erhabenen Gottheit.", fix: { ar: { "علينان": "علينا" } } }
    - { from: 2, de: "Sende auf uns herab diese große Gnade deines Heiligen Geistes, des Trösters." }
    - include: common/aspasmos-adam/ending

feasts/pentecost/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Pfingsten", ar: "الأسبسمس الواطس: عيد العنصرة", en: "Aspasmos Watos: Pentecost" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Pentecost"
  rows:
    - { speaker: people, from: 1, de: "Er ist zum Himmel des Himmels aufgefahren, nach Osten hin, um uns den Tröster zu senden, den Geist der Wahrheit." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Christus ist in die Himmel aufgefahren und hat uns den Tröster gesandt. Erlöse uns und erbarme dich unser." }

feasts/pentecost/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Pfingsten", ar: "مرد التوزيع: عيد العنصرة", en: "Refrain of Psalm 150: Pentecost" }
  source: "7tunes:Liturgy/Distribution/Responses/Pentecost"
  rows:
    - { speaker: people, from: 1, de: "Christus ist auferstanden und aufgefahren und hat uns den Tröster gesandt." }

feasts/pentecost/liturgy/pikhristos-aftonf:
  title: { de: "Christus hat uns den Tröster gesandt", ar: "بخرستوس أفطونف للعنصرة", en: "Christ has sent us the Paraclete" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Pentecost/PikhristosAftonf"
  rows:
    - { speaker: people, copFrom: 1, arFrom: "1@1-19,1@31-", de: "Christus ist von den Toten auferstanden, in die Himmel aufgefahren und hat sich zur Rechten seines Vaters in den Höhen gesetzt. Er hat uns den Tröster gesandt, den Geist der Wahrheit, und unseren Seelen das ewige Leben geschenkt.", fix: { cop: { "ⲡⲁⲣⲁⲕⲏⲧⲟⲛ": "ⲡⲁⲣⲁⲕⲗⲏⲧⲟⲛ" } } }

feasts/pentecost/liturgy/pi-epnevma:
  title: { de: "Der Geist, der Tröster", ar: "بي إبنفما (الروح المعزي)", en: "The Spirit, the Paraclete", cop: "Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Pentecost/PiEpnevma"
  rows:
    - { speaker: people, from: 1, de: "Der Geist, der Tröster, kam am Pfingstfest auf die Apostel, und sie redeten in vielen Sprachen.", fix: { cop: { "ⲁⲡⲥⲧⲟⲗⲟⲥ": "ⲁⲡⲟⲥⲧⲟⲗⲟⲥ" } } }
    - { from: 2, de: "Es geschah, als die fünfzig Tage vollendet waren: Die zwölf Apostel waren alle an einem Ort versammelt." }
    - { from: 3, de: "Der Geist, der Tröster, der vom Himmel herabkam, breitete sich über einen jeden aus, und sie redeten in vielen Sprachen.", fix: { cop: { "ⲧ̀ϥⲉ": "ⲧ̀ⲫⲉ" }, ar: { "بأسنة": "بألسنة" } } }
    - { from: 4, de: "Große Furcht kam auf, und eine Stimme erging vom Himmel. Sie erfüllte den Ort, an dem die Jünger Christi waren.", fix: { cop: { "ⲉⲡⲁⲩⲭⲏ": "ⲉⲛⲁⲩⲭⲏ", "ⲡⲓⲙⲁⲑⲏⲧⲏⲥ ⲛ̀": "ⲛⲓⲙⲁⲑⲏⲧⲏⲥ ⲛ̀" } } }
    - { from: 5, de: "Und es erschienen ihnen Zungen wie von Feuer, und sie alle verteilten sich auf einen jeden der geehrten Jünger.", fix: { cop: { "ⲡⲁⲩⲟⲩⲟⲛ": "ⲛⲁⲩⲟⲩⲟⲛ" } } }
    - { from: 6, de: "Der Heilige Geist erfüllte die zwölf Jünger, und sie redeten in vielen Sprachen, wie der Heilige Geist es gebot." }

feasts/pentecost/procession:
  title: { de: "Pfingsten: Prozession", ar: "عيد العنصرة: الدورة", en: "Pentecost: Procession" }
  day: 49
  rows:
    - { rubric: { de: "Im Morgenweihrauch, nach „O Gott, erbarme dich unser“ und vor dem Evangelium des Tages.", en: "At Matins, after “O God, have mercy on us” and before the day’s Gospel.", ar: "في رفع بخور باكر، بعد «إفنوتي ناي نان» وقبل إنجيل اليوم." } }
    - include: feasts/resurrection/liturgy/heavenly-orders
    - include: feasts/resurrection/liturgy/khristos-anesti
    - include: feasts/ascension/liturgy/khristos-analimpsis
    - include: feasts/pentecost/liturgy/pikhristos-aftonf

feasts/pentecost/liturgy/third-hour:
  title: { de: "Troparien der Dritten Stunde", ar: "قطع الساعة الثالثة", en: "Troparia of the Third Hour" }
  rows:
    - { rubric: { de: "An Pfingsten werden sie nach der Apostelgeschichte gebetet. Das Volk singt den ersten Satz als Kehrvers.", en: "At Pentecost they are prayed after the Acts. The people sing the first sentence as a refrain.", ar: "تُصلّى في عيد العنصرة بعد الإبركسيس، ويردد الشعب جملتها الأولى." } }
    - { include: agpeya/terce/troparia, inline: true }
