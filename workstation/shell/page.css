/*
 * The ring has two tones and lies inside the control, so it shows on any fill and in a list that clips its
 * rows. A text field shows the focus with its border, and a SelectRow's <select> is transparent.
 */
:focus-visible:not(input, textarea, [tabindex='-1']),
input[type='range']:focus-visible,
div:has(> select:focus-visible:not(.pill-select)) {
  outline: 2px solid var(--text);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--background);
}
