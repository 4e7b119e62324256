import { isQuoted, planHoldingRemoval, type ValuedHolding } from '@kesedar/core/portfolio';
import { compact } from 'es-toolkit';
import {
  addTransaction,
  openHoldingPage,
  TRANSACTION_DISPLAYS,
  useHoldingText,
  usePositions,
} from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { commitWithUndo, confirmFirst, type MenuItem } from '~/shared/ui';

export function useHoldingMenu({ holding, position }: ValuedHolding) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { id } = holding;
  const linked = usePositions().filter(
    (other) => other.holding.id !== id && other.linked.includes(id)
  );

  async function remove() {
    const agreed = await confirmFirst({
      title: t('holding.deleteTitle', { name: text.name(holding) }),
      message: compact([
        t('holding.deleteMessage', { count: position.steps.length }),
        linked.length > 0 && t('holding.deleteUndoesMoves', { names: text.names(linked) }),
      ]).join(' '),
      confirm: t('holding.delete'),
    });
    if (!agreed) return;
    if (await commitWithUndo((book) => planHoldingRemoval(book, id), t('holding.deleted')))
      goBack();
  }

  const additions = position.rules.transactions.map((kind) => {
    const { icon, tone, action, inMenu } = TRANSACTION_DISPLAYS[kind];
    return (
      inMenu && {
        icon,
        tone,
        label: t(action ?? `kinds.${kind}`),
        onPress: () => addTransaction(id, kind),
      }
    );
  });
  return compact<MenuItem | false | undefined>([
    ...additions,
    isQuoted(holding) && {
      label: t('holding.setPrice'),
      icon: 'pricetag-outline',
      onPress: () => openHoldingPage(id, 'price'),
    },
    {
      label: t('holding.edit'),
      icon: 'create-outline',
      onPress: () => openHoldingPage(id, 'edit'),
    },
    { label: t('holding.delete'), icon: 'trash-outline', tone: 'loss', onPress: remove },
  ]);
}
