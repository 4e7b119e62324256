import { memo } from 'react';
import { DebtsView } from '~/view/debts';

export { ErrorBoundary } from '~/shared/ui';
export default memo(DebtsView);
