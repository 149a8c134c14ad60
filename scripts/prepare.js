// npm runs this before it packs the package, from a clone or a git URL, and the
// package must hold the built app. It also runs it at the end of `npm ci`,
// which has no use for a build, and of `npm install --omit=dev`, which cannot make one.
import fs from 'node:fs';
import {applyPatches} from './phones/patches.js';
import {inProject} from './project.js';
import {buildIfNeeded, installIfNeeded} from './readiness.js';

const command = process.env.npm_command;
const canBuild = fs.existsSync(inProject('node_modules/vite'));

if (fs.existsSync(inProject('node_modules/patch-package'))) {
  applyPatches();
}
if (command === 'pack' && !canBuild) {
  await installIfNeeded();
}
if (command === 'pack' || (command !== 'ci' && canBuild)) {
  await buildIfNeeded();
}
