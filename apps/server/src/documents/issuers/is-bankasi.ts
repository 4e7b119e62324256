import type { Issuer } from './habits';

export const isBankasi: Issuer = {
  id: 'isbankasi',
  names: ['türkiye iş bankası', 'is bankası', 'isbank'],
  onlyByNames: true,
  // A row marks a credit with a minus, and a balance with a plus.
  creditSigns: { cardStatement: ['minus', 'dash', 'plus'] },
  partsDatedBy: 'billing',
  notices: [/^mesajiniz ?var/],
};
