import { cachedQuery, recallReply } from '..';
import { queryClient } from '../../lib/queryClient';

afterEach(() => queryClient.clear());

test('a kept reply that is read late does not replace a fresh one', async () => {
  await queryClient.fetchQuery(cachedQuery(['offers'], async () => 'kept'));
  queryClient.clear();

  const [early, late] = [recallReply(['offers']), recallReply(['offers'])];
  await early;
  expect(queryClient.getQueryData(['offers'])).toBe('kept');
  queryClient.setQueryData(['offers'], 'fresh');
  await late;
  expect(queryClient.getQueryData(['offers'])).toBe('fresh');
});
