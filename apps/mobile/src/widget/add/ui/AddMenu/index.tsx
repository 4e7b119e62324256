import { nextPayments } from '@kesedar/core/debt';
import { lastUsedCard } from '@kesedar/core/recent';
import clsx from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { cardRoutes } from '~/entity/card';
import { offerNewDebt, startDebt, useDebts, usePayDue } from '~/entity/debt';
import { useBook } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { useIsOnline } from '~/shared/lib';
import { TINT_CLASS, useTextScale, type Tint } from '~/shared/theme';
import {
  confirmFirst,
  dotted,
  Icon,
  Row,
  Rule,
  Text,
  Tile,
  Touchable,
  type IconName,
} from '~/shared/ui';
import { offer, type OfferProps } from '../../model/offer';
import { NextPayments } from '../NextPayments';
import { Repeats } from '../Repeats';

const KINDS = [
  { kind: 'spending', icon: 'card-outline', tone: 'info' },
  { kind: 'payment', icon: 'checkmark-done', tone: 'gain' },
  { kind: 'holding', icon: 'disc-outline', tone: 'gold' },
  { kind: 'document', icon: 'document-attach-outline', tone: 'muted' },
] as const satisfies { kind: string; icon: IconName; tone: Tint }[];

export function AddMenu({ choose }: OfferProps) {
  const { t } = useTranslation(['everyday', 'common', 'debts', 'imports']);
  const book = useBook();
  const debts = useDebts();
  const pay = usePayDue();
  const isOnline = useIsOnline();
  const share = useTextScale().stacked ? 'min-w-[50%]' : 'min-w-[25%]';

  const steps = {
    async spending() {
      const card = lastUsedCard(book);
      if (card) return cardRoutes({ card }).addSpend();
      const words = { ...t('noCard', { returnObjects: true }), confirm: t('debts:kinds.card.add') };
      if (await confirmFirst({ ...words, variant: 'filled' })) startDebt('card');
    },
    payment() {
      const [first, second] = nextPayments(debts);
      if (first && !second) return pay(first);
      const title = t(first ? 'whichPayment' : 'kinds.payment');
      return offer(title, (next) => <NextPayments choose={next} />);
    },
    holding: () => router.navigate('/holding/new'),
    document: isOnline && (() => router.navigate('/import')),
  };

  return (
    <>
      <View className="-mx-2 flex-row flex-wrap">
        {KINDS.map(({ kind, icon, tone }) => {
          const step = steps[kind];
          return (
            <Touchable
              key={kind}
              feedback="shrink"
              disabled={!step}
              onPress={() => step && choose(step)}
              className={clsx('grow items-center gap-1.5 py-2', share, !step && 'opacity-40')}>
              <View
                className={clsx(
                  'h-14 w-14 items-center justify-center rounded-2xl',
                  TINT_CLASS[tone]
                )}>
                <Icon name={icon} size={26} tone={tone} />
              </View>
              <Text size="caption" weight="medium">
                {t(`kinds.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!isOnline && (
        <Text size="caption" tone="muted" className="text-center">
          {dotted(t('common:importDocument'), t('imports:offline'))}
        </Text>
      )}
      <Repeats choose={choose} />
      <Rule />
      <Row
        leading={<Tile icon="add" />}
        title={t('newDebt')}
        subtitle={t('newDebtHint')}
        onPress={() => choose(offerNewDebt)}
      />
    </>
  );
}
