import type { Issuer } from './habits';

export const enpara: Issuer = {
  id: 'enpara',
  creditSigns: { cardStatement: ['minus', 'dash'] },
  partsDatedBy: 'purchase',
  planColumns: [['no', 'balance', 'amount', 'principal', 'interest', 'kkdf', 'bsmv']],
};
