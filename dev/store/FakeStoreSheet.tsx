import { type ReactElement, useSyncExternalStore } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { radii, spacing, THEMES } from '../../src/theme';
import {
  type FakePointsStore,
  type PaymentChoice,
  PENDING_DURATION_MS,
} from './FakePointsStore';

const CHOICES: { choice: PaymentChoice; label: string }[] = [
  { choice: 'pay', label: 'Pay' },
  {
    choice: 'pay_later',
    label: `Stay pending for ${PENDING_DURATION_MS / 1000} seconds`,
  },
  { choice: 'interrupt', label: 'Pay without answering (restart the app)' },
  { choice: 'fail', label: 'Fail' },
  { choice: 'cancel', label: 'Cancel' },
];

/** Stands in for the store's payment sheet. Render it beside `App`. */
export default function FakeStoreSheet({
  store,
}: {
  store: FakePointsStore;
}): ReactElement | null {
  const prompt = useSyncExternalStore(
    store.prompt.subscribe,
    store.prompt.getValue,
  );
  if (!prompt) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={() => prompt.choose('cancel')}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <AppText variant="header" align="center">
            Test store · {prompt.pack.price}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            No money is charged. Choose how the purchase ends.
          </AppText>
          {CHOICES.map(({ choice, label }) => (
            <Button
              key={choice}
              label={label}
              size="small"
              variant={choice === 'pay' ? 'primary' : 'neutral'}
              onPress={() => prompt.choose(choice)}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  sheet: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: THEMES.light.colors.surface,
  },
});
