# The hymns of Bright Saturday.
feasts/holy-week/saturday/psalm-151:
  title: { de: "Psalm 151", ar: "المزمور ١٥١: أنا الصغير", en: "Psalm 151", cop: "Ⲁ̀ⲛⲟⲕ ⲡⲉ ⲡⲓⲕⲟⲩϫⲓ" }
  hymn: true
  source: 7tunes:Pascha/Saturday/Praises/Psalm151
  rows:
    - { speaker: priest, from: 1, de: "Ehre sei dir, unser Gott. Halleluja." }
    - { from: 2, de: "Die Ehre gebührt unserem Gott." }
    - { from: 3, de: "Ich war der Kleine unter meinen Brüdern und der Jüngste im Haus meines Vaters; ich hütete die Schafe meines Vaters. Meine Hände bauten ein Instrument, und meine Finger fügten eine Harfe. Halleluja, Halleluja, Halleluja.", fix: { ar: { "ألَّلفَت": "ألفت" } } }
    - { from: 4, de: "Und wer wird es meinem Herrn verkünden? Er ist der Herr; er erhört alle, die zu ihm rufen. Er sandte seinen Engel, nahm mich von den Schafen meines Vaters und salbte mich mit dem Öl seiner Salbung. Halleluja, Halleluja, Halleluja." }
    - { from: 5, de: "Meine Brüder waren schön und groß, doch der Herr hatte kein Gefallen an ihnen. Ich zog dem Philister entgegen, und er verfluchte mich bei seinen Götzen. Halleluja, Halleluja, Halleluja." }
    - { from: 6, de: "Ich aber zog das Schwert, das er trug, schlug ihm das Haupt ab und nahm die Schmach von den Kindern Israels." }
    - { from: 7, de: "Halleluja, Halleluja, Halleluja. Die Ehre gebührt unserem Gott." }

feasts/holy-week/saturday/psali:
  title: { de: "Psali Watos zum Karsamstag", ar: "إبصالية واطس لسبت الفرح", en: "Psali Watos for Bright Saturday" }
  hymn: true
  source: 7tunes:Pascha/Saturday/First/Psali
  rows:
    - { speaker: people, from: 1, de: "Der Herr hat Großes an uns getan, und wir sind froh geworden. Lasst uns ohne Verstummen sprechen: Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 2, de: "Du bist ein Sterblicher geworden wie wir, o einziggeborener Gott, ohne Wandlung und ohne Veränderung. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 3, de: "Denn du bist Jesus Christus, der Sohn Gottes, das Wort, der ewige Schöpfer. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 4, de: "O menschenliebender Gebieter, dein ist die Ehre und die Heiligkeit, denn du bist gekommen und hast uns erlöst. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 5, de: "An einer Gerichtsstätte standest du vor Pilatus, o Unfassbarer, um der Rettung der Welt willen. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 6, de: "Der unbegreifliche Träger des Lebens hat gelitten und wurde begraben, um Adams willen, um ihn aufzuerwecken. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 7, de: "Denn siehe, durch dein Kreuz hast du uns die Freiheit geschenkt, und wir haben das wahre Leben empfangen. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 8, de: "Als reines, wohlgefälliges Opfer, ohne Makel und ohne Befleckung, hast du dich dargebracht, o Lamm. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 9, de: "Jesus, du Lebendiger und Unsterblicher, du hast durch deinen Tod den Tod zunichtegemacht und die ganze Welt befreit. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 10, de: "Und du hast die Stacheln des Dämons zermalmt, der tauben Schlange, und sie durch deine Stärke zuschanden gemacht. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 11, de: "Dann hast du dein Volk erlöst, Adam und Eva und ihr Geschlecht, aus der leidvollen Unterwelt. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 12, de: "Lasst uns voll Freude mit David, dem Gesegneten, sprechen: Steh auf, o Herr, warum schläfst du? Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 13, de: "Wer ist dir gleich unter den Göttern? Du bist der Gott der Götter. Wir loben dich auf vielerlei Weise. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 14, de: "Gepriesen bist du, Jesus, Gekreuzigter, denn du hast unsere Trauer in Freude verwandelt und uns aus der bitteren Knechtschaft erlöst. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 15, de: "Und du hattest Mitleid mit unserer Schwachheit, mit uns Sündern, als Guter und Menschenliebender. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 16, de: "Der Herr sprach: Jetzt will ich aufstehen und offenbar werden in der Rettung meiner Schöpfung. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 17, de: "Freut euch und jubelt, ihr Gläubigen, im Namen des Herrn Jesus Christus, und ruft mit Nikodemus: Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 18, de: "Schau her und erbarme dich unser, der du für uns gekreuzigt wurdest, und zähle uns zu dem Schächer Dimas. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 19, de: "Wir bitten dich, o Sieger: Gedenke unser, o unser König, wenn du in dein Reich kommst. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 20, de: "Sohn Gottes, bei deiner zweiten, furchterregenden Ankunft erweise uns erlösendes Erbarmen. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 21, de: "Der du die Sünde der Welt hinwegnimmst, lass uns bei den Gerechten wohnen, bei Josef und Nikodemus. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 22, de: "Vergib uns unsere Übertretungen durch die Bitten und die Fürsprache unser aller Herrin Maria. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 23, de: "Alle orthodoxen Seelen nähre im Paradies der Wonne und in seinen Gärten. Heiliger Unsterblicher, erbarme dich unser." }
    - { from: 24, de: "Alle Ehre und alle Gesänge gebühren deiner Herrschaft, von nun an bis zur Vollendung. Heiliger Unsterblicher, erbarme dich unser." }

