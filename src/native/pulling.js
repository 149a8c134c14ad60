// A phone's page or list can be pulled down to refresh it.
export const pullsToRefresh = true;
