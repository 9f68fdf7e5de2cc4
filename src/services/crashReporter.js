import Bugsnag from '@bugsnag/expo';

/** Starts Bugsnag, which then receives unhandled errors. Without `apiKey`, nothing is reported. */
export function createCrashReporter(apiKey) {
  if (!apiKey) {
    return { reportError: () => {} };
  }
  Bugsnag.start({
    apiKey,
    // Console and request breadcrumbs can hold supplier names and amounts.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: removeBusinessData,
  });
  return {
    reportError: (error) =>
      Bugsnag.notify(error, (event) => {
        event.severity = 'error';
        event.unhandled = true;
      }),
  };
}

/** Leaves the error's class and stack, the app and the device. Any free text may quote an invoice. */
function removeBusinessData(event) {
  for (const error of event.errors) {
    error.errorMessage = '[redacted]';
    // The stack parser turns the lines of a multi-line message into frames that have no position.
    error.stacktrace = error.stacktrace.filter((frame) => frame.columnNumber !== undefined);
  }
  for (const section of Object.keys(event.toJSON().metaData)) {
    event.clearMetadata(section);
  }
}
