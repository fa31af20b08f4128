"""Finds the user's call in a row that names their department or a match term. The app reads crew tables."""

import re
from collections.abc import Iterator

from app.extraction.evidence import FieldValue
from app.extraction.labels import create_time_value
from app.extraction.rows import Row
from app.extraction.times import read_time
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher

# " dept call" in "Camera dept call: 06:30"
CALL_SUFFIX_PATTERN = re.compile(r"(?: (?:department|dept\.?|crew|team))?(?: (?:pre-?)?call)?", re.IGNORECASE)


def create_user_matcher(department: str, match_terms: list[str]) -> PhraseMatcher:
    """The labels are included so that "camera wrap" hides "camera"."""
    names = VOCABULARY["departments"].get(department, {})
    department_phrases = [*names.get("headings", []), *names.get("roles", [])]
    return PhraseMatcher({**VOCABULARY["labels"], "match_term_row": match_terms, "department_row": department_phrases})


def find_my_call(rows: list[Row], user_matcher: PhraseMatcher) -> FieldValue | None:
    """Return the earliest call that names a match term, else the earliest that names the department."""
    named_calls = [named_call for row in rows for named_call in _find_named_calls(row, user_matcher)]
    for reason in ("match_term_row", "department_row"):
        if calls := [call for kinds, call in named_calls if reason in kinds]:
            call = min(calls, key=lambda call: call.value)
            call.evidence.reason = call.evidence.reason or reason
            return call.flag("earliest_of_several") if any(other.value != call.value for other in calls) else call
    return None


def _find_named_calls(row: Row, user_matcher: PhraseMatcher) -> Iterator[tuple[set[str], FieldValue]]:
    if row.find_labels("radio", "scene"):
        return
    for name in row.find_phrases(user_matcher):
        is_user = not name.kinds.isdisjoint(("match_term_row", "department_row"))
        if is_user and not row.has_word_before(name.start):
            suffix = CALL_SUFFIX_PATTERN.match(row.text, name.end)
            if time := read_time(row.text, suffix.end() if suffix else name.end):
                yield name.kinds, create_time_value(time, row, [row.get_cell(name.start), row.get_cell(time.start)])
