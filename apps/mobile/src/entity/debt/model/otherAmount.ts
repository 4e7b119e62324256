import { router } from 'expo-router';
import { i18n } from '~/shared/i18n';
import type { MenuItem } from '~/shared/ui';

export const otherAmountAt = (path: string): MenuItem => ({
  label: i18n.t('debts:pay.other'),
  icon: 'create-outline',
  onPress: () => router.navigate(path),
});
