import { formatSpeed } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { planName } from '../../billing/planWording';
import { loadSubscription } from '../../billing/subscription';
import { OptionRow, RowGroup, ScrollingScreen, SpeedSheet } from '../../components';
import { useLoading } from '../../hooks/useLoading';
import { usePreferencesStore, useSubscriptionStore } from '../../stores';
import type { Navigation } from '../../types/routes';
import { AccountRows } from './AccountRows';
import { DownloadRows } from './DownloadRows';
import { ThemeChooser } from './ThemeChooser';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const speed = usePreferencesStore((preferences) => preferences.defaultSpeed);
  const plan = useSubscriptionStore(({ entitlement }) => (entitlement ? planName(entitlement) : undefined));
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  useLoading(loadSubscription);

  return (
    <>
      <ScrollingScreen title="Settings">
        <RowGroup title="Theme">
          <ThemeChooser />
        </RowGroup>
        <RowGroup title="Listening">
          <OptionRow
            icon="waveform"
            title="Default voices"
            detail="Female or male, for each language"
            onPress={() => navigation.navigate('DefaultVoices')}
          />
          <OptionRow
            icon="speed"
            title="Default speed"
            value={formatSpeed(speed)}
            onPress={() => setChoosingSpeed(true)}
          />
        </RowGroup>
        <DownloadRows />
        <RowGroup title="Plan">
          <OptionRow icon="sparkle" title="Subscription" detail={plan} onPress={() => navigation.navigate('Paywall')} />
        </RowGroup>
        <AccountRows />
        <RowGroup title="About">
          <OptionRow icon="shield" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <OptionRow icon="page" title="Licences" onPress={() => navigation.navigate('Licences')} />
          <OptionRow icon="info" title="Version" value={Constants.expoConfig?.version} />
        </RowGroup>
      </ScrollingScreen>
      <SpeedSheet visible={choosingSpeed} onClose={() => setChoosingSpeed(false)} />
    </>
  );
}
