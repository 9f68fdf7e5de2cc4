import { createId } from '../../dev/fakes/server/common';
import { buildInvoiceSummary } from '../../dev/fakes/server/invoices';
import { describeUnnamedInvoice, describeWaitingInvoice, getWaitingBadge } from './invoiceSummary';

test.each([
  [new Date(2027, 0, 12, 15), 'Photo from 9:40 am'],
  [new Date(2027, 0, 13, 8), 'Photo from 12 Jan'],
])('at %p, titles a photo %p', (now, expected) => {
  const photo = { source: 'camera', createdAt: new Date(2027, 0, 12, 9, 40).toISOString() };

  expect(describeUnnamedInvoice(photo, now).title).toBe(expected);
});

test.each([
  [{}, 'Due 26 Jan · CD-10877'],
  [{ source: 'email' }, 'Due 26 Jan · Emailed'],
  [{ isOverdue: true, paymentId: createId(1000) }, 'Due 26 Jan · Draft saved'],
  [{ dueDate: null, invoiceNumber: '' }, 'No due date'],
])('describes %p as %p', (overrides, expected) => {
  expect(describeWaitingInvoice(buildInvoiceSummary(overrides))).toBe(expected);
});

test('marks an overdue duplicate as a duplicate, so that it does not invite a second payment', () => {
  const badge = getWaitingBadge({ status: 'ready', isOverdue: true, isDuplicate: true });

  expect(badge.label).toBe('Duplicate');
});
