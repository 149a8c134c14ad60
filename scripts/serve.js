// Runs the server's command line under npm. npm passes a signal to the shell
// that it started, and some shells (Debian's dash) then exit without passing it
// on. So the server also stops when that shell has gone.
const shell = process.ppid;

const watch = setInterval(() => {
  if (process.ppid !== shell) {
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }
}, 100).unref();

await import('../server/cli/main.js');
