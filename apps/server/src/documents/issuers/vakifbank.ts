import { pattern } from '../layout/phrases';
import { MONEY, type Issuer } from './habits';

export const vakifbank: Issuer = {
  id: 'vakifbank',
  names: ['vakıflar bankası', 'vakıfkart'],
  creditSigns: { cardStatement: ['plus'] },
  partMarks: [
    // 4x500.00
    pattern()`(?<![\d.,])(?<left>\d\d?) ?x ?${MONEY}`,
    // 2.BSMV, one of the charges on a part of a cash advance
    /(?<![\d.,])(?<part>\d\d?)\. ?(?=vade fark|bsmv|kkdf)/,
  ],
};
