import type { ReportTargetKind } from '../../api/reports';
import BlockConfirmationScreen from '../../screens/safety/BlockConfirmationScreen';
import BlockedMembersScreen from '../../screens/safety/BlockedMembersScreen';
import EndedConnectionsScreen from '../../screens/safety/EndedConnectionsScreen';
import ReportFormScreen from '../../screens/safety/ReportFormScreen';
import { OVERLAY_OPTIONS, Stack } from '../stack';

export type SafetyRouteParams = {
  BlockedMembers: undefined;
  EndedConnections: undefined;
  ReportForm: {
    targetKind: ReportTargetKind;
    targetRef: string;
    memberId: string;
    nickname: string;
    /** Omits the offer to block. */
    isBlocked?: boolean;
  };
  BlockConfirmation: { memberId: string; nickname: string };
};

export const safetyRoutes = (
  <>
    <Stack.Group>
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen
        name="EndedConnections"
        component={EndedConnectionsScreen}
      />
    </Stack.Group>
    <Stack.Group screenOptions={OVERLAY_OPTIONS}>
      <Stack.Screen name="ReportForm" component={ReportFormScreen} />
      <Stack.Screen
        name="BlockConfirmation"
        component={BlockConfirmationScreen}
      />
    </Stack.Group>
  </>
);
