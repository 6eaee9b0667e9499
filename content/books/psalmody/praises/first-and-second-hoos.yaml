unused:
  "7tunes:Praises/FirstHoosLobsh": duplicate
  "7tunes:Praises/SecondHoos*": duplicate
  "coptish:psalmody/02-first-hoos": duplicate
  "coptish:psalmody/03-lobsh-of-first-hoos": duplicate
  "coptish:psalmody/04-second-hoos": duplicate
  "coptish:psalmody/05-second-lobsh": duplicate

psalmody/hoos/opening:
  source: "7tunes:Praises/FirstHoos"
  skip: { duplicate: "4-27" }
  rows:
    - { speaker: people, from: 2-3, de: "Amen. Halleluja. Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich.", fix: { cop: { "ⲁⲗⲗⲏⲁⲟⲩⲓⲁ̀": "ⲁⲗⲗⲏⲗⲟⲩⲓⲁ" }, ar: { "أمين.": "آمين. هلليلويا." } } }

psalmody/hoos/first:
  title: { de: "Erster Hos", ar: "الهوس الأول", en: "First Hoos", cop: "Ⲡⲓϩⲱⲥ ⲛ̀ϩⲟⲩⲓⲧ" }
  source: "copticio:tasbeha/first-hoos"
  rows:
    - { rubric: { de: "Das Lied des Mose, Exodus 15.", en: "The song of Moses, Exodus 15.", ar: "تسبحة موسى، من سفر الخروج ١٥." } }
    - include: psalmody/hoos/opening
    - { speaker: people, from: 1, de: "Damals sangen Mose und die Kinder Israels dem Herrn dieses Lied und sprachen: „Lasst uns den Herrn loben, denn herrlich hat er sich verherrlicht.“" }
    - { from: 2, de: "Ross und Reiter warf er ins Meer. Mein Helfer und mein Beschützer ist er, er ist mir zum Heil geworden." }
    - { from: 3, de: "Dieser ist mein Gott, ich will ihn verherrlichen; der Gott meines Vaters, ich will ihn erheben." }
    - { from: 4, de: "Der Herr zerschlägt die Kriege, Herr ist sein Name. Die Wagen des Pharao und seine ganze Streitmacht warf er ins Meer." }
    - { from: 5, de: "Auserlesene Reiter, je drei auf einem Wagen, versenkte er im Roten Meer." }
    - { from: 6, de: "Das Wasser bedeckte sie, sie sanken in die Tiefe wie ein Stein." }
    - { from: 7, de: "Deine Rechte, o Herr, hat sich in Kraft verherrlicht. Deine rechte Hand, mein Gott, hat deine Feinde vernichtet." }
    - { from: 8, de: "In der Fülle deiner Herrlichkeit hast du zerschlagen, die gegen uns kämpfen. Du sandtest deinen Zorn, und er verzehrte sie wie Stoppeln." }
    - { from: 9, de: "Durch den Hauch deines Grimms blieb das Wasser stehen; die Wasser türmten sich wie eine Mauer, die Wogen erstarrten mitten im Meer." }
    - { from: 10, de: "Der Feind sprach: „Ich will nachjagen und einholen, Beute teilen und meine Seele sättigen; ich will mit meinem Schwert töten, und meine Hand soll herrschen.“" }
    - { from: 11, de: "Du sandtest deinen Geist, da bedeckte sie das Meer; sie sanken hinab wie Blei in gewaltigen Wassern." }
    - { from: 12, de: "Wer gleicht dir unter den Göttern, o Herr? Wer gleicht dir, verherrlicht in deinen Heiligen, bestaunt in Herrlichkeit, der du Wunder tust?" }
    - { from: 13, de: "Du strecktest deine Rechte aus, da verschlang sie die Erde. In Wahrheit hast du dein Volk geführt, das du erwählt hast; mit deinem Trost hast du es gestärkt, hin zu deiner heiligen Ruhestätte." }
    - { from: 14, de: "Die Völker hörten es und wurden zornig; Wehen ergriffen die Bewohner des Philisterlandes." }
    - { from: 15, de: "Da eilten die Fürsten von Edom; die Herrscher der Moabiter packte das Zittern." }
    - { from: 16, de: "Alle Bewohner Kanaans vergingen; Zittern und Furcht kamen über sie." }
    - { from: 17, de: "Durch die Größe deines Armes sollen sie zu Stein werden, bis dein Volk hindurchgezogen ist, o Herr, bis dein Volk hindurchgezogen ist, das du erworben hast." }
    - { from: 18, de: "Führe sie hinein und pflanze sie ein auf dem Berg deines Erbes, in deiner bereiteten Wohnung, die du gemacht hast, o Herr," }
    - { from: 19, de: "an deiner heiligen Stätte, o Herr, die deine Hände bereitet haben. O Herr, du bist König in Ewigkeit, von Ewigkeit her und immerdar." }
    - { from: 20, de: "Denn die Rosse des Pharao zogen ins Meer, mit seinen Wagen und seinen Reitern." }
    - { from: 21, de: "Der Herr ließ das Wasser des Meeres über sie kommen; die Kinder Israels aber gingen auf dem Trockenen mitten durch das Meer." }
    - { from: 22, de: "Da nahm die Prophetin Mirjam, die Schwester Aarons, die Pauke in ihre Hände, und alle Frauen zogen hinter ihr hinaus mit Pauken und Lobgesängen." }
    - { from: 23, de: "Und Mirjam stimmte vor ihnen an und sprach: „Lasst uns den Herrn loben, denn herrlich hat er sich verherrlicht.“" }
    - { from: 24, de: "Ross und Reiter warf er ins Meer. „Lasst uns den Herrn loben, denn herrlich hat er sich verherrlicht.“", fix: { cop: { "ⲁϥⲉⲣⲃⲱⲣⲟⲩ": "ⲁϥⲃⲉⲣⲃⲱⲣⲟⲩ" } } }

