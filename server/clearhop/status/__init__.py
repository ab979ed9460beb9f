"""The health check and the switch for cloud saving."""
