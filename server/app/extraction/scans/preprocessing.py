"""Turns a page image into level black text on white. Lengths are in points unless a name says pixels."""

from collections.abc import Callable

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

MAX_SKEW_DEGREES = 5
SKEW_STEP_DEGREES = 0.1
SKEW_SAMPLE_SCALE = 0.3
MIN_EDGE_CONTRAST = 50
PAPER_PERCENTILE = 90
MAX_BANNER_TO_PAPER_RATIO = 0.62
MIN_LIGHT_TEXT_TO_PAPER_RATIO = 0.85
MAX_NOISE_CONTRAST = 30
# A light patch larger than this, in square points, is paper rather than a light letter.
MAX_LETTER_AREA = 90
MAX_STROKE_WIDTH = 6
MIN_BANNER_SIZE = (28, 4.5)
# Keeps the noise in a black fill from being amplified into ink.
MIN_BACKGROUND_LEVEL = 70
MIN_RULE_INK_LEVEL = 70
MIN_HORIZONTAL_RULE_LENGTH = 22
MIN_VERTICAL_RULE_LENGTH = 10
MAX_LETTER_SIZE = 45


def clean_image(image: MatLike, pixels_per_point: float) -> MatLike:
    ink = _extract_ink(_correct_skew(image), pixels_per_point)
    ink[_find_rules(ink, pixels_per_point) > 0] = 0
    return cv2.bitwise_not(ink)


def measure_skew(image: MatLike) -> float:
    """Return the angle, in degrees, at which the horizontal edges of `image` fall into the fewest pixel rows."""
    sample = cv2.resize(image, None, fx=SKEW_SAMPLE_SCALE, fy=SKEW_SAMPLE_SCALE, interpolation=cv2.INTER_AREA)
    rows, columns = np.nonzero(np.diff(sample.astype(np.int16), axis=0) > MIN_EDGE_CONTRAST)

    def measure_alignment(angle: float) -> float:
        level_rows = np.rint(rows - columns * np.tan(np.radians(angle))).astype(int) + sample.shape[1]
        return float(np.square(np.bincount(level_rows)).sum())

    step_count = round(MAX_SKEW_DEGREES / SKEW_STEP_DEGREES)
    angles = [step * SKEW_STEP_DEGREES for step in sorted(range(-step_count, step_count + 1), key=abs)]
    return max(angles, key=measure_alignment)


def _correct_skew(image: MatLike) -> MatLike:
    height, width = image.shape
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), measure_skew(image), 1)
    return cv2.warpAffine(image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def _create_kernel(width: float, height: float, pixels_per_point: float) -> MatLike:
    """Sides are odd, because an even kernel shifts the result by a pixel."""
    return np.ones((round(height * pixels_per_point) | 1, round(width * pixels_per_point) | 1), np.uint8)


def _extract_ink(image: MatLike, pixels_per_point: float) -> MatLike:
    """Return each pixel's contrast with the fill behind it, for dark and for light text alike."""
    kernel = _create_kernel(MAX_STROKE_WIDTH, MAX_STROKE_WIDTH, pixels_per_point)
    paper_level = np.percentile(image.astype(np.uint8), PAPER_PERCENTILE)
    banner_mask = _find_banners((image > MAX_BANNER_TO_PAPER_RATIO * paper_level).astype(np.uint8), pixels_per_point)
    light_letter_mask = banner_mask * (image > MIN_LIGHT_TEXT_TO_PAPER_RATIO * paper_level)
    light_text_mask = cv2.dilate(light_letter_mask, kernel) * banner_mask
    # Light letters are painted out first, or the fill between them would count as dark ink.
    dark_text_image = cv2.copyTo(cv2.morphologyEx(image, cv2.MORPH_OPEN, kernel), light_text_mask, image.copy())
    light_ink = _measure_dark_ink(cv2.bitwise_not(image), kernel)
    return cv2.copyTo(light_ink, light_text_mask, _measure_dark_ink(dark_text_image, kernel))


def _measure_dark_ink(image: MatLike, kernel: MatLike) -> MatLike:
    background = cv2.morphologyEx(image, cv2.MORPH_CLOSE, kernel)
    contrast = cv2.subtract(background, image)
    contrast[contrast < MAX_NOISE_CONTRAST] = 0
    return cv2.divide(contrast, np.maximum(background, MIN_BACKGROUND_LEVEL), scale=255)


def _select_components(mask: MatLike, is_selected: Callable[[MatLike], NDArray[np.bool_]]) -> MatLike:
    """Return the connected components of `mask` whose row of OpenCV statistics satisfies `is_selected`."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    selection = is_selected(statistics).astype(np.uint8)
    selection[0] = 0  # Label 0 is the background.
    return selection.take(labels.astype(np.int32, copy=False))


def _find_bars(mask: MatLike, width: float, height: float, pixels_per_point: float) -> MatLike:
    return cv2.morphologyEx(mask, cv2.MORPH_OPEN, _create_kernel(width, height, pixels_per_point))


def _find_banners(light_mask: MatLike, pixels_per_point: float) -> MatLike:
    """Return a mask of the dark fills together with the light letters inside them."""
    max_area = MAX_LETTER_AREA * pixels_per_point**2
    paper_mask = _select_components(light_mask, lambda statistics: statistics[:, cv2.CC_STAT_AREA] > max_area)
    return _find_bars(1 - paper_mask, *MIN_BANNER_SIZE, pixels_per_point)


def _find_rules(ink: MatLike, pixels_per_point: float) -> MatLike:
    """Return a mask of the ruling lines: the straight strokes of every shape that is larger than a letter."""
    max_size = MAX_LETTER_SIZE * pixels_per_point
    grid_mask = _select_components(
        (ink > MIN_RULE_INK_LEVEL).astype(np.uint8),
        lambda statistics: statistics[:, [cv2.CC_STAT_WIDTH, cv2.CC_STAT_HEIGHT]].max(axis=1) > max_size,
    )
    horizontal_mask = _find_bars(grid_mask, MIN_HORIZONTAL_RULE_LENGTH, 0, pixels_per_point)
    vertical_mask = _find_bars(grid_mask, 0, MIN_VERTICAL_RULE_LENGTH, pixels_per_point)
    return cv2.dilate(cv2.max(horizontal_mask, vertical_mask), np.ones((3, 3), np.uint8))
