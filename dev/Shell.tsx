import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { Preview } from './createPreview';
import type { ScheduledNotification } from './fakes/fakeScheduler';
import { SAMPLE_LINKS } from './samples/samplePages';
import { SCENARIO_NAMES } from './samples/scenarios';

const POLL_INTERVAL_MS = 300;
const TIME_FORMAT: Intl.DateTimeFormatOptions = { dateStyle: 'medium', timeStyle: 'short' };

interface PhoneState {
  preview: Preview;
  notifications: ScheduledNotification[];
  now: Date;
}

/** The phone-sized frame and the developer panel beside it. */
export function Shell({ params }: { params: URLSearchParams }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneState>();

  useEffect(() => {
    const timer = setInterval(() => {
      const preview = frame.current?.contentWindow?.preview;
      if (!preview) return;
      const { scheduler, clock } = preview.services;
      setPhone({ preview, notifications: scheduler.listNotifications(), now: clock.getNow() });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="shell">
      <iframe ref={frame} title="Keepby" src={`?phone&${params}`} />
      <aside>
        <h2>Scenario</h2>
        <select
          aria-label="Scenario"
          value={params.get('scenario') ?? 'default'}
          onChange={(event) => location.assign(`?scenario=${event.target.value}`)}
        >
          {SCENARIO_NAMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>{' '}
        <button onClick={() => phone?.preview.reset()}>Reset its data</button>
        <h2>Clock</h2>
        <p>{phone?.now.toLocaleString(undefined, TIME_FORMAT)}</p>
        <button onClick={() => phone?.preview.advanceDay()}>Advance one day</button>
        <h2>Sample links</h2>
        <p>Copy one, then tap + and Paste. Real store links work too.</p>
        <ul>
          {SAMPLE_LINKS.map(({ description, url }) => (
            <li key={url}>
              <button onClick={() => navigator.clipboard.writeText(url)}>
                Copy: {description}
              </button>
            </li>
          ))}
        </ul>
        <h2>Scheduled notifications ({phone?.notifications.length ?? 0})</h2>
        <ul>
          {phone?.notifications.map(({ id, date, title, body }) => (
            <li key={id}>
              <button onClick={() => phone.preview.services.scheduler.pressNotification(id)}>
                {`${date.toLocaleString(undefined, TIME_FORMAT)}\n${title}\n${body}`}
              </button>
            </li>
          ))}
        </ul>
      </aside>
    </main>
  );
}
