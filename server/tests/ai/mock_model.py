"""An OpenAI-compatible chat endpoint on loopback, whose behaviour a test sets."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from viscope.database import JsonObject


class MockModel(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests: list[JsonObject] = []
        self.status_code = 200
        self.response_body: JsonObject = {}
        self.is_stalling = False
        self.has_request = Event()
        self.is_released = Event()

    def set_content(self, content: str) -> None:
        message = {"role": "assistant", "content": content}
        self.response_body = {"choices": [{"index": 0, "message": message}]}

    def set_reply(self, text: str, cited_ids: list[str], headline: str = "It was warmer.") -> None:
        citations = [{"runId": id_, "fields": ["params.tempC", "mood"]} for id_ in cited_ids]
        self.set_content(json.dumps({"headline": headline, "text": text, "citations": citations}))


class CompletionHandler(BaseHTTPRequestHandler):
    server: MockModel

    def do_POST(self) -> None:
        model = self.server
        model.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        model.has_request.set()
        if model.is_stalling:
            model.is_released.wait()
            return
        self.send_response(model.status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(model.response_body).encode())


@contextmanager
def run_mock_model() -> Iterator[MockModel]:
    with MockModel() as model:
        Thread(target=model.serve_forever, args=[0.01]).start()
        try:
            yield model
        finally:
            model.is_released.set()
            model.shutdown()
