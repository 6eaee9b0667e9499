sacraments/matrimony/supplications:
  title: { de: "Die Bitten für die Brautleute", ar: "طلبات الإكليل", en: "The supplications for the couple" }
  source: 7tunes:Matrimony/Supplications
  skip: { duplicate: "26-27" }
  rows:
    - { speaker: priest, from: 1, de: "Herr, Gott, Allherrscher, der du im Himmel bist, Gott unserer Väter: Wir bitten dich, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 2, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 3, de: "Du hast den Himmel, die Erde, das Meer und alles, was in ihnen ist, geschaffen und sie mit deiner Weisheit geschmückt: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 4, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 5, de: "Du hast den Menschen nach deinem Bild und Gleichnis gemacht und ihn in das Paradies der Wonne gesetzt: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser.", fix: { ar: { "٬": "،" } } }
    - { speaker: people, from: 6, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 7, de: "Du hast die Frau aus der Seite Adams geschaffen und sie ihm zur Gehilfin gegeben, die ihm gleich ist: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 9, de: "Du hast Abraham und Sara gesegnet, sie ihm zur Frau gegeben und ihm den Rang des Erzvaters verliehen: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 10, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 11, de: "Du hast Isaak bewahrt, ihm Rebekka zugeführt und ihn vor seinen Feinden gerettet: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 12, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 13, de: "Du hast Jakob gesegnet, ihm Rahel zur Frau gegeben und ihn zum Erben der Verheißung gemacht: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 14, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 15, de: "Du hast Josef erhöht, ihm Asenat zur Frau geschenkt und durch ihn das ganze Land Ägypten ernährt: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 17, de: "Dir hat es gefallen, am Ende der Tage von einer Jungfrau geboren zu werden, und du hast das Menschengeschlecht erleuchtet: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 18, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 19, de: "Du warst bei der Hochzeit zu Kana in Galiläa zugegen; segne diese Ehe, wie du jene Ehe gesegnet hast: Wir flehen dich an, o Herr, erhöre uns und erbarme dich unser.", fix: { ar: { "٬": "،" } } }
    - { speaker: people, from: 20, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 21, de: "Du hast durch die Macht deiner Gottheit das Wasser in wahren Wein verwandelt; segne deine Diener und reinige sie durch deine Menschenliebe: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser.", fix: { ar: { "تستجب": "تستجيب" } } }
    - { speaker: people, from: 22, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 23, de: "Du bist bei der Hochzeit zu Kana in Galiläa eingekehrt, hast jene Hochzeit gesegnet und durch die Macht deiner Gottheit das Wasser in wahren Wein verwandelt; segne und beschirme diese Hochzeit deiner Diener N. und N. in Frieden, Eintracht und Liebe, und behüte sie: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser.", fix: { ar: { "وبَارِك": "وبارك" } } }
    - { speaker: people, from: 24, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 25, de: "Du Wohltäter, du Barmherziger, reich an Güte und Mitleid, lass uns, o Herr, deine Güte verherrlichen, o Menschenliebender: Wir bitten dich, o Herr, erhöre uns und erbarme dich unser." }
    - { include: sacraments/matrimony/grant-us-your-peace }

