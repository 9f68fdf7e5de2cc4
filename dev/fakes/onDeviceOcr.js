export const FIXED_OCR_FIELDS = {
  invoiceNumber: 'CD-10877',
  bsb: '062184',
  accountNumber: '10458832',
  amountCents: 462000,
};

export function createFakeOnDeviceOcr() {
  return { readFields: async () => FIXED_OCR_FIELDS };
}
