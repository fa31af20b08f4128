"""How scene numbers, settings, page counts and cast lists are printed."""

import re

from app.extraction.vocabulary import VOCABULARY, create_alternation

_PART = r"[ -]?\(?(?:(?:pt|part)\.?(?: ?\d(?:/\d| ?of ?\d)?(?![\d/])| ?[a-c]\b)?|p\d)\)?"
# Not a story day ("D12", "SD3"), an episode, a shot or a part. The atomic group prevents backtracking.
_NUMBER = rf"(?!(?:[DN]|SD|EP|SH|PT)\d)(?>[A-Z]{{0,2}}\d{{1,4}}(?:[A-Z]{{0,2}}?{_PART}|[A-Z]{{1,2}}\d{{0,2}})?)"
_SCENE = rf"{_NUMBER}(?:[-/.]{_NUMBER}){{0,2}}"
_LIST_SEPARATOR = r"(?:,? (?:and|&) | ?[,;&+] ?| / )"
_SCENE_LIST = rf"(?P<numbers>{_SCENE}(?:{_LIST_SEPARATOR}{_SCENE})*)"
_SCENE_LABEL = r"(?:scenes?|scn|scs?)(?:\(s\))?(?:\.? (?:nos?|numbers?))?[\s.:#]*"
_PREVIOUS_FIELD = r"(?:(?:ep|episode|sheet)[\s.:#]*\d+[\s,/-]+(?=sc)|[\d /]+pgs?\.? )"
_TIME_OF_DAY = rf"(?:(?:{create_alternation(VOCABULARY['timesOfDay'])})(?: \d{{1,2}})?|[DN]\d{{0,2}})"
_REMARK = r"(?:\([^()]*\)?|cont\S{0,5}|[vs]fx|p/?u|pick-?ups?|f/?b|flashback|v\.?o|mos|insert|re-?shoot|tbc)"
_CAST_NUMBER = r"\d{1,3}[A-Za-z]{0,2}"
_RUNNING_ORDER_TIME = r"(?:[0-2]\d\.?|[7-9]\.)[0-5][05]"

# A whole cell: "54A", "106A pt2", "85/86pt", "101-2B", "1.79", "Sc. 3", "12, 13", "Ep 2 Sc 4", "9 (cont'd)"
SCENE_CELL_PATTERN = re.compile(
    rf"{_PREVIOUS_FIELD}?(?:{_SCENE_LABEL})?[#*]*{_SCENE_LIST}"
    rf"(?:(?: |(?=\())(?:{_REMARK}|{_TIME_OF_DAY}))?[\s,;&.:*)\-\u2013\u2014]*",
    re.IGNORECASE,
)
# "Scene 1" in "Scene 1: Opening", "sc. 4, 5 & 9A" in "Shoot sc. 4, 5 & 9A"
LABELLED_SCENES_PATTERN = re.compile(rf"\b{_SCENE_LABEL}{_SCENE_LIST}(?!\w|:\d| ?[ap]m\b)", re.IGNORECASE)
# "Scenes:", "Sc #"
SCENE_LABEL_PATTERN = re.compile(_SCENE_LABEL, re.IGNORECASE)
# "pt2", "(part)"
PART_PATTERN = re.compile(_PART, re.IGNORECASE)
# ", " in "12, 13"
LIST_SEPARATOR_PATTERN = re.compile(_LIST_SEPARATOR, re.IGNORECASE)
# "INT.", "Ext", "I/E", "INT./EXT.", "EXT/DAY", "EXT." in "EXT.QUAY"
SETTING_PATTERN = re.compile(r"(?:(?i:int|ext|[ie][/+][ie])|INTERIOR|EXTERIOR)\b\.?(?:/[A-Za-z]*\.?)?")
# "Ext. 204" after a phone number
PHONE_EXTENSION_PATTERN = re.compile(r"\bext[\s.:#]*\d+$", re.IGNORECASE)
# "Night", "D", "N12"
TIME_OF_DAY_PATTERN = re.compile(_TIME_OF_DAY, re.IGNORECASE)
# "3/8", "2 1/8 pgs", "1 pg"
PAGE_COUNT_PATTERN = re.compile(
    r"(?<![\w/,-])(?P<count>(?:\d{1,2} ?)?(?:[0-7]/8|[13]/4|1/2)(?![\d/])|\d{1,2}(?= ?pgs?\b))", re.IGNORECASE
)
# A whole cell that can only be a page count: "1 3/8", "2 pgs"
PAGE_COUNT_CELL_PATTERN = re.compile(r"(?:\d{1,2} ?)?[0-7]/8(?: ?pgs?\.?)?|\d{1,2} ?pgs?\.?", re.IGNORECASE)
# "5/8", "13/8" for 1 3/8, and "2/3" for the second of three parts
FRACTION_PATTERN = re.compile(r"\d/\d|\d{1,2}[0-7]/8")
# "1, 2, 100x", and "1," where the list continues on the next line
CAST_LIST_PATTERN = re.compile(
    rf"(?<![\w/:.])(?:{_CAST_NUMBER}, ?)+(?:{_CAST_NUMBER}\b)?|(?<=(?i:cast): ){_CAST_NUMBER}\b"
)
# "4", "100x"
CAST_NUMBER_PATTERN = re.compile(_CAST_NUMBER)
# "7AM", "9-11am", "1st", "2hr", "555-0142", and "0" in an unfilled template
OTHER_NUMBER_PATTERN = re.compile(r"(?:.*-)?[\d.]+(?:am|pm|st|nd|rd|th|hr)|(?:\d{3}[-.]){1,2}\d{4}|0", re.IGNORECASE)
# "0900", "9.30", "0930-1100", "11A-1P"
RUNNING_ORDER_TIME_PATTERN = re.compile(
    rf"{_RUNNING_ORDER_TIME}(?:-{_RUNNING_ORDER_TIME})?|\d{{1,2}}[AP]-\d{{1,2}}[AP]", re.IGNORECASE
)
