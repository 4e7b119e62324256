export type Metal = 'gold' | 'silver';

/** Names by the slug used in instrument ids and in a holding's `bank`. */
export const BANK_NAMES: ReadonlyMap<string, string> = new Map([
  ['akbank', 'Akbank'],
  ['albaraka-turk', 'Albaraka Türk'],
  ['alternatif-bank', 'Alternatif Bank'],
  ['anadolubank', 'Anadolubank'],
  ['cepteteb', 'TEB'],
  ['denizbank', 'DenizBank'],
  ['destekbank', 'Destek Bank'],
  ['dunya-katilim', 'Dünya Katılım'],
  ['emlak-katilim', 'Emlak Katılım'],
  ['enpara', 'Enpara'],
  ['fibabanka', 'Fibabanka'],
  ['garanti-bbva', 'Garanti BBVA'],
  ['getirfinans', 'GetirFinans'],
  ['hadi', 'Hadi'],
  ['halkbank', 'Halkbank'],
  ['hayat-finans', 'Hayat Finans'],
  ['hsbc', 'HSBC'],
  ['ing-bank', 'ING'],
  ['isbankasi', 'İş Bankası'],
  ['kuveyt-turk', 'Kuveyt Türk'],
  ['misyon-bank', 'Misyon Bank'],
  ['odeabank', 'Odeabank'],
  ['qnb-finansbank', 'QNB'],
  ['sekerbank', 'Şekerbank'],
  ['turkiye-finans', 'Türkiye Finans'],
  ['vakif-katilim', 'Vakıf Katılım'],
  ['vakifbank', 'VakıfBank'],
  ['yapikredi', 'Yapı Kredi'],
  ['ziraat-bankasi', 'Ziraat Bankası'],
  ['ziraat-katilim', 'Ziraat Katılım'],
]);

export const bankInstrumentId = (bank: string, metal: Metal) => `bank:${bank}:${metal}`;
