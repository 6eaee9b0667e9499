psalmody/psalies/sunday-first:
  title: { de: "Erste Psali des Sonntags, an die Jungfrau (Ainahti)", ar: "إبصالية الأحد الأولى للعذراء (آمنت لذلك تكلمت)", en: "First Sunday Psali, to the Virgin (Ainahti)" }
  source: copticio:tasbeha/first-sunday-psali
  rows:
    - { speaker: people, copFrom: 1@1-12, arFrom: 1@1-11, de: "Ich glaubte, darum redete ich mit Kraft, um deines großen Erbarmens willen, o Herr der Mächte." }
    - { copFrom: 1@13-21, arFrom: 1@12-20, de: "Hilf mir, mein Herr Jesus, du Barmherziger, dass ich meine Herrin verherrliche, deine bräutliche Mutter." }
    - { copFrom: 2@1-9, arFrom: 2@1-9, de: "Denn wahrlich, hoch erhaben ist diese Jungfrau, die voller Ehre ist." }
    - { copFrom: 2@10-22, arFrom: 2@10-22, de: "David sprach von ihr: „Der Herr hat Zion erwählt.“ Er kam und wohnte in ihr, um uns zu erlösen." }
    - { copFrom: 3@1-8, arFrom: 3@1-7, de: "Das ist Maria, die uns die ewige Freiheit gebracht hat." }
    - { copFrom: 3@9-17, arFrom: 3@8-15, de: "Sacharja sprach: „Sie ist der goldene Leuchter, der von goldenen Händen gemacht wurde.“" }
    - { copFrom: 4@1-10, arFrom: 4@1-9, de: "Jesaja sagte uns mit jubelnder Stimme: „Sie wird uns Immanuel gebären.“" }
    - { copFrom: 4@11-20, arFrom: 4@10-19, de: "Sie ist Jerusalem, die Stadt unseres Gottes, der vielgestaltige Wagen der Cherubim." }
    - { copFrom: 5@1-10, arFrom: 5@1-11, de: "Ezechiel gab Zeugnis und offenbarte uns dies: „Ich sah ein Tor im Osten.", fix: { cop: { "ⲁⲩⲉⲣⲙⲉⲑⲣⲉ": "ⲁϥⲉⲣⲙⲉⲑⲣⲉ" } } }
    - { copFrom: 5@11-19, arFrom: 5@12-19, de: "Der Herr, der Retter, trat durch das Tor ein, und es blieb fest verschlossen wie zuvor.“" }
    - { copFrom: 6@1-9, arFrom: 6@1-10, de: "Alle Völker und alle Sprachen loben die Gottesgebärerin, die Mutter des Messias." }
    - { copFrom: 6@10-17, arFrom: 6@11-17, de: "Maria, die Keusche, ist die Wonne der Gerechten und wahrhaftig die Freude der Gläubigen." }
    - { copFrom: 7@1-11, arFrom: 7@1-9, de: "Du bist das Zelt, das Mose in großer Ehre gemacht hat, und die Lade." }
    - { copFrom: 7@12-19, arFrom: 7@10-18, de: "Über die Gedanken der Himmlischen erhaben ist dieses Wunderwerk des Sühnedeckels." }
    - { copFrom: 8@1-10, arFrom: 8@1-9, de: "Groß ist die Herrlichkeit deiner Jungfräulichkeit, o du voll Herrlichkeit, heilige Maria," }
    - { copFrom: 8@11-18, arFrom: 8@10-16, de: "du kostbarer Krug und du Leuchter, du reines Weihrauchgefäß voller Segen." }
    - { copFrom: 9@1-9, arFrom: 9@1-11, de: "Alle erhabenen Namen der Körperlosen reichen nicht an die Höhe deiner Seligkeit." }
    - { copFrom: 9@10-18, arFrom: 9@12-19, de: "Man vergleicht dich mit dem Stab Aarons, der erblühte, sprosste und Frucht brachte." }
    - { copFrom: 10@1-7, arFrom: 10@1-10, de: "Du bist hoch erhaben über die Cherubim und mehr geehrt als die Seraphim." }
    - { copFrom: 10@8-19, arFrom: 10@11-18, de: "Den Sohn Gottes, unseren Gott, hast du geboren. Wir verherrlichen ihn als Gott und beten ihn an." }
    - { copFrom: 11@1-10, arFrom: 11@1-11, de: "Der im unnahbaren Licht wohnt, hat seine Zeichen offenbart, und du hast ihm Milch gegeben." }
    - { copFrom: 11@11-20, arFrom: 11@12-22, de: "Sei gegrüßt, Maria, du schöne Taube, voller Weisheit, Mutter Jesu Christi." }
    - { copFrom: 12@1-10, arFrom: 12@1-9, de: "Alle unsere übrigen Tage rühmen wir dich, o du voll Herrlichkeit; du bist mit Reinheit bekleidet." }
    - { copFrom: 12@11-22, arFrom: 12@10-20, de: "Hab Geduld, o Menschenliebender, mit deinem Knecht. Vergib uns unsere Sünden und nimm uns bei dir auf." }

