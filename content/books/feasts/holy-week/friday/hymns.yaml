# The hymns and prayers of Good Friday's sixth, ninth and twelfth hours.
feasts/holy-week/prayers/he-who-offered-himself:
  title: { de: "Er, der sich selbst darbrachte", ar: "هذا الذي أصعد ذاته", en: "He who offered Himself", cop: "Ⲫⲁⲓ ⲉ̀ⲧⲁϥⲉⲛϥ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/FaiEtafEnf
  rows:
    - { speaker: people, from: 1, de: "Er hat sich selbst als wohlgefälliges Opfer am Kreuz dargebracht, für das Heil unseres Geschlechts." }
    - { from: 2, de: "Sein guter Vater nahm seinen Duft wahr zur Zeit des Abends auf Golgota." }

feasts/holy-week/friday/ti-epistoli:
  title: { de: "Der Brief unseres Lehrers Paulus", ar: "رسالة معلمنا بولس (تي إبستولي)", en: "The epistle of our teacher Paul", cop: "Ϯⲉ̀ⲡⲓⲥⲧⲟⲗⲏ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/PaulineCoptic
  rows:
    - { speaker: reader, from: 1, de: "Der Brief unseres Lehrers Paulus. Sein heiliger Segen sei mit uns. Amen." }
    - { from: 2, de: "Paulus, Diener unseres Herrn Jesus Christus, der berufene Apostel, ausgesondert für die frohe Botschaft Gottes." }
    - { from: 3, de: "Mir aber sei es fern, mich zu rühmen, es sei denn des Kreuzes unseres Herrn Jesus Christus," }
    - { from: 4, de: "durch das mir die Welt gekreuzigt ist und auch ich der Welt gekreuzigt bin." }

feasts/holy-week/prayers/for-the-resurrection:
  title: { de: "Um der Auferstehung der Toten willen", ar: "من أجل قيامة الأموات", en: "For the resurrection of the dead", cop: "Ⲉⲑⲃⲉ ϯⲁ̀ⲛⲁⲥⲧⲁⲥⲓⲥ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Ninth/PaulineIntroCoptic
  rows:
    - { speaker: reader, from: 1, de: "Um der Auferstehung der Toten willen, die im Glauben an Christus entschlafen und zur Ruhe gegangen sind:", fix: { cop: { "ⲛⲓⲣⲉϥ ⲙⲱⲟⲩⲧ": "ⲛⲓⲣⲉϥⲙⲱⲟⲩⲧ" } } }
    - { from: 2, de: "Herr, gib ihrer aller Seelen Ruhe. Paulus, Diener unseres Herrn Jesus Christus, der berufene Apostel, ausgesondert für die frohe Botschaft Gottes." }

feasts/holy-week/friday/troparia-of-the-sixth-hour:
  title: { de: "Troparien der Sechsten Stunde", ar: "قطع الساعة السادسة", en: "Troparia of the sixth hour" }
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Litanies
  rows:
    - { speaker: people, from: 1, de: "Du wurdest am sechsten Tag zur sechsten Stunde ans Kreuz genagelt um der Sünde willen, die Adam im Paradies gewagt hat. Zerreiße den Schuldschein unserer Sünden, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧ": "Ⲱ̀ ⲫⲏⲉⲧ", "ⲱ̀Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ" }, ar: { "خزِّق": "مزق" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: priest, from: 2, de: "Du wurdest am sechsten Tag zur sechsten Stunde ans Kreuz genagelt um der Sünde willen, die Adam im Paradies gewagt hat. Zerreiße den Schuldschein unserer Sünden, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧ": "Ⲱ̀ ⲫⲏⲉⲧ", "ⲱ̀Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ" }, ar: { "خزِّق": "مزق" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: people, from: 3, de: "Du wurdest am sechsten Tag zur sechsten Stunde ans Kreuz genagelt um der Sünde willen, die Adam im Paradies gewagt hat. Zerreiße den Schuldschein unserer Sünden, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧ": "Ⲱ̀ ⲫⲏⲉⲧ", "ⲱ̀Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ" }, ar: { "خزِّق": "مزق" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: priest, from: 4, de: "Ich rief zu Gott, und der Herr erhörte mich. O Gott, höre mein Gebet und weise mein Flehen nicht ab. Achte auf mich und erhöre mich." }
    - { speaker: people, from: 5, de: "Du wurdest am sechsten Tag zur sechsten Stunde ans Kreuz genagelt um der Sünde willen, die Adam im Paradies gewagt hat. Zerreiße den Schuldschein unserer Sünden, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧ": "Ⲱ̀ ⲫⲏⲉⲧ", "ⲱ̀Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ" }, ar: { "خزِّق": "مزق" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: priest, from: 6, de: "Am Abend, am Morgen und zur Mittagszeit spreche ich meine Worte, und er hört meine Stimme und erlöst meine Seele in Frieden." }
    - { speaker: people, from: 7, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { speaker: priest, from: 8, de: "O Jesus Christus, unser Gott, du wurdest in der sechsten Stunde ans Kreuz genagelt und hast die Sünde durch das Holz getötet.", fix: { cop: { " (,)": "" } } }
    - { from: 9, de: "Durch deinen Tod hast du den Toten lebendig gemacht, den Menschen, den du mit deinen Händen erschaffen hast und der durch die Sünde gestorben war.", fix: { cop: { "ⲙ̀ⲡⲟⲣⲉϥ": "ⲙ̀ⲡⲓⲣⲉϥ" } } }
    - { from: 10, de: "Töte unsere Leidenschaften durch deine heilbringenden, lebenspendenden Leiden und durch die Nägel, mit denen du angenagelt wurdest.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { from: 11, de: "Rette unseren Sinn aus dem Verderben der irdischen Werke, hin zum Gedenken an deine himmlischen Urteile, nach deiner Barmherzigkeit.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: people, from: 12, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 13, de: "Da wir wegen der Menge unserer Sünden keinen Zugang haben, finden wir um deinetwillen, o jungfräuliche Gottesgebärerin, Freimut vor dem, den du geboren hast.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { from: 14, de: "Denn reich ist deine Fürsprache, mächtig und wohlgefällig bei unserem Erlöser." }
    - { from: 15, de: "O reine Mutter, übergehe die Sünder nicht in deiner Fürsprache bei dem, den du geboren hast. Denn er ist barmherzig und hat die Macht, uns zu retten; er hat ja für uns gelitten,", fix: { cop: { "ⲩⲏⲉ̀ⲧⲁⲣⲉⲙⲁⲥϥ ⲅⲉ": "ⲫⲏⲉ̀ⲧⲁⲣⲉⲙⲁⲥϥ ϫⲉ", "ⲛ̀ⲛⲓⲣⲉⲫⲉ̀ⲣⲛⲟⲃⲓ": "ⲛ̀ⲛⲓⲣⲉϥⲉⲣⲛⲟⲃⲓ" }, ar: { " لكى ينقذنا": "" } } }
    - { from: 16, de: "um uns zu retten. Deine Barmherzigkeit komme uns eilends entgegen, denn wir sind sehr arm geworden. Hilf uns, o Gott, unser Erlöser, um der Ehre deines Namens willen. Herr, rette uns und vergib uns unsere Sünden um deines heiligen Namens willen.", fix: { ar: { "فلتسبق": "لكى ينقذنا. فلتسبق" } } }
    - { speaker: people, from: 17, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 18, de: "Du hast Heil gewirkt inmitten der Erde, o Christus, unser Gott, als du deine heiligen Hände am Kreuz ausgebreitet hast.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { from: 19, de: "Darum rufen alle Völker: Ehre sei dir, o Herr." }
    - { speaker: people, from: 20, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { speaker: priest, from: 21, de: "Wir beten deine unvergängliche Gestalt an, o Guter, und bitten um die Vergebung unserer Sünden, o Christus, unser Gott." }
    - { from: 22, de: "Denn aus freiem Willen hat es dir gefallen, ans Kreuz hinaufzusteigen, um deine Geschöpfe aus der Knechtschaft des Feindes zu retten." }
    - { from: 23, de: "Wir rufen zu dir und danken dir, denn du hast alles mit Freude erfüllt, o Erlöser, als du kamst, um der Welt zu helfen. Herr, Ehre sei dir." }
    - { speaker: people, from: 24, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 25, de: "Du bist die Gnadenvolle, o Gottesgebärerin und Jungfrau. Wir loben dich, denn durch das Kreuz deines Sohnes ist die Unterwelt gestürzt und der Tod vernichtet." }
    - { from: 26, de: "Wir waren tot und sind auferstanden, wir wurden des ewigen Lebens gewürdigt und haben die Wonne des ersten Paradieses erlangt." }
    - { from: 27, de: "Darum verherrlichen wir voll Dank Christus, unseren Gott, den Mächtigen.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }

feasts/holy-week/friday/omonogenis:
  title: { de: "O einziggeborener Sohn", ar: "أيها الابن الوحيد الجنس (أومونوجينيس)", en: "O only-begotten Son", cop: "Ⲟ̀ ⲙⲟⲛⲟⲅⲉⲛⲏⲥ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Omonogenees
  rows:
    - { rubric: { de: "Die Worte in Klammern werden so oft gesungen, wie die Zahl angibt.", en: "The words in brackets are sung as often as the number says.", ar: "تُكرَّر الكلمات التي بين قوسين بحسب العدد المذكور." } }
    - { speaker: people, from: 2, de: "O einziggeborener Sohn und Wort Gottes, der du (unsterblich) 3× bist und es um unseres Heiles willen auf dich genommen hast, Fleisch anzunehmen aus der heiligen Gottesgebärerin und immerwährenden (Jungfrau Maria) 2×:", fix: { cop: { "ⲏ̀ⲙⲉⲧⲉ ⲣⲁⲛ": "ⲏ̀ⲙⲉⲧⲉⲣⲁⲛ" } } }
    - { from: 3, de: "(Ohne Veränderung) 3× bist du Mensch geworden und wurdest gekreuzigt, o Christus, Gott." }
    - { from: 4, de: "Durch den Tod hast du den Tod zertreten. Du bist einer der Heiligen Dreifaltigkeit, verherrlicht mit dem Vater und dem Heiligen Geist: Erlöse uns.", fix: { cop: { "ⲥⲩⲛⲇⲟⲝⲁ ⲍⲟⲙⲉⲛⲟⲥ": "ⲥⲩⲛⲇⲟⲝⲁⲍⲟⲙⲉⲛⲟⲥ" } } }
    - { from: 5, de: "(Heiliger) 3× Gott, der für uns ohne Veränderung Mensch geworden und Gott geblieben ist.", fix: { cop: { "ⲁⲛ ⲑ̀ⲣⲱⲡⲟⲥ": "ⲁⲛⲑ̀ⲣⲱⲡⲟⲥ" } } }
    - { from: 6, de: "Heiliger Starker, der in der Schwachheit gezeigt hat, was größer ist als die Stärke." }
    - { from: 7, de: "Heiliger Unsterblicher, der für uns gekreuzigt wurde, der den Tod am Kreuz im Fleisch erduldet und gezeigt hat, dass er auch im Tod unsterblich bleibt." }
    - { from: 8, de: "Heilige Dreifaltigkeit, erbarme dich unser.", fix: { cop: { "ⲉ̀ⲗⲉ ⲏ̀ⲥⲟⲛ": "ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ" } } }

feasts/holy-week/prayers/trisagion:
  title: { de: "Trishagion der Kreuzigung", ar: "آجيوس الحزايني", en: "Trisagion of the Crucifixion", cop: "Ⲁ̀ⲅⲓⲟⲥ ⲟ̀ Ⲑⲉⲟⲥ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Agios
  rows:
    - { speaker: people, from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 4, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 5, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/holy-week/friday/confession-of-the-thief:
  title: { de: "Das Bekenntnis des Schächers", ar: "أمانة اللص", en: "The confession of the thief", cop: "Ⲁⲣⲓⲡⲁⲙⲉⲩⲓ̀" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Aripamevi
  skip: { duplicate: "13-15,17-19,21-23,25-27,29-31,33-35,37-39,41-43,45-47,49-51" }
  rows:
    - { rubric: { de: "Zwischen der Sechsten und der Neunten Stunde, im Sitzen: zuerst koptisch, dann griechisch, dann in der Sprache des Volkes.", en: "Between the sixth and the ninth hour, seated: first in Coptic, then in Greek, then in the people's language.", ar: "تُقال بين الساعتين السادسة والتاسعة والشعب جالس: بالقبطية ثم باليونانية ثم بلغة الشعب." } }
    - { speaker: people, from: 2, de: "Gedenke meiner, o mein Herr, wenn du in dein Reich kommst." }
    - { from: 3, de: "Gedenke meiner, o mein König, wenn du in dein Reich kommst." }
    - { from: 4, de: "Gedenke meiner, o Heiliger, wenn du in dein Reich kommst." }
    - { from: 5, de: "Gedenke meiner, o Herr, in deinem Reich.", fix: { cop: { "Ⲙ̀ⲛⲏⲥ ⲑⲏⲧⲓ": "Ⲙ̀ⲛⲏⲥⲑⲏⲧⲓ" } } }
    - { from: 6, de: "Gedenke meiner, o Heiliger, in deinem Reich.", fix: { cop: { "Ⲙ̀ⲛⲏⲥ ⲑⲏⲧⲓ": "Ⲙ̀ⲛⲏⲥⲑⲏⲧⲓ" }, ar: { "ملكى": "قدوس" } } }
    - { from: 7, de: "Gedenke meiner, o Gebieter, in deinem Reich.", fix: { cop: { "Ⲙ̀ⲛⲏⲥ ⲑⲏⲧⲓ": "Ⲙ̀ⲛⲏⲥⲑⲏⲧⲓ" }, ar: { "قدوس": "سيد" } } }
    - include: feasts/holy-week/friday/remember-me
    - { speaker: reader, from: 12, de: "O König der Könige, Christus, unser Gott und Herr der Herren: Wie du des Schächers zur Rechten gedacht hast, der am Kreuz an dich glaubte, so gedenke unser in deinem Reich." }
    - include: feasts/holy-week/friday/remember-me
    - { from: 16, de: "Wer hat je einen Räuber gesehen, der an einen König glaubte, wie dieser Räuber, der durch seinen Glauben das Himmelreich und das Paradies der Wonne raubte?" }
    - include: feasts/holy-week/friday/remember-me
    - { from: 20, de: "Durch deine Taten, o Schächer, bist du auf den Weg der Sünder geraten, und durch dein Wort wurdest du der Gnade und der Freude gewürdigt, des Himmelreichs und des Paradieses der Wonne." }
    - include: feasts/holy-week/friday/remember-me
    - { from: 24, de: "Selig bist du, o seliger Schächer, und selig deine Zunge, die so gut gesprochen hat: Durch sie wurdest du wahrhaft würdig des Himmelreichs und des Paradieses der Wonne." }
    - include: feasts/holy-week/friday/remember-me
    - { from: 28, de: "O seliger Schächer, was hast du gesehen und was hast du geschaut, dass du Christus, den im Fleisch Gekreuzigten, als König des Himmels und Gott des Alls bekanntest?" }
    - include: feasts/holy-week/friday/remember-me
    - { from: 32, de: "Du hast Christus, Gott, nicht auf dem Berg Tabor verklärt gesehen in der Herrlichkeit seines Vaters. Du sahst ihn an der Schädelstätte hängen, und sogleich riefst du:" }
    - include: feasts/holy-week/friday/remember-me
    - { from: 36, de: "Du glaubtest, als du sahst, wie Himmel und Erde bebten, Sonne und Mond sich verfinsterten, die Toten auferstanden, die Felsen sich spalteten und der Vorhang des Tempels zerriss, und sogleich riefst du:" }
    - include: feasts/holy-week/friday/remember-me
    - { from: 40, de: "„Amen, amen, ich sage dir“, sprach der Herr, „o Schächer, heute wirst du mit mir in meinem Paradies sein und mein Reich erben.“ Der Jünger verleugnete ihn, der Schächer aber rief:" }
    - include: feasts/holy-week/friday/remember-me
    - { from: 44, de: "Selig bist du, o Schächer Dimas, mehr als alle auf Erden, denn du hast einen Zugang gefunden wie niemand zuvor. Dein Leben lang warst du ein Räuber in den Wäldern Jerusalems, und für ein einziges Wort, das du zum Herrn sprachst, sandte er dich ins Paradies." }
    - include: feasts/holy-week/friday/remember-me
    - { from: 48, de: "Als unser Erlöser an das Holz des Kreuzes geschlagen wurde, kreuzigten sie mit ihm zwei Schächer, zu seiner Rechten und zu seiner Linken. Da rief Dimas, der Schächer zur Rechten: Gedenke meiner, o Herr, wenn du in dein Reich kommst.", fix: { ar: { "يساره.فصرخ": "يساره. فصرخ" } } }
    - include: feasts/holy-week/friday/remember-me
    - { from: 52@1-11, de: "Unser Erlöser sprach zu ihm: Heute wirst du mit mir in meinem Paradies sein und seine Wonne genießen." }
    - { from: 52@12-, de: "Und wir bitten ihn, der am Holz des Kreuzes erhöht wurde, sein göttliches Blut für uns hingab und durch seinen Tod den Tod zunichtemachte, dass er uns unsere Sünden vergebe und uns das Leben unseres Vaters, des Patriarchen Anba {pope}, bewahre und das meiner Herren, der Väter, die in dieser und in jeder Kirche versammelt sind, vom Kleinsten bis zum Größten. Sprecht alle: Amen." }
    - { speaker: people, from: 53, de: "Amen. Amen. Amen." }

feasts/holy-week/friday/remember-me:
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Aripamevi
  rows:
    - { speaker: people, from: 9, de: "Gedenke meiner, o Herr, wenn du in dein Reich kommst.", fix: { ar: { "\" ": "" } } }
    - { from: 10, de: "Gedenke meiner, o Heiliger, wenn du in dein Reich kommst." }
    - { from: 11, de: "Gedenke meiner, o Gebieter, wenn du in dein Reich kommst." }

feasts/holy-week/friday/troparia-of-the-ninth-hour:
  title: { de: "Troparien der Neunten Stunde", ar: "قطع الساعة التاسعة", en: "Troparia of the ninth hour" }
  source: 7tunes:Pascha/Friday/FridayDay/Ninth/Litanies
  rows:
    - { speaker: people, from: 1, de: "Du hast zur neunten Stunde um unseretwillen im Fleisch den Tod gekostet. Töte unsere fleischlichen Gedanken, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧⲁϥϫⲉⲙϯⲓⲡⲓ": "Ⲱ̀ ⲫⲏⲉ̀ⲧⲁϥϫⲉⲙϯⲡⲓ", "ⲱ̀Ⲡⲭ̅ⲥ̅": "ⲱ̀ Ⲡⲭ̅ⲥ̅" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: priest, from: 2, de: "Du hast zur neunten Stunde um unseretwillen im Fleisch den Tod gekostet. Töte unsere fleischlichen Gedanken, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧⲁϥϫⲉⲙϯⲓⲡⲓ": "Ⲱ̀ ⲫⲏⲉ̀ⲧⲁϥϫⲉⲙϯⲡⲓ", "ⲱ̀Ⲡⲭ̅ⲥ̅": "ⲱ̀ Ⲡⲭ̅ⲥ̅" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: people, from: 3, de: "Du hast zur neunten Stunde um unseretwillen im Fleisch den Tod gekostet. Töte unsere fleischlichen Gedanken, o Christus, unser Gott, und rette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧⲁϥϫⲉⲙϯⲓⲡⲓ": "Ⲱ̀ ⲫⲏⲉ̀ⲧⲁϥϫⲉⲙϯⲡⲓ", "ⲱ̀Ⲡⲭ̅ⲥ̅": "ⲱ̀ Ⲡⲭ̅ⲥ̅" } }, note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { speaker: priest, from: 4, de: "Mein Flehen nahe sich dir, o Herr; gib mir Einsicht nach deinem Wort. Meine Bitte komme vor dein Angesicht; belebe mich nach deinem Wort." }
    - { speaker: people, from: 5, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { speaker: priest, from: 6, de: "Du hast den Geist in die Hände des Vaters übergeben, als du zur neunten Stunde am Kreuz hingst, und hast den Schächer, der mit dir gekreuzigt war, ins Paradies geführt.", fix: { cop: { "ⲙ̀ⲡⲓⲥⲟⲛ": "ⲙ̀ⲡⲓⲥⲟⲛⲓ", "ⲯ̀ⲓⲧϯ": "ⲯⲓϯ" } } }
    - { from: 7, de: "Vergiss mich nicht, o Guter, und verabscheue mich nicht, sondern heilige meine Seele, erleuchte meinen Verstand und lass mich teilhaben an den Gnaden deiner unsterblichen Geheimnisse,", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { from: 8, de: "damit ich, wenn ich deine Wohltaten gekostet habe, dir unablässig Lob darbringe und mich über alles nach deiner Schönheit sehne. O Christus, unser Gott, errette uns." }
    - { speaker: people, from: 9, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 10, de: "Du wurdest um unseretwillen aus der Jungfrau geboren und hast das Kreuz ertragen, o Guter. Du hast durch deinen Tod den Tod getötet und die Auferstehung offenbart.", note: "Follows the Coptic; the Agpeya follows its own, fuller Arabic." }
    - { from: 11, de: "O Gott, wende dich nicht ab von denen, die du mit deinen Händen geschaffen hast. Zeige deine Menschenliebe, o Guter. Nimm die Fürsprache deiner Mutter für uns an. Errette, o Erlöser, ein demütiges Volk." }
    - { from: 12, de: "Verlass uns nicht bis ans Ende und gib uns nicht für immer preis. Löse deinen Bund nicht auf und nimm dein Erbarmen nicht von uns, um Abrahams, deines Geliebten, um Isaaks, deines Knechtes, und um Israels, deines Heiligen, willen." }
    - { speaker: people, from: 13, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 14, de: "Als der Schächer den Fürsten des Lebens am Kreuz hängen sah, sprach er: Wäre der mit uns Gekreuzigte nicht Gott, der Fleisch angenommen hat, so hätte die Sonne ihre Strahlen nicht verborgen und die Erde nicht zitternd gebebt.", fix: { cop: { "ⲉ̀ⲡ̀ⲁⲭⲏⲅⲟⲥ": "ⲉ̀ⲡ̀ⲁⲣⲭⲏⲅⲟⲥ" } } }
    - { from: 15, de: "Du aber, der du alles vermagst und alles erträgst: Gedenke meiner, o Herr, wenn du in dein Reich kommst." }
    - { speaker: people, from: 16, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { speaker: priest, from: 17, de: "Der du das Bekenntnis des Schächers am Kreuz angenommen hast, nimm auch uns an, o Guter, die wir wegen unserer Sünden das Todesurteil verdient haben." }
    - { from: 18, de: "Mit ihm gestehen wir unsere Sünden und bekennen deine Gottheit, und mit ihm rufen wir alle: Gedenke unser, o Herr, wenn du in dein Reich kommst.", fix: { cop: { "ⲉ̀ⲣⲙⲟⲗⲟⲅⲓⲛ": "ⲉⲣⲟ̀ⲙⲟⲗⲟⲅⲓⲛ" } } }
    - { speaker: people, from: 19, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: priest, from: 20, de: "Als die Mutter das Lamm und den Hirten, den Erlöser der Welt, am Kreuz hängen sah, sprach sie weinend: Die Welt freut sich, weil sie das Heil empfangen hat," }
    - { from: 21, de: "mein Inneres aber brennt, wenn ich deine Kreuzigung sehe, die du für alle erduldest, mein Sohn und mein Gott." }

feasts/holy-week/friday/conclusion:
  title: { de: "Abschluss und Segen", ar: "الختام والبركة", en: "Conclusion and blessing" }
  source: 7tunes:Pascha/SixthHourConclusion
  rows:
    - { speaker: priest, from: 1, de: "O Gott, erbarme dich unser, bestimme uns Erbarmen, erweise uns Erbarmen in deinem Reich." }
    - { rubric: { de: "Mit den Zimbeln.", en: "With the cymbals.", ar: "بالدفوف." } }
    - { speaker: people, from: 3, de: "Amen. Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - include: feasts/holy-week/prayers/concluding-hymn
    - include: feasts/holy-week/prayers/blessing

feasts/holy-week/friday/prostrations:
  title: { de: "Die vierhundert Niederwerfungen", ar: "الأربعمائة مطانية", en: "The four hundred prostrations" }
  source: 7tunes:Pascha/Friday/FridayDay/Twelfth/Metanias
  rows:
    - { rubric: { de: "Der Priester erhebt das Kreuz. Das Volk wirft sich je hundertmal nach Osten, Westen, Norden und Süden nieder.", en: "The priest lifts the cross. The people make a hundred prostrations each to the east, west, north and south.", ar: "يرفع الكاهن الصليب، ويسجد الشعب مائة مطانية نحو كل من الشرق والغرب والشمال والجنوب." } }
    - { speaker: priest, from: 2, de: "O Gott, erbarme dich unser, bestimme uns Erbarmen, erweise uns Erbarmen in deinem Reich." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich. (400×)" }
    - { rubric: { de: "Wieder nach Osten gewandt, mit den Zimbeln. Die Prozession zieht dreimal um den Altar, dreimal durch die Kirche und noch einmal um den Altar.", en: "Facing east again, with the cymbals. The procession goes three times round the altar, three times round the church and once more round the altar.", ar: "يتجهون شرقاً ويرتلون بالدفوف، ويطوف الموكب حول المذبح ثلاث مرات وفي الكنيسة ثلاث مرات ثم حول المذبح مرة." } }
    - { from: 6, de: "Herr, erbarme dich. (12×)" }

feasts/holy-week/friday/golgotha:
  title: { de: "Golgota: Gesang zur Grablegung", ar: "الجلجلة (غولغوثا)", en: "Golgotha: the burial hymn", cop: "Ⲅⲟⲗⲅⲟⲑⲁ" }
  hymn: true
  source: 7tunes:Pascha/Friday/FridayDay/Twelfth/Gholghotha
  rows:
    - { rubric: { de: "Der Priester hüllt die Ikone der Grablegung mit dem Kreuz in weißes Leinen und bestattet sie auf dem Altar zwischen Rosen. Zwei Leuchter stehen für die Engel am Haupt und zu den Füßen.", en: "The priest wraps the burial icon and the cross in white linen and buries them among roses on the altar. Two candlesticks stand for the angels at the head and the feet.", ar: "يلف الكاهن أيقونة الدفن مع الصليب بكتان أبيض ويدفنها على المذبح بين الورود، وتوضع منارتان مثال الملاكين عند الرأس والقدمين." } }
    - { speaker: people, from: 2, de: "Golgota auf Hebräisch, Schädelstätte auf Griechisch: der Ort, an dem du gekreuzigt wurdest, o Herr. Du hast deine Hände ausgebreitet, und mit dir kreuzigten sie zwei Schächer, zu deiner Rechten und zu deiner Linken, und du warst in ihrer Mitte, o guter Erlöser." }
    - { from: 3, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist.", fix: { cop: { "Ⲇⲟϣⲁ": "Ⲇⲟⲝⲁ" } } }
    - { from: 4, de: "Der Schächer zur Rechten rief und sprach: Gedenke meiner, o mein Herr, gedenke meiner, o mein Erlöser, gedenke meiner, o mein König, wenn du in dein Reich kommst.", fix: { cop: { "ⲉⲧⲥⲁⲟⲩⲓ̀ ⲛⲁⲙ": "ⲉⲧⲥⲁⲟⲩⲓ̀ⲛⲁⲙ" } } }
    - { from: 5, de: "Der Herr antwortete ihm mit sanfter Stimme: Heute wirst du mit mir in meinem Reich sein." }
    - { from: 6, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 7, de: "Die Gerechten, Josef und Nikodemus, kamen und nahmen den Leib Christi. Sie salbten ihn mit duftendem Öl, hüllten ihn ein und legten ihn in ein Grab, lobten ihn und sprachen: Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser.", fix: { cop: { "ⲛ̀ⲧ̀ⲥⲁⲣⲍ": "ⲛ̀ⲧ̀ⲥⲁⲣⲝ", "ⲁⲩⲧ ": "ⲁⲩϯ " } } }
    - { from: 8, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { cop: { "Ⲇⲟϣⲁ": "Ⲇⲟⲝⲁ" } } }
    - { from: 9, de: "Lasst auch uns ihn anbeten, rufen und sprechen: Erbarme dich unser, o Gott, unser Erlöser, der du ans Kreuz geschlagen wurdest. Zermalme den Satan unter unseren Füßen." }
    - { from: 11, de: "Erlöse uns und erbarme dich unser.", fix: { ar: { "\"": "" } } }
    - { from: 12, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen. Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen." }

feasts/holy-week/friday/psalms-at-the-tomb:
  title: { de: "Psalmen am Grab", ar: "مزامير الدفن", en: "Psalms at the tomb" }
  rows:
    - { rubric: { de: "Der Priester liest die ersten drei Psalmen und hält bei den Worten inne, dass der Beter sich niederlegte und einschlief.", en: "The priest reads the first three psalms and stops at the words about lying down and sleeping.", ar: "يقرأ الكاهن المزامير الثلاثة الأولى ويقف عند قوله «أنا اضطجعت ونمت»." } }
    - { reading: Ps.1.1-Ps.1.6 }
    - { reading: Ps.2.1-Ps.2.12 }
    - { reading: Ps.3.1-Ps.3.5 }
