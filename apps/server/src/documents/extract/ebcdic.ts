// Akbank's fonts can lack a Unicode map, and their character codes are then EBCDIC.

/** Runs of consecutive codes. Turkish letters move from file to file, so they are dropped. */
const RUNS: [firstCode: number, characters: string][] = [
  [0x40, ' '],
  [0x4b, '.<(+'],
  [0x50, '&'],
  [0x5c, '*);'],
  [0x60, '-/'],
  [0x6b, ',%_>?'],
  [0x7a, ':'],
  [0x7d, "'="],
  [0x81, 'abcdefghi'],
  [0x91, 'jklmnopqr'],
  [0xa2, 'stuvwxyz'],
  [0xc1, 'ABCDEFGHI'],
  [0xd1, 'JKLMNOPQR'],
  [0xe2, 'STUVWXYZ'],
  [0xf0, '0123456789'],
];

const windows = new TextDecoder('windows-1254');

/** By what a code looks like when read as Latin-1, or in a font's Windows encoding. */
const CHARACTERS = new Map([
  [' ', ' '],
  ...RUNS.flatMap(([firstCode, characters]) =>
    [...characters].flatMap((character, offset) => {
      const code = firstCode + offset;
      return [String.fromCharCode(code), windows.decode(Uint8Array.of(code))].map(
        (glyph) => [glyph, character] as const
      );
    })
  ),
]);

/** Digits show as ð to ù, and the marks of an amount or a date as K, k and a. */
export const isEbcdic = (text: string) => /[ð-ù][Kka][ð-ù]{2}/.test(text);

export function fromEbcdic(text: string) {
  let decoded = '';
  let previous: string | undefined = ' ';
  for (const glyph of text) {
    // The Windows encoding shows a bullet for "a" as well as "n", which mostly follows a vowel.
    const isA: boolean = glyph === '•' && /[^aeiou]/i.test(previous ?? '');
    previous = isA ? 'a' : CHARACTERS.get(glyph);
    decoded += previous ?? '';
  }
  return decoded;
}
