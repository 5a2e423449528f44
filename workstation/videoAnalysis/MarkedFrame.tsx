import {
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colorsByScheme } from '@/app/theme/colors';
import { fonts, MIN_TOUCH_SIZE, radius } from '@/app/theme/tokens';
import type { Pixel, Size } from '@/types/geometry';
import { createAspectFitMapping, mapImageToView, mapViewToImage } from '@/utils/geometry/viewMapping';

import { MARK_NAMES, type MarkName, type Marks } from './useMarks';

const SHIFT_STEP_PX = 10;
const ARROW_DIRECTIONS: Partial<Record<string, Pixel>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
/** Marks lie on video, whatever the page's theme. */
const colors = colorsByScheme.dark;

interface MarkedFrameProps {
  uri: string | null;
  imageSize: Size;
  marks: Marks;
  /** Where the ball was detected. */
  trackPixels: Pixel[];
}

/** A video frame with its four marks. Pressing elsewhere than on a mark moves the selected one there. */
export function MarkedFrame({ uri, imageSize, marks, trackPixels }: MarkedFrameProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const [viewSize, setViewSize] = useState(imageSize);
  // `offset` leads from the pointer to the mark, so that grabbing a mark does not make it jump.
  const [drag, setDrag] = useState<{ name: MarkName; offset: Pixel } | null>(null);
  const mapping = createAspectFitMapping(imageSize, viewSize);

  function getPointerPixel({ clientX, clientY, currentTarget }: PointerEvent): Pixel {
    const { left, top } = currentTarget.getBoundingClientRect();
    return mapViewToImage(mapping, { x: clientX - left, y: clientY - top });
  }

  function startDrag(event: PointerEvent): void {
    if (event.button !== 0) return;
    const pointer = getPointerPixel(event);
    const grabbedName = marks.placedNames.find((name) => name === (event.target as HTMLElement).dataset.mark);
    const name = grabbedName ?? marks.selectedName;
    const pixel = grabbedName ? marks.pixels[name] : pointer;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ name, offset: { x: pixel.x - pointer.x, y: pixel.y - pointer.y } });
    marks.moveMark(name, pixel);
  }

  function continueDrag(event: PointerEvent): void {
    if (!drag) return;
    const { x, y } = getPointerPixel(event);
    marks.moveMark(drag.name, { x: x + drag.offset.x, y: y + drag.offset.y });
  }

  function endDrag(): void {
    setDrag(null);
    marks.selectUnplacedMark();
  }

  function nudgeMark(name: MarkName, event: KeyboardEvent): void {
    const direction = ARROW_DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    const stepPx = event.shiftKey ? SHIFT_STEP_PX : 1;
    const { x, y } = marks.pixels[name];
    marks.moveMark(name, { x: x + stepPx * direction.x, y: y + stepPx * direction.y });
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
      {!uri && (
        <ActivityIndicator
          aria-label={t('decoding')}
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <div
        style={{ ...FILL_STYLE, cursor: 'crosshair', touchAction: 'none', userSelect: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onLostPointerCapture={endDrag}
      >
        {uri && (
          <img alt={t('frame')} src={uri} draggable={false} style={{ ...FILL_STYLE, objectFit: 'contain' }} />
        )}
        <svg
          aria-hidden
          style={OVERLAY_STYLE}
          fill={colors.warning}
          stroke={colors.background}
          strokeWidth={0.5}
        >
          {trackPixels.map((pixel, index) => {
            const { x, y } = mapImageToView(mapping, pixel);
            return <circle key={index} cx={x} cy={y} r={2.5} />;
          })}
        </svg>
        {MARK_NAMES.map((name, index) => {
          const { x: left, y: top } = mapImageToView(mapping, marks.pixels[name]);
          const isPlaced = marks.placedNames.includes(name);
          const color = name === marks.selectedName ? colors.primary : colors.onCamera;
          return (
            <button
              key={name}
              data-mark={name}
              aria-label={t('marks.handle', { name: t(`marks.names.${name}`), ...marks.pixels[name] })}
              style={{ ...HANDLE_STYLE, left, top, cursor: isPlaced ? 'grab' : 'crosshair' }}
              onFocus={({ target }) => target.matches(':focus-visible') && marks.selectMark(name)}
              onKeyDown={(event) => nudgeMark(name, event)}
            >
              <svg aria-hidden viewBox="-22 -22 44 44" style={OVERLAY_STYLE}>
                <g fill="none" strokeDasharray={isPlaced ? undefined : '3 3'}>
                  <path d={CROSSHAIR_PATH} stroke={colors.background} strokeWidth={4} />
                  <path d={CROSSHAIR_PATH} stroke={color} strokeWidth={2} />
                </g>
                <circle cx={14} cy={-14} r={8} fill={color} />
                <text
                  x={14}
                  y={-10}
                  textAnchor="middle"
                  fontFamily={fonts.regular}
                  fontSize={11}
                  fill={colors.background}
                >
                  {index + 1}
                </text>
              </svg>
            </button>
          );
        })}
      </div>
    </View>
  );
}

const CROSSHAIR_PATH = 'M-10 0a10 10 0 1 0 20 0a10 10 0 1 0-20 0M-16 0h12M4 0h12M0-16v12M0 4v12';
const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
const OVERLAY_STYLE: CSSProperties = { ...FILL_STYLE, pointerEvents: 'none' };
const HANDLE_STYLE: CSSProperties = {
  position: 'absolute',
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  margin: -MIN_TOUCH_SIZE / 2,
  padding: 0,
  border: 0,
  background: 'none',
};

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.background },
});
