import { buildGoal } from '../../test/support/goalFixtures';
import {
  formatChange,
  formatPercent,
  formatValue,
} from '../i18n/formatGoalValues';
import { applyGoalUpdates } from '../sync/applyGoalUpdates';
import { calculateProgress, isImprovement, omitNestedGoals } from './goals';
import { findValueError } from './goalValueRules';

const euroGoal = buildGoal({ type: 'currency', currencyCode: 'EUR' });

function buildUpdate(value: string, recordedAt = '2027-01-05T08:00:00Z') {
  return {
    id: `update-${value}`,
    value,
    recordedAt,
    confidence: 'on_track' as const,
    comment: '',
    author: euroGoal.owner,
  };
}

test.each([
  ['0', '200', '50', 25],
  ['80', '20', '50', 50],
  ['5', '5', '4', 0],
  ['5', '5', '5', 100],
  ['0', '10', '12', 100],
  ['0', '10', '-1', 0],
])(
  'from %s to %s, the value %s is %d percent',
  (startValue, targetValue, value, expected) => {
    expect(calculateProgress({ startValue, targetValue }, value)).toBe(
      expected,
    );
  },
);

test('a decrease toward a lower target is an improvement', () => {
  expect(isImprovement({ startValue: '80', targetValue: '20' }, '-5')).toBe(
    true,
  );
});

test('EUR 0.10, then 0.30, is a change of exactly 0.20', () => {
  const { updates } = applyGoalUpdates(euroGoal, [
    buildUpdate('0.1'),
    buildUpdate('0.3'),
  ]);

  expect(formatChange(euroGoal, updates[0]!.change)).toBe('+€0.20');
});

test('an unsent value that is older than a stored one does not become current', () => {
  const goal = buildGoal({
    updates: [{ ...buildUpdate('9', '2027-01-06T08:00:00Z'), change: '9' }],
  });

  expect(applyGoalUpdates(goal, [buildUpdate('4')]).currentValue).toBe('9');
});

test('an update whose response was lost is listed once', () => {
  const goal = buildGoal({ updates: [{ ...buildUpdate('9'), change: '9' }] });

  expect(applyGoalUpdates(goal, [buildUpdate('9')]).updates).toHaveLength(1);
});

test.each([
  ['999999999999999.99', '€999,999,999,999,999.99'],
  ['-0.50', '-€0.50'],
  ['1200.00', '€1,200'],
])('EUR %s is shown as %s', (value, expected) => {
  expect(formatValue(euroGoal, value)).toBe(expected);
});

test('progress short of the target is not rounded up to 100%', () => {
  expect(formatPercent(99.7)).toBe('99%');
});

test.each([
  ['percent', '101', 'Enter a percentage from 0 to 100.'],
  ['number', 'NaN', 'Enter a number.'],
  ['currency', '0,125', 'Use at most 2 decimals.'],
  ['number', '1000000000000000', 'This number is too large.'],
  ['boolean', '', 'Choose Yes or No.'],
] as const)('a %s goal refuses %j', (type, text, expected) => {
  expect(findValueError(type, text)).toBe(expected);
});

test('a child is listed only inside its parent, and a grandchild by itself', () => {
  const grandchild = buildGoal({
    id: 'grandchild',
    parent: { id: 'child', name: '' },
  });
  const child = buildGoal({
    id: 'child',
    parent: { id: 'parent', name: '' },
    children: [grandchild],
  });
  const parent = buildGoal({ id: 'parent', children: [child] });

  expect(omitNestedGoals([parent, child, grandchild])).toEqual([
    parent,
    grandchild,
  ]);
});
