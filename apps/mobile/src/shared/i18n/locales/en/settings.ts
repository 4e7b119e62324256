export const settings = {
  display: 'Display',
  currency: 'Display currency',
  language: 'Language',
  languages: { system: 'Same as the phone', tr: 'Türkçe', en: 'English' },
  theme: 'Theme',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  textSize: 'Text size',
  usualTextSize: 'Same as the phone',
  data: 'Your data',
  lock: {
    title: 'App lock',
    hint: 'Face, fingerprint or the phone’s passcode',
    unavailable: 'Needs a phone with a screen lock',
    prompt: 'Confirm that it is you',
    lockedTitle: 'Kesedar is locked',
    locked: 'Use your face, fingerprint or passcode to open it.',
    unlock: 'Unlock',
  },
  about: {
    title: 'About',
    summary: 'Privacy, price sources and licences',
    version: 'Version {{version}}',
    adviceTitle: 'This is not investment advice',
    advice: 'Prices can be late or wrong. Where a figure differs from your bank’s, go by the bank.',
    privacyTitle: 'Privacy',
    privacy: [
      {
        term: 'Your records',
        text: 'They stay on this device. There are no adverts or trackers, and the app talks only to its own server.',
      },
      {
        term: 'Prices',
        text: 'The server is asked for the instruments you follow and for the exchange rates of your trade dates, never with a quantity or an amount.',
      },
      {
        term: 'If you sign in',
        text: 'The server keeps your e-mail address and a copy of your records, which its operator can read. Deleting the account removes both.',
      },
      {
        term: 'Documents',
        text: 'A document is read on the server, by an AI model too if the operator has set one up, and then discarded. Your records are never sent with it.',
      },
    ],
    sourcesTitle: 'Price sources',
    sources: [
      { term: 'Currencies, gold and silver', text: 'Truncgil, Altınkaynak, canlidoviz, gold-api' },
      { term: 'Banks', text: 'doviz.com and the banks’ own pages' },
      {
        term: 'Stocks, delayed 15 minutes',
        text: 'İş Yatırım, Yahoo Finance, Borsa İstanbul, Nasdaq Trader',
      },
      { term: 'Funds, once a day', text: 'TEFAS' },
      {
        term: 'Past rates and inflation',
        text: 'Central Bank of the Republic of Türkiye, Frankfurter',
      },
      { term: 'Physical gold', text: 'Each seller’s own site. Kesedar earns nothing from a sale.' },
    ],
    licences: 'Open-source licences',
  },
};
