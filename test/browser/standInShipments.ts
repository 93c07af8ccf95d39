import type { TrackedShipment } from '../../src/services/Tracker';

/** The numbers of server/dev/fakedhl. */
export const STAND_IN_NUMBERS = {
  inTransit: '1234567891',
  paymentDue: '2345678902',
  delivered: '3456789013',
  failure: '4567890124',
  preTransit: '5678901235',
  outage: '5030000000',
  unknown: '9999999999',
};

export async function fetchStandInShipment(
  serverUrl: string,
  trackingNumber: string,
  language: string,
) {
  const response = await fetch(`${serverUrl}/shipments/${trackingNumber}?language=${language}`);
  return (await response.json()) as TrackedShipment;
}
