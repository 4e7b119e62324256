export const insights = {
  leftOut: 'Left out until a price or rate is known: {{names}}',
  empty: {
    title: 'Nothing to measure yet',
    message: 'Returns need a holding with a cost and a current price. Lira cash earns none.',
  },
  allocation: {
    title: 'What you hold',
    largest: 'Largest share: {{group}}, {{percent}}.',
  },
  places: 'Where it is kept',
  best: 'Best holdings',
  worst: 'Weakest holdings',
  returns: {
    yearly: 'Yearly return',
    soFar: 'Return so far',
    yearlyWhy:
      'What your money has earned a year since {{day}} (XIRR), and the profit or loss in all.',
    soFarWhy:
      'The gain on what you have paid since {{day}}. Under {{days}} days, a yearly rate would mislead.',
    in: 'In {{currency}}',
    noRate: 'Rates pending',
    counted:
      'Gifts and what was already yours count from their value on their day. Lira cash is left out.',
    together: 'Measured together with {{names}}, since units moved between them.',
  },
  inflation: {
    title: 'After inflation',
    ahead: 'You are ahead of inflation: your money buys {{percent}} more than when you put it in.',
    behind: 'You are behind inflation: your money buys {{percent}} less than when you put it in.',
    level: 'You are level with inflation: your money buys what it did when you put it in.',
    leftOut: 'They do not reach back to the oldest part of {{names}}, which is left out here.',
    tooSoon: 'Inflation since your first purchase has not been announced yet.',
    unknown: 'Inflation figures for these dates are not available.',
    nominal: 'Gain in lira',
    real: 'Gain after inflation',
    source: 'Consumer prices (TÜFE) are known up to {{month}}.',
  },
  attribution: {
    title: 'The asset or the dollar?',
    shared:
      '{{percent}} of your lira gain comes from the dollar’s rise. The rest is the asset’s own.',
    onlyLift: 'In dollars you are down. Only the dollar’s rise holds up the lira figure.',
    softened: 'You are down in lira, and further down in dollars.',
    noLift: 'The dollar has added nothing to your result in lira.',
    asset: 'The asset itself',
    dollar: 'The dollar’s move',
    unknown: 'This needs the dollar rate of every transaction, and today’s.',
  },
  alternatives: {
    title: 'The same money elsewhere',
    summary: 'What you would have now, had each amount gone on the same day into one of these.',
    takenOut: 'Each figure includes the {{amount}} you have taken out.',
    actual: 'Your choice',
    gold: 'Gram gold',
    USD: 'Dollars',
    EUR: 'Euros',
    ahead: 'You are {{amount}} ahead',
    behind: 'You are {{amount}} behind',
    level: 'You are level',
    leftOut:
      'Gold’s prices do not reach back to the oldest part of {{names}}, which counts as it is in the gold figure.',
    unknown: 'A price for one of the days is not known',
  },
};
