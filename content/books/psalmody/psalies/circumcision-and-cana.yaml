psalmody/psalies/circumcision-adam:
  title: { de: "Adam-Psali zur Beschneidung des Herrn", ar: "إبصالية آدام لعيد الختان", en: "Adam Psali for the Circumcision" }
  source: 7tunes:Theotokias/Psalis/CircumcisionAdamPsali
  rows:
    - { speaker: people, from: 1, de: "Bringt dem Herrn Herrlichkeit und Ehre, bringt dem Herrn Lieder des Sieges." }
    - { from: 2, de: "Sendet täglich zu ihm empor Lämmer, die nicht verstummen, neue Lieder und unblutige Opfer.", fix: { ar: { "وذبائح دموية": "وذبائح غير دموية" } } }
    - { from: 3, de: "Denn er hat uns geschaffen und nicht wir selbst; er hat uns gereinigt und uns die Wege des Himmels gelehrt.", fix: { ar: { "لن نكن": "لم نكن" } } }
    - { from: 4, de: "David spricht allezeit in Wahrheit: „Selig sind alle, die in deinem Haus wohnen." }
    - { from: 5, de: "Ich will hineingehen zum Altar Gottes und beständig Opfer darbringen.“" }
    - { from: 6, de: "Ja, wahrhaftig, es ist ein Wunder: Christus, der Menschenliebende, nahm die Beschneidung auf sich wie die Menschen." }
    - { from: 7, de: "Denn siehe, Lukas hat dies über den Messias gesagt und geschrieben:" }
    - { from: 8, de: "Als die Woche zu Ende war, gab man ihm den Namen Jesus nach dem Wort des Engels." }
    - { from: 9, de: "Als Josef und Salome und Maria, seine Mutter, jene vierzig Tage vollendet hatten," }
    - { from: 10, de: "gingen sie wieder zum Haus des Gebets, um für sich erlesene Gaben darzubringen." }
    - { from: 11, de: "Da fanden sie Simeon, den Priester, der dastand und seinen Priesterdienst tat." }
    - { from: 12, de: "Er zögerte nicht, sondern trat herzu und nahm ihn eilends auf seine Arme." }
    - { from: 13, de: "Er sprach: „Mein Herr, nun entlässt du deinen Knecht, denn du bist es, der mich bewahrt hat, damit ich dich sehe.“" }
    - { from: 14, de: "Plötzlich kam die Prophetin Hanna, die keusche Frau, und legte ihr Bekenntnis ab." }
    - { from: 15, de: "Und sie redete von ihm vor allen, und das ganze Volk erwartete ihn allezeit.", fix: { ar: { "ينتظرة": "ينتظره" } } }
    - { from: 16, de: "Unser Gebieter, der Menschenliebende, unser König Christus, nahm die Beschneidung auf sich, um das Gesetz zu erfüllen." }
    - { from: 17, de: "Freue dich und juble, o Geschlecht der Menschen, denn Immanuel hat unsere Sünden hinweggenommen." }
    - { from: 18, de: "Ja, wahrhaftig, er hat seine Menschwerdung bekräftigt und unsere Niedrigkeit ganz angenommen in seiner Beschneidung.", fix: { ar: { "توضعنا": "تواضعنا" } } }
    - { from: 19, de: "Dann lehrte er uns die Wege des Heils und erlöste uns nach seinem großen Erbarmen." }
    - { from: 20, de: "Er ist in Wahrheit der Sohn Gottes; die heilige Maria hat ihn geboren." }
    - { from: 21, de: "Ihn, den die verborgenen Ordnungen tragen, hat Simeon, der Priester, getragen." }
    - { from: 22, de: "Heilig bist du, o Christus, in deinem Heilsplan; unermesslich ist deine Kraft und deine Weisheit." }
    - { from: 23, de: "Heile die Krankheiten deines übrigen Volkes, und der Entschlafenen, o Herr, gedenke.", fix: { ar: { "والدين": "والذين" } } }
    - { from: 24, de: "Ebenso bitte ich dich, ich Sünder, dein Knecht: Vergib mir meine Sünden." }

