psalmody/psalies/wednesday:
  title: { de: "Psali des Mittwochs", ar: "إبصالية يوم الأربعاء", en: "Wednesday Psali" }
  source: copticio:tasbeha/wednesday-psali
  rows:
    - { speaker: people, copFrom: 1@1-14, arFrom: 1@1-11, de: "Es sollen sich freuen und jubeln, die den Herrn suchen, die allezeit verharren in der Betrachtung seines heiligen Namens." }
    - { copFrom: 1@15-30, arFrom: 1@12-28, de: "Sie sind die Bäume, von denen der Sänger David sprach: Sie wachsen an den Wasserbächen und bringen vollkommene Frucht." }
    - { copFrom: 2@1-13, arFrom: 2@1-11, de: "Der Wasserbach ist unser Erlöser, unser Herr Jesus Christus. Die bei ihm bleiben, deren Seele wird leben." }
    - { copFrom: 2@14-27, arFrom: 2@12-24, de: "In den heiligen Schriften, dem Atem Gottes, lehrt man uns, barmherzig zu sein gegen die Schöpfung, die er gemacht hat." }
    - { copFrom: 3@1-12, arFrom: 3@1-10, de: "Und weiter: „Die Liebe hört niemals auf“, nach dem Wort des weisen Apostels Paulus." }
    - { copFrom: 3@13-27, arFrom: 3@11-24, de: "Die Liebe, von der der heilige Apostel sprach, das ist der heilbringende Name unseres Herrn Jesus Christus." }
    - { copFrom: 4@1-16, arFrom: 4@1-17, de: "Wenn wir den heilbringenden Namen unseres Herrn Jesus Christus lieben und einander Erbarmen erweisen, erfüllen wir das ganze Gesetz." }
    - { copFrom: 4@17-29, arFrom: 4@18-28, de: "Durch die Barmherzigkeit erlangte es Abraham, dass Gott mit seinen heiligen Engeln bei ihm einkehrte." }
    - { copFrom: 5@1-15, arFrom: 5@1-13, de: "Durch die Barmherzigkeit wurde Lot, der Gerechte, aus der schweren Gefahr gerettet, die über Sodom kam." }
    - { copFrom: 5@16-27, arFrom: 5@14-25, de: "Durch die Barmherzigkeit wurde Kornelius würdig, die Taufe aus den Händen unseres Vaters Petrus zu empfangen." }
    - { copFrom: 6@1-14, arFrom: 6@1-13, de: "Denn wenn wir auch arm sind an den Gütern dieser Welt und nichts haben, um es als Almosen zu geben," }
    - { copFrom: 6@15-27, arFrom: 6@14-26, de: "so haben wir doch den Edelstein, die kostbare Perle, den süßen Namen voller Herrlichkeit unseres Herrn Jesus Christus." }
    - { copFrom: 7@1-11, arFrom: 7@1-12, de: "Wenn wir in unserem inneren Menschen bei ihm verharren, wird er uns reich machen, sodass wir anderen geben." }
    - { copFrom: 7@12-26, arFrom: 7@13-25, de: "Nicht die Güter dieser Welt, die vergehen wird, suchen wir, sondern die Rettung unserer Seelen in der Betrachtung seines heiligen Namens." }

psalmody/psalies/thursday:
  title: { de: "Psali des Donnerstags", ar: "إبصالية يوم الخميس", en: "Thursday Psali" }
  source: copticio:tasbeha/thursday-psali
  rows:
    - { speaker: people, copFrom: 1@1-14, arFrom: 1@1-12, de: "Und nun, o meine Geliebten, lasst uns die bösen Wünsche unseres Herzens von uns werfen, die uns zur Sünde ziehen," }
    - { copFrom: 1@15-28, arFrom: 1@13-23, de: "und den heilbringenden Namen unseres Herrn Jesus Christus ohne Unterlass preisen, rufen und sprechen:" }
    - { copFrom: 2@1-16, arFrom: 2@1-13, de: "Mein Herr Jesus Christus, aus dem Vater geboren vor allen Zeiten, erbarme dich unser nach deinem großen Erbarmen." }
    - { copFrom: 2@17-31, arFrom: 2@14-26, de: "Mein Herr Jesus Christus, den die Jungfrau in Betlehem in Judäa geboren hat, erlöse uns und erbarme dich unser." }
    - { copFrom: 3@1-13, arFrom: 3@1-13, de: "Mein Herr Jesus Christus, der du im Jordan getauft wurdest, reinige unsere Seelen von der Befleckung der Sünde." }
    - { copFrom: 3@14-29, arFrom: 3@14-26, de: "Mein Herr Jesus Christus, der du für uns vierzig Tage und vierzig Nächte gefastet hast, erlöse uns und erbarme dich unser." }
    - { copFrom: 4@1-9, arFrom: 4@1-12, de: "Mein Herr Jesus Christus, der du ans Kreuz geschlagen wurdest, zermalme den Satan unter unseren Füßen." }
    - { copFrom: 4@10-21, arFrom: 4@13-24, de: "Mein Herr Jesus Christus, der du ins Grab gelegt wurdest, zermalme in uns den Stachel des Todes." }
    - { copFrom: 5@1-13, arFrom: 5@1-14, de: "Mein Herr Jesus Christus, der du von den Toten auferstanden und in die Himmel aufgefahren bist, richte uns auf durch deine Kraft." }
    - { copFrom: 5@14-27, arFrom: 5@15-28, de: "Mein Herr Jesus Christus, der du kommst bei deiner zweiten Ankunft, erweise uns Liebe vor deinem furchterregenden Richterstuhl." }
    - { from: 6, de: "Denn aus eigenem Willen und nach dem Wohlgefallen deines Vaters und des Heiligen Geistes bist du gekommen und hast uns erlöst." }

