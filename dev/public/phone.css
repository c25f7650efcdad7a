html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* Unlike hidden, clip stops focus from scrolling the whole screen. */
#app {
  display: flex;
  flex-direction: column;
  position: relative;
  overflow: clip;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #0d0d0d;
  }
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A multi-line input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Black over a light screen and white over a dark one. */
.system-ui {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: 47px;
  mask:
    url('/statusTime.svg') left 44px top 20px no-repeat,
    url('/statusIcons.svg') right 32px top 20px no-repeat;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

/* A phone with a home button. PhoneSafeArea.tsx uses the same height. */
@media (max-height: 700px) {
  .status-bar {
    height: 20px;
    mask-position:
      50% 3px,
      right 6px top 3px;
  }

  .home-indicator {
    display: none;
  }
}

/* accessibility/applyFontScale.ts sets these variables. */
[style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/*
 * A covered screen keeps its layout, as on a phone. Without it FlashList
 * measures each row as 0 points high, and renders every row of the list.
 */
#app div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
