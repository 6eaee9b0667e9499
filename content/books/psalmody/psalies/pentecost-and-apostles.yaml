psalmody/psalies/pentecost-adam:
  title: { de: "Adam-Psali zu Pfingsten", ar: "إبصالية آدام لعيد العنصرة", en: "Adam Psali for Pentecost" }
  source: 7tunes:Theotokias/Psalis/PentecostAdam
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, der König der Zeiten, der Anfang unserer Erlösung, hat den Tröster gesandt." }
    - { from: 2, de: "Alle verherrlichen dich, o himmlischer König; sie verherrlichen vor dir den Geist, den Tröster." }
    - { from: 3, de: "Denn den Aposteln im Obergemach auf Zion ist er wahrhaft erschienen. Er hat den Tröster gesandt." }
    - { from: 4, de: "Mit Recht sprach er zu ihnen von den Geheimnissen, die er vollbracht hatte. Er hat den Tröster gesandt." }
    - { from: 5, de: "Er kam auf die Apostel, und sie verkündeten es uns, riefen und sprachen: Er hat den Tröster gesandt." }
    - { from: 6, de: "Vieles haben die Evangelien gelehrt im Namen unseres Königs. Er hat den Tröster gesandt." }
    - { from: 7, de: "Siehe, die Apostel haben uns gelehrt und die Völker getauft. Er hat den Tröster gesandt." }
    - { from: 8, de: "Jubelt, ihr Propheten und Gerechten, denn der Gebieter hat den Tröster gesandt." }
    - { from: 9, de: "Jesus Christus ist in den Himmel aufgefahren und hat auf die Apostel den Tröster gesandt." }
    - { from: 10, de: "Denn wenn ich von deinen Geheimnissen rede, freut sich mein Herz. Er hat den Tröster gesandt." }
    - { from: 11, de: "Jubelt, ihr Gläubigen; lasst uns mit den Aposteln geistlich feiern. Er hat den Tröster gesandt." }
    - { from: 12, de: "Lasst uns Christus würdig loben, der uns geschaffen hat. Mein Herr Jesus Christus hat den Tröster gesandt." }
    - { from: 13, de: "Die Propheten und die Gerechten haben vom Messias geredet. Er hat den Tröster gesandt." }
    - { from: 14, de: "Gepriesen bist du in Wahrheit. Wir bitten dich, rette uns; wir sind dein gläubiges Volk. Er hat den Tröster gesandt." }
    - { from: 15, de: "Ehre sei dir mit deinem heiligen Vater. Hochgepriesen bist du, o Geist, du Tröster." }
    - { from: 16, de: "Christus, unser Gebieter, hat den Schatz der Güter gesandt, den Heiligen Geist, den Tröster." }
    - { from: 17, de: "Freut euch, ihr Gläubigen, an einem geistlichen Fest, denn Jesus Christus hat den Tröster gesandt." }
    - { from: 18, de: "Ja, wir bitten dich, besprenge uns mit deinem Ysop. Er hat den Tröster gesandt." }
    - { from: 19, de: "Dann wirst du uns reinigen und uns auch waschen, und wir werden weißer als Schnee. Er hat den Tröster gesandt." }
    - { from: 20, de: "Sohn Gottes, erbarme dich unser; sei uns barmherzig nach deinem großen Erbarmen. Er hat den Tröster gesandt." }
    - { from: 21, de: "Das Licht deiner Macht hat uns erleuchtet, Jesus, du Menschenliebender. Er hat den Tröster gesandt." }
    - { from: 22, de: "Heilig, heilig, heilig bist du, würdig und gerecht, mit deinem heiligen Vater. Er hat den Tröster gesandt." }
    - { from: 23, de: "Die Übrigen unseres Geschlechts bewahre in Wahrheit, mein Herr. Er hat den Tröster gesandt." }
    - { from: 24, de: "O unser Gebieter Christus, gedenke unseres gesegneten Vaters Anba {pope}, des Erzbischofs." }

