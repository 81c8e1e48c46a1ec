import { sortBy } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Circle, Line } from 'react-native-svg';

import type { GoalDetail } from '../../api/generated';
import { formatDate } from '../../i18n/formatDates';
import {
  formatCompactNumber,
  formatValueWithUnit,
} from '../../i18n/formatGoalValues';
import { sizes, spacing, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CONFIDENCE_TONES } from './ConfidenceBadge';

const SYSTEM_FONT = Platform.OS === 'ios' ? 'System' : 'sans-serif';
const DOT_RADIUS = 4.5;
const PACE_DASHES = [4, 4];
/** The latest update is labelled only within this share of the axis, clear of the end labels. */
const LABEL_RANGE = { min: 0.3, max: 0.7 };

type ChartPoint = {
  time: number;
  value: number | null;
  pace: number | null;
  tone?: Tone;
};

function buildPoints(goal: GoalDetail): ChartPoint[] {
  const startTime = Date.parse(goal.createdAt);
  const startValue = Number(goal.startValue);
  const hasAllUpdates = goal.updates.length === goal.updateCount;
  const updatePoints = goal.updates.map(update => ({
    time: Date.parse(update.recordedAt),
    value: Number(update.value),
    pace: null,
    tone: CONFIDENCE_TONES[update.confidence],
  }));
  return sortBy<ChartPoint>(
    [
      {
        time: startTime,
        value: hasAllUpdates ? startValue : null,
        pace: startValue,
        tone: hasAllUpdates ? 'neutral' : undefined,
      },
      ...updatePoints.reverse(),
      {
        time: Math.max(toLocalDate(goal.dueDate).getTime(), startTime + 1),
        value: null,
        pace: Number(goal.targetValue),
      },
    ],
    'time',
  );
}

function formatTimeLabel(points: ChartPoint[], index: number): string {
  const { time } = points[index]!;
  const startTime = points[0]!.time;
  const share = (time - startTime) / (points.at(-1)!.time - startTime);
  const isEnd = index === 0 || index === points.length - 1;
  const isLatestUpdate =
    index === points.length - 2 &&
    share > LABEL_RANGE.min &&
    share < LABEL_RANGE.max;
  return isEnd || isLatestUpdate ? formatDate(toCalendarDate(time)) : '';
}

/** The recorded values, colored by confidence, and the steady pace from start to target. */
export function GoalChart({ goal }: { goal: GoalDetail }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const points = buildPoints(goal);
  return (
    <Column>
      <View
        style={frameStyle}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={t('goals.chartLabel', {
              start: formatValueWithUnit(goal, goal.startValue),
              current: formatValueWithUnit(goal, goal.currentValue),
              target: formatValueWithUnit(goal, goal.targetValue),
              date: formatDate(goal.dueDate),
            })}
            data={points}
            xKey="time"
            series={[
              {
                yKey: 'pace',
                color: tones.neutral.solid,
                strokeWidth: sizes.line,
                strokeDasharray: PACE_DASHES,
                dot: false,
              },
              {
                yKey: 'value',
                color: tones.primary.solid,
                strokeWidth: 2.5,
                area: true,
              },
            ]}
            width={width}
            height={sizes.chart}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.border,
              axis: colors.border,
              text: colors.text,
              mutedText: colors.textMuted,
              typography: { fontFamily: SYSTEM_FONT },
            }}
            connectNulls
            showHorizontalGridLines
            legend={false}
            labelStrategy="show"
            yDomain={{ includeZero: false, nice: true }}
            formatXLabel={(_time, index) => formatTimeLabel(points, index)}
            formatYLabel={formatCompactNumber}
            renderDot={({ x, y, dataIndex }) => {
              const tone = points[dataIndex]?.tone;
              return (
                tone && (
                  <Circle
                    cx={x}
                    cy={y}
                    r={DOT_RADIUS}
                    fill={tones[tone].solid}
                    stroke={colors.card}
                    strokeWidth={sizes.line}
                  />
                )
              );
            }}
          />
        )}
      </View>
      <Row justify="center">
        <Svg width={spacing.xl} height={spacing.xxs}>
          <Line
            x2={spacing.xl}
            y1={1}
            y2={1}
            stroke={tones.neutral.solid}
            strokeWidth={sizes.line}
            strokeDasharray={PACE_DASHES}
          />
        </Svg>
        <Text variant="meta">{t('goals.pace')}</Text>
      </Row>
    </Column>
  );
}

// The chart pads its own plot, so it may extend into the card's padding.
const frameStyle = { height: sizes.chart, marginHorizontal: -spacing.sm };
