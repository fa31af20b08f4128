"""Positioned text. Lengths are in points, from the top left of the upright page."""

from dataclasses import dataclass


@dataclass(slots=True, eq=False)
class TextBox:
    """`bottom` is the baseline and `height` the font size. `confidence` is below 1 only for recognised text."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def centre(self) -> float:
        return (self.left + self.right) / 2

    def measure_overlap(self, other: "TextBox") -> float:
        """Return the shared horizontal extent, or the gap between the boxes as a negative length."""
        return min(self.right, other.right) - max(self.left, other.left)


@dataclass(slots=True, eq=False)
class Word(TextBox):
    pass


@dataclass(slots=True)
class Page:
    number: int
    width: float
    height: float
    words: list[Word]
    is_scan: bool = False
