// A browser cannot wake a closed page at a set time, so it has no reminders.
export const reminders = null;
