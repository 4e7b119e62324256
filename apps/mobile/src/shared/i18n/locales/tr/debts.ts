import type { debts as english } from '../en/debts';

export const debts: typeof english = {
  totalOwed: 'Toplam borç',
  sections: { cards: 'Kartlar', loans: 'Krediler', overdrafts: 'Ek hesaplar (KMH)' },
  add: 'Borç ekle',
  kinds: {
    card: { label: 'Kredi kartı', hint: 'Ekstre, harcama ve taksitler', add: 'Kart ekle' },
    loan: { label: 'Kredi', hint: 'İhtiyaç, taşıt veya konut', add: 'Kredi ekle' },
    overdraft: {
      label: 'Ek hesap (KMH)',
      hint: 'Kullanılan tutar ve günlük faizi',
      add: 'Ek hesap ekle',
    },
  },
  empty: {
    title: 'Tüm borçlarınız tek yerde',
    message:
      'Kartlarınızı, kredilerinizi ve ek hesaplarınızı ekleyin; neyi ne zaman ödeyeceğinizi görün.',
  },
  when: { today: 'bugün', tomorrow: 'yarın', later: '{{days}} gün sonra' },
  due: {
    coming: 'Ödeme {{when}}: {{amount}}',
    interest: 'Yaklaşık {{amount}} faiz {{when}} yansıyacak',
    overdue: 'Geciken ödeme: {{amount}}',
    none: 'Bekleyen ödeme yok',
    late_one: '{{count}} gün gecikti',
    late_other: '{{count}} gün gecikti',
    acceptedUntil: 'Tatil nedeniyle son gün: {{day}}',
    instalment: 'Taksit {{no}}/{{term}}',
    statement: 'Ekstre borcu',
    comingStatement: 'Gelecek ekstre',
    estimate: 'Tahmini faiz',
  },
  pay: {
    offers: 'Ödenecek tutar',
    instalment: 'Ödendi olarak işaretle',
    statement: 'Tamamını ödedim',
    statements: 'Önceki ekstrelerle birlikte ödedim',
    minimum: 'Asgari tutarı ödedim',
    balance: 'Borcun tamamını kapattım',
    other: 'Farklı bir tutar ödedim',
    open: 'Ayrıntıları aç',
    done: 'Ödeme kaydedildi',
  },
  calendar: {
    title: 'Ödeme takvimi',
    hint: 'Yaptığınız bir ödemeyi kaydetmek için satırına dokunun.',
    overdue: 'Geciken ödemeler',
    empty: 'Kart ekstreleri, kredi taksitleri ve ek hesap kesim günleri burada görünür.',
  },
  netWorth: 'Net varlık',
  nextPayment: 'Sıradaki ödeme · {{day}}',
  overduePayment: 'Geciken ödeme · {{day}}',
  fields: { monthlyRate: 'Aylık faiz' },
  errors: { rateTooHigh: 'Aylık oranı girin, en fazla %{{max}}' },
};
