from uuid import UUID

from pydantic import Field

from viscope.schema import Instant, Name, Schema


class WorkstationCreation(Schema):
    name: Name


class WorkstationSummary(Schema):
    id: UUID
    name: str
    token_issued_at: Instant


class WorkstationPairing(WorkstationSummary):
    """The token is returned only here; the server keeps its hash."""

    pairing_token: str


class PairedPhone(Schema):
    device_id: str
    display_name: str


class ReplaySummary(Schema):
    id: UUID
    run_id: UUID
    display_code: str
    sender_name: str
    has_video: bool = Field(description="Whether a video has been sent completely.")
    sent_at: Instant


class WorkstationDetail(WorkstationSummary):
    """`replays` lists the newest first."""

    phones: list[PairedPhone]
    replays: list[ReplaySummary]


class PairingStatus(Schema):
    workstation_id: UUID
    name: str
    is_workstation_connected: bool
