# Ids have Septuagint numbers and verses English ones. The Arabic is the Agpeya's own wording.
agpeya/psalms/33:
  title: { de: "Psalm 33 (34)", ar: "المزمور ٣٣ (٣٤)", en: "Psalm 33 (34)" }
  source: agpeya:psalm_33
  rows:
    - { verse: Ps.34.1, arFrom: 1@1-11 }
    - { verse: Ps.34.2, arFrom: 1@12-17 }
    - { verse: Ps.34.3, arFrom: 1@18-23 }
    - { verse: Ps.34.4, arFrom: 1@24-32 }
    - { verse: Ps.34.5, arFrom: 1@33-38 }
    - { verse: Ps.34.6, arFrom: 1@39-47 }
    - { verse: Ps.34.7, arFrom: 1@48-54 }
    - { verse: Ps.34.8, arFrom: 1@55-63 }
    - { verse: Ps.34.9, arFrom: 1@64-74 }
    - { verse: Ps.34.10, arFrom: 1@75-85 }
    - { verse: Ps.34.11, arFrom: 2@1-8 }
    - { verse: Ps.34.12, arFrom: 2@9-19 }
    - { verse: Ps.34.13, arFrom: 2@20-27 }
    - { verse: Ps.34.14, arFrom: 2@28-35 }
    - { verse: Ps.34.15, arFrom: 2@36-44 }
    - { verse: Ps.34.16, arFrom: 2@45-53 }
    - { verse: Ps.34.17, arFrom: 2@54-62 }
    - { verse: Ps.34.18, arFrom: 3@1-9 }
    - { verse: Ps.34.19, arFrom: 3@10-17 }
    - { verse: Ps.34.20, arFrom: 3@18-25 }
    - { verse: Ps.34.21, arFrom: 3@26-31 }
    - { verse: Ps.34.22, arFrom: 3@32-40 }
    - include: agpeya/alleluia

agpeya/psalms/40:
  title: { de: "Psalm 40 (41)", ar: "المزمور ٤٠ (٤١)", en: "Psalm 40 (41)" }
  source: agpeya:psalm_40
  rows:
    - { verse: Ps.41.1, arFrom: 1@1-10 }
    - { verse: Ps.41.2, arFrom: 1@11-21 }
    - { verse: Ps.41.3, arFrom: 1@22-32 }
    - { verse: Ps.41.4, arFrom: 1@33-43 }
    - { verse: Ps.41.5, arFrom: 1@44-51 }
    - { verse: Ps.41.6, arFrom: 1@52-67 }
    - { verse: Ps.41.7, arFrom: 1@68-74 }
    - { verse: Ps.41.8, arFrom: 1@75-85 }
    - { verse: Ps.41.9, arFrom: 1@86-97 }
    - { verse: Ps.41.10, arFrom: 2@1-6 }
    - { verse: Ps.41.11, arFrom: 2@7-15 }
    - { verse: Ps.41.12, arFrom: 2@16-25 }
    - { verse: Ps.41.13, arFrom: 2@26-34 }
    - include: agpeya/alleluia

agpeya/psalms/42:
  title: { de: "Psalm 42 (43)", ar: "المزمور ٤٢ (٤٣)", en: "Psalm 42 (43)" }
  source: agpeya:psalm_42
  rows:
    - { verse: Ps.43.1, arFrom: 1@1-15 }
    - { verse: Ps.43.2, arFrom: 1@16-28 }
    - { verse: Ps.43.3, arFrom: 1@29-39 }
    - { verse: Ps.43.4, arFrom: 1@40-55 }
    - { verse: Ps.43.5, arFrom: 1@56-72 }
    - include: agpeya/alleluia

agpeya/psalms/44:
  title: { de: "Psalm 44 (45)", ar: "المزمور ٤٤ (٤٥)", en: "Psalm 44 (45)" }
  source: agpeya:psalm_44
  rows:
    - { verse: Ps.45.1, arFrom: 1@1-12 }
    - { verse: Ps.45.2, arFrom: 1@13-28 }
    - { verse: Ps.45.3, arFrom: 1@29-36, fix: { ar: { "فخدك": "فخذك" } } }
    - { verse: Ps.45.4, arFrom: 1@37-47 }
    - { verse: Ps.45.5, arFrom: 1@48-58 }
    - { verse: Ps.45.6, arFrom: 2@1-11 }
    - { verse: Ps.45.7, arFrom: 2@12-27 }
    - { verse: Ps.45.8, arFrom: 2@28-37 }
    - { verse: Ps.45.9, arFrom: 2@38-52 }
    - { verse: Ps.45.10, arFrom: 3@1-10 }
    - { verse: Ps.45.11, arFrom: 3@11-20 }
    - { verse: Ps.45.12, arFrom: 3@21-30 }
    - { verse: Ps.45.13, arFrom: 4@1-13 }
    - { verse: Ps.45.14, arFrom: 4@14-23 }
    - { verse: Ps.45.15, arFrom: 4@24-30 }
    - { verse: Ps.45.16, arFrom: 4@31-41 }
    - { verse: Ps.45.17, arFrom: 4@42-59 }
    - include: agpeya/alleluia

