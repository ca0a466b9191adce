const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { createServer } = require("node:net");
const { join } = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  listener.close();
  return port;
}

module.exports = async function startServer() {
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;
  const server = spawn(".venv/bin/python", ["-m", "dev.e2e_server", "--empty"], {
    cwd: join(__dirname, "../../../server"),
    env: { ...process.env, API_HOST: "127.0.0.1", API_PORT: `${port}`, PUBLIC_URL: serverUrl },
    stdio: ["ignore", "inherit", "inherit"],
  });
  while (!(await fetch(`${serverUrl}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null) throw new Error(`The test server exited with code ${server.exitCode}.`);
    await sleep(200);
  }
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = serverUrl;
};
