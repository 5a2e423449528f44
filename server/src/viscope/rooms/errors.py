from viscope.errors import ConflictError, ForbiddenError, NotFoundError


class UnknownJoinCodeError(NotFoundError):
    code = "unknown_join_code"


class RemovedFromRoomError(ForbiddenError):
    code = "removed_from_room"


class RoomClosedError(ConflictError):
    code = "room_closed"


class RoomPausedError(ConflictError):
    code = "room_paused"


class NotAlignedError(ConflictError):
    code = "not_aligned"


class AnchorChangedError(ConflictError):
    code = "anchor_changed"
