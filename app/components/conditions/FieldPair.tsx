import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stack } from '../Stack';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, which stack on a narrow phone or with large text. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Stack direction="row" align="flex-start" wrap>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
