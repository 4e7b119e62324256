import '../../global.css';
import { laterView } from '~/view/later';
import { Shell } from '~/view/shell';

const BackgroundWork = laterView('BackgroundWork');

export default function RootLayout() {
  return <Shell background={<BackgroundWork />} />;
}

// A screen opened by a link or a reminder still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
