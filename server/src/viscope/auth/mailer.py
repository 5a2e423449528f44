import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import structlog

from viscope.errors import ApiError
from viscope.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

Language = Literal["en", "zh"]

SUBJECTS: dict[Language, str] = {
    "en": "{code} is your Viscope sign-in code",
    "zh": "Viscope 登录验证码：{code}",
}
BODIES: dict[Language, str] = {
    "en": "Enter {code} in Viscope to sign in. The code works once, for 10 minutes.\n\n"
    "If you did not ask for it, you can ignore this email.\n",
    "zh": "请在 Viscope 中输入 {code} 以登录。验证码 10 分钟内有效，仅可使用一次。\n\n"
    "如果这不是你本人的操作，请忽略此邮件。\n",
}

logger = structlog.get_logger()


class MailFailedError(ApiError):
    status_code = 502
    code = "mail_failed"


class Mailer(Protocol):
    def send_code(self, email: str, code: str, language: Language) -> None:
        """Raises `MailFailedError` unless the message was handed over."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_code(self, email: str, code: str, language: Language) -> None:
        message = EmailMessage()
        message["From"] = self._settings.mail_from or ""
        message["To"] = email
        message["Subject"] = SUBJECTS[language].format(code=code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host or "localhost")
        message.set_content(BODIES[language].format(code=code), cte="quoted-printable")
        try:
            self._send_message(message)
        except OSError as error:
            # The text of an SMTP error quotes the recipient.
            logger.error("mail_failed", error_type=type(error).__name__)
            raise MailFailedError("The mail server did not accept the message") from error

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        if settings.smtp_host is None:
            raise MailFailedError("This server sends no mail; ask its operator for a code")
        with self._open_connection(settings.smtp_host) as client:
            if settings.smtp_security == "starttls":
                client.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            client.send_message(message)

    def _open_connection(self, host: str) -> smtplib.SMTP:
        port = self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
