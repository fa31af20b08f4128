"""Reads what the title rows say about the whole document."""

import datetime
import re
from string import capwords

from app.extraction.day_headings import has_date_label
from app.extraction.resolve_dates import resolve_dates
from app.extraction.rows import LABEL_MATCHER, Row
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher, create_alternation

COLOURS_BY_NAME = {name: colour for colour, names in VOCABULARY["colours"].items() for name in names}
DOCUMENT_LABEL_KINDS = {"revision", "issueDate", "schedule", "callSheet"}
# The most characters between a colour and its label, as in "Schedule - Blue".
MAX_COLOUR_LABEL_DISTANCE = 4
UNIT_MATCHER = PhraseMatcher(VOCABULARY["units"])

# "Pink", "2nd Blue"
COLOUR_PATTERN = re.compile(
    rf"\b(?:(?P<round>{create_alternation(VOCABULARY['colourRounds'])}) )?"
    rf"(?P<name>{create_alternation(COLOURS_BY_NAME)})\b",
    re.IGNORECASE | re.ASCII,
)
# "BLOCK 2"
BLOCK_PATTERN = re.compile(r"\bblock:? #?(\d{1,2})\b", re.IGNORECASE)


def find_colour(title_rows: list[Row]) -> tuple[str | None, str | None]:
    """Return the revision colour, and its printed name when it is `other`. A script's colour is not the document's."""
    for cell in (cell for row in title_rows for cell in row.cells):
        labels = LABEL_MATCHER.find_matches(cell.text)
        if any("otherDate" in label.kinds for label in labels):
            continue
        for match in COLOUR_PATTERN.finditer(cell.text):
            if any(
                label.kinds & DOCUMENT_LABEL_KINDS
                and max(label.start - match.end(), match.start() - label.end) <= MAX_COLOUR_LABEL_DISTANCE
                for label in labels
            ):
                colour = "other" if match["round"] else COLOURS_BY_NAME[match["name"].lower()]
                return colour, capwords(match.group()) if colour == "other" else None
    return None, None


def find_issue_date(title_rows: list[Row], today: datetime.date, prefers_month_first: bool) -> datetime.date | None:
    """Return the issue date only where it is certain, since the response cannot flag it."""
    printed_dates = [date for row in title_rows for date in row.dates if has_date_label(row, date, "issueDate")]
    dates = resolve_dates(printed_dates[:1], today, prefers_month_first)
    return next((date.value for date in dates if date and date.reason is None), None)


def find_block(rows: list[Row]) -> str | None:
    return next((f"Block {match[1]}" for row in rows if (match := BLOCK_PATTERN.search(row.text))), None)


def find_unit(rows: list[Row]) -> str | None:
    return next((unit for row in rows for unit in UNIT_MATCHER.find_kinds(row.text)), None)
