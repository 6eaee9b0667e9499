psalmody/kiahk/greek/part-1:
  title: { de: "Griechische Erklärung zum 1. Teil", ar: "التفسير الرومي الأول", en: "Greek explanation of part 1" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi1"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Lasst uns diesen Tag gemeinsam verherrlichen um deinetwillen, o Fürsprecherin; wenn wir deines Namens gedenken, besingen wir dich einmütig." }
    - { from: 2, de: "Du Makellose, allezeit heiliger als die ganze Schöpfung, du wahre Jungfrau! Denn der unbefleckte Sohn Gottes," }
    - { from: 3, de: "der Starke, reich an Erbarmen, ist im Fleisch zu uns gekommen, aus deiner ruhmreichen Quelle, in einem wunderbaren, unerhörten Geheimnis." }
    - { from: 4, de: "Um seinetwillen singen wir in Versen und Wechselgesängen, und um deinetwillen lobsingen wir und sprechen offen:" }
    - { from: 5, de: "Siehe, den Sohn, das Wort, der im Schoß seines Vaters ruht und über jeder Herrschaft ist, hast du, o Unbefleckte, auf deinen Armen getragen." }
    - { from: 6, de: "Mit dir freuen sich der Erdkreis und alle, die ihn bewohnen: Sei gegrüßt, du Begnadete, der Herr ist mit dir, o Heilige." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/refrain:
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi1"
  rows:
    - { speaker: people, from: 7, de: "Wir verherrlichen dich, o Gesegnete, bis zum letzten Atemzug, denn du hast Gnade gefunden bei unserem Gott, dem Sohn Gottes.", fix: { cop: { "Ⲡⲉⲛ ⲛⲟⲩϯ": "Ⲡⲉⲛⲛⲟⲩϯ", "ⲧⲉ ⲗⲉⲩ": "ⲧⲉⲗⲉⲩ" } } }

psalmody/kiahk/greek/part-2:
  title: { de: "Griechische Erklärung zum 2. Teil", ar: "التفسير الرومي الثاني", en: "Greek explanation of part 2" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi2"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Gott sandte sein einziges Wort aus der Höhe, um durch ihn der Welt hier unten die Rettung zu geben." }
    - { from: 2, de: "Als es ihm wohlgefiel, sandte er auch den Geist aus, und wie er es wollte, überschattete er seine Wohnung," }
    - { from: 3, de: "damit sein Sohn Fleisch annehme, der gezeugt und nicht geschaffen ist und dessen verherrlichten Namen alle Propheten verkündet haben." }
    - { from: 4, de: "So verkünden auch wir beständig seine Herrlichkeit und preisen seine Mutter selig, die weise Jungfrau." }
    - { from: 5, de: "Und wir alle wollen ohne Zögern und ungehindert sprechen: Wir entbieten dir den Gruß mit dem Erzengel Gabriel," }
    - { from: 6, de: "dir, die den Menschenliebenden aus ihrem ruhmreichen Schoß geboren hat; denn durch deine Frucht ist das Heil zu unserem Geschlecht gekommen." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-3:
  title: { de: "Griechische Erklärung zum 3. Teil", ar: "التفسير الرومي الثالث", en: "Greek explanation of part 3" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi3"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Du bist der Wagen Gottes, Maria, und dein Gebären ist unerklärlich, o ehrwürdige Perle, du von Gott beseelte Jungfrau." }
    - { from: 2, de: "Denn du hast dich mit der Weisheit des Herrn gegürtet, du Begnadete; ohne Beischlaf hast du ihn geboren, und deine Jungfräulichkeit blieb bewahrt." }
    - { from: 3, de: "Um deinetwillen wollen wir lobsingen, o Baum des Lebens ohne Trug, und rufen und sprechen mit kundiger, beredter Zunge:" }
    - { from: 4, de: "Wie auf ein unversehrtes Brautgemach ist der Heilige Geist auf dich herabgekommen, denn du bist die Hoffnung der Welt und der Enden der Erde geworden." }
    - { from: 5, de: "Und die Kraft des Höchsten wird dich überschatten, Maria, o Befreiung der Mühseligen, der Gefangenen und der Verbannten." }
    - { from: 6, de: "Denn du hast den wahren Sohn Gottes geboren, dessen Name erhaben ist und der uns aus den Gefahren gerettet hat. Sein ist die Ehre in Ewigkeit." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-4:
  title: { de: "Griechische Erklärung zum 4. Teil", ar: "التفسير الرومي الرابع", en: "Greek explanation of part 4" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi4"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Herr, wer ist dir gleich unter den Göttern und den Herren? Ehre sei dir in den Höhen und auf Erden bis zum Ende der Zeiten." }
    - { from: 2, de: "Nicht auf unser Flehen hin und nicht wegen heiliger Werke hast du uns das Geheimnis gezeigt, die Offenbarung deiner Macht," }
    - { from: 3, de: "sondern durch dein Erbarmen hast du uns lebendig gemacht, als du wie ein Mensch zu uns kamst. Wo sind die verständigen Fürsten, dass sie gemeinsam sprechen, wie es sich ziemt:" }
    - { from: 4, de: "Dir gebührt beständig der Lobgesang, mit deinem Vater, der dich gesandt hat, der du im Schoß der Jungfrau Knechtsgestalt angenommen hast." }
    - { from: 5, de: "Alle Menschen in der Welt der Lebenden, die reden können, haben gesagt: Du bist das Geschlecht und die Wurzel Davids," }
    - { from: 6, de: "denn du hast den König des Alls dem Fleisch nach geboren, unseren Gebieter und Erlöser Jesus Christus, den Einziggeborenen, um unserer Niedrigkeit willen." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-5:
  title: { de: "Griechische Erklärung zum 5. Teil", ar: "التفسير الرومي الخامس", en: "Greek explanation of part 5" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi5"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Siehe, der Herr, der deine Väter in der Wüste ernährt und sie vor den reißenden Wölfen des Versuchers gerettet hat," }
    - { from: 2, de: "der sie alle mit dem Manna speiste, sie mit Wasser aus hartem Felsen tränkte und ihren Ältesten und ihren Kleinen herrliche Zeichen offenbarte," }
    - { from: 3, de: "er hat dich zu seiner Stätte erwählt, Tochter des irdischen Adam, um die zu erlösen, die ihm wohlgefielen. Sei gegrüßt, Braut des Vaters." }
    - { from: 4, de: "Du bist ein zweiter Himmel geworden, bereitet für das wahre Licht; aus dir, o Gottesgebärerin, ist die Sonne der Gerechtigkeit aufgegangen.", fix: { cop: { "ⲙ̀ⲙⲁ̅ϯ": "ⲙ̀ⲙⲁϩⲥ̀ⲛⲟⲩϯ" } } }
    - { from: 5, de: "Du hast ihn nach der Weissagung geboren, ohne Samen und ohne Verderben, und in Wahrheit bleibt er derselbe, ohne Trennung," }
    - { from: 6, de: "im Schoß seines Vaters, dem die Ehre gehört. Lasst uns ihn loben als Gott und ihn mit seiner Mutter besingen als guten, gerechten Menschen." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-6:
  title: { de: "Griechische Erklärung zum 6. Teil", ar: "التفسير الرومي السادس", en: "Greek explanation of part 6" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi6"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Schaut und betrachtet diese verborgenen Geheimnisse: Ihr findet sie an der Jungfrau, der Mutter Christi, Gottes, unseres Gebieters." }
    - { from: 2, de: "Warum sprach der Mächtige zu seinem Knecht Mose: „Mache ein Zelt und eine Lade, und überziehe sie mit Gold." }
    - { from: 3, de: "Fertige auch einen Krug für das Manna, als Vorbild für die Irdischen, und lege ihn mit den Tafeln mitten in das Zelt“?" }
    - { from: 4, de: "All dies war ein Vorbild der Allheiligen, Unbefleckten: Das menschliche Zelt ist Maria, und das Manna ist Christus." }
    - { from: 5, de: "Jesus, der König der Herrlichkeit, geboren aus dem unzugänglichen Licht, kam aus der Höhe in die Welt und blieb ohne Trennung beim Vater." }
    - { from: 6, de: "Das Paradies jubelt, denn er ist gekommen und unser Gefährte geworden, die wir arm an Einsicht sind; er war barmherzig und hat uns erlöst." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-7:
  title: { de: "Griechische Erklärung zum 7. Teil", ar: "التفسير الرومي السابع", en: "Greek explanation of part 7" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi7"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Beginnt heute mit mir, Gott zu danken; bringt Lob und Ehre der Königin der Vollkommenheit." }
    - { from: 2, de: "Sprecht: Der Herr hat Wohlgefallen an dir, du Zuflucht. Mit welchem Namen sollen wir dich nennen, die du über die Irdischen erhaben bist?" }
    - { from: 3, de: "Himmel und Thron auf Erden, denn du hast den Unfassbaren umfasst; und gute Quelle, denn du hast den Unaussprechlichen hervorströmen lassen." }
    - { from: 4, de: "Cherubim wollen wir dich nennen, denn du hast den Unberührbaren getragen; und wir wollen singen mit einem Eifer, der die Natur übersteigt." }
    - { from: 5, de: "Auf wunderbare Weise wurdest du Mutter Gottes genannt, des wahren und gerechten Königs, der Herzen und Nieren prüft." }
    - { from: 6, de: "Immanuel, den du geboren hast, hat dich darum bewahrt. Wir loben ihn und erheben ihn über alles, jeden Tag, am Morgen und am Abend." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-8:
  title: { de: "Griechische Erklärung zum 8. Teil", ar: "التفسير الرومي الثامن", en: "Greek explanation of part 8" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi8"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Mit Recht sah dich unser Vater Jakob als beseelte Leiter, die zum Himmel ragt und auf der der heilige Herr thront, o Turteltaube," }
    - { from: 2, de: "du in aller Welt Besungene, die den Unfassbaren in ihrem jungfräulichen Mutterleib und auf ihrem tugendreichen Schoß aufgenommen hat." }
    - { from: 3, de: "Denn er hat dein Inneres zum Thron gemacht und deinen bewahrten Leib weiter werden lassen als die Himmel." }
    - { from: 4, de: "Lasst uns alle sprechen: O unbeflecktes, seliges Gefäß, du gleichst der Leiter, die Jakob gesehen hat." }
    - { from: 5, de: "Sei gegrüßt von uns, denn aus deiner versiegelten Schatzkammer hast du den geboren, der in den Heiligen ruht." }
    - { from: 6, de: "Sei uns eine Fürsprecherin bei ihm, damit wir ohne Trauer seien und er uns alle in seinem himmlischen Reich versammle." }
    - include: psalmody/kiahk/greek/refrain

psalmody/kiahk/greek/part-9:
  title: { de: "Griechische Erklärung zum 9. Teil", ar: "التفسير الرومي التاسع", en: "Greek explanation of part 9" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Romi9"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Vom Aufgang der Sonne bis zu ihrem Untergang und vom Norden bis zum Süden bringt man dir Lob dar und spricht mit wachem Geist:" }
    - { from: 2, de: "O du, die die Fülle der Heiligen Dreifaltigkeit aufgenommen hat und eine Wohnung geworden ist für den Sohn des Sängers David:" }
    - { from: 3, de: "Der Vater hat dich erwählt, der Geist hat dich überschattet, und der Sohn hat dich heimgesucht und Fleisch angenommen, wie es ihm lieb war." }
    - { from: 4, de: "Siehe, der Herr ist aus dir hervorgegangen, o Gesegnete und Vollkommene, geschmückt mit Herrlichkeit, Ehre und Gnade," }
    - { from: 5, de: "um der Welt, die er nach seinem Willen geschaffen hat, die Rettung zu geben, damit sie aus der Versuchung gerettet werde, um seiner großen Barmherzigkeit willen." }
    - { from: 6, de: "Wir singen ihm ein neues Lied und erheben ihn über alles, und wir lobsingen immerdar vor der Gebieterin, die ihn geboren hat." }
    - include: psalmody/kiahk/greek/refrain
