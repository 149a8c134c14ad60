// A throwaway PostgreSQL cluster on a free loopback port.
import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

// A cluster that lives for minutes needs no upkeep, and little log.
const THROWAWAY_SETTINGS = `autovacuum = off
  full_page_writes = off
  wal_level = minimal
  max_wal_senders = 0
  wal_init_zero = off`;

const findPrograms = () => {
  const debian = fs.existsSync(DEBIAN_VERSIONS)
    ? fs
        .readdirSync(DEBIAN_VERSIONS)
        .sort((a, b) => b - a)
        .map(version => path.join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...debian, ...process.env.PATH.split(path.delimiter)].find(folder =>
    ['initdb', 'pg_ctl'].every(name => fs.existsSync(path.join(folder, name))),
  );
};

// PostgreSQL refuses to run as root.
const clusterOwner = () => {
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : null;
};

export const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
};

// Resolves to {url, halt, resume, stop}, or to null where PostgreSQL is not installed.
// Only a `durable` one syncs its commits to disk.
export const startPostgres = async ({durable = false} = {}) => {
  const programs = findPrograms();
  if (!programs) {
    return null;
  }
  const owner = clusterOwner();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'postgres-'));
  if (owner) {
    fs.chownSync(folder, owner.uid, owner.gid);
  }
  const run = (name, ...args) =>
    execFileSync(path.join(programs, name), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  const password = randomBytes(16).toString('hex');
  fs.writeFileSync(path.join(folder, 'password'), password, {mode: 0o644});
  run(
    'initdb',
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );

  const port = await freePort();
  fs.appendFileSync(
    path.join(folder, 'data/postgresql.conf'),
    `port = ${port}
    listen_addresses = '127.0.0.1'
    unix_socket_directories = ''
    max_connections = 300
    fsync = ${durable}
    ${durable ? '' : THROWAWAY_SETTINGS}
    `,
  );
  const resume = () => run('pg_ctl', '--log=log', '--wait', 'start');
  const halt = () =>
    fs.existsSync(path.join(folder, 'data/postmaster.pid')) &&
    run('pg_ctl', '--mode=immediate', '--wait', 'stop');
  resume();

  // The cluster outlives this process unless it is told to stop.
  const stop = () => {
    process.off('exit', stop);
    halt();
    fs.rmSync(folder, {recursive: true});
  };
  process.on('exit', stop);

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    stop,
  };
};
