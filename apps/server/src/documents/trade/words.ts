// What banks and brokers call things on a list of trades or a receipt.
import type { TradeRow } from '@kesedar/core/document';
import type { TableKind } from '../layout/headers';
import { vocabulary } from '../layout/phrases';

/** The same words head the columns of a list and label the values of a receipt. */
export const tradeTerms = vocabulary({
  date: [
    '(işlem |gerçekleşme |alış |alım |ödeme )?tarih(i)?(/saat(i)?)?',
    'işlem zamanı',
    '(trade |transaction |purchase )?date',
  ],
  otherDate: [
    'valör( tarihi)?',
    '(düzenle(n)?me|emir|talimat|takas|dekont|belge|fatura|rapor|satış) tarihi',
    'settle(ment)? date',
  ],
  symbol: [
    '(fon|hisse|pay|borsa|menkul( kıymet)?|kıymet|varlık|enstrüman) kod(u)?',
    'sembol',
    'kod(u)?',
    'symbol',
    'ticker',
    'code',
  ],
  name: [
    '(fon|hisse( senedi)?|menkul( kıymet)?|kıymet|varlık|enstrüman|şirket|ürün|maden)( adı| ünvanı| cinsi)?',
    '(sermaye piyasası|yatırım) aracı',
    'mal/hizmet',
    'cins(i)?',
    '(stock|fund|security|instrument|asset)( name)?',
  ],
  description: ['(işlem )?(açıklama(sı)?|detay(ı)?)', 'description'],
  assetType: ['(fon|kıymet|varlık|enstrüman|ürün|maden) (türü|tipi)', 'asset (type|class)'],
  bank: ['(aracı )?kurum', 'banka', 'platform', 'hesap( adı)?', 'broker', 'account'],
  side: [
    '(işlem|emir|hareket) (tipi|türü|yönü)',
    'alış/satış',
    'alım/satım',
    'al/sat',
    'işlem',
    'yön(ü)?',
    'tÜr(ü)?',
    'tIp',
    'side',
    'action',
    '(transaction )?type',
    'buy/sell',
  ],
  status: ['(işlem |emir )?durum(u)?', 'status'],
  currency: ['para birimi', 'döviz( cinsi| kodu)?', 'currency'],
  quantity: [
    '(gerçekleşen |işlem |pay |hisse |altın |gümüş |döviz |alış |satış )?(adet|adedi|miktar(ı)?)',
    'pay( sayısı)?',
    'lot( sayısı)?',
    'adt',
    'nominal',
    'gram(aj)?',
    'ağırlık',
    'quantity',
    'qty',
    'shares',
    'units',
  ],
  unitPrice: [
    '(ortalama |ort |gerçekleşen |gerçekleşme |uygulanan )?(işlem |birim( pay)? |pay |fon |gram |alış |satış |altın |gümüş )?(fiyat(ı)?(/faiz)?|kur(u)?)',
    'döviz kuru',
    'birim pay değeri',
    '(unit |purchase )?price',
  ],
  amount: [
    '(işlem |gerçekleşen |brüt |(brüt )?temettü |tl |alış |satış )?tutar(ı)?',
    '(tl|try) karşılığı',
    '(işlem )?hac(im|mi)',
    'mal/hizmet tutarI',
    '(gross )?amount',
    'proceeds',
  ],
  total: [
    '(genel )?toplam( işlem)?( tutar(ı)?)?',
    '(net( temettü)?|ödenen|ödenecek|tahsil edilen|hesaba geçen|hesaptan çekilen) tutar(ı)?',
    'total( amount)?',
    'net amount',
  ],
  fee: [
    '(işlem |toplam )?(ücret(i)?|komisyon(u)?|kurtaj|masraf(ı)?)( tutarI)?',
    '(bsmv|kmv|kdv|stopaj|vergi|işçilik|kambiyo( muameleleri| gider)? vergisi)( tutarI)?',
    'fee(s)?',
    'comm(ission)?(s)?(/fee)?',
    'tax',
  ],
  feeRate: ['(komisyon|kurtaj|masraf|ücret|bsmv|stopaj|vergi) oranI', '(commission|fee|tax) rate'],
  unitCost: [
    '(ortalama |ort |birim |alış )?maliyet(i)?( fiyatı)?',
    '(average |avg |unit )?cost( price)?',
    '(average|avg) price',
  ],
  totalCost: ['toplam maliyet', 'maliyet tutarI', 'total cost', 'cost basis'],
  marketPrice: ['(son|güncel|anlık|kapanış|piyasa) fiyat(ı)?', '(last|current|market) price'],
  marketValue: ['(toplam |güncel |piyasa )?değer(i)?', '(market |current )?value'],
  otherNumber: [
    'emir (adedi|tutarı|fiyatı|miktarı)',
    '(kalan )?bakiye',
    'kalan( adet| pay)?',
    'kar/zarar',
    '(usd|eur|dolar|euro) kuru',
  ],
  debited: ['(borçlu|borçlandırılan|borçlanan|çekilen|gönderen|kaynak|çıkış) hesa(p|bı)'],
  credited: ['(alacaklı|alacaklandırılan|yatırılan|alıcı|hedef|giriş) hesa(p|bı)'],
  ledger: ['borç', 'alacak'],
  note: ['not(lar|e|es)?', 'yorum', 'comment(s)?'],
  other: ['(işlem|emir|fiş|sıra|referans|hesap) (no|numarası)', '(işlem )?saat(i)?'],
});
export type TradeKey = ReturnType<typeof tradeTerms>[number]['key'] | 'otherSide';

