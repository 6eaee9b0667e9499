common/absolutions:
  title: { de: "Die Lossprechungen", ar: "التحاليل", en: "The absolutions" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/25-our-father
  skip: { duplicate: "1-6" }
  rows:
    - { include: common/in-christ-jesus }
    - { lacking: { de: "die erste Lossprechung, die der Priester hier still betet.", en: "the first absolution, which the priest prays silently here.", ar: "التحليل الأول الذي يصليه الكاهن هنا سرًا." } }
    - { speaker: deacon, from: 7, de: "Neigt eure Häupter vor dem Herrn.", cop: "Ⲧⲁⲥ ⲕⲉⲫⲁⲗⲁⲥ ⲩ̀ⲙⲱⲛ ⲧⲱ Ⲕⲩⲣⲓⲱ ⲕⲗⲓⲛⲁⲧⲉ.", ar: "أحنوا رؤوسكم للرب." }
    - { speaker: people, from: 8, de: "Vor dir, o Herr.", cop: "Ⲉ̀ⲛⲱⲡⲓⲟⲛ ⲥⲟⲩ Ⲕⲩⲣⲓⲉ.", ar: "أمامك يا رب." }
    - { lacking: { de: "die zweite Lossprechung, die der Priester hier still betet.", en: "the second absolution, which the priest prays silently here.", ar: "التحليل الثاني الذي يصليه الكاهن هنا سرًا." } }
    - { speaker: deacon, from: 9, de: "Lasst uns in Gottesfurcht aufmerken. Amen.", cop: "Ⲡ̀ⲣⲟⲥⲭⲱⲙⲉⲛ Ⲑⲉⲟⲩ ⲙⲉⲧⲁ ⲫⲟⲃⲟⲩ. Ⲁ̀ⲙⲏⲛ.", ar: "أنصتوا بخوف الله. آمين." }
    - { speaker: priest, from: 10, de: "Friede sei mit allen.", cop: "Ⲓⲣⲏⲛⲏ ⲡⲁⲥⲓ.", ar: "السلام للكل." }
    - { speaker: people, from: 11, de: "Und mit deinem Geist.", cop: "Ⲕⲉ ⲧⲱ ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ ⲥⲟⲩ.", ar: "ولروحك أيضًا." }
    - { include: common/absolution-to-the-son }

common/absolution-to-the-son:
  title: { de: "Lossprechung, an den Sohn gerichtet", ar: "تحليل الابن", en: "Absolution to the Son" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/26-absolution-to-the-son
  sources: { c: "coptish:liturgy-st-basil/00-matins-raising-of-incense/27-concluding-hymn" }
  skip: { duplicate: "c:3-5,7" }
  rows:
    - { rubric: { de: "Der Priester wendet sich mit dem Kreuz dem Volk zu, das sich verneigt.", en: "The priest turns with the cross to the people, who bow.", ar: "يلتفت الكاهن بالصليب نحو الشعب وهم منحنون." } }
    - { speaker: priest, from: "1@1-20", de: "Gebieter, Herr Jesus Christus, einziggeborener Sohn und Wort Gottes, des Vaters, der durch seine heilbringenden und lebenspendenden Leiden alle Fesseln unserer Sünden zerrissen hat," }
    - { from: "1@21-", de: "der seinen heiligen Jüngern und reinen Aposteln ins Angesicht gehaucht und zu ihnen gesagt hat: „Empfangt den Heiligen Geist. Wem ihr die Sünden vergebt, dem sind sie vergeben, und wem ihr sie behaltet, dem sind sie behalten“:" }
    - { from: 2, de: "Du hast auch jetzt, unser Gebieter, durch deine reinen Apostel denen, die zu jeder Zeit in deiner heiligen Kirche das Priestertum ausüben, die Gnade verliehen, auf Erden Sünden zu vergeben und alle Fesseln des Unrechts zu binden und zu lösen." }
    - { from: 3, de: "Auch jetzt bitten und flehen wir deine Güte an, o Menschenliebender, für deine Diener, meine Väter und meine Brüder, und für mich Schwachen, für alle, die ihre Häupter vor deiner heiligen Herrlichkeit neigen." }
    - { from: 4, de: "Gewähre uns dein Erbarmen und zerreiße alle Fesseln unserer Sünden. Und wenn wir in etwas gegen dich gesündigt haben, wissentlich oder unwissentlich oder aus Angst des Herzens, in der Tat, im Wort oder aus Kleinmut, so schenke du, o Gebieter, der die Schwachheit der Menschen kennt, uns als Guter und Menschenliebender die Vergebung unserer Sünden, o Gott." }
    - { from: "5@1-14", de: "Segne uns, reinige uns, sprich uns los und sprich dein ganzes Volk los. Erfülle uns mit deiner Furcht und richte uns aus auf deinen heiligen, guten Willen." }
    - { from: "5@15-", de: "Denn du bist unser Gott, und dir gebühren die Herrlichkeit, die Ehre, die Macht und die Anbetung, mit deinem guten Vater und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { speaker: people, from: "c:1", de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { speaker: people, from: "c:2", de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
