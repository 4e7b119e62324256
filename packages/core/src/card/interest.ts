import Big from 'big.js';
import { clamp } from 'es-toolkit';
import { daysBetween } from '../calendar';
import { percentOf, roundKurus, type Kurus } from '../money';
import { CARD_INTEREST, INTEREST_TAXES, ruleOn } from '../regulation';
import type { CardStanding } from './standing';

/** A monthly percentage accrues a thirtieth a day. */
const PERCENT_DAYS = 100 * 30;

/**
 * What the next statement would add, at the legal ceiling, if only this much more were paid.
 * The unpaid part accrues from cut to cut; an unpaid minimum bears the late rate once it is late.
 */
export function estimateCardInterest(standing: CardStanding, paying: Kurus) {
  const { closed, minimumLeft, closedStatement, openStatement } = standing;
  const { cutDate, payBy, amount } = closedStatement;
  const tier = ruleOn(CARD_INTEREST, cutDate).tiers.find(({ upToDebt }) => amount <= upToDebt);
  const unpaid = closed - paying;
  if (!tier || unpaid <= 0) return undefined;

  const belowMinimum = Math.max(0, minimumLeft - paying);
  const days = daysBetween(cutDate, openStatement.cutDate);
  const lateDays = clamp(daysBetween(payBy, openStatement.cutDate), 0, days);
  const usual = new Big(tier.contractual).times(unpaid * days);
  const lateExtra = new Big(tier.late).minus(tier.contractual).times(belowMinimum * lateDays);
  const interest = roundKurus(usual.plus(lateExtra).div(PERCENT_DAYS));
  const { kkdf, bsmv } = ruleOn(INTEREST_TAXES, cutDate);
  const taxes = percentOf(interest, kkdf) + percentOf(interest, bsmv);
  const total = interest + taxes;
  return { unpaid, belowMinimum, monthlyRate: tier.contractual, days, interest, taxes, total };
}
