sacraments/matrimony/blessing-of-the-groom:
  title: { de: "Segen über den Bräutigam", ar: "بركة العريس", en: "Blessing of the groom" }
  source: 7tunes:Matrimony/BlessingGroom
  skip: { duplicate: "2" }
  rows:
    - { speaker: priest, from: 1, de: "Der unseren Vater Adam, Noah, Abraham und Mose im Land Midian gesegnet hat, segne dich, o Bräutigam, und deine Gehilfin. Der Isaak, den Geliebten, Abel, den ersten Gerechten, Salomo und seinen Vater David gesegnet hat, segne dich, o Bräutigam, und deine Gehilfin. Der unseren Vater Jakob und den gerechten Hiob gesegnet hat, segne dich siebenfach, o Bräutigam, und deine Gehilfin.", fix: { ar: { "داود، باركك": "داود، يباركك" } } }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/blessing-of-the-bride:
  title: { de: "Segen über die Braut", ar: "بركة العروس", en: "Blessing of the bride" }
  source: 7tunes:Matrimony/BlessingBride
  skip: { duplicate: "3" }
  rows:
    - { speaker: priest, from: 1, de: "Der unseren Vater Adam und Eva gesegnet hat, Abraham mit Sara und Isaak mit Rebekka, segne diese Ehe. Der Jakob in seiner Ehe gesegnet hat und Hanna, die Mutter Samuels, segne diese Ehe. Der Josef mit Asenat gesegnet hat, Zacharias mit Elisabeth, Maria, die Mutter des Bräutigams, und alle gesegneten Frauen, segne diese Ehe." }
    - { speaker: people, from: 2, de: "Du bist gekrönt, o Bräutigam, in dieser Kirche, und zu deiner Rechten sitzt eine Braut. Sie hat dir der Herr der Macht bestimmt, in Vollkommenheit und Reinheit, aus dem Volk Jesu.", fix: { ar: { " , ": "، ", "و طهر": "وطهر" } } }
    - { include: sacraments/matrimony/kyrie }

sacraments/matrimony/handing-over:
  title: { de: "Übergabe der Braut an den Bräutigam", ar: "تسليم العروس إلى العريس", en: "Handing the bride to the groom" }
  source: 7tunes:Matrimony/HandingBrideToGroom
  rows:
    - { speaker: priest, from: "1@1-22", de: "Nun seid ihr in dieser gesegneten Stunde vor das Heiligtum des Herrn Zebaot und seinen heiligen Altar getreten, in dieser orthodoxen Versammlung, und diese gesegnete Ehe und die heilige Krönung haben euch vereint.", fix: { ar: { "والان": "والآن", "لصاباؤوت": "الصاباؤوت", "الأرذوكسي.رجمعتكما": "الأرثوذكسي، وجمعتكما" } } }
    - { from: "1@23-40", de: "Nach dieser Ordnung und diesem Gesetz haben auch alle gläubigen Väter eine einzige Frau genommen, in Reinheit und Lauterkeit, um Kinder zu erlangen und Nachkommen hervorzubringen.", fix: { ar: { "لرسم": "الرسم", ".فيجب": "." } } }
    - { from: "1@40-77", de: "So sollt ihr jeder das Recht des anderen anerkennen und euch einander unterordnen. Seid einander treu, wie unser Lehrer, der Apostel Paulus, sagt: „Die Frau verfügt nicht über ihren Leib, sondern der Mann; ebenso verfügt auch der Mann nicht über seinen Leib, sondern die Frau.“", fix: { ar: { "الخلف.": "", "معلمنا ولس": "معلمنا بولس" } } }

sacraments/matrimony/charge-to-the-groom:
  title: { de: "Ermahnung an den Bräutigam", ar: "وصية العريس", en: "Charge to the groom" }
  source: 7tunes:Matrimony/CommandGroom
  skip: { duplicate: "2" }
  rows:
    - { speaker: deacon, from: "1@1-10", de: "Empfange, o Bräutigam, eine Braut; sie ist dein. Jesus Christus hat sie dir gegeben." }
    - { from: "1@11-14", de: "Durch die Hand unseres Vaters, des Priesters,", fix: { ar: { "و بيد": "وبيد" } }, when: not bishop }
    - { de: "Durch die Hand {fathers:gen}", ar: "وبيد {fathers:gen}" }
    - { from: "1@16-", de: "hat er sie dir anvertraut und euch beide mit seinem heiligen Namen gesegnet." }
    - { include: sacraments/matrimony/kyrie }
    - { speaker: priest, from: "3@1-34", de: "Du sollst, gesegneter Sohn, gestärkt durch die Gnade des Heiligen Geistes, deine Frau in dieser gesegneten Stunde mit lauterer Absicht, reiner Seele und aufrichtigem Herzen annehmen. Bemühe dich um alles, was ihrem Wohl dient, sei liebevoll zu ihr und eile zu tun, was ihr Herz erfreut." }
    - { from: "3@35-51", de: "Denn von heute an trägst du nach ihren Eltern die Verantwortung für sie. Ihr seid mit der himmlischen Krone und der geistlichen Ehe gekrönt, und die Gnade Gottes ist auf euch herabgekommen.", fix: { ar: { "لسمائي": "السمائي" } } }
    - { from: "3@52-", de: "Wenn du annimmst, was dir aufgetragen ist, wird der Herr dich an der Hand nehmen und dein Auskommen mehren. Er wird dir gesegnete Kinder schenken, mit denen Gott deine Augen erfreut, dir ein langes Leben und Wohlergehen gewähren und dir ein gutes Ende bereiten in dieser und in der kommenden Welt.", fix: { ar: { "لرغد": "الرغد", "و الاخرة": "والآخرة" } } }

