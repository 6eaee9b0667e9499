euchologion/cyril/litanies:
  title: { de: "Die Fürbitten (Markusliturgie)", ar: "الأواشي (قداس القديس مرقس)", en: "The litanies (St Mark)" }
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/basil/litanies
    - link: euchologion/gregory/litanies
    - { rubric: { de: "In dieser Liturgie stehen die Fürbitten vor den Einsetzungsworten, in den beiden anderen danach.", en: "In this Liturgy the litanies come before the institution narrative; in the other two they follow it.", ar: "الأواشي في هذا القداس قبل الرشومات، وفي القداسين الآخرين بعدها." } }
    - include: euchologion/cyril/from-st-mark
    - include: euchologion/cyril/litany-of-peace
    - include: euchologion/cyril/litany-of-the-sick
    - include: euchologion/cyril/litany-of-the-travellers
    - include: euchologion/cyril/litany-of-nature
    - include: euchologion/cyril/litany-of-the-king
    - { rubric: { de: "Das Gedenken der Heiligen und der Entschlafenen entfällt am Gründonnerstag.", en: "The saints and the departed are not commemorated on Covenant Thursday.", ar: "يُترك المجمع والترحيم في خميس العهد." }, when: easter:-3 }
    - { include: euchologion/cyril/commemoration, open: not easter:-3 }
    - include: euchologion/cyril/litany-of-the-oblations
    - include: euchologion/cyril/litany-of-the-fathers
    - include: euchologion/cyril/litany-of-the-place
    - include: euchologion/cyril/litany-of-the-assemblies

euchologion/cyril/litany-of-peace:
  title: { de: "Fürbitte für den Frieden", ar: "أوشية السلام", en: "Litany of peace" }
  rows:
    - { speaker: priest, de: "Wir bitten dich und flehen zu dir, o Menschenliebender, o guter Herr: Gedenke in deinem gütigen Erbarmen der heiligen und einzigen, katholischen und apostolischen Kirche auf der ganzen Erde, deines ganzen Volkes und aller Schafe dieser Herde." }
    - { de: "Schenke unser aller Herzen den Frieden des Himmels; doch gewähre uns auch den Frieden dieses Lebens." }
    - { de: "Führe und lenke in allem Frieden den König, das Heer, die Regierenden, die Räte, die Völker und die Nachbarn, all unseren Ausgang und unseren Eingang." }
    - { de: "O König des Friedens, gib uns deinen Frieden in Eintracht und Liebe. Lass uns dein sein, o Herr, denn wir kennen keinen anderen Gott als dich und rufen keinen anderen Namen an als den deinen." }
    - { de: "Gib unser aller Seelen Leben, und lass keine todbringende Sünde Macht gewinnen über uns noch über dein ganzes Volk." }

euchologion/cyril/litany-of-the-sick:
  title: { de: "Fürbitte für die Kranken", ar: "أوشية المرضى", en: "Litany of the sick" }
  rows:
    - { speaker: priest, de: "Schau herab in Erbarmen und Barmherzigkeit, o Herr, und heile die Kranken deines Volkes. Befreie sie und uns, o Herr, von Krankheit und Leiden, und vertreibe den Geist der Schwäche." }
    - { de: "Richte auf, die lange schon daniederliegen, und heile, die von unreinen Geistern geplagt werden." }
    - { de: "Erbarme dich aller, die im Gefängnis oder in den Bergwerken sind, die vor Gericht stehen, verurteilt oder verbannt sind oder von harter Knechtschaft und Abgaben erdrückt werden." }
    - { de: "Befreie sie, o Herr, denn du bist unser Gott, der die Gefangenen löst und die Niedergetretenen aufrichtet, der den Hoffnungslosen Hoffnung gibt und den Hilflosen Hilfe, der die Gefallenen erhebt, den Schiffbrüchigen Zuflucht gewährt und den Unterdrückten Recht verschafft." }
    - { de: "Jeder christlichen Seele, die bedrängt ist oder umherirrt, schenke Erbarmen, Erleichterung und neue Kraft." }
    - { de: "Du aber, o Herr, Arzt unserer Seelen und Leiber, Hüter allen Fleisches, schau herab, und heile durch deine rettende Kraft alle Krankheiten der Seele und des Leibes." }

