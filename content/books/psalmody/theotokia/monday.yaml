psalmody/theotokia/monday:
  title: { de: "Montagstheotokie", ar: "ثيؤطوكية الاثنين", en: "Monday Theotokia" }
  rows:
    - include: psalmody/theotokia/monday/part-1
    - include: psalmody/theotokia/monday/part-2
    - include: psalmody/theotokia/monday/part-3
    - include: psalmody/theotokia/monday/part-4
    - include: psalmody/theotokia/monday/part-5
    - include: psalmody/theotokia/monday/part-6
    - include: psalmody/theotokia/monday/part-7
    - include: psalmody/theotokia/monday/part-8
    - include: psalmody/theotokia/monday/part-9
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/monday/lobsh

psalmody/theotokia/monday/part-1:
  title: { de: "Montagstheotokie, 1. Teil", ar: "ثيؤطوكية الاثنين، القطعة الأولى", en: "Monday Theotokia, part 1" }
  source: copticio:tasbeha/monday-theotokia
  skip: { heading: "1,4,9,13,19,24,30,36,43", duplicate: "8,12,18,23,29,35,42,54" }
  rows:
    - { speaker: people, from: 2, de: "Als Adam noch voll Trauer war, gefiel es dem Herrn, ihn in seinen ersten Stand zurückzuführen." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-2:
  title: { de: "Montagstheotokie, 2. Teil", ar: "ثيؤطوكية الاثنين، القطعة الثانية", en: "Monday Theotokia, part 2" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 5, de: "Eva, die von der Schlange betrogen wurde, empfing vom Herrn das Urteil:" }
    - { from: 6, de: "„Überaus zahlreich will ich deine Schmerzen und deine Seufzer machen.“" }
    - { from: 7, de: "Der Herr erbarmte sich in seiner Menschenliebe, und es gefiel ihm, sie wieder frei zu machen." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-3:
  title: { de: "Montagstheotokie, 3. Teil", ar: "ثيؤطوكية الاثنين، القطعة الثالثة", en: "Monday Theotokia, part 3" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 10, de: "Jesus Christus, das Wort, das Fleisch angenommen hat, wohnte unter uns, und wir sahen seine Herrlichkeit," }
    - { from: 11, de: "wie die Herrlichkeit eines einzigen Sohnes von seinem Vater. Es gefiel ihm, uns zu retten." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-4:
  title: { de: "Montagstheotokie, 4. Teil", ar: "ثيؤطوكية الاثنين، القطعة الرابعة", en: "Monday Theotokia, part 4" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 14, de: "Mit prophetischen Augen schaute das Geheimnis Immanuels" }
    - { from: 15, de: "Jesaja, der große Prophet. Darum rief er und sprach:" }
    - { from: 16, de: "„Ein Kind ist uns geboren, ein Sohn ist uns gegeben, dessen Herrschaft auf seiner Schulter ruht:" }
    - { from: 17, de: "Gott, der Starke, der Machthaber, und der Engel des großen Ratschlusses.“" }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-5:
  title: { de: "Montagstheotokie, 5. Teil", ar: "ثيؤطوكية الاثنين، القطعة الخامسة", en: "Monday Theotokia, part 5" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 20, de: "Freue dich und juble, o Geschlecht der Menschen, denn so sehr hat Gott die Welt geliebt," }
    - { from: 21, de: "dass er seinen geliebten Sohn hingab für die, die an ihn glauben, damit sie ewig leben." }
    - { from: 22, de: "Denn er wurde von seiner Barmherzigkeit besiegt und sandte uns seinen erhabenen Arm." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-6:
  title: { de: "Montagstheotokie, 6. Teil", ar: "ثيؤطوكية الاثنين، القطعة السادسة", en: "Monday Theotokia, part 6" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 25, de: "Der ist und der war, der gekommen ist und wiederkommen wird:" }
    - { from: 26, de: "Jesus Christus, das Wort, das ohne Veränderung Fleisch angenommen hat, ist vollkommener Mensch geworden." }
    - { from: 27, de: "Er ist nicht zerflossen, nicht vermischt und auf keine Weise getrennt nach der Vereinigung," }
    - { from: 28, de: "sondern eine Natur, eine Hypostase, eine Person Gottes, des Wortes." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-7:
  title: { de: "Montagstheotokie, 7. Teil", ar: "ثيؤطوكية الاثنين، القطعة السابعة", en: "Monday Theotokia, part 7" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 31, de: "Sei gegrüßt, Betlehem, Stadt der Propheten, in der Christus geboren wurde, der zweite Adam,", note: "Here its sentence runs across rows." }
    - { from: 32, de: "um Adam, den ersten Menschen, der von der Erde ist, ins Paradies zurückzuführen", fix: { cop: { "ⲛ̀ⲧⲉϥⲧⲁⲑⲥⲟ": "ⲛ̀ⲧⲉϥⲧⲁⲥⲑⲟ" } } }
    - { from: 33, de: "und das Urteil des Todes aufzuheben: „Adam, du bist Erde, und zur Erde wirst du zurückkehren.“" }
    - { from: 34, de: "Denn wo die Sünde groß geworden ist, da ist die Gnade Christi noch viel größer geworden." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-8:
  title: { de: "Montagstheotokie, 8. Teil", ar: "ثيؤطوكية الاثنين، القطعة الثامنة", en: "Monday Theotokia, part 8" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 37, de: "Alle Seelen freuen sich und singen im Chor mit den Engeln; sie loben Christus, den König," }
    - { from: 38, de: "rufen und sprechen: „Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.“" }
    - { from: 39, de: "Denn er hat die Scheidewand niedergerissen und die Feindschaft ganz und gar getötet." }
    - { from: 40, de: "Er hat den Schuldschein der Knechtschaft Adams und Evas zerrissen und sie frei gemacht," }
    - { from: 41, de: "er, der uns in der Stadt Davids geboren wurde nach dem Wort des Engels: unser Erlöser Jesus." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/part-9:
  title: { de: "Montagstheotokie, 9. Teil", ar: "ثيؤطوكية الاثنين، القطعة التاسعة", en: "Monday Theotokia, part 9" }
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { speaker: people, from: 44, de: "Gott ist Licht und wohnt im Licht; Engel des Lichts singen ihm Lob." }
    - { from: 45, de: "Das Licht ist aus Maria aufgestrahlt, und Elisabeth hat den Vorläufer geboren." }
    - { from: 46, de: "Der Heilige Geist erwachte in David: „Steh auf und singe, denn das Licht ist aufgestrahlt.“" }
    - { from: 47, de: "Da stand David auf, der heilige Sänger, und nahm seine geistliche Harfe." }
    - { from: 48, de: "Er ging in die Kirche, das Haus der Engel, lobte und besang die Heilige Dreifaltigkeit:" }
    - { from: 49, de: "„In deinem Licht, o Herr, werden wir das Licht schauen. Dein Erbarmen komme zu denen, die dich kennen.“", note: "Here the stanza is quoted as David’s song." }
    - { from: 50, de: "O wahres Licht, das jeden Menschen erleuchtet, der in die Welt kommt:" }
    - { from: 51, de: "Du bist in deiner Menschenliebe in die Welt gekommen, und die ganze Schöpfung jubelte über dein Kommen." }
    - { from: 52, de: "Du hast Adam von der Verführung erlöst und Eva aus den Wehen des Todes befreit.", note: "The Agpeya’s Arabic adds “our father” and “our mother”." }
    - { from: 53, de: "Du hast uns den Geist der Kindschaft gegeben; wir loben und preisen dich mit deinen Engeln." }
    - include: psalmody/theotokia/monday/refrain

psalmody/theotokia/monday/lobsh:
  title: { de: "Lobsch der Montagstheotokie", ar: "لبش ثيؤطوكية الاثنين", en: "Lobsh of the Monday Theotokia" }
  source: copticio:tasbeha/monday-theotokia-lobsh
  skip: { duplicate: "12" }
  rows:
    - { speaker: people, from: 1, de: "Meine geringe und sündige Zunge vermag nicht, deine Ehre auszusprechen, Maria." }
    - { from: 2, de: "Denn Adam, unser Vater, das erste Geschöpf aus den Händen Gottes, des Schöpfers –" }
    - { from: 3, de: "auf den Rat Evas, unserer ersten Mutter, aß Adam von der Frucht des Baumes." }
    - { from: 4, de: "Da kam über unser Geschlecht und die ganze Schöpfung die Macht des Todes und des Verderbens." }
    - { from: 5, de: "Durch Maria, die Gottesgebärerin, wurde Adam wieder in seinen ersten Stand zurückgeführt." }
    - { from: 6, de: "Siehe, die erhabenen Könige David und Salomo besingen sie und erweisen ihr Ehre." }
    - { from: 7, de: "David, der Prophet, sprach von ihrer Ehre und nannte sie die Stadt Gottes." }
    - { from: 8, de: "Und auch Salomo, der Prediger, spricht im Lied der Lieder so:" }
    - { from: 9, de: "„Meine Schwester, meine Freundin, du Vollkommene, der Duft deiner Kleider ist Balsam.“" }
    - { from: 10, de: "Ihr Jungfrauen alle, liebt die Reinheit, damit ihr Töchter der heiligen Maria werdet." }
    - { from: 11, de: "Denn durch sie hat das Geschlecht der Frauen Freimut gefunden vor dem Herrn." }
    - include: psalmody/theotokia/we-also-pray