psalmody/psalies/circumcision-watos:
  title: { de: "Watos-Psali zur Beschneidung des Herrn", ar: "إبصالية واطس لعيد الختان", en: "Watos Psali for the Circumcision" }
  source: 7tunes:Theotokias/Psalis/CircumcisionWatosPsali
  rows:
    - { speaker: people, from: 1, de: "Bringt dem Herrn, ihr gesegneten Kinder Gottes, bringt dem Herrn Widder und gemästete Kälber." }
    - { from: 2, de: "Sendet zu ihm empor die Ehre und die Herrlichkeit für seinen heiligen Namen. Dient dem Herrn in Zucht und betet an in seinen heiligen Vorhöfen." }
    - { from: 3, de: "Denn ihm bringt man Opfer dar. Geht hinein in seine heiligen Vorhöfe, bringt Böcke und Lämmer auf seinen Altar." }
    - { from: 4, de: "David, der wahre Sänger, spricht mit großer Wachsamkeit: „Ich freute mich über die, die mir sagten: Wir wollen zum Haus des Herrn gehen.“", fix: { ar: { "نذهب أدخل إلي": "نذهب" } } }
    - { from: 5, de: "Ich will hineingehen zum Altar Gottes mit schönen Lobgesängen und unblutigen Opfern." }
    - { from: 6, de: "Ja, wahrhaftig, der Gesetzgeber, der Adam geschaffen hat, trat unter das Gesetz, als Maria ihn gebar.", fix: { ar: { "النموس": "الناموس" } } }
    - { from: 7, de: "Als acht Tage nach seiner wunderbaren Geburt vollendet waren, erfüllte er das Gesetz und ging in das Haus der Beschneidung.", fix: { ar: { "النماوس": "الناموس" } } }
    - { from: 8, de: "Gott, der Eine und Einzige, wurde uns in allem gleich, allein die Sünde ausgenommen; er ist der Herr allen Trostes.", fix: { ar: { "الأله الواحيد": "الإله الواحد", "غزاء": "عزاء" } } }
    - { from: 9, de: "Jesus Christus wurde er genannt nach dem Wort des Engels, noch ehe er im Schoß der Jungfrau empfangen war." }
    - { from: 10, de: "Und bald danach, als ihre Tage nach dem Gesetz des Mose vollendet waren, wuschen und reinigten sie sich." }
    - { from: 11, de: "Dann gingen sie mit zerknirschtem Geist nach Jerusalem, um mit standhaftem Herzen zu tun, was geschrieben steht." }
    - { from: 12, de: "Danach nahm Simeon ihn auf seine Hände, öffnete seinen Mund und pries den Gott der Zeiten so:", fix: { ar: { "وهكذا فاه": "وهكذا فتح فاه" } } }
    - { from: 13, de: "„Meine Augen haben dein Heil gesehen. Nun, mein Gebieter, entlässt du deinen Knecht bald in Frieden nach dem Wort deines Mundes.“" }
    - { from: 14, de: "Plötzlich kam mit Jubel die Prophetin Hanna, die Tochter Phanuels, und legte ihr Bekenntnis ab.", fix: { ar: { "أنت": "أتت" } } }
    - { from: 15, de: "Dir sei Herrlichkeit und Ehre, o du in deinem Wesen Einfacher, Gott, der den alten Menschen mit seiner Rechten geschaffen hat." }
    - { from: 16, de: "Dein Name ist süß und gepriesen im Mund deiner Heiligen. Wir beten dich an mit deinem Vater und dem Heiligen Geist." }
    - { from: 17, de: "Seht, wie alle ihn loben und in Wahrheit für ihn zeugen: die Hirten und die Weisen und der Chor der Engel,", fix: { ar: { "الملئكة": "الملائكة" } } }
    - { from: 18, de: "Simeon und die Prophetin Hanna, die Stimme des Vaters, Johannes der Täufer und Zacharias, sein Vater." }
    - { from: 19, de: "Dann spricht David voll Freude und mit Vollmacht: „Dann wird man Kälber auf deinen Altar bringen.“" }
    - { from: 20, de: "Der Sohn Gottes, Immanuel, ist das wahre Opfer, Gabe und Brandopfer, im Tempel dargestellt," }
    - { from: 21, de: "er, der aus eigenem Willen am Holz des Kreuzes dargebracht wurde zur Reinigung der Welt." }
    - { from: 22, de: "Heilig bist du in Wahrheit, o du, der die Menschheit vollendet hat und der wahrer Gott ist in der Fülle seiner wunderbaren Gottheit." }
    - { from: 23, de: "Allen Seelen deines Volkes gib Ruhe und Erquickung im Schoß der Urväter Abraham, Isaak und Jakob.", fix: { ar: { "الآبء": "الآباء" } } }
    - { from: 24, de: "O Name voller Herrlichkeit, o Name voller Segen, rette mich vor dem Bösen und aus der Macht des Todes." }