euchologion/cyril/litany-of-the-travellers:
  title: { de: "Fürbitte für die Reisenden", ar: "أوشية المسافرين", en: "Litany of the travellers" }
  rows:
    - { speaker: priest, de: "Geleite unsere Brüder, die verreist sind oder verreisen wollen, und lass ihren Weg gelingen. Ob sie zu Land reisen, auf Flüssen oder Seen, auf der Landstraße oder auf welchem Weg auch immer: Bringe sie überall in einen sicheren und ruhigen Hafen." }
    - { de: "Sei gnädig bei ihnen zu Land und zur See, und gib sie gesund und froh den Ihren zurück, in ein frohes und gesundes Zuhause." }
    - { de: "Bewahre allezeit, o Herr, auch unsere Reise durch dieses Leben vor Not und Sturm." }

euchologion/cyril/litany-of-nature:
  title: { de: "Fürbitte für den Regen, die Wasser und die Früchte", ar: "أوشية الأمطار والمياه والثمار", en: "Litany of the rain, the waters and the fruits" }
  rows:
    - { speaker: priest, de: "Sende reichen und ergiebigen Regen auf das dürre und durstige Land." }
    - { de: "Erfreue und belebe das Antlitz der Erde, dass sie sprosse und sich an den Regentropfen freue." }
    - { de: "Lass die Wasser des Flusses in vollem Strom fließen." }
    - { de: "Erfreue und belebe das Antlitz der Erde durch die steigenden Wasser." }
    - { de: "Fülle alle Wasserläufe, und mehre die Früchte der Erde." }
    - { de: "Segne, o Herr, die Früchte der Erde, und bewahre sie heil und unversehrt. Fülle sie mit Samen, und lass sie zur Ernte reifen." }
    - { de: "Segne auch jetzt, o Herr, den Kranz des Jahres mit deinem Segen, um der Armen deines Volkes willen, um der Witwe, der Waise und des Fremden willen und um unser aller willen, die wir auf dich hoffen und deinen heiligen Namen anrufen." }
    - { de: "Denn aller Augen sind auf dich gerichtet, und du gibst ihnen ihr Brot zur rechten Zeit." }
    - { de: "Der du allem Fleisch Nahrung gibst, erfülle unsere Herzen mit Freude und Wonne, damit wir in allem allezeit genug haben und reich werden an jedem guten Werk, in Christus Jesus, unserem Herrn." }

euchologion/cyril/litany-of-the-king:
  title: { de: "Fürbitte für den König", ar: "أوشية الملك", en: "Litany of the king" }
  rows:
    - { speaker: priest, de: "König der Könige und Herr der Herren, beschütze das Reich deines Knechtes, unseres orthodoxen und christusliebenden Herrschers, den du gewürdigt hast, über dieses Land zu regieren in Frieden, Tapferkeit und Gerechtigkeit." }
    - { de: "Unterwirf ihm, o Herr, jeden Feind und Widersacher, im Land und in der Fremde. Ergreife Schild und Rüstung, und erhebe dich ihm zur Hilfe. Zieh dein Schwert, und steh ihm bei im Kampf gegen seine Verfolger." }
    - { de: "Beschirme ihn am Tag der Schlacht, und gib, dass die Frucht seiner Lenden auf seinem Thron sitze." }
    - { de: "Sei ihm gütig, o Herr, um deiner heiligen und apostolischen Kirche und deines ganzen christusliebenden Volkes willen, damit auch wir unter seiner friedlichen Herrschaft ein ruhiges und stilles Leben führen in aller Ehrfurcht und Frömmigkeit." }

