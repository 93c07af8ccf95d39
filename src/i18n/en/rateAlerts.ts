import type { Catalog } from '../Catalog';
import type { rateAlerts as source } from '../es/rateAlerts';

export const rateAlerts: Catalog<typeof source> = {
  title: 'Alert me',
  schedule: 'We check about once an hour.',
  direction: { label: 'When to alert', below: 'USD at or below', above: 'at or above' },
  condition: { below: 'USD at or below', above: 'USD at or above' },
  threshold: 'Alert rate',
  currentRate: 'It’s {{rate}} right now.',
  alreadyMet: 'The dollar is already in that range: we’ll alert you at the next check.',
  duplicate: 'You already have this alert.',
  limitReached: 'You have the maximum of {{count}} alerts. Delete one to create another.',
  create: 'Create alert',
  add: 'New alert',
  edit: 'Edit alert',
  editNamed: 'Edit alert: {{condition}}',
  delete: 'Delete alert',
  deleted: 'Alert deleted',
  fired: 'Alerted you: {{time}}',
  denied: {
    title: 'Notifications are blocked',
    message:
      'Your alerts stay saved, but they are silent until you allow notifications in settings.',
  },
  undetermined: {
    message: 'Allow notifications to receive your alerts.',
    action: 'Allow notifications',
  },
  notification: {
    channel: 'Dollar alerts',
    title: 'The dollar is at {{rate}}',
    below: 'SUNAT’s sell rate is at or below your alert of {{threshold}}.',
    above: 'SUNAT’s sell rate is at or above your alert of {{threshold}}.',
  },
};
