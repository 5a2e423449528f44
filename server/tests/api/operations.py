import json
import re
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, urlencode

from httpx2 import Client, Response

from tests.api.route_rules import ROUTE_RULES, Access, Rule
from tests.api.sample_resources import SampleResources
from viscope.database import JsonObject

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    query_names: list[str]

    @property
    def rule(self) -> Rule:
        return ROUTE_RULES[self.name]

    @property
    def is_paired(self) -> bool:
        return self.rule.access in (Access.PAIRED_CALLER, Access.PAIRED_RESOURCE)

    def get_owner_token(self, resources: SampleResources) -> str:
        return resources.pairing_token if self.is_paired else resources.classroom.host.token

    def build_request(self, resources: SampleResources) -> JsonObject:
        """A valid request: the `path` and `query` parameters, and the `body`."""
        values = {"batchIndex": "0", "chunkIndex": "0", **resources.ids}

        def insert_ids(template: object) -> object:
            return json.loads(re.sub(r"{(\w+)}", lambda m: values[m[1]], json.dumps(template)))

        body = self.rule.body
        return {
            "path": {name: values[name] for name in re.findall(r"{(\w+)}", self.path)},
            "query": insert_ids(dict.fromkeys(self.query_names) | self.rule.query),
            "body": body if isinstance(body, bytes) else insert_ids(body),
        }

    def send(self, client: Client, request: JsonObject, token: str | None) -> Response:
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in request["path"].items()
        }
        query = {name: value for name, value in request["query"].items() if value is not None}
        url = f"{self.path.format(**segments)}?{urlencode(query, errors='surrogatepass')}"
        body = request["body"]
        is_binary = isinstance(body, bytes)
        headers = {"Content-Type": "application/octet-stream" if is_binary else "application/json"}
        if token is not None:
            headers["Authorization"] = f"Bearer {token}"
        content = body if is_binary or body is None else json.dumps(body)
        return client.request(self.method, url, content=content, headers=headers)


OPERATIONS = [
    Operation(
        name=operation["operationId"],
        method=method.upper(),
        path=path,
        query_names=[p["name"] for p in operation.get("parameters", []) if p["in"] == "query"],
    )
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
