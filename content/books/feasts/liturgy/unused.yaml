# Source files whose words the Liturgy takes from an open source or shares with the incense.
unused:
  "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/SaintsActsResponse/*": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseConclusion": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/St.Mary": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/Heavenlies": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/TheApostles": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StMark": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/SaintOfDay": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPaulHermit": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/FirstKiahkGospelResponse": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SecondKiahkGospelResponse": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/GreatLentWeekendGospelResponse": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/NativityParamounGospelResponse": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/StandardGospelResponse": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stmary": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/archangelmichael": duplicate
  "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stpaul": duplicate
  "7tunes:Liturgy/Distribution/Psalm150": duplicate
  "7tunes:Liturgy/Distribution/Psalm150TwentyNinth": duplicate
  "7tunes:Liturgy/Distribution/Responses/29thCopticMonth": duplicate
