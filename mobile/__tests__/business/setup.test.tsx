import { screen, waitFor } from "@testing-library/react-native";

import { PermissionDeniedError } from "@/lib/device/permissions";

import { TestUser } from "../../../dev/testApi";
import { fillField, findControl, renderApp, SERVER_URL, tap } from "../support/app";
import { setPhoneLocale } from "../support/phoneLocale";

async function openSetup() {
  const user = await TestUser.signUp(SERVER_URL);
  const device = await renderApp({ user });
  await fillField("Business name", "Example Plumbing");
  return { user, device };
}

async function finishSetup() {
  await tap("Start using Dayrig");
  await findControl("Today", "tab");
}

test("after business setup the customer list is empty", async () => {
  await openSetup();
  await finishSetup();

  await tap("Customers", "tab");

  expect(await screen.findByText("Add your first customer")).toBeOnTheScreen();
});

test("country, currency and time zone default from the phone", async () => {
  setPhoneLocale({ regionCode: "DE", timeZone: "Europe/Berlin" });
  const { user } = await openSetup();

  await finishSetup();

  expect((await user.get("/me")).business).toMatchObject({ country: "DE", currency: "EUR", timeZone: "Europe/Berlin" });
});

test("an edited starter item reaches the catalog", async () => {
  const { user } = await openSetup();
  await tap("Plumbing", "radio");
  await tap(/Drain clearing/);
  await fillField("Price", "199.50");
  await tap("Save");
  await screen.findByText("$199.50");

  await finishSetup();

  expect((await user.get("/catalog-items")).items).toContainEqual(
    expect.objectContaining({ name: "Drain clearing", unitPriceMinor: 19_950 }),
  );
});

test("a logo from the gallery is uploaded", async () => {
  const { user } = await openSetup();
  await tap("From gallery");
  await findControl("Remove");

  await finishSetup();

  await waitFor(async () => expect((await user.get("/me")).business.logoUrl).not.toBeNull());
});

test("a denied camera points to system settings", async () => {
  const { device } = await openSetup();
  device.images.pickFromCamera.mockRejectedValue(new PermissionDeniedError("camera"));

  await tap("Take photo");
  await tap("Open settings");

  await waitFor(() => expect(device.system.openSettings).toHaveBeenCalled());
});
