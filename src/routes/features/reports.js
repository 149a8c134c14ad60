// The screens of the reports feature. routeTable.js describes an entry.
export default [];
