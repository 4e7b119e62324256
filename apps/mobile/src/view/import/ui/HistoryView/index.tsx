import type { ImportBatch } from '@kesedar/core/document';
import { undoOf } from '@kesedar/core/import';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook, useRecords } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { goBack } from '~/shared/lib';
import {
  Badge,
  Button,
  dotted,
  EmptyState,
  Header,
  List,
  Row,
  Screen,
  Span,
  TextLink,
  Tile,
} from '~/shared/ui';
import { undoImport } from '../../model/applyImport';
import { DOCUMENT_TILES } from '../../model/tiles';
import { useSymbolName } from '../../model/useSymbolName';

function BatchRow({ batch }: { batch: ImportBatch }) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const book = useBook();
  const nameOf = useSymbolName();
  const undoable = useMemo(() => undoOf(book, batch) !== undefined, [book, batch]);
  const undone = batch.status === 'undone';
  const details = [
    batch.docType === 'metalReceipt'
      ? batch.subject.split(', ').map(nameOf).join(', ')
      : batch.subject,
    format.day(batch.createdAt),
    t('history.changes', { count: batch.changes.length }),
  ];
  return (
    <Row
      leading={<Tile {...DOCUMENT_TILES[batch.docType]} {...(undone && { tone: 'muted' })} />}
      title={t(`types.${batch.docType}`)}
      tone={undone ? 'muted' : 'ink'}
      subtitle={
        <>
          {dotted(...details)}
          {!undone && !undoable && (
            <Span tone="gold">{`\n${t('common:failure.edited_since_import')}`}</Span>
          )}
        </>
      }
      trailing={
        undone ? (
          <Badge label={t('history.undone')} />
        ) : (
          undoable && (
            <TextLink
              label={t('common:undo')}
              onPress={() => undoImport(batch.id)}
              className="justify-end"
            />
          )
        )
      }
    />
  );
}

export function HistoryView() {
  const { t } = useTranslation(['imports', 'common']);
  const batches = orderBy(useRecords('ImportBatch'), ['createdAt'], ['desc']);
  return (
    <Screen scroll={batches.length === 0} header={<Header title={t('history.title')} />}>
      {batches.length > 0 ? (
        <List
          data={batches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BatchRow batch={item} />}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          tone="info"
          title={t('history.emptyTitle')}
          message={t('history.empty')}>
          <Button label={t('common:importDocument')} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
