import { useQuery } from '@tanstack/react-query';
import { useServices } from '#app/services/index.ts';

/** Read again on each return to the app, which is how a change in the system's settings arrives. */
export function usePermission() {
  const { reminders } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.permission(),
  });
  return { permission, readAgain: async () => (await refetch()).data };
}
