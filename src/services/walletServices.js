import { createPaymentSheet } from './paymentSheet';

export function createWalletServices() {
  return {
    paymentSheet: createPaymentSheet({
      applePayMerchantId: process.env.EXPO_PUBLIC_APPLE_PAY_MERCHANT_ID,
      googlePayGateway: process.env.EXPO_PUBLIC_GOOGLE_PAY_GATEWAY,
      googlePayMerchantId: process.env.EXPO_PUBLIC_GOOGLE_PAY_MERCHANT_ID,
      googlePayEnvironment: process.env.EXPO_PUBLIC_GOOGLE_PAY_ENVIRONMENT,
    }),
  };
}
