import { PaymentRequest } from '@rnw-community/react-native-payments';
import { Platform } from 'react-native';

import { createPaymentSheet } from './paymentSheet';

jest.mock('@rnw-community/react-native-payments', () => ({
  EnvironmentEnum: { PRODUCTION: 'PRODUCTION' },
  PaymentComplete: { SUCCESS: 'success', FAIL: 'fail' },
  PaymentMethodNameEnum: { ApplePay: 'apple-pay', AndroidPay: 'android-pay' },
  SupportedNetworkEnum: {},
  PaymentRequest: jest.fn(),
}));

const SETTINGS = {
  applePayMerchantId: 'merchant.test',
  googlePayGateway: 'example',
  googlePayMerchantId: 'test',
};
const TOTAL = { amountCents: 102410, label: 'Billwren' };
const RESPONSE_DETAILS = {
  applePayToken: { paymentData: 'sealed' },
  androidPayToken: { rawToken: 'sealed' },
};

function stubSheet(show) {
  PaymentRequest.mockImplementation(() => ({ show }));
}

test('asks for the total in Australian dollars', async () => {
  stubSheet(async () => ({ details: RESPONSE_DETAILS }));

  await createPaymentSheet(SETTINGS).requestPayment(TOTAL);

  expect(PaymentRequest).toHaveBeenLastCalledWith(expect.anything(), {
    total: { label: 'Billwren', amount: { currency: 'AUD', value: '1024.10' } },
  });
});

test("returns the platform's token", async () => {
  stubSheet(async () => ({ details: RESPONSE_DETAILS }));

  const { paymentToken } = await createPaymentSheet(SETTINGS).requestPayment(TOTAL);

  expect(paymentToken).toBe(
    Platform.select({ ios: '{"paymentData":"sealed"}', android: 'sealed' }),
  );
});

test('resolves to null when the user cancels', async () => {
  const cancellation = Platform.select({
    ios: { code: 'payment_error', message: 'Payment process canceled by user.' },
    android: { code: 'E_CANCELLED_BY_USER', message: 'User closed AndroidPay' },
  });
  stubSheet(() => Promise.reject(cancellation));

  expect(await createPaymentSheet(SETTINGS).requestPayment(TOTAL)).toBeNull();
});

test('rejects any other failure with a message for the user', async () => {
  stubSheet(() => Promise.reject(new Error('E_FAILED_PROCESSING')));

  await expect(createPaymentSheet(SETTINGS).requestPayment(TOTAL)).rejects.toThrow(
    'nothing was charged',
  );
});

test('is unavailable without merchant settings', async () => {
  expect(await createPaymentSheet({}).checkAvailability()).toBe(false);
});
