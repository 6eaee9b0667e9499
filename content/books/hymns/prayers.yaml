# The Agpeya's prayers for particular occasions.
hymns/prayers:
  title: { de: "Gebete für besondere Anlässe", ar: "صلوات للمناسبات", en: "Prayers for occasions" }
  hymn: true
  folder:
    - hymns/prayers/repentance
    - hymns/prayers/before-confession
    - hymns/prayers/after-confession
    - hymns/prayers/before-communion
    - hymns/prayers/after-communion
    - hymns/prayers/before-meals
    - hymns/prayers/after-meals
    - hymns/prayers/for-guidance
    - hymns/prayers/before-an-exam
    - hymns/prayers/from-the-psalmody

hymns/prayers/repentance:
  title: { de: "Bußgebet", ar: "صلاة للتوبة", en: "Prayer of repentance" }
  source: agpeya:contrition
  rows:
    - { from: 1@1-13, de: "Mein Herr, mein Gott und mein Erlöser Jesus Christus, Schatz des Erbarmens und Quelle des Heils, ich komme zu dir und gestehe meine Schuld." }
    - { from: 1@14-21, de: "Ich bekenne, dass ich mich dreist erkühnt und deinen heiligen Tempel mit meinen Sünden befleckt habe." }
    - { from: 1@22-36, de: "Nun fliehe ich zu deinem Erbarmen und deiner Barmherzigkeit, denn deine Erbarmungen sind nicht zu zählen, und du weist keinen Sünder ab, der zu dir kommt." }
    - { from: 1@37-51, de: "Siehe, Herr, ich bekenne, dass meine Vergehen mir über das Haupt gestiegen sind wie eine schwere Last und meine Kraft mich verlassen hat." }
    - { from: 2@1-18, de: "Verbirg dein Angesicht nicht vor mir, o Herr, damit ich nicht erschrecke. Weise mich nicht zurecht in deinem Zorn, züchtige mich nicht in deinem Grimm und richte mich nicht, wie ich es verdiene." }
    - { from: 2@19-30, de: "Erbarme dich meiner, o Herr, denn ich bin schwach. Gedenke, o Herr, dass ich das Werk deiner Hände bin, und hab Mitleid mit mir.", fix: { ar: { "فأنى": "فإني" } } }
    - { from: 2@31-47, de: "Geh nicht ins Gericht mit deinem Knecht, denn kein Lebender ist vor dir gerecht. Bekleide mich wieder mit einem neuen Gewand, das deiner Herrlichkeit ziemt.", fix: { ar: { "لأنة": "لأنه" } } }
    - { from: 2@48-58, de: "Vergib mir und verzeih mir, damit ich singe: Selig, wem sein Vergehen vergeben und wessen Sünde bedeckt ist." }
    - { from: 2@59-75, de: "Ich bekenne dir, o Herr, meine Sünde und verhehle mein Vergehen nicht. Ich sprach: Ich will dem Herrn meine Schuld bekennen; und du hast die Last meiner Sünde weggenommen. Amen." }

hymns/prayers/before-confession:
  title: { de: "Gebet vor der Beichte", ar: "صلاة قبل الاعتراف", en: "Prayer before confession" }
  source: agpeya:before_confession
  rows:
    - { from: 1@1-12, de: "Heiliger Vater, du liebst die Umkehr der Sünder und hast verheißen, dass du bereit bist, sie aufzunehmen." }
    - { from: 1@13-35, de: "Sieh nun, o Herr, auf eine sündige Seele, die sich verlaufen hat und lange Zeit in den Tälern des Ungehorsams umhergeirrt ist. Dort hat sie Bitteres erfahren und ihr Elend gespürt, weil sie der Quelle ihres Heils fern war." }
    - { from: 2@1-12, de: "Jetzt tritt sie zu dir und bittet dich, sie von den Flecken und dem Schmutz zu reinigen, in dem sie versunken ist." }
    - { from: 2@13-28, de: "Nimm sie an und weise sie nicht ab. Denn wenn du in deiner Milde auf sie schaust und nach deinem Erbarmen an ihr handelst, wird sie rein und gerettet; wenn du sie aber verlässt, vergeht sie und ist verloren." }
    - { from: 3, de: "Schenke mir, o Herr, die Gnade, die mich stärkt, dir mit festem Glauben und voller Hoffnung zu nahen, um meine Schuld zu bekennen und die Rückkehr zu ihr zu verabscheuen. Dein Geist überführe mich meiner Vergehen." }
    - { from: 4@1-8, de: "Erleuchte mein Herz, damit ich sehe, wie viel ich gesündigt und Böses getan, unterlassen und versäumt habe." }
    - { from: 4@9-24, de: "Schenke mir den festen Vorsatz, nicht zur Sünde zurückzukehren, damit ich treu deine Gebote halte und zur Ehre deines heiligen Namens lebe. Amen.", fix: { ar: { "أسمك": "اسمك" } } }

