# Ids have Septuagint numbers and verses English ones. The Arabic is the Agpeya's own wording.
agpeya/psalms/1:
  title: { de: "Psalm 1", ar: "المزمور ١", en: "Psalm 1" }
  source: agpeya:psalm_01
  rows:
    - { verse: Ps.1.1, arFrom: 1@1-18 }
    - { verse: Ps.1.2, arFrom: 1@19-28 }
    - { verse: Ps.1.3, arFrom: 1@29-47 }
    - { verse: Ps.1.4, arFrom: 1@48-60 }
    - { verse: Ps.1.5, arFrom: 1@61-71 }
    - { verse: Ps.1.6, arFrom: 1@72-80 }
    - include: agpeya/alleluia

agpeya/psalms/2:
  title: { de: "Psalm 2", ar: "المزمور ٢", en: "Psalm 2" }
  source: agpeya:psalm_02
  rows:
    - { verse: Ps.2.1, arFrom: 1@1-7 }
    - { verse: Ps.2.2, arFrom: 1@8-18 }
    - { verse: Ps.2.3, arFrom: 1@19-23 }
    - { verse: Ps.2.4, arFrom: 1@24-31 }
    - { verse: Ps.2.5, arFrom: 1@32-36 }
    - { verse: Ps.2.6, arFrom: 1@37-43 }
    - { verse: Ps.2.7, arFrom: 1@44-54 }
    - { verse: Ps.2.8, arFrom: 1@55-62 }
    - { verse: Ps.2.9, arFrom: 1@63-70 }
    - { verse: Ps.2.10, arFrom: 2@1-9 }
    - { verse: Ps.2.11, arFrom: 2@10-15 }
    - { verse: Ps.2.12, arFrom: 2@16-32 }
    - include: agpeya/alleluia

agpeya/psalms/3:
  title: { de: "Psalm 3", ar: "المزمور ٣", en: "Psalm 3" }
  source: agpeya:psalm_03
  rows:
    - { verse: Ps.3.1, arFrom: 1@1-9 }
    - { verse: Ps.3.2, arFrom: 1@10-16 }
    - { verse: Ps.3.3, arFrom: 1@17-25 }
    - { verse: Ps.3.4, arFrom: 1@26-34 }
    - { verse: Ps.3.5, arFrom: 2@1-8 }
    - { verse: Ps.3.6, arFrom: 2@9-17 }
    - { verse: Ps.3.7, arFrom: 2@18-32 }
    - { verse: Ps.3.8, arFrom: 2@33-37 }
    - include: agpeya/alleluia

agpeya/psalms/4:
  title: { de: "Psalm 4", ar: "المزمور ٤", en: "Psalm 4" }
  source: agpeya:psalm_04
  rows:
    - { verse: Ps.4.1, arFrom: 1 }
    - { verse: Ps.4.2, arFrom: 2@1-12 }
    - { verse: Ps.4.3, arFrom: 2@13-26 }
    - { verse: Ps.4.4, arFrom: 2@27-37 }
    - { verse: Ps.4.5, arFrom: 2@38-43 }
    - { verse: Ps.4.6, arFrom: 3@1-12 }
    - { verse: Ps.4.7, arFrom: 3@13-22 }
    - { verse: Ps.4.8, arFrom: 3@23-34 }
    - include: agpeya/alleluia

agpeya/psalms/5:
  title: { de: "Psalm 5", ar: "المزمور ٥", en: "Psalm 5" }
  source: agpeya:psalm_05
  rows:
    - { verse: Ps.5.1, arFrom: 1@1-6 }
    - { verse: Ps.5.2, arFrom: 1@7-16 }
    - { verse: Ps.5.3, arFrom: 1@17-25 }
    - { verse: Ps.5.4, arFrom: 2@1-10 }
    - { verse: Ps.5.5, arFrom: 2@11-22 }
    - { verse: Ps.5.6, arFrom: 2@23-31 }
    - { verse: Ps.5.7, arFrom: 2@32-42 }
    - { verse: Ps.5.8, arFrom: 3@1-10 }
    - { verse: Ps.5.9, arFrom: 3@11-24 }
    - { verse: Ps.5.10, arFrom: 3@25-39, fix: { ar: { "يا لله": "يا الله" } } }
    - { verse: Ps.5.11, arFrom: 4@1-15 }
    - { verse: Ps.5.12, arFrom: 4@16-25 }
    - include: agpeya/alleluia

