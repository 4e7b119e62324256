import type { overdrafts as english } from '../en/overdrafts';

export const overdrafts: typeof english = {
  terms: 'Aylık {{rate}} · kesim {{day}}',
  perDay: 'Günde {{amount}}',
  used: 'Kullanılan tutar',
  estimate: {
    title: 'Tahmini faiz',
    daily: 'Günlük',
    monthly: 'Aylık ({{days}} gün)',
    statement: 'Sıradaki hesap kesimi',
    note: 'Bugünkü borca ve aylık {{rate}} faize göre; KKDF ve BSMV dahil.',
  },
  log: 'Hesap hareketleri',
  emptyLog: 'Henüz kullanım yok. Ek hesabı kullandığınızda buraya ekleyin.',
  kind: 'İşlem türü',
  movements: {
    payment: {
      label: 'Ödeme',
      add: 'Ödeme ekle',
      edit: 'Ödemeyi düzenle',
      removed: 'Ödeme silindi',
    },
    draw: {
      label: 'Kullanım',
      add: 'Kullanım ekle',
      edit: 'Kullanımı düzenle',
      removed: 'Kullanım silindi',
    },
  },
  payAll: 'Borcun tamamı',
  after: 'İşlemden sonra',
  dailyInterest: 'Günlük faiz',
  remove: {
    title: 'Bu ek hesap silinsin mi?',
    message: 'Hesabın ödeme ve kullanım kayıtları da silinir.',
    confirm: 'Ek hesabı sil',
  },
  removed: 'Ek hesap silindi',
  form: {
    add: 'Ek hesap ekle',
    edit: 'Ek hesabı düzenle',
    bank: 'Banka veya hesap adı',
    limit: 'Limit',
    usedHint: 'Aradaki fark bugün tarihli kullanım veya ödeme olarak kaydedilir.',
    statementDay: 'Kesim günü',
  },
  errors: {
    aboveLimit: 'Bu tutar limiti aşıyor',
    aboveUsed: 'Bu tutar, o tarihteki veya sonrasındaki borcu aşıyor',
    alreadyRepaid: 'Bu durumda sonraki ödemeler kullanılan tutarı aşar',
  },
};
