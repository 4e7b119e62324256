// When text recognised in a picture should not be trusted.
import type { Figure } from './layout/figures';
import type { Run } from './layout/lines';

const SURE_CONFIDENCE = 70;

export const isFromPicture = ({ confidence }: Run) => confidence !== undefined;

export const isUnclear = ({ confidence = 100 }: Pick<Run, 'confidence'>) =>
  confidence < SURE_CONFIDENCE;

/** A comma that was not seen makes an amount a hundred times too large. */
export const lostItsComma = (cell: Run, figure: Figure) => isFromPicture(cell) && !figure.hasKurus;
