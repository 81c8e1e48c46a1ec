from decimal import Decimal

import pytest
from hypothesis import assume, given, seed
from hypothesis import strategies as st
from sqlalchemy import Numeric, literal, select

from throughline.models.goals import calculate_progress

VALUES = st.decimals(min_value=-(10**9), max_value=10**9, places=4)


@pytest.fixture(scope="module")
def get_progress(owner_connection):
    def evaluate_progress(*values):
        progress = calculate_progress(*(literal(value, Numeric) for value in values))
        return owner_connection.scalar(select(progress))

    return evaluate_progress


@pytest.mark.parametrize(
    ("start", "target", "current", "expected"),
    [
        (0, 200, 50, 25),
        (80, 20, 50, 50),
        (5, 5, 4, 0),
        (5, 5, 5, 100),
        (0, 1, 0, 0),
        (0, 1, 1, 100),
    ],
)
def test_progress_examples(get_progress, start, target, current, expected):
    assert get_progress(Decimal(start), Decimal(target), Decimal(current)) == expected


@seed(1)
@given(VALUES, VALUES, VALUES)
def test_progress_is_between_0_and_100(get_progress, start, target, current):
    assert 0 <= get_progress(start, target, current) <= 100


@seed(2)
@given(VALUES, VALUES)
def test_progress_runs_from_0_at_the_start_to_100_at_the_target(get_progress, start, target):
    assume(start != target)

    assert [get_progress(start, target, value) for value in (start, target)] == [0, 100]


@seed(3)
@given(VALUES, VALUES, VALUES, VALUES)
def test_movement_toward_the_target_never_lowers_progress(
    get_progress, start, target, first, second
):
    earlier, later = sorted([first, second], reverse=target < start)

    assert get_progress(start, target, earlier) <= get_progress(start, target, later)


@seed(4)
@given(VALUES, VALUES, VALUES)
def test_falling_goal_mirrors_a_rising_one(get_progress, start, target, current):
    assume(start != target)

    mirrored = get_progress(-start, -target, -current)

    assert mirrored == get_progress(start, target, current)
