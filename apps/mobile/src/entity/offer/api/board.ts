import { offerBoardSchema, parseOfferSeriesId } from '@kesedar/core/offer';
import { getChecked } from '~/shared/api';
import { cachedQuery } from '~/shared/db';
import { queryClient } from '~/shared/lib';

export const fetchOfferBoard = () => getChecked('/offers/board', offerBoardSchema);

/** The charts are refreshed with the list, so that their lines end at the prices shown. */
export const offerBoardQuery = cachedQuery(['offers'], async () => {
  const board = await fetchOfferBoard();
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.some((part) => parseOfferSeriesId(String(part))),
  });
  return board;
});
