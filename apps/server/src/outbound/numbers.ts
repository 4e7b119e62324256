// Each source has one number format, and text in any other reads as NaN rather than as a guess.

function formatOf(groupMark: string, decimalMark: string) {
  return (text: string | undefined) => {
    const [whole = '', fraction = '0', ...rest] = (text ?? '')
      .replace(/TL|[\s%$₺]/g, '')
      .split(decimalMark);
    const [lead = '', ...groups] = whole.split(groupMark);
    const isWellFormed =
      (groups.length > 0 ? /^-?[1-9]\d{0,2}$/ : /^-?\d+$/).test(lead) &&
      groups.every((group) => /^\d{3}$/.test(group)) &&
      /^\d+$/.test(fraction) &&
      rest.length === 0;
    return isWellFormed ? Number(`${lead}${groups.join('')}.${fraction}`) : NaN;
  };
}

/** `6.411` is 6411 and `49,728` is 49.728. A currency or percent sign may stand beside it. */
export const turkishNumber = formatOf('.', ',');

/** `6,662.6542` and `49.1274`. */
export const englishNumber = formatOf(',', '.');
