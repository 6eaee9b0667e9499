# The prayers that begin and end every hour, and the responses within it.
agpeya/opening:
  title: { de: "Einleitung jeder Stunde", ar: "مقدمة كل ساعة", en: "Introduction of every hour" }
  rows:
    - include: common/sign-of-the-cross
    - { de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ. Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ. Ⲕⲩⲣⲓⲉ ⲉⲩⲗⲟⲅⲏⲥⲟⲛ. Ⲁ̀ⲙⲏⲛ.", ar: "يا رب ارحم. يا رب ارحم. يا رب بارك. آمين." }
    - include: common/doxology
    - include: agpeya/our-father

agpeya/our-father:
  rows:
    - include: common/make-us-worthy
    - include: common/lords-prayer

agpeya/thanksgiving:
  title: { de: "Danksagung", ar: "صلاة الشكر", en: "Thanksgiving" }
  source: agpeya:prayer_of_thanks
  sources:
    b: copticio:incense/thanksgiving
  rows:
    - { copFrom: "b:10", arFrom: 1@1-11, de: "Lasst uns dem Wohltäter und Erbarmer danken, Gott, dem Vater unseres Herrn, Gottes und Erlösers Jesus Christus." }
    - { copFrom: "b:11", arFrom: 1@12-25, de: "Denn er hat uns beschirmt, uns geholfen, uns bewahrt, uns bei sich aufgenommen, uns verschont, uns gestützt und uns bis zu dieser Stunde geführt." }
    - { copFrom: "b:12", arFrom: 1@26-43, de: "Ihn lasst uns auch bitten, dass er uns an diesem heiligen Tag und an allen Tagen unseres Lebens in allem Frieden bewahre, er, der Allherrscher, der Herr, unser Gott." }
    - { copFrom: "b:15@1-12", arFrom: 2@1-11, de: "Gebieter, Herr, Gott, Allherrscher, Vater unseres Herrn, Gottes und Erlösers Jesus Christus," }
    - { copFrom: "b:15@13-", arFrom: 2@12-22, de: "wir danken dir bei allem, für alles und in allem." }
    - { copFrom: "b:16", arFrom: 2@23-36, de: "Denn du hast uns beschirmt, uns geholfen, uns bewahrt, uns bei dir aufgenommen, uns verschont, uns gestützt und uns bis zu dieser Stunde geführt." }
    - { copFrom: "b:20", arFrom: 3@1-23, de: "Darum bitten und flehen wir deine Güte an, o Menschenliebender: Gib uns, dass wir auch diesen heiligen Tag und alle Tage unseres Lebens in allem Frieden und in deiner Furcht vollenden." }
    - { copFrom: "b:21@1-21", arFrom: 3@24-37, de: "Allen Neid, alle Versuchung, alles Wirken des Satans, den Anschlag böser Menschen und das Aufstehen der Feinde, der verborgenen und der sichtbaren:", fix: { ar: { "والظاهريين": "والظاهرين" } } }
    - { copFrom: "b:21@22-29,24", arFrom: 3@38-46, de: "Nimm sie hinweg von uns und von deinem ganzen Volk und von diesem deinem heiligen Ort." }
    - { copFrom: "b:25", arFrom: 3@47-63, de: "Was aber gut und heilsam ist, das gewähre uns. Denn du bist es, der uns die Vollmacht gegeben hat, auf Schlangen und Skorpione zu treten und auf alle Macht des Feindes." }
    - { copFrom: "b:26@1-9", arFrom: 3@64-71, de: "Und führe uns nicht in Versuchung, sondern errette uns von dem Bösen." }
    - { copFrom: "b:26@10-25", arFrom: 4@1-12, de: "Durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus." }
    - { copFrom: "b:27", arFrom: 4@13-36, de: "Durch ihn gebühren dir die Herrlichkeit, die Ehre, die Macht und die Anbetung, mit ihm und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }

agpeya/from-the-psalms:
  source: agpeya:prime_start
  rows:
    - { from: 2, de: "Aus den Psalmen unseres Lehrers, des Propheten David. Sein Segen sei mit uns. Amen." }

agpeya/alleluia:
  rows:
    - { de: "Halleluja.", cop: "Ⲁⲗⲗⲏⲗⲟⲩⲓⲁ.", ar: "هلليلويا." }

agpeya/after-the-gospel:
  rows:
    - { speaker: people, de: "Ehre sei Gott in Ewigkeit.", cop: "Ⲡⲓⲱ̀ⲟⲩ ⲫⲁ Ⲡⲉⲛⲛⲟⲩϯ ⲡⲉ ϣⲁ ⲉ̀ⲛⲉϩ.", ar: "والمجد لله دائمًا." }
    - { de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", cop: "Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀ⲙⲟⲕ ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ ⲛⲉⲙ Ⲡⲉⲕⲓⲱⲧ ⲛ̀ⲁ̀ⲅⲁⲑⲟⲥ ⲛⲉⲙ Ⲡⲓⲡ̀ⲛⲉⲩⲙⲁ ⲉⲑⲟⲩⲁⲃ: ϫⲉ {come} ⲁⲕⲥⲱϯ ⲙ̀ⲙⲟⲛ.", ar: "نسجد لك أيها المسيح مع أبيك الصالح والروح القدس، لأنك {come} وخلصتنا." }

agpeya/glory-be:
  rows:
    - { de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist.", cop: "Ⲇⲟⲝⲁ Ⲡⲁⲧⲣⲓ ⲕⲉ Ⲩ̀ⲓⲱ ⲕⲉ Ⲁ̀ⲅⲓⲱ Ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ.", ar: "المجد للآب والابن والروح القدس." }

agpeya/now-and-ever:
  rows:
    - { de: "Jetzt und allezeit und in alle Ewigkeit. Amen.", cop: "Ⲕⲉ ⲛⲩⲛ ⲕⲉ ⲁ̀ⲓ̀ ⲕⲉ ⲓⲥ ⲧⲟⲩⲥ ⲉ̀ⲱ̀ⲛⲁⲥ ⲧⲱⲛ ⲉ̀ⲱ̀ⲛⲱⲛ. Ⲁ̀ⲙⲏⲛ.", ar: "الآن وكل أوان وإلى دهر الدهور. آمين." }

agpeya/glory-to-you:
  rows:
    - { de: "Ehre sei dir, o Menschenliebender.", cop: "Ⲇⲟⲝⲁ ⲥⲓ Ⲫⲓⲗⲁⲛⲑ̀ⲣⲱⲡⲉ.", ar: "المجد لك يا محب البشر." }

agpeya/heavenly-king:
  source: agpeya:terce_pieces
  rows:
    - { from: 4@1-16, de: "Himmlischer König, Tröster, Geist der Wahrheit, an jedem Ort gegenwärtig und alles erfüllend, Schatz der Güter und Spender des Lebens," }
    - { from: 4@17-28, de: "komm in deiner Huld und wohne in uns, reinige uns von allem Makel, o Guter, und erlöse unsere Seelen." }
    - include: agpeya/glory-be
    - { from: 5@1-17, de: "Wie du bei deinen Jüngern warst, o Erlöser, und ihnen den Frieden gabst, so komm auch zu uns, sei bei uns, schenke uns deinen Frieden, erlöse uns und rette unsere Seelen." }
    - include: agpeya/now-and-ever
    - { from: 6, de: "Wenn wir in deinem heiligen Tempel stehen, gelten wir als solche, die im Himmel stehen. O Gottesgebärerin, du bist die Pforte des Himmels: Öffne uns die Tür des Erbarmens." }

agpeya/conclusion:
  title: { de: "Schlussgebet jeder Stunde", ar: "طلبة آخر كل ساعة", en: "Conclusion of every hour" }
  source: agpeya:prayers_final
  skip: { duplicate: 3 }
  rows:
    - { from: 1@1-19, de: "Erbarme dich unser, o Gott, ja, erbarme dich unser. Du wirst zu jeder Zeit und zu jeder Stunde im Himmel und auf Erden angebetet und verherrlicht," }
    - { from: 1@20-36, de: "Christus, unser guter Gott, langmütig, reich an Erbarmen und voll Barmherzigkeit. Du liebst die Gerechten und erbarmst dich der Sünder, deren erster ich bin." }
    - { from: 1@37-53, de: "Du willst nicht den Tod des Sünders, sondern dass er umkehre und lebe. Du rufst alle zum Heil um der Verheißung der Güter willen, die wir erwarten." }
    - { from: 2@1-16, de: "Herr, nimm in dieser und in jeder Stunde unsere Bitten an. Ebne unser Leben und leite uns, nach deinen Geboten zu handeln." }
    - { from: 2@17-24, de: "Heilige unseren Geist. Reinige unseren Leib. Richte unsere Gedanken recht aus. Läutere unsere Absichten." }
    - { from: 2@25-35, de: "Heile unsere Krankheiten und vergib unsere Sünden. Errette uns aus aller bösen Trauer und allem Herzeleid." }
    - { from: 2@36-43, de: "Umgib uns mit deinen heiligen Engeln, damit wir durch ihr Heerlager behütet und geleitet werden" }
    - { from: 2@44-59, de: "und zur Einheit des Glaubens gelangen und zur Erkenntnis deiner unfassbaren und grenzenlosen Herrlichkeit. Denn du bist gepriesen in Ewigkeit. Amen." }

agpeya/lord-have-mercy:
  rows:
    - include: common/kyrie-41
    - include: common/holy-holy-holy
    - include: agpeya/our-father

agpeya/trisagion-and-creed:
  rows:
    - include: common/trisagion
    - include: agpeya/our-father
    - include: common/hail-to-you
    - include: common/creed-introduction
    - include: common/creed
