euchologion/basil/fraction:
  title: { de: "Die Brechung", ar: "القسمة", en: "The fraction" }
  source: "copticio:liturgy/intro-fraction"
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/gregory/fraction
    - link: euchologion/cyril/fraction
    - { speaker: priest, from: 1, de: "Lasst uns wiederum Gott danken, dem Allherrscher, dem Vater unseres Herrn, Gottes und Erlösers Jesus Christus.", fix: { cop: { "ⲙ̀Ⲡ̀ϭⲟⲓⲥ": "ⲙ̀Ⲡⲉⲛϭⲟⲓⲥ" } } }
    - { from: 2, de: "Denn er hat uns auch jetzt gewürdigt, an dieser heiligen Stätte zu stehen, unsere Hände zu erheben und seinem heiligen Namen zu dienen." }
    - { from: 3, de: "Ihn lasst uns auch bitten, dass er uns würdig mache der Gemeinschaft und des Empfangs seiner göttlichen und unsterblichen Geheimnisse." }
    - { speaker: people, from: 4, de: "Amen." }
    - include: euchologion/shared/holy-body
    - { rubric: { de: "Der Priester bricht den Leib. Er betet das folgende Brechungsgebet oder wählt ein anderes:", en: "The priest breaks the Body. He prays the following fraction or chooses another:", ar: "يقسم الكاهن الجسد مصليًا القسمة التالية، أو يختار غيرها:" } }
    - link: euchologion/fractions
    - { include: euchologion/fraction-of-the-day, when: seasonal-fraction }
    - { include: euchologion/fractions/basil, when: not seasonal-fraction }

euchologion/basil/after-the-fraction:
  title: { de: "Gebete nach dem Vaterunser", ar: "صلوات ما بعد أبانا الذي", en: "Prayers after the Lord's Prayer" }
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { speaker: priest, silent: true, copFrom: 1, arFrom: 2, de: "Ja, wir bitten dich, heiliger Vater, du Guter, der du das Gute liebst: Führe uns nicht in Versuchung, und lass keinerlei Unrecht über uns herrschen," }
    - { silent: true, copFrom: 2, arFrom: 3, de: "sondern errette uns von den unnützen Werken, von ihren Gedanken, ihren Regungen, ihrem Anblick und ihrer Berührung." }
    - { silent: true, copFrom: 3, arFrom: 4, de: "Den Versucher mache zunichte und vertreibe ihn von uns. Weise auch seine Regungen zurecht, die in uns eingepflanzt sind, und schneide von uns die Triebe ab, die uns zur Sünde ziehen.", fix: { ar: { "وإنتهز": "وانتهر" } } }
    - { silent: true, copFrom: 4, arFrom: 5, de: "Und rette uns durch deine heilige Kraft, in Christus Jesus, unserem Herrn." }
    - include: common/through-whom
    - include: euchologion/shared/bow-your-heads
    - include: euchologion/basil/submission
    - include: euchologion/shared/let-us-attend
    - include: euchologion/basil/absolution
    - include: euchologion/shared/saved-indeed

euchologion/basil/submission:
  title: { de: "Gebet der Verneigung vor dem Vater", ar: "صلاة الخضوع للآب", en: "Prayer of submission to the Father" }
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { speaker: priest, silent: true, copFrom: 8, arFrom: 10, de: "Erfüllt sind die Gnadengaben der Wohltat deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus." }
    - { silent: true, copFrom: 9, arFrom: 11, de: "Wir haben seine heilbringenden Leiden bekannt, wir haben seinen Tod verkündet, wir haben an seine Auferstehung geglaubt: Das Geheimnis ist vollendet.", fix: { cop: { "Ⲁⲛⲉⲣⲟ̀ⲙⲟⲗⲓⲅⲓⲛ": "Ⲁⲛⲉⲣⲟ̀ⲙⲟⲗⲟⲅⲓⲛ" }, ar: { "أمنا": "آمنا" } } }
    - { silent: true, copFrom: 10, arFrom: 12, de: "Wir danken dir, Herr, Gott, Allherrscher, denn groß ist dein Erbarmen über uns: Du hast uns bereitet, was die Engel zu schauen begehren.", fix: { ar: { "إذا": "إذ" } } }
    - { silent: true, copFrom: 11, arFrom: 13, de: "Wir bitten und flehen deine Güte an, o Menschenliebender: Reinige uns alle und verbinde uns mit dir durch den Empfang deiner göttlichen Geheimnisse," }
    - { silent: true, copFrom: 12, arFrom: 14, de: "damit wir erfüllt werden von deinem Heiligen Geist, gefestigt in deinem rechten Glauben und voll Sehnsucht nach deiner wahren Liebe, und allezeit von deiner Herrlichkeit reden, in Christus Jesus, unserem Herrn." }
    - include: common/through-whom

