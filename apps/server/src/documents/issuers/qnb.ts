import type { Issuer } from './habits';

export const qnb: Issuer = {
  id: 'qnb-finansbank',
  names: ['finansbank'],
  creditSigns: { cardStatement: ['minus'], midPeriod: ['minus'] },
  planColumns: [
    [
      'no',
      'otherNumber',
      'otherNumber',
      'amount',
      'otherNumber',
      'interest',
      'kkdf',
      'bsmv',
      'otherNumber',
      'principal',
      'balance',
    ],
  ],
};
