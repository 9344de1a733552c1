import axios from 'axios';
import {createStore} from 'zustand';

import type {
  PaymentSheet,
  PaymentSheetRequest,
  PaymentSheetResult,
} from '../../src/adapters/PaymentSheet';

const TIMEOUT_MS = 15_000;

export type ConfirmStatus = 'succeeded' | 'processing' | 'declined';

export interface Presentation {
  request: PaymentSheetRequest;
  confirmIntent(number: string): Promise<ConfirmStatus>;
  closeSheet(result: PaymentSheetResult): void;
}

/** Confirms intents with the dev server's fake provider. `FakePaymentSheetHost` draws it. */
export class FakePaymentSheet implements PaymentSheet {
  readonly store = createStore<{presentation: Presentation | null}>(() => ({
    presentation: null,
  }));
  private readonly apiUrl: string;

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  present(request: PaymentSheetRequest): Promise<PaymentSheetResult> {
    return new Promise(resolve => {
      this.store.setState({
        presentation: {
          request,
          confirmIntent: number =>
            this.confirmIntent(request.paymentIntentId, number),
          closeSheet: result => {
            this.store.setState({presentation: null});
            resolve(result);
          },
        },
      });
    });
  }

  private async confirmIntent(
    intentId: string,
    number: string,
  ): Promise<ConfirmStatus> {
    const {data} = await axios.post<{status: ConfirmStatus}>(
      `${this.apiUrl}/dev/payment-intents/${intentId}/confirm`,
      {number},
      {timeout: TIMEOUT_MS},
    );
    return data.status;
  }
}
