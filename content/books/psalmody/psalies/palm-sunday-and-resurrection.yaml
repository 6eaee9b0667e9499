psalmody/psalies/palm-sunday-adam:
  title: { de: "Adam-Psali zum Palmsonntag", ar: "إبصالية آدام لأحد الشعانين", en: "Adam Psali for Palm Sunday" }
  source: 7tunes:Theotokias/Psalis/PalmSundayAdam
  rows:
    - { speaker: people, from: 1, de: "Stoßt heute in die Posaune und singt am Fest des Sohnes Gottes." }
    - { from: 2, de: "Löst aus euren Herzen die Arglist und die Leidenschaften, denn der barmherzige Herr hat unser Geschlecht erlöst." }
    - { from: 3, de: "Denn der den Wagen der Cherubim geschaffen hat, ritt auf einem Esel mitten durch Jerusalem." }
    - { from: 4, de: "David, der Sänger, sprach so: „Bringt dem Herrn Gaben, ihr Kinder Gottes.“" }
    - { from: 5, de: "„Aus dem Mund der Kleinen hast du dir Lob bereitet.“ Hosanna in den Höhen, o König der Herrlichkeit!", fix: { ar: { "من أفواه": "\"من أفواه" } } }
    - { from: 6, de: "Überaus groß ist deine Barmherzigkeit, und zahlreich sind deine Taten, o Christus, du Barmherziger." }
    - { from: 7, de: "Siehe, der gerechte Lazarus starb und wurde begraben; Jesus Christus, das Wort, erweckte ihn durch seine Kraft." }
    - { from: 8, de: "Dein ist die Macht und die Herrlichkeit und die Danksagung. Hosanna dem Sohn Davids bis zur Vollendung!" }
    - { from: 9, de: "Jerusalem, die Stadt unseres Erlösers Jesus, gleicht dem Himmel, der Wohnung der Gerechten." }
    - { from: 10, de: "Den Berg der Schädelstätte, den Ort, an dem du gekreuzigt wurdest, lass uns schauen, o König der Herrlichkeit," }
    - { from: 11, de: "dazu die Stätte der Auferstehung unseres Erlösers Christus, das Land am Jordan und den Taufort des Johannes," }
    - { from: 12, de: "vor allem aber das Grab voller Gnade. An jenem Ort vergib uns unsere Verfehlungen." }
    - { from: 13, de: "Wer unter den Göttern ist Immanuel gleich? Hosanna unserem Gott, dem König Israels!" }
    - { from: 14, de: "Gepriesen bist du, o Christus, einziggeborener Sohn. Hosanna, o Gott, in den Höhen!" }
    - { from: 15, de: "Groß ist das Fest des Gepriesenen, des Herrn Adonai. Heiliger Gott!" }
    - { from: 16, de: "Das unfassbare Licht ist in der Welt erschienen. Lasst uns ihn loben: Heiliger Starker!" }
    - { from: 17, de: "Freut euch, ihr Gläubigen, am Fest Jesu Christi und singt schön: Heiliger Unsterblicher!" }
    - { from: 18, de: "Preist den Herrn, unseren Gott, denn gut ist ein Psalm, am großen Tag des Gepriesenen." }
    - { from: 19, de: "Wir loben Christus, den König, mit den Ordnungen der Höhe. O Sohn Gottes, Hosanna in den Höhen!" }
    - { from: 20, de: "Siehe, die kleinen Kinder loben Immanuel und sprechen: „Das Hosanna gebührt dem König Israels.“" }
    - { from: 21, de: "Barmherziger Gott, erbarme dich unser, o Guter, um deiner Mutter willen, der Braut, der Jungfrau Maria." }
    - { from: 22, de: "Sei gegrüßt, Schädelstätte; sei gegrüßt, Stadt des Herrn; sei gegrüßt auch du, o Grab, und du, Stätte der Auferstehung." }
    - { from: 23, de: "Den Seelen gib Ruhe im Paradies, und gib uns Anteil mit ihnen, o Christus." }
    - { from: 24, de: "O unser Gebieter, gedenke meiner in deinem Reich, vergib mir meine Sünden und erbarme dich deines Volkes." }

