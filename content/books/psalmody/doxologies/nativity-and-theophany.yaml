psalmody/doxologies/nativity-paramoun:
  title: { de: "Doxologie zum Paramun der Geburt Christi", ar: "ذكصولوجية برامون الميلاد", en: "Doxology for the Paramoun of the Nativity" }
  source: "7tunes:Doxologies/MajorFeasts/NativityParamounDoxology"
  rows:
    - { speaker: people, from: 1, de: "Ich sah heute die ganze Schöpfung in großem Licht erstrahlen wegen der großen Schau, die uns offenbart wurde." }
    - { from: 2, de: "Denn der Fleischlose hat Fleisch angenommen; die Jungfrau hat ihn geboren wie jeden Menschen, ihn, der Gott ist und Mensch.", fix: { cop: { "ⲡⲓⲁ̀ⲧⲥⲁⲣⲍ": "ⲡⲓⲁⲧⲥⲁⲣⲝ" } } }
    - { from: 3, de: "Betlehem, die Stadt Davids, rühmt sich mit Jubel, denn sie hat leibhaftig den getragen, der über den Cherubim ist." }
    - { from: 4, de: "Er, der ist und der war, der alleinige Schöpfer, der die Fesseln der Sünde zerreißt, wurde in Windeln gewickelt." }
    - { from: 5, de: "Die Jungfrau Maria, Josef und Salome staunten sehr über das, was sie sahen." }
    - { from: 6, de: "Die Heere der Himmel lobsingen auf der Erde; sie singen diesen heiligen Hymnus, rufen und sprechen:" }
    - { from: 7, de: "„Ehre sei Gott in den Höhen und Friede auf Erden und den Menschen ein Wohlgefallen“, denn er ist gekommen und hat uns erlöst." }
    - { from: 8, de: "Die Hirten auf dem Feld kamen und beteten ihn an. Auch wir beten ihn an und bezeugen von ihm:" }
    - { from: 9, de: "Er ist in die Welt gekommen, wurde von der Jungfrau geboren und hat unser Geschlecht vom bösen Teufel erlöst." }
    - { from: 10, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/nativity:
  title: { de: "Doxologie zur Geburt Christi", ar: "ذكصولوجية عيد الميلاد", en: "Doxology for the Nativity" }
  source: "7tunes:Doxologies/MajorFeasts/Nativity"
  rows:
    - { speaker: people, from: 1, de: "Da wurde unser Mund voll Freude und unsere Zunge voll Jubel, denn unser Herr Jesus Christus ist in Betlehem geboren." }
    - { from: 2, de: "Sei gegrüßt, du Stadt unseres Gottes, du Stadt der Lebenden, du Wohnung der Gerechten, Jerusalem." }
    - { from: 3, de: "Sei gegrüßt, o Betlehem, du Stadt der Propheten, die von der Geburt Immanuels geweissagt haben.", fix: { cop: { "ⲛⲏⲉϩⲃⲧⲁⲩ": "ⲛⲏⲉ̀ⲧⲁⲩ" } } }
    - { from: 4, de: "Das wahre Licht ist heute auch uns aufgestrahlt aus der Jungfrau Maria, der reinen Braut." }
    - { from: 5, de: "Maria hat unseren Erlöser geboren, den guten Menschenliebenden, zu Betlehem in Judäa, nach den Stimmen der Propheten.", fix: { cop: { "ⲙ̀Ⲡⲉⲛⲥⲱ ⲧⲏⲣ": "ⲙ̀ⲡⲉⲛⲤⲱⲧⲏⲣ", "ⲛⲓⲡ̀ⲣⲟⲫⲏ ⲧⲏⲥ": "ⲛⲓⲡ̀ⲣⲟⲫⲏⲧⲏⲥ" } } }
    - { from: 6, de: "Der Prophet Jesaja ruft mit jubelnder Stimme: „Sie wird Immanuel gebären, unseren guten Erlöser.“", fix: { cop: { "ⲛ̀ⲑⲉ ⲗⲏⲗ": "ⲛ̀ⲑⲉⲗⲏⲗ", "ⲛ̀Ⲉⲙⲙⲁⲛⲟⲩ ⲏⲗ": "ⲛ̀Ⲉⲙⲙⲁⲛⲟⲩⲏⲗ" } } }
    - { from: 7, de: "Siehe, die Himmel freuen sich, und die Erde jubelt, denn sie hat Immanuel geboren für uns, die Christen." }
    - { from: 8, de: "Darum sind wir reich an den vollkommenen Gütern, und im Glauben singen wir und sprechen: Halleluja.", fix: { cop: { "Ⲉⲑⲫⲉ ⲫⲁⲓ": "Ⲉⲑⲃⲉ ⲫⲁⲓ" } } }
    - { from: 9, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, ist in Betlehem geboren." }
    - { from: 10, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/nativity-2:
  title: { de: "Zweite Doxologie zur Geburt Christi", ar: "ذكصولوجية عيد الميلاد الثانية", en: "Second doxology for the Nativity" }
  source: "7tunes:Doxologies/MajorFeasts/Nativity2"
  rows:
    - { speaker: people, from: 1, de: "Als der Eine aus der Dreifaltigkeit, der dem Vater wesensgleich ist, unsere Niedrigkeit und unsere bittere Knechtschaft sah," }
    - { from: 2, de: "neigte er die Himmel der Himmel, kam in den Schoß der Jungfrau und wurde Mensch wie wir, allein die Sünde ausgenommen.", note: "Here its sentence runs across rows." }
    - { from: 3, de: "Als er in Betlehem geboren wurde, nach den Stimmen der Propheten, hat er uns gerettet und erlöst, denn wir sind sein Volk.", fix: { ar: { "أنقدنا": "أنقذنا" } } }
    - { from: 4, de: "Ohne aufzuhören, Gott zu sein, kam er und wurde Menschensohn; doch er ist der wahre Gott: Er ist gekommen und hat uns erlöst." }

psalmody/doxologies/circumcision:
  title: { de: "Doxologie zur Beschneidung des Herrn", ar: "ذكصولوجية عيد الختان", en: "Doxology for the Circumcision" }
  source: "7tunes:Doxologies/MajorFeasts/Circumcision"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, wahrhaft Gottes Sohn, hat aus der Jungfrau Fleisch angenommen, und sie hat ihn, den Guten, geboren." }
    - { from: 2, de: "Am achten Tag nach seiner wunderbaren Geburt nahm er die Beschneidung auf sich, wie es das Gesetz verlangt." }
    - { from: 3, de: "Kommt, lasst uns ihn anbeten, denn er ist in Wahrheit Gott, und die Jungfrau verherrlichen, die ihn dem Leib nach geboren hat." }
    - { from: 4, de: "Jubelt heute voll Freude, all ihr Völker, denn Christus hat für uns die Beschneidung auf sich genommen," }
    - { from: 5, de: "um uns von der Beschneidung des Fleisches zu befreien und uns seinen Heiligen Geist in Vollkommenheit zu geben." }
    - { from: 6, de: "Beschämt und zuschanden werden sollen alle unreinen Irrlehren, wenn sie Paulus hören: „Ich bin am achten Tag beschnitten.“" }
    - { from: 7, de: "Er weist uns auf Christus hin, der am achten Tag die Beschneidung auf sich nahm nach dem Gesetz des Mose." }
    - { from: 8, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, nahm die Beschneidung auf sich.", fix: { ar: { "يسو ع": "يسوع" } } }

psalmody/doxologies/theophany-paramoun:
  title: { de: "Doxologie zum Paramun der Theophanie", ar: "ذكصولوجية برامون الغطاس", en: "Doxology for the Paramoun of Theophany" }
  source: "7tunes:Doxologies/MajorFeasts/TheophanyParamoun"
  rows:
    - { speaker: people, from: 1, de: "Ein großes Geheimnis ist dir offenbart worden, o Johannes, du Vorläufer, Sohn des Zacharias." }
    - { from: 2, de: "Der Mund Gottes hat für dich bezeugt, o Täufer, dass dir keiner gleicht unter denen, die von Frauen geboren sind." }
    - { from: 3, de: "Du bist die Vollendung der Propheten, die vor unserem Erlöser kamen; du hast seine Wege bereitet nach dem Wort Jesajas." }
    - { from: 4, de: "Du hast verkündet und gesprochen: „Ich taufe euch mit Wasser der Umkehr zur Vergebung der Sünden." }
    - { from: 5, de: "Wer zwei Gewänder hat, gebe dem, der keines hat, und wer Brot hat, tue ebenso.“" }
    - { from: 6, de: "Darum singen wir im Chor und rufen mit dem Propheten: „Alles Fleisch wird das Heil Gottes schauen.“" }
    - { from: 7, de: "Lasst uns unseren Erlöser anbeten, den guten Menschenliebenden, denn er hat sich unser erbarmt. Er ist gekommen und hat uns erlöst." }
    - { from: 8, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/theophany:
  title: { de: "Doxologie zur Theophanie", ar: "ذكصولوجية عيد الغطاس", en: "Doxology for Theophany" }
  source: "7tunes:Doxologies/MajorFeasts/Theophany"
  rows:
    - { speaker: people, from: 1, de: "Da wurde unser Mund voll Freude und unsere Zunge voll Jubel, denn unser Herr Jesus Christus wurde von Johannes getauft." }
    - { from: 2, de: "Wahrlich, Himmel und Erde sind erfüllt von deiner Ehre, o Herr mit der starken Hand und dem rettenden Arm." }
    - { from: 3, de: "Denn der Herr kam und ließ sich taufen um unserer Sünden willen; er hat uns gerettet und erlöst in großer Barmherzigkeit." }
    - { from: 4, de: "David, komm heute in unsere Mitte und verkünde die Ehre dieses Festes: „Die Stimme des Herrn ist über den Wassern, der Gott der Herrlichkeit hat gedonnert.“" }
    - { from: 5, de: "Jesaja nannte ihn die Stimme dessen, der in den Wüsten voll Freude zum vollkommenen Leben ruft." }
    - { from: 6, de: "Das Meer sah es und floh, der Jordan wandte sich zurück. Was ist dir, Meer, dass du geflohen bist? Steh fest, damit du gesegnet wirst." }
    - { from: 7, de: "Siehe, die Wasser sahen den Bildner und Schöpfer; sie fürchteten sich, und Bestürzung und Staunen ergriffen sie." }
    - { from: 8, de: "Freut euch, ihr Berge und Hügel, ihr Wälder und Zedern, vor dem Angesicht des Königs, der allen Atem geschaffen hat." }
    - { from: 9, de: "Heilig bist du, o Herr, und heilig; heilig bist du, Herr Jesus Christus. Ihm gebührt die Herrlichkeit mit seinem Vater und dem Geist, dem Tröster." }
    - { from: 10, de: "Darum sind wir reich an den vollkommenen Gütern, und im Glauben singen wir und sprechen: Halleluja.", fix: { cop: { "Ⲉⲑⲫⲉ ⲫⲁⲓ": "Ⲉⲑⲃⲉ ⲫⲁⲓ" } } }
    - { from: 11, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde im Jordan getauft." }
    - { from: 12, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/cana:
  title: { de: "Doxologie zur Hochzeit zu Kana", ar: "ذكصولوجية عرس قانا الجليل", en: "Doxology for the Wedding at Cana" }
  source: "7tunes:Doxologies/MajorFeasts/WeddingCana"
  rows:
    - { speaker: people, from: 1, de: "Kommt, seht und staunt, ihr Völker, die ihr Christus liebt, über dieses Geheimnis, das uns heute offenbart wurde.", fix: { ar: { "تعالو": "تعالوا", "محبوا": "محبو" } } }
    - { from: 2, de: "Denn unser Herr Jesus Christus kam mit seiner jungfräulichen Mutter und unseren Vätern, den Aposteln, zusammen und offenbarte ihnen seine Gottheit." }
    - { from: 3, de: "Sechs Krüge Wasser verwandelte er durch seine große Herrlichkeit in erlesenen Wein bei der Hochzeit zu Kana in Galiläa.", fix: { cop: { "Ⲥⲟⲟⲩ (6)": "Ⲥⲟⲟⲩ" } } }
    - { from: 4, de: "Er, der auf den Cherubim thront, offenbarte seine Gottheit, tat Zeichen und Machttaten und saß als Gott bei den Menschen." }
    - { from: 5, de: "Der dem Vater Wesensgleiche, der vor allen Zeiten ist, weilt heute inmitten der Hochzeit zu Kana in Galiläa." }
    - { from: 6, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/presentation:
  title: { de: "Doxologie zur Darstellung im Tempel", ar: "ذكصولوجية دخول المسيح الهيكل", en: "Doxology for the Presentation in the Temple" }
  source: "7tunes:Doxologies/MajorFeasts/PresentationTemple"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, dem die Herrlichkeit und der Lobgesang gehören mit seinem guten Vater und dem Geist, dem Tröster," }
    - { from: 2, de: "kam in den heiligen Tempel auf den Armen seiner Mutter, vierzig Tage nach seiner heiligen Geburt." }
    - { from: 3, de: "Der gerechte Josef kam mit Maria, der Mutter Christi, und sie erfüllten das Gesetz für das Kind, den Erlöser Jesus." }
    - { from: 4, de: "Der Priester Simeon nahm ihn auf seine heiligen Arme, lobte Christus, den König, und sprach:" }
    - { from: 5, de: "„Nun, mein Gebieter, entlässt du deinen Knecht in Frieden nach deinem Wort; denn meine Augen haben dein Heil gesehen, das du vor den Völkern bereitet hast.“" }
    - { from: 6, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }
