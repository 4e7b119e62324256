import type { Card } from '@kesedar/core/card';
import { useTranslation } from '~/shared/i18n';
import { FoldedChoice } from '../FoldedChoice';

interface SharedLimitProps {
  others: readonly Card[];
  /** A limit typed before joining must not resize the other card's. */
  onJoin: () => void;
}

/** Which other card's limit this one draws on. */
export function SharedLimitField({ others, onJoin }: SharedLimitProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  return (
    <FoldedChoice
      name="sharesLimitWith"
      question={t('shares')}
      label={t('sharesWith')}
      hint={t('sharesHint')}
      noneLabel={t('ownLimit')}
      options={others
        .filter((card) => !card.sharesLimitWith)
        .map((card) => ({ value: card.id, label: card.name }))}
      onEdit={(id) => id && onJoin()}
    />
  );
}
