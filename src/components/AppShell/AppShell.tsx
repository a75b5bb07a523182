import type { ReactNode } from 'react';
import { IncomingLinks } from '../IncomingLinks/IncomingLinks';
import { LockGate } from '../LockGate/LockGate';
import { ReviewSheet } from '../ReviewSheet/ReviewSheet';
import { SheetHost } from '../Sheet/SheetHost';
import { ToastHost } from '../Toast/Toast';

/** What surrounds every screen. Sheets and toasts are inside the gate, so the lock covers them too. */
export function AppShell({ children }: { children: ReactNode }) {
  return (
    <LockGate>
      <SheetHost>
        {children}
        <ReviewSheet />
      </SheetHost>
      <ToastHost />
      <IncomingLinks />
    </LockGate>
  );
}