hymns/prayers/after-confession:
  title: { de: "Gebet nach der Beichte", ar: "صلاة بعد الاعتراف", en: "Prayer after confession" }
  source: agpeya:after_confession
  rows:
    - { from: 1@1-17, de: "Ich danke deiner Güte, menschenliebender Vater, denn du hast mein Verderben nicht gewollt, sondern mich aus meiner Achtlosigkeit geweckt und auf deinen Weg geführt." }
    - { from: 1@18-28, de: "Du hast mich aus dem Tal des Verderbens in den Schutz deiner sicheren Burg zurückgebracht. So erfülle mich mit Hoffnung und Glauben." }
    - { from: 2, de: "Ich bin zu dir gekommen, o Herr, wie der Kranke zum heilenden Arzt, wie der darbende Hungrige zur sättigenden Speise, wie der Durstige zu den Quellen lebendigen Wassers, wie der Arme zum Ursprung des Reichtums, wie der Sünder zum Erlöser und wie der Sterbende zur Quelle des Lebens." }
    - { from: 3, de: "Denn du bist mein Heil, mein Arzt, meine Kraft, mein Trost und mein Glück, und in dir ist meine Ruhe." }
    - { from: 4@1-15, de: "So hilf mir, behüte mich und umhege mich. Lehre mich, meinen ganzen Willen in deine Hände zu legen, damit ich wandle, wie du willst." }
    - { from: 4@16-24, de: "Hilf meiner Schwachheit, damit ich standhalte und dir treu bleibe bis ans Ende. Amen.", fix: { ar: { "النهاية.آمين": "النهاية. آمين" } } }

hymns/prayers/before-communion:
  title: { de: "Gebet vor der Kommunion", ar: "صلاة قبل التناول", en: "Prayer before communion" }
  source: agpeya:before_communion
  rows:
    - { from: 1, de: "Herr, ich bin nicht würdig, dass du unter das Dach meines Hauses trittst, denn ich bin ein sündiger Mensch. Sprich zuvor ein Wort, damit meine Seele gesund wird. Sprich zu meiner Seele: Deine Sünden sind dir vergeben." }
    - { from: 2@1-13, de: "Ich bin öde und leer an allem Guten und habe nichts als dein Mitleid, deine Barmherzigkeit und deine Menschenliebe." }
    - { from: 2@14-29, de: "Du bist vom Himmel deiner unbegreiflichen Herrlichkeit in unsere Niedrigkeit herabgestiegen und warst bereit, in einer Futterkrippe geboren zu werden." }
    - { from: 2@30-44, de: "So weigere dich nicht, mein heiliger Erlöser, zu meiner niedrigen, geringen Seele zu kommen, die auf deine strahlende Gegenwart wartet." }
    - { from: 3, de: "Du hast es nicht verschmäht, in das Haus des Aussätzigen einzutreten, um ihn zu heilen. So tritt auch in meine Seele ein, mein Gott, um sie zu reinigen." }
    - { from: 4@1-15, de: "Du hast der Sünderin nicht verwehrt, deine Füße zu küssen. So versage mir nicht, dir zu nahen, um deinen reinen Leib und dein hochheiliges Blut zu empfangen.", fix: { ar: { "جسد الطاهر": "جسدك الطاهر" } } }
    - { from: 4@16-31, de: "Meine Kommunion gereiche mir vielmehr zur Gemeinschaft mit dir, zur Vernichtung alles Unreinen, zum Abtöten meiner niederen Leidenschaften und zum Tun deiner lebenspendenden Gebote," }
    - { from: 4@32-43, de: "zur Heilung meiner Seele und meines Leibes von jeder Sünde, zum Empfang deiner Gaben, zum Einwohnen deiner Gnade und zur Herabkunft deines Geistes," }
    - { from: 4@44-52, de: "zur Vereinigung mit dir und zum Bleiben in dir, damit ich zur Ehre deines heiligen Namens lebe. Amen." }

