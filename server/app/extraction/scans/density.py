"""Scales the page limit of a scan to its amount of text, since recognition time is proportional to that."""

from statistics import mean

import cv2
import numpy as np
from cv2.typing import MatLike

# A full page of scene strips. The configured page limit holds up to this density.
FULL_PAGE_LETTER_COUNT = 2300
MAX_INK_LEVEL = 127
# In points. Smaller shapes are noise or punctuation, and larger ones are pictures.
MIN_LETTER_HEIGHT = 2
MAX_LETTER_HEIGHT = 20


def count_letters(clean_page_image: MatLike, pixels_per_point: float) -> int:
    _, _, statistics, _ = cv2.connectedComponentsWithStats((clean_page_image <= MAX_INK_LEVEL).astype(np.uint8))
    heights = statistics[:, cv2.CC_STAT_HEIGHT] / pixels_per_point
    return int(np.count_nonzero((heights > MIN_LETTER_HEIGHT) & (heights < MAX_LETTER_HEIGHT)))


def scale_page_limit(max_page_count: int, letter_counts: list[int]) -> int:
    """Return how many pages like those sampled in `letter_counts` take as long as `max_page_count` full pages."""
    return int(max_page_count / max(1, mean(letter_counts) / FULL_PAGE_LETTER_COUNT))
