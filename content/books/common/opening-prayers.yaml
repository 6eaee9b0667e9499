# The prayers with which every service begins. Where a row has its own `cop` and `ar`, they are
# model-written from memory, and are shown only in a build without the source.
common/sign-of-the-cross:
  rows:
    - { de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", cop: "Ϧⲉⲛ ⲫ̀ⲣⲁⲛ ⲙ̀Ⲫ̀ⲓⲱⲧ ⲛⲉⲙ Ⲡ̀ϣⲏⲣⲓ ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ: ⲟⲩⲛⲟⲩϯ ⲛ̀ⲟⲩⲱⲧ. Ⲁ̀ⲙⲏⲛ.", ar: "باسم الآب والابن والروح القدس، الإله الواحد. آمين." }

common/have-mercy:
  title: { de: "Erbarme dich unser", ar: "ارحمنا يا الله", en: "Have mercy on us", cop: "Ⲉ̀ⲗⲉⲏⲥⲟⲛ ⲏ̀ⲙⲁⲥ" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/01-have-mercy-on-us
  rows:
    - { speaker: priest, from: 1-2, de: "Erbarme dich unser, o Gott, Vater, Allherrscher. Allheilige Dreifaltigkeit, erbarme dich unser." }
    - { from: 3-4, de: "Herr, Gott der Mächte, sei mit uns, denn in unseren Nöten und Bedrängnissen haben wir keinen Helfer außer dir." }

common/doxology:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/10-the-trisagion
  rows:
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen.", cop: "Ⲇⲟⲝⲁ Ⲡⲁⲧⲣⲓ ⲕⲉ Ⲩⲓⲱ ⲕⲉ Ⲁ̀ⲅⲓⲱ Ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ: ⲕⲉ ⲛⲩⲛ ⲕⲉ ⲁ̀ⲓ̀ ⲕⲉ ⲓⲥ ⲧⲟⲩⲥ ⲉ̀ⲱ̀ⲛⲁⲥ ⲧⲱⲛ ⲉ̀ⲱ̀ⲛⲱⲛ. Ⲁ̀ⲙⲏⲛ.", ar: "المجد للآب والابن والروح القدس، الآن وكل أوان وإلى دهر الدهور. آمين." }

common/make-us-worthy:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/02-our-father
  rows:
    - { from: 1, de: "Mach uns würdig, voll Dank zu sprechen:", cop: "Ⲁ̀ⲣⲓⲧⲉⲛ ⲛ̀ⲉⲙⲡ̀ϣⲁ ⲛ̀ϫⲟⲥ ϧⲉⲛ ⲟⲩϣⲉⲡϩ̀ⲙⲟⲧ:", ar: "اجعلنا مستحقين أن نقول بشكر:" }

common/lords-prayer:
  title: { de: "Vaterunser", ar: "الصلاة الربانية", en: "The Lord's Prayer", cop: "Ϫⲉ Ⲡⲉⲛⲓⲱⲧ" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/02-our-father
  rows:
    - { speaker: people, from: 2-3, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name.", cop: "Ϫⲉ Ⲡⲉⲛⲓⲱⲧ ⲉⲧϧⲉⲛ ⲛⲓⲫⲏⲟⲩⲓ̀: ⲙⲁⲣⲉϥⲧⲟⲩⲃⲟ ⲛ̀ϫⲉ ⲡⲉⲕⲣⲁⲛ.", ar: "أبانا الذي في السموات، ليتقدس اسمك." }
    - { from: 4-6, de: "Dein Reich komme. Dein Wille geschehe, wie im Himmel, so auch auf Erden.", cop: "Ⲙⲁⲣⲉⲥⲓ̀ ⲛ̀ϫⲉ ⲧⲉⲕⲙⲉⲧⲟⲩⲣⲟ: ⲡⲉⲧⲉϩⲛⲁⲕ ⲙⲁⲣⲉϥϣⲱⲡⲓ: ⲙ̀ⲫ̀ⲣⲏϯ ϧⲉⲛ ⲧ̀ⲫⲉ ⲛⲉⲙ ϩⲓϫⲉⲛ ⲡⲓⲕⲁϩⲓ.", ar: "ليأت ملكوتك. لتكن مشيئتك، كما في السماء كذلك على الأرض." }
    - { from: 7, de: "Unser tägliches Brot gib uns heute.", cop: "Ⲡⲉⲛⲱⲓⲕ ⲛ̀ⲧⲉ ⲣⲁⲥϯ ⲙⲏⲓϥ ⲛⲁⲛ ⲙ̀ⲫⲟⲟⲩ.", ar: "خبزنا كفافنا أعطنا اليوم.", note: "The Coptic has bread for tomorrow; the German follows the Arabic and common use." }
    - { from: 8-9, de: "Und vergib uns unsere Schuld, wie auch wir denen vergeben, die an uns schuldig sind.", cop: "Ⲟⲩⲟϩ ⲭⲁ ⲛⲏⲉⲧⲉ̀ⲣⲟⲛ ⲛⲁⲛ ⲉ̀ⲃⲟⲗ: ⲙ̀ⲫ̀ⲣⲏϯ ϩⲱⲛ ⲛ̀ⲧⲉⲛⲭⲱ ⲉ̀ⲃⲟⲗ ⲛ̀ⲛⲏⲉ̀ⲧⲉ ⲟⲩⲟⲛ ⲛ̀ⲧⲁⲛ ⲉ̀ⲣⲱⲟⲩ.", ar: "واغفر لنا ذنوبنا، كما نغفر نحن أيضًا للمذنبين إلينا." }
    - { from: 10-11, de: "Und führe uns nicht in Versuchung, sondern errette uns von dem Bösen.", cop: "Ⲟⲩⲟϩ ⲙ̀ⲡⲉⲣⲉⲛⲧⲉⲛ ⲉ̀ϧⲟⲩⲛ ⲉ̀ⲡⲓⲣⲁⲥⲙⲟⲥ: ⲁⲗⲗⲁ ⲛⲁϩⲙⲉⲛ ⲉ̀ⲃⲟⲗ ϩⲁ ⲡⲓⲡⲉⲧϩⲱⲟⲩ.", ar: "ولا تدخلنا في تجربة، لكن نجنا من الشرير." }
    - { from: 12-14, de: "In Christus Jesus, unserem Herrn. Denn dein ist das Reich und die Kraft und die Herrlichkeit in Ewigkeit. Amen.", cop: "Ϧⲉⲛ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ Ⲓⲏⲥⲟⲩⲥ ⲡⲉⲛϬⲟⲓⲥ: ϫⲉ ⲑⲱⲕ ⲧⲉ ϯⲙⲉⲧⲟⲩⲣⲟ ⲛⲉⲙ ϯϫⲟⲙ ⲛⲉⲙ ⲡⲓⲱ̀ⲟⲩ ϣⲁ ⲉ̀ⲛⲉϩ. Ⲁ̀ⲙⲏⲛ.", ar: "بالمسيح يسوع ربنا، لأن لك الملك والقوة والمجد إلى الأبد. آمين." }

common/in-christ-jesus:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/02-our-father
  rows:
    - { speaker: people, from: 15, de: "In Christus Jesus, unserem Herrn.", cop: "Ϧⲉⲛ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ Ⲓⲏⲥⲟⲩⲥ ⲡⲉⲛϬⲟⲓⲥ.", ar: "بالمسيح يسوع ربنا." }

common/greeting-of-peace:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/03-eshleel
  rows:
    - { speaker: priest, from: 1, de: "Betet.", cop: "Ϣ̀ⲗⲏⲗ.", ar: "صلِّ." }
    - { speaker: deacon, from: 2, de: "Erhebt euch zum Gebet.", cop: "Ⲉ̀ⲡⲓ ⲡ̀ⲣⲟⲥⲉⲩⲭⲏ ⲥ̀ⲧⲁⲑⲏⲧⲉ.", ar: "للصلاة قفوا." }
    - { speaker: priest, from: 3, de: "Friede sei mit allen.", cop: "Ⲓⲣⲏⲛⲏ ⲡⲁⲥⲓ.", ar: "السلام للكل." }
    - { speaker: people, from: 4, de: "Und mit deinem Geist.", cop: "Ⲕⲉ ⲧⲱ ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ ⲥⲟⲩ.", ar: "ولروحك أيضًا." }

common/thanksgiving:
  title: { de: "Danksagung", ar: "صلاة الشكر", en: "The Thanksgiving", cop: "Ⲙⲁⲣⲉⲛϣⲉⲡϩ̀ⲙⲟⲧ" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/04-thanksgiving-prayer
  sources: { io: "copticio:incense/thanksgiving", t: "7tunes:RaisingOfIncense/ThanksgivingPrayer" }
  skip: { duplicate: ["io:1-17,19-22,25", "t:1-3,5-16,29-33,35,37,40,43-46"] }
  rows:
    - { speaker: priest, from: 1-2, de: "Lasst uns dem Wohltäter und Erbarmer danken, Gott, dem Vater unseres Herrn, Gottes und Erlösers Jesus Christus.", cop: "Ⲙⲁⲣⲉⲛϣⲉⲡϩ̀ⲙⲟⲧ ⲛ̀ⲧⲟⲧϥ ⲙ̀ⲡⲓⲣⲉϥⲉⲣⲡⲉⲑⲛⲁⲛⲉϥ ⲟⲩⲟϩ ⲛ̀ⲛⲁⲏⲧ: Ⲫ̀ⲛⲟⲩϯ Ⲫ̀ⲓⲱⲧ ⲙ̀ⲡⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ.", ar: "فلنشكر صانع الخيرات الرحوم، الله أبا ربنا وإلهنا ومخلصنا يسوع المسيح." }
    - { from: 3-8, de: "Denn er hat uns beschirmt, uns geholfen, uns bewahrt, uns bei sich aufgenommen, uns verschont, uns gestützt und uns bis zu dieser Stunde geführt.", cop: "Ϫⲉ ⲁϥⲉⲣⲥ̀ⲕⲉⲡⲁⲍⲓⲛ ⲉ̀ϫⲱⲛ: ⲁϥⲉⲣⲃⲟⲏ̀ⲑⲓⲛ ⲉ̀ⲣⲟⲛ: ⲁϥⲁ̀ⲣⲉϩ ⲉ̀ⲣⲟⲛ: ⲁϥϣⲟⲡⲧⲉⲛ ⲉ̀ⲣⲟϥ: ⲁϥϯⲁ̀ⲥⲟ ⲉ̀ⲣⲟⲛ: ⲁϥϯⲧⲟⲧⲉⲛ: ⲁϥⲉⲛⲧⲉⲛ ϣⲁ ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ⲧⲁⲓⲟⲩⲛⲟⲩ ⲑⲁⲓ.", ar: "لأنه سترنا، وأعاننا، وحفظنا، وقبلنا إليه، وأشفق علينا، وعضدنا، وأتى بنا إلى هذه الساعة." }
    - { from: 9-11, de: "Ihn lasst uns auch bitten, dass er uns an diesem heiligen Tag und an allen Tagen unseres Lebens in allem Frieden bewahre, er, der Allherrscher, der Herr, unser Gott.", cop: "Ⲛ̀ⲑⲟϥ ⲟⲛ ⲙⲁⲣⲉⲛϯϩⲟ ⲉ̀ⲣⲟϥ ϩⲟⲡⲱⲥ ⲛ̀ⲧⲉϥⲁ̀ⲣⲉϩ ⲉ̀ⲣⲟⲛ: ϧⲉⲛ ⲡⲁⲓⲉ̀ϩⲟⲟⲩ ⲉⲑⲟⲩⲁⲃ ⲫⲁⲓ ⲛⲉⲙ ⲛⲓⲉ̀ϩⲟⲟⲩ ⲧⲏⲣⲟⲩ ⲛ̀ⲧⲉ ⲡⲉⲛⲱⲛϧ: ϧⲉⲛ ϩⲓⲣⲏⲛⲏ ⲛⲓⲃⲉⲛ: ⲛ̀ϫⲉ ⲡⲓⲡⲁⲛⲧⲟⲕⲣⲁⲧⲱⲣ Ⲡ̀ϭⲟⲓⲥ ⲡⲉⲛⲛⲟⲩϯ.", ar: "هو أيضًا فلنسأله أن يحفظنا في هذا اليوم المقدس وكل أيام حياتنا بكل سلام، الضابط الكل الرب إلهنا." }
    - { speaker: deacon, from: 12, de: "Betet.", cop: "Ⲡ̀ⲣⲟⲥⲉⲩⲝⲁⲥⲑⲉ.", ar: "صلوا." }
    - { speaker: people, from: 13, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 14-15, de: "Gebieter, Herr, Gott, Allherrscher, Vater unseres Herrn, Gottes und Erlösers Jesus Christus,", cop: "Ⲫ̀ⲛⲏⲃ Ⲡ̀ϭⲟⲓⲥ Ⲫ̀ⲛⲟⲩϯ ⲡⲓⲡⲁⲛⲧⲟⲕⲣⲁⲧⲱⲣ: Ⲫ̀ⲓⲱⲧ ⲙ̀ⲡⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ:", ar: "أيها السيد الرب الإله ضابط الكل، أبو ربنا وإلهنا ومخلصنا يسوع المسيح،" }
    - { from: 16, de: "wir danken dir bei allem, für alles und in allem.", cop: "ⲧⲉⲛϣⲉⲡϩ̀ⲙⲟⲧ ⲛ̀ⲧⲟⲧⲕ ⲕⲁⲧⲁ ϩⲱⲃ ⲛⲓⲃⲉⲛ ⲛⲉⲙ ⲉⲑⲃⲉ ϩⲱⲃ ⲛⲓⲃⲉⲛ ⲛⲉⲙ ϧⲉⲛ ϩⲱⲃ ⲛⲓⲃⲉⲛ.", ar: "نشكرك على كل حال، ومن أجل كل حال، وفي كل حال." }
    - { from: 17-23, de: "Denn du hast uns beschirmt, uns geholfen, uns bewahrt, uns bei dir aufgenommen, uns verschont, uns gestützt und uns bis zu dieser Stunde geführt.", cop: "Ϫⲉ ⲁⲕⲉⲣⲥ̀ⲕⲉⲡⲁⲍⲓⲛ ⲉ̀ϫⲱⲛ: ⲁⲕⲉⲣⲃⲟⲏ̀ⲑⲓⲛ ⲉ̀ⲣⲟⲛ: ⲁⲕⲁ̀ⲣⲉϩ ⲉ̀ⲣⲟⲛ: ⲁⲕϣⲟⲡⲧⲉⲛ ⲉ̀ⲣⲟⲕ: ⲁⲕϯⲁ̀ⲥⲟ ⲉ̀ⲣⲟⲛ: ⲁⲕϯⲧⲟⲧⲉⲛ: ⲁⲕⲉⲛⲧⲉⲛ ϣⲁ ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ⲧⲁⲓⲟⲩⲛⲟⲩ ⲑⲁⲓ.", ar: "لأنك سترتنا، وأعنتنا، وحفظتنا، وقبلتنا إليك، وأشفقت علينا، وعضدتنا، وأتيت بنا إلى هذه الساعة." }
    - { speaker: deacon, from: 24-28, de: "Bittet, dass Gott sich unser erbarme, uns barmherzig sei, uns erhöre, uns helfe und die Bitten und Gebete annehme, die seine Heiligen allezeit zu unserem Besten darbringen,", cop: "Ⲧⲱⲃϩ ϩⲓⲛⲁ ⲛ̀ⲧⲉ Ⲫ̀ⲛⲟⲩϯ ⲛⲁⲓ ⲛⲁⲛ: ⲛ̀ⲧⲉϥϣⲉⲛϩⲏⲧ ϧⲁⲣⲟⲛ: ⲛ̀ⲧⲉϥⲥⲱⲧⲉⲙ ⲉ̀ⲣⲟⲛ: ⲛ̀ⲧⲉϥⲉⲣⲃⲟⲏ̀ⲑⲓⲛ ⲉ̀ⲣⲟⲛ: ⲛ̀ⲧⲉϥϭⲓ ⲛ̀ⲛⲓϯϩⲟ ⲛⲉⲙ ⲛⲓⲧⲱⲃϩ ⲛ̀ⲧⲉ ⲛⲏⲉⲑⲟⲩⲁⲃ ⲛ̀ⲧⲁϥ ⲛ̀ⲧⲟⲧⲟⲩ ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ ⲉ̀ⲡⲓⲁ̀ⲅⲁⲑⲟⲛ ⲛ̀ⲥⲏⲟⲩ ⲛⲓⲃⲉⲛ:", ar: "اطلبوا لكي يرحمنا الله، ويتراءف علينا، ويسمعنا، ويعيننا، ويقبل سؤالات وطلبات قديسيه منهم بالصلاح عنا في كل حين،" }
    - { from: "t:17", de: "dass er das Leben und das Wohlergehen unseres geehrten Vaters bewahre, des Hohenpriesters Papst Anba {pope},", cop: "ⲛ̀ⲧⲉϥⲁ̀ⲣⲉϩ ⲉ̀ⲡ̀ⲱⲛϧ ⲛⲉⲙ ⲡ̀ⲧⲁϩⲟ ⲉ̀ⲣⲁⲧϥ ⲙ̀ⲡⲉⲛⲓⲱⲧ ⲉⲧⲧⲁⲓⲏⲟⲩⲧ ⲛ̀ⲁⲣⲭⲏⲉ̀ⲣⲉⲩⲥ Ⲡⲁⲡⲁ ⲁⲃⲃⲁ {pope}:", ar: "وأن يحفظ حياة وقيام أبينا المكرم رئيس الكهنة البابا الأنبا {pope}،", when: bishop }
    - { de: "und {partners:gen},", cop: "ⲛⲉⲙ {partners}:", ar: "و{partners:gen}،" }
    - { from: "t:28", de: "dass er die Brautleute N. und N. segne,", ar: "وأن يبارك العروسين N. وN.،", when: in:wedding }
    - { from: 29, de: "und dass er uns unsere Sünden vergebe.", cop: "ⲛ̀ⲧⲉϥⲭⲁ ⲛⲉⲛⲛⲟⲃⲓ ⲛⲁⲛ ⲉ̀ⲃⲟⲗ.", ar: "ويغفر لنا خطايانا.", when: not in:liturgy }
    - { from: "t:27", de: "und dass er uns würdig mache, an der Gemeinschaft seiner heiligen, gesegneten Geheimnisse teilzuhaben, zur Vergebung unserer Sünden.", cop: "ⲛ̀ⲧⲉϥⲁⲓⲧⲉⲛ ⲛ̀ⲉⲙⲡ̀ϣⲁ ⲉⲑⲣⲉⲛϭⲓ ⲉ̀ⲃⲟⲗ ϧⲉⲛ ϯⲕⲟⲓⲛⲱⲛⲓⲁ̀ ⲛ̀ⲧⲉ ⲛⲉϥⲙⲩⲥⲧⲏⲣⲓⲟⲛ ⲉⲑⲟⲩⲁⲃ ⲉⲧⲥ̀ⲙⲁⲣⲱⲟⲩⲧ: ⲉ̀ⲡⲓⲭⲱ ⲉ̀ⲃⲟⲗ ⲛ̀ⲧⲉ ⲛⲉⲛⲛⲟⲃⲓ.", ar: "ويجعلنا مستحقين أن ننال من شركة أسراره المقدسة المباركة، لمغفرة خطايانا.", when: in:liturgy }
    - { speaker: people, from: 30, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { speaker: priest, from: 31-34, de: "Darum bitten und flehen wir deine Güte an, o Menschenliebender: Gib uns, dass wir auch diesen heiligen Tag und alle Tage unseres Lebens in allem Frieden und in deiner Furcht vollenden.", cop: "Ⲉⲑⲃⲉ ⲫⲁⲓ ⲧⲉⲛϯϩⲟ ⲟⲩⲟϩ ⲧⲉⲛⲧⲱⲃϩ ⲛ̀ⲧⲉⲕⲙⲉⲧⲁ̀ⲅⲁⲑⲟⲥ ⲡⲓⲙⲁⲓⲣⲱⲙⲓ: ⲙⲏⲓⲥ ⲛⲁⲛ ⲉⲑⲣⲉⲛϫⲱⲕ ⲉ̀ⲃⲟⲗ ⲙ̀ⲡⲁⲓⲕⲉⲉ̀ϩⲟⲟⲩ ⲉⲑⲟⲩⲁⲃ ⲫⲁⲓ: ⲛⲉⲙ ⲛⲓⲉ̀ϩⲟⲟⲩ ⲧⲏⲣⲟⲩ ⲛ̀ⲧⲉ ⲡⲉⲛⲱⲛϧ: ϧⲉⲛ ϩⲓⲣⲏⲛⲏ ⲛⲓⲃⲉⲛ ⲛⲉⲙ ⲧⲉⲕϩⲟϯ.", ar: "من أجل هذا نسأل ونطلب من صلاحك يا محب البشر، امنحنا أن نكمل هذا اليوم المقدس وكل أيام حياتنا بكل سلام مع خوفك." }
    - { from: 35-39, de: "Allen Neid, alle Versuchung, alles Wirken des Satans, den Anschlag böser Menschen und das Aufstehen der Feinde, der verborgenen und der sichtbaren:", cop: "Ⲫ̀ⲑⲟⲛⲟⲥ ⲛⲓⲃⲉⲛ: ⲡⲓⲣⲁⲥⲙⲟⲥ ⲛⲓⲃⲉⲛ: ⲉ̀ⲛⲉⲣⲅⲓⲁ̀ ⲛⲓⲃⲉⲛ ⲛ̀ⲧⲉ ⲡ̀ⲥⲁⲧⲁⲛⲁⲥ: ⲡ̀ⲥⲟϭⲛⲓ ⲛ̀ⲧⲉ ϩⲁⲛⲣⲱⲙⲓ ⲉⲩϩⲱⲟⲩ: ⲛⲉⲙ ⲡ̀ⲧⲱⲛϥ ⲉ̀ⲡ̀ϣⲱⲓ ⲛ̀ⲧⲉ ϩⲁⲛϫⲁϫⲓ ⲛⲏⲉⲧϩⲏⲡ ⲛⲉⲙ ⲛⲏⲉⲑⲟⲩⲱⲛϩ ⲉ̀ⲃⲟⲗ:", ar: "كل حسد، وكل تجربة، وكل فعل الشيطان، ومؤامرة الناس الأشرار، وقيام الأعداء الخفيين والظاهرين،" }
    - { rubric: { de: "Der Priester bezeichnet sich selbst, das Volk und den Altar mit dem Kreuz.", en: "The priest signs himself, the people and the altar with the cross.", ar: "يرشم الكاهن ذاته ثم الشعب ثم المذبح بعلامة الصليب." } }
    - { from: 40-41, de: "Nimm sie hinweg von uns und von deinem ganzen Volk", cop: "ⲁ̀ⲗⲓⲧⲟⲩ ⲉ̀ⲃⲟⲗ ϩⲁⲣⲟⲛ: ⲛⲉⲙ ⲉ̀ⲃⲟⲗ ϩⲁ ⲡⲉⲕⲗⲁⲟⲥ ⲧⲏⲣϥ:", ar: "انزعها عنا، وعن سائر شعبك،" }
    - { from: "t:39", de: "und von diesen Brautleuten", ar: "وعن هذين العروسين،", when: in:wedding }
    - { from: 42, de: "und von dieser Kirche", cop: "ⲛⲉⲙ ⲉ̀ⲃⲟⲗ ϩⲁ ⲧⲁⲓⲉⲕⲕ̀ⲗⲏⲥⲓⲁ̀ ⲑⲁⲓ:", ar: "وعن هذه الكنيسة،", when: not in:liturgy }
    - { copFrom: "io:23", arFrom: "io:24", de: "und von diesem Tisch", cop: "ⲛⲉⲙ ⲉ̀ⲃⲟⲗ ϩⲁ ⲧⲁⲓⲧ̀ⲣⲁⲡⲉⲍⲁ ⲑⲁⲓ:", ar: "وعن هذه المائدة،", fix: { cop: { "(": "", ")": "" }, ar: { "(": "", ")": "" } }, when: in:liturgy }
    - { from: 43, de: "und von diesem deinem heiligen Ort.", cop: "ⲛⲉⲙ ⲉ̀ⲃⲟⲗ ϩⲁ ⲡⲁⲓⲙⲁ ⲉⲑⲟⲩⲁⲃ ⲛ̀ⲧⲁⲕ ⲫⲁⲓ.", ar: "وعن موضعك المقدس هذا." }
    - { from: 44-47, de: "Was aber gut und heilsam ist, das gewähre uns. Denn du bist es, der uns die Vollmacht gegeben hat, auf Schlangen und Skorpione zu treten und auf alle Macht des Feindes.", cop: "Ⲛⲏ ⲇⲉ ⲉⲑⲛⲁⲛⲉⲩ ⲛⲉⲙ ⲛⲏⲉⲧⲉⲣⲛⲟϥⲣⲓ ⲥⲁϩⲛⲓ ⲙ̀ⲙⲱⲟⲩ ⲛⲁⲛ: ϫⲉ ⲛ̀ⲑⲟⲕ ⲡⲉ ⲉ̀ⲧⲁⲕϯ ⲙ̀ⲡⲓⲉⲣϣⲓϣⲓ ⲛⲁⲛ: ⲉ̀ϩⲱⲙⲓ ⲉ̀ϫⲉⲛ ⲛⲓϩⲟϥ ⲛⲉⲙ ⲛⲓϭ̀ⲗⲏ: ⲛⲉⲙ ⲉ̀ϫⲉⲛ ϯϫⲟⲙ ⲧⲏⲣⲥ ⲛ̀ⲧⲉ ⲡⲓϫⲁϫⲓ.", ar: "أما الصالحات والنافعات فارزقنا إياها، لأنك أنت الذي أعطيتنا السلطان أن ندوس الحيات والعقارب وكل قوة العدو." }
    - { silent: true, copFrom: "io:26", arFrom: "io:27", de: "Und führe uns nicht in Versuchung, sondern errette uns von dem Bösen. Durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus.", cop: "Ⲟⲩⲟϩ ⲙ̀ⲡⲉⲣⲉⲛⲧⲉⲛ ⲉ̀ϧⲟⲩⲛ ⲉ̀ⲡⲓⲣⲁⲥⲙⲟⲥ: ⲁⲗⲗⲁ ⲛⲁϩⲙⲉⲛ ⲉ̀ⲃⲟⲗ ϩⲁ ⲡⲓⲡⲉⲧϩⲱⲟⲩ. Ϧⲉⲛ ⲡⲓϩ̀ⲙⲟⲧ ⲛⲉⲙ ⲛⲓⲙⲉⲧϣⲉⲛϩⲏⲧ ⲛⲉⲙ ϯⲙⲉⲧⲙⲁⲓⲣⲱⲙⲓ ⲛ̀ⲧⲉ ⲡⲉⲕⲙⲟⲛⲟⲅⲉⲛⲏⲥ ⲛ̀Ϣⲏⲣⲓ: ⲡⲉⲛϬⲟⲓⲥ ⲟⲩⲟϩ ⲡⲉⲛⲛⲟⲩϯ ⲟⲩⲟϩ ⲡⲉⲛⲥⲱⲧⲏⲣ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ.", ar: "ولا تدخلنا في تجربة، لكن نجنا من الشرير. بالنعمة والرأفات ومحبة البشر اللواتي لابنك الوحيد، ربنا وإلهنا ومخلصنا يسوع المسيح." }
    - { include: common/through-whom }

common/through-whom:
  source: copticio:incense/thanksgiving
  rows:
    - { speaker: priest, silent: true, copFrom: 27, arFrom: 28, de: "Durch ihn gebühren dir die Herrlichkeit, die Ehre, die Macht und die Anbetung, mit ihm und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", cop: "Ⲫⲁⲓ ⲉ̀ⲧⲉ ⲉ̀ⲃⲟⲗ ϩⲓⲧⲟⲧϥ ⲉ̀ⲣⲉ ⲡⲓⲱ̀ⲟⲩ ⲛⲉⲙ ⲡⲓⲧⲁⲓⲟ ⲛⲉⲙ ⲡⲓⲁ̀ⲙⲁϩⲓ ⲛⲉⲙ ϯⲡ̀ⲣⲟⲥⲕⲩⲛⲏⲥⲓⲥ ⲉⲣⲡ̀ⲣⲉⲡⲓ ⲛⲁⲕ ⲛⲉⲙⲁϥ: ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ ⲛ̀ⲣⲉϥⲧⲁⲛϧⲟ ⲟⲩⲟϩ ⲛ̀ⲟ̀ⲙⲟⲟⲩⲥⲓⲟⲥ ⲛⲉⲙⲁⲕ: ϯⲛⲟⲩ ⲛⲉⲙ ⲛ̀ⲥⲏⲟⲩ ⲛⲓⲃⲉⲛ ⲛⲉⲙ ϣⲁ ⲉ̀ⲛⲉϩ ⲛ̀ⲧⲉ ⲛⲓⲉ̀ⲛⲉϩ ⲧⲏⲣⲟⲩ. Ⲁ̀ⲙⲏⲛ.", ar: "هذا الذي من قبله المجد والإكرام والعزة والسجود تليق بك معه ومع الروح القدس المحيي المساوي لك، الآن وكل أوان وإلى دهر الدهور. آمين." }
