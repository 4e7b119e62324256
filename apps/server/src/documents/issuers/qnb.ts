import type { Issuer } from './habits';

export const qnb: Issuer = {
  id: 'qnb-finansbank',
  names: ['finansbank'],
  creditSigns: { cardStatement: ['minus'], midPeriod: ['minus'] },
};
