# The expositions of Good Friday's day hours.
feasts/holy-week/friday/day-1/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/First/Exposition
  rows:
    - { speaker: priest, from: 1, de: "Früh am Freitag kamen die Hohenpriester zusammen und fällten das Urteil über den Erlöser, um ihn an Pilatus auszuliefern, damit er ihn töte." }
    - { from: 2, de: "Als aber Judas sah, was geschehen war, reute ihn seine Tat. Er brachte den Hohenpriestern das Silber zurück und sprach:" }
    - { from: 3, de: "„Ich habe unschuldiges Blut dem Gericht ausgeliefert.“ Dann ging er hin, erhängte sich und häufte so Schuld auf Schuld." }
    - { from: 4-5, de: "Die Hohenpriester nahmen das Silber und kauften dafür den Töpferacker, damit sich erfülle, was über die dreißig Silberstücke gesagt ist, den Preis des Unschuldigen." }
    - { from: 6, de: "Sie stellten Jesus vor Pilatus, und der fragte ihn: „Bist du ein König?“" }
    - { from: 7, de: "„Sagst du das selbst, oder hat ein anderer es dir gesagt? Ich bin um der Wahrheit willen zu Pilatus gekommen.“" }
    - { from: 8, de: "Viele klagten ihn an, doch der Gepriesene antwortete nichts. „Hörst du diese vielen Zeugnisse nicht?“" }
    - { from: 9, de: "Er aber öffnete seinen Mund zu keinem Wort, und der Statthalter staunte sehr über sein Schweigen und seine Ruhe." }
    - { from: 10, de: "Wie sollte das Lamm seinen Mund öffnen, da es doch gekommen ist, die Sünden der Welt zu tragen! Jesaja hat von ihm bezeugt: „Sein Gericht wurde aufgehoben; er war wie ein Schaf.“" }
    - { from: 11, de: "Heute hat sich diese Weissagung in Jerusalem erfüllt. O du Mörderin der Propheten: Dieser ist kein Prophet, sondern Gott, und sein Blut tilgt die Schuld." }

feasts/holy-week/friday/day-3/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/Third/Exposition
  rows:
    - { speaker: priest, from: 1, de: "Ich staune mit diesem Propheten der gewaltigen Stimme, dem Propheten Jesaja, der das Geheimnis der heilbringenden Leiden Gottes, des Wortes, vorausschaute und sprach: Wer ist es, der von Edom kommt, in roten Kleidern aus Bozra, in ein so prächtiges Gewand gehüllt, sein Kleid rot von Blut, wie einer, der aus der Kelter steigt, bespritzt mit dem Blut ihrer Trauben?" }
    - { from: 2, de: "Wahr, ja wahrhaftig ist das Wort dieses Propheten, der dies vor diesen Tagen offenbart hat." }
    - { from: 3, de: "Wahrhaftig, es ist Gott, das Wort, unser Erlöser Jesus. Nach dem Heilsplan zog er den alten Leib unseres Vaters Adam an, des Ersten der Schöpfung, und die erhabene Gottheit wurde mit der Menschheit eins, ohne Veränderung, auf unbegreifliche Weise. Sie ist das unwandelbare Gewand, das mit Gott, dem Wort, vereint ist." }
    - { from: 4, de: "Er goss seinen Zorn über die Hebräer aus und trat sie in der Kelter seines Zorns. Sein Erbarmen und seine Gerechtigkeit gab er den Völkern, die er sich zu einem neuen Volk machte. Über Israel aber ist Stumpfheit gekommen bis zum Ende." }

