import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface FieldRowProps extends PropsWithChildren {
  /** The width that each field needs at the default text size. */
  minFieldWidth?: number;
}

/** Fields of equal width side by side, or stacked where they would be too narrow. */
export function FieldRow({ minFieldWidth = 116, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-3">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis: minFieldWidth * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
