// What banks and brokers call things on a list of trades or a receipt.
import type { TradeRow } from '@kesedar/core/document';
import type { TableKind } from '../layout/headers';
import { vocabulary } from '../layout/phrases';
import { remembered } from '../layout/remembered';

const ASSET =
  '(fon|(hisse|pay) senedi|hisse|senet|kağıt|menkul( kıymet)?|kıymet|varlık|enstrüman|şirket|ürün|maden)';
const SIDE = '(alış|alım|alınan|aldığım|satış|satılan|sattığım|giriş|giren|çıkış|çıkan)';
const TODAYS =
  '(son|güncel|anlık|bugünkü|mevcut|cari|şu an(ki)?|şimdi(ki)?|kapanış|piyasa|last|current|market|close|closing)';

/** The same words head the columns of a list and label the values of a receipt. */
export const tradeTerms = vocabulary({
  date: [
    '(işlem |gerçekleşme |alış |alım |ödeme )?tarih(i)?(( ve)?/saat(i)?)?',
    '(işlem|işl|gerçekleşme|gerç) (zamanı|günü|tar(ihi)?|trh)',
    '(alış|alım) (tar|trh)',
    '(trade |transaction |purchase )?date(/time)?',
    'timestamp',
  ],
  otherDate: [
    'valör( tarihi)?',
    '(düzenle(n)?me|emir|talimat|takas|dekont|belge|fatura|rapor|satış) (tarihi|tar|trh)',
    'settle(ment)? date',
    '^(zaman|gÜn|ne zaman|tIme|day)$',
  ],
  symbol: [
    '(fon|hisse|pay|borsa|menkul( kıymet)?|kıymet|varlık|enstrüman) kod(u)?',
    'sembol(ü)?',
    'kod(u)?',
    'symbol',
    'ticker',
    'code',
  ],
  name: [
    `${ASSET}( adı| ünvanı| cinsi| ismi| tanımı)?`,
    '(sermaye piyasası|yatırım) aracı',
    'mal(ın)?(/hizmet| cinsi)',
    '(altın|takı) (türü|tipi|cinsi|çeşidi)',
    'cins(i)?',
    '^(altIn|yatIrIm|IsIm|ad(ı)?|name|hisseler|fonlar)$',
    '(stock|fund|security|instrument|asset|company|product)( name)?',
  ],
  description: ['(işlem )?(açıklama(sı)?|detay(ı)?)', 'description'],
  assetType: [
    `(${ASSET}|yatırım) (türü|tipi|sınıfı|grubu)`,
    'kategori',
    'sektör',
    '^(piyasa|pazar|borsa|market|exchange)$',
    '(asset|instrument|security) (type|class|category)',
  ],
  carat: ['ayar(ı)?'],
  bank: [
    '(aracı )?kurum(u)?',
    'banka',
    'platform',
    'hesap( adı)?',
    'nerede(n)?',
    '(alındığı|alınan|aldığım) yer',
    '^(aracI|Üye)$',
    'broker',
    'account',
  ],
  side: [
    '(işlem|emir|hareket) (tipi|türü|yönü|cinsi)',
    'alış/satış',
    'alım/satım',
    'al/sat',
    'işlem',
    'hareket',
    'yön(ü)?',
    'tÜr(ü)?',
    'tIp',
    'side',
    'action',
    '(transaction )?type',
    'buy/sell',
  ],
  status: ['(işlem |emir )?durum(u)?', 'status'],
  currency: ['para (birimi|cinsi)', 'döviz( cinsi| kodu| türü)?', 'pb', 'dvz', 'currency', 'ccy'],
  quantity: [
    `(gerç(ekleşen)? |işlem |toplam |pay |hisse |altın |gümüş |döviz |${SIDE} )?(adet|adedi|miktar(ı)?|lot)`,
    '(pay|lot|hisse) (sayısı|adedi|miktarı)',
    'pay',
    'adt',
    '^(mIk|mkt|gerçekleşen|filled|t[+]?2)$',
    'tane',
    'nominal( değer| tutar)?',
    '(toplam |net )?(gram(aj)?(ı)?|ağırlık)',
    '^gr$',
    'quantity',
    'qty',
    '((no|number) of )?shares',
    '(units|lots)',
  ],
  unitPrice: [
    `(ortalama |ort |gerç(ekleşen)? |gerçekleşme |uygulanan )?(işlem |birim( pay)? |pay |hisse |lot |fon |gram |altın |gümüş |${SIDE} )?((fiyat|fIat)(ı)?(/faiz)?|fyt|kur(u)?)`,
    'döviz kuru',
    '(birim )?pay değeri',
    '(hisse|pay|lot|adet|gram) başI(na)?( net| brüt)?( temettü)?( tutar(ı)?)?',
    '^(alIş|satIş)$',
    '^kaçtan( aldım| sattım)?$',
    '(unit |purchase |buy |sell |trade |^t )?price(/share| per share)?',
  ],
  amount: [
    `(işlem |gerç(ekleşen)? |brüt |(brüt )?temettü |tl |${SIDE} )?(tutar(ı)?|bedel(i)?)`,
    '(tl|try) karşılığı',
    '(işlem )?hac(im|mi)',
    'mal/hizmet tutarI',
    'brÜt( temettü)?',
    '^temettü( geliri)?',
    '(gross )?amount',
    'proceeds',
    'trade money',
  ],
  total: [
    '(genel )?toplam( işlem)?( tutar(ı)?| fiyat(ı)?| bedel| ödeme)?',
    '(net( temettü)?|ödenen|ödediğim|ödenecek|yatırılan|yatırdığım|harcanan|tahsil edilen|(hesaba|ele) geçen|hesaptan çekilen)( tutar(ı)?| para)?',
    '(komisyon|masraf(lar)?) dahil (toplam|tutar)',
    'total( amount)?',
    'net (amount|proceeds|cash(?!.?bal))',
  ],
  fee: [
    '(işlem |toplam )?(ücret(i|ler)?|kom(isyon(u)?)?|kurtaj|masraf(ı|lar)?|kesinti(si|ler)?|borsa payı)( tutarI)?',
    '(bsmv|kmv|kdv|stopaj|vergi|işçilik|kambiyo( muamele(leri)?| işlem(leri)?| gider)? vergisi)( tutarI)?',
    'fee(s)?',
    'charge(s)?',
    'transaction costs',
    'stamp duty',
    'comm(ission)?(s)?(/fee)?',
    '(withholding )?tax(es)?',
  ],
  feeRate: [
    '(komisyon|kurtaj|masraf|ücret|bsmv|kdv|stopaj|vergi) oranI',
    '(commission|fee|tax) rate',
  ],
  unitCost: [
    '(ortalama |ort |birim |alış |(hisse|pay|lot) başI(na)? )?(maliyet(i)?|mlyt)( fiyatı)?',
    '^(ortalama|ort)( alış| mal)?\\.?$',
    '(alış|alım|maliyet) ortalama(sı|m)?',
    '(average |avg |unit )?cost( price| per share)?',
    '(average|avg) (price|cost basis)',
  ],
  totalCost: [
    'toplam (alış )?maliyet(i)?',
    'maliyet (tutarI|toplamI|değeri|bedeli)',
    'anapara',
    'total cost',
    'cost basis',
  ],
  marketPrice: [`${TODAYS} (birim |satış |alış )?(fiyat(ı)?|kur|price)`, `^${TODAYS}(?=.?[(]|$)`],
  marketValue: [`(toplam |${TODAYS} )?(değer(i)?|value)`, `${TODAYS} (tutar(ı)?|toplam)`],
  gain: [
    'kar/zarar',
    'k/z',
    '^(net )?kar(?! pay)',
    'kazanç',
    'getiri',
    'gain',
    'profit',
    'p/l',
    'pnl',
  ],
  balance: [
    '(kalan )?bakiye(si)?',
    'kalan( adet| pay| lot)?',
    '(eldeki|elde kalan) (adet|pay|lot|miktar)',
    'stok',
    'balance',
    'position',
  ],
  otherNumber: [
    'emir (adedi|tutarı|fiyatı|miktarı)',
    '(kümülatif|tedavüldeki|bloke|hedef|stop|önceki)',
    '(usd|eur|dolar|euro) kuru',
    '(exchange|fx) rate',
  ],
  debited: ['(borçlu|borçlandırılan|borçlanan|çekilen|gönderen|kaynak|çıkış) hesa(p|bı)'],
  credited: ['(alacaklı|alacaklandırılan|yatırılan|alıcı|hedef|giriş) hesa(p|bı)'],
  ledger: ['borç', 'alacak'],
  note: ['not(lar|e|es)?', 'yorum', 'comment(s)?'],
  other: [
    '(işlem|emir|fiş|sıra|referans|hesap) (no|numarası)',
    '(üye|şube|müşteri|hesap) kodu',
    '(işlem )?saat(i)?',
    'IsIn( kodu| code)?',
    'Id',
  ],
});
export type TradeKey = ReturnType<typeof tradeTerms>[number]['key'] | 'otherSide';

