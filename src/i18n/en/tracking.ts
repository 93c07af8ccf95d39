import type { Catalog } from '../Catalog';
import type { tracking as source } from '../es/tracking';

export const tracking: Catalog<typeof source> = {
  form: {
    label: 'DHL tracking number',
    paste: 'Paste',
    clear: 'Clear the number',
    submit: 'Track',
    invalid: 'Enter 10 to 39 letters or digits.',
    emptyClipboard: 'There is nothing to paste. Copy the tracking number first.',
    notFoundHint: 'Check the number. A new shipment can take 30 minutes to appear.',
  },
  list: {
    active: 'On the way',
    delivered: 'Delivered',
    emptyTitle: 'No shipments yet',
    emptyMessage:
      'Type or paste the tracking number from your supplier, and follow it to your door.',
    arrivesOn: 'Arrives on {{date}}',
    unseenChange: 'Has an update',
  },
  stages: {
    'pre-transit': {
      label: 'Label created',
      explanation: 'The label exists, but DHL doesn’t have the parcel yet.',
    },
    transit: { label: 'In transit', explanation: 'Your shipment is on its way.' },
    'in-customs': {
      label: 'In customs',
      explanation:
        'Customs is reviewing your shipment. DHL will contact you if a document is missing.',
    },
    'payment-due': {
      label: 'Payment due',
      explanation:
        'Your shipment is held until its taxes or fees are paid. Pay only through DHL’s official channels.',
    },
    released: {
      label: 'Released',
      explanation: 'Your shipment has cleared customs and continues to its destination.',
    },
    delivered: { label: 'Delivered', explanation: 'DHL delivered your shipment.' },
    failure: { label: 'Not delivered', explanation: 'DHL had a problem delivering your shipment.' },
    unknown: { label: 'No status', explanation: 'DHL reports no status for this shipment.' },
  },
  detail: {
    status: 'Status',
    estimatedDelivery: 'Estimated delivery',
    deliveryDate: 'Delivery date',
    origin: 'Origin',
    destination: 'Destination',
    trackingNumber: 'Tracking number',
    service: 'Service',
    weight: 'Weight',
    pieces: 'Pieces',
    carrierNote: 'DHL says',
    timeline: 'History',
    noEvents: 'DHL has recorded no events yet.',
    undescribedEvent: 'Event recorded',
    localTime: '{{time}} (local time)',
    copy: 'Copy tracking number',
    copied: 'Tracking number copied',
    openOnDhl: 'Open on DHL’s site',
    delete: 'Delete shipment',
    deleted: 'Shipment deleted',
    missingTitle: 'This shipment is no longer saved',
    missingMessage: 'You can track it again with its number.',
  },
  refresh: {
    action: 'Refresh',
    lastChecked: 'Checked with DHL {{age}}',
    offline: 'Offline · data from {{age}}',
    stale: 'Showing data from {{age}}',
    failed: 'Couldn’t update · data from {{age}}',
    skipped_one: '{{count}} shipment is left to update. Pull down again.',
    skipped_other: '{{count}} shipments are left to update. Pull down again.',
    throttled: 'You can refresh again in {{wait}}.',
  },
  label: {
    add: 'Give it a name',
    edit: 'Rename',
    field: 'Shipment name',
    hint: 'The product or the supplier, for example.',
  },
  notifications: {
    channel: 'Shipments',
    enable: 'Notify me of changes',
    undetermined: 'Turn on notifications',
    denied: 'Turn on notifications in settings',
  },
  link: {
    quote: 'Linked quote',
    addQuote: 'Link a quote',
    addQuoteHint: 'Keep its cost and taxes at hand',
    shipment: 'Linked shipment',
    addShipment: 'Link a shipment',
    addShipmentHint: 'Follow this order with its DHL number',
    remove: 'Unlink',
    estimatedTaxes: 'Taxes estimated in your quote',
    taxesInSoles: '{{amount}} at today’s rate',
    noTaxes: 'Your quote expected no taxes. Ask DHL for the details of the charge.',
  },
};
