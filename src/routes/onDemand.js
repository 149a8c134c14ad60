// Keeps a screen's code out of what must load before the dashboard shows.
import {lazy, useState} from 'react';

const loaders = [];

// `name` is the screen's export in the module that `load` gives.
export const onDemand = (load, name) => {
  let loaded;
  const loadScreen = async () => {
    loaded = (await load())[name];
    return {default: loaded};
  };
  loaders.push(loadScreen);
  const Loading = lazy(loadScreen);
  // A lazy component shows its spinner once even when its code is already here.
  return function OnDemand(props) {
    const [Screen] = useState(() => loaded ?? Loading);
    return <Screen {...props} />;
  };
};

// A screen that fails to load says so when it is opened.
export const loadScreensAhead = () =>
  Promise.allSettled(loaders.map(load => load()));
