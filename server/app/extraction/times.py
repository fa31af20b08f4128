"""Reads clock times and ranges of them."""

import re
from typing import NamedTuple

from app.extraction.vocabulary import VOCABULARY, create_alternation

_FILLER = create_alternation(VOCABULARY["fillerWords"])

# "07:00", "0700", "07.00", "7A", "7:30 p.m.", "12:00:00 PM", "3;30pm", "12 NOON"
TIME_PATTERN = re.compile(
    rf"(?:12(?::00)? ?)?(?P<name>{create_alternation(VOCABULARY['namedTimes'])})\b"
    r"|(?P<hour>\d\d|\d(?!\d\d(?! ?[ap])))(?:[:;.]?(?P<minute>[0-5]\d)(?::00)?)?"
    rf"(?:[: ]?(?P<meridiem>[ap])\.?m?| ?(?:{create_alternation(VOCABULARY['hourSuffixes'])}))?(?![\w/]|[:.]\d)",
    re.IGNORECASE | re.ASCII,
)
# ": approx. " in "Wrap: approx. 19:00"
SEPARATOR_PATTERN = re.compile(rf"(?:\W|\b(?:{_FILLER})\b)*", re.IGNORECASE)
# " - " in "0700 - 1800"
RANGE_SEPARATOR_PATTERN = re.compile(
    rf"\s?(?:[-\u2013\u2014]+|{create_alternation(VOCABULARY['rangeWords'])})\s?", re.IGNORECASE
)


class PrintedTime(NamedTuple):
    """`value` is `HH:mm`. `is_ambiguous` marks a time such as "7:00", which can be morning or evening."""

    value: str
    is_ambiguous: bool
    start: int
    end: int


def read_time(text: str, offset: int = 0) -> PrintedTime | None:
    """Return the time that follows `offset` with only punctuation and filler words between."""
    separator = SEPARATOR_PATTERN.match(text, offset)
    match = TIME_PATTERN.match(text, separator.end() if separator else offset)
    if not match or not (match["name"] or match["minute"] or match["meridiem"]):
        return None
    if match["name"]:
        return PrintedTime(VOCABULARY["namedTimes"][match["name"].lower()], False, *match.span())
    hour = int(match["hour"])
    if hour > 24:
        return None
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"].lower() == "p" else 0)
    is_ambiguous = len(match["hour"]) == 1 and not match["meridiem"]
    return PrintedTime(f"{hour % 24:02}:{match['minute'] or '00'}", is_ambiguous, *match.span())


def read_range_end(text: str, start_time: PrintedTime) -> PrintedTime | None:
    separator = RANGE_SEPARATOR_PATTERN.match(text, start_time.end)
    return read_time(text, separator.end()) if separator else None
