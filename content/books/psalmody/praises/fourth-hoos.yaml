unused:
  "coptish:psalmody/14-fourth-hoos": duplicate

psalmody/hoos/fourth:
  title: { de: "Vierter Hos", ar: "الهوس الرابع", en: "Fourth Hoos", cop: "Ⲡⲓϩⲱⲥ ⲙ̀ⲙⲁϩϥ̀ⲧⲟⲟⲩ" }
  source: "copticio:tasbeha/fourth-hoos"
  skip: { heading: "1,17,28" }
  rows:
    - include: psalmody/hoos/opening
    - { rubric: { de: "Psalm 148.", en: "Psalm 148.", ar: "المزمور ١٤٨." } }
    - { speaker: people, from: 2, de: "Lobt den Herrn von den Himmeln her, Halleluja. Lobt ihn in den Höhen." }
    - { from: 3, de: "Lobt ihn, all seine Engel, Halleluja. Lobt ihn, all seine Heere." }
    - { from: 4, de: "Lobt ihn, Sonne und Mond, Halleluja. Lobt ihn, all ihr leuchtenden Sterne." }
    - { from: 5, de: "Lobt ihn, ihr Himmel der Himmel, Halleluja, und auch ihr Wasser über den Himmeln." }
    - { from: 6, de: "Sie alle sollen den Namen des Herrn loben, Halleluja. Denn er sprach, und sie wurden." }
    - { from: 7, de: "Er gebot, und sie waren erschaffen, Halleluja. Er stellte sie hin für immer und in alle Ewigkeit." }
    - { from: 8, de: "Er gab eine Ordnung, und sie wird nicht vergehen, Halleluja. Lobt den Herrn von der Erde her," }
    - { from: 9, de: "ihr Drachen und all ihr Tiefen, Halleluja, Feuer, Hagel, Schnee, Eis und Sturmwind, die sein Wort vollbringen," }
    - { from: 10, de: "ihr hohen Berge und all ihr Hügel, Halleluja, ihr Fruchtbäume und all ihr Zedern," }
    - { from: 11, de: "ihr wilden Tiere und alles Vieh, Halleluja, ihr Kriechtiere und ihr gefiederten Vögel," }
    - { from: 12, de: "ihr Könige der Erde und alle Völker, Halleluja, ihr Fürsten und alle Richter der Erde," }
    - { from: 13, de: "ihr Jünglinge und Jungfrauen, Halleluja, ihr Alten und ihr Kinder." }
    - { from: 14, de: "Sie alle sollen den Namen des Herrn loben, Halleluja. Denn sein Name allein ist erhaben." }
    - { from: 15, de: "Sein Lobpreis ist auf der Erde und im Himmel, Halleluja. Er wird das Horn seines Volkes erhöhen." }
    - { from: 16, de: "Ein Lobgesang für all seine Heiligen, Halleluja, für die Kinder Israels, das Volk, das ihm nahe ist." }
    - { rubric: { de: "Psalm 149.", en: "Psalm 149.", ar: "المزمور ١٤٩." } }
    - { from: 18, de: "Halleluja, Halleluja, Halleluja." }
    - { from: 19, de: "Singt dem Herrn ein neues Lied, Halleluja. Denn sein Lob ist in der Gemeinde der Heiligen." }
    - { from: 20, de: "Israel freue sich über seinen Schöpfer, Halleluja. Die Kinder Zions sollen jubeln über ihren König.", fix: { ar: { "إسرئيل": "إسرائيل", "وبنوا": "وبنو" } } }
    - { from: 21, de: "Sie sollen seinen heiligen Namen im Reigen loben, Halleluja. Mit Pauke und Harfe sollen sie ihm spielen." }
    - { from: 22, de: "Denn der Herr hat Wohlgefallen an seinem Volk, Halleluja. Er erhöht die Sanftmütigen im Heil." }
    - { from: 23, de: "Die Heiligen werden sich rühmen in Herrlichkeit, Halleluja. Sie werden jubeln auf ihren Lagern." }
    - { from: 24, de: "Lobpreisungen Gottes sind in ihrer Kehle, Halleluja, und zweischneidige Schwerter in ihren Händen," }
    - { from: 25, de: "um Vergeltung zu üben an den Nationen, Halleluja, und Zurechtweisung an den Völkern," }
    - { from: 26, de: "um Könige mit Ketten zu binden, Halleluja, und ihre Edlen mit eisernen Handfesseln,", fix: { ar: { "وإشرافهم": "وأشرافهم" } } }
    - { from: 27, de: "um an ihnen das geschriebene Urteil zu vollstrecken, Halleluja. Diese Ehre haben all seine Heiligen." }
    - { rubric: { de: "Psalm 150.", en: "Psalm 150.", ar: "المزمور ١٥٠." } }
    - { from: 29, de: "Halleluja, Halleluja, Halleluja." }
    - { from: 30, de: "Lobt Gott in all seinen Heiligen. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 31, de: "Lobt ihn in der Feste seiner Macht. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 32, de: "Lobt ihn für seine Stärke. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 33, de: "Lobt ihn nach der Fülle seiner Größe. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 34, de: "Lobt ihn mit dem Schall der Posaune. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 35, de: "Lobt ihn mit Psalter und Harfe. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 36, de: "Lobt ihn mit Pauken und Reigen. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 37, de: "Lobt ihn mit Saiten und Flöte. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 38, de: "Lobt ihn mit wohlklingenden Zimbeln. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 39, de: "Lobt ihn mit Zimbeln des Jubels. Halleluja." }
    - { include: psalmody/hoos/kiahk-refrain, when: "tune:kiahk" }
    - { from: 40, de: "Alles, was atmet, lobe den Namen des Herrn, unseres Gottes. Halleluja." }
    - { from: 41, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Halleluja." }
    - { from: 42, de: "Jetzt und allezeit und in alle Ewigkeit. Amen. Halleluja." }
    - { from: 43, de: "Halleluja, Halleluja. Ehre sei dir, unser Gott. Halleluja." }
    - { from: 44, de: "Halleluja, Halleluja. Die Ehre gehört unserem Gott. Halleluja." }

psalmody/hoos/kiahk-refrain:
  source: "7tunes:Praises/FourthHoos"
  skip: { duplicate: "2-28,30-52" }
  rows:
    - { speaker: people, from: 29, de: "Unserem Gott gebühren die Herrlichkeit und das Lob. Lobt den Herrn, unseren Gott, denn gut ist ein Psalm.", fix: { ar: { " .سبحوا": ". سبحوا" } } }
