import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Fiyat alarmları',
  add: 'Fiyat alarmı kur',
  addForOffer: 'Ucuzlayınca haber ver',
  open: 'Aç',
  waiting: 'Bekleyenler',
  rung: 'Gerçekleşenler',
  cleared: 'Gerçekleşen alarmlar silindi',
  empty: {
    title: 'Henüz alarm yok',
    message: 'Bir fiyat belirleyin, o fiyata gelince Kesedar haber versin.',
  },
  condition: {
    above: '{{level}} ve üzeri',
    below: '{{level}} ve altı',
    move: 'Günlük {{level}} değişim',
    offer: 'En ucuzu {{level}} ve altı',
  },
  basis: { ask: 'Satış fiyatı', bid: 'Alış fiyatı', transfer: 'Havale ile', card: 'Kartla' },
  restated: 'Bölünme öncesi {{level}}',
  now: 'Şu an {{price}}',
  today: 'Bugün {{move}}',
  away: '{{percent}} kaldı',
  rangAt: 'Çaldı: {{time}}',
  noPrice: 'Güncel fiyat yok',
  ring: {
    above: '{{name}} {{level}} seviyesine çıktı',
    below: '{{name}} {{level}} seviyesine indi',
    move: '{{name}} bugün {{level}} değişti',
    offer: '{{name}} için en ucuz fiyat {{level}} seviyesine indi',
    several: '{{count}} fiyat alarmı gerçekleşti',
  },
  checked: {
    phone:
      'Alarm bir kez çalar. Kesedar açıkken fiyatlar dakikada bir kontrol edilir. Kapalıyken kontrol zamanına telefonunuz karar verir; arada saatler geçebilir ve kısa süren bir hareket kaçabilir.',
    web: 'Alarm bir kez çalar. Tarayıcıda fiyatlar yalnızca bu sayfa açıkken kontrol edilir.',
  },
  silenced: {
    title: 'Bildirimler kapalı',
    message: 'Alarmlar yalnızca Kesedar açıkken görünür.',
    action: 'Bildirimleri aç',
  },
  form: {
    new: 'Yeni alarm',
    edit: 'Fiyat alarmı',
    kind: 'Ne zaman haber verelim?',
    kinds: { above: 'Çıkınca', below: 'İnince', move: 'Değişince' },
    level: {
      above: 'Bu fiyat ve üzeri',
      below: 'Bu fiyat ve altı',
      move: 'Günlük değişim',
      offer: 'En ucuz teklif bu fiyat ve altı',
    },
    moveHint: 'Önceki kapanışa göre, yukarı veya aşağı.',
    distance: 'Şu anki fiyata göre {{percent}}',
    basis: 'İzlenecek fiyat',
    reached: 'Fiyat bu seviyeye zaten ulaşmış. Başka bir fiyat girin.',
    again: 'Yeniden kur',
    saved: 'Alarm kuruldu',
    deleted: 'Alarm silindi',
  },
};
