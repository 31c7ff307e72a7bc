/** Starts Sentry and returns `{ report(error) }`. Without a DSN it loads nothing and returns null. */
export function startCrashReports(dsn) {
  if (!dsn) return null;

  const started = import("@sentry/react-native").then((Sentry) => {
    Sentry.init({
      dsn,
      // Breadcrumbs hold console text, addresses and the labels of tapped buttons, and a native
      // crash is sent without passing through beforeSend.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: withoutFamilyContent,
    });
    return Sentry;
  });

  return { report: (error) => started.then((Sentry) => Sentry.captureException(error)) };
}

// Any message can quote what the code was working on, as a JSON parser's does. The error's type and
// its stack say what went wrong and where, and hold only code.
function withoutFamilyContent({ request, extra, user, message, logentry, exception, ...event }) {
  const values = exception?.values.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return { ...event, exception: { values } };
}
