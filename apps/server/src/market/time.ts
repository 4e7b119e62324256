/** Reads `2026-10-29 16:54:19` or `29.10.2026 16:54:19`, with or without the time. */
export function istanbulTime(text: string) {
  const [date = '', time = '00:00'] = text.trim().split(' ');
  return Date.parse(`${date.replace(/^(\d\d)\D(\d\d)\D(\d{4})$/, '$3-$2-$1')}T${time}+03:00`);
}
