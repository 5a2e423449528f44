import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

const ZERO_WIDTH_SPACE = '\u200b';

/** A card that names a file. A long name wraps after its underscores. */
export function FileRow({
  title,
  ...rowProps
}: Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'onPress'>): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const icon = (
    <View style={[styles.tile, { backgroundColor: colors.referenceTint }]}>
      <Icon name="document-text-outline" size={22} color="reference" />
    </View>
  );
  return (
    <ListGroup>
      <ListRow
        {...rowProps}
        leading={isLargeText ? null : icon}
        title={title.replaceAll('_', `_${ZERO_WIDTH_SPACE}`)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radius.sm, alignItems: 'center', justifyContent: 'center' },
});
