unused:
  "7tunes:Doxologies/Lent/LentFirstDoxology": duplicate

psalmody/doxologies/jonah:
  title: { de: "Doxologie zum Jonafasten", ar: "ذكصولوجية صوم يونان", en: "Doxology for Jonah's Fast" }
  source: "7tunes:Doxologies/JonahTheProphet"
  rows:
    - { speaker: people, from: 1, de: "Der Prophet Jona war im Bauch des Wals drei Tage und drei Nächte, wie unser Erlöser im Grab." }
    - { from: 2, de: "Gott, der Herr, sandte ihn zu den Menschen von Ninive; er predigte ihnen nach seinem Wort, und sie kehrten um," }
    - { from: 3, de: "drei Tage und drei Nächte mit Gebeten und Fasten, mit Schmerzen und Tränen, samt den Vögeln und dem Vieh." }
    - { from: 4, de: "Gott nahm ihre Umkehr an und erbarmte sich ihrer; er nahm seinen Zorn von ihnen und vergab ihnen ihre Sünden.", fix: { ar: { "غضبهم": "غضبه" } } }
    - { from: 5, de: "Wir bitten dich, o Barmherziger: Handle an uns Sündern wie an den Menschen von Ninive; erbarme dich unser nach deinem großen Erbarmen.", fix: { cop: { "ⲙ̀ϥ̀ⲣⲏϯ": "ⲙ̀ⲫ̀ⲣⲏϯ" } } }
    - { from: 6, de: "Denn du bist ein barmherziger Gott, reich an Erbarmen, mitleidig und langmütig, du guter Menschenliebender." }
    - { from: 7, de: "Denn du willst nicht den Tod des Sünders, sondern dass er umkehrt und lebt. Nimm uns an, erbarme dich unser und vergib uns unsere Sünden.", fix: { cop: { "ⲙ̀ϥ̀ⲣⲏϯ": "ⲙ̀ⲫ̀ⲣⲏϯ" } } }
    - { from: 8, de: "Bitte den Herrn für uns, du Prediger der Menschen von Ninive, Prophet Jona, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/lent-1:
  title: { de: "Erste Doxologie der Großen Fastenzeit", ar: "ذكصولوجية الصوم الكبير الأولى", en: "First doxology for Great Lent", cop: "Ⲛⲉⲕⲛⲁⲓ ⲱ̀ Ⲡⲁϭⲟⲓⲥ" }
  source: "coptish:doxologies/02-great-lent-doxology-1"
  rows:
    - { rubric: { de: "An den Samstagen und Sonntagen der Großen Fastenzeit.", en: "On the Saturdays and Sundays of Great Lent.", ar: "لأيام السبت والأحد من الصوم الكبير." } }
    - { speaker: people, from: 1, de: "Dein Erbarmen, mein Herr, will ich besingen in alle Ewigkeit, und von Geschlecht zu Geschlecht will ich mit meinem Mund deine Wahrheit verkünden." }
    - { from: 2, de: "Meine Vergehen sind mir über das Haupt gewachsen und lasten schwer auf mir. O Gott, höre mein Seufzen und wirf sie von mir." }
    - { from: 3, de: "Mache mich wie den Zöllner, der gegen dich gesündigt hatte: Du hast dich seiner erbarmt und ihm seine Sünden vergeben.", fix: { ar: { "إلي، ك": "إليك،" } } }
    - { from: 4, de: "Mache mich wie die Dirne, die du erlöst hast: Du hast sie aufgerichtet und gerettet, denn sie fand Gefallen vor dir." }
    - { from: 5, de: "Mache mich wie den Räuber, der zu deiner Rechten gekreuzigt wurde; er bekannte dich und sprach:" }
    - { from: 6, de: "„Gedenke meiner, mein Herr; gedenke meiner, mein Gott; gedenke meiner, mein König, wenn du in dein Reich kommst.“" }
    - { from: 7, de: "Du aber, mein Erlöser, hast sein Bekenntnis angenommen; du hast dich seiner erbarmt und ihn ins Paradies gesandt." }
    - { from: 8, de: "Auch ich bin ein Sünder. Jesus, mein Gott und mein wahrer König, habe Mitleid mit mir und mache mich wie einen von ihnen." }
    - { from: 9, de: "Ich weiß, dass du gut bist, mitleidig und barmherzig. Gedenke meiner in deinem Erbarmen in alle Ewigkeit." }
    - { from: 10, de: "Ich bitte dich, mein Herr Jesus: Weise mich nicht zurecht in deinem Zorn, und züchtige meine Unwissenheit nicht in deinem Grimm." }
    - { from: 11, de: "Denn du willst nicht den Tod des Sünders, sondern dass er umkehrt und lebt. Habe Mitleid mit meiner Schwachheit und schau mich nicht im Grimm an." }
    - { from: 12, de: "Ich habe gesündigt, Jesus, mein Herr; ich habe gesündigt, Jesus, mein Gott. Mein König, rechne mir die Sünden nicht an, die ich begangen habe." }
    - { from: 13, de: "Ich flehe dich an, mein Erlöser: Deine Barmherzigkeit erreiche mich und rette mich aus den Nöten, die gegen meine Seele streiten." }
    - { from: 14, de: "Lege kein Feuer an meine Unwissenheit wie an Sodom, und vernichte mich auch nicht wie Gomorra," }
    - { from: 15, de: "sondern handle an mir, mein Herr, wie an den Menschen von Ninive: Sie kehrten um, und du hast ihnen ihre Sünden vergeben." }
    - { from: 16, de: "Ja, deine Barmherzigkeit erreiche mich eilends, mein Herr, damit ich mit diesem Volk rufe mit einer Stimme, die nicht verstummt." }
    - { from: 17, de: "Darum bitte ich dich, Herr, Gott, mein Erlöser: Geh nicht ins Gericht mit mir, dem schwachen Sünder," }
    - { from: 18, de: "sondern löse und vergib mir meine vielen Verfehlungen. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen.", fix: { ar: { "ذلاتى": "زلاتي" } } }

psalmody/doxologies/lent-2:
  title: { de: "Zweite Doxologie der Großen Fastenzeit", ar: "ذكصولوجية الصوم الكبير الثانية", en: "Second doxology for Great Lent" }
  source: "7tunes:Doxologies/Lent/LentSecondDoxology"
  rows:
    - { rubric: { de: "Montags bis freitags in der Großen Fastenzeit.", en: "Monday to Friday in Great Lent.", ar: "من الاثنين إلى الجمعة في الصوم الكبير." } }
    - { speaker: people, from: 2, de: "Das Fasten und das Gebet sind die Erlösung unserer Seelen; die Reinheit und die Gerechtigkeit sind es, die Gott gefallen." }
    - { from: 3, de: "Das Fasten hat Mose auf den Berg geführt, bis er für uns das Gesetz von Gott, dem Herrn, empfing." }
    - { from: 4, de: "Das Fasten hat Elija in den Himmel emporgehoben und Daniel aus der Löwengrube gerettet." }
    - { from: 5, de: "Unser Herr Jesus Christus hat für uns gefastet, vierzig Tage und vierzig Nächte, um uns von unseren Sünden zu erlösen." }
    - { from: 6, de: "Lasst auch uns fasten in Reinheit und Gerechtigkeit, und lasst uns beten, rufen und sprechen:" }
    - { from: 7, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name. Dein Reich komme. Denn dein ist die Herrlichkeit in Ewigkeit." }

psalmody/doxologies/lent-3:
  title: { de: "Dritte Doxologie der Großen Fastenzeit", ar: "ذكصولوجية الصوم الكبير الثالثة", en: "Third doxology for Great Lent" }
  source: "7tunes:Doxologies/Lent/LentThirdDoxology"
  rows:
    - { rubric: { de: "An den Samstagen und Sonntagen der Großen Fastenzeit.", en: "On the Saturdays and Sundays of Great Lent.", ar: "لأيام السبت والأحد من الصوم الكبير." } }
    - { speaker: people, from: 2, de: "Kommt, seht unseren Erlöser, den guten Menschenliebenden: Er vollbrachte das Werk des Fastens in seiner großen Demut," }
    - { from: 3, de: "oben auf den hohen Bergen, in leiblicher Einsamkeit. Er zeigte uns den Weg, damit wir wandeln wie er." }
    - { from: 4, de: "Er machte die Kraft des Feindes zunichte, seine Listen und seine Vorwände, und der Versucher wurde vor ihm zuschanden." }
    - { from: 5, de: "Die Seinen, die Jünger und heiligen Apostel, bezeugen seinen Sieg über die Vorwände des Feindes." }
    - { from: 6, de: "Großer, reicher Gewinn kommt aus dem Fasten: Es tilgt die Sünden und bedeckt die Befleckten." }
    - { from: 7, de: "Lasst die Nachlässigkeit und ergreift den Eifer; sucht die Bruderliebe und jagt der Liebe nach." }
    - { from: 8, de: "Die Vollendung der Demut, die Gerechtigkeit der Frömmigkeit und die Vergebung der Vergehen kommen durch das Fasten." }
    - { from: 9, de: "Die am Fasten und am Gebet festhalten, haben allezeit Schwerter und Waffen in ihren Händen." }
    - { from: 10, de: "Der König des Friedens, unser Herr Jesus Christus, preist das Fasten selig und alle, die es üben." }
    - { from: 11, de: "Das Geschlecht der Bösen flieht und geht zugrunde durch das Gebet, das Fasten und das Flehen." }
    - { from: 12, de: "Die Märtyrer Christi besiegten die Qualen durch das Fasten und durch das Ausharren in seiner Geduld." }
    - { from: 13, de: "Die klugen Jungfrauen, mit Reinheit bekleidet, hatten ihre Lampen voll Öl dank dem Gebet und dem Fasten." }
    - { from: 14, de: "Die Gott, dem Herrn, mit ihren guten Werken gefielen, liebten die Schönheit des Fastens und die Schönheit seiner Geduld." }
    - { from: 15, de: "David rief im heiligen Psalter: „Ich will meine Seele vor dir beugen mit Fasten.“" }
    - { from: 16, de: "Der Apostel Paulus, die Zunge des Wohlgeruchs, spricht: „In Fasten und Wachen, bei Tag und bei Nacht.“" }
    - { from: 17, de: "„Vater unser im Himmel, geheiligt werde dein Name, dein Reich komme; denn dein ist die Herrlichkeit in Ewigkeit. Amen.“" }

psalmody/doxologies/lent-4:
  title: { de: "Vierte Doxologie der Großen Fastenzeit", ar: "ذكصولوجية الصوم الكبير الرابعة", en: "Fourth doxology for Great Lent" }
  source: "7tunes:Doxologies/Lent/LentFourthDoxology"
  rows:
    - { rubric: { de: "Montags bis freitags in der Großen Fastenzeit.", en: "Monday to Friday in Great Lent.", ar: "من الاثنين إلى الجمعة في الصوم الكبير." } }
    - { speaker: people, from: 2, de: "Du guter Menschenliebender, mein Herr Jesus, ich bitte dich: Verstoße mich nicht auf deine linke Seite zu den Böcken, den Sündern." }
    - { from: 3, de: "Und sage auch nicht zu mir: „Ich kenne dich nicht. Geh weg von mir, der du für das ewige Feuer bestimmt bist.“" }
    - { from: 4, de: "Denn ich weiß in Wahrheit, dass ich ein Sünder bin, und all meine bösen Werke sind vor dir offenbar." }
    - { from: 5, de: "Ich spreche mit der Stimme des Zöllners, rufe und sage: „Gott, vergib mir, denn ich bin ein Sünder.“" }
    - { from: 6, de: "Ich habe gesündigt, ich habe gesündigt; mein Herr Jesus, vergib mir. Denn kein Knecht ist ohne Sünde und kein Herr ohne Vergebung." }
    - { from: 7, de: "Gib mir, o Herr, Umkehr, damit ich umkehre, bevor der Tod meinen Mund verschließt an den Pforten der Unterwelt", note: "Here its sentence runs across rows." }
    - { from: 8, de: "und ich Rechenschaft gebe über alles, was ich getan habe. Jesus, der gerechte Richter, er wird mich richten." }
    - { from: 9, de: "Barmherzig ist mein Erlöser; er wird sich seines Volkes erbarmen. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen.", fix: { ar: { "كصلاح": "كصالح" } } }

psalmody/doxologies/lent-5:
  title: { de: "Fünfte Doxologie der Großen Fastenzeit", ar: "ذكصولوجية الصوم الكبير الخامسة", en: "Fifth doxology for Great Lent" }
  source: "7tunes:Doxologies/Lent/LentFifthDoxology"
  rows:
    - { rubric: { de: "An den Samstagen und Sonntagen der Großen Fastenzeit.", en: "On the Saturdays and Sundays of Great Lent.", ar: "لأيام السبت والأحد من الصوم الكبير." } }
    - { speaker: people, from: 2, de: "Das Fasten und das Gebet, in Reinheit und Zucht und mit Liebe ohne Falsch: Sie sind es, die Christus gefallen." }
    - { from: 3, de: "Das Fasten und das Gebet, mit Klagen und Weinen und mit Liebe ohne Heuchelei: Sie sind es, die dem Sündlosen gefallen." }
    - { from: 4, de: "Das Fasten und das Gebet, mit demütigem Herzen und zerknirschtem Geist: Sie sind es, die dem Reinen gefallen." }
    - { from: 5, de: "Das Fasten und das Gebet haben die drei heiligen Jünglinge Schadrach, Meschach und Abed-Nego aus dem Feuerofen gerettet." }
    - { from: 6, de: "Das Fasten und das Gebet sind die Waffe des Sieges; sie sind es, in denen die Christen wandeln." }
    - { from: 7, de: "Durch Fasten und Gebet wurde Abraham würdig, dass Gott mit seinen heiligen Engeln bei ihm einkehrte.", fix: { ar: { "الصوم والصلاة": "بالصوم والصلاة" } } }
    - { from: 8, de: "Durch Fasten und Gebet brachte er Isaak als reines Opfer dar und wies so auf Christus hin." }
    - { from: 9, de: "Durch Fasten und Gebet wurde Jakob vor seinem Bruder Esau gerettet und empfing den Segen von seinem Vater." }
    - { from: 10, de: "Durch Fasten und Gebet erbarmte sich der Herr seines Knechtes, des guten und gerechten Hiob, und schenkte ihm Heilung." }
    - { from: 11, de: "Durch Fasten und Gebet wurde Josef erhöht, herrschte über Ägypten und wurde vor der Ehebrecherin gerettet." }
    - { from: 12, de: "Durch Fasten und Gebet nahm Gott seinen Zorn von den Menschen von Ninive und rettete sie aus ihren Sünden." }
    - { from: 13, de: "Durch Fasten und Gebet haben alle Propheten und Gerechten auf vielerlei Weise von ihm geweissagt." }
    - { from: 14, de: "Durch Fasten und Gebet sandte er die heiligen Apostel aus, um auf dem ganzen Erdkreis zu predigen." }
    - { from: 15, de: "Durch Fasten und Gebet hat Gott den Kreuzträgern und den Gerechten große Geheimnisse enthüllt.", fix: { ar: { "للصديقون": "للصديقين" } } }
    - { from: 16, de: "Durch Fasten und Gebet trugen die Kämpfer und Märtyrer die unverwelkliche Krone des Martyriums." }
    - { from: 17, de: "Daniel fastete und verschloss den Löwen den Rachen; sie rührten seinen Leib nicht an, dank dem Gebet und dem Fasten." }
    - { from: 18, de: "Unser Erlöser fastete vierzig Tage und vierzig Nächte, um uns den Weg zu lehren, auf dem wir gerettet werden." }
    - { from: 19, de: "Lasst uns beten und fasten in Gerechtigkeit und Reinheit, mit Besinnung und Liebe, und rufen und sprechen:", fix: { ar: { "فالنصم": "فلنصم" } } }
    - { from: 20, de: "Vater unser im Himmel, der du meine Gedanken kennst, gedenke meiner nach deinem Erbarmen im Himmelreich." }
    - { from: 21, de: "Vater unser im Himmel, geheiligt werde dein Name, dein Reich komme; denn dein ist die Herrlichkeit und die Ehre." }
    - { from: 22, de: "Vater unser im Himmel, der du die Sünde der Welt hinwegnimmst, führe uns nicht in Versuchung, sondern erlöse uns von dem Bösen." }
    - { from: 23, de: "Vater unser im Himmel, lass uns die Stimme der Freude hören, du Gepriesener, der die Sünde hinwegnimmt, mit deinem guten Vater." }
    - { from: 24, de: "Vater unser im Himmel, erbarme dich unser nach deinem großen Erbarmen und gib uns den Geist der Propheten." }
    - { from: 25, de: "Vater unser im Himmel, wir loben dich, o Guter, wir rufen und sprechen: Heiliger Gott." }
    - { from: 26, de: "Vater unser im Himmel, vergib uns Sündern unsere Gedanken in deiner Menschenliebe." }
    - { from: 27, de: "Ja, unser Gebieter, erhöre uns und sei mit uns, die wir nicht würdig sind, deinen Namen anzuflehen." }
    - { from: 28, de: "Ja, unser barmherziger Gebieter, dem die Schätze des Erbarmens gehören, lass uns nicht in den Torheiten und in den bösen, eitlen Gedanken." }
    - { from: 29, de: "Ja, unser Gebieter, nimm uns an und gib uns eine christliche Vollendung, die dir gefällt, und einen Anteil mit all deinen Heiligen." }
    - { from: 30, de: "Ja, unser Gebieter, nimm uns an; gib unseren Seelen Freude durch das Gedenken deines Namens, o unser Herr Jesus Christus." }
    - { from: 31, de: "Ja, unser Gebieter, nimm uns an; mit Recht bist du würdig der Herrlichkeit und der Ehre mit deinem guten Vater." }
    - { from: 32, de: "Ja, unser Gebieter, dem die Vollmacht gehört, wir loben dich mit Lobliedern und beten dich an in den Kirchen, von nun an bis zur Vollendung." }
    - { from: 33, de: "Dann wird unser Mund nicht müde und unsere Zunge nicht verstummen, wenn wir die Ehre des Fastens und des Gebets verkünden." }
    - { from: 34, de: "Herr, erbarme dich. Herr, erbarme dich. Erlöse uns, dein Gebilde, und erbarme dich unser aller, o himmlischer König." }
    - { from: 35, de: "Herr, erbarme dich. Herr, erbarme dich. Vollende uns im rechten Glauben und mache uns auch würdig, deine Geheimnisse zu empfangen." }
    - { from: 36, de: "Herr, erbarme dich. Herr, erbarme dich. Nimm dein Erbarmen nicht von uns, auch nicht deinen Geist, den Tröster, sondern sei langmütig mit uns." }
    - { from: 37, de: "Lasst uns unseren Erlöser anbeten, den guten Menschenliebenden, denn er hat sich unser erbarmt. Er ist gekommen und hat uns erlöst." }

psalmody/doxologies/annunciation:
  title: { de: "Doxologie zur Verkündigung", ar: "ذكصولوجية عيد البشارة", en: "Doxology for the Annunciation" }
  source: "7tunes:Doxologies/MajorFeasts/Annunciation"
  rows:
    - { speaker: people, from: 1, de: "Der Vater schaute vom Himmel auf die Bewohner der Erde und fand niemanden, der der Jungfrau Maria gleicht." }
    - { from: 2, de: "Er sandte Gabriel zu ihr, den großen Erzengel; der verkündete ihr Freude und sprach:" }
    - { from: 3, de: "„Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir; denn du hast Gnade gefunden bei Gott, dem Vater." }
    - { from: 4, de: "Denn siehe, du wirst empfangen und einen Sohn gebären, und man wird ihn Jesus nennen, Sohn des Höchsten." }
    - { from: 5, de: "Gott, der Herr, wird ihm den Thron seines Vaters David geben, und er wird über das Haus Jakob herrschen in alle Ewigkeit.“" }
    - { from: 6, de: "„Sein Reich wird kein Ende haben, und nachdem du ihn geboren hast, wirst du Jungfrau bleiben.“" }
    - { from: 7, de: "Die Jungfrau Maria sprach: „Siehe, ich bin die Magd des Herrn; es geschehe nach deinem Wort.“ Und der Engel ging fort." }
    - { from: 8, de: "Wir beten dich an, o Christus, der du unser Geschlecht geliebt hast: Du bist in den Schoß der Jungfrau gekommen und hast aus ihr Fleisch angenommen." }
    - { from: 9, de: "Wir loben dich, wir verherrlichen dich und erheben dich über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }
    - { from: 10, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen.", fix: { ar: { "هلليلويا , هلليلويا هلليلويا,،": "هلليلويا، هلليلويا هلليلويا،" } } }

psalmody/doxologies/lazarus-saturday:
  title: { de: "Doxologie zum Lazarussamstag", ar: "ذكصولوجية سبت لعازر", en: "Doxology for Lazarus Saturday" }
  source: "7tunes:Doxologies/MajorFeasts/LazarusSaturday"
  rows:
    - { speaker: people, from: 1, de: "Lazarus, den Bischof, den Geliebten Christi, hat er nach vier Tagen von den Toten auferweckt." }
    - { from: 2, de: "Er lebte noch vierzig Jahre, wurde Bischof auf dem Thron von Zypern und weidete die Herde Christi." }
    - { from: 3, de: "Selig bist du, unser heiliger Vater, Bischof Lazarus, denn du wurdest der Stimme Jesu gewürdigt, des Gottes der Lebenden und der Toten." }
    - { from: 4, de: "Freue dich, geliebter Lazarus, denn du wurdest des Bischofsamtes gewürdigt und hast die Schafe geweidet, du großer Hirte." }
    - { from: 5, de: "Wir bitten dich, unser Vater: Tritt für uns ein vor Christus, der dich geliebt und von den Toten auferweckt hat." }
    - { from: 6, de: "Bitte den Herrn für uns, o Hirte Christi, Bischof Lazarus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/palm-sunday:
  title: { de: "Doxologie zum Palmsonntag", ar: "ذكصولوجية أحد الشعانين", en: "Doxology for Palm Sunday" }
  source: "7tunes:Doxologies/MajorFeasts/PalmSunday"
  rows:
    - { speaker: people, from: 1, de: "Blast am Neumond mit dem Schall der Posaune, am Tag eurer Feste, denn es ist ein Gebot Gottes." }
    - { from: 2, de: "Der auf den Cherubim thront, setzte sich auf einen Esel und zog in Jerusalem ein. Was ist das für eine große Demut!" }
    - { from: 3, de: "So hat David im Psalm gesagt: „Gepriesen sei, der da kommt im Namen des Herrn der Mächte.“" }
    - { from: 4, de: "Und wiederum sprach er: „Aus dem Mund kleiner Kinder und Säuglinge hast du dir Lob bereitet.“" }
    - { from: 5, de: "Da erfüllte er das Wort Davids, des Geistträgers, der so spricht: „Aus dem Mund kleiner Kinder.“" }
    - { from: 6, de: "Sie loben ihn voll Eifer und sagen: „Dieser ist Immanuel. Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 7, de: "Bringt dem Herrn, ihr Kinder Gottes, bringt dem Herrn Herrlichkeit und Ehre; jauchzt unserem Gott zu mit preisenden Lobgesängen." }
    - { from: 8, de: "Dir, o Gott, gebührt das Lied in Zion, und in Jerusalem bringt man dir Gelübde dar in Ewigkeit." }
    - { from: 9, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte." }
    - { from: 10, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }
