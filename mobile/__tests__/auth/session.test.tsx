import { screen, waitFor } from "@testing-library/react-native";

import { invalidateAllQueries } from "@/lib/api/queryClient";
import { signOut } from "@/lib/queries/session";

import { TEST_PASSWORD } from "../../../dev/testApi";
import { createOwner, fillField, findControl, renderApp, tap } from "../support/app";

async function signIn(email, password) {
  await fillField("E-mail", email);
  await fillField("Password", password);
  await tap("Sign in");
}

test("the session survives a restart", async () => {
  const owner = await createOwner();
  const device = await renderApp();
  await signIn(owner.email, TEST_PASSWORD);
  await findControl("Today", "tab");

  await renderApp({ device });

  expect(await findControl("Today", "tab")).toBeSelected();
});

test("a wrong password shows an error and keeps the e-mail", async () => {
  const owner = await createOwner();
  await renderApp();

  await signIn(owner.email, "incorrect");

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(owner.email);
});

test("a 401 returns to Sign in", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner });
  await findControl("Billing", "tab");
  await owner.post("/auth/sign-out");

  void invalidateAllQueries();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("a forgotten password sends the reset e-mail", async () => {
  const owner = await createOwner();
  await renderApp();
  await fillField("E-mail", owner.email);

  await tap("Forgot password?");
  await tap("Send link");

  await waitFor(async () => expect(await owner.listSentMessages(owner.email)).toHaveLength(1));
});

test("the end of a session deletes the downloaded photos", async () => {
  const device = await renderApp({ user: await createOwner() });
  await findControl("Today", "tab");

  await signOut();

  expect(device.images.clearCache).toHaveBeenCalled();
});
