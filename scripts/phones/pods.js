// Finds what `pod install` could not resolve. It looks any unknown name up among the public
// pods, where anyone may have taken it. Podspecs are read as text, every branch of them.
import path from 'node:path';
import {filesUnder, readText} from '../project.js';

const REACT_NATIVE = 'node_modules/react-native';
const OBSOLETE_FRAMEWORKS = ['AssetsLibrary'];

// By library: pods that its own maker publishes, and that it is meant to download.
const PUBLIC_PODS = {
  NitroIap: ['openiap'],
  RNBackgroundFetch: ['TSBackgroundFetch'],
};

// By library: pods named in a branch that our build does not take. Read the podspec before adding one.
const NOT_REACHED = {
  // Only where React Native has no install_modules_dependencies.
  'react-native-image-picker': ['React-Codegen', 'RCT-Folly'],
  // Only in the Google subspec.
  'react-native-maps': ['GoogleMaps', 'Google-Maps-iOS-Utils'],
  // Only when react-native-worklets is installed.
  RNGestureHandler: ['RNWorklets'],
  // Only when the Podfile sets $NotifeeCoreFromSources or $NotifeeExtension.
  RNNotifee: ['NotifeeCore', 'RNNotifeeCore'],
};

// A subspec counts as its pod.
const namesIn = (ruby, pattern) =>
  [...ruby.replace(/^\s*#.*$/gm, '').matchAll(pattern)].map(([, name]) => name);

const DECLARED = /^\s*pod ['"]([^'"/]+)/gm;
const NEEDED = /(?:\.dependency[\s(]+|add_dependency\(\w+,\s*)['"]([^'"/]+)/g;

const prebuiltReactNative = () => {
  const declared = filesUnder(`${REACT_NATIVE}/scripts`)
    .filter(file => file.endsWith('.rb'))
    .flatMap(file => namesIn(readText(file), DECLARED));
  // Prebuilt, these are all inside ReactNativeDependencies.
  const onlyFromSource = [
    'SocketRocket',
    ...filesUnder(`${REACT_NATIVE}/third-party-podspecs`)
      .map(file => path.basename(file, '.podspec'))
      .filter(name => name !== 'ReactNativeDependencies'),
  ];
  return declared.filter(name => !onlyFromSource.includes(name));
};

// `podspecs` maps each linked pod's name to its podspec's text.
export const podFaults = podspecs => {
  const provided = [...prebuiltReactNative(), ...podspecs.keys()];
  return [...podspecs].flatMap(([pod, ruby]) => {
    const known = [provided, PUBLIC_PODS[pod], NOT_REACHED[pod]].flat();
    return [
      ...namesIn(ruby, NEEDED)
        .filter(name => !known.includes(name))
        .map(name => `${pod} needs ${name}, which nothing here provides.`),
      ...OBSOLETE_FRAMEWORKS.filter(name => ruby.includes(name)).map(
        name => `${pod} links ${name}, which iOS has dropped.`,
      ),
    ];
  });
};