export const TRADE_TABLE: TableKind<TradeKey> = {
  termsIn: tradeTerms,
  overriding: ['gain', 'otherNumber', 'balance', 'marketPrice', 'marketValue'],
  isHeader: (has) =>
    has('date') || has('otherDate')
      ? has('amount') || has('total') || has('ledger') || has('quantity')
      : (has('quantity') || has('balance')) && (has('symbol') || has('name') || has('unitPrice')),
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
    'expired',
  ],
  pending: ['bekliyor', 'beklemede', 'iletildi', 'bekleyen', 'pending'],
  partly: ['(kısmen|kısmi) gerçekleş(ti|me)', 'kalan(ı)? iptal'],
  carriedOut: ['gerçekleşti', 'tamamlandı', 'filled', 'executed'],
  order: ['(alış|alım|satış|satım) talimatı', 'halka arz tale(p|bi)'],
  result: ['talimat sonucu'],
  cash: [
    'döviz (alış|alım|satış|satım)(ı)?',
    'para (yatırma|çekme|girişi|çıkışı|transferi)',
    '(cari|nakit) virman(ı)?',
    'nema(landırma)?',
    'saklama (ücreti|komisyonu)',
    'deposit',
    'withdrawal',
  ],
  tax: ['stopaj(ı)?', 'vergisi', 'withholding', '(nra|dividend) tax'],
  commission: ['komisyon(u)?', 'kurtaj(ı)?', 'bsmv', 'commission'],
  dividend: ['temettü(sü)?', '(nakit )?kar payI( ödemesi| dağıtımı)?', 'dividend(s)?', '(c)?dIv'],
  bonus: ['bedelsIz', 'bonus( issue| shares)?', '(hisse|pay) temettü(sü)', 'stock dividend'],
  split: ['bölünme', 'split'],
  rights: ['bedellI', 'rüçhan( hakkı)? kullanımı', 'rights'],
  offering: ['halka arz', 'Ipo'],
  transfer: ['virman(ı)?', 'transfer(i)?', 'kıymet (girişi|çıkışı)'],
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
  dividend: [
    'temettü (işlemleri|ödemeleri|gelirleri(m)?|takibi|listesi)',
    '^temettü(ler(im)?)?$',
    '^dividends$',
  ],
  transfer: ['(hisse|kıymet) (transferleri|virmanları)'],
});

