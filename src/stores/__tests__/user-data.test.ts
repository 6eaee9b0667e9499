import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DEFAULT_SETTINGS, FONT_SCALE } from '@/types/settings';

import { celebrantsStore } from '../celebrants-store';
import { contentsStateStore, sectionStateStore } from '../expansion-stores';
import { loadUserData } from '../load-user-data';
import { createPersistedStore, FORMAT_VERSION, unsavedStores } from '../persisted-store';
import { placeStore } from '../place-store';
import { changeSettings, settingsStore, stepFontScale, toggleTextLang } from '../settings-store';
// What the first release wrote. Never edit it: add a fixture for each new format.
import format1 from './format-1.json';

const device = vi.hoisted(() => ({
  items: new Map<string, string>(),
  refuses: (_key: string): boolean => false,
}));

vi.mock('@/i18n/device-locale', () => ({ deviceLocale: () => 'en-GB' }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => device.items.get(key) ?? null,
    async setItem(key: string, text: string) {
      if (device.refuses(key)) throw new Error('The device is full');
      device.items.set(key, text);
    },
  },
}));

const STORES = {
  settings: settingsStore,
  celebrants: celebrantsStore,
  sectionStates: sectionStateStore,
  contentsStates: contentsStateStore,
  place: placeStore,
};

const settle = () => new Promise((resolve) => setTimeout(resolve));
const stored = (data: unknown, version = FORMAT_VERSION) => JSON.stringify({ version, data });

async function start(items: Record<string, string>) {
  device.items = new Map(Object.entries(items));
  await loadUserData();
}

async function restart() {
  await settle();
  await loadUserData();
}

function copiesOf(key: string): string[] {
  return [...device.items].filter(([name]) => name.startsWith(`${key}.unread.`)).map(([, t]) => t);
}

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  device.refuses = () => false;
  unsavedStores.set([]);
  await start({});
});

describe.each(Object.keys(STORES) as (keyof typeof STORES)[])('%s', (key) => {
  const store = STORES[key];

  it('opens format 1 in full', async () => {
    await start({ [key]: JSON.stringify(format1[key]) });
    expect(store.get()).toMatchObject(format1[key].data);
    await store.save();
    expect(copiesOf(key)).toEqual([]);
  });

  it.each(['', '{"version":1,"da', 'null', '7', '{}', stored('words')])(
    'starts afresh from %j and keeps one copy',
    async (text) => {
      const fresh = store.get();
      await start({ [key]: text });
      expect(store.get()).toEqual(fresh);
      expect(device.items.get(key)).toBe(text);
      await store.save();
      await store.save();
      expect(copiesOf(key)).toEqual([text]);
    },
  );

  it('opens a newer format and keeps a copy', async () => {
    const text = stored(format1[key].data, FORMAT_VERSION + 1);
    await start({ [key]: text });
    expect(store.get()).toMatchObject(format1[key].data);
    await store.save();
    expect(copiesOf(key)).toEqual([text]);
  });
});

describe('partly invalid data', () => {
  it.each([
    { fontScale: 9 },
    { textLangs: [] },
    { textLangs: ['de', 'de'] },
    { eveHour: 1.5 },
    { addedLater: true },
  ])('keeps the valid settings beside %j, and a copy', async (invalid) => {
    const text = stored({ scheme: 'sepia', ...invalid });
    await start({ settings: text });
    changeSettings({ dark: 'dark' });
    await restart();
    expect(settingsStore.get()).toEqual({ ...DEFAULT_SETTINGS, scheme: 'sepia', dark: 'dark' });
    expect(copiesOf('settings')).toEqual([text]);
  });

  it('keeps the valid celebrants in their order, and a copy', async () => {
    const [first] = format1.celebrants.data;
    const second = { ...first, id: 'c2', order: 1 };
    const text = stored([second, null, { ...first, rank: 'unknown' }, first]);
    await start({ celebrants: text });
    expect(celebrantsStore.get()).toEqual([first, second]);
    await celebrantsStore.save();
    expect(copiesOf('celebrants')).toEqual([text]);
  });
});

describe('a full device', () => {
  it('keeps the change in memory, reports it once and saves it on a retry', async () => {
    device.refuses = () => true;
    changeSettings({ scheme: 'sepia' });
    changeSettings({ dark: 'dark' });
    await settle();
    expect(unsavedStores.get()).toEqual([settingsStore]);

    device.refuses = () => false;
    await settingsStore.save();
    expect(unsavedStores.get()).toEqual([]);
    await restart();
    expect(settingsStore.get()).toMatchObject({ scheme: 'sepia', dark: 'dark' });
  });

  it('does not overwrite unread data while its copy cannot be written', async () => {
    await start({ settings: '{broken' });
    device.refuses = (key) => key !== 'settings';
    changeSettings({ scheme: 'sepia' });
    await settle();
    expect(device.items.get('settings')).toBe('{broken');
    expect(unsavedStores.get()).toEqual([settingsStore]);
  });
});

it('does not overwrite data that it has not read yet', async () => {
  await start({ count: stored(5) });
  const salvage = (data: unknown) => ({ value: Number(data), isWhole: true });
  createPersistedStore({ key: 'count', initial: 0, salvage }).set(1);
  await settle();
  expect(device.items.get('count')).toBe(stored(5));
});

describe('settings', () => {
  it.each([stored({}), '{broken'])('keeps every quick change, starting from %s', async (text) => {
    await start({ settings: text });
    for (let tap = 0; tap < 3; tap++) stepFontScale(1);
    toggleTextLang('cop');
    await restart();
    expect(settingsStore.get()).toMatchObject({ fontScale: 1.3, textLangs: ['de', 'ar'] });
  });

  it.each([
    [-1, FONT_SCALE.min],
    [1, FONT_SCALE.max],
  ])('stops steps of %d at a font scale of %d', async (step, limit) => {
    for (let tap = 0; tap < 20; tap++) stepFontScale(step);
    await restart();
    expect(settingsStore.get().fontScale).toBe(limit);
  });

  it('cannot switch the last language off, and adds one at the end', () => {
    for (const lang of ['de', 'cop', 'ar'] as const) toggleTextLang(lang);
    expect(settingsStore.get().textLangs).toEqual(['ar']);
    toggleTextLang('de');
    expect(settingsStore.get().textLangs).toEqual(['ar', 'de']);
  });
});
