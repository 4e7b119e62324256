import { liraValueOf } from '@kesedar/core/debt';
import { LIRA } from '@kesedar/core/market';
import type { PersonLedger } from '@kesedar/core/person';
import { router } from 'expo-router';
import { useQuotes } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Row, Span, Tile } from '~/shared/ui';
import { sumText } from '../../model/sumText';

export const PERSON_TILE = { icon: 'people-outline', tone: 'gold' } as const;

export function PersonRow({ ledger: { debt, left } }: { ledger: PersonLedger }) {
  const { t } = useTranslation('persons');
  const format = useFormat();
  const today = useToday();
  const value = liraValueOf(left, useQuotes());
  const { id, person, direction, dueDate } = debt;
  const row = { title: person, onPress: () => router.navigate(`/person/${id}`) };
  if (left.amount === 0)
    return (
      <Row {...row} leading={<Tile icon="checkmark-done" />} subtitle={t('settled')} tone="muted" />
    );

  return (
    <Row
      {...row}
      leading={<Tile {...PERSON_TILE} />}
      subtitle={
        <>
          {t(`${direction}.owes`)}
          {dueDate !== undefined && (
            <Span tone={dueDate < today ? 'loss' : 'muted'}>
              {` · ${t(dueDate < today ? 'wasDue' : 'dueOn', { day: format.nearDay(dueDate, today) })}`}
            </Span>
          )}
        </>
      }
      value={value === null ? '–' : format.kurus(value, { decimals: 0, signed: left.incoming })}
      valueTone={left.incoming ? 'gain' : 'ink'}
      note={left.unit !== LIRA.id && sumText(left, format)}
    />
  );
}
