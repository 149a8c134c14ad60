// The screens of the sync feature. routeTable.js describes an entry.
export default [];
