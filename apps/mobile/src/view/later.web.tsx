import { memo, type FunctionComponent } from 'react';
import { onDemand } from '~/shared/lib';
import { UnreachableScreen } from '~/shared/ui';
import type * as Views from './laterViews';

// One script for all: what two scripts share, Expo would put back into the launch.
const views = onDemand(() => import('./laterViews'));

export const laterView = (name: keyof typeof Views) =>
  memo(views.component(name, <UnreachableScreen />) as FunctionComponent);
