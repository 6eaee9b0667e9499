psalmody/psalies/ascension-adam:
  title: { de: "Adam-Psali zur Himmelfahrt", ar: "إبصالية آدام لعيد الصعود", en: "Adam Psali for the Ascension" }
  source: 7tunes:Theotokias/Psalis/AscensionAdam
  rows:
    - { speaker: people, from: 1, de: "Singt schön mit Lobpreisungen Jesus Christus, dem die Vollmacht gehört." }
    - { from: 2, de: "Alle loben den Unfassbaren, unseren Erlöser Jesus, den Unsichtbaren." }
    - { from: 3, de: "Denn wahrlich, an einem Tag wie diesem ist der König der Herrlichkeit in den Himmel aufgefahren." }
    - { from: 4, de: "Denn David sprach mit dem Schall der Posaune: „Singt Christus mit Lobgesängen.“" }
    - { from: 5, de: "Über die Geheimnisse, die er vollbracht hatte, redete der König der Zeiten mit ihnen." }
    - { from: 6, de: "Vieles redete der Einziggeborene nach der Auferstehung mit seinen Aposteln und sprach:" }
    - { from: 7, de: "„Seht, habt ihr etwas zu essen?“ Da gaben sie es ihm, und er nahm und aß." }
    - { from: 8, de: "Sie kamen zusammen und gaben ihm einen gebratenen Fisch und eine Honigwabe; er nahm es und aß." }
    - { from: 9, de: "Jesus segnete in seiner Vollmacht seine Apostel; eine Wolke nahm ihn auf, und er fuhr auf in den Himmel." }
    - { from: 10, de: "Jesus, der wahre Herr, der König des Himmels, das wahre Licht, ist in den Himmel aufgefahren." }
    - { from: 11, de: "Lukas hat es im Evangelium gesagt, und Matthäus hat es gesagt und auch Markus:" }
    - { from: 12, de: "„Niemand ist in den Himmel hinaufgestiegen außer dem, der vom Himmel herabgekommen ist," }
    - { from: 13, de: "dem Menschensohn, der im Himmel ist“, Jesus, dem Lenker; so hat Johannes es bezeugt." }
    - { from: 14, de: "Gepriesen bist du in Wahrheit, o unser Gebieter Christus, erhaben auf dem Thron deiner Herrlichkeit." }
    - { from: 15, de: "Und er lehrte seine Apostel bis zu dem Tag, an dem er ihnen seine Weisung gab." }
    - { from: 16, de: "Christus, unser König, erschien ihnen nach seiner Auferstehung und aß mit ihnen." }
    - { from: 17, de: "Freut euch, ihr Gläubigen, am Fest des Einziggeborenen, der die Himmel und ihre Mächte geschaffen hat." }
    - { from: 18, de: "Preist den Menschenliebenden, den König der Zeiten; er hat den Menschen nach seinem Bild geschaffen." }
    - { from: 19, de: "Wir flehen dich an mit aufrichtigem Herzen und senden dir geistliche Lobgesänge." }
    - { from: 20, de: "Sohn Gottes, bewahre uns vor Hungersnot und Tod, vor Erdbeben und Verfolgungen." }
    - { from: 21, de: "Dies ist der Tag, den der Herr gemacht hat; lasst uns an ihm jubeln und uns freuen." }
    - { from: 22, de: "Gegrüßt sei die Auferstehung, o Jerusalem und Zion, der Berg der Himmelfahrt und der Berg der Schädelstätte." }
    - { from: 23, de: "Erlöser der Welt, bei deiner Ankunft rette dein Volk und segne dein Erbe." }
    - { from: 24, de: "O unser Herr Jesus, sei deinem Volk barmherzig; bewahre sie in Wahrheit im Paradies." }

