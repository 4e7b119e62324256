export const settings = {
  display: 'Display',
  currency: 'Display currency',
  language: 'Language',
  languages: { system: 'Same as the phone', tr: 'Türkçe', en: 'English' },
  theme: 'Theme',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  data: 'Your data',
};
