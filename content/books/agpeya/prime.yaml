agpeya/prime:
  title: { de: "Morgengebet", ar: "صلاة باكر", en: "Prime" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: common/come-let-us-worship
    - include: agpeya/prime/epistle
    - include: agpeya/prime/faith-of-the-church
    - include: agpeya/prime/beginning
    - include: agpeya/psalms/1
    - include: agpeya/psalms/2
    - include: agpeya/psalms/3
    - include: agpeya/psalms/4
    - include: agpeya/psalms/5
    - include: agpeya/psalms/6
    - include: agpeya/psalms/8
    - include: agpeya/psalms/11
    - include: agpeya/psalms/12
    - include: agpeya/psalms/14
    - include: agpeya/psalms/15
    - include: agpeya/psalms/18
    - include: agpeya/psalms/24
    - include: agpeya/psalms/26
    - include: agpeya/psalms/62
    - include: agpeya/psalms/66
    - include: agpeya/psalms/69
    - include: agpeya/psalms/112
    - include: agpeya/psalms/142
    - include: agpeya/prime/gospel
    - include: agpeya/prime/troparia
    - include: common/praise-of-the-angels
    - include: agpeya/trisagion-and-creed
    - include: agpeya/lord-have-mercy
    - include: agpeya/prime/absolution
    - include: agpeya/prime/second-absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/prime/epistle:
  title: { de: "Paulusbrief: Epheser 4,1–5", ar: "البولس: أفسس ٤: ١–٥", en: "Pauline epistle: Ephesians 4:1–5" }
  source: agpeya:kneel_down
  skip: { heading: "2,4" }
  rows:
    - { speaker: reader, verse: Eph.4.1, arFrom: 3@1-13 }
    - { verse: Eph.4.2, arFrom: 3@14-23 }
    - { verse: Eph.4.3, arFrom: 3@24-31 }
    - { verse: Eph.4.4, arFrom: 3@32-43 }
    - { verse: Eph.4.5, arFrom: 3@44-49 }

agpeya/prime/faith-of-the-church:
  title: { de: "Aus dem Glauben der Kirche", ar: "من إيمان الكنيسة", en: "From the faith of the Church" }
  source: agpeya:kneel_down
  rows:
    - { from: 5@1-6, de: "Einer ist Gott, der Vater aller." }
    - { from: 5@7-24, de: "Einer ist auch sein Sohn Jesus Christus, das Wort, der Fleisch angenommen hat, gestorben und am dritten Tag von den Toten auferstanden ist und uns mit sich auferweckt hat." }
    - { from: 5@25-37, de: "Einer ist der Heilige Geist, der Tröster, einer in seiner Hypostase, der aus dem Vater hervorgeht und die ganze Schöpfung reinigt." }
    - { from: 5@38-51, de: "Er lehrt uns, die Heilige Dreifaltigkeit anzubeten in einer Gottheit und einer Natur. Wir loben und preisen sie in Ewigkeit. Amen." }

agpeya/prime/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:prime_start
  rows:
    - { from: 1, de: "Das Morgengebet des gesegneten Tages bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben." }
    - include: agpeya/from-the-psalms

agpeya/prime/gospel:
  title: { de: "Evangelium: Johannes 1,1–17", ar: "الإنجيل: يوحنا ١: ١–١٧", en: "Gospel: John 1:1–17" }
  source: agpeya:prime_gospel
  skip: { heading: 2, duplicate: 6 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Johannes, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: John.1.1, arFrom: 3@1-11 }
    - { verse: John.1.2, arFrom: 3@12-17 }
    - { verse: John.1.3, arFrom: 3@18-27 }
    - { verse: John.1.4, arFrom: 3@28-34 }
    - { verse: John.1.5, arFrom: 3@35-41 }
    - { verse: John.1.6, arFrom: 4@1-7 }
    - { verse: John.1.7, arFrom: 4@8-15 }
    - { verse: John.1.8, arFrom: 4@16-22 }
    - { verse: John.1.9, arFrom: 4@23-32 }
    - { verse: John.1.10, arFrom: 4@33-41 }
    - { verse: John.1.11, arFrom: 4@42-47 }
    - { verse: John.1.12, arFrom: 4@48-59 }
    - { verse: John.1.13, arFrom: 4@60-76 }
    - { verse: John.1.14, arFrom: 5@1-15 }
    - { verse: John.1.15, arFrom: 5@16-35 }
    - { verse: John.1.16, arFrom: 5@36-44 }
    - { verse: John.1.17, arFrom: 5@45-54 }
    - include: agpeya/after-the-gospel

agpeya/prime/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:prime_pieces
  sources:
    b: copticio:tasbeha/morning-doxology
  rows:
    - { copFrom: "b:12", arFrom: 1@1-10, de: "O wahres Licht, das jeden Menschen erleuchtet, der in die Welt kommt," }
    - { copFrom: "b:13", arFrom: 1@11-19, de: "du bist in deiner Menschenliebe in die Welt gekommen, und die ganze Schöpfung jubelte über dein Kommen." }
    - { copFrom: "b:14", arFrom: 1@20-30, de: "Du hast unseren Vater Adam aus der Verführung erlöst und unsere Mutter Eva von den Wehen des Todes befreit." }
    - { copFrom: "b:15@1-8", arFrom: 1@31-36, de: "Du hast uns den Geist der Kindschaft gegeben. Wir loben und preisen dich und sprechen:" }
    - include: agpeya/glory-be
    - { copFrom: "b:16", arFrom: 2@1-11, de: "Wenn die Morgenstunde zu uns kommt, o Christus, unser Gott, du wahres Licht," }
    - { copFrom: "b:17", arFrom: 2@12-21, de: "dann lass lichte Sinne und helle Gedanken in uns aufgehen, und die Finsternis der Leidenschaften bedecke uns nicht," }
    - { copFrom: "b:18", arFrom: 2@22-27, de: "damit wir dich im Geist mit David loben und sprechen:" }
    - { copFrom: "b:19", arFrom: 2@28-35, de: "Meine Augen kamen der Morgenfrühe zuvor, um über all deine Worte nachzusinnen." }
    - { copFrom: "b:20", arFrom: 2@36-44, de: "Höre unsere Stimme nach deinem großen Erbarmen und errette uns, Herr, unser Gott, nach deiner Barmherzigkeit." }
    - include: agpeya/now-and-ever
    - { from: 3@1-18, de: "Du bist die geehrte Mutter des Lichts. Vom Aufgang der Sonne bis zu ihrem Untergang bringt man dir Lobpreis dar, o Gottesgebärerin, du zweiter Himmel." }
    - { from: 3@19-28, de: "Denn du bist die leuchtende, unvergängliche Blüte und die Mutter, die Jungfrau geblieben ist." }
    - { from: 3@29-38, de: "Denn der Vater hat dich erwählt, der Heilige Geist hat dich überschattet, und der Sohn ist herabgestiegen und hat aus dir Fleisch angenommen." }
    - { from: 3@39-49, de: "So bitte ihn, dass er der Welt, die er erschaffen hat, das Heil schenke und sie aus den Versuchungen errette." }
    - { from: 3@50-59, de: "Wir singen ihm ein neues Lob und preisen ihn, jetzt und allezeit und in Ewigkeit. Amen." }

agpeya/prime/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:prime_absolution
  skip: { heading: 3 }
  rows:
    - { from: 1@1-19, de: "Herr, Gott der Mächte, der du vor allen Zeiten bist und in Ewigkeit bleibst, du hast die Sonne zum Licht des Tages geschaffen und die Nacht zur Ruhe für alle Menschen." }
    - { from: 1@20-33, de: "Wir danken dir, König der Zeiten, denn du hast uns in Frieden durch diese Nacht geleitet und uns zum Anbruch des Tages geführt." }
    - { from: 2@1-17, de: "Darum bitten wir, unser König, König der Zeiten: Das Licht deines Angesichts gehe uns auf, und das Licht deiner göttlichen Erkenntnis leuchte über uns." }
    - { from: 2@18-40, de: "Mache uns, unser Gebieter, zu Kindern des Lichts und Kindern des Tages, damit wir diesen Tag in Gerechtigkeit, Reinheit und gutem Wandel verbringen und die übrigen Tage unseres Lebens ohne Straucheln vollenden." }
    - { from: 2@41-58, de: "Durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes Jesus Christus und die Gabe deines Heiligen Geistes, jetzt und allezeit und in Ewigkeit. Amen." }

agpeya/prime/second-absolution:
  title: { de: "Zweite Lossprechung", ar: "التحليل الثاني", en: "Second absolution" }
  source: agpeya:prime_absolution
  rows:
    - { from: 4@1-16, de: "Du sendest das Licht, und es eilt dahin; du lässt deine Sonne aufgehen über Gerechten und Bösen; du hast das Licht gemacht, das den Erdkreis erhellt." }
    - { from: 4@17-32, de: "Erleuchte unseren Verstand, unser Herz und unsere Einsicht, Gebieter des Alls. Gewähre uns, dir an diesem heutigen Tag zu gefallen." }
    - { from: 4@33-47, de: "Behüte uns vor allem Bösen, vor jeder Sünde und vor jeder feindlichen Macht, in Christus Jesus, unserem Herrn." }
    - { from: 4@48-65, de: "Mit ihm bist du gepriesen, samt dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
