# The litanies that close the day hours.
feasts/holy-week/prayers/kneeling:
  source: 7tunes:Pascha/MorningLitanies
  rows:
    - { speaker: priest, from: 1, de: "Lasst uns die Knie beugen." }
    - { speaker: people, from: 2, de: "Erbarme dich unser, o Gott, Vater, Allherrscher." }
    - { speaker: priest, from: 3, de: "Lasst uns aufstehen. Lasst uns die Knie beugen." }
    - { speaker: people, from: 4, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { speaker: priest, from: 5, de: "Lasst uns wieder aufstehen. Lasst uns die Knie beugen." }
    - { speaker: people, from: 6, de: "Erbarme dich unser, o Gott, ja, erbarme dich unser." }

feasts/holy-week/prayers/litanies-by-day:
  title: { de: "Fürbitten am Tag", ar: "طلبة الصباح", en: "Litanies of the day" }
  source: 7tunes:Pascha/MorningLitanies
  rows:
    - { rubric: { de: "Solange das Volk fastet, wirft es sich bei diesen Fürbitten nieder.", en: "While the people are fasting, they prostrate themselves at these litanies.", ar: "تُصلَّى هذه الطلبة بالمطانيات ما دام الشعب صائماً." } }
    - include: feasts/holy-week/prayers/kneeling
    - { speaker: priest, from: 7, de: "Bittet, dass Gott sich unser erbarme und uns barmherzig sei, uns erhöre und uns helfe, dass er die Bitten und das Flehen seiner Heiligen allezeit zu unserem Besten annehme und uns unsere Sünden vergebe." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 9, de: "Bittet um den Frieden der einen, einzigen, heiligen, katholischen und apostolischen Kirche, um das Heil Gottes unter den Völkern und um Ruhe an jedem Ort, und dass er uns unsere Sünden vergebe." }
    - { speaker: people, from: 10, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 11, de: "Bittet für unsere Väter und unsere Brüder, die an irgendeiner Krankheit leiden, an diesem Ort und überall, dass der Herr, unser Gott, ihnen Gesundheit und Heilung schenke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 12, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 13, de: "Betet und bittet für unsere Väter und unsere Brüder, die auf Reisen sind oder irgendwo eine Reise vorhaben: Der Herr ebne ihnen allen die Wege, auf Meeren, Flüssen oder Seen, auf Landstraßen oder wie immer sie reisen. Bittet, dass der Herr, unser Gott, sie leite, sie in Frieden in ihre Wohnungen zurückführe und uns unsere Sünden vergebe." }
    - { speaker: people, from: 14, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 15, de: "Betet und bittet für die Lüfte des Himmels, die Früchte der Erde, die Bäume, die Weinstöcke und jeden Fruchtbaum auf dem ganzen Erdkreis, dass Christus, unser Gott, sie segne, sie in Frieden zur Reife bringe und uns unsere Sünden vergebe." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 17, de: "Betet und bittet, dass Gott uns Erbarmen und Barmherzigkeit vor den mächtigen Herrschern finden lasse, die Herzen derer, die uns regieren, allezeit zum Guten lenke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 18, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 19, de: "Betet und bittet für unsere Väter und unsere Brüder, die von Anbeginn im Glauben an Christus entschlafen und zur Ruhe gegangen sind: unsere Väter, die Patriarchen, unsere Väter, die Bischöfe, unsere Väter, die Hegumenen, unsere Väter, die Priester, unsere Brüder, die Diakone, unsere Väter, die Mönche, und unsere Brüder, die Laien, und für alle entschlafenen Christen, dass der Herr, unser Gott, ihrer aller Seelen Ruhe gebe und uns unsere Sünden vergebe." }
    - { speaker: people, from: 20, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 21, de: "Betet und bittet für alle, die für die Opfer und die Opfergaben sorgen, für den Wein, das Öl, den Weihrauch, die Vorhänge, die Lesebücher und alle Geräte des Altars, dass der Herr, unser Gott, ihnen ihre Mühen im himmlischen Jerusalem vergelte und uns unsere Sünden vergebe." }
    - { speaker: people, from: 22, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 23, de: "Betet und bittet für die Katechumenen unseres Volkes, dass der Herr, unser Gott, sie segne, die Augen ihrer Herzen öffne, sie bis zum letzten Atemzug im orthodoxen Glauben festige und uns unsere Sünden vergebe." }
    - { speaker: people, from: 24, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 25, de: "Betet und bittet für diese Wohnstätte, für alle Wohnstätten und Klöster der orthodoxen Völker und die Altväter, die darin wohnen, und um die Ruhe der ganzen Welt, dass der Herr, unser Gott, sie alle vor jedem Übel bewahre und uns unsere Sünden vergebe." }
    - { speaker: people, from: 26, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 27, de: "Betet und bittet um das Leben und die Erhaltung unseres geehrten Vaters, des Erzbischofs und Patriarchen Anba {pope}," }
    - { de: "und {partners:gen},", cop: "ⲛⲉⲙ {partners}", ar: "و{partners:gen}،" }
    - { from: 37, de: "dass der Herr uns sein Leben bewahre, ihn viele Jahre und lange, ruhige und friedvolle Zeiten auf seinem Stuhl festige und uns unsere Sünden vergebe.", fix: { ar: { "حياتهم": "حياته", "ويثبتهم": "ويثبته", "كراسيهم": "كرسيه" } }, when: not bishop, key: pope-alone }
    - { from: 37, de: "dass der Herr uns beider Leben bewahre, sie viele Jahre und lange, ruhige und friedvolle Zeiten auf ihren Stühlen festige und uns unsere Sünden vergebe.", fix: { ar: { "حياتهم": "حياتهما", "ويثبتهم": "ويثبتهما", "كراسيهم": "كرسييهما" } }, when: bishop and not several-bishops, key: with-one-bishop }
    - { from: 37, de: "dass der Herr uns ihr Leben bewahre, sie viele Jahre und lange, ruhige und friedvolle Zeiten auf ihren Stühlen festige und uns unsere Sünden vergebe.", when: several-bishops, key: with-several-bishops }
    - { speaker: people, from: 38, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 39, de: "Betet und bittet für unsere Väter, die orthodoxen Metropoliten und Bischöfe an jedem Ort, für die Hegumenen, die Priester und alle Ordnungen der Kirche, dass Christus, unser Gott, sie bewahre und stärke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 40, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 41, de: "Betet und bittet für diese unsere Versammlung und für jede Versammlung der orthodoxen Völker, dass der Herr, unser Gott, sie segne, sie in Frieden vollende und uns unsere Sünden vergebe." }
    - { speaker: people, from: 42, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 43, de: "Betet und bittet für die Leiter der heiligen Kirche und alle Ränge des Priestertums, dass der Herr, unser Gott, sie segne und stärke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 44, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 45, de: "Betet und bittet für jede Seele, die sich in der heiligen Kirche und mit dem orthodoxen Volk müht, dass der Herr, unser Gott, ihnen Erbarmen erweise und uns unsere Sünden vergebe." }
    - { speaker: people, from: 46, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 47, de: "Betet und bittet für die christusliebenden Oberen, die uns aufgetragen haben, ihrer mit Namen zu gedenken, dass der Herr, unser Gott, sie segne, ihrer in Erbarmen gedenke, sie vor den mächtigen Herrschern Gnade finden lasse und uns unsere Sünden vergebe." }
    - { speaker: people, from: 48, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 49, de: "Betet und bittet für die Armen, die Bauern, die Schwachen und jede Seele, die auf irgendeine Weise bedrängt ist, dass der Herr, unser Gott, ihnen und uns barmherzig sei und uns unsere Sünden vergebe." }
    - { speaker: people, from: 50, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 51, de: "Betet und bittet für die Bedrängten in den Gefängnissen und Kerkern, in Verbannung und Gefangenschaft, und für alle, die mit den Fesseln der Dämonen gebunden sind, dass der Herr, unser Gott, sie aus ihren Nöten befreie und uns unsere Sünden vergebe." }
    - { speaker: people, from: 52, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 53, de: "Betet und bittet für alle Seelen, die heute mit uns an diesem Ort versammelt sind und um Erbarmen für sich flehen, dass das Erbarmen des Herrn, unseres Gottes, uns und sie erreiche und er uns unsere Sünden vergebe." }
    - { speaker: people, from: 54, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 55, de: "Betet und bittet für alle, die uns aufgetragen haben, ihrer zu gedenken, eines jeden mit seinem Namen, dass der Herr, unser Gott, ihrer allezeit zum Guten gedenke und uns unsere Sünden vergebe." }
    - { speaker: people, from: 56, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 57@1-26, de: "Betet und bittet um das Steigen der Wasser der Flüsse in diesem Jahr, dass Christus, unser Gott, sie segne und nach ihrem Maß steigen lasse, das Angesicht der Erde durch den Nil erfreue, uns Menschen ernähre und Mensch und Tier Rettung schenke;" }
    - { from: 57@27-, de: "dass er Tod, Teuerung, Seuche, Vernichtung und das Schwert der Feinde von der Welt nehme, der heiligen Kirche Stille, Frieden und Ruhe gebe, die Christen an jedem Ort und auf dem ganzen Erdkreis bis zum letzten Atemzug erhöhe und uns unsere Sünden vergebe." }
    - { speaker: people, from: 58, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
    - { speaker: priest, from: 59, de: "Betet und bittet für diese heilige Karwoche unseres guten Erlösers, dass er sie für uns in Frieden vollende, uns alle wohlbehalten die Freude seiner heiligen Auferstehung schauen lasse und uns unsere Sünden vergebe." }
    - { speaker: people, from: 60, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ." }
