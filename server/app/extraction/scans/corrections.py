"""Makes recognised words look like those of a text layer."""

import re
from dataclasses import replace
from statistics import median

from app.extraction.layout import Word

# Shares of the font size in a typical sans-serif face.
ASCENT_RATIO = 0.73
X_HEIGHT_RATIO = 0.54
DESCENT_RATIO = 0.2
# What is left of ruling lines and fills.
RULE_FRAGMENTS = "|_[]{}~=\\\u2018\u201c"
DIGITS_BY_LOOKALIKE = str.maketrans("OoQDIl|SB", "000011158")

# "D" and "y" in "Day"
ASCENDER_PATTERN = re.compile(r"[A-Z0-9bdfhijklt/()]")
DESCENDER_PATTERN = re.compile(r"[gjpqy,;()@]")
# "Ww", "WwW": the lone "W" of a working day, read in both letter cases at once
MISREAD_WORK_CODE_PATTERN = re.compile(r"[Ww]?(?:Ww|wW)[Ww]?")
# "7:O0AM", "l0;30", "8:00AN"
MISREAD_TIME_PATTERN = re.compile(
    r"(?=.*\d)(?P<hour>[\dOoQIl|]?[\dOoQIlSB])[:;](?P<minute>[0-5OoQDIl][\dOoQDS])(?P<meridiem>[AaPp][MmNn]?)?"
)


def correct_text(text: str) -> str:
    """Strip rule fragments, and restore the digits of a word that has the shape of a time."""
    text = text.strip(RULE_FRAGMENTS)
    if MISREAD_WORK_CODE_PATTERN.fullmatch(text):
        return "W"
    if not (match := MISREAD_TIME_PATTERN.fullmatch(text)):
        return text
    clock_time = f"{match['hour']}:{match['minute']}".translate(DIGITS_BY_LOOKALIKE)
    return clock_time + (match["meridiem"] or "").upper().replace("N", "M")


def correct_line(words: list[Word]) -> list[Word]:
    """Give the words one baseline and font size. Tesseract boxes the ink, so "Day" is taller than "one"."""
    metrics = [_measure_font(word) for word in words if any(map(str.isalnum, word.text))]
    if not metrics:
        return []
    baseline, font_size = (median(values) for values in zip(*metrics, strict=True))
    return [
        replace(word, text=text, top=baseline - font_size, bottom=baseline)
        for word in words
        if (text := correct_text(word.text))
    ]


def _measure_font(word: Word) -> tuple[float, float]:
    """Return the baseline and the font size."""
    ascent_ratio = ASCENT_RATIO if ASCENDER_PATTERN.search(word.text) else X_HEIGHT_RATIO
    descent_ratio = DESCENT_RATIO if DESCENDER_PATTERN.search(word.text) else 0
    font_size = word.height / (ascent_ratio + descent_ratio)
    return word.bottom - descent_ratio * font_size, font_size
