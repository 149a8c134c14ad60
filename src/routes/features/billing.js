// The screens of the billing feature. routeTable.js describes an entry.
export default [];
