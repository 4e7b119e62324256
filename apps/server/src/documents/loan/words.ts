// What banks call things on a loan's payment plan.
import type { TableKind } from '../layout/headers';
import { phrases, vocabulary } from '../layout/phrases';

const SUM = '( tutarI| ödemesi| payI)?';

const columnTerms = vocabulary({
  no: ['(taksit |sıra |ödeme )?(no|numarası)', 'taksit (sırası|sayısı)', 'sıra', 'dönem'],
  date: ['(taksit |son ödeme |ödeme |vade |taksit ödeme )?tarih(i)?', '(taksit )?vade(si)?'],
  paidOn: ['(tahsil(at)?|ödendiği|ödenme|ödenen|fiili ödeme) tarih(i)?'],
  status: ['(ödeme |taksit )?durum(u)?'],
  amount: [
    '(aylık |toplam |ödenecek )?taksit( tutarI| miktarI)?',
    '(ödenecek |ödeme |toplam )?tutar(ı)?',
  ],
  principal: [`(taksit |ödenen |ödenecek |düşülecek )?anapara(sı)?${SUM}`],
  interest: [`(dönem |devre |alınacak |ödenecek |ödenen |taksit |akdi )?(faiz(i)?|kar payı)${SUM}`],
  kkdf: [`(kkdf|fon)${SUM}`],
  bsmv: [`(bsmv|vergi)${SUM}`],
  charges: [`(hayat )?sigorta(sı)?( primi)?${SUM}`, `(masraf|komisyon|ücret)${SUM}`],
  balance: [
    `kalan( anapara| borç| bakiye)?( borcu| bakiyesi)?${SUM}`,
    '(anapara |kredi )?bakiye(si)?( anapara)?',
  ],
  otherNumber: [
    'gün( sayısı)?',
    '(faizli|faiz dahil) bakiye',
    '(birikmiş|işlemiş|biriken|tahakkuk eden)( faiz)?',
  ],
});
export type LoanRole = ReturnType<typeof columnTerms>[number]['key'] | 'description';

export const PLAN_TABLE: TableKind<LoanRole> = {
  termsIn: columnTerms,
  isHeader: (has) => has('date') && has('amount'),
};

export const PLAN_TITLE = phrases(['(ödeme|itfa) (planı|tablosu)']);
export const PAID = phrases(['ödendi', 'ödenmiş', 'tahsil edildi', 'kapandı']);

export const headTerms = vocabulary({
  principal: [
    '(kullandırılan )?(kredi|finansman|kullandırım) (tutarı|miktarı)',
    'kullandırılan tutar',
  ],
  monthlyRate: ['(aylık )?(akdi )?(faiz|kar payı) oranı', 'aylık faiz'],
  termMonths: ['(kredi )?vade(si)?( süresi)?', 'taksit (sayısı|adedi)'],
  startDate: ['(kredi )?(kullan(dır)?ım|kullandırma|açılış|başlangıç) tarihi', 'kredi tarihi'],
  other: [
    '(kalan|ödenen) (vade|taksit (sayısı|adedi)|kredi tutarı)',
    'vade (tarihi|sonu)',
    '(yıllık|gecikme|temerrüt) (akdi )?(faiz|kar payı) oranı',
    'faiz oranı yıllık',
  ],
});

export const kindTerms = vocabulary({
  personal: ['(ihtiyaç|tüketici) (kredisi|finansmanı)'],
  vehicle: ['(taşıt|araç) (kredisi|finansmanı)'],
  housing: ['konut (kredisi|finansmanı)'],
});
