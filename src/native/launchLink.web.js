// A browser's link is in its address bar.
export const readLaunchLink = undefined;