sacraments/matrimony/first-prayer:
  title: { de: "Erstes Gebet für die Ehe", ar: "الصلاة الأولى للزواج", en: "First prayer of matrimony" }
  source: 7tunes:Matrimony/FirstMatrimonialPrayer
  skip: { duplicate: "5" }
  rows:
    - { speaker: priest, from: 1, de: "O Gott, du Ewiger, der ohne Anfang ist und in Ewigkeit bleibt, dessen Weisheit keine Grenze und dessen Macht kein Ende hat: Du hast den Menschen aus Erde gemacht, ihm aus seiner Seite eine Frau geschaffen und sie ihm als Gehilfin zugeführt, die ihm gleich ist, wie es deiner Herrschaft und deiner Güte gefällt; denn es ist nicht gut, dass der Mann allein sei.", fix: { ar: { ".أنت": "." } } }
    - { from: "2@1-21", de: "Wir bitten dich, verbinde deine Diener N. und N., damit sie miteinander zu einem Leib vereint werden, in das Gesetz der Freude eintreten und in wahrhaftigen Lehren bleiben." }
    - { from: "2@22-41", de: "Schenke ihnen lebendige Frucht des Leibes, damit sie sich an der glücklichen Geburt von Kindern und an ruhigen, friedvollen Zeiten erfreuen. Mach sie bereit zu jedem guten Werk in Christus Jesus, unserem Herrn.", fix: { ar: { ".هيئهما": ". هيئهما" } } }
    - { from: "2@42-", de: "Mit ihm und dem Heiligen Geist gebühren dir die Herrlichkeit, die Ehre, die Macht und die Anbetung, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: people, from: 3, de: "Wie du ihn deinen heiligen Aposteln gegeben hast, so sprich auch zu uns wie zu ihnen: „Meinen Frieden gebe ich euch.“", fix: { cop: { "ϯϯ": "ϯϯ " } } }
    - { from: 4, de: "Das Tor des Ostens ist die Jungfrau Maria, das reine Brautgemach des reinen Bräutigams." }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/second-prayer:
  title: { de: "Zweites Gebet für die Ehe", ar: "الصلاة الثانية للزواج", en: "Second prayer of matrimony" }
  source: 7tunes:Matrimony/SecondMatrimonialPrayer
  skip: { duplicate: "7" }
  rows:
    - { speaker: priest, from: "1,2@1-8", de: "Vater, unser Gott, Bildner aller Wesen, du hast den Menschen aus Erde gebildet und ihm aus der Rippe, die du von ihm genommen hast, eine Gehilfin bereitet. Du hast beide zur Gemeinschaft der Ehe zusammengeführt, zum Leben und zum steten Wachstum des Menschengeschlechts, und zu ihnen gesagt: „Wachst und mehrt euch, erfüllt die Erde und herrscht über sie.“", fix: { ar: { "\"أنت": "\"" } } }
    - { from: "2@8-24", de: "Du, o Guter und Menschenliebender, segne die Vereinigung deiner Diener N. und N., die sich nach deinem Willen miteinander verbunden haben.", fix: { ar: { "عليها.\"": "", "عبيدك": "عبديك" } } }
    - { from: "2@25-", de: "Segne sie, dass sie sich mehren, wie du unsere Vorväter Abraham, Isaak und Jakob gesegnet hast. Segne sie, wie du Abraham und Sara gesegnet hast. Erhöhe sie wie Isaak und Rebekka. Mehre sie, wie du Jakob und seine Nachkommen gemehrt hast. Und verherrliche sie, wie du Josef in Ägypten verherrlicht hast.", fix: { ar: { "آبائنا": "آباءنا", "..": "." } } }
    - { from: "3@1-14", de: "Schenke ihnen Reinheit. Mehre sie wie Elkana und Hanna, die du gesegnet und denen du Samuel, den treuen Propheten, geschenkt hast.", fix: { ar: { " ,": ". " } } }
    - { from: "3@15-39", de: "Mach sie der reinen Botschaft des Erzengels würdig wie Zacharias und Elisabeth, denen du die Geburt Johannes des Täufers geschenkt hast, des Größten unter den von Frauen Geborenen, der zum Vorläufer deines einziggeborenen Sohnes wurde.", fix: { ar: { ".وأنت": "." } } }
    - { from: "3@39-", de: "Du, Gebieter und Herr, hast auch Joachim und Anna gesegnet und aus ihnen die geistige Lade gemacht, die Gottesgebärerin Maria, aus der dein einziggeborener Sohn Fleisch angenommen hat; er kam in die Welt und segnete die Hochzeit zu Kana in Galiläa.", fix: { ar: { "الجنس.": "" } } }
    - { from: 4, de: "Segne deine Diener N. und N., die sich in dieser Stunde vermählt haben. Schenke ihnen Wohlergehen, Weisheit und die Segnungen des Heils, damit sie in aller Frömmigkeit und aller Keuschheit an Leib und Geist verbunden seien, des Segens würdig werden, der von dir kommt, und deinen heiligen Namen verherrlichen, mit deinem einziggeborenen Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: people, from: 5, de: "„Meinen Frieden, den ich von meinem Vater empfangen habe, lasse ich bei euch, von nun an und in Ewigkeit.“", fix: { ar: { "الذى. ": "الذي ", " .من": " من" } } }
    - { from: 6, de: "Alle Könige der Erde wandeln in deinem Licht und die Völker in deinem Glanz, o Maria, Mutter Gottes." }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/third-prayer:
  title: { de: "Drittes Gebet für die Ehe", ar: "الصلاة الثالثة للزواج", en: "Third prayer of matrimony" }
  source: 7tunes:Matrimony/ThirdMatrimonialPrayer
  skip: { duplicate: "7" }
  rows:
    - { speaker: priest, from: "1@1-20", de: "Herr, unser Gott, du Großer und Ewiger, du hast das Leben aus dem Nichts ins Dasein gerufen, das All durch dein Wort geschaffen und den Menschen mit deiner reinen Hand nach deinem Bild und Gleichnis gebildet." }
    - { from: "1@21-", de: "Aus dem einen hast du den anderen erstehen lassen, denn du hast gesagt, es sei nicht gut, dass der Mann allein sei. So hast du einen Schlummer über Adam gebracht, und er schlief ein; du hast eine Rippe aus seiner Seite genommen und ihre Stelle dafür mit Fleisch gefüllt." }
    - { from: "2@1-17", de: "Darum verlässt der Mann seinen Vater und seine Mutter und hängt seiner Frau an, und die beiden werden ein Leib; und was Gott verbunden hat, soll der Mensch nicht trennen." }
    - { from: "2@18-46", de: "Du hast Abraham mit Sara gesegnet, Isaak mit Rebekka und Jakob in seiner Ehe, und hast alle gereinigt, die sich im Segen verbunden haben: Schau auch jetzt, Gebieter und Herr, auf deine Diener N. und N., seine Gehilfin." }
    - { from: "2@47-", de: "Festige ihre Verbindung, bewahre ihr Ehelager rein, beschirme sie und ihr Haus mit deiner unbesiegbaren Rechten. Errette sie vor allem Neid und aller Hinterlist. Bewahre sie in inniger Einheit und in Frieden." }
    - { from: "3@1-26", de: "Schenke ihnen Freude und Fröhlichkeit, damit sie dir, o lebendiger Gott, aus ihrem Schoß die Frucht des Lebens hervorbringen. Segne sie, o Gott, wie du Abraham mit Sara gesegnet hast, Isaak mit Rebekka und Jakob in seiner Ehe.", fix: { ar: { ".باركهما": ". باركهما" } } }
    - { from: "3@27-", de: "Die Männer und Frauen aber, die hier bei uns sind, segne im Namen unseres Herrn, Gottes und Erlösers Jesus Christus. Durch ihn gebührt dir die Herrlichkeit, mit ihm und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: people, from: 4, de: "Vergiss nicht den Bund, den du mit unseren Vätern geschlossen hast, mit Abraham, Isaak und Jakob, Israel, deinem Heiligen.", fix: { ar: { "لاتنس": "لا تنس", "أبائنا": "آبائنا" } } }
    - { from: 5, de: "Engel dieses Tages, der du mit diesem Lobgesang zur Höhe fliegst, gedenke unser vor dem Herrn, dass er uns unsere Sünden vergebe.", fix: { ar: { "ياملاك هذه الليلة.": "يا ملاك هذا اليوم، " } } }
    - { from: 6, de: "Du leuchtest heller als die Sonne; du bist der Osten, nach dem die Gerechten mit Freude und Jubel ausschauen." }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/submission:
  title: { de: "Gebet der Verneigung", ar: "صلاة الخضوع", en: "Prayer of submission" }
  source: 7tunes:Matrimony/PrayerOfSubmission
  skip: { duplicate: "4" }
  rows:
    - { speaker: priest, from: "1@1-20", de: "Neige dein Ohr, o Herr, und erhöre uns unwürdige Sünder, und festige die Verbindung deiner Diener N. und N., seiner Gehilfin. Errette sie von allem Bösen." }
    - { from: "1@21-42", de: "Ihr Leben währe lang, reich an Tagen. Sie mögen in Sanftmut, Ruhe, Geduld und Ergebenheit leben, ohne Tadel und ohne Anstoß. Erleuchte die Augen ihres Herzens und ihres Verstandes, damit sie allezeit deinen Willen tun.", fix: { ar: { "وليعيشا دعة": "وليعيشا في دعة", ".لأنك": "." } } }
    - { from: "1@42-", de: "Denn du bist barmherzig und reich an Erbarmen für alle, die zu dir rufen, und dir senden wir die Herrlichkeit, die Ehre und die Anbetung empor, mit deinem guten Vater und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "حين.": "" } } }
    - { speaker: people, from: 2, de: "Gott segne uns, und wir wollen seinen heiligen Namen preisen. Allezeit bleibe sein Lob in unserem Mund." }
    - { from: 3, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie." }
    - { include: sacraments/matrimony/kyrie }
