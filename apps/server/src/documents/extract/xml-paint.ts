// The fills and fonts of an Excel 2003 XML workbook, which the spreadsheet library drops.
import type { Look } from './paint';

const attributeOf = (tag: string, name: string) =>
  [...tag.matchAll(/[ :](\w{1,20})="([^"]{0,80})"/g)].find((found) => found[1] === name)?.[2];

const colourOf = (tag: string) => ({ rgb: attributeOf(tag, 'Color') });

/** By the style's id. A style keeps what its parent has and it does not set. */
export function looksOfXml(bytes: Uint8Array) {
  const looks = new Map<string | undefined, Look>();
  let look: Look = {};
  const markup = new TextDecoder().decode(bytes);
  const styles = markup.slice(0, Math.max(0, markup.search(/<\/(?:ss:|)Styles>/)));
  for (const [tag, name] of styles.matchAll(/<(?:ss:|)(Style|Font|Interior)\b[^<>]*>/g)) {
    const isOn = (mark: string) => attributeOf(tag, mark) === '1';
    if (name === 'Style') {
      look = { ...looks.get(attributeOf(tag, 'Parent') ?? 'Default') };
      looks.set(attributeOf(tag, 'ID'), look);
    } else if (name === 'Interior') {
      look.fill = { patternType: attributeOf(tag, 'Pattern'), fgColor: colourOf(tag) };
    } else {
      const [bold, italic, strike] = ['Bold', 'Italic', 'StrikeThrough'].map(isOn);
      look.font = { color: colourOf(tag), bold, italic, strike };
    }
  }
  return looks;
}
