"""Prints the URL of a fresh, migrated database, and drops it when standard input closes."""

import sys

from viscope_dev.databases import open_migrated_database

if __name__ == "__main__":
    with open_migrated_database() as database_url:
        print(database_url, flush=True)
        sys.stdin.read()
