"""Storage and sync of saved links."""
