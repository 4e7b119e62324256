// The built-in reader: the issuer, the kind and the style first, and then the rows.
import type { Day } from '@kesedar/core/calendar';
import {
  checked,
  type Answers,
  type Question,
  type Reading,
  type ReadingWarning,
} from '@kesedar/core/document';
import { isEqual } from 'es-toolkit';
import { faultScore } from './checks';
import { readerFor } from './identify';
import { ANY_ISSUER, issuerOf, nameOf, withOthersWordings } from './issuers';
import type { Line } from './layout/lines';
import { styleOf, theOtherWay } from './layout/style';
import type { Source } from './source';

const isAboutWording = ({ code }: ReadingWarning) =>
  code === 'parts_unknown' || code === 'sum_mismatch';

/** Undefined when the lines are none of the kinds of document. */
export function readLines(
  lines: readonly Line[],
  today: Day,
  answers: Answers = {}
): Reading | undefined {
  const issuer = issuerOf(lines);
  const reader = readerFor({ lines });
  const { style, open } = styleOf(lines, answers, issuer?.decimalMark);

  function attempt(source: Source) {
    const read = reader(source);
    const reading = read && checked(read);
    return { source, reading, faults: faultScore(reading) };
  }

  const { costBasis } = answers;
  let best = attempt({ lines, today, costBasis, habits: issuer ?? ANY_ISSUER, ...style });
  if (issuer && (best.reading?.warnings.some(isAboutWording) ?? true)) {
    const other = attempt({ ...best.source, habits: withOthersWordings(issuer) });
    if (other.faults < best.faults) best = other;
  }

  const questions: Question[] = [];
  for (const question of open) {
    const other = attempt({ ...best.source, ...theOtherWay(question) });
    if (other.faults === 0 && best.faults > 0) best = other;
    else if (!isEqual(other.reading, best.reading) && (best.faults > 0 || other.faults === 0))
      questions.push(question);
  }
  questions.push(...(best.reading?.questions ?? []));
  return (
    best.reading && {
      ...best.reading,
      bank: issuer && nameOf(issuer),
      questions: questions.length > 0 ? questions : undefined,
    }
  );
}
