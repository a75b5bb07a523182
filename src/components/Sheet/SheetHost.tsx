import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Inert } from '../Inert/Inert';

interface OpenSheets {
  ids: readonly string[];
  setIds: Dispatch<SetStateAction<readonly string[]>>;
}

export const OpenSheetsContext = createContext<OpenSheets>({ ids: [], setIds: () => {} });

/**
 * Draws the sheets of its children above them, in the same native view tree. A native modal would
 * escape the lock cover and the block on screenshots.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<readonly string[]>([]);
  return (
    <OpenSheetsContext value={{ ids, setIds }}>
      <PortalProvider>
        <Inert inert={ids.length > 0} style={{ flex: 1 }}>
          {children}
        </Inert>
      </PortalProvider>
    </OpenSheetsContext>
  );
}
