/** `chooseToken(total)` resolves to a token of the fake processor, or to null to cancel. */
export function createFakePaymentSheet({
  name = 'Apple Pay',
  isAvailable = true,
  chooseToken = async () => 'fake_visa',
} = {}) {
  return {
    name,
    checkAvailability: async () => isAvailable,
    async requestPayment(total) {
      const paymentToken = await chooseToken(total);
      return paymentToken && { paymentToken, complete: () => {} };
    },
  };
}
