// How a visit's standing reads. `named` follows the person's first name.
export const STANDINGS = {
  onSite: {word: 'On site', named: 'on site', color: 'success'},
  late: {word: 'Late', named: 'is late', color: 'danger'},
  missed: {word: 'Not started', color: 'danger'},
  unclocked: {word: 'No time clocked', color: 'muted'},
  left: {word: 'Clocked out', color: 'muted'},
  done: {word: 'Done', color: 'muted'},
};
