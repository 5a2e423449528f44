import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { getRunStepHref, useRoomIdParam } from '@/app/features/setup/runRoutes';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch } from '@/app/store/hooks';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { GUIDE_TOPICS, GuideIllustration } from './GuideIllustration';
import { hasSeenGuideRecord } from './hasSeenGuide';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation(['guide', 'common']);
  const { colors } = useTheme();
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const roomId = useRoomIdParam();
  const leadsToSetup = useLocalSearchParams<{ next?: string }>().next === 'setup';

  useEffect(() => {
    dispatch(hasSeenGuideRecord.save(true)).catch((error: unknown) => crashReporter.reportError(error));
  }, [dispatch, crashReporter]);

  const footer = leadsToSetup ? (
    <Button label={t('start')} onPress={() => router.replace(getRunStepHref('/setup', roomId))} />
  ) : (
    <Button label={t('common:actions.done')} onPress={navigateBack} />
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} footer={footer}>
      {GUIDE_TOPICS.map((topic, index) => (
        <Card key={topic} style={styles.card}>
          <GuideIllustration topic={topic} />
          <Stack gap="sm" style={styles.caption}>
            <Stack direction="row" gap="sm">
              <View style={[styles.number, { backgroundColor: colors.primary }]}>
                <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              </View>
              <Text role="heading" variant="heading">
                {t(`topics.${topic}.title`)}
              </Text>
            </Stack>
            <Text color="textMuted">{t(`topics.${topic}.text`)}</Text>
          </Stack>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  caption: { padding: spacing.lg },
  number: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
