"""Positioned text. Lengths are in points, from the top left of the upright page."""

from dataclasses import dataclass


@dataclass(slots=True)
class Word:
    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1

    @property
    def height(self) -> float:
        return self.bottom - self.top


@dataclass(slots=True)
class Page:
    number: int
    width: float
    height: float
    words: list[Word]
    is_scan: bool = False
