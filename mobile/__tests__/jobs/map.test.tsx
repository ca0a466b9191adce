import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PermissionDeniedError } from "@/lib/device/permissions";

import { createOwner, renderApp, tap } from "../support/app";
import { createFakeDevice } from "../support/fakeDevice";
import { PHONE_POSITION } from "../support/fakes/map";
import { createOwnJob } from "../support/jobs";

const PIN_LABEL = "Pin: Maple Street Bakery, Scheduled";

async function openMap({ device = createFakeDevice(), hasPin = true } = {}) {
  const owner = await createOwner();
  const job = await createOwnJob(owner);
  if (hasPin) await owner.put(`/addresses/${job.address.id}/pin`, { lat: 40.1, lng: -75 });
  await renderApp({ user: owner, path: "/schedule", device });
  await tap("Show map");
  return (expected) =>
    waitFor(async () => expect((await owner.get(`/jobs/${job.id}`)).address).toMatchObject(expected));
}

function createDeviceWithoutLocation() {
  const device = createFakeDevice();
  device.location.findPosition.mockResolvedValue(null);
  device.location.requestPermission.mockRejectedValue(new PermissionDeniedError("location"));
  return device;
}

test("with location allowed the map shows You are here and the distance", async () => {
  await openMap();

  expect(await screen.findByText(/· 6\.9 mi away$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("You are here")).toBeOnTheScreen();
});

test("with location denied pins show without You are here or distance", async () => {
  await openMap({ device: createDeviceWithoutLocation() });

  expect(await screen.findByLabelText(PIN_LABEL)).toBeOnTheScreen();
  expect(screen.queryByLabelText("You are here")).toBeNull();
  expect(screen.queryByText(/away/)).toBeNull();
});

test("asking for a denied location points to system settings", async () => {
  await openMap({ device: createDeviceWithoutLocation() });

  await tap("Show where I am");

  expect(await screen.findByText("Location is off for Dayrig")).toBeOnTheScreen();
});

test("without map keys the jobs are listed and no map is mounted", async () => {
  const device = createFakeDevice();
  device.map.isAvailable.mockReturnValue(false);

  await openMap({ device });

  expect(await screen.findByText(/418 Maple Street/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(PIN_LABEL)).toBeNull();
});

test("a team's stop names its assignee", async () => {
  const owner = await createOwner();
  await createOwnJob(owner, { assigneeId: await (await owner.addStaff("technician")).getMemberId() });
  await renderApp({ user: owner, path: "/schedule" });

  await tap("Show map");

  expect(await screen.findByText(/M · Sam Staff$/)).toBeOnTheScreen();
});

test("a tap on the map sets the address's pin", async () => {
  const expectSavedAddress = await openMap({ hasPin: false });
  await tap("Set pin");
  await screen.findByText("Tap the map to place the pin.");

  fireEvent.press(screen.getByLabelText("Map"), { latitude: 41, longitude: -74 });
  await tap("Save pin");

  await expectSavedAddress({ lat: 41, lng: -74 });
});

test("Use my location sets the address's pin", async () => {
  const expectSavedAddress = await openMap({ hasPin: false });
  await tap("Set pin");

  await tap("Use my location");
  await screen.findByLabelText("The address's pin");
  await tap("Save pin");

  await expectSavedAddress({ lat: PHONE_POSITION.latitude, lng: PHONE_POSITION.longitude });
});
