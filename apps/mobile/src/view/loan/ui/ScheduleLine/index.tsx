import { isOverdue } from '@kesedar/core/debt';
import {
  planInstalment,
  scheduleTotals,
  type LoanLine,
  type ScheduleRow,
} from '@kesedar/core/loan';
import clsx from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { commit } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Badge, feelSaved, Icon, Panel, showFailure, Text, Touchable } from '~/shared/ui';
import { Figures } from '../Figures';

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
        onPress={() =>
          commit([planInstalment(loanId, row, { paid: !paid })]).then(feelSaved, showFailure)
        }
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

export function ScheduleTotal({ lines }: { lines: readonly LoanLine[] }) {
  const { t } = useTranslation('loans');
  return (
    <Panel className="mt-2">
      <Figures title={t('total')} of={scheduleTotals(lines)} />
    </Panel>
  );
}
