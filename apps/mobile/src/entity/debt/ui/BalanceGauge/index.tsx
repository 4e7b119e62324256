import type { Hundredths } from '@kesedar/core/debt';
import { LIRA } from '@kesedar/core/market';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { BigAmount, Text } from '~/shared/ui';
import { sumText } from '../../model/sumText';

interface BalanceGaugeProps {
  label: string;
  amount: Hundredths;
  unit?: string;
  /** The bar, and the captions under its two ends. */
  children: ReactNode;
  left: string;
  right?: string;
}

export function BalanceGauge({
  label,
  amount,
  unit = LIRA.id,
  children,
  left,
  right,
}: BalanceGaugeProps) {
  const format = useFormat();
  return (
    <View className="gap-2 py-2">
      <View accessible>
        <Text tone="muted">{label}</Text>
        <BigAmount value={sumText({ unit, amount }, format)} />
      </View>
      {children}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" tone="muted">
          {left}
        </Text>
        <Text size="caption" tone="muted">
          {right}
        </Text>
      </View>
    </View>
  );
}
