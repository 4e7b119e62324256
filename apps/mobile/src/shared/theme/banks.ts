import { foldText } from '@kesedar/core/text';

// Each is close to the bank's own colour, and dark enough for white letters in either theme.
// A bank is also known by its card programmes. The first that matches counts.
const BANKS: [name: RegExp, initials: string, colour: string][] = [
  [/enpara|encard/, 'EN', '#8E3A96'],
  [/akbank|axess|wings/, 'AK', '#C8102E'],
  [/yapi ?kredi|\bykb\b/, 'YK', '#5A2C83'],
  [/\bis ?bank|maximum|maximiles/, 'İŞ', '#1B3F8B'],
  [/ziraat katilim/, 'ZK', '#A3232B'],
  [/ziraat|bankkart/, 'ZB', '#B5121B'],
  [/vakif katilim/, 'VK', '#A8136B'],
  [/vakif/, 'VB', '#8A6500'],
  [/halk|paraf/, 'HB', '#00609F'],
  [/turkiye finans/, 'TF', '#00777B'],
  [/qnb|finansbank|cardfinans/, 'QNB', '#7A1A52'],
  [/deniz/, 'DB', '#00539B'],
  [/teb\b/, 'TEB', '#00774A'],
  [/kuveyt|saglam/, 'KT', '#0B6B53'],
  [/\bing\b/, 'ING', '#B84700'],
  [/hsbc/, 'HS', '#C40010'],
  [/albaraka/, 'AT', '#B5451B'],
  [/seker/, 'ŞB', '#2B7332'],
  [/odea/, 'OB', '#45484F'],
  [/fiba/, 'FB', '#0A64A4'],
  [/garanti|bbva/, 'GB', '#1C7A45'],
];

/** The letters and colour of the bank that a text names. */
export function bankMarkOf(text: string) {
  const folded = foldText(text);
  const [, initials, colour] = BANKS.find(([name]) => name.test(folded)) ?? [];
  return colour && { initials, colour };
}
