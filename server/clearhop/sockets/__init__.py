"""Socket.IO notifications. Sync is correct without them; they only trigger a pull sooner."""
