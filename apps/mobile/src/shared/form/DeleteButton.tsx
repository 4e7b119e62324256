import { useFormContext } from 'react-hook-form';
import type { WritePlan } from '../db';
import { useTranslation } from '../i18n';
import { goBack } from '../lib';
import { commitWithUndo, IconButton } from '../ui';

interface DeleteButtonProps {
  removal: WritePlan;
  /** What the toast with Undo says. */
  done: string;
  /** Why it cannot be deleted, and the field to say so under. */
  fault?: { field: string; message: string };
}

/** For the header of a form that edits a record. */
export function DeleteButton({ removal, done, fault }: DeleteButtonProps) {
  const { t } = useTranslation();
  const form = useFormContext();

  async function remove() {
    if (fault) return form.setError(fault.field, { message: fault.message });
    form.reset(undefined, { keepDirtyValues: false });
    if (await commitWithUndo(removal, done)) goBack();
  }

  return <IconButton icon="trash-outline" tone="loss" label={t('delete')} onPress={remove} />;
}
