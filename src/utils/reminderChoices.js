// A member's reminder preferences: each one's name, and its value until they choose.
export const REMINDERS_ON = ['remindersOn', null];
export const REMINDER_LEAD = ['reminderLead', 30];
// The ids of those last set. See planReminders.
export const REMINDERS_HELD = ['remindersHeld', []];
