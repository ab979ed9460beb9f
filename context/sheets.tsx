import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

interface OpenSheet {
  id: string;
  element: ReactElement;
}

/** `render` is called once, so the sheet keeps its own state and reads live data through hooks. */
type ShowSheet = (render: (close: () => void) => ReactElement) => void;

const OpenSheetsContext = createContext<OpenSheet[] | null>(null);
const ShowSheetContext = createContext<ShowSheet | null>(null);

export function SheetsProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheets, setOpenSheets] = useState<OpenSheet[]>([]);

  const showSheet = useCallback<ShowSheet>((render) => {
    const id = uniqueId();
    const element = render(() =>
      setOpenSheets((sheets) => sheets.filter((sheet) => sheet.id !== id)),
    );
    Keyboard.dismiss();
    setOpenSheets((sheets) => [...sheets, { id, element }]);
  }, []);

  return (
    <ShowSheetContext value={showSheet}>
      <OpenSheetsContext value={openSheets}>{children}</OpenSheetsContext>
    </ShowSheetContext>
  );
}

/** The open sheets, topmost last. */
export function useOpenSheets(): OpenSheet[] {
  return useRequiredContext(OpenSheetsContext, 'SheetsProvider');
}

export function useShowSheet(): ShowSheet {
  return useRequiredContext(ShowSheetContext, 'SheetsProvider');
}