psalmody/psalies/pentecost-watos:
  title: { de: "Watos-Psali zu Pfingsten", ar: "إبصالية واطس لعيد العنصرة", en: "Watos Psali for Pentecost" }
  source: 7tunes:Theotokias/Psalis/PentecostWatos
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, unser wahrer Gott, ist nach seiner Auferstehung wahrhaft seinen Aposteln erschienen." }
    - { from: 2, de: "Er hauchte ihnen auch ins Angesicht und sprach zu ihnen: „Meine Brüder, empfangt heute den Heiligen Geist.“" }
    - { from: 3, de: "Denn er sprach zu ihnen: „Wem ihr die Sünden vergebt, dem sind sie vergeben, und wem ihr sie behaltet, dem sind sie behalten.“" }
    - { from: 4, de: "Wahrlich, als das Pfingstfest sich erfüllte, sandte er den Geist der Wahrheit, und der kam auf sie herab." }
    - { from: 5, de: "Sie gingen von Kraft zu Kraft, und wahrhaft erschien ihnen der Geist, der Tröster, wie Zungen von Feuer, die sich auf sie verteilten." }
    - { from: 6, de: "Immer wieder sagen auch wir, wie die heiligen Schriften gesagt haben: Nach seiner Himmelfahrt hat er wahrhaft den Heiligen Geist gesandt." }
    - { from: 7, de: "Siehe, er kam auf unsere Väter, die Apostel, als sie im Obergemach auf Zion waren und auf die Kraft warteten, die der Herr ihnen senden würde." }
    - { from: 8, de: "Jubelt, ihr Gläubigen, mit den Aposteln, und lasst uns ein geistliches Fest feiern am Fest der Pfingsten: Wahrhaft hat er den Geist, den Tröster, gesandt." }
    - { from: 9, de: "Siehe, der Geist der Weisheit, der Geist des Verstandes, der Geist der Kraft ist der Heilige Geist, der Tröster." }
    - { from: 10, de: "Und sie redeten auch in der Sprache der Himmlischen und in der Rede der Engel und bekannten trefflich Christus, den Ewigen, und die Herrlichkeit seiner Auferstehung." }
    - { from: 11, de: "Dann sandte er den Geist, den Tröster, der aus dem Vater hervorgeht. Er kam auf die Apostel, und sie wirkten große Gnadentaten" }
    - { from: 12, de: "und Machttaten heute unter den Völkern. Herrlich sandte er den Geist, auch den Siebzig in der Welt, und sie verkündeten unter den Nationen." }
    - { from: 13, de: "Die Apostel sagten uns: „Wir werden wachsen im Namen des Herrn, unseres Gottes. Wir sind aufgestanden und stehen wahrhaft aufrecht.“" }
    - { from: 14, de: "Vor allem hat Joel bezeugt: „Und danach wird es geschehen: Ich werde in Wahrheit von meinem Geist ausgießen über alles Fleisch," }
    - { from: 15, de: "und auch eure Söhne und eure Töchter werden weissagen, und eure Alten werden Träume träumen, und eure jungen Männer" }
    - { from: 16, de: "werden wahrhaft Gesichte sehen. Denn ich werde vom Geist ausgießen über meine Brüder, die Apostel, und meine Wunder geben am Himmel.“" }
    - { from: 17, de: "Laut loben wir ihn; lasst uns ihn verherrlichen, rufen und sprechen: „König der Zeiten, du Unfassbarer, reinige unsere Zunge und unseren Verstand.“" }
    - { from: 18, de: "Ja, unser Gebieter, sei mit uns, reinige unseren inneren Menschen; mache uns alle würdig der Gnade des Geistes, des Trösters." }
    - { from: 19, de: "Wir beten den guten Vater an und seinen Sohn Jesus Christus und den Geist, den Tröster: die heilige, wesensgleiche Dreifaltigkeit." }
    - { from: 20, de: "Der Sohn Gottes ist in den Himmel aufgefahren, hat den heiligen Tröster gesandt und uns das Leben geschenkt." }
    - { from: 21, de: "Der Wunder tut, Jesus Christus, der Lenker, gab uns ein neues Herz, einen neuen Leib und einen neuen Geist." }
    - { from: 22, de: "Daniel legte es dar und sprach von der vierten Gestalt, die einem Sohn Gottes gleicht: Jesus Christus, dem König der Herrlichkeit." }
    - { from: 23, de: "Der Erlöser der Welt gab uns ein neues Gebot: „Ich habe es euch gegeben, damit ihr einander liebt, wie ich es euch hinterlassen habe.“" }
    - { from: 24, de: "O unser Herr Jesus Christus, bewahre das Leben unseres gerechten Vaters Anba {pope}, des Hohenpriesters, und festige ihn auf seinem Thron." }

