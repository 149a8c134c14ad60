/* What a phone gives the app for free: its fonts, and a root that fills the screen. */
@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Poppins-Bold';
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
  font-display: swap;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A covered screen keeps its layout, as on a phone. With none, a list measures its rows as 0 high and draws them all. */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
