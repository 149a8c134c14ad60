// The screens of the jobs feature. routeTable.js describes an entry.
export default [];
