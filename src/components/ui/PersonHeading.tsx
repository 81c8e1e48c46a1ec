import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Heads a screen about one person. `children` are the lines below the name. */
export function PersonHeading({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}) {
  return (
    <Row gap="md">
      <Avatar name={name} size="lg" />
      <Column fill gap="xxs">
        <Text role="heading" variant="pageTitle" numberOfLines={3}>
          {name}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
