import type { AxiosInstance } from 'axios';

import { useAppRuntime } from '@/startup/app-runtime-context';

export function useApiClient(): AxiosInstance {
  return useAppRuntime().apiClient;
}
