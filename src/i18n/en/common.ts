import type { Catalog } from '../Catalog';
import type { common as source } from '../es/common';

export const common: Catalog<typeof source> = {
  tabs: { calculate: 'Calculate', track: 'Track', rate: 'Rate', store: 'Store', more: 'More' },
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  explainTerm: 'What is “{{term}}”?',
  loadFailed: 'We couldn’t load this',
  loading: 'Loading',
  next: 'Next',
  openSettings: 'Open settings',
  retry: 'Try again',
  save: 'Save',
  share: 'Share',
  undo: 'Undo',
  today: 'today',
  yesterday: 'yesterday',
  age: {
    now: 'a moment ago',
    minutes: '{{count}}\u00a0min ago',
    hours: '{{count}}\u00a0h ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
  startupFailed: {
    title: 'We couldn’t open your data',
    message:
      'Nothing was deleted. Check that your phone has free space and that Arribo is up to date.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'What you saved is still on your phone. Please try again.',
  },
};
