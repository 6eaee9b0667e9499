euchologion/cyril/reconciliation:
  title: { de: "Gebet zum Friedenskuss (Markusliturgie)", ar: "صلاة الصلح (قداس القديس مرقس)", en: "The prayer of the kiss of peace (St Mark)" }
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/basil/reconciliation
    - link: euchologion/gregory/reconciliation
    - include: euchologion/cyril/from-st-mark
    - { speaker: deacon, de: "Grüßt einander." }
    - { speaker: priest, de: "Gebieter, Herr, Allherrscher, schau vom Himmel herab auf deine Kirche, auf dein ganzes Volk und auf deine ganze Herde. Erlöse uns alle, deine unwürdigen Knechte, die Schafe deiner Hürde." }
    - { de: "Gib uns deinen Frieden, deine Hilfe und deine Liebe, und sende uns die Gabe deines Heiligen Geistes," }
    - { de: "damit wir mit reinem Herzen und gutem Gewissen einander mit heiligem Kuss grüßen, ohne Heuchelei und ohne feindliche Absicht, sondern arglos und rein in einem Geist," }
    - { de: "im Band des Friedens und der Liebe, ein Leib und ein Geist, in einem Glauben, wie wir auch berufen sind zu einer Hoffnung unserer Berufung," }
    - { de: "damit wir alle zusammenfinden in der göttlichen und grenzenlosen Liebe, in Christus Jesus, unserem Herrn, mit dem du gepriesen bist." }
    - { rubric: { de: "Der Priester bringt Weihrauch dar.", en: "The priest offers incense.", ar: "يرفع الكاهن البخور." } }
    - { de: "Deinem Namen wird der Weihrauch dargebracht. Wir flehen dich an: Lass ihn aus den Händen deiner armen und sündigen Knechte zu deinem himmlischen Altar aufsteigen, zum lieblichen Duft und zur Versöhnung für dein ganzes Volk." }
    - { de: "Denn dir gebührt alle Herrlichkeit, Ehre, Anbetung und Danksagung, dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }

euchologion/cyril/oblation:
  title: { de: "Gebet der Darbringung (Markusliturgie)", ar: "صلاة التقدمة (قداس القديس مرقس)", en: "The prayer of the oblation (St Mark)" }
  rows:
    - { rubric: { de: "So fährt die griechische Ordnung nach dem Friedenskuss fort.", en: "The Greek order goes on like this after the kiss of peace.", ar: "هكذا يتابع الترتيب اليوناني بعد القبلة." } }
    - { speaker: deacon, de: "Steht und bringt dar nach der Ordnung." }
    - { rubric: { de: "Der Priester bekreuzt die Patenen und die Kelche und beginnt laut das Glaubensbekenntnis.", en: "The priest signs the patens and the chalices, and begins the Creed aloud.", ar: "يرشم الكاهن الصواني والكؤوس ويبدأ قانون الإيمان جهرًا." } }
    - { speaker: priest, de: "Ich glaube an den einen Gott …" }
    - { speaker: deacon, de: "Erhebt euch zum Gebet." }
    - { speaker: priest, de: "Friede sei mit allen." }
    - { speaker: deacon, de: "Betet für die, die das Opfer darbringen." }
    - { speaker: priest, de: "Gebieter, Herr, Christus Jesus, du Wort, an Macht dem Vater und dem Heiligen Geist gleich, du großer Hohepriester, du Brot, das vom Himmel herabgekommen ist und unsere Seelen aus dem Verderben gerettet hat, du hast dich selbst als makelloses Lamm hingegeben für das Leben der Welt." }
    - { de: "Wir bitten dich und flehen zu dir, o Herr: Lass in deinem Erbarmen deine Gegenwart ruhen auf diesem Brot und auf diesen Kelchen auf dem allheiligen Tisch, den Engel, Erzengel und deine heiligen Priester umstehen und an dem sie dienen, zu deiner Ehre und zur Erneuerung unserer Seelen," }
    - { de: "durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes. Durch ihn und mit ihm sei dir die Herrlichkeit und die Macht." }
    - { speaker: people, de: "Und er hat Fleisch angenommen aus dem Heiligen Geist …" }
    - { rubric: { de: "Bei jedem der beiden folgenden Sätze des Glaubensbekenntnisses macht der Priester das Kreuzzeichen.", en: "At each of these two clauses of the Creed the priest makes the sign of the cross.", ar: "يرشم الكاهن علامة الصليب عند كل من هاتين العبارتين من قانون الإيمان." } }
    - { speaker: priest, de: "Und er wurde für uns gekreuzigt …" }
    - { de: "Und an den Heiligen Geist …" }
