import { buildBusiness, buildUser } from '../../dev/fakes/server/account';
import { seedSession } from '../support/app';
import { captureScreen } from './captureScreen';

const LONG_EMAIL = 'accounts.payable.department@northern-rivers-wholesale-produce.com.au';

async function requestCode(page, email = 'owner@example.com') {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

function enterCode(code, email) {
  return async (page) => {
    await requestCode(page, email);
    await page.getByLabel('6-digit code').fill(code);
  };
}

function refuseCode(refusal) {
  return (server) => server.refuseRoute('POST /auth/verify', refusal);
}

function captureSignedOut(name, state) {
  captureScreen(`auth/${name}`, { isSignedIn: false, ...state });
}

function captureLock(name, answers, expectedText) {
  captureSignedOut(name, {
    arrange: (_server, page) =>
      seedSession(page, {
        token: 'gallery',
        user: buildUser({ biometricEnabled: true }),
        businesses: [buildBusiness()],
      }),
    act: async (page) => {
      for (const answer of answers) {
        await page.getByRole('button', { name: answer }).click();
      }
    },
    expectedText,
  });
}

captureSignedOut('sign-in', { expectedText: 'Email me a code' });
captureSignedOut('sign-in-invalid', {
  act: (page) => requestCode(page, 'owner@example'),
  expectedText: 'Enter an email address like',
});
captureSignedOut('sign-in-loading', {
  arrange: (server) => server.hangRoute('POST /auth/code'),
  act: (page) => requestCode(page),
});
captureSignedOut('sign-in-offline', {
  isOffline: true,
  act: (page) => requestCode(page),
  expectedText: 'Connect to the internet',
});
captureScreen('auth/sign-in-expired', {
  arrange: (server) =>
    server.refuseRoute('GET /businesses', {
      status: 401,
      code: 'unauthenticated',
      message: 'Sign in.',
    }),
  expectedText: 'Your session has ended',
});

captureSignedOut('code', { act: enterCode('481'), expectedText: 'Check your email' });
captureSignedOut('code-loading', {
  arrange: (server) => server.hangRoute('POST /auth/verify'),
  act: enterCode('481207', LONG_EMAIL),
});
captureSignedOut('code-incorrect', {
  arrange: refuseCode({
    status: 422,
    code: 'code_incorrect',
    message: "That code isn't right. Check it and try again.",
  }),
  act: enterCode('481207'),
  expectedText: "That code isn't right",
});
captureSignedOut('code-unreachable', {
  arrange: (server) => server.dropRoute('POST /auth/verify'),
  act: enterCode('481207'),
  expectedText: "We can't reach Billwren",
});
captureSignedOut('no-account', {
  arrange: refuseCode({ status: 403, code: 'account_not_found', message: 'No account found.' }),
  act: enterCode('481207'),
  expectedText: 'No account found',
});

captureLock('lock', ['Cancel'], 'Billwren is locked');
captureLock('lock-failed', ["Don't recognise"], "We couldn't confirm it's you");
