// Jest's Node environment, with a place for server processes that outlives each test file.
const {TestEnvironment} = require('jest-environment-node');
const {idleServerProcesses} = require('./idleServers.cjs');

module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.idleServerProcesses = idleServerProcesses;
    // React takes a stack for every element, and axios for every dropped request.
    // Jest's 100 frames are slow. STACK_FRAMES gives more, to follow a fault.
    this.global.Error.stackTraceLimit = Number(process.env.STACK_FRAMES ?? 5);
  }
};
