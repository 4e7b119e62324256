import { View } from 'react-native';
import {
  GapNotices,
  HoldingTile,
  toneOfFigure,
  useHoldingText,
  useOpenHolding,
  useValuation,
} from '~/entity/holding';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Band, BigAmount, Button, EmptyState, Header, List, Row, Screen, Text } from '~/shared/ui';

export function ClosedPositionsView() {
  const { t } = useTranslation(['portfolio', 'common']);
  const text = useHoldingText();
  const openHolding = useOpenHolding();
  const currency = useSetting('displayCurrency');
  const { closed, closedFigures } = useValuation();
  const { realised } = closedFigures[currency];
  const empty = closed.length === 0;
  return (
    <Screen header={<Header title={t('closed.title')} />} scroll={empty}>
      {empty ? (
        <EmptyState
          icon="archive-outline"
          title={t('closed.emptyTitle')}
          message={t('closed.empty')}>
          <Button variant="outlined" label={t('common:missing.action')} onPress={goBack} />
        </EmptyState>
      ) : (
        <List
          data={closed}
          keyExtractor={({ holding }) => holding.id}
          ListHeaderComponent={
            <View className="py-2">
              <Text tone="muted">{t('closed.total')}</Text>
              <BigAmount
                value={text.money(realised, currency, { signed: true })}
                tone={toneOfFigure(realised)}
              />
              <GapNotices holdings={closed} currency={currency} />
              <Band />
            </View>
          }
          renderItem={({ item: { holding, position, figures } }) => (
            <Row
              leading={<HoldingTile holding={holding} />}
              title={text.name(holding)}
              subtitle={text.closedOn(position)}
              value={text.change(figures[currency].realised, currency)}
              valueTone={toneOfFigure(figures[currency].realised)}
              onPress={() => openHolding(holding.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}
