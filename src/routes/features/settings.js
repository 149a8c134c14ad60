// The screens of the settings feature. routeTable.js describes an entry.
export default [];