agpeya/psalms/45:
  title: { de: "Psalm 45 (46)", ar: "المزمور ٤٥ (٤٦)", en: "Psalm 45 (46)" }
  source: agpeya:psalm_45
  rows:
    - { verse: Ps.46.1, arFrom: 1@1-9 }
    - { verse: Ps.46.2, arFrom: 1@10-20 }
    - { verse: Ps.46.3, arFrom: 1@21-26 }
    - { verse: Ps.46.4, arFrom: 1@27-35 }
    - { verse: Ps.46.5, arFrom: 1@36-43 }
    - { verse: Ps.46.6, arFrom: 1@44-51 }
    - { verse: Ps.46.7, arFrom: 1@52-59 }
    - { verse: Ps.46.8, arFrom: 2@1-9 }
    - { verse: Ps.46.9, arFrom: 2@10-22 }
    - { verse: Ps.46.10, arFrom: 2@23-34 }
    - { verse: Ps.46.11, arFrom: 2@35-42 }
    - include: agpeya/alleluia

agpeya/psalms/46:
  title: { de: "Psalm 46 (47)", ar: "المزمور ٤٦ (٤٧)", en: "Psalm 46 (47)" }
  source: agpeya:psalm_46
  rows:
    - { verse: Ps.47.1, arFrom: 1@1-9 }
    - { verse: Ps.47.2, arFrom: 1@10-18 }
    - { verse: Ps.47.3, arFrom: 1@19-24 }
    - { verse: Ps.47.4, arFrom: 1@25-31 }
    - { verse: Ps.47.5, arFrom: 2@1-6 }
    - { verse: Ps.47.6, arFrom: 2@7-12 }
    - { verse: Ps.47.7, arFrom: 2@13-20 }
    - { verse: Ps.47.8, arFrom: 2@21-32 }
    - { verse: Ps.47.9, arFrom: 2@33-46 }
    - include: agpeya/alleluia

agpeya/psalms/53:
  title: { de: "Psalm 53 (54)", ar: "المزمور ٥٣ (٥٤)", en: "Psalm 53 (54)" }
  source: agpeya:psalm_53
  rows:
    - { verse: Ps.54.1, arFrom: 1@1-6 }
    - { verse: Ps.54.2, arFrom: 1@7-14 }
    - { verse: Ps.54.3, arFrom: 1@15-26 }
    - { verse: Ps.54.4, arFrom: 1@27-32 }
    - { verse: Ps.54.5, arFrom: 1@33-38 }
    - { verse: Ps.54.6, arFrom: 1@39-47 }
    - { verse: Ps.54.7, arFrom: 1@48-55 }
    - include: agpeya/alleluia

agpeya/psalms/56:
  title: { de: "Psalm 56 (57)", ar: "المزمور ٥٦ (٥٧)", en: "Psalm 56 (57)" }
  source: agpeya:psalm_65
  rows:
    - { verse: Ps.57.1, arFrom: 1@1-15 }
    - { verse: Ps.57.2, arFrom: 1@16-22 }
    - { verse: Ps.57.3, arFrom: 1@23-35 }
    - { verse: Ps.57.4, arFrom: 1@36-51 }
    - { verse: Ps.57.5, arFrom: 1@52-60 }
    - { verse: Ps.57.6, arFrom: 1@61-71 }
    - { verse: Ps.57.7, arFrom: 2@1-10 }
    - { verse: Ps.57.8, arFrom: 2@11-20 }
    - { verse: Ps.57.9, arFrom: 2@21-30 }
    - { verse: Ps.57.10, arFrom: 2@31-39 }
    - { verse: Ps.57.11, arFrom: 2@40-48 }
    - include: agpeya/alleluia

agpeya/psalms/60:
  title: { de: "Psalm 60 (61)", ar: "المزمور ٦٠ (٦١)", en: "Psalm 60 (61)" }
  source: agpeya:psalm_60
  rows:
    - { verse: Ps.61.1, arFrom: 1@1-7 }
    - { verse: Ps.61.2, arFrom: 1@8-19 }
    - { verse: Ps.61.3, arFrom: 1@20-26 }
    - { verse: Ps.61.4, arFrom: 1@27-34 }
    - { verse: Ps.61.5, arFrom: 1@35-44 }
    - { verse: Ps.61.6, arFrom: 1@45-55 }
    - { verse: Ps.61.7, arFrom: 1@56-63 }
    - { verse: Ps.61.8, arFrom: 1@64-73 }
    - include: agpeya/alleluia

