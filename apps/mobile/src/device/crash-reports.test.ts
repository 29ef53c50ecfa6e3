import * as Sentry from "@sentry/react-native";

import { reportError, startCrashReports } from "./crash-reports";

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport that records instead of sending.
jest.mock("@sentry/react-native", () => {
  // The SDK starts an interval when it loads, which would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual("@sentry/react-native");
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport, enableNative: false }) };
});

async function captureReport(error) {
  reportError(error);
  await Sentry.flush();
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  return event;
}

test("does not start without a DSN", () => {
  const previousClient = Sentry.getClient();

  startCrashReports({ environment: "production" });

  expect(Sentry.getClient()).toBe(previousClient);
});

describe("a report", () => {
  beforeAll(() => {
    // In a debug build, the SDK asks Metro to symbolicate each report.
    jest.replaceProperty(globalThis, "__DEV__", false);
    startCrashReports({ dsn: "https://key@sentry.test/1", environment: "production" });
  });
  afterAll(() => Sentry.close());

  test.each([
    ["Cannot read property 'title' of undefined", "Cannot read property 'title' of undefined"],
    ["No account for sam@example.test", "No account for [redacted]"],
    ["Refused Bearer Zm9vYmFyLWJhei1xdXV4LXRva2VuLXZhbHVlLTEyMzQ", "Refused Bearer [redacted]"],
    ["Cannot open draftinee://s/leagues/REEL42", "Cannot open [redacted]"],
    ['Invalid body "Meet at "ours"\nat 8"', "Invalid body [redacted]"],
  ])("gives the message %j as %j", async (message, expectedValue) => {
    const event = await captureReport(new Error(message));

    expect(event.exception.values[0].value).toBe(expectedValue);
  });

  test("omits the fields of a thrown object", async () => {
    const event = await captureReport({ status: 500, body: "See you at the Roxy" });

    expect(JSON.stringify(event)).not.toContain("Roxy");
  });

  test("omits breadcrumbs", async () => {
    Sentry.addBreadcrumb({ type: "http", data: { url: "/movies?query=anora" } });

    const event = await captureReport(new Error("render failed"));

    expect(JSON.stringify(event)).not.toContain("anora");
  });
});