agpeya/psalms/6:
  title: { de: "Psalm 6", ar: "المزمور ٦", en: "Psalm 6" }
  source: agpeya:psalm_06
  rows:
    - { verse: Ps.6.1, arFrom: 1@1-8 }
    - { verse: Ps.6.2, arFrom: 1@9-20 }
    - { verse: Ps.6.3, arFrom: 1@21-29 }
    - { verse: Ps.6.4, arFrom: 1@30-36 }
    - { verse: Ps.6.5, arFrom: 1@37-48 }
    - { verse: Ps.6.6, arFrom: 1@49-58 }
    - { verse: Ps.6.7, arFrom: 1@59-66 }
    - { verse: Ps.6.8, arFrom: 2@1-12 }
    - { verse: Ps.6.9, arFrom: 2@13-18 }
    - { verse: Ps.6.10, arFrom: 2@19-29 }
    - include: agpeya/alleluia

agpeya/psalms/8:
  title: { de: "Psalm 8", ar: "المزمور ٨", en: "Psalm 8" }
  source: agpeya:psalm_08
  rows:
    - { verse: Ps.8.1, arFrom: 1@1-16 }
    - { verse: Ps.8.2, arFrom: 1@17-28 }
    - { verse: Ps.8.3, arFrom: 2@1-9 }
    - { verse: Ps.8.4, arFrom: 2@10-19 }
    - { verse: Ps.8.5, arFrom: 2@20-26 }
    - { verse: Ps.8.6, arFrom: 2@27-35 }
    - { verse: Ps.8.7, arFrom: 2@36-41 }
    - { verse: Ps.8.8, arFrom: 2@42-48 }
    - { verse: Ps.8.9, arFrom: 2@49-57 }
    - include: agpeya/alleluia

agpeya/psalms/11:
  title: { de: "Psalm 11 (12)", ar: "المزمور ١١ (١٢)", en: "Psalm 11 (12)" }
  source: agpeya:psalm_11
  rows:
    - { verse: Ps.12.1, arFrom: 1@1-13 }
    - { verse: Ps.12.2, arFrom: 1@14-25 }
    - { verse: Ps.12.3, arFrom: 1@26-33 }
    - { verse: Ps.12.4, arFrom: 1@34-43 }
    - { verse: Ps.12.5, arFrom: 2@1-13 }
    - { verse: Ps.12.6, arFrom: 2@14-26 }
    - { verse: Ps.12.7, arFrom: 2@27-36 }
    - { verse: Ps.12.8, arFrom: 2@37-45 }
    - include: agpeya/alleluia

agpeya/psalms/12:
  title: { de: "Psalm 12 (13)", ar: "المزمور ١٢ (١٣)", en: "Psalm 12 (13)" }
  source: agpeya:psalm_12
  rows:
    - { verse: Ps.13.1, arFrom: 1@1-12 }
    - { verse: Ps.13.2, arFrom: 1@13-30 }
    - { verse: Ps.13.3, arFrom: 1@31-42 }
    - { verse: Ps.13.4, arFrom: 1@43-55 }
    - { verse: Ps.13.5, arFrom: 1@56-63 }
    - { verse: Ps.13.6, arFrom: 1@64-71 }
    - include: agpeya/alleluia