psalmody/psalies/sunday-second:
  title: { de: "Zweite Psali des Sonntags, an den Herrn Jesus (Aikoti)", ar: "إبصالية الأحد الثانية للرب يسوع (طلبتك من عمق قلبي)", en: "Second Sunday Psali, to the Lord Jesus (Aikoti)" }
  source: copticio:tasbeha/second-sunday-psali
  rows:
    - { speaker: people, copFrom: 1@1-9, arFrom: 1@1-8, de: "Ich habe dich gesucht aus der Tiefe meines Herzens. Mein Herr Jesus, hilf mir." }
    - { copFrom: 1@10-20, arFrom: 1@9-17, de: "Löse von mir die Fesseln der Sünde. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 2@1-8, arFrom: 2@1-9, de: "Sei mir ein Helfer, dass du mich erlöst. Mein Herr Jesus, hilf mir." }
    - { copFrom: 2@9-16, arFrom: 2@10-17, de: "Deine Güte komme mir eilends entgegen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 3@1-10, arFrom: 3@1-8, de: "Beschirme mich unter dem Schatten deiner Flügel. Mein Herr Jesus, hilf mir." }
    - { copFrom: 3@11-22, arFrom: 3@9-19, de: "Denn in sechs Tagen hast du die ganze Schöpfung gemacht. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 4@1-9, arFrom: 4@1-10, de: "Siebenmal an jedem Tag will ich deinen Namen preisen. Mein Herr Jesus, hilf mir." }
    - { copFrom: 4@10-19, arFrom: 4@11-20, de: "Siehe, die ganze Schöpfung verherrlicht deinen Namen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 5@1-9, arFrom: 5@1-7, de: "Dein ist die Herrschaft und die Vollmacht. Mein Herr Jesus, hilf mir." }
    - { copFrom: 5@10-19, arFrom: 5@8-16, de: "Eile, mein Gott, mich zu erlösen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 6@1-9, arFrom: 6@1-8, de: "Jedes Knie beugt sich vor dir. Mein Herr Jesus, hilf mir." }
    - { copFrom: 6@10-19, arFrom: 6@9-18, de: "Alle Zungen preisen gemeinsam deinen Namen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 7@1-8, arFrom: 7@1-8, de: "Wende dein Angesicht ab von meinen Sünden. Mein Herr Jesus, hilf mir." }
    - { copFrom: 7@9-17, arFrom: 7@9-18, de: "Alle meine Missetaten, o Gott, lösche aus. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 8@1-8, arFrom: 8@1-9, de: "Du kennst meine Gedanken und prüfst meine Nieren. Mein Herr Jesus, hilf mir." }
    - { copFrom: 8@9-17, arFrom: 8@10-18, de: "Ein reines Herz erschaffe in mir. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 9@1-9, arFrom: 9@1-9, de: "Deinen Heiligen Geist nimm nicht von mir. Mein Herr Jesus, hilf mir." }
    - { copFrom: 9@10-19, arFrom: 9@10-20, de: "Neige dein Ohr zu mir, erhöre mich eilends. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 10@1-11, arFrom: 10@1-10, de: "Gib mir ein Gesetz auf dem Weg deiner Gerechtigkeit. Mein Herr Jesus, hilf mir." }
    - { copFrom: 10@12-20, arFrom: 10@11-20, de: "Dein Reich, mein Gott, ist ein ewiges Reich. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 11@1-9, arFrom: 11@1-9, de: "Du bist der Sohn Gottes, an dich glaube ich. Mein Herr Jesus, hilf mir." }
    - { copFrom: 11@10-20, arFrom: 11@10-19, de: "Der du die Sünde der Welt hinwegnimmst, erbarme dich meiner. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 12@1-10, arFrom: 12@1-8, de: "Vergib mir die Menge meiner Missetaten. Mein Herr Jesus, hilf mir." }
    - { copFrom: 12@11-20, arFrom: 12@9-18, de: "Alle Seelen preisen gemeinsam deinen Namen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 13@1-8, arFrom: 13@1-9, de: "Hab Geduld mit mir, lass mich nicht schnell verderben. Mein Herr Jesus, hilf mir." }
    - { copFrom: 13@9-18, arFrom: 13@10-19, de: "In der Frühe stehe ich auf, um deinen Namen zu preisen. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 14@1-9, arFrom: 14@1-9, de: "Sanft ist dein Joch, und deine Last ist leicht. Mein Herr Jesus, hilf mir." }
    - { copFrom: 14@10-19, arFrom: 14@10-19, de: "Zur willkommenen Zeit erhöre mich. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 15@1-10, arFrom: 15@1-8, de: "Wie liebenswert ist dein heiliger Name! Mein Herr Jesus, hilf mir.", fix: { cop: { "Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "Ⲓⲏⲥⲟⲩⲥ" } } }
    - { copFrom: 15@11-20, arFrom: 15@9-17, de: "Vertreibe von mir alle Teufel. Mein Herr Jesus Christus, hilf mir." }
    - { copFrom: 16@1-10, arFrom: 16@1-8, de: "Pflanze in mich die Frucht deiner Gerechtigkeit. Mein Herr Jesus, hilf mir." }
    - { copFrom: 16@11-22, arFrom: 16@9-19, de: "Gib uns deinen wahren Frieden, vergib uns unsere Sünden. Mein Herr Jesus Christus, hilf mir." }

psalmody/psalies/monday:
  title: { de: "Psali des Montags", ar: "إبصالية يوم الاثنين", en: "Monday Psali" }
  source: copticio:tasbeha/monday-psali
  rows:
    - { speaker: people, copFrom: 1@1-10, arFrom: 1@1-8, de: "Tausendmal Tausende und zehntausendmal Zehntausende loben und verherrlichen meinen Herrn Jesus." }
    - { copFrom: 1@11-21, arFrom: 1@9-19, de: "Jeder, der spricht: „Mein Herr Jesus“, hat ein Schwert in der Hand, das den Feind niederstreckt." }
    - { copFrom: 2@1-11, arFrom: 2@1-9, de: "Denn wahrlich, du bist hoch erhaben in den Himmeln und auf der Erde." }
    - { copFrom: 2@12-20, arFrom: 2@10-17, de: "Denn alle Gerechten, die Gott gefallen haben, sinnen nach über das ganze Gesetz." }
    - { copFrom: 3@1-12, arFrom: 3@1-9, de: "Gott steht ihnen vor Augen, und sein heiliger Name ist allezeit in ihrem Mund." }
    - { copFrom: 3@13-21, arFrom: 3@10-19, de: "Überaus groß ist deine Barmherzigkeit, du gerechter Richter, o mein Herr Jesus." }
    - { copFrom: 4@1-10, arFrom: 4@1-9, de: "Gott ist Immanuel, die wahre Speise, der Baum des Lebens, der Unsterblichkeit schenkt." }
    - { copFrom: 4@11-19, arFrom: 4@10-18, de: "Sammelt euch in mir, all meine Gedanken, dass ich meinen Herrn Jesus lobe und verherrliche." }
    - { copFrom: 5@1-10, arFrom: 5@1-10, de: "Jesus ist mein Herr, Jesus ist mein Gott, Jesus ist die Hoffnung der Christen." }
    - { copFrom: 5@11-20, arFrom: 5@11-19, de: "Immer wieder gedenken wir deiner und verherrlichen deinen Namen, o mein Herr Jesus.", fix: { ar: { "أسمك": "اسمك" } } }
    - { copFrom: 6@1-10, arFrom: 6@1-9, de: "Jeden bösen Vorwand lasst uns hinter uns lassen und unsere Herzen reinigen für den Namen des Herrn." }
    - { copFrom: 6@11-21, arFrom: 6@10-18, de: "Der Name des Herrn wohne in uns und erleuchte uns in unserem inneren Menschen." }
    - { copFrom: 7@1-13, arFrom: 7@1-12, de: "Wer unter den Göttern ist dir gleich, o Herr? Du bist der wahre Gott, der Wunder tut." }
    - { copFrom: 7@14-24, arFrom: 7@13-23, de: "Gepriesen bist du in Wahrheit, o mein Herr Jesus, mit deinem guten Vater und dem Heiligen Geist." }
    - { copFrom: 8@1-8, arFrom: 8@1-9, de: "Ein kostbarer Wohlgeruch ist dein heiliger Name, o mein Herr Jesus." }
    - { copFrom: 8@9-17, arFrom: 8@10-20, de: "Du wahres Lamm Gottes, des Vaters, erweise uns Erbarmen in deinem Reich." }
    - { copFrom: 9@1-13, arFrom: 9@1-12, de: "Denn der Mund deines Vaters gibt Zeugnis für dich: „Du bist mein Sohn, heute habe ich dich gezeugt.“" }
    - { copFrom: 9@14-22, arFrom: 9@13-20, de: "Um dich stehen die Cherubim und die Seraphim und vermögen dich nicht anzuschauen." }
    - { copFrom: 10@1-13, arFrom: 10@1-11, de: "Wir schauen dich täglich auf dem Altar und empfangen deinen Leib und dein kostbares Blut." }
    - { copFrom: 10@14-24, arFrom: 10@12-17, de: "Unter allen Lobgesängen, die im ganzen Gesetz stehen, ist keiner, der dir gleicht." }
    - { copFrom: 11@1-11, arFrom: 11@1-13, de: "Dies ist der wahre, kostbare Stein, für den der Kaufmann seine Habe verkaufte, um ihn zu erwerben." }
    - { copFrom: 11@12-22, arFrom: 11@14-25, de: "Lass jetzt auch uns diesen Stein, dass er uns erleuchte in unserem inneren Menschen." }
    - { copFrom: 12@1-10, arFrom: 12@1-10, de: "Der Schmuck unserer Seelen, die Freude unserer Herzen ist dein heiliger Name, o mein Herr Jesus," }
    - { copFrom: 12@11-20, arFrom: 12@11-18, de: "o du Mitleidsvoller und Barmherziger, reich an Erbarmen, o mein Herr Jesus." }
    - { copFrom: 13@1-8, arFrom: 13@1-7, de: "Die Cherubim schlagen mit ihren Flügeln, sie loben und verherrlichen meinen Herrn Jesus." }
    - { copFrom: 13@9-21, arFrom: 13@8-18, de: "Sonne und Mond werden untergehen zu ihrer Zeit; du aber bist derselbe, und deine Jahre enden nicht." }
    - { copFrom: 14@1-9, arFrom: 14@1-6, de: "In der Fürsorge deiner Güte hast du die Himmel geneigt und bist zu uns herabgekommen.", fix: { ar: { "بأهتمام": "باهتمام" } } }
    - { copFrom: 14@10-17, arFrom: 14@7-13, de: "Als wahrer Arzt und Spender der Arznei hast du alle unsere Krankheiten geheilt." }
    - { copFrom: 15@1-11, arFrom: 15@1-9, de: "Blicke auf uns herab, o mein Herr Jesus, mit dem barmherzigen Auge deiner Güte." }
    - { copFrom: 15@12-21, arFrom: 15@10-18, de: "Pflanze in uns ein aufrichtiges Herz, damit wir dich preisen, o mein Herr Jesus." }
    - { from: 16, de: "Ich bitte dich, o mein Herr Jesus, erweise uns Erbarmen in deinem Reich." }

psalmody/psalies/tuesday:
  title: { de: "Psali des Dienstags", ar: "إبصالية يوم الثلاثاء", en: "Tuesday Psali" }
  source: copticio:tasbeha/tuesday-psali
  rows:
    - { speaker: people, copFrom: 1@1-11, arFrom: 1@1-10, de: "Komm heute zu uns, o unser Gebieter Christus, erleuchte uns mit deiner erhabenen Gottheit." }
    - { copFrom: 1@12-20, arFrom: 1@11-19, de: "Sende auf uns herab diese große Gnade deines Heiligen Geistes, des Trösters," }
    - { copFrom: 2@1-9, arFrom: 2@1-9, de: "damit ich ein wenig zur Ehre deines heiligen und gepriesenen Namens sage," }
    - { copFrom: 2@10-19, arFrom: 2@10-18, de: "der verherrlicht wurde im Mund der Gerechten, deiner Heiligen, die auf der Erde leben." }
    - { copFrom: 3@1-14, arFrom: 3@1-9, de: "Sie irren umher in den öden Bergen, in Hunger und Durst, in Frost und Kälte," }
    - { copFrom: 3@15-22, arFrom: 3@10-15, de: "sie leiden Mangel, Bedrängnis und Schmerz, nach dem Wort des Apostels Paulus." }
    - { copFrom: 4@1-12, arFrom: 4@1-12, de: "Doch dein heiliger Name, o mein Herr Jesus, ist ihnen Schutz in all ihren Bedrängnissen.", fix: { ar: { "أسمك": "اسمك" } } }
    - { copFrom: 4@13-22, arFrom: 4@13-22, de: "Dein heiliger Name, o mein Herr Jesus, rettet sie aus all ihren Nöten." }
    - { copFrom: 5@1-10, arFrom: 5@1-10, de: "Er ist ihnen eine Speise des Lebens, die ihre Seelen und ihre Leiber zugleich nährt." }
    - { copFrom: 5@11-21, arFrom: 5@11-22, de: "Er ist ihnen eine Quelle lebendigen Wassers, süßer in ihrer Kehle als Honig." }
    - { copFrom: 6@1-9, arFrom: 6@1-7, de: "Wenn sie ihn verkünden, freut sich ihr Herz, und auch ihr Fleisch blüht auf." }
    - { copFrom: 6@10-18, arFrom: 6@8-16, de: "Wenn sie ihn aussprechen, wird ihr Verstand erleuchtet, und ihr Herz steigt zur Höhe empor." }
