// What each kind of document does to the user's records.
import type { Book } from '../book';
import type { Day } from '../calendar';
import type { CardReading, DocType, LoanReading, Reading, ReadingOf } from '../document';
import { planAssets } from './asset-plan';
import { exportedLinesOf, holdingLinesOf, tradeLinesOf } from './asset-rows';
import type { ImportContext, ImportPlan } from './batch';
import { planStatement, planSummary } from './card-plan';
import type { DocumentRow } from './fingerprint';
import { foreignPartsOf } from './foreign-rows';
import { readLines, type ReadLine } from './lines';
import { planLoanImport } from './loan-plan';

interface ImportKind<Type extends DocType> {
  /** The rows that the user goes through. */
  linesOf: (reading: ReadingOf<Type>, today: Day) => ReadLine<DocumentRow>[];
  /** What they would change. Each kind has its own `review`: the rows and the user's choices. */
  plan: (book: Book, review: never, context: ImportContext) => ImportPlan;
}
type ImportKinds = { [Type in DocType]: ImportKind<Type> };

const rowsAsRead = (reading: CardReading | LoanReading) =>
  readLines<DocumentRow>([...reading.rows, ...foreignPartsOf(reading).rows], reading.warnings);

export const IMPORT_KINDS = {
  cardStatement: { linesOf: rowsAsRead, plan: planStatement },
  midPeriod: { linesOf: rowsAsRead, plan: planSummary },
  fundTx: { linesOf: tradeLinesOf, plan: planAssets },
  metalReceipt: { linesOf: tradeLinesOf, plan: planAssets },
  holdingList: { linesOf: holdingLinesOf, plan: planAssets },
  loanPlan: { linesOf: rowsAsRead, plan: planLoanImport },
  ownExport: { linesOf: exportedLinesOf, plan: planAssets },
} satisfies ImportKinds;

function linesOfKind<Type extends DocType>(docType: Type, reading: ReadingOf<Type>, today: Day) {
  const kinds: ImportKinds = IMPORT_KINDS;
  return kinds[docType].linesOf(reading, today);
}

export const linesOfReading = (reading: Reading, today: Day) =>
  linesOfKind<DocType>(reading.docType, reading, today);
