# The prayers proper to the washing of the feet.
feasts/holy-week/thursday/laqqan/gospel-response:
  title: { de: "Antwortgesang zum Evangelium", ar: "مرد الإنجيل", en: "Gospel response" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/GospelResponse
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus ist derselbe gestern, heute und in Ewigkeit, in einer einzigen Hypostase. Wir beten ihn an und verherrlichen ihn." }
    - { from: 2, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie." }

feasts/holy-week/thursday/laqqan/litany-of-the-catechumens:
  title: { de: "Fürbitte für die Katechumenen", ar: "أوشية الموعوظين", en: "Litany of the catechumens" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/LitanyCatechumens
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, der Katechumenen deines Volkes. Erbarme dich ihrer." }
    - { speaker: deacon, from: 2, de: "Bittet für die Katechumenen unseres Volkes, dass er sie segne, sie bis zum letzten Atemzug im rechten Glauben festige und uns unsere Sünden vergebe." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 4, de: "Festige sie im rechten Glauben an dich. Reiße jeden Rest des Götzendienstes aus ihren Herzen. Dein Gesetz, deine Furcht, deine Gebote, deine Satzungen und deine heiligen Weisungen verankere in ihren Herzen. Lass sie erkennen, wie zuverlässig die Worte sind, in denen sie unterwiesen wurden. Zur bestimmten Zeit mögen sie des Bades der Wiedergeburt gewürdigt werden, zur Vergebung ihrer Sünden, und du bereite sie zu einem Tempel deines Heiligen Geistes." }
    - { speaker: people, from: 5, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }

feasts/holy-week/thursday/laqqan/litanies:
  title: { de: "Fürbitten der Fußwaschung", ar: "طلبة اللقان", en: "Litanies of the laqqan" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/Litanies
  rows:
    - { speaker: priest, from: 1, de: "Du hast dich mit einem Tuch umgürtet, alle Blöße Adams bedeckt und uns das Gewand der Gotteskindschaft geschenkt. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 2, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "بارب": "يارب", "،": "." } } }
    - { speaker: priest, from: 3, de: "Du bist aus Liebe zu den Menschen Mensch geworden, hast dich aus Liebe zu uns mit einem Tuch umgürtet und den Schmutz unserer Sünden abgewaschen. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 4, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 5, de: "Du hast uns den Weg des Lebens bereitet, indem du deinen auserwählten, reinen Aposteln die Füße gewaschen hast. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 6, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 7, de: "O Christus, unser Gott, du bist über die Wasser geschritten und hast in deiner Menschenliebe deinen Jüngern die Füße gewaschen. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "بارب": "يارب", "،": "." } } }
    - { speaker: priest, from: 9, de: "Du hüllst dich in Licht wie in ein Gewand und hast dir doch einen Schurz umgebunden, deinen Jüngern die Füße gewaschen und sie getrocknet. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 10, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "بارب": "يارب", "،": "." } } }
    - { speaker: priest, from: 11, de: "O Gott, erbarme dich unser aller nach deinem großen Erbarmen. Wir erbitten von deiner Güte, o Herr, unser Gott, dass du uns erhörst und dich unser erbarmst.", fix: { ar: { " ال ": " " } } }
    - { speaker: people, from: 12, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "،": "." } } }
    - { speaker: priest, from: 13, de: "O Christus, Herr, unser Gott, Allherrscher, du spendest die göttlichen Gaben denen, die deinem heiligen Namen dienen; du lässt alle wachsen, ziehst sie auf, erhältst und ernährst sie in deiner Liebe. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 14, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "بارب": "يارب", "،": "." } } }
    - { speaker: priest, from: 15, de: "Du hast die Wasser an einem Ort gesammelt und ihnen über den Himmeln eine Grenze gesetzt. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 17, de: "Du hast das Wasser mit deiner Hand gemessen, den Himmel mit deiner Spanne und die ganze Erde mit deiner Faust. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 18, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "بارب": "يارب", "،": "." } } }
    - { speaker: priest, from: 19, de: "Du hast nach deinem heiligen Willen die Quellen der Täler zu Strömen gemacht, in deiner unbegreiflichen Menschenliebe alles zu unserem Dienst bereitet und das All aus dem Nichts geschaffen. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 20, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "،": "." } } }
    - { speaker: priest, from: 21, de: "So suche auch jetzt die Erde heim, du wahrer Geber, groß an Reichtum und Menschenliebe, o Gott des Erbarmens, und tränke sie durch das Steigen des Flusses, damit sie gute Frucht bringe. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 22, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 23, de: "Ihre Äcker mögen getränkt und ihre Früchte zahlreich werden durch deine Güte. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 24, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 25, de: "Erfreue das Angesicht der Erde, erneuere sie wiederum und lass den Nil nach seinem Maß steigen. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 26, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 27, de: "Segne den Kranz des Jahres mit deiner Güte und fülle die Fluren unseres Landes (Ägypten) mit Fruchtbarkeit, dass seine Äcker reich und seine Früchte gesegnet seien. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 28, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "،": "." } } }
    - { speaker: priest, from: 29, de: "Die Gebiete unseres Landes (Ägypten) mögen sich freuen und die Hügel vor Freude jubeln über deine Güte. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 30, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 31, de: "O Gott, erlöse dein Volk, segne dein Erbe, suche die ganze Welt heim mit Erbarmen und Barmherzigkeit und erhöhe die Christen durch die Kraft deines lebenspendenden Kreuzes. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser.", fix: { ar: { "ميراتك": "ميراثك", "والرأفآت": "والرأفات" } } }
    - { speaker: people, from: 32, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ.", fix: { ar: { "،": "." } } }
    - { speaker: priest, from: 33, de: "Gib den Reichen der Erde in deiner Güte Ruhe, Bestand und Frieden. Schenke uns Fruchtbarkeit und allen Armen deines Volkes dein Erbarmen, und lass unsere Herzen froh werden, durch die Bitten deiner Mutter, der reinen Jungfrau Maria, des heiligen Johannes des Täufers und all unserer Väter, der Apostel. Wir bitten dich, o Christus, unser Gott, erhöre uns und erbarme dich unser." }
    - { speaker: people, from: 34, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { from: 35, de: "Herr, erbarme dich. (100×)" }

feasts/holy-week/thursday/laqqan/anaphora:
  title: { de: "Hochgebet über das Wasser", ar: "قداس اللقان", en: "Thanksgiving over the water" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/Anaphora
  skip: { duplicate: "14-15" }
  rows:
    - { speaker: priest, from: 1, de: "Die Liebe Gottes, des Vaters, die Gnade des einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus, und die Gemeinschaft und Gabe des Heiligen Geistes seien mit euch allen." }
    - { speaker: people, from: 2, de: "Und mit deinem Geist.", cop: "Ⲕⲉ ⲙⲉⲧⲁ ⲧⲟⲩ ⲡ̀ⲛⲉⲩⲙⲁⲧⲟⲥ ⲥⲟⲩ." }
    - { speaker: priest, from: 3, de: "Erhebt eure Herzen.", cop: "Ⲁ̀ⲛⲱ ⲩ̀ⲙⲱⲛ ⲧⲁⲥ ⲕⲁⲣⲇⲓⲁⲥ." }
    - { speaker: people, from: 4, de: "Wir haben sie beim Herrn.", cop: "Ⲉ̀ⲭⲟⲙⲉⲛ ⲡ̀ⲣⲟⲥ ⲧⲟⲛ Ⲕⲩⲣⲓⲟⲛ." }
    - { speaker: priest, from: 5, de: "Lasst uns dem Herrn danken.", cop: "Ⲉⲩⲭⲁⲣⲓⲥⲧⲏⲥⲱⲙⲉⲛ ⲧⲱ Ⲕⲩⲣⲓⲱ." }
    - { speaker: people, from: 6, de: "Würdig und recht.", cop: "Ⲁ̀ⲝⲓⲟⲛ ⲕⲉ ⲇⲓⲕⲉⲟⲛ." }
    - { speaker: priest, from: 7, de: "Würdig und geziemend, würdig und geziemend, ja, wahrhaftig würdig und geziemend ist es. Denn du bist wahrhaft würdig und gerecht: Ich ehre dich, erhebe dich, preise dich, verherrliche dich, bete dich an und danke dir zu jeder Zeit für das Gute, das du an uns getan hast. Du allein bist der wahre Gott, der von Anbeginn ist, der die Wasser in seinen Höhen hervortreten ließ," }
    - { from: 8, de: "der die vielen Wasser an das Gewölbe des Himmels gesetzt hat. Sie preisen deinen heiligen Namen, o König der ganzen Schöpfung. O Jesus Christus, wir beten dich an, der du auf dem Thron deiner Herrlichkeit sitzt und den alle heiligen Mächte anbeten.", fix: { ar: { "القوآتِ": "القوات" } } }
    - { speaker: deacon, from: 9, de: "Die ihr sitzt, steht auf.", cop: "Ⲓ ⲕⲁⲑⲏⲙⲉⲛⲓ ⲁ̀ⲛⲁⲥⲑⲏⲧⲉ." }
    - { speaker: priest, from: 10, de: "Die Engel und die Erzengel, die Fürstentümer und die Gewalten, die Throne und die Myriaden, alle dienenden Geister und die ganze unzählbare Schar der Engelmächte stehen vor dir in Furcht und Zittern und loben deine Größe.", fix: { ar: { "والرئاسآتِ": "والرئاسات" } } }
    - { speaker: deacon, from: 11, de: "Schaut nach Osten.", cop: "Ⲓⲥ ⲁ̀ⲛⲁⲧⲟⲗⲁⲥ ⲃ̀ⲗⲉⲯⲁⲧⲉ." }
    - { speaker: priest, from: 12, de: "Dich umstehen die seligen Mächte, die Cherubim und die Seraphim, die dich allezeit dreimal heiligpreisen. Mache auch uns würdig, dich mit ihnen zu loben und dich mit Stimmen der Verherrlichung zu preisen, indem wir sprechen:" }
    - { speaker: deacon, from: 13, de: "Lasst uns aufmerken.", cop: "Ⲡ̀ⲣⲟⲥⲭⲱⲙⲉⲛ." }
    - include: common/sanctus

feasts/holy-week/thursday/laqqan/sanctification:
  title: { de: "Heiligung des Wassers", ar: "تقديس الماء", en: "Sanctification of the water" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/Sanctus
  rows:
    - { speaker: priest, from: 1@1-33, de: "Heilig, heilig bist du, o Herr, und heilig bist du in allem. Denn du bist der heilige, wahre Gott, Jesus Christus, der Sohn, der Erstgeborene der ganzen Schöpfung, der in der Herrlichkeit seiner Größe ist. Niemand kennt die Fülle der Gottheit, die leibhaftig in dir wohnt." }
    - { from: 1@34-, de: "Du hieltest es nicht für einen Raub, Gott, deinem Vater, gleich zu sein, sondern nahmst allein aus deinem Willen die Gestalt eines Knechtes an und wurdest wahrhaft Mensch. Du hast Fleisch angenommen im Schoß der Unbefleckten, der heiligen Gottesgebärerin Maria.", fix: { ar: { "رحدك": "وحدك" } } }
    - { from: 2, de: "Du hast dich mit Reinheit bekleidet, niemals gesündigt und dich um unseres Heiles willen dem heiligen Kreuz übergeben. Du hast uns dieses Beispiel gegeben: Du standest vom Mahl auf, nahmst ein Tuch und umgürtetest dich damit, gossest Wasser in ein Becken und begannst, deinen Jüngern die Füße zu waschen und sie mit dem Tuch zu trocknen, mit dem du umgürtet warst. So gabst du ihnen das Vorbild der Liebe, die Ordnung der Demut und das Gedächtnis deiner Menschenliebe.", fix: { ar: { " لعشاء": " العشاء" } } }
    - { from: 3, de: "Denn du sprachst zu ihnen: Ich habe euch als Lehrer und Herr die Füße gewaschen; so müsst auch ihr einander die Füße waschen. Nach meinem Beispiel, wie ich an euch getan habe, so tut auch ihr aneinander.", fix: { ar: { " صنعوا": " اصنعوا" } } }
    - { from: 4, de: "Du gabst ihnen deine Gebote und Weisungen, als du sprachst: Liebt einander. Daran wird jeder erkennen, dass ihr meine Jünger seid, wenn ihr einander liebt." }
    - { from: 5, de: "Auch uns hast du die Liebe und die Einheit gelehrt und uns mit deinem Vater versöhnt durch die Waschung der Füße deiner Jünger und die Reinheit dieses wahren Vorbilds. In deinem Mitleid und deiner Menschenliebe hast du unsere Freiheit vollendet.", fix: { ar: { "رمحبتك": "ومحبتك" } } }
    - { from: 6, de: "Als Petrus, von der Größe deiner Gottheit ergriffen, sich weigerte und sprach: „In Ewigkeit sollst du mir nicht die Füße waschen“, da hörte er das wahre Urteil: „Wenn ich dir die Füße nicht wasche, hast du keinen Anteil an mir.“ Er aber rief in seinem Glauben: „Mein Gebieter, nicht nur meine Füße, sondern auch meine Hände und mein Haupt; heilige mich ganz.“ Da hörte er wieder deine göttliche Stimme, die nicht trügt: „Wer gebadet ist, braucht sich nur die Füße zu waschen; er ist ganz rein.“", fix: { ar: { " صيب": " نصيب" } } }
    - { from: 7, de: "Darum bitten wir und flehen dich an, o unser Herr Jesus Christus: Mache uns würdig und weile jetzt in unserer Mitte, wie du bei deinen Jüngern warst, den heiligen Aposteln." }
    - { from: 8, de: "Und wie du zu jener Zeit gesegnet hast, so segne auch jetzt." }
    - { from: 9, de: "Reinige dieses Wasser, dass es ein Wasser der Heilung sei. Amen." }
    - { speaker: people, from: 10, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 11, de: "Ein heiliges Wasser. Amen." }
    - { speaker: people, from: 12, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 13, de: "Ein Wasser zur Vergebung der Sünden. Amen." }
    - { speaker: people, from: 14, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 15, de: "Ein Wasser der Reinheit. Amen." }
    - { speaker: people, from: 16, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 17, de: "Heil und Gesundheit für unsere Seelen, unsere Leiber und unseren Geist. Amen." }
    - { speaker: people, from: 18, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 19, de: "Eine reine Gabe. Amen." }
    - { speaker: people, from: 20, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 21, de: "Liebe zueinander und lautere Sinne. Amen." }
    - { speaker: people, from: 22, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 23, de: "Damit wir deiner heiligen Tugend würdig werden, lehre sie uns in deiner Menschenliebe. Amen." }
    - { speaker: people, from: 24, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 25, de: "Wenn wir einander die Füße waschen, lass uns würdig werden, am Erbe deiner reinen Jünger teilzuhaben. Amen." }
    - { speaker: people, from: 26, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 27, de: "Reinige unseren inneren Menschen durch die Frucht dieses Geheimnisses. Amen." }
    - { speaker: people, from: 28, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 29, de: "Schenke uns die Vergebung unserer Sünden durch die Herabkunft deines Heiligen Geistes auf uns, dass er unsere Seelen, unsere Leiber und unseren Geist reinige von aller Befleckung des Fleisches, aller Unreinheit und aller Sünde. Amen." }
    - { speaker: people, from: 30, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 31, de: "Gib uns die Vollmacht, auf Schlangen und Skorpione zu treten und auf alle Macht des Feindes. Lass keine Schuld über uns herrschen, sondern schenke uns weise Sinne und einen Wandel in Würde und Sicherheit, damit wir zu dir kommen und vor dir Erbarmen und Barmherzigkeit finden. Amen.", fix: { ar: { "ذآتٍ": "ذات", "نآتى": "نأتى" } } }
    - { speaker: people, from: 32, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 33, de: "Wir flehen zu dir, o wahrer Gott: Sende auf uns und auf dieses Wasser deinen Heiligen Geist, den Tröster. Du Bildner der Wasser, Schöpfer des Alls, Jesus Christus, unser Herr, du wurdest unter Pontius Pilatus für uns gekreuzigt und hast bekannt: Ich bin der Sohn Gottes.", fix: { ar: { "طلب إليك": "نطلب إليك" } } }
    - { from: 34, de: "Wir glauben, dass du wahrhaft der Sohn Gottes bist. Reinige dieses Wasser durch die Kraft deines Heiligen Geistes, damit es die Mächte des mörderischen Widersachers zunichtemache, alle Zauberei, alle Beschwörung und allen Götzendienst." }
    - { from: 35, de: "Alle Macht des Widersachers fliehe von diesem Wasser durch das Zeichen deines heiligen Kreuzes, o unser Herr Jesus Christus." }
    - { from: 36, de: "Erweise es als Wasser der Heilung. Amen." }
    - { speaker: people, from: 37, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 38, de: "Ein Wasser der Reinheit. Amen." }
    - { speaker: people, from: 39, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 40, de: "Ein Wasser der Sündenvergebung. Amen." }
    - { speaker: people, from: 41, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 42, de: "Ein Wasser der Erlösung. Amen." }
    - { speaker: people, from: 43, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ." }
    - { speaker: priest, from: 44, de: "Und mache uns der Kindschaft würdig, damit wir zu deinem guten Vater und dem Heiligen Geist rufen und sprechen:" }

feasts/holy-week/thursday/laqqan/inclination:
  title: { de: "Verneigung und Segnung des Wassers", ar: "الخضوع ورشم الماء", en: "Inclination and signing of the water" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/Laqan/PrayersAferSanctus
  skip: { duplicate: "1-4" }
  rows:
    - include: common/absolutions
    - { rubric: { de: "Der Diakon erhebt das Kreuz.", en: "The deacon lifts the cross.", ar: "يرفع الشماس الصليب." } }
    - { speaker: deacon, from: 6, de: "Du bist erlöst. Amen. Und mit deinem Geist. Lasst uns in Gottesfurcht aufmerken." }
    - { speaker: priest, from: 7, de: "Gepriesen sei der Herr Jesus Christus, der Sohn Gottes. Die Heiligung ist der Heilige Geist. Amen." }
    - { speaker: people, from: 9, de: "Einer ist der allheilige Vater, einer der allheilige Sohn, einer der allheilige Geist. Amen." }
