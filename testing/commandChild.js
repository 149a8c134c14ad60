// The other end of `tryCommand`: runs one command line after another.
let runs = 0;

for (const stream of [process.stdout, process.stderr]) {
  stream.write = output => process.send({output: String(output)});
}

process.on('message', async ({env, args}) => {
  process.env = env;
  process.argv.splice(2, Infinity, ...args);
  // A command is over only when its process would have ended by itself.
  process.channel.unref();
  process.once('beforeExit', () => {
    process.channel.ref();
    process.send({code: process.exitCode ?? 0});
    process.exitCode = 0;
  });
  await import(`../server/cli/main.js?run=${++runs}`);
});
