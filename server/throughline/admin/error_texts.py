"""Turns error codes into the words that the pages show."""

from pydantic import ValidationError

from throughline.core.errors import ApiError
from throughline.organizations.reporting_lines import MAX_REPORTING_LEVELS
from throughline.people.csv_reader import MAX_ROW_COUNT

METHOD_NAMES = {"password": "email and password", "google": "Google", "microsoft": "Microsoft"}

FILE_TOO_LARGE = "The file is larger than 10 MB."
TEXT_BY_CODE = {
    "missing": "Fill this in.",
    "string_too_short": "Fill this in.",
    "string_too_long": "This is too long.",
    "too_short": "Add at least one.",
    "too_long": "This has too many lines.",
    "value_error": "Enter a valid email address.",
    "invalid_character": "This contains a character that can’t be saved.",
    "unknown_timezone": "Choose a timezone from the list.",
    "not_found": "This page doesn’t exist, or the person or template is gone.",
    "not_permitted": "Only an admin of this organization can open this page.",
    "membership_inactive": "Only an admin of this organization can open this page.",
    "no_membership": "No organization has invited you yet.",
    "csrf_failed": "The form has expired. Go back, reload the page and try again.",
    "invalid_credentials": "The email or password is incorrect.",
    "invalid_id_token": "The sign-in didn’t complete. Try again.",
    "provider_unavailable": "The sign-in provider couldn’t be reached. Try again.",
    "email_not_verified": "Your provider doesn’t confirm your email address. "
    "Sign in from the link in your invitation.",
    "too_many_attempts": "Too many attempts. Wait a few minutes and try again.",
    "unavailable": "The server is busy. Wait a moment and try again.",
    "already_member": "This person is already in the organization.",
    "unknown_person": "Nobody active in the organization has this email address.",
    "reporting_cycle": "This would make someone their own manager, directly or through others.",
    "line_too_deep": f"A reporting line can have at most {MAX_REPORTING_LEVELS} levels.",
    "last_admin": "The organization needs at least one admin. Make someone else an admin first.",
    "own_successor": "Choose someone else.",
    "successor_needed": "This person has no manager. Name who takes over their reports and work.",
    "invitation_accepted": "This invitation has already been accepted.",
    "own_method_excluded": "You signed in with a method that this would turn off. "
    "Keep it, or sign in with another method first.",
    "too_many_templates": "The organization has the most templates it can have.",
    "body_too_large": FILE_TOO_LARGE,
    "file_too_large": FILE_TOO_LARGE,
    "not_csv": "This isn’t a CSV file. In your spreadsheet, choose Save as and then CSV.",
    "header_missing": "The file needs a header row with the columns Name and Email.",
    "header_repeated": "Two columns have the same meaning. Remove one of them.",
    "no_rows": "The file has no people below the header row.",
    "too_many_rows": f"The file has more than {MAX_ROW_COUNT:,} rows.",
    "invalid_email": "This isn’t a valid email address.",
    "invalid_name": "The name is missing, or longer than 200 characters.",
    "extra_cells": "The row has more cells than the header. Put quotes around a name with a comma.",
    "deactivated": "This person is deactivated. Remove the row, or invite them again from People.",
    "unknown_role": "The role must be Member, Manager or Admin.",
    "unknown_manager": "This manager is neither in the file nor active in the organization.",
    "repeated_email": "This email address is on an earlier row too.",
}


def describe_code(code: str) -> str:
    return TEXT_BY_CODE.get(code, "This wasn’t accepted.")


def describe_error(error: Exception) -> dict[str, str]:
    """Returns texts by field name. An error that belongs to no field is under `form`."""
    if isinstance(error, ValidationError):
        return {str(item["loc"][0]): describe_code(item["type"]) for item in error.errors()}
    if not isinstance(error, ApiError):
        return {"form": describe_code("not_found")}
    body = error.body
    if body.allowed_methods:
        names = " or ".join(METHOD_NAMES[method] for method in body.allowed_methods)
        return {"form": f"Your organization only allows signing in with {names}."}
    texts = {field.field: describe_code(field.code) for field in body.fields}
    return texts or {"form": describe_code(body.code)}
