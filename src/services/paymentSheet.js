import {
  EnvironmentEnum,
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';
import { Decimal } from 'decimal.js';
import { Platform } from 'react-native';

const CARD_OPTIONS = {
  countryCode: 'AU',
  currencyCode: 'AUD',
  supportedNetworks: [
    SupportedNetworkEnum.Visa,
    SupportedNetworkEnum.Mastercard,
    SupportedNetworkEnum.Amex,
  ],
};

function describeApplePay({ applePayMerchantId }) {
  return {
    name: 'Apple Pay',
    isConfigured: Boolean(applePayMerchantId),
    method: {
      supportedMethods: PaymentMethodNameEnum.ApplePay,
      data: { ...CARD_OPTIONS, merchantIdentifier: applePayMerchantId },
    },
    readToken: (details) => JSON.stringify(details.applePayToken),
    // iOS uses the code 'payment_error' for both cancellation and failure.
    isCancellation: (error) => /canceled by user/.test(error.message),
  };
}

function describeGooglePay({ googlePayGateway, googlePayMerchantId, googlePayEnvironment }) {
  return {
    name: 'Google Pay',
    isConfigured: Boolean(googlePayGateway && googlePayMerchantId),
    method: {
      supportedMethods: PaymentMethodNameEnum.AndroidPay,
      data: {
        ...CARD_OPTIONS,
        environment: googlePayEnvironment || EnvironmentEnum.PRODUCTION,
        gatewayConfig: { gateway: googlePayGateway, gatewayMerchantId: googlePayMerchantId },
      },
    },
    readToken: (details) => details.androidPayToken.rawToken,
    isCancellation: (error) => error.code === 'E_CANCELLED_BY_USER',
  };
}

/** Apple Pay or Google Pay. The token is encrypted for the processor and holds no card number. */
export function createPaymentSheet(settings) {
  const provider = Platform.OS === 'ios' ? describeApplePay(settings) : describeGooglePay(settings);

  function createRequest({ amountCents, label }) {
    const value = new Decimal(amountCents).dividedBy(100).toFixed(2);
    return new PaymentRequest([provider.method], {
      total: { label, amount: { currency: 'AUD', value } },
    });
  }

  async function checkAvailability() {
    return (
      provider.isConfigured &&
      createRequest({ amountCents: 100, label: 'Billwren' }).canMakePayment()
    );
  }

  /**
   * Resolves to null when the user cancels. Otherwise the sheet stays open until the caller passes
   * the server's answer to `complete`. Rejects with a message that is fit to show.
   */
  async function requestPayment(total) {
    try {
      const response = await createRequest(total).show();
      return {
        paymentToken: provider.readToken(response.details),
        complete: ({ isAccepted }) =>
          response
            .complete(isAccepted ? PaymentComplete.SUCCESS : PaymentComplete.FAIL)
            // The system may have closed the sheet already, which does not affect the charge.
            .catch(() => {}),
      };
    } catch (cause) {
      if (provider.isCancellation(cause)) {
        return null;
      }
      throw new Error(`${provider.name} didn't work, and nothing was charged. Try again.`, {
        cause,
      });
    }
  }

  return { name: provider.name, checkAvailability, requestPayment };
}
