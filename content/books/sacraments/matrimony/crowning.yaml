sacraments/matrimony/oil:
  title: { de: "Gebet über das Öl und Salbung", ar: "صلاة على الزيت والدهن به", en: "Prayer over the oil, and the anointing" }
  source: 7tunes:Matrimony/PrayerOnOil
  skip: { heading: "17", duplicate: "19" }
  rows:
    - { speaker: priest, from: 1, de: "Gebieter, Herr, Gott, Allherrscher, Vater unseres Herrn, Gottes und Erlösers Jesus Christus, aus der Frucht des üppigen Ölbaums hast du Priester, Könige und Propheten gesalbt. Wir bitten dich und flehen dich an, o Herr, du Menschenliebender und Guter: Segne dieses Öl mit reichem Segen, damit es ein Öl zur Heiligung deiner Diener N. und N. werde. Amen.", fix: { ar: { "N..": "N." } } }
    - { speaker: people, from: 2, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 3, de: "Eine Waffe der Rechtschaffenheit und der Gerechtigkeit. Amen." }
    - { speaker: people, from: 4, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 5, de: "Eine Salbung der Reinheit und der Unvergänglichkeit. Amen." }
    - { speaker: people, from: 6, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 7, de: "Licht und Schönheit, die nicht welkt. Amen." }
    - { speaker: people, from: 8, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 9, de: "Freude, Zierde und wahrer Trost. Amen." }
    - { speaker: people, from: 10, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 11, de: "Kraft, Heil und Sieg über alle Werke des Widersachers. Amen." }
    - { speaker: people, from: 12, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 13, de: "Erneuerung und Heil für ihre Seele, ihren Leib und ihren Geist. Amen." }
    - { speaker: people, from: 14, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 15, de: "Reichtum mit der Frucht guter Werke. Amen." }
    - { speaker: people, from: 16, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { rubric: { de: "Der Priester salbt den Bräutigam und die Braut. Dazu wird gesungen:", en: "The priest anoints the groom and the bride, while this is sung:", ar: "يدهن الكاهن العريس والعروس بالزيت، ويُرتَّل:" } }
    - { from: 18, de: "Du hast mein Haupt mit Öl gesalbt, und dein Kelch berauscht mich wie starker Wein. Dein Erbarmen wird mir folgen alle Tage meines Lebens." }
    - { include: sacraments/matrimony/this-oil, open: never }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/this-oil:
  title: { de: "Anderer Gesang zur Salbung: Dieses Öl", ar: "هذا الدهن (مرد آخر للزيت)", en: "Another hymn at the anointing: This oil", cop: "Ⲡⲁⲓⲛⲉϩ ⲫⲁⲓ" }
  hymn: true
  source: 7tunes:Matrimony/OilResponseCoptic
  rows:
    - { speaker: people, from: 1, de: "Dieses Öl mache die Dämonen zunichte. Dieses Öl wirkt gegen die bösen Geister. Dies ist das Öl der heiligen Geister. Dieses Öl wirkt gegen den Widerstand der unreinen Geister.", fix: { cop: { "ⲡⲡ": "ⲡⲓⲡ" } } }

sacraments/matrimony/after-the-anointing:
  title: { de: "Gebet nach der Salbung", ar: "صلاة بعد الدهن بالزيت", en: "Prayer after the anointing" }
  source: 7tunes:Matrimony/PrayerAfterOil
  skip: { duplicate: "2" }
  rows:
    - { speaker: priest, from: "1@1-29", de: "Herr, Gott der Mächte, dessen Erbarmungen nicht zu zählen sind und dessen Güte unfassbar ist, nimm unser Flehen an. Beschirme deine Diener N. und N. und behüte ihre Verbindung. Bewahre ihr Ehelager rein. Umgib sie mit dem Schutz deiner reinen Engel." }
    - { from: "1@30-", de: "Sende aus deiner bereiteten Wohnung die Fülle deiner Barmherzigkeit auf uns herab. Tilge in deiner Güte unsere vielen Verfehlungen, und schenke auch uns, an den Ruhestätten deiner Heiligen im Himmelreich zu sein, durch deinen einziggeborenen Sohn Jesus Christus, unseren Herrn." }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/crowns:
  title: { de: "Gebet über die Kronen", ar: "صلاة على الأكاليل", en: "Prayer over the crowns" }
  source: 7tunes:Matrimony/PrayerOnCrowns
  rows:
    - { speaker: priest, from: 1, de: "O heiliger Gott, der seine Heiligen mit unverwelklichen Kronen gekrönt und die Himmlischen mit den Irdischen versöhnt und vereint hat: Segne du auch jetzt, unser Gebieter, diese Kronen, die wir bereitet haben, um sie deinen Dienern aufzusetzen, damit sie ihnen Kronen der Herrlichkeit und der Ehre seien. Amen." }
    - { speaker: people, from: 2, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 3, de: "Kronen des Segens und des Heils. Amen." }
    - { speaker: people, from: 4, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 5, de: "Kronen der Freude und der Fröhlichkeit. Amen." }
    - { speaker: people, from: 6, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 7, de: "Kronen des Jubels und der Wonne. Amen." }
    - { speaker: people, from: 8, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 9, de: "Kronen der Tugend und der Gerechtigkeit. Amen." }
    - { speaker: people, from: 10, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 11, de: "Kronen der Weisheit und der Einsicht des Herzens. Amen." }
    - { speaker: people, from: 12, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 13, de: "Kronen des Trostes und der Beständigkeit. Amen." }
    - { speaker: people, from: 14, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: "15@1-24", de: "Schenke deinen Dienern, die sie tragen, den Engel des Friedens und das Band der Liebe. Rette sie vor jedem schändlichen Gedanken und jeder bösen Begierde. Befreie sie von aller Last der Bosheit und von jeder Anfechtung des Satans." }
    - { from: "15@25-48", de: "Dein Erbarmen sei über ihnen. Höre die Stimme ihres Flehens. Lege deine Furcht in ihre Herzen. Lenke ihr Leben ohne Säumen bis ins hohe Alter. Lass sie sich freuen am Anblick der Söhne und Töchter, die ihnen geboren werden." }
    - { from: "15@49-", de: "Lass diese in deiner einen, heiligen, katholischen und apostolischen Kirche von Nutzen sein, fest im orthodoxen Glauben bis ans Ende. Führe die beiden auf dem Weg deiner Gerechtigkeit, nach dem Wohlgefallen deines guten Vaters und des Heiligen Geistes, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "أمين": "آمين" } } }

sacraments/matrimony/crowning:
  title: { de: "Die Krönung", ar: "وضع الأكاليل", en: "The crowning" }
  source: 7tunes:Matrimony/PrayerOnCrowns
  rows:
    - { rubric: { de: "Die Wörter in Klammern gelten, wenn mehrere Priester die Krönung vollziehen.", en: "The words in brackets are used when several priests perform the crowning.", ar: "تُقال الكلمات التي بين الأقواس إذا اشترك في وضع الأكاليل عدة كهنة." } }
    - { speaker: people, from: 16, de: "Setze (setzt) die Kronen auf, du (ihr) Priester Immanuels. Setze (setzt) die Kronen auf, du Hirte (ihr Hirten) Israels. Setze (setzt) die Kronen auf, mit Herrlichkeit und Jubel, dem Bräutigam N. und der Braut N." }
    - { rubric: { de: "Der Priester setzt den Brautleuten die Kronen auf.", en: "The priest places the crowns on the bride and groom.", ar: "يضع الكاهن الإكليلين على رأسي العروسين." } }
    - { speaker: priest, from: 17, de: "Setze, o Herr, deinen Dienern Kronen der unbesiegbaren Gnade auf. Amen." }
    - { speaker: people, from: 18, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 19, de: "Kronen erhabener und unvergänglicher Herrlichkeit. Amen." }
    - { speaker: people, from: 20, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 21, de: "Kronen eines guten Glaubens, unbestritten und unangefochten; und segne all ihre Werke. Amen." }
    - { speaker: people, from: 22, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 23, de: "Denn du bist der Geber alles Guten, Christus, unser Gott, und dir gebühren die Herrlichkeit und die Ehre mit deinem guten Vater und deinem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "أمين": "آمين" } } }
    - { speaker: people, from: 24, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 25, de: "Kröne sie mit Herrlichkeit und Ehre, o Vater. Amen." }
    - { speaker: people, from: 26, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 27, de: "Segne sie, o einziggeborener Sohn. Amen." }
    - { speaker: people, from: 28, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: priest, from: 29, de: "Heilige sie, o Heiliger Geist. Amen." }
    - { speaker: people, from: 30, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { from: 31, de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, der heiligen, wesensgleichen Dreifaltigkeit." }
    - { from: 32, de: "Würdig, würdig, würdig sind der Bräutigam und seine Gehilfin.", fix: { ar: { "و معينته": "ومعينته." } } }
