import { describe, expect, it } from 'vitest';

import { readBibles } from '../read-bibles';
import { versesOf } from '../verses-of';

const bibles = readBibles(new Map());

describe('without any mirror', () => {
  it('has the 31,102 English verses and 3 John 15 in Luther, and no other edition', () => {
    expect(Object.values(bibles).map(({ size }) => size)).toEqual([31103, 0, 0, 0, 0]);
  });

  it.each([
    ['Ps.51.1', /^Gott, sei mir gnädig/],
    ['Ps.23.1', /^Der HERR ist/],
    ['Ps.13.6', /^Ich will dem HERRN/],
    ['Mal.4.2', /Sonne der Gerechtigkeit/],
    ['Acts.19.41', /^Und da er/],
    ['Ps.119.105', /meines Fußes/],
    ['Rev.2.10', /Sei getreu/],
  ])('has the right words at %s', (id, words) => {
    expect(bibles.luther.get(id)).toMatch(words);
  });
});

describe('versesOf', () => {
  it.each([
    ['Ps.73.23-Ps.73.24,Ps.9.14', ['Ps.73.23', 'Ps.73.24', 'Ps.9.14']],
    ['Jonah.1.17-Jonah.2.1', ['Jonah.1.17', 'Jonah.2.1']],
    ['Ps.116.19-Ps.118.1', ['Ps.116.19', 'Ps.117.1', 'Ps.117.2', 'Ps.118.1']],
    ['Sir.2.1-Sir.2.9', []],
  ])('lists %s in reading order', (ref, ids) => {
    expect(versesOf(ref, bibles)).toEqual(ids);
  });
});
