export type PaymentParamList = {
  Fees: undefined;
  PaymentResult: {dueId: string};
  Receipt: {paymentId: string};
};

export const paymentRoutes = <></>;
