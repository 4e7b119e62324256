import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const akbank: Issuer = {
  id: 'akbank',
  creditSigns: { cardStatement: ['minus'] },
  // 500.00x3
  partMarks: [pattern()`${MONEY} ?x ?(?<left>\d\d?)(?![\d.,]| ?[=-])`],
};
