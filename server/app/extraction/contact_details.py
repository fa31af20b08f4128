"""Keeps phone numbers and e-mail addresses out of the text that the app stores."""

import re

# "kim@example.com", "(555) 010-4477", "+44 7700 900123", "555-0104"; not "0700 - 1800" or "0700-1800"
CONTACT_DETAIL_PATTERN = re.compile(
    r"(?<!\S)[^\s@]+@[^\s@]+\.\w+"
    r"|(?<![\d:/])\+?\(?\d(?:\)?[ .\-\u2010-\u2013]?\(?\d){8,}(?![\d:])"
    r"|\b\d{3}[-.]\d{4}\b"
)


def remove_contact_details(text: str) -> str:
    return " ".join(CONTACT_DETAIL_PATTERN.sub("", text).split())
