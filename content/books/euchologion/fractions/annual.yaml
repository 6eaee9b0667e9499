euchologion/fractions/short:
  title: { de: "Das kurze Brechungsgebet", ar: "القسمة الوجيزة", en: "The short fraction" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/ShortFraction"
  sources: { b: "coptish:fractions/o-god-who-granted-us" }
  rows:
    - { speaker: priest, copFrom: "1@1-13", arFrom: "b:1", de: "O Gott, du hast uns Sündern die festgesetzte Zeit des Heils geschenkt und ein geistiges, himmlisches Opfer:", fix: { cop: { "ⲛⲟⲩⲡ̀ⲣⲟ": "ⲛ̀ⲟⲩⲡ̀ⲣⲟ" }, ar: { "بميجال": "بميقات" } } }
    - { copFrom: "1@14-", arFrom: "b:2", de: "den göttlichen Leib und das kostbare Blut deines Christus.", fix: { ar: { "لمسيجك": "لمسيحك" } } }
    - { copFrom: "2@10-", arFrom: "b:3", de: "Er ist uns zur Reinigung geworden, zum Heil, zur Gnadengabe und zur Vergebung der Sünden,", fix: { cop: { "ⲛⲉⲛⲟⲃⲓ": "ⲛⲓⲛⲟⲃⲓ" }, ar: { "وغفران": "وغفرانا" } } }
    - { copFrom: 3, arFrom: "b:4", de: "damit wir in Dankbarkeit zu dir rufen, heiliger Vater in den Himmeln, und sprechen:", fix: { cop: { "ⲛ̀ⲧⲉⲱϣ": "ⲛ̀ⲧⲉⲛⲱϣ" }, ar: { "نصزخ": "نصرخ" } } }

euchologion/fractions/begetter-of-light:
  title: { de: "An den Vater: O Gott, Ursprung des Lichts", ar: "قسمة للآب: اللهم والد النور", en: "To the Father: O God, source of the light" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardOGodBegetterOfLight"
  rows:
    - { speaker: priest, from: 1, de: "O Gott, Ursprung des Lichts, Urheber des Lebens, Spender der Erkenntnis,", fix: { ar: { "النور،ِ": "النورِ،" } } }
    - { from: 2, de: "Schöpfer der Gnade, Wohltäter unserer Seelen, Schatz der Weisheit," }
    - { from: 3, de: "Lehrer der Reinheit, Gründer der Zeiten, der du die reinen Gebete annimmst:" }
    - { from: 4, de: "Denen, die von ganzem Herzen auf dich vertrauen, gibst du, was die Engel zu schauen begehren." }
    - { from: 5, de: "Du hast uns aus dem Abgrund zum Licht emporgeführt." }
    - { from: 6, de: "Du hast uns Leben aus dem Tod gegeben." }
    - { from: 7, de: "Du hast uns Freiheit aus der Knechtschaft geschenkt." }
    - { from: 8, de: "Du hast die Finsternis des Irrtums, die in uns war, licht gemacht durch die Ankunft deines einziggeborenen Sohnes im Fleisch.", fix: { cop: { "Ϭⲏⲣⲓ": "Ϣⲏⲣⲓ" } } }
    - { from: 9, de: "Erleuchte auch jetzt, o unser Gebieter, die Augen unserer Herzen, und reinige uns ganz und gar an Seele, Leib und Geist," }
    - { from: 10, de: "damit wir mit reinem Herzen und geläuterten Lippen es wagen, zu dir zu beten, o Gott, heiliger Vater in den Himmeln, und zu sprechen:", fix: { ar: { "يااللهُ": "يا اللهُ" } } }
    - { from: 11, de: "Vater unser …" }

euchologion/fractions/word-of-the-father:
  title: { de: "An den Sohn: Du bist das Wort des Vaters", ar: "قسمة للابن: أنت هو كلمة الآب", en: "To the Son: You are the Word of the Father" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardYouAreTheLoghos"
  rows:
    - { speaker: priest, from: 1, de: "Denn du bist das Wort des Vaters, Gott vor den Zeiten, der große Hohepriester," }
    - { from: 2, de: "der Fleisch angenommen hat und Mensch geworden ist für das Heil des Menschengeschlechts" }
    - { from: 3, de: "und sich aus allen Völkern ein auserwähltes Geschlecht berufen hat, ein Königreich, eine Priesterschaft, einen heiligen Stamm und ein gerechtfertigtes Volk." }
    - { from: 4, de: "Darum bitten und flehen wir deine Güte an, o Menschenliebender:" }
    - { copFrom: 5, arFrom: 5-6, de: "Dieses Opfer werde uns nicht zur Anklage unserer Sünden und nicht zur Schande für unsere Vergehen, denn wir haben es dir um unserer Schwachheit willen dargebracht." }
    - { copFrom: 6, arFrom: 7, de: "Sondern wie diese Gaben in allem rein sind," }
    - { copFrom: 7, arFrom: 8, de: "da du sie gnädig mit aller Heiligkeit erfüllt hast durch die Herabkunft deines Heiligen Geistes auf sie," }
    - { copFrom: 8, arFrom: 9, de: "so reinige gnädig auch uns Sünder: unsere Seelen, unsere Leiber, unseren Geist und unser Gewissen," }
    - { copFrom: 9, arFrom: 10, de: "damit wir mit erleuchteter Seele und unbeschämtem Angesicht, mit reinem Herzen und ungeheucheltem Glauben, mit vollkommener Liebe und fester Hoffnung" }
    - { copFrom: 10-11, arFrom: 11, de: "es wagen, freimütig und ohne Furcht das heilige Gebet zu sprechen, das du den Deinen, den heiligen Jüngern und heiligen Aposteln, übergeben hast, als du sagtest: „Wenn ihr betet, bittet so und sprecht: Vater unser …“", fix: { ar: { "وقولوا:": "وقولوا: أبانا…“" } } }

euchologion/fractions/lamb-of-god:
  title: { de: "An den Sohn: O Lamm Gottes", ar: "قسمة للابن: يا حمل الله", en: "To the Son: O Lamb of God" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardOLambOfGod"
  rows:
    - { speaker: priest, from: 1, de: "O Lamm Gottes, durch deine Leiden hast du die Sünden der Welt getragen: Tilge in deiner Barmherzigkeit unsere Vergehen." }
    - { from: 2, de: "O Einziggeborener Gottes, durch dein Blut hast du den Erdkreis von seinen Befleckungen gereinigt: Reinige in deinem Erbarmen unsere Seelen von ihren Befleckungen." }
    - { from: 3, de: "O Christus Gottes, durch deinen Tod hast du den Tod getötet, der alle getötet hatte: Erwecke durch deine Kraft unsere erstorbenen Seelen." }
    - { from: 4, de: "Du nimmst die Opfergaben an und hast dich selbst anstelle der Sünder hingegeben: Nimm von uns Sündern unsere Buße an." }
    - { from: 5, de: "Denn ohne ein Recht darauf sind wir vor dein Angesicht getreten und klopfen an die Tür deiner Barmherzigkeit. Schenke uns, o du an Erbarmen Reicher, Heilung aus den Schätzen deiner Arzneien." }
    - { from: 6, de: "Heile, o Barmherziger, unsere elenden Seelen mit den Salben deiner lebenspendenden Geheimnisse." }
    - { from: 7, de: "Reinige unsere Leiber, wasche uns rein von unseren Vergehen, und mache uns würdig, dass dein Heiliger Geist auf unsere Seelen herabkomme." }
    - { from: 8, de: "Erleuchte unseren Verstand, dass wir deinen Ruhm schauen. Reinige unsere Gedanken, und verbinde uns mit deiner Herrlichkeit." }
    - { from: 9, de: "Deine Liebe hat dich zu unserer Niedrigkeit herabgeführt; deine Gnade führe uns zu deiner Höhe empor." }
    - { from: 10, de: "Deine Barmherzigkeit hat dich gedrängt: Du hast unser Fleisch angenommen und offen sehen lassen, was an dir verborgen war." }
    - { from: 11, de: "Offenbare in den Seelen deiner Knechte die Herrlichkeit deiner lebenspendenden Geheimnisse." }
    - { from: 12, de: "Wenn wir das Opfer auf dem Altar darbringen, schwinde durch deine Gnade die Sünde aus unseren Gliedern.", fix: { cop: { "Ⲑⲉⲛ": "Ϧⲉⲛ" } } }
    - { from: 13, de: "Wenn deine Herrlichkeit auf deine Geheimnisse herabkommt, erheben wir unseren Sinn, um deine Schönheit zu schauen.", fix: { cop: { "Ⲑⲉⲛ": "Ϧⲉⲛ" } } }
    - { from: 14, de: "Wenn Brot und Wein in deinen Leib und dein Blut verwandelt werden, mögen unsere Seelen verwandelt werden zur Teilhabe an deiner Herrlichkeit, und unsere Seelen mögen eins werden mit deiner Gottheit.", fix: { cop: { "Ⲑⲉⲛ": "Ϧⲉⲛ" } } }
    - { from: 15, de: "Erschaffe in uns, unser Herr und unser Gott, ein reines Herz, und lass deinen Geist in unserem Inneren wohnen." }
    - { from: 16, de: "Erneuere unsere Sinne durch deine Kraft, und mache uns deiner Gabe würdig." }
    - { from: 17, de: "Aus dem Kelch deines Blutes werden wir trinken: Gib uns einen geistlichen Geschmack, damit wir kosten, wie deine lebenspendenden Geheimnisse munden." }
    - { from: 18, de: "Wir treten vor dein Angesicht im Vertrauen auf dein Erbarmen, und du wirst in Liebe in unserem Inneren wohnen." }
    - { from: 19, de: "Erfülle uns mit der Furcht vor dir, und entflamme unsere Herzen mit der Sehnsucht nach dir." }
    - { from: 20, de: "Lege deine Gnade in uns, reinige unsere Sinne durch dein Erbarmen." }
    - { from: 21, de: "Schenke uns reine Tränen, und wasche uns rein von den Befleckungen der Sünde." }
    - { from: 22, de: "Mache uns zu einem heiligen Tempel, in dem du wohnst, und zu reinen Gefäßen, die dich aufnehmen," }
    - { from: 23, de: "damit wir, wenn wir dein Fleisch kosten, würdig werden, deine Gnade zu kosten, und wenn wir dein Blut trinken, würdig werden der Süße deiner Liebe." }
    - { from: 24, de: "Du hast uns geschenkt, sichtbar dein Fleisch zu essen: Mache uns würdig, im Verborgenen mit dir eins zu werden." }
    - { from: 25, de: "Du hast uns geschenkt, sichtbar den Kelch deines Blutes zu trinken: Mache uns würdig, im Verborgenen von deiner Reinheit durchdrungen zu werden." }
    - { from: 26, de: "Wie du eins bist in deinem Vater und deinem Heiligen Geist, so lass uns eins sein in dir und du in uns, und dein Wort erfülle sich: „Alle sollen eins sein in uns“," }
    - { from: 27, de: "damit wir freimütig Gott, deinen Vater, unseren Vater nennen und mit lauter Stimme sprechen:" }
    - { from: 28, de: "Vater unser …" }

euchologion/fractions/only-begotten-son:
  title: { de: "An den Sohn: O einziggeborener Sohn", ar: "قسمة للابن: أيها الابن الوحيد", en: "To the Son: O only-begotten Son" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardOOnlyBegottenSon"
  rows:
    - { speaker: priest, from: 1, de: "O einziggeborener Sohn, Gott, das Wort, der uns geliebt hat und uns in seiner Liebe aus dem ewigen Verderben erlösen wollte!", fix: { cop: { "Ϭⲏⲣⲓ": "Ϣⲏⲣⲓ" } } }
    - { from: 2, de: "Und weil der Tod auf dem Weg zu unserer Erlösung lag, verlangte es ihn aus Liebe zu uns, durch ihn hindurchzugehen. So stieg er auf das Kreuz, um die Strafe für unsere Sünden zu tragen." }
    - { from: 3, de: "Wir sind es, die gesündigt haben, und er ist es, der gelitten hat." }
    - { from: 4, de: "Wir sind es, die durch unsere Vergehen Schuldner der göttlichen Gerechtigkeit waren, und er ist es, der die Schulden für uns bezahlt hat." }
    - { from: 5, de: "Um unsertwillen zog er das Leiden der Wonne vor, die Mühsal der Ruhe, die Schmach der Herrlichkeit und das Kreuz dem Thron, den die Cherubim tragen." }
    - { from: 6, de: "Er ließ sich mit Stricken binden, um uns aus den Fesseln unserer Sünden zu lösen. Er erniedrigte sich, um uns zu erhöhen; er hungerte, um uns zu sättigen, und er dürstete, um uns zu tränken." }
    - { copFrom: "7@1-11", arFrom: "7@1-7", de: "Nackt stieg er auf das Kreuz, um uns mit dem Gewand seiner Gerechtigkeit zu bekleiden." }
    - { copFrom: "7@12-", arFrom: "7@8-", de: "Er ließ seine Seite mit der Lanze öffnen, damit wir zu ihm eintreten und am Thron seiner Gnade wohnen, und damit das Blut aus seinem Leib fließe und wir uns von unseren Vergehen reinwaschen." }
    - { from: 8, de: "Er ist wahrhaftig gestorben und ins Grab gelegt worden, und er ist auferstanden, um uns vom Tod der Sünde aufzuerwecken und uns lebendig zu machen zum ewigen Leben." }
    - { from: 9, de: "Meine Sünden, o mein Gott, sind die Dornen, die dein heiliges Haupt stechen. Ich bin es, der dein Herz betrübt hat mit meiner Freude an den nichtigen Lüsten der Welt." }
    - { from: 10, de: "Was ist das für ein Weg, der zum Tod führt und den du gehst, o mein Gott und mein Erlöser?" }
    - { from: 11, de: "Was ist es, das du auf deinen Schultern trägst? Es ist das Kreuz der Schande, das du an meiner Stelle getragen hast." }
    - { from: 12, de: "Was ist das, o Erlöser? Was hat dich bewogen, darin einzuwilligen?" }
    - { from: 13, de: "Darf der Große geschmäht, der Verherrlichte gequält, der Erhabene erniedrigt werden? O wie groß ist deine Liebe!" }
    - { from: 14, de: "Ja, deine große Liebe ist es, die dich all diese Leiden um meinetwillen geduldig annehmen ließ." }
    - { from: 15, de: "Ich danke dir, mein Gott, und für mich danken dir deine Engel und deine ganze Schöpfung, denn ich vermag dich nicht zu preisen, wie es deine Liebe verdient. Haben wir je eine größere Liebe gesehen als diese?", fix: { cop: { "Ϣϣⲉⲡ": "Ϯϣⲉⲡ" }, ar: { "ياإلهي": "يا إلهي" } } }
    - { from: 16, de: "So trauere, o meine Seele, über deine Sünden, die deinem barmherzigen Erlöser diese Leiden bereitet haben. Male dir seine Wunde vor Augen, und hoffe auf ihn, wenn der Feind sich gegen dich erhebt.", fix: { cop: { "Ⲝⲓ": "Ϭⲓ" }, ar: { "يانَفْسِي": "يا نَفْسِي" } } }
    - { from: 17, de: "Gib mir, o mein Erlöser, dass ich deine Qual für meinen Schatz halte und die Dornenkrone für meine Herrlichkeit, deine Schmerzen für meine Wonne und deine Bitterkeit für meine Süße, dein Blut für mein Leben und deine Liebe für meinen Ruhm und meinen Dank.", fix: { ar: { "يامخ": "يا مخ" } } }
    - { copFrom: "18@1-18", arFrom: "18@1-15", de: "Mein Herr Jesus Christus, du wurdest um unserer Sünden willen verwundet, und durch deine Striemen sind wir geheilt: Verwunde mich mit der Lanze deiner göttlichen, heilenden Liebe.", fix: { ar: { "ياربي": "يا ربي", "يامن": "يا من" } } }
    - { copFrom: "18@19-", arFrom: "18@16-", de: "Reinige mich durch das Blut deines Kreuzes von meinen Sünden, und mache mich trunken von deiner Liebe, der du um meinetwillen den Tod auf dich genommen hast, um mich zu erlösen und lebendig zu machen.", fix: { ar: { "يامن": "يا من" } } }
    - { from: 19, de: "Mein Herr Jesus, mein Geliebter, wenn du mich als verdorrtes Glied siehst, so salbe mich mit dem Öl deiner Gnade, und festige mich in dir als lebendige Rebe, o wahrer Weinstock.", fix: { ar: { "ياربي": "يا ربي" } } }
    - { from: 20, de: "Und wenn ich herantrete, um deine Geheimnisse zu empfangen, so mache mich ihrer würdig und fähig, mit dir eins zu sein," }
    - { from: 21, de: "damit ich es wage, freimütig und ohne Furcht deinen heiligen Vater in den Himmeln mit der Stimme der Kinder anzurufen und zu sprechen:" }
    - { from: 22, de: "Vater unser …" }

euchologion/fractions/syrian:
  title: { de: "Das syrische Brechungsgebet, auch zum Kreuzfest", ar: "القسمة السريانية، وتقال في عيد الصليب", en: "The Syrian fraction, also for the Feast of the Cross" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/SyriacFraction"
  rows:
    - { speaker: priest, from: 1, de: "So hat das Wort Gottes wahrhaftig im Fleisch gelitten und ist geschlachtet worden. Er neigte sein Haupt am Kreuz, und seine Seele trennte sich von seinem Leib,", fix: { cop: { "ⲥⲁⲣⲭ": "ⲥⲁⲣⲝ", "ⲁⲩⲑⲉⲗⲑⲱⲗϥ": "ⲁⲩϧⲉⲗϧⲱⲗϥ" } } }
    - { from: 2, de: "während seine Gottheit sich niemals trennte, weder von seiner Seele noch von seinem Leib." }
    - { from: 3, de: "Er wurde mit der Lanze in seine Seite gestochen, und Blut und Wasser flossen aus ihm zur Vergebung für die ganze Welt. Sein Leib wurde davon benetzt, und seine Seele kam und vereinte sich mit seinem Leib." }
    - { copFrom: "4@1-10", arFrom: 4, de: "Für die Sünde, die die Welt umfängt, starb der Sohn am Kreuz." }
    - { copFrom: "4@11-", arFrom: "5@1-6", de: "Und er führte uns vom Wandel zur Linken zurück zum Wandel zur Rechten." }
    - { copFrom: 5, arFrom: "5@7-", de: "Er stiftete Frieden durch das Blut seines Kreuzes, machte die Himmlischen eins mit den Irdischen und versöhnte das Volk mit den Völkern und die Seele mit dem Leib." }
    - { from: 6, de: "Und am dritten Tag ist er aus dem Grab auferstanden." }
    - { copFrom: "7@1-13", arFrom: "7@1-12", de: "Einer ist Immanuel, ungetrennt nach der Einigung und nicht geteilt in zwei Naturen." }
    - { copFrom: "7@14-", arFrom: "7@13-", de: "So glauben wir, so bekennen wir, und wiederum glauben wir, dass dieser Leib zu diesem Blut gehört und dieses Blut zu diesem Leib." }
    - { from: 8, de: "Du bist Christus, unser Gott, der um unsertwillen auf Golgota in Jerusalem in seine Seite gestochen wurde." }
    - { from: 9, de: "Du bist das Lamm Gottes, das die Sünde der Welt hinwegnimmt." }
    - { from: 10, de: "Verzeih unsere Verfehlungen, vergib unsere Sünden, und stelle uns zu deiner Rechten.", fix: { ar: { "وآقِ": "وأقِ" } } }
    - { from: 11, de: "O Gott, Vater unseres Herrn Jesus Christus, von den Cherubim gepriesen, von den Seraphim geheiligt und von tausendmal Tausenden und zehntausendmal Zehntausenden geistiger Diener erhoben," }
    - { from: 12, de: "du heiligst und vollendest die Gaben und die Früchte, die dir zum lieblichen Duft dargebracht wurden: Heilige auch unser aller Leib, Seele und Geist," }
    - { from: 13, de: "damit wir mit reinem Herzen und unbeschämtem Angesicht dich anrufen, o Gott, Vater in den Himmeln, und beten und sprechen:", fix: { ar: { "الأب": "الآب" } } }
    - { from: 14, de: "Vater unser …" }
