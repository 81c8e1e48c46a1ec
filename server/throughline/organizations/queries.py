"""SQL expressions about people, for use in the queries of other packages."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    case,
    exists,
    select,
)
from sqlalchemy.orm import aliased

from throughline.core.member import CURRENT_MEMBERSHIP_ID
from throughline.core.sql import build_json_object, inline_number
from throughline.models.organizations import Membership, Pair, ReportingLine


def select_person(membership_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Selects the JSON of a `Person`, or NULL for a NULL `membership_id`."""
    person = aliased(Membership)
    return (
        select(build_json_object(id=person.id, display_name=person.display_name))
        .where(person.id == membership_id)
        .correlate_except(person)
        .scalar_subquery()
    )


def select_pair_partner(pair_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Selects the `Person` with whom the caller shares the pair, or NULL for a NULL `pair_id`."""
    pair = aliased(Pair)
    partner_id = case(
        (pair.manager_id == CURRENT_MEMBERSHIP_ID, pair.report_id), else_=pair.manager_id
    )
    return (
        select(select_person(partner_id))
        .select_from(pair)
        .where(pair.id == pair_id)
        .correlate_except(pair)
        .scalar_subquery()
    )


def select_reading_manager(
    owner_id: SQLColumnExpression[Any], pair_id: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    """Selects the owner's manager, unless the item is private to a pair without that manager."""
    owner, pair = aliased(Membership), aliased(Pair)
    is_manager_in_pair = (
        select(owner.manager_id.in_([pair.manager_id, pair.report_id]))
        .where(pair.id == pair_id)
        .correlate_except(pair)
        .scalar_subquery()
    )
    return (
        select(owner.manager_id)
        .where(owner.id == owner_id, pair_id.is_(None) | is_manager_in_pair)
        .correlate_except(owner)
        .scalar_subquery()
    )


def is_caller_at_or_above(membership_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """The OFFSET keeps this one index lookup. PostgreSQL would hash everyone below the caller."""
    line = aliased(ReportingLine)
    return (
        select(line.depth)
        .where(line.ancestor_id == CURRENT_MEMBERSHIP_ID, line.descendant_id == membership_id)
        .offset(inline_number(0))
        .correlate_except(line)
        .exists()
    )


def has_direct_reports(membership_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    report = aliased(Membership)
    return (
        exists().where(report.manager_id == membership_id, report.active).correlate_except(report)
    )