feasts/holy-week/saturday/madih:
  title: { de: "Madih zum Karsamstag (arabisch)", ar: "مديح سبت الفرح", en: "Madih for Bright Saturday (Arabic)" }
  hymn: first-line
  source: 7tunes:Pascha/Saturday/First/Melody
  rows:
    - { each: 1-28 }

feasts/holy-week/saturday/paralex:
  title: { de: "Mein Herr Jesus Christus, der ins Grab gelegt wurde", ar: "يا ربي يسوع المسيح الذي وُضع في القبر", en: "My Lord Jesus Christ, laid in the tomb" }
  hymn: true
  source: 7tunes:Pascha/Saturday/First/Parlex
  rows:
    - { speaker: people, from: 1, de: "Mein Herr Jesus Christus, der du ins Grab gelegt wurdest, zermalme in uns den Stachel des Todes." }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.", fix: { ar: { "الإرض": "الأرض" } } }

feasts/holy-week/saturday/trisagion:
  rows:
    - { rubric: { de: "Die ersten beiden Verse im Trauerton, der dritte im Jahreston.", en: "The first two verses in the mourning tune, the third in the annual tune.", ar: "الربعان الأولان باللحن الحزايني والثالث باللحن السنوي." } }
    - include: feasts/holy-week/prayers/trisagion

feasts/holy-week/saturday/half-and-half:
  rows:
    - { rubric: { de: "Die Lesung wird zur Hälfte im Trauerton, zur Hälfte im Jahreston gesungen.", en: "The reading is sung half in the mourning tune and half in the annual tune.", ar: "تُرتَّل القراءة نصفها باللحن الحزايني ونصفها باللحن السنوي." } }

