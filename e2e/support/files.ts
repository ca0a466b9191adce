import type { AppDriver } from "./fixtures";

/** Taps the control named `controlName`, and answers its file picker with a CSV file of `lines`. */
export async function chooseCsvFile(app: AppDriver, controlName: string, lines: string[]): Promise<void> {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tap(controlName);
  await (
    await fileChooser
  ).setFiles({ name: "export.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
}
