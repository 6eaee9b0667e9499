sacraments/matrimony/declaration:
  title: { de: "Die Erklärung der Ehe", ar: "إعلان الزواج", en: "The declaration of the marriage" }
  source: 7tunes:Matrimony/Declaration
  rows:
    - { rubric: { de: "Der Priester erklärt die Ehe dreimal und macht jedes Mal das Zeichen des Kreuzes. Bei „N.“ nennt er die Namen der Brautleute.", en: "The priest declares the marriage three times, each time making the sign of the cross. At “N.” he names the bride and groom.", ar: "يعلن الكاهن الزواج ثلاث مرات، ويرشم علامة الصليب في كل مرة، ويذكر اسمي العروسين في موضعيهما." } }
    - { speaker: priest, from: 1, de: "Im Namen unseres Herrn, Gottes und Erlösers Jesus Christus, der das Gesetz der Vollkommenheit gegeben und die Ordnung der Gnaden gestiftet hat, schließen wir das Verlöbnis und die Ehe des gesegneten, orthodoxen, jungfräulichen Sohnes N. mit der gesegneten, orthodoxen, jungfräulichen Tochter N.", fix: { ar: { "N..": "N." } } }
    - { from: 2, de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes.", fix: { cop: { "ⲟⲩⲛⲟⲩϯ": "ⲟⲩⲛⲟⲩϯ " } } }
    - { from: 3, de: "Gepriesen sei Gott, der Vater, der Allherrscher. Amen." }
    - { speaker: people, from: 4, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { include: common/lords-prayer, inline: true, key: first-lords-prayer }
    - { speaker: priest, from: 5, de: "Im Namen unseres Herrn, Gottes und Erlösers Jesus Christus, der das Gesetz der Vollkommenheit gegeben und die Ordnung der Gnaden gestiftet hat, schließen wir das Verlöbnis und die Ehe der gesegneten, orthodoxen, jungfräulichen Tochter N. mit dem gesegneten, orthodoxen, jungfräulichen Sohn N.", fix: { ar: { "N..": "N." } } }
    - { from: 6, de: "Gepriesen sei sein einziggeborener Sohn Jesus Christus, unser Herr. Amen.", fix: { cop: { "ⲏⲛϩⲧ": "ⲏⲛ." } } }
    - { speaker: people, from: 7, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { include: common/lords-prayer, inline: true, key: second-lords-prayer }
    - { speaker: priest, from: 8, de: "Im Namen unseres Herrn, Gottes und Erlösers Jesus Christus, der das Gesetz der Vollkommenheit gegeben und die Ordnung der Gnaden gestiftet hat, schließen wir das Verlöbnis und die Ehe des gesegneten, orthodoxen, jungfräulichen Sohnes N. mit der gesegneten, orthodoxen, jungfräulichen Tochter N.", fix: { ar: { "N..": "N." } } }
    - { from: 9, de: "Gepriesen sei der Heilige Geist, der Tröster. Amen." }
    - { speaker: people, from: 10, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { include: common/lords-prayer, inline: true, key: third-lords-prayer }

sacraments/matrimony/pledge:
  title: { de: "Gebet zum Unterpfand der Ehe", ar: "صلاة عربون الزواج", en: "Prayer of the pledge of marriage" }
  source: 7tunes:Matrimony/PrayerOfWeddingCommitment
  rows:
    - { speaker: priest, from: "1@1-24", de: "O Gott, der allein den Menschen mit seinen Händen gebildet und ihm die Frau zur Hilfe und zur Stärke gegeben hat: Sei du auch jetzt, unser Gebieter, Mittler für diese Brautleute, N. und seine Gehilfin N.", fix: { ar: { "ا الله": "يا الله", "N..": "N." } } }
    - { from: "1@25-45", de: "Verbinde sie durch das Unterpfand der Gemeinschaft und gib ihnen das Zeichen ihrer Verbindung, damit sie einträchtig seien im Band der Liebe, da du zu ihnen sprichst: „Meinen Frieden gebe ich euch, meinen Frieden lasse ich bei euch.“" }
    - { from: "1@46-", de: "Denn du bist unser aller Friede, und zu dir senden wir die Herrlichkeit und die Ehre empor, mit deinem einziggeborenen Sohn und dem lebenspendenden Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { include: sacraments/matrimony/grant-us-your-peace }

sacraments/matrimony/grant-us-your-peace:
  source: 7tunes:Matrimony/PrayerOfWeddingCommitment
  rows:
    - { speaker: people, from: 2, de: "Christus, Wort des Vaters, einziggeborener Gott, gib uns deinen Frieden, der voll aller Freude ist." }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/vestments:
  title: { de: "Gebet über die Gewänder", ar: "صلاة على الثياب", en: "Prayer over the vestments" }
  source: 7tunes:Matrimony/PrayerOnVestments
  rows:
    - { speaker: priest, from: "1@1-26", de: "Gebieter, Herr Jesus Christus, unser Gott, der den Himmel mit Sternen geschmückt und die Erde in der Pracht vielfältiger, fruchtbringender Blüten hat erscheinen lassen, der den Menschen das Himmlische geschenkt und ihnen die Ruhe der Erde gegeben hat:" }
    - { from: "1@27-", de: "Dich bitten wir auch jetzt, o Guter und Menschenliebender, segne diese Gewänder, die hier bereitliegen, damit sie deinen Dienern, die sie anlegen, nach dem Wohlgefallen deiner Güte zu Gewändern der Herrlichkeit und des Heils werden. Amen.", fix: { ar: { "هذة": "هذه", "صلاحك. .": "صلاحك " } } }
    - { speaker: people, from: 2, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 3, de: "Zu Gewändern der Freude und des Jubels. Amen." }
    - { speaker: people, from: 4, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 5, de: "Und bewahre sie rein an Seele, Leib und Geist." }
    - { speaker: people, from: 6, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: "7@1-29", de: "Ihr Leben sei in Gesundheit, Frieden und Keuschheit durch das Tun der Gerechtigkeit. Schenke ihnen himmlische und irdische Ruhe, damit sie reich werden an Werken der Gerechtigkeit. Fülle ihr Haus und ihre Speicher mit allem Guten, damit sie würdig werden, allezeit zu tun, was dir gefällt." }
    - { from: "7@30-", de: "Denn du bist barmherzig, reich an Erbarmen und gerecht, und dir gebührt die Herrlichkeit mit deinem guten Vater und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }

sacraments/matrimony/ti-stoli:
  title: { de: "Das geistliche Gewand", ar: "الحلة الروحانية", en: "The spiritual raiment", cop: "Ϯⲥ̀ⲧⲟⲗⲏ" }
  hymn: true
  source: 7tunes:Matrimony/TiEstoli
  rows:
    - { rubric: { de: "Während der Priester dem Bräutigam das Gewand anlegt, wird gesungen:", en: "While the priest vests the groom, this is sung:", ar: "بينما يُلبس الكاهن العريس الحلة يُرتَّل:" } }
    - { speaker: people, from: 1, de: "Mit dem geistlichen Gewand wurde Michael bekleidet, und mit dem Gürtel aus Perlen wurde Michael umgürtet." }
    - { from: 2, de: "Das Gewand der Keuschheit wurde diesem Bräutigam gegeben, und die Krone des Jubels wurde auf sein Haupt gesetzt," }
    - { from: 3, de: "wie David, der Sänger, gesagt hat: „Herrlichkeit und Ehre hast du ihm als Krone aufgesetzt.", fix: { ar: { "\"": "" } } }
    - { from: 4, de: "Du bist ihm zuvorgekommen mit dem Segen deiner Güte; du hast ihm eine Krone aus kostbarem Stein aufgesetzt." }
    - { from: 5, de: "Er bat dich um Leben, o Herr, und du hast es ihm gegeben: Länge der Tage bis in alle Ewigkeit.“ Amen." }
