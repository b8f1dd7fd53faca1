import { useStore } from 'zustand';
import type { Switches } from './contract';
import './PhoneFrame.css';
import type { SwitchStore } from './switchStore';
import { SystemPanel } from './SystemPanel';
import type { SystemStore } from './systemStore';

const SWITCH_ROWS: { name: keyof Switches; label: string; hint: string }[] = [
  { name: 'airplaneMode', label: 'Airplane mode', hint: 'No request reaches the server' },
  { name: 'slowLink', label: 'Slow link', hint: '2 s delay, photos at 50 kB/s' },
  { name: 'isInBackground', label: 'App in the background', hint: 'Woken every 5 s to sync' },
  { name: 'cameraPermission', label: 'Camera permission', hint: 'The camera is a file chooser' },
  {
    name: 'notificationPermission',
    label: 'Notification permission',
    hint: 'Off: the app has yet to ask',
  },
  { name: 'largeText', label: 'Large text', hint: 'System text size at 200%' },
];

interface PhoneFrameProps {
  switchStore: SwitchStore;
  systemStore: SystemStore;
  serverUrl: string | null;
}

/** The iframe gives the app a phone-sized window, which dialogs and dropdowns measure. */
export function PhoneFrame({ switchStore, ...panelProps }: PhoneFrameProps) {
  const switches = useStore(switchStore);
  return (
    <main className="phone-frame">
      <iframe title="Phone" src={window.location.href} inert={switches.isInBackground} />
      <section>
        <h1>Tallywalk on a phone</h1>
        <p>Reloading this page restarts the app. Its data and these switches are kept.</p>
        {SWITCH_ROWS.map(({ name, label, hint }) => (
          <label key={name}>
            <span>
              {label}
              <small>{hint}</small>
            </span>
            <input
              type="checkbox"
              role="switch"
              checked={switches[name]}
              onChange={(event) => switchStore.setState({ [name]: event.target.checked })}
            />
          </label>
        ))}
        <SystemPanel {...panelProps} />
      </section>
    </main>
  );
}
