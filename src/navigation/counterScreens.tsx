import { QueueScreen } from '../staff/queue/screens/QueueScreen';
import { Stack } from './stack';

/** The counter's screens. Each takes a `branchId`, so the operator can open them for any branch. */
export const counterScreens = (
  <>
    <Stack.Screen name="Queue">
      {({ route }) => <QueueScreen branchId={route.params.branchId} />}
    </Stack.Screen>
  </>
);
