import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermission, PermissionStatus } from '@/types/services';

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

export const cameraPermission: CameraPermission = {
  getStatus: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  request: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
};
