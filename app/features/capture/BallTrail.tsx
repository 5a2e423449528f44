import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import type { Pixel } from '@/types/geometry';

import type { DropTracker } from './DropTracker';

/** The trail has a dot each time the ball has fallen this fraction of the column. */
const TRAIL_SPACING = 1 / 24;

/** Positions are fractions of the liquid's box, so the dots stay on the tube when the phone moves. */
export function BallTrail({ tracker }: { tracker: DropTracker }): ReactElement {
  const { colors } = useTheme();
  const [dots, setDots] = useState<Pixel[]>([]);

  useEffect(() => {
    let nextY = 0;
    return tracker.subscribeToBoxes(({ ball, liquid }) => {
      if (nextY > 0 && tracker.getStatus() === 'idle') {
        nextY = 0;
        setDots([]);
      }
      if (!ball || !liquid || tracker.getStatus() !== 'tracking') return;
      const x = (ball.x + ball.width / 2 - liquid.x) / liquid.width;
      const y = (ball.y + ball.height / 2 - liquid.y) / liquid.height;
      if (y < nextY) return;
      nextY = y + TRAIL_SPACING;
      setDots((previous) => [...previous, { x, y }]);
    });
  }, [tracker]);

  return (
    <>
      {/* The newest dot would cover the ball. */}
      {dots.slice(0, -1).map(({ x, y }) => (
        <View
          key={y}
          style={[
            styles.dot,
            {
              left: `${100 * x}%`,
              top: `${100 * y}%`,
              backgroundColor: colors.primary,
              borderColor: colors.onPrimary,
            },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: 7,
    height: 7,
    margin: -3.5,
    borderWidth: 0.75,
    borderRadius: radius.pill,
  },
});
