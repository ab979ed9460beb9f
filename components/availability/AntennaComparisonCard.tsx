import uniq from 'lodash/uniq';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import {
  type AntennaOption,
  compareAntennas,
  MIN_BEAMWIDTH_DEG,
} from '@/lib/availability/compareAntennas';
import { formatNumber, UNKNOWN_TEXT } from '@/lib/format/numbers';
import { SITE_IDS } from '@/lib/link/sites';

import { AvailabilityCell, describeCell } from './AvailabilityCell';
import { useAlternatives } from './useAlternatives';
import { useApplyChange } from './useApplyChange';

interface FigureColumn {
  title: string;
  unit: string;
  widthClass: string;
  /** One value, or one for each site. */
  getValues: (option: AntennaOption) => (number | null)[];
}

const FIGURE_COLUMNS: FigureColumn[] = [
  {
    title: 'Gain',
    unit: 'dBi',
    widthClass: 'flex-[4]',
    getValues: ({ analysis: { results } }) => [results.siteA.gainDbi, results.siteB.gainDbi],
  },
  {
    title: 'Beam',
    unit: 'deg',
    widthClass: 'flex-[5]',
    getValues: ({ beamwidthDeg }) => [beamwidthDeg],
  },
  {
    title: 'Level',
    unit: 'dBm',
    widthClass: 'flex-[6]',
    getValues: ({ analysis }) => [analysis.budget.expectedRxDbm],
  },
  {
    title: 'Margin',
    unit: 'dB',
    widthClass: 'flex-[6]',
    getValues: ({ analysis }) => [analysis.budget.fadeMarginDb],
  },
];

function formatCell(column: FigureColumn, option: AntennaOption): string {
  const texts = column
    .getValues(option)
    .map((value) => (value === null ? UNKNOWN_TEXT : formatNumber(value, 1)));
  return uniq(texts).join('\n');
}

interface TableRowProps {
  diameter: ReactNode;
  renderFigure: (column: FigureColumn) => ReactNode;
  availability: ReactNode;
}

/** On a narrow screen the four figures move to a second line. */
function TableRow({ diameter, renderFigure, availability }: TableRowProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const figures = FIGURE_COLUMNS.map((column) => (
    <View key={column.title} className={column.widthClass}>
      {renderFigure(column)}
    </View>
  ));
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between">
        <View className="min-w-11">{diameter}</View>
        {!isNarrow && figures}
        <View className="min-w-[100px]">{availability}</View>
      </View>
      {isNarrow && <View className="flex-row">{figures}</View>}
    </View>
  );
}

function Heading({
  text,
  className = 'text-right',
}: {
  text: string;
  className?: string;
}): ReactElement {
  return (
    <Text variant="unit" color="muted" className={className}>
      {text}
    </Text>
  );
}

const HeadingRow = memo(function HeadingRow(): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View aria-hidden className="py-2">
      <TableRow
        diameter={!isNarrow && <Heading text="Size" className="text-left" />}
        renderFigure={({ title, unit }) => <Heading text={`${title}\n${unit}`} />}
        availability={!isNarrow && <Heading text="Availability" />}
      />
    </View>
  );
});

const OptionRow = memo(function OptionRow({ option }: { option: AntennaOption }): ReactElement {
  const applyChange = useApplyChange();
  const { diameterM, isCurrent, analysis } = option;
  const diameter = `${formatNumber(diameterM, 1)} m`;
  const cellValues = {
    annual: analysis.availability.annual,
    fadeMarginDb: analysis.budget.fadeMarginDb,
  };
  const figureLabels = FIGURE_COLUMNS.map(
    (column) => `${column.title} ${formatCell(column, option)} ${column.unit}`,
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isCurrent}
      aria-label={[`${diameter} antennas`, ...figureLabels, describeCell(cellValues)].join(', ')}
      onPress={() => {
        if (!isCurrent) applyChange({ antennas: { diameterM, siteIds: [...SITE_IDS] } });
      }}
      className={`-mx-2 min-h-11 justify-center rounded-control px-2 py-1.5 active:opacity-60 ${isCurrent ? 'bg-primarySubtle' : ''}`}
    >
      <TableRow
        diameter={
          <Text
            isTabular
            variant="detail"
            weight="semibold"
            color={isCurrent ? 'primary' : 'foreground'}
          >
            {diameter}
          </Text>
        }
        renderFigure={(column) => (
          <Text isTabular variant="label" className="text-right">
            {formatCell(column, option)}
          </Text>
        )}
        availability={<AvailabilityCell variant="detail" {...cellValues} />}
      />
    </Pressable>
  );
});

export function AntennaComparisonCard(): ReactNode {
  const options = useAlternatives(compareAntennas);
  if (options.length === 0) return null;
  const hasUnequalGains = options.some(
    ({ analysis: { results } }) => results.siteA.gainDbi !== results.siteB.gainDbi,
  );
  const currentOption = options.find((option) => option.isCurrent);
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Antennas" className="min-h-12">
          {currentOption && (
            <Text variant="label" color="muted">{`${currentOption.diameterM} m in use`}</Text>
          )}
        </CardHeader>
        <HeadingRow />
        {options.map((option) => (
          <OptionRow key={option.diameterM} option={option} />
        ))}
        <Text variant="label" color="muted" className="py-3">
          {`Tap a size to use it at both ends. Beams under ${MIN_BEAMWIDTH_DEG}° are left out: a mast can’t hold them steady.`}
          {hasUnequalGains && ' Of two gains, the upper is site A’s.'}
        </Text>
      </RowList>
    </Card>
  );
}
