// The screens of the account feature. routeTable.js describes an entry.
export default [];
