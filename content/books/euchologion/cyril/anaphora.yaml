euchologion/cyril/anaphora:
  title: { de: "Anaphora (Markusliturgie)", ar: "الأنافورا (قداس القديس مرقس)", en: "The anaphora (St Mark)" }
  rows:
    - include: common/anaphora-dialogue
    - include: euchologion/cyril/meet-and-right
    - include: euchologion/cyril/litanies
    - include: euchologion/cyril/far-above
    - include: common/aspasmos-watos
    - include: common/sanctus
    - include: euchologion/cyril/institution
    - include: euchologion/cyril/epiclesis
    - include: euchologion/shared/as-it-was

euchologion/cyril/meet-and-right:
  title: { de: "Würdig und recht", ar: "مستحق وعادل", en: "Meet and right" }
  rows:
    - include: euchologion/cyril/from-st-mark
    - { speaker: priest, de: "Herr, Gott, Gebieter, Vater, Allherrscher, in Wahrheit ist es würdig und recht, heilig und geziemend und heilsam für unsere Seelen, dich zu loben, dich zu preisen und dir zu danken" }
    - { de: "und dich bei Tag und bei Nacht ohne Unterlass mit Stimme, Lippen und Herz zu bekennen:" }
    - { de: "dich, der du den Himmel gemacht hast und alles, was in ihm ist, die Erde und alles, was auf ihr ist, das Meer, die Quellen, die Flüsse, die Seen und alles, was in ihnen ist;" }
    - { de: "dich, der du den Menschen nach deinem Bild und Gleichnis gemacht und ihm auch die Wonne des Paradieses geschenkt hast." }
    - { de: "Und als er sich gegen dich verging, hast du ihn nicht missachtet und nicht verlassen, o guter Herr," }
    - { de: "sondern ihn durch dein Gesetz zurückgerufen, durch deine Propheten unterwiesen und durch dieses furchtbare, lebenspendende und himmlische Geheimnis wiederhergestellt und erneuert." }
    - { de: "Und dies alles hast du getan durch deine Weisheit, das wahre Licht, deinen einziggeborenen Sohn, unseren Herrn, Gott und Erlöser Jesus Christus." }
    - { de: "Durch ihn danken wir dir, mit ihm und dem Heiligen Geist, und bringen dieses geistige und unblutige Opfer dar, das dir, o Herr, alle Völker darbringen, vom Aufgang der Sonne bis zu ihrem Untergang, vom Norden und vom Süden." }
    - { de: "Denn groß ist dein Name unter allen Völkern, und an jedem Ort werden deinem heiligen Namen Weihrauch, Opfer und Gabe dargebracht." }

euchologion/cyril/far-above:
  title: { de: "Du bist hoch über allen Mächten", ar: "أنت فوق كل رئاسة", en: "You are far above every power" }
  rows:
    - { speaker: deacon, de: "Schaut nach Osten." }
    - { rubric: { de: "Der Priester verneigt sich und betet:", en: "The priest bows and prays:", ar: "ينحني الكاهن ويصلي:" } }
    - { speaker: priest, de: "Denn du bist hoch über jedem Fürstentum, jeder Gewalt, Macht und Herrschaft und über jedem Namen, der genannt wird, nicht nur in dieser Welt, sondern auch in der kommenden." }
    - { de: "Um dich stehen zehntausendmal Zehntausende und tausendmal Tausende heiliger Engel und die Heere der Erzengel und deine beiden ehrwürdigsten Geschöpfe, die Cherubim voller Augen und die Seraphim mit den sechs Flügeln." }
    - { de: "Mit zweien bedecken sie ihr Angesicht, mit zweien bedecken sie ihre Füße, und mit zweien fliegen sie." }
    - { de: "Immerdar rufen sie einander mit der Stimme des Lobes zu und verherrlichen dich, o Herr; laut singen sie deiner großen Herrlichkeit das Siegeslied, das Dreimalheilig:" }
    - { de: "„Heilig, heilig, heilig ist der Herr, der Gott Zebaot. Erfüllt sind Himmel und Erde von deiner Herrlichkeit.“" }
    - { rubric: { de: "Laut:", en: "Aloud:", ar: "جهرًا:" } }
    - { de: "Allezeit heiligst du alle. Doch mit allen, die dich verherrlichen, nimm auch unser Heiligrufen an, o Gebieter und Herr, da wir mit ihnen dein Lob singen und sprechen:" }

