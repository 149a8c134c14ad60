// The screens of the subscription feature. routeTable.js describes an entry.
export default [];
