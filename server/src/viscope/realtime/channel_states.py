"""Loads what each subscriber of a channel may see, and turns a change of it into messages."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from viscope.realtime.connection import ChannelState, PairingCredential, Subscription
from viscope.realtime.server_messages import (
    AnchorSetEvent,
    HostLeftEvent,
    MemberJoinEvent,
    MemberLeaveEvent,
    PairingStateEvent,
    RoomStateEvent,
    WorkstationStateEvent,
)
from viscope.rooms.details import load_room_details
from viscope.rooms.schemas import RoomDetail
from viscope.workstations.details import build_pairing_status, build_workstation_detail
from viscope.workstations.models import Workstation
from viscope.workstations.schemas import PairingStatus


def load_channel_states(
    session: Session, channel_id: UUID, subscriptions: Sequence[Subscription]
) -> list[ChannelState | None]:
    """One entry for each subscription: None where the client has no access."""
    room_user_ids = {
        user_id
        for subscription in subscriptions
        if subscription.kind == "room" and (user_id := subscription.connection.sender.user_id)
    }
    room_details = load_room_details(session, channel_id, room_user_ids) if room_user_ids else {}
    states: list[ChannelState | None] = []
    for subscription in subscriptions:
        user_id = subscription.connection.sender.user_id
        if subscription.kind == "room" and user_id is not None:
            states.append(room_details.get(user_id))
        else:
            states.append(_load_workstation_state(session, subscription))
    return states


def _load_workstation_state(session: Session, subscription: Subscription) -> ChannelState | None:
    workstation = session.get(Workstation, subscription.channel_id)
    credential = subscription.connection.credential
    if workstation is None:
        return None
    if isinstance(credential, PairingCredential):
        is_paired = credential.token_hash == workstation.pairing_token_hash
        return build_pairing_status(session, workstation) if is_paired else None
    is_owner = workstation.owner_id == subscription.connection.sender.user_id
    return build_workstation_detail(session, workstation) if is_owner else None


def build_state_event(channel_id: UUID, state: ChannelState, *, is_snapshot: bool) -> BaseModel:
    if isinstance(state, RoomDetail):
        return RoomStateEvent(channel_id=channel_id, is_snapshot=is_snapshot, room=state)
    if isinstance(state, PairingStatus):
        return PairingStateEvent(channel_id=channel_id, is_snapshot=is_snapshot, pairing=state)
    return WorkstationStateEvent(channel_id=channel_id, is_snapshot=is_snapshot, workstation=state)


def derive_room_events(previous: RoomDetail, room: RoomDetail) -> Iterator[BaseModel]:
    """Events follow from stored state, so they are right whichever process made the change."""
    previous_ids = {member.user_id for member in previous.members if member.is_online}
    online_members = {member.user_id: member for member in room.members if member.is_online}
    for user_id, member in online_members.items():
        if user_id not in previous_ids:
            yield MemberJoinEvent(channel_id=room.id, member=member)
    for user_id in previous_ids - online_members.keys():
        yield MemberLeaveEvent(channel_id=room.id, user_id=user_id)
    previous_calibration_id = previous.anchor.calibration.id if previous.anchor else None
    if room.anchor is not None and room.anchor.calibration.id != previous_calibration_id:
        yield AnchorSetEvent(channel_id=room.id, anchor=room.anchor)
    if room.pause_reason is not None and previous.pause_reason is None:
        yield HostLeftEvent(channel_id=room.id, reason=room.pause_reason)
