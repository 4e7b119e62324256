import type { history as english } from '../en/history';

export const history: typeof english = {
  invite: 'Portföy grafiği için giriş yapın',
  summary: 'Portföy geçmişi: {{day}} tarihinde {{first}}, şimdi {{last}}, maliyet {{cost}}.',
  cost: 'Maliyet\u00a0{{amount}}',
  estimated: 'Piyasa fiyatı olmayan günlerde kendi fiyatlarınız kullanıldı.',
  startsTomorrow: 'Geçmişiniz bugün başlıyor. Grafik yarın oluşacak.',
  fetching: 'Geçmiş fiyatlar alınıyor: {{names}}…',
  incomplete: 'Bazı günler eksik. Geçmiş fiyatlar yüklenemedi: {{names}}.',
  andMore: '{{names}} ve {{more}} tane daha',
  unpriced: 'Varlıklarınızın fiyatı geldiğinde grafik oluşacak.',
  failed: 'Geçmiş fiyatlar yüklenemedi: {{names}}.',
};
