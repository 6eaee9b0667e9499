psalmody/kiahk/psalies/first-hoos:
  title: { de: "Adam-Psali zum ersten Hos im Kiahk", ar: "إبصالية آدام على الهوس الأول في كيهك", en: "Kiahk Adam psali on the first hoos" }
  source: "7tunes:Kiahk/MidnightPraises/Hymns/AdamPsaliFirstHoos"
  rows:
    - { rubric: { de: "Diese Psali singt nach dem Brauch der ranghöchste anwesende Geistliche.", en: "By custom the senior cleric present sings this psali.", ar: "يرتل هذه الإبصالية بحسب العادة أكبر الحاضرين رتبة." } }
    - { speaker: people, from: 2, de: "Der Herr ist König; er hat sich mit Schönheit bekleidet, mit Herrlichkeit und Ehre, und sich mit Kraft gegürtet." }
    - { from: 3, de: "O König, Vater, Herr der Heere: Mitten entzwei teilte sich das Wasser des Meeres." }
    - { from: 4, de: "Über ein Land, das unsichtbar und verborgen war, gingen sie dahin; die Wogen erstarrten," }
    - { from: 5, de: "wahrlich wie eine feste Mauer. Den Pharao aber in seiner Furcht, samt seinen berittenen Heeren," }
    - { from: 6, de: "versenkte er im großen Meer, in der Tiefe; Ross und Reiter stürzte er hinab." }
    - { from: 7, de: "Der Schöpfer, der Richter, zerschlägt die Kriege: die auserlesenen Reiter und seine Streitwagen." }
    - { from: 8, de: "Siehe, siegreich hat er sie gänzlich vernichtet und ist seinem Volk auf dem Weg vorangegangen." }
    - { from: 9, de: "Die Rechte Immanuels hat Machtvolles getan: Die Kinder Israels gingen durch das Meer." }
    - { from: 10, de: "Mitten in der Tiefe war es wie Fels, bis er sie in die Wüste Sinai führte." }
    - { from: 11, de: "Wie es sich ziemt, sangen sie wachsam mit dem ruhmreichen Mose: „Lasst uns dem Herrn singen, denn herrlich hat er sich verherrlicht.“" }
    - { from: 12, de: "Alle Völker zusammen singen dir zehntausendfach und preisen dich." }
    - { from: 13, de: "Das Licht deiner Gottheit, das allezeit groß ist, gehe in uns auf, o Christus, unser Gott." }
    - { from: 14, de: "Erbarme dich unser und rette uns, Jesus Christus, du Wort, du wahres Licht, das in die Welt kommt." }
    - { from: 15, de: "Gepriesen bist du, o Sohn Gottes, der du im Licht wohnst, du Lebendiger, Unsterblicher, der du Zeichen wirkst." }
    - { from: 16, de: "Zähle uns zu dem Räuber zur Rechten, mein Gott, und erleuchte unseren Geist und unseren Verstand." }
    - { from: 17, de: "Wie er werden auch wir vor den Dämonen gerettet, und durch deine Kraft wirst du ihre unreine Macht zermalmen.", fix: { cop: { "ⲛⲓ ⲇⲉⲙⲱⲛ": "ⲛⲓⲇⲉⲙⲱⲛ", "ⲛ̀ⲧⲟⲩ ϫⲟⲙ": "ⲛ̀ⲧⲟⲩϫⲟⲙ" } } }
    - { from: 18, de: "Wache über uns alle bis zum letzten Atemzug; nimm unseren Weihrauch an und all unsere Gaben." }
    - { from: 19, de: "Schau her und erhöre uns, o Gott, du Erbarmer; blicke auf uns herab mit erbarmendem Auge." }
    - { from: 20, de: "Steh auf, Herr, Gott, und hilf uns, denn du bist unser Beschützer und unser Erlöser." }
    - { from: 21, de: "Sohn Gottes, erbarme dich unser und vergib uns, und führe uns in deinem Erbarmen bis ans Ende." }
    - { from: 22, de: "O Gott, der du über den Cherubim thronst, gib deinem Volk Anteil an Jerusalem." }
    - { from: 23, de: "Sei gegrüßt, Maria, mit heiligem Gruß. Sei gegrüßt, Maria, du Mutter des Heiligen." }
    - { from: 24, de: "Sei gegrüßt, Maria, du schöne Taube. Sei gegrüßt, Maria, du Mutter Jesu Christi." }
    - { from: 25, de: "Das Land der Freude, voller Jubel, schenke uns durch die Bitten deiner Diener Michael und Gabriel," }
    - { from: 26, de: "der übrigen Engel, des Propheten Mose, des gerechten Hiob und Johannes des Täufers." }
    - { from: 27, de: "Ebenso lass deinen armen Knecht, den Geringsten, ohne Tadel bei ihnen sein bis zum Ende der Zeiten." }