psalmody/psalies/ascension-feast-watos:
  title: { de: "Watos-Psali zum Fest der Himmelfahrt", ar: "إبصالية واطس لعيد الصعود", en: "Watos Psali for the Feast of the Ascension" }
  source: 7tunes:Theotokias/Psalis/AscensionFeastWatos
  rows:
    - { speaker: people, from: 1, de: "Ich will dich loben, o Herr, in Erbarmen, Frieden und Wahrheit, denn du bist der Erlöser und der wahre Richter." }
    - { from: 2, de: "Alle Augen meines Verstandes reden von deinen Wundern, denn du hast Erlösung gewirkt und deine Werke offenbart." }
    - { from: 3, de: "Alle Geschlechter der Menschen loben deine Auferstehung und deine Auffahrt in die Himmel und glauben ohne Zweifel." }
    - { from: 4, de: "David, der König Jerusalems, sprach vor langer Zeit: „Er stieg auf die Cherubim und flog auf den Winden.“" }
    - { from: 5, de: "Jauchzt dem Herrn, ihr Fürstentümer und Gewalten, ihr Throne, Herrschaften und Mächte, mit einem Halleluja." }
    - { from: 6, de: "Ja, wahrhaftig, in Wahrheit ist er in die Himmel aufgefahren; er führte Gefangene mit sich und gab den Menschen Gaben." }
    - { from: 7, de: "Mit Lust preisen wir dich mit den unsichtbaren Ordnungen und beten dich an mit den sichtbaren." }
    - { from: 8, de: "Jubelt Gott zu mit Stimmen der Wahrheit und des Erbarmens, denn er ist aufgefahren zum Himmel des Himmels, gegen Osten." }
    - { from: 9, de: "Johannes, der Theologe, sprach in seinem Evangelium: „Ich sah den König Christus; er fuhr auf in den Himmel.“" }
    - { from: 10, de: "Und auch unser Vater Petrus tat uns mit seinem Mund kund: „Er ist in den Himmel aufgefahren, und die Engel beteten ihn an.“" }
    - { from: 11, de: "Lukas, der wahre Arzt, schrieb in der Apostelgeschichte: „Dieser ist in Wahrheit Jesus; er ist aufgefahren zu seinem Rang.“" }
    - { from: 12, de: "Markus, der Gottesschauer, zeigte uns dieses Bild: „Er ist wahrhaft aufgefahren und hat sich zur Rechten seines Vaters gesetzt.“" }
    - { from: 13, de: "Alle Mächte der Himmel warfen sich nieder und beteten ihn an; die Himmlischen und die Irdischen lobten ihn mit Lobpreisungen." }
    - { from: 14, de: "Gepriesen bist du, o König, gerecht in deiner Schöpfung, dem die Macht und der Sieg gehören, du Richter im Gericht." }
    - { from: 15, de: "Ehre sei dir mit Danksagung, o wahrer Gott, denn du hast deine Gnade auf deine Apostel gesandt." }
    - { from: 16, de: "Der Geist, der Tröster, kam wie Zungen von Feuer im Obergemach auf Zion und erfüllte sie mit seiner Kraft.", fix: { ar: { "ألسنه": "ألسنة" } } }
    - { from: 17, de: "Sie kannten alle Namen, die Stämme und die Sprachen, und redeten das Verborgene durch die Kraft der Dreifaltigkeit." }
    - { from: 18, de: "Hört das Wort Joels, des ehrwürdigen Propheten des Hauses Israel, über diesen gesegneten Tag:" }
    - { from: 19, de: "„Am Ende der Tage will ich meinen Geist ausgießen über alles Fleisch, das ich geschaffen habe, und Wunder offenbaren.“" }
    - { from: 20, de: "Alle preisenden Lobgesänge senden wir gemeinsam zu dir, nach dem Wort des Gottesträgers David, des heiligen Propheten:" }
    - { from: 21, de: "„Der du auf den Cherubim thronst, erscheine vor Ephraim, Manasse und Benjamin; erwecke deine Kraft und komm, uns zu retten.“" }
    - { from: 22, de: "Heilig, heilig, heilig bist du, o himmlischer König, mit deinem Heiligen Geist, dem Schatz der Güter." }
    - { from: 23, de: "Erlöser aller und Spender des Lebens, komm und wohne in uns, Sohn des lebendigen Gottes." }
    - { from: 24, de: "Hab Geduld, o einziggeborener Gott, mit deinem Knecht, der gegen dich gesündigt hat; schenke ihm die Erlösung." }

