# The build generates hymns/songs from the imported hymns, and hymns/liturgical from the marks
# in the other books.
hymns:
  title: { de: Lieder und Gebete, ar: الترانيم والصلوات, en: Hymns and prayers }
  folder: [hymns/songs, hymns/madayeh, hymns/liturgical, hymns/veneration, hymns/prayers]
