import type { Issuer } from './habits';

export const ziraat: Issuer = {
  id: 'ziraat-bankasi',
  names: ['ziraatbank'],
  creditSigns: { cardStatement: ['plus'] },
  // 02.Tak
  partMarks: [/(?<![\d.,])(?<part>\d\d?)\. ?tak\b/],
  purchaseDay: /^\d\d\/\d\d(?= )/,
  partsDatedBy: 'billing',
};
