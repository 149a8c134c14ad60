// The processes that ../serverProcess.js keeps between test files, and the teardown that ends them.
const {once} = require('node:events');

const idleServerProcesses = [];

const end = child => {
  child.ref();
  child.disconnect();
  return once(child, 'exit');
};

module.exports = () => Promise.all(idleServerProcesses.splice(0).map(end));
module.exports.idleServerProcesses = idleServerProcesses;
