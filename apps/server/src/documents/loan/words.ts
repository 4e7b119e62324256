// What banks call things on a loan's payment plan.
import type { TableKind } from '../layout/headers';
import { phrases, vocabulary } from '../layout/phrases';

const SUM = '( tutarI| ödemesi| payI)?';

const columnTerms = vocabulary({
  no: ['(taksit |sıra |ödeme )?(no|numarası)', 'taksit (sırası|sayısı)', 'sıra', '^(dönem|ay)$'],
  date: [
    '(taksit |son ödeme |ödeme |vade |taksit ödeme )?tarih(i)?',
    '(taksit )?vade(si)?',
    'ödeme günü',
    '(due |payment )?date',
  ],
  otherDate: ['(başlangıç|valör)( tarihi)?'],
  paidOn: ['(tahsil(at)?|ödendiği|ödenme|ödenen|fiili ödeme) tarih(i)?'],
  status: ['(ödeme |taksit )?durum(u)?', 'ödendi( mi)?'],
  amount: [
    '(aylık |toplam |ödenecek )?taksit( tutarI| miktarI)?',
    '(ödenecek |ödeme |toplam )?tutar(ı)?',
    '(aylık|toplam) ödeme',
  ],
  principal: [`(taksit |ödenen |ödenecek |düşülecek )?anapara(sı)?${SUM}`],
  interest: [
    `(dönem |devre |alınacak |ödenecek |ödenen |taksit |akdi )?(faiz(i)?|kar( payı)?)${SUM}`,
  ],
  kkdf: [`(kkdf|fon)${SUM}`],
  bsmv: [`(bsmv|vergi)${SUM}`],
  charges: [`(hayat )?sigorta(sı)?( primi)?${SUM}`, `(masraf|komisyon|ücret)${SUM}`],
  balance: [
    `kalan( anapara| borç| bakiye)?( borcu| bakiyesi)?${SUM}`,
    '(anapara |kredi )?bakiye(si)?( anapara)?',
  ],
  otherNumber: [
    'gün( sayısı)?',
    'oran(ı)?',
    'dönem başı',
    'gecikme',
    '(faizli|faiz dahil) bakiye',
    '(birikmiş|işlemiş|biriken|tahakkuk eden)( faiz)?',
  ],
});
export type LoanRole = ReturnType<typeof columnTerms>[number]['key'] | 'description';

export const PLAN_TABLE: TableKind<LoanRole> = {
  termsIn: columnTerms,
  overriding: ['otherNumber', 'balance'],
  isHeader: (has) => has('date') && has('amount'),
};

export const PLAN_TITLE = phrases(['(ödeme|itfa) (planı|tablosu)']);
export const PAID = phrases(['ödendi', 'ödenmiş', 'tahsil edildi', 'kapandı']);

/** A participation bank says "finansman" wherever others say "kredi". */
const LOAN = '(kredi|finansman)';

export const headTerms = vocabulary({
  principal: [
    `(${LOAN}|kullandırım) (tutarı|miktarı)`,
    `(kullan(dır)?ılan|çekilen) (tutar|${LOAN}( tutarı| miktarı)?)`,
  ],
  monthlyRate: [
    '(aylık(/yıllık)? )?(akdi )?(faiz|kar( payı)?) oranı',
    'aylık (faiz|kar payı)',
    '(akdi|kredi) faiz(i)?',
  ],
  termMonths: [`(${LOAN} )?vade(si)?( süresi)?`, 'taksit (sayısı|adedi)'],
  startDate: [`(${LOAN} )?(kullan(dır)?ım|kullandırma|açılış|başlangıç) tarihi`, `${LOAN} tarihi`],
  other: [
    `(kalan|ödenen) (vade|taksit (sayısı|adedi)|${LOAN} tutarı)`,
    'vade (tarihi|sonu)',
    '(yıllık|gecikme|temerrüt) (akdi |kredi )?(faiz(i)?|kar payı)( oranı)?',
    'faiz oranı yıllık',
  ],
});

export const kindTerms = vocabulary({
  personal: ['(ihtiyaç|tüketici) (kredisi|finansmanı)'],
  vehicle: ['(taşıt|araç) (kredisi|finansmanı)'],
  housing: ['konut (kredisi|finansmanı)'],
});
