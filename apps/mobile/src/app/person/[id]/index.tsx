import { laterView } from '~/view/later';

export { ErrorBoundary } from '~/shared/ui';
export default laterView('PersonDebtView');
