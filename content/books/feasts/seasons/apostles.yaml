feasts/apostles:
  title: { de: "Fasten und Fest der Apostel", ar: "صوم الرسل وعيدهم", en: "Fast and feast of the Apostles" }
  folder:
    - feasts/apostles/readings
    - feasts/apostles/praises
    - feasts/apostles/incense
    - feasts/apostles/liturgy

feasts/apostles/readings:
  title: { de: "Fasten und Fest der Apostel: Lesungen", ar: "صوم الرسل وعيدهم: القراءات", en: "Fast and feast of the Apostles: Readings" }
  rows:
    - { link: katameros/days/11/05, key: day-11-05 }

feasts/apostles/praises:
  title: { de: "Fasten und Fest der Apostel: Psali und Doxologien", ar: "صوم الرسل وعيدهم: الإبصاليات والذكصولوجيات", en: "Fast and feast of the Apostles: Psalies and doxologies" }
  rows:
    - include: psalmody/psalies/apostles-watos
    - include: psalmody/psalies/apostles-adam
    - include: psalmody/doxologies/sts-peter-and-paul
    - include: psalmody/doxologies/apostles

feasts/apostles/incense:
  title: { de: "Fasten und Fest der Apostel: Weihrauchgebet", ar: "صوم الرسل وعيدهم: رفع البخور", en: "Fast and feast of the Apostles: Incense" }
  rows:
    - include: euchologion/incense/cymbals/apostles
    - { lacking: { de: "Die Wasserweihe (Laqqan) am Fest der Apostel", en: "The blessing of the water (laqqan) on the Apostles’ feast", ar: "لقان عيد الرسل" } }

feasts/apostles/liturgy:
  title: { de: "Fasten und Fest der Apostel: Liturgie", ar: "صوم الرسل وعيدهم: القداس", en: "Fast and feast of the Apostles: Liturgy" }
  rows:
    - include: feasts/saints/apostles/hiten
    - include: feasts/apostles/liturgy/hiten-peter-and-paul
    - include: feasts/apostles/liturgy/ontos
    - include: feasts/saints/apostles/acts-response
    - include: feasts/apostles/liturgy/enthoten-de
    - include: feasts/apostles/liturgy/ni-romi
    - { include: feasts/apostles/liturgy/gospel-response, key: apostles-gospel-response }
    - { include: feasts/saints/apostles/gospel-response, key: apostles-gospel-response }
    - include: euchologion/fractions/apostles
    - include: euchologion/fractions/sts-peter-and-paul
    - include: feasts/apostles/liturgy/asomen

