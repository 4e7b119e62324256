import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Hatırlatmalar',
  channel: 'Ödeme hatırlatmaları',
  ring: { payment: '{{name}}: son ödeme {{when}}', interest: '{{name}}: faiz ödemesi {{when}}' },
  failed: 'Hatırlatmalar kurulamadı. Kesedar bir sonraki açılışta tekrar deneyecek.',
  leadDays: 'Hatırlatma zamanı',
  lead_zero: 'Aynı gün, saat {{time}}',
  lead_one: '{{count}} gün önce, saat {{time}}',
  lead_other: '{{count}} gün önce, saat {{time}}',
  permission: 'Bildirimler',
  statuses: {
    granted: 'İzin verildi',
    denied: 'İzin verilmedi',
    undetermined: 'İzin vermek için dokunun',
  },
  denied: {
    title: 'Bildirimler kapalı',
    message: 'İzin vermediğiniz sürece Kesedar ödemelerinizi hatırlatamaz.',
    action: 'Sistem ayarlarını aç',
  },
  web: {
    title: 'Hatırlatmalar telefonunuza gelir',
    message:
      'Tarayıcı kapalıyken bildirim gösteremez. Hatırlatmalar için Kesedar uygulamasını kullanın.',
  },
  exact: {
    title: 'Tam saatinde hatırlat',
    hint: 'Alarmlar ve hatırlatıcılar bölümünde Kesedar’a izin verin; yoksa Android geciktirebilir.',
  },
  coming: 'Yaklaşan hatırlatmalar',
  next: 'Sıradaki: {{day}}, {{time}}',
  none: 'Yaklaşan ödeme yok',
};
