import type { Issuer } from './habits';

export const midas: Issuer = {
  id: 'Midas',
  names: ['midas menkul', 'getmidas'],
  decimalMark: ',',
};
