import { expect, test } from "../support/fixtures";

test("Today to an on-my-way text sent takes 1 tap", async ({ app, owner }) => {
  const job = await owner.createJob({ assigneeId: await owner.getMemberId(), start: new Date().toISOString() });
  await app.open(owner);

  await app.tap("On my way");

  await expect
    .poll(() => owner.get(`/jobs/${job.id}`))
    .toMatchObject({ status: "en_route", messages: [{ event: "en_route", status: "sent" }] });
  expect(app.tapCount).toBe(1);
});

test("Today to a two-item estimate sent to a known customer takes at most 7 taps", async ({ app, owner }) => {
  await owner.createCustomer();
  await owner.post("/catalog-items", { name: "Call-out fee", unitPriceMinor: 5000, taxable: false });
  await owner.post("/catalog-items", { name: "Drain clearing", unitPriceMinor: 9000, taxable: false });
  await app.open(owner);

  await app.tap("Add");
  await app.tap("New estimate", "menuitem");
  await app.tap(/Maple Street Bakery/);
  await app.tap("Add Call-out fee");
  await app.tap("Add Drain clearing");
  await app.tap("Send");
  await app.tap(/^By text/);

  await expect.poll(() => owner.get("/estimates")).toMatchObject({ items: [{ status: "sent", totalMinor: 14_000 }] });
  expect(app.tapCount).toBeLessThanOrEqual(7);
});
