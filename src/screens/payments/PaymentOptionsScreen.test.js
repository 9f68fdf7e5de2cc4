import { act, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { buildFieldConfidence, buildInvoice } from '../../../dev/fakes/server/invoices';
import { draftPayment, scheduledPlan } from '../../../dev/fakes/server/paymentExamples';
import { buildFullQuote, buildPlanQuote } from '../../../dev/fakes/server/payments';
import { addReviewedDraft, withDraftSync } from '../../../dev/testing/invoiceDrafts';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PaymentOptionsScreen } from './PaymentOptionsScreen';

const QUOTE_ROUTE = 'POST /payment-quotes';
const CREATE_ROUTE = 'POST /payments';
const CONFIRM_LABEL = 'Confirm A$4,620.00 payment';
const CHANGED_PAYEE = { status: 'changed', previousBsb: '083004', previousAccountNumber: '551209' };
const invoiceId = buildInvoice().id;

async function renderOptions({ quote, draft, role } = {}) {
  const server = createFakeServer();
  if (quote) {
    server.setResponse(QUOTE_ROUTE, quote);
  }
  if (draft) {
    server.setResponse('GET /payments/{id}', draft);
  }
  const params = { invoiceId, paymentId: draft?.id };
  const context = await renderScreen(PaymentOptionsScreen, { server, params, role });
  await screen.findByText('Total you pay');
  return context;
}

async function chooseTerm(user, termDays) {
  await user.press(screen.getByRole('tab', { name: 'Instalments' }));
  await user.press(screen.getByRole('radio', { name: new RegExp(`^${termDays} days`) }));
}

const getLatestBody = (server, route) => server.getRequests(route).at(-1).body;
const getConfirmButton = () => screen.getByRole('button', { name: /^Confirm/ });

