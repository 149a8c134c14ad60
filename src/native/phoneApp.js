// Only a phone's browser has an app to hand over to.
export const openPhoneApp = null;
