import './controls.css';

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import type { ChoiceProps } from '@/app/components/SegmentedControl';
import { spacing, typography } from '@/app/theme/tokens';

interface PillSelectProps<Value extends string> extends ChoiceProps<Value> {
  maxWidth?: number;
}

const { fontFamily, fontSize } = typography.captionStrong;

/** A drop-down list for a toolbar. It shows only its value, and `label` as its tooltip. */
export function PillSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  maxWidth = 200,
}: PillSelectProps<Value>): ReactElement {
  return (
    <View style={[styles.container, { maxWidth }]}>
      <select
        className="pill-select"
        aria-label={label}
        title={label}
        value={value}
        style={{ fontFamily, fontSize }}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon name="chevron-down" size={14} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
