// Turns markup into the files that people upload.
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { utils, write, type BookType } from '@e965/xlsx';
import PDFDocument from 'pdfkit';
import { parseMarkup } from './markup';

const FONT = createRequire(import.meta.url).resolve(
  'pretendard-std/dist/public/static/alternative/PretendardStd-Regular.ttf'
);
const MARGIN = 36;
const CELL_PADDING = 4;

export interface PdfStyle {
  password?: string;
  fontSize?: number;
  /** Space between rows, beyond that between the lines of one cell. */
  rowGap?: number;
  /** Where a short cell stands in a tall row: 0 at the top, 0.5 in the middle, 1 at the bottom. */
  verticalAlign?: number;
}

export function renderPdf(
  markup: string,
  { password, fontSize = 9, rowGap = 5, verticalAlign = 0 }: PdfStyle = {}
) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: FONT,
    autoFirstPage: false,
    userPassword: password,
    pdfVersion: '1.7',
  });
  for (const rows of parseMarkup(markup)) {
    pdf.addPage().fontSize(fontSize);
    const pageWidth = pdf.page.width - 2 * MARGIN;
    let y = MARGIN;
    for (const row of rows) {
      const cells = row.map(({ text, share, align }) => {
        // The font's contextual forms would turn the x of "4x500" into another sign.
        const options = {
          width: share * pageWidth - 2 * CELL_PADDING,
          align,
          features: { calt: false, tnum: true } as never,
        };
        return { text, options, height: pdf.heightOfString(text, options) };
      });
      const rowHeight = Math.max(...cells.map(({ height }) => height));
      if (y + rowHeight > pdf.page.height - MARGIN) {
        pdf.addPage();
        y = MARGIN;
      }
      let x = MARGIN + CELL_PADDING;
      for (const { text, options, height } of cells) {
        pdf.text(text, x, y + (rowHeight - height) * verticalAlign, options);
        x += options.width + 2 * CELL_PADDING;
      }
      y += rowHeight + rowGap;
    }
  }
  pdf.end();
  return buffer(pdf);
}

/** Page pictures with one line of real text, as a scanner leaves them. */
export function renderScan(pictures: Buffer[]) {
  const pdf = new PDFDocument({ size: 'A4', margin: 0, font: FONT, autoFirstPage: false });
  for (const picture of pictures) {
    pdf.addPage().image(picture, 0, 0, { fit: [pdf.page.width, pdf.page.height] });
    pdf.fontSize(7).text('Tarayıcı ile oluşturuldu 01.01.2027', MARGIN, pdf.page.height - 20);
  }
  pdf.end();
  return buffer(pdf);
}

export const renderSheet = (grid: unknown[][], bookType: BookType = 'xlsx'): Buffer =>
  write(utils.book_new(utils.aoa_to_sheet(grid, { UTC: true }), 'Sayfa1'), {
    type: 'buffer',
    bookType,
  });

export const renderHtml = (grid: string[][]) =>
  `<html><body><table>${grid
    .map(
      (cells) =>
        `<tr>${cells.map((text) => `<td>${text.replaceAll('&', '&amp;')}</td>`).join('')}</tr>`
    )
    .join('\n')}</table></body></html>`;
