import { isSecurity } from '@kesedar/core/market';
import {
  LIRA_ID,
  planHoldingRemoval,
  type TransactionKind,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { addTransaction, KIND_TILES, openHolding, useHoldingText } from '~/entity/holding';
import { goBack } from '~/shared/lib';
import { commitWithUndo, confirmFirst, type MenuItem } from '~/shared/ui';

export function useHoldingMenu({ holding, position }: ValuedHolding) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'holding' });
  const name = useHoldingText().name(holding);
  const { id, instrumentId } = holding;
  const priced = instrumentId !== LIRA_ID;

  async function remove() {
    const agreed = await confirmFirst({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count: position.steps.length }),
      confirm: t('delete'),
    });
    if (agreed && (await commitWithUndo((book) => planHoldingRemoval(book, id), t('deleted'))))
      goBack();
  }

  const adding = (kind: TransactionKind, label: string) => ({
    ...KIND_TILES[kind],
    label,
    onPress: () => addTransaction(id, kind),
  });
  return compact<MenuItem | false>([
    isSecurity(instrumentId) && adding('dividend', t('addDividend')),
    isSecurity(instrumentId) && adding('bonus', t('addSplit')),
    priced && adding('gift', t('addGift')),
    priced && {
      label: t('setPrice'),
      icon: 'pricetag-outline',
      onPress: () => openHolding(id, 'price'),
    },
    { label: t('edit'), icon: 'create-outline', onPress: () => openHolding(id, 'edit') },
    { label: t('delete'), icon: 'trash-outline', tone: 'loss', onPress: remove },
  ]);
}
