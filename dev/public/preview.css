@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('/fonts/Ionicons.ttf');
}

html {
  height: 100%;
  background: #e9e7e2;
}

/* The transform makes the body the containing block of dialogs, which are position: fixed. */
body {
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

/* A wide desktop window shows the app at phone width. A touch screen shows the tablet layout. */
@media (min-width: 500px) and (pointer: fine) {
  body {
    width: 390px;
    box-shadow: 0 0 24px rgb(0 0 0 / 15%);
  }
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

#notifications {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: grid;
  gap: 4px;
  justify-items: center;
  pointer-events: none;
}

#notifications button {
  max-width: 55%;
  padding: 6px 12px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: #1e2329;
  color: #fff;
  font: 12px Inter-Medium;
  white-space: pre-line;
  pointer-events: auto;
}

/* On a phone a covered screen keeps its layout. Without one, a list measures its rows as empty
   and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a sheet's container when a control gets the focus while the sheet slides in. */
#root [style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

#root:empty::before {
  margin: auto;
  color: #5e6770;
  font: 14px Inter-Medium;
  content: 'Bundling the app. The first time takes a minute.';
}
