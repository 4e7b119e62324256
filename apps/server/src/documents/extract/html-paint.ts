// How the cells of a web page are coloured: by tag, attribute, inline style or the rule of a class.
import { memoize } from 'es-toolkit';
import type { Paint } from '../layout/lines';

interface Tag {
  type: string;
  name?: string;
  attribs?: Partial<Record<string, string>>;
  children?: Tag[];
}

/** Every cell may name one long rule many times over. */
const [MAX_STYLE_LENGTH, MAX_CLASSES, MAX_DEPTH] = [1000, 4, 4];

const STYLE_OF_TAG = new Map([
  ['b', 'font-weight:bold'],
  ['strong', 'font-weight:bold'],
  ['i', 'font-style:italic'],
  ['em', 'font-style:italic'],
  ['s', 'text-decoration:line-through'],
  ['strike', 'text-decoration:line-through'],
  ['del', 'text-decoration:line-through'],
]);

const PLAIN_GROUND = /^(?:white|#fff|#ffffff|rgb\(255, ?255, ?255\)|none|transparent|auto)$/;
const PLAIN_PRINT = /^(?:black|#000|#000000|rgb\(0, ?0, ?0\)|windowtext|normal|400|none|auto)$/;
/** Excel strikes text through with a property of its own. */
const OF_PRINT = ['color', 'font-weight', 'font-style', 'text-decoration', 'text-line-through'];

/** Of two declarations of one property, the later counts. */
function paintOfStyle(style: string): Paint | undefined {
  const declared = new Map(
    style.split(';').map((declaration) => {
      const [property = '', value = ''] = declaration.toLowerCase().split(':');
      return [property.trim().replace('background-color', 'background'), value.trim()];
    })
  );
  const unless = (plain: RegExp) => (property: string) =>
    (declared.get(property) ?? '').replace(plain, '');
  const fill = unless(PLAIN_GROUND)('background')
    .replace(/^#(.)(.)(.)$/, '$1$1$2$2$3$3')
    .replace('#', '')
    .toUpperCase();
  const ink = OF_PRINT.map(unless(PLAIN_PRINT)).join('');
  return fill || ink ? { fill, ink } : undefined;
}

function stylesOfClasses(styleSheet: string) {
  const styles = new Map<string, string>();
  for (const rule of styleSheet.split('}')) {
    const [selectors = '', style = ''] = rule.split('{').slice(-2);
    for (const [name] of selectors.matchAll(/(?<=\.)[\w-]+/g))
      styles.set(name, style.slice(0, MAX_STYLE_LENGTH));
  }
  return styles;
}

/** Gives a cell's paint from its row, itself and the tags inside it. */
export function painterFor(styleSheet: string) {
  const classes = stylesOfClasses(styleSheet);
  const paintOf = memoize(paintOfStyle);

  function ownStyle({ name = '', attribs = {} }: Tag) {
    let style = STYLE_OF_TAG.get(name) ?? '';
    if (attribs.color) style += `;color:${attribs.color}`;
    if (attribs.bgcolor) style += `;background:${attribs.bgcolor}`;
    for (const one of attribs.class?.split(' ', MAX_CLASSES) ?? [])
      style += `;${classes.get(one) ?? ''}`;
    return `;${style};${attribs.style ?? ''}`;
  }

  function styleWithin(tag: Tag, depth: number): string {
    const inner = depth > 0 && tag.children?.find(({ type }) => type === 'tag');
    return ownStyle(tag) + (inner ? styleWithin(inner, depth - 1) : '');
  }

  return (row: Tag, cell: Tag) => paintOf(ownStyle(row) + styleWithin(cell, MAX_DEPTH));
}
