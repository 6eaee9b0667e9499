psalmody/theotokia/thursday:
  title: { de: "Donnerstagstheotokie", ar: "ثيؤطوكية الخميس", en: "Thursday Theotokia" }
  rows:
    - include: psalmody/theotokia/thursday/part-1
    - include: psalmody/theotokia/thursday/part-2
    - include: psalmody/theotokia/thursday/part-3
    - include: psalmody/theotokia/thursday/part-4
    - include: psalmody/theotokia/thursday/part-5
    - include: psalmody/theotokia/thursday/part-6
    - include: psalmody/theotokia/thursday/part-7
    - include: psalmody/theotokia/thursday/part-8
    - include: psalmody/theotokia/thursday/part-9
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/thursday/lobsh

psalmody/theotokia/thursday/part-1:
  title: { de: "Donnerstagstheotokie, 1. Teil", ar: "ثيؤطوكية الخميس، القطعة الأولى", en: "Thursday Theotokia, part 1" }
  source: copticio:tasbeha/thursday-theotokia
  skip: { heading: "1,6,13,22,31,40,51,62,67", duplicate: "12,21,30,39,50,61,66,74" }
  rows:
    - { speaker: people, from: 2, de: "Der Dornbusch, den Mose in der Wüste sah, in dem das Feuer brannte und dessen Zweige doch nicht verbrannten," }
    - { from: 3, de: "ist ein Vorbild Marias, der unbefleckten Jungfrau, aus der das Wort des Vaters kam und Fleisch annahm." }
    - { from: 4, de: "Das Feuer seiner Gottheit verbrannte den Schoß der Jungfrau nicht; und auch nachdem sie ihn geboren hatte, blieb sie Jungfrau." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-2:
  title: { de: "Donnerstagstheotokie, 2. Teil", ar: "ثيؤطوكية الخميس، القطعة الثانية", en: "Thursday Theotokia, part 2" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 7, de: "Der Stolz aller Jungfrauen ist Maria, die Gottesgebärerin. Um ihretwillen wurde auch der alte Fluch gelöst," }
    - { from: 8, de: "der über unser Geschlecht gekommen war durch die Übertretung, in die die Frau fiel, als sie von der Frucht des Baumes aß." }
    - { from: 9, de: "Um Evas willen wurde die Tür des Paradieses verschlossen; durch die Jungfrau Maria wurde sie uns wieder geöffnet." }
    - { from: 10, de: "Wir wurden gewürdigt, vom Baum des Lebens zu essen: Das ist der Leib Gottes und sein wahres Blut." }
    - { from: 11, de: "Lasst uns unseren Erlöser anbeten, den guten Menschenliebenden, denn er hat sich unser erbarmt. Er ist gekommen und hat uns erlöst." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-3:
  title: { de: "Donnerstagstheotokie, 3. Teil", ar: "ثيؤطوكية الخميس، القطعة الثالثة", en: "Thursday Theotokia, part 3" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 14, de: "Welcher Verstand, welches Wort oder welches Gehör vermag das unaussprechliche Meer deiner Menschenliebe zu fassen, o Gott?" }
    - { from: 15, de: "Das eine, einzige Wort, vor allen Zeiten der Gottheit nach ohne Leib aus dem einen Vater geboren," }
    - { from: 16, de: "eben dieser Eine wurde auch dem Leib nach geboren, ohne Veränderung und ohne Wandlung, aus seiner Mutter allein." }
    - { from: 17, de: "Und auch nachdem sie ihn geboren hatte, löste er ihre Jungfräulichkeit nicht; dadurch offenbarte er, dass sie Gottesgebärerin ist." }
    - { from: 18, de: "O Tiefe des Reichtums und der Weisheit Gottes! Denn der Schoß, der unter das Urteil gefallen war und Kinder mit Schmerzen gebar," }
    - { from: 19, de: "wurde zu einer Quelle der Unsterblichkeit. Sie gebar uns Immanuel ohne Samen eines Mannes, und er hob das Verderben unseres Geschlechts auf." }
    - { from: 20, de: "Zu ihm lasst uns rufen und sprechen: „Ehre sei dir, du Unfassbarer, guter Menschenliebender, Erlöser unserer Seelen.“ Er ist gekommen und hat uns erlöst." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-4:
  title: { de: "Donnerstagstheotokie, 4. Teil", ar: "ثيؤطوكية الخميس، القطعة الرابعة", en: "Thursday Theotokia, part 4" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 23, de: "O welche Ehre der Empfängnis im jungfräulichen Schoß, der Gott gebar! Sie geschah ohne Samen; das bezeugte der Engel," }
    - { from: 24, de: "als er Josef erschien und so sprach: „Denn der, den sie gebären wird, ist aus dem Heiligen Geist.“", fix: { cop: { "Ⲟⲩⲡ̀ⲛⲁⲩⲙⲁ": "Ⲟⲩⲡ̀ⲛⲉⲩⲙⲁ" } } }
    - { from: 25, de: "Und weil das Wort des Vaters kam und ohne Veränderung aus ihr Fleisch annahm und sie ihn gebar, fügte er noch dies hinzu und sprach:" }
    - { from: 26, de: "„Sie wird einen Sohn gebären, und man wird ihm den Namen Immanuel geben, das heißt übersetzt: Gott mit uns.“" }
    - { from: 27, de: "Und weiter: „Du sollst ihm den Namen Jesus geben; er ist es, der sein Volk von seinen Missetaten retten wird.“" }
    - { from: 28, de: "Wenn wir nun sein Volk sind, wird er uns mit Macht retten und unsere Missetaten vergeben. Lasst uns ihn mit Gewissheit erkennen:" }
    - { from: 29, de: "Er ist in Wahrheit Gott und ist ohne Veränderung Mensch geworden. Ihm gebührt die Herrlichkeit von nun an und in Ewigkeit." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-5:
  title: { de: "Donnerstagstheotokie, 5. Teil", ar: "ثيؤطوكية الخميس، القطعة الخامسة", en: "Thursday Theotokia, part 5" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 32, de: "O göttliche und wunderbare Wehen der Gottesgebärerin Maria, die allezeit Jungfrau ist!" }
    - { from: 33, de: "In ihnen kamen an einem Ort zusammen eine unbefleckte Jungfräulichkeit und eine wahre Geburt." }
    - { from: 34, de: "Denn keine Ehe ging der Geburt voraus, und die Geburt löste auch ihre Jungfräulichkeit nicht." }
    - { from: 35, de: "Denn der als Gott ohne Leiden aus dem Vater geboren wurde, wurde auch dem Fleisch nach ohne Leiden aus der Jungfrau geboren." }
    - { from: 36, de: "Einer ist er aus zweien, aus Gottheit und Menschheit. Darum beten die Weisen ihn an und verkünden schweigend seine Gottheit." }
    - { from: 37, de: "Sie brachten ihm Weihrauch als Gott, Gold als König und Myrrhe als Zeichen seines lebenspendenden Todes." }
    - { from: 38, de: "Diesen nahm er um unseretwillen aus eigenem Willen auf sich, der Eine und Einzige, der gute Menschenliebende, der Erlöser unserer Seelen. Er ist gekommen und hat uns erlöst." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-6:
  title: { de: "Donnerstagstheotokie, 6. Teil", ar: "ثيؤطوكية الخميس، القطعة السادسة", en: "Thursday Theotokia, part 6" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 41, de: "O großes Wunder: Sie, die die Rippe aus der Seite Adams auf sich nahm, aus der eine Frau gebildet wurde,", fix: { ar: { "أدم": "آدم" } } }
    - { from: 42, de: "gab den ganzen Teig der Menschheit vollkommen Gott, dem Schöpfer und Wort des Vaters." }
    - { from: 43, de: "Dieser nahm ohne Veränderung aus ihr Fleisch an. Sie gebar ihn als Menschen, und man gab ihm den Namen Immanuel." }
    - { from: 44, de: "Auch zu ihr lasst uns allezeit flehen als zur Gottesgebärerin, dass sie für uns eintrete vor ihrem geliebten Sohn." }
    - { from: 45, de: "Denn sie ist hoch geehrt bei allen Heiligen: bei den Patriarchen, weil sie ihnen den brachte, den sie erwarteten;" }
    - { from: 46, de: "ebenso bei den Propheten, die auf vielerlei Weise und in vielen Bildern von ihm weissagten, dass er kommen und uns erlösen werde;" }
    - { from: 47, de: "zugleich bei den Aposteln, weil sie die Gebärerin dessen ist, den sie auf dem ganzen Erdkreis verkünden;" }
    - { from: 48, de: "und bei den kämpfenden Märtyrern, weil aus ihr ihr wahrer Kampfrichter hervorgegangen ist, unser Herr Jesus Christus." }
    - { from: 49, de: "Lasst uns die Größe seines überfließenden Reichtums und seine grenzenlose Weisheit verherrlichen und um sein großes Erbarmen bitten." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-7:
  title: { de: "Donnerstagstheotokie, 7. Teil", ar: "ثيؤطوكية الخميس، القطعة السابعة", en: "Thursday Theotokia, part 7" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 52, de: "Der Herr hat David in Wahrheit geschworen und wird es nicht widerrufen: „Von der Frucht deines Leibes will ich einen auf deinen Thron setzen.“" }
    - { from: 53, de: "Als nun der Gerechte im Herzen gewiss war, dass Christus dem Fleisch nach aus ihm geboren würde, suchte er mit Sorgfalt" }
    - { from: 54, de: "eine Wohnung zu finden für den Herrn, Gott, das Wort; und dies vollbrachte er mit großer Wachsamkeit.", fix: { ar: { "بسر": "بسهر" } } }
    - { from: 55, de: "Und sogleich rief er im Geist und sprach: „Wir haben von ihr gehört in Efrata“, das ist Betlehem," }
    - { from: 56, de: "der Ort, an dem Immanuel, unser Gott, dem Fleisch nach geboren werden wollte um unseres Heiles willen," }
    - { from: 57, de: "wie auch der Prophet Micha gesagt hat: „Und auch du, Betlehem, Land Efrata," }
    - { from: 58, de: "bist nicht gering unter den Fürstentümern Judas; denn aus dir wird ein Fürst hervorgehen, der mein Volk Israel weiden wird.“" }
    - { from: 59, de: "O welcher Einklang dieser Propheten, die gemeinsam in diesem einen Geist vom Kommen Christi geweissagt haben!", fix: { ar: { "مجيئ": "مجيء" } } }
    - { from: 60, de: "Ihm gebührt die Herrlichkeit mit seinem guten Vater und dem Heiligen Geist, von nun an und in Ewigkeit." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-8:
  title: { de: "Donnerstagstheotokie, 8. Teil", ar: "ثيؤطوكية الخميس، القطعة الثامنة", en: "Thursday Theotokia, part 8" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 63, de: "Als der Eine aus der Dreifaltigkeit, der dem Vater wesensgleich ist, unsere Niedrigkeit und unsere bittere Knechtschaft sah," }
    - { from: 64, de: "neigte er die Himmel der Himmel, kam in den Schoß der Jungfrau und wurde Mensch wie wir, allein die Sünde ausgenommen.", note: "Here its sentence runs across rows." }
    - { from: 65, de: "Als er in Betlehem geboren wurde, nach den Stimmen der Propheten, hat er uns gerettet und erlöst, denn wir sind sein Volk.", fix: { ar: { "أنقدنا": "أنقذنا" } } }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/part-9:
  title: { de: "Donnerstagstheotokie, 9. Teil", ar: "ثيؤطوكية الخميس، القطعة التاسعة", en: "Thursday Theotokia, part 9" }
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { speaker: people, from: 68, de: "Ich sah ein Zeichen, das am Himmel erschien: Siehe, eine Frau, mit der Sonne bekleidet, und der Mond war unter ihren Füßen," }
    - { from: 69, de: "und zwölf Sterne waren als Krone auf ihrem Haupt. Sie war schwanger, lag in Wehen und schrie, da sie gebären sollte." }
    - { from: 70, de: "Das ist Maria, der neue Himmel auf der Erde, aus dem uns die Sonne der Gerechtigkeit aufgestrahlt ist." }
    - { from: 71, de: "Denn die Sonne, mit der sie bekleidet ist, ist unser Herr Jesus Christus, und der Mond unter ihren Füßen ist Johannes der Täufer." }
    - { from: 72, de: "Die zwölf Sterne, die als Krone auf ihrem Haupt sind, sind die zwölf Apostel, die sie umgeben und ihr Ehre erweisen." }
    - { from: 73, de: "Darum, ihr Völker alle, lasst uns die Jungfrau verherrlichen, denn sie hat uns Gott geboren, und ihre Jungfräulichkeit blieb versiegelt." }
    - include: psalmody/theotokia/thursday/refrain

psalmody/theotokia/thursday/lobsh:
  title: { de: "Lobsch der Donnerstagstheotokie", ar: "لبش ثيؤطوكية الخميس", en: "Lobsh of the Thursday Theotokia" }
  source: copticio:tasbeha/thursday-theotokia-lobsh
  skip: { duplicate: "9-10" }
  rows:
    - { speaker: people, from: 1, de: "Gott ist der Unsichtbare vor allen Zeiten, und doch wurde Mose gewürdigt, auf dem Berg seine Herrlichkeit zu sehen." }
    - { from: 2, de: "Denn er sah den Dornbusch, in dem das Feuer brannte; doch seine Zweige verbrannten nicht, und seine Blätter verdarben nicht." }
    - { from: 3, de: "Das Feuer leuchtete im Dornbusch, und er verbrannte nicht, denn Gott war in ihm und redete mit dem Propheten:" }
    - { from: 4, de: "„O Mose, o Mose, o Mose, den ich liebe: Ich bin der Gott deiner Väter, und es gibt keinen anderen außer mir." }
    - { from: 5, de: "Löse den Schuh, den du an deinen Füßen trägst, denn der Ort, auf dem du stehst, ist heiliges Land, o Prophet." }
    - { from: 6, de: "Betrachte den Dornbusch, in dem das Feuer brennt: Seine Zweige sind nicht verbrannt und seine Blätter nicht verdorben.“" }
    - { from: 7, de: "Er ist ein Vorbild Marias, der unbefleckten Jungfrau, aus der das Wort des Vaters kam und Fleisch annahm.", note: "The first part has the same stanza, where it continues the sentence before it." }
    - { from: 8, de: "Darum singen wir im Chor mit Johannes, dem Jungfräulichen: „Heilig ist diese Braut, die für das Lamm geschmückt wurde.“" }
    - include: psalmody/theotokia/hail-true-queen
    - include: psalmody/theotokia/remember-us
