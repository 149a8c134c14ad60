// The browser build talks to the server that served it.
export const serverAddress = window.location.origin;
