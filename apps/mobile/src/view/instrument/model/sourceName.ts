import { BANK_NAMES } from '@kesedar/core/market';
import { capitalize } from 'es-toolkit';

const SOURCE_NAMES = new Map([
  ...BANK_NAMES,
  ['altinkaynak', 'Altınkaynak'],
  ['canlidoviz', 'canlidoviz.com'],
  ['dovizcom', 'doviz.com'],
  ['gold-api', 'gold-api.com'],
  ['isyatirim', 'İş Yatırım'],
  ['tcmb', 'TCMB'],
  ['tefas', 'TEFAS'],
]);

export const sourceName = (source: string) => SOURCE_NAMES.get(source) ?? capitalize(source);