euchologion/cyril/commemoration:
  title: { de: "Gedenken der Heiligen und der Entschlafenen", ar: "المجمع والترحيم", en: "The commemoration of the saints and the departed" }
  rows:
    - { speaker: priest, de: "Herr, unser Gott, schenke Ruhe den Seelen unserer Väter und Brüder, die in Jesus entschlafen sind." }
    - { de: "Gedenke unserer Vorväter von alters her, der Väter, der Patriarchen, der Propheten, der Apostel, der Märtyrer, der Bekenner, der Bischöfe und der Seelen aller Heiligen und Gerechten, die im Herrn gestorben sind." }
    - { de: "Gedenke besonders derer, deren Gedächtnis wir heute begehen, und unseres heiligen Vaters Markus, des Apostels und Evangelisten, der uns den Weg des Heils gewiesen hat." }
    - { de: "Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir. Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Leibes, denn du hast den Erlöser unserer Seelen geboren." }
    - { speaker: deacon, de: "Herr, segne uns." }
    - { speaker: priest, de: "Der Herr segne dich in seiner Gnade, jetzt und allezeit und in alle Ewigkeit." }
    - { rubric: { de: "Der Diakon verliest die Namen der Entschlafenen.", en: "The deacon reads the names of the departed.", ar: "يقرأ الشماس أسماء الراقدين." } }
    - include: euchologion/shared/let-those-who-read
    - { include: euchologion/shared/diptych, open: never }
    - include: euchologion/shared/may-their-blessing
    - { rubric: { de: "Der Priester verneigt sich und betet:", en: "The priest bows and prays:", ar: "ينحني الكاهن ويصلي:" } }
    - { speaker: priest, de: "Gebieter, Herr, unser Gott, schenke Ruhe den Seelen aller, die in den Zelten deiner Heiligen wohnen." }
    - { de: "Gewähre ihnen gnädig in deinem Reich den verheißenen Segen: was kein Auge gesehen und kein Ohr gehört hat und was in keines Menschen Herz aufgestiegen ist, was du, o Gott, denen bereitet hast, die deinen heiligen Namen lieben." }
    - { de: "Schenke ihren Seelen Ruhe, und würdige sie des Himmelreiches." }
    - { de: "Uns aber gib, dass wir unser Leben als Christen beschließen, dir wohlgefällig und ohne Sünde, und schenke uns Anteil und Erbe mit allen deinen Heiligen." }

euchologion/cyril/litany-of-the-oblations:
  title: { de: "Fürbitte für die Opfergaben", ar: "أوشية القرابين", en: "Litany of the oblations" }
  rows:
    - { speaker: priest, de: "Nimm, o Gott, durch den Dienst deiner Erzengel auf deinem heiligen, himmlischen und geistigen Altar in der Weite der Himmel die Dankgaben derer an, die Opfer und Gaben darbringen," }
    - { de: "und derer, die viel oder wenig darbringen möchten, im Verborgenen oder öffentlich, aber nichts zu geben haben." }
    - { de: "Nimm die Dankgaben derer an, die sie heute dargebracht haben, wie du die Gaben deines gerechten Abel angenommen hast." }
    - { rubric: { de: "Der Priester bringt Weihrauch dar.", en: "The priest offers incense.", ar: "يرفع الكاهن البخور." } }
    - { de: "Wie du das Opfer unseres Vaters Abraham angenommen hast, den Weihrauch des Zacharias, die Almosen des Kornelius und die zwei Scherflein der Witwe, so nimm auch ihre Dankgaben an, und gib ihnen für das Zeitliche das Ewige und für das Irdische das Himmlische." }

