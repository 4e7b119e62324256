// Constructed documents are written as text. A line that opens with "@" sets the columns of the
// table under it, as shares of the page's width, with ">" before a right-aligned one. A line that
// holds "|" is a row of that table, in whose cells \n breaks a line. "---" starts a new page. Any
// other line is a paragraph.
import { zip } from 'es-toolkit';

export interface MarkupCell {
  text: string;
  share: number;
  align: 'left' | 'right';
}

export function parseMarkup(markup: string): MarkupCell[][][] {
  let columns: string[] = [];
  return markup.split('\n---\n').map((page) =>
    page.split('\n').flatMap((line): MarkupCell[][] => {
      if (line.startsWith('@')) columns = line.split(/ +/).slice(1);
      if (line.startsWith('@') || !line.trim()) return [];
      if (!line.includes('|')) return [[{ text: line.trim(), share: 1, align: 'left' }]];
      return [
        line.split('|').map((text, index) => ({
          text: text.trim().replaceAll('\\n', '\n'),
          share: Number(columns[index]?.replace('>', '')) / 100,
          align: columns[index]?.startsWith('>') ? 'right' : 'left',
        })),
      ];
    })
  );
}

export const toGrid = (markup: string) =>
  parseMarkup(markup)
    .flat()
    .map((cells) => cells.map(({ text }) => text));

/** The same document with its columns gone, as when its text is copied out and printed again. */
export const toPlainText = (markup: string) =>
  toGrid(markup)
    .flatMap((cells) => zip(...cells.map((text) => text.split('\n'))))
    .map((words) => words.filter(Boolean).join(' '))
    .join('\n');