hymns/prayers/after-communion:
  title: { de: "Gebet nach der Kommunion", ar: "صلاة بعد التناول", en: "Prayer after communion" }
  source: agpeya:after_communion
  rows:
    - { from: 1, de: "Mein Herz ist voll Freude und meine Zunge voll Jubel. Meine Seele erhebe den Herrn, und mein Geist frohlocke über Gott, meinen Erlöser." }
    - { from: 2, de: "Ich bin zu dir gekommen, o Herr, damit du mich mit einem reinen Gewand bekleidest für den Eintritt zu deiner Hochzeit." }
    - { from: 3, de: "Meine heutige Vereinigung mit dir sei von Dauer, denn durch sie werde ich fester und wachse in der Tugend, mein Glaube erstarkt, und meine Hoffnung gewinnt Kraft." }
    - { from: 4@1-13, de: "Meine Kommunion werde mir zum Zeichen des Heils, zum Kleid der Gnade, zum Gewand der neuen Geburt, zur Reinheit und Heiligkeit für Seele und Leib," }
    - { from: 4@14-24, de: "zur Lauterkeit der Liebe, zu ewiger Freude und Wonne und zu einer wohlgefälligen Antwort vor deinem furchtbaren Richterstuhl." }
    - { from: 5@1-11, de: "Ich übergebe mich deiner zärtlichen Liebe. Mache mich eins mit dir und führe mich nach deinem Willen." }
    - { from: 5@12-20, de: "Rufe meinen Verstand, meine Sinne und meinen Willen zu dir, um sie zu segnen, damit sie deinem Willen gehorchen." }
    - { from: 6, de: "Belebe mein Herz und wecke mein Gewissen. Zerstreue alle Trugbilder des Feindes und gebiete den Stürmen zu schweigen." }
    - { from: 7@1-17, de: "Geh mit mir und stille meine Angst, lösche meinen Durst und entzünde die Flamme deiner Liebe in meinem Herzen. Ersetze in Milde und Güte alles, was mir fehlt.", fix: { ar: { "واضرب": "وأضرم" } } }
    - { from: 7@18-28, de: "Bleibe bei mir, denn der Tag hat sich geneigt, und begleite mich, bis der Tag anbricht." }
    - { from: 7@29-39, de: "Denn du allein bist mein Ziel und mein Glück, du allein, o Herr, in Ewigkeit. Amen." }

hymns/prayers/before-meals:
  title: { de: "Gebet vor dem Essen", ar: "صلاة قبل الأكل", en: "Prayer before meals" }
  source: agpeya:before_eating
  rows:
    - { from: 1@1-13, de: "Gepriesen bist du, Herr, der du uns von Jugend an ernährst, uns deine Güter schenkst und allen die Nahrung bereitest." }
    - { from: 1@14-22, de: "Denn die Augen aller hoffen auf dich, und du gibst ihnen ihre Speise zur rechten Zeit." }
    - { from: 2@1-7, de: "Du öffnest deine Hand und sättigst alles, was lebt, mit deinem Wohlgefallen." }
    - { from: 2@8-26, de: "Dir sei Ehre, Lob, Preis und Dank für alle Speise, die du uns bereitet hast und die auf diesem Tisch steht, der zur Nahrung unseres Leibes gedeckt ist." }
    - { from: 3, de: "Lass sie unserem leiblichen Leben Heilung und Kraft sein, und schenke allen, die davon essen, Heil, Gnade, Segen und Reinheit." }
    - { from: 4, de: "Erhebe unseren Sinn allezeit zu dir, damit wir unsere geistliche, unvergängliche Speise suchen." }
    - { from: 5, de: "Gib uns, für die Speise zu wirken, die zum ewigen Leben bleibt, und schenke uns Anteil an deinem himmlischen Gastmahl." }
    - { from: 6, de: "Gewähre uns das Brot der Freude und den Kelch des Heils, und erfülle unser Herz mit Jubel und Freude." }
    - { from: 7@1-11, de: "Schenke uns ein sicheres, ruhiges Leben, Glück der Seele und Gesundheit des Leibes." }
    - { from: 7@12-37, de: "Lehre uns, in allem dein Wohlgefallen zu suchen, damit wir, ob wir essen oder trinken oder sonst etwas tun, es zur Ehre deines heiligen Namens tun. Denn dein ist die Herrlichkeit in Ewigkeit. Amen." }

