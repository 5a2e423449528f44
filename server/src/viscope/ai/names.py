"""Finds the rooms, tasks and people that a question names, among those that the caller may see."""

import re
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from viscope.ai.questions.parsing import normalize_text
from viscope.ai.questions.unknown_words import has_unknown_words
from viscope.ai.questions.vocabulary import CONTAINER_WORDS
from viscope.rooms.models import Room, RoomMember
from viscope.tasks.models import Task
from viscope.users.models import User


@dataclass
class NameMatches:
    # The question without the names.
    remaining_text: str
    room_ids: set[UUID] = field(default_factory=set)
    owner_ids: set[UUID] = field(default_factory=set)


def compile_name(name: str) -> re.Pattern[str]:
    return re.compile(rf"(?<!\w){re.escape(name)}(?!\w)", re.ASCII)


def is_distinctive(name: str, text: str) -> bool:
    """A task called "Stokes' law" must not narrow a question about that law."""
    has_number = len(name) > 2 and any(character.isdigit() for character in name)
    return bool(has_number or has_unknown_words(name) or CONTAINER_WORDS.search(text))


def match_names(session: Session, readable_room_ids: list[UUID], text: str) -> NameMatches:
    matches = NameMatches(text)
    rooms = session.execute(
        select(Room.id, Room.name, Task.title).join(Task).where(Room.id.in_(readable_room_ids))
    )
    members = session.execute(
        select(User.id, User.display_name).where(
            func.strpos(text, func.lower(User.display_name)) > 0,
            User.id.in_(
                select(RoomMember.user_id).where(RoomMember.room_id.in_(readable_room_ids))
            ),
        )
    )
    room_ids: set[UUID] = set()
    task_room_ids: set[UUID] = set()
    candidates = [(name, matches.owner_ids, user_id) for user_id, name in members]
    for room_id, room_name, task_title in rooms:
        candidates += [(room_name, room_ids, room_id), (task_title, task_room_ids, room_id)]

    for raw_name, matched_ids, row_id in candidates:
        name = normalize_text(raw_name)
        if name and name in text and is_distinctive(name, text):
            pattern = compile_name(name)
            if pattern.search(text):
                matched_ids.add(row_id)
                matches.remaining_text = pattern.sub(" ", matches.remaining_text)
    # Every task has its own "Bench 1".
    matches.room_ids = (room_ids & task_room_ids) or (room_ids | task_room_ids)
    return matches
