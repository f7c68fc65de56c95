import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {PushPermission} from '~/services/pushService';
import {useServices} from '~/services/servicesContext';
import {useTiltAlertsStore} from '~/store/tiltAlertsStore';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission(): void;
}

export function usePushPermission(): PushPermissionState {
  const {push} = useServices();
  const queryClient = useQueryClient();
  const markPermissionRequested = useTiltAlertsStore(
    state => state.markPermissionRequested,
  );
  const {data: permission} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The player can have changed it in the system settings.
    refetchOnWindowFocus: 'always',
  });
  const {mutate} = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess(answer) {
      queryClient.setQueryData(QUERY_KEY, answer);
      markPermissionRequested();
    },
  });
  return {permission, requestPermission: () => mutate()};
}
