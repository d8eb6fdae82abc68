/** An Android notification channel. The system's settings show its `name`. */
export interface PushChannel {
  id: string;
  name: string;
  isUrgent: boolean;
}

/** Each `watch` function returns the function that stops the watch. */
export interface Push {
  hasPermission: () => Promise<boolean>;
  /** The only call that may show a permission prompt. Creates `channels` first. */
  requestPermission: (channels: PushChannel[]) => Promise<boolean>;
  /** Creates or renames `channels`, then fetches the Expo push token over the network. */
  fetchToken: (channels: PushChannel[]) => Promise<string>;
  watchToken: (onChange: () => void) => () => void;
  /** Reports the pushes that arrive while the app is in the foreground. */
  watchArrivals: (onArrival: () => void) => () => void;
  /** Reports the `data` of each tapped push once, also of one tapped before the watch began. */
  watchTaps: (onTap: (data: unknown) => void) => () => void;
}
