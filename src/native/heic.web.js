// Reads a HEIC where the browser cannot. The converter is 3 MB, so it is fetched for the
// first such picture. This build of it uses no eval, which the server's policy forbids.
export const decodeHeic = async blob => {
  const {heicTo} = await import('heic-to/csp');
  return heicTo({blob, type: 'bitmap'});
};
