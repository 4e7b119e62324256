// Every view but those that the app opens on.
export { AboutView } from './about';
export { AlertFormView, AlertsView } from './alerts';
export { AssetView, EditAssetView, EstimateView, NewAssetView } from './asset';
export { BackgroundWork } from './background';
export { BackupView } from './backup';
export { CalendarView } from './calendar';
export { CardView, PlansView, StatementView } from './card';
export {
  EditCardView,
  NewCardView,
  PaymentFormView,
  PrintedFormView,
  RunningPlansView,
  SpendFormView,
  SplitFormView,
} from './card-form';
export { CompareView } from './compare';
export { DebtFreeView } from './debt-free';
export { ActionsView, HoldingView } from './holding';
export {
  BalanceView,
  EditHoldingView,
  ManualPriceView,
  NewHoldingView,
  TransactionView,
} from './holding-form';
export {
  ColumnsView,
  HistoryView,
  NewCardView as DocumentCardView,
  PickDocumentView,
  PreviewView,
  RowView,
} from './import';
export { HoldingInsightsView, PortfolioInsightsView } from './insights';
export { InstrumentView } from './instrument';
export { InstalmentView, LoanClosingView, LoanFormView, LoanView, PrepaymentView } from './loan';
export { MarketsView, SearchView } from './markets';
export {
  InHandView,
  MonthAheadView,
  MonthChangeView,
  RegularFormView,
  RegularsView,
} from './month-ahead';
export { NetWorthView, WorthRecordsView } from './net-worth';
export { MovementView, OverdraftFormView, OverdraftView } from './overdraft';
export { OverwrittenView } from './overwritten';
export { PersonDebtFormView, PersonDebtView, RepaymentView } from './person';
export { PurchaseView } from './purchase';
export { SettingsView } from './settings';
export { CodeView, EmailView, KeptRecordsView } from './sign-in';
export { TransactionsView } from './transactions';
