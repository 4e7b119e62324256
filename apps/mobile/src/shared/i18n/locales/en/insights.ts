export const insights = {
  leftOut: 'Left out until a price or rate is known: {{names}}',
  empty: {
    title: 'Nothing to measure yet',
    message: 'Returns need a purchase and a current price. A gift has no cost to measure from.',
  },
  allocation: {
    title: 'What you hold',
    largest: 'Largest share: {{group}}, {{percent}}.',
  },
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
    gifts: 'A holding that was all a gift is left out of returns. Other gifts count as gain.',
  },
  inflation: {
    title: 'After inflation',
    ahead: 'You are ahead of inflation: your money buys {{percent}} more than when you put it in.',
    behind: 'You are behind inflation: your money buys {{percent}} less than when you put it in.',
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
    unknown: 'A price for one of the days is not known',
  },
};
