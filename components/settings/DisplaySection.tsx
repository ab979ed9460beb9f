import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row, RowList } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { useSettings, useUpdateSettings } from '@/context/settings';
import { type DisplaySettings, type Settings, settingsSchema } from '@/lib/settings/settings';

type UnitKey = keyof DisplaySettings;

const UNIT_OPTIONS: { [Key in UnitKey]: { value: Settings[Key]; label: string }[] } = {
  coordFormat: [
    { value: 'dd', label: 'Decimal' },
    { value: 'dms', label: 'DMS' },
  ],
  distUnit: [
    { value: 'km', label: 'km' },
    { value: 'mi', label: 'miles' },
  ],
  heightUnit: [
    { value: 'm', label: 'metres' },
    { value: 'ft', label: 'feet' },
  ],
};

const APPEARANCE_LABELS: Record<Settings['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

interface UnitRowProps<Key> {
  label: string;
  settingKey: Key;
}

function UnitRow<Key extends UnitKey>({ label, settingKey }: UnitRowProps<Key>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Row label={label}>
      <SegmentedControl<Settings[Key]>
        accessibilityLabel={label}
        options={UNIT_OPTIONS[settingKey]}
        value={settings[settingKey]}
        onChange={(value) => updateSettings({ [settingKey]: value })}
        className="w-[58%] max-w-56"
      />
    </Row>
  );
}

function AppearanceRow(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showMenu = useShowMenu();

  function showAppearanceMenu(): void {
    const items = settingsSchema.shape.appearance.options.map((appearance) => ({
      label: APPEARANCE_LABELS[appearance],
      isSelected: appearance === settings.appearance,
      onPress: () => updateSettings({ appearance }),
    }));
    showMenu({ title: 'Appearance', items });
  }

  return (
    <Row
      label="Appearance"
      value={APPEARANCE_LABELS[settings.appearance]}
      onPress={showAppearanceMenu}
    />
  );
}

export function DisplaySection(): ReactElement {
  return (
    <Section title="Display">
      <Card variant="rows">
        <RowList>
          <UnitRow label="Coordinates" settingKey="coordFormat" />
          <UnitRow label="Distance" settingKey="distUnit" />
          <UnitRow label="Heights" settingKey="heightUnit" />
          <AppearanceRow />
        </RowList>
      </Card>
    </Section>
  );
}
