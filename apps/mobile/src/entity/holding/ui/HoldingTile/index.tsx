import type { HoldingKey } from '@kesedar/core/portfolio';
import { InstrumentTile } from '~/entity/quote';
import { Tile } from '~/shared/ui';
import { holdingDisplayOf } from '../../model/displays';

export function HoldingTile({ holding }: { holding: HoldingKey }) {
  const { icon } = holdingDisplayOf(holding);
  return icon ? <Tile icon={icon} tone="gain" /> : <InstrumentTile id={holding.instrumentId} />;
}
