// What banks call things on a card document. A habit of one bank alone belongs in issuers/.
import type { TableKind } from '../layout/headers';
import { phrases, vocabulary } from '../layout/phrases';

const after = (prefix: string, labels: string[]) => [`${prefix} (${labels.join('|')})`];

const DATE = '(tarih(l)?i|tar|trh)';
const CUT = [
  `hesap kesim(i)?( ${DATE})?`,
  `(ekstre )?kesim ${DATE}`,
  `(ekstre(nizin)?|hesap özeti) ${DATE}`,
  'statement date',
];
const DUE = [`son ödeme( ${DATE}| günü)?`, '(payment )?due date'];
const DEBT = [
  '(toplam )?dönem (sonu )?((borcu|borç)( tutarı| toplamı)?|bakiye(si)?)',
  'hesap özeti (borcu|tutarı|bakiyesi)',
];
const STATEMENT_DEBT = [
  '(toplam )?ekstre (borcu|(borç )?tutarı|bakiyesi|toplamı)',
  '(statement|new|closing) balance',
  'total amount due',
];
const MINIMUM = [
  'ödenmesi gereken asgari',
  'minimum (payment|amount)( due)?',
  '(ödenmesi gereken |ödenecek )?(asgari|asg|minimum|min|en az) ((ödeme )?tutarı(/oranı)?|ödeme)',
];
const LIMIT = ['(kredi kartı|kart|kredi) limiti', 'limitiniz', '(credit|card) limit'];
const NEXT = '(bir )?(sonraki|gelecek|next)( ay(ın)?| dönem(in)?)?';
const OTHER =
  '(önceki|geçen|kalan|kullanılabilir|ek kart|ek|sanal|ödenen|gecikmiş|müşteri|nakit|avans|çekme|available|cash)( dönem| ay| toplam)?';

export const summaryTerms = vocabulary({
  cutDate: CUT,
  // Without its last letter it would join the title "Hesap Özeti" to a "Dönem Borcu" below.
  period: ['(ekstre|hesap( özeti)?) dönemI', 'statement period'],
  dueDate: DUE,
  nextCutDate: after(NEXT, CUT),
  nextDueDate: after(NEXT, DUE),
  asOf: ['(sorgu(lama)?|rapor|döküm|düzenle(n)?me|oluşturulma|yazdırma|belge) tarihi'],
  bareDate: ['^tarih(/saat)?'],
  periodDebt: DEBT,
  periodCredit: ['(dönem|ekstre|hesap özeti) alacağı'],
  accountBalance: ['hesap bakiyesi'],
  statementDebt: STATEMENT_DEBT,
  minPayment: MINIMUM,
  previousBalance: [
    '(bir )?(önceki|geçen) (dönem |ay )?(hesap özeti |hesap |ekstre )?(borcu|borç|bakiye(si)?)',
    '(önceki (dönemden|aydan) )?(devir|devreden)( edilen)?( tutar| bakiye(si)?| borç)?',
    'bir önceki dönem',
    '(önceki|geçen) (dönemden|aydan) kalan( borç| tutar| bakiye)?',
    '(previous|opening)( statement)? balance',
    'dönem başı (bakiye(si)?|borcu)',
  ],
  limit: LIMIT,
  totalLimit: ['toplam (kart |kredi )?limit(i)?'],
  bareLimit: ['^lImIt'],
  currentDebt: ['(toplam )?(güncel|anlık) (toplam |dönem |kart )?(borç( tutarı)?|borcu|bakiye)'],
  totalDebt: [
    'toplam (kart )?(borç( tutarı)?|borcu)',
    '(ödenecek|ödenmesi gereken) (toplam )?(tutar|borç)',
  ],
  periodSpending: [
    'dönem içi (toplam )?(tl )?harcama(lar(ı)?)?( tutarı| toplamı)?',
    'dönem içi (borç tutarı|işlemler toplamı|toplam(ı)?)',
    'toplam (tl )?harcama( tutarı)?',
  ],
  total: ['(genel )?toplam( tutar)?'],
  card: ['(kredi kartı|(asıl )?kart) (türü/)?(numarası|no)'],
  /** Known so that they are not taken for the labels they contain, and to count along a strip. */
  other: [
    ...after(OTHER, [
      ...CUT,
      ...DUE,
      ...DEBT,
      ...STATEMENT_DEBT,
      ...MINIMUM,
      ...LIMIT,
      'limit(i)?',
    ]),
    ...after('son', [...DEBT, ...STATEMENT_DEBT]),
    '(ek|sanal|dijital) kart (numarası|no)',
    '(kalan|taksitli) toplam (borç|borcu)',
    'asgari ödeme oranı',
    'toplam kredi kartı limiti',
    'ara toplam',
    'ödemeler',
    'dönem harcamaları',
    'harcamalar ve yansıyan taksitler',
    'nakit avans/artı bakiye transferi',
    'faiz/vergiler/ücretler ve diğer',
    '(toplam )?faiz ve ücretler',
  ],
});
export type SummaryKey = ReturnType<typeof summaryTerms>[number]['key'];

