conditions:
  # A feast of the Lord that falls in a fast keeps its own rite and its Vespers.
  lenten-weekday-rite: lent-weekday and tune:lenten and not in:vespers
  # The Vespers of its first day is prayed before Jonah's fast begins.
  eve-of-jonah: easter:-69 and tune:lenten and in:vespers
  no-vespers: easter:-68..-66 and not feast-of-the-lord or great-lent and not sunday and not feast-of-the-lord or lazarus-saturday or easter:-6..0
  lent-evening-prayer: sunday and easter:-56..-14 and not feast-of-the-lord
  departed-at-matins: saturday and not feast-of-the-lord
  pascha-replaces-incense: easter:-6..-1

  # Which feast's verses are sung. No two of these hold on the same day.
  verses-of-nativity: nativity-season and not circumcision
  verses-of-theophany: theophany-season and not cana
  verses-of-entry-egypt: entry-egypt and not ascension and not pentecost
  verses-of-resurrection: easter:0..38 and not entry-egypt and not annunciation
  verses-of-ascension: easter:39..48 and not verses-of-entry-egypt
  verses-of-the-29th: monthly-29th and tune:joyful and not holy-fifty and not nativity-season and not annunciation
  verses-of-st-mary: mary-fast and tune:annual or st-mary and not day:21 and tune:annual or dormition and tune:annual or date:10-21 and tune:annual

  second-half-of-kiahk: key:sunday:04-3 or key:sunday:04-4 or date:04-15..04-28 and not sunday
  annual-conclusion: tune:annual and not paramoun or tune:paschal or eve-of-jonah
  saints-in-gospel-response: tune:annual and not paramoun and not jonah-feast and not lazarus-saturday or eve-of-jonah

unused:
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/06-eshleel": duplicate
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/07-litany-of-the-sick": duplicate
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/11-our-father": duplicate
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/13-introduction-to-the-creed": duplicate
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/19-the-five-short-litanies": duplicate
  "coptish:liturgy-st-basil/00-matins-raising-of-incense/22-litany-of-the-place": duplicate
  "copticio:incense/litany-oblations": duplicate
  "copticio:incense/trisagion": duplicate
  "copticio:incense/lord-prayer-*": duplicate
  "copticio:incense/gospel-response": duplicate
  "copticio:incense/creed": duplicate
  "copticio:incense/litany-gospel": duplicate
  "copticio:incense/litany-peace": duplicate
  "copticio:incense/litany-fathers": duplicate
  "copticio:incense/litany-nature": duplicate
  "copticio:incense/litany-assemblies": duplicate
  "copticio:incense/short-blessing": duplicate
  "7tunes:RaisingOfIncense/Absolution": duplicate
  "7tunes:RaisingOfIncense/EfnotiNaiNan": duplicate
  "7tunes:RaisingOfIncense/EleisonEmas": duplicate
  "7tunes:RaisingOfIncense/EveningPsalmAndGospel": duplicate
  "7tunes:RaisingOfIncense/MatinsPsalmAndGospel": duplicate
  "7tunes:RaisingOfIncense/GospelResponses/GreatLentGospelResponse": duplicate
  "7tunes:RaisingOfIncense/GospelResponses/StandardGospelResponse": duplicate
  "7tunes:RaisingOfIncense/KhenPikhristos": duplicate
  "7tunes:RaisingOfIncense/Litany*": duplicate
  "7tunes:RaisingOfIncense/PsalmResponses/Standard": duplicate
  "7tunes:RaisingOfIncense/RaiseThemToTheirMeasure": duplicate
  "7tunes:RaisingOfIncense/RaisingofIncenseConclusion": duplicate
  "7tunes:RaisingOfIncense/ShortBlessing*": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/apostles": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/archangelMichaelAndGabriel": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/cherubim": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/johnTheBaptist": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stmark": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stmary": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stpaul": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stpishoy": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/VersesCymbalsStandardConclusion": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsAdam": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsWatos": duplicate
  "7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsLentWeek*": duplicate
