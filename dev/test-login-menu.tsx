import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/constants/theme';
import { useSessionStatus } from '@/hooks/use-session-status';
import { useAppDispatch } from '@/hooks/use-store';

import { signInWithSession } from './sign-in';
import { useCreateTestSessionMutation, useListTestLoginsQuery } from './test-logins.api';

/** Drawn above the app while nobody is signed in. */
export function TestLoginMenu(): ReactElement | null {
  return useSessionStatus() === 'signedOut' ? <MenuOverlay /> : null;
}

function MenuOverlay(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <Button
        isCompact
        label="Test logins"
        variant="secondary"
        icon={isOpen ? 'close' : 'flask-outline'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      />
      {isOpen && <TestLoginList />}
    </View>
  );
}

function TestLoginList(): ReactElement {
  const dispatch = useAppDispatch();
  const testLogins = useListTestLoginsQuery();
  const [createTestSession, sessionRequest] = useCreateTestSessionMutation();

  async function signIn(key: string): Promise<void> {
    const { data: session } = await createTestSession(key);
    if (session) await dispatch(signInWithSession(session));
  }

  return (
    <ScrollView>
      <ListGroup>
        {(testLogins.isError || sessionRequest.isError) && (
          <ListRow
            icon="alert-circle-outline"
            tone="danger"
            title="The dev API did not answer"
            subtitle="Check that npm run dev is running, then reopen this menu."
          />
        )}
        {testLogins.data?.items.map(({ key, label }) => (
          <ListRow key={key} title={label} onPress={() => signIn(key)} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + space.sm,
    start: space.gutter,
    end: space.gutter,
    maxHeight: '80%',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toggle: { alignSelf: 'center' },
});
