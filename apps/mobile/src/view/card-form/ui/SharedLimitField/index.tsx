import type { Card } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import { ChoiceField, useField } from '~/shared/form';
import { showMenu, TextLink } from '~/shared/ui';

/** Which other card's limit this one draws on. It stays a link until one is chosen. */
export function SharedLimitField({ others }: { others: readonly Card[] }) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const { value, change } = useField('sharesLimitWith');
  const options = others
    .filter((card) => !card.sharesLimitWith)
    .map((card) => ({ value: card.id, label: card.name }));
  if (value) {
    return (
      <ChoiceField
        name="sharesLimitWith"
        control="sheet"
        label={t('sharesWith')}
        hint={t('sharesHint')}
        options={[{ value: '', label: t('ownLimit') }, ...options]}
      />
    );
  }
  const items = options.map((option) => ({
    label: option.label,
    onPress: () => change(option.value),
  }));
  return (
    items.length > 0 && (
      <TextLink
        label={t('shares')}
        onPress={() => showMenu(t('sharesWith'), items)}
        className="-my-3"
      />
    )
  );
}
