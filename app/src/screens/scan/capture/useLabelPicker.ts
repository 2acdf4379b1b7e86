import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { useLocalValue } from '#app/hooks/useLocalValue.ts';
import { useServices } from '#app/services/index.ts';

const openPickSchema = z.object({ addTo: z.string().optional() });
const useOpenPick = () => useLocalValue('scanPick', openPickSchema);

/** Gets a photo from outside the app and opens it for cropping. */
export function useLabelPicker(addTo: string | undefined) {
  const { photos } = useServices();
  const navigation = useAppNavigation();
  const [, setOpenPick] = useOpenPick();
  return useMutation({
    mutationFn: (source: 'pickFromLibrary' | 'takeWithSystemCamera' | 'recoverPick') => {
      setOpenPick({ addTo });
      return photos[source]();
    },
    onSuccess: (photo) => photo && navigation.navigate('Crop', { photo, addTo }),
    onSettled: () => setOpenPick(null),
  });
}

/** Android may close the app while its picker or camera is open. This carries on at the next launch. */
export function useResumePick(): void {
  const [openPick] = useOpenPick();
  const picker = useLabelPicker(openPick?.addTo);
  const resume = useEffectEvent(() => {
    if (openPick) picker.mutate('recoverPick');
  });
  useEffect(() => resume(), []);
}