agpeya/psalms/62:
  title: { de: "Psalm 62 (63)", ar: "المزمور ٦٢ (٦٣)", en: "Psalm 62 (63)" }
  source: agpeya:psalm_62
  rows:
    - { verse: Ps.63.1, arFrom: 1@1-20 }
    - { verse: Ps.63.2, arFrom: 1@21-28 }
    - { verse: Ps.63.3, arFrom: 1@29-35 }
    - { verse: Ps.63.4, arFrom: 1@36-42 }
    - { verse: Ps.63.5, arFrom: 1@43-52 }
    - { verse: Ps.63.6, arFrom: 1@53-62 }
    - { verse: Ps.63.7, arFrom: 1@63-69 }
    - { verse: Ps.63.8, arFrom: 2@1-5 }
    - { verse: Ps.63.9, arFrom: 2@6-14 }
    - { verse: Ps.63.10, arFrom: 2@15-21 }
    - { verse: Ps.63.11, arFrom: 2@22-35 }
    - include: agpeya/alleluia

agpeya/psalms/66:
  title: { de: "Psalm 66 (67)", ar: "المزمور ٦٦ (٦٧)", en: "Psalm 66 (67)" }
  source: agpeya:psalm_66
  rows:
    - { verse: Ps.67.1, arFrom: 1@1-8 }
    - { verse: Ps.67.2, arFrom: 1@9-16 }
    - { verse: Ps.67.3, arFrom: 1@17-25 }
    - { verse: Ps.67.4, arFrom: 1@26-37 }
    - { verse: Ps.67.5, arFrom: 1@38-46 }
    - { verse: Ps.67.6, arFrom: 1@47-52 }
    - { verse: Ps.67.7, arFrom: 1@53-58 }
    - include: agpeya/alleluia

agpeya/psalms/69:
  title: { de: "Psalm 69 (70)", ar: "المزمور ٦٩ (٧٠)", en: "Psalm 69 (70)" }
  source: agpeya:psalm_69
  rows:
    - { verse: Ps.70.1, arFrom: 1@1-8 }
    - { verse: Ps.70.2, arFrom: 1@9-20 }
    - { verse: Ps.70.3, arFrom: 1@21-27 }
    - { verse: Ps.70.4, arFrom: 1@28-41 }
    - { verse: Ps.70.5, arFrom: 1@42-54, fix: { ar: { ".هلليلويا": "." } } }
    - include: agpeya/alleluia

agpeya/psalms/83:
  title: { de: "Psalm 83 (84)", ar: "المزمور ٨٣ (٨٤)", en: "Psalm 83 (84)" }
  source: agpeya:psalm_83
  rows:
    - { verse: Ps.84.1, arFrom: 1@1-6 }
    - { verse: Ps.84.2, arFrom: 1@7-19 }
    - { verse: Ps.84.3, arFrom: 1@20-36 }
    - { verse: Ps.84.4, arFrom: 1@37-44 }
    - { verse: Ps.84.5, arFrom: 2@1-12 }
    - { verse: Ps.84.6, arFrom: 2@13-24 }
    - { verse: Ps.84.7, arFrom: 2@25-34 }
    - { verse: Ps.84.8, arFrom: 3@1-10 }
    - { verse: Ps.84.9, arFrom: 3@11-18 }
    - { verse: Ps.84.10, arFrom: 3@19-41 }
    - { verse: Ps.84.11, arFrom: 3@42-57 }
    - { verse: Ps.84.12, arFrom: 3@58-65 }
    - include: agpeya/alleluia

agpeya/psalms/84:
  title: { de: "Psalm 84 (85)", ar: "المزمور ٨٤ (٨٥)", en: "Psalm 84 (85)" }
  source: agpeya:psalm_84
  rows:
    - { verse: Ps.85.1, arFrom: 1@1-8 }
    - { verse: Ps.85.2, arFrom: 1@9-14 }
    - { verse: Ps.85.3, arFrom: 1@15-21 }
    - { verse: Ps.85.4, arFrom: 1@22-28 }
    - { verse: Ps.85.5, arFrom: 1@29-40 }
    - { verse: Ps.85.6, arFrom: 1@41-48 }
    - { verse: Ps.85.7, arFrom: 1@49-54 }
    - { verse: Ps.85.8, arFrom: 2@1-17 }
    - { verse: Ps.85.9, arFrom: 2@18-27 }
    - { verse: Ps.85.10, arFrom: 2@28-33 }
    - { verse: Ps.85.11, arFrom: 2@34-41 }
    - { verse: Ps.85.12, arFrom: 2@42-48 }
    - { verse: Ps.85.13, arFrom: 2@49-55 }
    - include: agpeya/alleluia

