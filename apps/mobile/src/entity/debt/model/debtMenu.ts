import type { DebtKind } from '@kesedar/core/debt';
import { router } from 'expo-router';
import type { WritePlan } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { commitWithUndo, confirmFirst, type MenuItem } from '~/shared/ui';

/** Edit and Delete, for the screen of any debt. */
export const debtMenu = (kind: DebtKind, id: string, removal: WritePlan): MenuItem[] => [
  {
    label: i18n.t(`${kind}s:form.edit`),
    icon: 'create-outline',
    onPress: () => router.navigate(`/${kind}/${id}/edit`),
  },
  {
    label: i18n.t(`${kind}s:remove.confirm`),
    icon: 'trash-outline',
    tone: 'loss',
    async onPress() {
      if (!(await confirmFirst(i18n.t(`${kind}s:remove`, { returnObjects: true })))) return;
      goBack();
      await commitWithUndo(removal, i18n.t(`${kind}s:removed`));
    },
  },
];
