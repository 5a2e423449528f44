/* The variables are the theme's colours, which `usePageStyle` sets. */

.pill-select {
  appearance: none;
  field-sizing: content;
  box-sizing: border-box;
  min-width: 44px;
  max-width: 100%;
  height: 44px;
  padding: 0 32px 0 14px;
  border: solid transparent;
  border-width: 5px 0;
  border-radius: 17px / 22px;
  background: var(--primary-tint) padding-box;
  color: var(--primary);
  text-overflow: ellipsis;
  cursor: pointer;
}

.pill-select option {
  background: var(--surface);
  color: var(--text);
}

.range-input {
  appearance: none;
  width: 100%;
  height: 44px;
  margin: 0;
  border-radius: 8px;
  background: linear-gradient(to right, var(--primary) var(--filled-width), var(--border) 0) center /
    calc(100% - 8px) 6px no-repeat;
  cursor: pointer;
}

/* A browser drops a whole rule that has another browser's pseudo-element, so these cannot be merged. */
.range-input::-webkit-slider-thumb {
  appearance: none;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--primary);
}

.range-input::-moz-range-thumb {
  width: 18px;
  height: 18px;
  border: 0;
  border-radius: 50%;
  background: var(--primary);
}
