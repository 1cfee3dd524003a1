import re

from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator
from django.utils.encoding import punycode

MAX_EMAIL_LENGTH = 254
# Zero-width and directional formatting characters, which pasted text can contain.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")

# The default allowlist accepts "localhost".
validate_email = EmailValidator(allowlist=[])


def parse_email(text: str) -> str:
    """Returns the address that identifies an account. Raises ValidationError for an invalid one.

    The result is in lower case with an ASCII domain, as SMTP and a browser's email input send it.
    """
    email = INVISIBLE_CHARACTERS.sub("", text).strip().lower()
    validate_email(email)
    local_part, _, domain = email.rpartition("@")
    try:
        ascii_email = f"{local_part}@{punycode(domain)}"
    except UnicodeError:
        raise ValidationError(validate_email.message, validate_email.code) from None
    # IDNA maps some characters to ones that a domain cannot contain, such as U+00A0 to a space.
    validate_email(ascii_email)
    return ascii_email
