import type { Issuer } from './habits';

export const burgan: Issuer = {
  id: 'Burgan Bank',
  names: ['burgan'],
  decimalMark: '.',
  creditSigns: { cardStatement: ['plus'] },
};
