// In a browser, React's first render replaces the page's placeholder.
export const hideSplash = async () => {};
