# The Synaxarium's titles for Nasie: model-written from the Arabic, and unreviewed.
# Keyed by month, day and position in the day (MM-DD-position).
13-01-1: { de: "Entschlafen des heiligen Eutychus", en: "Departure of St Eutychus" }
13-01-2: { de: "Martyrium des heiligen Bischai von Antiochien", en: "Martyrdom of St Bishay of Antioch" }
13-02-1: { de: "Entschlafen des heiligen Apostels Titus", en: "Departure of St Titus the Apostle" }
13-03-1: { de: "Gedenken des Engels Raphael", en: "Commemoration of the Angel Raphael" }
13-03-2: { de: "Martyrium des heiligen Adrian", en: "Martyrdom of St Adrian" }
13-03-3: { de: "Entschlafen des Papstes Johannes XIV., des 96. Patriarchen von Alexandria", en: "Departure of Pope John XIV, the 96th Patriarch of Alexandria" }
13-04-1: { de: "Entschlafen des Einsiedlers Anba Poimen", en: "Departure of Abba Poemen the Hermit" }
13-04-2: { de: "Entschlafen des Liberius, des Bischofs von Rom", en: "Departure of Liberius, Bishop of Rome" }
13-05-1: { de: "Entschlafen des Anba Barsum des Nackten", en: "Departure of Abba Barsoum the Naked" }
13-05-2: { de: "Entschlafen des Vaters Jakobus, des Bischofs von Misr (Alt-Kairo)", en: "Departure of Father James, Bishop of Misr (Old Cairo)" }
13-05-3: { de: "Entschlafen des gerechten Propheten Amos", en: "Departure of the Righteous Amos the Prophet" }
13-05-4: { de: "Entschlafen des Papstes Johannes XV., des 99. Patriarchen von Alexandria", en: "Departure of Pope John XV, the 99th Patriarch of Alexandria" }
13-06-1: { de: "Danksagung an Gott, den Höchsten", en: "Thanksgiving to God Most High" }
