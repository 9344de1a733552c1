from pennant.integrations.file_storage import FileStorage, generate_file_key


async def save_sample_file(file_storage: FileStorage, content: bytes, suffix: str) -> str:
    """Return the new file's key."""
    key = generate_file_key(suffix)
    await file_storage.write_file(key, content)
    return key
