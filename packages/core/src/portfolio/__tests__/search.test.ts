import { expect, it } from 'vitest';
import { readActivityQuery } from '..';

const finds = (query) => readActivityQuery(query)('2026-06-01', 'Çeyrek altın Alış');

it.each(['01.06.2026', '1/6/26', '01.06', '01.06.', '06.2026', '2026-06-01', 'ceyrek 1.6.2026'])(
  'finds 1 June 2026 by %s',
  (query) => expect(finds(query)).toBe(true)
);

it.each(['06.01.2026', '11.06.2026', '01.06.2025', 'gram 01.06.2026'])('does not by %s', (query) =>
  expect(finds(query)).toBe(false)
);
