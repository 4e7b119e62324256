import { MAX_REMEMBERED_SHEETS, type Answers, type SheetColumns } from '@kesedar/core/document';
import { uniqBy } from 'es-toolkit';
import { changeSettings, loadDevice } from '~/shared/db';
import { showToast } from '~/shared/ui';
import { describeReadingFailure, readDocument } from '../api/readDocument';
import { showReply, useReview } from './draft';

const uploadWith = (answers: Answers) => {
  const { upload } = useReview.getState();
  return upload && { ...upload, answers: { ...upload.answers, ...answers } };
};

/** For an answer that the reading already follows. */
export const keepAnswers = (answers: Answers) =>
  useReview.setState({ upload: uploadWith(answers) });

/** Gives whether the document was read with these answers. */
export async function readAgain(answers: Answers) {
  const upload = uploadWith(answers);
  if (!upload) return false;
  try {
    const reply = await readDocument(upload);
    const isStillOpen = useReview.getState().upload?.files === upload.files;
    if (isStillOpen) showReply(upload, reply);
    return isStillOpen && reply.docType !== 'unplacedSheet';
  } catch (error) {
    showToast(describeReadingFailure(error), { icon: 'alert-circle' });
    return false;
  }
}

/** Columns that gave a reading are remembered for the next sheet with the same headings. */
export async function readWithColumns(sheet: SheetColumns) {
  const { sheetColumns } = (await loadDevice()).settings;
  const sheets = uniqBy([sheet, ...sheetColumns], ({ id }) => id).slice(0, MAX_REMEMBERED_SHEETS);
  const wasRead = await readAgain({ sheets });
  if (wasRead) await changeSettings({ sheetColumns: sheets });
  return wasRead;
}
