psalmody/doxologies/nayrouz:
  title: { de: "Doxologie zu Nairuz", ar: "ذكصولوجية عيد النيروز", en: "Doxology for Nayrouz" }
  source: "7tunes:Doxologies/MajorFeasts/Nayrooz"
  rows:
    - { speaker: people, from: 1, de: "Singt dem Herrn ein neues Lied, ihr Völker, die ihr Christus, unseren Gott, liebt; denn er hat uns mit seinem Heil heimgesucht als Guter und Menschenliebender." }
    - { from: 2, de: "Wir senden dir den Lobgesang empor mit Stimmen der Verherrlichung. O unser guter Erlöser, festige uns bis zur Vollendung." }
    - { from: 3, de: "Gib uns, o Herr, deinen Frieden, rette uns aus den Händen unserer Feinde, mache ihren Rat zunichte und heile unsere Krankheiten." }
    - { from: 4, de: "Segne den Kranz des Jahres mit deiner Güte, o Herr, die Flüsse und die Quellen, die Saaten und die Früchte." }
    - { from: 5, de: "Segne uns in unseren Werken mit deinem himmlischen Segen; sende uns aus deiner Höhe deine Gnade und deine Güter." }
    - { from: 6, de: "Die Bedrängten rette, die in die Fremde Gezogenen führe heim, die Gefesselten löse, den Entschlafenen schenke Ruhe." }
    - { from: 7, de: "Nimm deinen Zorn von uns, rette uns vor Teuerung und vor den Schlingen der Dämonen, du Spender der Güter.", fix: { cop: { "ⲙ̀ⲡⲉⲕϫⲱⲛ": "ⲙ̀ⲡⲉⲕϫⲱⲛⲧ" } } }
    - { from: 8, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/cross:
  title: { de: "Doxologie zum Kreuzfest", ar: "ذكصولوجية عيد الصليب", en: "Doxology for the Feast of the Cross" }
  source: "7tunes:Doxologies/MajorFeasts/Cross"
  rows:
    - { speaker: people, from: 1, de: "Auch wir, die Völker, die Kinder der Rechtgläubigen, fallen nieder vor dem Kreuz unseres Herrn Jesus Christus." }
    - { from: 2, de: "Der Apostel Paulus verkündet die Ehre des Kreuzes: „Wir wollen uns nicht rühmen außer im Kreuz Christi.“" }
    - { from: 3, de: "Wir Gläubigen lobsingen unserem Herrn Jesus Christus und fallen nieder vor seinem Kreuz, dem heiligen, unsterblichen Holz." }
    - { from: 4, de: "Wir rühmen uns deiner, o Kreuz, an das Jesus gehängt wurde; denn durch dein Zeichen sind wir frei geworden." }
    - { from: 5, de: "Der Mund der Rechtgläubigen und die sieben Ordnungen der Engel rühmen sich deiner, o Kreuz unseres guten Erlösers." }
    - { from: 6, de: "Wir nehmen dich, o Kreuz, du Schutz der Christen, kraftvoll auf unseren Nacken und rufen frei heraus:" }
    - { from: 7, de: "Sei gegrüßt, o Kreuz, du Freude der Christen, du Sieg über den Tyrannen und unser Halt, der Halt der Gläubigen." }
    - { from: 8, de: "Sei gegrüßt, o Kreuz, du Trost der Gläubigen und Halt der Märtyrer, bis sie ihre Qualen vollendet hatten." }
    - { from: 9, de: "Sei gegrüßt, o Kreuz, du Waffe des Sieges. Sei gegrüßt, o Kreuz, du Thron des Königs." }
    - { from: 10, de: "Sei gegrüßt, o Kreuz, du Zeichen des Heils. Sei gegrüßt, o Kreuz, du aufgestrahltes Licht." }
    - { from: 11, de: "Sei gegrüßt, o Kreuz, du Schwert des Geistes. Sei gegrüßt, o Kreuz, du Quelle der Gnadengaben." }
    - { from: 12, de: "Sei gegrüßt, o Kreuz, du Schatz der Güter. Sei gegrüßt, o Kreuz, bis zur Vollendung der Zeiten." }
    - { from: 13, de: "Sei gegrüßt, o Kreuz, das König Konstantin mit sich in den Krieg nahm, und er schlug die Barbaren." }
    - { from: 14, de: "Denn hochgeehrt ist das Zeichen des Kreuzes Jesu Christi, des Königs, unseres wahren Gottes." }
    - { from: 15, de: "Er wurde ans Kreuz geschlagen, um unser Geschlecht zu erlösen. Auch wir wollen ihn ehren, rufen und sprechen:" }
    - { from: 16, de: "Das Kreuz ist unsere Waffe, das Kreuz ist unsere Hoffnung, das Kreuz ist unser Halt in unseren Bedrängnissen und Nöten." }
    - { from: 17, de: "Denn gepriesen ist Christus, unser Gott, und sein lebenspendendes Kreuz, an dem er gekreuzigt wurde, um uns von unseren Sünden zu erlösen." }
    - { from: 18, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/kiahk-1:
  title: { de: "Erste Doxologie im Kiahk", ar: "ذكصولوجية كيهك الأولى", en: "First doxology for Kiahk", cop: "Ⲕⲉ ⲅⲁⲣ" }
  source: "7tunes:Doxologies/Kiahk/KiahkFirstDoxology"
  sources: { b: "copticio:tasbeha/virgin-mary-doxology" }
  skip: { duplicate: "11-12" }
  rows:
    - { speaker: people, from: 1, de: "Denn wenn ich von dir rede, du cherubinischer Wagen, wird meine Zunge niemals müde; wir preisen dich selig." }
    - { from: 2, de: "Denn wahrlich, ich will zu den Höfen des Hauses David gehen, um von ihm eine Stimme zu empfangen und deine Ehre zu verkünden." }
    - { from: 3, de: "Denn Gott stand im Gebiet von Judäa und ließ seine Stimme mit Jubel erschallen, und der Stamm Juda nahm ihn auf." }
    - { from: 4, de: "Der Stamm Juda ist die Jungfrau, die unseren Erlöser geboren hat; und auch nachdem sie ihn geboren hatte, blieb sie Jungfrau." }
    - { from: 5, de: "Mit der Stimme des Engels Gabriel entbieten wir dir den Gruß, o Gottesgebärerin Maria." }
    - { from: 6, de: "Sei gegrüßt von Gott, sei gegrüßt von Gabriel, sei gegrüßt von uns. Sei gegrüßt, wir erheben dich." }
    - { from: 7, de: "Der heilige Engel Gabriel brachte der Jungfrau die frohe Botschaft; nach dem Gruß stärkte er sie mit seinem Wort:" }
    - { from: 8, de: "„Fürchte dich nicht, Maria, denn du hast Gnade gefunden bei Gott. Siehe, du wirst empfangen und einen Sohn gebären." }
    - { from: 9, de: "Gott, der Herr, wird ihm den Thron seines Vaters David geben, und er wird über das Haus Jakob herrschen in alle Ewigkeit.“" }
    - { from: 10, de: "Darum verherrlichen wir dich allezeit als Gottesgebärerin. Bitte den Herrn für uns, dass er uns unsere Sünden vergebe." }
    - { from: "b:5", de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: "b:6", de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/kiahk-2:
  title: { de: "Zweite Doxologie im Kiahk", ar: "ذكصولوجية كيهك الثانية", en: "Second doxology for Kiahk" }
  source: "7tunes:Doxologies/Kiahk/KiahkSecondDoxology"
  sources: { b: "copticio:tasbeha/virgin-mary-doxology" }
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Der Schmuck der Jungfrau Maria, der Tochter des Königs David, ist zur Rechten Jesu Christi, des geliebten Sohnes Gottes," }
    - { from: 2, de: "nach dem Wort des Königs David, des Sängers, im Psalm: „Die Königin steht zur Rechten des Thrones.“" }
    - { from: 3, de: "Du bist höher als die Cherubim, o Mutter Gottes, des Mächtigen; du bist ehrwürdiger als die Seraphim, im Himmel und auf Erden." }
    - { from: 4, de: "Selig bist du, Maria, denn du hast den Wahrhaftigen geboren; deine Jungfräulichkeit blieb versiegelt, und du bist Jungfrau geblieben," }
    - { from: 5, de: "wie Jesaja mit jubelnder Stimme gesagt hat: „Siehe, ein jungfräuliches Mädchen wird uns Immanuel gebären.“" }
    - { from: 6, de: "Wir erheben dich Tag für Tag und sprechen mit Gabriel: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“" }
    - { from: 7, de: "Sei gegrüßt, o Jungfrau, wir preisen dich selig mit dem Engel Gabriel: Der Herr ist mit dir." }
    - { from: "b:6", de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/kiahk-3:
  title: { de: "Dritte Doxologie im Kiahk", ar: "ذكصولوجية كيهك الثالثة", en: "Third doxology for Kiahk" }
  source: "7tunes:Doxologies/Kiahk/KiahkThirdDoxology"
  sources: { b: "copticio:tasbeha/virgin-mary-doxology" }
  skip: { duplicate: "11-12" }
  rows:
    - { speaker: people, from: 1, de: "Der Engel Gabriel brachte der Jungfrau die frohe Botschaft. Er begann mit dem Gruß: „Sei gegrüßt, du Gnadenvolle.“", fix: { cop: { "ⲁϥϩⲓϣⲉⲛⲛⲟⲃⲓ": "ⲁϥϩⲓϣⲉⲛⲛⲟⲩϥⲓ" } } }
    - { from: 2, de: "Als das züchtige Mädchen seine Stimme hörte, antwortete es mit Weisheit und überlegte: „Was ist das?“" }
    - { from: 3, de: "Der Engel, die körperlose Feuerflamme, sprach zu ihr: „Meine Herrin, o Jungfrau, neige dein Ohr und höre mich an." }
    - { from: 4, de: "Fürchte dich nicht und wanke nicht, Maria, Tochter Joachims. Der Herr, der Gott der Seraphim, hat dich zu seiner Wohnung erwählt." }
    - { from: 5, de: "Wahrlich, du wirst das Wort empfangen, das arm wurde um unseretwillen, die wir arm sind, um uns reich zu machen.“" }
    - { from: 6, de: "„Wie soll mir das geschehen, da niemand zu mir gekommen ist? Ich bitte dich, sage es mir und verbirg nichts vor mir.“" }
    - { from: 7, de: "„Der Heilige Geist wird über dich kommen, und die Kraft des Höchsten wird dich überschatten. Die Engel loben dich aus Ehrfurcht vor ihrem Schöpfer." }
    - { from: 8, de: "Du wirst den Sohn Gottes gebären, die Weisheit Gottes; denn er ist der Gott unserer Väter, und es gibt keinen anderen außer ihm." }
    - { from: 9, de: "Wenn ich von dir gehe, wird der Sohn Gottes in deinem Schoß sein. So sieh und fürchte dich nicht, denn alles wird durch dich gerettet werden.“" }
    - { from: 10, de: "Die Jungfrau Maria aus dem Samen Abrahams ist es, die Adam vom Fluch der Sünde gerettet hat." }
    - { from: "b:5", de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: "b:6", de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/kiahk-4:
  title: { de: "Vierte Doxologie im Kiahk", ar: "ذكصولوجية كيهك الرابعة", en: "Fourth doxology for Kiahk" }
  source: "7tunes:Doxologies/Kiahk/KiahkFourthDoxology"
  rows:
    - { speaker: people, from: 1, de: "Im sechsten Monat wurde Gabriel gesandt, wie es im heiligen Evangelium steht, und brachte Maria die frohe Botschaft.", fix: { cop: { "ⲙ̀ⲙⲁϩ ,̅": "ⲙ̀ⲙⲁϩⲥⲟⲟⲩ" } } }
    - { from: 2, de: "Gabriel wurde gesandt und diente dem Heil; der körperlose Knecht wurde zur unbefleckten Jungfrau gesandt." }
    - { from: 3, de: "Gabriel wurde gesandt und richtete uns auf durch die neue Berufung; der Freie wurde zu dem züchtigen Mädchen gesandt." }
    - { from: 4, de: "Gabriel wurde gesandt, um dem wahren Bräutigam das Gemach zu bereiten; Gabriel wurde zu dem erhabenen Palast gesandt." }
    - { from: 5, de: "Ein staunenswertes Geheimnis und ein erhabenes Wunder: Das Wort des Vaters hat bei den Menschen gewohnt." }
    - { from: 6, de: "Wir beten ihn an und verherrlichen ihn mit seinem unbegreiflichen Vater und dem Geist, dem Tröster; denn er ist gekommen und hat uns erlöst." }

psalmody/doxologies/kiahk-5:
  title: { de: "Fünfte Doxologie im Kiahk", ar: "ذكصولوجية كيهك الخامسة", en: "Fifth doxology for Kiahk" }
  source: "7tunes:Doxologies/Kiahk/KiahkFifthDoxology"
  sources: { b: "copticio:tasbeha/virgin-mary-doxology" }
  skip: { duplicate: "11-12" }
  rows:
    - { speaker: people, from: 1, de: "Als das Los auf Zacharias fiel, Weihrauch darzubringen, ging er in den Tempel und vollzog seinen Dienst." }
    - { from: 2, de: "Ein Engel erschien ihm zur Rechten des Altars, während er Weihrauch darbrachte: „Fürchte dich nicht, Zacharias." }
    - { from: 3, de: "Denn er hat deine Würde angesehen; deine Frau Elisabeth wird dir einen Sohn gebären, und du sollst ihm den Namen Johannes geben.“" }
    - { from: 4, de: "Und als der Priester Zacharias zur Rechten des Altars den Weihrauch einlegte, sprach Gabriel zu ihm:", fix: { cop: { "ⲛⲉⲙⲁⲥ": "ⲛⲉⲙⲁϥ" } } }
    - { from: 5, de: "„Deine Frau Elisabeth wird dir einen Sohn gebären, und du wirst Freude und Jubel haben bei seiner Geburt.“" }
    - { from: 6, de: "Er sprach: „Wie soll mir das geschehen? Ich bin ja alt geworden, und meine Frau Elisabeth ist unfruchtbar und gebiert nicht.“" }
    - { from: 7, de: "„Du wirst stumm sein, bis das Kind geboren ist. Wenn deine Augen es sehen, wirst du den Gott Israels verherrlichen.“" }
    - { from: 8, de: "Gabriel wurde vom König der Herrlichkeit in eine Stadt in Galiläa gesandt, die Nazaret heißt," }
    - { from: 9, de: "zu einem jungfräulichen Mädchen aus dem Haus David mit Namen Maria, der Tochter des Königs David." }
    - { from: 10, de: "Du hast sie gestärkt mit den Worten: „Freue dich und frohlocke. Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“" }
    - { from: "b:5", de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: "b:6", de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/kiahk-6:
  title: { de: "Sechste Doxologie im Kiahk: Erzengel Gabriel", ar: "ذكصولوجية كيهك السادسة للملاك غبريال", en: "Sixth doxology for Kiahk: Archangel Gabriel" }
  source: "7tunes:Doxologies/Kiahk/KiahkSixthDoxology"
  rows:
    - { speaker: people, from: 1, de: "Du bist wahrhaft groß, du guter Freudenbote, unter den Rängen der Engel und den himmlischen Ordnungen," }
    - { from: 2, de: "Gabriel, du Freudenbote, du Großer unter den Engeln und den heiligen, hohen Ordnungen, die das feuerflammende Schwert tragen." }
    - { from: 3, de: "Denn der Prophet Daniel sah deine Würde, und du hast ihm das Geheimnis der lebenspendenden Dreifaltigkeit kundgetan." }
    - { from: 4, de: "Und dem Priester Zacharias hast du die Geburt des Vorläufers verkündet, Johannes des Täufers." }
    - { from: 5, de: "Auch der Jungfrau hast du verkündet: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir. Du wirst den Erlöser der ganzen Welt gebären.“" }
    - { from: 6, de: "Tritt für uns ein, heiliger Erzengel Gabriel, du Freudenbote, dass er uns unsere Sünden vergebe." }