psalmody/psalies/cana-adam:
  title: { de: "Adam-Psali zur Hochzeit zu Kana", ar: "إبصالية آدام لعيد عرس قانا الجليل", en: "Adam Psali for the Wedding at Cana" }
  source: 7tunes:Theotokias/Psalis/WeddingCanaAdamPsali
  rows:
    - { speaker: people, from: 1, de: "Auf dich habe ich gehofft, mein Herr Jesus, mein Gott. Verlass mich nicht, denn du bist Gott." }
    - { from: 2, de: "Löse von mir die Werke meiner Sünden; verwirf mich nicht, weil ich gesündigt habe." }
    - { from: 3, de: "Denn ich bin dein Knecht, hilf mir. Ich bitte dich, sei mir barmherzig.", fix: { ar: { "لآنى": "لأني", "أسالك": "أسألك" } } }
    - { from: 4, de: "Ich flehe dich an, Herr, Christus, mein wahrer König: Um deiner Güte willen erweise mir Erbarmen." }
    - { from: 5, de: "Um deiner Barmherzigkeit und deines heiligen Namens willen reinige mein Herz durch deinen Heiligen Geist." }
    - { from: 6, de: "Sechs Krüge Wasser hast du zu Kana in Galiläa durch deine Weisheit in Wein verwandelt.", fix: { ar: { "سته": "ستة" } } }
    - { from: 7, de: "Siebenmal an jedem Tag will ich dich anbeten, mein Gott. Gib uns deinen Frieden und dein Reich." }
    - { from: 8, de: "Siehe, die Heiligen loben dich, mein Herr, und sprechen: „Heilig bist du, Jesus Christus, unser Herr.“" }
    - { from: 9, de: "Dein ist die Kraft und die Macht und die Herrlichkeit von Ewigkeit her, im Himmel und auf der Erde, jetzt und in Ewigkeit.", fix: { ar: { "القوه والعزه": "القوة والعزة", "الآرض": "الأرض" } } }
    - { from: 10, de: "Jesus, König der Herrlichkeit, zu dem wir flehen: Du bist derselbe gestern und heute. Wer ist dir gleich?" }
    - { from: 11, de: "Mit Recht und in Wahrheit beten wir den Menschenliebenden an, den wahren Gott, der Mensch geworden ist.", fix: { ar: { "بالحقيقعه": "بالحقيقة" } } }
    - { from: 12, de: "Alle Völker loben den Namen Immanuels, denn du bist wahrlich der Gott Israels." }
    - { from: 13, de: "Wende dein Angesicht nicht ab von deinem Knecht; höre meine Bitte, denn ich flehe zu dir.", fix: { ar: { "وحهك": "وجهك" } } }
    - { from: 14, de: "Wer unter den Göttern ist dir gleich, o Herr? Denn du bist der Sohn Gottes, der Unumfassbare.", fix: { ar: { "الآله": "الآلهة" } } }
    - { from: 15, de: "Du kennst meine Gedanken und mein Inneres. Gedenke meiner in deinem Erbarmen und komm mir entgegen mit deinem Heil.", fix: { ar: { "فذكرنى": "فاذكرني" } } }
    - { from: 16, de: "Das Geheimnis Gottes, des Wortes, ist uns aus der Jungfrau offenbar geworden.", fix: { ar: { "الكلمه": "الكلمة" } } }
    - { from: 17, de: "Der Eine aus der Heiligen Dreifaltigkeit hat Fleisch angenommen aus dem Schoß der Heiligen.", fix: { ar: { "القديسه": "القديسة" } } }
    - { from: 18, de: "Unser Mund ist voll Freude, denn das Heil ist zu uns gekommen; unsere bittere Knechtschaft hat er von uns genommen.", fix: { ar: { "المره": "المرة" } } }
    - { from: 19, de: "Höre und bewahre uns, o Guter; sei mit uns, denn du bist unser Helfer.", fix: { ar: { "واحفظانا": "واحفظنا" } } }
    - { from: 20, de: "Wir beten dich an, o Barmherziger, dessen Name süß ist, mit demütigem Herzen und gebeugtem Knie.", fix: { ar: { "وركبه جاثيه": "وركبة جاثية" } } }
    - { from: 21, de: "Sohn Gottes, Herr, erbarme dich des Sünders, meiner, des Geringsten; denn das Maß meiner Sünden ist voll." }
    - { from: 22, de: "O Gott, du Menschenliebender und Langmütiger, der um seiner Barmherzigkeit willen Mensch geworden ist:", fix: { ar: { "ألآن": "الأناة" } } }
    - { from: 23, de: "Vergib mir, mein Gott, meine alten Sünden um der Bitten der Gottesgebärerin willen, der Jungfrau Maria.", fix: { ar: { "والده": "والدة" } } }
    - { from: 24, de: "Alle Seelen loben Gott, den Schöpfer, und senden den Lobgesang zu dem, dem die Ehre gehört.", fix: { ar: { "ذو الكرامه": "لذي الكرامة" } } }
    - { from: 25, de: "Hab Geduld mit mir, höre meine Gebete; o Herr, bewahre mich vor der Schlinge, die gelegt ist." }

