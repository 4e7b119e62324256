import type { Valuation } from '@kesedar/core/portfolio';
import { netWorthOf } from '@kesedar/core/worth';
import { useMemo } from 'react';
import { useAssets } from '~/entity/asset';
import { useDebtOverview } from '~/entity/debt';

export function useNetWorth(valuation: Valuation) {
  const assets = useAssets();
  const debts = useDebtOverview();
  return useMemo(() => netWorthOf({ valuation, assets, debts }), [valuation, assets, debts]);
}
