"""The values that each type of goal accepts."""

from decimal import Decimal

from throughline.core.errors import InvalidFieldError
from throughline.models.goals import GoalType

MAX_MAGNITUDE = Decimal(10**15)
CURRENCY_STEP = Decimal("0.01")
NUMBER_STEP = Decimal("0.0001")


def normalize_value(goal_type: GoalType, value: Decimal, field: str) -> Decimal:
    """Returns a currency with two decimals and other types without trailing zeros."""
    if goal_type == "boolean" and value not in (0, 1):
        raise InvalidFieldError(field, "not_boolean", f"{field} must be 0 or 1")
    if goal_type == "percent" and not 0 <= value <= 100:
        raise InvalidFieldError(field, "percent_out_of_range", f"{field} must be 0 to 100")
    if value.copy_abs() >= MAX_MAGNITUDE:
        raise InvalidFieldError(field, "value_too_large", f"{field} must be within ±10^15")
    step = CURRENCY_STEP if goal_type == "currency" else NUMBER_STEP
    rounded = value.quantize(step)
    if rounded != value:
        raise InvalidFieldError(field, "too_many_decimals", f"{field} must be a multiple of {step}")
    return rounded if goal_type == "currency" else rounded.normalize()
