import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 80;

/** The user-written title of a detail screen. A long one is smaller, to leave room for the rest. */
export function DetailTitle({ title }: { title: string }) {
  const variant =
    title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'pageTitle';
  return (
    <Text role="heading" variant={variant} selectable>
      {title}
    </Text>
  );
}
