import { useQuery } from '@tanstack/react-query';
import { rulesQuery } from '../../api/rules';

/** Asks for newer taxes, ceilings and holidays at launch, on return and on reconnect. */
export function RulesRunner() {
  useQuery(rulesQuery);
  return null;
}
