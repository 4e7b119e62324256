import type { FoundAction } from '@kesedar/core/portfolio';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from '~/shared/i18n';
import { Notice, TextLink } from '~/shared/ui';
import { openFoundActions } from '../../model/links';
import { useHoldingText } from '../../model/useHoldingText';

/** A missing split makes the total false, so it is a warning. Dividends are only a link. */
export function FoundNotice({ found }: { found: readonly FoundAction[] }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'actions' });
  const text = useHoldingText();
  if (found.length === 0) return null;
  const splits = found.filter(({ action }) => action.kind === 'split');
  if (splits.length === 0) {
    return (
      <TextLink
        chevron
        label={t('found', { count: found.length })}
        onPress={openFoundActions}
        className="self-start"
      />
    );
  }
  return (
    <Notice
      icon="git-branch-outline"
      title={t('missingSplit', { names: text.names(uniqBy(splits, ({ holding }) => holding.id)) })}
      message={t('missingSplitWhy')}
      onPress={openFoundActions}
      className="my-2"
    />
  );
}
