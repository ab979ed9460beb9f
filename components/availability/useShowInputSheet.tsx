import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useShowSheet } from '@/context/sheets';

import { ClimateFields } from './ClimateFields';
import { TargetFields } from './TargetFields';

const INPUT_SHEETS = {
  target: { title: 'Threshold and target', Fields: TargetFields },
  climate: { title: 'Climate', Fields: ClimateFields },
};

/** The fields write to the open link as the user types, so closing a sheet loses nothing. */
export function useShowInputSheet(): (name: keyof typeof INPUT_SHEETS) => void {
  const showSheet = useShowSheet();
  return (name) => {
    const { title, Fields } = INPUT_SHEETS[name];
    showSheet((close) => (
      <Sheet title={title} onClose={close}>
        <Fields />
        <Button label="Done" onPress={close} />
      </Sheet>
    ));
  };
}
