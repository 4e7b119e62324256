import { monthOf } from '@kesedar/core/calendar';
import { planMonthChange, type Occurrence } from '@kesedar/core/regular';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { commitWithUndo, dotted, showMenu, type MenuItem } from '~/shared/ui';
import { editRegular } from './routes';

/** Opens what can be done with one month of an income or a bill. */
export function useOccurrenceMenu() {
  const { t } = useTranslation('planning', { keyPrefix: 'change' });
  const format = useFormat();
  return ({ regular, date, amount }: Occurrence) => {
    const month = monthOf(date);
    const setTo = (amount: number, done: string) => () =>
      commitWithUndo([planMonthChange(regular, month, amount)], done);
    return showMenu(
      dotted(regular.name, format.longMonth(month)),
      compact<MenuItem | false>([
        {
          label: t('amount'),
          icon: 'create-outline',
          onPress: () =>
            router.navigate({ pathname: '/ahead/month', params: { id: regular.id, month } }),
        },
        amount > 0 && {
          label: t('skip'),
          icon: 'play-skip-forward-outline',
          onPress: setTo(0, t('skipped')),
        },
        amount !== regular.amount && {
          label: t('restore'),
          icon: 'arrow-undo-outline',
          onPress: setTo(regular.amount, t('restored')),
        },
        { label: t('all'), icon: 'repeat-outline', onPress: () => editRegular(regular.id) },
      ])
    );
  };
}