euchologion/cyril/litany-of-the-fathers:
  title: { de: "Fürbitte für die Väter", ar: "أوشية الآباء", en: "Litany of the fathers" }
  rows:
    - { speaker: priest, de: "Beschütze, o Herr, unseren hochheiligen und seligen Papst Anba {pope}, den du vorherbestimmt hast, deine heilige, katholische und apostolische Kirche zu leiten," }
    - { de: "und {partners:acc},", cop: "ⲛⲉⲙ {partners}", ar: "و{partners:acc}،" }
    - { de: "dass sie viele friedvolle Jahre hindurch nach deinem heiligen und seligen Willen das heilige Priestertum erfüllen, das ihnen anvertraut ist, und das Wort der Wahrheit recht austeilen.", when: bishop }
    - { de: "dass er viele friedvolle Jahre hindurch nach deinem heiligen und seligen Willen das heilige Priestertum erfülle, das ihm anvertraut ist, und das Wort der Wahrheit recht austeile.", when: not bishop }
    - { de: "Gedenke der orthodoxen Bischöfe an jedem Ort, der Priester, der Diakone, der Subdiakone, der Leser, der Sänger, der Mönche, der Jungfrauen, der Witwen und der Laien." }

euchologion/cyril/litany-of-the-place:
  title: { de: "Fürbitte für die Städte und die Bedrängten", ar: "أوشية المدن والمتضايقين", en: "Litany of the cities and the afflicted" }
  rows:
    - { speaker: priest, de: "Gedenke, o Herr, der heiligen Stadt unseres Gottes Jesus Christus, der Kaiserstadt, dieser unserer Stadt, aller Städte und aller Länder und des Friedens und der Sicherheit derer, die darin im orthodoxen Glauben an Christus wohnen." }
    - { de: "Gedenke, o Herr, der Umkehr der Abgefallenen und jeder christlichen Seele, die bedrängt und bedrückt ist und deines göttlichen Erbarmens und deiner Hilfe bedarf." }
    - { de: "Gedenke, o Herr, unserer Brüder in der Gefangenschaft. Lass sie Erbarmen und Mitleid finden bei denen, die sie gefangen weggeführt haben." }
    - { de: "Gedenke, o Herr, auch unser, deiner sündigen und unwürdigen Knechte, und tilge unsere Sünden in deiner Güte und deinem Erbarmen." }
    - { de: "Gedenke auch meiner, deines niedrigen, sündigen und unwürdigen Knechtes, und tilge in deinem Erbarmen meine Sünden." }
    - { de: "Sei mit uns, o Herr, die wir deinem heiligen Namen dienen." }

euchologion/cyril/litany-of-the-assemblies:
  title: { de: "Fürbitte für die Versammlungen", ar: "أوشية الاجتماعات", en: "Litany of the assemblies" }
  rows:
    - { speaker: priest, de: "Segne, o Herr, unsere Versammlungen." }
    - { de: "Reiße den Götzendienst mit der Wurzel aus der Welt." }
    - { de: "Zermalme den Satan und all sein böses Wirken unter unseren Füßen." }
    - { de: "Demütige jetzt wie zu aller Zeit die Feinde deiner Kirche." }
    - { de: "Decke ihren Hochmut auf." }
    - { de: "Zeige ihnen bald ihre Schwäche." }
    - { de: "Mache die bösen Pläne zunichte, die sie gegen uns schmieden." }
    - { de: "Steh auf, o Herr, dass deine Feinde sich zerstreuen und alle fliehen, die deinen heiligen Namen hassen." }
    - { de: "Dein gläubiges und orthodoxes Volk aber segne tausendmal zehntausendfach, da es deinen heiligen Willen tut." }
    - { speaker: deacon, de: "Die ihr sitzt, steht auf." }
    - { speaker: priest, de: "Befreie die Gefangenen, rette die Notleidenden, speise die Hungernden, tröste die Verzagten, bekehre die Irrenden, erleuchte die Verfinsterten, richte die Gefallenen auf, festige die Wankenden, heile die Kranken" }
    - { de: "und führe sie alle, o guter Herr, auf den Weg des Heils und in deine heilige Herde." }
    - { de: "Uns aber erlöse von unseren Vergehen; behüte und beschütze uns allezeit." }
