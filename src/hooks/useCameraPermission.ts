import { useQuery } from '@tanstack/react-query';

import { useAppServices } from './useAppServices';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import type { CameraPermission } from '@/types/camera';

/** Undefined until read. It is read again after each mutation and on returning to the app. */
export function useCameraPermission(): CameraPermission | undefined {
  const { camera } = useAppServices();
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'cameraPermission'],
    queryFn: () => camera.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  return data;
}
