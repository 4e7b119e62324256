export const caretAfter = ({ target }: { target: HTMLInputElement }) =>
  target.selectionEnd ?? undefined;

export const placeCaret = (input: HTMLInputElement, at: number) => input.setSelectionRange(at, at);
