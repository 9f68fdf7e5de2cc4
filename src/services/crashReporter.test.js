import Bugsnag from '@bugsnag/expo';

import { ApiError } from '../api/ApiError';
import { createCrashReporter } from './crashReporter';

const mockSendEvent = jest.fn();

// The real client and plugins run; only the network delivery is replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: mockSendEvent,
  sendSession: () => {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_KEY = '0123456789abcdef0123456789abcdef';
const BUSINESS_DATA = /Kestrel|1,280|128000|INV-2041|10458832/;

function captureReport(triggerReport) {
  return new Promise((resolve) => {
    mockSendEvent.mockImplementationOnce((payload) => resolve(JSON.stringify(payload)));
    triggerReport();
  });
}

function createBusinessError() {
  const error = new ApiError('refused', {
    message: 'A$1,280.00 is due\n    at Kestrel Roasters\nINV-2041',
    details: { amountCents: 128000, accountNumber: '10458832' },
  });
  error.cause = { supplierName: 'Kestrel Roasters' };
  return error;
}

test('does not start Bugsnag without an API key', () => {
  createCrashReporter(undefined).reportError(new Error('render failed'));

  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with an API key', () => {
  let crashReporter;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => {});
    jest.spyOn(console, 'info').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    crashReporter = createCrashReporter(API_KEY);
  });

  test("reports the error's class and stack", async () => {
    const report = await captureReport(() => crashReporter.reportError(new TypeError('failed')));

    const [exception] = JSON.parse(report).events[0].exceptions;
    expect(exception.errorClass).toBe('TypeError');
    expect(exception.stacktrace[0].file).toContain('crashReporter.test.js');
  });

  test('leaves amounts, suppliers and invoice content out of a report', async () => {
    console.info('Paying Kestrel Roasters');
    Bugsnag.leaveBreadcrumb('GET /payments?search=Kestrel');
    Bugsnag.addMetadata('invoice', { invoiceNumber: 'INV-2041' });

    const report = await captureReport(() => crashReporter.reportError(createBusinessError()));

    expect(report).not.toMatch(BUSINESS_DATA);
  });

  test('leaves them out when the thrown value is not an Error', async () => {
    const report = await captureReport(() => Bugsnag.notify({ supplierName: 'Kestrel Roasters' }));

    expect(report).not.toMatch(BUSINESS_DATA);
  });
});
