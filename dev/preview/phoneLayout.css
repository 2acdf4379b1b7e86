/*
 * On a phone, a screen keeps its size under the one that covers it. In a browser the navigator
 * collapses it, and a list whose rows then measure nothing mounts every one of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone breaks a word that is wider than its row allows. A browser would let it stick out. */
:where([dir='auto']) {
  min-width: 0;
}
