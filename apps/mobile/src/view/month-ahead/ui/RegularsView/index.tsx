import { addDays } from '@kesedar/core/calendar';
import { occurrencesOf, REGULAR_KINDS, type Regular } from '@kesedar/core/regular';
import { sortBy } from 'es-toolkit';
import { View } from 'react-native';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Button, dotted, Header, Row, Screen, SectionTitle, Text, Tile } from '~/shared/ui';
import { addRegular, editRegular } from '../../model/routes';
import { useOccurrenceMenu } from '../../model/useOccurrenceMenu';
import { DayTile } from '../DayTile';

const YEAR_DAYS = 366;

function RegularRow({ regular }: { regular: Regular }) {
  const { t } = useTranslation('planning', { keyPrefix: 'line' });
  const format = useFormat();
  const book = useBook();
  const today = useToday();
  const openMenu = useOccurrenceMenu();
  const { id, name, amount, monthOfYear, until, cardId } = regular;
  const [next] = occurrencesOf({ ...book, Regular: [regular] }, today, addDays(today, YEAR_DAYS));
  return (
    <Row
      leading={next ? <DayTile day={next.date} /> : <Tile icon="checkmark" />}
      title={name}
      subtitle={dotted(
        t(monthOfYear ? 'yearly' : 'monthly'),
        book.Card.find((card) => card.id === cardId)?.name,
        until && t('until', { day: format.day(until) })
      )}
      value={format.kurus(amount, { decimals: amount % 100 ? 2 : 0 })}
      note={next && next.amount !== amount && t('next', { amount: format.kurus(next.amount) })}
      tone={next ? 'ink' : 'muted'}
      onPress={() => (next ? openMenu(next) : editRegular(id))}
    />
  );
}

export function RegularsView() {
  const { t } = useTranslation('planning', { keyPrefix: 'regular' });
  const regulars = sortBy(useBook().Regular, [({ monthOfYear = 0 }) => monthOfYear, 'day', 'name']);
  return (
    <Screen
      header={<Header title={t('list')} />}
      footer={<Button label={t('add')} onPress={addRegular} className="flex-1" />}>
      {REGULAR_KINDS.map((kind) => {
        const own = regulars.filter((regular) => regular.kind === kind);
        return (
          <View key={kind}>
            <SectionTitle title={t(`${kind}.section`)} />
            {own.map((regular) => (
              <RegularRow key={regular.id} regular={regular} />
            ))}
            {own.length === 0 && <Text tone="muted">{t('none')}</Text>}
          </View>
        );
      })}
    </Screen>
  );
}
