"""Reads the people file as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes

from throughline.core.errors import InvalidFieldError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_TITLE_ROWS = 20
DELIMITERS = ",;\t|"
SPREADSHEET_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

# Headers in lower case, without spaces and punctuation.
HEADERS_BY_COLUMN = {
    "name": "name fullname displayname navn namn nimi",
    "email": "email emailaddress mail epost epostadresse epostadress sähköposti",
    "manager": "manager manageremail managersemail manageremailaddress reportsto "
    "leder ledersepost chef chefensepost esihenkilö esihenkilönsähköposti",
    "role": "role rolle roll rooli",
}
COLUMN_BY_HEADER = {
    header: column for column, headers in HEADERS_BY_COLUMN.items() for header in headers.split()
}


@dataclass(frozen=True)
class CsvRow:
    """`values` lacks the columns that the file lacks."""

    line_number: int
    values: dict[str, str]
    has_extra_cells: bool


def create_file_error(code: str, message: str) -> InvalidFieldError:
    return InvalidFieldError("file", code, message)


def map_header(cells: list[str]) -> list[str | None]:
    return [COLUMN_BY_HEADER.get(re.sub(r"[\W_]", "", cell.casefold())) for cell in cells]


def is_header(cells: list[str]) -> bool:
    return {"name", "email"} <= set(map_header(cells))


def read_lines(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yields each row's line number and cells."""
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    for cells in reader:
        yield reader.line_num, [" ".join(cell.split()) for cell in cells]


def find_delimiter(text: str) -> str:
    for delimiter in DELIMITERS:
        first_lines = islice(read_lines(text, delimiter), MAX_TITLE_ROWS + 1)
        if any(is_header(cells) for _, cells in first_lines):
            return delimiter
    raise create_file_error("header_missing", "No row has the headers name and email")


def parse_rows(text: str) -> list[CsvRow]:
    lines = read_lines(text, find_delimiter(text))
    columns = map_header(next(cells for _, cells in lines if is_header(cells)))
    known_columns = [column for column in columns if column]
    if len(set(known_columns)) < len(known_columns):
        raise create_file_error("header_repeated", "Two headers name the same column")
    rows = []
    for line_number, cells in lines:
        if any(cells) and not is_header(cells):
            values = dict.fromkeys(known_columns, "")
            values |= {column: cell for column, cell in zip(columns, cells, strict=False) if column}
            rows.append(CsvRow(line_number, values, any(cells[len(columns) :])))
    return rows


def read_people_file(data: bytes) -> list[CsvRow]:
    if len(data) > MAX_FILE_BYTES:
        raise create_file_error("file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    decoded = from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if decoded is None or data.startswith(SPREADSHEET_SIGNATURES):
        raise create_file_error("not_csv", "file is not CSV text")
    try:
        rows = parse_rows(str(decoded))
    except csv.Error as error:
        raise create_file_error("not_csv", f"file is not valid CSV: {error}") from error
    if not rows:
        raise create_file_error("no_rows", "file has no rows below the header")
    if len(rows) > MAX_ROW_COUNT:
        raise create_file_error("too_many_rows", f"file exceeds {MAX_ROW_COUNT} rows")
    return rows
