agpeya/terce:
  title: { de: "Dritte Stunde", ar: "صلاة الساعة الثالثة", en: "Terce" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/terce/beginning
    - include: agpeya/psalms/19
    - include: agpeya/psalms/22
    - include: agpeya/psalms/23
    - include: agpeya/psalms/25
    - include: agpeya/psalms/28
    - include: agpeya/psalms/29
    - include: agpeya/psalms/33
    - include: agpeya/psalms/40
    - include: agpeya/psalms/42
    - include: agpeya/psalms/44
    - include: agpeya/psalms/45
    - include: agpeya/psalms/46
    - include: agpeya/terce/gospel
    - include: agpeya/terce/troparia
    - include: agpeya/lord-have-mercy
    - include: agpeya/terce/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/terce/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:terce_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der dritten Stunde des gesegneten Tages bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben." }
    - include: agpeya/from-the-psalms

agpeya/terce/gospel:
  title: { de: "Evangelium: Johannes 14,26–15,4", ar: "الإنجيل: يوحنا ١٤: ٢٦–١٥: ٤", en: "Gospel: John 14:26–15:4" }
  source: agpeya:terce_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Johannes, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: John.14.26, arFrom: 3@1-18 }
    - { verse: John.14.27, arFrom: 3@19-34 }
    - { verse: John.14.28, arFrom: 3@35-56 }
    - { verse: John.14.29, arFrom: 3@57-67 }
    - { verse: John.14.30, arFrom: 3@68-81 }
    - { verse: John.14.31, arFrom: 3@82-97 }
    - { verse: John.15.1, arFrom: 4@1-6 }
    - { verse: John.15.2, arFrom: 4@7-21 }
    - { verse: John.15.3, arFrom: 4@22-31 }
    - { verse: John.15.4, arFrom: 4@32-36 }
    - include: agpeya/after-the-gospel

agpeya/terce/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:terce_pieces
  sources:
    b: 7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Pentecost/3rdHourLitanies
  skip: { rubric: 7, duplicate: "b:2-14" }
  rows:
    - { copFrom: "b:1", arFrom: 1@1-24, de: "Deinen Heiligen Geist, o Herr, den du in der dritten Stunde auf deine heiligen Jünger und geehrten Apostel gesandt hast, nimm nicht von uns, o Guter, sondern erneuere ihn in unserem Inneren." }
    - { from: 1@25-45, de: "Ein reines Herz erschaffe in mir, o Gott, und einen aufrechten Geist erneuere in meinem Inneren. Verwirf mich nicht von deinem Angesicht, und deinen Heiligen Geist nimm nicht von mir." }
    - include: agpeya/glory-be
    - { from: 2@1-20, de: "Herr, du hast in der dritten Stunde deinen Heiligen Geist auf deine heiligen Jünger und geehrten Apostel gesandt. Nimm ihn nicht von uns, o Guter," }
    - { from: 2@21-33, de: "sondern wir bitten dich, erneuere ihn in unserem Inneren, unser Herr Jesus Christus, Sohn Gottes, du Wort:" }
    - { from: 2@34-48, de: "einen aufrechten und lebenspendenden Geist, den Geist der Weissagung und der Keuschheit, den Geist der Heiligkeit, der Gerechtigkeit und der Vollmacht, du Allmächtiger." }
    - { from: 2@49-62, de: "Denn du bist das Licht unserer Seelen. Der du jeden Menschen erleuchtest, der in die Welt kommt, erbarme dich unser." }
    - include: agpeya/now-and-ever
    - { from: 3@1-20, de: "O Gottesgebärerin, du bist der wahre Weinstock, der die Traube des Lebens trägt. Wir bitten dich, du Gnadenvolle, mit den Aposteln um das Heil unserer Seelen." }
    - { from: 3@21-32, de: "Gepriesen sei der Herr, unser Gott. Gepriesen sei der Herr Tag für Tag. Er bereitet unseren Weg, denn er ist der Gott unseres Heils." }
    - include: agpeya/now-and-ever
    - include: agpeya/heavenly-king

agpeya/terce/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:terce_absolution
  rows:
    - { from: 1@1-14, de: "Gott aller Barmherzigkeit und Herr allen Trostes, du hast uns allezeit mit dem Trost deines Heiligen Geistes getröstet." }
    - { from: 1@15-38, de: "Wir danken dir, dass du uns zum Gebet aufgerichtet hast in dieser heiligen Stunde, in der du die Gnade deines Heiligen Geistes wie Feuerzungen reichlich über deine heiligen Jünger und deine geehrten, seligen Apostel ausgegossen hast." }
    - { from: 1@39-54, de: "Wir bitten und flehen dich an, o Menschenliebender: Nimm unsere Gebete an, vergib unsere Sünden und sende die Gnade deines Heiligen Geistes auf uns herab." }
    - { from: 1@55-71, de: "Reinige uns von aller Befleckung des Leibes und des Geistes und führe uns zu einem geistlichen Leben, damit wir im Geist wandeln und die Begierde des Fleisches nicht erfüllen." }
    - { from: 1@72-80, de: "Mache uns würdig, dir in Reinheit und Gerechtigkeit zu dienen alle Tage unseres Lebens." }
    - { from: 1@81-97, de: "Denn dir gebühren die Herrlichkeit, die Ehre und die Macht, mit deinem guten Vater und dem Heiligen Geist, jetzt und allezeit und in Ewigkeit. Amen." }
