import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { fonts } from '@/app/theme/tokens';

export const GUIDE_TOPICS = ['backdrop', 'distance', 'height', 'temperature', 'axis'] as const;

type GuideTopic = (typeof GUIDE_TOPICS)[number];

const WIDTH = 358;
const HEIGHT = 170;
const BENCH_Y = 140;

/** The cylinder, centred on `x`: rim at y = 38, surface at y = 56, floor at y = 146. */
function Tube({ x }: { x: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} 0)`}>
      <Ellipse cy={150} rx={31} ry={8} fill={colors.primary} />
      <Path d="M-17 38v108a17 5 0 0 0 34 0V38z" fill={colors.surface} opacity={0.5} />
      <Path d="M-17 56v90a17 5 0 0 0 34 0V56z" fill={colors.liquid} opacity={0.85} />
      <Ellipse cy={56} rx={17} ry={5} fill={colors.liquid} />
      <Ellipse cy={56} rx={17} ry={5} fill={colors.onCamera} opacity={0.45} />
      <Rect x={-12} y={48} width={3} height={92} rx={1.5} fill={colors.onCamera} opacity={0.55} />
      <G stroke={colors.textMuted} strokeWidth={1.3} fill="none">
        <Ellipse cy={38} rx={17} ry={5} />
        <Path d="M-17 38v108a17 5 0 0 0 34 0V38" />
      </G>
    </G>
  );
}

function Label({ x, y, text }: { x: number; y: number; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText x={x} y={y} fill={colors.primary} fontFamily={fonts.semibold} fontSize={14} textAnchor="middle">
      {text}
    </SvgText>
  );
}

function Backdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={124} y={16} width={130} height={126} rx={6} fill={colors.onCamera} opacity={0.92} />
      <Path d="M68 48l88 14v78L54 70z" fill={colors.liquid} opacity={0.16} />
      <G stroke={colors.textMuted} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M34 150h30M49 150L30 96l18-40" />
      </G>
      <Path d="M72 42L52 76a20 20 0 0 1 20-34z" fill={colors.primary} />
      <Tube x={189} />
      <Circle cx={189} cy={100} r={5} fill={colors.onLiquid} />
    </>
  );
}

function Distance(): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  return (
    <>
      <Path d="M84 84L262 22v140z" fill={colors.primary} opacity={0.12} />
      <Rect x={70} y={70} width={12} height={56} rx={4} fill={colors.text} />
      <Circle cx={83} cy={84} r={3} fill={colors.primary} />
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M76 126v8M62 154l14-20l14 20" stroke={colors.textMuted} strokeWidth={3} />
        <Path d="M98 100h140M105 95l-7 5l7 5M231 95l7 5l-7 5" stroke={colors.primary} strokeWidth={1.8} />
      </G>
      <Label x={172} y={90} text={t('distanceLabel')} />
      <Tube x={266} />
    </>
  );
}

function Height(): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const ticks = Array.from({ length: 15 }, (_, index) => `M190 ${151 - index * 9}h${index % 5 ? 5 : 10}`);
  return (
    <>
      <Tube x={148} />
      <Rect x={190} y={16} width={20} height={135} rx={2} fill={colors.surface} stroke={colors.textMuted} />
      <Path d={ticks.join('')} stroke={colors.textMuted} />
      <G stroke={colors.primary} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M148 61h84M182 151h50" strokeDasharray="3 4" />
        <Path d="M226 65v82M221 72l5-7l5 7M221 140l5 7l5-7" />
      </G>
      <Label x={266} y={110} text={format.length(0.25)} />
    </>
  );
}

function Temperature(): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <>
      <Tube x={140} />
      <Path d="M143 112V22" stroke={colors.textMuted} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M143 22c0-18 44-16 52 14s14 38 40 38"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        fill="none"
      />
      <Rect x={222} y={66} width={78} height={84} rx={12} fill={colors.text} />
      <Rect x={229} y={74} width={64} height={36} rx={6} fill={colors.surface} />
      <Label x={261} y={97} text={format.temperature(20.4)} />
      <Circle cx={261} cy={129} r={7} fill={colors.danger} />
    </>
  );
}

function Axis(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Tube x={125} />
      <Path d="M125 62v84" stroke={colors.onLiquid} strokeWidth={1.3} strokeDasharray="3 4" opacity={0.6} />
      <Path d="M103 24h44l-17 16v12h-10V40z" fill={colors.primary} />
      <Circle cx={125} cy={14} r={5} fill={colors.text} />
      <Circle cx={125} cy={104} r={5} fill={colors.onLiquid} />
      <Circle cx={78} cy={92} r={13} fill={colors.success} />
      <G opacity={0.6}>
        <Tube x={233} />
        <Circle cx={244} cy={104} r={5} fill={colors.onLiquid} />
      </G>
      <Circle cx={280} cy={92} r={13} fill={colors.danger} />
      <G stroke={colors.surface} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M72 92l4.5 4.5l7.5-9M275.5 87.5l9 9m0-9l-9 9" />
      </G>
    </>
  );
}

const SCENES: Record<GuideTopic, ComponentType> = {
  backdrop: Backdrop,
  distance: Distance,
  height: Height,
  temperature: Temperature,
  axis: Axis,
};

export function GuideIllustration({ topic }: { topic: GuideTopic }): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[topic];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect y={BENCH_Y} width={WIDTH} height={HEIGHT - BENCH_Y} fill={colors.primary} opacity={0.14} />
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
