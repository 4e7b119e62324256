export const reminders = {
  title: 'Reminders',
  channel: 'Payment reminders',
  ring: { payment: '{{name}}: payment due {{when}}', interest: '{{name}}: interest due {{when}}' },
  failed: 'Reminders could not be set. Kesedar will try again when you next open it.',
  leadDays: 'Remind me',
  lead_zero: 'On the day, at {{time}}',
  lead_one: '{{count}} day before, at {{time}}',
  lead_other: '{{count}} days before, at {{time}}',
  permission: 'Notifications',
  statuses: { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Tap to allow' },
  denied: {
    title: 'Notifications are off',
    message: 'Kesedar cannot remind you of a payment until you allow them.',
    action: 'Open system settings',
  },
  web: {
    title: 'Reminders come on your phone',
    message: 'A browser cannot ring while it is closed. Use the Kesedar app to get them.',
  },
  exact: {
    title: 'Ring exactly on time',
    hint: 'Allow Kesedar under Alarms & reminders, or Android may deliver them late.',
  },
  coming: 'Coming reminders',
  next: 'Next: {{day}}, {{time}}',
  none: 'None, as nothing is coming due',
};
