@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

.live-region {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/*
 * A phone keeps covered screens laid out. Under the web navigators'
 * `display: none`, FlashList measures 0 px rows and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#root [aria-hidden='true'][style*='display: none'] .maplibregl-map {
  display: none;
}

/* A phone detaches inactive tabs. On the web they would remain keyboard stops. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
