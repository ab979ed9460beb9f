import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CardHeader } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { Text } from '@/components/ui/Text';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';

const ROW_CLASS =
  'min-h-[38px] flex-row flex-wrap content-center items-center justify-end gap-x-1 py-1.5';

/** The longest word of a label. With less room, the figures move to a line of their own. */
const MIN_LABEL_WIDTH_PT = 62;

function SiteColumns({
  renderCell,
}: {
  renderCell: (siteId: SiteId) => ReactElement;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {SITE_IDS.map((siteId) => (
        <View key={siteId} className={siteId === 'B' ? 'min-w-[90px] items-end' : ''}>
          {renderCell(siteId)}
        </View>
      ))}
    </View>
  );
}

export const ResultsHeader = memo(function ResultsHeader({
  title,
}: {
  title: string;
}): ReactElement {
  return (
    <CardHeader title={title} className="min-h-12">
      <SiteColumns renderCell={(siteId) => <SiteBadge siteId={siteId} />} />
    </CardHeader>
  );
});

interface RowLabelProps {
  label: string;
  isEmphasized?: boolean;
}

/** Hidden from screen readers, because each figure announces its own label. */
function RowLabel({ label, isEmphasized = false }: RowLabelProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden className="shrink grow" style={{ flexBasis: MIN_LABEL_WIDTH_PT * fontScale }}>
      <Text
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'foreground' : 'muted'}
      >
        {label}
      </Text>
    </View>
  );
}

/** A result of the whole link. */
export const ResultRow = memo(function ResultRow({
  text,
  ...labelProps
}: RowLabelProps & { text: string }): ReactElement {
  return (
    <View className={ROW_CLASS}>
      <RowLabel {...labelProps} />
      <Figure label={labelProps.label} text={text} />
    </View>
  );
});

/** A result with one value per site. */
export const SiteResultRow = memo(function SiteResultRow({
  textA,
  textB,
  ...labelProps
}: RowLabelProps & { textA: string; textB: string }): ReactElement {
  const texts = { A: textA, B: textB };
  return (
    <View className={ROW_CLASS}>
      <RowLabel {...labelProps} />
      <SiteColumns
        renderCell={(siteId) => (
          <Figure label={`${labelProps.label} at ${siteId}`} text={texts[siteId]} />
        )}
      />
    </View>
  );
});
