import type { cheapestPerGram, ProductKey } from '@kesedar/core/offer';
import { dotted, Row, Text } from '~/shared/ui';
import { useOfferWords } from '../../model/useOfferWords';

interface WeightListProps {
  weights: ReturnType<typeof cheapestPerGram>;
  onPick: (productKey: ProductKey) => void;
}

export function WeightList({ weights, onPick }: WeightListProps) {
  const { t, wholeLira, namesOf } = useOfferWords();
  return (
    <>
      <Text tone="muted" className="mb-1">
        {t('weights.note')}
      </Text>
      {weights.map(({ offer: { productKey, sellerName }, price, perGram }, index) => (
        <Row
          key={productKey}
          title={namesOf(productKey).title}
          subtitle={dotted(wholeLira(price), sellerName)}
          value={wholeLira(perGram)}
          note={index === 0 && t('cheapest')}
          noteTone="gain"
          chevron
          onPress={() => onPick(productKey)}
        />
      ))}
    </>
  );
}
