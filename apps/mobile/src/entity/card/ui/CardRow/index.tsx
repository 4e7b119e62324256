import { Fragment } from 'react';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Row, unbroken } from '~/shared/ui';
import { cardRoutes } from '../../model/routes';
import { useCardTotals } from '../../model/useCardLedgers';
import { CardTile } from '../CardTile';
import { NextDue } from '../NextDue';
import type { CardProps } from '../withRoutedCard';

export function CardRow({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const whole = (amount: number) => format.kurus(amount, { decimals: 0 });
  const { totalOwed, available, overLimit } = useCardTotals(ledger);
  const { card, foreign, closedStatement } = ledger;
  const { bankCurrentDebt = 0, bankDebtAt = '', bankDebtKind = 'currentDebt' } = card;
  const owing = [ledger, ...foreign].filter(({ dues }) => dues.length > 0);
  const bankFigure = { amount: whole(bankCurrentDebt), day: unbroken(format.shortDay(bankDebtAt)) };
  return (
    <Row
      leading={<CardTile card={card} />}
      title={card.name}
      subtitle={
        <>
          {(owing.length > 0 ? owing : [ledger]).map((balance, index) => (
            <Fragment key={index}>
              {index > 0 && '\n'}
              <NextDue ledger={balance} />
            </Fragment>
          ))}
          {bankDebtAt >= closedStatement.cutDate && `\n${t(`row.${bankDebtKind}`, bankFigure)}`}
        </>
      }
      value={whole(totalOwed)}
      note={t(overLimit ? 'overLimit' : 'row.available', {
        amount: whole(overLimit || Math.max(0, available)),
      })}
      noteTone={overLimit ? 'loss' : 'muted'}
      onPress={cardRoutes(ledger).detail}
    />
  );
}
