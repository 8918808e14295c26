@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --page: #f5f5f5;
  --surround: #ebebeb;
  --rule: #e0e0e0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212;
    --surround: #0a0a0a;
    --rule: #2c2c2c;
  }
}

body {
  display: flex;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--surround);
}

#app {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  overflow: hidden;
  background: var(--page);
}

/* A covered screen keeps its size, or its list would lose its place and mount every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 600px) {
  #app {
    max-width: 480px;
    box-shadow: 0 0 0 1px var(--rule);
  }
}
