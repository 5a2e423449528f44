import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { CameraUnavailable } from '@/app/components/camera/CameraUnavailable';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { useConditionsErrorText } from '@/app/components/conditions/ConditionField';
import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { IconButton } from '@/app/components/IconButton';
import { Screen } from '@/app/components/Screen';
import { SkeletonCards } from '@/app/components/Skeleton';
import { Text } from '@/app/components/Text';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { GuideBanner } from '@/app/features/guide/GuideBanner';
import { usePresets } from '@/app/features/library/hooks';
import { useRoom } from '@/app/features/rooms/roomHooks';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';
import type { Conditions } from '@/types/parameters';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';

import { isSameColumn, selectBench } from './benchSlice';
import { FallForecast } from './FallForecast';
import { confirmSetup, FIRST_CONDITIONS, lastConditionsRecord } from './lastConditions';
import { getRunStepHref, useRoomIdParam } from './runRoutes';
import { useLocatedBase } from './useLocatedBase';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const { draft, setup } = useAppSelector(selectBench);
  const roomId = useRoomIdParam();
  const room = useRoom(roomId);
  const lastConditions = usePersistedRecord(lastConditionsRecord);

  if (useArSupport() === false) return <CameraUnavailable reason="unsupported" />;
  if (lastConditions.isLoading || room.isLoading) {
    return (
      <Screen title={t('title')}>
        <SkeletonCards heights={[186, 162, 208]} />
      </Screen>
    );
  }
  const currentConditions = setup?.roomId === roomId ? setup.conditions : null;
  const roomConditions = room.data?.anchor?.conditions ?? room.data?.task.conditions;
  return (
    <SetupForm
      initialConditions={
        draft ?? currentConditions ?? roomConditions ?? lastConditions.value ?? FIRST_CONDITIONS
      }
    />
  );
}

function SetupForm({ initialConditions }: { initialConditions: DefaultValues<Conditions> }): ReactElement {
  const { t } = useTranslation('setup');
  const dispatch = useAppDispatch();
  const roomId = useRoomIdParam();
  const { setup } = useAppSelector(selectBench);
  const base = useLocatedBase();
  const presets = usePresets().data ?? [];
  const form = useConditionsForm(initialConditions);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const getErrorText = useConditionsErrorText();

  const { data: conditions, error } = conditionsSchema.safeParse(form.getValues());
  const errorCode = error?.issues[0].message;
  const isCalibrated = base !== null && setup !== null && isSameColumn(setup.conditions, form.getValues());

  function continueTo(pathname: '/calibrate' | '/capture'): void {
    if (!conditions) return;
    void dispatch(confirmSetup({ conditions, roomId }));
    allowLeaving();
    router.replace(getRunStepHref(pathname, roomId));
  }

  // In a room, the capture screen decides between calibrating and aligning to the shared anchor.
  const primaryStep = isCalibrated || roomId !== null ? '/capture' : '/calibrate';
  const footer = (
    <>
      {errorCode && (
        <Text variant="caption" color={errorCode === 'required' ? 'textMuted' : 'danger'} align="center">
          {errorCode === 'required' ? t('enterValues') : t('fixErrors', { error: getErrorText(errorCode) })}
        </Text>
      )}
      <ButtonRow>
        {isCalibrated && roomId === null && (
          <Button
            variant="secondary"
            label={t('recalibrate')}
            disabled={!conditions}
            onPress={() => continueTo('/calibrate')}
          />
        )}
        <Button
          icon={primaryStep === '/capture' ? 'videocam' : 'scan'}
          label={t(primaryStep === '/capture' ? 'continue' : 'calibrate')}
          disabled={!conditions}
          onPress={() => continueTo(primaryStep)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t('title')}
      footer={footer}
      headerActions={
        <IconButton icon="help-circle-outline" label={t('openGuide')} onPress={() => router.push('/guide')} />
      }
    >
      <GuideBanner />
      <ConditionsFields form={form} presets={presets} />
      {conditions && <FallForecast conditions={conditions} />}
    </Screen>
  );
}
