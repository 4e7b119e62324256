import type { history as english } from '../en/history';

export const history: typeof english = {
  invite: 'Geçmiş grafiği için giriş yapın',
  summary: 'Portföy geçmişi: {{day}} tarihinde {{first}}, şimdi {{last}}, maliyet {{cost}}.',
  cost: 'Maliyet {{amount}}',
  estimated: 'Piyasa fiyatı olmayan günlerde kendi fiyatlarınız kullanıldı.',
  startsTomorrow: 'Geçmişiniz bugün başlıyor. Grafik yarın oluşacak.',
  failed: 'Geçmiş fiyatlar yüklenemedi.',
};
