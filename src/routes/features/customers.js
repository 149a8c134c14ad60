// The screens of the customers feature. routeTable.js describes an entry.
export default [];
