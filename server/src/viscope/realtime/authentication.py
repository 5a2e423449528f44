from sqlalchemy.orm import Session

from viscope.auth.tokens import authenticate_token
from viscope.errors import UnauthorizedError
from viscope.realtime.client_messages import AuthMessage, ClientMessage, PairingAuthMessage
from viscope.realtime.connection import AccountCredential, PairingCredential
from viscope.realtime.server_messages import Sender
from viscope.settings import Settings
from viscope.workstations.service import authenticate_pairing_token


def authenticate_message(
    session: Session, settings: Settings, message: ClientMessage
) -> tuple[Sender, AccountCredential | PairingCredential]:
    if isinstance(message, AuthMessage):
        identity = authenticate_token(session, settings, message.token)
        sender = Sender(
            user_id=identity.user.id,
            device_id=message.device_id,
            display_name=identity.user.display_name,
        )
        return sender, AccountCredential(identity.session_id)
    if isinstance(message, PairingAuthMessage):
        workstation = authenticate_pairing_token(session, message.pairing_token)
        sender = Sender(
            user_id=None, device_id=message.device_id, display_name=message.display_name
        )
        return sender, PairingCredential(workstation.id, workstation.pairing_token_hash)
    raise UnauthorizedError(f"The first message must authenticate, got {message.type}")