euchologion/cyril/institution:
  title: { de: "Die Einsetzungsworte", ar: "الرشومات", en: "The institution narrative" }
  rows:
    - { rubric: { de: "Der Priester bekreuzt die heiligen Gaben.", en: "The priest signs the holy gifts.", ar: "يرشم الكاهن القرابين المقدسة." } }
    - { speaker: priest, de: "Denn wahrhaftig, Himmel und Erde sind erfüllt von deiner Herrlichkeit durch das Erscheinen unseres Herrn, Gottes und Erlösers Jesus Christus." }
    - { de: "Erfülle, o Gott, dieses Opfer mit deinem Segen durch das Wehen deines allheiligen Geistes." }
    - { de: "Denn der Herr selbst, unser Gott und der König des Alls, Christus Jesus, lag zu Tisch in der Nacht, in der er sich für unsere Sünden hingab, um im Fleisch für alle zu sterben." }
    - { de: "Er nahm Brot in seine heiligen, reinen und makellosen Hände, erhob seine Augen zu seinem Vater, unserem Gott und dem Gott aller, und dankte." }
    - { de: "Er segnete das Brot, heiligte es, brach es, gab es seinen heiligen und seligen Jüngern und Aposteln und sprach:" }
    - { de: "„Nehmt, esst.“" }
    - { speaker: deacon, de: "Betet inständig." }
    - { speaker: priest, de: "„Denn dies ist mein Leib, der für euch gebrochen und ausgeteilt wird zur Vergebung der Sünden.“" }
    - { speaker: people, de: "Amen." }
    - { speaker: priest, de: "Ebenso nahm er nach dem Mahl auch den Kelch mit Wein, der mit Wasser gemischt war, erhob seine Augen zu dir, seinem Vater, unserem Gott und dem Gott aller, und dankte." }
    - { de: "Er segnete ihn, erfüllte ihn mit dem Heiligen Geist, gab ihn seinen heiligen und seligen Jüngern und Aposteln und sprach:" }
    - { de: "„Trinkt alle daraus.“" }
    - { speaker: deacon, de: "Betet wiederum inständig." }
    - { speaker: priest, de: "„Denn dies ist mein Blut des neuen Bundes, das für euch und für viele vergossen und unter euch ausgeteilt wird zur Vergebung der Sünden.“" }
    - { speaker: people, de: "Amen." }
    - { speaker: priest, de: "„Tut dies zu meinem Gedächtnis. Denn sooft ihr dieses Brot esst und diesen Kelch trinkt, verkündet ihr meinen Tod und bekennt ihr meine Auferstehung und meine Auffahrt, bis ich komme.“" }
    - include: euchologion/shared/amen-amen-amen

euchologion/cyril/epiclesis:
  title: { de: "Die Anrufung des Heiligen Geistes", ar: "حلول الروح القدس", en: "The invocation of the Holy Spirit" }
  rows:
    - { speaker: priest, de: "Gebieter, Herr, Allherrscher, König des Himmels, wir verkünden den Tod deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus, und bekennen seine selige Auferstehung von den Toten am dritten Tag." }
    - { de: "Wir bezeugen auch seine Auffahrt in den Himmel und sein Sitzen zu deiner Rechten, o Gott und Vater," }
    - { de: "und erwarten seine zweite, furchtbare und schreckenerregende Ankunft, bei der er kommen wird, um die Lebenden und die Toten in Gerechtigkeit zu richten und einem jeden nach seinen Werken zu vergelten." }
    - { de: "Herr, unser Gott, von deinen eigenen Gaben haben wir vor dich gelegt, was dein ist." }
    - { de: "Wir bitten dich und flehen zu dir, o guter und barmherziger Gott: Sende aus deinem heiligen Himmel, aus der Wohnung, die du bereitet hast, und aus deinem grenzenlosen Schoß den Tröster selbst herab," }
    - { de: "den heiligen, machtvollen und lebenspendenden, den Geist der Wahrheit, der im Gesetz, in den Aposteln und in den Propheten gesprochen hat;" }
    - { de: "der überall gegenwärtig ist und alles erfüllt, der nach deinem Wohlgefallen in Freiheit die Heiligung wirkt, in wem er will;" }
    - { de: "der einer ist in seiner Natur und vielfältig in seinem Wirken, die Quelle des göttlichen Segens;" }
    - { de: "der dir wesensgleich ist und aus dir hervorgeht, der auf dem Thron deines Reiches sitzt mit dir und mit deinem einziggeborenen Sohn, unserem Herrn, Gott und Erlöser Jesus Christus." }
    - { de: "Sende auch auf uns, auf dieses Brot und auf diese Kelche deinen Heiligen Geist herab, damit er sie durch sein allmächtiges, göttliches Wirken heilige und weihe und dieses Brot zum Leib mache" }
    - { speaker: people, de: "Amen." }
    - { speaker: priest, de: "und diesen Kelch zum Blut des neuen Bundes, des Herrn, Gottes und Erlösers selbst, des Königs des Alls, Christus Jesus," }
    - { speaker: deacon, de: "Ihr Diakone, kommt herab." }
    - { speaker: priest, de: "damit sie uns allen, die wir davon empfangen, zum Glauben dienen, zur Nüchternheit, zur Heilung, zur Besonnenheit, zur Heiligung, zur Erneuerung von Seele, Leib und Geist," }
    - { de: "zur Teilhabe an der Seligkeit des ewigen Lebens und der Unsterblichkeit, zur Verherrlichung deines allheiligen Namens und zur Vergebung der Sünden," }
    - { de: "damit hierin wie in allem dein allheiliger, kostbarer und herrlicher Name gelobt und verherrlicht werde." }
