import './controls.css';

import type { CSSProperties, ReactElement } from 'react';

interface RangeInputProps {
  label: string;
  /** The value as screen readers say it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number | 'any';
  onChange(value: number): void;
}

/** The browser's own slider, because the phone's `Slider` takes no keyboard focus in a browser. */
export function RangeInput({ label, valueText, onChange, ...range }: RangeInputProps): ReactElement {
  const { value, min, max } = range;
  const fraction = max > min ? (value - min) / (max - min) : 0;
  return (
    <input
      {...range}
      type="range"
      className="range-input"
      aria-label={label}
      aria-valuetext={valueText}
      style={{ '--filled-width': `${100 * fraction}%` } as CSSProperties}
      onChange={({ target }) => onChange(target.valueAsNumber)}
    />
  );
}
