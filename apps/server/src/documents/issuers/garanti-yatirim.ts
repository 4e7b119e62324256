import type { Issuer } from './habits';

export const garantiYatirim: Issuer = {
  id: 'Garanti BBVA Yatırım',
  names: ['garanti (bbva )?yatırım (menkul|com)'],
  onlyByNames: true,
  tradeWordings: [
    // The ledger: 03/11/2026 Ref = 123 HA 50.00x10.00 KOD
    /(?<date>\S+) ref ?= ?\d+ (?:(?<buy>ha)|(?<sell>hs)) (?<unitPrice>[\d.,]*) ?x ?(?<quantity>[\d.,]*) (?<symbol>\S+) (?<amount>\S+)/,
    // The result form: 10.11.2026 KOD SATIŞ 25,000 17,860 446,500 0,940
    /^\S+ (?<symbol>\S+) (?:(?<buy>alis)|(?<sell>satis)) (?<quantity>[\d.]+,\d{3}) (?<unitPrice>[\d.]+,\d{3}) (?<amount>[\d.]+,\d{3}) (?<fee>[\d.]+,\d{3})$/,
  ],
  feeWordings: [/\bmatrah\b.*\b(?:komisyon|bsmv)\b/],
};
