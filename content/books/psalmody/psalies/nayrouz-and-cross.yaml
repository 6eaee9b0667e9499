psalmody/psalies/nayrouz-adam:
  title: { de: "Adam-Psali zum Nairuz", ar: "إبصالية آدام لعيد النيروز", en: "Adam Psali for Nayrouz" }
  source: 7tunes:Theotokias/Psalis/NayroozAdam
  rows:
    - { speaker: people, from: 1, de: "Ich will dich anbeten, mein Herr Jesus Christus. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 2, de: "Führe mich, den Geringsten. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 3, de: "Blicke auf uns herab in deiner Güte. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 4, de: "Siehe, ich will mit meiner Zunge von deiner Herrlichkeit reden. Ehre sei dir. Halleluja. Ehre sei dir, o Gott.", fix: { ar: { "إنطق": "أنطق" } } }
    - { from: 5, de: "Töte meine Gedanken, die voller Bosheit sind. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 6, de: "Dir gebühren Lobpreis, Herrlichkeit und Lob. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 7, de: "Sei mir Trost in meinen Gedanken. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 8, de: "Nimm von uns die Sünden der Leidenschaft. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 9, de: "Du Schmuck unseres Geistes, du Freude unserer Zunge! Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 10, de: "Heilig, heilig, heilig ist dein allheiliger Geist. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 11, de: "O Gott, du Barmherziger und Guter! Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 12, de: "Um deines Erbarmens willen, o Gott meines Heils! Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 13, de: "Mache uns deines Reiches würdig, unser Gebieter. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 14, de: "Höre unser Gebet, unser König Christus. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 15, de: "Behüte uns, o Herr, vor dem Teufel. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 16, de: "Dein Name ist gepriesen im Mund der Gläubigen. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 17, de: "Ehre sei deiner unaussprechlichen Gottheit. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 18, de: "Du, o Herr, kennst meine Schwachheit. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 19, de: "Erbarme dich meiner in deinem Erbarmen, o Schöpfer. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 20, de: "Führe uns nicht in Versuchung. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 21, de: "Jede Zunge lobt in Wahrheit deinen Namen. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 22, de: "Komm mir eilends entgegen mit deiner Hilfe. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 23, de: "Jesus ist meine Hoffnung, Jesus ist mein Helfer. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 24, de: "Dein ist die Macht bis zur Vollendung der Zeiten. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 25, de: "Siehe, ich will dich preisen, o Sohn Gottes. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 26, de: "Reich ist dein Erbarmen, o Ewiger. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 27, de: "Die Ehre gebührt Gott. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 28, de: "Gebieter, erbarme dich meiner, o Ewiger. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 29, de: "Denn du, o Herr, bist der König der Gerechten. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 30, de: "Denn alle Hilfe kommt von Gott. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }
    - { from: 31, de: "Ich liebe dein Angesicht; führe uns zu einem guten Ende. Ehre sei dir. Halleluja. Ehre sei dir, o Gott." }

psalmody/psalies/nayrouz-watos:
  title: { de: "Watos-Psali zum Nairuz", ar: "إبصالية واطس لعيد النيروز", en: "Watos Psali for Nayrouz" }
  source: 7tunes:Theotokias/Psalis/NayroozWatos
  rows:
    - { speaker: people, from: 1, de: "Kommt alle, lasst uns den König der Zeiten verherrlichen. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 2, de: "Löse von uns, mein Herr, die Fesseln der Dämonen. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 3, de: "Denn deine Kraft ist für unsere Schwachheit eine starke Waffe. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 4, de: "Recht und würdig ist es von Geschlecht zu Geschlecht. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 5, de: "Besprenge uns, o Herr, mit deinem Ysop. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 6, de: "Male in unsere Seelen die Schönheit deines Bildes. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 7, de: "Alle Weisen der Lobgesänge gebühren Gott. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 8, de: "Zieh das Schwert deiner Kraft, steh auf und hilf uns. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 9, de: "Jesus Christus ist der König der Herrlichkeit und der König der Zeiten. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 10, de: "Herr, erbarme dich; Herr, vergib. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 11, de: "Alle Zungen preisen Gott in himmlischer Sprache. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 12, de: "Reinige mich, so werde ich weiß wie Schnee. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 13, de: "Du bist Gott, dir gebührt der Gesang in Zion. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 14, de: "Gepriesen bist du, o Menschenliebender, um deiner wunderbaren Werke willen. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 15, de: "Dankt dem Herrn, unserem Gott, dem Herrn der Herren. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 16, de: "Die Ehre gehört unserem Gott bis zur Vollendung der Zeiten. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 17, de: "Alle Freude wird jedem zuteil, der das Gute tut. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 18, de: "Preist den Herrn, alle Völker, mit einem geistlichen Lied. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 19, de: "Wir bitten und flehen dich an: Sei nicht fern von uns. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 20, de: "So wollen wir deine Größe preisen Tag für Tag. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 21, de: "Die ganze Natur der Menschheit lobt dich, o Menschenliebender. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 22, de: "Heilig bist du, o Herr, ja heilig, würdig und gerecht. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 23, de: "Das Gedeihen der Werke geschehe in guter Ordnung. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 24, de: "O guter Hirte, weide uns in deinem Erbarmen. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott." }
    - { from: 25, de: "Schneide aus unseren Seelen die Gedanken des Ärgernisses. Denn die Ehre gebührt unserem Gott. Ehre sei dir, unser Gott.", fix: { ar: { "إفكار": "أفكار" } } }

psalmody/psalies/cross-adam:
  title: { de: "Adam-Psali zum Kreuzfest", ar: "إبصالية آدام لعيد الصليب", en: "Adam Psali for the Feast of the Cross" }
  source: 7tunes:Theotokias/Psalis/CrossAdam
  rows:
    - { speaker: people, from: 1, de: "Wahrlich, wir glauben an dich, o Jesus Christus, Erlöser, Sohn Gottes, und an dein Kreuz." }
    - { from: 2, de: "Herrlichkeit und Ehre gebühren dem Kreuz des Königs der Herrlichkeit, dem Halt der Gläubigen." }
    - { from: 3, de: "Denn die Königin Helena machte sich auf und suchte mit Eifer das siegreiche Kreuz." }
    - { from: 4, de: "Denn David verkündet die Ehre des Kreuzes und sagt treffend: „Der Herr ist König geworden vom Holz her.“" }
    - { from: 5, de: "Immanuel, unser wahrer Gott, hat uns Erlösung geschenkt um des Kreuzes willen." }
    - { from: 6, de: "Alle sieben Ordnungen der Orthodoxen halten sich allezeit an das Zeichen des Kreuzes." }
    - { from: 7, de: "Siehe, wir Gläubigen feiern ihm ein schönes Fest, rufen und sprechen: „Sei gegrüßt, o Kreuz.“" }
    - { from: 8, de: "Dein ist die Macht und die Herrlichkeit und der Lobpreis, o Christus, König der Könige, Sohn Gottes." }
    - { from: 9, de: "Jesus Christus, unser Gott, der König der Zeiten, wurde zu unserer Erlösung auf dem Berg der Schädelstätte gekreuzigt." }
    - { from: 10, de: "König Konstantin sah das Kreuz des Königs der Herrlichkeit mitten am Himmel." }
    - { from: 11, de: "Die Völker der Gläubigen freuen sich mit Jubel am Fest des Kreuzes Immanuels." }
    - { from: 12, de: "Gib uns deinen Frieden, dass wir Jerusalem sehen, die Stadt Zion und das Land Betlehem," }
    - { from: 13, de: "die Stätte der Auferstehung und den Berg der Schädelstätte, den Ort der Himmelfahrt und die Höhlen," }
    - { from: 14, de: "und vor allem das Grab Christi, das voller Herrlichkeit ist, und das Land am Jordan." }
    - { from: 15, de: "Groß ist die Ehre des Kreuzeszeichens unseres Königs Jesus Christus, unseres Herrn." }
    - { from: 16, de: "Das Kreuz ist unser Halt, das Kreuz ist unsere Hoffnung, das Kreuz schenkt uns den Sieg in unseren Nöten." }
    - { from: 17, de: "Freue dich und juble, o Geschlecht der Gläubigen Immanuels, am Fest des Kreuzes." }
    - { from: 18, de: "Preist den Herrn, unseren Gott, denn gut ist ein Psalm, und sprecht so: „Sei gegrüßt, o Kreuz.“" }
    - { from: 19, de: "Wir wollen uns nicht rühmen, es sei denn des Kreuzes, nach dem Wort des gerechten Apostels Paulus." }
    - { from: 20, de: "Sohn Gottes, erbarme dich unser, dass wir Jerusalem sehen, den Berg der Schädelstätte und das Land Betlehem." }
    - { from: 21, de: "Der du die Sünde der Welt hinwegnimmst, erlöse uns von unseren Sünden um des Kreuzes willen." }
    - { from: 22, de: "Sei gegrüßt, o Kreuz; sei gegrüßt, Stadt Zion; sei gegrüßt, Jordan, und du, Ort der Höhle." }
    - { from: 23, de: "Den Seelen unserer Väter gib Ruhe, o Christus, um der Gottesgebärerin willen, der Jungfrau Maria." }
    - { from: 24, de: "O du, der aus der Jungfrau geboren und im Fleisch gekreuzigt wurde, rette uns aus den Versuchungen." }

psalmody/psalies/cross-watos:
  title: { de: "Watos-Psali zum Kreuzfest", ar: "إبصالية واطس لعيد الصليب", en: "Watos Psali for the Feast of the Cross" }
  source: 7tunes:Theotokias/Psalis/CrossWatos
  rows:
    - { speaker: people, from: 1, de: "Singt, ihr Gläubigen, die ihr Gott liebt, Jesus Christus, zur Ehre des Kreuzes, des heiligen, unsterblichen Holzes." }
    - { from: 2, de: "Freude ist heute im Himmel und auf der Erde über das lebenspendende Kreuz Christi, des Königs der Himmel." }
    - { from: 3, de: "Denn Helena machte sich auf und ging in die Stadt des Herrn, nach Jerusalem, und suchte mit Eifer das heilige Holz des Kreuzes." }
    - { from: 4, de: "David, der Sänger, sprach im Buch seiner Psalmen: „Der Herr ist König geworden vom Holz her“; das ist das Vorbild des Kreuzes." }
    - { from: 5, de: "Durch sein Kreuz wurden Adam und Eva, die Gerechten und unsere Urväter ins Paradies zurückgeführt." }
    - { from: 6, de: "Groß ist deine Barmherzigkeit, o unser guter Erlöser; denn du bist ein barmherziger Gott und hast uns das Zeichen des Kreuzes gegeben." }
    - { from: 7, de: "Siehe, wir Christen rühmen uns des Kreuzes, denn durch sein Zeichen sind wir frei geworden." }
    - { from: 8, de: "Dein ist die Macht und der Lobgesang, o guter Menschenliebender, der ans Kreuz geschlagen wurde und den Tyrannen vertrieben hat." }
    - { from: 9, de: "Jesus Christus ist unsere Hoffnung, Jesus Christus ist unser Helfer, Jesus Christus, der Einziggeborene, der an das Holz des Kreuzes geschlagen wurde." }
    - { from: 10, de: "Konstantin, der Christusliebende, sah das Zeichen des Kreuzes am Gewölbe des Himmels und glaubte an Jesus Christus." }
    - { from: 11, de: "Dann ließ er dessen Abbild machen und siegte glänzend in den Kriegen mit seinem Heer durch die Kraft des Kreuzeszeichens." }
    - { from: 12, de: "Gib uns, o Herr, deinen Frieden in der Kirche deines Volkes, heile unsere Krankheiten und festige uns durch dein Kreuz." }
    - { from: 13, de: "Erbarme dich unser und erhöre uns, o du, der ans Kreuz geschlagen wurde. Nimm deinen Zorn von uns und rette uns aus den Versuchungen." }
    - { from: 14, de: "Gepriesen bist du, o unser Gebieter Christus, den die Jungfrau geboren hat und der ans Kreuz erhöht wurde zur Erlösung unseres Geschlechts." }
    - { from: 15, de: "Ehre sei dir mit Danksagung, o unser wahrer Gott, denn du hast uns deine Gnade geschenkt im Zeichen deines Kreuzes." }
    - { from: 16, de: "Das Kreuz ist unsere Hoffnung, das Kreuz ist unser Halt in unseren Bedrängnissen und Nöten, das Kreuz ist unsere Reinigung." }
    - { from: 17, de: "Behüte uns vor unseren Feinden um des Kreuzes willen bis zur Vollendung, und zerstreue die Feinde der Kirche, o Gebieter." }
    - { from: 18, de: "Preist den Herrn mit Hymnen und Liedern und sprecht: „Sei gegrüßt, du Ruhm der Gläubigen, Kreuz Jesu Christi.“" }
    - { from: 19, de: "Wir bitten und flehen für die Wasser: Segne sie, und die Saaten und die Früchte der Erde und den Regen." }
    - { from: 20, de: "Sohn Gottes, unser Gott, rette uns aus den Versuchungen um deiner Mutter willen, der Gottesgebärerin, und durch die Kraft des Kreuzes," }
    - { from: 21, de: "der du die Sünde der Welt hinwegnimmst und ans Kreuz erhöht wurdest zur Erlösung unseres Geschlechts, für uns Christen." }
    - { from: 22, de: "Sei gegrüßt, o Kreuz; sei gegrüßt, Stadt des Einziggeborenen; sei gegrüßt, Grab Christi; sei gegrüßt, Ort der Auferstehung." }
    - { from: 23, de: "Der Retter der Welt ist das Kreuz Christi. Gedenke meiner um der Jungfrau willen in deinem Reich, o Sohn Gottes." }
    - { from: 24, de: "O du, der ans Kreuz geschlagen wurde, rette uns aus den Händen des Tyrannen und vergib uns, deinem Volk, auf die Bitten der Gottesgebärerin." }
