import type { Reading } from '@kesedar/core/document';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { Notice, Panel, Row, TextLink, Tile } from '~/shared/ui';
import { useReview } from '../../model/draft';
import type { DocumentTile } from '../../model/props';

interface DocumentHeadProps {
  reading: Reading;
  tile: DocumentTile;
  subject: string;
  action?: ReactNode;
}

/** What the document was taken for, and what the reader was unsure of. */
export function DocumentHead({ reading, tile, subject, action }: DocumentHeadProps) {
  const { t } = useTranslation('imports');
  const { docType, warnings } = reading;
  const columns = useReview(({ sheet }) => sheet) && (
    <TextLink
      label={t('columns.link')}
      onPress={() => router.navigate('/import/columns')}
      className="justify-end"
    />
  );
  // A row's warning stands under that row, and the sum is checked afresh as rows are edited.
  const doubts = warnings.flatMap(({ code, row, event, field, count }) =>
    (row ?? event) !== undefined || code === 'sum_mismatch'
      ? []
      : [
          field && t(`fields.${field}`),
          code === 'doubtful' ? t('misread') : t(`warnings.${code}`, { lines: count }),
        ]
          .filter(Boolean)
          .join(': ')
  );
  return (
    <>
      <Panel className="-mt-2 !py-1">
        <Row
          leading={<Tile {...tile} />}
          title={t(`types.${docType}`)}
          subtitle={subject}
          trailing={action ?? columns}
        />
        {action && columns}
      </Panel>
      {doubts.length > 0 && (
        <Notice icon="warning-outline" title={t('compare')} message={uniq(doubts).join('\n')} />
      )}
    </>
  );
}
