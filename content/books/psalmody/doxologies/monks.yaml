unused:
  "7tunes:Doxologies/StAnthony": duplicate
  "7tunes:Doxologies/StPishoi": duplicate

psalmody/doxologies/st-anthony:
  title: { de: "Anba Antonius", ar: "ذكصولوجية الأنبا أنطونيوس", en: "St Anthony" }
  source: "coptish:psalmody/12-doxology-st-anthony"
  rows:
    - { speaker: people, from: 1, de: "Löst aus euren Herzen die Gedanken der Bosheit und die trügerischen Vorstellungen, die den Geist verfinstern." }
    - { from: 2, de: "Betrachtet aufmerksam die hohen Taten unseres seligen Vaters, meines Herrn, des großen Anba Antonius." }
    - { from: 3, de: "Er ist uns Wegweiser und Hafen des Heils geworden und hat uns mit Freude zum ewigen Leben gerufen." }
    - { from: 4, de: "Der Duft seiner Tugenden hat unseren Seelen Freude geschenkt wie die Duftkräuter, die im Paradies wachsen." }
    - { from: 5, de: "Lasst uns in Wahrheit fest werden im rechten Glauben des großen Anba Antonius und rufen und sprechen:", fix: { cop: { "[ⲁⲃⲃⲁ]": "ⲁⲃⲃⲁ" }, ar: { "[أنبا]": "أنبا" } } }
    - { from: 6, de: "„Ich habe gesucht und gefunden, ich habe gebeten und empfangen; ich habe angeklopft und glaube, dass mir geöffnet wird.“" }
    - { from: 7, de: "Sei gegrüßt, unser Vater Anba Antonius, du Leuchte des Mönchtums. Sei gegrüßt, unser Vater Anba Paul, du Geliebter Christi.", fix: { cop: { "[ⲁⲃⲃⲁ]": "ⲁⲃⲃⲁ" }, ar: { "[أنبا]": "أنبا" } } }
    - { from: 8, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Anba Antonius und Anba Paul, dass er uns unsere Sünden vergebe.", fix: { cop: { "[ⲁⲃⲃⲁ]": "ⲁⲃⲃⲁ" }, ar: { "[أنبا]": "أنبا" } } }

psalmody/doxologies/st-paul-the-hermit:
  title: { de: "Anba Paul, der erste Einsiedler", ar: "ذكصولوجية الأنبا بولا أول السواح", en: "St Paul the first hermit" }
  source: "7tunes:Doxologies/StPaulHermit"
  rows:
    - { speaker: people, from: 1, de: "Unser heiliger Vater Anba Paul war der Erste in der Wüste und übte die Askese ohne Unterlass bei Tag und bei Nacht." }
    - { from: 2, de: "Er lief auf der Kampfbahn der Frömmigkeit und empfing den Siegespreis durch die Kraft Christi." }
    - { from: 3, de: "Er rief und sprach wie der weise Paulus vor unserem gerechten Vater, dem großen heiligen Antonius:" }
    - { from: 4, de: "„Ich habe den guten Kampf gekämpft, den Lauf vollendet, den Glauben bewahrt." }
    - { from: 5, de: "Nun liegt für mich die Krone der Gerechtigkeit bereit, die der Herr mir an jenem Tag geben wird.“" }
    - { from: 6, de: "Bitte den Herrn für uns, du großer, heiliger Anba Paul, dass der Herr, den du geliebt hast, uns unsere Sünden vergebe." }

psalmody/doxologies/st-macarius:
  title: { de: "Anba Makarius der Große", ar: "ذكصولوجية الأنبا مقار الكبير", en: "St Macarius the Great" }
  source: "7tunes:Doxologies/StMacariusGreat"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, großer Anba Makarius, du Leuchte des Mönchtums, der zu einem goldenen Leuchter wurde, strahlender als die Sonne." }
    - { from: 2, de: "Denn deine Seele leuchtet im himmlischen Jerusalem, und dein Leib glänzt in deiner Kirche." }
    - { from: 3, de: "Ja, wir glauben, dass du bei uns bist mit Seele, Leib und Geist; du bist uns ein Trost und ein Schmuck für unsere Seelen." }
    - { from: 4, de: "Das ganze Volk der Mönche lobt und preist Gott für dein Kommen zu uns, unser heiliger Vater Anba Makarius.", fix: { ar: { "با ابانا": "يا أبانا" } } }
    - { from: 5, de: "Darum flehen wir dich an als Kinder deiner Gebete: Bitte den Herrn für uns, dass er sich unserer Seelen erbarme.", fix: { cop: { "ⲉ̀Ⲡⲩ": "ⲉ̀Ⲡ̀ϭⲟⲓⲥ" } } }
    - { from: 6, de: "Bitte den Herrn für uns, mein Herr und Vater Anba Makarius, mit deinen Kindern, den Kreuzträgern, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

psalmody/doxologies/st-moses:
  title: { de: "Anba Moses der Schwarze", ar: "ذكصولوجية الأنبا موسى الأسود", en: "St Moses the Black" }
  source: "7tunes:Doxologies/StMoses"
  rows:
    - { speaker: people, from: 1, de: "Der erste heilige Märtyrer, der auf dem Berg der Sketis herrlich vollendet wurde, ist unser heiliger Vater Anba Moses.", fix: { ar: { "جيل": "جبل" } } }
    - { from: 2, de: "Denn er wurde ein Streiter, furchtbar für die Dämonen, und stand auf dem Felsen in der Gestalt des Kreuzes.", fix: { cop: { "ⲙ̀ⲡⲓⲥ̀ⲧⲁⲫⲣⲟⲥ": "ⲙ̀ⲡⲓⲥ̀ⲧⲁⲩⲣⲟⲥ" } } }
    - { from: 3, de: "Durch seine große Geduld und das Erleiden der Qualen trug er die Krone des Martyriums." }
    - { from: 4, de: "Im Geist flog er in die Höhe, zu seinen Ruhestätten, die der Herr denen bereitet hat, die seinen heiligen Namen lieben." }
    - { from: 5, de: "Er hinterließ uns seinen Leib und seine heilige Höhle, damit wir in ihr sein ehrwürdiges Gedenken begehen" }
    - { from: 6, de: "und rufen und sprechen: „Gott des Anba Moses und derer, die mit ihm vollendet wurden, erbarme dich unserer Seelen“," }
    - { from: 7, de: "und damit wir die Verheißungen erlangen, die er den Heiligen bereitet hat, die ihm von jeher durch ihre Liebe zu ihm gefallen haben." }
    - { from: 8, de: "Bitte den Herrn für uns, mein Herr und Vater Anba Moses, mit deinen Kindern, den Kreuzträgern, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/sts-maximus-and-dometius:
  title: { de: "Maximus und Dometius", ar: "ذكصولوجية مكسيموس ودوماديوس", en: "Sts Maximus and Dometius" }
  source: "7tunes:Doxologies/MaximusDometius"
  rows:
    - { speaker: people, from: 1, de: "Die Gestirne der Wahrheit und die großen Anführer unserer heiligen Gemeinschaft sind Maximus und Dometius." }
    - { from: 2, de: "In ihrem Namen hat uns die lebenspendende Dreifaltigkeit versammelt, damit wir ihren Spuren folgen und ihr heiliges Gewand tragen.", fix: { cop: { "1Ⲧⲧⲣⲓⲁⲥ": "Ϯⲧ̀ⲣⲓⲁⲥ" } } }
    - { from: 3, de: "Sie übergaben uns die Verheißungen, die im Evangelium geschrieben stehen: die Bruderliebe, die Vollendung aller Tugenden." }
    - { from: 4, de: "Wir feiern in ihrer Kirche, begehen ihr Gedenken und verherrlichen die Dreifaltigkeit bei Tag und bei Nacht." }
    - { from: 5, de: "Seid gegrüßt, o Gerechte. Seid gegrüßt, ihr Geistträger. Seid gegrüßt, unsere heiligen römischen Väter Maximus und Dometius." }
    - { from: 6, de: "Bittet den Herrn für uns, unsere heiligen römischen Väter Maximus und Dometius, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

psalmody/doxologies/st-bishoy:
  title: { de: "Anba Bischoi und Anba Paul von Tammoh", ar: "ذكصولوجية الأنبا بيشوي والأنبا بولا الطموهي", en: "St Bishoy and St Paul of Tammoh" }
  source: "coptish:doxologies/05-st-pishoy-and-st-paul"
  rows:
    - { speaker: people, from: 1, de: "Josef, du Hohepriester der großen Stadt Alexandria, du reiner Jungfräulicher, bekleidet mit wahrer Demut:" }
    - { from: 2, de: "In den Tagen deines Hohepriestertums wurde uns Unwürdigen diese große Gnade zuteil," }
    - { from: 3, de: "dass unsere Väter, die Kreuzträger, zu uns kamen, Anba Bischoi und Anba Paul, die leuchtenden Gestirne." }
    - { from: 4, de: "Sie sind uns zwei Häfen des Heils geworden und haben unsere Seelen durch ihre heiligen Reliquien erleuchtet.", fix: { cop: { "ⲛⲟⲩⲗⲩⲙⲁⲛⲟⲛ": "ⲛⲟⲩⲗⲩⲙⲯⲁⲛⲟⲛ" } } }
    - { from: 5, de: "Sei gegrüßt, unser Vater Anba Bischoi, du Gerechter, du vollkommener Mensch. Sei gegrüßt, unser Vater Anba Paul, du Geliebter Christi." }
    - { from: 6, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Anba Bischoi und Anba Paul, dass er uns unsere Sünden vergebe.", fix: { ar: { "طلبا من ربنا": "اطلبا من الرب" } } }

psalmody/doxologies/st-john-the-short:
  title: { de: "Anba Johannes der Kleine", ar: "ذكصولوجية الأنبا يحنس القصير", en: "St John the Short" }
  source: "7tunes:Doxologies/StJohnTheShort"
  rows:
    - { speaker: people, from: 1, de: "Du bist ein leuchtendes Gestirn auf Erden geworden, du Seliger und Heiliger, mein Herr und Vater Anba Johannes." }
    - { from: 2, de: "Durch deine Demut und dein engelgleiches Leben hast du die ganze Sketis an deinen Finger gehängt wie einen Tropfen Wasser." }
    - { from: 3, de: "Du hast deinen Leib mit mühevoller Askese bezwungen, damit du am Tag des Gerichts außer Gefahr seist.", fix: { ar: { "وأقمت": "وقمعت" } } }
    - { from: 4, de: "Du bist ein Hafen des Heils geworden: Die Toten hast du erweckt, die Dämonen ausgetrieben, die Kranken geheilt.", fix: { cop: { "ⲁⲕⲟⲩⲛⲟⲥⲟⲩ": "ⲁⲕⲧⲟⲩⲛⲟⲥⲟⲩ" } } }
    - { from: 5, de: "Auch wurdest du gewürdigt, mein Herr und Vater Anba Johannes, bei den Aposteln zu sitzen und dein Geschlecht zu richten." }
    - { from: 6, de: "Bitte den Herrn für uns, mein Herr und Vater, Hegumen Anba Johannes der Kleine, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-shenouda:
  title: { de: "Anba Schenuda der Archimandrit", ar: "ذكصولوجية الأنبا شنودة رئيس المتوحدين", en: "St Shenouda the Archimandrite" }
  source: "7tunes:Doxologies/StShenoudaTheArchManadrite"
  rows:
    - { speaker: people, from: 1, de: "Selig bist du, unser heiliger Vater Anba Schenuda, denn du bist Apostel und Prophet zugleich geworden.", fix: { cop: { "ⲙ̀ⲡ̀ⲣⲥⲫⲏⲧⲏⲥ": "ⲙ̀ⲡ̀ⲣⲟⲫⲏⲧⲏⲥ" } } }
    - { from: 2, de: "Denn du hast uns ein Gesetz der vollkommenen Tugenden gegeben und die Gebote bewahrt, die im Evangelium geschrieben stehen." }
    - { from: 3, de: "Die in ihnen wandeln, wird Gott behüten, und seine Engel gehen mit ihnen im himmlischen Jerusalem." }
    - { from: 4, de: "Der Duft seiner Tugenden hat unseren Seelen Freude geschenkt wie die Duftkräuter, die im Paradies wachsen." }
    - { from: 5, de: "Wahrlich, du wurdest hoch erhoben inmitten des Konzils unserer rechtgläubigen Väter in der Stadt Ephesus." }
    - { from: 6, de: "Du hast Nestorius beschämt, den gottlosen Patriarchen, und das gute Bekenntnis abgelegt" }
    - { from: 7, de: "zur Einheit der lebenspendenden, wesensgleichen Dreifaltigkeit: Vater, Sohn und Heiliger Geist, drei Namen, ein einziger Gott.", fix: { cop: { "ϧⲅ ⲛ̀ⲣⲁⲛ ⲟⲩⲛⲩϯ": "ⲅ̅ ⲛ̀ⲣⲁⲛ ⲟⲩⲛⲟⲩϯ" } } }
    - { from: 8, de: "Und du hast die Stimme gehört, die vom Himmel rief und sprach: „Geheiligt ist Schenuda, der Archimandrit.“" }
    - { from: 9, de: "Selig bist du, o Gerechter, Anba Schenuda, du Archimandrit, denn du hast mit Christus geredet wie Mose, der Gesetzgeber." }
    - { from: 10, de: "Bitte den Herrn für uns, mein Herr und Vater, du Asket, Anba Schenuda, du Archimandrit, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ", "ⲙⲁⲛⲓⲇ̀ⲣⲓⲧⲏⲥ": "ⲙⲁⲛⲇ̀ⲣⲓⲧⲏⲥ" } } }

psalmody/doxologies/st-pachomius:
  title: { de: "Anba Pachomius und Theodor", ar: "ذكصولوجية الأنبا باخوميوس وتلميذه تادرس", en: "St Pachomius and St Theodore" }
  source: "7tunes:Doxologies/StPachomious"
  rows:
    - { speaker: people, from: 1, de: "Selig bist du, unser heiliger Vater Anba Pachomius; du hast den Segen geerbt von Gott, dem Herrn.", fix: { cop: { "Ⲡⲩ Ⲫ̀ⲛⲟⲩϯ": "Ⲡ̀ϭⲟⲓⲥ Ⲫ̀ⲛⲟⲩϯ" } } }
    - { from: 2, de: "Unser heiliger Vater Anba Pachomius, viele Male wurdest du gewürdigt, den Herrn und seine heiligen Engel zu schauen." }
    - { from: 3, de: "Unser heiliger Vater Anba Pachomius, du hast die Gebote Gottes ausgelegt, alle Tugenden vollendet und Christus gefallen." }
    - { from: 4, de: "Du Zierde der Asketen, unser heiliger Vater Theodor, du bist an die Stelle deines Vaters Pachomius getreten." }
    - { from: 5, de: "Du hast die Brüder zur Frömmigkeit angespornt und sie mit deinem lieblichen Wort unterwiesen." }
    - { from: 6, de: "Du hast die Schwachen und die Kleinmütigen gestärkt in der vollkommenen Liebe, durch unseren Herrn Jesus Christus." }
    - { from: 7, de: "Seid gegrüßt, meine Herren und heiligen Väter, Anba Pachomius, du Vater der Gemeinschaft, und Theodor, sein Jünger, ihr Geliebten Christi.", fix: { cop: { "ⲛⲁⲩ ⲛ̀ⲓⲟϯ": "ⲛⲁϭⲟⲓⲥ ⲛ̀ⲓⲟϯ" } } }
    - { from: 8, de: "Bittet den Herrn für uns, Anba Pachomius, du Vater der Gemeinschaft, und Theodor, sein Jünger, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" }, ar: { "اطلبا...": "اطلبا من الرب عنا،" } } }

psalmody/doxologies/st-samuel:
  title: { de: "Anba Samuel der Bekenner", ar: "ذكصولوجية الأنبا صموئيل المعترف", en: "St Samuel the Confessor" }
  source: "7tunes:Doxologies/SamuelConfessor"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, unser Vater Anba Samuel, du Großer unter den Heiligen, der auf dem Berg der Sketis große Tugenden übte." }
    - { from: 2, de: "Sei gegrüßt, unser Vater Anba Samuel, der das Lehrschreiben Leos zerriss und seine Brüder im orthodoxen Glauben festigte.", fix: { cop: { "ⲛ̀ⲛⲉϥⲥⲏⲟⲩ": "ⲛ̀ⲛⲉϥⲥ̀ⲛⲏⲟⲩ" } } }
    - { from: 3, de: "Darum verfolgte ihn der gottlose Makis Atrianos, und er kam zum Berg Kalamon mit vier erwählten Mönchen.", fix: { cop: { "ϧⲡⲓϥⲧⲟⲩ": "ⲡⲓϥ̀ⲧⲟⲟⲩ" } } }
    - { from: 4, de: "Anba Samuel, der Bekenner, erduldete die Leiden der Verfolgung und die Gefangenschaft bei den Barbaren." }
    - { from: 5, de: "Sei gegrüßt, unser Vater Anba Samuel, der Zeichen und Wunder tat und die Kranken heilte, im Kloster und in der Stadt der Barbaren." }
    - { from: 6, de: "Sei gegrüßt, unser Vater Anba Samuel, der seinen Kindern, den Mönchen, ein barmherziger Vater und ein guter Lehrer wurde.", fix: { ar: { "ومعلمناً": "ومعلمًا" } } }
    - { from: 7, de: "Sei gegrüßt, unser Vater Anba Samuel, der du sehr groß geworden bist im Himmel und auf Erden, vor Gott und den Menschen." }
    - { from: 8, de: "Bitte den Herrn für uns, unser heiliger Vater Anba Samuel, mit deinen Kindern, den Mönchen, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-karas:
  title: { de: "Anba Karas der Einsiedler", ar: "ذكصولوجية الأنبا كاراس السائح", en: "St Karas the Anchorite" }
  source: "7tunes:Doxologies/StKaras"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus ist jetzt in unserer Mitte mit dem Chor seiner Engel, um des großen Asketen willen, unseres heiligen Vaters Anba Karas." }
    - { from: 2, de: "Dein Leben ist ein Wunder, dein Kampf ist groß, und deine Herrlichkeit ist hoch erhaben inmitten der Asketen." }
    - { from: 3, de: "Selig ist er, der verkaufte, was ihm in der Welt gehörte, und den wahren Edelstein erwarb: den Herrn Jesus Christus." }
    - { from: 4, de: "Der Herr stärkte ihn und half ihm, seinen guten Kampf zu vollenden, ihm, Anba Karas, dem Einsiedler." }
    - { from: 5, de: "Er blieb viele Jahre in einer Höhle und sah nie das Gesicht eines Menschen; er lebte in Mangel und Mühe, umherirrend, und der Name Christi war sein Sieg." }
    - { from: 6, de: "Sei gegrüßt, großer Anba Karas, du Leuchte der Einsiedler, der zu einem goldenen Leuchter wurde, strahlender als die Sonne." }
    - { from: 7, de: "Sein Name verbreitete sich über den ganzen Erdkreis wegen seiner hohen Tugenden und seiner engelgleichen Reinheit." }
    - { from: 8, de: "Lasst uns ihn ehren, denn sein Kampf gefiel Gott, und er wurde gewürdigt, dass der Herr Jesus zu ihm kam und ihn seligpries." }
    - { from: 9, de: "Sei gegrüßt, o Einsiedler, der gewürdigt wurde, die Stimme zu hören: „Lasst diesen erwählten Streiter zu mir kommen. Komm in Frieden.“" }
    - { from: 10, de: "Bitte den Herrn für uns, unser heiliger Vater und Asket, Anba Karas, du Einsiedler, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-reweis:
  title: { de: "Anba Reweis (Teji)", ar: "ذكصولوجية الأنبا رويس", en: "St Reweis (Teji)" }
  source: "7tunes:Doxologies/StRewis"
  rows:
    - { speaker: people, from: 1, de: "Du warst wahrhaft würdig, dass die Engel dich in das himmlische Jerusalem trugen, Anba Teji, du Gottesschauer," }
    - { from: 2, de: "wegen der vielen Mühen, die du an deinem Leib ertragen hast, bis deine Seele ein Tempel des Heiligen Geistes wurde." }
    - { from: 3, de: "Dein heiliger Name verbreitete sich in den Gebieten des Landes Ägypten wegen der Zeichen und Wunder, die Gott durch dich getan hat." }
    - { from: 4, de: "Die Spur deiner heiligen Füße bezeugt uns deine Wunder, die du im Land Ägypten in der Kraft Christi getan hast." }
    - { from: 5, de: "Denn das Licht deines Leibes erleuchtet unsere Leiber, und deine heilige Seele bittet für unsere Seelen." }
    - { from: 6, de: "Dein Leben ist ein Wunder, dein Kampf ist groß, und deine Herrlichkeit ist hoch erhaben inmitten der Asketen." }
    - { from: 7, de: "Selig bist du in Wahrheit, unser heiliger und guter Vater Anba Tedschi, du Gottesschauer, du Geliebter Christi." }
    - { from: 8, de: "Bitte den Herrn für uns, unser heiliger und gerechter Vater Anba Teji, du Gottesschauer, dass er uns unsere Sünden vergebe." }
