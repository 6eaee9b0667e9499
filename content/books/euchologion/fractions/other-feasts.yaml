euchologion/fractions/apostles:
  title: { de: "Brechungsgebet zum Fasten und Fest der Apostel", ar: "قسمة صوم الرسل وعيدهم", en: "The fraction of the Apostles' fast and feast" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/ApostlesFast"
  rows:
    - { speaker: priest, from: 1, de: "Denn du bist das Wort des Vaters, Gott vor den Zeiten, der große Hohepriester," }
    - { from: 2, de: "der Fleisch angenommen hat und Mensch geworden ist für das Heil des Menschengeschlechts" }
    - { from: 3, de: "und sich aus allen Völkern ein auserwähltes Geschlecht berufen hat, ein Königreich, eine Priesterschaft, einen heiligen Stamm und ein gerechtfertigtes Volk." }
    - { from: 4, de: "Du hast am Pfingsttag den Heiligen Geist auf die Apostel gesandt." }
    - { from: 5, de: "Er kam auf sie herab wie Zungen von Feuer, die sich auf jeden Einzelnen von ihnen verteilten," }
    - { from: 6, de: "und erfüllte sie mit aller Erkenntnis, aller Einsicht und aller geistlichen Weisheit nach deiner treuen Verheißung." }
    - { from: 7, de: "Und sie redeten in allen Sprachen und verkündeten deinen heiligen Namen unter allen Völkern.", fix: { ar: { "بYسمك": "باسمك" } } }
    - { from: 8, de: "Petrus und Paulus aber sind die beiden Häupter der Apostel: Der Schatten des einen heilte die Krankheiten, und die Schweißtücher und Binden des anderen ließen die Krankheiten weichen und die bösen Geister ausfahren." }
    - { from: 9, de: "Und nachdem sie das Evangelium vom Reich verkündet und die Völker gelehrt hatten, vergossen sie ihr Blut um deines Namens willen und empfingen die Krone des Apostelamtes und die des Martyriums.", fix: { ar: { "اٍ": "إ" } } }
    - { from: 10, de: "O du, der seinen heiligen Jüngern und geehrten Aposteln die Herabkunft des Geistes, des Trösters, geschenkt und ihnen die Vollmacht gegeben hat, Heilungen, Zeichen und Wunder zu wirken:", fix: { ar: { "فيامن": "فيا من" } } }
    - { from: 11, de: "Sie haben uns deinen heiligen Namen verkündet und uns zum wahren Glauben an die Heilige Dreifaltigkeit zurückgeführt.", fix: { ar: { "اٍ": "إ" } } }
    - { from: 12, de: "Wir loben dich, wir preisen dich, wir verherrlichen dich und wir danken dir für diese großen Gnaden." }
    - { from: 13, de: "Und wir bitten dich, o unser Gebieter: Schenke auch uns die Vergebung unserer Sünden," }
    - { from: 14, de: "und reinige unsere Herzen, unsere Seelen, unsere Leiber und unseren Geist," }
    - { from: 15, de: "damit wir mit reinem Herzen es wagen, freimütig und ohne Furcht zu deinem heiligen Vater in den Himmeln zu rufen und zu sprechen: Vater unser …" }

euchologion/fractions/sts-peter-and-paul:
  title: { de: "Brechungsgebet der Apostel: Wie unerforschlich sind deine Urteile", ar: "قسمة الرسل: ما أبعد أحكامك", en: "A fraction of the Apostles: How unsearchable are Your judgments" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/ApostlesFastOther"
  rows:
    - { speaker: priest, from: 1, de: "Wie unerforschlich sind deine Urteile und wie unergründlich deine Wege!", fix: { ar: { "[رو33:11]": "" } } }
    - { from: 2, de: "Wie die Himmel höher sind als die Erde, so sind auch deine Gedanken höher als die Menschenkinder.", fix: { ar: { "[إش9:55]": "" } } }
    - { from: 3, de: "„Denn du hast dies vor Weisen und Klugen verborgen und es kleinen Kindern offenbart." }
    - { from: 4, de: "Ja, Vater, denn so ist es wohlgefällig gewesen vor dir.“", fix: { ar: { "[لو10: 21]": "" } } }
    - { from: 5, de: "Die Törichten der Welt hast du erwählt, um die Weisen zu beschämen, und das Schwache der Welt hast du erwählt, um die Starken zu beschämen.", fix: { ar: { "[1كو27:1]": "" } } }
    - { from: 6, de: "Du hast Petrus erwählt, der ein Fischer war und Fische fing, und hast ihn zum Menschenfischer gemacht:", fix: { ar: { "[مت 19:4]": "" } } }
    - { from: 7, de: "„Du bist Petrus; auf diesen Felsen werde ich meine Kirche bauen, und die Pforten der Unterwelt werden sie nicht überwältigen.“", fix: { ar: { "[مت 18:16]": "" } } }
    - { from: 8, de: "Als du deine heiligen Jünger fragtest: „Für wen halten mich die Menschen?“, da rief er aus: „Du bist der Christus, der Sohn des lebendigen Gottes.“", fix: { ar: { "[مت13:16-16]": "" } } }
    - { from: 9, de: "„Selig bist du, Simon, Sohn des Jona, denn nicht Fleisch und Blut haben dir das offenbart, sondern mein Vater in den Himmeln.“", fix: { ar: { "[مت 17:16]": "" } } }
    - { from: 10, de: "Simon Petrus, der dich vor der Magd verleugnet hatte, bekannte sich zu dir vor Königen und Statthaltern." }
    - { from: 11, de: "Ebenso hast du Paulus, der zuvor ein Lästerer und Verfolger war und die Kirche Gottes über die Maßen bedrängte, um sie zu zerstören, zu deinem auserwählten Gefäß gemacht, das deinen heiligen Namen vor die Völker, die Könige und die Kinder Israels trägt." }
    - { from: 12, de: "Als er nach Damaskus zog, um die Christen zu ergreifen und zu peinigen," }
    - { from: 13, de: "umstrahlte ihn plötzlich ein Licht vom Himmel, und er hörte eine Stimme, die zu ihm sprach: „Saul, Saul, warum verfolgst du mich? Es ist hart für dich, gegen den Stachel auszuschlagen.“", fix: { ar: { "[أع 9: 3-5]": "", "أنتر": "أن تر" } } }
    - { from: 14, de: "Paulus, die Zunge des Wohlgeruchs, er ist es, der den Völkern das Evangelium verkündet, ihnen die Kirchen gegründet und sie im rechten Glauben gefestigt hat." }
    - { from: 15, de: "Zuletzt, als deine beiden Apostel Petrus und Paulus den guten Kampf gekämpft und ihren Lauf vollendet hatten, schenktest du ihnen, was kein Auge gesehen und kein Ohr gehört hat und was in keines Menschen Herz aufgestiegen ist." }
    - { from: 16, de: "Petrus erlitt das Martyrium, mit dem Haupt nach unten gekreuzigt, und Paulus durch die Schärfe des Schwertes. So empfingen sie die Krone des Apostelamtes und die des Martyriums." }
    - { from: 17, de: "O Gott, du hast deinen Aposteln so viele Gnaden geschenkt: Schenke uns Sündern die Vergebung unserer Sünden, unserer Verfehlungen und unserer Vergehen, damit wir mit Danksagung zu dir rufen:", fix: { ar: { "الجزيلة،ِ": "الجزيلةِ،" } } }
    - { from: 18, de: "Vater unser …" }

euchologion/fractions/st-mary-and-the-angels:
  title: { de: "Brechungsgebet zu den Festen der Jungfrau und der Engel", ar: "قسمة أعياد العذراء والملائكة", en: "The fraction of the feasts of St Mary and the angels" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StMaryHeavenlies"
  rows:
    - { speaker: priest, from: 1, de: "Siehe, heute ist bei uns auf diesem Tisch Immanuel, unser Gott, das Lamm Gottes, das die Sünde der ganzen Welt hinwegnimmt." }
    - { from: 2, de: "Er sitzt auf dem Thron seiner Herrlichkeit." }
    - { from: 3, de: "Vor ihm stehen alle himmlischen Ordnungen. Ihn loben die Engel mit Stimmen des Lobpreises, und die Erzengel fallen nieder und beten ihn an." }
    - { from: 4, de: "Die vier körperlosen Wesen singen den Lobgesang des Dreimalheilig." }
    - { from: 5, de: "Und die vierundzwanzig Priester sitzen auf ihren Thronen, mit vierundzwanzig goldenen Kronen auf ihren Häuptern und vierundzwanzig goldenen Schalen in ihren Händen, voll Weihrauch, das sind die Gebete der Heiligen. Und sie beten an vor dem, der lebt in alle Ewigkeit." }
    - { from: 6, de: "Und die hundertvierundvierzigtausend unbefleckten Jungfräulichen loben den Herrn und sprechen: „Heilig, heilig, heilig. Amen. Halleluja.“", fix: { ar: { "والمائة وأربعون": "والمائة والأربعة والأربعون" } } }
    - { from: 7, de: "Auch wir beten die Heilige Dreifaltigkeit an, loben sie und sprechen:" }
    - { from: 8, de: "„Heilig ist Gott, der Vater, der Allherrscher. Amen. Halleluja." }
    - { from: 9, de: "Heilig ist sein einziggeborener Sohn Jesus Christus, unser Herr. Amen. Halleluja." }
    - { from: 10, de: "Heilig ist der Heilige Geist, der Tröster. Amen. Halleluja.“", fix: { cop: { "ⲁⲗⲗⲏⲗⲟⲩⲁ": "ⲁⲗⲗⲏⲗⲟⲩⲓⲁ" } } }
    - { from: 11, de: "Heilig und voller Herrlichkeit ist die heilige Gottesgebärerin, die heilige Jungfrau Maria. Amen. Halleluja." }
    - { from: 12, de: "Heilig und voller Herrlichkeit ist dieses Opfer, das geschlachtet wurde für das Leben der ganzen Welt. Amen. Halleluja." }
    - { from: 13, de: "Darum rief unser guter Erlöser und sprach: „Mein Leib ist wahre Speise, und mein Blut ist wahrer Trank." }
    - { from: 14, de: "Wer meinen Leib isst und mein Blut trinkt, wird in mir bleiben, und auch ich werde in ihm bleiben.“" }
    - { from: 15, de: "Wir bitten dich, o unser Gebieter: Reinige unsere Seelen, unsere Leiber und unseren Geist," }
    - { from: 16, de: "damit wir mit reinem Herzen, geläuterten Lippen, erleuchteter Seele und unbeschämtem Angesicht, mit ungeheucheltem Glauben, reinem Gewissen, vollkommener Geduld und fester Hoffnung" }
    - { from: 17, de: "es wagen, freimütig und ohne Furcht zu dir zu beten, o Gott, heiliger Vater in den Himmeln, und zu sprechen: Vater unser …" }

euchologion/fractions/feasts-of-the-lord:
  title: { de: "Brechungsgebet zu den Festen des Herrn", ar: "قسمة الأعياد السيدية", en: "The fraction of the feasts of the Lord" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/LordsFeasts"
  rows:
    - { speaker: priest, from: 1, de: "Wir loben und verherrlichen den Gott der Götter und Herrn der Herren, der aus der heiligen Maria Fleisch angenommen hat und den sie in Betlehem geboren hat." }
    - { from: 2, de: "Und siehe, der Engel des Herrn erschien den Hirten und verkündete ihnen seine wunderbare Geburt, und sie kamen und sahen ihn." }
    - { from: 3, de: "Seinen Stern sahen die Weisen; sie kamen, beteten ihn an und brachten ihm Gaben dar." }
    - { from: 4, de: "Er kam in das Land Ägypten, kehrte zurück und wohnte in Nazaret in Galiläa." }
    - { from: 5, de: "Er wuchs nach und nach heran nach Art der Menschen, er allein ohne Sünde." }
    - { from: 6, de: "Er kam an den Jordan und ließ sich von Johannes, dem Vorläufer, taufen." }
    - { from: 7, de: "Er fastete für uns vierzig Tage und vierzig Nächte in einem unaussprechlichen Geheimnis.", note: "Here the clause stands as a sentence of its own." }
    - { from: 8, de: "Er machte durch die Kraft seiner Gottheit das Wasser zu Wein auf der Hochzeit zu Kana in Galiläa." }
    - { from: 9, de: "Er gab den Blinden das Augenlicht und ließ die Lahmen gehen, die Verkrüppelten gesund und die Aussätzigen rein werden, die Tauben hören, die Stummen reden und die Dämonen ausfahren." }
    - { from: 10, de: "Er erweckte den Sohn der Witwe in Nain und die Tochter des Jairus." }
    - { from: 11, de: "Er wurde auf dem Berg Tabor vor seinen heiligen Jüngern verklärt, und sein Angesicht leuchtete wie die Sonne." }
    - { from: 12, de: "Er erweckte Lazarus nach vier Tagen aus dem Grab." }
    - { from: 13, de: "Er zog wie ein König in Jerusalem ein, reitend auf einer Eselin und auf einem Fohlen, dem Jungen einer Eselin." }
    - { from: 14, de: "Er schloss einen Bund mit seinen heiligen Jüngern und gab ihnen seinen heiligen Leib und sein kostbares Blut zur Vergebung unserer Sünden.", fix: { cop: { "ⲑⲏⲕⲏⲛⲉⲙ": "ⲑⲏⲕⲏ ⲛⲉⲙ" } } }
    - { from: 15, de: "Er wurde ans Kreuz geschlagen, zermalmte den Satan und wurde ins Grab gelegt, und nach drei Tagen ist er von den Toten auferstanden." }
    - { from: 16, de: "Ihn sahen seine auserwählten Jünger am See von Tiberias nach seiner heiligen Auferstehung." }
    - { from: 17, de: "Und nach vierzig Tagen fuhr er auf in die Himmel, setzte sich zur Rechten seines guten Vaters und sandte uns den Tröster wie Zungen von Feuer." }
    - { from: 18, de: "Er lehrte seine auserwählten Jünger und heiligen Apostel und sprach: „Wenn ihr betet, bittet so und sprecht: Vater unser …“" }
