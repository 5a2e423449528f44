from dataclasses import dataclass, field

from viscope.auth.mailer import Language, MailFailedError


@dataclass
class FakeMailer:
    codes: dict[str, str] = field(default_factory=dict)
    is_failing: bool = False

    def send_code(self, email: str, code: str, language: Language) -> None:
        if self.is_failing:
            raise MailFailedError("The mail server did not accept the message")
        self.codes[email] = code
