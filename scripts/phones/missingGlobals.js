// Finds what a finished bundle reads from the global scope that a phone lacks.
import {analyze} from 'eslint-scope';
import {parse, VisitorKeys} from 'espree';
import globals from 'globals';
import {PHONE_GLOBALS} from './phoneGlobals.js';

const NOT_IN_HERMES = ['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'];
const INTL_IN_HERMES = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];
const GLOBAL_OBJECTS = ['global', 'globalThis', 'window', 'self'];

// React Native defines these too, but so thinly that our own code is not offered them.
const STUBS = [
  'window',
  'self',
  'navigator',
  'process',
  'alert',
  'Element',
  'Event',
  'EventTarget',
];

const present = new Set(
  [...Object.keys(globals.es2021), 'Intl', ...PHONE_GLOBALS, ...STUBS].filter(
    name => !NOT_IN_HERMES.includes(name),
  ),
);

// A name that no browser or Node defines is a hook of React Native's own, or of a library's.
const isMissing = name =>
  !present.has(name) &&
  (Object.hasOwn(globals.browser, name) ||
    Object.hasOwn(globals.nodeBuiltin, name));

// The missing thing that a read of the global `name` needs, if any.
// `after` is the code that follows it, and `inTypeof` whether typeof comes before.
const missingAt = ({name, after, inTypeof}) => {
  const [, member, rest] = after.match(/^(?:\??\.([\w$]+))?(.*)/);
  const goesOn = /^(\??\.|[[(])/.test(rest);
  if (member && (name === 'Intl' || GLOBAL_OBJECTS.includes(name))) {
    if (inTypeof && !goesOn) {
      return undefined;
    }
    if (name === 'Intl') {
      return INTL_IN_HERMES.includes(member) ? undefined : `Intl.${member}`;
    }
    return isMissing(member) ? member : undefined;
  }
  if (name === 'AbortSignal' && ['abort', 'any', 'timeout'].includes(member)) {
    return `AbortSignal.${member}`;
  }
  if (name === 'crypto' && member === 'getRandomValues') {
    return undefined;
  }
  const isOnlyTested = inTypeof && !member && !goesOn;
  return isMissing(name) && !isOnlyTested ? name : undefined;
};

// Metro hands `global` to each module as its first parameter.
const isGlobal = ({resolved}) =>
  !resolved ||
  (resolved.name === 'global' && resolved.defs[0].type === 'Parameter');

const LONGEST_MEMBER = 80;

// Gives the names. The code is spaced as Babel prints it.
export const missingGlobalsIn = code => {
  const {scopes} = analyze(parse(code, {ecmaVersion: 'latest', range: true}), {
    ecmaVersion: 2022,
    childVisitorKeys: VisitorKeys,
    ignoreEval: true,
  });
  const found = scopes
    .flatMap(scope => scope.references)
    .filter(reference => reference.isRead() && isGlobal(reference))
    .map(({identifier: {name, start, end}}) =>
      missingAt({
        name,
        after: code.slice(end, end + LONGEST_MEMBER),
        inTypeof: code.endsWith('typeof ', start),
      }),
    );
  return [...new Set(found.filter(Boolean))];
};

// A module that both phones share is read once.
const scanned = new Map();

// Gives [{name, file}] for a bundle whose module ids are paths.
// A library's file is named from its package.
export const missingGlobalsByFile = bundle =>
  bundle.split(/^(?=__d\()/m).flatMap(code => {
    const [ids = '', path = 'polyfills'] =
      code.match(/^\},"(.+?)",\[.*$/m) ?? [];
    const key = code.replace(ids, '');
    if (!scanned.has(key)) {
      scanned.set(key, missingGlobalsIn(code));
    }
    const file = path.split('node_modules/').pop();
    return scanned.get(key).map(name => ({name, file}));
  });
