import { useLayoutEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/store';
import { incomingLinks } from '../../services/incomingLinks/incomingLinks';
import { HomeAfterSwitch } from './HomeAfterSwitch';
import { IncomingLinks } from './IncomingLinks';
import { LockGate } from '../lock/LockGate';
import { ReviewSheet } from '../review/ReviewSheet';
import { SheetHost } from '../../components/Sheet/SheetHost';
import { ToastHost } from '../../components/Toast/Toast';
import { WelcomeAfterErasure } from './WelcomeAfterErasure';

/** What surrounds every screen. Sheets and toasts are inside the gate, so the lock covers them too. */
export function AppShell({ children }: { children: ReactNode }) {
  // Erasing takes no PIN, so it must not open a link that waited for one.
  const erasures = useAppSelector((state) => state.security.erasures);
  useLayoutEffect(() => incomingLinks.clear, [erasures]);

  return (
    <LockGate>
      <SheetHost>
        {children}
        <ReviewSheet />
      </SheetHost>
      <ToastHost />
      {/* Before a waiting link opens its screen. */}
      <HomeAfterSwitch />
      <IncomingLinks />
      <WelcomeAfterErasure />
    </LockGate>
  );
}