/** A heading in capitals may run on into its next word: SATISFIYATI. */
const BUY =
  /\b(?:al[il ]?s[il]?|al[il]?m[il]?|al[il]?|alma|aldim|aldik|alindi|alinan|alinmistir|buy|bought|purchased?|reinvest shares)(?:\b|(?=fiyat|tarih|ade[td]|miktar|tutar))/;
const SELL =
  /\b(?:sat[il ]?s[il]?|sat[il]?m[il]?|sat[il]?|sattim|sattik|satildi|satilan|satilmistir|bozdur(?:ma|dum|duk|uldu)|bozum|sell|sold|sale)(?:\b|(?=fiyat|tarih|ade[td]|miktar|tutar))/;

type Side = TradeRow['side'];

const JEWELLERS_SLIP = /\b(?:kuyum|sarraf).{0,80}\b(alis|satis) (?:fis|fatura|belge)/s;

/** A bank that sells "to the customer" words the trade from its own side, as a jeweller's slip does. */
export function sideFromBankWording(folded: string): Side | undefined {
  const slip = JEWELLERS_SLIP.exec(folded);
  if (slip) return slip[1] === 'satis' ? 'buy' : 'sell';
  const certified = /\bdoviz (al|sat)im belgesi/.exec(folded)?.[1];
  if (certified) return certified === 'sat' ? 'buy' : 'sell';
  const addressed = /\b(al|sat)[dt]i(?:niz\b|giniz (?:miktar|altin|gumus|gram))/.exec(folded)?.[1];
  if (addressed) return addressed === 'al' ? 'buy' : 'sell';
  if (/m[us ]{0,2}teriye\b.{0,40}\bsat|banka(?:mizca|mizin|nin)\b.{0,30}\bsat/.test(folded))
    return 'buy';
  return /m[us ]{0,2}teriden\b.{0,40}\bali?[sm]|banka(?:mizca|mizin|nin)\b.{0,30}\bali[sm]/.test(
    folded
  )
    ? 'sell'
    : undefined;
}

/** The side named first, since a fund's own name or a later note may hold the other word. */
export const sideIn = remembered((folded): Side | undefined => {
  const [buy, sell] = [folded.search(BUY), folded.search(SELL)];
  if (buy < 0 && sell < 0) return undefined;
  return sideFromBankWording(folded) ?? (sell < 0 || (buy >= 0 && buy < sell) ? 'buy' : 'sell');
});

const SIDE_MARKS = [
  [/^[ab]$|\bgir(?:is|en)\b/, 'buy'],
  [/^s$|\bcik(?:is|an)\b/, 'sell'],
] as const;

/** A heading, or a cell of the column of sides, needs only an initial or a direction. */
export const sideMarkedBy = (folded: string) =>
  sideIn(folded) ?? SIDE_MARKS.find(([mark]) => mark.test(folded))?.[1];
