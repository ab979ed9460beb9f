import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Row, RowList } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDraft, useDraftActions } from '@/context/draft';
import { useHasUnreadableRadios, useRadios } from '@/context/radios';
import { getDraftTitle } from '@/lib/draft/draft';
import { describeModes } from '@/lib/radios/describeRadio';
import { copyRadio, isSameRadio, type SavedRadio } from '@/lib/radios/radioStore';

import { LinkRadioSection } from './LinkRadioSection';

function openEditor(id?: string): void {
  router.navigate({ pathname: '/radios/edit', params: id ? { id } : {} });
}

function LibraryRow({ radio }: { radio: SavedRadio }): ReactElement {
  const { updatePlan } = useDraftActions();
  const confirm = useConfirm();
  const linkRadio = useDraft(({ plan }) => plan.radio);
  const isLinkRadioSaved = useRadios().some(({ name }) => name === linkRadio?.name);
  const isSelected = linkRadio !== undefined && isSameRadio(linkRadio, radio);

  async function selectRadio(): Promise<void> {
    if (linkRadio && !isLinkRadioSaved) {
      const isConfirmed = await confirm({
        title: 'Replace this link’s radio?',
        message: `“${linkRadio.name}” is not among your saved radios, so you can’t choose it again.`,
        confirmLabel: 'Replace radio',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    updatePlan((plan) => ({ ...plan, radio: copyRadio(radio) }));
    navigateBack();
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        role="radio"
        aria-label={radio.name}
        aria-checked={isSelected}
        onPress={selectRadio}
        className="flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'muted'} />
        <View className="flex-1">
          <Row label={radio.name} detail={describeModes(radio.modes)} />
        </View>
      </Pressable>
      <IconButton
        variant="quiet"
        icon={Pencil}
        accessibilityLabel={`Edit ${radio.name}`}
        onPress={() => openEditor(radio.id)}
      />
    </View>
  );
}

function LibrarySection(): ReactElement {
  const radios = useRadios();
  if (radios.length === 0) {
    return (
      <EmptyState
        icon={RadioTower}
        title="No saved radios yet"
        message="Paste the table of modes from any maker’s datasheet once, and use it in every link."
        action={{ label: 'Add a radio', onPress: openEditor }}
      />
    );
  }
  return (
    <Section title="Your radios">
      <Card variant="rows">
        <RowList>
          {radios.map((radio) => (
            <LibraryRow key={radio.id} radio={radio} />
          ))}
        </RowList>
      </Card>
      <Text variant="label" color="muted" className="px-1">
        A link keeps its own copy. After editing a radio, tap it to use the new figures in this
        link.
      </Text>
    </Section>
  );
}

export function RadioLibraryScreen(): ReactElement {
  const linkTitle = useDraft(getDraftTitle);
  const hasUnreadableRadios = useHasUnreadableRadios();
  return (
    <StackScreen
      title="Radios"
      subtitle={linkTitle}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          accessibilityLabel="New radio"
          onPress={openEditor}
        />
      }
    >
      <ScreenScrollView>
        {hasUnreadableRadios && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title="Some radios could not be read"
            message="They are still on this device. Restart or update the app, or restore a backup."
          />
        )}
        <LinkRadioSection />
        <LibrarySection />
      </ScreenScrollView>
    </StackScreen>
  );
}