psalmody/psalies/apostles-adam:
  title: { de: "Adam-Psali zum Fasten und Fest der Apostel", ar: "إبصالية آدام لصوم الرسل وعيدهم", en: "Adam Psali for the Fast and Feast of the Apostles" }
  source: 7tunes:Theotokias/Psalis/ApostlesAdam
  rows:
    - { speaker: people, from: 1, de: "Ich rief zu dir, o Herr; schweige mir nicht. Sei mir ein Hüter und achte auf mich." }
    - { from: 2, de: "Sende mir aus der Höhe deine Hilfe, nimm meine Mühsale und meine Missetaten hinweg." }
    - { from: 3, de: "Denn mit Wohlgefallen will ich Worte sprechen über meine Herren und Väter, die Apostel." }
    - { from: 4, de: "Der treffliche David sprach durch den Geist, der in ihm war: „Ihr Schall ist ausgegangen über die ganze Erde.“" }
    - { from: 5, de: "Sie sind die Grundfesten der Orthodoxie, die den Glauben in der Kirche niedergelegt haben." }
    - { from: 6, de: "Ja, wahrhaftig, darum sind sie es, die uns zum Heil geführt haben; und dies sind ihre Namen:" }
    - { from: 7, de: "Siehe, Petrus und Andreas, Johannes und Jakobus, Philippus und Matthäus und Bartholomäus," }
    - { from: 8, de: "Thomas und Jakobus, Simon der Eiferer und Thaddäus der Weise; mit Matthias wurden sie vollzählig." }
    - { from: 9, de: "Jene sind die zwölf Edelsteine, dazu die zweiundsiebzig erwählten Jünger." }
    - { from: 10, de: "Durch jedes Land, jede Stadt und jedes Dorf zogen sie allezeit und wirkten Zeichen." }
    - { from: 11, de: "So führten sie in Wahrheit den Erdkreis zur Erkenntnis der Wahrheit zurück durch die Menge der Wunder." }
    - { from: 12, de: "Denn Mose ließ aus einem steinernen Felsen zwölf Quellen hervorgehen, die strömten und sprudelten." }
    - { from: 13, de: "In Elim waren zwölf Quellen, viele Kräuter und siebzig Palmen." }
    - { from: 14, de: "Der Ölbaum, sprach der Prophet, erblühte und trieb zwölf Zweige." }
    - { from: 15, de: "Wahrlich, diese Gleichnisse sind wahr von den Aposteln, die die Gebote niedergelegt haben." }
    - { from: 16, de: "Diese Zwölf hat unser Erlöser erwählt und sie ausgesandt wie Leuchten." }
    - { from: 17, de: "Die Namen der Stämme sind zwölf, und zwölf sind die Tore jener Stadt." }
    - { from: 18, de: "Seht nun selbst: Am Tag vergehen zwölf Stunden, Tag für Tag." }
    - { from: 19, de: "Ferner sind auch die Monate im Jahr zwölf, und auch die Dinge unseres Lebens sind zwölf an der Zahl." }
    - { from: 20, de: "Siehe, diese Vorbilder weisen uns auf die Apostel hin, die uns die frohe Botschaft gebracht haben." }
    - { from: 21, de: "O Gott, du Zuflucht, gib durch ihre Gebete den Seelen der Entschlafenen Ruhe." }
    - { from: 22, de: "Vergib uns in deiner Menschenliebe unsere Sünden und unsere Missetaten auf ihre Fürsprache." }
    - { from: 23, de: "Dein übriges Volk bewahre, o Herr, die Gefäße, die dein sind, o Gott, du Hüter." }
    - { from: 24, de: "O du, der mit seinen Aposteln war, vergib uns, deinem Volk, unsere Sünden." }

