import type { Issuer } from './habits';

export const enpara: Issuer = {
  id: 'enpara',
  creditSigns: { cardStatement: ['minus', 'dash'] },
  partsDatedBy: 'purchase',
};
