import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/app/components/Button';
import { useCameraState } from '@/app/components/camera/CameraProvider';
import { TrackingAdvice } from '@/app/components/camera/TrackingAdvice';
import { IconButton } from '@/app/components/IconButton';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { useServices } from '@/app/services/ServicesProvider';
import type { Pixel, Pose, Size } from '@/types/geometry';
import { createAnchorPose } from '@/utils/geometry/pose';
import { createAspectFillMapping, mapViewToImage } from '@/utils/geometry/viewMapping';

import { ArScene } from './ArScene';
import { ParameterPanel } from './ParameterPanel';
import { SpatialLayout } from './SpatialLayout';

/** The cylinder is round, so its heading is arbitrary. */
const BASE_DIRECTION = { x: 1, y: 0, z: 0 };
/** Where "Place in front of me" aims, as a fraction of the image's height. */
const DEFAULT_PLACEMENT_HEIGHT_RATIO = 0.75;

/**
 * The simulation on the user's bench. The placement is kept in world coordinates rather than as the
 * session's anchor, which may hold a calibration.
 */
export function ArView({ onShowOrbit }: { onShowOrbit(): void }): ReactElement {
  const { t } = useTranslation('simulation');
  const { spatialSession } = useServices();
  const { imageSize } = useCameraState();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [basePose, setBasePose] = useState<Pose | null>(null);
  const [dropCount, setDropCount] = useState(0);

  useEffect(
    () => spatialSession.subscribeToEvents(({ kind }) => kind === 'interrupted' && setBasePose(null)),
    [spatialSession],
  );

  async function placeCylinder(pixel: Pixel): Promise<void> {
    const centre = await spatialSession.raycast(pixel);
    if (!centre) return showToast('info', t('ar.noSurface'));
    setBasePose(createAnchorPose({ centre, directionUnit: BASE_DIRECTION }));
  }

  function placeCylinderAhead(): void {
    if (!imageSize) return;
    void placeCylinder({ x: imageSize.width / 2, y: DEFAULT_PLACEMENT_HEIGHT_RATIO * imageSize.height });
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (!imageSize || !viewSize) return;
      void placeCylinder(mapViewToImage(createAspectFillMapping(imageSize, viewSize), { x, y }));
    });
  const scene = (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={t(basePose ? 'ar.placedDescription' : 'ar.cameraDescription')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      >
        <spatialSession.CameraPreview style={StyleSheet.absoluteFill} />
        {basePose && viewSize && <ArScene basePose={basePose} viewSize={viewSize} dropCount={dropCount} />}
      </View>
    </GestureDetector>
  );
  const actions = (
    <>
      <IconButton variant="camera" icon="cube-outline" label={t('ar.showOrbit')} onPress={onShowOrbit} />
      {basePose && (
        <IconButton
          variant="filled"
          icon="refresh"
          label={t('dropAgain')}
          onPress={() => setDropCount(dropCount + 1)}
        />
      )}
    </>
  );

  return (
    <SpatialLayout scene={scene} actions={actions} notice={<TrackingAdvice />}>
      {basePose ? (
        <ParameterPanel />
      ) : (
        <>
          <Text role="heading" variant="heading">
            {t('ar.placeTitle')}
          </Text>
          <Text color="textMuted">{t('ar.placeMessage')}</Text>
          <Button label={t('ar.placeAhead')} onPress={placeCylinderAhead} />
        </>
      )}
    </SpatialLayout>
  );
}