psalmody/psalies/palm-sunday-watos:
  title: { de: "Watos-Psali zum Palmsonntag", ar: "إبصالية واطس لأحد الشعانين", en: "Watos Psali for Palm Sunday" }
  source: 7tunes:Theotokias/Psalis/PalmSundayWatos
  rows:
    - { speaker: people, from: 1, de: "Blast am Neumond mit dem Schall der Posaune, am Tag eures Festes, denn es ist ein Gebot Gottes." }
    - { from: 2, de: "Löst aus euren Herzen die Gedanken der Bosheit, den Neid und den Unverstand, jede Arglist und Verschlagenheit." }
    - { from: 3, de: "Ihr Geschlechter der Gläubigen alle, kommt, feiert wie die Engel mit Psalmen, Lobgesängen und geistlichen Liedern," }
    - { from: 4, de: "und sprecht mit David: „Gepriesen sei, der da kommt im Namen des guten Herrn, von nun an bis ans Ende der Zeiten.“" }
    - { from: 5, de: "Die Fluren sollen sich freuen und alles, was auf ihnen ist, über das Kommen Christi, unseres Gottes, nach dem Wort der Propheten." }
    - { from: 6, de: "Sacharja, der Reine, spricht im Heiligen Geist so: „Freue dich, Tochter Zion!" }
    - { from: 7, de: "Siehe, dein König kommt mit Herrlichkeit und Ehre und schönen Lobgesängen, und er reitet auf einem Esel.“" }
    - { from: 8, de: "Der gottesfürchtige Jesaja sprach in einer Schau mit gewandter, beredter Zunge: „Sagt den Städten Judas:" }
    - { from: 9, de: "Siehe, euer Herr, der Mächtige, kommt wie ein Hirte, um seine Herde zu weiden, und er wird sie trösten.“" }
    - { from: 10, de: "Und wiederum sprach unser Vater Jakob: „Es wird in Juda nicht an einem Herrscher fehlen, bis der kommt, dem die Macht gehört und dem die Sprachen gehören." }
    - { from: 11, de: "Alle Völker und Stämme werden auf ihn harren, und er wird mit Freude sein Füllen an den Weinstock binden.“" }
    - { from: 12, de: "Lasst uns alle mit Jeremia, dem trefflichen Propheten, so sprechen: „Dieser ist unser Gott; keinen anderen achten wir neben ihm für erwählt." }
    - { from: 13, de: "Er hat jeden Weg der Erkenntnis gefunden und sie Jakob gegeben in Geradheit und Israel, wie es sich gebührt." }
    - { from: 14, de: "Danach erschien er unversehens auf der Erde und wandelte als Gefährte hier mit den irdischen Menschen.“" }
    - { from: 15, de: "Ein Wunder voller Herrlichkeit: Der auf den Cherubim thront, zog an einem Tag wie diesem in Jerusalem ein." }
    - { from: 16, de: "Den König, den Schöpfer, den Unsichtbaren sieht man auf einem Esel reiten, und die Kinder gehen vor ihm her." }
    - { from: 17, de: "Laut singen sie mit herrlichen Stimmen und rühmen im Chor seine Größe, ohne zu verstummen." }
    - { from: 18, de: "Sie loben ihn mit wachem Sinn und sprechen: „Dieser ist Immanuel. Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 19, de: "Da erfüllte er das Wort Davids, des Geistträgers: „Aus dem Mund kleiner Kinder hast du dir Lob bereitet.“", fix: { ar: { "حينذ": "حينئذ" } } }
    - { from: 20, de: "Darum nahmen die Hebräer Palmzweige und Ölzweige und breiteten sie mit ihren Kleidern vor ihm auf den Weg," }
    - { from: 21, de: "auf dem er einherzog, und sprachen: „Dieser ist in Wahrheit der Erhoffte, die Sonne der Gerechtigkeit.“" }
    - { from: 22, de: "Heilig, heilig, ja heilig bist du! Wir Gläubigen loben dich mit den Kindern vieltausendmal und beten deine Gottheit an," }
    - { from: 23, de: "Erlöser der Welt, geliebter Sohn Gottes; wir rufen und sprechen: „Hosanna, Sohn Davids!“" }
    - { from: 24, de: "Hosanna in den Höhen! Schenke uns Gnade und Erbarmen am Tag des Gerichts; erbarme dich unser nach deinem großen Erbarmen." }

psalmody/psalies/resurrection-adam:
  title: { de: "Adam-Psali zur Auferstehung", ar: "إبصالية آدام لعيد القيامة", en: "Adam Psali for the Resurrection" }
  source: 7tunes:Theotokias/Psalis/ResurrectionFeastAdamPsali
  rows:
    - { speaker: people, from: 1, de: "Singt heute mit freudiger Stimme, denn der König der Herrlichkeit, Jesus Christus, ist auferstanden." }
    - { from: 2, de: "Alle loben ihn mit nie verstummender Stimme, denn Gott, das Wort, Jesus Christus, ist auferstanden." }
    - { from: 3, de: "Denn er ist unser Gott; kommt, lasst uns ihn anbeten, das Lamm Gottes. Jesus Christus ist auferstanden." }
    - { from: 4, de: "Der Gebieter starb im Fleisch und wurde begraben, und am dritten Tag ist Jesus Christus auferstanden.", fix: { cop: { "ⲥⲁⲣϣ": "ⲥⲁⲣⲝ" } } }
    - { from: 5, de: "Immanuel, das Wort, lasst uns loben mit den Engeln. Jesus Christus ist auferstanden." }
    - { from: 6, de: "Alle sieben Ordnungen beten ihn an und rufen allezeit: Jesus Christus ist auferstanden." }
    - { from: 7, de: "Siehe, unser Vater Adam freute sich und frohlockte mit unserem Vater Abraham. Jesus Christus ist auferstanden." }
    - { from: 8, de: "Jubelt heute, ihr Propheten, denn der Unfassbare, unser Gott, der Gebieter, Jesus Christus, ist auferstanden." }
    - { from: 9, de: "Siehe, die Apostel sahen es und freuten sich und verkündeten in der Welt: Jesus Christus ist auferstanden." }
    - { from: 10, de: "Und auch den Salbenträgerinnen erschien der Engel und sprach: „Er ist nicht hier.“ Jesus Christus ist auferstanden." }
    - { from: 11, de: "Frohlocke, o Jungfrau Maria, Mutter der Freude, denn dein Sohn Jesus Christus ist wahrhaft auferstanden." }
    - { from: 12, de: "Lasst uns heute jubeln und uns freuen, denn der König der Könige, Jesus Christus, ist auferstanden." }
    - { from: 13, de: "Auch Lukas, der Weise, und Johannes, sein Geliebter, haben es trefflich verkündet: Jesus Christus ist auferstanden." }
    - { from: 14, de: "Gepriesen bist du, o Christus, du unerforschliches Licht. Kommt, lasst uns ihn loben. Jesus Christus ist auferstanden.", fix: { cop: { "Ϣⲙⲁⲣⲱⲟⲩⲧ": "Ⲝ̀ⲙⲁⲣⲱⲟⲩⲧ" } } }
    - { from: 15, de: "Und er hat sein Volk mit seinem Arm vom Teufel erlöst. Jesus Christus ist auferstanden." }
    - { from: 16, de: "Lasst uns das wahre Lamm loben, unseren wahren Gott. Jesus Christus ist auferstanden." }
    - { from: 17, de: "Behüte uns, o unser Gott, vor der Arglist, unser Gebieter, Sohn Gottes. Jesus Christus ist auferstanden." }
    - { from: 18, de: "Zion und Jerusalem sollen sich heute freuen mit dem Land Naftali. Jesus Christus ist auferstanden." }
    - { from: 19, de: "Wir loben und preisen ihn, wir dienen ihm und beten ihn an. Jesus Christus ist auferstanden." }
    - { from: 20, de: "Der Sohn Gottes, unser König, starb und wurde begraben, und nach drei Tagen ist Jesus Christus auferstanden." }
    - { from: 21, de: "Dies ist der Tag, den der Herr gemacht hat; lasst uns heute jubeln. Jesus Christus ist auferstanden." }
    - { from: 22, de: "Gegrüßt seien die Auferstehung und das Grab und das Blut, das der Einziggeborene vergossen hat. Jesus Christus ist auferstanden." }
    - { from: 23, de: "Den Seelen gib Ruhe in der Wohnung der Freude um deiner Mutter, der Königin, willen. Jesus Christus ist auferstanden." }
    - { from: 24, de: "O du, der gelitten und den Tod vernichtet hat, erbarme dich unser, o ewiger König. Jesus Christus ist auferstanden." }

psalmody/psalies/resurrection-watos:
  title: { de: "Watos-Psali zur Auferstehung", ar: "إبصالية واطس لعيد القيامة", en: "Watos Psali for the Resurrection" }
  source: 7tunes:Theotokias/Psalis/ResurrectionWatos
  rows:
    - { speaker: people, from: 1, de: "Wahrlich, wir, das orthodoxe Volk, glauben: Der König der Zeiten, Christus, ist von den Toten auferstanden." }
    - { from: 2, de: "Freude und Jubel hat Gott uns geschenkt, denn unser König Immanuel, Christus, ist von den Toten auferstanden." }
    - { from: 3, de: "Allen Geschlechtern der Menschen sind alle Wege geebnet, denn das menschenliebende Wort, Christus, ist von den Toten auferstanden." }
    - { from: 4, de: "David, der König Israels, sprach im Psalter: „Gott hat sich erhoben unter Jubel.“ Christus ist von den Toten auferstanden." }
    - { from: 5, de: "Um der heiligen Auferstehung willen lobt, jubelt und singt; verkündet es gemeinsam unter den Völkern: Christus ist von den Toten auferstanden." }
    - { from: 6, de: "Sieben Ordnungen der Engel loben ihn auf geistliche Weise für die Rettung der Welt. Christus ist von den Toten auferstanden." }
    - { from: 7, de: "Gott ist er, der Sohn Gottes; wir loben ihn mit Musik, denn er hat unser Geschlecht erlöst. Christus ist von den Toten auferstanden." }
    - { from: 8, de: "Juble, o Geschlecht Adams, in geistlicher Freude, denn der Schöpfer Adams, Christus, ist von den Toten auferstanden." }
    - { from: 9, de: "Siehe, die ganze Schöpfung freut sich gemeinsam über dieses Geheimnis, denn der Sohn des Heiligen, Christus, ist von den Toten auferstanden." }
    - { from: 10, de: "Den Herrn Jesus Christus, den Sohn Gottes, das Wort, loben wir und sprechen: Christus ist von den Toten auferstanden." }
    - { from: 11, de: "Dann legte man ihn ins Grab, nach den Worten der Propheten. Am dritten Tag ist Christus von den Toten auferstanden." }
    - { from: 12, de: "Lasst uns, ihr Völker, das Evangelium verstehen, das gesagt hat: Der Unsterbliche, Christus, ist von den Toten auferstanden." }
    - { from: 13, de: "Alle Ordnungen der Himmel, die geistigen Wesen, staunten über deine Werke. Christus ist von den Toten auferstanden." }
    - { from: 14, de: "Überragend sind deine Werke und wunderbar deine Urteile, denn du bist der König der Himmel. Christus ist von den Toten auferstanden." }
    - { from: 15, de: "Ein Name voll Ruhm ist dein Name, Sohn Gottes, Menschenliebender. Wir glauben ohne Anstoß: Christus ist von den Toten auferstanden." }
    - { from: 16, de: "Der Eine aus der Dreifaltigkeit, das ewige Wort, in Wahrheit der Sohn Gottes, Christus, ist von den Toten auferstanden." }
    - { from: 17, de: "Unser Mund ist voll Freude und unermesslicher Wonne, denn der Arzt der Kranken, Christus, ist von den Toten auferstanden." }
    - { from: 18, de: "Hört mich, o meine Geliebten, die ihr das Gebot empfangen habt, über die Auferstehung des Sohnes Gottes: Christus ist von den Toten auferstanden." }
    - { from: 19, de: "Wir glauben ohne Zweifel an dieses geheimnisvolle Werk: Der einziggeborene Sohn, Christus, ist von den Toten auferstanden." }
    - { from: 20, de: "Siehe, auch alle Propheten haben es geweissagt: Der König aller Könige, Christus, ist von den Toten auferstanden." }
    - { from: 21, de: "Der Gott der Propheten, der Redlichen und der Gerechten, er ist der Gebieter. Christus ist von den Toten auferstanden." }
    - { from: 22, de: "Heilig bist du, o Herr, ja heilig, heilig jetzt und in Ewigkeit, denn du bist der Sohn des Heiligen. Christus ist von den Toten auferstanden." }
    - { from: 23, de: "Wir glauben von ganzem Herzen: Der Erlöser der ganzen Welt, unser wahrer Gott, Christus, ist von den Toten auferstanden." }
    - { from: 24, de: "O du, der vor den Ewigkeiten ist, Schöpfer der Zeiten, wir loben dich in Ewigkeit. Christus ist von den Toten auferstanden." }