psalmody/psalies/friday:
  title: { de: "Psali des Freitags", ar: "إبصالية يوم الجمعة", en: "Friday Psali" }
  source: copticio:tasbeha/friday-psali
  rows:
    - { speaker: people, copFrom: 1@1-15, arFrom: 1@1-13, de: "Wahrlich, ich habe mich einer großen Hauptsache zugewandt: Das ist der heilbringende Name unseres Herrn Jesus Christus.", fix: { cop: { "ⲛ̀ⲟⲩⲅⲁⲓ": "ⲛ̀ⲟⲩϫⲁⲓ" } } }
    - { copFrom: 1@16-30, arFrom: 1@14-26, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie vor dem Bogen entfliehen." }
    - { copFrom: 2@1-12, arFrom: 2@1-12, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie den Löwen den Rachen verschließen." }
    - { copFrom: 2@13-25, arFrom: 2@13-24, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie die Kraft des Feuers auslöschen." }
    - { copFrom: 3@1-12, arFrom: 3@1-11, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie die Dämonen austreiben." }
    - { copFrom: 3@13-24, arFrom: 3@12-23, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie über ihre Feinde herrschen." }
    - { copFrom: 4@1-12, arFrom: 4@1-12, de: "Unser Herr Jesus Christus gab seinen Knechten, die ihn fürchten, ein Zeichen, damit sie jede Krankheit heilen." }
    - { copFrom: 4@13-24, arFrom: 4@13-24, de: "Darum lasst uns unseren Herrn Jesus Christus verherrlichen mit seinem guten Vater und dem Heiligen Geist." }
    - { copFrom: 5@1-15, arFrom: 5@1-13, de: "Dies ist der heilbringende Name unseres Herrn Jesus Christus und sein lebenspendendes Kreuz, an das er geschlagen wurde." }
    - { copFrom: 5@16-27, arFrom: 5@14-25, de: "Selig der Mensch, der dieses Leben hinter sich lässt mit seinen mühevollen Sorgen, die die Seele töten," }
    - { copFrom: 6@1-17, arFrom: 6@1-13, de: "und der Tag für Tag sein Kreuz trägt und Verstand und Herz an den heilbringenden Namen unseres Herrn Jesus Christus heftet." }
    - { copFrom: 6@18-31, arFrom: 6@14-26, de: "Unser Herz freut sich, und unsere Zunge jubelt, wenn wir den heilbringenden Namen unseres Herrn Jesus Christus betrachten." }

psalmody/psalies/saturday-st-mary:
  title: { de: "Psali des Samstags an die Jungfrau (Aisotem)", ar: "إبصالية السبت للعذراء (إني سمعت معلمي الكنيسة)", en: "Saturday Psali to the Virgin (Aisotem)" }
  source: 7tunes:Theotokias/Saturday/SaturdayPsaliStMary
  rows:
    - { speaker: people, from: 1, de: "Ich hörte die Lehrer der Kirche, die Quellen der Weisheit, von der Ehre der Allheiligen sprechen, der heiligen Jungfrau Maria." }
    - { from: 2, de: "Basilius, der Verständige, sprach Ehrenvolles von dir: „Mein Herz staunt voll Furcht über den, der aus dir Fleisch angenommen hat.“" }
    - { from: 3, de: "Gregorius der Theologe, Gregorius der Wundertäter und Gregorius der Armenier verkündeten deine Seligkeit.", fix: { cop: { "ⲡⲓⲑⲉ ⲟⲗⲟⲅⲟⲥ": "ⲡⲓⲑⲉⲟ̀ⲗⲟⲅⲟⲥ" } } }
    - { from: 4, de: "König David, der Sänger, der große Gottesträger, sprach im Buch der Psalmen von ihrem Glanz:" }
    - { from: 5, de: "„Die Königin steht zu deiner Rechten, o König.“ Mit eben diesem Wort bezeugte er ihr Königtum." }
    - { from: 6, de: "Zacharias und Simeon, der König Salomo und der Apostel Philemon nannten sie unsere Gebieterin.", fix: { cop: { "ⲥⲩ ⲙⲉⲱⲛ": "Ⲥⲩⲙⲉⲱⲛ", "Ⲥⲟ ⲗⲟⲙⲱⲛ": "Ⲥⲟⲗⲟⲙⲱⲛ", "ⲥⲧⲟ ⲗⲟⲥ": "ⲥⲧⲟⲗⲟⲥ" } } }
    - { from: 7, de: "Elija, der Tischbiter, und Elischa, sein Jünger, und der Chor der Propheten sagten: Sie ist die Mutter des Gebieters.", fix: { cop: { "ⲥ ⲃⲓⲧⲏⲥ": "ⲥⲃⲓⲧⲏⲥ", "ⲫⲏ ⲧⲏⲥ": "ⲫⲏⲧⲏⲥ" } } }
    - { from: 8, de: "Der Apostel Thomas, den man Didymus nennt, gab Zeugnis für sie, als sie emporgetragen wurde.", fix: { cop: { "ⲡⲟⲥ ⲧⲟⲗⲟⲥ": "ⲡⲟⲥⲧⲟⲗⲟⲥ" } } }
    - { from: 9, de: "Siehe, Immanuel sandte Gabriel zu ihr, den Engel des Jubels, der unsere Gebete emporträgt.", fix: { cop: { "ⲁⲅ ⲅⲉⲗⲟⲥ": "ⲁⲅⲅⲉⲗⲟⲥ" } } }
    - { from: 10, de: "Er trat bei ihr ein und grüßte sie mit der Botschaft von der Geburt Christi, den sie als Jungfrau gebar." }
    - { from: 11, de: "Alle Völker und alle Stämme und die an allen Orten wohnen, verherrlichen dich allezeit mit allem Lobpreis als Gottesgebärerin," }
    - { from: 12, de: "Maria, Tochter Joachims, die höher ist als die Cherubim und der Wagen der Seraphim an den unerschütterlichen Orten." }
    - { from: 13, de: "Die Lehrer der Kirche forschen mit Sorgfalt und verkündeten die Ehre Marias in vielen Lobreden." }
    - { from: 14, de: "Vor allem verherrlichen die Gläubigen sie und sprechen: „Sei gegrüßt, du schöne Taube, Mutter Gottes, des Wortes.“" }
    - { from: 15, de: "Ruhm und Glanz, Herrlichkeit und Lobgesang gebühren der Gottesgebärerin, dem reinen Zelt." }
    - { from: 16, de: "Deine Herrlichkeit ist höher als die Himmel und die Erde mit ihren Werken; denn du übersteigst die Gedanken, und dein Name schmückt unsere Werke.", fix: { ar: { "مجد فوق": "مجدكِ فوق" } } }
    - { from: 17, de: "Offen erheben wir dich, niemand ist dir gleich. Der Sohn Gottes ist in dir, und er hat uns erlöst." }
    - { from: 18, de: "Hört von der Ehre der Jungfrau, denn von alters her hat man von ihr gesagt, dass sie zur Rechten des Thrones für unser Geschlecht fleht." }
    - { from: 19, de: "Wir erheben dich mit Elisabeth, mit unseren Lippen und unseren Herzen. Gedenke unser, o Barmherziger, um deiner bräutlichen Mutter willen." }
    - { from: 20, de: "Siehe, die himmlischen Ordnungen und der Chor der Engel loben dich auf geistliche Weise, o geistiger Tempel.", fix: { ar: { "لاهيكل": "الهيكل" } } }
    - { from: 21, de: "Alle Stämme der Gläubigen, die an Jesus Christus glauben, erheben sie mit Ehren um ihrer Seligkeit willen." }
    - { from: 22, de: "Sei gegrüßt, wahre Braut, höher als die Tempel, in Wahrheit Mutter Gottes um ihrer wahren Reinheit willen." }
    - { from: 23, de: "Die Schönheit ihrer Jungfräulichkeit ist in den Kirchen offenbar geworden. Durch ihre Fürsprache werden wir Freimut finden.", fix: { cop: { "ⲑⲉ ⲛⲓⲁ̀": "ⲑⲉⲛⲓⲁ" } } }
    - { from: 24, de: "O unser Herr Jesus Christus, um deiner jungfräulichen Mutter willen gedenke des Geringsten und zähle auch uns zu deinen Gläubigen." }

psalmody/psalies/saturday:
  title: { de: "Psali des Samstags", ar: "إبصالية يوم السبت", en: "Saturday Psali" }
  source: copticio:tasbeha/saturday-psali
  rows:
    - { speaker: people, copFrom: 1@1-12, arFrom: 1@1-12, de: "Freude gab unseren Seelen das Gedenken deines heiligen Namens, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 1@13-26, arFrom: 1@13-23, de: "Alle preisen dich, die Himmlischen und die Irdischen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 2@1-12, arFrom: 2@1-12, de: "Denn du allein bist würdig, dass wir dich preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 2@13-24, arFrom: 2@13-24, de: "Es ist recht und würdig: Dir gebühren die Herrlichkeit und die Ehre, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 3@1-13, arFrom: 3@1-12, de: "Alle Stämme der Erde sollen deinen heiligen Namen preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 3@14-25, arFrom: 3@13-24, de: "Sechs Krüge Wasser hast du zu erlesenem Wein gemacht, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 4@1-11, arFrom: 4@1-13, de: "Siebenmal am Tag will ich deinen heiligen Namen preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 4@12-23, arFrom: 4@14-24, de: "Mit Lust preisen wir dich, wir alle, dein Volk, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 5@1-12, arFrom: 5@1-12, de: "Die Schönheit deines heiligen Namens ist im Mund deiner Heiligen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 5@13-25, arFrom: 5@13-27, de: "Vom Morgen bis zum Abend will ich täglich deinen heiligen Namen preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 6@1-12, arFrom: 6@1-12, de: "Mit jedem Atemzug, den ich tue, will ich deinen heiligen Namen preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 6@13-25, arFrom: 6@13-24, de: "Jeden Anlass zur Sünde wirf aus unseren Seelen hinaus, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 7@1-12, arFrom: 7@1-11, de: "Alle Gedanken des Feindes sollen fern von mir sein, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 7@13-24, arFrom: 7@12-22, de: "Alles, was atmet, preist dich nach dem Wort des Propheten, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 8@1-14, arFrom: 8@1-14, de: "Denn du bist über jeder Herrschaft, du bist der König der Könige, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 8@15-26, arFrom: 8@15-26, de: "Ehre sei dir mit deinem Vater und dem Heiligen Geist, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 9@1-13, arFrom: 9@1-12, de: "Dein Name ist süß und gepriesen im Mund deiner Heiligen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 9@14-26, arFrom: 9@13-22, de: "Denn mein Mund wird dich preisen und meine Zunge dich verherrlichen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 10@1-13, arFrom: 10@1-12, de: "Ja, wahrhaftig, wir preisen dich; ja, wahrhaftig, wir verherrlichen dich, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 10@14-25, arFrom: 10@13-25, de: "Wir werden niemals müde, wir hören nicht auf, dich zu preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 11@1-12, arFrom: 11@1-13, de: "Alle preisenden Lobgesänge senden wir zu dir empor, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 11@13-24, arFrom: 11@14-23, de: "Dein ist die Herrlichkeit und die Ehre und die Danksagung, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 12@1-13, arFrom: 12@1-14, de: "Heilig bist du, o Herr, ja heilig; heilig bist du in Wahrheit, mein Gott, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 12@14-27, arFrom: 12@15-27, de: "Jede Seele preist dich, jedes Knie beugt sich vor dir, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 13@1-13, arFrom: 13@1-14, de: "O Name voller Herrlichkeit, o Name voller Segen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 13@14-26, arFrom: 13@15-27, de: "In alle Ewigkeit hören wir nicht auf, dich zu preisen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 14@1-13, arFrom: 14@1-10, de: "Dir gehört der Lobpreis und die Herrlichkeit und die Ehre, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 14@14-26, arFrom: 14@11-20, de: "Mit Lobpreis preisen wir dich, mit Herrlichkeit verherrlichen wir dich, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 15@1-13, arFrom: 15@1-14, de: "Solange wir leben, preisen wir dich; solange wir sind, verherrlichen wir dich, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 15@14-26, arFrom: 15@15-27, de: "Die Fülle allen Segens liegt in deinem heiligen Namen, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 16@1-11, arFrom: 16@1-11, de: "Nimm unsere Bitten an von uns Sündern, mein Herr Jesus Christus, mein guter Erlöser." }
    - { copFrom: 16@12-23, arFrom: 16@12-23, de: "Gib uns deinen wahren Frieden, vergib uns unsere Sünden, mein Herr Jesus Christus, mein guter Erlöser." }
