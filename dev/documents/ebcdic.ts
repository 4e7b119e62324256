import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const CHARACTERS = ' .(+*)-/,%:0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** The same characters in code page 500. */
const CODES = Buffer.from(
  '404b4d4e5c5d60616b6c7af0f1f2f3f4f5f6f7f8f981828384858687888991929394959697' +
    '9899a2a3a4a5a6a7a8a9c1c2c3c4c5c6c7c8c9d1d2d3d4d5d6d7d8d9e2e3e4e5e6e7e8e9',
  'hex'
);
const UNASSIGNED = 0x43;

/** Plain lines whose character codes are EBCDIC, in a font that does not say so. */
export function renderEbcdicPdf(text: string) {
  const pdf = new PDFDocument({ size: 'A4' }).text(' ');
  for (const [row, line] of text.split('\n').entries()) {
    const codes = Buffer.from(
      [...line].map((sign) => CODES[CHARACTERS.indexOf(sign)] ?? UNASSIGNED)
    );
    pdf.addContent(`BT /F1 7 Tf 1 0 0 -1 36 ${40 + 12 * row} Tm <${codes.toString('hex')}> Tj ET`);
  }
  pdf.end();
  return buffer(pdf);
}
