import { router } from 'expo-router';

import { useExternalLinks } from '@/features/subscription/use-external-links';

import { SettingsGroup } from './settings-group';
import { ActionRow } from './settings-row';

export function AboutSettings() {
  const { openLegalPage } = useExternalLinks();
  return (
    <SettingsGroup title="About">
      <ActionRow
        icon="info"
        label="Disclaimer"
        trailingIcon="chevronRight"
        onPress={() => router.navigate('/disclaimer')}
      />
      <ActionRow
        icon="shield"
        label="Privacy"
        trailingIcon="chevronRight"
        onPress={() => openLegalPage('privacy')}
      />
      <ActionRow
        icon="document"
        label="Terms"
        trailingIcon="chevronRight"
        onPress={() => openLegalPage('terms')}
      />
    </SettingsGroup>
  );
}
