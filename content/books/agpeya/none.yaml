# The Coptic of the troparia is that of Good Friday's ninth hour.
agpeya/none:
  title: { de: "Neunte Stunde", ar: "صلاة الساعة التاسعة", en: "None" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/none/beginning
    - include: agpeya/psalms/95
    - include: agpeya/psalms/96
    - include: agpeya/psalms/97
    - include: agpeya/psalms/98
    - include: agpeya/psalms/99
    - include: agpeya/psalms/100
    - include: agpeya/psalms/109
    - include: agpeya/psalms/110
    - include: agpeya/psalms/111
    - include: agpeya/psalms/112
    - include: agpeya/psalms/114
    - include: agpeya/psalms/115
    - include: agpeya/none/gospel
    - include: agpeya/none/troparia
    - include: agpeya/lord-have-mercy
    - include: agpeya/none/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/none/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:none_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der neunten Stunde des gesegneten Tages bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben." }
    - include: agpeya/from-the-psalms

agpeya/none/gospel:
  title: { de: "Evangelium: Lukas 9,10–17", ar: "الإنجيل: لوقا ٩: ١٠–١٧", en: "Gospel: Luke 9:10–17" }
  source: agpeya:none_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.9.10, arFrom: 3@1-15 }
    - { verse: Luke.9.11, arFrom: 3@16-28 }
    - { verse: Luke.9.12, arFrom: 3@29-55 }
    - { verse: Luke.9.13, arFrom: 3@56-77 }
    - { verse: Luke.9.14, arFrom: 3@78-90 }
    - { verse: Luke.9.15, arFrom: 3@91-94 }
    - { verse: Luke.9.16, arFrom: 3@95-108 }
    - { verse: Luke.9.17, arFrom: 3@109-120 }
    - include: agpeya/after-the-gospel

agpeya/none/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:none_pieces
  sources:
    b: 7tunes:Pascha/Friday/FridayDay/Ninth/Litanies
  skip: { rubric: 7 }
  rows:
    - { copFrom: "b:1", arFrom: 1@1-20, de: "Der du zur neunten Stunde für uns Sünder im Fleisch den Tod gekostet hast: Töte unsere fleischlichen Gedanken, o Christus, unser Gott, und errette uns.", fix: { cop: { "Ⲱⲫⲏⲉⲧⲁϥϫⲉⲙϯⲓⲡⲓ": "Ⲱ̀ ⲫⲏⲉ̀ⲧⲁϥϫⲉⲙϯⲡⲓ", "ⲱ̀Ⲡⲭ̅ⲥ̅": "ⲱ̀ Ⲡⲭ̅ⲥ̅" } } }
    - { copFrom: "b:4", arFrom: 1@21-33, de: "Mein Flehen nahe sich dir, o Herr; gib mir Einsicht nach deinem Wort. Meine Bitte komme vor dein Angesicht; belebe mich nach deinem Wort." }
    - include: agpeya/glory-be
    - { copFrom: "b:6", arFrom: 2@1-21, de: "Du hast den Geist in die Hände des Vaters übergeben, als du zur neunten Stunde am Kreuz hingst, und hast den Schächer, der mit dir gekreuzigt war, ins Paradies geführt.", fix: { cop: { "ⲙ̀ⲡⲓⲥⲟⲛ": "ⲙ̀ⲡⲓⲥⲟⲛⲓ", "ⲯ̀ⲓⲧϯ": "ⲯⲓϯ" } } }
    - { copFrom: "b:7", arFrom: 2@22-40, de: "Vergiss mich nicht, o Guter, und verwirf mich Verirrten nicht, sondern heilige meine Seele, erleuchte meinen Verstand und gib mir Anteil an der Gnade deiner lebenspendenden Geheimnisse," }
    - { copFrom: "b:8", arFrom: 2@41-62, de: "damit ich, wenn ich deine Wohltaten gekostet habe, dir unablässig Lob darbringe und mich über alles nach deiner Schönheit sehne. O Christus, unser Gott, errette uns." }
    - include: agpeya/now-and-ever
    - { copFrom: "b:10", arFrom: 3@1-17, de: "Du wurdest um unsertwillen aus der Jungfrau geboren und hast das Kreuz erduldet, o Guter; du hast den Tod durch deinen Tod getötet und durch dein Auferstehen die Auferstehung offenbart." }
    - { copFrom: "b:11", arFrom: 3@18-41, de: "O Gott, wende dich nicht ab von denen, die du mit deinen Händen geschaffen hast. Zeige deine Menschenliebe, o Guter. Nimm die Fürsprache deiner Mutter für uns an. Errette, o Erlöser, ein demütiges Volk." }
    - { copFrom: "b:12", arFrom: 3@42-64, de: "Verlass uns nicht bis ans Ende und gib uns nicht für immer preis. Löse deinen Bund nicht auf und nimm dein Erbarmen nicht von uns, um Abrahams, deines Geliebten, um Isaaks, deines Knechtes, und um Israels, deines Heiligen, willen." }
    - include: agpeya/now-and-ever
    - { copFrom: "b:14", arFrom: 4@1-24, de: "Als der Schächer den Fürsten des Lebens am Kreuz hängen sah, sprach er: Wäre der mit uns Gekreuzigte nicht Gott, der Fleisch angenommen hat, so hätte die Sonne ihre Strahlen nicht verborgen und die Erde nicht zitternd gebebt.", fix: { cop: { "ⲁⲭⲏⲅⲟⲥ": "ⲁⲣⲭⲏⲅⲟⲥ" } } }
    - { copFrom: "b:15", arFrom: 4@25-40, de: "Du aber, der du alles vermagst und alles erträgst: Gedenke meiner, o Herr, wenn du in dein Reich kommst." }
    - include: agpeya/glory-be
    - { copFrom: "b:17", arFrom: 5@1-19, de: "Der du das Bekenntnis des Schächers am Kreuz angenommen hast, nimm auch uns an, o Guter, die wir wegen unserer Sünden das Todesurteil verdient haben." }
    - { copFrom: "b:18", arFrom: 5@20-34, de: "Mit ihm gestehen wir unsere Sünden und bekennen deine Gottheit, und mit ihm rufen wir alle: Gedenke unser, o Herr, wenn du in dein Reich kommst.", fix: { cop: { "ⲉ̀ⲣⲙⲟⲗⲟⲅⲓⲛ": "ⲉⲣⲟ̀ⲙⲟⲗⲟⲅⲓⲛ" } } }
    - include: agpeya/now-and-ever
    - { copFrom: "b:20", arFrom: 6@1-18, de: "Als die Mutter das Lamm und den Hirten, den Erlöser der Welt, am Kreuz hängen sah, sprach sie weinend: Die Welt freut sich, weil sie das Heil empfangen hat," }
    - { copFrom: "b:21", arFrom: 6@19-35, de: "mein Inneres aber brennt, wenn ich deine Kreuzigung sehe, die du für alle erduldest, mein Sohn und mein Gott.", fix: { ar: { "والهي": "وإلهي" } } }

