// A table's heading and rows share these, so that columns grow with the text and stay in line.
import { useTextScale, WHOLE_LINE } from '~/shared/theme';

const QUOTE_COLUMN = 90;
const BANK_NAME = 104;
const BANK_COLUMN = 73;

export function useQuoteLayout() {
  const { scale, lineWidth, cramped } = useTextScale();
  return {
    name: cramped && WHOLE_LINE,
    lastColumn: {
      minWidth: Math.min(Math.max(0.29 * lineWidth, QUOTE_COLUMN * scale), lineWidth / 2),
    },
  };
}

/** The three figures drop together under the name when they do not fit beside it. */
export function useBankLayout() {
  const { scale, lineWidth, stacked } = useTextScale();
  const column = Math.min(BANK_COLUMN * scale, Math.floor(lineWidth / 3));
  return {
    /** No room for three columns: each figure takes a line, with its own label. */
    stacked,
    name: { minWidth: BANK_NAME * scale, flex: 99 },
    figures: stacked
      ? WHOLE_LINE
      : ({ flexDirection: 'row', flexGrow: 1, flexBasis: 3 * column } as const),
    column: { minWidth: column, flexGrow: 1, paddingLeft: 4 },
  };
}
