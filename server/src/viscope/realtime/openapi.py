"""Publishes the WebSocket messages, for which OpenAPI has no operation, as component schemas."""

from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from viscope.realtime.client_messages import ClientMessage
from viscope.realtime.server_messages import ServerMessage

MESSAGE_UNIONS: dict[str, Any] = {"ClientMessage": ClientMessage, "ServerMessage": ServerMessage}


class RealtimeApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = document["components"]["schemas"]
        for name, union in MESSAGE_UNIONS.items():
            if name not in schemas:
                schema = TypeAdapter(union).json_schema(ref_template="#/components/schemas/{model}")
                for model_name, model_schema in schema.pop("$defs").items():
                    schemas.setdefault(model_name, model_schema)
                schemas[name] = schema
        return document
