import { getShipmentStage, getUpcomingDelivery } from './shipment';

describe('getShipmentStage', () => {
  it.each([
    ['transit', null, 'transit'],
    ['transit', 'in-customs', 'in-customs'],
    ['unknown', 'released', 'released'],
    ['failure', 'released', 'failure'],
    ['failure', 'payment-due', 'payment-due'],
    ['delivered', 'payment-due', 'delivered'],
  ] as const)('maps %s with customs stage %s to %s', (status, customsStage, expected) => {
    expect(getShipmentStage({ status, customsStage })).toBe(expected);
  });
});

describe('getUpcomingDelivery', () => {
  const shipment = {
    status: 'transit',
    customsStage: null,
    estimatedDelivery: '2027-01-12',
  } as const;

  it('returns the estimate until the end of its day', () => {
    expect(getUpcomingDelivery(shipment, new Date('2027-01-12T23:59'))).toBe('2027-01-12');
  });

  it('returns null after the estimated day', () => {
    expect(getUpcomingDelivery(shipment, new Date('2027-01-13T00:00'))).toBeNull();
  });

  it('returns null while a payment is due', () => {
    const held = { ...shipment, customsStage: 'payment-due' } as const;

    expect(getUpcomingDelivery(held, new Date('2027-01-10T12:00'))).toBeNull();
  });
});
