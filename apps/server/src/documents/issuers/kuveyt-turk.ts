import type { Issuer } from './habits';

export const kuveytTurk: Issuer = {
  id: 'kuveyt-turk',
  creditSigns: { cardStatement: ['minus'] },
};
