/* A phone draws no focus ring; the app's fields show focus with their own border. */
input,
textarea {
  outline: none;
}
