// The font of each cell of an XLS, which the spreadsheet library reads and does not tell. The records
// and their fields are those of Microsoft's [MS-XLS].

interface XlsFont {
  color: { indexed?: number };
  bold: boolean;
  italic: boolean;
  strike: boolean;
}

const [END, FONT, SHEET, RUN_OF_NUMBERS, FORMAT] = [0x0a, 0x31, 0x85, 0xbd, 0xe0];
/** A formula, two kinds of text and two of number. Each opens with its row, column and format. */
const CELLS = new Set([0x06, 0xfd, 0x204, 0x203, 0x27e]);

const AUTOMATIC_COLOUR = 0x7fff;
const [ITALIC, STRUCK, BOLD_WEIGHT] = [2, 8, 700];
/** No font has this number, so those after it count one higher. */
const SKIPPED_FONT = 4;

/** By row and column, for the sheet at this place in the workbook's stream. */
export function fontsOfCells(stream: ArrayLike<number>, sheet: number) {
  const word = (at: number) => (stream[at] ?? 0) + 0x100 * (stream[at + 1] ?? 0);

  function walk(from: number, visit: (type: number, at: number, end: number) => void) {
    for (let at = from; at < stream.length && word(at) !== END; at += 4 + word(at + 2))
      visit(word(at), at + 4, at + 4 + word(at + 2));
  }

  const [fonts, formats, starts]: [XlsFont[], number[], number[]] = [[], [], []];
  walk(0, (type, at) => {
    if (type === SHEET) starts.push(word(at) + 0x10000 * word(at + 2));
    if (type === FORMAT) formats.push(word(at) - Number(word(at) > SKIPPED_FONT));
    if (type === FONT)
      fonts.push({
        color: word(at + 4) === AUTOMATIC_COLOUR ? {} : { indexed: word(at + 4) },
        bold: word(at + 6) >= BOLD_WEIGHT,
        italic: (word(at + 2) & ITALIC) > 0,
        strike: (word(at + 2) & STRUCK) > 0,
      });
  });

  const rows: (XlsFont | undefined)[][] = [];
  walk(starts[sheet] ?? stream.length, (type, at, end) => {
    const count = type === RUN_OF_NUMBERS ? (end - at - 6) / 6 : Number(CELLS.has(type));
    for (let cell = 0; cell < count; cell += 1)
      (rows[word(at)] ??= [])[word(at + 2) + cell] = fonts[formats[word(at + 4 + 6 * cell)] ?? 0];
  });
  return rows;
}