psalmody/hoos/first-lobsh:
  title: { de: "Lobsch zum ersten Hos", ar: "لبش الهوس الأول", en: "Lobsh of the First Hoos", cop: "Ϧⲉⲛ ⲟⲩϣⲱⲧ" }
  source: "copticio:tasbeha/first-hoos-lobsh"
  rows:
    - { speaker: people, from: 1, de: "Ganz und gar teilte sich das Wasser des Meeres, und der tiefe Abgrund wurde zum Weg." }
    - { from: 2, de: "Über einem Land, das nie zu sehen war, ging die Sonne auf, und auf einem unbegangenen Weg schritten sie dahin." }
    - { from: 3, de: "Das fließende Wasser blieb stehen durch eine wunderbare, unerhörte Tat." }
    - { from: 4, de: "Der Pharao und seine Wagen versanken, und die Kinder Israels durchquerten das Meer." }
    - { from: 5, de: "Mose, der Prophet, sang vor ihnen her, bis er sie in die Wüste Sinai geführt hatte." }
    - { from: 6, de: "Er lobte Gott mit diesem neuen Lied: „Lasst uns den Herrn loben, denn herrlich hat er sich verherrlicht.“" }
    - { from: 7, de: "Durch die Gebete des Mose, des Ersten der Propheten, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 8, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 9, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲧⲱⲛⲕ/ⲁⲕⲓ̀)": "{come}" }, ar: { "(قُمتأتيت)": "{come}" } } }

