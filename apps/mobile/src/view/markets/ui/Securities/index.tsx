import { difference } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Button, ChartNote, Skeleton } from '~/shared/ui';
import { useMovers } from '../../api/useMovers';
import { ofKind, useHeld, type SecurityKind } from '../../model/useHeld';
import { QuoteLists } from '../QuoteLists';

const MOVERS_SHOWN = 5;

/** The user's own stocks or funds, then the day's movers. */
export function Securities({ kind }: { kind: SecurityKind }) {
  const { t } = useTranslation('markets');
  const held = ofKind(useHeld(), kind);
  const favourites = difference(ofKind(useSetting('favourites'), kind), held);
  const { data, isPending, isError, refetch } = useMovers();
  const movers = (['gainers', 'losers'] as const).map((way) => {
    const quotes = data?.[`${kind}s`][way].slice(0, MOVERS_SHOWN) ?? [];
    return { title: t(`securities.${way}`), quotes };
  });
  const known = movers.flatMap(({ quotes }) => quotes);

  return (
    <>
      <QuoteLists
        known={known}
        lists={[
          { title: t('securities.held'), ids: held },
          { title: t('sections.favourites'), ids: favourites },
          ...movers.map(({ title, quotes }) => ({
            title,
            ids: quotes.map(({ instrumentId }) => instrumentId),
          })),
        ]}
      />
      <View className="mt-6 gap-4">
        {isPending && <Skeleton rows={4} />}
        {!isPending && known.length === 0 && (
          <ChartNote
            height={72}
            message={t(isError ? 'securities.failed' : 'securities.noMovers')}
            onRetry={isError ? () => refetch() : undefined}
          />
        )}
        <Button
          variant="outlined"
          label={t(`securities.search.${kind}`)}
          onPress={() => router.navigate('/search')}
        />
      </View>
    </>
  );
}
