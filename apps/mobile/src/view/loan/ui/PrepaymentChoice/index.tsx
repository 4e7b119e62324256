import { PREPAYMENT_EFFECTS, type Prepayment, type PrepaymentPreview } from '@kesedar/core/loan';
import clsx from 'clsx';
import { View } from 'react-native';
import { useField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useTextScale, type Tone } from '~/shared/theme';
import { Icon, Text, Touchable } from '~/shared/ui';

type Effect = Prepayment['lowers'];

function Figure({ label, value = '–', tone }: { label: string; value?: string; tone?: Tone }) {
  return (
    <View>
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <Text figure weight="semibold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

function Outcome({ preview }: { preview?: PrepaymentPreview }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const last = preview?.result.rows.at(-1);
  return (
    <>
      <Figure label={t('instalment')} value={preview && format.kurus(preview.result.instalment)} />
      <Figure label={t('prepay.left')} value={preview && String(preview.result.unpaid.length)} />
      <Figure label={t('form.lastDue')} value={last && format.month(last.dueDate)} />
      <Figure
        label={t('prepay.saved')}
        value={preview && format.kurus(preview.saved, { decimals: 0 })}
        tone="gain"
      />
    </>
  );
}

/** The two things a prepayment can lower, side by side. */
export function PrepaymentChoice({
  previewOf,
}: {
  previewOf: (lowers: Effect) => PrepaymentPreview | undefined;
}) {
  const { t } = useTranslation('loans');
  const { cramped } = useTextScale();
  const { value, change } = useField<Effect>('lowers');
  return (
    <View role="radiogroup" aria-label={t('prepay.choice')} className="flex-row flex-wrap gap-2">
      {PREPAYMENT_EFFECTS.map((effect) => {
        const chosen = effect === value;
        return (
          <Touchable
            key={effect}
            role="radio"
            aria-checked={chosen}
            onPress={() => change(effect)}
            className={clsx(
              'flex-1 gap-2 rounded-2xl border-2 p-3',
              cramped && 'min-w-full',
              chosen ? 'border-action bg-gain-tint' : 'border-surface bg-surface'
            )}>
            <View className="grow flex-row gap-1">
              <Text weight="semibold" className="flex-1">
                {t(`prepay.lowers.${effect}`)}
              </Text>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                tone={chosen ? 'gain' : 'muted'}
              />
            </View>
            <Outcome preview={previewOf(effect)} />
          </Touchable>
        );
      })}
    </View>
  );
}
