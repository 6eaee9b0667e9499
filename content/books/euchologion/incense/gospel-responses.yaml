feasts/responses/gospel/nayrouz:
  title: { de: "Antwortgesang zum Evangelium: Nairuz", ar: "مرد الإنجيل: النيروز", en: "Gospel response: Nayrouz" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Nayrooz
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Segne den Kranz des Jahres mit deiner Güte, o Herr.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/cross:
  title: { de: "Antwortgesang zum Evangelium: Kreuzfest", ar: "مرد الإنجيل: عيد الصليب", en: "Gospel response: Feast of the Cross" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Cross
  rows:
    - { speaker: people, from: 1, de: "Denn hoch geehrt ist das Zeichen des Kreuzes Jesu Christi, des Königs, unseres wahren Gottes." }

feasts/responses/gospel/kiahk-first:
  title: { de: "Antwortgesang zum Evangelium: Kiahk, erste Hälfte", ar: "مرد الإنجيل: النصف الأول من كيهك", en: "Gospel response: First half of Kiahk" }
  source: 7tunes:RaisingOfIncense/GospelResponses/FirstKiahkGospelResponse
  rows:
    - { speaker: people, from: 1, de: "Wir entbieten dir den Gruß mit Gabriel, dem Engel: „Sei gegrüßt, du Begnadete, der Herr ist mit dir.“" }
    - { from: 2, de: "Darum verherrlichen wir dich allezeit als Gottesgebärerin. Bitte den Herrn für uns, dass er uns unsere Sünden vergebe." }

feasts/responses/gospel/kiahk-second:
  title: { de: "Antwortgesang zum Evangelium: Kiahk, zweite Hälfte", ar: "مرد الإنجيل: النصف الثاني من كيهك", en: "Gospel response: Second half of Kiahk" }
  source: 7tunes:RaisingOfIncense/GospelResponses/SecondKiahkGospelResponse
  rows:
    - { speaker: people, from: 1, de: "Wir erheben dich, wie es dir gebührt, mit Elisabeth, deiner Verwandten: „Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Leibes.“", fix: { cop: { "ⲉⲙⲡ̀ϭⲁ": "ⲉⲙⲡ̀ϣⲁ" } } }
    - { from: 2, de: "Darum verherrlichen wir dich allezeit als Gottesgebärerin. Bitte den Herrn für uns, dass er uns unsere Sünden vergebe." }

feasts/responses/gospel/nativity-paramoun:
  title: { de: "Antwortgesang zum Evangelium: Paramun der Geburt Christi", ar: "مرد الإنجيل: برامون الميلاد", en: "Gospel response: Paramoun of the Nativity" }
  source: 7tunes:RaisingOfIncense/GospelResponses/NativityParamoune
  rows:
    - { speaker: people, from: 1, de: "Die Jungfrau Maria, Josef und Salome staunten sehr über das, was sie sahen." }

feasts/responses/gospel/nativity:
  title: { de: "Antwortgesang zum Evangelium: Geburt Christi", ar: "مرد الإنجيل: عيد الميلاد", en: "Gospel response: Nativity" }
  source: 7tunes:RaisingOfIncense/GospelResponses/NativityGospelResponseMatins
  rows:
    - { speaker: people, from: 1, de: "Denn der Fleischlose hat Fleisch angenommen, und das Wort ist greifbar geworden. Der ohne Anfang ist, nahm einen Anfang, und der Zeitlose trat unter die Zeit.", fix: { cop: { "ⲡⲓϩⲃⲁⲧ": "ⲡⲓⲁⲧ" } } }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, der in Betlehem geboren wurde." }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/circumcision:
  title: { de: "Antwortgesang zum Evangelium: Beschneidung", ar: "مرد الإنجيل: عيد الختان", en: "Gospel response: Circumcision" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Circumcision
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, nahm die Beschneidung auf sich.", fix: { ar: { "يسو ع": "يسوع" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/theophany-paramoun:
  title: { de: "Antwortgesang zum Evangelium: Paramun der Theophanie", ar: "مرد الإنجيل: برامون الغطاس", en: "Gospel response: Paramoun of Theophany" }
  source: 7tunes:RaisingOfIncense/GospelResponses/TheophanyParamounGospelResponse
  rows:
    - { speaker: people, from: 1, de: "Johannes hat in den vier Evangelien bezeugt: „Ich habe meinen Erlöser in den Wassern des Jordan getauft.“" }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft." }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/theophany:
  title: { de: "Antwortgesang zum Evangelium: Theophanie", ar: "مرد الإنجيل: عيد الغطاس", en: "Gospel response: Theophany" }
  source: 7tunes:RaisingOfIncense/GospelResponses/TheophanyGospelResponseMatins
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft." }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/cana:
  title: { de: "Antwortgesang zum Evangelium: Hochzeit zu Kana", ar: "مرد الإنجيل: عرس قانا الجليل", en: "Gospel response: Wedding at Cana" }
  source: 7tunes:RaisingOfIncense/GospelResponses/WeddingCana
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, segnete das Wasser und machte es zu Wein.", fix: { ar: { "ارك": "بارك" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/presentation:
  title: { de: "Antwortgesang zum Evangelium: Darstellung im Tempel", ar: "مرد الإنجيل: دخول السيد المسيح الهيكل", en: "Gospel response: Presentation in the Temple" }
  source: 7tunes:RaisingOfIncense/GospelResponses/PresentationTemple
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, zog in den Tempel ein." }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/jonah-monday:
  title: { de: "Antwortgesang zum Evangelium: Jonafasten, Montag", ar: "مرد الإنجيل: اثنين صوم يونان", en: "Gospel response: Monday of Jonah's fast" }
  source: 7tunes:RaisingOfIncense/GospelResponses/FirstJonahMatins
  rows:
    - { speaker: people, from: 1, de: "Handle vielmehr an uns, mein Herr, wie an den Leuten von Ninive: Sie kehrten um, und du hast ihnen ihre Sünden vergeben." }

feasts/responses/gospel/jonah-tuesday:
  title: { de: "Antwortgesang zum Evangelium: Jonafasten, Dienstag", ar: "مرد الإنجيل: ثلاثاء صوم يونان", en: "Gospel response: Tuesday of Jonah's fast" }
  source: 7tunes:RaisingOfIncense/GospelResponses/SecondJonahMatins
  rows:
    - { speaker: people, from: 1, de: "Gib mir Umkehr, o Herr, damit ich Buße tue, ehe der Tod mir den Mund verschließt an den Pforten der Unterwelt." }

feasts/responses/gospel/jonah-wednesday:
  title: { de: "Antwortgesang zum Evangelium: Jonafasten, Mittwoch", ar: "مرد الإنجيل: أربعاء صوم يونان", en: "Gospel response: Wednesday of Jonah's fast" }
  source: 7tunes:RaisingOfIncense/GospelResponses/ThirdJonahMatins
  rows:
    - { speaker: people, from: 1, de: "„Kommt zu mir, ihr Gesegneten meines Vaters, und erbt das Leben, das in Ewigkeit bleibt.“" }

feasts/responses/gospel/jonah-feast:
  title: { de: "Antwortgesang zum Evangelium: Jonafest", ar: "مرد الإنجيل: فصح يونان", en: "Gospel response: Jonah's feast" }
  source: 7tunes:RaisingOfIncense/GospelResponses/FeastJonahMatins
  rows:
    - { speaker: people, from: 1, de: "Reinige uns, o Herr, von der Arglist des Sauerteigs der Sadduzäer, denn wir haben deine Wunder verstanden und glauben, dass du der Herr bist." }

feasts/responses/gospel/annunciation:
  title: { de: "Antwortgesang zum Evangelium: Verkündigung", ar: "مرد الإنجيل: عيد البشارة", en: "Gospel response: Annunciation" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Annunciation
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/lent:
  title: { de: "Antwortgesang zum Evangelium: Große Fastenzeit", ar: "مرد الإنجيل: الصوم الكبير", en: "Gospel response: Great Lent" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/18-the-gospel-response
  skip: { duplicate: "3-5" }
  rows:
    - { speaker: people, from: 2, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name. Dein Reich komme. Denn dein ist die Herrlichkeit in Ewigkeit." }

feasts/responses/gospel/lazarus-saturday:
  title: { de: "Antwortgesang zum Evangelium: Lazarussamstag", ar: "مرد الإنجيل: سبت لعازر", en: "Gospel response: Lazarus Saturday" }
  source: 7tunes:RaisingOfIncense/GospelResponses/LazarusSaturday
  rows:
    - { speaker: people, from: 1, de: "Zahlreich sind die Wunder, die er getan hat. Ich glaube an seine Macht, denn er ist der König der Herrlichkeit.", fix: { cop: { "Ⲍⲉⲱϣ": "Ⲥⲉⲟϣ" }, ar: { "الملك المجد": "ملك المجد" } } }
    - { from: 2, de: "Bitte den Herrn für uns, o Hirte Christi, Bischof Lazarus, dass er uns unsere Sünden vergebe." }

feasts/responses/gospel/palm-sunday-vespers:
  title: { de: "Antwortgesang zum Evangelium: Palmsonntag, am Abend", ar: "مرد الإنجيل: عشية أحد الشعانين", en: "Gospel response: Palm Sunday Vespers" }
  source: 7tunes:RaisingOfIncense/GospelResponses/PalmSundayVespers
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Lazarus, den er nach vier Tagen auferweckt hat. Erwecke, mein Herr Jesus, mein Herz, das der Böse getötet hat.", fix: { ar: { " , ": "، " } } }

feasts/responses/gospel/palm-sunday-matins:
  title: { de: "Antwortgesang zum Evangelium: Palmsonntag, am Morgen", ar: "مرد الإنجيل: باكر أحد الشعانين", en: "Gospel response: Palm Sunday Matins" }
  source: 7tunes:RaisingOfIncense/GospelResponses/PalmSundayMatins
  rows:
    - { speaker: people, from: 1, de: "„Die Hälfte meiner Habe“, sprach Zachäus zu seinem Herrn, „will ich, o Gebieter, mit Sorgfalt den Armen geben.“" }
    - { from: 2, de: "„Siehe, heute ist dir das Heil zuteilgeworden“, sprach der Herr, der Gott der Mächte, „denn auch du bist ein Sohn Abrahams.“" }

feasts/responses/gospel/resurrection:
  title: { de: "Antwortgesang zum Evangelium: Auferstehung", ar: "مرد الإنجيل: عيد القيامة", en: "Gospel response: Resurrection" }
  source: 7tunes:RaisingOfIncense/GospelResponses/ResurrectionMatins
  rows:
    - { speaker: people, from: 1, de: "Heilig bist du, o Herr, und gepriesen: Du hast gelitten und nicht gezürnt, und am dritten Tag bist du von den Toten auferstanden.", when: resurrection }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/entry-egypt:
  title: { de: "Antwortgesang zum Evangelium: Einzug in Ägypten", ar: "مرد الإنجيل: دخول السيد المسيح أرض مصر", en: "Gospel response: Entry into Egypt" }
  source: 7tunes:RaisingOfIncense/GospelResponses/EntryEgypt
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, kam in das Land Ägypten.", fix: { ar: { "يسو ع": "يسوع", "..": "." } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/ascension:
  title: { de: "Antwortgesang zum Evangelium: Himmelfahrt", ar: "مرد الإنجيل: عيد الصعود", en: "Gospel response: Ascension" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Ascension
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Christus ist von den Toten auferstanden und in die Himmel aufgefahren.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/pentecost:
  title: { de: "Antwortgesang zum Evangelium: Pfingsten", ar: "مرد الإنجيل: عيد العنصرة", en: "Gospel response: Pentecost" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Pentecost
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Christus ist auferstanden und aufgefahren und hat uns den Tröster gesandt.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/transfiguration:
  title: { de: "Antwortgesang zum Evangelium: Verklärung", ar: "مرد الإنجيل: عيد التجلي", en: "Gospel response: Transfiguration" }
  source: 7tunes:RaisingOfIncense/GospelResponses/Transfiguration
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde auf dem Berg Tabor verklärt." }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/monthly-29th:
  title: { de: "Antwortgesang zum Evangelium: 29. des Monats", ar: "مرد الإنجيل: التاسع والعشرون من الشهر", en: "Gospel response: 29th of the month" }
  source: 7tunes:RaisingOfIncense/GospelResponses/29thCopticMonth
  rows:
    - { speaker: people, from: 1, de: "Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen.", fix: { ar: { "،.": "." } } }
    - { from: 2, de: "Die Jungfrau hat ihn in Betlehem in Judäa geboren. Am dritten Tag ist er von den Toten auferstanden.", fix: { ar: { ",": "، ", "..": "." } } }
    - { include: euchologion/incense/to-him-is-due }

feasts/responses/gospel/st-mary-vespers:
  title: { de: "Antwortgesang zum Evangelium: Marienfasten und Marienfeste, am Abend", ar: "مرد الإنجيل: عشية صوم العذراء وأعيادها", en: "Gospel response: Vespers of St Mary's fast and feasts" }
  source: 7tunes:RaisingOfIncense/GospelResponses/MaryFastVespers
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Viele Frauen haben Ehre erlangt, du aber bist über sie alle erhaben, denn du bist der Ruhm der Jungfrauen, Gottesgebärerin Maria.", fix: { ar: { "العذراي": "العذارى" } } }

feasts/responses/gospel/st-mary-matins:
  title: { de: "Antwortgesang zum Evangelium: Marienfasten und Marienfeste, am Morgen", ar: "مرد الإنجيل: باكر صوم العذراء وأعيادها", en: "Gospel response: Matins of St Mary's fast and feasts" }
  source: 7tunes:RaisingOfIncense/GospelResponses/MaryFastMatins
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Alle Könige der Erde wandeln in deinem Licht und die Völker in deinem Glanz, o Maria, Mutter Gottes." }

feasts/responses/gospel/annual:
  title: { de: "Antwortgesang zum Evangelium: Jahreskreis", ar: "مرد الإنجيل: الأيام السنوية", en: "Gospel response: Annual days" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/18-the-gospel-response
  rows:
    - { speaker: people, from: 1, de: "Lasst uns unseren Erlöser anbeten, den guten Menschenliebenden, denn er hat sich unser erbarmt. Er ist gekommen und hat uns erlöst." }

euchologion/incense/to-him-is-due:
  source: 7tunes:RaisingOfIncense/GospelResponses
  skip: { duplicate: "2" }
  rows:
    - { speaker: people, from: 1, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

euchologion/incense/gospel-response:
  title: { de: "Antwortgesang zum Evangelium", ar: "مرد الإنجيل", en: "Gospel response" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/18-the-gospel-response
  rows:
    - choose:
        - { include: feasts/responses/gospel/nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/responses/gospel/cross, inline: true, when: cross }
        - { include: feasts/responses/gospel/kiahk-first, inline: true, when: tune:kiahk and not second-half-of-kiahk }
        - { include: feasts/responses/gospel/kiahk-second, inline: true, when: tune:kiahk }
        - { include: feasts/responses/gospel/nativity-paramoun, inline: true, when: nativity-paramoun }
        - { include: feasts/responses/gospel/nativity, inline: true, when: verses-of-nativity }
        - { include: feasts/responses/gospel/circumcision, inline: true, when: circumcision }
        - { include: feasts/responses/gospel/theophany-paramoun, inline: true, when: theophany-paramoun }
        - { include: feasts/responses/gospel/theophany, inline: true, when: verses-of-theophany }
        - { include: feasts/responses/gospel/cana, inline: true, when: cana }
        - { include: feasts/responses/gospel/presentation, inline: true, when: presentation }
        - { include: feasts/responses/gospel/jonah-monday, inline: true, when: easter:-69 and in:matins }
        - { include: feasts/responses/gospel/jonah-tuesday, inline: true, when: easter:-68 }
        - { include: feasts/responses/gospel/jonah-wednesday, inline: true, when: easter:-67 }
        - { include: feasts/responses/gospel/jonah-feast, inline: true, when: jonah-feast }
        - { include: feasts/responses/gospel/annunciation, inline: true, when: annunciation }
        - { include: feasts/lent/liturgy/gospel-response, inline: true, when: lenten-weekday-rite }
        - { include: feasts/responses/gospel/lent, inline: true, when: great-lent or easter:-57..-56 }
        - { include: feasts/responses/gospel/lazarus-saturday, inline: true, when: lazarus-saturday }
        - { include: feasts/responses/gospel/palm-sunday-vespers, inline: true, when: palm-sunday and in:vespers }
        - { include: feasts/responses/gospel/palm-sunday-matins, inline: true, when: palm-sunday }
        - { include: feasts/responses/gospel/resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/responses/gospel/entry-egypt, inline: true, when: verses-of-entry-egypt }
        - { include: feasts/responses/gospel/ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/responses/gospel/pentecost, inline: true, when: pentecost }
        - { include: feasts/responses/gospel/transfiguration, inline: true, when: transfiguration }
        - { include: feasts/responses/gospel/monthly-29th, inline: true, when: verses-of-the-29th }
        - { include: feasts/responses/gospel/st-mary-vespers, inline: true, when: verses-of-st-mary and in:vespers }
        - { include: feasts/responses/gospel/st-mary-matins, inline: true, when: verses-of-st-mary }
        - { include: feasts/responses/gospel/annual, inline: true }
    - { include: common/liturgy-gospel-response/saints, inline: true, when: saints-in-gospel-response }
    - { include: common/liturgy-gospel-response/saints, key: saints-on-request, when: not saints-in-gospel-response, open: never }
    - { speaker: people, from: 6, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie." }

feasts/responses/gospel:
  title: { de: "Antwortgesänge zum Evangelium im Weihrauchgebet", ar: "مردات الإنجيل في رفع البخور", en: "Gospel responses of the incense" }
  folder:
    - feasts/responses/gospel/nayrouz
    - feasts/responses/gospel/cross
    - feasts/responses/gospel/kiahk-first
    - feasts/responses/gospel/kiahk-second
    - feasts/responses/gospel/nativity-paramoun
    - feasts/responses/gospel/nativity
    - feasts/responses/gospel/circumcision
    - feasts/responses/gospel/theophany-paramoun
    - feasts/responses/gospel/theophany
    - feasts/responses/gospel/cana
    - feasts/responses/gospel/presentation
    - feasts/responses/gospel/jonah-monday
    - feasts/responses/gospel/jonah-tuesday
    - feasts/responses/gospel/jonah-wednesday
    - feasts/responses/gospel/jonah-feast
    - feasts/responses/gospel/annunciation
    - feasts/responses/gospel/lent
    - feasts/responses/gospel/lazarus-saturday
    - feasts/responses/gospel/palm-sunday-vespers
    - feasts/responses/gospel/palm-sunday-matins
    - feasts/responses/gospel/resurrection
    - feasts/responses/gospel/entry-egypt
    - feasts/responses/gospel/ascension
    - feasts/responses/gospel/pentecost
    - feasts/responses/gospel/transfiguration
    - feasts/responses/gospel/monthly-29th
    - feasts/responses/gospel/st-mary-vespers
    - feasts/responses/gospel/st-mary-matins
    - feasts/responses/gospel/annual
