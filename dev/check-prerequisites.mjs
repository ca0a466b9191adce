import { existsSync } from "node:fs";

if (!existsSync("server/.venv/bin/uvicorn")) {
  console.error(
    "Missing prerequisite: the server's packages. Run: " +
      "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
  );
  process.exit(1);
}
