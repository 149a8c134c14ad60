// The screens of the team feature. routeTable.js describes an entry.
export default [];
