import { buildPage } from './common';
import { halfPaidPlan, paidPlan, processingPlan, scheduledPlan } from './paymentExamples';
import { buildDebitResult } from './payments';

export function buildPlanPage(plans, dueIn30DaysCents = 603930) {
  return buildPage(plans, { dueIn30DaysCents });
}

function buildNextInstalment(plan, seq) {
  const { supplierName, instalmentCount } = plan;
  return { ...plan.instalments[seq - 1], supplierName, instalmentCount };
}

export const instalmentHandlers = {
  'GET /instalments': ({ query }) =>
    buildPlanPage(
      query.status === 'completed' ? [paidPlan] : [processingPlan, halfPaidPlan, scheduledPlan],
    ),
  'GET /instalments/next': () => ({
    items: [
      buildNextInstalment(scheduledPlan, 1),
      buildNextInstalment(processingPlan, 2),
      buildNextInstalment(halfPaidPlan, 3),
    ],
  }),
  'POST /instalments/{id}/pay': () => buildDebitResult(),
};
