@font-face {
  font-family: 'Outfit-Regular';
  font-weight: 400;
  src: url('../../src/assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: 'Outfit-Medium';
  font-weight: 500;
  src: url('../../src/assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: 'Outfit-SemiBold';
  font-weight: 600;
  src: url('../../src/assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: 'YesevaOne-Regular';
  font-weight: 400;
  src: url('../../src/assets/fonts/YesevaOne-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* react-native-web ignores `thumbColor` while a switch is on; phones keep it. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/*
 * The browser's stack removes a covered screen from the layout, so its list would
 * measure zero and lose its scroll position. Phones keep the layout.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
