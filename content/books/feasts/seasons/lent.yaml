feasts/lent:
  title: { de: "Große Fastenzeit", ar: "الصوم الكبير", en: "Great Lent" }
  folder:
    - feasts/lent/readings
    - feasts/lent/praises
    - feasts/lent/incense
    - feasts/lent/liturgy

feasts/lent/readings:
  title: { de: "Große Fastenzeit: Lesungen", ar: "الصوم الكبير: القراءات", en: "Great Lent: Readings" }
  rows:
    - { link: katameros/lent, key: lent }
    - { link: katameros/lent/before-easter-56, key: before-easter-56 }
    - { link: katameros/lent/before-easter-49, key: before-easter-49 }
    - { link: katameros/lent/before-easter-42, key: before-easter-42 }
    - { link: katameros/lent/before-easter-35, key: before-easter-35 }
    - { link: katameros/lent/before-easter-28, key: before-easter-28 }
    - { link: katameros/lent/before-easter-21, key: before-easter-21 }
    - { link: katameros/lent/before-easter-14, key: before-easter-14 }
    - { link: katameros/lent/before-easter-9, key: before-easter-9 }

feasts/lent/praises:
  title: { de: "Große Fastenzeit: Psali und Doxologien", ar: "الصوم الكبير: الإبصاليات والذكصولوجيات", en: "Great Lent: Psalies and doxologies" }
  rows:
    - { link: psalmody/lent, key: lent }
    - include: psalmody/doxologies/lent-1
    - include: psalmody/doxologies/lent-2
    - include: psalmody/doxologies/lent-3
    - include: psalmody/doxologies/lent-4
    - include: psalmody/doxologies/lent-5
    - include: psalmody/doxologies/lent-madih

feasts/lent/incense:
  title: { de: "Große Fastenzeit: Weihrauchgebet", ar: "الصوم الكبير: رفع البخور", en: "Great Lent: Incense" }
  rows:
    - { include: feasts/responses/cymbals/lent, key: cymbals-lent }
    - include: euchologion/incense/lent-litanies
    - { include: feasts/responses/gospel/lent, key: gospel-lent }
    - { link: euchologion/evening, key: evening }

feasts/lent/liturgy:
  title: { de: "Große Fastenzeit: Liturgie", ar: "الصوم الكبير: القداس", en: "Great Lent: Liturgy" }
  rows:
    - { rubric: { de: "Von Montag bis Freitag:", en: "From Monday to Friday:", ar: "من الاثنين إلى الجمعة:" } }
    - include: euchologion/offertory/ei-e-i-ekhoun
    - include: euchologion/offertory/nefsenti
    - include: common/entho-te-ti-shori
    - include: feasts/lent/liturgy/acts-response-weekdays
    - include: feasts/lent/liturgy/gospel-response
    - include: feasts/lent/liturgy/pi-mairomi
    - include: feasts/lent/liturgy/somatos
    - { rubric: { de: "Am Samstag und Sonntag:", en: "On Saturdays and Sundays:", ar: "في السبوت والآحاد:" } }
    - include: euchologion/offertory/je-efmevi
    - include: common/ti-shori
    - include: feasts/lent/liturgy/acts-response-weekends
    - include: feasts/lent/liturgy/meghalou
    - include: feasts/lent/liturgy/paralex
    - { include: feasts/responses/gospel/lent, key: gospel-lent }
    - include: feasts/lent/liturgy/ounishti
    - { rubric: { de: "An allen Tagen:", en: "On all days:", ar: "في جميع الأيام:" } }
    - include: feasts/lent/liturgy/aspasmos-adam
    - include: feasts/lent/liturgy/aspasmos-watos
    - { include: euchologion/fractions/lent, key: fractions-lent }
    - include: euchologion/fractions/lent-to-the-son
    - include: feasts/lent/liturgy/refrain

