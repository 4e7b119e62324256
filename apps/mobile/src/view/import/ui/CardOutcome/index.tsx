import type { Book } from '@kesedar/core/book';
import type { Card, CardLedger } from '@kesedar/core/card';
import { cardOutcome, type Correction } from '@kesedar/core/import';
import { toLira } from '@kesedar/core/money';
import type { Write } from '@kesedar/core/record';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Fact, Rule, Text } from '~/shared/ui';
import { OutcomeSection } from '../OutcomeSection';

interface CardOutcomeProps {
  book: Book;
  card: Card;
  writes: readonly Write[];
  now: number;
}

const BALANCES = ['closed', 'open', 'accumulated', 'totalOwed'] as const;

/** The card's balances after the import, and every setting and record that it changes. */
export function CardOutcome({ book, card, writes, now }: CardOutcomeProps) {
  const { t } = useTranslation(['imports', 'cards']);
  const format = useFormat();
  const { before, after, corrections } = cardOutcome(book, card, writes, now);

  const factsOf = ({ card: terms, ...ledger }: CardLedger) => [
    ...BALANCES.map((name) => [t(`after.${name}`), format.kurus(ledger[name])]),
    ...ledger.foreign.map(({ currency, totalOwed }) => [
      t(`cards:foreign.${currency ?? 'add'}`),
      format.money(toLira(totalOwed), currency),
    ]),
    [t('fields.limit'), format.kurus(terms.limit)],
    [t('after.cutDay'), String(terms.monthEnd ?? terms.cutDay)],
    [t('after.daysToPay'), String(terms.dueOffsetDays)],
    [t('after.otherNumbers'), terms.otherLast4.join(', ')],
    [
      t('after.bankFigure'),
      terms.bankCurrentDebt === undefined ? '' : format.kurus(terms.bankCurrentDebt),
    ],
  ];
  const earlier = factsOf(before);

  const wordsOf = ({ description, date, amount, instalments, lastCut }: Correction['after']) => [
    description,
    format.shortDay(date),
    format.kurus(amount),
    instalments && t('after.parts', { count: instalments }),
    t(lastCut ? 'after.ended' : 'after.running'),
  ];
  function changesIn(correction: Correction) {
    const old = wordsOf(correction.before);
    return dotted(
      ...wordsOf(correction.after).map((it, at) => it !== old[at] && `${old[at]} → ${it}`)
    );
  }

  return (
    <OutcomeSection aside={card.name}>
      {factsOf(after).map(([label = '', value = ''], index) => {
        const was = earlier[index]?.[1];
        if (was === value && index >= BALANCES.length) return null;
        return (
          <View key={label}>
            <Fact label={label} value={value} />
            {Boolean(was) && was !== value && (
              <Text figure size="caption" tone="muted" className="-mt-1 mb-1 text-right">
                {t('was', { value: was })}
              </Text>
            )}
          </View>
        );
      })}
      {corrections.length > 0 && (
        <>
          <Rule />
          <Text tone="muted" className="py-1">
            {t('after.corrections', { count: corrections.length })}
          </Text>
        </>
      )}
      {corrections.map((correction) => (
        <View key={correction.after.id} accessible className="py-1">
          <Text weight="semibold">
            {correction.before.description ||
              t(correction.before.instalments ? 'kinds.purchase' : 'kinds.payment')}
          </Text>
          <Text size="caption" tone="muted">
            {changesIn(correction)}
          </Text>
        </View>
      ))}
    </OutcomeSection>
  );
}
