import { z } from 'zod';

/** `undetermined` means that the system can still show its permission prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The data that the server attaches to a push. `assetId` is null for a results-ready digest. */
export const pushDataSchema = z.object({
  alertId: z.string(),
  marketId: z.string(),
  assetId: z.string().nullable().default(null),
});

export type PushData = z.infer<typeof pushDataSchema>;

type Unsubscribe = () => void;

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the APNs or FCM token of this installation. */
  getToken(): Promise<string>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive(listener: (data: PushData) => void): Unsubscribe;
  /** Reports each tap on a push, including the last one that had no listener, as at a cold start. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
  /** Removes the app's delivered notifications from the system's list. */
  dismissNotifications(): Promise<void>;
}
