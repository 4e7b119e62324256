import { usStockId } from '@kesedar/core/market';
import { holdingKeyOf, securityCodeOf, type HoldingType } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { useCatalogue } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { Row, Text, TextLink, Tile } from '~/shared/ui';

interface UnlistedCodeProps {
  query: string;
  found: boolean;
  onPick: (type: HoldingType, instrumentId: string) => unknown;
}

/** Takes what was typed as a code. Under real matches it asks first, so as not to pass for one. */
export function UnlistedCode({ query, found, onPick }: UnlistedCodeProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form.unlisted' });
  const catalogue = useCatalogue();
  const [wanted, setWanted] = useState(false);
  if (!query && !found) {
    return (
      <Text tone="muted" className="py-4 text-center">
        {t('typeCode')}
      </Text>
    );
  }
  const code = securityCodeOf(query);
  if (!code || catalogue.some(({ symbol }) => symbol === code)) return null;
  if (found && !wanted)
    return <TextLink label={t('ask')} onPress={() => setWanted(true)} className="self-center" />;
  const ids = { stock: `stock:${code}`, fund: `fund:${code}`, usStock: usStockId(code) };
  return (['stock', 'fund', 'usStock'] as const).map((kind) => (
    <Row
      key={kind}
      leading={<Tile icon="add" />}
      title={t(kind, { code })}
      subtitle={t('hint')}
      onPress={() => onPick(holdingKeyOf(ids[kind]).type, ids[kind])}
    />
  ));
}