psalmody/psalies/cana-watos:
  title: { de: "Watos-Psali zur Hochzeit zu Kana", ar: "إبصالية واطس لعيد عرس قانا الجليل", en: "Watos Psali for the Wedding at Cana" }
  source: 7tunes:Theotokias/Psalis/WeddingCanaWatosPsali
  rows:
    - { speaker: people, from: 1, de: "Ich rief mit meiner Stimme zu dir empor, von ganzem Herzen habe ich dich gesucht. Gib deinem Knecht Stärke, rette den Sohn deiner Magd." }
    - { from: 2, de: "Alle Menschen schauen auf dich, o Menschenliebender, und auch die Tiere, denn du bist es, der ihnen ihre Nahrung gibt." }
    - { from: 3, de: "Denn du bist unsere Hoffnung am Tag des Gerichts, unser Helfer in den Nöten, die uns schwer getroffen haben," }
    - { from: 4, de: "Gebieter Jesus Christus, wahrhaft wesensgleich mit deinem guten Vater und dem Geist, dem Tröster." }
    - { from: 5, de: "Die Himmel verkünden seine Wunder und seine Macht. Lobt den Herrn mit einem neuen Lied, lobe den Herrn, du ganze Erde." }
    - { from: 6, de: "Sechs Krüge Wasser hast du durch deine große Herrlichkeit zu Kana in Galiläa in erlesenen Wein verwandelt." }
    - { from: 7, de: "Denn zahlreich sind die Machttaten, die du in deiner Kraft getan hast; denn du hast das Seufzen derer gehört, die in Fesseln liegen." }
    - { from: 8, de: "Jesaja und Elija, Mose und Jeremia nannten dich Messias, das heißt übersetzt: Christus." }
    - { from: 9, de: "Versammelt euch alle, ihr Völker, ihr orthodoxen Kinder, dass wir Jesus Christus loben, der in Wahrheit der Sohn Gottes ist." }
    - { from: 10, de: "Von Ewigkeit zu Ewigkeit bist du der König der Ewigkeiten. Sei mit uns in Ewigkeit; dir gebührt die Herrlichkeit." }
    - { from: 11, de: "Nach deinem Erbarmen, o Herr, erbarme dich meiner, lehre mich in deiner Erkenntnis. Erbarme dich meiner, o Gott, erbarme dich meiner, denn meine Seele vertraut auf dich." }
    - { from: 12, de: "Alle Völker erzählen von deiner großen Demut; süßer als Honig und Wabe sind deine Gebote." }
    - { from: 13, de: "Mein Herz freue sich vor deinem Namen, o Barmherziger; denn du bist ein mitleidsvoller Gott, groß ist dein Erbarmen, o Gerechter." }
    - { from: 14, de: "Alle Völker, die du geschaffen hast, werden anbeten vor deiner Herrlichkeit. Mein Herr Jesus, tröste sie, denn du bist unser Helfer." }
    - { from: 15, de: "Gepriesen bist du, o Jesus Christus, mit deinem guten Vater und dem Geist, dem Tröster, der dir wesensgleich ist." }
    - { from: 16, de: "Und dir gebühren die Vollmacht und viele Lobpreisungen. Lasst uns sprechen: Amen, Halleluja, denn die Ehre gebührt unserem Gott." }
    - { from: 17, de: "Deinem Volk und deiner Kirche schenke Heil; segne dein Erbe und weide sie bis zur Vollendung." }
    - { from: 18, de: "Behüte uns alle, unser Gebieter, vor allen bösen, verborgenen Gedanken; denn du bist unser Lamm, das Wort, der Sohn des Vaters.", fix: { ar: { "سيدنا ,": "سيدنا،", "الخفية ,": "الخفية،", "حملنا ,": "حملنا،", "الأب": "الآب." } } }
    - { from: 19, de: "Erhöre uns, bewahre uns, segne uns, sei uns barmherzig; beschirme uns unter dem Schutz deiner Flügel.", fix: { ar: { "واحفزنا": "واحفظنا" } } }
    - { from: 20, de: "Wir flehen deine Milde an, o einziggeborener Sohn, denn wir sind schwach. Schenke uns Leben um deines Erbarmens willen." }
    - { from: 21, de: "Sohn Gottes, Jesus Christus, erweise Erbarmen deinem Volk und meiner Niedrigkeit, denn ich bin arm und schwach." }
    - { from: 22, de: "O Gott, rette uns durch deinen Namen, erhöre uns und erbarme dich unser; tröste uns nach deinem Willen und gedenke der Entschlafenen." }
    - { from: 23, de: "Vergib mir, denn ich bin ein Sünder; lehre mich deine Wege. Höre, o Gott, auf meine Tränen und heile die Kranken." }
    - { from: 24, de: "Erlöser des Erdkreises, Jesus, König des Friedens: Tag für Tag will ich dich preisen, ich will deinen heiligen Namen preisen." }
    - { from: 25, de: "O König der Könige, o großer Hirte, o Name voller Herrlichkeit, bewahre die Könige (die Regierenden) der Erde." }
