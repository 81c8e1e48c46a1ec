import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Person } from '../../api/generated';
import { sizes, spacing } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The last of `people` is the current level, and stays in view. */
export function Breadcrumb({
  organizationName,
  people,
  onPress,
}: {
  organizationName?: string;
  people: Person[];
  onPress(person: Person): void;
}) {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <Text color="textMuted">{organizationName}</Text>
      <Icon name="chevron-right" size="sm" />
      {people.slice(0, -1).map(person => (
        <Fragment key={person.id}>
          <Button
            variant="link"
            label={person.displayName}
            onPress={() => onPress(person)}
          />
          <Icon name="chevron-right" size="sm" />
        </Fragment>
      ))}
      <Text role="heading" variant="label">
        {people.at(-1)?.displayName}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  content: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