psalmody/psalies/ascension-watos:
  title: { de: "Watos-Psali für die Tage nach der Himmelfahrt", ar: "إبصالية واطس للأيام من الصعود إلى العنصرة", en: "Watos Psali for the days after the Ascension" }
  source: 7tunes:Theotokias/Psalis/AscensionWatos
  rows:
    - { speaker: people, from: 1, de: "Die Welt wurde voll Freude, die Himmel wurden voll Jubel; mit Macht wurde der Name Immanuels verherrlicht." }
    - { from: 2, de: "Ihr alle, lobt und verherrlicht ihn, erhebt ihn über alles, denn der Unfassbare ist aufgefahren an den Ort, von dem er gekommen war." }
    - { from: 3, de: "Denn die Himmel und die Erde singen miteinander Lob, weil die Irdischen über alle Geschöpfe erhoben wurden." }
    - { from: 4, de: "Wahr ist alles, was im Gesetz des Mose und in den Psalmen über ihn geschrieben steht, damit die Worte der Propheten sich erfüllen." }
    - { from: 5, de: "Ohne aufzuhören, Gott zu sein, kam er und wurde Menschensohn. Doch er ist Gott, der Menschenliebende, der zu unserer Erlösung gekommen ist." }
    - { from: 6, de: "Vieles sprach Adonai, Jesus Christus, der Ewige, zu ihnen: „Habt ihr hier etwas zu essen?“" }
    - { from: 7, de: "Siehe, die Apostel gaben ihm einen gebratenen Fisch und eine Honigwabe, und er nahm es und aß vor ihnen." }
    - { from: 8, de: "Dein ist die Macht und die Ehre, o Jesus, ewiges Wort. Zu ihm lasst uns rufen: „Ehre sei dir, guter Menschenliebender.“" }
    - { from: 9, de: "Siehe, dies hat der gesagt, der in den Höhen wohnt, der Heilige der Heiligen, unser König, dessen Name ist: der erhabene Herr." }
    - { from: 10, de: "Wie David in seiner Weissagung gesprochen hat: „Jesus ist zur Höhe aufgefahren und hat Gefangene mit sich geführt“," }
    - { from: 11, de: "und weiter: „Er gab den Menschen Gaben. Ihr Reiche der Erde alle, lobt Gott und singt ihm“, denn er hat Adam, den ersten Menschen, erlöst." }
    - { from: 12, de: "Nach vierzig Tagen zeigte er sich ihnen, redete vom Reich Gottes und aß mit ihnen," }
    - { from: 13, de: "mit denen, die Jesus erwählt hatte, als er in den Himmel auffuhr; und er lehrte sie bis zu dem Tag, an dem er ihnen gebot, unter allen Völkern zu verkünden." }
    - { from: 14, de: "Vor allem gebot der König der Mächte seinen Aposteln, nicht von Jerusalem zu weichen, sondern treu auf die Verheißung des Vaters zu warten." }
    - { from: 15, de: "Und sie zogen durch die Welt und verkündeten das Evangelium; sie lobten, riefen und sprachen: „Christus ist in den Himmel aufgefahren.“" }
    - { from: 16, de: "So sprach der Herr zu meinem Herrn: „Setze dich zu meiner Rechten, bis ich deine Feinde bald ganz unter deine Füße lege.“" }
    - { from: 17, de: "Offen sagen wir: Dieser ist unser Gott, und keinen anderen nehmen wir neben ihm an; denn er ist unser Erlöser, und es gibt keinen außer ihm." }
    - { from: 18, de: "Hört dies zuerst und erkennt: Der Herr ist auf der Erde erschienen und wandelte als Gefährte mit den Menschen, ohne aufzuhören, Gott zu sein." }
    - { from: 19, de: "Wir Gläubigen glauben an deine Auffahrt in die Himmel und an dein herrliches Sitzen zur Rechten des Vaters, o Jesus, der du Wunder tust." }
    - { from: 20, de: "Sohn Gottes, bewahre uns vor den Schlingen der Dämonen; nimm deinen Zorn von uns, o König der Zeiten." }
    - { from: 21, de: "Der du in den Himmeln thronst, gedenke unser in deinem Erbarmen und vergib unsere Sünden, die wir von Anfang an begangen haben." }
    - { from: 22, de: "Eilt, ihr Gläubigen, dass wir den Einziggeborenen anbeten am wahren Tag: Das ist das Fest der Himmelfahrt." }
    - { from: 23, de: "Jesus, der Erlöser der Welt, ist von den Toten auferstanden, in den Himmel aufgefahren und hat sich zur Rechten seines Vaters gesetzt." }
    - { from: 24, de: "O unser Herr Jesus Christus, gedenke unserer Väter, der Bischöfe, der Mönche und der Diakone und deines übrigen gläubigen Volkes." }
