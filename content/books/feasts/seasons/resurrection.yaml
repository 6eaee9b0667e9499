feasts/resurrection:
  title: { de: "Auferstehung und Heilige Fünfzig Tage", ar: "القيامة والخماسين المقدسة", en: "Resurrection and the Holy Fifty" }
  folder:
    - feasts/resurrection/readings
    - feasts/resurrection/praises
    - feasts/resurrection/incense
    - feasts/resurrection/liturgy

feasts/resurrection/readings:
  title: { de: "Auferstehung: Lesungen", ar: "عيد القيامة: القراءات", en: "Resurrection: Readings" }
  rows:
    - { link: katameros/holy-fifty, key: holy-fifty }
    - { link: katameros/holy-fifty/after-easter-0, key: after-easter-0 }
    - { link: katameros/holy-fifty/after-easter-1, key: after-easter-1 }
    - { link: katameros/holy-fifty/after-easter-7, key: after-easter-7 }
    - { link: katameros/holy-fifty/after-easter-14, key: after-easter-14 }
    - { link: katameros/holy-fifty/after-easter-21, key: after-easter-21 }
    - { link: katameros/holy-fifty/after-easter-28, key: after-easter-28 }
    - { link: katameros/holy-fifty/after-easter-35, key: after-easter-35 }

feasts/resurrection/praises:
  title: { de: "Auferstehung: Psali und Doxologien", ar: "عيد القيامة: الإبصاليات والذكصولوجيات", en: "Resurrection: Psalies and doxologies" }
  day: 0
  rows:
    - include: psalmody/psalies/resurrection-watos
    - include: psalmody/psalies/resurrection-adam
    - include: psalmody/doxologies/resurrection
    - include: psalmody/doxologies/resurrection-2
    - include: psalmody/doxologies/michael-resurrection
    - include: psalmody/doxologies/thomas-sunday
    - include: psalmody/doxologies/resurrection-madih

feasts/resurrection/incense:
  title: { de: "Auferstehung: Weihrauchgebet", ar: "عيد القيامة: رفع البخور", en: "Resurrection: Incense" }
  day: 0
  rows:
    - { include: feasts/responses/cymbals/resurrection, key: cymbals-resurrection }
    - { include: feasts/responses/psalm/resurrection, key: psalm-resurrection }
    - { include: feasts/responses/gospel/resurrection, key: gospel-resurrection }

feasts/resurrection/liturgy:
  title: { de: "Auferstehung: Liturgie", ar: "عيد القيامة: القداس", en: "Resurrection: Liturgy" }
  day: 0
  rows:
    - include: feasts/resurrection/liturgy/hiten-st-michael
    - include: feasts/resurrection/liturgy/hiten-joseph-and-nicodemus
    - include: feasts/resurrection/liturgy/acts-response
    - include: feasts/resurrection/liturgy/kata-ni-khoros-el-hegab
    - include: feasts/resurrection/liturgy/heavenly-orders
    - include: feasts/resurrection/liturgy/enactment
    - include: feasts/resurrection/liturgy/khristos-anesti
    - include: feasts/resurrection/liturgy/ton-sinanarkhon
    - include: feasts/resurrection/liturgy/tou-lithou
    - include: feasts/resurrection/liturgy/tin-anastasin
    - include: feasts/resurrection/liturgy/pikhristos-aftonf
    - include: feasts/resurrection/liturgy/paralex
    - include: feasts/resurrection/liturgy/agios
    - { include: feasts/responses/psalm/resurrection, key: psalm-resurrection }
    - include: feasts/resurrection/liturgy/gospel-response
    - include: feasts/resurrection/liturgy/aspasmos-adam
    - include: feasts/resurrection/liturgy/aspasmos-adam-2
    - include: feasts/resurrection/liturgy/aspasmos-adam-3
    - include: feasts/resurrection/liturgy/aspasmos-watos
    - { include: euchologion/fractions/resurrection, key: fractions-resurrection }
    - include: euchologion/fractions/resurrection-to-the-son
    - include: feasts/resurrection/liturgy/refrain
    - include: feasts/resurrection/liturgy/kata-ni-khoros

feasts/resurrection/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Auferstehung", ar: "مرد الإبركسيس: عيد القيامة", en: "Acts response: Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseResurrection"
  rows:
    - { speaker: people, from: 1, de: "Gegrüßt sei seine Auferstehung: Er ist von den Toten auferstanden, um uns von unseren Sünden zu erlösen." }

