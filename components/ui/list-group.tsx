import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { Column } from './layout';

/** True inside a ListGroup, where each row draws a divider above itself. */
export const ListGroupContext = createContext(false);

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="smallLabel" color="textSecondary">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          <ListGroupContext value>{children}</ListGroupContext>
        </View>
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Clips the divider of whichever row renders first.
  rows: { marginTop: -1 },
});
