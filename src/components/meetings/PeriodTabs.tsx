import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEETING_PERIODS, type MeetingPeriod } from '../../utils/meetings';
import { contentStyles } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PeriodTabsProps {
  period: MeetingPeriod;
  onChange(period: MeetingPeriod): void;
}

export function PeriodTabs({ period, onChange }: PeriodTabsProps) {
  const { t } = useTranslation();
  return (
    <View style={contentStyles.toolbar}>
      <SegmentedControl
        values={MEETING_PERIODS}
        selectedValue={period}
        getLabel={value => t(`meetings.periods.${value}`)}
        onChange={onChange}
      />
    </View>
  );
}
