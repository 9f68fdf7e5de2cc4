import { buildPlanPage } from '../../dev/fakes/server/instalments';
import * as examples from '../../dev/fakes/server/paymentExamples';
import { buildWallet } from '../../dev/fakes/server/wallet';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const { processingPlan, scheduledPlan, failedPlan, extremePlan } = examples;
const PAY_ROUTE = 'POST /instalments/{id}/pay';

function buildDetailState(plan, seq) {
  const params = { paymentId: plan.id, instalmentId: plan.instalments[seq - 1].id };
  return { route: 'InstalmentDetail', params };
}

const showCompleted = (page) => page.getByRole('tab', { name: 'Completed' }).click();
const listPlans = (plans, dueCents) => (server) =>
  server.setResponse('GET /instalments', buildPlanPage(plans, dueCents));
const setBalance = (balanceCents) => (server) =>
  server.setResponse('GET /wallet', buildWallet({ balanceCents }));

const list = { route: 'Instalments' };
captureQueryStates('instalments/list', {
  ...list,
  request: 'GET /instalments',
  expectedText: 'left to pay',
});
captureScreen('instalments/list-empty', {
  ...list,
  arrange: listPlans([]),
  expectedText: 'No instalments to pay',
});
captureScreen('instalments/list-failed', {
  ...list,
  arrange: listPlans([failedPlan, processingPlan], 192250),
  expectedText: 'Not paid',
});
captureScreen('instalments/list-extreme', {
  ...list,
  arrange: listPlans([extremePlan], 100000000),
  expectedText: 'left to pay',
});
captureScreen('instalments/completed', { ...list, act: showCompleted, expectedText: 'repaid' });
captureScreen('instalments/completed-empty', {
  ...list,
  arrange: listPlans([]),
  act: showCompleted,
  expectedText: 'No completed plans yet',
});

const detail = buildDetailState(processingPlan, 2);
captureQueryStates('instalments/detail', {
  ...detail,
  request: 'GET /payments/{id}',
  expectedText: 'Instalment 2 of 3',
});
captureScreen('instalments/detail-empty', {
  ...buildDetailState(examples.cancelledPayment, 1),
  expectedText: 'Nothing to pay',
});
captureScreen('instalments/detail-paid', {
  ...buildDetailState(processingPlan, 1),
  expectedText: 'Instalment 1 of 3',
});
captureScreen('instalments/detail-failed', {
  ...buildDetailState(failedPlan, 2),
  arrange: setBalance(43000),
  expectedText: 'Nothing was taken',
});
captureScreen('instalments/detail-viewer', {
  ...detail,
  role: 'viewer',
  expectedText: 'Only an owner or approver',
});
captureScreen('instalments/detail-extreme', {
  ...buildDetailState(extremePlan, 1),
  expectedText: 'Instalment 1 of 2',
});

const confirmDebit = pressButtons('Pay now', 'Pay A$1,280.00 now');
captureScreen('instalments/sheet', {
  ...detail,
  act: pressButtons('Pay now'),
  expectedText: 'Balance afterwards',
});
captureScreen('instalments/sheet-pays-supplier', {
  ...buildDetailState(scheduledPlan, 1),
  act: pressButtons('Pay now'),
  expectedText: 'This sends',
});
captureScreen('instalments/sheet-rest', {
  ...detail,
  act: pressButtons('Pay the rest'),
  expectedText: 'Pay the rest of this plan?',
});
captureScreen('instalments/sheet-shortfall', {
  ...detail,
  arrange: setBalance(62500),
  act: pressButtons('Pay now'),
  expectedText: 'Short by',
});
captureScreen('instalments/sheet-success', {
  ...detail,
  act: confirmDebit,
  expectedText: 'Instalment paid early',
});
captureScreen('instalments/sheet-offline', {
  ...detail,
  isOffline: true,
  act: confirmDebit,
  expectedText: 'Nothing was sent',
});
captureScreen('instalments/sheet-unconfirmed', {
  ...detail,
  arrange: (server) => server.failRoute(PAY_ROUTE),
  act: confirmDebit,
  expectedText: 'This is unconfirmed',
});
captureScreen('instalments/sheet-extreme', {
  ...buildDetailState(extremePlan, 1),
  arrange: setBalance(250000000),
  act: pressButtons('Pay the rest'),
  expectedText: 'This sends',
});
captureScreen('instalments/unconfirmed-after-restart', {
  ...detail,
  arrange: (server) => server.dropRoute(PAY_ROUTE),
  act: async (page) => {
    await confirmDebit(page);
    await page.getByText('This is unconfirmed').waitFor();
    await page.reload();
  },
  expectedText: 'Kestrel Roasters is unconfirmed',
});
