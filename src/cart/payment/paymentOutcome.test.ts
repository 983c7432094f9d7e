import { buildDraft } from '../../../dev/fakeApi/fixtures/checkout';
import { buildOrder } from '../../../dev/fakeApi/fixtures/orders';
import { getPaymentOutcome, isCaptureRejection } from './paymentOutcome';

it.each(['paid', 'collected', 'cancelled', 'refunded'])(
  'counts a numbered order with status %s as paid',
  status => {
    expect(getPaymentOutcome(buildOrder({ status }))).toBe('paid');
  },
);

it.each([
  ['draft', 'created', 'unapproved'],
  ['draft', 'pending', 'pending'],
  ['draft', 'failed', 'failed'],
  ['draft', undefined, 'expired'],
  ['cancelled', 'created', 'expired'],
  ['cancelled', 'pending', 'unapplied'],
  ['cancelled', 'completed', 'unapplied'],
])(
  'reads status %s with payment status %s as %s',
  (status, paymentStatus, expected) => {
    expect(getPaymentOutcome(buildDraft({ status, paymentStatus }))).toBe(
      expected,
    );
  },
);

it('treats a declined capture as a rejection', () => {
  expect(
    isCaptureRejection({
      kind: 'response',
      status: 402,
      body: { code: 'payment_declined' },
    }),
  ).toBe(true);
});

it.each([
  { kind: 'timeout' },
  { kind: 'unreachable' },
  { kind: 'response', status: 500, body: { code: 'internal_error' } },
  { kind: 'response', status: 429, body: { code: 'rate_limited' } },
  { kind: 'response', status: 409, body: { code: 'payment_pending' } },
])('leaves the capture undecided after %j', error => {
  expect(isCaptureRejection(error)).toBe(false);
});
