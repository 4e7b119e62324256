import { addTransaction, useHoldingText } from '~/entity/holding';
import { Button } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';

export function TradeButtons({ valued: { holding, closed } }: HoldingProps) {
  const text = useHoldingText();
  const button = (kind: 'buy' | 'sell') => ({
    label: text.trade(kind, holding),
    onPress: () => addTransaction(holding.id, kind),
    className: 'flex-1',
  });
  return (
    <>
      {!closed && <Button variant="outlined" {...button('sell')} />}
      <Button {...button('buy')} />
    </>
  );
}
