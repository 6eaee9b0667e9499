import type { Celebrant, CelebrantForm } from '@/types/celebrant';

const NAME_FIELDS = { de: 'nameDe', cop: 'nameCop', ar: 'nameAr' } as const;

/** "Our fathers, the bishops, A and B", in the user's order. */
export function nameFathers(celebrants: Celebrant[], form: CelebrantForm): string {
  const count = countOf(celebrants);
  const ranks = celebrants.map(
    ({ rank }) => form.ranks[rank === 'generalBishop' ? 'bishop' : rank],
  );
  const sharedRank = count !== 'one' && new Set(ranks).size === 1 && ranks[0]?.[count];
  const people = celebrants.map((celebrant, index) => {
    const parts: Record<string, string | undefined> = {
      address: form.addresses[celebrant.addressForm],
      rank: sharedRank ? undefined : ranks[index]?.one,
      name: celebrant[NAME_FIELDS[form.language]],
    };
    // One pass, so that braces or `$` in a name stay as they were typed.
    return form.person.replace(/\{(\w+)\}( ?)/g, (_, part: string, space: string) =>
      parts[part] ? parts[part] + space : '',
    );
  });
  return [form.fathers[count], sharedRank, people.join(form.and)].filter(Boolean).join(form.comma);
}

/** The same after "his partners in the ministry". The Pope is never his own partner. */
export function namePartners(celebrants: Celebrant[], form: CelebrantForm): string {
  const popes = celebrants.filter(({ rank }) => rank === 'pope');
  const bishops = celebrants.filter(({ rank }) => rank !== 'pope');
  return [
    popes.length > 0 && nameFathers(popes, form),
    bishops.length > 0 && form.partners[countOf(bishops)] + form.comma + nameFathers(bishops, form),
  ]
    .filter(Boolean)
    .join(form.and);
}

function countOf({ length }: Celebrant[]): 'one' | 'two' | 'many' {
  return length === 1 ? 'one' : length === 2 ? 'two' : 'many';
}
