import { expect, test } from 'vitest';
import { phrases, vocabulary } from '../layout/phrases';

test.each([
  ['işlem tarihi', ['islem tarihi', 'i lem tarlhl', 'lem tarhniz', '12tlislem_tarihi']],
  ['^ödeme/iade$', ['odeme / iade', 'deme-ade']],
  ['A1 CAPİTAL (yatırım )?menkul', ['a1 capital menkul', 'a1capltal yatrm menkul']],
  ['^(mIk|t[+]?2)$', ['mlk', 't+2', 't2']],
  ['^(ortalama|ort)( alış| mal)?\\.?$', ['ort.', 'ort. mal.']],
  ['^(son|güncel)(?=.?[(]|$)', ['guncel (tl)', 'son']],
  ['^(net )?kar(?! pay)', ['net kar', 'kar zarar']],
])('a vocabulary finds "%s" wherever the phrase itself matches', (phrase, texts) => {
  const termsIn = vocabulary({ wanted: [phrase] });
  for (const text of texts) {
    expect(text).toMatch(phrases([phrase]));
    expect(termsIn(text)).toMatchObject([{ key: 'wanted' }]);
  }
});
