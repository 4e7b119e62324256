import type { Issuer } from './habits';

export const dunyaKatilim: Issuer = {
  id: 'dunya-katilim',
  creditSigns: { cardStatement: ['plus'] },
  carriesOverAfterPayments: true,
};
