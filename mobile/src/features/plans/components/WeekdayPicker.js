import { useWindowDimensions } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Layout';
import { toggleValue } from '../../../utils/collections';
import { WEEKDAY_NAMES } from '../../../utils/dates';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

/** The narrowest window in which a card holds seven touch targets side by side. */
const MIN_SINGLE_ROW_WIDTH = 375;

/** `value` lists ISO weekdays, where Monday is 1. */
export function WeekdayPicker({ value, onChange }) {
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  const rows = isNarrow ? [MONDAY_TO_FRIDAY, WEEKEND] : [[...MONDAY_TO_FRIDAY, ...WEEKEND]];

  return (
    <Column>
      {rows.map((weekdays) => (
        <Row key={weekdays[0]} gap={0}>
          {weekdays.map((weekday) => (
            <Chip
              key={weekday}
              title={WEEKDAY_NAMES[weekday - 1].slice(0, 2)}
              label={WEEKDAY_NAMES[weekday - 1]}
              role="checkbox"
              isSelected={value.includes(weekday)}
              fill
              onPress={() => onChange(toggleValue(value, weekday))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
