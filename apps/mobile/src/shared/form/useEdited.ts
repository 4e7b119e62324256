import { useState } from 'react';

/** The live record, held on to after a delete so that its form stays put while it slides away. */
export function useEdited<Edited>(live: Edited | undefined) {
  const [opened] = useState(live);
  return live ?? opened;
}
