import type { everyday as english } from '../en/everyday';

export const everyday: typeof english = {
  kinds: { spending: 'Harcama', payment: 'Ödeme', holding: 'Varlık', document: 'Belge' },
  again: 'Tekrarla',
  buy: 'Alış · {{quantity}}',
  buyAt: 'Alış · {{quantity}} × {{price}}',
  newDebt: 'Yeni borç',
  newDebtHint: 'Kart, kredi, ek hesap veya eş dost borcu',
  noCard: {
    title: 'Önce kartınızı ekleyin',
    message: 'Harcamalar, doğru ekstreye yansıması için bir kredi kartına yazılır.',
  },
  whichPayment: 'Hangisini ödediniz?',
  payUndated: 'Erken ödemek veya vadesi olmayan bir borcu ödemek için o borcu açın.',
  seeDebts: 'Borçlara git',
  card: 'Kart',
  spendSaved: 'Karta eklendi: {{card}}',
  paymentSaved: 'Ödeme eklendi: {{card}}',
  suggestions: 'Önceki açıklamalar',
  welcome: {
    title: 'Kesedar’a hoş geldiniz',
    message: 'Kart ve kredi borçlarınızı da takip edin. Üyelik gerekmez, kayıtlar cihazda kalır.',
    signIn: 'Giriş yap',
    dismiss: 'Karşılama notunu kapat',
  },
  charts: {
    price: 'Fiyat geçmişi',
    askPrice: 'Satış fiyatı geçmişi',
    cheapest: 'En ucuz fiyatın seyri',
  },
};
