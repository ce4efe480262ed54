import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { PushPermission } from '@/services/push';

const PUSH_PERMISSION_QUERY_KEY = ['push-permission'] as const;

interface PushPermissionControls {
  /** Rechecked on each return to the app, since the system settings can change it. */
  status: PushPermission;
  requestPermission: () => Promise<PushPermission>;
}

export function usePushPermission(): PushPermissionControls {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: status = 'undetermined' } = useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<PushPermission> {
    const permission = await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_QUERY_KEY });
    return permission;
  }

  return { status, requestPermission };
}