export const TRADE_TABLE: TableKind<TradeKey> = {
  termsIn: tradeTerms,
  isHeader: (has) =>
    has('date') || has('otherDate')
      ? has('amount') || has('total') || has('ledger') || has('quantity')
      : has('quantity') && (has('symbol') || has('name')),
};

/** What a row can say of itself, other than its side. */
export const rowTerms = vocabulary({
  cancelled: [
    'iptal( edildi)?',
    'reddedildi',
    'gerçekleşmedi',
    'süresi doldu',
    'cancel(l)?ed',
    'rejected',
  ],
  pending: ['bekliyor', 'beklemede', 'pending'],
  partly: ['(kısmen|kısmi) gerçekleş(ti|me)', 'kalan(ı)? iptal'],
  carriedOut: ['gerçekleşti', 'tamamlandı'],
  order: ['(alış|alım|satış|satım) talimatı', 'halka arz tale(p|bi)'],
  result: ['talimat sonucu'],
  cash: [
    'döviz (alış|alım|satış|satım)(ı)?',
    'para (yatırma|çekme|girişi|çıkışı|transferi)',
    'nema(landırma)?',
    'deposit',
    'withdrawal',
  ],
  tax: ['stopaj(ı)?', 'vergisi'],
  dividend: ['temettü', 'dividend'],
  bonus: ['bedelsIz', 'bonus issue'],
  split: ['bölünme', 'split'],
  rights: ['bedellI', 'rüçhan( hakkı)? kullanımı', 'rights'],
  offering: ['halka arz', 'Ipo'],
  transfer: ['virman', 'transfer(i)?'],
  /** Booked under a share's code with a side, and no trade of that share. */
  lookalike: [
    'rüçhan( hakkı| kuponu)? (alış|alım|satış|satım)(ı)?',
    'vIop',
    'varant',
    'opsiyon',
    'ödünç',
    'Iade(si)?',
  ],
});

/** Headings of a broker's statement. What stands under one may have no header of its own. */
export const sectionTerms = vocabulary({
  trades: ['(yatırım|alım satım) işlemleri'],
  cash: ['hesap işlemleri', 'nakit (işlemleri|hareketleri)'],
  dividend: ['temettü (işlemleri|ödemeleri)'],
  transfer: ['(hisse|kıymet) (transferleri|virmanları)'],
});

const BUY =
  /\b(?:al[il ]?s[il]?|al[il]?m[il]?|al[il]?|alma|aldim|alindi|alinan|alinmistir|buy|bought|purchase)\b/;
const SELL =
  /\b(?:sat[il ]?s[il]?|sat[il]?m[il]?|sat[il]?|sattim|satildi|satilan|satilmistir|bozdurma|bozum|sell|sold|sale)\b/;

type Side = TradeRow['side'];

const JEWELLERS_SLIP = /\b(?:kuyum|sarraf).{0,80}\b(alis|satis) (?:fis|fatura|belge)/s;

/** A bank that sells "to the customer" words the trade from its own side, as a jeweller's slip does. */
export function sideFromBankWording(folded: string): Side | undefined {
  const slip = JEWELLERS_SLIP.exec(folded);
  if (slip) return slip[1] === 'satis' ? 'buy' : 'sell';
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
