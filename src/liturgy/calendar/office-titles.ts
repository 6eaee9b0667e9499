import type { Titles } from '@/types/language';

const SERVICES: Readonly<Record<string, Titles>> = {
  vespers: { de: 'Abendweihrauch', ar: 'عشية', en: 'Vespers' },
  matins: { de: 'Morgenweihrauch', ar: 'باكر', en: 'Matins' },
  liturgy: { de: 'Liturgie', ar: 'القداس', en: 'Liturgy' },
  evening: { de: 'Gebet am Sonntagabend', ar: 'صلاة مساء الأحد', en: 'Sunday evening prayer' },
  laqqan: { de: 'Wassersegnung (Lakan)', ar: 'اللقان', en: 'Blessing of the water (Laqqan)' },
  apocalypse: {
    de: 'Lesung der Offenbarung',
    ar: 'سفر الرؤيا (أبو غالمسيس)',
    en: 'Reading of the Revelation',
  },
};

const HOURS: Readonly<Record<string, Titles>> = {
  1: { de: 'Erste Stunde', ar: 'الساعة الأولى', en: 'First hour' },
  3: { de: 'Dritte Stunde', ar: 'الساعة الثالثة', en: 'Third hour' },
  6: { de: 'Sechste Stunde', ar: 'الساعة السادسة', en: 'Sixth hour' },
  9: { de: 'Neunte Stunde', ar: 'الساعة التاسعة', en: 'Ninth hour' },
  11: { de: 'Elfte Stunde', ar: 'الساعة الحادية عشرة', en: 'Eleventh hour' },
  12: { de: 'Zwölfte Stunde', ar: 'الساعة الثانية عشرة', en: 'Twelfth hour' },
};

const WATCHES: Readonly<Record<string, Titles>> = {
  eve: { de: 'der Nacht', ar: 'من الليل', en: 'of the eve' },
  day: { de: 'des Tages', ar: 'من النهار', en: 'of the day' },
};

export function titleOfOffice(office: string): Titles {
  const service = SERVICES[office];
  if (service) return service;

  const [, watchId = '', hourId = ''] = /^(\w+)-(\d+)$/.exec(office) ?? [];
  const watch = WATCHES[watchId];
  const hour = HOURS[hourId];
  if (!watch || !hour) throw new Error(`Unknown office "${office}"`);
  return {
    de: `${hour.de} ${watch.de}`,
    ar: `${hour.ar} ${watch.ar}`,
    en: `${hour.en} ${watch.en}`,
  };
}
