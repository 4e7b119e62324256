import { DOCUMENT_KINDS, type ImportBatch } from '@kesedar/core/document';
import { importsBuiltOn, undoOf } from '@kesedar/core/import';
import { remove } from '@kesedar/core/record';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import {
  commitWithUndo,
  confirmFirst,
  dotted,
  IconButton,
  Row,
  showMenu,
  Span,
  TextLink,
  Tile,
} from '~/shared/ui';
import { undoImport } from '../../model/applyImport';
import { DOCUMENT_DISPLAYS } from '../../model/kinds';
import { useAssetName } from '../../model/useAssetName';

export function BatchRow({ batch }: { batch: ImportBatch }) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const book = useBook();
  const nameOf = useAssetName();
  const undone = batch.status === 'undone';
  const later = undone ? [] : importsBuiltOn(book, batch);
  const count = later.length;
  // A run of imports is tried only on Undo, since every row of a long history would repeat it.
  const undoable = useMemo(
    () => count > 0 || undoOf(book, batch) !== undefined,
    [book, batch, count]
  );

  /** A card's statements are often imported on one day, and only their months tell them apart. */
  function titleOf({ id, docType }: ImportBatch) {
    const statement = book.CardStatement.find((it) => it.importBatchId === id && !it.currency);
    return statement
      ? t('history.statementOf', { month: format.month(statement.cutDate) })
      : t(`types.${docType}`);
  }

  async function undo() {
    const others = later.map((other) => dotted(titleOf(other), format.day(other.createdAt)));
    const agreed = await confirmFirst(
      count === 0
        ? {
            title: t('history.undoOne'),
            message: t('history.undoOneWhy'),
            confirm: t('history.undoIt'),
          }
        : {
            title: t('history.builtOn', { count }),
            message: [t('history.undoAllWhy'), ...others].join('\n'),
            confirm: t('history.undoAll', { count }),
          }
    );
    if (agreed) await undoImport(batch.id, count);
  }

  const name = titleOf(batch);
  const offerRemoval = () =>
    showMenu(name, [
      {
        icon: 'trash-outline',
        tone: 'loss',
        label: t('history.remove'),
        hint: undone ? undefined : t('history.removeHint'),
        onPress: () => commitWithUndo([remove('ImportBatch', batch.id)], t('history.removed')),
      },
    ]);

  const isOfHoldings = !['card', 'loan'].includes(DOCUMENT_KINDS[batch.docType].rows);
  function nameOfCode(code: string) {
    if (/^[a-z]/.test(code)) return nameOf({ instrumentId: code });
    return /^XA[UG]$/.test(code) ? nameOf({ symbol: code }) : code;
  }
  const details = dotted(
    isOfHoldings ? batch.subject.split(', ').map(nameOfCode).join(', ') : batch.subject,
    format.day(batch.createdAt)
  );
  return (
    <Row
      leading={
        <Tile {...DOCUMENT_DISPLAYS[batch.docType].tile} {...(undone && { tone: 'muted' })} />
      }
      title={name}
      tone={undone ? 'muted' : 'ink'}
      subtitle={
        <>
          {details}
          {(undone || !undoable || count > 0) && '\n'}
          {undone && <Span tone="ink">{t('history.undone')}</Span>}
          {count > 0 && t('history.builtOn', { count })}
          {!undone && !undoable && (
            <Span tone="gold">{t('common:failure.edited_since_import')}</Span>
          )}
        </>
      }
      trailing={
        <View className="-ml-2 -mr-3 flex-row">
          {undoable && <TextLink label={t('common:undo')} onPress={undo} className="justify-end" />}
          <IconButton
            icon="ellipsis-vertical"
            tone="muted"
            label={t('history.more', { name })}
            onPress={offerRemoval}
          />
        </View>
      }
    />
  );
}
