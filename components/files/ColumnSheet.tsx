import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useShowMenu } from '@/components/ui/useShowMenu';
import {
  type Assignment,
  FIELD_IDS,
  type FieldId,
  FIELDS,
  isCoordinateField,
  isSiteField,
  UNUSED_COLUMN_LABEL,
} from '@/lib/files/survey/fields';
import { changeField, confirmUnit } from '@/lib/files/table/columnMapping';

interface ControlProps {
  assignment: Assignment;
  onChange: (assignment: Assignment) => void;
}

function SiteControl({ assignment, onChange }: ControlProps): ReactElement | null {
  const { fieldId, siteId } = assignment;
  if (!isSiteField(fieldId)) return null;
  const isShareable = fieldId !== 'siteName' && !isCoordinateField(fieldId);
  return (
    <Section title="End of the link">
      <SegmentedControl
        accessibilityLabel="End of the link"
        options={[
          { value: 'A', label: 'Site A' },
          { value: 'B', label: 'Site B' },
          { value: 'any', label: isShareable ? 'Every site' : 'Site list' },
        ]}
        value={siteId ?? 'any'}
        onChange={(value) => onChange({ ...assignment, siteId: value === 'any' ? null : value })}
      />
    </Section>
  );
}

function UnitControl({ assignment, onChange }: ControlProps): ReactElement | null {
  const { units = [] } = FIELDS[assignment.fieldId];
  if (units.length < 2) return null;
  const title = isCoordinateField(assignment.fieldId) ? 'Values without a sign are' : 'Unit';
  const labels = units.map((unit) => unit.spellings[0]);
  return (
    <Section title={title}>
      <SegmentedControl
        accessibilityLabel={title}
        options={labels.map((label) => ({ value: label, label }))}
        value={assignment.unit?.spellings[0] ?? labels[0]}
        onChange={(label) => onChange({ ...assignment, unit: units[labels.indexOf(label)] })}
      />
    </Section>
  );
}

function getFieldLabel(fieldId: FieldId | null): string {
  return fieldId ? FIELDS[fieldId].label : UNUSED_COLUMN_LABEL;
}

interface ColumnSheetProps {
  title: string;
  initialAssignment: Assignment | null;
  onSubmit: (assignment: Assignment | null) => void;
  onClose: () => void;
}

export function ColumnSheet({
  title,
  initialAssignment,
  onSubmit,
  onClose,
}: ColumnSheetProps): ReactElement {
  const showMenu = useShowMenu();
  const [assignment, setAssignment] = useState(initialAssignment);
  const selectedFieldId = assignment?.fieldId ?? null;
  const items = [null, ...FIELD_IDS].map((fieldId) => ({
    label: getFieldLabel(fieldId),
    isSelected: fieldId === selectedFieldId,
    onPress: (): void => setAssignment(changeField(assignment, fieldId)),
  }));

  function submitAssignment(): void {
    onClose();
    onSubmit(assignment && confirmUnit(assignment));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card variant="flush" className="px-4">
        <Row
          label="Holds"
          value={getFieldLabel(selectedFieldId)}
          onPress={() => showMenu({ title: 'This column holds', items })}
        />
      </Card>
      {assignment && <SiteControl assignment={assignment} onChange={setAssignment} />}
      {assignment && <UnitControl assignment={assignment} onChange={setAssignment} />}
      <Button label="Apply" className="mt-1" onPress={submitAssignment} />
      <Button variant="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
