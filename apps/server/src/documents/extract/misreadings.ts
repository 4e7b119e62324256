// Mistakes of text recognition that have only one right reading.
import { isUnclear } from '../doubt';
import type { Run } from '../layout/lines';

const digitsOf = (text: string) => Number(text.replace(/\D/g, ''));

/** The "=" of 500,00x6=3.000,00 comes out as anything or nothing, but the product shows its place. */
function withEqualsSign(word: string) {
  const [, part, rest] = /^([\d.]+,\d\d)[xX*](\d.+,\d\d)$/.exec(word) ?? [];
  if (!part || !rest) return word;
  for (const [countEnd, totalStart] of [
    [1, 2],
    [2, 3],
    [1, 1],
    [2, 2],
    [1, 3],
    [2, 4],
  ]) {
    const [count, total] = [Number(rest.slice(0, countEnd)), rest.slice(totalStart)];
    if (Math.abs(digitsOf(part) * count - digitsOf(total)) <= count ** 2) {
      return `${part}x${count}=${total.replace(/^\D+/, '')}`;
    }
  }
  return word;
}

export const fixMisreadings = (word: string) =>
  withEqualsSign(word)
    .replace(/^(.*[.,]\d\d|)[1I7]L$/, '$1TL')
    .replace(/(?<=^|\d[.,/]?)[Oo](?=[.,/]?\d)|(?<=\d[.,]\d)[Oo]$/g, '0')
    .replace(/^([0-3]\d)[.,/]?([01]\d)[.,/]?(20[23]\d)[.,]?$/, '$1.$2.$3')
    .replace(/^[ilIı](?=\d+[.,]\d)/, '1')
    .replace(/(?<=\d);(?=\d\d)/g, ',')
    .replace(/^ONB$/, 'QNB')
    .replace(/^:?['‘“"|[\]_]+|[|[\]_]+$/g, '');

/** In font sizes. */
export const FOUR_DIGITS_WIDE = 2.2;

/** Groups of stars can come out as letters: faint words of one width, before the last four digits. */
export function restoreStars(words: Run[]) {
  const widthOf = ({ left, right }: Run) => right - left;
  for (const [index, ending] of words.entries()) {
    if (index < 3 || !/^\d{4}$/.test(ending.text)) continue;
    const [first, second, third] = words.slice(index - 3, index).filter(({ y }) => y === ending.y);
    if (!first || !second || !third) continue;
    const groups = /^\d{4}$/.test(first.text) ? [second, third] : [first, second, third];
    // Stars are small, so the height of their line is no measure of its print.
    const size = widthOf(ending) / FOUR_DIGITS_WIDE;
    const isStars = (group: Run) =>
      isUnclear(group) && Math.abs(widthOf(group) - widthOf(third)) < size / 5;
    if (!groups.every(isStars)) continue;
    for (const group of groups) group.text = '****';
    for (const word of [first, second, third, ending]) word.size = size;
  }
}

const hasStars = ({ text }: Run) => /[*#]\S{0,2}[*#]/.test(text);

/** The words that end card numbers, and those before them, whose faintness says nothing of the ending. */
export function cardEndings(words: Run[]) {
  const upTo = (index: number, count: number) =>
    words.slice(Math.max(0, index + 1 - count), index + 1).filter(({ y }) => y === words[index]?.y);
  const endings = words.filter(
    (word, index) => /(?<![.,/])\d{4}$/.test(word.text) && upTo(index, 3).some(hasStars)
  );
  // Stars beside digits come out as digits: 11** as 1144.
  const groups = endings
    .flatMap((ending) => upTo(words.indexOf(ending), 4))
    .filter(({ text }) => /^[\d*#]{3,6}$/.test(text));
  const masks = [...words.filter(hasStars), ...groups].filter((word) => !endings.includes(word));
  return { endings, masks };
}