agpeya/psalms/14:
  title: { de: "Psalm 14 (15)", ar: "المزمور ١٤ (١٥)", en: "Psalm 14 (15)" }
  source: agpeya:psalm_14
  rows:
    - { verse: Ps.15.1, arFrom: 1@1-11 }
    - { verse: Ps.15.2, arFrom: 1@12-20 }
    - { verse: Ps.15.3, arFrom: 1@21-33 }
    - { verse: Ps.15.4, arFrom: 1@34-47 }
    - { verse: Ps.15.5, arFrom: 1@48-63 }
    - include: agpeya/alleluia

agpeya/psalms/15:
  title: { de: "Psalm 15 (16)", ar: "المزمور ١٥ (١٦)", en: "Psalm 15 (16)" }
  source: agpeya:psalm_15
  rows:
    - { verse: Ps.16.1, arFrom: 1@1-6 }
    - { verse: Ps.16.2, arFrom: 1@7-14 }
    - { verse: Ps.16.3, arFrom: 1@15-24 }
    - { verse: Ps.16.4, arFrom: 1@25-39 }
    - { verse: Ps.16.5, arFrom: 1@40-49 }
    - { verse: Ps.16.6, arFrom: 1@50-60 }
    - { verse: Ps.16.7, arFrom: 2@1-9 }
    - { verse: Ps.16.8, arFrom: 2@10-22 }
    - { verse: Ps.16.9, arFrom: 2@23-34 }
    - { verse: Ps.16.10, arFrom: 2@35-45 }
    - { verse: Ps.16.11, arFrom: 2@46-58 }
    - include: agpeya/alleluia

agpeya/psalms/18:
  title: { de: "Psalm 18 (19)", ar: "المزمور ١٨ (١٩)", en: "Psalm 18 (19)" }
  source: agpeya:psalm_18
  rows:
    - { verse: Ps.19.1, arFrom: 1@1-8 }
    - { verse: Ps.19.2, arFrom: 1@9-18 }
    - { verse: Ps.19.3, arFrom: 1@19-25 }
    - { verse: Ps.19.4, arFrom: 1@26-39 }
    - { verse: Ps.19.5, arFrom: 1@40-52 }
    - { verse: Ps.19.6, arFrom: 1@53-65 }
    - { verse: Ps.19.7, arFrom: 2@1-11 }
    - { verse: Ps.19.8, arFrom: 2@12-23 }
    - { verse: Ps.19.9, arFrom: 2@24-36 }
    - { verse: Ps.19.10, arFrom: 2@37-49 }
    - { verse: Ps.19.11, arFrom: 2@50-55 }
    - { verse: Ps.19.12, arFrom: 2@56-65 }
    - { verse: Ps.19.13, arFrom: 2@66-81 }
    - { verse: Ps.19.14, arFrom: 2@82-97 }
    - include: agpeya/alleluia

agpeya/psalms/19:
  title: { de: "Psalm 19 (20)", ar: "المزمور ١٩ (٢٠)", en: "Psalm 19 (20)" }
  source: agpeya:psalm_19
  rows:
    - { verse: Ps.20.1, arFrom: 1@1-10 }
    - { verse: Ps.20.2, arFrom: 1@11-18 }
    - { verse: Ps.20.3, arFrom: 1@19-23 }
    - { verse: Ps.20.4, arFrom: 1@24-30 }
    - { verse: Ps.20.5, arFrom: 1@31-42 }
    - { verse: Ps.20.6, arFrom: 1@43-57 }
    - { verse: Ps.20.7, arFrom: 1@58-66 }
    - { verse: Ps.20.8, arFrom: 1@67-72 }
    - { verse: Ps.20.9, arFrom: 1@73-80 }
    - include: agpeya/alleluia

