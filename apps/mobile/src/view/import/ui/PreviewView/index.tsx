import type { DocType, ReadingOf } from '@kesedar/core/document';
import { Redirect } from 'expo-router';
import { createElement, useEffect, useState } from 'react';
import { MissingScreen } from '~/shared/ui';
import { endReview, useReview, type Draft } from '../../model/draft';
import { DOCUMENT_DISPLAYS } from '../../model/kinds';
import { ColumnsView } from '../ColumnsView';

function previewOf<Type extends DocType>(docType: Type, draft: Draft<ReadingOf<Type>>) {
  const { Preview, tile } = DOCUMENT_DISPLAYS[docType];
  return createElement(Preview, { key: draft.batchId, draft, tile });
}

export function PreviewView() {
  const { draft, sheet, upload } = useReview();
  const files = upload?.files;
  useEffect(() => files && (() => endReview(files)), [files]);
  // A preview is kept in memory alone, so a reloaded page has to start again.
  const [isLost] = useState(!draft && !sheet);
  if (isLost) return <Redirect href="/import" />;
  if (draft) return previewOf<DocType>(draft.reading.docType, draft);
  return sheet ? <ColumnsView /> : <MissingScreen />;
}
