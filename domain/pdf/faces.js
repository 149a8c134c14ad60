// The font files that a PDF is set in. A weight's second font has the letters that its first lacks.
export const PDF_FACES = {
  regular: ['Poppins-Regular', 'DejaVuSans'],
  bold: ['Poppins-SemiBold', 'DejaVuSans-Bold'],
};

// `read(name)` gives a file's bytes or base64. The result is the `fonts` of invoicePdf.
export const readFaces = async read =>
  Object.fromEntries(
    await Promise.all(
      Object.values(PDF_FACES)
        .flat()
        .map(async name => [name, await read(name)]),
    ),
  );