/** Stems that make a limit another than the card's own: what is left of it, or one for a purpose. */
export const OF_OTHER_LIMIT =
  /puan|\b(?:kalan|kullanil|harcanab|bos\b|nakit|avans|cek|taksit|ek\b|sanal|asim|asan|arti|gunluk|temassiz|internet|yurt|available|remaining|used|cash|over)/;

const POINTS = '(bonus|(world|maxi|para|altın)?puan|mil|chip/para|paraf para|bankkart lira)';

const columnTerms = vocabulary({
  date: [
    '(işlem |harcama )?tarih(i)?(/saat(i)?)?',
    'işlem (tar|trh|zamanı|günü)',
    '(transaction )?date',
  ],
  description: [
    '(dönem içi )?işlem(ler)?',
    '(işlem )?(açıklama(sı|lar)?|detay(ı)?)',
    '(üye )?işyeri( adı)?',
    'description',
    'details',
    'merchant',
  ],
  amount: [
    '(tl |işlem |borç |harcama )?tutar(ı)?',
    '(taksit|dönem) tutarI',
    'tl karşılığı',
    'miktar',
    'amount',
    'borç',
    'debit',
  ],
  credit: ['alacak( tutarI)?', '^ödeme/iade$', 'credit'],
  direction: ['^(borç/alacak|alacak/borç|b/a|a/b|(işlem )?yön(ü)?)$'],
  foreignAmount: ['(usd|eur|orijinal) tutar(ı)?', 'döviz tutarI'],
  instalment: [
    '(kalan )?taksit( bilgisi| sayısı| adedi| sırası| durumu| no|ler)?',
    'toplam taksit$',
    'kalan( borç| tutar)?(/taksit)?',
    '^tutar/taksit$',
    'instal(l)?ment(s)?',
  ],
  points: [`(kazanılan )?${POINTS}( tutarI)?`],
  balance: ['bakiye'],
  currency: ['para birimi', 'döviz( cinsi)?'],
  status: ['(işlem|hareket) (türü|tipi|durumu)', 'durum'],
  cardDetail: ['etiket', 'sektör', 'kart (numarası|no|tipi)'],
  other: [
    ...CUT,
    ...DUE,
    ...MINIMUM,
    'kategori',
    'saat',
    'valör( tarihi)?',
    '(provizyon|açılış) tarihi',
    '(işlem|referans) no',
    'toplam tutar',
  ],
});
export type CardRole = ReturnType<typeof columnTerms>[number]['key'];

export const CARD_TABLE: TableKind<CardRole> = {
  termsIn: columnTerms,
  overriding: ['points', 'foreignAmount'],
  isHeader: (has) =>
    has('date') && (has('amount') || (has('description') && (has('instalment') || has('credit')))),
};

