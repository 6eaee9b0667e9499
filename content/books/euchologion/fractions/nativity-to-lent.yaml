euchologion/fractions/nativity:
  title: { de: "Brechungsgebet zur Geburt Christi und ihrer Fastenzeit", ar: "قسمة صوم الميلاد وعيده", en: "The fraction of the Nativity and its fast" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/Nativity"
  rows:
    - { speaker: priest, from: 1, de: "Gebieter, Herr, unser Gott, du unsichtbarer Schöpfer, unfassbar, unwandelbar und unermesslich, du hast dein wahres Licht gesandt, deinen einziggeborenen Sohn Jesus Christus, das ewige Wort." }
    - { from: 2, de: "Er, der allezeit im Schoß des Vaters ist, kam und nahm Wohnung im unbefleckten jungfräulichen Mutterleib. Sie gebar ihn als Jungfrau, und ihre Jungfräulichkeit blieb versiegelt.", fix: { ar: { "أتي": "أتى" } } }
    - { from: 3, de: "Die Engel loben ihn, und die Heere der Himmlischen singen ihm; sie rufen und sprechen: „Heilig, heilig, heilig ist der Herr Zebaot. Erfüllt sind Himmel und Erde von deiner heiligen Herrlichkeit.“" }
    - { from: "4@1-13", de: "So mache auch uns Schwache und Sünder mit ihnen würdig, o unser Gebieter, du Guter und Menschenliebender," }
    - { from: "4@14-", de: "damit wir dich mit reinem Herzen loben, mit ihm und dem Heiligen Geist, die heilige, wesensgleiche Dreifaltigkeit, und unsere Augen zu dir erheben, heiliger Vater in den Himmeln, und sprechen:", fix: { ar: { "الي فوق": "إلى فوق" } } }

euchologion/fractions/theophany:
  title: { de: "Brechungsgebet zur Theophanie", ar: "قسمة عيد الغطاس", en: "The fraction of Theophany" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/Theophany"
  rows:
    - { speaker: priest, from: 1, de: "Du hast uns die Gnade der Kindschaft gegeben durch das Bad der Wiedergeburt und die Erneuerung des Heiligen Geistes." }
    - { from: 2, de: "So mache uns auch jetzt würdig, ohne Heuchelei, mit reinem Herzen, mit einem Gewissen voller Freimut und mit Lippen, die nicht fehlen, zu dir zu beten: Abba, Vater," }
    - { from: 3, de: "damit wir das nichtige Vielreden der Heiden und den Hochmut der Juden hinter uns lassen" }
    - { from: 4, de: "und dir die Bitte des Gebets darbringen können nach der heilvollen Weisung deines einziggeborenen Sohnes." }
    - { from: 5, de: "Mit demütiger Stimme, wie sie Christen ziemt, und in Reinheit der Seele, des Leibes und des Geistes" }
    - { from: 6, de: "wagen wir es, ohne Furcht zu dir zu rufen, du Unerschaffener, Anfangloser und Ungezeugter, Gebieter aller, Gott, heiliger Vater in den Himmeln, und zu sprechen: Vater unser …" }

euchologion/fractions/st-john-the-baptist:
  title: { de: "Brechungsgebet zur Theophanie und zu den Festen Johannes des Täufers", ar: "قسمة الغطاس وأعياد يوحنا المعمدان", en: "The fraction of Theophany and of St John the Baptist's feasts" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/TheophanyOther"
  rows:
    - { speaker: priest, from: 1, de: "O Gott, du hast Zacharias im hohen Alter einen Sohn geschenkt, und Elisabet nach Alter und Unfruchtbarkeit." }
    - { from: 2, de: "Seine Zunge redete, nachdem sie stumm gewesen war, und er sprach in Lobliedern und Lobpreisungen und von großen Taten." }
    - { from: 3, de: "Und Elisabet jubelte und sprach: „Gepriesen sei Gott, der Herr, der meine Schmach unter den Menschen hinweggenommen hat.“" }
    - { from: 4, de: "Unter den von Frauen Geborenen ist keiner größer als er. Er hat Zeugnis von ihm abgelegt, und sein Zeugnis ist wahr:" }
    - { from: 5, de: "„Ich bin nicht der erwartete Messias. Der nach mir kommt, ist größer als ich.“" }
    - { from: 6, de: "Ihm wurde Gnade um Gnade gegeben: Der Gebieter aller kam zu ihm, um sich im Fluss Jordan taufen zu lassen." }
    - { from: 7, de: "Und er sah die Himmel offen und den Heiligen Geist herabkommen wie eine Taube." }
    - { from: 8, de: "Und siehe, eine Stimme kam aus den Himmeln und sprach: „Dies ist mein geliebter Sohn, an dem ich Wohlgefallen habe.“" }
    - { from: 9, de: "Sein Gewand war aus Kamelhaar, um seine Hüften trug er einen ledernen Gürtel, und seine Speise waren Heuschrecken und wilder Honig." }
    - { from: 10, de: "Johannes, Sohn der Verheißung, tritt für uns ein wegen unserer Sünden und Verfehlungen, damit wir ihn mit Danksagung anrufen: Vater unser …" }

euchologion/fractions/lent:
  title: { de: "Brechungsgebet der Großen Fastenzeit, an den Vater", ar: "قسمة الصوم الكبير، للآب", en: "The fraction of Lent, to the Father" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/LentFather"
  rows:
    - { speaker: priest, from: 1, de: "Gebieter, Herr, Gott, Allherrscher, du hast deinen einziggeborenen Sohn in die Welt gesandt. Er hat uns das Gesetz und die Gebote gelehrt, die im heiligen Evangelium geschrieben stehen." }
    - { from: 2, de: "Und er hat uns gelehrt, dass Fasten und Gebet die Dämonen austreiben, denn er sprach: „Diese Art fährt durch nichts aus als durch Gebet und Fasten.“" }
    - { from: 3, de: "Fasten und Gebet haben Elija in den Himmel erhoben und Daniel aus der Löwengrube gerettet." }
    - { from: 4, de: "Fasten und Gebet hat Mose geübt, bis er das Gesetz und die Gebote empfing, geschrieben mit dem Finger Gottes." }
    - { from: 5, de: "Fasten und Gebet haben die Bewohner von Ninive geübt, und Gott erbarmte sich ihrer, vergab ihnen ihre Sünden und nahm seinen Zorn von ihnen." }
    - { from: 6, de: "Fasten und Gebet haben die Propheten geübt, und sie weissagten vom Kommen Christi, viele Geschlechter bevor er kam.", fix: { ar: { "والصلاه": "والصلاة", "بهم": "بهما" } } }
    - { from: 7, de: "Fasten und Gebet haben die Apostel geübt, und sie predigten unter allen Völkern, machten sie zu Christen und tauften sie im Namen des Vaters und des Sohnes und des Heiligen Geistes.", fix: { ar: { "بهم": "بهما" } } }
    - { from: 8, de: "Fasten und Gebet haben die Märtyrer geübt, bis sie ihr Blut vergossen für den Namen Christi, der das gute Bekenntnis abgelegt hat vor Pontius Pilatus." }
    - { from: 9, de: "Fasten und Gebet haben die Frommen, die Gerechten und die Kreuzträger geübt, und sie wohnten in den Bergen, in den Wüsten und in den Klüften der Erde um ihrer großen Liebe zu Christus, dem König, willen.", fix: { cop: { "ⲧⲁⲩⲣⲁⲫⲟⲣⲟⲥ": "ⲧⲁⲩⲣⲟⲫⲟⲣⲟⲥ" } } }
    - { copFrom: "10@1-21", arFrom: "10@1-16", de: "So lasst auch uns fasten von allem Bösen, in Reinheit und Gerechtigkeit, und zu diesem heiligen Opfer hintreten und es mit Danksagung empfangen," }
    - { copFrom: "10@22-", arFrom: "10@17-", de: "damit wir mit reinem Herzen, erleuchteter Seele und unbeschämtem Angesicht, mit ungeheucheltem Glauben, vollkommener Liebe und fester Hoffnung" }
    - { from: 11, de: "es wagen, freimütig und ohne Furcht zu dir zu beten, o Gott, heiliger Vater in den Himmeln, und zu sprechen: Vater unser …", fix: { ar: { "يالله": "يا الله" } } }

euchologion/fractions/lent-to-the-son:
  title: { de: "Brechungsgebet der Großen Fastenzeit, an den Sohn", ar: "قسمة الصوم الكبير، للابن", en: "The fraction of Lent, to the Son" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/LentSon"
  rows:
    - { speaker: priest, from: 1, de: "Denn du bist der barmherzige Gott, der Erlöser aller, der für unser Heil Fleisch angenommen hat," }
    - { from: 2, de: "der uns Sünder erleuchtet hat," }
    - { from: 3, de: "der für uns vierzig Tage und vierzig Nächte gefastet hat in einem unaussprechlichen Geheimnis," }
    - { from: 4, de: "der uns vom Tod errettet und uns seinen heiligen Leib und sein kostbares Blut gegeben hat zur Vergebung unserer Sünden," }
    - { from: 5, de: "der zu der Menge und zu den Seinen, den heiligen Jüngern und heiligen Aposteln, gesprochen hat: „Dies ist das Brot des Lebens, das vom Himmel herabgekommen ist; nicht wie bei euren Vätern, die in der Wüste das Manna gegessen haben und gestorben sind.", fix: { ar: { "أباؤكم": "آباؤكم" } } }
    - { from: 6, de: "Wer mein Fleisch isst und mein Blut trinkt, wird leben in Ewigkeit, und ich werde ihn auferwecken am letzten Tag.“" }
    - { from: 7, de: "Darum bitten und flehen wir deine Güte an, o Menschenliebender: Reinige unsere Seelen, unsere Leiber und unseren Geist," }
    - { from: 8, de: "damit wir mit reinem Herzen es wagen, freimütig und ohne Furcht zu deinem heiligen Vater in den Himmeln zu rufen und zu sprechen: Vater unser …" }
