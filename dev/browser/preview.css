/*
 * In a browser, React Navigation hides a covered screen with `display: none`, which resets the measurements and scroll
 * position of its lists. A phone keeps both, and so does this rule.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
  resize: none !important;
}

/* The field's container draws the focus ring. */
input,
textarea {
  outline: none;
}

/* Tailwind's browser reset gives an empty field a gray that is not one of the tokens. */
:placeholder-shown {
  color: var(--color-muted) !important;
}
