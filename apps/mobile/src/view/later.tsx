import { memo, type FunctionComponent } from 'react';
import * as views from './laterViews';

/**
 * On a phone every view is in the bundle, and its code first runs when it is opened.
 * Without `memo`, going back to one tab would have the router redraw all five.
 */
export const laterView = (name: keyof typeof views) => memo(views[name] as FunctionComponent);
