@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  font-family: 'PlusJakartaSans-Medium', sans-serif;
}

/* Phones draw no scroll bars, and fields draw their own focus outline. */
* {
  scrollbar-width: none;
}
/* Phones position glyphs without hinting. */
body,
input,
textarea,
button {
  text-rendering: geometricPrecision;
}
input,
textarea {
  outline: none;
}
h1 {
  font-weight: normal;
}

.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dedad2;
  color: #23253a;
}
.phone {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 10px solid #23253a;
  border-radius: 36px;
  background: #faf7f2;
}
.sidebar {
  width: 320px;
  line-height: 1.5;
}
.sidebar h1 {
  font-family: 'PlusJakartaSans-ExtraBold';
}
.sidebar a {
  color: #8f4b00;
}
.email {
  padding: 4px 20px;
  border-radius: 16px;
  background: #ffffff;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.email h2,
.email .code {
  font: 16px 'PlusJakartaSans-ExtraBold';
}
.email .code {
  margin: 0;
  font-size: 36px;
  letter-spacing: 4px;
  user-select: all;
}
.email .body {
  white-space: pre-line;
  color: #5e6076;
}
.message {
  margin: auto;
  padding: 32px;
  text-align: center;
  line-height: 1.5;
}

dialog {
  border: 0;
  border-radius: 24px;
  padding: 24px;
  font: inherit;
}
dialog form {
  display: grid;
  gap: 12px;
}
dialog input,
dialog button {
  min-height: 44px;
  font: inherit;
}

/* A browser scrolls a hidden overflow to reveal a focused input, which displaces an opening sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* A phone detaches a tab in the background. In a browser its controls would still take focus. */
[aria-hidden='true'] :is(a, button, input, textarea, [tabindex]) {
  visibility: hidden;
}

/* On a phone a covered screen keeps its size. At size 0, its lists would render every row. */
[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
