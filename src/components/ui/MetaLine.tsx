import { compact } from 'lodash-es';
import { Fragment } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type MetaItem =
  string | { icon: IconName; text: string } | false | null | undefined;

/** Short facts on one wrapping line: "You · Friday · With Jonas". */
export function MetaLine({ items }: { items: MetaItem[] }) {
  return (
    <Text variant="meta">
      {compact(items).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {typeof item !== 'string' && <Icon name={item.icon} size="sm" />}
          {typeof item === 'string' ? item : `\u00A0${item.text}`}
        </Fragment>
      ))}
    </Text>
  );
}
