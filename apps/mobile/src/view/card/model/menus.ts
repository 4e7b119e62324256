import {
  canSplitSpend,
  deleteCard,
  spendAdjustments,
  spendKindOf,
  type CardLedger,
  type CardSpend,
  type CutStatement,
  type SpendAdjustment,
} from '@kesedar/core/card';
import { put, remove, type Payment, type Write } from '@kesedar/core/record';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { cardRoutes } from '~/entity/card';
import { debtMenu } from '~/entity/debt';
import { i18n } from '~/shared/i18n';
import { commitWithUndo, type IconName, type MenuItem } from '~/shared/ui';

const t = i18n.getFixedT(null, ['cards', 'common']);

const ADJUSTMENT_ICONS: Record<SpendAdjustment, IconName> = {
  moveOn: 'arrow-forward-outline',
  moveBack: 'arrow-back-outline',
  closeEarly: 'checkmark-done-outline',
  reopen: 'refresh-outline',
};

const item = (icon: IconName, label: string, onPress: () => unknown): MenuItem => ({
  icon,
  label,
  onPress,
});

const deletion = (label: string, onPress: () => unknown): MenuItem => ({
  ...item('trash-outline', label, onPress),
  tone: 'loss',
});

const undoable = (write: Write, done: string) => () => commitWithUndo([write], done);

export const statementMenu = (cardId: string, { month, printed }: CutStatement) =>
  compact([
    item('document-text-outline', t(printed ? 'printed.edit' : 'printed.type'), () =>
      cardRoutes(cardId).typeStatement(month)
    ),
    printed &&
      deletion(
        t('printed.delete'),
        undoable(remove('CardStatement', printed.id), t('printed.deleted'))
      ),
  ]);

export function cardMenu(ledger: CardLedger) {
  const routes = cardRoutes(ledger.card.id);
  return [
    item('return-down-back-outline', t('addOther'), () => routes.addSpend('refund')),
    item('document-text-outline', t('printed.type'), () => routes.typeStatement()),
    item('document-attach-outline', t('common:importDocument'), () => router.navigate('/import')),
    item('layers-outline', t('plans.title'), () => router.navigate('/plans')),
    ...debtMenu('card', ledger.card.id, deleteCard(ledger)),
  ];
}

export function spendMenu(spend: CardSpend, ledger: CardLedger) {
  const routes = cardRoutes(spend.cardId);
  return compact([
    item('create-outline', t('common:edit'), () => routes.editSpend(spend.id)),
    canSplitSpend(spend, ledger) &&
      item('layers-outline', t('adjust.split'), () => routes.split(spend.id)),
    ...spendAdjustments(spend, ledger).map(({ action, spend: changed }) => ({
      icon: ADJUSTMENT_ICONS[action],
      label: t(`adjust.${action}.label`),
      hint: t(`adjust.${action}.hint`),
      onPress: undoable(put('CardSpend', changed), t(`adjust.${action}.done`)),
    })),
    spendKindOf(spend) === 'purchase' &&
      item('return-down-back-outline', t('adjust.refund'), () => routes.refund(spend.id)),
    deletion(t('common:delete'), undoable(remove('CardSpend', spend.id), t('spend.deleted'))),
  ]);
}

export const paymentMenu = ({ id, targetId }: Payment) => [
  item('create-outline', t('common:edit'), () => cardRoutes(targetId).editPayment(id)),
  deletion(t('common:delete'), undoable(remove('Payment', id), t('payment.deleted'))),
];
