// Made-up statements with known figures, by which an operator tries a model.
import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import type { Settings } from '../../settings';
import { isProvedWhole } from '../checks';
import type { ModelPage } from '../job';
import { askModel } from './ask';
import { kindOfFailure } from './failures';
import { verified } from './verify';

const STATEMENT = [
  'Kredi Kartı Hesap Özeti',
  'Kart Numarası | 5400 00** **** 4821',
  'Hesap Kesim Tarihi | 07.12.2026',
  'Son Ödeme Tarihi | 17.12.2026',
  'Önceki Dönem Borcu | 800,00 TL',
  'Dönem Borcu | 1.750,25 TL',
  'Asgari Ödeme Tutarı | 350,05 TL',
  'İşlem Tarihi | Açıklama | Taksit | Tutar',
  '20.10.2026 | MOBİLYA | 2/6 | 500,00',
  '16.11.2026 | HESAPTAN ÖDEME | | +800,00',
  '23.11.2026 | MARKET | | 1.250,25',
];
const DEBT = 1750.25;

/** About as many tokens as a statement of four pages, with little to answer. */
const SMALL_PRINT = range(1, 300).map(
  (number) =>
    `Madde ${number}. Kart hamili, hesap özetine son ödeme tarihinden itibaren on gün içinde itiraz edebilir.`
);

function picture() {
  const font = createRequire(import.meta.url).resolve(
    'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'
  );
  GlobalFonts.registerFromPath(font, 'Probe');
  const canvas = createCanvas(1000, 50 * (STATEMENT.length + 1));
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = 'black';
  pen.font = '30px Probe';
  for (const [index, line] of STATEMENT.entries()) pen.fillText(line, 40, 50 * (index + 1));
  return canvas.toBuffer('image/jpeg');
}

const PROBES: Record<string, () => ModelPage> = {
  'Short text': () => STATEMENT.join('\n'),
  'Long text': () => [...STATEMENT, ...SMALL_PRINT].join('\n'),
  Photo: picture,
};

export async function* probeModel(settings: Settings) {
  for (const [name, makePage] of Object.entries(PROBES)) {
    const pages = [makePage()];
    const failure = await askModel(pages, settings).then(
      (answer) =>
        answer.fields.periodDebt === DEBT && isProvedWhole(verified(answer, pages))
          ? undefined
          : 'figures misread',
      kindOfFailure
    );
    yield { name, failure };
  }
}
