// Some banks' ".xls" is a web page. Its cells are taken as text, as a spreadsheet reader would
// turn 1.234,56 into 1.23456 and the instalment 2/6 into a date.
import { load } from 'cheerio';
import type { Grid } from './grid';
import { painterFor } from './html-paint';
import { textOf } from './text';

const BLOCKS = 'tr, h1, h2, h3, h4, h5, h6, p, div, caption';
const MAX_SPAN = 50;

export function gridsOf(bytes: Uint8Array): Grid[] {
  const $ = load(textOf(bytes));
  const paintOf = painterFor($('style').text());
  $('script, style').remove();
  $('br').replaceWith(' ');

  const grid: Grid = [];
  const paints: Grid['paints'] = [];
  for (const element of $(BLOCKS)) {
    const block = $(element);
    if (element.tagName === 'tr') {
      if (block.find('tr').length > 0) continue;
      const cells: string[] = [];
      for (const cell of block.children()) {
        (paints[grid.length] ??= [])[cells.length] = paintOf(element, cell);
        cells.push($.text([cell]));
        cells.length +=
          Math.min(Math.max(parseInt(cell.attribs.colspan ?? '') || 1, 1), MAX_SPAN) - 1;
      }
      grid.push(cells);
    } else if (block.find(BLOCKS).length === 0 && block.closest('tr:not(:has(tr))').length === 0) {
      grid.push([block.text()]);
    }
  }
  return [Object.assign(grid, { paints })];
}
