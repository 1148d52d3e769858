import { useEffect, useState } from 'react';

import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../store/hooks';

/** Prompts on first use, and reads the permission again on return from the system settings. */
export function useCameraPermission() {
  const { camera, device } = useServices();
  const [permission, setPermission] = useState<CameraPermission | 'loading'>('loading');

  useEffect(() => {
    void camera
      .getPermission()
      .then((current) => (current === 'undetermined' ? camera.requestPermission() : current))
      .then(setPermission);
    return device.subscribeToForeground((isForeground) => {
      if (isForeground) void camera.getPermission().then(setPermission);
    });
  }, [camera, device]);

  const requestPermission = () => void camera.requestPermission().then(setPermission);
  return { permission, requestPermission };
}
