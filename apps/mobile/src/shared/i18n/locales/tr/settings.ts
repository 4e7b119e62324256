import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  display: 'Görünüm',
  currency: 'Para birimi',
  language: 'Dil',
  languages: { system: 'Telefonla aynı', tr: 'Türkçe', en: 'English' },
  theme: 'Tema',
  themes: { system: 'Telefonla aynı', light: 'Açık', dark: 'Koyu' },
  data: 'Verileriniz',
};
