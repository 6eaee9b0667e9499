euchologion/incense/prostrations:
  source: 7tunes:RaisingOfIncense/LentLitanies
  skip: { duplicate: "17-22,32-37,47-52,62-67" }
  rows:
    - { speaker: priest, from: 1, de: "Lasst uns die Knie beugen." }
    - { speaker: people, from: 2, de: "Erbarme dich unser, o Gott, Vater, Allherrscher." }
    - { speaker: priest, from: 3, de: "Lasst uns aufstehen. Lasst uns die Knie beugen." }
    - { speaker: people, from: 4, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { speaker: priest, from: 5, de: "Lasst uns wieder aufstehen. Lasst uns die Knie beugen." }
    - { speaker: people, from: 6, de: "Erbarme dich unser, o Gott, ja, erbarme dich unser." }

euchologion/incense/lent-litanies:
  title: { de: "Fürbitten mit Kniefällen", ar: "الطلبات مع المطانيات", en: "Litanies with prostrations", cop: "Ⲕⲗⲓⲛⲱⲙⲉⲛ ⲧⲁ ⲅⲟⲛⲁⲧⲁ" }
  source: 7tunes:RaisingOfIncense/LentLitanies
  rows:
    - { rubric: { de: "Bei jedem Ruf, die Knie zu beugen, werfen sich alle nieder.", en: "At each call to bend the knee, all make a prostration.", ar: "عند كل نداء بإحناء الركب يصنع الجميع مطانية." } }
    - { include: euchologion/incense/prostrations }
    - { speaker: priest, from: 7, de: "Du Langmütiger, reich an Erbarmen und wahrhaftig, nimm unsere Bitten und Gebete von uns an. Nimm unser Flehen, unsere Buße und unser Bekenntnis an auf deinem heiligen, makellosen, himmlischen Altar." }
    - { from: 8, de: "Lass uns würdig werden, deine heiligen Evangelien zu hören, deine Gebote und Weisungen zu halten und in ihnen Frucht zu bringen, hundertfach, sechzigfach und dreißigfach, in Christus Jesus, unserem Herrn.", fix: { ar: { "وإوامرك": "وأوامرك" } } }
    - { speaker: deacon, from: 9, de: "Betet für die Lebenden." }
    - { speaker: people, from: 10, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 11, de: "Gedenke, o Herr, der Kranken deines Volkes. Suche sie heim mit Erbarmen und Barmherzigkeit und heile sie." }
    - { speaker: deacon, from: 12, de: "Betet für die Kranken." }
    - { speaker: people, from: 13, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 14, de: "Gedenke, o Herr, unserer Väter und Brüder, die auf Reisen sind. Führe sie in Frieden und Gesundheit in ihre Heimat zurück." }
    - { speaker: deacon, from: 15, de: "Betet für die Reisenden." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: euchologion/incense/prostrations }
    - { speaker: priest, from: 23, de: "Gedenke, o Herr, der Lüfte des Himmels und der Früchte der Erde. Segne sie." }
    - { speaker: deacon, from: 24, de: "Betet um gute Luft und um die Früchte der Erde." }
    - { speaker: people, from: 25, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 26, de: "Gedenke, o Herr, der Wasser des Flusses. Segne sie und lass sie nach deiner Gnade auf ihr Maß steigen.", fix: { ar: { "مياة": "مياه" } } }
    - { speaker: deacon, from: 27, de: "Betet, dass die Wasser der Flüsse steigen und ihr Maß erreichen." }
    - { speaker: people, from: 28, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 29, de: "Gedenke, o Herr, der Saaten, der Kräuter und der Gewächse des Feldes. Segne sie." }
    - { speaker: deacon, from: 30, de: "Betet um guten Regen und für die Saaten der Erde." }
    - { speaker: people, from: 31, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: euchologion/incense/prostrations }
    - { speaker: priest, from: 38, de: "Gedenke, o Herr, des Heils der Menschen und der Tiere." }
    - { speaker: deacon, from: 39, de: "Betet für das Heil der Menschen und der Tiere." }
    - { speaker: people, from: 40, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 41, de: "Gedenke, o Herr, des Heils dieses deines heiligen Ortes, aller Orte und aller Klöster unserer orthodoxen Väter." }
    - { speaker: deacon, from: 42, de: "Betet für das Heil der Welt und dieser Stadt." }
    - { speaker: people, from: 43, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 44, de: "Gedenke, o Herr, deines Dieners, des Oberhauptes (des Königs) unseres Landes. Bewahre ihn in Frieden, Gerechtigkeit und Stärke." }
    - { speaker: deacon, from: 45, de: "Betet für unsere christusliebenden Oberhäupter (Könige)." }
    - { speaker: people, from: 46, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: euchologion/incense/prostrations }
    - { speaker: priest, from: 53, de: "Gedenke, o Herr, der Gefangenen. Errette sie alle." }
    - { speaker: deacon, from: 54, de: "Betet für die Gefangenen." }
    - { speaker: people, from: 55, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 56, de: "Gedenke, o Herr, unserer Väter und Brüder, die im orthodoxen Glauben entschlafen und zur Ruhe gegangen sind. Schenke all ihren Seelen Ruhe." }
    - { speaker: deacon, from: 57, de: "Betet für die Entschlafenen.", fix: { ar: { "المتنيحيين": "المتنيحين" } } }
    - { speaker: people, from: 58, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 59, de: "Gedenke, o Herr, derer, die dir diese Opfergaben dargebracht haben, derer, für die sie dargebracht wurden, und derer, durch die sie dargebracht wurden. Gib ihnen allen den himmlischen Lohn." }
    - { speaker: deacon, from: 60, de: "Betet für die Opfer und die Opfergaben." }
    - { speaker: people, from: 61, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: euchologion/incense/prostrations }
    - { speaker: priest, from: 68, de: "Gedenke, o Herr, derer, die in Nöten und Bedrängnissen leiden. Erlöse sie aus all ihren Nöten." }
    - { speaker: deacon, from: 69, de: "Betet für die Bedrängten." }
    - { speaker: people, from: 70, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 71, de: "Gedenke, o Herr, der Katechumenen deines Volkes. Erbarme dich ihrer." }
    - { speaker: deacon, from: 72, de: "Betet für die Katechumenen." }
    - { speaker: people, from: 73, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 74, de: "Reiße jeden Rest des Götzendienstes aus ihren Herzen. Dein Gesetz, deine Furcht, deine Gebote, deine Satzungen und deine heiligen Weisungen festige in ihren Herzen. Gib ihnen, die Zuverlässigkeit der Worte zu erkennen, in denen sie unterwiesen wurden." }
    - { from: 75, de: "Und zur festgesetzten Zeit lass sie des Bades der Wiedergeburt würdig werden, zur Vergebung ihrer Sünden, und bereite sie zu einem Tempel deines Heiligen Geistes." }
    - { speaker: deacon, from: 76, de: "Betet alle: „Herr, erbarme dich.“" }
    - { speaker: people, copFrom: 77, arFrom: "77@1-3", de: "Herr, erbarme dich.", fix: { ar: { "(لحن": "." } } }
