import type { Issuer } from './habits';

export const fibabanka: Issuer = {
  id: 'fibabanka',
  planColumns: [['no', 'amount', 'balance', 'principal', 'interest', 'kkdf', 'bsmv']],
};
