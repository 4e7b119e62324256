import { isOverdue } from '@kesedar/core/debt';
import { planInstalment, scheduleTotals, type ScheduleRow } from '@kesedar/core/loan';
import type { Kurus } from '@kesedar/core/money';
import clsx from 'clsx';
import { chunk } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commit } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import type { Tone } from '~/shared/theme';
import { Badge, Icon, Panel, showFailure, Text, Touchable } from '~/shared/ui';
import { partsOf, type InstalmentParts } from '../../model/parts';

interface FiguresProps {
  title: string;
  of: InstalmentParts & { amount: Kurus };
  tone?: Tone;
  badge?: ReactNode;
}

function Figures({ title, of, tone, badge }: FiguresProps) {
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
        {chunk(parts, parts.length / 2).map((column) => (
          <View key={column[0]} className={clsx(column.length > 1 && 'grow')}>
            {column.map((part) => (
              <View key={part} className="flex-row justify-between gap-1">
                <Text size="caption" tone="muted">
                  {t(`parts.${part}`)}
                </Text>
                <Text figure size="caption" tone="muted">
                  {format.kurus(of[part])}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface ScheduleLineProps {
  loanId: string;
  row: ScheduleRow;
  closed: boolean;
}

export function ScheduleLine({ loanId, row, closed }: ScheduleLineProps) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const today = useToday();
  const { no, paid, dueDate, mark } = row;
  const badge =
    !paid && isOverdue({ kind: 'loan', date: dueDate }, today) ? (
      <Badge tone="loss" label={t('row.overdue')} />
    ) : (
      mark?.amount !== undefined && <Badge tone="info" label={t('row.corrected')} />
    );
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        role="checkbox"
        aria-label={t('row.mark', { no })}
        aria-checked={paid}
        disabled={closed}
        feedback="shrink"
        onPress={() => commit([planInstalment(loanId, row, { paid: !paid })]).catch(showFailure)}
        className="-mx-1 p-1">
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-full border-2',
            paid ? 'border-action bg-action' : 'border-outline'
          )}>
          {paid ? (
            <Icon name="checkmark" size={20} tone="on-action" />
          ) : (
            <Text confined size="caption" weight="semibold" tone="muted">
              {no}
            </Text>
          )}
        </View>
      </Touchable>
      <Touchable
        onPress={() => router.navigate(`/loan/${loanId}/instalment?no=${no}`)}
        className="flex-1 py-3">
        <Figures title={format.day(dueDate)} of={row} tone={paid ? 'muted' : 'ink'} badge={badge} />
      </Touchable>
    </View>
  );
}

export function ScheduleTotal({ rows }: { rows: readonly ScheduleRow[] }) {
  const { t } = useTranslation('loans');
  return (
    <Panel className="mt-2">
      <Figures title={t('total')} of={scheduleTotals(rows)} />
    </Panel>
  );
}