feasts/holy-week/friday/day-6/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/Sixth/Exposition
  rows:
    - { speaker: priest, from: 1, de: "Ihr Bewohner Jerusalems alle, kommt und seht diesen Anblick: Sie haben Jesus, den Sohn Davids, an das Holz des Kreuzes gehängt, ihm ein rotes Gewand angelegt, wie Könige und Fürsten es tragen, und ihm eine Dornenkrone aufs Haupt gesetzt." }
    - { from: 2, de: "Ihm, der die Himmel mit der Schönheit der Sterne schmückte, der die Erde durch den Hauch seines Mundes gründete und sie mit der Schönheit der Blumen zierte, gaben sie ein Rohr in die Rechte wie einem Weisen, einem Lehrer und Schreiber, und ließen sein Kreuz hinter ihm hertragen wie bei einem König, der im Krieg gesiegt hat." }
    - { from: 3@1-34, de: "Als die Frauen, die zum Paschafest gekommen waren, über das Geschehene klagten und weinten, wandte er sich zu ihnen um und sprach: „Ihr Töchter Jerusalems alle, weint nicht über mich, sondern über euch selbst, wegen der großen Nöte und der vielen Wirren, die nach kurzer Zeit über euch kommen." }
    - { from: 3@35-, de: "Es werden Tage über euch kommen, da ihr die unfruchtbaren Leiber seligpreist, die nicht empfangen, nicht geboren, nicht gestillt und nicht aufgezogen haben. Dann werdet ihr zu den Bergen sagen, sie sollen auf sie fallen, und zu den Hügeln, sie sollen sie bedecken. Denn wenn man dies am grünen Holz tut, was wird man dann am dürren tun?“" }
    - { from: 4, de: "Als sie ihn zur Schädelstätte gebracht hatten, die Golgota heißt, richteten sie das Holz des Kreuzes auf und kreuzigten ihn daran, nach dem Heilsplan." }
    - { from: 5, de: "Dort waren auch zwei Übeltäter, die sie mit ihm kreuzigten, einen zur Rechten und den anderen zur Linken, damit sich das Wort des Propheten erfülle, dass er zu den Frevlern und den Toren unter den Menschen gezählt wurde." }
    - { from: 6@1-25, de: "Dann nahmen die Soldaten seine Kleider, warfen das Los darüber und teilten sie in vier Teile. Über seinem Haupt schrieben sie den Grund auf, wie der Hohepriester befohlen hatte. Auf Hebräisch, Griechisch und Lateinisch schrieben sie: Dieser ist der König der Juden." }
    - { from: 6@26-66, de: "Das ganze Volk stand dabei, mit den Oberen und den Anführern. Sie verspotteten ihn ohne Scham, schüttelten die Köpfe und sagten: „Andere hat er gerettet; er rette sich selbst, wenn er der Christus ist, der Sohn des Gepriesenen.“ Auch die Soldaten verspotteten und lästerten ihn ohne Unterlass und sagten: „Wenn du der König der Juden bist, so steig herab vom Kreuz.“" }
    - { from: 6@67-122, de: "Einer der Übeltäter, die mit ihm gekreuzigt waren, schmähte ihn vor allen und sagte: „Wenn du der Christus bist, so rette dich selbst und uns aus dieser Schande, in der wir sind.“ Da wies ihn der andere zurecht: „Fürchtest du Gott nicht? Wir sind um unserer Vergehen willen diesem Urteil und dieser Strafe verfallen, die wir erleiden. Dieser aber hat nichts getan wie wir; er ist ohne Bosheit und ohne Unrecht.“" }
    - { from: 6@123-, de: "Und er öffnete seinen Mund und begann zu sprechen: „Gedenke meiner, o Herr, wenn du in dein Reich kommst.“ Da erhörte ihn der Herr der Herrlichkeit und sprach als der Menschenliebende zu ihm: „Ich sage dir: Heute wirst du mit mir im Paradies der Wonne sein.“" }
    - { from: 7, de: "Beim Kreuz unseres Erlösers standen Frauen: seine Mutter, die Schwester seiner Mutter, Maria, die Frau des Klopas, und die Magdalenerin. Als Jesus seine Mutter sah und den anderen Jünger, den Jesus liebte, wandte er sich an sie und sprach: „Frau, dies ist dein Sohn“, und zu dem anderen: „Dies ist deine Mutter.“ Von jener Stunde an nahm der Jünger sie in sein Haus, nach dem Wort des Herrn." }
    - { from: 8, de: "Und von der sechsten bis zur neunten Stunde lag Finsternis über der ganzen Erde." }
    - { from: 9, de: "Du hast die Erde mit vielen Blumen geschmückt, und sie legten dir ein rotes Gewand an; den Himmel mit vielen Sternen, und sie setzten dir eine Krone aus Dornen auf. Himmel und Erde hältst du in deiner Hand, und sie gaben dir ein Rohr in die Hand. Du hast die ganze Erde durch ein Wort deines Mundes aufgehängt und wurdest für unsere Sünden gekreuzigt. Durch dein Kreuz hast du die Gewalt des Todes zunichtegemacht, o unser Gebieter, du unbezwingbar Mächtiger." }

