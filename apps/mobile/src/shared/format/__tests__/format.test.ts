import { createFormat } from '..';

const [en, tr] = ['en', 'tr'].map((language) => createFormat(language, false));

test.each([
  ['money', ['1234.565'], '₺1,234.57', '₺1.234,57'],
  ['money', ['-0.004', 'USD', { signed: true }], '$0.00', '$0,00'],
  ['money', ['-999999.995', 'EUR'], '−€1,000,000.00', '−€1.000.000,00'],
  ['kurus', [300000, { signed: true, decimals: 0 }], '+₺3,000', '+₺3.000'],
  ['price', [0.118734], '₺0.118734', '₺0,118734'],
  ['quantity', ['0.000000329'], '0.000000329', '0,000000329'],
  ['percent', ['10', { signed: true }], '+10%', '+%10'],
  ['percent', ['-2.55'], '−2.6%', '−%2,6'],
  ['compactKurus', [2_901_300], '29.0k', '29,0\u00a0bin'],
  ['compactKurus', [99_999_999], '1.0M', '1,0\u00a0milyon'],
  ['compactKurus', [13_400_000], '134k', '134\u00a0bin'],
  ['unitName', ['TRY'], 'TRY', 'TL'],
  ['unitName', ['USD'], 'USD', 'USD'],
  ['weekday', ['2027-01-11'], 'Mon 11 Jan', '11 Oca Pzt'],
  ['nearDay', ['2026-12-15', '2027-01-07'], '15 Dec 2026', '15 Ara 2026'],
])('%s of %j', (name, given, english, turkish) => {
  expect([en[name](...given), tr[name](...given)]).toEqual([english, turkish]);
});

test('the eye hides what is the user’s own and leaves public prices', () => {
  const hidden = createFormat('en', true);
  expect(
    [hidden.money('5'), hidden.kurus(5), hidden.quantity('5'), hidden.compactKurus(5)].join()
  ).not.toMatch(/\d/);
  expect(hidden.price('3300')).toBe('₺3,300.00');
});
