import { instalmentOutlook, type RunningPlan } from '@kesedar/core/card';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useCardFormat, useCardLedgers } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  BigAmount,
  Button,
  EmptyState,
  Header,
  List,
  MonthBars,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '~/shared/ui';
import { SpendRow } from '../SpendRow';

function PlanRow({ plan, opensMonth }: { plan: RunningPlan; opensMonth: boolean }) {
  const { t } = useTranslation('cards', { keyPrefix: 'plans' });
  const format = useCardFormat();
  const { spend, ledger, part, partAmount, left, lastMonth } = plan;
  return (
    <>
      {opensMonth && <SectionTitle title={t('ending', { month: format.longMonth(lastMonth) })} />}
      <SpendRow
        spend={spend}
        ledger={ledger}
        part={part}
        details={[ledger.card.name]}
        value={format.brief(partAmount)}
        note={t('remaining', { amount: format.brief(left) })}
      />
    </>
  );
}

export function PlansView() {
  const { t } = useTranslation('cards', { keyPrefix: 'plans' });
  const format = useCardFormat();
  const ledgers = useCardLedgers();
  const { plans, left, principalLeft, months, freeOn } = useMemo(
    () => instalmentOutlook(ledgers),
    [ledgers]
  );
  const [chosen, setChosen] = useState(0);
  const load = months[chosen] ?? months[0];
  const header = <Header title={t('title')} />;

  if (plans.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="layers-outline"
          tone="info"
          title={t('emptyTitle')}
          message={t('emptyMessage')}>
          <Button label={t('emptyAction')} onPress={() => router.dismissTo('/debts')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header}>
      <List
        data={plans}
        keyExtractor={({ spend }) => spend.id}
        renderItem={({ item, index }) => (
          <PlanRow plan={item} opensMonth={item.lastMonth !== plans[index - 1]?.lastMonth} />
        )}
        ListHeaderComponent={
          <>
            <Text tone="muted">{t('left')}</Text>
            <BigAmount value={format.kurus(left)} />
            {left > principalLeft && (
              <Text figure size="caption" tone="muted">
                {t('ofIt', {
                  principal: format.kurus(principalLeft),
                  interest: format.kurus(left - principalLeft),
                })}
              </Text>
            )}
            {freeOn !== undefined && (
              <Notice
                icon="flag-outline"
                tone="gain"
                title={t('free', { month: format.longMonth(freeOn) })}
                message={t('lastDue', { day: format.day(freeOn) })}
                className="mt-2"
              />
            )}
            <SectionTitle
              title={t('load')}
              aside={load && `${format.month(load.month)} · ${format.kurus(load.amount)}`}
            />
            <MonthBars
              bars={months}
              highlighted={load && months.indexOf(load)}
              onPress={(bar) => setChosen(months.indexOf(bar))}
            />
            <Band />
          </>
        }
      />
    </Screen>
  );
}
