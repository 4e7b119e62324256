import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const albaraka: Issuer = {
  id: 'albaraka-turk',
  names: ['albaraka', 'albaraka türk katılım bankası'],
  creditSigns: { cardStatement: ['plus'] },
  partMarks: [
    // 1.800,00 TL'nin 3/6'sı
    pattern()`${MONEY} ?tl ?'?nin ?(?<part>\d\d?)\/(?<parts>\d\d?)(?:'[a-z]{1,2})?`,
    // 3/900,00
    pattern()`(?<![\d.,/])(?<left>\d\d?)\/${MONEY}`,
  ],
};
