import { planHoldingChange, usListingOf, type ValuedHolding } from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { useHoldingText } from '~/entity/holding';
import { useQuotes } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { commitWithUndo, Notice } from '~/shared/ui';

/** Offers to re-file a US stock that a broker's statement brought in under a Turkish code. */
export function UsListingNotice({ valued }: { valued: ValuedHolding }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'holding.usListing' });
  const text = useHoldingText();
  const listing = usListingOf(valued.position);
  const quotes = useQuotes(listing ? [listing.instrumentId] : []);
  if (!listing || !quotes.has(listing.instrumentId)) return null;

  const refile = async () =>
    (await commitWithUndo((book) => planHoldingChange(book, valued.holding, listing), t('done'))) &&
    router.dismissTo('/');
  return (
    <Notice
      icon="globe-outline"
      tone="info"
      title={t('title', { name: text.name({ ...listing, bank: undefined }) })}
      message={t('message')}
      action={{ label: t('action'), onPress: refile }}
      className="my-2"
    />
  );
}
