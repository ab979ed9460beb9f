import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { TextInput } from '@/components/ui/TextInput';
import { useShareText } from '@/components/ui/useShareText';
import { useDraft, useDraftActions, useSitePosition } from '@/context/draft';
import { formatSharedPosition } from '@/lib/format/coordinates';
import { renameSite } from '@/lib/link/editPlan';
import { MAX_NAME_LENGTH } from '@/lib/link/limits';
import type { SiteId } from '@/lib/link/sites';

export function SiteHeader({ siteId }: { siteId: SiteId }): ReactElement {
  const { updatePlan } = useDraftActions();
  const shareText = useShareText();
  const name = useDraft(({ plan }) => plan[`site${siteId}`].name);
  const accuracyM = useDraft(({ plan }) => plan[`site${siteId}`].accuracyM);
  const position = useSitePosition(siteId);

  function sharePosition(): void {
    if (position) shareText(formatSharedPosition(`Site ${siteId}`, position, accuracyM));
  }

  return (
    <View className="-my-2 -mr-3 flex-row items-center gap-2.5">
      <SiteBadge siteId={siteId} />
      <TextInput
        aria-label={`Site ${siteId} name`}
        placeholder={`Site ${siteId}`}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => updatePlan((plan) => renameSite(plan, siteId, text))}
        className="min-h-11 flex-1 text-ellipsis p-0 font-inter-semibold text-[17px]"
      />
      <IconButton
        variant="quiet"
        icon={Share}
        accessibilityLabel={`Share site ${siteId}`}
        isDisabled={position === null}
        onPress={sharePosition}
      />
    </View>
  );
}
