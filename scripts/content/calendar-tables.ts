import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Observance } from '@/types/calendar';
import type { Reading } from '@/types/scripture';

import { parseKatameros } from './katameros-table';
import { parseObservances } from './observance-table';
import { parseFile } from './source-files';

export function readObservances(file = calendarFile('observances.yaml')): Observance[] {
  return parseFile(file, parseObservances);
}

/** Every key with its readings in order, borrowed days included. */
export function readKatameros(file = calendarFile('katameros.tsv')): Map<string, Reading[]> {
  return parseFile(file, parseKatameros);
}

function calendarFile(name: string): string {
  return path.join(fileURLToPath(import.meta.url), '../../../content/calendar', name);
}
