import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Keeps error types and stacks. Messages, breadcrumbs and extras can quote user content. */
export function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map(
    ({ type, stacktrace, mechanism }) => ({
      type,
      stacktrace,
      mechanism,
    }),
  );
  return {
    ...event,
    exception: { values },
    message: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, so no breadcrumb is recorded in the first place.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    beforeSend: removeUserContent,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
