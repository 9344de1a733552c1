export type PaymentMethodType = 'card' | 'sepa_debit';

export interface PaymentSheetRequest {
  paymentIntentId: string;
  clientSecret: string;
  publishableKey: string;
  /** The club's connected account at the payment provider. */
  accountId: string;
  merchantName: string;
  amountCents: number;
  currency: string;
  paymentMethodTypes: PaymentMethodType[];
  colorScheme: 'light' | 'dark';
  /** Prefills the name and e-mail address that a SEPA mandate requires. */
  payer?: {name: string; email: string};
}

/** How the sheet closed. Only the server knows whether the payment settled. */
export type PaymentSheetResult = 'success' | 'cancelled' | 'failed';

export interface PaymentSheet {
  present(request: PaymentSheetRequest): Promise<PaymentSheetResult>;
}
