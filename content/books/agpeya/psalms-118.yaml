# Midnight prays all 22 parts, and the Veil the last three.
agpeya/psalms/118:
  title: { de: "Psalm 118 (119)", ar: "المزمور ١١٨ (١١٩)", en: "Psalm 118 (119)" }
  rows:
    - include: agpeya/psalms/118/part-1
    - include: agpeya/psalms/118/part-2
    - include: agpeya/psalms/118/part-3
    - include: agpeya/psalms/118/part-4
    - include: agpeya/psalms/118/part-5
    - include: agpeya/psalms/118/part-6
    - include: agpeya/psalms/118/part-7
    - include: agpeya/psalms/118/part-8
    - include: agpeya/psalms/118/part-9
    - include: agpeya/psalms/118/part-10
    - include: agpeya/psalms/118/part-11
    - include: agpeya/psalms/118/part-12
    - include: agpeya/psalms/118/part-13
    - include: agpeya/psalms/118/part-14
    - include: agpeya/psalms/118/part-15
    - include: agpeya/psalms/118/part-16
    - include: agpeya/psalms/118/part-17
    - include: agpeya/psalms/118/part-18
    - include: agpeya/psalms/118/part-19
    - include: agpeya/psalms/118/part-20
    - include: agpeya/psalms/118/part-21
    - include: agpeya/psalms/118/part-22

