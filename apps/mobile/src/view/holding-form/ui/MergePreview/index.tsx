import type { HoldingKey, previewMerge } from '@kesedar/core/portfolio';
import { useHoldingText } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { Fact, Notice, Panel, Rule } from '~/shared/ui';

interface MergePreviewProps {
  merge: NonNullable<ReturnType<typeof previewMerge>>;
  into: HoldingKey;
}

export function MergePreview({ merge, into }: MergePreviewProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const text = useHoldingText();
  const units = (quantity: string) => text.quantity(quantity, into.instrumentId);
  return (
    <>
      <Notice icon="git-merge-outline" title={t('merges')} />
      <Panel>
        <Fact label={t('mergeMoved')} value={units(merge.moved)} />
        <Fact label={t('mergeKept')} value={units(merge.kept)} />
        <Rule />
        <Fact label={t('heldAfter')} value={units(merge.together)} />
        <Fact label={t('averageAfter')} value={text.ownPrice(merge.average, merge.currency)} />
      </Panel>
    </>
  );
}
