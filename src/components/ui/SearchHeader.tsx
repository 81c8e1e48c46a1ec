import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../config/limits';
import { sizes, spacing } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { TabHeader } from './ScreenHeader';
import { Column, Row } from './Stack';

interface SearchHeaderProps {
  title: string;
  searchLabel: string;
  search: string;
  onChangeSearch(search: string): void;
  children?: ReactNode;
}

/** A TabHeader whose magnifier turns it into a search field. */
export function SearchHeader({
  title,
  searchLabel,
  search,
  onChangeSearch,
  children,
}: SearchHeaderProps) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch() {
    onChangeSearch('');
    setIsSearching(false);
  }

  if (!isSearching) {
    return (
      <TabHeader title={title}>
        {children}
        <IconButton
          icon="magnify"
          label={searchLabel}
          onPress={() => setIsSearching(true)}
        />
      </TabHeader>
    );
  }
  return (
    <Row gap="xs" style={styles.header}>
      <Column fill>
        <Input
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_TITLE_LENGTH}
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={search}
          onChangeText={onChangeSearch}
        />
      </Column>
      <IconButton
        icon="close"
        label={t('common.closeSearch')}
        onPress={closeSearch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
