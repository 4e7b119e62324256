import type { InstalmentParts } from '@kesedar/core/loan';
import clsx from 'clsx';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import type { Tone } from '~/shared/theme';
import { Text } from '~/shared/ui';
import { partsOf } from '../../model/parts';

interface FiguresProps {
  title: string;
  of: InstalmentParts;
  tone?: Tone;
  badge?: ReactNode;
}

export function Figures({ title, of, tone, badge }: FiguresProps) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const parts = partsOf(of);
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text size="row" weight="semibold" tone={tone}>
          {title}
        </Text>
        {badge}
        <Text figure size="row" weight="semibold" tone={tone} className="ml-auto">
          {format.kurus(of.amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-5">
        {chunk(parts, Math.ceil(parts.length / 2)).map((column) => (
          <View key={column[0]?.name} className={clsx(parts.length > 2 && 'grow')}>
            {column.map(({ name, amount }) => (
              <View key={name} className="flex-row justify-between gap-1">
                <Text size="caption" tone="muted">
                  {t(`parts.${name}`)}
                </Text>
                <Text figure size="caption" tone="muted">
                  {format.kurus(amount)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
