import type { ReactNode } from 'react';
import { ask } from '~/shared/ui';

type Step = () => unknown;

export interface OfferProps {
  /** Closes the sheet, then takes the step. */
  choose: (step: Step) => void;
}

export async function offer(title: string, render: (choose: OfferProps['choose']) => ReactNode) {
  const step = await ask<Step>(title, render);
  await step?.();
}
