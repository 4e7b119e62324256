import { useFormat } from '~/shared/format';
import { Tile } from '~/shared/ui';
import { appearanceOf } from '../../model/appearance';

export function InstrumentTile({ id }: { id: string }) {
  const { unitName } = useFormat();
  const { tile } = appearanceOf(id);
  return <Tile repeated {...tile} label={tile.label && unitName(tile.label)} />;
}