agpeya/none/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:none_absolution
  rows:
    - { from: 1, de: "O Gott, Vater, Vater unseres Herrn, Gottes und Erlösers Jesus Christus, durch dessen Erscheinen du uns erlöst und aus der Knechtschaft des Feindes befreit hast," }
    - { from: 2@1-21, de: "wir bitten dich in seinem gepriesenen, großen Namen: Wende unseren Sinn von der weltlichen Sorge und den fleischlichen Begierden hin zum Gedenken an deine himmlischen Urteile und vollende an uns deine Menschenliebe, o Guter." }
    - { from: 2@22-40, de: "Unsere Gebete zu jeder Zeit und das Gebet dieser neunten Stunde seien dir wohlgefällig. Gewähre uns, der Berufung würdig zu wandeln, zu der wir berufen sind," }
    - { from: 2@41-56, de: "damit wir, wenn wir diesen Leib verlassen, zu den Anbetern gezählt werden, die der Leiden deines einziggeborenen Sohnes Jesus Christus, unseres Herrn, würdig sind," }
    - { from: 2@57-71, de: "und Erbarmen, die Vergebung unserer Sünden und das Heil erlangen mit den Chören der Heiligen, die dir wahrhaft gefallen haben von jeher und in Ewigkeit.", fix: { ar: { "والي": "وإلى" } } }
    - { from: 3@1-16, de: "O Gott, mache alle Macht des Widersachers und all seine bösen Heere an uns zunichte, wie dein einziggeborener Sohn sie durch die Kraft seines lebenspendenden Kreuzes zertreten hat." }
    - { from: 3@17-31, de: "Nimm uns bei dir auf, mein Gebieter Jesus Christus, wie du den Schächer zur Rechten aufgenommen hast, als du am Holz des Kreuzes hingst." }
    - { from: 3@32-46, de: "Leuchte über uns, wie du denen geleuchtet hast, die in der Finsternis der Unterwelt waren, und führe uns alle zurück ins Paradies der Wonne." }
    - { from: 3@47-66, de: "Denn du, mein Gebieter, bist der gepriesene Gott, und dir gebühren mit deinem guten Vater und dem Heiligen Geist die Herrlichkeit, die Ehre, die Macht, die Herrschaft und die Anbetung in Ewigkeit. Amen." }
