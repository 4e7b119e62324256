// How each kind looks. Its words go by its name under `portfolio:kinds` and `portfolio:groups`.
import {
  holdingKindOf,
  type HoldingKey,
  type HoldingKind,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import type { ParseKeys } from 'i18next';
import type { Colour, Tint } from '~/shared/theme';
import type { IconName } from '~/shared/ui';

type TextKey = ParseKeys<'portfolio'>;

export interface TransactionDisplay {
  icon: IconName;
  tone: Tint;
  /** The fields that its form opens with. */
  form:
    'trade' | 'units' | 'transfer' | 'dividend' | 'bonus' | 'split' | 'term' | 'renewal' | 'payout';
  /** Its words as something to do, as a choice in a form's switch, and for its date. */
  action?: TextKey;
  choice?: TextKey;
  dateLabel?: TextKey;
  todayAs?: TextKey;
  /** The rest are buttons, or choices in a related kind's form. */
  inMenu?: boolean;
}

export const TRANSACTION_DISPLAYS: Record<TransactionKind, TransactionDisplay> = {
  buy: { icon: 'add', tone: 'info', form: 'trade', choice: 'form.bought' },
  sell: { icon: 'remove', tone: 'muted', form: 'trade', choice: 'form.sold' },
  owned: {
    icon: 'home-outline',
    tone: 'gold',
    form: 'units',
    dateLabel: 'form.since',
    todayAs: 'form.fromToday',
  },
  gift: {
    icon: 'gift-outline',
    tone: 'gold',
    form: 'units',
    choice: 'form.aGift',
    action: 'holding.addGift',
    inMenu: true,
  },
  freeGift: { icon: 'gift-outline', tone: 'gold', form: 'units' },
  giveaway: {
    icon: 'heart-outline',
    tone: 'gold',
    form: 'units',
    choice: 'holding.giveAway',
    action: 'holding.giveAway',
    inMenu: true,
  },
  transfer: {
    icon: 'swap-horizontal',
    tone: 'muted',
    form: 'transfer',
    action: 'holding.move',
    inMenu: true,
  },
  dividend: {
    icon: 'cash-outline',
    tone: 'gain',
    form: 'dividend',
    action: 'holding.addDividend',
    inMenu: true,
  },
  bonus: {
    icon: 'git-branch-outline',
    tone: 'info',
    form: 'bonus',
    action: 'holding.addSplit',
    inMenu: true,
  },
  split: { icon: 'git-branch-outline', tone: 'info', form: 'split' },
  open: { icon: 'hourglass-outline', tone: 'gain', form: 'term', dateLabel: 'form.openedOn' },
  renew: { icon: 'refresh', tone: 'gain', form: 'renewal', action: 'deposit.renewTitle' },
  close: { icon: 'checkmark-done', tone: 'muted', form: 'payout', action: 'deposit.closeTitle' },
};

export interface HoldingDisplay {
  /** In the allocation chart. */
  colour: Colour;
  /** Its page and its row. */
  screen: 'market' | 'money' | 'deposit';
  /** In place of its instrument's tile. */
  icon?: IconName;
  /** What it calls a kind of transaction, where that is not the usual word. */
  words?: Partial<Record<TransactionKind, TextKey>>;
  /** Its form asks where it is kept without being unfolded. */
  asksPlace?: boolean;
  /** Its code says nothing, so its row shows its name too. */
  showsName?: boolean;
}

export const HOLDING_DISPLAYS: Record<HoldingKind, HoldingDisplay> = {
  'gold-physical': { colour: 'amber', screen: 'market' },
  'gold-digital': { colour: 'gold', screen: 'market', asksPlace: true },
  'silver-physical': { colour: 'outline', screen: 'market' },
  'silver-digital': { colour: 'ink', screen: 'market', asksPlace: true },
  stock: { colour: 'azure', screen: 'market' },
  'us-stock': { colour: 'navy-line', screen: 'market' },
  fund: { colour: 'action', screen: 'market', showsName: true },
  deposit: { colour: 'moss', screen: 'deposit', icon: 'hourglass-outline', asksPlace: true },
  cash: { colour: 'azure-soft', screen: 'market', asksPlace: true },
  lira: {
    colour: 'azure-soft',
    screen: 'money',
    words: { buy: 'money.in', sell: 'money.out' },
    asksPlace: true,
  },
};

export const holdingDisplayOf = (holding: HoldingKey) => HOLDING_DISPLAYS[holdingKindOf(holding)];
