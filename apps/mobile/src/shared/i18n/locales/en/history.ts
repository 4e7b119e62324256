export const history = {
  invite: 'Sign in to see your history',
  summary: 'Portfolio history: {{first}} on {{day}} and {{last}} now, against a cost of {{cost}}.',
  cost: 'Cost\u00a0{{amount}}',
  estimated: 'Days without a market price use your own prices.',
  startsTomorrow: 'Your history starts today. Its line appears tomorrow.',
  fetching: 'Fetching past prices of {{names}}…',
  incomplete: 'Days are left out: past prices of {{names}} could not be loaded.',
  andMore: '{{names}} and {{more}} more',
  unpriced: 'The line appears once your holdings have prices.',
  failed: 'Past prices of {{names}} could not be loaded.',
};
