import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AccountCard } from '@/components/account/AccountCard';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row, RowList } from '@/components/ui/Row';
import { TabScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useSettings, useSettingsStorageProblem, useUpdateSettings } from '@/context/settings';
import type { ProblemText } from '@/lib/format/problemText';
import type { StorageProblem } from '@/lib/storage/persistedStore';

import { getAppVersion } from './appVersion';
import { DisplaySection } from './DisplaySection';
import { KFactorRow } from './KFactorRow';

const STORAGE_PROBLEM_TEXTS: Record<StorageProblem, ProblemText> = {
  unreadable: {
    title: 'Your settings could not be read',
    message: 'The defaults are in use. Check the units and the k-factor.',
  },
  writeFailed: {
    title: 'Your settings could not be stored',
    message: 'They apply until you close Clearhop. Free up some storage, then set them again.',
  },
};

function CurvatureRow(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const label = 'Earth curvature in tilt';
  return (
    <Row label={label}>
      <Switch
        accessibilityLabel={label}
        isOn={settings.curvatureOn}
        onChange={(curvatureOn) => updateSettings({ curvatureOn })}
      />
    </Row>
  );
}

export function SettingsScreen(): ReactElement {
  const storageProblem = useSettingsStorageProblem();
  return (
    <TabScreen title="Settings">
      <ScreenScrollView>
        <AccountCard />
        {storageProblem && (
          <Notice tone="warning" icon={TriangleAlert} {...STORAGE_PROBLEM_TEXTS[storageProblem]} />
        )}
        <DisplaySection />
        <Section title="Calculation">
          <Card variant="rows">
            <RowList>
              <CurvatureRow />
              <KFactorRow />
            </RowList>
          </Card>
        </Section>
        <Section title="About">
          <Card variant="rows">
            <Row
              label="Clearhop"
              value={getAppVersion()}
              onPress={() => router.navigate('/about')}
            />
          </Card>
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}
