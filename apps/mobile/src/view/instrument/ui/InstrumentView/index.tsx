import { isQuotable } from '@kesedar/core/market';
import { holdingKeyOf } from '@kesedar/core/portfolio';
import { xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { AlertsOn } from '~/entity/alert';
import {
  PriceChart,
  EVERY_RANGE,
  refreshPrices,
  useAwaitingQuote,
  useInstrumentNames,
  useQuote,
} from '~/entity/quote';
import { changeSettings, useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  Button,
  Header,
  IconButton,
  MissingScreen,
  Notice,
  Screen,
  showFailure,
  Skeleton,
} from '~/shared/ui';
import { Converter } from '../Converter';
import { QuoteFacts } from '../QuoteFacts';
import { QuoteSummary } from '../QuoteSummary';

export function InstrumentView() {
  const { t } = useTranslation('markets');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { title, subtitle } = useInstrumentNames()(id);
  const quote = useQuote(id);
  const awaiting = useAwaitingQuote(id);
  const favourites = useSetting('favourites');
  if (!isQuotable(id)) return <MissingScreen />;

  const favoured = favourites.includes(id);
  const star = (
    <IconButton
      icon={favoured ? 'star' : 'star-outline'}
      tone={favoured ? 'amber' : 'muted'}
      label={t(favoured ? 'instrument.unfavour' : 'instrument.favour')}
      onPress={() => changeSettings({ favourites: xor(favourites, [id]) }).catch(showFailure)}
    />
  );
  const add = () => router.navigate({ pathname: '/holding/new', params: holdingKeyOf(id) });

  return (
    <Screen
      header={<Header title={title} action={star} />}
      footer={<Button label={t('instrument.add')} onPress={add} className="flex-1" />}
      onRefresh={refreshPrices}>
      {quote && <QuoteSummary subtitle={subtitle} quote={quote} />}
      {!quote && awaiting && <Skeleton height={90} />}
      {!quote && !awaiting && (
        <Notice
          icon="pricetag-outline"
          title={t('instrument.unpriced')}
          message={t('instrument.unpricedHint')}
        />
      )}
      <PriceChart instrumentId={id} ranges={EVERY_RANGE} />
      {quote && (
        <>
          <QuoteFacts quote={quote} />
          <AlertsOn subject={id} />
          <Band />
          <Converter quote={quote} />
        </>
      )}
    </Screen>
  );
}
