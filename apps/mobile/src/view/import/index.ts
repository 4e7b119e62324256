export { ColumnsView } from './ui/ColumnsView';
export { HistoryView } from './ui/HistoryView';
export { NewCardView } from './ui/NewCardView';
export { PickDocumentView } from './ui/PickDocumentView';
export { PreviewView } from './ui/PreviewView';
export { RowView } from './ui/RowView';
