import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Icon } from '@/app/components/Icon';
import { ListRow, type ListRowProps } from '@/app/components/ListRow';
import { Stack } from '@/app/components/Stack';
import type { Tone } from '@/app/theme/tones';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import { joinDetails } from '@/utils/formats/joinDetails';

export interface RowBadge {
  label: string;
  tone?: Tone;
}

interface BadgeRowProps extends Pick<ListRowProps, 'leading' | 'title' | 'subtitle' | 'onPress'> {
  badge: RowBadge | null;
  /** Whether pressing opens a menu instead of a screen. */
  hasMenu?: boolean;
}

/** In a narrower window, a badge and the menu icon together leave the title one word a line. */
const MIN_WIDTH_WITH_MENU = 350;

/** A list row that ends in a badge. Where the badge does not fit, its label joins the subtitle. */
export function BadgeRow({ badge, hasMenu = false, subtitle, ...rowProps }: BadgeRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const isCompact = useIsLargeText() || (hasMenu && width < MIN_WIDTH_WITH_MENU);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([subtitle, isCompact && badge?.label])}
      trailing={
        isCompact && !hasMenu ? undefined : (
          <Stack direction="row" gap="xs">
            {badge && !isCompact && <Badge {...badge} />}
            {hasMenu && <Icon name="ellipsis-vertical" size={16} color="textMuted" />}
          </Stack>
        )
      }
    />
  );
}
