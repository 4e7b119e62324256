import type { Currency } from '@kesedar/core/money';
import { fineGoldIn, hasKnownProfit, isInvested, isQuoted } from '@kesedar/core/portfolio';
import { useState } from 'react';
import { View } from 'react-native';
import {
  openHoldingPage,
  PerCurrencyTiles,
  ProfitSheet,
  toneOfFigure,
  useHoldingText,
} from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { Fact, TextLink } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';

interface HoldingProfitProps extends HoldingProps {
  /** A split that is not recorded would make the profit false. */
  doubted?: boolean;
}

export function HoldingProfit({ valued, currency, rates, doubted }: HoldingProfitProps) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const [sheet, setSheet] = useState({ currency, visible: false });
  const { holding, closed, averageCost } = valued;
  const figures = valued.figures[currency];
  const quotedIn = valued.position.currency;
  const fineGold = fineGoldIn([valued]);

  function tile(tileCurrency: Currency) {
    const { unrealised, realised, percent, cost } = valued.figures[tileCurrency];
    const profit = closed ? realised : unrealised;
    return {
      label: t('holding.profitIn', { currency: tileCurrency }),
      figure: text.change(profit, tileCurrency),
      note: cost === null ? t('ratesPending') : percent && text.percent(percent),
      tone: toneOfFigure(profit),
      ...(doubted && { note: t('actions.doubted'), tone: 'muted' as const }),
    };
  }
  const change = (figure: 'today' | 'realised') => (
    <Fact
      label={t(figure)}
      value={text.money(figures[figure], currency, { signed: true })}
      tone={toneOfFigure(figures[figure])}
    />
  );
  return (
    <View className="mt-3 gap-2">
      <PerCurrencyTiles
        tile={tile}
        onPress={(tapped) => setSheet({ currency: tapped, visible: true })}
      />
      <View>
        {!closed && isQuoted(holding) && (
          <>
            <Fact
              label={t('holding.averageCost')}
              value={text.ownPrice(averageCost[currency], currency)}
            />
            {quotedIn !== currency && (
              <Fact
                label={t('holding.averageCostIn', { currency: quotedIn })}
                value={text.ownPrice(averageCost[quotedIn], quotedIn)}
              />
            )}
            <Fact label={t('holding.totalCost')} value={text.money(figures.cost, currency)} />
            {fineGold !== undefined && <Fact label={t('fineGold')} value={text.grams(fineGold)} />}
          </>
        )}
        {!closed && isInvested(holding) && change('today')}
        {!closed && figures.realised !== '0' && change('realised')}
        {isInvested(holding) && hasKnownProfit(valued) && (
          <TextLink
            chevron
            label={t('insights')}
            onPress={() => openHoldingPage(holding.id, 'insights')}
            className="-mb-3 self-start"
          />
        )}
      </View>
      <ProfitSheet
        holdings={[valued]}
        rates={rates}
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </View>
  );
}