export const CARD_SECTION = phrases(['((asıl|ek|sanal|dijital) )?kart (numarası|no)']);
export const PENDING = phrases([
  'açık provizyon(lar)?',
  'bekleyen( provizyon| işlem)(ler|lar)?',
  'provizyonda(ki)?',
]);
export const BILLED_HEADING = phrases([
  'dönem içi (işlem|hareket|harcama)(ler|lar)',
  'ekstre (işlemleri|bilgileri)',
]);
export const UNBILLED_HEADING = phrases([
  `(kazanılan )?${POINTS} (özeti|detay(ı|ları)|hareketleri|kazanımları)`,
  '(gelecek|sonraki) (dönem|ay)(ler|lar)?(e ait|a ait)? (taksit|işlem)ler(i)?',
  '(bekleyen|kalan) taksitler',
]);
export const POINTS_WORD = phrases([POINTS]);
export const POINTS_ONLY = phrases([
  `${POINTS} (bedava|kampanya(sı)?|kazanım(ı)?|ilave(si)?|kullanım(ı)?|yükleme(si)?|geri alım(ı)?)`,
  `(ekstra|kazanılan|hediye) ${POINTS}`,
]);
export const CARRIED_OVER = phrases([
  '(bir )?(önceki|geçen) (dönem(den)?|ay(dan)?|hesap|ekstre(den)?|bakiye)',
  'devreden',
  '(previous|opening) balance',
  'devir (bakiyesi|tutarı|edilen)',
]);
export const END_OF_ROWS = phrases(['genel toplam', 'oran(ı|ları)']);
export const TOTAL = phrases(['toplam(ı)?', 'oran(ı|ları)?', 'faiz ve ücretler', 'ödemeler']);

/** After an amount: "(A)", "CR" or "alacak". */
export const MARKED_AS_CREDIT = /^ ?\(?(?:a\)|a$|alacak|cr\b)/;
/** Wording that makes a row a payment even where nothing is signed. */
export const CARD_PAYMENT = phrases([
  'ödemeniz için',
  'thank you',
  'payment received',
  'otomatik tahsilat',
  '^borç ödeme(si)?',
  'teşekkür(ler| ederiz)',
  'hesaptan (yapılan )?(ödeme|aktarım|virman)',
  '(kart(ı)?|ekstre) (borç |borcu )?(ödeme(si)?|tahsilatı)',
  'ödeme/(internet|mobil|şube|atm|enpara|cep|cepteteb)',
  '(internet|mobil|şube|şubesi|şb|atm(den)?|cepteteb|bankacılı(k|ğı))/ödeme(si)?',
]);
/** Wording that tells a payment from a refund, once the sign has shown that it is one of them. */
export const TRANSFER =
  /odeme|\bdeme|aktari?m|hesaptan|tahsilat|havale|\beft\b|^fast(?! ?food)\b|karta transfer|virman|yatir(?:ma|ilan)|\byatan\b|ertelenen|payment/;
/** A shop's charge opens with the shop's name, and the bank's own with its service. */
const SERVICE =
  '(aylık|yıllık|kredi|ek|sanal|kart(ı)?|ekstre|hesap|özeti|sms|eft|fast|havale|swift|para|transfer(i)?|ortak|atm|nakit|limit|artırım|taksit|atlatma|öteleme|fatura|kurum|otomatik|ödeme(si)?|talimat(ı)?|şifre|döviz|çevrim|yurt dışı|kullanım|gecikme|bildirim|ihtar(name)?|basım|basılı|posta|gönderim(i)?|hizmet)';
export const FEE = phrases([
  `^${SERVICE}{1,4} (ücret(i)?|masraf(ı)?)`,
  'faiz(i|leri)?',
  'bsmv',
  'kkdf',
  'vade farkı',
  'kar payı',
  'gecikme (cezası|bedeli)',
  'komisyon(u)?',
  'damga vergisi',
  '^vergi(ler)?( ve)?/fon(lar)?',
  'interest',
  '(annual|advance|late( payment)?) fee',
  '(kart(ı)?|yıllık( üyelik)?|kart üyelik|avans|çekim|çekme|işlem|ekstre|aşım|taksitlendirme|erteleme|sms|bilgilendirme|yenileme|sorgulama) (ücret(i)?|aidat(ı)?|bedeli)',
  '^üyelik (ücreti|aidatı)',
]);

export const MID_PERIOD_TITLE = phrases(['dönem içI']);
export const STATEMENT_TITLE = phrases(['ekstre(si)?', 'hesap özeti', 'statement']);
export const CARD_WORD = phrases(['kart(ı|ınıza)?', 'toplu ekstre', 'dönem içI', 'taksit']);
