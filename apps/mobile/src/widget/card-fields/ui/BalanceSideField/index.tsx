import { ChoiceField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';

const SIDES = ['debt', 'credit'] as const;

/** Whether a printed statement's balance is owed or in the user's favour. */
export function BalanceSideField({ onEdit }: { onEdit?: () => void }) {
  const { t } = useTranslation('cards', { keyPrefix: 'printed' });
  const options = SIDES.map((value) => ({ value, label: t(`sides.${value}`) }));
  return <ChoiceField name="side" label={t('side')} options={options} onEdit={onEdit} />;
}
