/** Lower case without Turkish letters or accents, so that "İş" and "is" compare equal. */
export const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .toLowerCase();

/** Whether every word of the query occurs in the text, whatever the case or Turkish letters. */
export function textMatcher(query: string) {
  const words = foldText(query).split(/\s+/);
  return (text: string) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