feasts/holy-week/friday/day-9/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/Ninth/Exposition
  rows:
    - { speaker: priest, from: 1@1-32, de: "Von Geschlecht zu Geschlecht vergehen deine Jahre nicht, und vor der Sonne war dein Name. Siehe, heute sehe ich dich am Holz des Kreuzes hängen, der du den ganzen Erdkreis hältst. Wie konnten die Frevler sich an dich wagen, die doch dein Werk sind, o Töpfer?" }
    - { from: 1@33-, de: "Du hast alle Verwundeten an dich gezogen und ihre Wunden geheilt. O wahrer Arzt, wie einen Übeltäter hängten sie dich an ein Holz, das Volk voller Schuld, jene, die ihre bösen Stimmen erhoben und sagten, sie hätten keinen König außer dem Kaiser." }
    - { from: 2, de: "Als die neunte Stunde kam und unser Erlöser am Kreuz hing, öffnete der Erlöser seinen Mund und sprach in hebräischer Sprache: „Eloi, Eloi, lema sabachtani“, sodass alle um ihn her sich fürchteten. Das heißt: „Mein Gott, mein Gott, schau auf mich“, wie im Psalm geschrieben steht." }
    - { from: 3, de: "Als die Stunde nahte, die er allein kennt, sprach er: „Nun dürstet mich“, denn er wusste, was über ihn geschrieben ist. Da nahm einer einen Schwamm, füllte ihn mit Essig, steckte ihn auf ein Rohr und gab ihm zu trinken. Als er den Essig gekostet hatte, sprach er: „Es ist vollbracht“, nach dem Wort Davids im Psalm. Und nach dem Essig neigte er sein Haupt, rief mit lauter Stimme und gab den Geist auf." }
    - { from: 4@1-24, de: "Wer bringt den Gefangenen die frohe Botschaft von dem, der für sie den Tod gekostet hat? Wer eilt voraus ins Paradies und bereitet dem König den Weg? Freut euch heute, ihr Frommen, ihr Propheten, Patriarchen und Gerechten!" }
    - { from: 4@25-71, de: "Der erste Mensch, das Haupt, das in Trauer alt geworden war, ist heute erneuert durch den neuen Menschen, der den Tod getötet und seine Gewalt zunichtegemacht hat. Seinen bitteren Stachel hat Gott, das Wort, zerbrochen und ganz ausgerissen. Er ging in die Unterwelt mit der Seele, die er aus der Natur Adams angenommen und mit sich eins gemacht hatte, und führte die Seelen, die im Kerker waren, mit sich herauf, nach seinem großen Erbarmen." }
    - { from: 4@72-104, de: "Den letzten Feind, den Satan, band er mit Fesseln und Ketten. Als die bösen Türhüter und die Mächte der Finsternis ihn sahen, flohen sie und konnten nicht standhalten, denn sie erkannten seine Kraft und die Größe seiner Gewalt. Mit seiner Vollmacht zerbrach er die ehernen Tore und zermalmte die eisernen Riegel." }
    - { from: 4@105-, de: "Als aber die Gefangenen den Herrn Jesus sahen, den Erlöser ihrer Seelen, riefen sie: „Willkommen bist du, Retter deiner Diener!“ Dann ergriff er zuerst die Hand Adams, zog ihn herauf und seine Kinder mit ihm und führte sie ins Paradies, die Wohnung der Freude und der Ruhe." }

