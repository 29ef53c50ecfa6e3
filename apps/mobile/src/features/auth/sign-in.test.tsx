import { currentUser } from "@test/builders/users";
import { createTestApp } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

async function openCodeScreen() {
  const app = createTestApp();
  await app.open("/verify-code?email=sam@example.test", { user: null });
  return app;
}

test("asks for a code for the trimmed, lowercased address", async () => {
  const app = createTestApp();
  app.api.respond("requestSignInCode");
  await app.open("/", { user: null });

  await fireEvent.changeText(screen.getByLabelText("Email"), " Sam@Example.test ");
  await fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));

  await screen.findByText("Check your email");
  expect(app.api.listBodies("requestSignInCode")).toEqual([{ email: "sam@example.test" }]);
});

test("shows an invalid address under the field on blur", async () => {
  await createTestApp().open("/", { user: null });

  await fireEvent.changeText(screen.getByLabelText("Email"), "sam");
  await fireEvent(screen.getByLabelText("Email"), "blur");

  expect(await screen.findByText("Enter a valid email address")).toBeOnTheScreen();
});

test("submits a pasted code and leads a new user to Profile setup", async () => {
  const app = await openCodeScreen();
  app.api.respond("verifySignInCode", { token: "token", user: { ...currentUser, handle: null } });

  await fireEvent.changeText(screen.getByLabelText("Code"), "123 456");

  expect(await screen.findByText("Take your seat")).toBeOnTheScreen();
});

test("shows the server's refusal of a code unchanged", async () => {
  const app = await openCodeScreen();
  app.api.refuse("verifySignInCode", 400, "That code isn't right.");

  await fireEvent.changeText(screen.getByLabelText("Code"), "123456");

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
});

test("keeps the typed name when the handle is taken", async () => {
  const app = createTestApp();
  app.api.refuse("updateCurrentUser", 409, "That handle is taken");
  await app.open("/", { user: { ...currentUser, handle: null } });

  await fireEvent.changeText(screen.getByLabelText("Name"), "Sam Okafor");
  await fireEvent.changeText(screen.getByLabelText("Handle"), "sam");
  await fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  await screen.findByText("That handle is taken");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sam Okafor");
});
