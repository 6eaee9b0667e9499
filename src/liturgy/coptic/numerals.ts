import { BAR, DOUBLE_BAR, type Letter } from '@/liturgy/coptic/script';

/** Nine units, nine tens, nine hundreds. */
const NUMERALS = 'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡϥⲣⲥⲧⲩⲫⲭⲯⲱⳁ';

export function isBarred({ marks }: Letter): boolean {
  return marks.includes(BAR) || marks.includes(DOUBLE_BAR);
}

/** The value of letters that all have a bar and fall in magnitude; otherwise null. */
export function numeralValue(letters: Letter[]): number | null {
  if (letters.length === 0 || !letters.every(isBarred)) return null;
  let total = 0;
  let previousPower = Infinity;
  for (const { char, marks } of letters) {
    const index = NUMERALS.indexOf(char);
    const isThousands = marks.includes(DOUBLE_BAR) || marks.includes(BAR + BAR);
    const power = Math.floor(index / 9) + (isThousands ? 3 : 0);
    if (index < 0 || power >= previousPower) return null;
    total += ((index % 9) + 1) * 10 ** power;
    previousPower = power;
  }
  return total;
}
