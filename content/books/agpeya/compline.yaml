agpeya/compline:
  title: { de: "Nachtgebet", ar: "صلاة النوم", en: "Compline" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/compline/beginning
    - include: agpeya/psalms/129
    - include: agpeya/psalms/130
    - include: agpeya/psalms/131
    - include: agpeya/psalms/132
    - include: agpeya/psalms/133
    - include: agpeya/psalms/136
    - include: agpeya/psalms/137
    - include: agpeya/psalms/140
    - include: agpeya/psalms/141
    - include: agpeya/psalms/145
    - include: agpeya/psalms/146
    - include: agpeya/psalms/147
    - include: agpeya/compline/gospel
    - include: agpeya/compline/troparia
    - include: common/graciously-o-lord
    - include: agpeya/trisagion-and-creed
    - include: agpeya/lord-have-mercy
    - include: agpeya/compline/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/compline/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:compline_strart
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis vor dem Schlaf an diesem gesegneten Tag bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben.", fix: { ar: { "والهي": "وإلهي" } } }
    - include: agpeya/from-the-psalms

agpeya/compline/gospel:
  title: { de: "Evangelium: Lukas 2,25–32", ar: "الإنجيل: لوقا ٢: ٢٥–٣٢", en: "Gospel: Luke 2:25–32" }
  source: agpeya:compline_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.2.25, arFrom: 3@1-18 }
    - { verse: Luke.2.26, arFrom: 3@19-34 }
    - { verse: Luke.2.27, arFrom: 3@35-49 }
    - { verse: Luke.2.28, arFrom: 3@50-56 }
    - { verse: Luke.2.29, arFrom: 3@57-64 }
    - { verse: Luke.2.30, arFrom: 3@65-69 }
    - { verse: Luke.2.31, arFrom: 3@70-74 }
    - { verse: Luke.2.32, arFrom: 3@75-80 }
    - include: agpeya/after-the-gospel

agpeya/compline/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:compline_pieces
  rows:
    - { from: 1@1-20, de: "Siehe, ich werde vor dem gerechten Richter stehen, erschrocken und bebend wegen der Menge meiner Sünden; denn ein Leben, das in Vergnügungen verging, verdient das Gericht." }
    - { from: 1@21-34, de: "Doch kehre um, meine Seele, solange du noch auf Erden wohnst, denn der Staub im Grab singt kein Lob." }
    - { from: 1@35-44, de: "Unter den Toten ist keiner, der gedenkt, und in der Unterwelt keiner, der dankt." }
    - { from: 1@45-57, de: "Steh vielmehr auf vom Schlaf der Trägheit, flehe in Reue zum Erlöser und sprich: O Gott, erbarme dich meiner und erlöse mich.", fix: { ar: { ".(ذوكصابترى": "." } } }
    - include: agpeya/glory-be
    - { from: 2@1-13, de: "Wäre das Leben beständig und diese Welt ewig, so hättest du, meine Seele, eine klare Entschuldigung." }
    - { from: 2@14-35, de: "Wenn aber deine schlechten Taten und deine hässlichen Bosheiten vor dem gerechten Richter aufgedeckt werden, welche Antwort wirst du geben, da du auf dem Bett der Sünden liegst und es versäumst, den Leib zu unterwerfen?" }
    - { from: 2@36-49, de: "O Christus, unser Gott, vor deinem furchtbaren Richterstuhl erschrecke ich, vor der Versammlung deines Gerichts beuge ich mich, und vor dem strahlenden Licht deiner Gottheit erbebe ich," }
    - { from: 2@50-58, de: "ich Elender und Befleckter, der ich auf meinem Lager liege und nachlässig bin in meinem Leben." }
    - { from: 2@59-70, de: "Doch ich nehme mir den Zöllner zum Vorbild, schlage an meine Brust und spreche: O Gott, vergib mir, denn ich bin ein Sünder.", fix: { ar: { "خاطى": "خاطئ" } } }
    - include: agpeya/now-and-ever
    - { from: 3@1-14, de: "O reine Jungfrau, breite deinen Schatten, der schnell zu Hilfe kommt, über deinen Knecht und halte die Wogen der bösen Gedanken von mir fern." }
    - { from: 3@15-24, de: "Richte meine kranke Seele auf zum Beten und Wachen, denn sie ist in tiefen Schlaf gesunken." }
    - { from: 3@25-37, de: "Denn du bist eine mächtige, barmherzige und hilfreiche Mutter, die Gebärerin der Quelle des Lebens, meines Königs und meines Gottes, Jesu Christi, meiner Hoffnung.", fix: { ar: { "والهي": "وإلهي" } } }

agpeya/compline/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:compline_absolution
  rows:
    - { from: 1@1-30, de: "Herr, alles, worin wir an diesem Tag gegen dich gesündigt haben, sei es in Taten, in Worten, in Gedanken oder mit allen Sinnen, das verzeih und vergib uns um deines heiligen Namens willen, als der Gute und Menschenliebende." }
    - { from: 1@31-41, de: "Schenke uns, o Gott, eine friedliche Nacht und diesen Schlaf, rein von aller Unruhe." }
    - { from: 1@42-56, de: "Sende uns den Engel des Friedens, dass er uns behüte vor allem Bösen, vor jedem Schlag und vor jeder Versuchung des Feindes." }
    - { from: 1@57-68, de: "Durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus.", fix: { ar: { "المسيح.هذا": "المسيح." } } }
    - { from: 1@68-90, de: "Durch ihn gebühren dir die Herrlichkeit, die Ehre und die Macht, mit ihm und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "المسيح.هذا": "هذا" } } }
