import { expect, test } from 'vitest';
import { withInstruments } from '../catalogue';
import { readCsv } from './support';

const LISTINGS = [
  ['fund:OPB', 'ÖRNEK PORTFÖY BİRİNCİ PARA PİYASASI (TL) FONU'],
  ['fund:OPD', 'ÖRNEK PORTFÖY BİRİNCİ DEĞİŞKEN FON'],
  ['fund:OPE', 'ÖRNEK PORTFÖY EUROBOND (DÖVİZ) FONU'],
  ['stock:KUZEY', 'KUZEYTAŞ ELEKTRONİK A.Ş.'],
].map(([id, name]) => ({ id, name, kind: id.split(':')[0], symbol: id.split(':')[1] }));

async function resolved(printed, currency = 'TRY', listings = LISTINGS) {
  const reading = await readCsv(
    `Tarih;Kod;İşlem;Adet;Fiyat;Para Birimi\n14.12.2026;${printed};Alış;2;1,5;${currency}`
  );
  const { rows, warnings } = withInstruments(reading, () => listings);
  return [rows[0].instrumentId, ...warnings.map(({ code }) => code)];
}

test.each([
  ['OPB', 'fund:OPB'],
  ['kuzey', 'stock:KUZEY'],
  ['Kuzeytaş', 'stock:KUZEY'],
  ['KUZEY KUZEYTAŞ ELEKTRONİK', 'stock:KUZEY'],
  ['Örnek Portföy Birinci Para Piyasası Fonu', 'fund:OPB'],
  ['ÖRNEK PORT. BİRİNCİ DEĞİŞ', 'fund:OPD'],
  ['Gram Altın', 'gram-gold'],
  ['Altın (Gram)', 'gram-gold'],
  ['ALTIN_CEYREK', 'quarter-gold'],
  ['ALTINYARIM', 'half-gold'],
  ['Altın - Tam', 'full-gold'],
  ['Altın (Cumhuriyet)', 'ata-gold'],
  ['Ziynet Çeyrek', 'quarter-gold'],
  ['Çeyrek Altın (Eski)', 'quarter-gold-old'],
  ['Yarım - Yeni', 'half-gold'],
  ['Dolar', 'usd'],
])('"%s" is %s', async (printed, id) => {
  expect(await resolved(printed)).toEqual([id]);
});

test('bracelets counted in pieces are found, and flagged because they are held by the gram', async () => {
  expect(await resolved('22 Ayar Bilezik')).toEqual(['bracelet-22k', 'doubtful']);
});

test.each(['OPX', 'GUNEY', 'ÖRNEK PORTFÖY BİRİNCİ', 'BAŞKA PORTFÖY BİRİNCİ DEĞİŞKEN FON'])(
  '"%s" gets no instrument, and is flagged',
  async (printed) => {
    expect(await resolved(printed)).toEqual([undefined, 'unknown_code']);
  }
);

test('a code in dollars is a US stock, unless a fund of that code is dealt in dollars', async () => {
  expect(await resolved('OPB', 'USD')).toEqual(['us:OPB']);
  expect(await resolved('OPE', 'USD')).toEqual([undefined, 'unknown_code']);
});

test('while no stocks are listed, a code is taken as printed', async () => {
  expect(await resolved('GUNEY', 'TRY', LISTINGS.slice(0, 3))).toEqual([undefined]);
});
