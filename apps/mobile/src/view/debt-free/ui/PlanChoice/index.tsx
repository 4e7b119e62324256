import { MOST_PAYOFF_YEARS, type PayoffPlan } from '@kesedar/core/payoff';
import { clsx } from 'clsx';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useTextScale } from '~/shared/theme';
import { Text, Touchable } from '~/shared/ui';

interface PlanChoiceProps {
  plan: PayoffPlan;
  chosen: boolean;
  onPress: () => void;
}

export function PlanChoice({ plan, chosen, onPress }: PlanChoiceProps) {
  const { order, freeOn, saved, savedOver } = plan;
  const { t } = useTranslation('planning', { keyPrefix: 'more' });
  const format = useFormat();
  const lira = useRoundLira();
  const { cramped } = useTextScale();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={clsx(
        'flex-1 rounded-2xl border-2 p-3',
        cramped && 'min-w-full',
        chosen ? 'border-gain bg-gain-tint' : 'border-surface bg-surface'
      )}>
      <Text weight="medium">{t(order)}</Text>
      <Text figure size="heading">
        {freeOn ? format.month(freeOn) : t('never')}
      </Text>
      <Text size="caption" tone={chosen ? 'gain' : 'muted'}>
        {freeOn
          ? t(`${savedOver ? 'over' : 'inAll'}.${saved < 0 ? 'costs' : 'saves'}`, {
              amount: lira(Math.abs(saved)),
              months: savedOver,
            })
          : t('notWithin', { years: MOST_PAYOFF_YEARS })}
      </Text>
    </Touchable>
  );
}
