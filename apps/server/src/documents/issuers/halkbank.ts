import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const halkbank: Issuer = {
  id: 'halkbank',
  names: ['halk bankası'],
  decimalMark: '.',
  creditSigns: { cardStatement: ['plus'] },
  // 2,000.00/6-, with the part on the next line
  partMarks: [pattern()`${MONEY} ?\/ ?(?<parts>\d\d?)-`],
};
