// The screens of the documents feature. routeTable.js describes an entry.
export default [];
