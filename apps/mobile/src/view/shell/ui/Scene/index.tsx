import type { ReactElement } from 'react';

type Layout = (screen: { children: ReactElement }) => ReactElement;

interface Scenes {
  presentation?: 'transparentModal';
  stacked?: Layout;
  tabbed?: Layout;
  tabSlide: number;
}

/** A phone's own navigation hides the screens behind the one in front. */
export const SCENES: Scenes = { tabSlide: 32 };
