// A PNG that the app drew, in the shape that a picker gives.

export const drawnPicture = base64 => ({
  mimeType: 'image/png',
  open: async () =>
    new Blob([Uint8Array.from(atob(base64), letter => letter.charCodeAt(0))]),
});
