/* Removes the browser defaults that a phone does not have. */

html {
  color-scheme: dark;
  background: #060a18;
}

* {
  scrollbar-width: none;
}

svg {
  flex-shrink: 0;
}

/* A text field shows its focus with its own border. */
input:not([type="checkbox"]):focus,
textarea:focus {
  outline: none;
}

/* An opening sheet moves the focus to its backdrop. */
[role="dialog"] [aria-hidden]:focus {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