feasts/holy-week/friday/day-11/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/Eleventh/Exposition
  rows:
    - { speaker: priest, from: 1, de: "O armes, gefangenes Israel, dessen Schuld den Himmel bedeckt hat, sieh den Hauptmann, einen Mann aus fremdem Volk, wie er den Gekreuzigten bekannte! Und nicht er allein; auch die bei ihm waren, riefen alle: „Dieser ist der Sohn Gottes.“ Ebenso erkannte der Schächer, der mit ihm gekreuzigt war, seine Macht und bat um sein Erbarmen," }
    - { from: 2, de: "als er sah, wie der Vorhang des Tempels von oben bis unten entzweiriss, und wie die Sonne ihre Strahlen verbarg und sich mitten am Tag verfinsterte. Auch der Mond verhüllte sein Angesicht und wurde zu Blut um seines Schöpfers willen." }
    - { from: 3, de: "Die Kräfte der Himmel und die Menge der Sterne fielen an jenem Tag vom Himmel. Die Erde bebte, die Felsen spalteten sich, die Gräber öffneten sich, und die Toten standen auf, gingen sichtbar in die Stadt, und viele Menschen erkannten sie. Als jene das sahen, erkannten sie die Macht dessen, der ans Kreuz geschlagen war." }
    - { from: 4, de: "Israels Augen aber waren geblendet; es sah nicht und verstand nicht." }
    - { from: 5, de: "Und weil am Freitag die Leiber nicht am Holz bleiben durften, baten sie den Statthalter, ihnen die Beine zu brechen, damit sie stürben. So brachen sie den beiden Schächern die Beine." }
    - { from: 6@1-21, de: "Den Erlöser aber fanden sie schon gestorben. Da eilte einer der Soldaten herbei und stach ihm in die rechte Seite, und vor aller Augen flossen zugleich Wasser und Blut heraus." }
    - { from: 6@22-, de: "Der treue Zeuge hat dies gesehen, und sein Zeugnis ist wahr; er weiß auch, dass er die Wahrheit sagt, und darum schrieb er, wie er es sah. So erfüllte sich an ihm das Wort des Gesetzes, dass ihm kein Gebein zerbrochen wurde, und das andere Wort: Sie werden auf den schauen, den sie durchbohrt haben. Er wird sie richten vor ihren Augen." }
    - { from: 7, de: "Der Hauptmann ging staunend nach Hause und verherrlichte Gott für das, was den Verstand überwältigt und was Israel nicht begriff: Der Erlöser Jesus hat durch seine lebenspendenden Leiden die Welt mit ewiger Erlösung erlöst." }

feasts/holy-week/friday/day-12/exposition:
  title: { de: "Auslegung", ar: "الطرح", en: "Exposition" }
  source: 7tunes:Pascha/Friday/FridayDay/Twelfth/Exposition
  rows:
    - { speaker: priest, from: 1@1-43, de: "Am Abend jenes Tages, des Freitags des großen Festes vor dem Sabbat, der dem Geheimnis des Gebieters gehört, kam ein reicher Mann mit Namen Josef, ein Ratsherr, der das Gesetz kannte, und ein anderer Mann, Nikodemus genannt, selig und gottliebend. Josef sorgte wie schon seine Väter für die Leiber der Heiligen." }
    - { from: 1@44-67, de: "Er ging zu Pilatus und bat ihn um den Leib Gottes, des Wortes, des Einziggeborenen. Der fragte ihn: „Ist er gestorben?“ Und der Statthalter wunderte sich sehr. So befahl er dem Hauptmann, ihm den Leib Jesu zu geben." }
    - { from: 1@68-, de: "Da nahm der gute Ratsherr, der Gerechte, den Leib und sorgte für ihn. Er brachte feine, reine Leichentücher, wie es dem Sohn Gottes gebührt, und Nikodemus brachte kostbare Salben, etwa hundert Pfund. So hüllten sie ihn ein nach dem Brauch der Hebräer und legten die Salben auf den Gepriesenen." }
    - { from: 2, de: "Im Garten war ein neues Grab, rein und unberührt, in das noch niemand gelegt worden war. In dieses Grab legten sie den Leib des Einziggeborenen und setzten einen Stein davor. Dann ruhten sie nach dem Gebot, um des Sabbats willen." }
    - { from: 3, de: "Frauen standen dabei und sahen, was geschah: Maria Magdalena und die andere Maria. Sie merkten sich genau, wohin er gelegt wurde." }
