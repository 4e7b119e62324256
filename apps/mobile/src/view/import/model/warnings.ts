import { needsCorrecting, type JudgedLine } from '@kesedar/core/import';

export function flagOf(line: JudgedLine<unknown>) {
  if (needsCorrecting(line) && line.duplicate !== 'recorded') return line.heldBack;
  return line.duplicate ?? line.heldBack ?? (line.replaces ? 'corrects' : undefined);
}

export function doubtsOf(line: JudgedLine<unknown>) {
  const doubt = !needsCorrecting(line) && line.duplicate !== 'recorded' && line.doubt;
  return doubt ? [doubt, ...(line.otherDoubts ?? [])] : [];
}