psalmody/kiahk/psalies/second-hoos:
  title: { de: "Adam-Psali zum zweiten Hos im Kiahk: Mein Herz und meine Zunge", ar: "قلبي ولساني (إبصالية آدام على الهوس الثاني)", en: "Kiahk Adam psali on the second hoos: My heart and my tongue" }
  source: "7tunes:Kiahk/MidnightPraises/Hymns/AdamPsaliSecondHoos"
  rows:
    - { speaker: people, from: 1, de: "Mein Herz und meine Zunge loben die Dreifaltigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 2, de: "Alle loben dich und dienen dir. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 3, de: "Denn du bist unser Gott, unser Erlöser und der Große. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 4, de: "Der Gebieter, der Herr, ist gekommen und hat uns erlöst. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 5, de: "Um deiner wahren Urteile willen lehre mich deine Gerechtigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 6, de: "Reich ist dein Erbarmen; suche uns heim mit deinem Heil. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 7, de: "Mein Herz und meine Zunge loben die Dreifaltigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 8, de: "Siehe, ich nehme meine Zuflucht zu dir. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 9, de: "Dein ist die Macht und die Herrlichkeit, o König der Herrlichkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 10, de: "Jesus ist unsere Hoffnung in unseren Bedrängnissen. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 11, de: "Gepriesen bist du, Sohn Gottes; rette uns aus den Versuchungen. Heilige Dreifaltigkeit, erbarme dich unser.", fix: { cop: { " ̅": "̅" } } }
    - { from: 12, de: "Alle Völker loben dich, o König Christus. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 13, de: "Gib uns deinen Frieden, heile unsere Krankheiten. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 14, de: "Mein Herz und meine Zunge loben die Dreifaltigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 15, de: "Du bist barmherzig und voll Erbarmen. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 16, de: "Gepriesen bist du; wir loben dich und preisen dich. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 17, de: "Wahrhaft groß ist der gerechte Richter. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 18, de: "Dein Name ist gepriesen, o wahres Wort. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 19, de: "Wache über uns, o Christus, in deiner Güte. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 20, de: "Erhöre die Sünder in ihren Nöten. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 21, de: "Mein Herz und meine Zunge loben die Dreifaltigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 22, de: "Meine Seele und meinen Geist erhebe zum Himmel. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 23, de: "Sohn Gottes, unser Gott, schenke uns Erlösung. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 24, de: "O Gott, du Erbarmer, du Langmütiger. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 25, de: "Heilig, heilig, heilig bist du, Sohn des Heiligen. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 26, de: "Den Seelen unserer Väter gib Ruhe, o Erlöser. Heilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 27, de: "O unser Gebieter, gedenke unser in deinem himmlischen Reich. Heilige Dreifaltigkeit, erbarme dich unser.", fix: { cop: { "Ⲱⲡⲉⲛⲛⲏⲃ": "Ⲱ̀ Ⲡⲉⲛⲛⲏⲃ" } } }
    - { from: 28, de: "Mein Herz und meine Zunge loben die Dreifaltigkeit. Heilige Dreifaltigkeit, erbarme dich unser." }

psalmody/kiahk/psalies/third-hoos:
  title: { de: "Adam-Psali zum dritten Hos im Kiahk: Ich danke dir", ar: "أشكرك يا إله إسرائيل (إبصالية آدام على الهوس الثالث)", en: "Kiahk Adam psali on the third hoos: I thank You" }
  source: "7tunes:Kiahk/MidnightPraises/Hymns/AdamPsaliThirdHoos"
  rows:
    - { speaker: people, from: 1, de: "Ich danke dir, Gott Israels, denn du hast an uns gehandelt nach deinem großen Erbarmen." }
    - { from: 2, de: "Ich danke dir, Gott Israels, denn du hast deinen Sohn gesandt, um uns zu erlösen.", fix: { cop: { " ̅": "̅" } } }
    - { from: 3, de: "Ich danke dir, Gott Israels, denn du hast aus der heiligen Maria Fleisch angenommen.", fix: { cop: { " ̅": "̅" } } }
    - { from: 4, de: "Ich danke dir, Gott Israels, denn du wurdest in Betlehem geboren nach der Weissagung." }
    - { from: 5, de: "Ich danke dir, Gott Israels, denn die Hirten haben deine Herrlichkeit gesehen.", fix: { cop: { " ̅": "̅" } } }
    - { from: 6, de: "Ich danke dir, Gott Israels, denn du bist uns aufgestrahlt in deiner Schönheit.", fix: { cop: { " ̅": "̅" } } }
    - { from: 7, de: "Ich danke dir, Gott Israels, denn du hast Zeichen und viele Wunder getan.", fix: { cop: { " ̅": "̅" }, ar: { "آ يات": "آيات" } } }
    - { from: 8, de: "Ich danke dir, Gott Israels, denn die Juden hielten Rat gegen dich.", fix: { cop: { " ̅": "̅" } } }
    - { from: 9, de: "Ich danke dir, Gott Israels, denn du wurdest auf Golgota ans Kreuz geschlagen.", fix: { cop: { " ̅": "̅" } } }
    - { from: 10, de: "Ich danke dir, Gott Israels, denn du wurdest wie die Toten ins Grab gelegt.", fix: { cop: { " ̅": "̅" } } }
    - { from: 11, de: "Ich danke dir, Gott Israels, denn nach drei Tagen bist du von den Toten auferstanden.", fix: { cop: { " ̅": "̅" } } }
    - { from: 12, de: "Ich danke dir, Gott Israels, denn du bist in die Unterwelt hinabgestiegen, bis in den Abgrund.", fix: { cop: { " ̅": "̅" } } }
    - { from: 13, de: "Ich danke dir, Gott Israels, denn du hast Adam gerettet und sein ganzes Geschlecht.", fix: { cop: { " ̅": "̅" } } }
    - { from: 14, de: "Ich danke dir, Gott Israels, denn du hast deinen Aposteln den Auftrag gegeben.", fix: { cop: { " ̅": "̅" } } }
    - { from: 15, de: "Ich danke dir, Gott Israels, denn du bist hinaufgefahren in die Himmel.", fix: { cop: { " ̅": "̅" } } }
    - { from: 16, de: "Ich danke dir, Gott Israels, denn du hast dich zur Rechten des Allherrschers gesetzt.", fix: { cop: { " ̅": "̅" } } }
    - { from: 17, de: "Ich danke dir, Gott Israels, denn du wirst kommen, den Erdkreis zu richten.", fix: { cop: { " ̅": "̅" } } }
    - { from: 18, de: "Ich danke dir, Gott Israels. Schenke mir Erbarmen und Vergebung.", fix: { cop: { " ̅": "̅" } } }
    - { from: 19, de: "Ich danke dir, Gott Israels. Verzeih unsere Verfehlungen.", fix: { cop: { "ⲭⲱⲣ ⲓⲛ": "ⲭⲱⲣⲓⲛ", " ̅": "̅" } } }
    - { from: 20, de: "Ich danke dir, Gott Israels. Ich verherrliche deinen Namen, und wir beten dich an nach deinem großen Erbarmen.", fix: { cop: { "Ϯϣ̅ⲉ̅ⲡ̅": "Ϯϣⲉⲡ ϩⲙⲟⲧ ⲛ̀ⲧⲟⲧⲕ: Ⲫⲛⲟⲩϯ ⲙ̀Ⲡⲓⲥ̅ⲗ̅", "ⲧⲉⲛ ⲟⲩⲱϣⲧ": "ⲧⲉⲛⲟⲩⲱϣⲧ" } } }

psalmody/kiahk/psalies/sunday-part-10:
  title: { de: "Adam-Psali zum 10. Teil der Sonntagstheotokie", ar: "إبصالية آدام على القطعة العاشرة من ثيؤطوكية الأحد", en: "Adam psali on part 10 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Hymns/AinahosKhenOgom"
  rows:
    - { speaker: people, from: 1, de: "Mit Kraft will ich meinen Herrn Jesus Christus loben, den Herrn der Heere. Du, Maria, bist würdig.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 2, de: "Alle sprechen: Maria, du Gesegnete, mit Recht nennt man dich so. Du bist würdig.", fix: { ar: { ",": "، " } } }
    - { from: 3, de: "Denn du bist das Zelt, das Mose mit großer Ehre gemacht hat. Du bist würdig.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 4, de: "Der Schöpfer ist es, der sie erwählt hat; der Gott des Himmels hat sie mit seinen Händen geschaffen.", fix: { ar: { ",": "، " } } }
    - { from: 5, de: "Darum hob David auf seiner Harfe an und sprach von ihr: „Der Herr hat Zion erwählt.“", fix: { ar: { ",": "، " } } }
    - { from: 6, de: "Sacharja sah zu jener Zeit die heilige Maria wie einen Leuchter.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 7, de: "Jesaja sprach mit jubelndem Herzen von der Jungfrau, der Mutter Immanuels.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 8, de: "Sie nennt man das kostbare Gefäß, den Krug und den Sühnedeckel.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 9, de: "Du himmlisches Jerusalem, du Stadt der Gerechten: Wahrlich, Maria, du bist mehr als der Himmel.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 10, de: "Wie die Cherubim bist du hoch erhaben, mehr als die Tausende der Seraphim.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 11, de: "Auch das Weihrauchgefäß, das die Glut trägt, ist Maria; von ihr haben die Propheten Zeugnis gegeben.", fix: { ar: { ",": "، " } } }
    - { from: 12, de: "Maria, Gottesgebärerin, die du das Feuer der Gottheit trägst: Du bist würdig.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 13, de: "Wer vermag die Ehre der Jungfrau auszusprechen, die Gott in ihrem Schoß getragen hat? Du bist würdig.", fix: { ar: { ",": "، " } } }
    - { from: 14, de: "Weit erhabener als die Engel bist du uns heute geworden. Du bist würdig.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 15, de: "Ein erstes Zelt ist im Innern des Geistes; im zweiten Zelt aber wohnt Gott.", fix: { ar: { " ,": "، " } } }
    - { from: 16, de: "Das Brot des Lebens, das aus dir hervorgegangen ist und uns das Leben gegeben hat, ist der Erlöser.", fix: { ar: { " ,": "، " } } }
    - { from: 17, de: "Alle erhabenen Namen der Körperlosen konnten die Höhe deiner Seligkeit nicht erreichen.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 18, de: "Man nennt dich die reine Braut, Königin Maria, Mutter des Sohnes Gottes. Du bist würdig.", fix: { ar: { ",": "، " } } }
    - { from: 19, de: "Da hat Gott wahrhaftig sein Wort in ihr Inneres gesandt. Du bist würdig.", fix: { ar: { " ,": "، ", ",": "، " } } }
    - { from: 20, de: "Der Sohn Gottes, der vor den Zeiten ist, der Herr, der immer war, ist gekommen und hat uns erlöst.", fix: { ar: { ",": "، " } } }
    - { from: 21, de: "Denn dir gebührt es, dass man dich den goldenen Krug nennt. Du bist würdig.", fix: { ar: { ",": "، " } } }
    - { from: 22, de: "Sei gegrüßt, Maria, du schöne Taube, voll des Segens. Du bist würdig.", fix: { ar: { "بكرة": "بركة", " ,": "، ", ",": "، " } } }
    - { from: 23, de: "Was von meinen Sünden bleibt, o Gott, zerstreue, und was von meinen Taten bleibt, o Herr, vergib uns.", fix: { ar: { ",": "، " } } }
    - { from: 24, de: "Sei langmütig, mein Gott, mit deinem Knecht; vergib mir meine Sünden, o Herr, vergib mir.", fix: { ar: { "اللهي": "إلهي", " ,": "، ", ",": "، " } } }

psalmody/kiahk/psalies/saturday:
  title: { de: "Watos-Psali zur Samstagstheotokie im Kiahk", ar: "تعالوا جميعًا بفرح (إبصالية واطس على ثيؤطوكية السبت)", en: "Kiahk Watos psali on the Saturday Theotokia" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/SaturdayWatosPsali"
  rows:
    - { speaker: people, from: 1, de: "Kommt alle mit Freude, kommt alle mit Jubel, kommt alle mit Frohlocken, all ihr Menschenkinder," }
    - { from: 2, de: "ihr Weisen und ihr Verständigen, ihr Alten und ihr Jungen, ihr Männer und ihr Frauen, all ihr Kinder Adams.", fix: { cop: { "ϧⲉⲗ ⲗⲟⲓ": "ϧⲉⲗⲗⲟⲓ" } } }
    - { from: 3, de: "Ja, kommt und hört mich an, denn ich will euch künden: Der wahre Gott ist gekommen und hat aus der Jungfrau Fleisch angenommen.", fix: { cop: { "ⲁ̀ⲙ ⲱⲓⲛⲓ": "ⲁ̀ⲙⲱⲓⲛⲓ" } } }
    - { from: 4, de: "Wahrlich, sie hat ihn geboren; wahrlich, sie ist ohne Makel; wahrlich, sie hat das Wort geboren in ihrer wahren Jungfräulichkeit.", fix: { cop: { "ⲧⲉⲥ ⲡⲁⲣ": "ⲧⲉⲥⲡⲁⲣ" } } }
    - { from: 5, de: "Wer von den Weisen und Verständigen auf Erden vermag seinen Geist himmlisch zu machen, um die Ehre der Jungfrau auszusprechen?" }
    - { from: 6, de: "Sieben Ordnungen der Engel, sieben große Heerscharen, sieben Ordnungen in Zion besingen die Jungfrau." }
    - { from: 7, de: "Siehe, die ganze Schöpfung zusammen, siehe, sie verherrlicht die Jungfrau, vom Aufgang der Sonne bis zu ihrem Untergang.", fix: { cop: { "ϯ ⲱ̀ⲟⲩ": "ϯⲱ̀ⲟⲩ", "ⲛ̀ϯ ⲡⲁⲣ": "ⲛ̀ϯⲡⲁⲣ", "ⲛⲓⲙⲁⲛ ϣⲁⲓ": "ⲛⲓⲙⲁⲛϣⲁⲓ" } } }
    - { from: 8, de: "Denn Gott ist der wahre Gott; Gott ist das Wort des Vaters; Gott ist der Sohn der Jungfrau, der Tochter Joachims und Annas." }
    - { from: 9, de: "Jesus Christus mit dem Namen des Heils, Jesus Christus mit dem süßen Namen, Jesus Christus, der Lebenspender, hat aus der Jungfrau Fleisch angenommen,", fix: { cop: { "ⲁϥ ϭⲓ": "ⲁϥϭⲓ", "ⲡⲁⲣ ⲑⲉⲛ": "ⲡⲁⲣⲑⲉⲛ" } } }
    - { from: 10, de: "wie der Prophet Jesaja gesagt hat: „Die Jungfrau wird empfangen und Immanuel gebären.“", fix: { cop: { "ⲁϥ ϫⲟⲥ": "ⲁϥϫⲟⲥ", "ⲣⲟ ⲫⲏ": "ⲣⲟⲫⲏ" } } }
    - { from: 11, de: "Allen Völkern und allen Stämmen, allen rechtgläubigen Völkern ist jeder Hafen des Heils aus ihr entsprungen." }
    - { from: 12, de: "Denn Mose, der Gesetzgeber, Melchisedek und Aaron und der Apostel Markus rühmen sich der Jungfrau.", fix: { cop: { "ⲛⲟ ⲙⲟ": "ⲛⲟⲙⲟ" } } }
    - { from: 13, de: "Die sechsflügeligen Cherubim, die vieläugigen Seraphim und alle Ordnungen der Engel verherrlichen die Jungfrau.", fix: { cop: { "ⲡⲓ 6": "ⲡⲓⲥⲟⲟⲩ" } } }
    - { from: 14, de: "Jeder Baum des Lebens, die Zierde des Paradieses und die Zierde aller Jungfrauen ist die Jungfrau Maria.", fix: { cop: { "ⲡⲁⲣⲁ ⲇⲓ": "ⲡⲁⲣⲁⲇⲓ", "ⲡⲁⲣ ⲑⲉⲛ": "ⲡⲁⲣⲑⲉⲛ" } } }
    - { from: 15, de: "Ehre sei Gott, dem Vater, Amen. Ehre sei seinem geliebten Sohn. Ehre sei dem Heiligen Geist. Und wir ehren die Jungfrau.", fix: { cop: { "ⲙ̀ⲡⲓ ⲡ̀ⲛⲉⲩ": "ⲙ̀Ⲡⲓⲡ̀ⲛⲉⲩ", "ⲧⲉⲛ ⲧⲁⲓ": "ⲧⲉⲛⲧⲁⲓ" } } }
    - { from: 16, de: "Der Thron des Höchsten, der Wagen der Cherubim, die leuchtende Himmelsfeste ist die Jungfrau Maria.", fix: { cop: { "ⲛⲓ ⲭⲉⲣ": "ⲛⲓⲭⲉⲣ", "ⲉⲣⲉ ⲱ̀ⲙⲁ": "ⲉⲣⲉⲱ̀ⲙⲁ" } } }
    - { from: 17, de: "Freue dich, meine Herrin, Mutter meines Herrn. Freue dich, Königin, Mutter des Königs. Freue dich, o wahre Braut, die den Bräutigam geboren hat." }
    - { from: 18, de: "Salomo, der Sohn Davids, der Prophet Samuel und der Patriarch Severus verherrlichen die Jungfrau." }
    - { from: 19, de: "Deine Größe, o Maria, ist erhabener als der Himmel. Du wirst einen Sohn gebären, und man wird ihn Immanuel nennen." }
    - { from: 20, de: "Niemand gleicht dir, niemand im Himmel und auf Erden; ich vermag es nicht, deine Ehre auszusprechen.", fix: { cop: { "ⲧⲉⲛ ⲑⲱⲛⲧ": "ⲧⲉⲛⲑⲱⲛⲧ" } } }
    - { from: 21, de: "Der Himmel und Erde geschaffen hat, der vom Vater kommt, er kam und wohnte in deinem Schoß, neun Monate an der Zahl.", fix: { cop: { "ⲙ̀9": "ⲙ̀ⲯⲓⲧ" } } }
    - { from: 22, de: "Sei gegrüßt, du Quelle lebendigen Wassers. Sei gegrüßt, du goldener Krug. Sei gegrüßt, du makellose Lade im Zelt des Zeugnisses." }
    - { from: 23, de: "Du Zierde aller Jungfrauen: Alle rechtgläubigen Seelen, alle Seelen preisen dich, o Jungfrau Maria.", fix: { cop: { "ⲡⲁⲣ ⲑⲉⲛ": "ⲡⲁⲣⲑⲉⲛ" } } }
    - { from: 24, de: "O lichte Taube, o vollkommene Gnade, o Stab Aarons, der erblühte und Frucht trug!" }
