// Lays chosen files of `npm run screenshots` side by side, one strip for each page of the docs.
import sharp from 'sharp';

const PHONE = { width: 390, height: 844 };
const GAP = 24;

const inEnglish = (...shots: string[]) => shots.map((shot) => `${shot}.en-light`);
const inTurkish = (...shots: string[]) => shots.map((shot) => `${shot}.tr-dark`);

const STRIPS = {
  light: inEnglish('history', 'holding', 'planning-tiles', 'card'),
  dark: inTurkish('holding', 'markets', 'compare', 'month-ahead'),
  'first-day': inEnglish('portfolio-empty', 'holding-new', 'add'),
  portfolio: inEnglish('history', 'holding', 'insights'),
  markets: inEnglish('markets', 'instrument', 'markets-banks'),
  compare: inEnglish('compare', 'compare-seller'),
  cards: inEnglish('card', 'add-spending'),
  debts: inEnglish('debts', 'calendar', 'overdraft'),
  loans: inEnglish('loan', 'loan-prepayment'),
  'net-worth': inEnglish('net-worth', 'asset', 'person'),
  planning: inEnglish('month-ahead', 'debt-free', 'cash-or-instalments'),
  import: inEnglish('import', 'import-statement', 'import-to-check'),
  accounts: inEnglish('sign-in-email', 'account', 'overwritten'),
  'your-data': inEnglish('backup', 'backup-preview'),
};

const outline = (paint: string) =>
  Buffer.from(
    `<svg width="${PHONE.width}" height="${PHONE.height}">
      <rect x="1" y="1" width="${PHONE.width - 2}" height="${PHONE.height - 2}" rx="24" ${paint}/>
    </svg>`
  );

/** A tall shot is cut to its first screen. */
const phoneOf = (shot: string) =>
  sharp(`screenshots/${shot}.png`)
    .resize({ ...PHONE, position: 'top' })
    .composite([
      { input: outline('fill="#000"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#A5A6A9" stroke-width="2"') },
    ])
    .toBuffer();

for (const [name, shots] of Object.entries(STRIPS)) {
  const phones = await Promise.all(shots.map(phoneOf));
  const step = PHONE.width + GAP;
  const size = { width: phones.length * step - GAP, height: PHONE.height };
  await sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .composite(phones.map((input, place) => ({ input, top: 0, left: place * step })))
    .webp({ quality: 85, smartSubsample: true })
    .toFile(`docs/pictures/${name}.webp`);
}
