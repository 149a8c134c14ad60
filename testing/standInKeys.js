// What both stand-in stores do with keys and tokens.
export const pemOf = key => key.export({type: 'pkcs8', format: 'pem'});
export const bearerOf = ({headers}) =>
  headers.authorization.slice('Bearer '.length);
