import {
  canSplitSpend,
  deleteBalance,
  deleteCard,
  deleteCardPayment,
  deleteSpend,
  FOREIGN_CURRENCIES,
  paymentAdjustment,
  refundable,
  spendAdjustments,
  spendKindOf,
  type CardLedger,
  type CardSpend,
  type CutStatement,
} from '@kesedar/core/card';
import { put, remove, type Payment, type Write } from '@kesedar/core/record';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { cardRoutes } from '~/entity/card';
import { debtMenu } from '~/entity/debt';
import { i18n } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { commitWithUndo, confirmFirst, showMenu, type IconName, type MenuItem } from '~/shared/ui';

const t = i18n.getFixedT(null, ['cards', 'common']);

const ADJUSTMENT_ICONS = {
  moveOn: 'arrow-forward-outline',
  moveBack: 'arrow-back-outline',
  closeEarly: 'checkmark-done-outline',
  reopen: 'refresh-outline',
  beforeCut: 'arrow-back-outline',
  afterCut: 'arrow-forward-outline',
} as const;

const item = (icon: IconName, label: string, onPress: () => unknown): MenuItem => ({
  icon,
  label,
  onPress,
});

const deletion = (label: string, onPress: () => unknown): MenuItem => ({
  ...item('trash-outline', label, onPress),
  tone: 'loss',
});

const undoable = (writes: Write[], done: string) => () => commitWithUndo(writes, done);

const adjustment = (action: keyof typeof ADJUSTMENT_ICONS, write: Write): MenuItem => ({
  icon: ADJUSTMENT_ICONS[action],
  label: t(`adjust.${action}.label`),
  hint: t(`adjust.${action}.hint`),
  onPress: undoable([write], t(`adjust.${action}.done`)),
});

export const statementMenu = (ledger: CardLedger, { month, printed }: CutStatement) =>
  compact([
    item('document-text-outline', t(printed ? 'printed.edit' : 'printed.type'), () =>
      cardRoutes(ledger).typeStatement(month)
    ),
    printed &&
      deletion(
        t('printed.delete'),
        undoable([remove('CardStatement', printed.id)], t('printed.deleted'))
      ),
  ]);

function offerForeignBalances({ card }: CardLedger) {
  const items = FOREIGN_CURRENCIES.map((currency) => ({
    label: t(`foreign.${currency}`),
    onPress: () => cardRoutes({ card, currency }).typeStatement(),
  }));
  return showMenu(t('foreign.add'), items);
}

const balanceMenu = (ledger: CardLedger) => [
  item('return-down-back-outline', t('addOther'), () => cardRoutes(ledger).addSpend('refund')),
  item('document-text-outline', t('printed.type'), () => cardRoutes(ledger).typeStatement()),
];

export const cardMenu = (ledger: CardLedger) => [
  ...balanceMenu(ledger),
  item('document-attach-outline', t('common:importDocument'), () => router.navigate('/import')),
  item('layers-outline', t('running.add'), cardRoutes(ledger).addRunningPlans),
  item('cash-outline', t('addLending'), () => cardRoutes(ledger).addSpend('cashAdvance')),
  item('globe-outline', t('foreign.add'), () => offerForeignBalances(ledger)),
  ...debtMenu('card', ledger.card.id, () => deleteCard(ledger)),
];

export const foreignMenu = (ledger: CardLedger) => [
  ...balanceMenu(ledger),
  deletion(t('foreign.remove.confirm'), async () => {
    if (!(await confirmFirst(i18n.t('cards:foreign.remove', { returnObjects: true })))) return;
    goBack();
    await commitWithUndo(deleteBalance(ledger), t('foreign.removed'));
  }),
];

export function spendMenu(spend: CardSpend, ledger: CardLedger) {
  const routes = cardRoutes(ledger);
  return compact([
    item('create-outline', t('common:edit'), () => routes.editSpend(spend.id)),
    canSplitSpend(spend, ledger) &&
      item('layers-outline', t('adjust.split'), () => routes.split(spend.id)),
    ...spendAdjustments(spend, ledger).map((changed) =>
      adjustment(changed.action, put('CardSpend', changed.spend))
    ),
    spendKindOf(spend) === 'purchase' &&
      refundable(spend, ledger) > 0 &&
      item('return-down-back-outline', t('adjust.refund'), () => routes.refund(spend.id)),
    deletion(t('common:delete'), undoable(deleteSpend(spend, ledger), t('spend.deleted'))),
  ]);
}

export function paymentMenu(payment: Payment, ledger: CardLedger) {
  const moved = paymentAdjustment(payment, ledger);
  return compact([
    item('create-outline', t('common:edit'), () => cardRoutes(ledger).editPayment(payment.id)),
    moved && adjustment(moved.action, put('Payment', moved.payment)),
    deletion(
      t('common:delete'),
      undoable(deleteCardPayment(payment, ledger), t('payment.deleted'))
    ),
  ]);
}
