/** No event tells the operator about a new incident or the result of a pending payment or refund. */
export const pollingOptions = {
  pollingInterval: 30_000,
  skipPollingIfUnfocused: true,
};
