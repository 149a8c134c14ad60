// The screens of the time feature. routeTable.js describes an entry.
export default [];
