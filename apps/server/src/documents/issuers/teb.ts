import type { Issuer } from './habits';

export const teb: Issuer = {
  id: 'cepteteb',
  names: ['türk ekonomi bankası', 'cepteteb'],
  creditSigns: { cardStatement: ['minus'] },
};
