euchologion/fractions/palm-sunday:
  title: { de: "Brechungsgebet zum Palmsonntag", ar: "قسمة أحد الشعانين", en: "The fraction of Palm Sunday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/PalmSunday"
  rows:
    - { speaker: priest, from: 1, de: "Herr, unser Herr, wie wunderbar ist dein Name auf der ganzen Erde!" }
    - { from: 2, de: "Denn die Größe deiner Schönheit ist erhaben über die Himmel." }
    - { from: 3, de: "Aus dem Mund der kleinen Kinder und der Säuglinge hast du dir Lob bereitet." }
    - { from: 4, de: "Bereite auch unsere Seelen, o Herr, dich zu loben, dir zu singen, dich zu preisen, dir zu dienen, dich anzubeten, dich zu verherrlichen und dir zu danken, an jedem Tag und zu jeder Stunde," }
    - { from: 5, de: "damit wir dich bekennen und zu dir emporrufen, heiliger Vater in den Himmeln, und sprechen: Vater unser …" }

euchologion/fractions/covenant-thursday:
  title: { de: "Brechungsgebet zum Gründonnerstag: Das Opfer Isaaks", ar: "قسمة خميس العهد: ذبح إسحق", en: "The fraction of Covenant Thursday: The offering of Isaac" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/CovenantThursday"
  # The Coptic gives only the first words of the usual ending, which Lent's fraction has in full.
  sources: { b: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/LentFather" }
  rows:
    - { speaker: priest, copFrom: "1@1-16", arFrom: 1, de: "Es geschah in den Tagen, als Gott Abraham prüfen und sein Herz und seine Liebe zu ihm erkennen wollte," }
    - { copFrom: "1@17-", arFrom: 2, de: "da sprach er zu ihm: „Abraham, Abraham, nimm deinen geliebten Sohn Isaak und bringe ihn mir als Brandopfer dar auf dem Berg, den ich dir zeigen werde.“" }
    - { copFrom: 2, arFrom: 3, de: "Da stand Abraham am Morgen auf, sattelte seine Eselin und nahm zwei Knechte und seinen Sohn Isaak mit sich. Er nahm ein Messer und Feuer, zog durch das Land und sah von fern den Ort, den der Herr ihm gezeigt hatte." }
    - { copFrom: "3@1-20", arFrom: 4, de: "Und er sprach zu seinen Knechten: „Bleibt ihr hier bei der Eselin. Ich aber und mein Sohn Isaak wollen hingehen und anbeten und dann zu euch zurückkehren.“" }
    - { copFrom: "3@21-", arFrom: "5@1-12", de: "Abraham nahm das Holz für das Brandopfer und lud es seinem Sohn Isaak auf; das Feuer und das Messer aber nahm er in seine Hand." }
    - { copFrom: "4@1-15", arFrom: "5@13-", de: "Da sprach Isaak zu seinem Vater: „Mein Vater, siehe, hier sind das Feuer und das Holz. Wo ist das Schaf, das wir zum Brandopfer darbringen sollen?“" }
    - { copFrom: "4@16-", arFrom: 6, de: "Abraham sprach zu ihm: „Gott, der uns geboten hat, ihm ein Opfer darzubringen, wird sich selbst ein Schaf zum Brandopfer ersehen, mein Sohn.“" }
    - { copFrom: 5, arFrom: 7, de: "Abraham nahm Steine und baute einen Altar. Er nahm das Holz und legte es auf den Altar. Dann nahm er seinen Sohn Isaak, band ihn, legte ihn auf den Altar und ergriff das Messer, um ihn zu schlachten.", fix: { cop: { "ⲉⲣⲱⲟⲩϣⲓ": "ⲉⲣϣⲱⲟⲩϣⲓ" } } }
    - { copFrom: 6, arFrom: "8@1-16", de: "Da rief der Engel des Herrn Abraham zu: „Abraham, Abraham, sieh zu, rühre deinen Knaben nicht an und tu ihm nichts Böses." }
    - { copFrom: 7, arFrom: "8@17-", de: "Als der Herr deine Liebe zu ihm sah, sprach er: Ich bin der Herr, dein Gott. Ich habe bei mir selbst geschworen: Mit Segen will ich dich segnen und deine Nachkommen überaus zahlreich machen.“", fix: { ar: { "إنا": "أنا" } } }
    - { copFrom: 8, arFrom: 9, de: "Abraham erhob seine Augen und sah beim Baum einen Widder, der mit seinen beiden Hörnern festhing. Da ließ er seinen Sohn Isaak frei, nahm den Widder und brachte ihn an seiner Stelle als Brandopfer dar.", fix: { cop: { "ⲧⲁⲡⲃ̅": "ⲧⲁⲡ ⲃ̅" } } }
    - { copFrom: 9, arFrom: "10@1-15", de: "Die Opferung Isaaks aber war ein Hinweis darauf, dass das Blut Christi, des Sohnes Gottes, am Kreuz vergossen wurde für das Heil der Welt." }
    - { copFrom: 10, arFrom: "10@16-25", de: "Und wie Isaak das Holz für das Brandopfer trug, so trug Christus das Holz des Kreuzes." }
    - { copFrom: 11, arFrom: "10@26-", de: "Und wie Isaak lebendig zurückkehrte, so ist auch Christus lebendig von den Toten auferstanden und seinen heiligen Jüngern erschienen." }
    - { copFrom: "12@1-24", arFrom: 11, de: "O Gott, du hast das Opfer unseres Vaters Abraham angenommen: Nimm in dieser Stunde dieses Opfer von uns an. Segne diese Gaben, segne die, für die sie dargebracht wurden, und schenke den Seelen der Verstorbenen Ruhe." }
    - { copFrom: "12@25-32", arFrom: "12@1-6", de: "Christus segne unser aller Herz und Geist," }
    - { copFrom: "b:10@22-", arFrom: "12@7-21", de: "damit wir mit reinem Herzen, erleuchteter Seele und unbeschämtem Angesicht, mit ungeheucheltem Glauben, vollkommener Liebe und fester Hoffnung" }
    - { copFrom: "b:11", arFrom: "12@22-", de: "es wagen, freimütig und ohne Furcht zu dir zu beten, o Gott, heiliger Vater in den Himmeln, und zu sprechen: Vater unser …", fix: { ar: { "ونقول:": "ونقول: أبانا…" } } }

euchologion/fractions/bright-saturday:
  title: { de: "Brechungsgebet zum Karsamstag", ar: "قسمة سبت النور", en: "The fraction of Bright Saturday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/BrightSaturday"
  rows:
    - { speaker: priest, from: 1, de: "O Jesus Christus, du trägst den Namen des Heils. Nach der Fülle deines Erbarmens bist du in die Unterwelt hinabgestiegen und hast die Macht des Todes zunichtegemacht." }
    - { from: 2, de: "Du bist der König der Zeiten, der Unsterbliche, der Ewige, das Wort Gottes, das über allem ist, der Hirte der geistigen Schafe," }
    - { from: 3, de: "der Hohepriester der künftigen Güter, der in die Himmel aufgefahren und höher geworden ist als die Himmel." }
    - { from: 4, de: "Er ist hinter den Vorhang eingegangen, in das Allerheiligste, an den Ort, den keiner von menschlicher Natur betritt." }
    - { from: 5, de: "Er ist für uns zum Vorläufer geworden, da er Hohepriester wurde in Ewigkeit nach der Ordnung Melchisedeks.", fix: { ar: { "وسار": "وصار" } } }
    - { from: 6, de: "Du bist es, von dem der Prophet Jesaja geweissagt hat: „Wie ein Schaf wurde er zur Schlachtung geführt, und wie ein Lamm vor seinem Scherer stumm ist, so tut er seinen Mund nicht auf. In seiner Erniedrigung wurde sein Gericht aufgehoben. Wer kann von seinem Geschlecht erzählen?“" }
    - { from: 7, de: "Du wurdest verwundet um unserer Sünden willen und hast gelitten um unserer Vergehen willen. Die Züchtigung zu unserem Frieden lag auf dir, und durch deine Striemen sind wir geheilt. Wir alle gingen in die Irre wie Schafe." }
    - { from: 8, de: "Du bist gekommen, o unser Gebieter, und hast uns gerettet zur wahren Erkenntnis deines Kreuzes. Du hast uns den Baum des Lebens geschenkt: deinen göttlichen Leib und dein wahres Blut." }
    - { from: 9, de: "Darum loben wir dich, preisen dich, dienen dir, beten dich an, verherrlichen dich und danken dir allezeit." }
    - { from: 10, de: "Wir bitten dich und flehen zu dir, o Gott, du Menschenliebender: Nimm unser Opfer von uns an, o unser Gebieter, wie du die Gaben, den Weihrauch und die Bitten der Patriarchen, der Propheten, der Apostel und aller deiner Heiligen angenommen hast." }
    - { from: 11, de: "Reinige unsere Seelen, unsere Leiber, unseren Geist und unser Gewissen," }
    - { from: 12, de: "damit wir mit reinem Herzen, erleuchteter Seele und unbeschämtem Angesicht, mit ungeheucheltem Glauben, vollkommener Liebe und fester Hoffnung" }
    - { from: 13, de: "es wagen, freimütig und ohne Furcht das heilige Gebet zu sprechen, das du den Deinen, den heiligen Jüngern und heiligen Aposteln, übergeben hast, als du zu ihnen sagtest: „Wenn ihr betet, bittet so und sprecht: Vater unser …“" }

euchologion/fractions/resurrection:
  title: { de: "Brechungsgebet zur Auferstehung, an den Vater", ar: "قسمة القيامة، للآب", en: "The fraction of the Resurrection, to the Father" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/Ressurection"
  rows:
    - { speaker: priest, from: 1, de: "Gebieter, Herr, Gott, Allherrscher, Vater unseres Herrn, Gottes und Erlösers Jesus Christus,", fix: { ar: { "الاٍله": "الإله", "واٍلهنا": "وإلهنا" } } }
    - { from: 2, de: "der durch sein Kreuz in die Unterwelt hinabgestiegen ist und unseren Vater Adam und seine Kinder ins Paradies zurückgeführt hat.", fix: { ar: { "اٍلى": "إلى" } } }
    - { from: 3, de: "Er hat uns mit sich begraben. Durch seinen Tod hat er die Macht des Todes zunichtegemacht, und am dritten Tag ist er von den Toten auferstanden." }
    - { from: 4, de: "Er erschien Maria Magdalena und sprach so zu ihr: „Sag meinen Brüdern, dass sie nach Galiläa gehen sollen; dort werden sie mich sehen.“", fix: { ar: { "اٍعلمى": "أعلمي", "اٍ": "إ" } } }
    - { from: 5, de: "Der Erzengel kam vom Himmel herab, wälzte den Stein vom Eingang des Grabes und verkündete den Frauen, die das Salböl trugen, die frohe Botschaft:" }
    - { from: 6, de: "„Christus ist von den Toten auferstanden. Durch den Tod hat er den Tod niedergetreten und denen in den Gräbern das Leben geschenkt.“" }
    - { from: 7, de: "Er hauchte seinen heiligen Jüngern und heiligen Aposteln ins Angesicht und sprach:" }
    - { from: 8, de: "„Empfangt den Heiligen Geist. Denen ihr die Sünden vergebt, denen sind sie vergeben, und denen ihr sie behaltet, denen sind sie behalten.“", fix: { cop: { "Ⲉϥ-ⲟⲱⲁⲃ": "Ⲉϥⲟⲩⲁⲃ" } } }
    - { from: 9, de: "Und nach vierzig Tagen fuhr er auf in die Himmel, setzte sich zur Rechten seines guten Vaters und sandte uns den Tröster, den Geist der Wahrheit, wie Zungen von Feuer.", fix: { ar: { "إٍلى": "إلى" } } }
    - { from: 10, de: "Darum bitten wir dich, o unser Gebieter: Reinige uns von aller Heuchelei, damit wir mit reinem Herzen es wagen, freimütig und ohne Furcht zu dir zu beten, o Gott, Vater in den Himmeln, und zu sprechen: Vater unser …", fix: { ar: { "اٍليك": "إليك", "ونقول:": "ونقول: أبانا…" } } }

euchologion/fractions/resurrection-to-the-son:
  title: { de: "Brechungsgebet zur Auferstehung, an den Sohn", ar: "قسمة القيامة، للابن", en: "The fraction of the Resurrection, to the Son" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/RessurectionSon"
  rows:
    - { speaker: priest, from: 1, de: "Christus, unser Gott, Hohepriester der künftigen Güter, König der Zeiten, Unsterblicher, Ewiger, Wort Gottes, das über allem ist," }
    - { from: 2, de: "du hast uns dieses große Geheimnis geschenkt: deinen heiligen Leib und dein kostbares Blut zur Vergebung unserer Sünden." }
    - { from: 3, de: "Dies ist der Leib, den er aus unser aller Herrin und Gebieterin, der heiligen Maria, angenommen und mit seiner Gottheit eins gemacht hat.", fix: { ar: { "أخده": "أخذه" } } }
    - { from: 4, de: "Er ist es, der in die Unterwelt hinabgestiegen ist, die Macht des Todes zunichtegemacht, die Gefangenschaft gefangen geführt und den Menschen Ehrengaben geschenkt hat." }
    - { from: 5, de: "Seine Heiligen hat er mit sich in die Höhe geführt und sie seinem Vater als Gaben dargebracht. Indem er für uns den Tod kostete, hat er die Lebenden gerettet und den Verstorbenen Ruhe geschenkt.", fix: { ar: { "رفعة": "رفع", "وأعطي": "وأعطى" } } }
    - { from: 6, de: "Auch uns, die wir eine Zeit lang in der Finsternis saßen, hat er das Licht seiner Auferstehung geschenkt durch seine heilige Fleischwerdung." }
    - { from: 7, de: "Das Licht deiner wahren Erkenntnis leuchte über uns, damit wir erstrahlen in deiner lebendigen Gestalt" }
    - { from: 8, de: "und es wagen, freimütig und ohne Furcht zu deinem Vater in den Himmeln zu rufen und zu sprechen: Vater unser …", fix: { ar: { "بداله": "بدالة" } } }
