unused:
  "7tunes:Praises/ThirdHoos": duplicate
  "7tunes:Praises/Aripsalin": duplicate
  "7tunes:Praises/Tenoweh": duplicate
  "copticio:tasbeha/third-hoos-esmo-epchois": duplicate
  "coptish:psalmody/06-third-hoos": duplicate
  "coptish:psalmody/07-arepsalin": duplicate
  "coptish:psalmody/08-ten-oweeh-enthok": duplicate

psalmody/hoos/third:
  title: { de: "Dritter Hos", ar: "الهوس الثالث", en: "Third Hoos", cop: "Ⲡⲓϩⲱⲥ ⲙ̀ⲙⲁϩϣⲟⲙⲧ" }
  source: "copticio:tasbeha/third-hoos"
  rows:
    - { rubric: { de: "Der Lobgesang der drei Jünglinge im Feuerofen, aus dem Buch Daniel.", en: "The song of the three youths in the furnace, from the Book of Daniel.", ar: "تسبحة الفتية الثلاثة في الأتون، من سفر دانيال." } }
    - include: psalmody/hoos/opening
    - { speaker: people, from: 1, de: "Gepriesen bist du, o Herr, Gott unserer Väter, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 2, de: "Gepriesen ist der heilige Name deiner Herrlichkeit, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 3, de: "Gepriesen bist du im Tempel deiner heiligen Herrlichkeit, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 4, de: "Gepriesen bist du, der du in die Tiefen schaust und auf den Cherubim thronst, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 5, de: "Gepriesen bist du auf dem Thron deines Reiches, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 6, de: "Gepriesen bist du am Firmament des Himmels, hochgepriesen und hocherhaben in Ewigkeit." }
    - { from: 7, de: "Preist den Herrn, all ihr Werke des Herrn. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 8, de: "Preist den Herrn, ihr Himmel. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 9, de: "Preist den Herrn, all ihr Engel des Herrn. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 10, de: "Preist den Herrn, all ihr Wasser über dem Himmel. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 11, de: "Preist den Herrn, all ihr Mächte des Herrn. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 12, de: "Preist den Herrn, Sonne und Mond. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 13, de: "Preist den Herrn, all ihr Sterne des Himmels. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 14, de: "Preist den Herrn, Regen und Tau. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 15, de: "Preist den Herrn, ihr Wolken und Winde. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 16, de: "Preist den Herrn, all ihr Geister. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 17, de: "Preist den Herrn, Feuer und Glut. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 18, de: "Preist den Herrn, Kälte und Hitze. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 19, de: "Preist den Herrn, Tau und Lüfte. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 20, de: "Preist den Herrn, ihr Nächte und Tage. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 21, de: "Preist den Herrn, Licht und Finsternis. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 22, de: "Preist den Herrn, Frost und Kälte. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 23, de: "Preist den Herrn, Reif und Schnee. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 24, de: "Preist den Herrn, ihr Blitze und Wolken. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 25, de: "Preise den Herrn, du ganze Erde. Lobe ihn und erhebe ihn über alles in Ewigkeit." }
    - { from: 26, de: "Preist den Herrn, ihr Berge und all ihr Hügel. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 27, de: "Preist den Herrn, all ihr Gewächse auf dem Angesicht der Erde. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 28, de: "Preist den Herrn, ihr Quellen. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 29, de: "Preist den Herrn, ihr Meere und Flüsse. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 30, de: "Preist den Herrn, ihr Wale und alles, was sich in den Wassern regt. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 31, de: "Preist den Herrn, all ihr Vögel des Himmels. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 32, de: "Preist den Herrn, ihr wilden Tiere und alles Vieh. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 33, de: "Preist den Herrn, ihr Menschenkinder, betet den Herrn an. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 34, de: "Preise den Herrn, Israel. Lobe ihn und erhebe ihn über alles in Ewigkeit." }
    - { from: 35, de: "Preist den Herrn, ihr Priester des Herrn. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 36, de: "Preist den Herrn, ihr Knechte des Herrn. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 37, de: "Preist den Herrn, ihr Geister und Seelen der Gerechten. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 38, de: "Preist den Herrn, ihr Heiligen und ihr von Herzen Demütigen. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 39, de: "Preist den Herrn, Hananja, Asarja, Mischael und Daniel. Lobt ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 40, de: "Preist den Herrn, die ihr den Herrn verehrt, den Gott unserer Väter. Lobt ihn und erhebt ihn über alles in Ewigkeit." }

psalmody/hoos/aripsalin:
  title: { de: "Aripsalin – Psali der drei Jünglinge", ar: "أريبصالين (إبصالية الثلاثة فتية)", en: "Aripsalin – Psali of the three youths", cop: "Ⲁⲣⲓⲯⲁⲗⲓⲛ" }
  source: "copticio:tasbeha/three-children-greek-psali"
  rows:
    - { speaker: people, copFrom: 1@1-14, arFrom: 1@1-12, de: "Singt dem, der für uns gekreuzigt und begraben wurde, der auferstand, den Tod vernichtete und ihn zuschanden machte. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 1@15-, arFrom: 1@13-, de: "Zieht den alten Menschen aus, legt den neuen, herrlichen an und naht euch dem großen Erbarmen. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 2@1-13, arFrom: 2@1-13, de: "Du Geschlecht der Christen, ihr Priester und Diakone, gebt dem Herrn die Ehre, denn er ist würdig. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 2@14-, arFrom: 2@14-, de: "Kommt zu uns, ihr drei Jünglinge, die Christus, unser Gott, erhoben und vor dem Teufel gerettet hat. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 3@1-12, arFrom: 3@1-13, de: "Um deines Gottes willen, des Messias, des Spenders der Wohltaten, komm zu uns, Hananja. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 3@13-, arFrom: 3@14-, de: "Du eifriger Asarja, am Abend, am Morgen und am Mittag gib der Macht der Dreifaltigkeit die Ehre. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 4@1-16, arFrom: 4@1-13, de: "Denn siehe, Immanuel ist in unserer Mitte, o Mischael; rede mit jubelnder Stimme. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 4@17-, arFrom: 4@14-, de: "Versammelt euch nun und harrt alle aus, sprecht mit den Priestern: Preist den Herrn, all seine Werke. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 5@1-15, arFrom: 5@1-16, de: "Siehe, die Himmel erzählen die Herrlichkeit Gottes bis zum heutigen Tag. Ihr Engel, die er erschaffen hat: Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 5@16-, arFrom: 5@17-, de: "Und nun, ihr Mächte des Herrn, preist seinen ehrwürdigen Namen, Sonne, Mond und Sterne. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 6@1-17, arFrom: 6@1-13, de: "Auch ihr, Regen und Tau, rühmt unseren Erlöser, denn er ist der Gott unserer Väter. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 6@18-, arFrom: 6@14-, de: "Gebt dem Herrn die Ehre, ihr Wolken allesamt, ihr Winde, Lüfte und Geister, Frost, Feuer und Glut. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 7@1-17, arFrom: 7@1-16, de: "Ihr Nächte und ihr Tage, Licht, Finsternis und Blitze, sprecht: Ehre sei dir, o Menschenliebender. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 7@18-, arFrom: 7@17-, de: "Ihr Bäume und alles, was auf der Erde wächst, und alles, was sich regt in den Wassern, auf den Bergen und in den Wäldern: Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 8@1-15, arFrom: 8@1-13, de: "Preist auch ihr ohne Unterlass den Herrn, den König der Könige, ihr Meere und Flüsse. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 8@16-, arFrom: 8@14-, de: "So wollen auch wir, wenn wir sie sehen, mit all diesen Wesen sprechen: Preist den Herrn, all ihr Vögel. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 9@1-16, arFrom: 9@1-11, de: "Reif und Schnee, Vieh und wilde Tiere, preist den Herrn der Herren. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 9@17-, arFrom: 9@12-, de: "Preist den Herrn, wie es ihm gebührt, und nicht wie die Gesetzlosen, ihr Menschenkinder. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 10@1-17, arFrom: 10@1-14, de: "Ehre und Herrlichkeit bringe ihm dar, o Israel, mit jubelnder Stimme. Ihr Priester Immanuels: Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 10@18-, arFrom: 10@15-, de: "Ihr Diener des wahren Gottes und ihr Seelen der Gerechten, ihr Demütigen und Liebenden: Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 11@1-14, arFrom: 11@1-14, de: "Gott, mein Gott, ist euer Retter aus der Gefahr, Schadrach, Meschach und Abed-Nego. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 11@15-, arFrom: 11@15-, de: "Eilt mit großer Wachsamkeit, die ihr den Herrn verehrt, mit allen Wesen, die er gemacht hat. Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 12@1-15, arFrom: 12@1-11, de: "Erquickung und Ruhe gib uns allen ohne Unterlass, damit wir mit Wonne sprechen: Lobt ihn und erhebt ihn über alles." }
    - { copFrom: 12@16-, arFrom: 12@12-, de: "Ebenso sprich deinen armen Knecht Sarkis frei von Schuld, damit er als ihr Gefährte mit ihnen spreche: Lobt ihn und erhebt ihn über alles." }

psalmody/hoos/tenen:
  title: { de: "Tenen – Griechischer Hymnus der drei Jünglinge", ar: "تينين (قطعة رومي للثلاثة فتية)", en: "Tenen – Greek hymn of the three youths", cop: "Ⲧⲉⲛⲉⲛ" }
  source: "7tunes:Praises/Tenen"
  rows:
    - { speaker: people, from: 2, de: "Darum bringen wir das Opfer und den geistigen Gottesdienst dar und senden dir heute Lieder empor zu deiner Ehre, unser Erlöser. Hananja, Asarja und Mischael.", fix: { cop: { "ⲱ̀ ⲇⲁⲥ": "ⲱ̀ⲇⲁⲥ" } } }
    - { from: 3, de: "Als die drei Jünglinge emporgehoben wurden, um in ihren Leibern Herrlichkeit zu empfangen, stieg ein Engel herab, löschte die Flamme und machte sie kühl für Hananja, Asarja und Mischael." }
    - { from: 4, de: "Sie loben und preisen Gott allezeit." }

psalmody/hoos/tenoueh:
  title: { de: "Tenoueh – Wir folgen dir", ar: "تين أويه إنسوك (نتبعك بكل قلوبنا)", en: "Tenoueh – We follow You", cop: "Ⲧⲉⲛⲟⲩⲉϩ ⲛ̀ⲥⲱⲕ" }
  source: "copticio:tasbeha/ten-oueh-ensok"
  rows:
    - { speaker: people, from: 1, de: "Wir folgen dir von ganzem Herzen, wir fürchten dich und suchen dein Angesicht. O Gott, lass uns nicht zuschanden werden," }
    - { from: 2, de: "sondern handle an uns nach deiner Milde und nach der Fülle deines Erbarmens. O Herr, hilf uns." }
    - { from: 3, de: "Unser Gebet steige vor dir empor, o unser Gebieter, wie Brandopfer von Widdern und fetten Kälbern." }
    - { from: 4, de: "Vergiss nicht den Bund, den du mit unseren Vätern geschlossen hast, mit Abraham, Isaak und Jakob, Israel, deinem Heiligen." }
    - { from: 5, de: "Preist den Herrn, all ihr Völker, ihr Stämme und Sprachen. Lobt ihn, verherrlicht ihn und erhebt ihn über alles in Ewigkeit." }
    - { from: 6, de: "Bittet den Herrn für uns, ihr drei heiligen Jünglinge Schadrach, Meschach und Abed-Nego, dass er uns unsere Sünden vergebe." }
