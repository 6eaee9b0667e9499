psalmody/lent/psalies/adam:
  title: { de: "Adam-Psali der Großen Fastenzeit", ar: "إبصالية آدام للصوم الكبير", en: "Adam psali for Great Lent" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsali"
  rows:
    - { speaker: people, from: 1, de: "Mit meiner Stimme habe ich zu dir gerufen, mein Gott; um des Fastens willen schenke mir Erlösung.", fix: { ar: { "صوتي صرخت": "بصوتي صرخت" } } }
    - { from: 2, de: "Hilf meiner Schwachheit, o Retter; um des Fastens willen wasche unsere Flecken ab." }
    - { from: 3, de: "Denn unsere ersten Väter haben uns gelehrt: Um des Fastens willen erlangten sie die Erlösung." }
    - { from: 4, de: "David, der Sohn Isais, errang in seinem Königtum um des Fastens willen den Sieg." }
    - { from: 5, de: "Eva und Adam hat die Schlange betrogen; um des Fastens willen war der Herr ihnen barmherzig." }
    - { from: 6, de: "Wahrlich, Henochs Geist wurde erleuchtet; um des Fastens willen wurde er in den Himmel entrückt." }
    - { from: 7, de: "Elija bat in seinem Gebet und empfing; um des Fastens willen ließ er keinen Regen kommen." }
    - { from: 8, de: "Abrahams Opfer nahm der Herr an; um des Fastens willen kehrte Gott bei ihm ein." }
    - { from: 9, de: "Isaak, der Geliebte, wurde zur Schlachtung geführt; um des Fastens willen wurde er mit Jubel gerettet." }
    - { from: 10, de: "Und Jakobs Augen wurden dunkel; um des Fastens willen sah er die Leiter." }
    - { from: 11, de: "Auch Josef wurde an Menschen verkauft; um des Fastens willen herrschte er über Ägypten." }
    - { from: 12, de: "Der Prophet Mose redete mit Gott; um des Fastens willen empfing er die beiden Tafeln." }
    - { from: 13, de: "Der gerechte Noah baute vor der Flut um des Fastens willen die Arche." }
    - { from: 14, de: "Alsbald hörte der Herr um des Fastens willen die Stimme der Männer von Ninive." }
    - { from: 15, de: "Und Lot wurde durch seine Werke, um des Fastens willen, mit seinen Töchtern aus dem Feuer gerettet." }
    - { from: 16, de: "Ebenso kam Jona um des Fastens willen wohlbehalten aus dem Bauch des Wals." }
    - { from: 17, de: "Die Rachen der Löwen konnten Daniel nicht nahen; um des Fastens willen wurden sie durch sein Gebet gebändigt." }
    - { from: 18, de: "Samuel salbte die Könige; um des Fastens willen wurden seine Tage zahlreich." }
    - { from: 19, de: "Damals löschten die drei Jünglinge von Babylon um des Fastens willen das Feuer." }
    - { from: 20, de: "Siehe, meine Herren und Väter, die Apostel, bekehrten um des Fastens willen die Völker." }
    - { from: 21, de: "Der Gott der Götter, Jesus, der Richter, stärkte um des Fastens willen die Kämpfer." }
    - { from: 22, de: "Kühlung, Erquickung und Ruhe wird es um des Fastens willen im Gericht geben." }
    - { from: 23, de: "Der Erlöser hat uns in seinem Evangelium gelehrt: Um des Fastens willen treiben wir die Dämonen aus." }
    - { from: 24, de: "Der du Mitleid mit den Sündern hast, um des Fastens willen vergib uns unsere Sünden." }

psalmody/lent/psalies/watos:
  title: { de: "Watos-Psali der Großen Fastenzeit", ar: "إبصالية واطس للصوم الكبير", en: "Watos psali for Great Lent" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/SaturdayWatosPsali"
  rows:
    - { speaker: people, from: 1, de: "Kommt, lasst uns ein vollkommenes Fasten halten; durch Gebet und Fasten wird der Herr uns vergeben." }
    - { from: 2, de: "Jeden Makel unserer Herzen lasst uns in Liebe reinigen, durch Gebet und Fasten und durch Werke, die sich ziemen." }
    - { from: 3, de: "Denn der Herr hat uns in seinem Evangelium gelehrt, dass wir durch Gebet und Fasten die Dämonen vertreiben." }
    - { from: 4, de: "Der Gebieter hat die gelobt, die für ihn fasteten, in Gebet und Fasten, mit unbeflecktem Sinn." }
    - { from: 5, de: "Unsere Väter taten Buße in Gerechtigkeit und Reinheit; durch Gebet und Fasten wurden sie des Reiches würdig." }
    - { from: 6, de: "Eva und unser Vater Adam weinten um das Paradies; durch Gebet und Fasten führte der Menschenliebende sie zurück." }
    - { from: 7, de: "Elija verschloss den Himmel drei Jahre und sechs Monate durch Gebet und Fasten, und die Wolken regneten nicht." }
    - { from: 8, de: "Das Opfer unseres Vaters Abraham nahm Gott, der Gebieter, an, durch Gebet und Fasten, und machte ihn zum Patriarchen." }
    - { from: 9, de: "Isaak wurde von seinem Vater gebunden, um als willkommenes Opfer dargebracht zu werden; durch Gebet und Fasten wurde das Lamm an seiner Stelle gegeben." }
    - { from: 10, de: "Auch Jakob, Israel, empfing um seiner treuen Gesinnung willen durch Gebet und Fasten den Segen von seinem Vater." }
    - { from: 11, de: "Der gerechte Lot wurde würdig, dass die Engel zu ihm kamen; durch Gebet und Fasten wurde er aus der Gefahr gerettet." }
    - { from: 12, de: "Mose empfing die beiden Tafeln und legte sie in das Zelt; durch Gebet und Fasten schlug er das Meer, und es teilte sich.", fix: { cop: { "ⲡ̀ⲗⲁϣ": "ⲡ̀ⲗⲁⲝ" } } }
    - { from: 13, de: "Den gerechten Noah wies Gott in die Arche; durch Gebet und Fasten wurde er aus der Flut gerettet." }
    - { from: 14, de: "Alsbald wandte Gott seinen Zorn von den Bewohnern Ninives ab; durch Gebet und Fasten vergab er ihnen ihre bösen Taten." }
    - { from: 15, de: "Wahrlich, Jona lag drei Tage im Bauch des Wals; durch Gebet und Fasten warf dieser ihn aufs trockene Land." }
    - { from: 16, de: "Die drei heiligen Jünglinge verwarfen das Wort des Königs; durch Gebet und Fasten löschten sie die Flamme des Ofens." }
    - { from: 17, de: "Die Rachen der Löwen in der Grube leckten Daniels Füße; durch Gebet und Fasten wurde er groß in Israel." }
    - { from: 18, de: "Samuel, der die Könige salbte, gaben seine Eltern in das Haus des Herrn; durch Gebet und Fasten wurde er der Salbende genannt." }
    - { from: 19, de: "Wahrlich, der keusche Josef wurde vor der Ehebrecherin gerettet; durch Gebet und Fasten wurde er zum Fürsten über Ägypten gesetzt." }
    - { from: 20, de: "Siehe, die zwölf Apostel predigten im gepriesenen Namen; durch Gebet und Fasten erweckten sie die Toten." }
    - { from: 21, de: "David, dem Harfenspieler, wurde die Weissagung gegeben; durch Gebet und Fasten fiel ihm das Königtum zu." }
    - { from: 22, de: "Jede hohe Gnadengabe wurde den Asketen zuteil, durch Gebet und Fasten und auch durch Frömmigkeit." }
    - { from: 23, de: "Alle Seelen, die Gott, dem Herrn, durch ihre Werke gefielen, erlangten durch Gebet und Fasten das Himmelreich." }
    - { from: 24, de: "Darum lasst uns ihn loben und ihn verherrlichen, durch Gebet und Fasten und durch die Anbetung vor ihm." }

psalmody/lent/psalies/sunday:
  title: { de: "Adam-Psali der Großen Fastenzeit zur Sonntagstheotokie", ar: "إبصالية آدام للصوم الكبير على ثيؤطوكية الأحد", en: "Lenten Adam psali on the Sunday Theotokia" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsaliSundayTheotokia"
  rows:
    - { speaker: people, from: 1, de: "Kommt, lasst uns mit den Engeln lobsingen und unseren Herrn Jesus Christus verherrlichen." }
    - { from: 2, de: "Lasst uns ein reines Fasten halten und mit demütigem Herzen beten." }
    - { from: 3, de: "Zieht den alten Menschen aus mit seiner bösen Art und seinen schlechten Werken,", fix: { cop: { "ⲛⲉⲕϩ̀ⲃ": "ⲛⲉϥϩ̀ⲃ" } } }
    - { from: 4, de: "und zieht den neuen Menschen an, und betet nun mit großer Kraft." }
    - { from: 5, de: "Denn als die Bewohner Ninives das Fasten vollendet hatten, vergab ihnen der Herr." }
    - { from: 6, de: "Sie fasteten drei Tage und beteten mit lautem Rufen." }
    - { from: 7, de: "David, der Prophet und Psalmist, hat im Buch der Psalmen gesprochen:" }
    - { from: 8, de: "„Ich habe meine Seele gedemütigt mit Fasten und Gebet“, vor Christus, dem Ewigen." }
    - { from: 9, de: "Haltet fest am Fasten und am Gebet zugleich; richtet sie aus an der Reinheit der Heiligen." }
    - { from: 10, de: "Liebt sein Werk und seine Keuschheit, damit ihr der kommenden Welt würdig werdet, in großen Ehren." }
    - { from: 11, de: "Überaus zahlreich sind die Tugenden, die Gott ihnen um des Fastens willen zurückgegeben hat." }
    - { from: 12, de: "Die Propheten lieben das Gebet, wenn sie vor Immanuel stehen." }
    - { from: 13, de: "Elija fuhr voll Zuversicht zum Himmel auf, durch das Gebet und das Fasten." }
    - { from: 14, de: "Elija rief und lehrte das Volk: „Legt Bußgewänder an und betet recht.“" }
    - { from: 15, de: "Das Himmelreich wird uns nicht nahen, es sei denn durch das Fasten, die Vergebung und das Gesetz." }
    - { from: 16, de: "So auch die Propheten: durch Gebet und Fasten, Erbarmen und Umkehr." }
    - { from: 17, de: "Jesus Christus, unser Herr, hat für uns gefastet und uns gelehrt, Buße zu tun," }
    - { from: 18, de: "vierzig Tage und vierzig Nächte draußen in der Wüste, in einem großen Geheimnis.", fix: { cop: { "Ⲙ̅ (ϩ̀ⲙⲉ)": "Ϩ̀ⲙⲉ" } } }
    - { from: 19, de: "Bedenkt jenen Tag und jene Stunde, da ihr in die Finsternis des Grabes kommt." }
    - { from: 20, de: "Denkt an das Gericht vor dem Richter; erhebt eure Augen zum Gebieter." }
    - { from: 21, de: "Eure Herzen sollen reden in Lobpreis und Reinheit, durch das Fasten." }
    - { from: 22, de: "Gebet und Fasten reinigen unsere Seelen, wenn wir im Gebet stehen." }
    - { from: 23, de: "Lasst uns unserem Herrn Jesus danken, damit er unsere Herzen zum Himmel hinaufführe." }
    - { from: 24, de: "Wir senden dir den geistlichen Lobgesang empor und flehen zu dir mit aufrichtigem Herzen." }
    - { from: 25, de: "Alle Heiligen haben vierzig Tage gefastet, ohne zu ermüden." }
    - { from: 26, de: "Um ihres Werkes und ihrer Jungfräulichkeit willen wurden sie durch das Fasten des Lebens würdig." }
    - { from: 27, de: "Denn den Baum, der im Paradies gepflanzt ist, vermag kein Mensch zu erreichen." }
    - { from: 28, de: "Groß ist die Ehre, deren Noah würdig wurde; um des Fastens willen baute er die Arche." }
    - { from: 29, de: "Sie erbten das bleibende Leben und freuten sich mit Christus, der vergibt." }
    - { from: 30, de: "Mein Herz und meinen Geist reinige von den bösen Gedanken, innen und außen." }
    - { from: 31, de: "Sucht den Frieden und jagt ihm nach, denn die Augen des Herrn werden uns behüten." }
    - { from: 32, de: "Neigt euer Ohr, hört auf die Gebote des Herrn und haltet Frieden untereinander." }
    - { from: 33, de: "Wacht über das Fasten mit großer Wachsamkeit, denn die Gebete in der Nacht erleuchten den Geist." }
    - { from: 34, de: "Hört auf unseren Erlöser im Evangelium: „Gebet und Fasten treiben die Dämonen aus.“" }
    - { from: 35, de: "Wenn du fastest, salbe dein Haupt, wasche dein Gesicht und erhebe deine Augen zum Himmel." }
    - { from: 36, de: "Steht auf und preist Gott, den Schöpfer, damit wir vieler Ehren würdig werden" }
    - { from: 37, de: "und mit einer Stimme rufen: „O Gott, erbarme dich unser, schenke uns Gnade.“" }
    - { from: 38, de: "Um deines Namens willen, o Christus, unser König, erweise uns Erbarmen in deinem Reich." }
    - { from: 39, de: "Denn ich habe auf vielerlei Weise gegen dich gesündigt. Wir bitten dich: Rette uns vor der Unterwelt." }
    - { from: 40, de: "Gott unserer Väter, König der Zeiten, unser Brot für morgen gib uns heute." }
    - { from: 41, de: "Und führe uns nicht in Versuchung, o Herr, sondern rette uns vor dem Teufel." }
    - { from: 42, de: "Heilig, ja heilig bist du, o Einziggeborener; Himmel und Erde sind voll deiner heiligen Herrlichkeit." }
    - { from: 43, de: "Vergib uns, o unser Gott, unsere Verfehlungen; reinige unsere Seelen, unsere Herzen und unsere Leiber." }
    - { from: 44, de: "An all unseren übrigen Tagen loben wir das reine Fasten und das unermüdliche Gebet," }
    - { from: 45, de: "damit wir deine Gebote halten. Nimm uns bei dir auf in deinen Höfen." }
    - { from: 46, de: "Nimm die bösen Leidenschaften von uns; zähle uns zu deiner Herde und zu deinen Schafen." }
    - { from: 47, de: "Gib uns Anteil mit deinen Heiligen; mache uns würdig, deinen Willen zu tun." }
    - { from: 48, de: "Unseren Vätern und unseren Brüdern, o Herr, gib Ruhe im Paradies bis zur Vollendung." }
    - { from: 49, de: "O Gott, festige uns im orthodoxen Glauben auf die Fürsprache deiner Mutter Maria.", fix: { cop: { "ⲇⲟϣⲟ": "ⲇⲟⲝⲟ" } } }
    - { from: 50, de: "Christus, unser Erlöser, erbarme dich deines Volkes; sei uns allen gnädig nach deinem großen Erbarmen." }

psalmody/lent/psalies/sunday-part-8:
  title: { de: "Watos-Psali der Großen Fastenzeit zum 8. Teil der Sonntagstheotokie", ar: "إبصالية واطس للصوم الكبير على القطعة الثامنة من ثيؤطوكية الأحد", en: "Lenten Watos psali on part 8 of the Sunday Theotokia" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/WatosPsali8thSunday"
  rows:
    - { speaker: people, from: 1, de: "Kommt alle, lasst uns diese großen Tugenden lernen, die der Reinheit geziemen, durch Gebet und Fasten." }
    - { from: 2, de: "Keiner unserer auserwählten Väter mit ihren reinen Tugenden konnte Gott nahen, außer durch Gebet und Fasten." }
    - { from: 3, de: "Drei Jünglinge löschten die Flamme des Ofens, die der König vervielfacht hatte, um ihrer Reinheit und ihres Bekenntnisses willen, durch Gebet und Fasten.", fix: { cop: { "Ⲅ̅ (ϣⲟⲙⲧ)": "Ⲅ̅" } } }
    - { from: 4, de: "Denn David, dem heiligen Psalmisten, tilgte der Herr seine Missetaten und machte ihn zum König und Propheten, durch Gebet und Fasten." }
    - { from: 5, de: "Vor den Löwen in der Grube fand Daniel, der Gottesträger, Rettung, durch Gebet und Fasten." }
    - { from: 6, de: "Eva und Adam zusammen erlöste der Herr aus ihrer Gefangenschaft und setzte sie wieder in ihre Herrschaft ein, durch Gebet und Fasten." }
    - { from: 7, de: "Elija mit dem feinen Verstand wurde voll Zuversicht auf dem feurigen Wagen in den Himmel entrückt, durch Gebet und Fasten." }
    - { from: 8, de: "Mose teilte mit seinem Stab das Meer entzwei und wurde würdig, mit Gott zu reden, durch Gebet und Fasten." }
    - { from: 9, de: "Jona fand im Bauch des Wals nach drei Tagen Rettung, durch Gebet und Fasten." }
    - { from: 10, de: "Der Herr der Herren, Jesus, der die große Macht hat, fastete, um uns die Schönheit des Fastens zu lehren, durch Gebet und Fasten.", fix: { cop: { "(": ": ", ")": "", "ⲉϣⲟⲩⲥⲓⲁ": "ⲉⲝⲟⲩⲥⲓⲁ" }, ar: { "(": "", ")": "" } } }
    - { from: 11, de: "So lasst auch uns fasten in Liebe und Enthaltsamkeit, damit wir die Gefahren überstehen, durch Gebet und Fasten." }
    - { from: 12, de: "Lasst uns verstehen, o meine Geliebten, dass die Furcht Gottes der Anfang der Weisheit ist, durch Gebet und Fasten." }
    - { from: 13, de: "Die Bewohner Ninives und der gerechte Lot, die in der alten Zeit lebten, empfingen alle das Heil, durch Gebet und Fasten." }
    - { from: 14, de: "Alsbald werden sich die geistigen Mächte auflösen, wenn wir ausharren, durch Gebet und Fasten." }
    - { from: 15, de: "Große Geduld wird uns zuteil durch die arglose Liebe; lasst auch uns daran festhalten, durch Gebet und Fasten." }
    - { from: 16, de: "Kein Geschöpf Gottes, von Adam bis zur Vollendung, vermochte die Erlösung zu empfangen, außer durch Gebet und Fasten." }
    - { from: 17, de: "Wacht im Flehen, ohne zu ermüden; liebt die Einsamkeit und die Stille, damit wir nüchtern seien, durch Gebet und Fasten." }
    - { from: 18, de: "Es ziemt uns, diese Zeit voller Bosheit zu verwerfen und an Reinheit zuzunehmen, durch Gebet und Fasten." }
    - { from: 19, de: "Vielleicht schenkt Gott uns die Vergebung unserer Sünden und vertreibt die Dämonen von uns, durch Gebet und Fasten." }
    - { from: 20, de: "Siehe, unsere Väter, die Asketen, die Lehrer der Kirche, haben ihren Kampf vollendet, durch Gebet und Fasten." }
    - { from: 21, de: "Alle, die Christus lieben, sollen an der Keuschheit festhalten und ihre Gedanken reinigen, durch Gebet und Fasten." }
    - { from: 22, de: "Vergebt, meine Brüder, so werden euch eure Missetaten vergeben; lasst euch von der Liebe leiten, durch Gebet und Fasten." }
    - { from: 23, de: "Für den Rest unseres Lebens in der Welt gib uns, Christus, deine Hilfe; rette uns aus den Versuchungen, durch Gebet und Fasten." }
    - { from: 24, de: "Selig sind, die gefastet haben, die ihre Begierden zügeln und ausharren, ohne zu ermüden, durch Gebet und Fasten." }
