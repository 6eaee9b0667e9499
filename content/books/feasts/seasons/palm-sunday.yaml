feasts/palm-sunday:
  title: { de: "Palmsonntag", ar: "أحد الشعانين", en: "Palm Sunday" }
  folder:
    - feasts/palm-sunday/readings
    - feasts/palm-sunday/praises
    - feasts/palm-sunday/incense
    - feasts/palm-sunday/procession
    - feasts/palm-sunday/liturgy

feasts/palm-sunday/readings:
  title: { de: "Palmsonntag: Lesungen", ar: "أحد الشعانين: القراءات", en: "Palm Sunday: Readings" }
  rows:
    - { link: katameros/holy-week/before-easter-7, key: before-easter-7 }

feasts/palm-sunday/praises:
  title: { de: "Palmsonntag: Psali und Doxologien", ar: "أحد الشعانين: الإبصاليات والذكصولوجيات", en: "Palm Sunday: Psalies and doxologies" }
  day: -7
  rows:
    - include: psalmody/psalies/palm-sunday-watos
    - include: psalmody/psalies/palm-sunday-adam
    - include: psalmody/doxologies/palm-sunday
    - include: psalmody/doxologies/palm-sunday-madih

feasts/palm-sunday/incense:
  title: { de: "Palmsonntag: Weihrauchgebet", ar: "أحد الشعانين: رفع البخور", en: "Palm Sunday: Incense" }
  day: -7
  rows:
    - { include: feasts/responses/cymbals/palm-sunday, key: cymbals-palm-sunday }
    - { link: feasts/palm-sunday/procession, key: procession }
    - { include: feasts/responses/psalm/palm-sunday, key: psalm-palm-sunday }
    - include: feasts/responses/gospel/palm-sunday-vespers
    - include: feasts/responses/gospel/palm-sunday-matins
    - { include: feasts/responses/conclusion/palm-sunday, key: conclusion-palm-sunday }

feasts/palm-sunday/liturgy:
  title: { de: "Palmsonntag: Liturgie", ar: "أحد الشعانين: القداس", en: "Palm Sunday: Liturgy" }
  day: -7
  rows:
    - include: feasts/palm-sunday/liturgy/acts-response
    - include: feasts/palm-sunday/liturgy/evlogimenos
    - include: feasts/palm-sunday/liturgy/paralex
    - { include: feasts/responses/psalm/palm-sunday, key: psalm-palm-sunday }
    - include: feasts/palm-sunday/liturgy/gospel-response
    - include: feasts/palm-sunday/liturgy/aspasmos-adam
    - include: feasts/palm-sunday/liturgy/aspasmos-watos
    - { include: euchologion/fractions/palm-sunday, key: fractions-palm-sunday }
    - include: feasts/palm-sunday/liturgy/refrain
    - { link: feasts/holy-week/sunday, key: sunday }

feasts/palm-sunday/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Palmsonntag", ar: "مرد الإبركسيس: أحد الشعانين", en: "Acts response: Palm Sunday" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponsePalmSunday"
  rows:
    - { speaker: people, from: 1, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { ar: { " .مبارك": ". مبارك" } } }

