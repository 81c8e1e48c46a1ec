import { chunk } from 'lodash-es';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { OrgChartNode } from '../../api/generated';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { radii, sizes, spacing } from '../../theme/theme';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../ui/Stack';
import { OrgChartCard } from './OrgChartCard';

const COLUMN_GAP = spacing.lg;
const SIDE_INDENT = spacing.xxl;
const MIN_CARD_WIDTH = 150;

interface ConnectorProps {
  cardWidth: number;
  cardCount: number;
  hasNextRow: boolean;
}

/** Joins the trunk to the one or two cards of a row. One SVG per row keeps each surface small. */
function Connector({ cardWidth, cardCount, hasNextRow }: ConnectorProps) {
  const { tones } = useTheme();
  const trunkX = cardWidth + COLUMN_GAP / 2;
  const branchY = sizes.connector / 2;
  const branchLength = (cardWidth + COLUMN_GAP) / 2 - radii.md;
  const trunk = `M${trunkX} 0 V${hasNextRow || cardCount === 1 ? sizes.connector : branchY}`;
  const branches = (cardCount === 1 ? [] : [-1, 1]).map(
    side =>
      `M${trunkX} ${branchY} h${side * branchLength} q${side * radii.md} 0 ${side * radii.md} ${radii.md} V${sizes.connector}`,
  );
  return (
    <Svg width={trunkX * 2} height={sizes.connector}>
      <Path
        d={[trunk, ...branches].join(' ')}
        fill="none"
        stroke={tones.neutral.solid}
        strokeWidth={sizes.line}
      />
    </Svg>
  );
}

/** In a single column, a trunk through the cards would read as a chain, so it runs beside them. */
function SideBranch({
  hasNextRow,
  children,
}: {
  hasNextRow: boolean;
  children: ReactNode;
}) {
  const borderColor = useTheme().tones.neutral.solid;
  return (
    <View style={styles.sideBranch}>
      <View style={[styles.elbow, { borderColor }]} />
      {hasNextRow && <View style={[styles.sideTrunk, { borderColor }]} />}
      {children}
    </View>
  );
}

interface OrgChartTreeProps {
  lead: OrgChartNode;
  reports: OrgChartNode[];
  isLoadingMore: boolean;
  onEndReached(): void;
  onPressNode(node: OrgChartNode): void;
}

/**
 * A lead above their direct reports, two to a row where they fit. The rows are a list, so that a
 * large team is virtualized and a screen reader scrolls through it in order.
 */
export function OrgChartTree({
  lead,
  reports,
  isLoadingMore,
  onEndReached,
  onPressNode,
}: OrgChartTreeProps) {
  const { tones } = useTheme();
  const treeWidth = Math.min(
    useWindowDimensions().width - spacing.lg * 2,
    sizes.formWidth,
  );
  const columnWidth = (treeWidth - COLUMN_GAP) / 2;
  const isSingleColumn = useIsLargeText() || columnWidth < MIN_CARD_WIDTH;
  const cardWidth = isSingleColumn ? treeWidth - SIDE_INDENT : columnWidth;
  const rows = chunk(reports, isSingleColumn ? 1 : 2);
  const renderCard = (node: OrgChartNode) => (
    <OrgChartCard
      key={node.id}
      node={node}
      width={isSingleColumn && node === lead ? treeWidth : cardWidth}
      onPress={() => onPressNode(node)}
    />
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={row => row[0]!.id}
      initialNumToRender={4}
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl()}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
      ListHeaderComponent={<Column align="center">{renderCard(lead)}</Column>}
      ListFooterComponent={
        isLoadingMore ? <ActivityIndicator style={styles.spinner} /> : null
      }
      renderItem={({ item: row, index }) => {
        const hasNextRow = index < rows.length - 1;
        if (isSingleColumn) {
          return (
            <SideBranch hasNextRow={hasNextRow}>
              {row.map(renderCard)}
            </SideBranch>
          );
        }
        return (
          <Column align="center">
            <Connector
              cardWidth={cardWidth}
              cardCount={row.length}
              hasNextRow={hasNextRow}
            />
            <Row gap="lg" align="stretch">
              {hasNextRow && (
                <View
                  style={[
                    styles.trunk,
                    { backgroundColor: tones.neutral.solid },
                  ]}
                />
              )}
              {row.map(renderCard)}
            </Row>
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xl,
    paddingBottom: (sizes.touchTarget + spacing.xxl) * 2,
  },
  trunk: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: sizes.line,
    marginLeft: -sizes.line / 2,
  },
  sideBranch: {
    alignSelf: 'center',
    paddingTop: spacing.md,
    paddingLeft: SIDE_INDENT,
  },
  sideTrunk: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SIDE_INDENT / 2,
    borderLeftWidth: sizes.line,
  },
  elbow: {
    position: 'absolute',
    top: 0,
    left: SIDE_INDENT / 2,
    width: SIDE_INDENT / 2,
    height: sizes.connector,
    borderLeftWidth: sizes.line,
    borderBottomWidth: sizes.line,
    borderBottomLeftRadius: radii.md,
  },
  spinner: { padding: spacing.lg },
});
