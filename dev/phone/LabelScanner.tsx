import {
  bootstrapReplySchema,
  getAppLinkPath,
  getAreaLabel,
  sortByName,
  sortInWalkingOrder,
} from '@tallywalk/core';
import { useState } from 'react';
import { getDemoLogin } from '../demo/users';

async function fetchJson(url: string, options: RequestInit): Promise<unknown> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} returned ${response.status}`);
  return response.json();
}

/** Reads every site's labels as the demo's admin, whoever is signed in on the phone. */
async function loadSites(serverUrl: string) {
  const { accessToken } = (await fetchJson(`${serverUrl}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(getDemoLogin('admin')),
  })) as { accessToken: string };
  const { sites, areas } = bootstrapReplySchema.parse(
    await fetchJson(`${serverUrl}/sync/bootstrap`, {
      headers: { authorization: `Bearer ${accessToken}` },
    }),
  );
  return sortByName(sites).map((site) => ({
    ...site,
    areas: sortInWalkingOrder(areas.filter(({ siteId }) => siteId === site.id)),
  }));
}

interface LabelScannerProps {
  serverUrl: string;
  onScan: (url: string) => void;
}

/** Stands in for pointing the phone's camera at a door. */
export function LabelScanner({ serverUrl, onScan }: LabelScannerProps) {
  const [sites, setSites] = useState<Awaited<ReturnType<typeof loadSites>>>();
  const [errorText, setErrorText] = useState('');
  const listLabels = () =>
    loadSites(serverUrl).then(setSites, (error: unknown) => setErrorText(String(error)));

  if (!sites) {
    return (
      <form action={listLabels}>
        <button>Scan a door label…</button>
        <small>{errorText}</small>
      </form>
    );
  }
  return (
    <form>
      <select
        aria-label="Door label"
        value=""
        onChange={({ target }) =>
          onScan(serverUrl + getAppLinkPath({ route: 'label', id: target.value }))
        }
      >
        <option value="">Choose a door to scan</option>
        {sites.map(({ id, name, areas }) => (
          <optgroup key={id} label={name}>
            {areas.map((area) => (
              <option key={area.id} value={area.labelToken}>
                {getAreaLabel(area)}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
    </form>
  );
}
