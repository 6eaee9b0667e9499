psalmody/doxologies/st-john-the-baptist:
  title: { de: "Johannes der Täufer", ar: "ذكصولوجية يوحنا المعمدان", en: "St John the Baptist" }
  source: "7tunes:Doxologies/StJohntheBaptist"
  rows:
    - { speaker: people, from: 1, de: "Johannes hat in den vier Evangelien bezeugt: „Ich habe meinen Erlöser in den Wassern des Jordan getauft." }
    - { from: 2, de: "Ich sah den Heiligen Geist vom Himmel herabkommen und hörte die Stimme des Vaters rufen und sprechen:" }
    - { from: 3, de: "Dieser ist mein geliebter Sohn, an dem meine Seele Wohlgefallen hat. Er hat meinen Willen getan; hört auf ihn, denn er ist der Lebensspender.“", fix: { cop: { "ⲥⲱⲧⲉⲙ ⲛ̀ⲑⲱϥ": "ⲥⲱⲧⲉⲙ ⲛ̀ⲥⲱϥ" } } }
    - { from: 4, de: "Tritt für uns ein, du Vorläufer und Täufer, Johannes der Täufer, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-john-the-baptist-2:
  title: { de: "Johannes der Täufer, zweite Doxologie", ar: "ذكصولوجية يوحنا المعمدان الثانية", en: "St John the Baptist, second doxology" }
  source: "7tunes:Doxologies/StJohntheBaptist1"
  rows:
    - { speaker: people, from: 1, de: "Unter den von Frauen Geborenen ist keiner erstanden, der dir gleicht. Du bist groß unter allen Heiligen, Johannes der Täufer." }
    - { from: 2, de: "Du bist mehr als ein Prophet, du bist erhaben in der Gerechtigkeit; du bist der Freund des Bräutigams, des Lammes Gottes." }
    - { from: 3, de: "Du hast Zeugnis gegeben für das wahre Licht, das in die Welt gekommen ist. Die an seinen Namen glauben, sind Kinder des Lichts geworden." }
    - { from: 4, de: "Tritt für uns ein, du Vorläufer und Täufer, Johannes der Täufer, dass er uns unsere Sünden vergebe.", fix: { ar: { "ليغفر خطايانا": "ليغفر لنا خطايانا" } } }

psalmody/doxologies/sts-peter-and-paul:
  title: { de: "Die Apostel Petrus und Paulus", ar: "ذكصولوجية الرسولين بطرس وبولس", en: "Sts Peter and Paul" }
  source: "7tunes:Doxologies/StPeterStPaul"
  rows:
    - { speaker: people, from: 1, de: "Der Apostel Petrus und der weise Paulus sind die Ersten der Jünger unseres Herrn Jesus Christus." }
    - { from: 2, de: "Petrus und Paulus machten die Kraft des Satans zunichte und führten die Völker zum Glauben an die Dreifaltigkeit." }
    - { from: 3, de: "Petrus und Paulus, die geistlichen Priester, zerstörten die Tempel und den Dienst der Götzen." }
    - { from: 4, de: "Petrus und Paulus, die tätigen Arbeiter, führten gemeinsam alle Völker wieder zum Schöpfer zurück." }
    - { from: 5, de: "Petrus und unser Lehrer Paulus standen auf der Kampfbahn des Apostelamtes in einem großen Kampf." }
    - { from: 6, de: "Unser Vater Petrus wurde durch den Tod am Kreuz vollendet, in der großen Stadt Rom, um des Namens Jesu Christi willen." }
    - { from: 7, de: "Ebenso wurde dort auch Paulus von Kaiser Nero enthauptet, an ein und demselben Tag." }
    - { from: 8, de: "Sie empfingen Herrlichkeit von Christus, dem König, und fanden Ruhe bei ihm in seinem ewigen Reich und im bleibenden Leben." }
    - { from: 9, de: "Auch wir ehren sie mit König David, dem Sänger: „Ihr Schall ging hinaus über das Angesicht der ganzen Erde.“" }
    - { from: 10, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel, unser Vater Petrus und unser Lehrer Paulus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/apostles:
  title: { de: "Alle Apostel", ar: "ذكصولوجية الرسل", en: "All the apostles" }
  source: "7tunes:Doxologies/TheApostles"
  rows:
    - { speaker: people, from: 1, de: "Der Herr Jesus Christus erwählte seine Apostel: Petrus und Andreas, Johannes und Jakobus," }
    - { from: 2, de: "dazu Philippus und Matthäus, Bartholomäus und Thomas, Jakobus, den Sohn des Alphäus, und Simon, den Kananäer," }
    - { from: 3, de: "Thaddäus und Matthias, Paulus, Markus und Lukas und die übrigen Jünger, die unserem Erlöser nachfolgten," }
    - { from: 4, de: "Matthias, der an die Stelle des Judas trat, und die volle Zahl der Übrigen, die dem Gebieter nachfolgten." }
    - { from: 5, de: "Ihr Schall ging hinaus über das Angesicht der ganzen Erde, und ihre Worte gelangten bis an die Enden des Erdkreises." }
    - { from: 6, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel und ihr zweiundsiebzig Jünger, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ" }, ar: { "أطلبوامن": "أطلبوا من" } } }

psalmody/doxologies/st-john-the-beloved:
  title: { de: "Johannes der Evangelist", ar: "ذكصولوجية يوحنا الحبيب", en: "St John the Beloved" }
  source: "7tunes:Doxologies/StJohntheBeloved"
  rows:
    - { speaker: people, from: 1, de: "Johannes, der Jungfräuliche, der Sohn des Zebedäus, war einer der Leute von Betsaida, aus dem Stamm Sebulon.", fix: { cop: { "ⲛ̀Ⲍⲉⲃⲉⲗⲉⲟⲥ": "ⲛ̀Ⲍⲉⲃⲉⲇⲉⲟⲥ" } } }
    - { from: 2, de: "Christus erwählte ihn, machte ihn zu seinem Jünger und Apostel und liebte ihn sehr." }
    - { from: 3, de: "Er ist es auch, der sich nach dem Mahl an die Brust unseres Erlösers lehnte und sprach: „Wer ist es, der dich ausliefern wird?“" }
    - { from: 4, de: "Er ist es auch, von dem Christus mit seinem heiligen Mund gesagt hat: „Wenn ich will, dass er bleibt, bis ich komme, was geht es dich an?“" }
    - { from: 5, de: "Und dreißig Jahre nach der heiligen Auferstehung schrieb er sein Evangelium und verkündete es in der Welt.", fix: { cop: { "ϧⲗ ⲛ̀ⲣⲟⲙⲡⲓ": "ⲗ̅ ⲛ̀ⲣⲟⲙⲡⲓ" } } }
    - { from: 6, de: "Sei gegrüßt, du Jungfräulicher, sei gegrüßt, du Evangelist, sei gegrüßt, du Apostel und Jünger Christi." }
    - { from: 7, de: "Selig bist du in Wahrheit, o Geliebter Christi, Johannes, du wahrhaft Erwählter, Sohn des Zebedäus.", fix: { cop: { "ⲛ̀Ⲍⲉⲃⲉⲗⲉⲟⲥ": "ⲛ̀Ⲍⲉⲃⲉⲇⲉⲟⲥ" } } }
    - { from: 8, de: "Bitte den Herrn für uns, du jungfräulicher Evangelist, Apostel Johannes, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

psalmody/doxologies/st-mark:
  title: { de: "Markus der Evangelist", ar: "ذكصولوجية مار مرقس الرسول", en: "St Mark the Evangelist" }
  source: "7tunes:Doxologies/StMark"
  rows:
    - { speaker: people, from: 1, de: "Markus, du Apostel und Evangelist, du Zeuge der Leiden des einziggeborenen Gottes," }
    - { from: 2, de: "du bist gekommen und hast uns durch dein Evangelium erleuchtet; du hast uns den Vater und den Sohn und den Heiligen Geist gelehrt." }
    - { from: 3, de: "Du hast uns aus der Finsternis in das wahre Licht geführt und uns mit dem Brot des Lebens gespeist, das vom Himmel herabgekommen ist." }
    - { from: 4, de: "In dir wurden alle Stämme der Erde gesegnet, und deine Worte gelangten bis an die Enden des Erdkreises." }
    - { from: 5, de: "Sei gegrüßt, o Märtyrer, sei gegrüßt, du Evangelist, sei gegrüßt, du Apostel, Markus, du Gottesschauer." }
    - { from: 6, de: "Bitte den Herrn für uns, du Gottesschauer und Evangelist, Apostel Markus, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ ⲉ̀ϫⲱ:": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ:" } } }
