# The Coptic of the troparia is that of Good Friday's sixth hour.
agpeya/sext:
  title: { de: "Sechste Stunde", ar: "صلاة الساعة السادسة", en: "Sext" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/sext/beginning
    - include: agpeya/psalms/53
    - include: agpeya/psalms/56
    - include: agpeya/psalms/60
    - include: agpeya/psalms/62
    - include: agpeya/psalms/66
    - include: agpeya/psalms/69
    - include: agpeya/psalms/83
    - include: agpeya/psalms/84
    - include: agpeya/psalms/85
    - include: agpeya/psalms/86
    - include: agpeya/psalms/90
    - include: agpeya/psalms/92
    - include: agpeya/sext/gospel
    - include: agpeya/sext/troparia
    - include: agpeya/lord-have-mercy
    - include: agpeya/sext/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/sext/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:sext_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der sechsten Stunde des gesegneten Tages bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben." }
    - include: agpeya/from-the-psalms

agpeya/sext/gospel:
  title: { de: "Evangelium: Matthäus 5,1–16", ar: "الإنجيل: متى ٥: ١–١٦", en: "Gospel: Matthew 5:1–16" }
  source: agpeya:sext_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Matthäus, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Matt.5.1, arFrom: 3@1-11 }
    - { verse: Matt.5.2, arFrom: 3@12-15 }
    - { verse: Matt.5.3, arFrom: 3@16-22 }
    - { verse: Matt.5.4, arFrom: 3@23-27 }
    - { verse: Matt.5.5, arFrom: 3@28-32 }
    - { verse: Matt.5.6, arFrom: 3@33-39 }
    - { verse: Matt.5.7, arFrom: 3@40-43 }
    - { verse: Matt.5.8, arFrom: 3@44-49 }
    - { verse: Matt.5.9, arFrom: 3@50-56 }
    - { verse: Matt.5.10, arFrom: 3@57-65 }
    - { verse: Matt.5.11, arFrom: 3@66-77 }
    - { verse: Matt.5.12, arFrom: 3@78-91 }
    - { verse: Matt.5.13, arFrom: 4@1-18 }
    - { verse: Matt.5.14, arFrom: 4@19-29 }
    - { verse: Matt.5.15, arFrom: 4@30-44 }
    - { verse: Matt.5.16, arFrom: 4@45-58 }
    - include: agpeya/after-the-gospel

