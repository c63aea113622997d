/* A phone draws no focus ring; the app's fields show focus with their own border. */
input,
textarea {
  outline: none;
}

/*
 * On a phone a covered screen keeps its layout. The web stack sets display: none, under which
 * FlashList measures every row as empty and tries to render them all.
 */
[inert][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
