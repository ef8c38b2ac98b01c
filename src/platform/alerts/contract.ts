/** The end-of-round notification, for when the app is not on screen. */
export interface RoundAlert {
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  sound: boolean;
  vibrate: boolean;
  /** Translated names under which Android's settings list the four kinds of alert. */
  channelNames: { both: string; sound: string; vibrate: string; silent: string };
}

/**
 * `unasked`: the system can still prompt. `inexact`: allowed, but Android may deliver it late.
 * `unsupported`: a browser, which cannot ring while it is suspended.
 */
export type AlertAccess = 'granted' | 'inexact' | 'unasked' | 'refused' | 'unsupported';

/** There is only ever one alert: scheduling replaces it. Await each change before the next. */
export interface TimerAlerts {
  schedule(alert: RoundAlert): Promise<void>;
  /** Removes the alert, whether it is pending or already delivered. */
  cancel(): Promise<void>;
  access(): Promise<AlertAccess>;
  /** Shows the system's prompt. */
  request(channelNames: RoundAlert['channelNames']): Promise<AlertAccess>;
  /** Opens the system page on which the player can lift this restriction. */
  openSettings(access: 'refused' | 'inexact'): Promise<void>;
}
