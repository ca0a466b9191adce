import { expect, test } from "../support/fixtures";

test("the photo that the viewer was swiped to is the one deleted", async ({ app, page, owner }) => {
  const job = await owner.createJob();
  const listPhotos = async () => (await owner.get(`/jobs/${job.id}`)).photos;
  await app.open(owner, `/jobs/${job.id}`);
  await app.tap("Add photo");
  const image = { name: "photo.png", mimeType: "image/png", buffer: await page.screenshot() };
  const fileChooser = page.waitForEvent("filechooser");
  await app.tap("Choose from gallery", "menuitem");
  await (await fileChooser).setFiles([image, image]);
  await expect.poll(listPhotos).toHaveLength(2);
  const [firstPhoto] = await listPhotos();

  await app.tap("Photo 1 of 2");
  await expect(page.locator("img").filter({ visible: true }).first()).toHaveJSProperty("clientWidth", 390);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);
  await expect(app.findControl("Photo 2 of 2", "heading")).toBeVisible();
  await app.tap("More actions");
  await app.tap("Delete photo", "menuitem");
  await app.tap("Delete");

  await expect(app.findControl("Photo 1 of 1", "heading")).toBeVisible();
  expect(await listPhotos()).toEqual([firstPhoto]);
});
