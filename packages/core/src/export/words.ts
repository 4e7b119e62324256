// The words of the transactions sheet. They are a file format: files in either language are read.
import type { HoldingType, Transaction, TransactionKind } from '../portfolio';
import type { Language } from '../text';

export type Words<Key extends string> = Record<Key, readonly [english: string, turkish: string]>;

export const wordIn = <Key extends string>(words: Words<Key>, key: Key, language: Language) =>
  words[key][language === 'en' ? 0 : 1];

export const HEADINGS = {
  date: ['Date', 'Tarih'],
  name: ['Holding', 'Varlık'],
  kind: ['Kind', 'İşlem'],
  quantity: ['Quantity', 'Miktar'],
  unitPrice: ['Unit price', 'Birim fiyat'],
  fee: ['Fees', 'Masraf'],
  net: ['Net amount', 'Net tutar'],
  currency: ['Currency', 'Para birimi'],
  usdTry: ['USD rate', 'USD kuru'],
  eurTry: ['EUR rate', 'EUR kuru'],
  heldAfter: ['Held afterwards', 'Kalan miktar'],
  realised: ['Realised (TRY)', 'Gerçekleşen K/Z (TL)'],
  type: ['Type', 'Varlık türü'],
  account: ['Account', 'Hesap'],
  code: ['Kesedar code', 'Kesedar kodu'],
  total: ['Amount before fees', 'Masraf hariç tutar'],
  bonusPercent: ['Bonus issue (%)', 'Bedelsiz oranı (%)'],
  divisor: ['Split from', 'Bölünmeden önce'],
  factor: ['Split into', 'Bölünmeden sonra'],
  appliesTo: ['Applies to', 'Uygulandığı miktar'],
  toType: ['Moved to type', 'Aktarıldığı tür'],
  toAccount: ['Moved to account', 'Aktarıldığı hesap'],
  valuedOn: ['Valued on', 'Değerleme tarihi'],
  yearlyRate: ['Yearly rate (%)', 'Yıllık faiz (%)'],
  days: ['Days', 'Vade (gün)'],
  withholding: ['Withholding (%)', 'Stopaj (%)'],
  interest: ['Net interest', 'Net faiz'],
  interestUse: ['Interest was', 'Faizin durumu'],
  serial: ['Deposit id', 'Mevduat no'],
  handPrice: ['Price set by hand', 'Elle girilen fiyat'],
  equityHeavy: ['Equity-heavy', 'Hisse yoğun'],
  note: ['Note', 'Not'],
} as const satisfies Words<string>;
export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

export const KINDS: Words<TransactionKind> = {
  buy: ['Buy', 'Alış'],
  sell: ['Sell', 'Satış'],
  owned: ['Already mine', 'Zaten benimdi'],
  gift: ['Gift', 'Hediye'],
  freeGift: ['Gift at no cost', 'Maliyetsiz hediye'],
  giveaway: ['Given away', 'Hediye edildi'],
  transfer: ['Transfer', 'Virman'],
  dividend: ['Dividend', 'Temettü'],
  bonus: ['Bonus issue', 'Bedelsiz'],
  split: ['Split', 'Bölünme'],
  open: ['Deposit opened', 'Vadeli açılış'],
  renew: ['Deposit renewed', 'Vade yenileme'],
  close: ['Deposit closed', 'Vadeli kapanış'],
};

export const TYPES: Words<HoldingType> = {
  'gold-physical': ['Physical gold', 'Fiziki altın'],
  'gold-digital': ['Digital gold', 'Dijital altın'],
  'silver-physical': ['Physical silver', 'Fiziki gümüş'],
  'silver-digital': ['Digital silver', 'Dijital gümüş'],
  stock: ['Stock', 'Hisse'],
  'us-stock': ['US stock', 'ABD hissesi'],
  fund: ['Fund', 'Fon'],
  deposit: ['Time deposit', 'Vadeli mevduat'],
  cash: ['Cash', 'Nakit'],
};

export const INTEREST_USES: Words<NonNullable<Transaction['interestUse']>> = {
  added: ['Added', 'Anaparaya eklendi'],
  paidOut: ['Paid out', 'Çekildi'],
};

export const ANSWERS: Words<`${boolean}`> = { true: ['Yes', 'Evet'], false: ['No', 'Hayır'] };
