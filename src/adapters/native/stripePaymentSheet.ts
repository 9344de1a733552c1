import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  LinkDisplay,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import {Linking} from 'react-native';

import type {PaymentSheet, PaymentSheetResult} from '../PaymentSheet';

const RETURN_URL = 'pennant://stripe-redirect';

async function presentInitializedSheet(): Promise<PaymentSheetResult> {
  // On iOS, 3-D Secure returns through RETURN_URL, which Stripe must receive to close its browser.
  const subscription = Linking.addEventListener('url', ({url}) =>
    handleURLCallback(url),
  );
  try {
    const {error} = await presentPaymentSheet();
    if (!error) {
      return 'success';
    }
    return error.code === PaymentSheetError.Canceled ? 'cancelled' : 'failed';
  } finally {
    subscription.remove();
  }
}

export const stripePaymentSheet: PaymentSheet = {
  async present(request) {
    await initStripe({
      publishableKey: request.publishableKey,
      stripeAccountId: request.accountId,
    });
    const {error} = await initPaymentSheet({
      paymentIntentClientSecret: request.clientSecret,
      merchantDisplayName: request.merchantName,
      allowsDelayedPaymentMethods:
        request.paymentMethodTypes.includes('sepa_debit'),
      defaultBillingDetails: request.payer,
      link: {display: LinkDisplay.NEVER},
      returnURL: RETURN_URL,
      style: request.colorScheme === 'dark' ? 'alwaysDark' : 'alwaysLight',
    });
    return error ? 'failed' : presentInitializedSheet();
  },
};
