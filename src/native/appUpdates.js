// A phone gets a new build from its store, and has no page to reload.
export const newBuild = {
  isReady: () => false,
  subscribe: () => () => {},
};

export const guardAgainstReload = () => {};