sacraments/matrimony/charge-to-the-bride:
  title: { de: "Ermahnung an die Braut", ar: "وصية العروس", en: "Charge to the bride" }
  source: 7tunes:Matrimony/CommandBride
  skip: { duplicate: "2" }
  rows:
    - { speaker: deacon, from: 1, de: "Höre, o Braut, und neige dein Ohr. Vergiss dein Volk und das Haus deines Vaters, denn dem Bräutigam gefällt deine Reinheit. Er ist dein Mann, und ihm ordnest du dich unter.", fix: { ar: { "وأنسي": "وانسي" } } }
    - { include: sacraments/matrimony/kyrie }
    - { speaker: priest, from: "3@1-40", de: "Und du, gesegnete Tochter und glückliche Braut N., hast gehört, was deinem Mann aufgetragen wurde. So sollst du ihn ehren und achten und dich seiner Meinung nicht widersetzen, sondern im Gehorsam gegen ihn vielfach über das hinausgehen, was aufgetragen wurde. Denn von heute an bist du mit ihm allein, und er trägt nach deinen Eltern die Verantwortung für dich.", fix: { ar: { ".فيجب": "." } } }
    - { from: "3@40-71", de: "Du sollst ihm heiter und herzlich begegnen, ihm keinen Unmut zeigen, nichts von dem versäumen, was du ihm schuldest, und Gott fürchten in allem, was dich mit ihm verbindet. Denn Gott, der Erhabene, hat dir aufgetragen, dich ihm unterzuordnen, und dir geboten, ihm nach deinen Eltern zu gehorchen.", fix: { ar: { "والديكِ.فيجب": "فيجب", ".فكوني": "." } } }
    - { from: "3@71-104", de: "Sei also zu ihm wie unsere Mutter Sara, die unserem Vater Abraham gehorchte und ihn „mein Herr“ nannte. Gott sah auf ihren Gehorsam gegen ihn, segnete sie, gab ihr im Alter Isaak und machte ihre Nachkommen wie die Sterne des Himmels und den Sand am Ufer des Meeres.", fix: { ar: { "والديكِ.": "", ".فإذا": "." } } }
    - { from: "3@104-", de: "Wenn du auf das hörst, was wir dir aufgetragen haben, und alle Gebote befolgst, wird der Herr dich an der Hand nehmen und dein Auskommen mehren. Segen wird in dein Haus einziehen, und er wird dir gesegnete Kinder schenken, mit denen Gott deine Augen erfreut.", fix: { ar: { "البحر.": "" } } }

sacraments/matrimony/benediction:
  title: { de: "Segen über die Eheleute", ar: "بركة العروسين", en: "Benediction of the couple" }
  source: 7tunes:Matrimony/Benediction
  skip: { duplicate: "2" }
  rows:
    - { speaker: deacon, from: 1, de: "Eine reine Ehe und eine erhabene Krönung: Segne sie, Immanuel, unser Gott, wie du bei der Hochzeit zu Kana in Galiläa gesegnet hast, für den Bräutigam N. und die Braut N.", fix: { ar: { "لN.": "ل N." } } }
    - { include: sacraments/matrimony/kyrie }
    - { speaker: priest, from: "3@1-30", de: "So segne dich der Herr, o Bruder, und er segne deine Frau, wie er Noah und seine Frau gesegnet hat, als sie aus der Arche gingen, und die Erde mit ihren Nachkommen bevölkert hat, und wie er Abraham in Sara gesegnet hat, Isaak in Rebekka und Jakob in seiner Ehe.", fix: { ar: { ".وبركة": "." } } }
    - { from: "3@30-61", de: "Der Segen des Herrn, erhaben ist sein Name, der auf der Hochzeit zu Kana in Galiläa ruhte, komme auf euch und in euer Haus. Er stifte Eintracht zwischen euch, lege die geistliche Liebe in eure Herzen, erhalte euer Auskommen, lasse euer Haus gedeihen und gewähre euch lange Jahre und ein glückliches Leben mit gesegneten Kindern.", fix: { ar: { "زواجه.": "", ".وإياه": "." } } }
    - { from: "3@61-87", de: "Ihn bitten wir, dass er die Gebete dieser gesegneten Krönung von uns annehme, uns das Bleibende für das Vergängliche und das Himmlische für das Irdische gebe, uns unsere Sünden, unsere Schuld und unsere Verfehlungen vergebe und uns vor den Ränken und Plagen des Feindes, des bösen Satans, beschütze.", fix: { ar: { "المباركين.": "", ".ويحفظ": "." } } }
    - { from: "3@87-108", de: "Er bewahre alle Brüder, die bei uns zugegen sind, mit seiner starken Rechten alle Tage ihres Lebens, lasse ihre Häuser gedeihen, beschütze sie vor den Versuchungen des Feindes und gebe ihnen die himmlische Freude, die kein Kummer trübt:", fix: { ar: { "الشرير.": "", ".بشفاعة": "." } } }
    - { from: "3@108-", de: "auf die Fürsprache unser aller Herrin, des Stolzes unseres Geschlechts, der reinen Herrin und Jungfrau, der Mutter des Heils, der Lauteren, die über das ganze Menschengeschlecht erhoben ist, der heiligen, makellosen Maria, des geehrten und erwählten Märtyrers Markus, des Evangelisten und Apostels, und aller gerechten Märtyrer und reinen Heiligen. Amen.", fix: { ar: { "كدر.": "" } } }