agpeya/psalms/22:
  title: { de: "Psalm 22 (23)", ar: "المزمور ٢٢ (٢٣)", en: "Psalm 22 (23)" }
  source: agpeya:psalm_22
  rows:
    - { verse: Ps.23.1, arFrom: 1@1-5 }
    - { verse: Ps.23.2, arFrom: 1@6-13 }
    - { verse: Ps.23.3, arFrom: 1@14-22, fix: { ar: { "يهدني": "يهديني" } } }
    - { verse: Ps.23.4, arFrom: 1@23-38 }
    - { verse: Ps.23.5, arFrom: 1@39-49 }
    - { verse: Ps.23.6, arFrom: 1@50-61 }
    - include: agpeya/alleluia

agpeya/psalms/23:
  title: { de: "Psalm 23 (24)", ar: "المزمور ٢٣ (٢٤)", en: "Psalm 23 (24)" }
  source: agpeya:psalm_23
  rows:
    - { verse: Ps.24.1, arFrom: 1@1-7 }
    - { verse: Ps.24.2, arFrom: 1@8-14 }
    - { verse: Ps.24.3, arFrom: 1@15-25 }
    - { verse: Ps.24.4, arFrom: 1@26-38 }
    - { verse: Ps.24.5, arFrom: 1@39-47 }
    - { verse: Ps.24.6, arFrom: 1@48-57 }
    - { verse: Ps.24.7, arFrom: 2@1-11, fix: { ar: { "أبواكم": "أبوابكم" } } }
    - { verse: Ps.24.8, arFrom: 2@12-23 }
    - { verse: Ps.24.9, arFrom: 2@24-34 }
    - { verse: Ps.24.10, arFrom: 2@35-45 }
    - include: agpeya/alleluia

agpeya/psalms/24:
  title: { de: "Psalm 24 (25)", ar: "المزمور ٢٤ (٢٥)", en: "Psalm 24 (25)" }
  source: agpeya:psalm_24
  rows:
    - { verse: Ps.25.1, arFrom: 1@1-5 }
    - { verse: Ps.25.2, arFrom: 1@6-17 }
    - { verse: Ps.25.3, arFrom: 1@18-28 }
    - { verse: Ps.25.4, arFrom: 1@29-35 }
    - { verse: Ps.25.5, arFrom: 1@36-48 }
    - { verse: Ps.25.6, arFrom: 1@49-57 }
    - { verse: Ps.25.7, arFrom: 1@58-70 }
    - { verse: Ps.25.8, arFrom: 2@1-9 }
    - { verse: Ps.25.9, arFrom: 2@10-16 }
    - { verse: Ps.25.10, arFrom: 2@17-24 }
    - { verse: Ps.25.11, arFrom: 2@25-34 }
    - { verse: Ps.25.12, arFrom: 2@35-44 }
    - { verse: Ps.25.13, arFrom: 2@45-51 }
    - { verse: Ps.25.14, arFrom: 2@52-60 }
    - { verse: Ps.25.15, arFrom: 2@61-72 }
    - { verse: Ps.25.16, arFrom: 3@1-8 }
    - { verse: Ps.25.17, arFrom: 3@9-15 }
    - { verse: Ps.25.18, arFrom: 3@16-23 }
    - { verse: Ps.25.19, arFrom: 3@24-31 }
    - { verse: Ps.25.20, arFrom: 3@32-39 }
    - { verse: Ps.25.21, arFrom: 3@40-50 }
    - { verse: Ps.25.22, arFrom: 3@51-57 }
    - include: agpeya/alleluia

agpeya/psalms/25:
  title: { de: "Psalm 25 (26)", ar: "المزمور ٢٥ (٢٦)", en: "Psalm 25 (26)" }
  source: agpeya:psalm_25
  rows:
    - { verse: Ps.26.1, arFrom: 1@1-12 }
    - { verse: Ps.26.2, arFrom: 1@13-19 }
    - { verse: Ps.26.3, arFrom: 1@20-26 }
    - { verse: Ps.26.4, arFrom: 1@27-36 }
    - { verse: Ps.26.5, arFrom: 1@37-43 }
    - { verse: Ps.26.6, arFrom: 1@44-50 }
    - { verse: Ps.26.7, arFrom: 1@51-56 }
    - { verse: Ps.26.8, arFrom: 1@57-64 }
    - { verse: Ps.26.9, arFrom: 1@65-74 }
    - { verse: Ps.26.10, arFrom: 1@75-81 }
    - { verse: Ps.26.11, arFrom: 1@82-87 }
    - { verse: Ps.26.12, arFrom: 1@88-97 }
    - include: agpeya/alleluia

