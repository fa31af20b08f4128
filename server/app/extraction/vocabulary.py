"""The vocabulary that the app's extractor shares, and a matcher for its phrases."""

import json
import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any, NamedTuple

VOCABULARY: dict[str, Any] = json.loads(Path(__file__).with_name("vocabulary.json").read_text(encoding="utf-8"))

# "Hair", "&", "Make" and "up" in "Hair & Make-up"
TOKEN_PATTERN = re.compile(r"[^\W_]+|[&+]")


class PhraseMatch(NamedTuple):
    """`kinds` are the keys under which the phrase is listed. `start` and `end` are character offsets."""

    kinds: set[str]
    start: int
    end: int


def _normalise_token(token: str) -> str:
    return "and" if token in "&+" else token.lower()


def normalise_phrase(text: str) -> str:
    return " ".join(map(_normalise_token, TOKEN_PATTERN.findall(text)))


def create_alternation(words: Iterable[str]) -> str:
    """Return a regular expression that matches any of `words`, longest first."""
    return "|".join(map(re.escape, sorted(words, key=len, reverse=True)))


class PhraseMatcher:
    """Finds whole phrases, longest first, so that "camera wrap" hides "wrap"."""

    def __init__(self, phrases_by_kind: Mapping[str, Iterable[str]]) -> None:
        self._kinds_by_tokens: dict[tuple[str, ...], set[str]] = defaultdict(set)
        self._max_lengths_by_first_token: dict[str, int] = defaultdict(int)
        for kind, phrases in phrases_by_kind.items():
            for tokens in filter(None, (tuple(normalise_phrase(phrase).split()) for phrase in phrases)):
                self._kinds_by_tokens[tokens].add(kind)
                max_length = max(len(tokens), self._max_lengths_by_first_token[tokens[0]])
                self._max_lengths_by_first_token[tokens[0]] = max_length

    def find_matches(self, text: str) -> list[PhraseMatch]:
        token_matches = list(TOKEN_PATTERN.finditer(text))
        tokens = tuple(_normalise_token(match.group()) for match in token_matches)
        matches = []
        start = 0
        while start < len(tokens):
            end = min(len(tokens), start + self._max_lengths_by_first_token.get(tokens[start], 0))
            while end > start and tokens[start:end] not in self._kinds_by_tokens:
                end -= 1
            if end > start:
                kinds = self._kinds_by_tokens[tokens[start:end]]
                matches.append(PhraseMatch(kinds, token_matches[start].start(), token_matches[end - 1].end()))
            start = max(end, start + 1)
        return matches

    def find_kinds(self, text: str) -> set[str]:
        return {kind for match in self.find_matches(text) for kind in match.kinds}
