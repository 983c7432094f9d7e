import { buildStaffOrder } from '../../../dev/fakeApi/fixtures/orders';
import { listProductionDates } from './productionRules';

it('offers a production list for today, tomorrow and each later date with an order', () => {
  const orders = ['2027-04-01T22:30:00Z', '2027-04-02T06:00:00Z'].map(dueAt =>
    buildStaffOrder({ dueAt }),
  );

  expect(listProductionDates(orders, '2027-03-27')).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-04-02',
  ]);
});
