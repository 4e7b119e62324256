import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  display: 'Görünüm',
  currency: 'Para birimi',
  language: 'Dil',
  languages: { system: 'Telefonla aynı', tr: 'Türkçe', en: 'English' },
  theme: 'Tema',
  themes: { system: 'Telefonla aynı', light: 'Açık', dark: 'Koyu' },
  textSize: 'Yazı boyutu',
  usualTextSize: 'Telefonla aynı',
  data: 'Verileriniz',
  lock: {
    title: 'Uygulama kilidi',
    hint: 'Yüz, parmak izi veya telefon şifresi',
    unavailable: 'Ekran kilidi olan bir telefon gerekir',
    prompt: 'Kimliğinizi doğrulayın',
    lockedTitle: 'Kesedar kilitli',
    locked: 'Yüzünüz, parmak iziniz veya şifrenizle açın.',
    unlock: 'Kilidi aç',
  },
  about: {
    title: 'Hakkında',
    summary: 'Gizlilik, fiyat kaynakları ve lisanslar',
    version: 'Sürüm {{version}}',
    adviceTitle: 'Yatırım tavsiyesi değildir',
    advice:
      'Fiyatlar gecikmeli veya hatalı olabilir. Tutarlarda fark varsa bankanızın kayıtları esastır.',
    privacyTitle: 'Gizlilik',
    privacy: [
      {
        term: 'Kayıtlarınız',
        text: 'Bu cihazda kalır. Reklam gösterilmez, kullanımınız izlenmez; uygulama yalnızca kendi sunucusuna bağlanır.',
      },
      {
        term: 'Fiyatlar',
        text: 'Sunucudan, takip ettiğiniz varlıkların fiyatları ve işlem günlerinizin kurları istenir. Miktar veya tutar gönderilmez.',
      },
      {
        term: 'Giriş yaparsanız',
        text: 'Sunucu e-posta adresinizi ve kayıtlarınızın bir kopyasını saklar; sunucunun yöneticisi bunları okuyabilir. Hesabı sildiğinizde ikisi de silinir.',
      },
      {
        term: 'Belgeler',
        text: 'Belge sunucuda okunur ve ardından silinir. Sunucuda tanımlıysa bir yapay zekâ modeli de okur. Kayıtlarınız belgeyle birlikte gönderilmez.',
      },
    ],
    sourcesTitle: 'Fiyat kaynakları',
    sources: [
      { term: 'Döviz, altın ve gümüş', text: 'Truncgil, Altınkaynak, canlidoviz, gold-api' },
      { term: 'Bankalar', text: 'doviz.com ve bankaların kendi sayfaları' },
      {
        term: 'Hisseler, 15 dakika gecikmeli',
        text: 'İş Yatırım, Yahoo Finance, Borsa İstanbul, Nasdaq Trader',
      },
      { term: 'Fonlar, günde bir kez', text: 'TEFAS' },
      {
        term: 'Geçmiş kurlar ve enflasyon',
        text: 'Türkiye Cumhuriyet Merkez Bankası, Frankfurter',
      },
      { term: 'Fiziki altın', text: 'Satıcıların kendi siteleri. Kesedar satışlardan pay almaz.' },
    ],
    licences: 'Açık kaynak lisansları',
  },
};
