// The other end of serverProcess.js.
import {startTestServer} from './server.js';

const site = await startTestServer(JSON.parse(process.argv[2]));
const calls = {
  ...site.clock,
  halt: site.halt,
  resume: site.resume,
  sql: site.sql,
  doDueWork: async () => {
    await site.server.dueWork.look();
    site.server.mailer.wake();
  },
};

process.on('message', async ({name, value}) => {
  process.send({result: await calls[name](value)});
});
process.on('disconnect', site.stop);
process.send({url: site.url, dataDir: site.dataDir});
