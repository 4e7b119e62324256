import type { JudgedLine } from '@kesedar/core/import';
import { compact } from 'es-toolkit';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';
import { doubtsOf, flagOf } from '../../model/warnings';

/** Repeats a row's warnings in its form, where there is no row left to tap or tick. */
export function RowNotice({ line }: { line: JudgedLine<unknown> }) {
  const { t } = useTranslation('imports');
  const flag = flagOf(line);
  const isRepeated = flag && flag === line.heldBack && flag !== 'moreThanHeld';
  const [title, ...more] = compact([
    isRepeated && t(flag === 'faulty' ? 'row.faulty' : `flags.${flag}`),
    flag === 'untracked' && t('leaveUnticked'),
    ...doubtsOf(line).map((code) =>
      t(code === 'parts_unknown' ? 'row.partsUnknown' : `warnings.${code}`)
    ),
  ]);
  if (!title) return null;
  return <Notice icon="warning-outline" title={title} message={more.join('\n') || undefined} />;
}
