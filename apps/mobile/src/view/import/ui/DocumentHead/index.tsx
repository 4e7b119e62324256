import type { Reading } from '@kesedar/core/document';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { dotted, Notice, Panel, Row, Tile } from '~/shared/ui';
import { DOCUMENT_TILES } from '../../model/tiles';

interface DocumentHeadProps {
  reading: Reading;
  subject: string;
  action?: ReactNode;
}

/** What the document was taken for, and what the reader was unsure of. */
export function DocumentHead({
  reading: { docType, warnings, foreign = [] },
  subject,
  action,
}: DocumentHeadProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  // A row's warning stands under that row, and the sum is checked afresh as rows are edited.
  const doubts = warnings.flatMap(({ code, row, field, count }) =>
    row !== undefined || code === 'sum_mismatch'
      ? []
      : [field && t(`fields.${field}`), t(`warnings.${code}`, { lines: count })]
          .filter(Boolean)
          .join(': ')
  );
  const foreignAmounts = foreign.map(
    ({ amount, currency }) =>
      `${format.hidden ? format.quantity(amount) : format.number(amount)} ${currency}`
  );
  return (
    <>
      <Panel className="-mt-2 !py-1">
        <Row
          leading={<Tile {...DOCUMENT_TILES[docType]} />}
          title={t(`types.${docType}`)}
          subtitle={subject}
          trailing={action}
        />
      </Panel>
      {doubts.length > 0 && (
        <Notice icon="warning-outline" title={t('compare')} message={uniq(doubts).join('\n')} />
      )}
      {foreign.length > 0 && (
        <Notice
          icon="globe-outline"
          tone="info"
          title={t('foreign')}
          message={dotted(...foreignAmounts)}
        />
      )}
    </>
  );
}
