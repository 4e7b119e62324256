import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useDiscardGuard } from '~/shared/form';
import type { Draft } from '../../model/draft';

interface PreviewScreenProps<Input extends FieldValues, Output> {
  draft: Draft;
  form: UseFormReturn<Input, unknown, Output>;
  /** Gives the way to the result, or `false` while something is still to be asked. */
  onConfirm: (figures: Output) => Promise<false | (() => void)>;
  children: ReactNode;
}

const isCorrected = ({ card, lines }: Draft) =>
  Boolean(card) || lines.some(({ row, asRead, chosen }) => row !== asRead || chosen !== undefined);

/** The rows and the card lie outside the form, so leaving them behind is asked about here. */
export function PreviewScreen<Input extends FieldValues, Output>({
  draft,
  onConfirm,
  ...screen
}: PreviewScreenProps<Input, Output>) {
  const { t } = useTranslation('imports');
  const [applied, setApplied] = useState(false);
  useDiscardGuard(isCorrected(draft) && !applied);

  async function confirm(figures: Output) {
    const leave = await onConfirm(figures);
    setApplied(leave !== false);
    return leave;
  }

  return <FormScreen {...screen} title={t('check')} saveLabel={t('confirm')} onSave={confirm} />;
}