agpeya/psalms/118/part-1:
  title: { de: "Psalm 118 (119), Teil 1", ar: "المزمور ١١٨ (١١٩)، القطعة ١", en: "Psalm 118 (119), part 1" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.1, arFrom: 1@2-11 }
    - { verse: Ps.119.2, arFrom: 1@12-19 }
    - { verse: Ps.119.3, arFrom: 1@20-28 }
    - { verse: Ps.119.4, arFrom: 1@29-34 }
    - { verse: Ps.119.5, arFrom: 1@35-41 }
    - { verse: Ps.119.6, arFrom: 1@42-50 }
    - { verse: Ps.119.7, arFrom: 1@51-59 }
    - { verse: Ps.119.8, arFrom: 1@60-65 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-2:
  title: { de: "Psalm 118 (119), Teil 2", ar: "المزمور ١١٨ (١١٩)، القطعة ٢", en: "Psalm 118 (119), part 2" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.9, arFrom: 2@2-7 }
    - { verse: Ps.119.10, arFrom: 2@8-15 }
    - { verse: Ps.119.11, arFrom: 2@16-23 }
    - { verse: Ps.119.12, arFrom: 2@24-29 }
    - { verse: Ps.119.13, arFrom: 2@30-34 }
    - { verse: Ps.119.14, arFrom: 2@35-40 }
    - { verse: Ps.119.15, arFrom: 2@41-45 }
    - { verse: Ps.119.16, arFrom: 2@46-50 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-3:
  title: { de: "Psalm 118 (119), Teil 3", ar: "المزمور ١١٨ (١١٩)، القطعة ٣", en: "Psalm 118 (119), part 3" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.17, arFrom: 3@2-6 }
    - { verse: Ps.119.18, arFrom: 3@7-13 }
    - { verse: Ps.119.19, arFrom: 3@14-21 }
    - { verse: Ps.119.20, arFrom: 3@22-29 }
    - { verse: Ps.119.21, arFrom: 3@30-37 }
    - { verse: Ps.119.22, arFrom: 3@38-44 }
    - { verse: Ps.119.23, arFrom: 3@45-53 }
    - { verse: Ps.119.24, arFrom: 3@54-60 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-4:
  title: { de: "Psalm 118 (119), Teil 4", ar: "المزمور ١١٨ (١١٩)، القطعة ٤", en: "Psalm 118 (119), part 4" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.25, arFrom: 4@2-6 }
    - { verse: Ps.119.26, arFrom: 4@7-12 }
    - { verse: Ps.119.27, arFrom: 4@13-18 }
    - { verse: Ps.119.28, arFrom: 4@19-25 }
    - { verse: Ps.119.29, arFrom: 4@26-31 }
    - { verse: Ps.119.30, arFrom: 4@32-38 }
    - { verse: Ps.119.31, arFrom: 4@39-44 }
    - { verse: Ps.119.32, arFrom: 4@45-51 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-5:
  title: { de: "Psalm 118 (119), Teil 5", ar: "المزمور ١١٨ (١١٩)، القطعة ٥", en: "Psalm 118 (119), part 5" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.33, arFrom: 5@2-12 }
    - { verse: Ps.119.34, arFrom: 5@13-19 }
    - { verse: Ps.119.35, arFrom: 5@20-26 }
    - { verse: Ps.119.36, arFrom: 5@27-33 }
    - { verse: Ps.119.37, arFrom: 5@34-41 }
    - { verse: Ps.119.38, arFrom: 5@42-46 }
    - { verse: Ps.119.39, arFrom: 5@47-55 }
    - { verse: Ps.119.40, arFrom: 5@56-61 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-6:
  title: { de: "Psalm 118 (119), Teil 6", ar: "المزمور ١١٨ (١١٩)، القطعة ٦", en: "Psalm 118 (119), part 6" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.41, arFrom: 6@2-8 }
    - { verse: Ps.119.42, arFrom: 6@9-15 }
    - { verse: Ps.119.43, arFrom: 6@16-25 }
    - { verse: Ps.119.44, arFrom: 6@26-35 }
    - { verse: Ps.119.45, arFrom: 6@36-42 }
    - { verse: Ps.119.46, arFrom: 6@43-48 }
    - { verse: Ps.119.47, arFrom: 6@49-53 }
    - { verse: Ps.119.48, arFrom: 6@54-62 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-7:
  title: { de: "Psalm 118 (119), Teil 7", ar: "المزمور ١١٨ (١١٩)، القطعة ٧", en: "Psalm 118 (119), part 7" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.49, arFrom: 7@2-8 }
    - { verse: Ps.119.50, arFrom: 7@9-16 }
    - { verse: Ps.119.51, arFrom: 7@17-28 }
    - { verse: Ps.119.52, arFrom: 7@29-35 }
    - { verse: Ps.119.53, arFrom: 7@36-43 }
    - { verse: Ps.119.54, arFrom: 7@44-50 }
    - { verse: Ps.119.55, arFrom: 7@51-58 }
    - { verse: Ps.119.56, arFrom: 7@59-64 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-8:
  title: { de: "Psalm 118 (119), Teil 8", ar: "المزمور ١١٨ (١١٩)، القطعة ٨", en: "Psalm 118 (119), part 8" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.57, arFrom: 8@2-9 }
    - { verse: Ps.119.58, arFrom: 8@10-15 }
    - { verse: Ps.119.59, arFrom: 8@16-23 }
    - { verse: Ps.119.60, arFrom: 8@24-28 }
    - { verse: Ps.119.61, arFrom: 8@29-36 }
    - { verse: Ps.119.62, arFrom: 8@37-44 }
    - { verse: Ps.119.63, arFrom: 8@45-51 }
    - { verse: Ps.119.64, arFrom: 8@52-59 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-9:
  title: { de: "Psalm 118 (119), Teil 9", ar: "المزمور ١١٨ (١١٩)، القطعة ٩", en: "Psalm 118 (119), part 9" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.65, arFrom: 9@2-9 }
    - { verse: Ps.119.66, arFrom: 9@10-17 }
    - { verse: Ps.119.67, arFrom: 9@18-25 }
    - { verse: Ps.119.68, arFrom: 9@26-32 }
    - { verse: Ps.119.69, arFrom: 9@33-42 }
    - { verse: Ps.119.70, arFrom: 9@43-49 }
    - { verse: Ps.119.71, arFrom: 9@50-56 }
    - { verse: Ps.119.72, arFrom: 9@57-64 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-10:
  title: { de: "Psalm 118 (119), Teil 10", ar: "المزمور ١١٨ (١١٩)، القطعة ١٠", en: "Psalm 118 (119), part 10" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.73, arFrom: 10@2-7 }
    - { verse: Ps.119.74, arFrom: 10@8-14 }
    - { verse: Ps.119.75, arFrom: 10@15-23 }
    - { verse: Ps.119.76, arFrom: 10@24-30 }
    - { verse: Ps.119.77, arFrom: 10@31-37 }
    - { verse: Ps.119.78, arFrom: 10@38-49 }
    - { verse: Ps.119.79, arFrom: 10@50-55 }
    - { verse: Ps.119.80, arFrom: 10@56-64 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-11:
  title: { de: "Psalm 118 (119), Teil 11", ar: "المزمور ١١٨ (١١٩)، القطعة ١١", en: "Psalm 118 (119), part 11" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.81, arFrom: 11@2-8 }
    - { verse: Ps.119.82, arFrom: 11@9-17 }
    - { verse: Ps.119.83, arFrom: 11@18-25 }
    - { verse: Ps.119.84, arFrom: 11@26-37 }
    - { verse: Ps.119.85, arFrom: 11@38-48 }
    - { verse: Ps.119.86, arFrom: 11@49-57, fix: { ar: { "؟": "." } } }
    - { verse: Ps.119.87, arFrom: 11@58-66 }
    - { verse: Ps.119.88, arFrom: 11@67-72 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-12:
  title: { de: "Psalm 118 (119), Teil 12", ar: "المزمور ١١٨ (١١٩)، القطعة ١٢", en: "Psalm 118 (119), part 12" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.89, arFrom: 12@2-9 }
    - { verse: Ps.119.90, arFrom: 12@10-18 }
    - { verse: Ps.119.91, arFrom: 12@19-26 }
    - { verse: Ps.119.92, arFrom: 12@27-35 }
    - { verse: Ps.119.93, arFrom: 12@36-45 }
    - { verse: Ps.119.94, arFrom: 12@46-53 }
    - { verse: Ps.119.95, arFrom: 12@54-59 }
    - { verse: Ps.119.96, arFrom: 12@60-67 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-13:
  title: { de: "Psalm 118 (119), Teil 13", ar: "المزمور ١١٨ (١١٩)، القطعة ١٣", en: "Psalm 118 (119), part 13" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.97, arFrom: 13@2-10 }
    - { verse: Ps.119.98, arFrom: 13@11-20 }
    - { verse: Ps.119.99, arFrom: 13@21-30, fix: { ar: { "شهادتك": "شهاداتك" } } }
    - { verse: Ps.119.100, arFrom: 13@31-37 }
    - { verse: Ps.119.101, arFrom: 13@38-46 }
    - { verse: Ps.119.102, arFrom: 13@47-54 }
    - { verse: Ps.119.103, arFrom: 13@55-65 }
    - { verse: Ps.119.104, arFrom: 13@66-77 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-14:
  title: { de: "Psalm 118 (119), Teil 14", ar: "المزمور ١١٨ (١١٩)، القطعة ١٤", en: "Psalm 118 (119), part 14" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.105, arFrom: 14@2-6 }
    - { verse: Ps.119.106, arFrom: 14@7-12 }
    - { verse: Ps.119.107, arFrom: 14@13-20 }
    - { verse: Ps.119.108, arFrom: 14@21-27 }
    - { verse: Ps.119.109, arFrom: 14@28-35 }
    - { verse: Ps.119.110, arFrom: 14@36-43 }
    - { verse: Ps.119.111, arFrom: 14@44-50 }
    - { verse: Ps.119.112, arFrom: 14@51-59 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-15:
  title: { de: "Psalm 118 (119), Teil 15", ar: "المزمور ١١٨ (١١٩)، القطعة ١٥", en: "Psalm 118 (119), part 15" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.113, arFrom: 15@2-6 }
    - { verse: Ps.119.114, arFrom: 15@7-13 }
    - { verse: Ps.119.115, arFrom: 15@14-21 }
    - { verse: Ps.119.116, arFrom: 15@22-28 }
    - { verse: Ps.119.117, arFrom: 15@29-35 }
    - { verse: Ps.119.118, arFrom: 15@36-44 }
    - { verse: Ps.119.119, arFrom: 15@45-55 }
    - { verse: Ps.119.120, arFrom: 15@56-63 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-16:
  title: { de: "Psalm 118 (119), Teil 16", ar: "المزمور ١١٨ (١١٩)، القطعة ١٦", en: "Psalm 118 (119), part 16" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.121, arFrom: 16@2-10 }
    - { verse: Ps.119.122, arFrom: 16@11-19, fix: { ar: { "يجوز": "يجور" } } }
    - { verse: Ps.119.123, arFrom: 16@20-27 }
    - { verse: Ps.119.124, arFrom: 16@28-34 }
    - { verse: Ps.119.125, arFrom: 16@35-39 }
    - { verse: Ps.119.126, arFrom: 16@40-48 }
    - { verse: Ps.119.127, arFrom: 16@49-56 }
    - { verse: Ps.119.128, arFrom: 16@57-66 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-17:
  title: { de: "Psalm 118 (119), Teil 17", ar: "المزمور ١١٨ (١١٩)، القطعة ١٧", en: "Psalm 118 (119), part 17" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.129, arFrom: 17@2-7 }
    - { verse: Ps.119.130, arFrom: 17@8-14 }
    - { verse: Ps.119.131, arFrom: 17@15-22, fix: { ar: { "فهمي": "فمي" } } }
    - { verse: Ps.119.132, arFrom: 17@23-29 }
    - { verse: Ps.119.133, arFrom: 17@30-37 }
    - { verse: Ps.119.134, arFrom: 17@38-43 }
    - { verse: Ps.119.135, arFrom: 17@44-49 }
    - { verse: Ps.119.136, arFrom: 17@50-58 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-18:
  title: { de: "Psalm 118 (119), Teil 18", ar: "المزمور ١١٨ (١١٩)، القطعة ١٨", en: "Psalm 118 (119), part 18" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.137, arFrom: 18@2-7 }
    - { verse: Ps.119.138, arFrom: 18@8-14 }
    - { verse: Ps.119.139, arFrom: 18@15-21 }
    - { verse: Ps.119.140, arFrom: 18@22-26 }
    - { verse: Ps.119.141, arFrom: 18@27-32 }
    - { verse: Ps.119.142, arFrom: 18@33-40 }
    - { verse: Ps.119.143, arFrom: 18@41-46 }
    - { verse: Ps.119.144, arFrom: 18@47-53 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-19:
  title: { de: "Psalm 118 (119), Teil 19", ar: "المزمور ١١٨ (١١٩)، القطعة ١٩", en: "Psalm 118 (119), part 19" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.145, arFrom: 19@2-12 }
    - { verse: Ps.119.146, arFrom: 19@13-17 }
    - { verse: Ps.119.147, arFrom: 19@18-25 }
    - { verse: Ps.119.148, arFrom: 19@26-33 }
    - { verse: Ps.119.149, arFrom: 19@34-41 }
    - { verse: Ps.119.150, arFrom: 19@42-48 }
    - { verse: Ps.119.151, arFrom: 19@49-56 }
    - { verse: Ps.119.152, arFrom: 19@57-65 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-20:
  title: { de: "Psalm 118 (119), Teil 20", ar: "المزمور ١١٨ (١١٩)، القطعة ٢٠", en: "Psalm 118 (119), part 20" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.153, arFrom: 20@2-9 }
    - { verse: Ps.119.154, arFrom: 20@10-18 }
    - { verse: Ps.119.155, arFrom: 20@19-27 }
    - { verse: Ps.119.156, arFrom: 20@28-35 }
    - { verse: Ps.119.157, arFrom: 20@36-44 }
    - { verse: Ps.119.158, arFrom: 20@45-53 }
    - { verse: Ps.119.159, arFrom: 20@54-63 }
    - { verse: Ps.119.160, arFrom: 20@64-71 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-21:
  title: { de: "Psalm 118 (119), Teil 21", ar: "المزمور ١١٨ (١١٩)، القطعة ٢١", en: "Psalm 118 (119), part 21" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.161, arFrom: 21@2-9 }
    - { verse: Ps.119.162, arFrom: 21@10-16 }
    - { verse: Ps.119.163, arFrom: 21@17-22 }
    - { verse: Ps.119.164, arFrom: 21@23-30 }
    - { verse: Ps.119.165, arFrom: 21@31-39 }
    - { verse: Ps.119.166, arFrom: 21@40-45 }
    - { verse: Ps.119.167, arFrom: 21@46-50 }
    - { verse: Ps.119.168, arFrom: 21@51-58 }
    - include: agpeya/glory-to-you

agpeya/psalms/118/part-22:
  title: { de: "Psalm 118 (119), Teil 22", ar: "المزمور ١١٨ (١١٩)، القطعة ٢٢", en: "Psalm 118 (119), part 22" }
  source: agpeya:psalm_118
  rows:
    - { verse: Ps.119.169, arFrom: 22@2-8 }
    - { verse: Ps.119.170, arFrom: 22@9-16 }
    - { verse: Ps.119.171, arFrom: 22@17-23 }
    - { verse: Ps.119.172, arFrom: 22@24-30 }
    - { verse: Ps.119.173, arFrom: 22@31-36 }
    - { verse: Ps.119.174, arFrom: 22@37-44 }
    - { verse: Ps.119.175, arFrom: 22@45-49, fix: { ar: { "تعينيني": "تعينني" } } }
    - { verse: Ps.119.176, arFrom: 22@50-59 }
    - include: agpeya/alleluia
