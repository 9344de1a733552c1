@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
  /* Linux hinting rounds glyph advances, which a phone does not. */
  text-rendering: geometricPrecision;
}

/* Yoga lets a flexible text shrink below its longest word; CSS does not. */
:where(.flex-1, .shrink) {
  min-width: 0;
}

/* Fields draw their own focus border, as on a phone. */
input:focus {
  outline: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #c9cad0;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 36px;
    box-shadow: 0 0 0 8px #1b1d21;
    /* Makes the frame the containing block of modals, which are position: fixed. */
    contain: paint;
  }
}