hymns/prayers/after-meals:
  title: { de: "Gebet nach dem Essen", ar: "صلاة بعد الأكل", en: "Prayer after meals" }
  source: agpeya:after_eating
  rows:
    - { from: 1, de: "Wir danken dir, Herr, Gott, Allherrscher, denn du hast uns diesen Tisch bereitet als Zeichen der Liebe zu uns, deinen Knechten, die wir von den Gütern der Erde empfangen haben." }
    - { from: 2, de: "Wir bitten dich, unser Gebieter: Was uns übrig geblieben ist, mehre sich wie durch den Segen der fünf Brote und der zwei Fische, mit denen du große Scharen in der Wüste gespeist hast." }
    - { from: 3, de: "Sei Hilfe und Kraft uns allen, die davon genommen haben, denen, die uns Barmherzigkeit erwiesen, denen, die uns bedient haben, und deinen Knechten, die mit uns zu Tisch sitzen." }
    - { from: 4, de: "Schenke ihnen deinen Lohn, der voll des Heils ist, und vergilt ihnen ihre Mühen." }
    - { from: 5, de: "Denn dein heiliger Name ist gepriesen und voll Herrlichkeit, Vater, Sohn und Heiliger Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }

hymns/prayers/for-guidance:
  title: { de: "Bitte um Rat vor einem Vorhaben", ar: "طلب المشورة قبل البدء في عمل", en: "Prayer for guidance before an undertaking" }
  source: agpeya:consultation
  rows:
    - { from: 1@1-15, de: "Mein Gott, du weißt, dass ich nicht erkenne, was gut für mich ist. Siehe, ich habe begonnen mit …", fix: { ar: { "فى....": "في …" } } }
    - { rubric: { de: "Hier nennt man sein Vorhaben.", en: "Here one names the undertaking.", ar: "هنا يذكر المصلي الأمر الذي شرع فيه." } }
    - { from: 1@16-37, de: "Woher soll ich recht wissen, was gut für mich ist, wenn ich mich darin nicht von deiner Gnade leiten lasse? So bitte ich dich, o Herr, führe mich in dieser Sache." }
    - { from: 1@38-49, de: "Überlass mich nicht meinem eigenen Rat und lass mich nicht meinen Neigungen nachlaufen, damit ich mich nicht verstricke und falle." }
    - { from: 1@50-64, de: "Bewahre vielmehr deinen Knecht vor dem Straucheln, sei meine Stütze und meine Hilfe und lenke die Sache nach deinem Willen, wie es deiner Güte entspricht." }
    - { from: 1@65-73, de: "Wenn sie dir gefällt, so geschehe sie, wie du willst, und schenke mir deine Gnade, sie zu vollenden." }
    - { from: 1@74-88, de: "Wenn sie aber schadet, so nimm diesen Wunsch von mir, o Herr; denn du weißt alles, und nichts ist dir verborgen." }
    - { from: 1@89-104, de: "Siehe, ich bin dein Knecht; handle an mir, wie es dir recht ist. Denn es gibt kein volles Gelingen und keinen vollkommenen Frieden, wenn ich mich nicht der Führung deines Willens übergebe." }
    - { from: 1@105-116, de: "Lehre mich, in allem zu sagen: Vater, nicht wie ich will, sondern wie du willst." }
    - { from: 1@117-126, de: "Denn dein ist das Reich und die Kraft und die Herrlichkeit von nun an und in Ewigkeit. Amen." }

hymns/prayers/before-an-exam:
  title: { de: "Gebet vor einer Prüfung", ar: "صلاة قبل الامتحان", en: "Prayer before an examination" }
  source: agpeya:before_exam
  rows:
    - { from: 1, de: "Mein Gebieter Jesus Christus, ich danke dir, dass du mir geholfen hast, in Zeiten der Not zu dir zu fliehen, und zu mir gesagt hast: „Rufe mich an in der Bedrängnis; ich will dich retten, und du wirst mich verherrlichen.“", fix: { ar: { "...انفذك": "أنقذك" } } }
    - { from: 2@1-21, de: "Ich rufe zu dir, o Herr: Schenke mir Weisheit und Einsicht, damit mir die Prüfung leicht wird. Gib mir die Fähigkeit, die Fragen zu verstehen, und erinnere mich an das, was ich gelernt habe." }
    - { from: 2@22-41, de: "Gib mir Gnade, diese Erprobung in Frieden zu bestehen, und schenke mir tiefen Frieden und Segen in der Zeit, in der ich im Prüfungsraum bin." }
    - { from: 3@1-12, de: "Mein Herr Jesus Christus, ich flehe dich an: Lass mich Gnade finden in den Augen der Lehrer und der Prüfer." }
    - { from: 3@13-23, de: "Mein Herr, ich bin ein Sünder und habe das ganze Jahr weder dir noch mir selbst genügt." }
    - { from: 3@24-41, de: "Doch ich bitte dich: Gib mir nicht nach meinen bösen Taten, sondern nach deiner Güte und Milde. Herr, du hast gesagt: „Bittet, und euch wird gegeben; sucht, und ihr werdet finden; klopft an, und euch wird geöffnet.“" }
    - { from: 4@1-20, de: "Siehe, Herr, ich bitte dich und klopfe an die Tür deines Erbarmens. Weise mein Gebet nicht ab, denn du hast gesagt: „Wer zu mir kommt, den werde ich nicht hinausstoßen.“", fix: { ar: { "يارب منك": "يارب أطلب منك", "\".واستجب": "\"." } } }
    - { from: 4@20-28, de: "Erhöre uns auf die Fürsprache der heiligen Jungfrau Maria und aller deiner Engel und Heiligen. Amen.", fix: { ar: { "\".واستجب": "واستجب", "اجمعين.امين": "أجمعين. آمين" } } }
    - { from: 5@1-6, de: "Höre uns, wenn wir voll Dank zu dir sprechen:", fix: { ar: { " :\"": ":" } } }
    - include: common/lords-prayer

hymns/prayers/from-the-psalmody:
  title: { de: "Bittgebet aus der Psalmodie", ar: "طلبة من الأبصلمودية السنوية", en: "Supplication from the Psalmody" }
  source: agpeya:yearly
  sources:
    b: copticio:tasbeha/watos-theotokias-conclusion
  rows:
    - { copFrom: "b:1", arFrom: 1@1-12, de: "Unser Herr Jesus Christus, der du die Sünde der Welt trägst, zähle auch uns zu deinen Schafen, die zu deiner Rechten sind." }
    - { copFrom: "b:2", arFrom: 1@13-24, de: "Wenn du kommst bei deiner furchtbaren Wiederkunft, lass uns nicht mit Zittern hören: Ich kenne euch nicht." }
    - { copFrom: "b:3", arFrom: 1@25-34, de: "Lass uns vielmehr würdig sein, die freudenvolle Stimme deiner Barmherzigkeit zu hören, die ruft:" }
    - { copFrom: "b:4", arFrom: 1@35-43, de: "„Kommt zu mir, ihr Gesegneten meines Vaters, und erbt das Leben, das in Ewigkeit bleibt.“" }
    - { copFrom: "b:5", arFrom: 1@44-51, de: "Die Märtyrer werden kommen und ihre Qualen tragen; die Gerechten werden kommen und ihre Tugenden tragen." }
    - { copFrom: "b:6", arFrom: 1@52-62, de: "Der Sohn Gottes wird kommen in seiner und seines Vaters Herrlichkeit und jedem nach seinen Werken vergelten." }
    - { copFrom: "b:7", arFrom: 1@63-74, de: "Christus, Wort des Vaters, einziggeborener Gott, gib uns deinen Frieden, der voll aller Freude ist." }
    - { copFrom: "b:8", arFrom: 1@75-83, de: "Wie du ihn deinen heiligen Aposteln gegeben hast, so sprich auch zu uns wie zu ihnen: Meinen Frieden gebe ich euch." }
    - { copFrom: "b:9", arFrom: 1@85-97, de: "Meinen Frieden, den ich von meinem Vater empfangen habe, lasse ich bei euch, von nun an und in Ewigkeit." }
    - { copFrom: "b:10", arFrom: 1@98-111, de: "Engel dieses Tages, der du mit diesem Lobgesang zur Höhe fliegst, gedenke unser vor dem Herrn, dass er uns unsere Sünden vergebe." }
    - { copFrom: "b:11", arFrom: 1@112-125, de: "Die Kranken heile, o Herr; den Entschlafenen schenke Ruhe, o Herr; unseren Brüdern in jeder Bedrängnis hilf, mein Herr, ihnen und uns." }
    - { copFrom: "b:12", arFrom: 1@126-137, de: "Gott segne uns, und wir wollen seinen heiligen Namen preisen. Allezeit bleibe sein Lob in unserem Mund." }
    - { copFrom: "b:13", arFrom: 1@138-148, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie. Amen.", note: "The Agpeya ends this verse with Amen." }
