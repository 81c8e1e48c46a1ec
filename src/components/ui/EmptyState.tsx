import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen or list that has nothing to show, and offers the next action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Card>
      <Column gap="sm" align="center" style={styles.content}>
        <Icon name={icon} size="xl" />
        <Text variant="header" centered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" centered>
            {message}
          </Text>
        ) : null}
        {action && (
          <View style={styles.action}>
            <Button variant="tinted" compact {...action} />
          </View>
        )}
      </Column>
    </Card>
  );
}

/** The one-line empty state of a section. */
export function EmptyCard({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}) {
  return (
    <Card>
      <Row gap="md" style={styles.line}>
        <Icon name={icon} size="lg" />
        <Column fill>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  action: { marginTop: spacing.xs },
  line: { paddingVertical: spacing.xs },
});
