import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  leftOut: 'Fiyatı veya kuru bilinmediği için hesaba katılmadı: {{names}}',
  empty: {
    title: 'Henüz hesaplanacak getiri yok',
    message:
      'Getiri için maliyeti ve güncel fiyatı bilinen bir varlık gerekir. TL nakdin getirisi olmaz.',
  },
  allocation: {
    title: 'Varlık dağılımı',
    largest: 'En büyük pay: {{group}}, {{percent}}.',
  },
  places: 'Nerede duruyor?',
  best: 'En çok kazandıranlar',
  worst: 'En az kazandıranlar',
  returns: {
    yearly: 'Yıllık getiri',
    soFar: 'Dönem getirisi',
    yearlyWhy: '{{day}} tarihinden beri yıllık ortalama getiriniz (XIRR) ve toplam kâr/zararınız.',
    soFarWhy:
      '{{day}} tarihinden beri yatırdığınız tutarın kazancı. {{days}} günden kısa sürede yıllık oran yanıltıcı olur.',
    in: '{{currency, unit}} bazında',
    noRate: 'Kur bekleniyor',
    counted:
      'Hediyeler ve zaten sizde olanlar o günkü değeriyle hesaba girer. TL nakit hesaba katılmaz.',
    together: 'Aralarında aktarım olduğu için birlikte hesaplandı: {{names}}.',
  },
  inflation: {
    title: 'Enflasyon sonrası',
    ahead: 'Enflasyonu yendiniz: paranızın alım gücü, yatırdığınız güne göre {{percent}} arttı.',
    behind:
      'Enflasyonun gerisindesiniz: paranızın alım gücü, yatırdığınız güne göre {{percent}} azaldı.',
    level: 'Enflasyonla başa başsınız: paranızın alım gücü yatırdığınız günkü kadar.',
    leftOut: 'Enflasyon verisi bulunmayan eski alışlar hesaba katılmadı: {{names}}.',
    tooSoon: 'İlk alışınızdan sonraki dönemin enflasyonu henüz açıklanmadı.',
    unknown: 'Bu tarihler için enflasyon verisine ulaşılamıyor.',
    nominal: 'Nominal kazanç',
    real: 'Reel kazanç',
    source: 'Son açıklanan TÜFE: {{month}}.',
  },
  attribution: {
    title: 'Varlıktan mı, kurdan mı?',
    shared:
      'TL kazancınızda dolardaki yükselişin payı {{percent}}. Kalanı varlığın kendi getirisi.',
    onlyLift: 'Dolar bazında zarardasınız. TL’deki sonucunuzu kurdaki yükseliş yukarı çekiyor.',
    softened: 'TL bazında zarardasınız; dolar bazında zararınız daha büyük.',
    noLift: 'Dolar kurunun TL sonucunuza bir katkısı olmadı.',
    asset: 'Varlığın getirisi',
    dollar: 'Kur etkisi',
    unknown: 'Bunun için her işlem gününün ve bugünün dolar kuru gerekir.',
  },
  alternatives: {
    title: 'Altın veya döviz alsaydınız',
    summary:
      'Aynı tutarları aynı günlerde bunlardan birine yatırsaydınız bugün elinizde olacak para.',
    takenOut: 'Satış ve temettüyle elinize geçen {{amount}} her tutara dahildir.',
    actual: 'Sizin yatırımınız',
    gold: 'Gram altın',
    USD: 'Dolar',
    EUR: 'Euro',
    ahead: '{{amount}} öndesiniz',
    behind: '{{amount}} geridesiniz',
    level: 'Başa başsınız',
    leftOut:
      'O günkü altın fiyatı bilinmeyen eski alışlar, altına çevrilmeden hesaba katıldı: {{names}}.',
    unknown: 'İşlem günlerinden birinin fiyatı bilinmiyor',
  },
};
