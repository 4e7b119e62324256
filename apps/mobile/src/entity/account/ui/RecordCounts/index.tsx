import { ENTITIES } from '@kesedar/core/record';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel } from '~/shared/ui';
import type { Counts } from '../../model/counts';

export function RecordCounts({ counts, className }: { counts: Counts; className?: string }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  return (
    <Panel className={className}>
      {ENTITIES.filter((entity) => counts[entity]).map((entity) => (
        <Fact
          key={entity}
          label={t(`kinds.${entity}`)}
          value={format.number(counts[entity] ?? 0, { decimals: 0 })}
        />
      ))}
    </Panel>
  );
}