feasts/holy-week/saturday/concluding-hymn:
  title: { de: "Schlussgesang", ar: "قانون ختام سبت الفرح", en: "Concluding hymn" }
  source: 7tunes:Pascha/Saturday/First/Conclusion
  rows:
    - { speaker: people, from: 1, de: "Herr, Herr, Herr, auch wenn du wie ein Toter geworden bist und die Juden dich in ein Grab legten und es mit einem Siegel über dir verschlossen, um die Gruft zu bewachen, so geschah es, damit du unsere Seelen rettest." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 3, de: "Wir rufen und sprechen: Erbarme dich unser, o Gott, unser Erlöser, der du ins Grab gelegt wurdest. Zermalme in uns den Stachel des Todes." }
    - { from: 4, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen." }
    - { from: 5, de: "Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen.", fix: { ar: { "[": "", "]": "" } } }

feasts/holy-week/saturday/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte", ar: "مرد الإبركسيس", en: "Acts response" }
  source: 7tunes:Pascha/Saturday/Liturgy/ActsResponse
  rows:
    - { speaker: people, from: 1, de: "Sie hüllten ihn ein und legten ihn in das Grab außerhalb der Stadt und sagten in ihrem Unverstand: Dieser wird nicht mehr auferstehen können." }
    - { from: 2, de: "Gepriesen bist du in Wahrheit, mit deinem guten Vater und dem Heiligen Geist, denn du wurdest gekreuzigt und hast uns erlöst. Erbarme dich unser." }

feasts/holy-week/saturday/gospel-response:
  title: { de: "Antwortgesang zum Evangelium", ar: "مرد الإنجيل", en: "Gospel response" }
  source: 7tunes:Pascha/Saturday/Liturgy/GospelResponse
  rows:
    - { speaker: people, from: 1, de: "Mein Herr Jesus Christus, der du ins Grab gelegt wurdest, zermalme in uns den Stachel des Todes." }
    - { from: 2, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie." }

feasts/holy-week/saturday/aspasmos:
  title: { de: "Aspasmos Adam", ar: "الأسبسمس الآدام", en: "Aspasmos Adam" }
  source: 7tunes:Pascha/Saturday/Liturgy/AdamAspasmos
  rows:
    - { speaker: people, from: 1, de: "Denn in deinem Licht, o Herr, werden wir das Licht schauen. Dein Erbarmen komme zu denen, die dich kennen," }
    - { from: 2, de: "o wahres Licht, das jeden Menschen erleuchtet, der in die Welt kommt." }

feasts/holy-week/saturday/my-god-my-god:
  title: { de: "Mein Gott, mein Gott", ar: "إلهي إلهي التفت إليّ", en: "My God, my God", cop: "Ⲡⲁⲛⲟⲩϯ Ⲡⲁⲛⲟⲩϯ" }
  hymn: true
  source: 7tunes:Pascha/Saturday/Communion/PanotiPanoti
  rows:
    - { speaker: people, from: 1, de: "Mein Gott, mein Gott, achte auf mich! Warum hast du mich verlassen? Fern von meinem Heil sind alle Worte meiner Verfehlungen." }
    - { from: 2, de: "Alle, die mich sahen, verhöhnten mich. Sie redeten mit ihren Lippen, schüttelten den Kopf und sagten: „Wenn er geglaubt und auf den Herrn gehofft hat, so rette er ihn; er befreie ihn, wenn er ihn liebt.“" }
    - { from: 3, de: "Viele Hunde umringten mich, eine Rotte von Übeltätern ergriff mich. Sie durchbohrten meine Hände und meine Füße und zählten alle meine Gebeine. Sie starrten mich an und schauten auf mich. Sie teilten meine Kleider unter sich und warfen das Los um mein Gewand. Du aber, Herr, lass meine Hilfe nicht fern von mir sein; achte darauf, mich aufzunehmen." }
    - { from: 4, de: "Auf einen Felsen wurde ich erhoben, und nun, siehe, hat er mein Haupt über meine Feinde erhöht. Die mir Böses für Gutes vergalten, verleumdeten mich, weil ich der Gerechtigkeit nachjagte." }
    - { from: 5, de: "Sie verwarfen mich, den Geliebten, wie einen verabscheuten Toten und schlugen Nägel in mein Fleisch. Verlass mich nicht, Herr, mein Gott, und bleib nicht fern von mir. Achte auf meine Hilfe, Herr meines Heils." }
    - { from: 6, de: "Ich wartete auf einen, der mit mir trauert, doch da war keiner, und auf einen, der mich tröstet, doch ich fand ihn nicht. Sie gaben Galle in meine Speise und tränkten mich in meinem Durst mit Essig." }
    - { from: 7, de: "Ihr Tisch werde vor ihnen zur Falle, zur Vergeltung und zum Anstoß. Ihre Augen sollen finster werden, dass sie nicht sehen, denn sie verfolgten den, den du geschlagen hast. Du aber, Herr, mein Gott: In deine Hände lege ich meinen Geist. Sie mehrten die Schmerzen meiner Wunden", fix: { ar: { "يبصورا": "يبصروا" } } }
    - { from: 8, de: "und fügten Schuld zu ihrer Schuld. Lass sie nicht eingehen in deine Gerechtigkeit. Sie sollen aus dem Buch der Lebenden getilgt und nicht mit den Gerechten eingeschrieben werden." }
    - { from: 9, de: "Ich bin arm und voller Schmerzen, doch das Heil deines Angesichts, o Gott, hat mich aufgenommen. Sie legten mich in die unterste Grube, an finstere Orte und in den Schatten des Todes." }
    - { from: 10, de: "Ich legte mich nieder und schlief, und ich stand auf, denn der Herr nimmt mich auf. Wird denn, wer schläft, nicht wieder aufstehen? Du aber, Herr, erbarme dich meiner und richte mich auf, so will ich ihnen vergelten. Daran erkannte ich, dass du mich liebst. Was nützt mein Blut, wenn ich ins Verderben hinabsteige?" }
    - { from: 11, de: "Du aber, mein Gott, hast mich heraufgeführt aus der Grube des Elends und aus dem Schlamm des Morasts. Der Herr hat gehört und sich meiner erbarmt. Du hast mir meine Klage in Freude verwandelt." }
    - { from: 12, de: "Da wurde unser Mund voll Freude und unsere Zunge voll Jubel. Da wird man unter den Völkern sagen: Der Herr hat Großes an ihnen getan. Der Herr hat Großes an uns getan, und wir sind froh geworden." }
    - { from: 13, de: "Ehre sei dem Herrn in Ewigkeit. Amen." }

feasts/holy-week/saturday/my-god-my-god-longer:
  title: { de: "Mein Gott, mein Gott: längere Fassung (arabisch)", ar: "إلهي إلهي: النص المطوَّل", en: "My God, my God: longer form (Arabic)" }
  source: 7tunes:Pascha/Saturday/Communion/PanotiPanotiArabic
  rows:
    - { each: 1-18 }