feasts/palm-sunday/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Palmsonntag", ar: "مرد إنجيل القداس: أحد الشعانين", en: "Gospel response of the Liturgy: Palm Sunday" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/PalmSundayGospel1"
  sources: { mark: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/PalmSundayGospel2", luke: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/PalmSundayGospel3", john: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/PalmSundayGospel4" }
  rows:
    - { rubric: { de: "Nach dem Evangelium nach Matthäus:", en: "After the Gospel of Matthew:", ar: "بعد إنجيل متى:" } }
    - { speaker: people, from: 1, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte." }
    - { rubric: { de: "Nach dem Evangelium nach Markus:", en: "After the Gospel of Mark:", ar: "بعد إنجيل مرقس:" } }
    - { from: "mark:1", de: "Der über den Cherubim thront, ist heute in Jerusalem erschienen. Er reitet auf einem Füllen in großer Herrlichkeit, umgeben von den Ordnungen der Engel." }
    - { rubric: { de: "Nach dem Evangelium nach Lukas:", en: "After the Gospel of Luke:", ar: "بعد إنجيل لوقا:" } }
    - { from: "luke:1", de: "Auf den Weg breiteten sie Kleider, und von den Bäumen schnitten sie Zweige. Dabei riefen sie mit Gesang: „Hosanna dem Sohn Davids!“" }
    - { rubric: { de: "Nach dem Evangelium nach Johannes:", en: "After the Gospel of John:", ar: "بعد إنجيل يوحنا:" } }
    - { from: "john:1", de: "Heute haben sich die Worte der Weissagungen und Gleichnisse erfüllt, wie Sacharja es vorhergesagt hat in seiner Weissagung von Jesus Christus." }

feasts/palm-sunday/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Palmsonntag", ar: "الأسبسمس الآدام: أحد الشعانين", en: "Aspasmos Adam: Palm Sunday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/PalmSunday"
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Erlöser, zog in großer Demut in Jerusalem ein, reitend auf einem Esel." }
    - { from: 2, de: "Siehe, die kleinen Kinder loben Immanuel und rufen: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - include: common/aspasmos-adam/ending

feasts/palm-sunday/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Palmsonntag", ar: "الأسبسمس الواطس: أحد الشعانين", en: "Aspasmos Watos: Palm Sunday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/PalmSunday"
  rows:
    - { speaker: people, from: 1, de: "Ein Wunder voller Herrlichkeit: Der auf den Cherubim thront, zog an einem Tag wie diesem in Jerusalem ein.", fix: { ar: { "نظر إلى أور": "دخل إلى أور" } } }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, zog in Jerusalem ein. Erlöse uns und erbarme dich unser." }

feasts/palm-sunday/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Palmsonntag", ar: "مرد التوزيع: أحد الشعانين", en: "Refrain of Psalm 150: Palm Sunday" }
  source: "7tunes:Liturgy/Distribution/Responses/PalmSunday"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, zog in Jerusalem ein." }

feasts/palm-sunday/liturgy/paralex:
  title: { de: "Paralex: Palmsonntag", ar: "البرلكس: أحد الشعانين", en: "Paralex: Palm Sunday" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/PalmSunday/Parlex"
  rows:
    - { speaker: people, from: 1, de: "Der auf den Cherubim thront, ritt auf einem Esel und zog in Jerusalem ein. Was ist das für eine große Demut!" }
    - { from: 2, de: "Sie loben ihn voll Eifer und sagen: „Dieser ist Immanuel. Hosanna in den Höhen! Dieser ist der König Israels.“", fix: { ar: { "\"": "" } } }
    - { from: 3, de: "Lasst uns mit David, dem Sänger, sprechen: „Gepriesen sei, der da kommt im Namen des guten Herrn, von nun an bis ans Ende der Zeiten.“", fix: { cop: { " ϥ̀ⲣⲁⲛ": " ⲫ̀ⲣⲁⲛ" } } }
    - { from: 4, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 5, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.", fix: { ar: { "الإرض": "الأرض" } } }

feasts/palm-sunday/liturgy/evlogimenos:
  title: { de: "Gepriesen sei, der da kommt", ar: "إفلوجيمينوس (مبارك الآتي)", en: "Blessed is He who comes", cop: "Ⲉⲩⲗⲟⲅⲏⲙⲉⲛⲟⲥ" }
  hymn: true
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/Eflogimenos"
  rows:
    - { speaker: people, from: 1, de: "Gepriesen sei, der da kommt im Namen des Herrn, und wiederum: im Namen des Herrn." }
    - { from: 2, de: "Hosanna dem Sohn Davids, und wiederum: dem Sohn Davids." }
    - { from: 3, de: "Hosanna in den Höhen, und wiederum: in den Höhen." }
    - { from: 4, de: "Hosanna dem König Israels, und wiederum: dem König Israels." }
    - { from: 5, de: "Wir singen und sprechen: Halleluja, Halleluja, Halleluja." }
    - { from: 6, de: "Die Ehre gebührt unserem Gott, und wiederum: Die Ehre gebührt unserem Gott." }

feasts/palm-sunday/procession/exposition:
  title: { de: "Auslegung zum Palmsonntag", ar: "طرح أحد الشعانين", en: "Exposition of Palm Sunday" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/PalmSundayExposition"
  rows:
    - { speaker: priest, from: 1, de: "Steig auf die hohen Berge, du Freudenbote Zions. Erhebe deine Stimme mit Macht, bring Jerusalem die frohe Botschaft." }
    - { from: 2, de: "Sag den Städten Judas: Seht, euer König kommt. Sein Lohn ist bei ihm, und das Werk ist vor ihm.", fix: { ar: { "\"": "" } } }
    - { from: 3, de: "Er ist wie der Hirte, der seine Herde weidet und mit seinem erhobenen Arm die Lämmer sammelt. Steh auf, schmücke deine Tore, denn der Sohn Gottes kommt zu dir; er rettet dich in Reinheit und Frieden. Siehe, alle deine Kinder gehen ihm voll Freude entgegen, rufen und sprechen: „Hosanna dem Sohn Davids!“", fix: { ar: { " , ": "، " } } }
    - { speaker: people, from: 4, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: "5@1-42", de: "Als Jesus sich Betfage am Ölberg näherte, sandte er zwei seiner Jünger und sprach: „Geht in das Dorf, das vor euch liegt. Dort findet ihr eine Eselin und ein Füllen, das Junge einer Eselin. Bindet sie los und bringt sie zu mir. Und wenn euch jemand etwas sagt, so antwortet ihm, dass der Herr sie braucht.“", fix: { ar: { " , ": "، ", "\"": "" } } }
    - { from: "5@43-76", de: "Als die beiden Jünger hinkamen, wie er ihnen geboten hatte, fanden sie die Eselin und das Füllen angebunden. Sie banden sie los und brachten sie zu ihm, damit sich erfülle, was der Herr durch den Propheten gesagt hat: „Sagt der Tochter Zion: Siehe, dein König kommt zu dir, reitend auf einer Eselin und auf einem Füllen, dem Jungen einer Eselin“, nach dem Heilsplan.", fix: { ar: { "\"": "" } } }
    - { from: "5@77-101", de: "Er sitzt auf der Erde und hat die Himmel nicht verlassen. Er sitzt im Schoß seines Vaters und ist in Jerusalem zugegen. Die Kinder der Hebräer breiteten ihre Kleider vor ihm aus, und zugleich verhüllen die Cherubim ihre Gesichter mit ihren Flügeln.", fix: { ar: { "\"": "" } } }
    - { from: "5@102-", de: "Sie verherrlichten ihn, wie es ihm gebührt, mit nie verstummenden Lippen und sprachen: „Gepriesen sei die Herrlichkeit des Herrn auf dem Zalmon, seinem heiligen Berg.“ Und jene lobten ihn und sprachen: „Hosanna dem Sohn Davids! Gepriesen sei der Herr Jesus Christus, der gekommen ist, uns zu erlösen. Ihm sei die Herrlichkeit.“", fix: { ar: { " , ": "، ", "بشفاة": "بشفاه" } } }
    - { speaker: people, from: 6, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: 7, de: "Als Jesus auf dem Weg hinauf nach Jerusalem an den Abhang des Ölbergs kam, begann die ganze Schar der Jünger sich zu freuen und Gott mit lauter Stimme zu loben für die Machttaten, die sie gesehen hatten. Sie riefen und sprachen: „Hosanna dem Sohn Davids! Hosanna in den Höhen! Dieser ist der König Israels.“", fix: { ar: { " , ": "، " } } }
    - { speaker: people, from: 8, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: 9, de: "Am folgenden Tag hörte die große Menge, die zum Fest gekommen war, dass Jesus nach Jerusalem komme. Da nahmen sie Palmzweige in die Hände, zogen hinaus ihm entgegen, riefen und sprachen: „Hosanna dem Sohn Davids!“", fix: { ar: { "\"": "" } } }
    - { speaker: people, from: 10, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: 11, de: "Die große Menge der Hebräer zog vor ihm hinaus und breitete ihre Kleider auf den Weg, den der Erlöser gehen sollte. Andere von ihnen schnitten Zweige von den Bäumen, brachten sie voll Freude herbei und streuten sie auf den Weg. Und die vor ihm gingen und die ihm folgten, riefen und sprachen: „Hosanna dem Sohn Davids!“" }
    - { speaker: people, from: 12, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: 13, de: "Freue dich, Tochter Zion, denn dein König ist gekommen in Herrlichkeit, Ehre und großem Glanz, reitend auf einem Füllen. Die Menge geht vor ihm her, ruft und spricht: „Hosanna dem Sohn Davids! Gepriesen sei der König, der da kommt im Namen des Herrn. Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { speaker: people, from: 14, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }
    - { speaker: priest, from: "15@1-31", de: "Ein Reis sprosst aus der Wurzel Isais, und eine Blüte steigt auf und geht aus ihrer Mitte hervor. Auf ihm ruht der Geist Gottes: der Geist der Weisheit, der Geist der Stärke, der Geist der Einsicht und des Rates und der Geist der Frömmigkeit. Und der Geist erfüllt ihn mit der Furcht Gottes.", fix: { ar: { " , ": "، " } } }
    - { from: "15@32-56", de: "O dieses große Wunder! Der auf den Cherubim thront, den die Seraphim loben und vor dessen Gottheit sie ihre Gesichter verhüllen, hat sich heute herabgelassen und ist auf dem Füllen einer Eselin geritten, nach dem Heilsplan, um unseres Heiles willen.", fix: { ar: { " , ": "، " } } }
    - { from: "15@57-", de: "Man preist dich in den Himmeln und verherrlicht dich auf Erden, ruft und spricht: „Hosanna dem Sohn Davids! Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.“ Seiner Größe sei die Herrlichkeit allezeit. Amen.", fix: { ar: { "\"": "" } } }
    - { speaker: people, from: 16, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } } }

feasts/palm-sunday/procession:
  title: { de: "Palmsonntag: Prozession", ar: "أحد الشعانين: الدورة", en: "Palm Sunday: Procession" }
  day: -7
  rows:
    - { rubric: { de: "Im Morgenweihrauch, nach „O Gott, erbarme dich unser“ und vor dem Evangelium des Tages.", en: "At Matins, after “O God, have mercy on us” and before the day’s Gospel.", ar: "في رفع بخور باكر، بعد «إفنوتي ناي نان» وقبل إنجيل اليوم." } }
    - include: feasts/palm-sunday/liturgy/evlogimenos
    - include: feasts/palm-sunday/procession/exposition
    - include: feasts/procession/stations
    - { include: feasts/palm-sunday/liturgy/evlogimenos, key: closing-hymn }
