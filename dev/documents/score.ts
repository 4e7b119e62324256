// How the reader does on a folder of documents in the fixtures' form, whose names open with "pdf" or "sheet".
import { withInstruments } from '@kesedar/server/documents/catalogue';
import { readDocument } from '@kesedar/server/documents/read-document';
import { difference, isEqual, partition } from 'es-toolkit';
import { describeReply } from './describe';
import { fixturesIn } from './fixtures';
import { toGrid } from './markup';
import { renderPdf, renderSheet } from './render';

const isFlag = (line: string) => /^(?:warning|question|unplacedSheet)/.test(line);

function verdictOn(read: string[], expected: string[]) {
  const [flags, figures] = partition(read, isFlag);
  if (isEqual(figures, expected)) return 'exact';
  if (flags.length > 0) return 'flagged';
  // A plan's rate follows from its rows.
  if (
    isEqual(
      figures,
      expected.filter((line) => !line.startsWith('monthlyRate'))
    )
  )
    return 'lacks the rate';
  return figures[0] === 'refused' ? 'refused' : 'silently wrong';
}

export async function scoreDocuments(folder: string) {
  const scores = [];
  for (const { name, markup, expected } of fixturesIn(new URL(`${folder}/`, import.meta.url))) {
    const file = name.startsWith('pdf')
      ? ({ kind: 'pdf', bytes: await renderPdf(markup) } as const)
      : ({ kind: 'sheet', bytes: renderSheet(toGrid(markup)) } as const);
    const found = await readDocument({ files: [file], today: '2027-01-07', forModel: false });
    const reply =
      found && found.docType !== 'unplacedSheet' ? withInstruments(found, () => []) : found;
    const read = (reply ? describeReply(reply) : ['refused']).map((line) =>
      line.replace(/ \|.*/, '')
    );
    scores.push({
      name,
      verdict: verdictOn(read, expected),
      unexpected: difference(read, expected),
    });
  }
  return scores;
}
