import type { Permission } from '@clicker/phone/src/device/bluetooth/bluetooth';
import type { Alerts, AlertTarget } from '@clicker/phone/src/device/device';
import { createStore } from 'zustand/vanilla';

type Alert = Parameters<Alerts['show']>[0];

/** A notification tray, which neither a browser nor Expo Go on Android has. */
export class SimulatedAlerts implements Alerts {
  readonly tray = createStore<{ alerts: Alert[] }>(() => ({ alerts: [] }));
  state: Permission = 'granted';

  private listener: ((target: AlertTarget) => void) | null = null;
  private launchingTap: AlertTarget | null = null;

  readonly permission = (): Promise<Permission> => Promise.resolve(this.state);

  readonly requestPermission = (): Promise<Permission> => {
    if (this.state === 'denied') this.state = 'granted';
    return this.permission();
  };

  /** The user allows them there. */
  readonly openSettings = (): Promise<void> => {
    this.state = 'granted';
    return Promise.resolve();
  };

  readonly show = (alert: Alert): Promise<void> => {
    this.tray.setState(({ alerts }) => ({ alerts: [...alerts, alert] }));
    return Promise.resolve();
  };

  readonly onTap = (listener: (target: AlertTarget) => void): (() => void) => {
    this.listener = listener;
    if (this.launchingTap) listener(this.launchingTap);
    this.launchingTap = null;
    return () => (this.listener = null);
  };

  dismiss(alert: Alert): void {
    this.tray.setState(({ alerts }) => ({ alerts: alerts.filter((each) => each !== alert) }));
  }

  tap(alert: Alert): void {
    this.dismiss(alert);
    if (this.listener) this.listener(alert.target);
    else this.launchingTap = alert.target;
  }
}