agpeya/psalms/26:
  title: { de: "Psalm 26 (27)", ar: "المزمور ٢٦ (٢٧)", en: "Psalm 26 (27)" }
  source: agpeya:psalm_26
  rows:
    - { verse: Ps.27.1, arFrom: 1@1-10 }
    - { verse: Ps.27.2, arFrom: 1@11-20 }
    - { verse: Ps.27.3, arFrom: 1@21-34 }
    - { verse: Ps.27.4, arFrom: 1@35-56 }
    - { verse: Ps.27.5, arFrom: 1@57-69 }
    - { verse: Ps.27.6, arFrom: 1@70-85 }
    - { verse: Ps.27.7, arFrom: 2@1-10 }
    - { verse: Ps.27.8, arFrom: 2@11-20 }
    - { verse: Ps.27.9, arFrom: 2@21-38 }
    - { verse: Ps.27.10, arFrom: 2@39-46 }
    - { verse: Ps.27.11, arFrom: 2@47-57 }
    - { verse: Ps.27.12, arFrom: 2@58-71 }
    - { verse: Ps.27.13, arFrom: 2@72-80 }
    - { verse: Ps.27.14, arFrom: 2@81-87 }
    - include: agpeya/alleluia

agpeya/psalms/28:
  title: { de: "Psalm 28 (29)", ar: "المزمور ٢٨ (٢٩)", en: "Psalm 28 (29)" }
  source: agpeya:psalm_28
  rows:
    - { verse: Ps.29.1, arFrom: 1@1-13 }
    - { verse: Ps.29.2, arFrom: 1@14-22 }
    - { verse: Ps.29.3, arFrom: 2@1-11 }
    - { verse: Ps.29.4, arFrom: 2@12-18 }
    - { verse: Ps.29.5, arFrom: 2@19-26 }
    - { verse: Ps.29.6, arFrom: 2@27-35 }
    - { verse: Ps.29.7, arFrom: 2@36-40 }
    - { verse: Ps.29.8, arFrom: 2@41-48 }
    - { verse: Ps.29.9, arFrom: 2@49-61 }
    - { verse: Ps.29.10, arFrom: 2@62-70 }
    - { verse: Ps.29.11, arFrom: 2@71-78 }
    - include: agpeya/alleluia

agpeya/psalms/29:
  title: { de: "Psalm 29 (30)", ar: "المزمور ٢٩ (٣٠)", en: "Psalm 29 (30)" }
  source: agpeya:psalm_29
  rows:
    - { verse: Ps.30.1, arFrom: 1@1-9 }
    - { verse: Ps.30.2, arFrom: 1@10-15 }
    - { verse: Ps.30.3, arFrom: 1@16-26 }
    - { verse: Ps.30.4, arFrom: 2@1-8 }
    - { verse: Ps.30.5, arFrom: 2@9-22 }
    - { verse: Ps.30.6, arFrom: 3@1-8 }
    - { verse: Ps.30.7, arFrom: 3@9-19 }
    - { verse: Ps.30.8, arFrom: 3@20-26 }
    - { verse: Ps.30.9, arFrom: 3@27-41 }
    - { verse: Ps.30.10, arFrom: 3@42-48 }
    - { verse: Ps.30.11, arFrom: 3@49-57 }
    - { verse: Ps.30.12, arFrom: 3@58-71 }
    - include: agpeya/alleluia
