import type { Due } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { i18n } from '~/shared/i18n';
import { showMenu } from '~/shared/ui';

export type DebtKind = Due['kind'];

export const DEBT_TILES = {
  card: { icon: 'card-outline', tone: 'info' },
  loan: { icon: 'cash-outline', tone: 'gain' },
  overdraft: { icon: 'wallet-outline', tone: 'gold' },
} as const;

export const RATE_DIGITS = { maxDecimals: 4 };

export const debtPath = ({ kind, debt }: Due) => `/${kind}/${debt.id}`;

export const startDebt = (kind: DebtKind) => router.navigate(`/${kind}/new`);

export const offerNewDebt = () =>
  showMenu(
    i18n.t('debts:add'),
    (['card', 'loan', 'overdraft'] as const).map((kind) => ({
      ...DEBT_TILES[kind],
      label: i18n.t(`debts:kinds.${kind}.label`),
      hint: i18n.t(`debts:kinds.${kind}.hint`),
      onPress: () => startDebt(kind),
    }))
  );
