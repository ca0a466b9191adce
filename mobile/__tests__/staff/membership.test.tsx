import { screen, waitFor } from "@testing-library/react-native";

import { generateEmail, TEST_PASSWORD, TestUser } from "../../../dev/testApi";
import { createOwner, fillField, findControl, renderApp, SERVER_URL, tap } from "../support/app";

async function createInvitationCode(email = generateEmail()) {
  const owner = await createOwner();
  await owner.post("/invitations", { email, role: "technician" });
  return (await owner.waitForLink(email, /invited you/)).split("/").at(-1);
}

async function createTechnician() {
  return (await createOwner()).addStaff("technician");
}

test("a technician's menu has neither Reports nor Settings", async () => {
  await renderApp({ user: await createTechnician() });

  await tap("More", "tab");

  await findControl("Account");
  expect(screen.queryByText("Reports")).not.toBeOnTheScreen();
  expect(screen.queryByText("Settings")).not.toBeOnTheScreen();
});

test("a link to Reports tells a technician that it is not allowed", async () => {
  await renderApp({ user: await createTechnician(), path: "/reports" });

  expect(await screen.findByText("Not allowed")).toBeOnTheScreen();
});

test("an existing account joins from a cold-start link with its password", async () => {
  const user = await TestUser.signUp(SERVER_URL);
  await renderApp({ path: `/join?code=${await createInvitationCode(user.email)}` });

  await fillField("Password", TEST_PASSWORD);
  await tap("Join the team");

  expect(await findControl("Today", "tab")).toBeSelected();
});

test("a code typed from Business setup leads to Today", async () => {
  const code = await createInvitationCode();
  await renderApp({ user: await TestUser.signUp(SERVER_URL) });
  await tap("Join a team");

  await fillField("Invitation code", code.toLowerCase());
  await tap("Continue");
  await tap("Join the team");

  expect(await findControl("Today", "tab")).toBeSelected();
});

test("an unknown code is refused under its field", async () => {
  await renderApp();
  await tap("Join a team with a code");

  await fillField("Invitation code", "AAAA-AAAA-AAAA");
  await tap("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent(/wrong, used or expired/);
});

test("a revoked invitation leaves the list", async () => {
  const owner = await createOwner();
  await owner.post("/invitations", { email: "sam@example.com", role: "technician" });
  await renderApp({ user: owner, path: "/settings/staff" });

  await tap(/sam@example.com/);
  await tap(/Revoke invitation/, "menuitem");

  await waitFor(() => expect(screen.queryByText("sam@example.com")).not.toBeOnTheScreen());
});

test("a changed role shows in the staff list", async () => {
  const owner = await createOwner();
  await owner.addStaff("technician", "Sam Staff");
  await renderApp({ user: owner, path: "/settings/staff" });

  await tap(/Sam Staff/);
  await tap(/Admin/, "radio");
  await tap("Save");

  await waitFor(() => expect(screen.getByRole("button", { name: /Sam Staff/ })).toHaveTextContent(/Admin/));
});

test("a removed member leaves the staff list", async () => {
  const owner = await createOwner();
  await owner.addStaff("technician", "Sam Staff");
  await renderApp({ user: owner, path: "/settings/staff" });

  await tap(/Sam Staff/);
  await tap("Remove");
  await screen.findByText("Remove Sam Staff?");
  await tap("Remove");

  expect(await screen.findByText("Team · 1")).toBeOnTheScreen();
});

test("a removed member who signs in is told why they see Business setup", async () => {
  const owner = await createOwner();
  const technician = await owner.addStaff("technician");
  await owner.request("DELETE", `/members/${await technician.getMemberId()}`);

  await renderApp({ user: await TestUser.signIn(SERVER_URL, technician.email, TEST_PASSWORD) });

  expect(await screen.findByText(/no longer on the Example Plumbing team/)).toBeOnTheScreen();
});

test("the changed password signs in", async () => {
  const owner = await createOwner();
  await renderApp({ user: owner, path: "/account" });
  await tap("Change password");

  await fillField("Current password", TEST_PASSWORD);
  await fillField("New password", "a different password");
  await tap("Save");

  await screen.findByText("Password changed");
  await expect(TestUser.signIn(SERVER_URL, owner.email, "a different password")).resolves.toBeDefined();
});

test("deleting one's account returns to Sign in", async () => {
  await renderApp({ user: await createTechnician(), path: "/account/delete" });

  await tap("Delete my account");
  await fillField("Your password", TEST_PASSWORD);
  await tap("Delete for good");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  expect(await findControl("Sign in")).toBeOnTheScreen();
});

test("a user without a business deletes their account from Business setup", async () => {
  await renderApp({ user: await TestUser.signUp(SERVER_URL) });
  await tap("More actions");

  await tap("Delete my account", "menuitem");
  await fillField("Your password", TEST_PASSWORD);
  await tap("Delete for good");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
});

describe("a member demoted to technician while the app is open", () => {
  async function demoteOnCustomerList() {
    const owner = await createOwner();
    const dispatcher = await owner.addStaff("dispatcher");
    await owner.createCustomer();
    await renderApp({ user: dispatcher, path: "/customers" });
    await screen.findByText("Maple Street Bakery");
    await owner.put(`/members/${await dispatcher.getMemberId()}/role`, { role: "technician" });
  }

  test("loses the customer list", async () => {
    await demoteOnCustomerList();

    expect(await screen.findByText("No customers yet")).toBeOnTheScreen();
  });

  test("opens the schedule without a refresh error", async () => {
    await demoteOnCustomerList();
    await screen.findByText("No customers yet");

    await tap("Schedule", "tab");
    await tap("List", "radio");

    await screen.findByText("Nothing booked");
    expect(screen.queryByText(/Couldn't refresh/)).not.toBeOnTheScreen();
  });
});
