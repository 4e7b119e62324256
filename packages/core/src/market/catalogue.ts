// What can be picked before the server has ever answered. Stocks and funds come from the server.
import type { Instrument } from '../api';

export interface BuiltInInstrument extends Instrument {
  englishName: string;
}

type Entry = readonly [id: string, symbol: string, name: string, englishName: string];

const group = (kind: Instrument['kind'], currency: string, entries: readonly Entry[]) =>
  entries.map(([id, symbol, name, englishName]) => ({
    id,
    kind,
    symbol,
    name,
    englishName,
    currency,
  }));

export const BUILT_IN_INSTRUMENTS: readonly BuiltInInstrument[] = [
  ...group('currency', 'TRY', [
    ['usd', 'USD', 'ABD doları', 'US dollar'],
    ['eur', 'EUR', 'Euro', 'Euro'],
    ['gbp', 'GBP', 'İngiliz sterlini', 'British pound'],
    ['chf', 'CHF', 'İsviçre frangı', 'Swiss franc'],
    ['jpy', 'JPY', 'Japon yeni', 'Japanese yen'],
    ['cad', 'CAD', 'Kanada doları', 'Canadian dollar'],
    ['aud', 'AUD', 'Avustralya doları', 'Australian dollar'],
    ['sar', 'SAR', 'Suudi riyali', 'Saudi riyal'],
    ['aed', 'AED', 'BAE dirhemi', 'UAE dirham'],
    ['qar', 'QAR', 'Katar riyali', 'Qatari riyal'],
    ['kwd', 'KWD', 'Kuveyt dinarı', 'Kuwaiti dinar'],
    ['sek', 'SEK', 'İsveç kronu', 'Swedish krona'],
    ['nok', 'NOK', 'Norveç kronu', 'Norwegian krone'],
    ['dkk', 'DKK', 'Danimarka kronu', 'Danish krone'],
    ['cny', 'CNY', 'Çin yuanı', 'Chinese yuan'],
    ['rub', 'RUB', 'Rus rublesi', 'Russian rouble'],
    ['azn', 'AZN', 'Azerbaycan manatı', 'Azerbaijani manat'],
  ]),
  ...group('metal', 'TRY', [
    ['gram-gold', 'XAU', 'Gram altın', 'Gram gold'],
    ['gram-silver', 'XAG', 'Gram gümüş', 'Gram silver'],
  ]),
  ...group('metal', 'USD', [
    ['ounce-gold', 'XAUUSD', 'Ons altın', 'Gold ounce'],
    ['ounce-silver', 'XAGUSD', 'Ons gümüş', 'Silver ounce'],
  ]),
  ...group('bazaar', 'TRY', [
    ['quarter-gold', 'ÇEYREK', 'Çeyrek altın', 'Quarter coin'],
    ['half-gold', 'YARIM', 'Yarım altın', 'Half coin'],
    ['full-gold', 'TAM', 'Tam altın', 'Full coin'],
    ['quarter-gold-old', 'ESKİ ÇEYREK', 'Eski çeyrek', 'Old quarter coin'],
    ['half-gold-old', 'ESKİ YARIM', 'Eski yarım', 'Old half coin'],
    ['full-gold-old', 'ESKİ TAM', 'Eski tam', 'Old full coin'],
    ['ata-gold', 'CUMHURİYET', 'Ata altını', 'Ata coin'],
    ['resat-gold', 'REŞAT', 'Reşat altını', 'Reşat coin'],
    ['gremse-gold', 'GREMSE', 'Gremse altın', 'Gremse coin'],
    ['bracelet-22k', '22 AYAR', '22 ayar bilezik', '22 carat bracelet'],
    ['gold-18k', '18 AYAR', '18 ayar altın', '18 carat gold'],
    ['gold-14k', '14 AYAR', '14 ayar altın', '14 carat gold'],
  ]),
];
