import { isCardReading } from '@kesedar/core/document';
import { cardsMatching } from '@kesedar/core/import';
import { useRecords } from '~/shared/db';
import { MissingScreen } from '~/shared/ui';
import { useDraft } from '../../model/draft';
import { StatementPreview } from '../StatementPreview';
import { SummaryPreview } from '../SummaryPreview';
import { TradePreview } from '../TradePreview';

export function PreviewView() {
  const draft = useDraft();
  const cards = useRecords('Card');
  if (!draft) return <MissingScreen />;
  const { reading, batchId } = draft;
  if (!isCardReading(reading)) return <TradePreview key={batchId} draft={draft} />;

  const [match, rival] = cardsMatching(cards, reading);
  const chosen = cards.find(({ id }) => id === draft.card?.id) ?? draft.card;
  const Preview = reading.docType === 'cardStatement' ? StatementPreview : SummaryPreview;
  return <Preview key={batchId} draft={draft} card={chosen ?? (rival ? undefined : match)} />;
}
