"""How scene numbers, settings, page counts and cast lists are printed."""

import re

_PART = r" ?\(?(?:(?:pt|part)\.?(?: ?\d(?:/\d)?)?|p\d)\)?"
# A leading D or N would be a story day, as in "D12". The atomic group keeps a long list from backtracking.
_NUMBER = rf"(?![DN]\d)(?>[A-Z]{{0,2}}\d{{1,4}}(?:[A-Z]{{0,2}}?{_PART}|[A-Z]{{1,2}}\d?)?)"
_SCENE = rf"{_NUMBER}(?:[-/.]{_NUMBER}){{0,2}}"
_LIST_SEPARATOR = r"(?: ?[,&+] ?| / )"
_SCENE_LIST = rf"(?P<numbers>{_SCENE}(?:{_LIST_SEPARATOR}{_SCENE})*)"
_SCENE_LABEL = r"(?:scenes?|scn|scs?)(?:\(s\))?[\s.:#]*"
_CAST_NUMBER = r"\d{1,3}[A-Za-z]{0,2}"

# A whole cell: "54A", "106A pt2", "85/86pt", "101-2B", "1.79", "Sc. 3", "12, 13"
SCENE_CELL_PATTERN = re.compile(rf"(?:{_SCENE_LABEL})?#?{_SCENE_LIST}[\s,.:*\-\u2013\u2014]*", re.IGNORECASE)
# The start of a cell: "Scene 1: Opening", "Scenes: 4, 5, 9A"
LABELLED_SCENES_PATTERN = re.compile(rf"(?:^|\t){_SCENE_LABEL}{_SCENE_LIST}(?!\w|:\d)", re.IGNORECASE)
# "Scenes:", "Sc #"
SCENE_LABEL_PATTERN = re.compile(rf"{_SCENE_LABEL}(?:no\.?|number)?", re.IGNORECASE)
# ", " in "12, 13"
LIST_SEPARATOR_PATTERN = re.compile(_LIST_SEPARATOR)
# "INT.", "Ext", "I/E", "INT./EXT.", "EXT.QUAY"
SETTING_PATTERN = re.compile(r"(?:(?:INT|EXT|Int|Ext|INTERIOR|EXTERIOR|[IE][/+][IE])\b\.?/?){1,2}|(?:int|ext)\.")
# "3/8", "2 1/8 pgs", "1 pg"
PAGE_COUNT_PATTERN = re.compile(
    r"(?<![\w/,-])(?P<count>(?:\d{1,2} ?)?(?:[0-7]/8|[13]/4|1/2)(?![\d/])|\d{1,2}(?= ?pgs?\b))", re.IGNORECASE
)
# "1, 2, 100x", and "1," where the list continues on the next line
CAST_LIST_PATTERN = re.compile(
    rf"(?<![\w/:.])(?:{_CAST_NUMBER}, ?)+(?:{_CAST_NUMBER}\b)?|(?<=(?i:cast): ){_CAST_NUMBER}\b"
)
# "4", "100x"
CAST_NUMBER_PATTERN = re.compile(_CAST_NUMBER)
# "7AM", "1st"
TIME_OR_ORDINAL_PATTERN = re.compile(r"[\d.]+(?:am|pm|st|nd|rd|th)", re.IGNORECASE)
