import { DEBT_KINDS, type DebtKind } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { i18n } from '~/shared/i18n';
import { showMenu } from '~/shared/ui';
import { DEBT_DISPLAYS } from './table';

export const startDebt = (kind: DebtKind) => router.navigate(`/${kind}/new`);

export const offerNewDebt = () =>
  showMenu(
    i18n.t('debts:add'),
    DEBT_KINDS.map((kind) => ({
      ...DEBT_DISPLAYS[kind].tile,
      label: i18n.t(`debts:kinds.${kind}.label`),
      hint: i18n.t(`debts:kinds.${kind}.hint`),
      onPress: () => startDebt(kind),
    }))
  );
