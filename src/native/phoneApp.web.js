// Only a phone's browser has an app to hand over to. The link carries no token, since any
// app can claim its scheme.
export const openPhoneApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? () => window.location.assign('fieldservice://')
  : null;
