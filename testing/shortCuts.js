// Spares the servers in this process two costs that no assertion reads.
// Tests that start the real command, the crash tests among them, still pay both.
import argon2 from '@node-rs/argon2';
import Sqlite from 'better-sqlite3';

const {hash} = argon2;
argon2.hash = (password, options) =>
  hash(password, {...options, memoryCost: 8, timeCost: 1});

const {pragma} = Sqlite.prototype;
Sqlite.prototype.pragma = function (text, ...options) {
  const unsynced = text.replace(/^synchronous = .*/, 'synchronous = OFF');
  return pragma.call(this, unsynced, ...options);
};
