import {
  alertFormSchema,
  inTodaysShares,
  percentToLevel,
  QUOTE_ALERT_KINDS,
  QUOTE_SIDES,
  readingOf,
  watchedIn,
  type AlertTerms,
} from '@kesedar/core/alert';
import { PAYMENT_METHODS } from '@kesedar/core/offer';
import { put, remove } from '@kesedar/core/record';
import { useWatch } from 'react-hook-form';
import { useAlertMarket, useAlertWords } from '~/entity/alert';
import { InstrumentTile } from '~/entity/quote';
import { commit } from '~/shared/db';
import { ChoiceField, DeleteButton, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId } from '~/shared/lib';
import { askPermission } from '~/shared/notifications';
import { dotted, Row, showFailure, showToast, Tile } from '~/shared/ui';
import { WhenChecked } from '../WhenChecked';

export function AlertForm({ alert }: { alert: AlertTerms & { id?: string } }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const { id, subject } = alert;
  const words = useAlertWords(subject);
  const market = useAlertMarket([subject]);
  const form = useSchemaForm(alertFormSchema(subject, market), {
    kind: alert.kind,
    level: inTodaysShares(alert, market).level,
    side: alert.side ?? 'ask',
    method: alert.method ?? 'transfer',
  });
  const [kind, level, side, method] = useWatch({
    control: form.control,
    name: ['kind', 'level', 'side', 'method'],
  });
  const watched = watchedIn(subject, { kind, side, method });
  const reading = readingOf(watched, market);
  const isMove = kind === 'move';
  const distance = reading && percentToLevel(reading.price, level);
  const signed = (percent: string) => format.percent(percent, { maxDecimals: 2, signed: true });

  async function save(terms: AlertTerms) {
    await commit([put('PriceAlert', { ...terms, id: id ?? newId() })]);
    showToast(t('form.saved'));
    askPermission().catch(showFailure);
  }

  const basisField = (
    name: 'side' | 'method',
    values: typeof QUOTE_SIDES | typeof PAYMENT_METHODS
  ) =>
    watched[name] && (
      <ChoiceField
        name={name}
        label={t('form.basis')}
        options={values.map((value) => ({ value, label: t(`basis.${value}`) }))}
      />
    );

  return (
    <FormScreen
      title={t(id ? 'form.edit' : 'form.new')}
      form={form}
      onSave={save}
      action={
        id !== undefined && (
          <DeleteButton removal={[remove('PriceAlert', id)]} done={t('form.deleted')} />
        )
      }
      saveLabel={alert.rang && t('form.again')}>
      <Row
        leading={
          kind === 'offer' ? (
            <Tile icon="pricetag-outline" tone="gold" />
          ) : (
            <InstrumentTile id={subject} />
          )
        }
        title={words.name}
        subtitle={
          reading
            ? dotted(
                t('now', { price: words.price(reading.price) }),
                reading.seller,
                reading.percent && t('today', { move: signed(reading.percent) })
              )
            : t('noPrice')
        }
      />
      {kind !== 'offer' && (
        <ChoiceField
          name="kind"
          control="pill"
          label={t('form.kind')}
          options={QUOTE_ALERT_KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
          // A price is no percentage.
          onEdit={(chosen) => (chosen === 'move') !== isMove && form.setValue('level', '')}
        />
      )}
      <NumberField
        large
        autoFocus={!id}
        selectTextOnFocus
        name="level"
        label={t(`form.level.${kind}`)}
        unit={isMove ? '%' : words.currency}
        hint={
          isMove
            ? t('form.moveHint')
            : distance && t('form.distance', { percent: signed(distance) })
        }
      />
      {basisField('side', QUOTE_SIDES)}
      {basisField('method', PAYMENT_METHODS)}
      <WhenChecked willAsk />
    </FormScreen>
  );
}
