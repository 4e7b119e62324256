// Constructed sheets whose rows say more than their main cells do.
import { expect, test } from 'vitest';
import { readCsv } from './support';

const codesIn = ({ warnings }) => warnings.map(({ code }) => code);

test.each([
  ['Altın', 'Tür', 'Çeyrek', 'quarter-gold'],
  ['Altın', 'Çeşit', 'Cumhuriyet', 'ata-gold'],
  ['XAU', 'Açıklama', 'Yarım altın', 'half-gold'],
  ['Altın', 'Tür', '22 Ayar Bilezik', 'bracelet-22k'],
  ['ALTIN', 'Açıklama', 'Darphane Altın Sertifikası', 'stock:ALTIN.S1'],
  ['Altın', 'Açıklama', 'Sertifikalı', 'gram-gold'],
  ['Altın', 'Nereden', 'Ata Kuyumculuk', 'gram-gold'],
  ['Altın', 'Açıklama', 'Cumhuriyet Şubesi', 'gram-gold'],
  ['Altın', 'Not', 'çeyrek', 'gram-gold', 'doubtful'],
  ['Altın', 'Açıklama', 'çeyrek altın verip aldım', 'gram-gold', 'doubtful'],
  ['Ziynet Altın', 'Not', '', 'gram-gold', 'doubtful'],
  ['Altın Kolye', 'Not', '', 'gram-gold', 'doubtful'],
])('%s whose %s is "%s" is %s', async (name, heading, cell, ...expected) => {
  const reading = await readCsv(
    `Tarih;Varlık;${heading};İşlem;Miktar;Fiyat\n14.03.2026;${name};${cell};Alış;2;10500`
  );
  expect([reading.rows[0].instrumentId, ...codesIn(reading)]).toEqual(expected);
});

test.each([
  ['1,5 bin;40,50', ['doubtful']],
  ['2K;40,50', ['doubtful']],
  ['100+50;40,50', ['doubtful']],
  ['100;40,50-41,00', ['doubtful']],
  ['100 lot;40,50 TL', []],
])('a quantity and a price of %s give %j', async (figures, codes) => {
  const reading = await readCsv(`Tarih;Hisse;İşlem;Lot;Fiyat\n14.03.2026;SISE;Alış;${figures}`);
  expect(codesIn(reading)).toEqual(codes);
});

test.each(['SATISFIYATI', 'SatisFiyati', 'sell_price'])(
  'a price under %s is a sale’s',
  async (heading) => {
    const { rows } = await readCsv(`Tarih;Hisse;Lot;${heading}\n14.03.2026;SISE;10;40,50`);
    expect(rows).toMatchObject([{ side: 'sell', unitPrice: 40.5 }]);
  }
);
