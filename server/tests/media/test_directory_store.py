from tests.media.contract import MediaStoreContract


class TestDirectoryStore(MediaStoreContract):
    pass
