// Bounds on what a request may hold, set well above real use.
export const LIMITS = {
  name: 200,
  address: 500,
  email: 254,
  password: 200,
  longText: 20000,
  lineDescription: 10000,
  invoiceLines: 200,
  amount: '9999999999.99',
  quantity: '9999999',
  assignees: 200,
  batchWrites: 2000,
  pageSize: 200,
  bodyBytes: 1024 * 1024,
  fileBytes: 25 * 1024 * 1024,
<<<<<<< HEAD
  reportYears: 10,
=======
  pictureSide: 2048,
  thumbnailSide: 400,
>>>>>>> d292fed (Store, serve and remove a document's file)
  firstYear: 1970,
  lastYear: 2199,
};