euchologion/basil/absolution:
  title: { de: "Lossprechung an den Vater", ar: "تحليل الآب", en: "The absolution to the Father" }
  source: "copticio:liturgy/prayers-after-fraction"
  rows:
    - { speaker: priest, silent: true, copFrom: 17, arFrom: 20, de: "Gebieter, Herr, Gott, Allherrscher, du Arzt unserer Seelen, unserer Leiber und unseres Geistes," }
    - { silent: true, copFrom: 18, arFrom: 21, de: "du hast zu unserem Vater Petrus gesagt durch den Mund deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus:", fix: { ar: { "أبينا": "لأبينا" } } }
    - { silent: true, copFrom: 19, arFrom: 22, de: "„Du bist Petrus; auf diesen Felsen werde ich meine Kirche bauen, und die Pforten der Unterwelt werden sie nicht überwältigen." }
    - { silent: true, copFrom: 20, arFrom: 23, de: "Ich werde dir die Schlüssel des Himmelreiches geben. Was du auf Erden bindest, wird in den Himmeln gebunden sein, und was du auf Erden löst, wird in den Himmeln gelöst sein.“" }
    - { silent: true, copFrom: 21, arFrom: 24, de: "So seien nun, o Gebieter, deine Knechte, meine Väter und meine Brüder und ich in meiner Schwachheit, losgesprochen aus meinem Mund durch deinen Heiligen Geist, o Guter und Menschenliebender.", fix: { ar: { "فيكن": "فليكن" } } }
    - { silent: true, copFrom: 22, arFrom: 25, de: "O Gott, der du die Sünde der Welt hinwegnimmst, komm deinen Knechten entgegen und nimm ihre Buße an, zum Licht der Erkenntnis und zur Vergebung der Sünden." }
    - { silent: true, copFrom: 23, arFrom: 26, de: "Denn du bist ein barmherziger und gnädiger Gott, du bist langmütig, reich an Erbarmen und wahrhaftig." }
    - { silent: true, copFrom: 24, arFrom: 27, de: "Haben wir gegen dich gesündigt, sei es im Wort oder in Werken, so verzeih und vergib uns als der Gute und Menschenliebende." }
    - { silent: true, copFrom: 25, arFrom: 28, de: "O Gott, sprich uns los, und sprich dein ganzes Volk los." }
    - { rubric: { de: "Der Priester gedenkt der Lebenden und Entschlafenen, die ihm am Herzen liegen.", en: "The priest remembers those of the living and the departed whom he has at heart.", ar: "يذكر الكاهن من في قلبه من الأحياء والمنتقلين." } }
    - { silent: true, copFrom: 26, arFrom: 30, de: "Gedenke, o Herr, auch meiner Armseligkeit und vergib mir meine vielen Sünden. Wo das Unrecht groß geworden ist, da werde deine Gnade überreich. Und entziehe deinem Volk die Gnade deines Heiligen Geistes nicht um meiner eigenen Sünden und der Unreinheit meines Herzens willen.", fix: { ar: { "الآثم": "الإثم" } } }
    - { silent: true, copFrom: 27, arFrom: 31, de: "O Gott, sprich uns los, und sprich dein ganzes Volk los von jeder Sünde, von jedem Fluch, von jeder Verleugnung, von jedem Meineid und von jedem Umgang mit den Irrlehrern und den Heiden.", fix: { ar: { "الوثنين": "والوثنيين" } } }
    - { silent: true, copFrom: 28, arFrom: 32, de: "Schenke uns, o unser Gebieter, Verstand, Kraft und Einsicht, dass wir bis ans Ende jedes böse Werk des Widersachers fliehen, und gib uns, allezeit zu tun, was dir gefällt." }
    - { silent: true, copFrom: 29, arFrom: 33, de: "Schreibe unsere Namen mit dem ganzen Chor deiner Heiligen ein im Himmelreich, in Christus Jesus, unserem Herrn.", fix: { ar: { "أكتب أسمائنا": "اكتب أسماءنا" } } }
    - include: common/through-whom

euchologion/basil/confession:
  title: { de: "Das Bekenntnis", ar: "الاعتراف", en: "The confession" }
  source: "copticio:liturgy/confession"
  rows:
    - { rubric: { de: "Der Priester erhebt die Patene.", en: "The priest raises the paten.", ar: "يرفع الكاهن الصينية." } }
    - { speaker: priest, copFrom: 13, arFrom: 14, de: "Amen, amen, amen. Ich glaube, ich glaube, ich glaube und bekenne bis zum letzten Atemzug," }
    - { copFrom: 14, arFrom: 15, de: "dass dies das lebenspendende Fleisch ist, das dein einziggeborener Sohn, unser Herr, Gott und Erlöser Jesus Christus, angenommen hat aus unser aller Herrin und Gebieterin, der heiligen Gottesgebärerin, der heiligen Maria." }
    - { copFrom: 15, arFrom: 16, de: "Er hat es eins gemacht mit seiner Gottheit, ohne Vermischung, ohne Vermengung und ohne Veränderung.", fix: { ar: { "أمتزاج": "امتزاج" } } }
    - { copFrom: 16, arFrom: 17, de: "Er hat das gute Bekenntnis abgelegt vor Pontius Pilatus.", fix: { cop: { "Ⲉ̀ⲁϥⲉⲣⲟ̀ⲙⲟⲗⲅⲓⲛ": "Ⲉ̀ⲁϥⲉⲣⲟ̀ⲙⲟⲗⲟⲅⲓⲛ" } } }
    - { copFrom: 17, arFrom: 18, de: "Er hat es für uns hingegeben am heiligen Holz des Kreuzes, aus seinem eigenen Willen, für uns alle." }
    - { copFrom: 18, arFrom: 19, de: "Wahrhaftig, ich glaube, dass seine Gottheit sich von seiner Menschheit nicht einen einzigen Moment und nicht einen Augenblick getrennt hat." }
    - { copFrom: 19, arFrom: 20, de: "Es wird für uns gegeben zur Erlösung, zur Vergebung der Sünden und zum ewigen Leben für die, die davon empfangen." }
    - { copFrom: 20, arFrom: 21, de: "Ich glaube, ich glaube, ich glaube, dass es in Wahrheit so ist. Amen." }
    - include: euchologion/shared/deacons-confession
