import { CARD_HABITS, type CardHabit } from '@kesedar/core/card';
import { useTranslation } from '~/shared/i18n';
import { PillSwitch, type ChoiceProps } from '~/shared/ui';

export function HabitSwitch(props: Pick<ChoiceProps<CardHabit>, 'value' | 'onChange'>) {
  const { t } = useTranslation('planning', { keyPrefix: 'habit' });
  const options = CARD_HABITS.map((value) => ({ value, label: t(value) }));
  return <PillSwitch look="quiet" label={t('label')} options={options} {...props} />;
}
