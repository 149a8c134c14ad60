// The screens of the schedule feature. routeTable.js describes an entry.
export default [];
