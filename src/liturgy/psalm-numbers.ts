/** The number that Coptic books give a psalm. The verse matters where the Septuagint splits one. */
export function septuagintPsalm(hebrewPsalm: number, verse: number): number {
  if (hebrewPsalm <= 9 || hebrewPsalm >= 148) return hebrewPsalm;
  if (hebrewPsalm === 115) return 113;
  if (hebrewPsalm === 116 && verse <= 9) return 114;
  if (hebrewPsalm === 147 && verse >= 12) return 147;
  return hebrewPsalm - 1;
}
