import { Tile } from '~/shared/ui';
import { appearanceOf } from '../../model/appearance';

export function InstrumentTile({ id }: { id: string }) {
  return <Tile {...appearanceOf(id).tile} />;
}
