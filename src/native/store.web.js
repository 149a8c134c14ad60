// A browser has no store. It may use the local one, where its server takes that.
export const phoneStore = null;

export const mayUseLocalStore = () => true;