feasts/resurrection/liturgy/agios:
  title: { de: "Agios: Auferstehung", ar: "آجيوس: عيد القيامة", en: "Agios: Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/AgiosResurrection"
  rows:
    - { speaker: people, from: 1, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden ist, erbarme dich unser." }
    - { from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden ist, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von den Toten auferstanden ist, erbarme dich unser." }
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/resurrection/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Auferstehung", ar: "مرد إنجيل القداس: عيد القيامة", en: "Gospel response of the Liturgy: Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/ResurrectionLiturgy"
  rows:
    - { speaker: people, from: 1, de: "Dann legte man ihn ins Grab, nach den Worten der Propheten. Am dritten Tag ist Christus von den Toten auferstanden." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden.", fix: { ar: { " , ": "، ", ",،": "،" } } }
    - include: euchologion/incense/to-him-is-due

feasts/resurrection/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Auferstehung", ar: "الأسبسمس الآدام: عيد القيامة", en: "Aspasmos Adam: Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Ressurection"
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden. Er ist der Erstling der Entschlafenen." }
    - { from: 2, de: "Darum verherrlichen wir ihn, rufen und sprechen: „Gepriesen bist du, o mein Herr Jesus, denn du bist auferstanden und hast uns erlöst.“" }
    - include: common/aspasmos-adam/ending

feasts/resurrection/liturgy/aspasmos-adam-2:
  title: { de: "Aspasmos Adam: Er ist am dritten Tag auferstanden", ar: "الأسبسمس الآدام: قام في اليوم الثالث", en: "Aspasmos Adam: He rose on the third day" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Ressurection2"
  rows:
    - { speaker: people, from: 1, de: "Lasst uns mit den Engeln lobsingen, rufen und sprechen: „Er ist am dritten Tag von den Toten auferstanden.“" }
    - { from: 2, de: "Singt mit Einsicht dem, der gekommen ist und uns erlöst hat und für unser Heil gestorben ist. Christus ist von den Toten auferstanden." }
    - { from: 3, de: "König David, der Sänger, hat im Psalter vom Schöpfer der Zeiten gesprochen. Christus ist von den Toten auferstanden." }
    - { from: 4, de: "Sie rufen und sprechen: „Heilig und heilig, heilig bist du, Herr der Zeiten. Christus ist von den Toten auferstanden.“" }
    - include: common/aspasmos-adam/ending

feasts/resurrection/liturgy/aspasmos-adam-3:
  title: { de: "Aspasmos Adam: Der König der Zeiten ist auferstanden", ar: "الأسبسمس الآدام: ملك الدهور قام", en: "Aspasmos Adam: The King of the ages has risen" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Ressurection3"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus, der König der Zeiten, ist am dritten Tag von den Toten auferstanden." }
    - { from: 2, de: "Singt unserem Gott, singt unserem König, singt unserem Erlöser: Er ist von den Toten auferstanden." }
    - { from: 3, de: "Werde licht, werde licht, o Jungfrau Maria. Werdet licht, werdet licht, ihr gerechten Apostel." }
    - { from: 4, de: "Sie rufen und sprechen: „Heilig und heilig, heilig bist du, Herr der Zeiten. Christus ist von den Toten auferstanden.“" }
    - include: common/aspasmos-adam/ending

feasts/resurrection/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Auferstehung", ar: "الأسبسمس الواطس: عيد القيامة", en: "Aspasmos Watos: Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Ressurection"
  rows:
    - { speaker: people, from: 1, de: "Dann legte man ihn ins Grab, nach den Worten der Propheten. Am dritten Tag ist Christus von den Toten auferstanden." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden. Erlöse uns und erbarme dich unser." }

feasts/resurrection/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Auferstehung", ar: "مرد التوزيع: عيد القيامة", en: "Refrain of Psalm 150: Resurrection" }
  source: "7tunes:Liturgy/Distribution/Responses/Resurrection"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der König der Herrlichkeit, ist von den Toten auferstanden." }

feasts/resurrection/liturgy/paralex:
  title: { de: "Paralex: Auferstehung", ar: "البرلكس: عيد القيامة", en: "Paralex: Resurrection" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/Parlex"
  rows:
    - { speaker: people, copFrom: 1, de: "Mein Herr Jesus Christus, der du am dritten Tag von den Toten auferstanden bist, richte uns auf durch deine Macht.", ar: "يا ربي يسوع المسيح، الذي قام من بين الأموات في اليوم الثالث، أقمنا بقوتك.", fix: { cop: { "Ⲓⲏⲥⲟⲥ": "Ⲓⲏⲥⲟⲩⲥ", "ⲩⲏⲉⲧⲁϥⲧⲱⲛϥ": "ⲫⲏⲉⲧⲁϥⲧⲱⲛϥ" } } }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: „Heilig und heilig, heilig bist du, mein Herr der Zeiten. Christus ist von den Toten auferstanden.“" }

feasts/resurrection/liturgy/kata-ni-khoros-el-hegab:
  title: { de: "Alle Chöre, die ich höre", ar: "كاطا ني خوروس الحجاب", en: "All the choirs that I hear", cop: "Ⲕⲁⲧⲁ ⲛⲓⲭⲟⲣⲟⲥ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/KataNiKhorosElHegab"
  rows:
    - { speaker: people, from: 1, de: "Alle Chöre, die ich höre:" }
    - { from: 2, de: "O was sind das für Klänge (dreimal), die an meine Ohren dringen!" }
    - { from: 3, de: "Christus ist von den Toten auferstanden, in der Frühe des ersten Tages der Woche." }
    - { from: 4, de: "Ihr Soldaten, lügt nicht über die Auferstehung unseres Erlösers am Tag des Herrn." }

feasts/resurrection/liturgy/heavenly-orders:
  title: { de: "All ihr himmlischen Scharen", ar: "يا كل الصفوف السمائيين", en: "All you heavenly orders" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/AllYouHeavenlyOrders"
  rows:
    - { speaker: people, from: 1, de: "All ihr himmlischen Scharen, singt unserem Gott in den Weisen des Lobes, und frohlockt heute mit uns voll Freude über die Auferstehung Christi, des Herrn." }
    - { from: 2, de: "Heute sind die Weissagungen vollendet und die Worte der ersten Väter erfüllt, da der Herr von den Toten auferstanden ist, der Erstling der Entschlafenen." }
    - { from: 3, de: "Der Herr ist aufgestanden wie ein Schlafender und wie einer, der vom Wein trunken war. Er schenkte uns die bleibende Wonne und befreite uns aus der bitteren Knechtschaft." }
    - { from: 4, de: "Er nahm die Unterwelt gefangen, zerschlug ihre ehernen Tore, zerbrach ihre eisernen Riegel und wandelte uns die Strafe in Heil." }
    - { from: 5, de: "Wir loben ihn und erheben ihn über alles, wir bekennen die Herrlichkeit seiner Auferstehung und danken ihm für seine große Gnade, denn sein Erbarmen währt ewig." }

feasts/resurrection/liturgy/enactment:
  title: { de: "Die Darstellung der Auferstehung", ar: "تمثيلية القيامة", en: "The enactment of the Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/ResurrectionEnactment"
  rows:
    - { rubric: { de: "Das Heiligtum wird geschlossen, und die Lichter werden gelöscht. Der Priester steht innen, die Diakone außen. Gruß und Antwort werden je dreimal gesprochen.", en: "The sanctuary is closed and the lights are put out. The priest stands inside, the deacons outside. Each greeting and answer is said three times.", ar: "يُغلق الهيكل وتُطفأ الأنوار، ويقف الكاهن داخله والشمامسة خارجه، وتُقال التحية وجوابها ثلاث مرات." } }
    - { speaker: deacon, from: 1, de: "Christus ist auferstanden." }
    - { speaker: priest, from: 2, de: "Er ist wahrhaft auferstanden." }
    - { speaker: deacon, from: 3, de: "Christus ist auferstanden." }
    - { speaker: priest, from: 4, de: "Er ist wahrhaft auferstanden." }
    - { speaker: deacon, from: 5, de: "Öffnet eure Tore, ihr Könige, und hebt euch, ihr ewigen Pforten." }
    - { from: 6, de: "Öffnet eure Tore, ihr Könige, und hebt euch, ihr ewigen Pforten." }
    - { from: 7, de: "Öffnet eure Tore, ihr Könige, und hebt euch, ihr ewigen Pforten, dass der König der Herrlichkeit einziehe." }
    - { speaker: priest, from: 8, de: "Wer ist der König der Herrlichkeit?" }
    - { speaker: deacon, from: 9, de: "Der Herr, der Erhabene, der Starke, der Gewaltige, der Sieger in den Kämpfen: Er ist der König der Herrlichkeit." }
    - { rubric: { de: "Das Heiligtum wird geöffnet, und alle Lichter werden angezündet.", en: "The sanctuary is opened and all the lights are lit.", ar: "يُفتح الهيكل وتُضاء الأنوار كلها." } }

feasts/resurrection/liturgy/khristos-anesti:
  title: { de: "Christus ist auferstanden (griechisch)", ar: "خريستوس آنستي", en: "Christ is risen (Greek)", cop: "Ⲭⲣⲓⲥⲧⲟⲥ ⲁ̀ⲛⲉⲥⲧⲏ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/KhristosAnesty"
  rows:
    - { speaker: people, from: 1, de: "Christus ist von den Toten auferstanden. Durch den Tod hat er den Tod niedergetreten und denen in den Gräbern das Leben geschenkt." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen." }

feasts/resurrection/liturgy/ton-sinanarkhon:
  title: { de: "Das Wort, ohne Anfang", ar: "طون سينا نارخون", en: "The Word without beginning", cop: "Ⲧⲟⲛ ⲥⲩⲛⲁⲛⲁⲣⲭⲟⲛ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/TonSina"
  rows:
    - { speaker: people, from: 1, de: "Das Wort, das mit dem Vater und dem Geist ohne Anfang ist und zu unserem Heil aus der Jungfrau geboren wurde, lasst uns Gläubige loben und anbeten. Denn es hat ihm gefallen, im Fleisch auf das Kreuz zu steigen, den Tod zu erdulden und die Toten zu erwecken durch seine herrliche Auferstehung.", fix: { ar: { ", ": "، " } } }

feasts/resurrection/liturgy/tou-lithou:
  title: { de: "Als der Stein versiegelt war", ar: "طو ليثو (لما خُتم الحجر)", en: "When the stone was sealed", cop: "Ⲧⲟⲩ ⲗⲓⲑⲟⲩ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/Tolithos"
  rows:
    - { speaker: people, copFrom: "1@1-22", arFrom: "1@1-20", de: "Als der Stein von den Juden versiegelt war und die Soldaten deinen makellosen Leib bewachten, bist du am dritten Tag auferstanden, o Erlöser, und hast der Welt das Leben geschenkt." }
    - { copFrom: "1@23-", arFrom: "1@21-", de: "Darum riefen dir die Mächte der Himmel zu, o Lebenspender: „Ehre sei deiner Auferstehung, o Christus, Ehre deinem Reich, Ehre deinem Heilsplan, du einzig Menschenliebender.“" }

feasts/resurrection/liturgy/tin-anastasin:
  title: { de: "Deine Auferstehung, Christus", ar: "تين آناستاسين", en: "Your Resurrection, O Christ", cop: "Ⲧⲏⲛ ⲁ̀ⲛⲁⲥⲧⲁⲥⲓⲛ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/TinAnastasin"
  rows:
    - { speaker: people, from: 1, de: "Deine Auferstehung, Christus, o Erlöser, loben die Engel in den Himmeln. Mache auch uns auf Erden würdig, dich mit reinem Herzen zu verherrlichen.", fix: { ar: { "اٍ": "إ" } } }

feasts/resurrection/liturgy/pikhristos-aftonf:
  title: { de: "Christus ist auferstanden (koptisch)", ar: "بخرستوس أفطونف", en: "Christ is risen (Coptic)", cop: "Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ ⲁϥⲧⲱⲛϥ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Resurrection/PikhristosAftonf"
  rows:
    - { speaker: people, from: 1, de: "Christus ist von den Toten auferstanden. Der gestorben war, hat den Tod niedergetreten und denen, die in den Gräbern lagen, das ewige Leben geschenkt." }

feasts/resurrection/liturgy/kata-ni-khoros:
  title: { de: "Alle Chöre und Ordnungen", ar: "كاطا ني خوروس التوزيع", en: "All the choirs and ranks", cop: "Ⲕⲁⲧⲁ ⲛⲓⲭⲟⲣⲟⲥ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/KataNiKhoros"
  rows:
    - { speaker: people, from: 1, de: "Alle Chöre und Ordnungen der Himmlischen und der Irdischen, Engel und Menschen zugleich, singen voll Jubel:" }
    - { from: 2, de: "Denn unser Herr Jesus Christus, das wahre Lamm (zweimal), ist auferstanden (dreimal) von den Toten." }

feasts/resurrection/liturgy/hiten-st-michael:
  title: { de: "Hiten: Michael, der die Auferstehung verkündet", ar: "الهيتنية: ميخائيل مبوّق القيامة", en: "Hiten: Michael, trumpeter of the Resurrection" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/ArchangelMichaelResurrection"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des Posaunenbläsers der Auferstehung, Michael, des Fürsten der Himmlischen, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/resurrection/liturgy/hiten-joseph-and-nicodemus:
  title: { de: "Hiten: Josef, Nikodemus und Maria Magdalena", ar: "الهيتنية: يوسف ونيقوديموس ومريم المجدلية", en: "Hiten: Joseph, Nicodemus and Mary Magdalene" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/MaryMagdeleneResurrection"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der gerechten und vollkommenen Männer Josef und Nikodemus und der heiligen Maria Magdalena, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲛⲓⲑ̀ⲙⲏ ": "ⲛⲓⲑ̀ⲙⲏⲓ " } } }
