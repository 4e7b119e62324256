// Mistakes of text recognition that have only one right reading.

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
    .replace(/^([0-3]\d)[.,]?([01]\d)[.,]?(20[23]\d)[.,]?$/, '$1.$2.$3')
    .replace(/(?<=\d);(?=\d\d)/g, ',')
    .replace(/^ONB$/, 'QNB')
    .replace(/^:?['‘“"|[\]_]+|[|[\]_]+$/g, '');
