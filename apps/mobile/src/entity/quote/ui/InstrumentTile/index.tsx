import { Tile } from '~/shared/ui';
import { lookOf } from '../../model/looks';

export function InstrumentTile({ id }: { id: string }) {
  return <Tile {...lookOf(id).tile} />;
}
