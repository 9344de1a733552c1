/** The numbers that server/dev/payment_router.py recognises. */
export const TEST_PAYMENT_METHODS = {
  card: [
    {number: '4242 4242 4242 4242', scenario: 'succeeds'},
    {number: '4000 0000 0000 0002', scenario: 'declined'},
    {number: '4000 0000 0000 9995', scenario: 'insufficientFunds'},
    {number: '4000 0000 0000 0259', scenario: 'reversed'},
  ],
  sepa_debit: [
    {number: 'DE08 3704 0044 0532 0130 03', scenario: 'succeeds'},
    {number: 'DE89 3704 0044 0532 0130 00', scenario: 'pending'},
    {number: 'DE62 3704 0044 0532 0130 01', scenario: 'declined'},
    {number: 'DE35 3704 0044 0532 0130 02', scenario: 'reversed'},
  ],
} as const;
