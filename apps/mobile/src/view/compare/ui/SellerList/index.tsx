import type { RankedOffer } from '@kesedar/core/offer';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useTextScale } from '~/shared/theme';
import { SectionTitle, Sheet, Text } from '~/shared/ui';
import { SellerDetails } from '../SellerDetails';
import { SellerRow } from '../SellerRow';

export function SellerList({ rows }: { rows: RankedOffer[] }) {
  const { t } = useTranslation('compare');
  const { narrow } = useTextScale();
  // The seller stays chosen while its sheet slides away.
  const [sheet, setSheet] = useState({ sellerId: '', visible: false });
  const chosen = rows.find(({ offer }) => offer.sellerId === sheet.sellerId);
  const close = () => setSheet((last) => ({ ...last, visible: false }));
  if (sheet.visible && !chosen) close();

  return (
    <>
      <SectionTitle
        title={t('sellers')}
        aside={
          !narrow && (
            <View aria-hidden className="flex-row gap-2">
              <Text size="caption" tone="muted">
                {t('buyBack')}
              </Text>
              <Text size="caption" tone="muted" className="min-w-20 text-right">
                {t('price')}
              </Text>
            </View>
          )
        }
      />
      {rows.map((row) => (
        <SellerRow
          key={row.offer.sellerId}
          row={row}
          onPress={() => setSheet({ sellerId: row.offer.sellerId, visible: true })}
        />
      ))}
      <Text size="caption" tone="muted" className="mt-3">
        {t('footnote')}
      </Text>
      {chosen && (
        <Sheet title={chosen.offer.sellerName} visible={sheet.visible} onClose={close}>
          <SellerDetails row={chosen} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}
