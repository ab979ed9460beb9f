import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, RowList } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/components/ui/useConfirm';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useDraft, useDraftActions } from '@/context/draft';
import { useRadios, useRadioStore } from '@/context/radios';
import type { Radio } from '@/lib/link/schema';
import { describeModes } from '@/lib/radios/describeRadio';
import { isSameRadio } from '@/lib/radios/radioStore';

/** The open link's own copy of a radio, which the library may lack if the link was synced. */
export function LinkRadioSection(): ReactNode {
  const radio = useDraft(({ plan }) => plan.radio);
  const { updatePlan } = useDraftActions();
  const { saveRadio } = useRadioStore();
  const isInLibrary = useRadios().some((savedRadio) => radio && isSameRadio(savedRadio, radio));
  const confirm = useConfirm();
  const showWriteError = useShowWriteError();
  if (!radio) return null;

  async function addToLibrary(linkRadio: Radio): Promise<void> {
    const result = await saveRadio(linkRadio);
    // The library may have numbered the name.
    if (result.ok)
      updatePlan((plan) => ({ ...plan, radio: { ...linkRadio, name: result.value.name } }));
    else showWriteError(result.error);
  }

  async function removeFromLink(): Promise<void> {
    const isConfirmed =
      isInLibrary ||
      (await confirm({
        title: 'Remove this radio?',
        message: 'It is not among your saved radios, so you can’t choose it again.',
        confirmLabel: 'Remove radio',
        isDestructive: true,
      }));
    if (isConfirmed) updatePlan((plan) => ({ ...plan, radio: undefined }));
  }

  return (
    <Section title="In this link">
      <Card variant="rows">
        <RowList>
          <Row label={radio.name} detail={describeModes(radio.modes)}>
            <Button
              variant="link"
              label="Remove"
              accessibilityLabel="Remove from this link"
              onPress={removeFromLink}
            />
          </Row>
          {!isInLibrary && (
            <Button
              variant="link"
              icon={Plus}
              label="Add to your radios"
              className="self-start"
              onPress={() => addToLibrary(radio)}
            />
          )}
        </RowList>
      </Card>
    </Section>
  );
}
