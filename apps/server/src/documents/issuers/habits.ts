// What one bank or broker does in its own way. A habit applies to that issuer's documents alone.
import type { CardReading, DecimalMark } from '@kesedar/core/document';
import type { Sign } from '../layout/figures';

export const MONEY = /(?<![\d.,])\d[\d.,]{0,14}[.,]\d\d(?!\d)/;

export interface Habits {
  decimalMark?: DecimalMark;
  /** The signs of money coming back to the card. */
  creditSigns?: Partial<Record<CardReading['docType'], readonly Sign[]>>;
  /** Marks of an instalment, with groups named `part`, `parts` or `left` (parts after this one). */
  partMarks?: readonly RegExp[];
  partsDatedBy?: CardReading['partsDatedBy'];
  /** The purchase's day and month in the text of a later part. */
  purchaseDay?: RegExp;
  /** The balance that it carries over is what is left after the period's payments. */
  carriesOverAfterPayments?: boolean;
  /** Headings under which dates and amounts are prose. */
  notices?: readonly RegExp[];
  /**
   * Trades told in running text, with groups named `symbol`, `quantity`, `unitPrice`, `buy` or
   * `sell`, and perhaps `date`, `amount` and `fee`.
   */
  tradeWordings?: readonly RegExp[];
  /** Rows that charge for the trades above them. */
  feeWordings?: readonly RegExp[];
}

export interface Issuer extends Habits {
  /** A key of `BANK_NAMES`, or else the name itself. */
  id: string;
  /** Legal names and web addresses. Card brands such as Bonus and World are shared. */
  names?: readonly string[];
  /** Its plain name is also an ordinary word. */
  onlyByNames?: boolean;
}
