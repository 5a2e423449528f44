import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Chip } from '@/app/components/Chip';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { ToolButton } from '../components/ToolButton';
import { selectOnlineStreams, selectShownStream } from '../live/liveSlice';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { liveOpened, sheetChanged, TABS, tabSelected } from '../store/viewSlice';
import { toggleFullScreen } from './fullScreen';

const TAB_WIDTH = 100;
/** In a narrower window the subtitle goes under the title. */
const MIN_WIDTH_FOR_INLINE_SUBTITLE = 1400;
const SHEET_BUTTONS = [
  { sheet: 'openRun', icon: 'archive-outline', labelKey: 'openRun' },
  { sheet: 'followRoom', icon: 'people-outline', labelKey: 'room.title' },
  { sheet: 'pairing', icon: 'qr-code-outline', labelKey: 'pairing.title' },
] as const;

/** Names the run that the twin shows. */
function useSubtitle(): string {
  const { t } = useTranslation('workstation');
  const format = useFormat();
  const { tab, source } = useWorkstationSelector((state) => state.view);
  const roomName = useWorkstationSelector((state) => state.live.room?.name);
  const liveConditions = useWorkstationSelector((state) => selectShownStream(state)?.run?.conditions);
  const run = serverApi.endpoints.getRecording.useQueryState(source ?? skipToken).currentData?.run;
  if (tab !== 'twin' && tab !== 'compare') return '';

  const origin = source ? run && t('runName', { code: run.displayCode }) : roomName;
  const conditions = source ? run : liveConditions;
  const details = conditions ? [format.runTitle(conditions), format.ball(conditions.params)] : [];
  return [origin, ...details].filter(Boolean).join(' · ');
}

function LiveStatus(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const isReconnecting = useWorkstationSelector((state) => state.live.isReconnecting);
  const phoneCount = useWorkstationSelector((state) => selectOnlineStreams(state).length);
  const isReplaying = useWorkstationSelector((state) => state.view.source !== null);

  if (isReplaying) {
    return <Chip icon="radio-outline" label={t('live.goLive')} onPress={() => dispatch(liveOpened())} />;
  }
  return (
    <View role="status">
      {isReconnecting && <Badge tone="warning" icon="cloud-offline-outline" label={t('live.reconnecting')} />}
      {!isReconnecting && phoneCount > 0 && (
        <Badge tone="success" icon="radio-button-on" label={t('live.phoneCount', { count: phoneCount })} />
      )}
    </View>
  );
}

function Title(): ReactElement {
  const { t } = useTranslation('workstation');
  const subtitle = useSubtitle();
  const isInline = useWindowDimensions().width >= MIN_WIDTH_FOR_INLINE_SUBTITLE;

  return (
    <Stack direction={isInline ? 'row' : 'column'} gap={isInline ? 'md' : 'none'} style={styles.title}>
      <Text role="heading" variant="heading" style={styles.name}>
        {t('title')}
      </Text>
      {subtitle ? (
        <Text variant={isInline ? 'body' : 'caption'} color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Header(): ReactElement {
  const { t } = useTranslation('workstation');
  const { colors } = useTheme();
  const dispatch = useWorkstationDispatch();
  const tab = useWorkstationSelector((state) => state.view.tab);

  return (
    <Stack role="banner" direction="row" wrap style={[styles.header, { borderColor: colors.border }]}>
      <Title />
      <LiveStatus />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('views')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => dispatch(tabSelected(value))}
        />
      </View>
      <Stack direction="row" gap="none">
        {SHEET_BUTTONS.map(({ sheet, icon, labelKey }) => (
          <ToolButton
            key={sheet}
            icon={icon}
            label={t(labelKey)}
            onPress={() => dispatch(sheetChanged(sheet))}
          />
        ))}
        <ToolButton icon="expand-outline" label={t('fullScreen')} onPress={toggleFullScreen} />
        <ToolButton
          icon="ellipsis-horizontal"
          label={t('menu')}
          onPress={() => dispatch(sheetChanged('menu'))}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, minWidth: 170 },
  name: { flexShrink: 0 },
  tabs: { width: TAB_WIDTH * TABS.length },
});