psalmody/hoos/second:
  title: { de: "Zweiter Hos", ar: "الهوس الثاني", en: "Second Hoos", cop: "Ⲡⲓϩⲱⲥ ⲙ̀ⲙⲁϩⲥ̀ⲛⲁⲩ" }
  source: "copticio:tasbeha/second-hoos"
  rows:
    - { rubric: { de: "Psalm 135 (136).", en: "Psalm 135 (136).", ar: "المزمور ١٣٥ (١٣٦)." } }
    - include: psalmody/hoos/opening
    - { speaker: people, from: 1, de: "Dankt dem Herrn, denn er ist gütig und gut. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 2, de: "Dankt dem Gott der Götter. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 3, de: "Dankt dem Herrn der Herren. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 4, de: "Ihm, der allein große Wunder tut. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 5, de: "Ihm, der die Himmel mit Einsicht geschaffen hat. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 6, de: "Ihm, der die Erde über den Wassern gefestigt hat. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 7, de: "Ihm, der allein große Lichter geschaffen hat. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 8, de: "Die Sonne zur Herrschaft über den Tag. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 9, de: "Den Mond und die Sterne zur Herrschaft über die Nacht. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 10, de: "Ihm, der die Ägypter samt ihren Erstgeborenen schlug. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 11, de: "Und Israel aus ihrer Mitte herausführte. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 12, de: "Mit starker Hand und erhobenem Arm. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 13, de: "Ihm, der das Rote Meer in Teile spaltete. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 14, de: "Und Israel mitten hindurchführte. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 15, de: "Und den Pharao und seine ganze Streitmacht ins Rote Meer warf. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 16, de: "Ihm, der sein Volk in die Wüste hinausführte. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 17, de: "Ihm, der Wasser aus hartem Felsen hervorbrachte. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 18, de: "Ihm, der große Könige schlug. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 19, de: "Und bewunderte Könige tötete. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 20, de: "Sihon, den König der Amoriter. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 21, de: "Und Og, den König von Baschan. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 22, de: "Er gab ihr Land zum Erbe. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 23, de: "Zum Erbe seinem Knecht Israel. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 24, de: "In unserer Niedrigkeit hat der Herr unser gedacht. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 25, de: "Und er hat uns aus den Händen unserer Feinde erlöst. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 26, de: "Ihm, der allem lebenden Fleisch Nahrung gibt. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 27, de: "Dankt dem Gott des Himmels. Halleluja, denn sein Erbarmen währt ewig." }
    - { from: 28, de: "Dankt dem Herrn der Herren, denn er ist gütig und gut. Halleluja, denn sein Erbarmen währt ewig." }

psalmody/hoos/second-lobsh:
  title: { de: "Lobsch zum zweiten Hos", ar: "لبش الهوس الثاني", en: "Lobsh of the Second Hoos", cop: "Ⲙⲁⲣⲉⲛⲟⲩⲱⲛϩ" }
  source: "copticio:tasbeha/second-hoos-lobsh"
  rows:
    - { speaker: people, from: 1, de: "Lasst uns Christus, unserem Gott, danken mit dem Psalmsänger, dem Propheten David." }
    - { from: 2, de: "Denn er hat die Himmel und ihre Heere geschaffen und die Erde auf den Wassern gegründet." }
    - { from: 3, de: "Diese großen Gestirne, die Sonne und den Mond, ließ er am Firmament leuchten." }
    - { from: 4, de: "Er holte Winde aus seinen Schatzkammern und hauchte die Bäume an, bis sie blühten." }
    - { from: 5, de: "Er ließ Regen auf das Angesicht der Erde fallen, bis sie spross und ihre Frucht gab.", fix: { ar: { "أمطرا": "أمطر" } } }
    - { from: 6, de: "Er brachte Wasser aus einem Felsen hervor und tränkte sein Volk in der Wüste." }
    - { from: 7, de: "Er schuf den Menschen nach seinem Gleichnis und seinem Bild, damit er ihn preise." }
    - { from: 8, de: "Lasst uns ihn loben, seinen Namen erheben und ihm danken, denn sein Erbarmen währt ewig." }
    - { from: 9, de: "Durch die Gebete des Psalmsängers David, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 10, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 11, de: "Auf die Fürsprache des ganzen Chores der Engel, o Herr, schenke uns die Vergebung unserer Sünden." }
    - { from: 12, de: "Gepriesen bist du in Wahrheit mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { cop: { "(ⲁⲕⲧⲱⲛⲕ/ⲁⲕⲓ̀)": "{come}" }, ar: { "(قُمت/أتيت)": "{come}" } } }
