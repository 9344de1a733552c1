import type {
  PaymentSheet,
  PaymentSheetRequest,
  PaymentSheetResult,
} from '../../../src/adapters/PaymentSheet';

export class ScriptedPaymentSheet implements PaymentSheet {
  result: PaymentSheetResult = 'success';
  readonly requests: PaymentSheetRequest[] = [];

  async present(request: PaymentSheetRequest): Promise<PaymentSheetResult> {
    this.requests.push(request);
    return this.result;
  }
}
