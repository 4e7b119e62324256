import type { AssetPlan } from '@kesedar/core/import';
import { omit, sum } from 'es-toolkit';
import { useState } from 'react';
import { HoldingTile, useHoldingText } from '~/entity/holding';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row, TextLink } from '~/shared/ui';
import { OutcomeSection } from '../OutcomeSection';

const PAGE = 40;
const NOT_TRADES = ['bonus', 'split', 'dividend', 'opening', 'held'] as const;

export function AssetOutcome({ outcome }: Pick<AssetPlan, 'outcome'>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const words = useHoldingText();
  const [size, setSize] = useState(PAGE);
  if (outcome.length === 0) return null;

  const tally = (kind: 'trades' | 'bonuses' | 'splits' | 'dividends', count = 0) =>
    count > 0 && t(`after.${kind}`, { count });
  return (
    <OutcomeSection aside={t('after.holdings', { count: outcome.length })}>
      {outcome.slice(0, size).map(({ holding, before, after, rows, replacesOpening }) => (
        <Row
          key={holding.id}
          leading={<HoldingTile holding={holding} />}
          title={words.name(holding)}
          subtitle={dotted(
            tally('trades', sum(Object.values(omit(rows, NOT_TRADES)))),
            tally('bonuses', rows.bonus),
            tally('splits', rows.split),
            tally('dividends', rows.dividend),
            Boolean(rows.opening ?? rows.held) && t('opening.title'),
            replacesOpening && t('after.replacesOpening')
          )}
          value={words.quantity(after, holding.instrumentId)}
          note={t('was', { value: format.quantity(before) })}
        />
      ))}
      {outcome.length > size && (
        <TextLink
          label={t('showMore', { lines: Math.min(outcome.length - size, PAGE) })}
          onPress={() => setSize(size + PAGE)}
        />
      )}
    </OutcomeSection>
  );
}
