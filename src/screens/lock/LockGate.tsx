import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import { useAppSelector, useServices } from '../../hooks/store';
import { selectCovered, selectSecurity } from '../../store/security/securitySelectors';
import { IconBadge } from '../../components/Icon/Icon';
import { Inert } from '../../components/Inert/Inert';
import { SheetHost } from '../../components/Sheet/SheetHost';
import { ApprovalSheet } from './ApprovalSheet';
import { LockScreen } from './LockScreen';
import { StorageProblem } from './StorageProblem';
import { useIdleLock } from './useIdleLock';

// Phones know only the first of these.
const HIDDEN = { flex: 1, opacity: 0, visibility: 'hidden' } as ViewStyle;

/**
 * Stands above the router, so that no route, link or Back gets past it. The routes are not mounted
 * before the first unlock. After it they stay mounted, unseen, and keep what was typed, until
 * the store holds another PIN's wallets.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { screenGuard } = useServices();
  const { started, problem, locked, erasures } = useAppSelector(selectSecurity);
  const switches = useAppSelector((state) => state.pinSets.switches);
  const covered = useAppSelector(selectCovered);
  const noteTouch = useIdleLock();
  const shut = !started || problem !== null || locked;

  // Whoever erases the app has shown no PIN, so nothing typed before may be left for them.
  const [admittedAt, setAdmittedAt] = useState<number | null>(null);
  if (!shut && admittedAt !== erasures) setAdmittedAt(erasures);

  useEffect(() => {
    // The cover below remains if the OS refuses its own.
    screenGuard.coverSwitcher().catch(() => {});
  }, [screenGuard]);

  useEffect(() => {
    if (shut) Keyboard.dismiss();
  }, [shut]);

  return (
    <Ground
      testID="lock-gate"
      onStartShouldSetResponderCapture={() => {
        noteTouch();
        return false;
      }}
    >
      <Inert inert={shut} style={shut ? HIDDEN : { flex: 1 }}>
        {admittedAt === erasures && (
          <SheetHost key={`${erasures} ${switches}`}>
            {children}
            <ApprovalSheet />
          </SheetHost>
        )}
      </Inert>
      {(problem || locked) && (
        <Layer>{problem ? <StorageProblem problem={problem} /> : <LockScreen />}</Layer>
      )}
      {covered && (
        <Cover testID="switcher-cover">
          <IconBadge name="lock" size={96} />
        </Cover>
      )}
    </Ground>
  );
}

const Ground = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Layer = styled(Ground)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

const Cover = styled(Layer)`
  align-items: center;
  justify-content: center;
`;
