import '../../global.css';

export { Shell as default } from '~/view/shell';

// A screen opened by a link or a reminder still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
