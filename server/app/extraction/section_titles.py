"""Recognises the title of a call sheet's next part, which ends the table or the note above it."""

from app.extraction.rows import Cell
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher

# "DEPARTMENT" in "DEPARTMENT REQUIREMENTS"
MAX_OTHER_WORD_COUNT = 1

TITLE_MATCHER = PhraseMatcher(
    {
        "title": [
            *VOCABULARY["sectionTitles"],
            *VOCABULARY["crewColumns"]["cast"],
            *VOCABULARY["labels"]["notes"],
            *VOCABULARY["labels"]["radio"],
            *VOCABULARY["labels"]["otherHeading"],
        ]
    }
)


def is_section_title(cell: Cell) -> bool:
    matches = TITLE_MATCHER.find_matches(cell.text)
    title_word_count = sum(len(cell.text[match.start : match.end].split()) for match in matches)
    is_sentence = cell.text.endswith((".", "!")) or cell.text[0].islower()
    return bool(matches) and len(cell.words) - title_word_count <= MAX_OTHER_WORD_COUNT and not is_sentence
