// Fails if an exported phone bundle is over its size budget, or holds development or browser code.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const OUTPUT_DIRECTORY = "mobile/dist";
const MAX_BUNDLE_BYTES = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /\/dev\/preview\/|\/__tests__\/|\/react-native-web\/|\/react-dom\//;

const readJson = (path) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, "utf8"));

for (const [platform, { bundle }] of Object.entries(readJson("metadata.json").fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`);
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}
