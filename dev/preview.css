@font-face {
  font-family: PretendardStd-Regular;
  src: url('../src/assets/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('../src/assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../src/assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('../src/assets/fonts/PretendardStd-Bold.otf');
}

html {
  height: 100%;
  background: #e3e4e8;
}

body {
  height: 100%;
  margin: 0 auto;
  background: white;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws a caret in a focused field, and no focus ring. */
input,
textarea {
  outline: none;
}

/* expo-checkbox adds a focusable input inside the row that is the control. */
[role='checkbox'] input {
  display: none;
}

/* A window larger than any phone, in either orientation. */
@media (min-width: 500px) and (min-height: 500px) {
  body {
    max-width: 390px;
    /* Confines modals, which are position: fixed, to the body. */
    contain: layout paint;
  }
}
