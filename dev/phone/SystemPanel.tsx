import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { LabelScanner } from './LabelScanner';
import type { SystemStore } from './systemStore';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

interface SystemPanelProps {
  systemStore: SystemStore;
  serverUrl: string | null;
}

/** Shows the phone's notifications, and opens a link as its mail or camera app would. */
export function SystemPanel({ systemStore, serverUrl }: SystemPanelProps) {
  const notifications = useStore(systemStore, (state) => state.notifications);
  const [nowMs, setNowMs] = useState(Date.now);
  const openLink = (openedUrl: string) => systemStore.setState({ openedUrl });

  useEffect(() => {
    const timerId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timerId);
  }, []);

  return (
    <>
      <form action={(fields) => openLink((fields.get('url') as string).trim())}>
        <input name="url" aria-label="Link" placeholder="Paste a link" required />
        <button>Open link</button>
      </form>
      {serverUrl && <LabelScanner serverUrl={serverUrl} onScan={openLink} />}
      <h2>Notifications</h2>
      {notifications.length === 0 && <small>None shown or scheduled</small>}
      {[...notifications]
        .sort((left, right) => left.timeMs - right.timeMs)
        .map(({ id, title, body, url, delayMs, timeMs }) => (
          <button key={id} className="notification" onClick={() => openLink(url)}>
            {delayMs > 0 && timeMs > nowMs && (
              <small>Scheduled for {TIME_FORMAT.format(timeMs)}</small>
            )}
            <strong>{title}</strong>
            {body}
          </button>
        ))}
    </>
  );
}
