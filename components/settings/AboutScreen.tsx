import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkIllustration } from '@/components/ui/LinkIllustration';
import { RowList } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { AboutEntry } from '@/lib/about/aboutEntry';
import { MAP_CREDIT, OTHER_CREDITS, TERRAIN_CREDITS } from '@/lib/about/credits';
import { METHODS } from '@/lib/about/methods';

import { getAppVersion } from './appVersion';

interface EntrySectionProps {
  title: string;
  entries: readonly AboutEntry[];
}

function EntrySection({ title, entries }: EntrySectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card variant="rows">
        <RowList>
          {entries.map((entry) => (
            <View key={entry.title} className="gap-0.5 py-3">
              <Text weight="semibold">{entry.title}</Text>
              <Text variant="detail" color="muted">
                {entry.text}
              </Text>
            </View>
          ))}
        </RowList>
      </Card>
    </Section>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <StackScreen title="About">
      <ScreenScrollView>
        <Card className="items-center">
          <LinkIllustration />
          <View className="items-center">
            <Text variant="header">Clearhop</Text>
            <Text variant="label" color="muted">{`Version ${getAppVersion()}`}</Text>
          </View>
          <Text variant="detail" className="text-center">
            Results are predictions from terrain models. Survey the path before you build.
          </Text>
        </Card>
        <EntrySection title="Methods" entries={METHODS} />
        <EntrySection title="Terrain data" entries={TERRAIN_CREDITS} />
        <EntrySection title="Other data" entries={[...OTHER_CREDITS, MAP_CREDIT]} />
      </ScreenScrollView>
    </StackScreen>
  );
}