feasts/lent/liturgy/acts-response-weekdays:
  title: { de: "Antwortgesang zur Apostelgeschichte: Wochentage der Fastenzeit und Jonafasten", ar: "مرد الإبركسيس: أيام الصوم الكبير وصوم يونان", en: "Acts response: Weekdays of Lent and Jonah’s fast" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseLentWeekdays"
  rows:
    - { speaker: people, from: 1, de: "Dort nimmt Gott die Sünden des Volkes hinweg durch das Brandopfer und den Duft des Weihrauchs." }

feasts/lent/liturgy/acts-response-weekends:
  title: { de: "Antwortgesang zur Apostelgeschichte: Samstage und Sonntage der Fastenzeit", ar: "مرد الإبركسيس: سبوت وآحاد الصوم الكبير", en: "Acts response: Saturdays and Sundays of Lent" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseLentWeekends"
  rows:
    - { speaker: people, from: 1, de: "„Gedenke meiner, mein Herr; gedenke meiner, mein Gott; gedenke meiner, mein König, wenn du in dein Reich kommst.“" }

feasts/lent/liturgy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium der Liturgie: Wochentage der Fastenzeit", ar: "مرد إنجيل القداس: أيام الصوم الكبير", en: "Gospel response of the Liturgy: Weekdays of Lent" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/GreatLentWeekdaysLiturgyGospelResponse"
  rows:
    - { speaker: people, from: 1, de: "Der Friede Gottes, der alles Verstehen übersteigt, bewahre eure Herzen in Christus Jesus, unserem Herrn." }
    - { from: 2, de: "Ich habe gesündigt, ich habe gesündigt; mein Herr Jesus, vergib mir. Denn kein Knecht ist ohne Sünde und kein Herr ohne Vergebung." }
    - { from: 3, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name. Dein Reich komme. Denn dein ist die Herrlichkeit in Ewigkeit." }

feasts/lent/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Große Fastenzeit", ar: "الأسبسمس الآدام: الصوم الكبير", en: "Aspasmos Adam: Great Lent" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Lent"
  rows:
    - { speaker: people, from: 1, de: "Denn du willst nicht den Tod des Sünders, sondern dass er umkehre und seine Seele lebe.", fix: { cop: { "ⲙ̀ⲫ̀ⲙⲟⲩⲁ̀ⲛ": "ⲙ̀ⲫ̀ⲙⲟⲩ ⲁ̀ⲛ", "ⲙ̀ⲓⲣⲉϥ": "ⲙ̀ⲡⲓⲣⲉϥ" } } }
    - { from: 2, de: "Führe uns zurück, o Gott, zu deinem Heil, und handle an uns nach deiner Güte." }
    - include: common/aspasmos-adam/ending

feasts/lent/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Große Fastenzeit", ar: "الأسبسمس الواطس: الصوم الكبير", en: "Aspasmos Watos: Great Lent" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Lent"
  rows:
    - { speaker: people, from: 1, de: "Ich weiß, dass du gut bist, mitleidig und barmherzig. Gedenke meiner in deinem Erbarmen in alle Ewigkeit." }
    - { from: 2, de: "Ich bitte dich, mein Herr Jesus: Weise mich nicht zurecht in deinem Zorn, und züchtige meine Unwissenheit nicht in deinem Grimm." }
    - { from: 3, de: "Halleluja, Halleluja, Halleluja. Christus hat für uns gefastet, vierzig Tage und vierzig Nächte. Erbarme dich unser nach deinem großen Erbarmen." }

feasts/lent/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Große Fastenzeit", ar: "مرد التوزيع: الصوم الكبير", en: "Refrain of Psalm 150: Great Lent" }
  source: "7tunes:Liturgy/Distribution/Responses/GreatLent"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus hat für uns gefastet, vierzig Tage und vierzig Nächte." }

feasts/lent/liturgy/paralex:
  title: { de: "Paralex: Große Fastenzeit", ar: "البرلكس: الصوم الكبير", en: "Paralex: Great Lent" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Lent/Parlex"
  rows:
    - { speaker: people, from: 1, de: "Unser Herr Jesus Christus hat für uns gefastet, vierzig Tage und vierzig Nächte, um uns von unseren Sünden zu erlösen." }
    - { from: 2, de: "Lasst auch uns fasten in Reinheit und Gerechtigkeit, und lasst uns beten, rufen und sprechen:" }
    - { from: 3, de: "Ich habe gesündigt, ich habe gesündigt; mein Herr Jesus, vergib mir. Denn kein Knecht ist ohne Sünde und kein Herr ohne Vergebung." }
    - { from: 4, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name. Dein Reich komme. Denn dein ist die Herrlichkeit in Ewigkeit." }

feasts/lent/liturgy/meghalou:
  title: { de: "Der große Hohepriester", ar: "ميغالو (رئيس الكهنة الأعظم)", en: "The great High Priest", cop: "Ⲙⲉⲅⲁⲗⲟⲩ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Lent/Mighalo"
  rows:
    - { speaker: people, from: 1, de: "Der große Hohepriester in Ewigkeit, der Makellose: heiliger Gott." }
    - { from: 2, de: "Nach der Ordnung Melchisedeks, der Vollkommene: heiliger Starker." }
    - { from: 3, de: "Der Fleisch angenommen hat aus dem Heiligen Geist und der heiligen Jungfrau Maria – groß ist das Geheimnis: heiliger Unsterblicher, erbarme dich unser." }

feasts/lent/liturgy/pi-mairomi:
  title: { de: "Du guter Menschenliebender", ar: "بي مايرومي (يا محب البشر الصالح)", en: "O good Lover of mankind", cop: "Ⲡⲓⲙⲁⲓⲣⲱⲙⲓ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/PiMairomi"
  rows:
    - { speaker: people, from: 1, de: "Du guter Menschenliebender, mein Herr Jesus, ich bitte dich: Verstoße mich nicht auf deine linke Seite zu den Böcken, den Sündern." }
    - { from: 2, de: "Und sage auch nicht zu mir: „Ich kenne dich nicht. Geh weg von mir, der du für das ewige Feuer bestimmt bist.“" }
    - { from: 3, de: "Denn ich weiß in Wahrheit, dass ich ein Sünder bin, und all meine bösen Werke sind vor dir offenbar." }
    - { from: 4, de: "Ich spreche mit der Stimme des Zöllners, rufe und sage: „Gott, vergib mir, denn ich bin ein Sünder.“" }
    - { from: 5, de: "Ich habe gesündigt, ich habe gesündigt; mein Herr Jesus, vergib mir. Denn kein Knecht ist ohne Sünde und kein Herr ohne Vergebung." }
    - { from: 6, de: "Gib mir Umkehr, o Herr, damit ich Buße tue, ehe der Tod mir den Mund verschließt an den Pforten der Unterwelt," }
    - { from: 7, de: "und ich Rechenschaft gebe über alles, was ich getan habe. Jesus, der gerechte Richter, er wird mich richten." }
    - { from: 8, de: "Barmherzig ist mein Erlöser; er wird sich seines Volkes erbarmen. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen.", fix: { ar: { "كصلاح ومحب": "كصالح ومحب" } } }

feasts/lent/liturgy/ounishti:
  title: { de: "Ein großes Geheimnis", ar: "أونيشتي (سر عظيم)", en: "A great mystery", cop: "Ⲟⲩⲛⲓϣϯ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Onishti"
  rows:
    - { speaker: people, from: 1, de: "Ein großes Geheimnis, das den Verstand der Menschen übersteigt, ist der Weg unseres Erlösers, der kam und Menschensohn wurde." }
    - { from: 2, de: "Der gute Menschenliebende, der Israel vierzig Jahre in der Wüste ernährte, kam und wurde Menschensohn.", fix: { cop: { "ⲫⲏⲉ̀ⲧⲁⲩϣⲁⲛϣ": "ⲫⲏⲉ̀ⲧⲁϥϣⲁⲛϣ" } } }
    - { from: 3, de: "Als er die Demut vollendet hatte, nach einer Zeit von dreißig Jahren, ließ er sich taufen und fastete vierzig Tage und vierzig Nächte." }
    - { from: 4, de: "Er war bei den wilden Tieren, als er in der Wüste fastete, damit wir tun wie er in der Zeit unserer Stille." }
    - { from: 5, de: "Kommt, lasst uns zu ihm rufen und vor ihm weinen. Lasst uns rufen und sprechen, wie er uns gelehrt hat:" }
    - { from: 6, de: "„Vater unser, der du bist in den Himmeln, geheiligt werde dein Name“, von Geschlecht zu Geschlecht und in alle Ewigkeit." }
    - { from: 7, de: "Dein Leib und dein Blut sind die Vergebung unserer Sünden und der neue Bund, den du deinen Jüngern gegeben hast." }
    - { from: 8, de: "Von ihnen haben wir dieses Vorbild empfangen, das du ihnen gegeben hast, damit wir es allezeit vollziehen bis zu deiner Wiederkunft." }
    - { from: 9, de: "Nun haben wir deinen wahren Leib und dein wahres Blut empfangen. Unser Herz ist neu geworden, und unsere Sünden sind vergeben.", fix: { cop: { "ⲛ̀ⲁ̀ⲗⲑⲓⲛⲟⲛ": "ⲛ̀ⲁ̀ⲗⲏⲑⲓⲛⲟⲛ" }, ar: { "تنولنا": "تناولنا" } } }
    - { from: 10, de: "Vertreibe die Dämonen von uns, damit wir in Frieden zur Vollendung kommen, denn wir haben niemanden außer dir in unseren Nöten und Bedrängnissen." }
    - { from: 11, de: "Denn wir sind dein Volk und die Schafe deiner Herde. Sieh hinweg über unsere Vergehen, als Guter und Menschenliebender." }
    - { from: 12, de: "Und mache uns deiner Gnade würdig, o Retter, dass wir in diesen Tagen ohne Sünde sind und ein reines Fasten halten." }
    - { from: 13, de: "Lasst uns einander lieben und Demut üben, denn durch die Liebe erfüllen wir die Gebote.", fix: { ar: { "بعضناً": "بعضنا" } } }
    - { from: 14, de: "Das Gesetz und die Propheten sind die ungeheuchelte Liebe, denn durch die Liebe empfangen wir die Vergebung." }
    - { from: 15, de: "Lass die Tür der Kirchen für uns offen und vollende uns im rechten Glauben, damit wir die treue Verheißung aus deinem Mund empfangen:" }
    - { from: 16, de: "„Kommt zu mir, ihr Gesegneten meines Vaters, und erbt das Leben, das in Ewigkeit bleibt.“" }

feasts/lent/liturgy/somatos:
  title: { de: "Den Leib und das Blut", ar: "سوماتوس (جسد ودم الإله الوحيد)", en: "The Body and the Blood", cop: "Ⲥⲱⲙⲁⲧⲟⲥ" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Somatos"
  rows:
    - { rubric: { de: "An den Wochentagen der Fastenzeit und des Jonafastens wird dies zur Entlassung gesungen, anstelle des gewöhnlichen Schlussgesangs.", en: "On the weekdays of Lent and Jonah’s fast this is sung at the dismissal, in place of the usual concluding hymn.", ar: "يُقال في أيام الصوم الكبير وصوم يونان عند التسريح، بدلًا من قانون الختام المعتاد." } }
    - { speaker: people, from: 1, de: "Wir haben den Leib und das Blut des einziggeborenen Gottes empfangen. Lasst uns ihm danken." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { from: 3, de: "Wir haben den Leib und das Blut des einziggeborenen Gottes empfangen. Lasst uns ihm danken." }
    - { from: 4, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 5, de: "Dies ist der Leib und das Blut des einziggeborenen Gottes, die wir empfangen haben. Lasst uns ihm danken. Lasst uns mit den Engeln, den Ordnungen der Höhe und dem Chor der Gerechten lobsingen, rufen und sprechen:" }
    - { from: 6, de: "Der du für uns vierzig Tage und vierzig Nächte gefastet hast, nimm unser Fasten an und vergib uns unsere Vergehen durch die Bitten und die Fürsprache unserer Herrin und Gebieterin Maria.", fix: { cop: { "ⲛⲓⲥⲧⲱⲃϩ": "ⲛⲓⲧⲱⲃϩ", "ⲛⲓⲥⲡ̀ⲣⲉⲥⲃⲓⲁ": "ⲛⲓⲡ̀ⲣⲉⲥⲃⲓⲁ" }, ar: { "\"": "" } } }
    - { from: 7, de: "Erlöse uns und erbarme dich unser.", fix: { ar: { "*": "" } } }
    - { from: 8, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen." }
    - { from: 9, de: "Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen.", fix: { ar: { "[": "", "]": "" } } }
