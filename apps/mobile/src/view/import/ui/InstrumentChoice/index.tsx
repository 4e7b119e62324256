import { securityCodeOf } from '@kesedar/core/portfolio';
import { usePreventRemove } from 'expo-router/react-navigation';
import { InstrumentSearch } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { Header, Screen, Text, TextLink } from '~/shared/ui';

const UNLISTED_KINDS = ['stock', 'fund'] as const;

interface InstrumentChoiceProps {
  /** What the document calls it. */
  printed?: string;
  onPick: (instrumentId: string) => void;
  onCancel: () => void;
}

export function InstrumentChoice({ printed, onPick, onCancel }: InstrumentChoiceProps) {
  const { t } = useTranslation('imports', { keyPrefix: 'row' });
  usePreventRemove(true, onCancel);

  function offerUnlisted(query: string) {
    const code = securityCodeOf(query);
    if (!code) return null;
    return UNLISTED_KINDS.map((kind) => (
      <TextLink
        key={kind}
        label={t(`unlisted.${kind}`, { code })}
        onPress={() => onPick(`${kind}:${code}`)}
      />
    ));
  }
  return (
    <Screen header={<Header title={t('which')} />} scroll={false}>
      <InstrumentSearch
        autoFocus
        header={Boolean(printed) && <Text tone="muted">{t('printedAs', { printed })}</Text>}
        footer={offerUnlisted}
        onPick={({ id }) => onPick(id)}
      />
    </Screen>
  );
}
