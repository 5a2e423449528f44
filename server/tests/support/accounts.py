from typing import Protocol

from viscope_dev.accounts import Account


class AccountFactory(Protocol):
    def __call__(self, name: str = ...) -> Account: ...
