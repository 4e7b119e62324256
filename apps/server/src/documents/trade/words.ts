// What banks and brokers call things on a list of trades or a receipt.
import type { TradeRow } from '@kesedar/core/document';
import { uniq } from 'es-toolkit';
import type { TableKind } from '../layout/headers';
import { phrases, vocabulary } from '../layout/phrases';

/** The same words head the columns of a list and label the values of a receipt. */
export const tradeTerms = vocabulary({
  date: ['(işlem |gerçekleşme )?tarih(i)?(/saat(i)?)?', 'işlem zamanı', 'date'],
  otherDate: ['valör( tarihi)?', '(düzenle(n)?me|emir|talimat|takas|dekont|belge) tarihi'],
  symbol: [
    '(fon|hisse|menkul( kıymet)?|kıymet|varlık|enstrüman) kod(u)?',
    'sembol',
    'kod(u)?',
    'symbol',
  ],
  description: [
    '(fon|hisse|menkul( kıymet)?|kıymet|varlık|enstrüman|ürün|maden)( adı| ünvanı| cinsi| türü)?',
    '(işlem )?açıklama(sı)?',
  ],
  side: [
    '(işlem|emir|hareket) (tipi|türü|yönü)',
    'alış/satış',
    'alım/satım',
    'al/sat',
    'işlem',
    'yön(ü)?',
    'side',
  ],
  status: ['(işlem |emir )?durum(u)?'],
  currency: ['para birimi', 'döviz( cinsi| kodu)?'],
  quantity: [
    '(gerçekleşen |işlem |pay |altın |gümüş |döviz )?(adet|adedi|miktar(ı)?)',
    'pay( sayısı)?',
    'lot',
    'nominal',
    'gram(aj)?',
    'quantity',
  ],
  unitPrice: [
    '(ortalama |ort |gerçekleşen |gerçekleşme |uygulanan )?(işlem |birim( pay)? |pay |fon |gram |alış |satış |altın |gümüş |döviz )?(fiyat(ı)?|kur(u)?)',
    'birim pay değeri',
    'price',
  ],
  amount: [
    '(işlem |gerçekleşen |brüt |tl |alış |satış )?tutar(ı)?',
    '(tl|try) karşılığı',
    'amount',
  ],
  total: [
    '(genel )?toplam( işlem)?( tutar(ı)?)?',
    '(net|ödenen|tahsil edilen|hesaba geçen|hesaptan çekilen) tutar',
  ],
  fee: [
    '(işlem )?(ücret(i)?|komisyon(u)?|masraf(ı)?)( tutarI)?',
    '(bsmv|kmv|stopaj|vergi|kambiyo( muameleleri| gider)? vergisi)( tutarI)?',
    'fee',
  ],
  otherNumber: [
    'emir (adedi|tutarı|fiyatı|miktarı)',
    '(kalan )?bakiye',
    'kalan (adet|pay)',
    'kar/zarar',
    'maliyet',
  ],
  debited: ['(borçlu|borçlandırılan|borçlanan|çekilen|gönderen|kaynak|çıkış) hesa(p|bı)'],
  credited: ['(alacaklı|alacaklandırılan|yatırılan|alıcı|hedef|giriş) hesa(p|bı)'],
  other: ['(işlem|emir|fiş|sıra|referans) (no|numarası)', '(işlem )?saat(i)?'],
});
export type TradeKey = ReturnType<typeof tradeTerms>[number]['key'];

export const TRADE_TABLE: TableKind<TradeKey> = {
  termsIn: tradeTerms,
  isHeader: (has) =>
    (has('date') || has('otherDate')) && (has('amount') || has('total') || has('quantity')),
};

export const NOT_CARRIED_OUT = phrases([
  'iptal( edildi)?',
  'reddedildi',
  'gerçekleşmedi',
  'bekliyor',
  'beklemede',
  'süresi doldu',
]);
export const PARTLY_CARRIED_OUT = phrases(['(kısmen|kısmi) gerçekleş(ti|me)']);
export const CARRIED_OUT = phrases(['gerçekleşti', 'tamamlandı']);
export const EXCHANGE = phrases(['döviz (alış|alım|satış|satım)(ı)?']);
export const DIVIDEND = phrases(['temettü']);
export const TAX = phrases(['stopaj', 'vergisi']);
export const ORDER = phrases(['(alış|alım|satış|satım) talimatı']);
export const ORDER_RESULT = phrases(['talimat sonucu']);

const BUY = /\b(?:al[il ]?s[il]?|al[il]?m[il]?|al[il]?|alma|alinan|alinmistir|buy)\b/;
const SELL =
  /\b(?:sat[il ]?s[il]?|sat[il]?m[il]?|sat[il]?|satilan|satilmistir|bozdurma|bozum|sell)\b/;

type Side = TradeRow['side'];

/** A bank that sells "to the customer" words the trade from its own side. */
export function sideFromBankWording(folded: string): Side | undefined {
  if (/m[us ]{0,2}teriye\b.{0,40}\bsat|banka(?:mizca|mizin|nin)\b.{0,30}\bsat/.test(folded))
    return 'buy';
  return /m[us ]{0,2}teriden\b.{0,40}\bali?[sm]|banka(?:mizca|mizin|nin)\b.{0,30}\bali[sm]/.test(
    folded
  )
    ? 'sell'
    : undefined;
}

/** The side named first, since a fund's own name or a later note may hold the other word. */
export function sideIn(folded: string): Side | undefined {
  const [buy, sell] = [folded.search(BUY), folded.search(SELL)];
  if (buy < 0 && sell < 0) return undefined;
  return sideFromBankWording(folded) ?? (sell < 0 || (buy >= 0 && buy < sell) ? 'buy' : 'sell');
}

/** Codes count before names. GMSTR and ALTIN.S1 are securities, and "Altın/Gümüş" is a heading. */
export function metalsIn(folded: string) {
  const named =
    folded.match(/\b(?:xau|xag|gms(?!tr\b)|alt(?= ?\(gr))/g) ??
    folded.replace(/altin ?(?:[/-]|ve) ?gumus/g, '').match(/\b(?:alt[il ]?n|gumus)\b(?!\.s1)/g);
  return uniq(named?.map((name) => (/^(?:xag|g)/.test(name) ? 'XAG' : 'XAU')) ?? []);
}

export const metalIn = (folded: string) => metalsIn(folded)[0];

/** Metal that is not counted in pure grams. */
export const NOT_IN_GRAMS = phrases([
  '(çeyrek|yarım|tam|ata|cumhuriyet|reşat|ziynet) altın(ı)?',
  'bilezik',
  'ons',
  '(?<=(14|18|22).?)ayar',
]);

export const isMetal = (symbol: string) => symbol === 'XAU' || symbol === 'XAG';

const NOT_A_CODE =
  /^(?:FON|FONU|PAY|ADET|ADEDI|FIYAT|TRY|USD|EUR|HISSE|LOT|EMRI|LIMIT|TEFAS|BIST|SONUCU|PIYASA|ALTIN|GUMUS|GRAM|KUR|KURU|ALT|GMS)$/;

/** The first word that looks like a fund or stock code. */
export const codeIn = (text: string) =>
  text
    .split(/[ ()/:,-]+|\.[EF]\b/)
    .find(
      (word) =>
        /^[A-Z][A-Z\d]{2,5}$/.test(word) && !NOT_A_CODE.test(word) && !sideIn(word.toLowerCase())
    );
