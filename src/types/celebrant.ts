import type { TextLang } from './language';

/** From the highest. */
export const RANKS = ['pope', 'metropolitan', 'bishop', 'generalBishop'] as const;
export type Rank = (typeof RANKS)[number];

export const ADDRESS_FORMS = ['his holiness', 'his eminence', 'his grace'] as const;
export type AddressForm = (typeof ADDRESS_FORMS)[number];

export type Celebrant = {
  id: string;
  order: number;
  rank: Rank;
  nameDe: string;
  nameCop: string;
  nameAr: string;
  addressForm: AddressForm;
  createdAt: string;
};

type ByCount = Record<'one' | 'two' | 'many', string>;

/** The words that name bishops in one language and grammatical case. */
export type CelebrantForm = {
  language: TextLang;
  grammaticalCase: string;
  partners: ByCount;
  fathers: ByCount;
  ranks: Record<Exclude<Rank, 'generalBishop'>, ByCount>;
  addresses: Record<AddressForm, string>;
  /** One bishop, from `{address}`, `{rank}` and `{name}`. */
  person: string;
  comma: string;
  and: string;
};
