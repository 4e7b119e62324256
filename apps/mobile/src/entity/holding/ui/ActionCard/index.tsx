import { toDecimal } from '@kesedar/core/money';
import {
  bonusPercentOf,
  kindOf,
  planActionDismissal,
  planActions,
  type FoundAction,
} from '@kesedar/core/portfolio';
import { pick } from 'es-toolkit';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { currentTime } from '~/shared/lib';
import { Button, commitWithUndo, dotted, Panel, Text, TextLink } from '~/shared/ui';
import { addTransaction } from '../../model/links';
import { useHoldingText } from '../../model/useHoldingText';

function useActionWords({ holding, action, terms, heldBefore, heldAfter, certain }: FoundAction) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'actions' });
  const format = useFormat();
  const text = useHoldingText();
  const shares = (count = '0') => text.quantity(count, holding.instrumentId);
  const before = shares(heldBefore);
  switch (action.kind) {
    case 'split':
      return {
        title:
          kindOf(terms) === 'bonus'
            ? text.bonus(bonusPercentOf(terms))
            : t('split', { ratio: text.ratio(terms) }),
        message: t('splitEffect', { before, after: shares(heldAfter) }),
        caution: action.isExDate ? undefined : t('dateUnsure'),
      };
    case 'dividend':
      return {
        title: t('dividend'),
        message: t(certain ? 'dividendNet' : 'dividendGross', {
          before,
          each: format.price(toDecimal(action.net ?? action.gross), terms.currency),
          total: text.money(terms.total ?? null, terms.currency),
        }),
      };
    case 'rights':
      return {
        title: t('rights', { percent: format.percent(action.ratio * 100, { maxDecimals: 3 }) }),
        message: t('rightsEffect', { before, offered: shares(terms.quantity) }),
      };
  }
}

/** A corporate action that was found, with what it would do and the two answers. */
export function ActionCard({ found, named }: { found: FoundAction; named?: boolean }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'actions' });
  const format = useFormat();
  const text = useHoldingText();
  const { title, message, caution } = useActionWords(found);
  const { holding, action, terms, certain } = found;

  const record = () =>
    commitWithUndo(
      (book) => planActions(book, [found], currentTime()),
      t('recorded', { count: 1 })
    );
  const enter = () =>
    addTransaction(
      holding.id,
      kindOf(terms),
      pick(terms, ['date', 'quantity', 'unitPrice', 'total'])
    );
  return (
    <Panel tone={action.kind === 'split' ? 'gold' : 'muted'} className="my-2 gap-1">
      <Text size="row" weight="semibold">
        {dotted(named && text.name(holding), title)}
      </Text>
      <Text>{dotted(format.day(action.date), message)}</Text>
      {caution !== undefined && <Text size="caption">{caution}</Text>}
      <View className="mt-2 flex-row flex-wrap items-center justify-center gap-x-5">
        <Button
          variant={action.kind === 'split' ? 'filled' : 'outlined'}
          label={t(certain ? 'record' : 'enter')}
          onPress={certain ? record : enter}
          className="flex-1"
        />
        <TextLink
          tone="ink"
          label={t('skip')}
          onPress={() => commitWithUndo(planActionDismissal([found]), t('skipped'))}
          className="justify-center px-2"
        />
      </View>
    </Panel>
  );
}
