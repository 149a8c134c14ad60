// One fixed scale, which the system's text size multiplies.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  display: face(fonts.bold, 28, 38),
  title: face(fonts.bold, 22, 30),
  heading: face(fonts.bold, 18, 26),
  subheading: face(fonts.semiBold, 16, 24),
  input: face(fonts.regular, 16, 24),
  strong: face(fonts.semiBold, 14, 21),
  medium: face(fonts.medium, 14, 21),
  body: face(fonts.regular, 14, 21),
  label: face(fonts.medium, 13, 19),
  small: face(fonts.regular, 13, 19),
  tag: face(fonts.semiBold, 12, 17),
  caption: face(fonts.regular, 12, 17),
};
