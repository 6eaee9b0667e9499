psalmody/lent/psalies/first-hoos:
  title: { de: "Adam-Psali der Großen Fastenzeit zum ersten Hos", ar: "إبصالية آدام للصوم الكبير على الهوس الأول", en: "Lenten Adam psali on the first hoos" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsaliFirstHoos"
  rows:
    - { speaker: people, from: 1, de: "Bewahre mich, mein Gott, mit deiner Hilfe; schenke mir Erlösung, durch Gebet und Fasten." }
    - { from: 2, de: "Einen wahren Weinstock ohne Unrecht pflanze in uns ein, durch Gebet und Fasten." }
    - { from: 3, de: "Denn du, Herr, schenkst mir Umkehr und Vergebung, durch Gebet und Fasten." }
    - { from: 4, de: "Gebieter, gib mir Mund und Weisheit, damit ich zu dir flehe, durch Gebet und Fasten." }
    - { from: 5, de: "Erbarme dich unser nach deinem großen Erbarmen, in deiner Güte, durch Gebet und Fasten.", fix: { cop: { "ⲙⲉⲧⲅⲁ": "ⲙⲉⲅⲁ " } } }
    - { from: 6, de: "Alles, was lebt, lobt deine Macht und deine Herrschaft, durch Gebet und Fasten.", fix: { cop: { "ⲉϣⲟⲩⲥⲓⲁ": "ⲉⲝⲟⲩⲥⲓⲁ" } } }
    - { from: 7, de: "Friede, Liebe und Enthaltsamkeit: Lasst uns nüchtern sein, durch Gebet und Fasten." }
    - { from: 8, de: "O Gott, du Erbarmer, gib mir Zuversicht, dass ich Erbarmen finde, durch Gebet und Fasten." }
    - { from: 9, de: "Jesus, Sohn Gottes, lass die Tür der Kirche uns offen stehen im Glauben, durch Gebet und Fasten." }
    - { from: 10, de: "Nach deiner Größe führe die Gefangenen heim, damit wir ausharren, durch Gebet und Fasten." }
    - { from: 11, de: "Alle Völker loben deine Macht und deine Herrschaft, durch Gebet und Fasten.", fix: { cop: { "ⲉϣⲟⲩⲥⲓⲁ": "ⲉⲝⲟⲩⲥⲓⲁ" } } }
    - { from: 12, de: "Deine Hand rette uns aus unseren Missetaten und unseren Bedrängnissen, durch Gebet und Fasten." }
    - { from: 13, de: "Die Sünden, die ich begangen habe, und ihre Gewohnheiten mögen sich lösen, durch Gebet und Fasten." }
    - { from: 14, de: "Hoch erhaben ist die Gemeinschaft der Reinheit, durch Gebet und Fasten." }
    - { from: 15, de: "Eine große, apostolische Liebe werde uns zuteil, durch Gebet und Fasten." }
    - { from: 16, de: "O König des Friedens, gib uns ein Erbe in deinem Reich, durch Gebet und Fasten." }
    - { from: 17, de: "Wache über uns und rette uns vor den Übeln und den Leidenschaften, durch Gebet und Fasten." }
    - { from: 18, de: "Strecke deine Rechte aus, rette uns vor dem Verderben, damit wir das Heil empfangen, durch Gebet und Fasten." }
    - { from: 19, de: "Wir loben und preisen dich mit Jubel und dienen dir, durch Gebet und Fasten." }
    - { from: 20, de: "Siehe, unsere heiligen Väter liebten die Jungfräulichkeit und wohnten in der Wüste, durch Gebet und Fasten." }
    - { from: 21, de: "Dein ist die Stärke und der Lobpreis vor allen Zeiten, durch Gebet und Fasten.", fix: { cop: { "ⲇⲟϣⲟ": "ⲇⲟⲝⲟ" } } }
    - { from: 22, de: "Vergib uns unsere Sünden und unsere Missetaten um deines heiligen Namens willen, durch Gebet und Fasten." }
    - { from: 23, de: "Erlöser der Welt, erfülle uns mit deiner himmlischen Gabe, durch Gebet und Fasten." }
    - { from: 24, de: "Zähle uns zu deinen Lämmern, die als Opfer willkommen sind, damit wir dich verherrlichen und sprechen: Halleluja." }

psalmody/lent/psalies/second-hoos:
  title: { de: "Adam-Psali der Großen Fastenzeit zum zweiten Hos", ar: "إبصالية آدام للصوم الكبير على الهوس الثاني", en: "Lenten Adam psali on the second hoos" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsaliSecondHoos"
  rows:
    - { speaker: people, from: 1, de: "Gewähre mir, o Gott, deinen Willen zu tun; mache mich allezeit würdig, bei dir zu sein." }
    - { from: 2, de: "Löse in deinem Erbarmen meine Verfehlungen; reinige meine Seele, meinen Geist und meinen Leib." }
    - { from: 3, de: "Denn ich habe gewagt, Taten zu tun, deren ich mich schäme, wenn ich an sie denke." }
    - { from: 4, de: "Wahrlich, ich habe deine Güte erzürnt mit meinen bösen Taten und meinen schlimmen Sünden." }
    - { from: 5, de: "Wohin soll ich gehen, ich Schwacher? Denn Himmel und Erde sind beide in deinen Händen." }
    - { from: 6, de: "Ja, wahrhaftig, ich habe keine Zuflucht und keine Rettung außer deinem Erbarmen." }
    - { from: 7, de: "Siehe, ich nehme meine Zuflucht zu dir, um Erbarmen zu finden, wenn du mich aufnimmst." }
    - { from: 8, de: "O Gott, du Erbarmer, Schöpfer aller Dinge, bewahre deinen Knecht vor allem Bösen." }
    - { from: 9, de: "Jesus Christus, erbarme dich unser nach deiner Güte; verlass mich nicht, da ich in den Leidenschaften liege." }
    - { from: 10, de: "Reiß aus meinem Herzen die Wurzel der Sünden, die Lästerung und den Spott." }
    - { from: 11, de: "Erlöse mich auch von jedem bösen Werk: vom Stolz der Welt und ihrem eitlen Ruhm." }
    - { from: 12, de: "Nimm mich nicht hinweg in der Mitte meiner Tage, und vernichte mich nicht wegen meiner Bosheiten." }
    - { from: 13, de: "Die unverständigen Tiere haben nicht getan, was ich tat, denn ich habe dich viele Male erzürnt." }
    - { from: 14, de: "Du, Herr, kennst meine Missetaten, doch Erbarmen ist deine Art.", fix: { cop: { "Ϣⲱⲟⲩⲛ": "Ⲝⲱⲟⲩⲛ" } } }
    - { from: 15, de: "Wehe mir, dem bösen Menschen, wenn ich vor deiner Herrlichkeit stehe!" }
    - { from: 16, de: "Meine ganze Zeit ist in Nachlässigkeit vergangen; schenke mir Umkehr und einen wachen Geist." }
    - { from: 17, de: "Neige dein Ohr, Herr, erhöre mich und erbarme dich meiner; wandle mir meine Klage in Freude." }
    - { from: 18, de: "Ja, wahrlich, ich habe gesündigt im Himmel und auf Erden; ich bin nicht würdig, zu den Schafen deiner Herde gezählt zu werden." }
    - { from: 19, de: "Meine Seele leidet; Herr, tröste sie, denn ohne dein Erbarmen, o Gott, hat sie keine Hoffnung." }
    - { from: 20, de: "Um deines Namens willen, Gott meines Heils, sei meiner Armut barmherzig, dass ich Erbarmen finde." }
    - { from: 21, de: "O Gott, du Menschenliebender und Barmherziger, wirf mich nicht in die Tiefen der Unterwelt." }
    - { from: 22, de: "Eile, der du in Ewigkeit bist, mich zu retten vor der Strafe des ewigen Feuers." }
    - { from: 23, de: "Erlöser der Welt, rette mich durch deine Macht vor dem Ort des Weinens und des Seufzens." }
    - { from: 24, de: "Der du die Gedanken kennst, ehe sie entstehen, rette meine Seele um deines heiligen Namens willen." }
    - { from: 25, de: "Nimm mich auf, mein Gott, nach deinem großen Erbarmen; sprich zu meiner Seele: „Ich bin dein Heil.“" }
    - { from: 26, de: "Fern von mir ist das Heil, wenn du mir nicht mit deinem großen Erbarmen entgegenkommst." }
    - { from: 27, de: "In deinem Erbarmen, o Gott, löse den, der sein Leben lang in allen Sünden gebunden war." }
    - { from: 28, de: "Was wird wohl sein, und was ist mir bereitet am letzten Tag deines gerechten Gerichts?" }
    - { from: 29, de: "Denn ich habe die Sünden auf vielerlei Weise vollbracht; keiner unter den Menschen hat so gehandelt." }
    - { from: 30, de: "Höre, Herr, auf meine Worte, vernimm mein Rufen; hilf mir an jenem Tag." }
    - { from: 31, de: "Ich will dich anbeten und bekennen; ich bitte dich, mein Herr, vergib mir." }

psalmody/lent/psalies/third-hoos:
  title: { de: "Adam-Psali der Großen Fastenzeit zum dritten Hos", ar: "إبصالية آدام للصوم الكبير على الهوس الثالث", en: "Lenten Adam psali on the third hoos" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsaliThirdHoos"
  rows:
    - { speaker: people, from: 1, de: "Ich dachte an die Sünden meiner Unwissenheit; ich ließ meinen Tränen Lauf, saß da und weinte." }
    - { from: 2, de: "Jeder Seufzer in meiner Brust ist wie ein Feuer, das in meinem Herzen brennt." }
    - { from: 3, de: "Den Ratschlägen meines Sinnes bin ich gefolgt; die Gebote Jesu habe ich nicht gehalten." }
    - { from: 4, de: "Jeder bösen Weisung meiner Natur bin ich gefolgt in meiner Hoffnungslosigkeit." }
    - { from: 5, de: "Darum bin ich tief gefallen, wie das Haus, das auf Sand gebaut ist." }
    - { from: 6, de: "Das Leben der Himmlischen und auch das der Menschen ist bestürzt über meine Sünde, denn ich bin zu Lehm geworden." }
    - { from: 7, de: "Siehe, ich sehe meine Seele tot; sie liegt in einem Grab wie ein Leichnam." }
    - { from: 8, de: "Versammelt euch, o meine Brüder, und weint mit mir bis ans Ende der Zeit, denn ich bin gefallen." }
    - { from: 9, de: "Wasche meine Wunden mit den Tränen der Umkehr und mit Flehen unter Weinen in der Nacht." }
    - { from: 10, de: "Denn du hast mich emporgehoben, damit ich nicht zum Spott werde, ich, der unter die Räuber gefallen ist." }
    - { from: 11, de: "Das Sinnen auf Sünde reiß aus meinem Herzen, mein Gott, und die Gedanken meiner Torheit." }
    - { from: 12, de: "Gib mir geistliche Weisheit und Fruchtbarkeit in meinem Gebet," }
    - { from: 13, de: "damit ich mich in die Weisheit des Wortes versenke und nach der Feindschaft in der Liebe lebe." }
    - { from: 14, de: "Du weißt, o mein Gebieter, dass meine Gedanken sich der Torheit dieser Welt zuneigen.", fix: { cop: { "Ϣⲱⲟⲩⲛ": "Ⲝⲱⲟⲩⲛ" } } }
    - { from: 15, de: "Wehe mir, wenn du meine Verfehlungen zählst! Große Scham ist in der Armut meines Geistes." }
    - { from: 16, de: "Herr, verzeih die Verfehlungen meiner Natur und die Schwachheit meines Leibes." }
    - { from: 17, de: "Neige eilends dein Ohr zu meiner Schwachheit, wie du das Flehen des Zöllners erhört hast." }
    - { from: 18, de: "Erlöse mich, o Menschenliebender, denn meine Gedanken sind in den Wogen dieser Welt versunken." }
    - { from: 19, de: "Wir bitten dich, o großer König: Gedenke deines Knechtes in deinem Reich." }
    - { from: 20, de: "Denn siehe, einen Räuber, der so gesprochen hat, hast du, Herr, mit Erbarmen und Erlösung heimgesucht." }
    - { from: 21, de: "Dein ist die Ehre, dein ist die Stärke, o Schöpfer des Himmels und der Erde." }
    - { from: 22, de: "Lass mir ein wenig nach, dass ich Ruhe finde, denn mein Irrtum und mein Unrecht lasten schwer auf mir." }
    - { from: 23, de: "Mache mich des Leibes deines Sohnes würdig, damit er mich erneuere in dem, was ihm gefällt." }
    - { from: 24, de: "O Hirte und Retter, suche dein Schaf, mich, den Verirrten." }

psalmody/lent/psalies/commemoration:
  title: { de: "Watos-Psali der Großen Fastenzeit zum Gedenken der Heiligen", ar: "إبصالية واطس للصوم الكبير على المجمع", en: "Lenten Watos psali on the Commemoration" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/WatosPsaliCommemoration"
  rows:
    - { speaker: people, from: 1, de: "Ich habe zu dir gefleht, o unser Gebieter Christus: Vergib mir, o König der Herrlichkeit. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 2, de: "Öffne die Augen meines Geistes, damit ich deine Herrlichkeit erkenne. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 3, de: "Denn du bist der Sohn Gottes, meine Zuflucht von Geschlecht zu Geschlecht. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 4, de: "Wahrlich, du bist in die Welt gekommen und hast uns von dem Bösen erlöst. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 5, de: "Erbarme dich unser, o Gott; wir bitten dich, o unser König. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 6, de: "Sieben Ordnungen der Engel loben dich mit allen Ordnungen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst.", fix: { cop: { "Ϣⲁϣϥ (ϣⲁϣϥ)": "Ϣⲁϣϥ" } } }
    - { from: 7, de: "Siehe, wir singen dir mit allen Thronen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 8, de: "Dein ist die Macht und die Güte, die Herrlichkeit und die Ehre. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 9, de: "Jesus Christus ist unser Helfer, Jesus Christus ist unser Halt. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 10, de: "Herr Jesus Christus, bewahre dein Volk. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 11, de: "Alle Völker loben dich, denn du hast sie geschaffen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 12, de: "Lasst uns dir mit allen Ordnungen dreimal „Heilig“ singen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 13, de: "Die Cherubim loben ihn, die Seraphim verherrlichen ihn. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 14, de: "Plötzlich war unser Erlöser bei den Aposteln. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 15, de: "Ehre sei dir mit deinem guten Vater und dem Heiligen Geist. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 16, de: "Unser Gebieter, rette uns aus den Versuchungen und aus allen Bedrängnissen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 17, de: "Neige dein Ohr zu mir, o Christus; gib mir Erquickung mit allen Heiligen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 18, de: "Segne die Wasser und die Früchte, die Saaten und den Regen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 19, de: "Wir bitten für die Priester des Herrn und die Diakone: O Christus, rette sie. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 20, de: "Ebenso die Christen: Vergib ihnen, o unser König. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 21, de: "Gebieter, Gott, unser Helfer, bewahre dein ganzes Volk. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 22, de: "Heilig bist du, o Heilige Dreifaltigkeit; zähle uns zu all deinen Gläubigen. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 23, de: "Allen rechtgläubigen Seelen gib Ruhe, o Menschenliebender. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst.", fix: { cop: { "ⲇⲟϣⲟ": "ⲇⲟⲝⲟ" } } }
    - { from: 24, de: "O unser guter Erlöser, erbarme dich deines Knechtes und seiner Väter. Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }

psalmody/lent/psalies/doxologies:
  title: { de: "Watos-Psali der Großen Fastenzeit zu den Doxologien", ar: "إبصالية واطس للصوم الكبير على الذكصولوجيات", en: "Lenten Watos psali on the doxologies" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/WatosPsaliDoxologies"
  rows:
    - { speaker: people, from: 1, de: "Mit Sehnsucht will ich beginnen und Gott, den Ewigen, loben: Deine Erbarmungen, o mein Herr, will ich besingen in alle Ewigkeit." }
    - { from: 2, de: "Löse mich von meinen Bosheiten, bewahre mich durch deine Macht, und von Geschlecht zu Geschlecht will ich mit meinem Mund deine Wahrheit verkünden." }
    - { from: 3, de: "Ihr Geschlechter der Menschen und ihr Himmlischen, fleht und weint um mich: Meine Missetaten sind mir über das Haupt gewachsen und lasten schwer auf mir." }
    - { from: 4, de: "Gebieter, Herr der Heere, ich flehe dich an, erhöre mich. O Gott, höre mein Seufzen; wirf sie fort von mir." }
    - { from: 5, de: "Ich bitte deine Herrschaft: Nimm mich Armen auf; mache mich wie den Zöllner, der gegen dich gesündigt hat." }
    - { from: 6, de: "Ja, wahrlich, du hast mit ihm geredet, ihm verziehen und ihn losgesprochen; du warst ihm barmherzig und hast ihm seine Sünden vergeben." }
    - { from: 7, de: "Ein jeder spricht: Vergib mir meine Sünden; mache mich wie die Dirne, die du erlöst hast." }
    - { from: 8, de: "Die Art des Satans ist gefallen und vergangen; du hast sie befreit und gerettet, denn sie fand Gefallen vor dir." }
    - { from: 9, de: "Jesus Christus, der du alles hältst und den Maria geboren hat, mache mich wie den Räuber, der zu deiner Rechten gekreuzigt wurde." }
    - { from: 10, de: "Wie er flehe ich zu dir, o gnadenreicher Herr; er hat dich bekannt und so gesprochen." }
    - { from: 11, de: "Eilends sprach er zum Gott der Götter: „Gedenke meiner, o mein Herr; gedenke meiner, o mein Gott.“" }
    - { from: 12, de: "Schenke mir Erbarmen, o unser König, und Weisheit und Sieg. Gedenke meiner, o mein König, wenn du in dein Reich kommst." }
    - { from: 13, de: "Dies hat er mit klaren Worten bekannt; du aber, o mein Erlöser, hast sein Bekenntnis angenommen." }
    - { from: 14, de: "Gepriesen bist du, Herr, du hast ihm Gnade erwiesen; Jesus Christus, Sohn Gottes, du warst ihm barmherzig und hast ihn ins Paradies gesandt.", fix: { cop: { "Ϣ̀ⲙⲁⲣ": "Ⲝⲙⲁⲣ" } } }
    - { from: 15, de: "Wehe mir wegen meiner Sünden! Das Heil ist fern von mir, auch von mir, dem Sünder, Jesus, mein Gott, mein wahrer König." }
    - { from: 16, de: "Mein Gott, achte auf mich; mein Gott, erhöre mich. Hab Mitleid mit mir; mache mich wie einen von diesen." }
    - { from: 17, de: "Neige mein Herz zu deinem Gesetz und erbarme dich meiner Torheit, denn ich weiß, dass du gut bist, barmherzig und voll Erbarmen." }
    - { from: 18, de: "Schau her, höre und erbarme dich meiner, der du in Ewigkeit bist; gedenke meiner in deinem Erbarmen in alle Ewigkeit." }
    - { from: 19, de: "Komm zu mir und schneide die Sünden und Irrtümer aus meinem Geist. Ich flehe dich an, o mein Herr Jesus: Strafe mich nicht in deinem Zorn." }
    - { from: 20, de: "Sohn Gottes, sei uns barmherzig, du Schöpfer und Lenker, und züchtige auch meine Unwissenheit nicht in deinem Grimm." }
    - { from: 21, de: "O Gott, du Großer und Sündloser, du lebenspendender Baum: Du willst ja nicht den Tod des Sünders, sondern dass er umkehre und lebe." }
    - { from: 22, de: "Vergib mir, dem Schwachen, Herr, Gott der Zeiten; hab Mitleid mit meiner Schwachheit und blicke nicht im Grimm auf mich.", fix: { cop: { "ⲡⲓⲭⲱⲃ": "ⲡⲓϫⲱⲃ" } } }
    - { from: 23, de: "Auch meine übrigen Sünden habe ich von mir geworfen, Herr, mein Gott. Ich habe gesündigt, Jesus, mein Herr; ich habe gesündigt, Jesus, mein Gott." }
    - { from: 24, de: "Sei langmütig mit mir, tilge all meine Missetaten; mein König, rechne mir die Sünden nicht an, die ich begangen habe." }
    - { from: 25, de: "Nimm uns auf, o Sohn des Vaters; Tröster, erhöre mich. Ich bitte dich, o mein Erlöser: Deine Erbarmungen mögen zu mir kommen." }
    - { from: 26, de: "Wische meine Sünden aus, die vor dir liegen, Herr, der du von Anbeginn bist, und rette mich aus den Nöten, die gegen meine Seele streiten." }
    - { from: 27, de: "Zermalme die, die sich gegen meine Seele und meinen Geist erheben; verbrenne mich nicht in meiner Unwissenheit wie Sodom." }
    - { from: 28, de: "Schwer lasten meine Sünden auf mir; verzeih meine Verfehlungen, und vernichte mich auch nicht wie Gomorra." }
    - { from: 29, de: "Denn ich habe gesündigt, Herr, erbarme dich meiner; ich habe gesündigt bis zum Äußersten. Doch handle an mir, Herr, wie an den Bewohnern Ninives." }
    - { from: 30, de: "Sie zündeten ihre Lampen an, wurden nüchtern und baten um Vergebung; ihnen, die Buße taten, hast du ihre Sünden vergeben." }
    - { from: 31, de: "Ich flehe deine Barmherzigkeit an, ich schwacher Knecht; lass doch deine Erbarmungen eilends zu mir kommen, mein Herr." }
    - { from: 32, de: "Ich bitte dich und spreche, ich singe mit meiner Zunge und rufe mit diesem Volk, mit einer Stimme, die nicht verstummt." }

psalmody/lent/psalies/fourth-hoos:
  title: { de: "Adam-Psali der Großen Fastenzeit zum vierten Hos", ar: "إبصالية آدام للصوم الكبير على الهوس الرابع", en: "Lenten Adam psali on the fourth hoos" }
  source: "7tunes:LentPraises/MidnightPraises/Hymns/AdamPsaliFourthHoos"
  rows:
    - { speaker: people, from: 1, de: "Auf dich habe ich gehofft, o König der Zeiten, und dich habe ich gebeten: Herr, erbarme dich." }
    - { from: 2, de: "Hilf meiner Schwachheit bis zum Ende der Zeiten; gib mir Erquickung. Herr, erbarme dich." }
    - { from: 3, de: "Denn du bist unser Gott; du bist gekommen, uns zu erlösen. Schenke uns Erlösung. Herr, erbarme dich." }
    - { from: 4, de: "Gebieter, rette uns vor den Dämonen; festige uns in deinem Namen. Herr, erbarme dich." }
    - { from: 5, de: "Erbarme dich unser, o unser Erlöser, o unser Gebieter, Messias. Herr, erbarme dich." }
    - { from: 6, de: "Sechs Tage lang hast du für uns gelitten, um der ganzen Schöpfung willen. Herr, erbarme dich." }
    - { from: 7, de: "Alle sieben himmlischen Ordnungen loben dich allezeit: Herr, erbarme dich." }
    - { from: 8, de: "Freudig verherrlichen die hohen, geistigen Naturen die Dreifaltigkeit: Herr, erbarme dich.", fix: { cop: { "ⲛ̀Ⲧⲓⲥⲧ̀ⲣⲓⲥ": "ⲛ̀Ϯⲧ̀ⲣⲓⲁⲥ" } } }
    - { from: 9, de: "Dein ist die Macht und die Herrlichkeit, o Ewiger; du bist der Schöpfer. Herr, erbarme dich." }
    - { from: 10, de: "Jesus ist unsere Hoffnung, Jesus ist es, der uns stärkt in unseren Bedrängnissen. Herr, erbarme dich." }
    - { from: 11, de: "Nach deiner Macht hast du uns in die Freiheit versetzt. Herr, erbarme dich.", fix: { cop: { "ⲉϣⲟⲩⲥⲓⲁ": "ⲉⲝⲟⲩⲥⲓⲁ" } } }
    - { from: 12, de: "Alle Völker loben Christus, den Herrn, den Unfassbaren: Herr, erbarme dich." }
    - { from: 13, de: "Gib uns deinen Frieden, o unser Gott, und die Geduld. Herr, erbarme dich." }
    - { from: 14, de: "Erbarme dich unser und nimm deinen Zorn von uns; heile unsere Krankheiten. Herr, erbarme dich." }
    - { from: 15, de: "Wahrlich, gepriesen bist du; wir bitten dich, rette uns aus den Versuchungen. Herr, erbarme dich.", fix: { cop: { "Ϣⲙⲁⲣ": "Ⲝⲙⲁⲣ" } } }
    - { from: 16, de: "Ehre sei dir mit deinem Vater und dem Heiligen Geist; du bist heilig und gepriesen. Herr, erbarme dich." }
    - { from: 17, de: "Unser Gebieter, zerstreue die Feinde und mache ihren Rat zunichte, o Menschenliebender. Herr, erbarme dich." }
    - { from: 18, de: "Offen lobsingen wir mit den Cherubim, den Mächten und den Thronen: Herr, erbarme dich." }
    - { from: 19, de: "Segne die Flüsse, die Saaten, die Früchte und den Regen. Herr, erbarme dich." }
    - { from: 20, de: "Wir bitten für die Priester und die Diakone: Rette sie, o unser Gebieter. Herr, erbarme dich." }
    - { from: 21, de: "Sohn Gottes, unser Gott, bewahre uns vor der Furcht. Herr, erbarme dich." }
    - { from: 22, de: "O Gott, erbarme dich unser, dass wir an deinen Geheimnissen teilhaben zur Vergebung. Herr, erbarme dich." }
    - { from: 23, de: "Heilig bist du; wir beten dich an, Sohn unseres Vaters, Wort des Vaters. Herr, erbarme dich." }
    - { from: 24, de: "Den Seelen gib Ruhe mit den Gerechten in deinem Reich. Herr, erbarme dich." }
    - { from: 25, de: "Sei langmütig, du wahrer Menschenliebender, mit deinem armen Knecht. Herr, erbarme dich.", fix: { ar: { "أنى يا": "تأنَّ يا" } } }
    - { from: 26, de: "Sei mit ihm und rette ihn vor den Dämonen, vor Neid und Trug. Herr, erbarme dich." }
    - { from: 27, de: "Wische jeden Makel von uns ab; erhöre uns eilends. Herr, erbarme dich." }
    - { from: 28, de: "Sei uns nahe in unseren Bedrängnissen, o Christus, Herr, Jesus, du Einziggeborener. Herr, erbarme dich." }
    - { from: 29, de: "Festige uns im rechten Glauben, denn du hast uns erlöst. Herr, erbarme dich." }
    - { from: 30, de: "Blicke auf uns herab und rette uns vor den Dämonen. Herr, erbarme dich." }
    - { from: 31, de: "Vertreibe die bösen Gedanken von uns und gedenke deines Knechtes. Herr, erbarme dich." }
    - { from: 32, de: "Ich bitte dich, mein Herr: Rette mich vor den Dämonen und rette dein Volk. Herr, erbarme dich." }