describe('the quote', () => {
  test('leaves the default date to the server', async () => {
    const { server } = await renderOptions();

    expect(getLatestBody(server, QUOTE_ROUTE)).toEqual({ invoiceId, mode: 'full' });
  });

  test('shows the fee of each term', async () => {
    const { user } = await renderOptions();

    await chooseTerm(user, 90);

    expect(screen.getByRole('radio', { name: /^30 days/ })).toHaveTextContent(/No fee/);
    expect(screen.getByRole('radio', { name: /^120 days/ })).toHaveTextContent(/A\$103\.95/);
  });

  test('is requested again for a picked date', async () => {
    const { user, server } = await renderOptions();

    await pressButtons(user, /^Payment date/, 'Sat 16 Jan 2027', 'Done');
    await screen.findByRole('button', { name: CONFIRM_LABEL, disabled: false });

    expect(getLatestBody(server, QUOTE_ROUTE).firstDate).toBe('2027-01-16');
  });

  test('explains a date that moved to a business day', async () => {
    await renderOptions({
      quote: buildFullQuote({ requestedDate: '2027-01-16', firstDate: '2027-01-18' }),
    });

    expect(screen.getByText(/Sat 16 Jan isn't a business day.*Mon 18 Jan/)).toBeOnTheScreen();
  });

  test('warns that the wallet will be short', async () => {
    await renderOptions({ quote: buildFullQuote({ shortfallCents: 129000 }) });

    expect(screen.getByText('Your wallet will be A$1,290.00 short.')).toBeOnTheScreen();
  });

  test('starts from the saved choices of a draft', async () => {
    const draft = { ...draftPayment, mode: 'instalments', termDays: 120, firstDate: '2099-01-22' };

    const { server } = await renderOptions({ draft });

    expect(getLatestBody(server, QUOTE_ROUTE)).toMatchObject({
      termDays: 120,
      firstDate: '2099-01-22',
    });
  });

  test('drops the date of a draft once it has passed', async () => {
    const { server } = await renderOptions({ draft: { ...draftPayment, firstDate: '2020-01-22' } });

    expect(getLatestBody(server, QUOTE_ROUTE).firstDate).toBeUndefined();
  });
});

describe('Confirm', () => {
  test('sends the invoice version and the total that the user saw', async () => {
    const { user, server } = await renderOptions();
    await chooseTerm(user, 90);

    await pressButtons(user, 'Confirm 3 instalments');
    await screen.findByText('Payment scheduled');

    expect(getLatestBody(server, CREATE_ROUTE)).toEqual({
      invoiceId,
      mode: 'instalments',
      termDays: 90,
      firstDate: '2027-01-14',
      invoiceVersion: 1,
      totalCents: 468930,
      acknowledgesBankChange: false,
    });
  });

  test('sends the version of the invoice on screen when the quote is newer', async () => {
    const { user, server } = await renderOptions({ quote: buildFullQuote({ invoiceVersion: 2 }) });

    await pressButtons(user, CONFIRM_LABEL);
    await screen.findByText('Payment scheduled');

    expect(getLatestBody(server, CREATE_ROUTE).invoiceVersion).toBe(buildInvoice().version);
  });

  test('leaves only the root route under the payment', async () => {
    const { user, navigationRef } = await renderOptions();

    await pressButtons(user, CONFIRM_LABEL);
    await screen.findByText('Payment scheduled');

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Previous' },
      { name: 'PaymentDetail', params: { paymentId: scheduledPlan.id } },
    ]);
  });

  test('says when the debit is immediate', async () => {
    await renderOptions({ quote: buildFullQuote({ isDebitImmediate: true }) });

    expect(getConfirmButton()).toHaveTextContent('Confirm, pay A$4,620.00 now');
  });

  test('is disabled while the quote on screen is for other choices', async () => {
    const { user, server } = await renderOptions();
    server.setResponse(QUOTE_ROUTE, () => new Promise(() => {}));

    await chooseTerm(user, 90);

    expect(getConfirmButton()).toBeDisabled();
  });

  test('is disabled above the instalment limit, with the reason', async () => {
    await renderOptions({ quote: buildPlanQuote({ refusalMessage: 'A$2,150.00 is available.' }) });

    expect(screen.getByText('A$2,150.00 is available.')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('shows the new quote when the invoice changed', async () => {
    const { user, server } = await renderOptions();
    const instalments = [{ seq: 1, dueDate: '2027-01-14', amountCents: 500000 }];
    server.setResponse(QUOTE_ROUTE, buildFullQuote({ totalCents: 500000, instalments }));
    server.refuseRoute(CREATE_ROUTE, {
      code: 'quote_changed',
      message: 'The invoice has changed.',
    });

    await pressButtons(user, CONFIRM_LABEL);

    expect(await screen.findByRole('button', { name: 'Confirm A$5,000.00 payment' })).toBeEnabled();
    expect(screen.getByText('The invoice has changed.')).toBeOnTheScreen();
  });

  test('can check again although the quote is now refused', async () => {
    const { user, server, getCurrentRoute } = await renderOptions();
    server.dropRoute(CREATE_ROUTE);
    server.refuseRoute(QUOTE_ROUTE, {
      code: 'invoice_locked',
      message: 'It is already confirmed.',
    });
    await pressButtons(user, CONFIRM_LABEL);
    await screen.findByText('This is unconfirmed.');
    server.restoreRoute(CREATE_ROUTE);

    await pressButtons(user, 'Check again');
    await screen.findByText('Payment scheduled');

    expect(getCurrentRoute().name).toBe('PaymentDetail');
  });
});

describe('changed bank details', () => {
  const quote = buildFullQuote({ payeeCheck: CHANGED_PAYEE });

  test('disable Confirm until they are acknowledged', async () => {
    await renderOptions({ quote });

    expect(getConfirmButton()).toBeDisabled();
  });

  test('are confirmed with the acknowledgement', async () => {
    const { user, server } = await renderOptions({ quote });

    await user.press(screen.getByRole('checkbox'));
    await pressButtons(user, CONFIRM_LABEL);
    await screen.findByText('Payment scheduled');

    expect(getLatestBody(server, CREATE_ROUTE).acknowledgesBankChange).toBe(true);
  });

  test('need a new acknowledgement after an edit to the invoice', async () => {
    const { user, server, queryClient } = await renderOptions({ quote });
    await user.press(screen.getByRole('checkbox'));
    server.setResponse(QUOTE_ROUTE, { ...quote, invoiceVersion: 3 });

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });
});

describe('an invoice that was accepted before its extraction result', () => {
  async function renderUnreadInvoice() {
    const server = createFakeServer();
    const invoice = buildInvoice({ status: 'ready', isExtractionPending: true });
    server.setResponse('GET /invoices/{id}', invoice);
    const context = await renderScreen(PaymentOptionsScreen, { server, params: { invoiceId } });
    await screen.findByText("We're still reading your invoice.");

    async function deliverResult(overrides) {
      server.setResponse('GET /invoices/{id}', buildInvoice({ status: 'ready', ...overrides }));
      await act(() => context.queryClient.invalidateQueries());
      await screen.findByText('Total you pay');
    }

    return { ...context, deliverResult };
  }

  test('cannot be confirmed until the file is read', async () => {
    const { server } = await renderUnreadInvoice();

    expect(getConfirmButton()).toBeDisabled();
    expect(server.getRequests(QUOTE_ROUTE)).toEqual([]);
  });

  test("shows the result's warning with the quote", async () => {
    const { deliverResult } = await renderUnreadInvoice();

    await deliverResult({ warnings: ['already_paid'] });

    expect(screen.getByText('This invoice says it has been paid.')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeEnabled();
  });

  test('offers a review of the doubtful values that the result filled', async () => {
    const { user, deliverResult, getCurrentRoute } = await renderUnreadInvoice();
    await deliverResult({ fieldConfidence: buildFieldConfidence({ gstCents: 0.5, dueDate: 0.7 }) });
    expect(screen.getByText('Check the GST and due date.')).toBeOnTheScreen();

    await pressButtons(user, 'Review the invoice');

    expect(getCurrentRoute()).toEqual({ name: 'InvoiceReview', params: { invoiceId } });
  });
});

describe('a viewer', () => {
  test('sees Confirm disabled, with the reason', async () => {
    await renderOptions({ role: 'viewer' });

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText(/^Only an owner or approver can confirm/)).toBeOnTheScreen();
  });

  test('can save a draft', async () => {
    const { user, server } = await renderOptions({ role: 'viewer' });

    await pressButtons(user, 'Save as draft');
    await screen.findByText('Draft saved');

    expect(getLatestBody(server, CREATE_ROUTE).isDraft).toBe(true);
  });
});

describe('a local draft offline', () => {
  function renderOffline() {
    const params = { draftId: addReviewedDraft() };
    return renderScreen(withDraftSync(PaymentOptionsScreen), { params, isOnline: false });
  }

  test('blocks Confirm with the offline message', async () => {
    const { user } = await renderOffline();

    await pressButtons(user, 'Confirm');

    expect(screen.getByText("You can't move money while offline.")).toBeOnTheScreen();
  });

  test('gets its quote on reconnect, and is not confirmed by itself', async () => {
    const { user, server, setOnline } = await renderOffline();
    await pressButtons(user, 'Confirm');

    await setOnline(true);

    expect(await screen.findByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });
});
