import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const yapiKredi: Issuer = {
  id: 'yapikredi',
  names: ['yapı ve kredi'],
  creditSigns: { cardStatement: ['plus'] },
  // 2.000,00 / 4
  partMarks: [pattern()`${MONEY}(?: tl)? ?\/ ?(?<left>\d\d?)(?![\d.,-])`],
};
