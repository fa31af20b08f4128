"""Groups the words of a page into rows by baseline, and each row into cells by the gaps between its words."""

import re
from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from functools import cached_property
from itertools import accumulate, pairwise

from app.extraction.content_limits import MAX_ROW_WORD_COUNT, validate_count
from app.extraction.dates import PrintedDate, find_dates
from app.extraction.layout import Page, TextBox, Word
from app.extraction.vocabulary import VOCABULARY, PhraseMatch, PhraseMatcher

# Tolerances are multiples of the font size.
MAX_BASELINE_OFFSET = 0.4
MAX_WORD_GAP = 0.7
MAX_OVERPRINT_OFFSET = 0.2
MAX_LINE_GAP = 1.0
MAX_LABEL_TO_VALUE_GAP = 2.0
MAX_SEARCH_DEPTH = 8

MAX_NEARBY_ROW_COUNT = 6

LABEL_MATCHER = PhraseMatcher(VOCABULARY["labels"])

# ": Mill Road" in "Unit Base: Mill Road"
LABEL_VALUE_PATTERN = re.compile(r" ?[:@\-\u2013\u2014]++\s?(?P<value>[^\t]+)")


@dataclass(slots=True, eq=False)
class Cell(TextBox):
    words: list[Word] = field(default_factory=list)


@dataclass(eq=False)
class Row:
    """One line across a page. Character offsets refer to `text`, where a tab separates the cells."""

    page_number: int
    cells: list[Cell]
    next_row: "Row | None" = field(default=None, repr=False)

    @cached_property
    def text(self) -> str:
        return "\t".join(cell.text for cell in self.cells)

    @cached_property
    def cell_offsets(self) -> list[int]:
        return list(accumulate((len(cell.text) + 1 for cell in self.cells[:-1]), initial=0))

    @cached_property
    def labels(self) -> list[PhraseMatch]:
        return self.find_phrases(LABEL_MATCHER)

    @cached_property
    def dates(self) -> list[PrintedDate]:
        return find_dates(self.text)

    @cached_property
    def words(self) -> list[Word]:
        return [word for cell in self.cells for word in cell.words]

    def get_span(self, start: int, end: int) -> Cell:
        """Return the words that the offsets from `start` to `end` touch, as one cell."""
        first_index = len(self.text[: start + 1].split()) - 1
        return create_cell(self.words[first_index : len(self.text[:end].split())])

    def find_phrases(self, matcher: PhraseMatcher) -> list[PhraseMatch]:
        return [
            PhraseMatch(kinds, offset + start, offset + end)
            for cell, offset in zip(self.cells, self.cell_offsets, strict=True)
            for kinds, start, end in matcher.find_matches(cell.text)
        ]

    def find_labels(self, *kinds: str) -> list[PhraseMatch]:
        return [label for label in self.labels if not label.kinds.isdisjoint(kinds)]

    def get_cell(self, offset: int) -> Cell:
        return self.cells[bisect_right(self.cell_offsets, offset) - 1]

    def has_word_before(self, offset: int) -> bool:
        """Return whether a word of the same cell directly precedes `offset`."""
        return self.text[:offset].rstrip(" ")[-1:].isalpha()

    def is_cell_end(self, offset: int) -> bool:
        """Return whether only punctuation follows `offset` in its cell."""
        return not any(map(str.isalnum, self.text[offset:].partition("\t")[0]))

    def find_label_value(self, label: PhraseMatch) -> Cell | None:
        """Return the text after the colon or dash of `label`, up to the end of its cell, unless it is another label."""
        match = LABEL_VALUE_PATTERN.match(self.text, label.end)
        if not match or match["value"].endswith(":"):
            return None
        return replace(self.get_span(*match.span("value")), text=match["value"])

    def find_cells_below(self, cell: Cell, max_gap: float = MAX_LABEL_TO_VALUE_GAP) -> Iterator[tuple["Row", Cell]]:
        """Yield the consecutive lines of text under `cell`. The first is at most `max_gap` font sizes away."""
        row = self.next_row
        while row and row.cells[0].bottom - cell.bottom <= MAX_SEARCH_DEPTH * cell.height:
            nearest_cell = max(row.cells, key=cell.measure_overlap)
            if cell.measure_overlap(nearest_cell) > 0:
                if nearest_cell.top - cell.bottom > max_gap * max(cell.height, nearest_cell.height):
                    return
                yield row, nearest_cell
                cell, max_gap = nearest_cell, MAX_LINE_GAP
            row = row.next_row


def build_rows(page: Page) -> list[Row]:
    lines: list[list[Word]] = []
    for word in sorted(page.words, key=lambda word: word.bottom):
        if lines and word.bottom - lines[-1][0].bottom <= MAX_BASELINE_OFFSET * min(word.height, lines[-1][0].height):
            lines[-1].append(word)
        else:
            lines.append([word])
    rows = [Row(page.number, _build_cells(words)) for words in lines]
    for row, next_row in pairwise(rows):
        row.next_row = next_row
    return rows


def get_nearby_rows(rows: list[Row], index: int, box: TextBox, max_offset: float) -> list[Row]:
    """Return the rows around `rows[index]`, on its page, at most `max_offset` font sizes above or below `box`."""
    return [
        row
        for row in rows[max(0, index - MAX_NEARBY_ROW_COUNT) : index + MAX_NEARBY_ROW_COUNT + 1]
        if row.page_number == rows[index].page_number
        and abs(row.cells[0].bottom - box.bottom) <= max_offset * box.height
    ]


def create_cell(words: list[Word]) -> Cell:
    return Cell(
        text=" ".join(word.text for word in words),
        left=words[0].left,
        top=min(word.top for word in words),
        right=words[-1].right,
        bottom=max(word.bottom for word in words),
        confidence=min(word.confidence for word in words),
        words=words,
    )


def _build_cells(words: list[Word]) -> list[Cell]:
    validate_count("row_word_count", len(words), MAX_ROW_WORD_COUNT)
    first_word, *other_words = sorted(words, key=lambda word: word.left)
    groups = [[first_word]]
    for word in other_words:
        previous_word = groups[-1][-1]
        if word.left - previous_word.right > MAX_WORD_GAP * min(word.height, previous_word.height):
            groups.append([word])
        elif not _is_overprint(word, previous_word):
            groups[-1].append(word)
    return [create_cell(group) for group in groups]


def _is_overprint(word: Word, previous_word: Word) -> bool:
    """Some programs make bold text by drawing it twice."""
    return word.text == previous_word.text and word.left - previous_word.left <= MAX_OVERPRINT_OFFSET * word.height
