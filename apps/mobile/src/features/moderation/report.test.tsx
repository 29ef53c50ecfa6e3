import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

let app;

beforeEach(async () => {
  app = createTestApp();
  await app.open("/report?targetType=review&targetId=review-1");
});

async function sendReport() {
  await pressControl("Unmarked spoilers", "radio");
  await fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Gives away the end.");
  await pressControl("Send report");
}

test("asks for a reason", async () => {
  await pressControl("Send report");

  expect(screen.getByText("Choose a reason")).toBeOnTheScreen();
});

test("closes with a confirmation once the report is sent", async () => {
  app.api.respond("createReport");

  await sendReport();

  expect(app.getPathname()).toBe("/");
  expect(screen.getByText(/^Thanks. We'll review your report/)).toBeOnTheScreen();
});

test("retries a failed report with the same content and id", async () => {
  app.api.refuse("createReport", 503, "Try again");

  await sendReport();
  await pressControl("Send report");

  const [first, second] = app.api.listBodies("createReport");
  expect(second).toEqual({
    id: first.id,
    targetType: "review",
    targetId: "review-1",
    reason: "spoiler",
    details: "Gives away the end.",
  });
});
