// `npm run check:phones`: every step of a phone build that needs no SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {filesUnder, inProject, readJson, readText, ROOT} from '../project.js';
import {isGuarded} from './guardedUses.js';
import {missingGlobalsByFile} from './missingGlobals.js';
import {applyPatches} from './patches.js';
import {podFaults} from './pods.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const output = fs.mkdtempSync(path.join(os.tmpdir(), 'phones-'));
process.on('exit', () => fs.rmSync(output, {recursive: true}));

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: ROOT,
    env: {...process.env, SHARED_TRANSFORMS: output},
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
const megabytes = file => `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

const step = (name, check) => {
  try {
    console.log(`ok      ${name}: ${check()}`);
    return true;
  } catch (error) {
    console.error(`FAILED  ${name}\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
    return false;
  }
};

const {dependencies, devDependencies} = readJson('package.json');
const nativeLibraries = Object.keys({...dependencies, ...devDependencies})
  .filter(name => name !== 'react-native')
  .filter(name =>
    fs
      .readdirSync(inProject('node_modules', name))
      .some(file => file.endsWith('.podspec')),
  );

let linked;

const autolink = () => {
  linked = JSON.parse(reactNative('config')).dependencies;
  for (const platform of PLATFORMS) {
    const skipped = nativeLibraries.filter(
      name => !linked[name]?.platforms[platform],
    );
    assert.deepEqual(skipped, [], `Not linked on ${platform}: ${skipped}`);
  }
  return `${nativeLibraries.length} libraries on both platforms`;
};

const resolvePods = () => {
  // As the Podfile does.
  applyPatches();
  const podspecs = Object.values(linked)
    .map(({platforms}) => platforms.ios?.podspecPath)
    .filter(Boolean)
    .map(file => [path.basename(file, '.podspec'), readText(file)]);
  const faults = podFaults(new Map(podspecs));
  assert.ok(faults.length === 0, faults.join('\n'));
  return `every dependency of ${podspecs.length} pods is known`;
};

const GENERATED = {android: 'android', ios: 'build/generated/ios'};

const generateCode = () => {
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const specs = nativeLibraries
    .map(library => ({
      library,
      ...readJson(`node_modules/${library}/package.json`).codegenConfig,
    }))
    .filter(({name}) => name);
  for (const platform of PLATFORMS) {
    for (const {library, name, includesGeneratedCode, outputDir} of specs) {
      // Codegen passes over a library that ships its own generated code.
      const folder = includesGeneratedCode
        ? inProject('node_modules', library, outputDir[platform])
        : path.join(output, GENERATED[platform]);
      assert.ok(
        filesUnder(folder).some(file => file.includes(`/${name}`)),
        `No ${platform} code for ${name}`,
      );
    }
  }
  return `${specs.length} specs on both platforms`;
};

const makeBundle = (platform, bundle) => {
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    `--config=${inProject('scripts/phones/metro.config.cjs')}`,
    // As in a release build, where Hermes does the minifying.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${bundle}.assets`,
    // Each worker would warm up a Babel of its own.
    '--max-workers=1',
  );
  return megabytes(bundle);
};

const compile = bundle => {
  run(inProject('node_modules/hermes-compiler/hermesc', HERMESC), [
    '-emit-binary',
    // What Hermes refuses, it refuses before optimising, which takes six times as long.
    '-O0',
    '-w',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  return `${megabytes(`${bundle}.hbc`)} of bytecode`;
};

const checkGlobals = bundle => {
  const uses = missingGlobalsByFile(readText(bundle));
  const unguarded = uses.filter(use => !isGuarded(use));
  assert.ok(
    unguarded.length === 0,
    [
      'Phones lack these. Avoid them, or list a guarded use in scripts/phones/guardedUses.js.',
      ...unguarded.map(({name, file}) => `  ${name} in ${file}`),
    ].join('\n'),
  );
  return `none missing, ${uses.length} guarded uses`;
};

if (step('autolinking', autolink)) {
  step('pods', resolvePods);
}
step('codegen', generateCode);
for (const platform of PLATFORMS) {
  const bundle = path.join(output, `${platform}.bundle`);
  if (step(`${platform} bundle`, () => makeBundle(platform, bundle))) {
    step(`${platform} Hermes`, () => compile(bundle));
    step(`${platform} globals`, () => checkGlobals(bundle));
  }
}
