import email
import email.policy

from tests.helpers import wait_until


class SmtpSink:
    """An aiosmtpd handler that keeps each message, after refusing the first `refusal_count`."""

    def __init__(self):
        self.messages_by_recipient = {}
        self.refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages_by_recipient[message["To"]] = message
        return "250 OK"

    def wait_for_text(self, recipient):
        message = wait_until(lambda: self.messages_by_recipient.get(recipient))
        return message.get_body(["plain"]).get_content()
