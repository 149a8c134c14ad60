// A hidden tab goes on as usual.
export const isInBackground = () => false;
