// Takes out work that React Native's Jest preset does millions of times, and no test reads.
const ReactNative = require('react-native');

// A mock would record each of React's calls.
performance.now = Date.now;

// Each use of an export, such as StyleSheet, would ask Jest for its module again.
const exported = Object.getOwnPropertyDescriptors(ReactNative);
for (const [name, {get, configurable}] of Object.entries(exported)) {
  let value;
  if (get && configurable) {
    Object.defineProperty(ReactNative, name, {get: () => (value ??= get())});
  }
}
