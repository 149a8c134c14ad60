// The one place where the server reads the time.
export const systemClock = {now: () => new Date().toISOString()};
