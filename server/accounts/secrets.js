// Tokens are random and stored hashed. Passwords use argon2id.
import {hash, randomBytes} from 'node:crypto';
import argon2 from '@node-rs/argon2';

export const newToken = () => randomBytes(24).toString('base64url');

export const hashToken = token => hash('sha256', token, 'base64url');

// The Idempotency-Key of a call from someone who is not signed in, or null.
export const repeatKeyOf = ({headers}) =>
  headers['idempotency-key'] ? hashToken(headers['idempotency-key']) : null;

export const hashPassword = password => argon2.hash(password.normalize());

let decoy;

// An unknown address costs the same time as a known one.
export const passwordMatches = async (user, password) => {
  decoy ??= hashPassword(newToken());
  return argon2.verify(
    user?.passwordHash ?? (await decoy),
    password.normalize(),
  );
};
