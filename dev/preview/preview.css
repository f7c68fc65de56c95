@font-face {
  font-family: 'LuckiestGuy-Regular';
  src: url('../../src/assets/fonts/LuckiestGuy-Regular.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #07132b;
}

/* A phone-sized frame. The transform makes it the containing block of dialogs. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/*
 * As on a phone, a covered screen keeps its layout. With `display: none` its rows measure 0 px,
 * and FlashList then renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
