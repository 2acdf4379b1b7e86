import { useCameraPermissions } from 'expo-camera';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';

/** Asks at once, and looks again when the user comes back from the system's settings. */
export function useCameraAccess() {
  const [permission, request, check] = useCameraPermissions({ request: true });
  useOnForeground(() => void check());
  return {
    state: !permission ? 'asking' : permission.granted ? 'granted' : 'refused',
    askAgain: permission?.canAskAgain ? () => void request() : undefined,
  } as const;
}
