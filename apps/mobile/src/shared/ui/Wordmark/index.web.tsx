import wordmark from '../../../../assets/wordmark.png';

/** In a browser an imported picture is its address. */
export const Wordmark = () => (
  <img alt="Kesedar" src={String(wordmark)} className="h-[22px] w-24 object-contain" />
);
