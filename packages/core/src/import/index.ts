export type { AssetPlan } from './asset-plan';
export {
  ASSET_ROW_PROPOSALS,
  assetRowForm,
  assetRowValues,
  figuresOfSide,
  LISTED_SIDES,
} from './asset-row-form';
export { instrumentIdOf, proposedPlace, type AssetRow } from './asset-rows';
export {
  effectiveWrites,
  planBatch,
  planBatchCleanup,
  type ImportContext,
  type ImportPlan,
} from './batch';
export { cardDescribedBy, cardsMatching, importedCardId } from './card-match';
export { cardOutcome, type CardPlan, type CardReview, type Correction } from './card-plan';
export { cardRowForm, cardRowValues } from './card-row-form';
export { correctedLines, type DraftLine } from './corrections';
export {
  cutDateProposal,
  interimStatement,
  lastRowDay,
  statementFiguresForm,
  statementFiguresValues,
  summaryFiguresForm,
  summaryFiguresValues,
} from './figure-forms';
export { fingerprintTexts, type DocumentRow } from './fingerprint';
export { foreignPartsOf, type ListedCardRow } from './foreign-rows';
export { IMPORT_KINDS, linesOfReading } from './kinds';
export {
  groupOf,
  isAllRecorded,
  isDoubted,
  isIncluded,
  needsCorrecting,
  unresolvedLines,
  type JudgedLine,
  type Line,
  type LineGroup,
} from './lines';
export {
  LOAN_ROW_PARTS,
  loanFiguresForm,
  loanFiguresValues,
  loanRowForm,
  loanRowValues,
  type LoanFigures,
} from './loan-forms';
export { loanMatching } from './loan-plan';
export { PLAN_CHOICES, type PlanAnswer, type PlanAnswers, type PlanQuestion } from './questions';
export type { StatementFigures } from './statement-effect';
export type { SummaryFigures } from './summary-effect';
export { importsBuiltOn, planUndo, undoOf } from './undo';
export { mediaTypeOf, refusalBeforeUpload } from './upload';
