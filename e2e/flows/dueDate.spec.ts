import { expect, test } from "../support/fixtures";

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a due date is unchanged after three saves", async ({ app, owner }) => {
      const { id } = await owner.createInvoice({ dueDate: "2027-03-01" });
      await app.open(owner, `/invoices/${id}`);

      for (const note of ["First save", "Second save", "Third save"]) {
        await app.tap("Edit");
        await app.tap(/^Note/);
        await app.fillField("Note", note);
        await app.tap("Done");
        await app.tap("Save draft");
        await expect(app.findText(/· due Mar 1(, 2027)?$/)).toBeVisible();
      }

      expect(await owner.get(`/invoices/${id}`)).toMatchObject({ dueDate: "2027-03-01", notes: "Third save" });
    });
  });
}
