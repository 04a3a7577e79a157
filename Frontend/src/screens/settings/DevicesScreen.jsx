import { AppText } from '../../components/common/AppText.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { DeviceRow } from '../../components/settings/DeviceRow.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { useSetting } from '../../components/settings/useSetting.js';

const rowsOf = (devices) => devices.map((device) => <DeviceRow key={device.id} device={device} />);

export function DevicesScreen() {
  const query = useSetting('devices');
  const devices = query.data ?? [];
  const others = devices.filter(({ isCurrent }) => !isCurrent);

  return (
    <Screen scroll header={<Header back title="Signed-in devices" />}>
      <QueryState query={query}>
        <OfflineBanner text="You’re offline. This list may be out of date." />
        <Section title="This device">
          {rowsOf(devices.filter(({ isCurrent }) => isCurrent))}
        </Section>
        {others.length ? <Section title="Other devices">{rowsOf(others)}</Section> : null}
        <AppText variant="small" tone="quiet">
          {others.length ? 'Sign out any that you don’t know.' : 'You are signed in nowhere else.'}{' '}
          A device that goes unused for 90 days is signed out by itself.
        </AppText>
      </QueryState>
    </Screen>
  );
}
