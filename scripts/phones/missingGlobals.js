// Finds what a finished bundle reads from the global scope that a phone lacks.
import {SourceMap} from 'node:module';
import babel from '@babel/core';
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

const memberRead = ({parent, node}) =>
  parent.object === node && !parent.computed ? parent.property.name : undefined;

const isOnlyTested = path => path.parent.operator === 'typeof';

// The missing thing that this identifier reads, if any.
const missingAt = path => {
  const {name} = path.node;
  const member = memberRead(path);
  const binding = path.scope.getBinding(name);
  // Metro hands `global` to each module as its first parameter.
  if (binding && !(name === 'global' && binding.kind === 'param')) {
    return undefined;
  }
  if (member && (name === 'Intl' || GLOBAL_OBJECTS.includes(name))) {
    if (isOnlyTested(path.parentPath)) {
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
  return isMissing(name) && !isOnlyTested(path) ? name : undefined;
};

// Returns [{name, line, column}], with lines counted from 0.
export const missingGlobalsIn = code => {
  const found = [];
  const tree = babel.parseSync(code, {configFile: false, sourceType: 'script'});
  babel.traverse(tree, {
    ReferencedIdentifier(path) {
      const name = missingAt(path);
      if (name) {
        const {line, column} = path.node.loc.start;
        found.push({name, line: line - 1, column});
      }
    },
  });
  return found;
};

const scanned = new Map();

// A module that both phones share is read once. Its last line has only ids, which differ.
const missingGlobalsInBundle = bundle => {
  let firstLine = 0;
  return bundle.split(/^(?=__d\()/m).flatMap(code => {
    const offset = firstLine;
    firstLine += code.split('\n').length - 1;
    const key = code.replace(/^\},\d+,.*$/m, '');
    if (!scanned.has(key)) {
      scanned.set(key, missingGlobalsIn(code));
    }
    return scanned.get(key).map(use => ({...use, line: use.line + offset}));
  });
};

// Returns [{name, file}], with a library's file named from its package.
export const missingGlobalsByFile = (code, mapJson) => {
  const map = new SourceMap(mapJson);
  const uses = missingGlobalsInBundle(code).map(({name, line, column}) => {
    const source = map.findEntry(line, column).originalSource ?? 'prelude';
    return {
      name,
      file: source.replaceAll('\\', '/').split('node_modules/').pop(),
    };
  });
  return [
    ...new Map(uses.map(use => [`${use.file} ${use.name}`, use])).values(),
  ];
};
