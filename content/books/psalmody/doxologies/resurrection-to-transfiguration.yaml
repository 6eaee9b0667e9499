psalmody/doxologies/resurrection:
  title: { de: "Doxologie zur Auferstehung", ar: "ذكصولوجية عيد القيامة", en: "Doxology for the Resurrection" }
  source: "7tunes:Doxologies/MajorFeasts/Resurrection"
  rows:
    - { speaker: people, from: 1, de: "Da wurde unser Mund voll Freude und unsere Zunge voll Jubel, denn unser Herr Jesus Christus ist von den Toten auferstanden." }
    - { from: 2, de: "Er hat den Tod durch seine Macht vernichtet und uns das Leben leuchten lassen; er ist es auch, der zu den Orten unter der Erde hinabstieg." }
    - { from: 3, de: "Die Torhüter der Unterwelt sahen ihn und fürchteten sich. Er vernichtete die Wehen des Todes, und sie konnten ihn nicht festhalten." }
    - { from: 4, de: "Er zerschlug eherne Tore, zerbrach eiserne Riegel und führte seine Erwählten heraus mit Freude und Jubel." }
    - { from: 5, de: "Er nahm sie mit sich in die Höhe, zu seinen Ruhestätten; er rettete sie um seines Namens willen und offenbarte ihnen seine Macht." }
    - { from: 6, de: "Darum sind wir reich an den vollkommenen Gütern, und im Glauben singen wir und sprechen: Halleluja." }
    - { from: 7, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden.", fix: { ar: { "هلليلويا , هلليلويا هلليلويا,،": "هلليلويا، هلليلويا هلليلويا،" } } }
    - { from: 8, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/resurrection-2:
  title: { de: "Zweite Doxologie zur Auferstehung", ar: "ذكصولوجية عيد القيامة الثانية", en: "Second doxology for the Resurrection" }
  source: "7tunes:Doxologies/MajorFeasts/Resurrection2"
  rows:
    - { speaker: people, from: 1, de: "Er hat Israel vierzig Jahre in der Wüste ernährt und ihnen das Manna zu essen gegeben, das Brot der Engel." }
    - { from: 2, de: "Doch für das Manna gaben sie ihm bitteren Essig; für die Wohltaten setzten sie ihm eine Dornenkrone auf." }
    - { from: 3, de: "Sie hüllten ihn ein und legten ihn in das Grab außerhalb der Stadt und sagten in ihrem Unverstand: Dieser wird nicht mehr auferstehen können." }
    - { from: 4, de: "Früh am ersten Tag der Woche ist Christus von den Toten auferstanden; er trieb seine Feinde zurück und gab ihnen ewige Schmach.", fix: { cop: { "ϣⲁ ⲛ̀ⲉ̀ⲛⲉ": "ϣⲁ ⲉ̀ⲛⲉϩ." } } }
    - { from: 5, de: "Darum singen wir im Chor mit dem Sänger David: „Gott hat sich erhoben wie einer, der geschlafen hat.“" }
    - { from: 6, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden.", fix: { ar: { "هلليلويا , هلليلويا هلليلويا,،": "هلليلويا، هلليلويا هلليلويا،" } } }

psalmody/doxologies/michael-resurrection:
  title: { de: "Erzengel Michael in der Osterzeit", ar: "ذكصولوجية الملاك ميخائيل في الخماسين", en: "Archangel Michael in the Holy Fifty" }
  source: "7tunes:Doxologies/MajorFeasts/ArchangelMichaelResurrection"
  rows:
    - { speaker: people, from: 1, de: "Bei der Auferstehung Christi kamen die salbentragenden Frauen und suchten mit Eifer; da erschien ihnen Michael." }
    - { from: 2, de: "Seine Gestalt war wie ein leuchtender Blitz und sein Gewand weiß wie Schnee." }
    - { from: 3, de: "Er antwortete und sprach zu den salbentragenden Frauen: „Der, den ihr sucht, ist auferstanden; er ist nicht hier." }
    - { from: 4, de: "Eilt und geht, sagt seinen Aposteln: Er ist von den Toten auferstanden, wie er es euch gesagt hat." }
    - { from: 5, de: "Freut euch, denn der Gekreuzigte ist auferstanden. Siehe, er geht euch voraus nach Galiläa; dort werdet ihr ihn sehen. Ich habe es euch gesagt.“" }
    - { from: 6, de: "Groß ist deine Ehre, o Michael, Fürst der Himmlischen, denn du hast uns die Auferstehung des Herrn verkündet." }
    - { from: 7, de: "Du für uns Gekreuzigter, o Christus, König der Herrlichkeit, du bist von den Toten auferstanden und hast uns deine Freude geschenkt." }
    - { from: 8, de: "Tritt für uns ein, du Posaunenbläser der Auferstehung, Michael, Fürst der Himmlischen, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲡⲓⲯⲁⲗⲡⲓⲥⲧⲏⲥ": "ⲡⲓⲥⲁⲗⲡⲓⲥⲧⲏⲥ" } } }

psalmody/doxologies/thomas-sunday:
  title: { de: "Doxologie zum Thomassonntag", ar: "ذكصولوجية أحد توما", en: "Doxology for Thomas Sunday" }
  source: "7tunes:Doxologies/MajorFeasts/ThomasSunday"
  rows:
    - { speaker: people, from: 1, de: "Am achten Tag waren die Jünger versammelt, Thomas war bei ihnen, und die Türen waren verschlossen." }
    - { from: 2, de: "Da trat unser Herr Jesus Christus in ihre Mitte und sprach: „Der Friede sei mit euch, meine Geliebten.“ Und er sagte:" }
    - { from: 3, de: "„Thomas, reiche deinen Finger her, gib deine Hand und lege deine Hand in meine Seite; sei nicht ungläubig, sondern gläubig.“" }
    - { from: 4, de: "Thomas aber rief: „Mein Herr und mein Gott!“ Jesus sprach zu ihm: „Du hast mich gesehen und geglaubt." }
    - { from: 5, de: "Selig sind, die zu mir kommen und glauben, ohne mich gesehen zu haben.“ Mache uns würdig, an dich zu glauben, o Christus, unser Gebieter und König." }
    - { from: 6, de: "Darum sind wir reich an den vollkommenen Gütern, und im Glauben singen wir und sprechen: Halleluja." }
    - { from: 7, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden.", fix: { cop: { "(ϧⲇ)": "(ⲇ̅)" } } }
    - { from: 8, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/ascension:
  title: { de: "Doxologie zur Himmelfahrt", ar: "ذكصولوجية عيد الصعود", en: "Doxology for the Ascension" }
  source: "7tunes:Doxologies/MajorFeasts/Ascension"
  rows:
    - { speaker: people, from: 1, de: "Und nach vierzig Tagen fuhr er mit Herrlichkeit und Ehre zu den Himmeln auf und setzte sich zur Rechten seines Vaters," }
    - { from: 2, de: "wie David im Heiligen Geist gesagt hat: „Der Herr sprach zu meinem Herrn: Setze dich zu meiner Rechten.“" }
    - { from: 3, de: "Seiner Macht unterwarfen sich die Himmlischen und die Irdischen, die Fürstentümer und die Gewalten und die unter der Erde sind." }
    - { from: 4, de: "Alle Mächte der Himmel warfen sich nieder und beteten ihn an; die Himmlischen und die Irdischen lobten ihn mit Lobpreisungen." }
    - { from: 5, de: "Er ist zum Himmel des Himmels aufgefahren, nach Osten hin, um uns den Tröster zu senden, den Geist der Wahrheit." }
    - { from: 6, de: "Darum lasst uns seine heilige Himmelfahrt verherrlichen, damit er sich unser erbarme und uns unsere Sünden vergebe." }
    - { from: 7, de: "Halleluja, Halleluja, Halleluja, Halleluja. Christus ist von den Toten auferstanden und in die Himmel aufgefahren.", fix: { ar: { "هلليلويا , هلليلويا هلليلويا,،": "هلليلويا، هلليلويا هلليلويا،" } } }
    - { from: 8, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/pentecost:
  title: { de: "Doxologie zu Pfingsten", ar: "ذكصولوجية عيد العنصرة", en: "Doxology for Pentecost" }
  source: "7tunes:Doxologies/MajorFeasts/Pentecost"
  rows:
    - { speaker: people, from: 1, de: "Die Apostel versammelten sich am Pfingstfest im Obergemach auf dem Zion, nach der Auferstehung." }
    - { from: 2, de: "Der Geist, der Tröster, kam vom Himmel herab und ruhte auf jedem einzelnen der heiligen Apostel." }
    - { from: 3, de: "Sie redeten in vielen Sprachen, mit Zungen von Feuer, und teilten die ganze Erde unter sich auf, jedem sein Land." }
    - { from: 4, de: "Sie redeten zu allen Völkern vom Glauben an Christus und taten Wunder und unerhörte Machttaten vor den Königen." }
    - { from: 5, de: "Halleluja, Halleluja, Halleluja, Halleluja. Christus ist zu den Himmeln aufgefahren und hat uns den Tröster gesandt.", fix: { ar: { "هلليلويا , هلليلويا هلليلويا,،": "هلليلويا، هلليلويا هلليلويا،" } } }
    - { from: 6, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }

psalmody/doxologies/entry-egypt:
  title: { de: "Doxologie zum Einzug in Ägypten", ar: "ذكصولوجية دخول المسيح أرض مصر", en: "Doxology for the Entry into Egypt" }
  source: "7tunes:Doxologies/MajorFeasts/EntryEgypt"
  rows:
    - { speaker: people, from: 1, de: "Gott, der im Rat der Heiligen verherrlicht wird und auf den Cherubim thront, wurde im Land Ägypten gesehen." }
    - { from: 2, de: "Ihn, der Himmel und Erde geschaffen hat, sahen wir als den Guten auf dem Schoß Marias, des neuen Himmels, mit dem frommen und gerechten Josef." }
    - { from: 3, de: "Der Alte der Tage, den die Engel loben, kam heute in das Land Ägypten, um uns, sein Volk, zu erlösen." }
    - { from: 4, de: "Freue dich und juble, o Ägypten, mit deinen Kindern und all deinen Gebieten, denn zu dir kam der Menschenliebende, der vor allen Zeiten ist." }
    - { from: 5, de: "Der große Jesaja sprach: „Der Herr kommt nach Ägypten auf einer leichten Wolke.“ Er ist der König des Himmels und der Erde." }
    - { from: 6, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }

psalmody/doxologies/transfiguration:
  title: { de: "Doxologie zur Verklärung", ar: "ذكصولوجية عيد التجلي", en: "Doxology for the Transfiguration" }
  source: "7tunes:Doxologies/MajorFeasts/Transfiguration"
  rows:
    - { speaker: people, from: 1, de: "Lasst uns Christus, unseren Gott, loben, der dem Vater wesensgleich ist und in seiner Gottheit die Lebenden und die Toten geschaffen hat." }
    - { from: 2, de: "Jesus Christus, der Einziggeborene, stieg auf den Berg Tabor und nahm seine Jünger mit sich: Petrus, Jakobus und Johannes." }
    - { from: 3, de: "Er wurde vor ihnen verklärt: Sein Angesicht leuchtete heller als die Sonne, seine Kleider waren wie Schnee, und die zwei Propheten erschienen ihm." }
    - { from: 4, de: "Elija und der starke Mose sahen seine Kleider auf dem Tabor, und über die Jünger zog eine leuchtende Wolke." }
    - { from: 5, de: "Und siehe, eine Stimme kam aus dem Himmel, von Gott, dem Vater: „Dieser ist mein geliebter Sohn. Er hat meinen Willen getan; hört auf ihn.“" }
    - { from: 6, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }
    - { from: 7, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, wurde auf dem Berg Tabor verklärt." }
    - { from: 8, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }
