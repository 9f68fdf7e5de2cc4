/** @jest-environment node */
import { listContractViolations } from '../../testing/contract';
import { createId } from './common';
import { defaultHandlers } from './handlers';
import * as paymentExamples from './paymentExamples';
import { buildPlanQuote } from './payments';

const request = { params: { id: createId(0), pageNumber: '1' }, query: {}, headers: {}, body: {} };

test.each(Object.keys(defaultHandlers))('%s matches openapi.yaml', async (route) => {
  const result = await defaultHandlers[route](request);

  expect(listContractViolations(route, result)).toEqual([]);
});

test.each(Object.entries(paymentExamples))('%s is a valid payment', (_name, payment) => {
  expect(listContractViolations('GET /payments/{id}', payment)).toEqual([]);
});

test('the instalment quote is a valid quote', () => {
  expect(listContractViolations('POST /payment-quotes', buildPlanQuote())).toEqual([]);
});

test('reports a fixture that lacks a required field', () => {
  const actual = listContractViolations('GET /cards', { items: [{ id: createId(0) }] });

  expect(actual).toContain("/items/0 must have required property 'brand'");
});