feasts/apostles/liturgy/asomen:
  title: { de: "Lasst uns dem Herrn singen", ar: "آسومين (فلنسبح الرب)", en: "Let us sing to the Lord", cop: "Ⲁⲥⲱⲙⲉⲛ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Asomen"
  rows:
    - { rubric: { de: "Jede Strophe wird erst griechisch, dann koptisch gesungen.", en: "Each stanza is sung in Greek, then in Coptic.", ar: "يُرتَّل كل ربع باليونانية ثم بالقبطية." } }
    - { speaker: people, from: 1, de: "Lasst uns dem Herrn singen, denn herrlich ist er verherrlicht." }
    - { from: 2, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 3, de: "Lasst uns dem Herrn singen, denn herrlich ist er verherrlicht." }
    - { from: 4, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 5, de: "Er hat die beiden zu einem gemacht, den Himmel und die Erde." }
    - { from: 6, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 7, de: "Er hat die beiden zu einem gemacht, den Himmel und die Erde." }
    - { from: 8, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 9, de: "Kommt, all ihr Völker, lasst uns Jesus Christus anbeten." }
    - { from: 10, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 11, de: "Kommt, all ihr Völker, lasst uns Jesus Christus anbeten." }
    - { from: 12, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 13, de: "Dieser ist Gott, unser Erlöser, und der Herr allen Fleisches." }
    - { from: 14, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 15, de: "Dieser ist Gott, unser Erlöser, und der Herr allen Fleisches." }
    - { from: 16, de: "Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit. Amen. Halleluja." }
    - { from: 17, de: "Dreifaltigkeit in Einheit und Einheit in Dreifaltigkeit: der Vater und der Sohn und der Heilige Geist, der Geist der Wahrheit. Amen. Halleluja." }
    - { from: 18, de: "Eine vollkommene Dreifaltigkeit, die drei ist und eins ist: der Vater und der Sohn und der Heilige Geist, der Geist der Wahrheit. Amen. Halleluja." }

feasts/apostles/liturgy/ontos:
  title: { de: "Wahrhaftig, euer Name wird verherrlicht", ar: "أوندوس (حقًا يتمجد اسمكم)", en: "Truly your name is glorified", cop: "Ⲟⲛⲧⲱⲥ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/ApostlesFast/Ontos"
  rows:
    - { rubric: { de: "Wird vor der Lesung aus den katholischen Briefen gesungen. Das Griechische ist entstellt überliefert; das Deutsche folgt dem Arabischen.", en: "Sung before the Catholic epistle. Its Greek is garbled, so the German follows the Arabic.", ar: "يُرتَّل قبل الكاثوليكون. نصه اليوناني محرَّف، والترجمة الألمانية تتبع العربية." } }
    - { speaker: people, from: 1, de: "Denn wahrhaftig, so wird euer Name auf Erden verherrlicht, ihr Erwählten Gottes alle, unsere Väter, die Apostel:" }
    - { from: 2, de: "Simon Petrus in Rom, Andreas, Thomas und Jakobus, der Sohn des Zebedäus, in Afrika;" }
    - { from: 3, de: "wahrlich, Johannes in der Stadt Asiens, und auch zu Afrika wird er gezählt; Philippus und Bartholomäus in Indien;" }
    - { from: 4, de: "Simon, der Kananäer, und Thaddäus, dessen Los mit Matthäus auf Persien und den Jemen fiel, und Matthias nach seinem Los;" }
    - { from: 5, de: "Jakobus, der Sohn des Alphäus, und Thaddäus; ihr Los teilte Matthäus, ihr Gefährte an den furchtbaren Orten und der Dritte mit ihnen in den Bedrängnissen." }
    - { from: 6, de: "Ihr Schall ging hinaus über das Angesicht der ganzen Erde, und ihre Worte gelangten bis an die Enden des Erdkreises." }
    - { from: 7, de: "Tritt für uns ein, du unser aller Herrin und Gebieterin, Gottesgebärerin Maria, Mutter Jesu Christi, dass er uns unsere Sünden vergebe." }
    - { from: 8, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel, unser Vater Petrus, unser Lehrer Paulus und ihr siebzig Jünger, dass er uns unsere Sünden vergebe.", fix: { ar: { "ليغفر انا": "ليغفر لنا" } } }

feasts/apostles/liturgy/enthoten-de:
  title: { de: "Ihr aber habt bei mir ausgeharrt", ar: "إنثوتين ذي (وأنتم الذين ثبتم معي)", en: "You who have stood by Me", cop: "Ⲛ̀ⲑⲱⲧⲉⲛ ⲇⲉ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/ApostlesFast/EnthotenZe"
  rows:
    - { speaker: people, from: 1, de: "Ihr aber, die ihr in meinen Prüfungen bei mir ausgeharrt habt: Mit euch will ich meinen heiligen Bund schließen in Ewigkeit." }
    - { from: 2, de: "Ich lasse euch mit mir an meinem Tisch in meinem Reich essen. Ich setze euch auf zwölf Throne, und ihr werdet die zwölf Stämme Israels richten.", fix: { cop: { "ⲙ̀ϥⲩⲗⲏ": "ⲙ̀ⲫⲩⲗⲏ" } } }
    - { from: 3, de: "Kommt, hört den Edelstein, die kostbare Perle, den Herold der Frömmigkeit, Lukas, den Evangelisten,", fix: { cop: { "Ⲗⲟⲕⲁⲥ": "Ⲗⲟⲩⲕⲁⲥ" } } }
    - { from: 4, de: "wie er von der Herrlichkeit und der Ehre meiner Herren und Väter, der Apostel, spricht, von der Höhe ihrer Würde und von dem Rang, der ihnen zuteilwurde.", fix: { cop: { "ⲡ̀ⲁⲧⲓⲟ": "ⲡ̀ⲧⲁⲓⲟ" } } }

feasts/apostles/liturgy/ni-romi:
  title: { de: "Ihr Männer in den Booten", ar: "ني رومي (أيها الرجال الراكبون السفن)", en: "You men in the boats", cop: "Ⲛⲓⲣⲱⲙⲓ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/ApostlesFast/NiRomi"
  rows:
    - { speaker: people, from: 1, de: "Ihr Männer, die ihr in die Boote gestiegen seid und über den See fahrt: Kommt, folgt mir nach, und ich mache euch zu Menschenfischern.", fix: { cop: { "ⲉⲛⲓⲉⲅⲏⲟⲩ": "ⲉⲛⲓⲉϫⲏⲟⲩ" } } }
    - { from: 2, de: "Denn die ihr auf Erden bindet, werden in den Himmeln gebunden sein, und die ihr auf Erden löst, werden in den Himmeln gelöst sein." }
    - { from: 3, de: "Der Herr Jesus Christus erwählte seine Apostel: Petrus und Andreas, Johannes und Jakobus," }
    - { from: 4, de: "dazu Philippus und Matthäus, Bartholomäus und Thomas, Jakobus, den Sohn des Alphäus, und Simon, den Kananäer," }
    - { from: 5, de: "Thaddäus und Matthias, Paulus, Markus und Lukas und die übrigen Jünger, die unserem Erlöser nachfolgten," }
    - { from: 6, de: "Matthias, der an die Stelle des Judas trat, und die volle Zahl der Übrigen, die dem Gebieter nachfolgten." }
    - { from: 7, de: "Ihr Schall ging hinaus über das Angesicht der ganzen Erde, und ihre Worte gelangten bis an die Enden des Erdkreises." }
    - { from: 8, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel und ihr zweiundsiebzig Jünger, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ" }, ar: { "أطلبوامن": "أطلبوا من" } } }

feasts/apostles/liturgy/hiten-peter-and-paul:
  title: { de: "Hiten: Petrus und Paulus", ar: "الهيتنية: بطرس وبولس", en: "Hiten: Peter and Paul" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPeterStPaul"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meiner Herren und Väter, der Apostel, unseres Vaters Petrus und unseres Lehrers Paulus, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/apostles/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Petrus und Paulus", ar: "مرد الإنجيل: بطرس وبولس", en: "Gospel response: Peter and Paul" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPeterStPaul"
  rows:
    - { speaker: people, from: 2, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel, unser Vater Petrus und unser Lehrer Paulus, dass er uns unsere Sünden vergebe." }
