import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const garanti: Issuer = {
  id: 'garanti-bbva',
  names: ['garanti bankası', 'garanti com'],
  creditSigns: { cardStatement: ['plus'] },
  // 500,00x6=3.000,00
  partMarks: [pattern()`${MONEY} ?x ?(?<parts>\d\d?) ?[=-] ?${MONEY}?`],
};
