const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { server, folder } = globalThis.demo;
  if (server.kill()) await once(server, 'exit');
  rmSync(folder, { recursive: true });
};
