import { titleOfOffice } from '@/liturgy/calendar/office-titles';
import { parseReference } from '@/liturgy/reference';
import { type Reading, READING_SLOTS } from '@/types/scripture';

import { locating } from './fault-location';

const HEADER = 'key\toffice\tslot\tref';
const KEY = /^(fixed:\d\d-\d\d|sunday:(\d\d-[1-4]|fifth-[ab])|easter:-?\d+|feast:[a-z-]+)$/;

type Borrowing = { lender: string; place: string };

export function parseKatameros(text: string): Map<string, Reading[]> {
  const days = new Map<string, Reading[] | Borrowing>();

  text.split(/\r?\n/).forEach((line, index) => {
    if (!line.trim() || line.startsWith('#') || line === HEADER) return;
    const place = `line ${index + 1}`;
    locating(place, () => {
      const [key = '', ...fields] = line.trimEnd().split('\t');
      if (!KEY.test(key)) throw new Error(`"${key}" is not a Katameros key`);
      const earlier = days.get(key);
      const lender = fields.length === 2 && fields[0] === 'same-as' ? fields[1] : undefined;
      if (earlier && (lender || !Array.isArray(earlier))) {
        throw new Error(`${key} borrows its readings, so it can have no other line`);
      }
      const readings = Array.isArray(earlier) ? earlier : [];
      days.set(key, lender ? { lender, place } : [...readings, parseReading(fields)]);
    });
  });

  const readingsOf = (day: Reading[] | Borrowing): Reading[] => {
    if (Array.isArray(day)) return day;
    const lent = days.get(day.lender);
    if (Array.isArray(lent)) return lent;
    throw new Error(`${day.place}: ${day.lender} has no readings of its own to lend`);
  };
  return new Map(Array.from(days, ([key, day]) => [key, readingsOf(day)]));
}

function parseReading(fields: string[]): Reading {
  const [office, slotName, ref] = fields;
  if (!office || !ref || fields.length > 3) {
    throw new Error('Expected key, office, slot and reference, separated by tabs');
  }
  const slot = READING_SLOTS.find((candidate) => candidate === slotName);
  if (!slot) throw new Error(`Unknown slot "${slotName}"`);
  // Both throw on what the app could not show.
  titleOfOffice(office);
  parseReference(ref);
  return { office, slot, ref };
}