agpeya/sext/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:sext_pieces
  sources:
    b: 7tunes:Pascha/Friday/FridayDay/Sixth/Litanies
  skip: { rubric: 7 }
  rows:
    - { copFrom: "b:1", arFrom: 1@1-28, de: "Der du am sechsten Tag zur sechsten Stunde ans Kreuz genagelt wurdest wegen der Sünde, die unser Vater Adam im Paradies gewagt hat: Zerreiße den Schuldschein unserer Sünden, o Christus, unser Gott, und errette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧ": "Ⲱ̀ ⲫⲏⲉⲧ", "ⲱ̀Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ": "ⲱ̀ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ" }, ar: { "أدم": "آدم" } } }
    - { copFrom: "b:4", arFrom: 1@29-43, de: "Ich rief zu Gott, und der Herr erhörte mich. O Gott, höre mein Gebet und weise mein Flehen nicht ab. Achte auf mich und erhöre mich." }
    - { copFrom: "b:6", arFrom: 1@44-54, de: "Am Abend, am Morgen und zur Mittagszeit spreche ich meine Worte, und er hört meine Stimme und erlöst meine Seele in Frieden." }
    - include: agpeya/glory-be
    - { copFrom: "b:8", arFrom: 2@1-14, de: "O Jesus Christus, unser Gott, du wurdest in der sechsten Stunde ans Kreuz genagelt und hast die Sünde durch das Holz getötet.", fix: { cop: { " (,)": ":" } } }
    - { copFrom: "b:9", arFrom: 2@15-26, de: "Durch deinen Tod hast du den Toten lebendig gemacht, den Menschen, den du mit deinen Händen erschaffen hast und der durch die Sünde gestorben war.", fix: { cop: { "ⲙ̀ⲡⲟⲣⲉϥ": "ⲙ̀ⲡⲓⲣⲉϥ" } } }
    - { copFrom: "b:10", arFrom: 2@27-35, de: "Töte unsere Leidenschaften durch deine heilenden, lebenspendenden Leiden, und durch die Nägel, mit denen du angenagelt wurdest," }
    - { copFrom: "b:11", arFrom: 2@36-48, de: "rette unseren Sinn aus der Torheit der irdischen Werke und der weltlichen Begierden hin zum Gedenken an deine himmlischen Urteile, nach deiner Barmherzigkeit.", fix: { ar: { ".(": "." } } }
    - include: agpeya/now-and-ever
    - { copFrom: "b:13", arFrom: 3@1-23, de: "Da wir wegen der Menge unserer Sünden keine Zuversicht, keinen Vorwand und keine Entschuldigung haben, wenden wir uns durch dich an den, der aus dir geboren wurde, o Gottesgebärerin und Jungfrau." }
    - { copFrom: "b:14", arFrom: 3@24-31, de: "Denn reich ist deine Fürsprache, mächtig und wohlgefällig bei unserem Erlöser." }
    - { copFrom: "b:15,16@1-2", arFrom: 3@32-54, de: "O reine Mutter, schließe die Sünder nicht aus von deiner Fürsprache bei dem, den du geboren hast. Denn er ist barmherzig und hat die Macht, uns zu erlösen; er hat ja für uns gelitten, um uns zu retten.", fix: { ar: { "ترفضني": "ترفضي" }, cop: { "ⲣⲉⲫⲉ̀ⲣ": "ⲣⲉϥⲉⲣ", "ⲩⲏⲉ̀ⲧⲁⲣⲉⲙⲁⲥϥ ⲅⲉ": "ⲫⲏⲉ̀ⲧⲁⲣⲉⲙⲁⲥϥ ϫⲉ" } } }
    - { copFrom: "b:16@3-10", arFrom: 3@55-61, de: "Deine Barmherzigkeit komme uns eilends entgegen, denn wir sind sehr arm geworden." }
    - { copFrom: "b:16@11-", arFrom: 3@62-79, de: "Hilf uns, Gott, unser Erlöser, um der Ehre deines Namens willen. Herr, errette uns und vergib uns unsere Sünden um deines heiligen Namens willen." }
    - include: agpeya/now-and-ever
    - { copFrom: "b:18", arFrom: 4@1-16, de: "Du hast das Heil gewirkt inmitten der ganzen Erde, o Christus, unser Gott, als du deine heiligen Hände am Holz des Kreuzes ausgebreitet hast." }
    - { copFrom: "b:19", arFrom: 4@17-25, de: "Darum rufen alle Völker: Ehre sei dir, o Herr." }
    - include: agpeya/glory-be
    - { copFrom: "b:21", arFrom: 5@1-12, de: "Wir beten deine unvergängliche Gestalt an, o Guter, und bitten um die Vergebung unserer Sünden, o Christus, unser Gott." }
    - { copFrom: "b:22", arFrom: 5@13-25, de: "Denn aus freiem Willen hat es dir gefallen, ans Kreuz hinaufzusteigen, um deine Geschöpfe aus der Knechtschaft des Feindes zu retten." }
    - { copFrom: "b:23", arFrom: 5@26-42, de: "Wir rufen zu dir und danken dir, denn du hast alles mit Freude erfüllt, o Erlöser, als du kamst, um der Welt zu helfen. Herr, Ehre sei dir." }
    - include: agpeya/now-and-ever
    - { copFrom: "b:25", arFrom: 6@1-18, de: "Du bist die Gnadenvolle, o Gottesgebärerin und Jungfrau. Wir loben dich, denn durch das Kreuz deines Sohnes ist die Unterwelt gestürzt und der Tod vernichtet." }
    - { copFrom: "b:26", arFrom: 6@19-28, de: "Wir waren tot und sind auferstanden, wir wurden des ewigen Lebens gewürdigt und haben die Wonne des ersten Paradieses erlangt." }
    - { copFrom: "b:27", arFrom: 6@29-37, de: "Darum verherrlichen wir voll Dank den Unsterblichen, Christus, unseren Gott." }

agpeya/sext/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:sext_absolution
  rows:
    - { from: 1@1-21, de: "Wir danken dir, unser König, Allherrscher, Vater unseres Herrn, Gottes und Erlösers Jesus Christus, und verherrlichen dich, denn du hast die Stunden der Leiden deines einziggeborenen Sohnes zu Stunden des Trostes und des Gebets gemacht.", fix: { ar: { "وإلهنا مخلصنا": "وإلهنا ومخلصنا", "الآلام أبنك": "آلام ابنك" } } }
    - { from: 1@22-30, de: "Nimm unser Flehen an und tilge den Schuldschein unserer Sünden, der gegen uns geschrieben ist," }
    - { from: 1@31-51, de: "wie du ihn in dieser heiligen Stunde zerrissen hast durch das Kreuz deines einziggeborenen Sohnes Jesus Christus, unseres Herrn und des Erlösers unserer Seelen, durch das du alle Macht des Feindes zerstört hast." }
    - { from: 2@1-15, de: "Gib uns, o Gott, eine lichte Zeit, einen untadeligen Wandel und ein ruhiges Leben, damit wir deinem heiligen, angebeteten Namen gefallen" }
    - { from: 2@16-34, de: "und vor dem furchtbaren, gerechten Richterstuhl deines einziggeborenen Sohnes Jesus Christus, unseres Herrn, stehen, ohne dem Gericht zu verfallen, und dich mit allen deinen Heiligen verherrlichen:" }
    - { from: 2@35-52, de: "dich, den anfanglosen Vater, den dir wesensgleichen Sohn und den lebenspendenden Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
