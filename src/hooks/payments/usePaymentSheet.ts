import {useAdapters} from '../../adapters/AdaptersContext';
import type {PaymentSheetResult} from '../../adapters/PaymentSheet';
import type {PaymentIntent} from '../../services/payments';
import {useTheme} from '../../theme/ThemeProvider';

/** How often to ask the server while it waits for the provider's event. */
export const SETTLEMENT_POLL_INTERVAL_MS = 1500;

/** Returns a function that presents the provider's sheet. Refetch after every result. */
export function usePaymentSheet(): (
  intent: PaymentIntent,
) => Promise<PaymentSheetResult> {
  const {paymentSheet} = useAdapters();
  const {colorScheme} = useTheme();

  return intent =>
    paymentSheet.present({
      paymentIntentId: intent.payment_intent_id,
      clientSecret: intent.client_secret,
      publishableKey: intent.publishable_key,
      accountId: intent.account_id,
      merchantName: intent.merchant_name,
      amountCents: intent.amount_cents,
      currency: intent.currency,
      paymentMethodTypes: intent.payment_method_types,
      colorScheme,
      payer:
        intent.payer_email === null
          ? undefined
          : {name: intent.payer_name, email: intent.payer_email},
    });
}
