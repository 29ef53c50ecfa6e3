import * as Sentry from "@sentry/react-native";

/** What an error message could quote from the user's data. */
const PRIVATE_TEXT_PATTERNS = [
  // Text in double quotes, which also covers JSON.
  /["“].*["”]/gs,
  // URLs, which can hold a search, an invite code or a list's slug.
  /\w+:\/\/\S+/g,
  // Email addresses and handles.
  /\S*@\S+/g,
  // Tokens and ids.
  /(?=[\w-]*\d)[\w-]{20,}|[\w-]{40,}/g,
];

function redactText(text: string): string {
  return PRIVATE_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, "[redacted]"),
    text,
  );
}

function removePrivateData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  // `extra` holds a thrown value that is not an Error, such as a failed request with its body.
  return { ...event, extra: undefined, request: undefined, user: undefined };
}

/** Without a `dsn`, nothing is reported. */
export function startCrashReports(options: { dsn?: string; environment: string }): void {
  if (!options.dsn) return;
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and console output, and native crash reports bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePrivateData,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
