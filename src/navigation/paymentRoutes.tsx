import type {PaymentSheetResult} from '../adapters/PaymentSheet';
import {FeesScreen} from '../screens/payments/FeesScreen';
import {PaymentResultScreen} from '../screens/payments/PaymentResultScreen';
import {ReceiptScreen} from '../screens/payments/ReceiptScreen';
import {Stack} from './Stack';

export type PaymentParamList = {
  Fees: undefined;
  PaymentResult: {dueId: string; sheetResult: PaymentSheetResult};
  Receipt: {paymentId: string};
};

export const paymentRoutes = (
  <>
    <Stack.Screen name="Fees" component={FeesScreen} />
    <Stack.Screen
      name="PaymentResult"
      component={PaymentResultScreen}
      options={{animation: 'fade'}}
    />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
  </>
);
