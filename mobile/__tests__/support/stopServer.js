const { once } = require("node:events");

module.exports = async function stopServer() {
  if (globalThis.testServer.kill("SIGINT")) await once(globalThis.testServer, "exit");
};
