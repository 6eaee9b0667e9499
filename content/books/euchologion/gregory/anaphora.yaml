euchologion/gregory/anaphora:
  title: { de: "Anaphora des heiligen Gregorius", ar: "أنافورا القديس غريغوريوس", en: "The anaphora of St Gregory" }
  rows:
    - include: euchologion/gregory/dialogue
    - include: euchologion/gregory/meet-and-right
    - include: common/aspasmos-watos
    - include: common/sanctus
    - include: euchologion/gregory/holy
    - include: euchologion/gregory/you-o-my-master
    - include: euchologion/gregory/you-who-are
    - include: euchologion/gregory/to-the-slaughter
    - include: euchologion/gregory/institution
    - include: euchologion/gregory/epiclesis

euchologion/gregory/dialogue:
  title: { de: "Die Liebe Gottes, des Vaters", ar: "محبة الله الآب", en: "The love of God the Father", cop: "Ⲏ̀ ⲁ̀ⲅⲁⲡⲏ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/Anaphora"
  sources: { b: "copticio:liturgy/anaphora" }
  skip: { duplicate: "2-6" }
  rows:
    - { rubric: { de: "Der Priester bekreuzt bei den drei Rufen das Volk, dann die Altardiener, zuletzt sich selbst.", en: "At the three calls the priest signs the people, then the servers, and last himself.", ar: "مع النداءات الثلاثة يرشم الكاهن الشعب، ثم الخدام، ثم نفسه." } }
    - { speaker: priest, from: 1, de: "Die Liebe Gottes, des Vaters, und die Gnade des einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus, und die Gemeinschaft und die Gabe des Heiligen Geistes seien mit euch allen." }
    - { speaker: people, from: "b:2", de: "Und mit deinem Geist." }
    - { speaker: priest, from: "b:3", de: "Erhebt eure Herzen." }
    - { speaker: people, from: "b:4", de: "Wir haben sie beim Herrn." }
    - { speaker: priest, from: "b:5", de: "Lasst uns dem Herrn danken." }
    - { speaker: people, from: "b:6", de: "Würdig und recht." }

euchologion/gregory/meet-and-right:
  title: { de: "Würdig und recht", ar: "مستحق وعادل", en: "Meet and right", cop: "Ⲁⲝⲓⲟⲛ ⲕⲉ ⲇⲓⲕⲉⲟⲛ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/Anaphora"
  rows:
    - { speaker: priest, from: 7, de: "Würdig und recht, würdig und recht, würdig und recht." }
    - { from: 8, de: "In Wahrheit ist es würdig und recht, dich zu loben, dich zu preisen, dir zu dienen, dich anzubeten und dich zu verherrlichen, den einen, allein wahren Gott, den Menschenliebenden," }
    - { from: 9, de: "den Unaussprechlichen, den Unsichtbaren, den Unfassbaren, den Anfanglosen, den Ewigen, den Zeitlosen, den Unermesslichen, den Unerforschlichen, den Unwandelbaren, den Schöpfer des Alls, den Erlöser aller," }
    - { from: 10, de: "der unsere Sünden vergibt, der unser Leben aus dem Verderben erlöst, der uns krönt mit Erbarmen und Barmherzigkeit." }
    - { from: 11, de: "Du bist es, den die Engel loben und die Erzengel anbeten." }
    - { from: 12, de: "Du bist es, den die Fürstentümer preisen und zu dem die Herrschaften rufen." }
    - { from: 13, de: "Du bist es, dessen Herrlichkeit die Gewalten verkünden." }
    - { from: 14, de: "Du bist es, zu dem die Throne die Ehre emporsenden." }
    - { from: 15, de: "Tausendmal Tausende stehen vor dir, und zehntausendmal Zehntausende bringen dir ihren Dienst dar." }
    - { from: 16, de: "Du bist es, den die Unsichtbaren preisen; du bist es, den die Sichtbaren anbeten." }
    - { from: 17, de: "Sie alle tun dein Wort, o unser Gebieter." }
    - { speaker: deacon, from: 18, de: "Die ihr sitzt, steht auf." }
    - { speaker: priest, from: 19, de: "Du Seiender, Gebieter, Herr, wahrer Gott vom wahren Gott," }
    - { from: 20, de: "du hast uns das Licht des Vaters offenbart." }
    - { from: 21, de: "Du hast uns die wahre Erkenntnis des Heiligen Geistes geschenkt." }
    - { from: 22, de: "Du hast uns dieses große Geheimnis des Lebens offenbart." }
    - { from: 23, de: "Du hast den Chor der Körperlosen unter den Menschen fest aufgestellt." }
    - { from: 24, de: "Du hast denen auf Erden den Lobgesang der Seraphim gegeben." }
    - { from: 25, de: "Nimm auch von uns unsere Stimme an, zusammen mit den Unsichtbaren." }
    - { from: 26, de: "Zähle uns zu den Mächten in den Himmeln." }
    - { from: 27, de: "Lass auch uns mit ihnen sprechen, nachdem wir jeden Gedanken ungehöriger Regungen von uns geworfen haben," }
    - { from: 28, de: "und ausrufen, was sie mit nie verstummenden Stimmen und nie ermüdendem Mund emporsenden, und deine Größe preisen." }
    - { speaker: deacon, from: 29, de: "Schaut nach Osten." }
    - { speaker: priest, from: 30, de: "Denn du bist es, um den die Cherubim und die Seraphim stehen, sechs Flügel hat der eine und sechs Flügel der andere.", fix: { cop: { "ⲅⲁⲣ ⲛⲉ": "ⲅⲁⲣ ⲡⲉ" }, ar: { "بيمُ ال": "بيمُ وال" } } }
    - { from: 31, de: "Mit zwei Flügeln bedecken sie ihr Angesicht, mit zweien bedecken sie ihre Füße, und mit den anderen zweien fliegen sie. Und einer ruft dem anderen zu." }
    - { from: 32, de: "Sie senden das Lied des Sieges und unseres Heils empor mit einer Stimme voller Herrlichkeit." }
    - { from: 33, de: "Sie loben, sie singen, sie rufen, sie erheben ihre Stimme und sprechen:" }
    - { speaker: deacon, from: 34, de: "Lasst uns aufmerken." }

euchologion/gregory/holy:
  title: { de: "Heilig, heilig, heilig", ar: "قدوس قدوس قدوس", en: "Holy, holy, holy", cop: "Ⲁ̀ⲅⲓⲟⲥ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/AgiosAgiosAgios"
  rows:
    - { rubric: { de: "Mit dem Tuch vom Kelch bekreuzt der Priester sich selbst, die Altardiener und das Volk.", en: "With the veil from the chalice the priest signs himself, the servers and the people.", ar: "بلفافة الكأس يرشم الكاهن نفسه ثم الخدام ثم الشعب." } }
    - { speaker: priest, from: 1, de: "Heilig, heilig, heilig." }
    - { from: 2, de: "Heilig, heilig bist du, o Herr, und heilig bist du in allem; und über alles erlesen ist das Licht deines Wesens." }
    - { from: 3, de: "Unaussprechlich ist die Kraft deiner Weisheit, und kein Wort kann das Meer deiner Menschenliebe ermessen." }
    - { from: 4, de: "Als Menschenliebender hast du mich zum Menschen erschaffen. Nicht du bedurftest meines Dienstes, sondern ich bedurfte deiner Herrschaft." }
    - { from: 5, de: "Um deiner großen Barmherzigkeit willen hast du mich ins Dasein gerufen, als ich nicht war." }
    - { from: 6, de: "Du hast mir den Himmel als Dach aufgerichtet." }
    - { from: 7, de: "Du hast mir die Erde gefestigt, dass ich auf ihr gehe." }
    - { from: 8, de: "Um meinetwillen hast du das Meer gezügelt." }
    - { from: 9, de: "Um meinetwillen hast du die Natur der Tiere hervortreten lassen." }
    - { from: 10, de: "Du hast alles unter meine Füße gelegt." }
    - { from: 11, de: "Keines der Werke deiner Ehre hast du mir fehlen lassen." }
    - { from: 12, de: "Du bist es, der mich gebildet hat." }
    - { from: 13, de: "Du hast deine Hand auf mich gelegt." }
    - { from: 14, de: "Du hast das Bild deiner Vollmacht in mich eingeschrieben." }
    - { from: 15, de: "Du hast die Gabe der Rede in mich gelegt." }
    - { from: 16, de: "Du hast mir das Paradies zur Wonne geöffnet." }
    - { from: 17, de: "Du hast mir die Lehre deiner Erkenntnis gegeben." }
    - { from: 18, de: "Du hast mir den Baum des Lebens gezeigt.", fix: { cop: { "ⲱⲡϧ": "ⲱⲛϧ" } } }
    - { from: 19, de: "Du hast mich den Stachel des Todes erkennen lassen." }
    - { from: 20, de: "Von einem einzigen Gewächs hast du mir verboten zu essen," }
    - { from: 21, de: "von dem du mir gesagt hast: „Von ihm allein iss nicht.“" }
    - { from: 22, de: "Ich aber aß aus eigenem Willen." }
    - { from: 23, de: "Ich verließ dein Gesetz nach meinem eigenen Sinn und wurde nachlässig gegen deine Gebote." }
    - { from: 24, de: "Ich selbst habe das Urteil des Todes an mich gerissen." }
    - { speaker: people, from: 25, de: "Herr, erbarme dich." }

euchologion/gregory/you-o-my-master:
  title: { de: "Du, o mein Gebieter", ar: "أنت يا سيدي", en: "You, O my Master" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/YouOMyMaster"
  rows:
    - { speaker: priest, from: 1, de: "Du, o mein Gebieter, hast mir die Strafe in Heil verwandelt." }
    - { from: 2, de: "Als guter Hirte bist du geeilt, den Verirrten zu suchen." }
    - { from: 3, de: "Als wahrer Vater hast du dich mit mir gemüht, als ich gefallen war." }
    - { from: 4, de: "Du hast mich verbunden mit allen Arzneien, die zum Leben führen." }
    - { from: 5, de: "Du bist es, der mir die Propheten gesandt hat, um meinetwillen, der ich krank war." }
    - { from: 6, de: "Du hast mir das Gesetz zur Hilfe gegeben." }
    - { from: 7, de: "Du bist es, der mir zum Heil gedient hat, als ich dein Gesetz übertreten hatte." }
    - { from: 8, de: "Als wahres Licht bist du den Verirrten und den Unwissenden aufgegangen." }
    - { speaker: people, from: 9, de: "Herr, erbarme dich." }

euchologion/gregory/you-who-are:
  title: { de: "Du, der allezeit ist", ar: "أنت الكائن في كل زمان", en: "You who are at all times" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/OYouTheBeing"
  rows:
    - { speaker: priest, from: 1, de: "Du, der allezeit ist, bist zu uns auf die Erde gekommen; du bist in den Schoß der Jungfrau gekommen." }
    - { from: 2, de: "Du Unfassbarer, der du Gott bist, hieltest es nicht für einen Raub, Gott gleich zu sein," }
    - { from: 3, de: "sondern hast dich selbst entäußert" }
    - { from: 4, de: "und Knechtsgestalt angenommen." }
    - { from: 5, de: "Du hast meine Natur in dir gesegnet." }
    - { from: 6, de: "Du hast dein Gesetz für mich erfüllt." }
    - { from: 7, de: "Du hast mich gelehrt, von meinem Fall aufzustehen." }
    - { from: 8, de: "Du hast denen die Freiheit gegeben, die von der Unterwelt festgehalten wurden." }
    - { from: 9, de: "Du hast den Fluch des Gesetzes hinweggenommen." }
    - { from: 10, de: "Du hast die Sünde im Fleisch zunichtegemacht." }
    - { from: 11, de: "Du hast mich die Kraft deiner Vollmacht erkennen lassen." }
    - { from: 12, de: "Du hast den Blinden das Augenlicht gegeben." }
    - { from: 13, de: "Du hast die Toten aus den Gräbern erweckt." }
    - { from: 14, de: "Du hast die Natur durch das Wort aufgerichtet." }
    - { from: 15, de: "Du hast mir den Heilsplan deiner Barmherzigkeit offenbart." }
    - { from: 16, de: "Du hast die Gewalt der Bösen ertragen." }
    - { from: 17, de: "Du hast deinen Rücken den Geißeln dargeboten." }
    - { from: 18, de: "Deine Wangen hast du den Schlägen überlassen." }
    - { from: 19, de: "Um meinetwillen, o mein Gebieter, hast du dein Angesicht nicht abgewandt von der Schmach des Anspeiens." }
    - { speaker: people, from: 20, de: "Herr, erbarme dich." }

euchologion/gregory/to-the-slaughter:
  title: { de: "Wie ein Schaf zur Schlachtung", ar: "أتيت إلى الذبح", en: "As a sheep to the slaughter" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/YouCameToTheSlaughter"
  rows:
    - { speaker: priest, from: 1, de: "Wie ein Schaf bist du zur Schlachtung gekommen, bis hin zum Kreuz." }
    - { from: 2, de: "Du hast deine große Sorge um mich offenbart.", fix: { cop: { "Ⲁⲕⲟⲱⲛϩ": "Ⲁⲕⲟⲩⲱⲛϩ" } } }
    - { from: 3, de: "Du hast meine Sünde durch dein Grab getötet." }
    - { from: 4, de: "Du hast meine Erstlingsgabe in den Himmel emporgetragen." }
    - { from: 5, de: "Du hast mir das Erscheinen deiner Wiederkunft offenbart," }
    - { from: 6, de: "bei der du kommen wirst, zu richten die Lebenden und die Toten und einem jeden nach seinen Werken zu geben." }
    - { speaker: people, from: 7, de: "Nach deinem Erbarmen, o Herr, und nicht nach unseren Sünden." }

euchologion/gregory/institution:
  title: { de: "Die Einsetzungsworte", ar: "الرشومات", en: "The institution narrative" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/InstitutionNarrative"
  skip: { duplicate: "34-35" }
  rows:
    - { rubric: { de: "Der Priester hält die Hände über den Weihrauch.", en: "The priest holds his hands over the incense.", ar: "يبسط الكاهن يديه فوق البخور." } }
    - { speaker: priest, from: 1, de: "Ich bringe dir, o mein Gebieter, die Zeichen meiner Freiheit dar." }
    - { from: 2, de: "Ich schreibe meine Werke deinen Worten nach." }
    - { from: 3, de: "Du bist es, der mir diesen Dienst voller Geheimnis anvertraut hat." }
    - { from: 4, de: "Du hast mir die Teilhabe an deinem Fleisch gegeben in Brot und Wein." }
    - { speaker: people, from: 5, de: "Wir glauben." }
    - { speaker: priest, from: 6, de: "Denn in der Nacht, in der du dich hingeben wolltest, aus deinem eigenen Willen und allein aus deiner Vollmacht," }
    - { rubric: { de: "Der Priester nimmt das Brot in die linke Hand.", en: "The priest takes the bread in his left hand.", ar: "يأخذ الكاهن الخبز على يده اليسرى." } }
    - { from: 7, de: "nahmst du Brot in deine heiligen, makellosen und unbefleckten, seligen und lebenspendenden Hände." }
    - { speaker: people, from: 8, de: "Wir glauben, dass es in Wahrheit so ist. Amen." }
    - { speaker: priest, from: 9, de: "Du blicktest auf zum Himmel, zu Gott, deinem Vater und dem Gebieter aller." }
    - { rubric: { de: "Er bekreuzt das Brot dreimal.", en: "He signs the bread three times.", ar: "يرشم الخبز ثلاث مرات." } }
    - { from: 10, de: "Du danktest." }
    - { speaker: people, from: 11, de: "Amen." }
    - { speaker: priest, from: 12, de: "Du segnetest es." }
    - { speaker: people, from: 13, de: "Amen." }
    - { speaker: priest, from: 14, de: "Du heiligtest es." }
    - { speaker: people, from: 15, de: "Amen." }
    - { from: 16, de: "Wir glauben und bekennen und verherrlichen." }
    - { rubric: { de: "Er bricht das Brot an, ohne die Teile zu trennen.", en: "He breaks the bread without parting the pieces.", ar: "يقسم الخبز دون أن يفصل أجزاءه." } }
    - { speaker: priest, from: 17, de: "Du brachst es, gabst es den Deinen, den geehrten, heiligen Jüngern und heiligen Aposteln, und sprachst:" }
    - { from: 18, de: "„Nehmt, esst alle davon." }
    - { from: 19, de: "Denn dies ist mein Leib, der für euch und für viele gebrochen und hingegeben wird zur Vergebung der Sünden. Tut dies zu meinem Gedächtnis.“" }
    - { speaker: people, from: 20, de: "So ist es in Wahrheit. Amen." }
    - { rubric: { de: "Der Priester berührt den Rand des Kelches und bekreuzt ihn dann dreimal.", en: "The priest touches the rim of the chalice, then signs it three times.", ar: "يلمس الكاهن حافة الكأس ثم يرشمها ثلاث مرات." } }
    - { speaker: priest, from: 21, de: "Ebenso nahmst du, nachdem sie gegessen hatten, auch einen Kelch und mischtest ihn aus der Frucht des Weinstocks und Wasser." }
    - { from: 22, de: "Du danktest." }
    - { speaker: people, from: 23, de: "Amen." }
    - { speaker: priest, from: 24, de: "Du segnetest ihn." }
    - { speaker: people, from: 25, de: "Amen." }
    - { speaker: priest, from: 26, de: "Du heiligtest ihn." }
    - { speaker: people, from: 27, de: "Amen." }
    - { from: 28, de: "Und wiederum glauben und bekennen und verherrlichen wir." }
    - { speaker: priest, from: 29, de: "Du kostetest, gabst auch ihn den Deinen, den geehrten, heiligen Jüngern und heiligen Aposteln, und sprachst:" }
    - { rubric: { de: "Er neigt den Kelch in Kreuzesform.", en: "He tilts the chalice in the form of a cross.", ar: "يميل الكأس على شكل صليب." } }
    - { from: 30, de: "„Nehmt, trinkt alle daraus." }
    - { from: 31, de: "Denn dies ist mein Blut des neuen Bundes, das für euch und für viele vergossen und hingegeben wird zur Vergebung der Sünden. Tut dies zu meinem Gedächtnis.“" }
    - { speaker: people, from: 32, de: "Auch dies ist in Wahrheit so. Amen." }
    - { speaker: priest, from: 33, de: "„Denn sooft ihr von diesem Brot esst und aus diesem Kelch trinkt, verkündet ihr meinen Tod, bekennt ihr meine Auferstehung und gedenkt ihr meiner, bis ich komme.“" }
    - include: euchologion/shared/amen-amen-amen

euchologion/gregory/epiclesis:
  title: { de: "Die Anrufung des Heiligen Geistes", ar: "حلول الروح القدس", en: "The invocation of the Holy Spirit" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/Epiclesis"
  rows:
    - { speaker: priest, from: 1, de: "So gedenken wir nun, o unser Gebieter, deiner Herabkunft auf die Erde, deines lebenspendenden Todes und deiner dreitägigen Grabesruhe," }
    - { from: 2, de: "deiner Auferstehung von den Toten, deiner Auffahrt in die Himmel, deines Sitzens zur Rechten deines Vaters" }
    - { from: 3, de: "und deiner zweiten Ankunft aus den Himmeln, die furchtbar ist und voller Herrlichkeit," }
    - { from: 4, de: "und bringen dir deine Gaben dar von dem, was dein ist, in allem, für alles und bei allem." }
    - { speaker: deacon, from: 5, de: "Betet das Lamm an, das Wort Gottes." }
    - { rubric: { de: "Alle werfen sich nieder.", en: "All bow to the ground.", ar: "يسجد الجميع." } }
    - { speaker: people, from: 6, de: "Wir loben dich, wir preisen dich, wir dienen dir, wir beten dich an." }
    - { lacking: { de: "Das stille Gebet der Gregoriusliturgie um die Herabkunft des Heiligen Geistes", en: "St Gregory's silent prayer for the descent of the Holy Spirit", ar: "سر حلول الروح القدس في القداس الغريغوري" } }
    - { speaker: deacon, from: 7, de: "Lasst uns aufmerken. Amen." }
    - { rubric: { de: "Der Priester bekreuzt das Brot dreimal und ruft:", en: "The priest signs the bread three times and calls out:", ar: "يرشم الكاهن الخبز ثلاث مرات ويرفع صوته:" } }
    - { speaker: priest, from: 8, de: "Und dieses Brot mache er zu deinem heiligen Leib." }
    - { speaker: people, from: 9, de: "Ich glaube. Amen." }
    - { rubric: { de: "Er bekreuzt den Kelch dreimal und ruft:", en: "He signs the chalice three times and calls out:", ar: "يرشم الكأس ثلاث مرات ويرفع صوته:" } }
    # This anaphora speaks to the Son; the source has St Basil's "His covenant" here.
    - { speaker: priest, from: 10, de: "Und auch diesen Kelch zum kostbaren Blut deines neuen Bundes,", fix: { cop: { "ⲛ̀ⲧⲁϥ": "ⲛ̀ⲧⲁⲕ" }, ar: { "الذي له": "الذي لك" } } }
    - { speaker: people, from: 11, de: "Und wiederum glaube ich. Amen." }
    - { speaker: priest, from: 12, de: "unser Herr, Gott und Erlöser Jesus Christus. Es wird gegeben zur Vergebung der Sünden", note: "Here Christ is addressed; in St Basil He is spoken of." }
    - { from: 13, de: "und zum ewigen Leben für die, die davon empfangen." }
    - { speaker: people, from: 14, de: "Herr, erbarme dich. (dreimal)" }
