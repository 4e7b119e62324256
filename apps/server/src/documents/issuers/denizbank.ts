import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const denizbank: Issuer = {
  id: 'denizbank',
  creditSigns: { cardStatement: ['plus'] },
  // 2,000.00/6-2
  partMarks: [pattern()`${MONEY} ?\/ ?(?<parts>\d\d?)-(?<part>\d\d?)(?![\d,]|\.\d|\. ?t)`],
};
