import { currentUser } from "@test/builders/users";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

import { redirectSystemPath } from "@/app/+native-intent";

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

test("says that the email was not sent when the server's SMTP is down", async () => {
  const message = "We couldn't send the email. Try again in a few minutes.";
  const app = createTestApp();
  app.api.refuse("requestSignInCode", 503, message);
  await app.open("/", { user: null });
  await fireEvent.changeText(screen.getByLabelText("Email"), "sam@example.test");

  await pressControl("Email me a code");

  expect(screen.getByRole("alert")).toHaveTextContent(message, { exact: false });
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

test.each([
  ["Terms", "https://draftinee.test/terms"],
  ["Privacy policy", "https://draftinee.test/privacy"],
  ["Delete an account", "https://draftinee.test/delete-account"],
])("opens the server's %s page", async (label, expectedUrl) => {
  const app = createTestApp();
  await app.open("/", { user: null });

  await pressControl(label);

  expect(app.services.openWebPage).toHaveBeenCalledWith(expectedUrl);
});

describe("with Google configured", () => {
  const signedIn = { status: "signedIn", token: "token", user: { ...currentUser, handle: null } };

  async function openSignIn(returnUrl = "draftinee://sign-in?code=app-code") {
    const app = createTestApp();
    app.api.respond("getSignInOptions", { providers: ["google"] });
    app.api.respond("startSocialSignIn", { authorizationUrl: "https://provider.test" });
    app.api.respond("completeSocialSignIn", signedIn);
    app.services.authBrowser.openAuthSession.mockResolvedValue(returnUrl);
    await app.open("/", { user: null });
    return app;
  }

  test("shows only Google's button", async () => {
    await openSignIn();

    expect(screen.getByRole("button", { name: /Continue with/ })).toHaveAccessibleName(
      "Continue with Google",
    );
  });

  test("exchanges the returned code with the verifier", async () => {
    const app = await openSignIn();

    await pressControl("Continue with Google");

    expect(app.api.listBodies("completeSocialSignIn")).toEqual([
      { code: "app-code", codeVerifier: "verifier" },
    ]);
  });

  test("leads a new user to Profile setup with the provider's name", async () => {
    await openSignIn();

    await pressControl("Continue with Google");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue(currentUser.displayName);
  });

  test.each([null, "draftinee://sign-in?error=cancelled"])(
    "shows no error when the browser returns %s",
    async (returnUrl) => {
      await openSignIn(returnUrl);

      await pressControl("Continue with Google");

      expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    },
  );

  test("says that a failed sign-in did not work", async () => {
    await openSignIn("draftinee://sign-in?error=failed");

    await pressControl("Continue with Google");

    expect(screen.getByRole("alert")).toHaveTextContent(/That sign-in didn't work/);
  });

  test("sends the link token with the email code of an unverified address", async () => {
    const app = await openSignIn();
    const pendingLink = { email: "sam@example.test", linkToken: "link-token" };
    app.api.respond("completeSocialSignIn", { status: "emailCodeSent", ...pendingLink });
    app.api.respond("verifySignInCode", signedIn);

    await pressControl("Continue with Google");
    await fireEvent.changeText(await screen.findByLabelText("Code"), "123456");

    await screen.findByText("Take your seat");
    expect(app.api.listBodies("verifySignInCode")).toEqual([{ ...pendingLink, code: "123456" }]);
  });
});

test.each([
  ["draftinee://sign-in?code=app-code", null],
  ["draftinee://leagues/join?code=ABC234", "draftinee://leagues/join?code=ABC234"],
])("passes the system URL %s to the router as %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
