export const account = {
  title: 'Account',
  flow: 'Sign in',
  signIn: 'Sign in',
  signedIn: 'Signed in',
  expired: 'You were signed out. Your records are still on this phone.',
  guest: {
    title: 'Your records on every device',
    message: 'Sign in to keep them in sync and to chart your portfolio’s history.',
  },
  signedOut: {
    title: 'Sync is off',
    message: 'Your records are still on this phone. Sign in to sync them.',
  },
  email: {
    title: 'What is your e-mail?',
    explanation:
      'We will send you a code, so there is no password. New here? This opens your account.',
    label: 'E-mail',
    action: 'Send code',
    storage: 'Your records are copied to the server',
    readable: 'They are not end-to-end encrypted. You can delete them in Settings at any time.',
  },
  code: {
    title: 'Enter your code',
    explanation: 'We sent it to {{email}} and it works for {{minutes}} minutes.',
    label: 'Six-digit code',
    action: 'Continue',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    welcome: 'You are signed in',
  },
  errors: {
    email: 'Enter an address like name@example.com',
    code: 'Enter all six digits',
    unauthorised: 'That code is wrong or no longer works. Check it, or send a new one.',
    sign_in_not_set_up: 'Sign-in is not set up on this server. Everything else works without it.',
    mail_failed: 'The code could not be sent. Check the address and try again.',
    worded: '{{text}}',
  },
  kept: {
    title: 'Add these records to your account?',
    explanation:
      'This phone kept them from an earlier account. Nothing is uploaded until you choose.',
    from: 'Earlier account',
    to: 'Your account',
    upload: 'Add to my account',
    discard: 'Remove from this phone',
    discardTitle: 'Remove these records?',
    discardMessage: 'They will be left only in the earlier account, if that still exists.',
    paused: 'Sync has not started',
    decide: 'Choose what happens to the records kept from an earlier account.',
  },
  states: {
    synced: 'Up to date',
    syncing: 'Syncing…',
    waiting: 'Waiting to sync',
    offline: 'Offline',
    failed: 'Could not sync',
  },
  syncNow: 'Sync now',
  syncedAt: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  refusal: {
    records_one: 'The server refused {{count}} record',
    records_other: 'The server refused {{count}} records',
    quota_exceeded:
      'Your account’s {{megabytes}} MB is full. Nothing is lost: delete old records, then retry.',
    record_too_large: 'Too large to sync, but safe on this phone. Everything else still syncs.',
    invalid_record:
      'The server may need an update. Nothing is lost, and everything else still syncs.',
    call: 'The server refused to sync',
    kept: 'Your changes are safe on this phone and will be sent again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your records stay on this phone and in your account, and stop syncing.',
    unsent_one:
      'Your records stay on this phone. {{count}} change has not reached your account, and will wait until you sign in again.',
    unsent_other:
      'Your records stay on this phone. {{count}} changes have not reached your account, and will wait until you sign in again.',
  },
  removal: {
    all: 'Delete all data',
    allLocal: 'Every record on this phone',
    allSynced: 'From this phone, or from everywhere',
    accountHint: 'Removes every copy on the server',
    running: 'Deleting…',
    unsent_one: '{{count}} change never reached the account and will be lost.',
    unsent_other: '{{count}} changes never reached the account and will be lost.',
    choices: {
      phone: {
        label: 'From this phone only',
        hint: 'Signs you out; your account keeps its records',
      },
      everywhere: {
        label: 'From everywhere',
        hint: 'This phone, the server and your other devices',
      },
    },
    guest: {
      title: 'Delete all data?',
      message:
        'Every holding, card, loan and overdraft goes from this phone, with its history, imports and reminders. The server has no copy, so this cannot be undone.\n\nYour settings and backup files stay.',
      confirm: 'Delete everything',
      done: 'All data deleted',
    },
    phone: {
      title: 'Delete from this phone?',
      message:
        'Every holding, card, loan and overdraft goes from this phone, with its history, imports and reminders. Nothing is deleted from the server or your other devices, and only what an account still holds can come back.\n\nYour settings and backup files stay.',
      confirm: 'Delete from this phone',
      done: 'Data deleted from this phone',
    },
    everywhere: {
      title: 'Delete from everywhere?',
      message:
        'Every holding, card, loan and overdraft goes from this phone, the server and your other devices, with its history, imports and reminders. This cannot be undone.\n\nYour account, settings and backup files stay.',
      confirm: 'Delete everywhere',
      done: 'Deleted. Other devices follow as they sync.',
    },
    account: {
      title: 'Delete your account?',
      message:
        'Your e-mail address and every record are removed from the server, and all your devices are signed out. This cannot be undone.\n\nRecords already on your devices stay there.',
      confirm: 'Delete account',
      done: 'Account deleted',
    },
  },
  kinds: {
    Holding: 'Holdings',
    Transaction: 'Transactions',
    Card: 'Cards',
    CardSpend: 'Card spending',
    CardStatement: 'Statements',
    Payment: 'Payments',
    Loan: 'Loans',
    Instalment: 'Loan instalments',
    Overdraft: 'Overdrafts',
    OverdraftDraw: 'Overdraft draws',
    ImportBatch: 'Imports',
    PortfolioSnapshot: 'Days of history',
  },
};
