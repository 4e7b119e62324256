import { memo } from 'react';
import { PortfolioView } from '~/view/portfolio';

export { ErrorBoundary } from '~/shared/ui';
export default memo(PortfolioView);