psalmody/psalies/apostles-watos:
  title: { de: "Watos-Psali zum Fasten und Fest der Apostel", ar: "إبصالية واطس لصوم الرسل وعيدهم", en: "Watos Psali for the Fast and Feast of the Apostles" }
  source: 7tunes:Theotokias/Psalis/ApostlesWatos
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, unser wahrer Gott, gab seinen Knechten ein Zeichen, meinen Herren und Vätern, den Aposteln." }
    - { from: 2, de: "Mit aller vollkommenen Hilfe umgürtete er sie in seiner Kraft und gab ihnen Vollmacht, in der Welt zu verkünden." }
    - { from: 3, de: "Denn er erwählte sie und erfüllte sie mit aller Einsicht; er sandte sie aus und gebot ihnen: „Geht an jeden Ort.“" }
    - { from: 4, de: "David hat es uns in seinem Buch kundgetan und uns seine Zeugnisse gegeben: Der Herr wird denen Kraft geben, die seinen Namen verkünden." }
    - { from: 5, de: "Wer unter den Weisen, den trefflichen Auslegern, wird eure Seligkeit aussprechen, meine Herren und Väter, ihr Apostel?" }
    - { from: 6, de: "Ja, wahrhaftig, der Herr hat in Wahrheit geredet und euch verheißen: „Ihr, die ihr in meinen Versuchungen bei mir ausgeharrt habt," }
    - { from: 7, de: "seht, ich schließe mit euch einen festen Bund: Ihr werdet sitzen in meinem Reich." }
    - { from: 8, de: "Auf wahren, heiligen Thronen werdet ihr sitzen und die Menschen aller Geschlechter richten." }
    - { from: 9, de: "Vom Osten bis zum Westen und vom Norden bis zum Süden stärkt die Erwählten und bekehrt die Gottlosen.“" }
    - { from: 10, de: "Der Herr, der Messias, erwählte seine Apostel: Das sind Petrus und Andreas, Johannes und Jakobus," }
    - { from: 11, de: "dann Philippus und Matthäus, Bartholomäus und Thomas, Jakobus, der Sohn des Alphäus, und Simon, der Kananäer,", note: "Here the names are in the nominative, continuing the row before." }
    - { from: 12, de: "Matthias, der an die Stelle des Judas trat, und die ganze Zahl der Übrigen, die dem Gebieter nachfolgten." }
    - { from: 13, de: "Diese erwählte Christus, Immanuel, und gebot ihnen: „Geht zu den Schafen, die verirrt sind in Israel." }
    - { from: 14, de: "Schmückt sie mit dem Glanz der heiligen Taufe im Namen Gottes, des Vaters und des Sohnes und des Heiligen Geistes." }
    - { from: 15, de: "Und heilt die Kranken, treibt die Dämonen aus, heilt die Gebrechen mit vollkommener Kraft." }
    - { from: 16, de: "Die bleibende Vollmacht, im Himmel und auf der Erde zu binden und zu lösen, werde ich euch mit Macht geben.“" }
    - { from: 17, de: "Neigt beharrlich euer Ohr den schwachen Männern, denen der König die Gnade gab, im Gericht zu richten." }
    - { from: 18, de: "Hört: Ihr Schall ist ausgegangen über das Angesicht der ganzen Erde, und ihre Worte allein drangen in das Herz des Alls." }
    - { from: 19, de: "So wird unser Mund nicht müde, euch zu rühmen, und unsere Zunge nicht schweigen, euch hoch zu erheben." }
    - { from: 20, de: "Siehe, eure Namen und euer Gedenken bleiben im Mund der Gläubigen und retten sie vor den Gedanken des Teufels." }
    - { from: 21, de: "Vater der Barmherzigkeit, erbarme dich unser durch ihre Gebete; rette uns in deiner Langmut aus der Schlinge, die gelegt ist." }
    - { from: 22, de: "Vergib uns unsere Missetaten, o Anfangloser, Ewiger, durch ihr Flehen und ihre Fürsprache, von nun an und in Ewigkeit." }
    - { from: 23, de: "Bewahre uns durch deine Kraft in unseren übrigen Tagen, rette uns vor dem Bösen und festige uns im Glauben an dich." }
    - { from: 24, de: "O unser Herr Jesus Christus, mit deinen erwählten Aposteln gedenke des Geringsten und zähle auch uns zu deinen Gläubigen." }
