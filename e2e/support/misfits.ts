/** Runs in the page. Names each text that is cut, broken inside a word, over another or read out of turn. */
export function findMisfits() {
  const SLACK = 1.5;
  const LONGEST_WORD = 16;
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  const scrollerOf = (element, axis) => {
    let box = element;
    while (box && !/auto|scroll/.test(getComputedStyle(box)[axis])) box = box.parentElement;
    return box;
  };

  function wordsOf(node) {
    return [...node.data.matchAll(/[\p{L}\d₺$€%+−][\p{L}\d₺$€%.,’'@]*/gu)].map(
      ({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return { word, boxes: [...range.getClientRects()].filter(({ width }) => width > 0) };
      }
    );
  }

  const misfits = new Set();
  const placed = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode.parentElement.closest('[dir=auto]');
    if (!text || !shown(text)) continue;
    // A long name may end in an ellipsis, but a figure may not.
    if (getComputedStyle(text).overflowX !== 'visible') {
      const cut =
        text.scrollWidth > text.clientWidth + SLACK || text.scrollHeight > text.clientHeight + 4;
      if (cut && /[₺$€]/.test(text.textContent)) misfits.add(`cut: ${text.textContent}`);
      if (cut) continue;
    }
    const frame = (
      text.closest('button, [role=radio], [role=tab]') ?? text.parentElement
    ).getBoundingClientRect();
    const edge = scrollerOf(text, 'overflowX') ? frame.right : Math.min(frame.right, innerWidth);
    const layer = scrollerOf(text, 'overflowY');
    for (const { word, boxes } of wordsOf(walker.currentNode)) {
      const [box] = boxes;
      if (!box) continue;
      // A name or an address can be longer than any line.
      const mustFit = !/\p{L}/u.test(word) || word.length <= LONGEST_WORD;
      if (boxes.length > 1 && mustFit) misfits.add(`broken: ${word}`);
      if (box.right > edge + SLACK || box.left < frame.left - SLACK)
        misfits.add(`outside: ${word}`);
      const under = placed.find(
        (other) =>
          other.layer === layer &&
          other.text !== text &&
          Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > SLACK &&
          Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > box.height / 3
      );
      if (under) misfits.add(`overlap: ${under.word} and ${word}`);
      const before = placed.at(-1);
      const sameRow =
        before && before.text !== text && text.closest('button')?.contains(before.text);
      if (
        sameRow &&
        box.right <= before.box.left &&
        box.bottom < before.box.bottom + box.height / 3
      )
        misfits.add(`read late: ${word} after ${before.word}`);
      placed.push({ word, box, text, layer });
    }
  }
  for (const input of top.querySelectorAll('input[inputmode=decimal]'))
    if (shown(input) && input.scrollWidth > input.clientWidth + SLACK)
      misfits.add(`cut: ${input.value}`);
  return [...misfits];
}
