"""Finds the user's call in a row that names their department or a match term. The app reads crew tables."""

import re
from collections.abc import Iterator

from app.extraction.evidence import FieldValue
from app.extraction.labelled_times import create_time_value
from app.extraction.rows import Row
from app.extraction.times import read_time
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher

# A time more than this many font sizes from the name belongs to the table beside it.
MAX_NAME_TO_TIME_GAP = 12
REASONS_BY_NAME_KIND = {"matchTerms": "match_term_row", "headings": "department_row", "roles": "department_row"}

# " dept call" in "Camera dept call: 06:30"
CALL_SUFFIX_PATTERN = re.compile(r"(?: (?:department|dept\.?|crew|team))?(?: (?:pre-?)?call)?", re.IGNORECASE)


def create_user_matcher(department: str, match_terms: list[str]) -> PhraseMatcher:
    """The labels are included so that "camera wrap" hides "camera"."""
    return PhraseMatcher(
        {**VOCABULARY["labels"], **VOCABULARY["departments"].get(department, {}), "matchTerms": match_terms}
    )


def find_my_call(rows: list[Row], user_matcher: PhraseMatcher) -> FieldValue | None:
    """Return the earliest call that names a match term, else the department, else one of its roles."""
    named_calls = [named_call for row in rows for named_call in _find_named_calls(row, user_matcher)]
    for kind, reason in REASONS_BY_NAME_KIND.items():
        if calls := [call for kinds, call in named_calls if kind in kinds]:
            call = min(calls, key=lambda call: call.value)
            # A role is one row of a crew table, and a row that is not read here can be earlier.
            if kind == "roles" or any(other.value != call.value for other in calls):
                return call.flag("earliest_of_several")
            call.evidence.reason = call.evidence.reason or reason
            return call
    return None


def _find_named_calls(row: Row, user_matcher: PhraseMatcher) -> Iterator[tuple[set[str], FieldValue]]:
    if row.find_labels("radio"):
        return
    for name in row.find_phrases(user_matcher):
        if not name.kinds.isdisjoint(REASONS_BY_NAME_KIND) and not row.has_word_before(name.start):
            suffix = CALL_SUFFIX_PATTERN.match(row.text, name.end)
            if time := read_time(row.text, suffix.end() if suffix else name.end):
                name_cell, time_cell = row.get_cell(name.start), row.get_cell(time.start)
                if time_cell.left - name_cell.right <= MAX_NAME_TO_TIME_GAP * name_cell.height:
                    yield name.kinds, create_time_value(time, row, [name_cell, time_cell])