agpeya/psalms/85:
  title: { de: "Psalm 85 (86)", ar: "المزمور ٨٥ (٨٦)", en: "Psalm 85 (86)" }
  source: agpeya:psalm_85
  rows:
    - { verse: Ps.86.1, arFrom: 1@1-9 }
    - { verse: Ps.86.2, arFrom: 1@10-19 }
    - { verse: Ps.86.3, arFrom: 1@20-27 }
    - { verse: Ps.86.4, arFrom: 1@28-36 }
    - { verse: Ps.86.5, arFrom: 1@37-47 }
    - { verse: Ps.86.6, arFrom: 2@1-9 }
    - { verse: Ps.86.7, arFrom: 2@10-15 }
    - { verse: Ps.86.8, arFrom: 2@16-26 }
    - { verse: Ps.86.9, arFrom: 2@27-37 }
    - { verse: Ps.86.10, arFrom: 2@38-46 }
    - { verse: Ps.86.11, arFrom: 3@1-14 }
    - { verse: Ps.86.12, arFrom: 3@15-26 }
    - { verse: Ps.86.13, arFrom: 3@27-36 }
    - { verse: Ps.86.14, arFrom: 4@1-16 }
    - { verse: Ps.86.15, arFrom: 4@17-29 }
    - { verse: Ps.86.16, arFrom: 4@30-38 }
    - { verse: Ps.86.17, arFrom: 4@39-52 }
    - include: agpeya/alleluia

agpeya/psalms/86:
  title: { de: "Psalm 86 (87)", ar: "المزمور ٨٦ (٨٧)", en: "Psalm 86 (87)" }
  source: agpeya:psalm_86
  rows:
    - { verse: Ps.87.1, arFrom: 1@1-4 }
    - { verse: Ps.87.2, arFrom: 1@5-13 }
    - { verse: Ps.87.3, arFrom: 1@14-21 }
    - { verse: Ps.87.4, arFrom: 2@1-14 }
    - { verse: Ps.87.5, arFrom: 2@15-28 }
    - { verse: Ps.87.6, arFrom: 2@29-38 }
    - { verse: Ps.87.7, arFrom: 2@39-43 }
    - include: agpeya/alleluia

agpeya/psalms/90:
  title: { de: "Psalm 90 (91)", ar: "المزمور ٩٠ (٩١)", en: "Psalm 90 (91)" }
  source: agpeya:psalm_90
  rows:
    - { verse: Ps.91.1, arFrom: 1@1-9 }
    - { verse: Ps.91.2, arFrom: 1@10-18 }
    - { verse: Ps.91.3, arFrom: 1@19-26 }
    - { verse: Ps.91.4, arFrom: 1@27-37 }
    - { verse: Ps.91.5, arFrom: 1@38-48 }
    - { verse: Ps.91.6, arFrom: 1@49-59 }
    - { verse: Ps.91.7, arFrom: 1@60-71 }
    - { verse: Ps.91.8, arFrom: 1@72-77 }
    - { verse: Ps.91.9, arFrom: 2@1-8 }
    - { verse: Ps.91.10, arFrom: 2@9-16 }
    - { verse: Ps.91.11, arFrom: 2@17-24 }
    - { verse: Ps.91.12, arFrom: 2@25-31 }
    - { verse: Ps.91.13, arFrom: 2@32-38 }
    - { verse: Ps.91.14, arFrom: 2@39-47 }
    - { verse: Ps.91.15, arFrom: 2@48-56 }
    - { verse: Ps.91.16, arFrom: 2@57-62 }
    - include: agpeya/alleluia

agpeya/psalms/92:
  title: { de: "Psalm 92 (93)", ar: "المزمور ٩٢ (٩٣)", en: "Psalm 92 (93)" }
  source: agpeya:psalm_92
  rows:
    - { verse: Ps.93.1, arFrom: 1@1-15 }
    - { verse: Ps.93.2, arFrom: 1@16-23 }
    - { verse: Ps.93.3, arFrom: 1@24-33 }
    - { verse: Ps.93.4, arFrom: 1@34-46 }
    - { verse: Ps.93.5, arFrom: 1@47-56 }
    - include: agpeya/alleluia
