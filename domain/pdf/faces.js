// The font files that a PDF is set in. A weight's second font has the letters that its first lacks.
export const PDF_FACES = {
  regular: ['Poppins-Regular', 'DejaVuSans'],
  bold: ['Poppins-SemiBold', 'DejaVuSans-Bold'],
};
