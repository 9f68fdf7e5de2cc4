import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

// Messages that Chromium or a library logs only in the browser preview.
const EXTERNAL_MESSAGES = [
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

export function watchConsole(page, reportProblem) {
  page.on('pageerror', (error) => reportProblem(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    const isWarning = ['warning', 'error'].includes(message.type());
    if (isWarning && !EXTERNAL_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      reportProblem(`Console ${message.type()}: ${message.text()}`);
    }
  });
}

export async function listAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, to merge the results of frames that the app lacks.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // React Navigation's inactive screens keep their tab stops in a browser, but not on a phone.
    .disableRules('aria-hidden-focus')
    .analyze();
  return violations
    .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `axe ${violation.id}: ${node.html}`));
}
